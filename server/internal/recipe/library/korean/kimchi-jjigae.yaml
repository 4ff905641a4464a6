title: Kimchi jjigae
description: A bubbling, sour and spicy stew of well-aged kimchi, pork and tofu.
aliases: [kimchi stew]
course: main
servings: 3
readyMinutes: 40
mainIngredient: kimchi
tags: [spicy, soup, hearty, one_pot]
ingredients:
  - { food: kimchi, amount: 350 g, note: chopped and juice kept }
  - { food: pork, amount: 250 g, note: belly or shoulder in small slices }
  - { food: tofu, amount: 250 g, note: sliced }
  - { food: onion, amount: 1, note: sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: gochujang, amount: 1 tbsp }
  - { food: water, amount: 600 ml }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Heat the oil in a deep pan over a medium-high heat and fry the pork for 4 minutes, until lightly browned.
    uses: [vegetable oil, pork]
    timer: 4m
  - text: Add the kimchi, onion and garlic and fry for 4 minutes, until softened.
    uses: [kimchi, onion, garlic]
    timer: 4m
  - text: Stir in the gochujang, water and the kimchi juice. Cover and simmer for 18 minutes, until the pork is tender with no pink inside.
    uses: [gochujang, water]
    timer: 18m
  - text: Lay the tofu on top, spoon broth over it and simmer for 4 minutes. Serve bubbling.
    uses: [tofu]
    timer: 4m
