title: Jamaican steamed cabbage
description: Cabbage, carrot and butter beans steamed down with thyme.
aliases: [steam cabbage, ital cabbage]
course: main
servings: 2
readyMinutes: 15
mainIngredient: cabbage
tags: [light, mild, one_pot]
ingredients:
  - { food: cabbage, amount: 400 g, note: shredded }
  - { food: butter bean, amount: 240 g, display: 1 tin, note: drained }
  - { food: carrot, amount: 1, note: cut into thin strips }
  - { food: onion, amount: 0.5, note: sliced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: thyme, amount: 1 tsp, note: dried }
  - { food: water, amount: 3 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Heat the oil in a wide lidded pan over a medium-high heat and fry the onion, garlic and thyme for 2 minutes.
    uses: [vegetable oil, onion, garlic, thyme]
    timer: 2m
  - text: Add the cabbage, carrot and salt and turn until glossy.
    uses: [cabbage, carrot, salt]
  - text: Tip in the butter beans and water. Cover and steam over a medium heat for 6 minutes, until the cabbage is just tender.
    uses: [butter bean, water]
    timer: 6m
  - text: Stir in the black pepper and serve with the pan juices.
    uses: [black pepper]
