title: Scrambled eggs with garlic mushrooms
description: Well-browned mushrooms folded through eggs that are barely set in olive oil.
aliases: [revuelto de setas]
course: main
servings: 2
readyMinutes: 12
mainIngredient: mushroom
tags: [light, mild, one_pot]
ingredients:
  - { food: mushroom, amount: 250 g, note: sliced }
  - { food: egg, amount: 5 }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: sliced }
  - { food: paprika, amount: 0.25 tsp }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oil in a frying pan over a high heat and fry the mushrooms for 5 minutes, until dry and golden.
    uses: [olive oil, mushroom]
    timer: 5m
  - text: Lower the heat, add the garlic and salt and stir for 1 minute.
    uses: [garlic, salt]
    timer: 1m
  - text: Crack in the eggs without beating them. Fold slowly for 2 minutes, until just set and streaked white and gold.
    uses: [egg]
    timer: 2m
  - text: Spoon straight on to plates and dust with the paprika.
    uses: [paprika]
