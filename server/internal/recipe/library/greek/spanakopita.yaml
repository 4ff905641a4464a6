title: Spanakopita
description: Shattering layers of filo around spinach, salty feta and dill.
aliases: [spinach and feta pie]
course: main
servings: 4
readyMinutes: 80
mainIngredient: spinach
tags: [mild]
ingredients:
  - { food: spinach, amount: 500 g }
  - { food: feta, amount: 200 g }
  - { food: filo pastry, amount: 270 g }
  - { food: egg, amount: 3 }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: dill, amount: 15 g, note: chopped }
  - { food: olive oil, amount: 6 tbsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Heat the oven to 190°C (170°C fan). Soften the onion in a spoonful of the oil in a large pan over a medium heat for 5 minutes.
    uses: [onion, olive oil]
    timer: 5m
  - text: Add the spinach by the handful and stir for 3 minutes, until wilted. Tip into a sieve, cool a little, then press out all the liquid and chop.
    uses: [spinach]
    timer: 3m
  - text: Beat the eggs in a bowl, crumble in the feta and mix in the spinach, dill and black pepper.
    uses: [egg, feta, dill, black pepper]
  - text: Line a 20 by 30 cm tin with half the filo pastry, brushing each sheet with oil and letting the edges overhang. Spread in the filling and fold the edges over.
    uses: [filo pastry, olive oil]
  - text: Cover with the remaining filo pastry, again brushing each sheet with oil. Score the top into squares and bake for 35 to 40 minutes, until deep gold and crisp.
    uses: [filo pastry, olive oil]
    timer: 35m
  - text: Cool for 10 minutes, then cut along the lines.
    timer: 10m
