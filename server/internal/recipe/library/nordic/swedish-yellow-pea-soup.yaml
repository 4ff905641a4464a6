title: Swedish yellow pea soup
description: The thick, golden Thursday soup, with a spoonful of mustard to stir in.
aliases: [artsoppa, split pea soup]
course: main
servings: 4
readyMinutes: 85
mainIngredient: split pea
tags: [soup, hearty, mild, one_pot]
ingredients:
  - { food: split pea, amount: 350 g, note: yellow }
  - { food: onion, amount: 2, note: chopped }
  - { food: carrot, amount: 2, note: diced }
  - { food: thyme, amount: 2 g, display: 2 sprigs }
  - { food: mustard, amount: 2 tbsp }
  - { food: water, amount: 1700 ml }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 2 tsp }
steps:
  - text: Soften the onions and carrots in the oil in a large pan over a medium heat for 6 minutes.
    uses: [onion, carrot, vegetable oil]
    timer: 6m
  - text: Rinse the split peas and add them with the water and thyme. Boil hard for 10 minutes, skimming off the foam.
    uses: [split pea, water, thyme]
    timer: 10m
  - text: Half cover and simmer for 55 minutes, stirring now and then, until they have broken down.
    timer: 55m
  - text: Remove the thyme stalks, add the salt and whisk briefly to thicken. Top each bowl with some of the mustard.
    uses: [salt, mustard]
