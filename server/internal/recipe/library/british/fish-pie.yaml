title: Fish pie
description: Chunks of white fish and salmon in a creamy sauce, topped with mash.
aliases: [fisherman's pie]
course: main
servings: 4
readyMinutes: 70
mainIngredient: white fish
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: white fish, amount: 350 g, note: skinless and cut into chunks }
  - { food: salmon, amount: 240 g, note: skinless and cut into chunks }
  - { food: potato, amount: 900 g, note: peeled and quartered }
  - { food: milk, amount: 550 ml }
  - { food: pea, amount: 120 g }
  - { food: butter, amount: 70 g }
  - { food: flour, amount: 40 g }
  - { food: salt, amount: 1.25 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Heat the oven to 200°C (180°C fan). Boil the potatoes for 15 to 18 minutes, until tender.
    uses: [potato]
    timer: 15m
  - text: Drain and mash with half the butter, half the salt and a good splash of the milk.
    uses: [butter, salt, milk]
  - text: Melt the remaining butter over a medium heat and stir in the flour. Gradually whisk in the rest of the milk and simmer for 4 minutes, until thick. Add the pepper and remaining salt.
    uses: [butter, flour, milk, black pepper, salt]
    timer: 4m
  - text: Check the white fish and salmon for bones, then fold them into the sauce with the peas. Tip into a baking dish and cover with the mash.
    uses: [white fish, salmon, pea]
  - text: Bake for 30 to 35 minutes, until golden and bubbling and the fish in the centre is opaque.
    timer: 30m
