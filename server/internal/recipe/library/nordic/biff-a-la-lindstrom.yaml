title: Biff à la Lindström
description: Swedish beef patties studded with beetroot and capers and fried in butter.
aliases: [biff a la lindstrom, swedish beetroot burgers]
course: main
servings: 4
readyMinutes: 25
mainIngredient: beef mince
tags: [hearty, mild]
ingredients:
  - { food: beef mince, amount: 500 g }
  - { food: beetroot, amount: 130 g, note: cooked and finely diced }
  - { food: caper, amount: 2 tbsp, note: chopped }
  - { food: onion, amount: 0.5, note: grated }
  - { food: egg, amount: 1 }
  - { food: vinegar, amount: 2 tsp }
  - { food: butter, amount: 30 g }
  - { food: salt, amount: 0.75 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Mix the beef mince with the egg, onion, salt and black pepper until it holds together.
    uses: [beef mince, egg, onion, salt, black pepper]
  - text: Toss the beetroot with the vinegar and work it in with the capers. Shape into patties 2 cm thick.
    uses: [beetroot, vinegar, caper]
  - text: Melt the butter in a large frying pan over a medium heat and fry for 5 minutes a side. The beetroot keeps them pink, so check that they are firm and steaming hot in the centre (75°C).
    uses: [butter]
    timer: 5m
  - text: Rest for 2 minutes and spoon the pan juices over.
    timer: 2m
