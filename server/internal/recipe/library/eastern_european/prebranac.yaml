title: Serbian baked beans and onions
description: Big white beans baked under a crust with slow-cooked onions and paprika.
aliases: [prebranac, tavce gravce]
course: main
servings: 4
readyMinutes: 70
mainIngredient: butter bean
tags: [hearty, mild]
ingredients:
  - { food: butter bean, amount: 720 g, display: 3 tins, note: drained }
  - { food: onion, amount: 4, note: thinly sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: sliced }
  - { food: paprika, amount: 1.5 tbsp }
  - { food: flour, amount: 2 tsp }
  - { food: water, amount: 300 ml }
  - { food: vegetable oil, amount: 6 tbsp }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Cook the onions in the oil over a medium-low heat for 20 minutes, stirring often, until very soft and golden. Heat the oven to 200°C (180°C fan).
    uses: [onion, vegetable oil]
    timer: 20m
  - text: Stir in the garlic, paprika, flour, salt and black pepper and cook for 1 minute.
    uses: [garlic, paprika, flour, salt, black pepper]
    timer: 1m
  - text: Layer the beans and onions in a baking dish, ending with beans. Swill the pan with the water and pour it over.
    uses: [butter bean, water]
  - text: Bake for 35 minutes, until thick, with a browned skin on top.
    timer: 35m
