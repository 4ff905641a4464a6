title: Hasselback potatoes with kale and white beans
description: Stockholm's crisp, fanned potatoes, with kale and beans roasted in the same tin.
aliases: [hasselbackspotatis, hasselback potatoes]
course: main
servings: 3
readyMinutes: 70
mainIngredient: potato
tags: [hearty, mild, one_pot]
ingredients:
  - { food: potato, amount: 800 g, note: medium }
  - { food: kale, amount: 150 g, note: stalks removed and torn }
  - { food: cannellini bean, amount: 240 g, display: 1 tin, note: drained }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: crushed }
  - { food: vinegar, amount: 1 tbsp }
  - { food: rapeseed oil, amount: 5 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat the oven to 220°C (200°C fan). Sit each potato in a wooden spoon and slice across it every 3 mm; the spoon stops the knife from going through.
    uses: [potato]
  - text: Put them in a large roasting tin, brush with half the oil and sprinkle with most of the salt. Roast for 45 minutes, basting halfway, until fanned and tender.
    uses: [rapeseed oil, salt]
    timer: 45m
  - text: Rub the kale with the garlic and the remaining oil and salt, and mix in the beans.
    uses: [kale, garlic, rapeseed oil, salt, cannellini bean]
  - text: Scatter around the potatoes and roast for 8 minutes, until the kale is crisp at the edges. Sprinkle with the vinegar.
    uses: [vinegar]
    timer: 8m
