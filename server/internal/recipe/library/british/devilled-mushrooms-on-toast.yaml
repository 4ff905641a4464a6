title: Devilled mushrooms on toast
description: Hard-seared mushrooms in a hot mustard and cayenne sauce.
aliases: [mushrooms on toast]
course: main
servings: 2
readyMinutes: 15
mainIngredient: mushroom
tags: [spicy, light, one_pot]
ingredients:
  - { food: mushroom, amount: 400 g, note: thickly sliced }
  - { food: bread, amount: 160 g, display: 4 slices }
  - { food: mustard, amount: 2 tsp }
  - { food: cayenne pepper, amount: 0.5 tsp }
  - { food: paprika, amount: 1 tsp }
  - { food: soy sauce, amount: 1 tbsp }
  - { food: water, amount: 4 tbsp }
  - { food: olive oil, amount: 3 tbsp }
steps:
  - text: Heat the oil in a large frying pan over a high heat. Fry the mushrooms for 6 to 7 minutes, stirring only now and then, until browned and dry.
    uses: [olive oil, mushroom]
    timer: 6m
  - text: Meanwhile, stir the mustard, cayenne, paprika, soy sauce and water together, and toast the bread.
    uses: [mustard, cayenne pepper, paprika, soy sauce, water, bread]
  - text: Lower the heat to medium, pour in the sauce and bubble for 1 minute, until it clings.
    timer: 1m
  - text: Spoon the mushrooms and their juices over the toast.
    uses: [mushroom]
