title: Steamed fish with ginger and spring onion
description: Delicate fillets finished with sizzling oil and sweetened soy sauce.
aliases: [Cantonese steamed fish]
course: main
servings: 2
readyMinutes: 20
mainIngredient: white fish
tags: [mild, light]
ingredients:
  - { food: white fish, amount: 320 g, display: 2 fillets }
  - { food: ginger, amount: 20 g, note: finely shredded }
  - { food: spring onion, amount: 3, note: finely shredded }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: sugar, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Bring 3 cm of water to the boil in a wide pan with a rack in it. Lay the fish on a heatproof plate and scatter with half the ginger.
    uses: [white fish, ginger]
  - text: Set the plate on the rack, cover and steam over a high heat for 7 to 9 minutes, until the fish is opaque and flakes easily.
    uses: [white fish]
    timer: 7m
  - text: Pour away the liquid on the plate. Stir the sugar into the soy sauce, spoon it around the fish and pile on the spring onions and remaining ginger.
    uses: [sugar, soy sauce, spring onion, ginger]
  - text: Heat the oil in a small pan until it shimmers, then pour it carefully over the top, standing back as it sizzles.
    uses: [vegetable oil]
