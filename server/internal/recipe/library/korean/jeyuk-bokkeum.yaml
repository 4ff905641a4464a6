title: Jeyuk bokkeum
description: Thin pork and onion seared in gochujang until smoky at the edges.
aliases: [spicy Korean pork, pork bulgogi]
course: main
servings: 2
readyMinutes: 15
mainIngredient: pork
tags: [spicy, one_pot]
ingredients:
  - { food: pork, amount: 350 g, note: shoulder steaks sliced thinly }
  - { food: onion, amount: 0.5, note: sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: grated }
  - { food: gochujang, amount: 2 tbsp }
  - { food: soy sauce, amount: 1 tbsp }
  - { food: spring onion, amount: 2, note: cut into lengths }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Mix the gochujang, soy sauce and garlic in a cup.
    uses: [gochujang, soy sauce, garlic]
  - text: Heat the oil in a wide pan over a high heat and fry the pork for 4 minutes, until browned.
    uses: [vegetable oil, pork]
    timer: 4m
  - text: Add the onion and the sauce. Stir-fry over a medium-high heat for 4 minutes, until sticky and the pork has no pink inside.
    uses: [onion]
    timer: 4m
  - text: Toss in the spring onions and serve as soon as they wilt.
    uses: [spring onion]
