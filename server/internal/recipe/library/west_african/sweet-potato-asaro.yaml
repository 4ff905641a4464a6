title: Sweet potato asaro
description: Chunks of sweet potato half mashed into a red pepper sauce, with greens.
aliases: [asaro, sweet potato pottage]
course: main
servings: 3
readyMinutes: 40
mainIngredient: sweet potato
tags: [spicy, hearty, one_pot]
ingredients:
  - { food: sweet potato, amount: 800 g, note: peeled and cut into chunks }
  - { food: bell pepper, amount: 1, note: red }
  - { food: tomato, amount: 2 }
  - { food: onion, amount: 1 }
  - { food: chilli, amount: 1 }
  - { food: kale, amount: 80 g, note: finely shredded }
  - { food: water, amount: 350 ml }
  - { food: salt, amount: 1 tsp }
  - { food: vegetable oil, amount: 4 tbsp }
steps:
  - text: Blend the bell pepper, tomatoes, onion and chilli to a coarse purée.
    uses: [bell pepper, tomato, onion, chilli]
  - text: Heat the oil in a deep pan over a medium heat and fry the purée for 6 minutes.
    uses: [vegetable oil]
    timer: 6m
  - text: Add the sweet potato, water and salt. Cover and simmer for 18 minutes, until soft.
    uses: [sweet potato, water, salt]
    timer: 18m
  - text: Mash about a third of the chunks into the sauce. Stir in the kale and cook over a low heat for 4 minutes, until tender.
    uses: [kale]
    timer: 4m
