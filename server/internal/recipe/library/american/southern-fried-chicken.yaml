title: Southern fried chicken
description: Juicy thighs in a craggy, peppery crust.
aliases: [fried chicken]
course: main
servings: 4
readyMinutes: 75
mainIngredient: chicken thigh
tags: [hearty, kid_friendly]
ingredients:
  - { food: chicken thigh, amount: 700 g, note: boneless }
  - { food: milk, amount: 250 ml }
  - { food: vinegar, amount: 1 tbsp }
  - { food: flour, amount: 200 g }
  - { food: paprika, amount: 1 tbsp }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: grated }
  - { food: vegetable oil, amount: 500 ml, note: for frying }
  - { food: salt, amount: 2 tsp }
  - { food: black pepper, amount: 1.5 tsp }
steps:
  - text: Stir the milk, vinegar, garlic and half the salt together. Add the chicken, cover and chill for 30 minutes.
    uses: [milk, vinegar, garlic, salt, chicken thigh]
    timer: 30m
  - text: Mix the flour, paprika, pepper and remaining salt. Rub in a few spoonfuls of the marinade to make small clumps, then press each piece firmly into it until coated. Discard the rest of the marinade.
    uses: [flour, paprika, black pepper, salt]
  - text: "Heat the oil in a deep, heavy pan, no more than one third full, to 170°C: a pinch of the coating should sizzle at once. Never leave the pan unattended."
    uses: [vegetable oil]
  - text: Lower in half the chicken and fry for 10 to 12 minutes, turning once, until deep golden and 75°C in the thickest part, with no pink inside. Lift onto a rack.
    uses: [chicken thigh]
    timer: 10m
  - text: Let the oil heat up again and fry the remaining chicken for 10 to 12 minutes, checking it in the same way. Drain briefly before serving.
    uses: [chicken thigh]
    timer: 10m
