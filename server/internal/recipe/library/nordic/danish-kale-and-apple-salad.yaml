title: Danish kale and apple salad
description: Finely shredded kale with crisp apple and toasted hazelnuts in a mustard dressing.
aliases: [gronkalssalat]
course: main
servings: 2
readyMinutes: 15
mainIngredient: kale
tags: [salad, light, mild]
ingredients:
  - { food: kale, amount: 200 g, note: stalks removed }
  - { food: apple, amount: 1 }
  - { food: hazelnut, amount: 60 g }
  - { food: mustard, amount: 2 tsp }
  - { food: vinegar, amount: 1.5 tbsp }
  - { food: rapeseed oil, amount: 3 tbsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Toast the hazelnuts in a dry pan over a medium heat for 4 minutes, until fragrant. Chop roughly.
    uses: [hazelnut]
    timer: 4m
  - text: Whisk the mustard, vinegar, oil and salt in a large bowl.
    uses: [mustard, vinegar, rapeseed oil, salt]
  - text: Shred the kale very finely and scrunch it into the dressing with your hands for 2 minutes, until dark and tender.
    uses: [kale]
    timer: 2m
  - text: Core and thinly slice the apple and toss it through with the hazelnuts.
    uses: [apple]
