title: Fiery baked feta
description: Feta melted under the grill with tomato, sweet pepper and chilli, with bread for scooping.
aliases: [bouyiourdi]
course: main
servings: 2
readyMinutes: 15
mainIngredient: feta
tags: [spicy, one_pot]
ingredients:
  - { food: feta, amount: 200 g }
  - { food: tomato, amount: 2, note: thinly sliced }
  - { food: bell pepper, amount: 0.5, note: very thinly sliced }
  - { food: chilli flake, amount: 1 tsp }
  - { food: oregano, amount: 1 tsp }
  - { food: bread, amount: 140 g, display: 4 slices }
  - { food: olive oil, amount: 3 tbsp }
steps:
  - text: Heat the grill to high. Lay half the tomatoes in a small flameproof dish and break the feta over them in thick pieces.
    uses: [tomato, feta]
  - text: Cover with the remaining tomatoes and the pepper. Sprinkle with the chilli flakes and oregano and pour on the oil.
    uses: [tomato, bell pepper, chilli flake, oregano, olive oil]
  - text: Grill about 10 cm from the heat for 8 minutes, until bubbling and charred in places.
    timer: 8m
  - text: Meanwhile, toast the bread. Use it to scoop straight from the dish.
    uses: [bread]
