title: Ćevapi
description: Little skinless Balkan grills of garlicky beef, tucked into pitta with raw onion.
aliases: [cevapi, cevapcici, mici]
course: main
servings: 4
readyMinutes: 55
mainIngredient: beef mince
tags: [hearty, mild]
ingredients:
  - { food: beef mince, amount: 600 g, note: not too lean }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: crushed }
  - { food: paprika, amount: 2 tsp }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: pitta, amount: 4 }
  - { food: sour cream, amount: 120 g }
  - { food: water, amount: 3 tbsp, note: cold }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 1.25 tsp }
  - { food: black pepper, amount: 1 tsp }
steps:
  - text: Knead the beef mince with the garlic, paprika, water, salt and black pepper for 3 minutes, until very sticky.
    uses: [beef mince, garlic, paprika, water, salt, black pepper]
    timer: 3m
  - text: Roll into thumb-sized logs and chill for 30 minutes.
    timer: 30m
  - text: Brush a griddle or heavy frying pan with the oil and set over a medium-high heat. Cook for 8 to 10 minutes, turning, until well browned with no pink inside.
    uses: [vegetable oil]
    timer: 8m
  - text: Warm the pitta in the pan juices, split and fill with the meat, onion and sour cream.
    uses: [pitta, onion, sour cream]
