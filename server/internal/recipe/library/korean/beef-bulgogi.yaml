title: Beef bulgogi
description: Thin slices of pear-marinated beef, seared and wrapped in lettuce.
aliases: [bulgogi, Korean barbecue beef]
course: main
servings: 4
readyMinutes: 50
mainIngredient: beef steak
tags: [mild, kid_friendly]
ingredients:
  - { food: beef steak, amount: 600 g, note: sliced very thinly }
  - { food: pear, amount: 0.5, note: grated }
  - { food: onion, amount: 1, note: sliced }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: grated }
  - { food: soy sauce, amount: 4 tbsp }
  - { food: sugar, amount: 1.5 tbsp }
  - { food: sesame oil, amount: 1 tbsp }
  - { food: lettuce, amount: 1, note: leaves separated }
  - { food: black pepper, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Mix the pear, garlic, soy sauce, sugar, sesame oil and black pepper.
    uses: [pear, garlic, soy sauce, sugar, sesame oil, black pepper]
  - text: Work the marinade into the beef and onion and chill for 30 minutes.
    uses: [beef steak, onion]
    timer: 30m
  - text: Heat the oil in a wide pan over a very high heat. Fry the beef and onion in uncrowded batches for 3 minutes each, until browned and caramelised at the edges.
    uses: [vegetable oil, beef steak, onion]
    timer: 3m
  - text: Pile onto a platter and eat wrapped in the lettuce leaves.
    uses: [lettuce]
