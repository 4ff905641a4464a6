title: Käsespätzle
description: Little home-made dumplings layered with melting cheese and sweet browned onions.
aliases: [kasespatzle, spaetzle, spatzle]
course: main
servings: 4
readyMinutes: 55
mainIngredient: cheese
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: cheese, amount: 220 g, note: grated Emmental or similar }
  - { food: flour, amount: 400 g }
  - { food: egg, amount: 4 }
  - { food: onion, amount: 3, note: thinly sliced }
  - { food: butter, amount: 50 g }
  - { food: water, amount: 160 ml }
  - { food: salt, amount: 1.5 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Beat the flour, eggs, water and salt with a wooden spoon until the batter is stretchy and blisters. Leave it to rest.
    uses: [flour, egg, water, salt]
  - text: Fry the onions in the butter over a medium heat for 20 minutes, stirring often, until deep brown. Heat the oven to 180°C (160°C fan) and bring a large pan of water to the boil.
    uses: [onion, butter]
    timer: 20m
  - text: Push a ladleful of batter at a time through a large-holed colander into the water. Cook for 2 minutes, until the pieces float, then scoop out and drain.
    timer: 2m
  - text: Layer each batch in a baking dish with the cheese and black pepper.
    uses: [cheese, black pepper]
  - text: Top with the onions and bake for 8 minutes, until melted and stringy.
    timer: 8m
