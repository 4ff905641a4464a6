title: Keema matar
description: Spiced mince cooked down with tomatoes and sweet peas.
aliases: [keema, mince curry]
course: main
servings: 4
readyMinutes: 35
mainIngredient: beef mince
tags: [hearty, kid_friendly, one_pot, mild]
ingredients:
  - { food: beef mince, amount: 500 g }
  - { food: pea, amount: 200 g }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: tomato, amount: 3, note: chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: grated }
  - { food: curry powder, amount: 2 tbsp }
  - { food: water, amount: 150 ml }
  - { food: salt, amount: 1 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Heat the oil in a deep frying pan over a medium heat and fry the onion for 6 minutes, until golden.
    uses: [vegetable oil, onion]
    timer: 6m
  - text: Raise the heat, add the mince and fry for 6 minutes, breaking it up, until no pink remains.
    uses: [beef mince]
    timer: 6m
  - text: Stir in the garlic, curry powder and salt, then the tomatoes and water. Cover and simmer over a low heat for 12 minutes.
    uses: [garlic, curry powder, salt, tomato, water]
    timer: 12m
  - text: Add the peas and cook uncovered for 4 minutes, until the mince is moist but no longer soupy.
    uses: [pea]
    timer: 4m
