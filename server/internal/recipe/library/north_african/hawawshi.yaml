title: Hawawshi
description: Egyptian pitta stuffed with peppery mince and baked until it crackles.
aliases: [egyptian stuffed pitta, arayes]
course: main
servings: 4
readyMinutes: 35
mainIngredient: beef mince
tags: [spicy, hearty]
ingredients:
  - { food: beef mince, amount: 450 g }
  - { food: pitta, amount: 4 }
  - { food: onion, amount: 1 }
  - { food: bell pepper, amount: 1 }
  - { food: chilli, amount: 1 }
  - { food: garlic, amount: 10 g, display: 2 cloves }
  - { food: cumin, amount: 2 tsp }
  - { food: paprika, amount: 2 tsp }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat the oven to 210°C (190°C fan). Chop the onion, pepper, chilli and garlic very finely and squeeze out their liquid.
    uses: [onion, bell pepper, chilli, garlic]
  - text: Knead them with the beef mince, cumin, paprika and salt.
    uses: [beef mince, cumin, paprika, salt]
  - text: Halve each pitta, open the pockets and spread the meat inside in an even layer about 1 cm thick. Brush the outsides with the oil.
    uses: [pitta, olive oil]
  - text: Bake on a rack over a tray for 18 to 20 minutes, turning halfway, until crisp, with no pink left in the filling.
    timer: 18m
