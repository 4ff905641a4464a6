title: Roast tomato soup
description: Ripe tomatoes roasted with garlic until sweet, then blended smooth.
aliases: [tomato soup]
course: main
servings: 4
readyMinutes: 50
mainIngredient: tomato
tags: [soup, light, mild, kid_friendly]
ingredients:
  - { food: tomato, amount: 1000 g, note: halved }
  - { food: onion, amount: 1, note: cut into wedges }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: peeled }
  - { food: oregano, amount: 1 tsp }
  - { food: sugar, amount: 1 tsp }
  - { food: water, amount: 400 ml, note: just boiled }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 1.25 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Heat the oven to 200°C (180°C fan). Lay the tomatoes, cut side up, in a roasting tin and tuck the onion and garlic between them.
    uses: [tomato, onion, garlic]
  - text: Sprinkle with the oil, oregano and salt. Roast for 30 to 35 minutes, until collapsed and browning at the edges.
    uses: [olive oil, oregano, salt]
    timer: 30m
  - text: Scrape everything into a pan, rinsing the tin out with the water. Simmer over a medium heat for 5 minutes.
    uses: [water]
    timer: 5m
  - text: Blend off the heat until smooth. Add the pepper, and the sugar if it tastes sharp.
    uses: [black pepper, sugar]
