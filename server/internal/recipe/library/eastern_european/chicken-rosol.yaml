title: Polish chicken soup
description: Clear, golden Sunday soup from a whole chicken, with carrots and fine pasta.
aliases: [rosol, chicken noodle soup]
course: main
servings: 6
readyMinutes: 120
mainIngredient: whole chicken
tags: [soup, light, mild, kid_friendly]
ingredients:
  - { food: whole chicken, amount: 1400 g }
  - { food: carrot, amount: 4, note: peeled }
  - { food: celery, amount: 120 g, display: 3 sticks }
  - { food: leek, amount: 1, note: halved and washed }
  - { food: onion, amount: 1, note: halved }
  - { food: pasta, amount: 200 g, note: very thin }
  - { food: water, amount: 2500 ml }
  - { food: salt, amount: 3 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Put the chicken, water and salt in a large pan and wash your hands. Bring slowly to a simmer and skim off the foam.
    uses: [whole chicken, water, salt]
  - text: Char the cut sides of the onion in a dry frying pan over a high heat for 4 minutes. Add to the soup with the carrots, celery and leek.
    uses: [onion, carrot, celery, leek]
    timer: 4m
  - text: Keep at the gentlest simmer, half covered, for 80 minutes, until the legs pull away easily and no pink remains.
    timer: 80m
  - text: Boil the pasta in a separate pan for 4 minutes, until tender, and drain.
    uses: [pasta]
    timer: 4m
  - text: Strain the soup. Shred the chicken, slice the carrots and share between bowls with the pasta. Ladle the soup over and add the black pepper.
    uses: [black pepper]
