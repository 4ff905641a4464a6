title: Dirty rice
description: Rice stained brown with hard-fried pork, peppers and cayenne.
aliases: [rice dressing]
course: main
servings: 4
readyMinutes: 45
mainIngredient: pork mince
tags: [hearty, spicy, one_pot]
ingredients:
  - { food: pork mince, amount: 450 g }
  - { food: rice, amount: 280 g, note: long grain }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: bell pepper, amount: 1, note: finely chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: paprika, amount: 2 tsp }
  - { food: oregano, amount: 2 tsp }
  - { food: cayenne pepper, amount: 0.5 tsp }
  - { food: water, amount: 560 ml }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Heat the oil in a heavy pan over a medium-high heat. Fry the pork for 10 minutes, breaking it up finely, until deep brown and sticking a little.
    uses: [vegetable oil, pork mince]
    timer: 10m
  - text: Add the onion, bell pepper and garlic and cook for 5 minutes, scraping the base.
    uses: [onion, bell pepper, garlic]
    timer: 5m
  - text: Stir in the paprika, oregano, cayenne, salt and rice. Add the water and bring to the boil.
    uses: [paprika, oregano, cayenne pepper, salt, rice, water]
  - text: Cover and cook on the lowest heat for 16 minutes, until the liquid is absorbed.
    timer: 16m
  - text: Rest off the heat for 5 minutes, then fork it through.
    timer: 5m
