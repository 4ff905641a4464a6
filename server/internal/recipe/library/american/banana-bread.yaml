title: Banana bread
description: A moist, golden loaf for bananas that have turned black.
aliases: [banana loaf, banana cake]
course: dessert
servings: 8
readyMinutes: 90
mainIngredient: banana
tags: [mild, kid_friendly]
ingredients:
  - { food: banana, amount: 3, note: very ripe }
  - { food: flour, amount: 240 g }
  - { food: sugar, amount: 140 g }
  - { food: butter, amount: 115 g, note: melted }
  - { food: egg, amount: 2 }
  - { food: baking powder, amount: 2.5 tsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Heat the oven to 180°C (160°C fan) and line a loaf tin, about 21 by 11 cm, with baking paper.
  - text: Mash the bananas in a large bowl, then beat in the butter, sugar and eggs.
    uses: [banana, butter, sugar, egg]
  - text: Fold in the flour, baking powder and salt until no dry patches remain, and scrape into the tin.
    uses: [flour, baking powder, salt]
  - text: Bake for 50 to 60 minutes, until a skewer comes out of the centre clean. Cover with foil if the top darkens early.
    timer: 50m
  - text: Cool in the tin for 15 minutes before turning out and slicing.
    timer: 15m
