title: Chicken noodle soup
description: A clear, comforting broth with shredded chicken, carrots and soft noodles.
aliases: [chicken soup]
course: main
servings: 4
readyMinutes: 40
mainIngredient: chicken breast
tags: [soup, light, mild, kid_friendly, one_pot]
ingredients:
  - { food: chicken breast, amount: 350 g }
  - { food: pasta, amount: 140 g, note: thin ribbons broken short }
  - { food: carrot, amount: 2, note: sliced }
  - { food: celery, amount: 80 g, display: 2 sticks, note: sliced }
  - { food: onion, amount: 1, note: chopped }
  - { food: chicken stock, amount: 1400 ml }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Warm the oil in a large pan over a medium heat. Cook the onion, carrots and celery for 6 minutes, until softening but not brown.
    uses: [olive oil, onion, carrot, celery]
    timer: 6m
  - text: Add the stock and the chicken breasts, uncut. Bring to a gentle simmer, cover and cook for 15 minutes, until the chicken is white throughout and 75°C inside.
    uses: [chicken stock, chicken breast]
    timer: 15m
  - text: Lift the chicken onto a plate. Add the pasta to the pan and boil for 8 minutes, until tender.
    uses: [pasta]
    timer: 8m
  - text: Shred the chicken with two forks and return it to the soup. Season with the salt and pepper and serve piping hot.
    uses: [chicken breast, salt, black pepper]
