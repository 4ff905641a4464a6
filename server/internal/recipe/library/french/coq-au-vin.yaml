title: Coq au vin
description: Chicken braised in red wine with bacon and mushrooms.
aliases: [chicken in red wine]
course: main
servings: 4
readyMinutes: 85
mainIngredient: chicken thigh
tags: [hearty, mild, one_pot]
ingredients:
  - { food: chicken thigh, amount: 1000 g, note: bone in }
  - { food: red wine, amount: 450 ml }
  - { food: bacon, amount: 130 g, note: diced }
  - { food: mushroom, amount: 250 g, note: halved }
  - { food: onion, amount: 2, note: cut into wedges }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: flour, amount: 20 g }
  - { food: thyme, amount: 3 g, display: 3 sprigs }
  - { food: water, amount: 200 ml }
  - { food: salt, amount: 0.75 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Fry the bacon and mushrooms in a casserole over a medium-high heat for 7 minutes, until golden. Scoop onto a plate.
    uses: [bacon, mushroom]
    timer: 7m
  - text: Season the chicken with the salt and pepper and brown it in the fat for 10 minutes, starting skin side down. Lift out.
    uses: [chicken thigh, salt, black pepper]
    timer: 10m
  - text: Fry the onions for 4 minutes, until coloured. Stir in the garlic and flour, then gradually add the wine and water.
    uses: [onion, garlic, flour, red wine, water]
    timer: 4m
  - text: Return the chicken with the thyme. Cover and simmer on a low heat for 35 minutes, until tender and at least 75°C, with no pink at the bone.
    uses: [chicken thigh, thyme]
    timer: 35m
  - text: Add the bacon and mushrooms and simmer uncovered for 10 minutes, until the sauce coats a spoon. Skim off any fat.
    uses: [bacon, mushroom]
    timer: 10m
