title: Salmon en papillote
description: Salmon steamed in a paper parcel with asparagus, lemon and butter.
aliases: [baked salmon, salmon parcels]
course: main
servings: 2
readyMinutes: 30
mainIngredient: salmon
tags: [light, mild]
ingredients:
  - { food: salmon, amount: 280 g, display: 2 fillets }
  - { food: asparagus, amount: 200 g, note: slim spears with the woody ends snapped off }
  - { food: lemon, amount: 0.5, note: sliced }
  - { food: butter, amount: 20 g }
  - { food: garlic, amount: 5 g, display: 1 clove, note: sliced }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Heat the oven to 200°C (180°C fan). Cut a 40 cm square of baking paper for each fillet.
  - text: Lay the asparagus and garlic on one half of each square and set the salmon on top. Season with the salt and pepper, and add the lemon and butter.
    uses: [asparagus, garlic, salmon, salt, black pepper, lemon, butter]
  - text: Fold the paper over and pleat the edges tightly to seal.
  - text: "Bake on a tray for 14 to 16 minutes, until the parcels puff. Open carefully, away from your face: the fish should be opaque and flake easily."
    timer: 14m
