title: Puff-puff
description: Round, springy little doughnuts scented with nutmeg.
aliases: [bofrot, Nigerian doughnuts]
course: dessert
servings: 6
readyMinutes: 90
mainIngredient: flour
tags: [mild, kid_friendly]
ingredients:
  - { food: flour, amount: 300 g }
  - { food: sugar, amount: 90 g }
  - { food: yeast, amount: 7 g, display: 1 sachet, note: fast action }
  - { food: nutmeg, amount: 0.5 tsp, note: grated }
  - { food: water, amount: 280 ml, note: lukewarm }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 700 ml, note: for frying }
steps:
  - text: Beat the flour, sugar, yeast, nutmeg, salt and water to a thick, stretchy batter.
    uses: [flour, sugar, yeast, nutmeg, salt, water]
  - text: Cover and leave somewhere warm for 55 minutes, until doubled and bubbly.
    timer: 55m
  - text: Heat the oil to 170°C in a deep pan, no more than a third full. A drop of batter should rise straight to the top. Never leave the pan unattended.
    uses: [vegetable oil]
  - text: Using two greased spoons, lower in small balls of batter. Fry in batches for 5 minutes each, turning, until deep gold and dry in the centre.
    timer: 5m
  - text: Drain on kitchen paper and eat warm.
