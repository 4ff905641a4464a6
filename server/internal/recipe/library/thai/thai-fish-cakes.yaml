title: Thai fish cakes
description: Bouncy red curry fish cakes with a sweet and sour cucumber relish.
aliases: [tod mun pla]
course: main
servings: 3
readyMinutes: 30
mainIngredient: white fish
tags: [spicy, light]
ingredients:
  - { food: white fish, amount: 450 g, note: skinless and very cold }
  - { food: red curry paste, amount: 2 tbsp }
  - { food: green bean, amount: 80 g, note: very thinly sliced }
  - { food: egg, amount: 1 }
  - { food: cucumber, amount: 0.5, note: diced }
  - { food: vinegar, amount: 2 tbsp }
  - { food: sugar, amount: 1 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 5 tbsp }
steps:
  - text: Stir the sugar into the vinegar until dissolved and add the cucumber.
    uses: [sugar, vinegar, cucumber]
  - text: Pat the fish dry and process it with the curry paste, egg and salt for 1 minute, until sticky. Stir in the green beans.
    uses: [white fish, red curry paste, egg, salt, green bean]
    timer: 1m
  - text: With wet hands, shape heaped tablespoons into patties 1 cm thick.
  - text: Heat the oil in a frying pan over a medium-high heat. Fry in batches for 5 minutes each, turning once, until puffed, brown and opaque inside.
    uses: [vegetable oil]
    timer: 5m
  - text: Drain on kitchen paper and serve with the relish.
