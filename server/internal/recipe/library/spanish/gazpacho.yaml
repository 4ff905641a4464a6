title: Gazpacho
description: Andalusia's chilled soup of ripe tomatoes, cucumber and pepper, blended until silky.
aliases: [cold tomato soup]
course: main
servings: 4
readyMinutes: 80
mainIngredient: tomato
tags: [soup, light, mild]
ingredients:
  - { food: tomato, amount: 1000 g, note: very ripe }
  - { food: cucumber, amount: 0.5, note: peeled }
  - { food: bell pepper, amount: 1, note: green if possible }
  - { food: garlic, amount: 5 g, display: 1 clove }
  - { food: bread, amount: 35 g, display: 1 slice }
  - { food: vinegar, amount: 2 tbsp }
  - { food: olive oil, amount: 5 tbsp }
  - { food: water, amount: 100 ml, note: cold }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Finely dice a little of the cucumber and pepper and set aside for the top. Roughly chop the rest with the tomatoes and garlic.
    uses: [cucumber, bell pepper, tomato, garlic]
  - text: Put them in a blender with the torn bread, vinegar, water and salt. Blend for 2 minutes, until very smooth.
    uses: [bread, vinegar, water, salt]
    timer: 2m
  - text: With the motor running, pour in most of the oil; the soup will turn pale and glossy. Press through a sieve.
    uses: [olive oil]
  - text: Chill for at least 1 hour.
    timer: 1h
  - text: Stir, pour into bowls and top with the diced vegetables and the last of the oil.
    uses: [olive oil]
