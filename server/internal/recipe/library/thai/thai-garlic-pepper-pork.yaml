title: Garlic and pepper pork
description: Peppery stir-fried pork under a drift of crisp golden garlic.
aliases: [moo tod kratiem]
course: main
servings: 2
readyMinutes: 15
mainIngredient: pork
tags: [mild, one_pot]
ingredients:
  - { food: pork, amount: 350 g, note: loin sliced thinly }
  - { food: garlic, amount: 40 g, display: 8 cloves, note: chopped }
  - { food: soy sauce, amount: 1.5 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: cucumber, amount: 0.5, note: sliced }
  - { food: black pepper, amount: 1 tsp, note: coarsely ground }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Toss the pork with the soy sauce, sugar and black pepper.
    uses: [pork, soy sauce, sugar, black pepper]
  - text: Fry the garlic in the oil over a medium-low heat for 3 minutes, stirring, until pale gold. Scoop onto kitchen paper.
    uses: [garlic, vegetable oil]
    timer: 3m
  - text: Turn the heat to high and fry the pork in the same oil for 5 minutes, until browned with no pink inside.
    uses: [pork]
    timer: 5m
  - text: Scatter with the garlic and serve with the cucumber.
    uses: [garlic, cucumber]
