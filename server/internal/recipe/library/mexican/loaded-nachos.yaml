title: Loaded nachos
description: Tortilla chips under beans, melted cheese, jalapeños and fresh tomato.
aliases: [nachos]
course: main
servings: 3
readyMinutes: 15
mainIngredient: tortilla chip
tags: [spicy, hearty]
ingredients:
  - { food: tortilla chip, amount: 200 g }
  - { food: cheese, amount: 160 g, note: grated }
  - { food: black bean, amount: 240 g, display: 1 tin, note: drained }
  - { food: jalapeno, amount: 40 g, note: sliced }
  - { food: tomato, amount: 2, note: diced }
  - { food: sour cream, amount: 90 g }
steps:
  - text: Heat the grill to medium, with the shelf in the middle. Spread half the tortilla chips over a tray.
    uses: [tortilla chip]
  - text: Scatter with half the beans and cheese, then repeat the layers and add the jalapeños.
    uses: [black bean, cheese, jalapeno]
  - text: Grill for 4 to 5 minutes, watching closely, until the cheese has melted right through.
    timer: 4m
  - text: Top with the tomatoes and spoonfuls of sour cream, and eat from the tray.
    uses: [tomato, sour cream]
