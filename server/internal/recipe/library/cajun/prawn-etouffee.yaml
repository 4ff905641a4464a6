title: Prawn étouffée
description: Prawns smothered in a buttery, golden gravy and spooned over rice.
aliases: [shrimp etouffee]
course: main
servings: 4
readyMinutes: 45
mainIngredient: prawn
tags: [hearty, spicy]
ingredients:
  - { food: prawn, amount: 500 g, note: raw and peeled }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: bell pepper, amount: 1, note: finely chopped }
  - { food: celery, amount: 80 g, display: 2 sticks, note: finely chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: butter, amount: 70 g }
  - { food: flour, amount: 45 g }
  - { food: cajun seasoning, amount: 1 tbsp }
  - { food: rice, amount: 280 g }
  - { food: water, amount: 500 ml }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Melt the butter in a heavy pan over a medium heat. Add the flour and stir for 7 minutes, until golden brown.
    uses: [butter, flour]
    timer: 7m
  - text: Add the onion, bell pepper and celery and cook for 7 minutes, stirring, until soft.
    uses: [onion, bell pepper, celery]
    timer: 7m
  - text: Add the garlic, cajun seasoning and salt, then gradually stir in the water. Simmer gently for 12 minutes, until thick.
    uses: [garlic, cajun seasoning, salt, water]
    timer: 12m
  - text: Meanwhile, boil the rice for 10 to 12 minutes, until tender, and drain.
    uses: [rice]
    timer: 10m
  - text: Stir the prawns into the gravy and simmer for 4 minutes, until pink and opaque. Serve over the rice.
    uses: [prawn, rice]
    timer: 4m
