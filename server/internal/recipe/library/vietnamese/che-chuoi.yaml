title: Bananas in coconut milk
description: A warm pudding of bananas poached in sweet, lightly salted coconut milk.
aliases: [che chuoi]
course: dessert
servings: 4
readyMinutes: 20
mainIngredient: banana
tags: [mild, kid_friendly, one_pot]
ingredients:
  - { food: banana, amount: 4, note: ripe but firm }
  - { food: coconut milk, amount: 400 ml, display: 1 tin }
  - { food: sugar, amount: 3 tbsp }
  - { food: cornflour, amount: 2 tsp }
  - { food: sesame seed, amount: 1 tbsp }
  - { food: water, amount: 150 ml }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Toast the sesame seeds in a dry saucepan over a medium heat for 2 minutes, until golden, and tip out.
    uses: [sesame seed]
    timer: 2m
  - text: Bring the coconut milk, sugar, salt and most of the water to a gentle simmer in the same pan.
    uses: [coconut milk, sugar, salt, water]
  - text: Slice the bananas thickly, add them and poach over a low heat for 5 minutes, until soft.
    uses: [banana]
    timer: 5m
  - text: Mix the cornflour with the remaining water, stir it in and simmer for 1 minute, until it coats the spoon.
    uses: [cornflour, water]
    timer: 1m
  - text: Serve warm, sprinkled with the sesame seeds.
    uses: [sesame seed]
