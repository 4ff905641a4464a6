title: Pan con tomate
description: Crunchy toast rubbed with garlic and heaped with grated ripe tomato.
aliases: [pa amb tomaquet, tomato bread]
course: breakfast
servings: 2
readyMinutes: 10
mainIngredient: tomato
tags: [light, mild]
ingredients:
  - { food: tomato, amount: 3, note: very ripe }
  - { food: bread, amount: 160 g, display: 4 slices, note: crusty }
  - { food: garlic, amount: 5 g, display: 1 clove, note: halved }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Halve the tomatoes and grate them coarsely into a bowl, discarding the skins. Stir in half the salt.
    uses: [tomato, salt]
  - text: Toast the bread under a hot grill for 2 minutes a side, until crisp.
    uses: [bread]
    timer: 2m
  - text: Rub each slice lightly with the cut side of the garlic.
    uses: [garlic]
  - text: Spoon on the tomato, pour the oil over and finish with the remaining salt.
    uses: [olive oil, salt]
