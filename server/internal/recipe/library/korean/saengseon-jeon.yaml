title: Saengseon jeon
description: Thin slices of fish in a soft golden egg coat, dotted with red chilli.
aliases: [Korean pan-fried fish]
course: main
servings: 2
readyMinutes: 15
mainIngredient: white fish
tags: [mild, light, kid_friendly]
ingredients:
  - { food: white fish, amount: 300 g, note: skinless }
  - { food: egg, amount: 2 }
  - { food: flour, amount: 3 tbsp }
  - { food: chilli, amount: 0.5, note: mild and thinly sliced }
  - { food: lemon, amount: 0.5, note: cut into wedges }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Slice the fish on a slant into pieces 1 cm thick. Pat dry and sprinkle with the salt.
    uses: [white fish, salt]
  - text: Beat the eggs. Dust the fish with the flour, then dip it in the egg.
    uses: [egg, white fish, flour]
  - text: Heat the oil in a wide pan over a medium heat. Lay in the fish, press a slice of chilli onto each piece and fry for 2 minutes.
    uses: [vegetable oil, white fish, chilli]
    timer: 2m
  - text: Turn and fry for 2 minutes more, until pale gold and opaque inside. Serve with the lemon.
    uses: [lemon]
    timer: 2m
