title: German potato and leek soup
description: A thick, half-mashed soup of potato, leek, carrot and celery.
aliases: [kartoffelsuppe]
course: main
servings: 4
readyMinutes: 40
mainIngredient: potato
tags: [soup, hearty, mild, one_pot]
ingredients:
  - { food: potato, amount: 800 g, note: peeled and diced }
  - { food: leek, amount: 2, note: sliced and washed }
  - { food: carrot, amount: 2, note: diced }
  - { food: celery, amount: 80 g, display: 2 sticks, note: diced }
  - { food: onion, amount: 1, note: chopped }
  - { food: oregano, amount: 1 tsp, note: or marjoram }
  - { food: water, amount: 1200 ml }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 2 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Heat the oil in a large pan over a medium heat. Cook the onion, leeks, carrots and celery for 8 minutes, until soft and lightly golden.
    uses: [vegetable oil, onion, leek, carrot, celery]
    timer: 8m
  - text: Add the potatoes, oregano, water and salt and bring to the boil.
    uses: [potato, oregano, water, salt]
  - text: Cover and simmer for 18 minutes, until the potatoes are falling apart.
    timer: 18m
  - text: Mash in the pan until thick but still chunky, and stir in the black pepper.
    uses: [black pepper]
