title: Kai jeow
description: A puffy, crisp-edged omelette fried in hot oil and served over rice.
aliases: [Thai omelette, khai jiao]
course: main
servings: 2
readyMinutes: 20
mainIngredient: egg
tags: [mild, kid_friendly]
ingredients:
  - { food: egg, amount: 4 }
  - { food: rice, amount: 140 g }
  - { food: onion, amount: 0.5, note: very thinly sliced }
  - { food: soy sauce, amount: 2 tsp }
  - { food: water, amount: 1 tbsp }
  - { food: vegetable oil, amount: 5 tbsp }
steps:
  - text: Boil the rice for 10 minutes, until tender, then drain.
    uses: [rice]
    timer: 10m
  - text: Meanwhile, beat the eggs hard with the soy sauce and water until frothy. Stir in the onion.
    uses: [egg, soy sauce, water, onion]
  - text: Heat the oil in a wok over a high heat until a drop of egg puffs at once. Pour in the eggs, standing back, and fry for 1 minute, until brown underneath.
    uses: [vegetable oil, egg]
    timer: 1m
  - text: Flip and fry for 1 minute more, until set in the middle. Lift out, letting the oil drip off, and serve on the rice.
    uses: [rice]
    timer: 1m
