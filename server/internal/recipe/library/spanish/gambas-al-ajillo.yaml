title: Sizzling garlic prawns
description: Prawns in bubbling garlic and chilli oil, with bread to mop the pan.
aliases: [gambas al ajillo, gambas pil pil, garlic shrimp]
course: main
servings: 2
readyMinutes: 10
mainIngredient: prawn
tags: [spicy, one_pot]
ingredients:
  - { food: prawn, amount: 300 g, note: raw and peeled }
  - { food: garlic, amount: 30 g, display: 6 cloves, note: thinly sliced }
  - { food: chilli flake, amount: 1 tsp }
  - { food: paprika, amount: 0.5 tsp }
  - { food: bread, amount: 140 g, display: 4 slices, note: crusty }
  - { food: olive oil, amount: 6 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Pat the prawns very dry and sprinkle with the salt.
    uses: [prawn, salt]
  - text: Put the oil, garlic and chilli flakes in a small frying pan over a medium heat and cook for 2 minutes, until the garlic is just pale gold.
    uses: [olive oil, garlic, chilli flake]
    timer: 2m
  - text: Turn up the heat, add the prawns and cook for 2 to 3 minutes, turning once, until pink and opaque throughout.
    timer: 2m
  - text: Off the heat, stir in the paprika. Serve still sizzling, with the bread.
    uses: [paprika, bread]
