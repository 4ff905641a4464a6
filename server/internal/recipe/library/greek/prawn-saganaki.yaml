title: Prawn saganaki
description: Prawns bubbled in a chilli-spiked tomato sauce with softening chunks of feta.
aliases: [garides saganaki, shrimp saganaki]
course: main
servings: 2
readyMinutes: 15
mainIngredient: prawn
tags: [spicy, light, one_pot]
ingredients:
  - { food: prawn, amount: 250 g, note: raw and peeled }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: feta, amount: 100 g }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: sliced }
  - { food: chilli flake, amount: 1 tsp }
  - { food: oregano, amount: 1 tsp }
  - { food: olive oil, amount: 2 tbsp }
steps:
  - text: Warm the oil in a frying pan over a medium heat and sizzle the garlic and chilli flakes for 1 minute.
    uses: [olive oil, garlic, chilli flake]
    timer: 1m
  - text: Add the tomatoes and oregano, turn up the heat and bubble for 6 minutes, until thick.
    uses: [canned tomato, oregano]
    timer: 6m
  - text: Push the prawns into the sauce and crumble the feta over in big pieces.
    uses: [prawn, feta]
  - text: Cover and simmer over a medium heat for 4 minutes, until the prawns are pink and opaque right through. Serve from the pan.
    timer: 4m
