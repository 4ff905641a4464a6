title: Salade niçoise
description: Tuna, eggs, tomatoes, beans and olives, dressed simply with oil and vinegar.
aliases: [nicoise salad, tuna salad]
course: main
servings: 2
readyMinutes: 30
mainIngredient: canned tuna
tags: [salad, light, mild]
ingredients:
  - { food: canned tuna, amount: 200 g, note: drained }
  - { food: egg, amount: 2 }
  - { food: tomato, amount: 3, note: cut into wedges }
  - { food: green bean, amount: 150 g, note: trimmed }
  - { food: lettuce, amount: 120 g, note: torn }
  - { food: olive, amount: 50 g }
  - { food: vinegar, amount: 1 tbsp }
  - { food: garlic, amount: 5 g, display: 1 clove, note: grated }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Lower the eggs into boiling water and cook for 8 minutes. Lift into cold water, then peel and quarter.
    uses: [egg]
    timer: 8m
  - text: Boil the green beans in the same pan for 4 minutes, until just tender. Cool under the cold tap and drain.
    uses: [green bean]
    timer: 4m
  - text: Whisk the oil, vinegar, garlic and salt. Toss the lettuce, beans and tomatoes with most of it.
    uses: [olive oil, vinegar, garlic, salt, lettuce, green bean, tomato]
  - text: Arrange on plates with the tuna, eggs and olives, and spoon over the remaining dressing.
    uses: [canned tuna, egg, olive]
