title: Beef bourguignon
description: Beef cooked slowly in red wine until it gives way to a spoon.
aliases: [boeuf bourguignon, beef stew, beef casserole]
course: main
servings: 6
readyMinutes: 195
mainIngredient: stewing beef
tags: [hearty, mild]
ingredients:
  - { food: stewing beef, amount: 1100 g, note: in large chunks }
  - { food: red wine, amount: 600 ml }
  - { food: bacon, amount: 150 g, note: diced }
  - { food: carrot, amount: 3, note: thickly sliced }
  - { food: onion, amount: 2, note: chopped }
  - { food: mushroom, amount: 300 g, note: halved }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: flour, amount: 30 g }
  - { food: butter, amount: 25 g }
  - { food: water, amount: 300 ml }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 1.25 tsp }
steps:
  - text: Heat the oven to 160°C (140°C fan). Dry the beef, season with the salt and brown it in the oil in a casserole over a high heat, in batches, for 15 minutes in all. Lift out.
    uses: [stewing beef, salt, vegetable oil]
    timer: 15m
  - text: Fry the bacon, onions and carrots over a medium heat for 7 minutes, until golden. Stir in the garlic and flour.
    uses: [bacon, onion, carrot, garlic, flour]
    timer: 7m
  - text: Add the wine, water and beef and bring to a simmer, scraping the base of the pan.
    uses: [red wine, water, stewing beef]
  - text: Cover and cook in the oven for 2 hours 30 minutes, until the meat pulls apart with a fork.
    timer: 2h30m
  - text: While it finishes, fry the mushrooms in the butter over a high heat for 6 minutes, until browned. Stir them into the stew.
    uses: [mushroom, butter]
    timer: 6m
