title: Beef and broccoli stir-fry
description: Tender slices of steak and bright broccoli in a savoury garlic sauce.
aliases: [beef stir fry, beef with broccoli]
course: main
servings: 2
readyMinutes: 20
mainIngredient: beef steak
tags: [mild, one_pot]
ingredients:
  - { food: beef steak, amount: 300 g, note: thinly sliced across the grain }
  - { food: broccoli, amount: 300 g, note: cut into small florets }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: soy sauce, amount: 3 tbsp }
  - { food: cornflour, amount: 2 tsp }
  - { food: sugar, amount: 1 tsp }
  - { food: water, amount: 120 ml }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Toss the steak with the cornflour and a third of the soy sauce.
    uses: [beef steak, cornflour, soy sauce]
  - text: Heat half the oil in a wok over a high heat. Spread out the steak and sear for 2 minutes, turning once, until browned all over. Lift out.
    uses: [vegetable oil, beef steak]
    timer: 2m
  - text: Add the rest of the oil and the garlic, stir until fragrant, then add the broccoli and water. Cover and steam for 3 minutes, until just tender.
    uses: [vegetable oil, garlic, broccoli, water]
    timer: 3m
  - text: Return the steak with the sugar and remaining soy sauce. Toss for 1 minute, until the sauce turns glossy.
    uses: [beef steak, sugar, soy sauce]
    timer: 1m
