title: Sweet and sour pineapple soup
description: A bright Mekong broth of pineapple, tomato, celery and tofu.
aliases: [canh chua, canh chua chay]
course: main
servings: 3
readyMinutes: 20
mainIngredient: pineapple
tags: [soup, light, spicy, one_pot]
ingredients:
  - { food: pineapple, amount: 200 g, note: thinly sliced }
  - { food: tomato, amount: 3, note: cut into wedges }
  - { food: tofu, amount: 280 g, note: cubed }
  - { food: celery, amount: 100 g, display: 2 sticks, note: sliced on the diagonal }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: chilli, amount: 1, note: sliced }
  - { food: lime, amount: 1, note: juiced }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: water, amount: 1000 ml }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 1.5 tbsp }
steps:
  - text: Fry the garlic in the oil in a deep pan over a medium heat for 1 minute, until golden. Spoon it out and keep it.
    uses: [garlic, vegetable oil]
    timer: 1m
  - text: Add the pineapple and tomatoes and fry for 2 minutes.
    uses: [pineapple, tomato]
    timer: 2m
  - text: Add the water, soy sauce and salt, bring to the boil and simmer for 4 minutes.
    uses: [water, soy sauce, salt]
    timer: 4m
  - text: Add the tofu and celery and simmer for 3 minutes, so that the celery keeps its crunch.
    uses: [tofu, celery]
    timer: 3m
  - text: Stir in the lime juice off the heat. Top with the chilli and fried garlic.
    uses: [lime, chilli, garlic]
