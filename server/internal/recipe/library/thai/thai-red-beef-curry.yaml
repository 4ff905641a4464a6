title: Thai red beef curry
description: Seared steak and sweet peppers in a rich red coconut sauce.
aliases: [red curry, gaeng phed, Thai curry]
course: main
servings: 4
readyMinutes: 25
mainIngredient: beef steak
tags: [spicy, one_pot]
ingredients:
  - { food: beef steak, amount: 500 g, note: thinly sliced across the grain }
  - { food: red curry paste, amount: 3 tbsp }
  - { food: coconut milk, amount: 400 ml, display: 1 tin }
  - { food: bell pepper, amount: 2, note: sliced }
  - { food: fish sauce, amount: 1 tbsp }
  - { food: sugar, amount: 2 tsp }
  - { food: water, amount: 100 ml }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Heat the oil in a wok over a high heat. Sear the steak in batches for 2 minutes each, until browned, and lift out.
    uses: [vegetable oil, beef steak]
    timer: 2m
  - text: Turn the heat to medium and fry the curry paste with a splash of the coconut milk for 2 minutes, until the oil runs red.
    uses: [red curry paste, coconut milk]
    timer: 2m
  - text: Add the water, bell peppers and remaining coconut milk and simmer for 6 minutes, until the peppers are just tender.
    uses: [water, bell pepper, coconut milk]
    timer: 6m
  - text: Return the steak with the fish sauce and sugar and heat through for 1 minute, no longer, so that it stays tender.
    uses: [beef steak, fish sauce, sugar]
    timer: 1m
