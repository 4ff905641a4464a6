title: Spanish tortilla
description: The thick, tender omelette of slowly softened potato and onion.
aliases: [tortilla, tortilla de patatas, spanish omelette, tortilla espanola]
course: main
servings: 4
readyMinutes: 45
mainIngredient: egg
tags: [mild, hearty, kid_friendly]
ingredients:
  - { food: egg, amount: 6 }
  - { food: potato, amount: 600 g, note: peeled and sliced 3 mm thick }
  - { food: onion, amount: 1, note: thinly sliced }
  - { food: olive oil, amount: 200 ml, note: most is drained off }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Warm the oil in a 24 cm non-stick frying pan over a medium heat. Add the potatoes and onion and cook gently for 18 to 20 minutes, turning now and then, until soft but barely coloured.
    uses: [olive oil, potato, onion]
    timer: 18m
  - text: Drain in a sieve over a bowl, keeping the oil. Beat the eggs with the salt, fold in the vegetables and leave for 5 minutes.
    uses: [egg, salt]
    timer: 5m
  - text: Return a spoonful of the oil to the pan over a medium-low heat. Pour in the mixture and cook for 6 minutes, until set around the edge and golden beneath.
    timer: 6m
  - text: Hold a large plate firmly over the pan, turn both over together, then slide the tortilla back in. Tuck in the edges and cook for 4 minutes, until just firm in the centre.
    timer: 4m
  - text: Slide on to a plate and serve warm, in wedges.
