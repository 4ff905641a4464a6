title: Mapo tofu
description: Silky tofu and browned pork in a fiery, lip-tingling Sichuan sauce.
aliases: [ma po doufu]
course: main
servings: 2
readyMinutes: 25
mainIngredient: tofu
tags: [spicy, hearty]
ingredients:
  - { food: tofu, amount: 400 g, note: cut into 2 cm cubes }
  - { food: pork mince, amount: 150 g }
  - { food: chilli bean paste, amount: 2 tbsp }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: sichuan pepper, amount: 1 tsp, note: ground }
  - { food: cornflour, amount: 2 tsp }
  - { food: water, amount: 220 ml }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Cover the tofu with boiling water in a bowl, which firms it, and leave it while you start the sauce.
    uses: [tofu]
  - text: Heat the oil in a wok over a high heat and fry the pork for 5 minutes, breaking it up, until crisp with no pink left.
    uses: [vegetable oil, pork mince]
    timer: 5m
  - text: Turn the heat to medium. Stir in the chilli bean paste and garlic for 1 minute, until the oil runs red.
    uses: [chilli bean paste, garlic]
    timer: 1m
  - text: Drain the tofu and slide it in with most of the water. Simmer for 5 minutes, nudging rather than stirring.
    uses: [tofu, water]
    timer: 5m
  - text: Mix the cornflour with the remaining water, swirl it in and bubble for 1 minute, until thick. Dust with the Sichuan pepper.
    uses: [cornflour, water, sichuan pepper]
    timer: 1m
