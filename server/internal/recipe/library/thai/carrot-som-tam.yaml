title: Carrot som tam
description: The pounded salad of north-east Thailand, made with carrot.
aliases: [som tam, som tum, Thai carrot salad]
course: side
servings: 2
readyMinutes: 15
mainIngredient: carrot
tags: [spicy, salad, light]
ingredients:
  - { food: carrot, amount: 3, note: cut into fine shreds }
  - { food: tomato, amount: 1, note: cut into wedges }
  - { food: garlic, amount: 5 g, display: 1 clove }
  - { food: chilli, amount: 1 }
  - { food: lime, amount: 1, note: juiced }
  - { food: fish sauce, amount: 1 tbsp }
  - { food: sugar, amount: 2 tsp }
  - { food: peanut, amount: 25 g, note: roasted }
steps:
  - text: Pound the garlic and chilli to a rough paste in a large mortar, or in a sturdy bowl with a rolling pin.
    uses: [garlic, chilli]
  - text: Add the sugar, lime juice and fish sauce and stir until dissolved.
    uses: [sugar, lime, fish sauce]
  - text: Add the carrots and tomato. Pound lightly and turn for 1 minute, until bruised and juicy.
    uses: [carrot, tomato]
    timer: 1m
  - text: Crush the peanuts and scatter them over.
    uses: [peanut]
