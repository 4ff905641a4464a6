title: Shawarma-spiced cauliflower on hummus
description: Deeply roasted cauliflower and onion, piled on hummus with a squeeze of lemon.
aliases: [cauliflower shawarma, arnabeet]
course: main
servings: 2
readyMinutes: 40
mainIngredient: cauliflower
tags: [mild]
ingredients:
  - { food: cauliflower, amount: 600 g, note: in florets }
  - { food: hummus, amount: 200 g }
  - { food: onion, amount: 1, note: in thin wedges }
  - { food: cumin, amount: 2 tsp }
  - { food: paprika, amount: 2 tsp }
  - { food: lemon, amount: 0.5 }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oven to 230°C (210°C fan) with a large tray inside.
  - text: Toss the cauliflower and onion with the oil, cumin, paprika and salt.
    uses: [cauliflower, onion, olive oil, cumin, paprika, salt]
  - text: Spread on the hot tray and roast for 22 to 25 minutes, turning once, until tender with dark, crisp edges.
    timer: 22m
  - text: Spread the hummus over plates, pile the vegetables on top and squeeze the lemon over.
    uses: [hummus, lemon]
