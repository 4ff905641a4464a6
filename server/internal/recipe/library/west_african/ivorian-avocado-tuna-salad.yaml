title: Ivorian avocado and tuna salad
description: Diced avocado, tuna and tomato in a sharp lime dressing, served in the skins as in Abidjan's cafés.
aliases: [avocat au thon]
course: main
servings: 2
readyMinutes: 10
mainIngredient: avocado
tags: [salad, light, mild]
ingredients:
  - { food: avocado, amount: 2, note: ripe }
  - { food: canned tuna, amount: 110 g, display: 1 tin, note: drained }
  - { food: tomato, amount: 1, note: finely diced }
  - { food: onion, amount: 0.25, note: finely chopped }
  - { food: lime, amount: 1, note: juiced }
  - { food: salt, amount: 0.25 tsp }
  - { food: black pepper, amount: 0.25 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Stir the onion into the lime juice with the salt, black pepper and oil.
    uses: [onion, lime, salt, black pepper, vegetable oil]
  - text: Halve and stone the avocados. Scoop out the flesh, keeping the skins whole, and dice it.
    uses: [avocado]
  - text: Fold the avocado, tuna and tomato gently through the dressing.
    uses: [avocado, canned tuna, tomato]
  - text: Pile back into the skins and serve straight away.
