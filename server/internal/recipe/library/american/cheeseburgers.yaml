title: Cheeseburgers
description: Well-seared beef patties under melted cheese, in toasted buns with lettuce and tomato.
aliases: [burger, hamburger, beef burger]
course: main
servings: 4
readyMinutes: 25
mainIngredient: beef mince
tags: [hearty, kid_friendly, mild]
ingredients:
  - { food: beef mince, amount: 500 g }
  - { food: burger bun, amount: 4, note: split }
  - { food: cheese, amount: 80 g, display: 4 slices }
  - { food: tomato, amount: 1, note: sliced }
  - { food: lettuce, amount: 60 g, display: 4 leaves }
  - { food: onion, amount: 0.5, note: thinly sliced }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 0.75 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Divide the mince into one ball per person and press each into a patty about 1.5 cm thick, with a dimple in the middle. Season both sides with the salt and pepper, then wash your hands.
    uses: [beef mince, salt, black pepper]
  - text: Toast the buns, cut side down, in a large dry frying pan over a medium-high heat for 1 minute, until golden. Set aside.
    uses: [burger bun]
    timer: 1m
  - text: Add the oil and fry the patties for 4 minutes without moving them, until deeply browned underneath.
    uses: [vegetable oil, beef mince]
    timer: 4m
  - text: Turn them, top with the cheese, cover and cook over a medium heat for 4 to 5 minutes, until no pink remains and the centre reaches 75°C.
    uses: [cheese]
    timer: 4m
  - text: Stack the burgers in the buns with the lettuce, tomato and onion.
    uses: [lettuce, tomato, onion]
