title: Mojo pork steaks
description: Thin pork steaks with onions in a Cuban garlic and citrus sauce.
aliases: [bistec de puerco, Cuban mojo pork]
course: main
servings: 2
readyMinutes: 15
mainIngredient: pork
tags: [mild, one_pot]
ingredients:
  - { food: pork, amount: 350 g, note: loin steaks }
  - { food: orange, amount: 1, note: juiced }
  - { food: lime, amount: 1, note: juiced }
  - { food: onion, amount: 0.5, note: sliced into rings }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: crushed }
  - { food: cumin, amount: 0.5 tsp }
  - { food: oregano, amount: 1 tsp, note: dried }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Bash the pork to 1 cm thick and rub with the cumin, oregano and salt.
    uses: [pork, cumin, oregano, salt]
  - text: Heat the oil in a wide pan over a medium-high heat. Fry the pork for 5 minutes, turning once, until golden with no pink inside. Move to plates.
    uses: [vegetable oil, pork]
    timer: 5m
  - text: Add the onion and garlic and stir for 2 minutes.
    uses: [onion, garlic]
    timer: 2m
  - text: Pour in the orange and lime juices, bubble for 1 minute and spoon over the pork.
    uses: [orange, lime, pork]
    timer: 1m
