title: Lamb and apricot tagine
description: Slow-cooked lamb with cinnamon, honey and plump apricots, topped with toasted almonds.
aliases: [lamb tagine, tagine, tajine]
course: main
servings: 4
readyMinutes: 130
mainIngredient: lamb
tags: [hearty, mild, one_pot]
ingredients:
  - { food: lamb, amount: 800 g, note: shoulder in large cubes }
  - { food: dried apricot, amount: 150 g }
  - { food: onion, amount: 2, note: grated }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: crushed }
  - { food: ginger, amount: 15 g, note: grated }
  - { food: cinnamon, amount: 1.5 tsp }
  - { food: cumin, amount: 1 tsp }
  - { food: honey, amount: 1 tbsp }
  - { food: almond, amount: 30 g }
  - { food: water, amount: 500 ml }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Toast the almonds in a dry, heavy pan over a medium heat for 3 minutes, until golden. Tip out.
    uses: [almond]
    timer: 3m
  - text: Add the oil, turn up the heat and brown the lamb for 8 minutes.
    uses: [olive oil, lamb]
    timer: 8m
  - text: Lower the heat, add the onions, garlic, ginger, cinnamon, cumin and salt and stir for 5 minutes.
    uses: [onion, garlic, ginger, cinnamon, cumin, salt]
    timer: 5m
  - text: Pour in the water, cover and simmer very gently for 80 minutes, stirring occasionally.
    uses: [water]
    timer: 80m
  - text: Add the apricots and honey and simmer uncovered for 20 minutes, until the lamb gives way to a spoon and the sauce is syrupy. Scatter with the almonds.
    uses: [dried apricot, honey]
    timer: 20m
