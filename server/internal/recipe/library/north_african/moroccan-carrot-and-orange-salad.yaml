title: Moroccan carrot and orange salad
description: Grated carrot and juicy orange with a breath of cinnamon.
aliases: [khizu bil limoun]
course: side
servings: 4
readyMinutes: 15
mainIngredient: carrot
tags: [salad, light, mild, kid_friendly]
ingredients:
  - { food: carrot, amount: 4 }
  - { food: orange, amount: 2 }
  - { food: cinnamon, amount: 0.5 tsp }
  - { food: sugar, amount: 1 tsp }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Peel the carrots and grate them into a bowl.
    uses: [carrot]
  - text: Cut the peel and pith from the oranges, catching the juice, and chop the flesh.
    uses: [orange]
  - text: Whisk the juice with the oil, sugar, salt and most of the cinnamon.
    uses: [olive oil, sugar, salt, cinnamon]
  - text: Toss everything together and dust with the remaining cinnamon.
    uses: [cinnamon]
