title: Chilli avocado toast
description: Chunky, lime-sharp avocado on garlic-rubbed toast, with a good kick.
aliases: [smashed avocado, avo toast]
course: main
servings: 2
readyMinutes: 10
mainIngredient: avocado
tags: [spicy, light]
ingredients:
  - { food: avocado, amount: 2, note: ripe }
  - { food: bread, amount: 160 g, display: 4 slices }
  - { food: lime, amount: 0.5, note: juiced }
  - { food: garlic, amount: 5 g, display: 1 clove, note: halved }
  - { food: chilli flake, amount: 1 tsp }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Toast the bread until deep golden, so that it stays crisp under the topping.
    uses: [bread]
  - text: Halve and stone the avocados, then scoop the flesh into a bowl. Crush roughly with the lime juice, salt and half the chilli flakes.
    uses: [avocado, lime, salt, chilli flake]
  - text: Rub the hot toast lightly with the cut side of the garlic.
    uses: [garlic]
  - text: Pile on the avocado, drizzle with the oil and scatter with the remaining chilli flakes.
    uses: [avocado, olive oil, chilli flake]
