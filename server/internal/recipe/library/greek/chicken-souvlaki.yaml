title: Chicken souvlaki
description: Lemon and oregano chicken skewers, charred at the edges, with cool tzatziki.
aliases: [souvlaki, chicken skewers]
course: main
servings: 4
readyMinutes: 45
mainIngredient: chicken breast
tags: [light, mild, kid_friendly]
ingredients:
  - { food: chicken breast, amount: 600 g, note: in 3 cm cubes }
  - { food: lemon, amount: 1 }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: crushed }
  - { food: oregano, amount: 1 tbsp }
  - { food: yogurt, amount: 200 g, note: thick }
  - { food: cucumber, amount: 0.5 }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Mix the chicken with the oil, the oregano, the juice of the lemon and most of the garlic and salt. Marinate for 20 minutes. If your skewers are wooden, soak them now.
    uses: [chicken breast, olive oil, oregano, lemon, garlic, salt]
    timer: 20m
  - text: Grate the cucumber, squeeze it dry in your hands and stir it into the yogurt with the remaining garlic and salt.
    uses: [cucumber, yogurt, garlic, salt]
  - text: Heat the grill to high. Thread the chicken on to skewers, not too tightly, and wash your hands.
  - text: Grill for 10 to 12 minutes, turning a few times, until charred at the edges and no longer pink in the middle (75°C).
    timer: 10m
  - text: Serve the skewers hot, with the sauce for dipping.
