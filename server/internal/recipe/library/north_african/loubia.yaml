title: Moroccan white bean stew
description: Soft white beans in a rich sauce of tomato, paprika and cumin.
aliases: [loubia]
course: main
servings: 4
readyMinutes: 35
mainIngredient: cannellini bean
tags: [hearty, mild, one_pot]
ingredients:
  - { food: cannellini bean, amount: 720 g, display: 3 tins, note: drained }
  - { food: tomato, amount: 4, note: grated }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: crushed }
  - { food: paprika, amount: 1 tbsp }
  - { food: cumin, amount: 2 tsp }
  - { food: water, amount: 350 ml }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Soften the onion in most of the oil in a saucepan over a medium heat for 6 minutes.
    uses: [onion, olive oil]
    timer: 6m
  - text: Add the garlic, paprika, cumin and tomatoes and cook for 6 minutes, until the oil separates at the edges.
    uses: [garlic, paprika, cumin, tomato]
    timer: 6m
  - text: Add the beans, water and salt and simmer gently for 15 minutes.
    uses: [cannellini bean, water, salt]
    timer: 15m
  - text: Mash a ladleful of the beans to thicken the sauce, and serve with the remaining oil on top.
    uses: [olive oil]
