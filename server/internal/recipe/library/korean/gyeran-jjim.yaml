title: Gyeran jjim
description: Savoury eggs that puff up in the pot like a soufflé.
aliases: [Korean steamed eggs]
course: main
servings: 2
readyMinutes: 15
mainIngredient: egg
tags: [mild, light, kid_friendly, one_pot]
ingredients:
  - { food: egg, amount: 5 }
  - { food: carrot, amount: 0.5, note: very finely diced }
  - { food: spring onion, amount: 2, note: finely sliced }
  - { food: water, amount: 180 ml }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Whisk the eggs, water and salt until frothy. Add the carrot and most of the spring onions.
    uses: [egg, water, salt, carrot, spring onion]
  - text: Pour into a small heavy saucepan and stir over a medium heat for 4 minutes, scraping the base, until it is mostly soft curds.
    timer: 4m
  - text: Cover with a domed lid, turn the heat to its lowest and cook for 4 minutes, until risen and set in the centre.
    timer: 4m
  - text: Scatter with the remaining spring onions and serve from the pan before it sinks.
    uses: [spring onion]
