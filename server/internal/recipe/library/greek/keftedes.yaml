title: Keftedes
description: Crisp little fried meatballs, soft inside and fragrant with mint and oregano.
aliases: [greek meatballs, keftedakia]
course: main
servings: 4
readyMinutes: 45
mainIngredient: beef mince
tags: [mild, kid_friendly]
ingredients:
  - { food: beef mince, amount: 500 g }
  - { food: bread, amount: 70 g, display: 2 slices }
  - { food: onion, amount: 1, note: grated }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: egg, amount: 1 }
  - { food: mint, amount: 10 g, note: chopped }
  - { food: oregano, amount: 2 tsp }
  - { food: flour, amount: 30 g }
  - { food: olive oil, amount: 5 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Wet the bread under the tap, squeeze it dry and crumble it into a bowl.
    uses: [bread]
  - text: Add the beef mince, onion, garlic, egg, mint, oregano and salt. Knead until sticky, then chill for 15 minutes.
    uses: [beef mince, onion, garlic, egg, mint, oregano, salt]
    timer: 15m
  - text: Roll into balls the size of a golf ball, flatten slightly and dust in the flour.
    uses: [flour]
  - text: Heat the oil in a large frying pan over a medium heat. Fry for 10 to 12 minutes, turning often, until deep brown with no pink inside. Work in batches if the pan is crowded.
    uses: [olive oil]
    timer: 10m
  - text: Drain on kitchen paper and serve hot.
