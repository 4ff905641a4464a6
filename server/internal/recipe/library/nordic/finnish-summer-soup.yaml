title: Finnish summer vegetable soup
description: Cauliflower, carrots, peas and new potatoes in a delicate, buttery milk soup.
aliases: [kesakeitto]
course: main
servings: 4
readyMinutes: 30
mainIngredient: cauliflower
tags: [soup, light, mild, one_pot, kid_friendly]
ingredients:
  - { food: cauliflower, amount: 350 g, note: in small florets }
  - { food: potato, amount: 350 g, note: new and quartered }
  - { food: carrot, amount: 2, note: sliced }
  - { food: pea, amount: 150 g }
  - { food: milk, amount: 500 ml }
  - { food: flour, amount: 2 tbsp }
  - { food: butter, amount: 25 g }
  - { food: water, amount: 600 ml }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Bring the water and salt to the boil in a large pan. Add the potatoes and carrots, cover and simmer for 7 minutes.
    uses: [water, salt, potato, carrot]
    timer: 7m
  - text: Add the cauliflower and simmer for 4 minutes, until almost tender.
    uses: [cauliflower]
    timer: 4m
  - text: Whisk the flour into the cold milk and stir it into the pan with the peas.
    uses: [flour, milk, pea]
  - text: Simmer gently for 5 minutes, stirring, until slightly thickened. Melt in the butter and serve.
    uses: [butter]
    timer: 5m
