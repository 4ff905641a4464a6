title: Fish meunière
description: Lightly floured fillets with nutty brown butter and lemon.
aliases: [sole meuniere, pan-fried fish]
course: main
servings: 2
readyMinutes: 15
mainIngredient: white fish
tags: [mild, one_pot]
ingredients:
  - { food: white fish, amount: 320 g, note: thin skinless fillets }
  - { food: butter, amount: 50 g }
  - { food: flour, amount: 25 g }
  - { food: lemon, amount: 0.5, note: juiced }
  - { food: parsley, amount: 5 g, display: 2 sprigs, note: chopped }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Pat the fish dry, season with the salt and pepper and coat in the flour, shaking off the excess.
    uses: [white fish, salt, black pepper, flour]
  - text: Heat the oil in a non-stick pan over a medium-high heat. Fry the fish for 5 to 6 minutes, turning once, until golden and opaque in the middle. Move to warm plates.
    uses: [vegetable oil, white fish]
    timer: 5m
  - text: Wipe out the pan, add the butter and swirl over a medium heat for 2 minutes, until light brown and fragrant.
    uses: [butter]
    timer: 2m
  - text: Off the heat, add the lemon juice and parsley, which will spit, and pour over the fish.
    uses: [lemon, parsley]
