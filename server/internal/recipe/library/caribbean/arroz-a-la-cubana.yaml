title: Arroz a la cubana
description: White rice with tomato sauce, a fried egg and caramelised banana.
aliases: [Cuban rice with egg and banana]
course: main
servings: 2
readyMinutes: 25
mainIngredient: egg
tags: [mild, kid_friendly]
ingredients:
  - { food: egg, amount: 2 }
  - { food: banana, amount: 2, note: firm and halved lengthways }
  - { food: rice, amount: 150 g }
  - { food: tomato, amount: 3, note: grated }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Boil the rice for 10 to 12 minutes, then drain and keep covered.
    uses: [rice]
    timer: 10m
  - text: Meanwhile, sizzle the garlic in a third of the oil over a medium heat. Add the tomatoes and salt and simmer for 7 minutes, until thick.
    uses: [garlic, vegetable oil, tomato, salt]
    timer: 7m
  - text: Heat the remaining oil in a frying pan over a medium-high heat and fry the bananas for 3 minutes, turning once, until browned. Lift out.
    uses: [vegetable oil, banana]
    timer: 3m
  - text: Fry the eggs in the same pan for 3 minutes, until the whites are set.
    uses: [egg]
    timer: 3m
  - text: Mound the rice on plates, spoon on the sauce and add the eggs and bananas.
    uses: [rice, egg, banana]
