title: Sweet and sour pork
description: Crisp-edged pork with pineapple and peppers in a glossy, tangy sauce.
aliases: [gu lao rou]
course: main
servings: 4
readyMinutes: 40
mainIngredient: pork
tags: [mild, kid_friendly]
ingredients:
  - { food: pork, amount: 500 g, note: loin or shoulder in 2 cm cubes }
  - { food: pineapple, amount: 250 g, note: cut into chunks }
  - { food: bell pepper, amount: 2, note: cut into squares }
  - { food: onion, amount: 1, note: cut into wedges }
  - { food: rice, amount: 300 g }
  - { food: cornflour, amount: 4 tbsp }
  - { food: ketchup, amount: 4 tbsp }
  - { food: vinegar, amount: 3 tbsp }
  - { food: sugar, amount: 2 tbsp }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: water, amount: 100 ml }
  - { food: vegetable oil, amount: 5 tbsp }
steps:
  - text: Toss the pork with half the soy sauce, then with the cornflour until every piece is dry. Mix the ketchup, vinegar, sugar, water and remaining soy sauce in a jug.
    uses: [pork, soy sauce, cornflour, ketchup, vinegar, sugar, water]
  - text: Boil the rice for 10 to 12 minutes, until tender. Drain and keep covered.
    uses: [rice]
    timer: 10m
  - text: Heat the oil in a wide frying pan over a medium-high heat. Fry the pork for 8 minutes, turning, until crisp and no longer pink inside. Lift out, and spoon off most of the oil.
    uses: [vegetable oil, pork]
    timer: 8m
  - text: Stir-fry the onion, bell peppers and pineapple over a high heat for 3 minutes.
    uses: [onion, bell pepper, pineapple]
    timer: 3m
  - text: Pour in the sauce and bubble for 2 minutes, until syrupy. Toss the pork through and serve over the rice.
    uses: [pork, rice]
    timer: 2m
