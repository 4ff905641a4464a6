title: Moroccan vegetable couscous
description: A mound of fluffy couscous with big pieces of squash, carrot and courgette in spiced juices.
aliases: [couscous, seven vegetable couscous]
course: main
servings: 4
readyMinutes: 50
mainIngredient: couscous
tags: [mild, hearty]
ingredients:
  - { food: couscous, amount: 300 g }
  - { food: butternut squash, amount: 400 g, note: peeled and cut into large chunks }
  - { food: carrot, amount: 3, note: halved lengthways }
  - { food: courgette, amount: 2, note: quartered }
  - { food: chickpea, amount: 240 g, display: 1 tin, note: drained }
  - { food: tomato, amount: 2, note: chopped }
  - { food: onion, amount: 1, note: sliced }
  - { food: ras el hanout, amount: 1 tbsp }
  - { food: water, amount: 1200 ml }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 2 tsp }
steps:
  - text: Soften the onion in half the oil in a large pan over a medium heat for 5 minutes. Stir in the ras el hanout and tomatoes.
    uses: [onion, olive oil, ras el hanout, tomato]
    timer: 5m
  - text: Add the carrots, water and salt, bring to the boil, cover and simmer for 10 minutes.
    uses: [carrot, water, salt]
    timer: 10m
  - text: Add the squash, courgettes and chickpeas and simmer for 15 minutes, until everything is tender.
    uses: [butternut squash, courgette, chickpea]
    timer: 15m
  - text: Rub the couscous with the remaining oil in a bowl. Ladle on enough hot cooking liquid to just cover it, cover with a plate and leave for 5 minutes.
    uses: [couscous, olive oil]
    timer: 5m
  - text: Fluff with a fork and mound on a platter. Arrange the vegetables on top and serve the remaining liquid for pouring.
