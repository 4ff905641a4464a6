title: Seafood paella
description: Saffron rice cooked wide and shallow with prawns, mussels and a toasted crust.
aliases: [paella, paella de marisco]
course: main
servings: 4
readyMinutes: 50
mainIngredient: prawn
tags: [mild, one_pot]
ingredients:
  - { food: prawn, amount: 300 g, note: raw }
  - { food: mussel, amount: 400 g, note: scrubbed }
  - { food: rice, amount: 300 g, note: paella or other short-grain }
  - { food: fish stock, amount: 900 ml, note: hot }
  - { food: tomato, amount: 2, note: grated }
  - { food: bell pepper, amount: 1, note: sliced }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: paprika, amount: 2 tsp }
  - { food: saffron, amount: 0.2 g, display: 1 pinch }
  - { food: lemon, amount: 1, note: in wedges }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Crumble the saffron into the stock. Throw away any mussels that are cracked or stay open when tapped.
    uses: [saffron, fish stock, mussel]
  - text: Heat the oil in your widest frying pan over a medium heat and fry the onion and pepper for 6 minutes, until soft.
    uses: [olive oil, onion, bell pepper]
    timer: 6m
  - text: Add the garlic, paprika and tomatoes and cook for 4 minutes, until dark and thick.
    uses: [garlic, paprika, tomato]
    timer: 4m
  - text: Stir in the rice and salt, pour in the stock and shake level. Simmer, without stirring, for 12 minutes.
    uses: [rice, salt]
    timer: 12m
  - text: Push in the prawns and mussels, cover with a lid or foil and cook over a medium-low heat for 8 minutes, until the prawns are pink, the shells are open and the rice crackles.
    uses: [prawn]
    timer: 8m
  - text: Rest, covered, for 5 minutes. Discard any unopened mussels and serve with the lemon.
    uses: [lemon]
    timer: 5m
