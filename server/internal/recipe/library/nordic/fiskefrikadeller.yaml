title: Danish fishcakes
description: Light, springy fishcakes that are nearly all fish, fried in butter.
aliases: [fiskefrikadeller, fiskekaker]
course: main
servings: 3
readyMinutes: 25
mainIngredient: white fish
tags: [light, mild, kid_friendly]
ingredients:
  - { food: white fish, amount: 500 g, note: skinless and boneless }
  - { food: egg, amount: 1 }
  - { food: milk, amount: 80 ml, note: cold }
  - { food: onion, amount: 0.5, note: chopped }
  - { food: flour, amount: 3 tbsp }
  - { food: lemon, amount: 0.5, note: in wedges }
  - { food: butter, amount: 30 g }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Pat the fish dry and pulse it in a food processor with the onion and salt until finely chopped and sticky.
    uses: [white fish, onion, salt]
  - text: Add the egg, flour and black pepper, then pulse in the milk a little at a time.
    uses: [egg, flour, black pepper, milk]
  - text: Melt the butter in a large frying pan over a medium heat. Drop in large spoonfuls and flatten them to 2 cm.
    uses: [butter]
  - text: Fry for 4 minutes a side, until golden, firm and opaque in the centre. Serve with the lemon.
    uses: [lemon]
    timer: 4m
