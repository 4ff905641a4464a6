title: Pad see ew
description: Wide rice noodles charred in sweet soy with broccoli and egg.
aliases: [phat si io, Thai soy sauce noodles]
course: main
servings: 2
readyMinutes: 25
mainIngredient: broccoli
tags: [mild, kid_friendly]
ingredients:
  - { food: broccoli, amount: 250 g, note: thinly sliced with its stalk }
  - { food: rice noodle, amount: 180 g, note: the widest you can find }
  - { food: egg, amount: 3 }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: soy sauce, amount: 3 tbsp }
  - { food: sugar, amount: 1 tbsp }
  - { food: vinegar, amount: 2 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Soak the noodles in boiling water for 6 minutes, until almost tender. Rinse and drain well.
    uses: [rice noodle]
    timer: 6m
  - text: Heat half the oil in a wok over a high heat and stir-fry the broccoli for 3 minutes, then add the garlic.
    uses: [vegetable oil, broccoli, garlic]
    timer: 3m
  - text: Push it aside, crack in the eggs and scramble for 1 minute, until set. Tip everything onto a plate.
    uses: [egg]
    timer: 1m
  - text: Add the remaining oil, the noodles, soy sauce and sugar. Cook for 2 minutes, turning only once or twice so that they char.
    uses: [vegetable oil, rice noodle, soy sauce, sugar]
    timer: 2m
  - text: Toss the broccoli and egg back in and sprinkle with the vinegar.
    uses: [broccoli, egg, vinegar]
