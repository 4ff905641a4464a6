title: Shoyu chicken ramen
description: Noodles in a ginger and soy broth with seared chicken and a jammy egg.
aliases: [ramen, chicken ramen, noodle soup]
course: main
servings: 2
readyMinutes: 35
mainIngredient: chicken thigh
tags: [soup, hearty, mild]
ingredients:
  - { food: chicken thigh, amount: 280 g, note: boneless }
  - { food: noodle, amount: 160 g, note: dried ramen or other wheat noodles }
  - { food: egg, amount: 2 }
  - { food: chicken stock, amount: 900 ml }
  - { food: soy sauce, amount: 3 tbsp }
  - { food: ginger, amount: 20 g, note: sliced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: bruised }
  - { food: spring onion, amount: 2, note: sliced }
  - { food: vegetable oil, amount: 2 tsp }
steps:
  - text: Heat the oil in a deep pan over a medium-high heat and brown the chicken for 5 minutes, turning once.
    uses: [vegetable oil, chicken thigh]
    timer: 5m
  - text: Add the stock, ginger, garlic and soy sauce. Simmer for 12 minutes, until the chicken has no pink inside.
    uses: [chicken stock, ginger, garlic, soy sauce]
    timer: 12m
  - text: Meanwhile, lower the eggs into boiling water for 7 minutes. Cool under the tap, peel and halve.
    uses: [egg]
    timer: 7m
  - text: Boil the noodles for 3 minutes, or as the packet says. Drain and divide between deep bowls.
    uses: [noodle]
    timer: 3m
  - text: Slice the chicken and strain the broth over the noodles. Top with the chicken, eggs and spring onions.
    uses: [chicken thigh, egg, spring onion]
