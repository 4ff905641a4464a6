title: Buffalo cauliflower
description: Crisp baked florets tossed in a tangy, fiery glaze.
aliases: [cauliflower wings]
course: main
servings: 3
readyMinutes: 50
mainIngredient: cauliflower
tags: [spicy]
ingredients:
  - { food: cauliflower, amount: 700 g, note: in florets }
  - { food: flour, amount: 90 g }
  - { food: hot sauce, amount: 5 tbsp }
  - { food: paprika, amount: 2 tsp }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: grated }
  - { food: water, amount: 150 ml }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oven to 220°C (200°C fan) and line a large tray with baking paper.
  - text: Whisk the flour, paprika, garlic, salt and water to a smooth batter. Toss the cauliflower in it.
    uses: [flour, paprika, garlic, salt, water, cauliflower]
  - text: Shake off the excess, space the florets out on the tray and bake for 20 minutes, until the coating is dry and set.
    uses: [cauliflower]
    timer: 20m
  - text: Whisk the hot sauce with the oil and brush it all over the florets, turning them as you go.
    uses: [hot sauce, vegetable oil]
  - text: Bake for 12 to 15 minutes, until dark at the edges and tender inside. Eat straight away.
    timer: 12m
