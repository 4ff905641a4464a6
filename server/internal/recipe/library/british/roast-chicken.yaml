title: Roast chicken and potatoes
description: A buttery, crisp-skinned bird with potatoes and carrots roasted in its juices.
aliases: [roast chicken, sunday roast, roast dinner]
course: main
servings: 4
readyMinutes: 115
mainIngredient: whole chicken
tags: [hearty, mild, kid_friendly, one_pot]
ingredients:
  - { food: whole chicken, amount: 1600 g }
  - { food: potato, amount: 900 g, note: cut into large chunks }
  - { food: carrot, amount: 4, note: halved }
  - { food: onion, amount: 1, note: quartered }
  - { food: butter, amount: 30 g, note: soft }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: unpeeled }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 2 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Heat the oven to 200°C (180°C fan). In a large roasting tin, toss the potatoes, carrots, onion and garlic with the oil and half the salt.
    uses: [potato, carrot, onion, garlic, vegetable oil, salt]
  - text: Pat the chicken dry without washing it. Rub with the butter, pepper and remaining salt, sit it among the vegetables and wash your hands.
    uses: [whole chicken, butter, black pepper, salt]
  - text: Roast for 1 hour 20 minutes, turning the vegetables halfway. It is done when the thickest part of the thigh reaches 75°C and its juices run clear; a bigger bird needs longer.
    timer: 1h20m
  - text: Rest the chicken on a board for 15 minutes, while the vegetables finish crisping in the oven.
    uses: [whole chicken]
    timer: 15m
  - text: Carve, and spoon the juices from the tin over each plate.
