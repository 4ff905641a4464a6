title: Jamaican pumpkin soup with spinners
description: Butternut squash stands in for pumpkin in this thick soup with sweetcorn and hand-rolled dumplings.
aliases: [Saturday soup, pumpkin soup]
course: main
servings: 4
readyMinutes: 55
mainIngredient: butternut squash
tags: [soup, hearty, mild, one_pot]
ingredients:
  - { food: butternut squash, amount: 800 g, note: peeled and cubed }
  - { food: sweetcorn, amount: 200 g }
  - { food: carrot, amount: 2, note: sliced }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: thyme, amount: 2 tsp, note: dried }
  - { food: flour, amount: 120 g }
  - { food: water, amount: 1500 ml }
  - { food: salt, amount: 2 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Keep back a small cup of the water. Bring the rest to the boil with the squash, onion, garlic, thyme and salt. Cover and simmer for 18 minutes, until very soft.
    uses: [water, butternut squash, onion, garlic, thyme, salt]
    timer: 18m
  - text: Meanwhile, knead the flour with just enough of the reserved water to make a stiff dough. Roll small pieces between your palms into thin, tapered spinners.
    uses: [flour, water]
  - text: Mash the squash into the broth.
    uses: [butternut squash]
  - text: Add the carrots, sweetcorn and spinners. Simmer over a medium-low heat for 15 minutes, stirring now and then, until the spinners float and are cooked through.
    uses: [carrot, sweetcorn]
    timer: 15m
  - text: Stir in the black pepper and serve.
    uses: [black pepper]
