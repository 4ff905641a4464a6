title: Beef suya
description: Thin beef skewers crusted in a hot peanut spice, with raw onion and tomato.
aliases: [suya, chichinga]
course: main
servings: 3
readyMinutes: 30
mainIngredient: beef steak
tags: [spicy]
ingredients:
  - { food: beef steak, amount: 500 g, note: cut into long thin strips }
  - { food: peanut, amount: 60 g, note: roasted }
  - { food: paprika, amount: 1 tbsp }
  - { food: chilli powder, amount: 1.5 tsp }
  - { food: ground ginger, amount: 2 tsp }
  - { food: onion, amount: 0.5, note: sliced into rings }
  - { food: tomato, amount: 2, note: sliced }
  - { food: salt, amount: 1 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Soak some wooden skewers. Pulse the peanuts to a fine crumb, stopping before they turn oily, and mix with the paprika, chilli powder, ground ginger and salt.
    uses: [peanut, paprika, chilli powder, ground ginger, salt]
  - text: Toss the beef in the oil, weave it onto the skewers and press the spice all over. Leave for 10 minutes while the grill heats to high.
    uses: [beef steak, vegetable oil]
    timer: 10m
  - text: Grill on a foil-lined tray for 6 to 8 minutes, turning once, until browned all over, with no red showing where the strips fold.
    timer: 6m
  - text: Serve with the onion and tomatoes.
    uses: [onion, tomato]
