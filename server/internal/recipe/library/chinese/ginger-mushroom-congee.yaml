title: Ginger and mushroom congee
description: Slow-simmered rice porridge topped with savoury fried mushrooms.
aliases: [jook, rice porridge]
course: breakfast
servings: 2
readyMinutes: 60
mainIngredient: rice
tags: [mild, light, soup]
ingredients:
  - { food: rice, amount: 110 g }
  - { food: water, amount: 1200 ml }
  - { food: mushroom, amount: 200 g, note: sliced }
  - { food: ginger, amount: 15 g, note: shredded }
  - { food: spring onion, amount: 2, note: sliced }
  - { food: soy sauce, amount: 1.5 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Rinse the rice and bring it to the boil in a deep pan with the water, salt and half the ginger.
    uses: [rice, water, salt, ginger]
  - text: Half cover and simmer over a low heat for 45 minutes, stirring now and then, until the grains have burst.
    timer: 45m
  - text: Near the end, heat the oil in a frying pan over a high heat and fry the mushrooms for 5 minutes, until browned. Stir in the soy sauce.
    uses: [vegetable oil, mushroom, soy sauce]
    timer: 5m
  - text: Whisk the congee until smooth, ladle into bowls and top with the mushrooms, spring onions and remaining ginger.
    uses: [mushroom, spring onion, ginger]
