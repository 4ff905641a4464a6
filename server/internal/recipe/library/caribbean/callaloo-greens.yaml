title: Callaloo-style greens
description: Spinach and kale wilted with tomato, thyme and hot pepper, the Jamaican way.
aliases: [callaloo]
course: side
servings: 2
readyMinutes: 15
mainIngredient: spinach
tags: [spicy, light, one_pot]
ingredients:
  - { food: spinach, amount: 300 g }
  - { food: kale, amount: 150 g, note: finely shredded }
  - { food: tomato, amount: 2, note: chopped }
  - { food: onion, amount: 1, note: sliced }
  - { food: chilli, amount: 1, note: chopped }
  - { food: thyme, amount: 1 tsp, note: dried }
  - { food: water, amount: 3 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Heat the oil in a large pan over a medium-high heat and fry the onion, chilli and thyme for 3 minutes.
    uses: [vegetable oil, onion, chilli, thyme]
    timer: 3m
  - text: Add the tomatoes, kale, water and salt. Cover and cook for 4 minutes.
    uses: [tomato, kale, water, salt]
    timer: 4m
  - text: Add the spinach in handfuls, turning until each one collapses.
    uses: [spinach]
  - text: Cook uncovered for 2 minutes, until tender and only a little juice remains.
    timer: 2m
