title: Mushroom banh xeo
description: Crisp yellow coconut pancakes folded over mushrooms and bean sprouts.
aliases: [banh xeo, Vietnamese sizzling pancake]
course: main
servings: 2
readyMinutes: 40
mainIngredient: mushroom
tags: [mild]
ingredients:
  - { food: mushroom, amount: 200 g, note: sliced }
  - { food: rice flour, amount: 120 g }
  - { food: coconut milk, amount: 100 ml }
  - { food: turmeric, amount: 0.5 tsp }
  - { food: bean sprout, amount: 150 g }
  - { food: lettuce, amount: 0.5, note: leaves separated }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: lime, amount: 1, note: juiced }
  - { food: sugar, amount: 2 tsp }
  - { food: water, amount: 200 ml }
  - { food: salt, amount: 0.25 tsp }
  - { food: vegetable oil, amount: 4 tbsp }
steps:
  - text: Whisk the rice flour, turmeric, salt, coconut milk and water and rest for 10 minutes. Mix the soy sauce, lime juice and sugar for dipping.
    uses: [rice flour, turmeric, salt, coconut milk, water, soy sauce, lime, sugar]
    timer: 10m
  - text: Fry the mushrooms in a little of the oil over a high heat for 4 minutes. Add the bean sprouts, toss until steaming hot and tip out.
    uses: [mushroom, vegetable oil, bean sprout]
    timer: 4m
  - text: Heat a spoonful of oil in the wiped non-stick pan over a medium-high heat. Stir the batter, pour in a ladleful and swirl it thin.
    uses: [vegetable oil]
  - text: Cook for 4 minutes, until the edges are brown and lift from the pan. Put some of the mushrooms and bean sprouts on one half and fold. Repeat with the rest.
    uses: [mushroom, bean sprout]
    timer: 4m
  - text: Tear off pieces, wrap them in the lettuce and dip.
    uses: [lettuce]
