title: Jerk salmon with mango salsa
description: Spice-blackened salmon cooled by a fresh mango and lime salsa.
aliases: [jerk salmon]
course: main
servings: 2
readyMinutes: 15
mainIngredient: salmon
tags: [spicy, light]
ingredients:
  - { food: salmon, amount: 260 g, display: 2 fillets }
  - { food: jerk seasoning, amount: 1 tbsp }
  - { food: mango, amount: 0.5, note: diced }
  - { food: onion, amount: 0.25, note: finely chopped }
  - { food: lime, amount: 1, note: juiced }
  - { food: salt, amount: 0.25 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Pat the salmon dry and press the jerk seasoning onto the flesh.
    uses: [salmon, jerk seasoning]
  - text: Heat the oil in a non-stick pan over a medium heat. Fry the salmon skin side down for 5 minutes.
    uses: [vegetable oil, salmon]
    timer: 5m
  - text: Meanwhile, mix the mango, onion, lime juice and salt.
    uses: [mango, onion, lime, salt]
  - text: Turn the salmon and cook for 3 minutes more, until dark and it flakes easily. Top with the salsa.
    uses: [salmon]
    timer: 3m
