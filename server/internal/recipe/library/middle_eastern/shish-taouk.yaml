title: Shish taouk
description: Lebanese chicken and pepper skewers, made tender by yogurt, lemon and garlic.
aliases: [shish tawook, chicken shish]
course: main
servings: 4
readyMinutes: 55
mainIngredient: chicken breast
tags: [light, mild, kid_friendly]
ingredients:
  - { food: chicken breast, amount: 600 g, note: in 3 cm cubes }
  - { food: yogurt, amount: 120 g }
  - { food: lemon, amount: 1 }
  - { food: garlic, amount: 25 g, display: 5 cloves, note: crushed }
  - { food: paprika, amount: 2 tsp }
  - { food: oregano, amount: 1 tsp }
  - { food: bell pepper, amount: 2, note: in squares }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Whisk the yogurt with the garlic, paprika, oregano, oil, salt and the juice of half the lemon.
    uses: [yogurt, garlic, paprika, oregano, olive oil, salt, lemon]
  - text: Stir in the chicken and marinate in the fridge for 30 minutes. Soak wooden skewers meanwhile.
    uses: [chicken breast]
    timer: 30m
  - text: Heat the grill to high. Thread the chicken and peppers alternately on to skewers and lay them on a foil-lined tray.
    uses: [bell pepper]
  - text: Grill for 12 to 14 minutes, turning twice, until blistered and no longer pink inside (75°C). Squeeze the rest of the lemon over.
    uses: [lemon]
    timer: 12m
