title: Jamaican pepper prawns
description: Scarlet roadside prawns, steamed in garlic, allspice and hot pepper.
aliases: [pepper shrimp]
course: main
servings: 2
readyMinutes: 15
mainIngredient: prawn
tags: [spicy, light, one_pot]
ingredients:
  - { food: prawn, amount: 400 g, note: raw and in their shells if you can }
  - { food: chilli, amount: 2, note: finely chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: paprika, amount: 2 tsp }
  - { food: allspice, amount: 0.5 tsp, note: ground }
  - { food: vinegar, amount: 1 tbsp }
  - { food: water, amount: 4 tbsp }
  - { food: salt, amount: 0.75 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Toss the prawns with the paprika, allspice and salt.
    uses: [prawn, paprika, allspice, salt]
  - text: Heat the oil in a lidded pan over a medium heat and fry the garlic and chillies for 1 minute.
    uses: [vegetable oil, garlic, chilli]
    timer: 1m
  - text: Add the prawns and water, cover and steam for 3 minutes, until opaque right through.
    uses: [prawn, water]
    timer: 3m
  - text: Uncover, add the vinegar and toss over a high heat for 1 minute, until the spice clings.
    uses: [vinegar]
    timer: 1m
