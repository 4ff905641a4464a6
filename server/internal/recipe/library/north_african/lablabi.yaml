title: Lablabi
description: A fiery Tunisian chickpea soup with garlic and cumin, ladled over torn bread.
aliases: [leblebi, tunisian chickpea soup]
course: main
servings: 2
readyMinutes: 15
mainIngredient: chickpea
tags: [spicy, soup, hearty, one_pot]
ingredients:
  - { food: chickpea, amount: 360 g, display: 1.5 tins, note: drained }
  - { food: harissa, amount: 1.5 tbsp }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: crushed }
  - { food: cumin, amount: 2 tsp }
  - { food: bread, amount: 100 g, note: stale and crusty }
  - { food: lemon, amount: 0.5 }
  - { food: water, amount: 600 ml, note: boiling }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 0.75 tsp }
steps:
  - text: Warm half the oil in a saucepan over a medium heat and fry the garlic and cumin for 1 minute.
    uses: [olive oil, garlic, cumin]
    timer: 1m
  - text: Add the chickpeas, water, salt and half the harissa. Simmer briskly for 8 minutes, crushing some of the chickpeas as they cook.
    uses: [chickpea, water, salt, harissa]
    timer: 8m
  - text: Tear the bread into deep bowls and ladle the soup over.
    uses: [bread]
  - text: Top with the remaining harissa and oil, squeeze in the lemon and stir it all together.
    uses: [harissa, olive oil, lemon]
