title: Basque fish in green sauce
description: Gently poached white fish and asparagus in a glossy garlic and parsley sauce.
aliases: [merluza en salsa verde, hake in green sauce]
course: main
servings: 2
readyMinutes: 20
mainIngredient: white fish
tags: [light, mild, one_pot]
ingredients:
  - { food: white fish, amount: 300 g, note: thick fillets of hake or cod }
  - { food: asparagus, amount: 150 g, note: trimmed and halved }
  - { food: pea, amount: 80 g }
  - { food: parsley, amount: 15 g, note: finely chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: finely chopped }
  - { food: flour, amount: 2 tsp }
  - { food: water, amount: 200 ml }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Warm the oil in a lidded frying pan over a medium-low heat and cook the garlic for 1 minute, without browning.
    uses: [olive oil, garlic]
    timer: 1m
  - text: Stir in the flour, then gradually add the water. Add the asparagus, peas and half the salt and simmer for 3 minutes.
    uses: [flour, water, asparagus, pea, salt]
    timer: 3m
  - text: Sprinkle the fish with the remaining salt, lay it in the sauce, cover and cook gently for 6 to 8 minutes, until opaque and flaking.
    uses: [white fish, salt]
    timer: 6m
  - text: Add the parsley and swirl the pan until the sauce turns green and glossy.
    uses: [parsley]
