title: Prawn pad thai
description: Sweet, sour and salty rice noodles with prawns, egg and crushed peanuts.
aliases: [pad thai, phat thai]
course: main
servings: 2
readyMinutes: 30
mainIngredient: prawn
tags: [mild]
ingredients:
  - { food: prawn, amount: 200 g, note: raw and peeled }
  - { food: rice noodle, amount: 150 g, note: flat }
  - { food: egg, amount: 2 }
  - { food: bean sprout, amount: 120 g }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: tamarind paste, amount: 1.5 tbsp }
  - { food: fish sauce, amount: 2 tbsp }
  - { food: sugar, amount: 2 tbsp }
  - { food: peanut, amount: 30 g, note: crushed }
  - { food: lime, amount: 0.5, note: cut into wedges }
  - { food: water, amount: 3 tbsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Soak the noodles in hot water for 10 minutes, until bendy but still firm, then drain. Mix the tamarind paste, fish sauce, sugar and measured water.
    uses: [rice noodle, tamarind paste, fish sauce, sugar, water]
    timer: 10m
  - text: Heat half the oil in a wok over a high heat. Fry the prawns and garlic for 2 minutes, until pink and opaque, then lift out.
    uses: [vegetable oil, prawn, garlic]
    timer: 2m
  - text: Add the noodles and sauce and toss for 2 minutes, until tender and the sauce is absorbed.
    uses: [rice noodle]
    timer: 2m
  - text: Push them aside, add the remaining oil and scramble the eggs in it for 1 minute, until set.
    uses: [vegetable oil, egg]
    timer: 1m
  - text: Toss with the prawns and bean sprouts for 1 minute, until steaming hot. Serve with the peanuts and lime.
    uses: [prawn, bean sprout, peanut, lime]
    timer: 1m
