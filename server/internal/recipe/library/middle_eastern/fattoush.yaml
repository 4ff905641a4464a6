title: Fattoush
description: Crunchy chopped vegetables and shards of fried pitta in a tart sumac dressing.
aliases: [fatoush, pitta salad]
course: main
servings: 2
readyMinutes: 15
mainIngredient: cucumber
tags: [salad, light, mild]
ingredients:
  - { food: cucumber, amount: 0.5 }
  - { food: tomato, amount: 3 }
  - { food: lettuce, amount: 150 g }
  - { food: pitta, amount: 2 }
  - { food: lemon, amount: 0.5 }
  - { food: garlic, amount: 5 g, display: 1 clove, note: crushed }
  - { food: sumac, amount: 2 tsp }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Split the pitta and tear it into bite-sized pieces. Fry in half the oil over a medium heat for 4 minutes, turning, until golden and brittle.
    uses: [pitta, olive oil]
    timer: 4m
  - text: In a large bowl, whisk the juice of the lemon with the garlic, sumac, salt and remaining oil.
    uses: [lemon, garlic, sumac, salt, olive oil]
  - text: Chop the cucumber, tomatoes and lettuce into chunks and toss them in the dressing.
    uses: [cucumber, tomato, lettuce]
  - text: Fold in the pitta just before eating, so that it keeps its crunch.
