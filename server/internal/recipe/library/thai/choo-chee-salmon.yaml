title: Choo chee salmon
description: Pan-fried salmon on a pool of thick red coconut curry.
aliases: [salmon red curry, chu chi pla]
course: main
servings: 2
readyMinutes: 15
mainIngredient: salmon
tags: [spicy, one_pot]
ingredients:
  - { food: salmon, amount: 260 g, display: 2 fillets }
  - { food: red curry paste, amount: 1.5 tbsp }
  - { food: coconut milk, amount: 200 ml }
  - { food: lime, amount: 0.5 }
  - { food: sugar, amount: 1 tsp }
  - { food: salt, amount: 0.25 tsp }
  - { food: vegetable oil, amount: 2 tsp }
steps:
  - text: Pat the salmon dry and sprinkle with the salt.
    uses: [salmon, salt]
  - text: Heat the oil in a non-stick pan over a medium-high heat. Fry the salmon for 7 minutes, mostly on the skin side, until it flakes. Lift onto plates.
    uses: [vegetable oil, salmon]
    timer: 7m
  - text: Lower the heat to medium and fry the curry paste for 30 seconds.
    uses: [red curry paste]
    timer: 30s
  - text: Add the coconut milk and sugar and bubble for 3 minutes, until thick. Squeeze in the lime and spoon around the salmon.
    uses: [coconut milk, sugar, lime, salmon]
    timer: 3m
