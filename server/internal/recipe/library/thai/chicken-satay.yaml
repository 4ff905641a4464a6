title: Chicken satay with peanut sauce
description: Golden grilled skewers with a warm, creamy peanut sauce for dipping.
aliases: [satay, sate gai, satay skewers, peanut chicken]
course: main
servings: 4
readyMinutes: 50
mainIngredient: chicken breast
tags: [mild, kid_friendly]
ingredients:
  - { food: chicken breast, amount: 600 g, note: cut into long strips }
  - { food: peanut butter, amount: 120 g }
  - { food: coconut milk, amount: 250 ml }
  - { food: curry powder, amount: 1 tbsp }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: grated }
  - { food: sugar, amount: 1 tbsp }
  - { food: lime, amount: 1, note: juiced }
  - { food: cucumber, amount: 0.5, note: sliced }
steps:
  - text: Mix the chicken with the garlic, a quarter of the coconut milk, two thirds of the curry powder and half the soy sauce. Chill for 20 minutes, and soak some wooden skewers.
    uses: [chicken breast, garlic, coconut milk, curry powder, soy sauce]
    timer: 20m
  - text: Whisk the peanut butter and sugar with the remaining coconut milk, curry powder and soy sauce over a low heat for 4 minutes, until smooth and thick. Stir in the lime juice.
    uses: [peanut butter, sugar, coconut milk, curry powder, soy sauce, lime]
    timer: 4m
  - text: Heat the grill to high. Weave the chicken onto the skewers and lay them on a foil-lined tray.
    uses: [chicken breast]
  - text: Grill for 8 to 10 minutes, turning once, until charred at the edges with no pink inside.
    timer: 8m
  - text: Serve with the warm peanut sauce and the cucumber.
    uses: [cucumber]
