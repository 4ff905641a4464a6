title: Bubble and squeak
description: Potato and cabbage pressed into a pan and fried to a dark, crisp crust.
aliases: [potato and cabbage cake]
course: main
servings: 2
readyMinutes: 45
mainIngredient: cabbage
tags: [mild]
ingredients:
  - { food: cabbage, amount: 300 g, note: shredded }
  - { food: potato, amount: 550 g, note: peeled and cut into chunks }
  - { food: onion, amount: 1, note: sliced }
  - { food: vegetable oil, amount: 4 tbsp }
  - { food: salt, amount: 0.75 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Boil the potatoes for 12 minutes, until almost tender.
    uses: [potato]
    timer: 12m
  - text: Add the cabbage and boil for 3 minutes. Drain very well, then crush roughly with the salt and pepper.
    uses: [cabbage, salt, black pepper]
    timer: 3m
  - text: Meanwhile, fry the onion in half the oil in a non-stick pan over a medium heat for 8 minutes, until golden. Stir it into the mash.
    uses: [onion, vegetable oil]
    timer: 8m
  - text: Heat the remaining oil in that pan, press in the mixture and fry for 8 minutes without stirring, until well browned underneath.
    uses: [vegetable oil]
    timer: 8m
  - text: Turn it over in sections, press down again and fry for 6 minutes, until crisp. Cut into wedges.
    timer: 6m
