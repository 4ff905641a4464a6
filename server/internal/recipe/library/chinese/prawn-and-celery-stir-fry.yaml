title: Prawn and celery stir-fry
description: A clean, quick Cantonese stir-fry of sweet prawns and crunchy celery.
aliases: [shrimp stir fry]
course: main
servings: 2
readyMinutes: 15
mainIngredient: prawn
tags: [mild, light, one_pot]
ingredients:
  - { food: prawn, amount: 300 g, note: raw and peeled }
  - { food: celery, amount: 200 g, display: 4 sticks, note: sliced on the diagonal }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: sliced }
  - { food: ginger, amount: 10 g, note: shredded }
  - { food: salt, amount: 0.5 tsp }
  - { food: water, amount: 2 tbsp }
  - { food: vegetable oil, amount: 1.5 tbsp }
steps:
  - text: Pat the prawns dry and toss with half the salt.
    uses: [prawn, salt]
  - text: Heat the oil in a wok over a high heat and sear the prawns for 2 minutes, turning once. Lift out.
    uses: [vegetable oil, prawn]
    timer: 2m
  - text: Add the ginger, garlic, celery and remaining salt and stir-fry for 2 minutes, until bright green.
    uses: [ginger, garlic, celery, salt]
    timer: 2m
  - text: Return the prawns with the water and toss for 1 minute, until they are pink and opaque right through.
    uses: [prawn, water]
    timer: 1m
