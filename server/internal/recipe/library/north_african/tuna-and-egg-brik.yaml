title: Tuna and egg brik
description: Crackling Tunisian parcels with tuna, capers and a whole egg hidden inside.
aliases: [brik, brik a l'oeuf]
course: main
servings: 2
readyMinutes: 30
mainIngredient: tuna
tags: [spicy]
ingredients:
  - { food: tuna, amount: 150 g, note: drained }
  - { food: egg, amount: 4, note: small }
  - { food: filo pastry, amount: 140 g, display: 4 sheets }
  - { food: caper, amount: 1 tbsp }
  - { food: harissa, amount: 2 tsp }
  - { food: lemon, amount: 0.5, note: in wedges }
  - { food: vegetable oil, amount: 120 ml, note: for frying }
steps:
  - text: Mash the tuna with the capers and harissa. Heat the oil in a deep frying pan over a medium heat until a scrap of the pastry sizzles, and stay beside it.
    uses: [tuna, caper, harissa, vegetable oil]
  - text: Fold a sheet of the filo pastry in half to make a square. Arrange a share of the tuna in a ring towards one corner and crack one of the eggs into it.
    uses: [filo pastry, egg]
  - text: Wet the edges, fold over into a triangle, press to seal and slide it gently into the hot oil, away from you.
  - text: Fry for 2 minutes a side, spooning oil over the top, until golden and the white has set. Drain on kitchen paper and repeat with the rest.
    timer: 2m
  - text: Serve at once, with the lemon.
    uses: [lemon]
