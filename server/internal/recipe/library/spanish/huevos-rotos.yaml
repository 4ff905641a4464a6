title: Huevos rotos with ham
description: Runny fried eggs broken over soft, golden potatoes and ribbons of ham.
aliases: [broken eggs, huevos estrellados]
course: main
servings: 2
readyMinutes: 30
mainIngredient: egg
tags: [hearty, mild, one_pot]
ingredients:
  - { food: egg, amount: 4 }
  - { food: potato, amount: 500 g, note: peeled and cut into thin batons }
  - { food: ham, amount: 70 g, note: serrano if possible }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: bruised }
  - { food: paprika, amount: 0.5 tsp }
  - { food: olive oil, amount: 6 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Dry the potatoes in a cloth. Heat the oil in a large frying pan over a medium heat, add them with the garlic, cover and cook for 12 minutes, turning twice, until tender.
    uses: [potato, olive oil, garlic]
    timer: 12m
  - text: Uncover, turn up the heat and fry for 5 minutes, until golden. Lift on to a warm platter and sprinkle with the salt.
    uses: [salt]
    timer: 5m
  - text: Crack the eggs into the hot pan and fry for 2 minutes, until the whites are set and lacy.
    uses: [egg]
    timer: 2m
  - text: Lay them on the potatoes, tear the ham over and dust with the paprika. Cut through the eggs at the table so that they run.
    uses: [ham, paprika]
