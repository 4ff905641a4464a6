title: Leeks vinaigrette on toast
description: Meltingly soft leeks in a sharp mustard dressing, with toast to catch it.
aliases: [poireaux vinaigrette]
course: main
servings: 2
readyMinutes: 25
mainIngredient: leek
tags: [light, mild, salad]
ingredients:
  - { food: leek, amount: 4, note: slim }
  - { food: bread, amount: 160 g, display: 4 slices }
  - { food: mustard, amount: 2 tsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 0.75 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Trim the leeks, halve them lengthways and rinse between the layers. Cut into finger lengths.
    uses: [leek]
  - text: Simmer them in a wide pan of water with most of the salt for 10 to 12 minutes, until a knife meets no resistance.
    uses: [salt]
    timer: 10m
  - text: Meanwhile, whisk the mustard, vinegar, pepper and remaining salt, then slowly whisk in the oil. Toast the bread.
    uses: [mustard, vinegar, black pepper, salt, olive oil, bread]
  - text: Drain the leeks and press them gently in a clean tea towel. Turn them in the dressing while warm and pile onto the toast.
    uses: [leek]
