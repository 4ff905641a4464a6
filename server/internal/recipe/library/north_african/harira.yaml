title: Harira
description: Morocco's velvety tomato soup of lentils, chickpeas and celery.
aliases: [moroccan lentil and chickpea soup]
course: main
servings: 4
readyMinutes: 60
mainIngredient: lentil
tags: [soup, hearty, mild, one_pot]
ingredients:
  - { food: lentil, amount: 120 g, note: dried brown or green }
  - { food: chickpea, amount: 240 g, display: 1 tin, note: drained }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: celery, amount: 120 g, display: 3 sticks, note: finely chopped }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: coriander, amount: 20 g, note: chopped }
  - { food: cumin, amount: 2 tsp }
  - { food: cinnamon, amount: 0.5 tsp }
  - { food: flour, amount: 2 tbsp }
  - { food: water, amount: 1400 ml }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Soften the onion and celery in the oil in a large pan over a medium heat for 7 minutes.
    uses: [onion, celery, olive oil]
    timer: 7m
  - text: Stir in the cumin and cinnamon, then the tomatoes, lentils, chickpeas and half the coriander.
    uses: [cumin, cinnamon, canned tomato, lentil, chickpea, coriander]
  - text: Keep back a cupful of the water and add the rest. Simmer, half covered, for 35 minutes, until the lentils are soft.
    uses: [water]
    timer: 35m
  - text: Whisk the flour into the reserved water and stir it into the soup with the salt. Simmer for 5 minutes, stirring, until silky.
    uses: [flour, salt]
    timer: 5m
  - text: Finish with the remaining coriander.
    uses: [coriander]
