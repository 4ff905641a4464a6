title: Pascualina spinach and egg pie
description: The River Plate's deep spinach pie, with whole eggs revealed in every slice.
aliases: [tarta pascualina, pascualina]
course: main
servings: 4
readyMinutes: 70
mainIngredient: spinach
tags: [mild, hearty]
ingredients:
  - { food: spinach, amount: 600 g }
  - { food: puff pastry, amount: 400 g }
  - { food: egg, amount: 6 }
  - { food: cottage cheese, amount: 200 g, note: drained }
  - { food: cheese, amount: 60 g, note: grated }
  - { food: onion, amount: 1, note: chopped }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 0.75 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Heat the oven to 200°C (180°C fan) with a tray inside. Soften the onion in the oil in a large pan over a medium heat for 5 minutes.
    uses: [onion, olive oil]
    timer: 5m
  - text: Add the spinach and stir for 3 minutes, until wilted. Cool, squeeze very dry and chop.
    uses: [spinach]
    timer: 3m
  - text: Beat a third of the eggs and keep a spoonful for glazing. Mix the rest with the spinach, cottage cheese, cheese, salt and black pepper.
    uses: [egg, cottage cheese, cheese, salt, black pepper]
  - text: Roll out two-thirds of the puff pastry and line a 22 cm tin. Add the filling, make deep hollows and crack the remaining eggs into them.
    uses: [puff pastry, egg]
  - text: Roll out the remaining puff pastry for a lid, seal, prick and glaze. Bake on the hot tray for 35 to 40 minutes, until deep gold. Let it settle before slicing.
    uses: [puff pastry]
    timer: 35m
