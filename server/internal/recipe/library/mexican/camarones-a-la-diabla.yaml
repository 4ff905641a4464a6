title: Camarones a la diabla
description: Prawns in a brick-red, smoky and seriously hot sauce.
aliases: [devilled prawns, spicy shrimp]
course: main
servings: 2
readyMinutes: 15
mainIngredient: prawn
tags: [spicy, light, one_pot]
ingredients:
  - { food: prawn, amount: 320 g, note: raw and peeled }
  - { food: tomato, amount: 3, note: quartered }
  - { food: chipotle paste, amount: 1.5 tbsp }
  - { food: garlic, amount: 15 g, display: 3 cloves }
  - { food: onion, amount: 0.25 }
  - { food: butter, amount: 25 g }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Blend the tomatoes, chipotle paste, garlic, onion and salt until smooth.
    uses: [tomato, chipotle paste, garlic, onion, salt]
  - text: Melt the butter in a frying pan over a high heat. Sear the prawns for 1 minute and lift them out.
    uses: [butter, prawn]
    timer: 1m
  - text: Pour in the sauce and boil for 5 minutes, stirring, until darker and thick.
    timer: 5m
  - text: Return the prawns and simmer for 2 minutes, until pink and opaque throughout.
    uses: [prawn]
    timer: 2m
