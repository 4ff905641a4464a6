title: Ají de gallina
description: Shredded chicken in Lima's creamy yellow chilli sauce, over rice.
aliases: [aji de gallina, peruvian creamy chicken]
course: main
servings: 4
readyMinutes: 45
mainIngredient: chicken breast
tags: [spicy, hearty]
ingredients:
  - { food: chicken breast, amount: 500 g }
  - { food: bread, amount: 100 g, display: 3 slices, note: crusts removed }
  - { food: milk, amount: 250 ml }
  - { food: chilli, amount: 2, note: yellow if possible and chopped }
  - { food: cheese, amount: 40 g, note: finely grated }
  - { food: turmeric, amount: 1 tsp }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: rice, amount: 280 g }
  - { food: water, amount: 400 ml }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 1.25 tsp }
steps:
  - text: Poach the chicken in the water with the salt, covered, for 15 minutes, until no longer pink inside. Shred it, keeping the liquid. Soak the bread in the milk.
    uses: [chicken breast, water, salt, bread, milk]
    timer: 15m
  - text: Fry the onion, garlic, chillies and turmeric in the oil over a medium heat for 7 minutes, until soft.
    uses: [onion, garlic, chilli, turmeric, vegetable oil]
    timer: 7m
  - text: Meanwhile, boil the rice for 10 to 12 minutes, until tender, and drain.
    uses: [rice]
    timer: 10m
  - text: Blend the fried mixture with the soaked bread and half the poaching liquid until smooth.
  - text: Return to the pan with the chicken and cheese and stir over a low heat for 5 minutes, adding more liquid until it falls softly from the spoon. Serve over the rice.
    uses: [cheese]
    timer: 5m
