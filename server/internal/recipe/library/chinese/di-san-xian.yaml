title: Di san xian
description: Fried aubergine, potato and pepper in a garlicky glaze, from China's north-east.
aliases: [three treasures, aubergine potato and pepper stir fry]
course: main
servings: 2
readyMinutes: 35
mainIngredient: aubergine
tags: [mild, hearty, one_pot]
ingredients:
  - { food: aubergine, amount: 1, note: cut into chunks }
  - { food: potato, amount: 350 g, note: peeled and cut into 1 cm slices }
  - { food: bell pepper, amount: 1, note: cut into squares }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: soy sauce, amount: 2.5 tbsp }
  - { food: sugar, amount: 2 tsp }
  - { food: water, amount: 80 ml }
  - { food: vegetable oil, amount: 5 tbsp }
steps:
  - text: Heat half the oil in a wide frying pan over a medium heat. Fry the potato for 12 minutes, turning, until golden and tender. Lift out.
    uses: [vegetable oil, potato]
    timer: 12m
  - text: Add the remaining oil and fry the aubergine over a medium-high heat for 7 minutes, until browned and soft.
    uses: [vegetable oil, aubergine]
    timer: 7m
  - text: Add the bell pepper and garlic and stir-fry for 2 minutes.
    uses: [bell pepper, garlic]
    timer: 2m
  - text: Return the potato with the soy sauce, sugar and water. Bubble for 2 minutes, turning gently, until everything is glazed.
    uses: [potato, soy sauce, sugar, water]
    timer: 2m
