title: Sichuan dry-fried green beans
description: Blistered beans tossed with crisp crumbs of pork, garlic and chilli.
aliases: [gan bian si ji dou]
course: main
servings: 2
readyMinutes: 20
mainIngredient: green bean
tags: [spicy, one_pot]
ingredients:
  - { food: green bean, amount: 350 g, note: trimmed and dried well }
  - { food: pork mince, amount: 200 g }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: chilli flake, amount: 1 tsp }
  - { food: soy sauce, amount: 1.5 tbsp }
  - { food: sugar, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Heat the oil in a wok over a medium-high heat. Fry the green beans for 6 minutes, turning now and then, until wrinkled, spotted and tender. Lift out.
    uses: [vegetable oil, green bean]
    timer: 6m
  - text: Turn the heat to high and fry the pork for 4 minutes, breaking it up finely, until brown with no pink left.
    uses: [pork mince]
    timer: 4m
  - text: Stir in the garlic and chilli flakes for 30 seconds.
    uses: [garlic, chilli flake]
    timer: 30s
  - text: Return the beans with the soy sauce and sugar, and toss until the wok is dry.
    uses: [green bean, soy sauce, sugar]
