title: Pizza margherita
description: A blistered, hand-stretched base with tomato, mozzarella and basil.
aliases: [pizza, cheese and tomato pizza]
course: main
servings: 2
readyMinutes: 110
mainIngredient: mozzarella
tags: [mild, kid_friendly]
ingredients:
  - { food: flour, amount: 300 g, note: plus a little for dusting }
  - { food: yeast, amount: 4 g }
  - { food: water, amount: 190 ml, note: lukewarm }
  - { food: canned tomato, amount: 200 g, display: 0.5 tin, note: crushed }
  - { food: mozzarella, amount: 150 g, note: torn and patted dry }
  - { food: basil, amount: 5 g, display: 10 leaves }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Mix the flour, yeast, water and most of the salt. Knead for 8 minutes, until smooth and stretchy.
    uses: [flour, yeast, water, salt]
    timer: 8m
  - text: Cover and leave somewhere warm for 1 hour, until doubled. Towards the end, heat the oven to 240°C (220°C fan) with a heavy tray inside.
    timer: 1h
  - text: Stir the tomatoes with the remaining salt. Divide the dough into one piece per person and stretch each on floured baking paper to about 26 cm across.
    uses: [canned tomato, salt]
  - text: Spread thinly with the tomato, leaving a border, and add the mozzarella. Trim the paper close to the dough.
    uses: [canned tomato, mozzarella]
  - text: Slide one pizza at a time onto the hot tray and bake for 10 to 12 minutes, until puffed and browned. Finish with the basil and oil.
    uses: [basil, olive oil]
    timer: 10m
