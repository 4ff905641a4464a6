title: Chicken korma
description: A pale, fragrant curry thickened with almonds, yogurt and slow-cooked onion.
aliases: [korma]
course: main
servings: 4
readyMinutes: 45
mainIngredient: chicken breast
tags: [mild, kid_friendly, one_pot]
ingredients:
  - { food: chicken breast, amount: 600 g, note: cut into chunks }
  - { food: onion, amount: 2, note: thinly sliced }
  - { food: yogurt, amount: 250 g, note: full fat }
  - { food: ground almond, amount: 60 g }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: grated }
  - { food: garam masala, amount: 1 tbsp }
  - { food: water, amount: 200 ml }
  - { food: salt, amount: 1 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Heat the oil in a deep pan over a medium heat and cook the onions with the salt for 12 minutes, until soft and pale gold.
    uses: [vegetable oil, onion, salt]
    timer: 12m
  - text: Stir in the garlic and garam masala for 1 minute.
    uses: [garlic, garam masala]
    timer: 1m
  - text: Add the water and ground almonds, take off the heat and blend until smooth with a stick blender. Let it cool slightly.
    uses: [water, ground almond]
  - text: Whisk in the yogurt a spoonful at a time, so that it does not split, then add the chicken.
    uses: [yogurt, chicken breast]
  - text: Cover and simmer over a low heat for 15 minutes, stirring now and then, until the chicken has no pink inside.
    uses: [chicken breast]
    timer: 15m
