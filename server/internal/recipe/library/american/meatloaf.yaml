title: Meatloaf
description: A tender, sliceable beef loaf with a sticky ketchup glaze.
aliases: [meat loaf]
course: main
servings: 4
readyMinutes: 85
mainIngredient: beef mince
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: beef mince, amount: 600 g }
  - { food: bread, amount: 80 g, display: 2 slices, note: torn small }
  - { food: milk, amount: 80 ml }
  - { food: egg, amount: 1 }
  - { food: onion, amount: 1, note: coarsely grated }
  - { food: ketchup, amount: 5 tbsp }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Heat the oven to 180°C (160°C fan) and line a tray with baking paper. Soak the bread in the milk for 5 minutes, then mash it with a fork.
    uses: [bread, milk]
    timer: 5m
  - text: Add the mince, egg, onion, salt and pepper. Mix with your hands until only just combined, or the loaf will be tough.
    uses: [beef mince, egg, onion, salt, black pepper]
  - text: Shape into a loaf about 6 cm high on the tray, spread with half the ketchup and bake for 40 minutes.
    uses: [ketchup]
    timer: 40m
  - text: Brush with the remaining ketchup and bake for 15 to 20 minutes, until the centre reaches 75°C and the juices run clear.
    uses: [ketchup]
    timer: 15m
  - text: Rest for 10 minutes so that it holds together, then cut into thick slices.
    timer: 10m
