title: Creole green beans
description: Green beans stewed soft in tomato, garlic and cayenne.
aliases: [smothered green beans]
course: side
servings: 2
readyMinutes: 35
mainIngredient: green bean
tags: [light, spicy, one_pot]
ingredients:
  - { food: green bean, amount: 400 g, note: trimmed }
  - { food: tomato, amount: 2, note: chopped }
  - { food: onion, amount: 0.5, note: sliced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: sliced }
  - { food: paprika, amount: 2 tsp }
  - { food: cayenne pepper, amount: 0.25 tsp }
  - { food: water, amount: 120 ml }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Warm the oil in a wide pan over a medium heat and cook the onion for 5 minutes, until golden.
    uses: [olive oil, onion]
    timer: 5m
  - text: Stir in the garlic, paprika and cayenne, then the tomatoes, beans, water and salt.
    uses: [garlic, paprika, cayenne pepper, tomato, green bean, water, salt]
  - text: Cover and simmer on a low heat for 20 minutes, until the beans are completely tender.
    timer: 20m
  - text: Uncover and boil for 3 minutes, until the sauce clings.
    timer: 3m
