title: Chermoula baked fish
description: White fish in a coriander and lemon marinade, baked over potatoes and peppers.
aliases: [fish tagine, hout mchermel]
course: main
servings: 4
readyMinutes: 60
mainIngredient: white fish
tags: [light, mild]
ingredients:
  - { food: white fish, amount: 600 g, note: thick fillets }
  - { food: potato, amount: 600 g, note: in 5 mm slices }
  - { food: bell pepper, amount: 2, note: in rings }
  - { food: coriander, amount: 30 g, note: finely chopped }
  - { food: lemon, amount: 1 }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: crushed }
  - { food: cumin, amount: 2 tsp }
  - { food: paprika, amount: 2 tsp }
  - { food: water, amount: 100 ml }
  - { food: olive oil, amount: 5 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat the oven to 200°C (180°C fan). Mix the coriander, garlic, cumin, paprika, oil, salt and the juice of the lemon.
    uses: [coriander, garlic, cumin, paprika, olive oil, salt, lemon]
  - text: Coat the fish in half this marinade and put it in the fridge.
    uses: [white fish]
  - text: Toss the potatoes and peppers with the rest in a baking dish. Add the water, cover with foil and bake for 30 minutes, until tender.
    uses: [potato, bell pepper, water]
    timer: 30m
  - text: Lay the fish on top and bake uncovered for 12 minutes, until opaque and flaking.
    timer: 12m
