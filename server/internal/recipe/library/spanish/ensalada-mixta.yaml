title: Ensalada mixta with tuna
description: The generous bar salad of crisp lettuce, tomato, tuna and boiled egg.
aliases: [spanish mixed salad]
course: main
servings: 2
readyMinutes: 15
mainIngredient: tuna
tags: [salad, light, mild]
ingredients:
  - { food: tuna, amount: 150 g, note: drained }
  - { food: lettuce, amount: 200 g }
  - { food: tomato, amount: 2, note: in wedges }
  - { food: egg, amount: 2 }
  - { food: olive, amount: 40 g }
  - { food: onion, amount: 0.5, note: thinly sliced }
  - { food: vinegar, amount: 1 tbsp }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Lower the eggs into a pan of boiling water and cook for 8 minutes.
    uses: [egg]
    timer: 8m
  - text: Meanwhile, tear the lettuce over a platter and arrange the tomatoes, onion and olives on it.
    uses: [lettuce, tomato, onion, olive]
  - text: Cool the eggs under the cold tap, then peel and quarter them. Add to the platter with the tuna in big flakes.
    uses: [tuna]
  - text: Dress at the table, first with the salt, then the vinegar and last the oil.
    uses: [salt, vinegar, olive oil]
