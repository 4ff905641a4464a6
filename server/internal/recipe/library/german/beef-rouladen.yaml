title: Beef rouladen
description: Thin beef rolled around bacon, mustard and gherkin and braised until fork-tender.
aliases: [rouladen, rinderrouladen]
course: main
servings: 4
readyMinutes: 125
mainIngredient: steak
tags: [hearty, mild]
ingredients:
  - { food: steak, amount: 640 g, note: large thin slices of topside }
  - { food: bacon, amount: 100 g, display: 4 rashers }
  - { food: gherkin, amount: 100 g, note: quartered lengthways }
  - { food: mustard, amount: 2 tbsp }
  - { food: onion, amount: 2, note: thinly sliced }
  - { food: carrot, amount: 1, note: diced }
  - { food: flour, amount: 1 tbsp }
  - { food: water, amount: 500 ml }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Beat the steak to 5 mm thick. Sprinkle with the salt and black pepper and spread with the mustard.
    uses: [steak, salt, black pepper, mustard]
  - text: Top with the bacon, the gherkins and half the onions. Fold in the sides, roll up tightly and tie with string.
    uses: [bacon, gherkin, onion]
  - text: Brown the rolls in the oil in a heavy, lidded pan over a high heat for 6 minutes. Lift out.
    uses: [vegetable oil]
    timer: 6m
  - text: Lower the heat and fry the carrot and remaining onions for 5 minutes. Stir in the flour, then the water.
    uses: [carrot, onion, flour, water]
    timer: 5m
  - text: Return the rolls, cover and simmer very gently for 90 minutes, turning once, until a fork slides in easily.
    timer: 90m
  - text: Snip off the string. Blend or sieve the sauce and pour it over.
