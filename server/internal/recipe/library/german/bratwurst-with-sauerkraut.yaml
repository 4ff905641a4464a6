title: Bratwurst with apple sauerkraut
description: Browned sausages braised on sauerkraut mellowed with apple and onion.
aliases: [bratwurst, bratwurst mit sauerkraut]
course: main
servings: 4
readyMinutes: 35
mainIngredient: sausage
tags: [hearty, mild, one_pot]
ingredients:
  - { food: sausage, amount: 600 g, note: bratwurst if possible }
  - { food: sauerkraut, amount: 500 g, note: drained }
  - { food: apple, amount: 1, note: cored and sliced }
  - { food: onion, amount: 1, note: sliced }
  - { food: mustard, amount: 2 tbsp }
  - { food: water, amount: 200 ml }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Heat the oil in a wide, lidded pan over a medium-high heat and brown the sausages all over for 6 minutes. Lift out.
    uses: [vegetable oil, sausage]
    timer: 6m
  - text: Lower the heat to medium and fry the onion and apple in the same pan for 5 minutes, until golden.
    uses: [onion, apple]
    timer: 5m
  - text: Stir in the sauerkraut and water and lay the sausages on top. Cover and simmer for 15 minutes, until no pink remains inside them.
    uses: [sauerkraut, water]
    timer: 15m
  - text: Uncover, boil away any spare liquid and serve with the mustard.
    uses: [mustard]
