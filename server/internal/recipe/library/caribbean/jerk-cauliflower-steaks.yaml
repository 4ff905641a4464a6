title: Jerk cauliflower steaks
description: Thick slices of cauliflower roasted under a hot jerk crust.
aliases: [jerk cauliflower]
course: main
servings: 2
readyMinutes: 40
mainIngredient: cauliflower
tags: [spicy, light]
ingredients:
  - { food: cauliflower, amount: 700 g }
  - { food: jerk seasoning, amount: 1.5 tbsp }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: grated }
  - { food: lime, amount: 1 }
  - { food: spring onion, amount: 2, note: sliced }
  - { food: salt, amount: 0.25 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Heat the oven to 220°C (200°C fan). Cut the cauliflower through its core into slices 2.5 cm thick, keeping any loose florets.
    uses: [cauliflower]
  - text: Mix the jerk seasoning, garlic, salt, oil and the juice of half the lime.
    uses: [jerk seasoning, garlic, salt, vegetable oil, lime]
  - text: Lay the cauliflower on a lined tray and brush the mixture over both sides.
    uses: [cauliflower]
  - text: Roast for 25 minutes, turning once, until charred at the edges and tender at the core.
    timer: 25m
  - text: Scatter with the spring onions and squeeze over the remaining lime.
    uses: [spring onion, lime]
