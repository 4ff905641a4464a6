title: Spaghetti aglio e olio
description: The midnight supper of golden garlic, chilli and good olive oil.
aliases: [garlic and chilli spaghetti, aglio olio e peperoncino]
course: main
servings: 2
readyMinutes: 15
mainIngredient: spaghetti
tags: [spicy]
ingredients:
  - { food: spaghetti, amount: 200 g }
  - { food: garlic, amount: 25 g, display: 5 cloves, note: thinly sliced }
  - { food: chilli flake, amount: 1 tsp }
  - { food: olive oil, amount: 5 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Fill a pan with boiling water from the kettle, add the salt and boil the spaghetti for 8 minutes, until still a little firm.
    uses: [salt, spaghetti]
    timer: 8m
  - text: Meanwhile, warm the oil and garlic in a frying pan over a low heat for 5 minutes, until pale gold. Do not let it brown.
    uses: [olive oil, garlic]
    timer: 5m
  - text: Add the chilli flakes, then a ladle of the cooking water, standing back as it spits.
    uses: [chilli flake]
  - text: Lift in the spaghetti and toss over a medium-high heat for 2 minutes, until tender and coated in a glossy sauce.
    uses: [spaghetti]
    timer: 2m
