title: Creamy sausage pasta
description: Crumbled sausage, onion and cream, clinging to short pasta.
aliases: [pasta alla norcina]
course: main
servings: 4
readyMinutes: 25
mainIngredient: sausage
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: sausage, amount: 400 g, note: skins removed }
  - { food: pasta, amount: 360 g }
  - { food: cream, amount: 200 ml }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 0.75 tsp }
steps:
  - text: Heat the oil in a wide pan over a medium heat and cook the onion for 4 minutes, until softening.
    uses: [olive oil, onion]
    timer: 4m
  - text: Add the sausages in small pieces and fry over a medium-high heat for 8 minutes, breaking them up, until browned with no pink left.
    uses: [sausage]
    timer: 8m
  - text: Meanwhile, boil the pasta with the salt for 10 minutes, until just tender. Save a cup of the water and drain.
    uses: [pasta, salt]
    timer: 10m
  - text: Stir the garlic, cream and pepper into the meat and simmer on a low heat for 2 minutes.
    uses: [garlic, cream, black pepper]
    timer: 2m
  - text: Toss in the pasta, with enough of the saved water to make a silky sauce.
    uses: [pasta]
