title: Peruvian roast chicken
description: A mahogany-skinned bird rubbed with soy sauce, cumin, garlic and lime.
aliases: [pollo a la brasa]
course: main
servings: 4
readyMinutes: 120
mainIngredient: whole chicken
tags: [hearty, mild]
ingredients:
  - { food: whole chicken, amount: 1600 g }
  - { food: soy sauce, amount: 3 tbsp }
  - { food: lime, amount: 2 }
  - { food: garlic, amount: 25 g, display: 5 cloves, note: crushed }
  - { food: cumin, amount: 1 tbsp }
  - { food: paprika, amount: 1 tbsp }
  - { food: oregano, amount: 2 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Mix the soy sauce, garlic, cumin, paprika, oregano, oil and salt with the juice of half the limes.
    uses: [soy sauce, garlic, cumin, paprika, oregano, vegetable oil, salt, lime]
  - text: Cut out the backbone of the chicken and press the bird flat. Rub the paste all over and under the skin, wash your hands and marinate in the fridge for 30 minutes.
    uses: [whole chicken]
    timer: 30m
  - text: Heat the oven to 200°C (180°C fan). Roast, skin up, for 50 to 60 minutes, until the juices from the thickest part of the leg run clear (75°C). Cover with foil if it darkens too fast.
    timer: 50m
  - text: Rest for 10 minutes, then cut into quarters and serve with the remaining limes in wedges.
    uses: [lime]
    timer: 10m
