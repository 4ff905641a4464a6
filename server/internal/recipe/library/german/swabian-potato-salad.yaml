title: Swabian potato salad
description: Warm sliced potatoes, glossy with a mustard and vinegar dressing, with cool cucumber.
aliases: [kartoffelsalat, german potato salad]
course: side
servings: 4
readyMinutes: 60
mainIngredient: potato
tags: [salad, mild]
ingredients:
  - { food: potato, amount: 900 g, note: waxy }
  - { food: cucumber, amount: 0.5, note: very thinly sliced }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: vegetable stock, amount: 220 ml }
  - { food: mustard, amount: 2 tsp }
  - { food: vinegar, amount: 3 tbsp }
  - { food: vegetable oil, amount: 4 tbsp }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Boil the potatoes in their skins for 20 to 25 minutes, until tender. Drain.
    uses: [potato]
    timer: 20m
  - text: Simmer the onion in the stock for 3 minutes, then whisk in the mustard, vinegar and salt.
    uses: [onion, vegetable stock, mustard, vinegar, salt]
    timer: 3m
  - text: Peel the potatoes while still warm, slice them thinly and pour the hot dressing over. Leave for 20 minutes to soak it up.
    timer: 20m
  - text: Fold in the oil and cucumber and serve at room temperature.
    uses: [vegetable oil, cucumber]
