title: Minestrone
description: A thick vegetable soup with beans and small pasta.
aliases: [vegetable soup]
course: main
servings: 4
readyMinutes: 45
mainIngredient: cannellini bean
tags: [soup, hearty, mild, one_pot]
ingredients:
  - { food: cannellini bean, amount: 240 g, display: 1 tin, note: drained }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: carrot, amount: 2, note: diced }
  - { food: celery, amount: 80 g, display: 2 sticks, note: diced }
  - { food: cabbage, amount: 200 g, note: shredded }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: pasta, amount: 100 g, note: a small shape }
  - { food: oregano, amount: 1 tsp }
  - { food: water, amount: 1200 ml }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Warm half the oil in a large pan over a medium heat. Cook the onion, carrots and celery for 8 minutes, until soft and lightly golden.
    uses: [olive oil, onion, carrot, celery]
    timer: 8m
  - text: Add the garlic, oregano, tomatoes, water and salt. Bring to the boil, then simmer for 12 minutes.
    uses: [garlic, oregano, canned tomato, water, salt]
    timer: 12m
  - text: Crush a third of the beans with a fork. Add them all with the cabbage and pasta and simmer for 10 to 12 minutes, stirring often, until the pasta is tender.
    uses: [cannellini bean, cabbage, pasta]
    timer: 10m
  - text: Ladle into bowls and drizzle with the remaining oil.
    uses: [olive oil]
