title: Potato pancakes with apple sauce
description: Crisp, frilly potato pancakes with warm apple sauce, as sold at Christmas markets.
aliases: [kartoffelpuffer, reibekuchen, latkes]
course: main
servings: 3
readyMinutes: 40
mainIngredient: potato
tags: [mild, kid_friendly]
ingredients:
  - { food: potato, amount: 800 g, note: floury and peeled }
  - { food: apple, amount: 3, note: peeled and chopped }
  - { food: onion, amount: 1 }
  - { food: egg, amount: 2 }
  - { food: flour, amount: 3 tbsp }
  - { food: sugar, amount: 1 tbsp }
  - { food: water, amount: 4 tbsp }
  - { food: vegetable oil, amount: 6 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Simmer the apples with the sugar and water in a covered pan over a medium-low heat for 12 minutes, until soft. Mash.
    uses: [apple, sugar, water]
    timer: 12m
  - text: Meanwhile, grate the potatoes and onion and wring them out in a cloth. Mix with the eggs, flour and salt.
    uses: [potato, onion, egg, flour, salt]
  - text: Heat half the oil in a large frying pan over a medium-high heat. Add heaped spoonfuls, press them thin and fry for 4 minutes a side, until deep gold.
    uses: [vegetable oil]
    timer: 4m
  - text: Drain on kitchen paper and cook the rest, adding more of the oil as needed. Serve with the apples spooned alongside.
    uses: [vegetable oil]
