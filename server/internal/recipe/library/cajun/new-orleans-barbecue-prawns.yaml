title: New Orleans barbecue prawns
description: "No barbecue needed: prawns in a pool of peppery butter, with bread for mopping."
aliases: [bbq shrimp]
course: main
servings: 2
readyMinutes: 15
mainIngredient: prawn
tags: [spicy, one_pot]
ingredients:
  - { food: prawn, amount: 350 g, note: raw and peeled }
  - { food: butter, amount: 70 g, note: cold and cubed }
  - { food: Worcestershire sauce, amount: 2 tbsp }
  - { food: lemon, amount: 0.5, note: juiced }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: cajun seasoning, amount: 2 tsp }
  - { food: bread, amount: 160 g, display: 4 slices }
  - { food: water, amount: 3 tbsp }
  - { food: black pepper, amount: 1 tsp }
steps:
  - text: Melt a quarter of the butter in a frying pan over a medium-high heat. Sizzle the garlic, cajun seasoning and pepper for 1 minute.
    uses: [butter, garlic, cajun seasoning, black pepper]
    timer: 1m
  - text: Add the prawns, Worcestershire sauce, lemon juice and water. Cook for 3 to 4 minutes, turning, until pink and opaque.
    uses: [prawn, Worcestershire sauce, lemon, water]
    timer: 3m
  - text: Turn the heat to low and swirl in the remaining butter a few cubes at a time, until the sauce is thick and glossy.
    uses: [butter]
  - text: Tip into bowls and serve with the bread.
    uses: [bread]
