title: Chicken karaage
description: Soy and ginger chicken, fried twice for a craggy, crackling crust.
aliases: [karaage, Japanese fried chicken]
course: main
servings: 3
readyMinutes: 50
mainIngredient: chicken thigh
tags: [mild, kid_friendly]
ingredients:
  - { food: chicken thigh, amount: 500 g, note: boneless and cut into 4 cm pieces }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: ginger, amount: 20 g, note: grated }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: grated }
  - { food: cornflour, amount: 70 g }
  - { food: lemon, amount: 0.5, note: cut into wedges }
  - { food: vegetable oil, amount: 400 ml, note: for frying }
steps:
  - text: Mix the chicken, soy sauce, ginger and garlic and chill for 20 minutes.
    uses: [chicken thigh, soy sauce, ginger, garlic]
    timer: 20m
  - text: Heat the oil to 170°C in a deep pan, no more than a third full. A wooden spoon handle should fizz steadily. Never leave the pan unattended. Roll the chicken in the cornflour.
    uses: [vegetable oil, chicken thigh, cornflour]
  - text: Fry in batches for 4 minutes each, until pale gold, and rest on a rack.
    timer: 4m
  - text: Heat the oil to 190°C and fry each batch again for 1 minute, until deep brown. Cut the largest piece to check that no pink remains.
    timer: 1m
  - text: Drain on kitchen paper and serve with the lemon.
    uses: [lemon]
