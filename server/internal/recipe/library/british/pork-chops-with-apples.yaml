title: Pork chops with apples
description: Golden chops with wedges of apple and onion softened in the pan juices.
aliases: [pork and apple]
course: main
servings: 2
readyMinutes: 30
mainIngredient: pork chop
tags: [hearty, mild, one_pot]
ingredients:
  - { food: pork chop, amount: 450 g, display: 2 chops }
  - { food: apple, amount: 1, note: cored and cut into wedges }
  - { food: onion, amount: 0.5, note: sliced }
  - { food: butter, amount: 20 g }
  - { food: vinegar, amount: 2 tsp }
  - { food: water, amount: 80 ml }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Snip the fat of the chops in a few places so that they lie flat, and season with the salt and pepper.
    uses: [pork chop, salt, black pepper]
  - text: Heat the oil in a frying pan over a medium-high heat. Fry the chops for 6 minutes, turning once, until golden. Lift out.
    uses: [vegetable oil, pork chop]
    timer: 6m
  - text: Lower the heat to medium. Add the butter, apple and onion and fry for 5 minutes, until browning.
    uses: [butter, apple, onion]
    timer: 5m
  - text: Add the water and vinegar, scrape the pan and return the chops. Cover and simmer for 5 to 7 minutes, until no pink remains and the juices run clear (75°C).
    uses: [water, vinegar, pork chop]
    timer: 5m
  - text: Rest off the heat for 3 minutes, then serve with the apples spooned over.
    timer: 3m
