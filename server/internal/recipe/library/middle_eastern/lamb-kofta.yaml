title: Lamb kofta
description: Juicy grilled skewers of cumin-spiced lamb, onion and parsley, on cool yogurt.
aliases: [kofta, kafta, kofte, kofta kebab]
course: main
servings: 4
readyMinutes: 30
mainIngredient: lamb mince
tags: [mild, kid_friendly]
ingredients:
  - { food: lamb mince, amount: 500 g }
  - { food: onion, amount: 1 }
  - { food: parsley, amount: 20 g, note: finely chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: cumin, amount: 1 tbsp }
  - { food: yogurt, amount: 200 g }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Grate the onion and squeeze out its liquid. Heat the grill to high.
    uses: [onion]
  - text: Knead the onion with the lamb mince, garlic, cumin, salt and black pepper and most of the parsley for 2 minutes, until tacky.
    uses: [lamb mince, garlic, cumin, salt, black pepper, parsley]
    timer: 2m
  - text: With wet hands, squeeze the mixture around metal skewers in logs about 3 cm thick.
  - text: Grill for 10 to 12 minutes, turning every so often, until well browned with no pink in the middle.
    timer: 10m
  - text: Spread the yogurt over a platter, lay the kofta on it and scatter with the remaining parsley.
    uses: [yogurt, parsley]
