title: Green beans braised in tomato
description: Green beans and potatoes cooked until meltingly soft in tomato and plenty of olive oil.
aliases: [fasolakia, fasolakia ladera]
course: main
servings: 4
readyMinutes: 55
mainIngredient: green bean
tags: [mild, one_pot]
ingredients:
  - { food: green bean, amount: 600 g, note: trimmed }
  - { food: potato, amount: 500 g, note: peeled and cut into chunks }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: sliced }
  - { food: oregano, amount: 1 tsp }
  - { food: olive oil, amount: 6 tbsp }
  - { food: water, amount: 250 ml }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Warm the oil in a wide, lidded pan over a medium heat and soften the onion and garlic for 5 minutes.
    uses: [olive oil, onion, garlic]
    timer: 5m
  - text: Add the green beans and potatoes and turn for 2 minutes, until glossy.
    uses: [green bean, potato]
    timer: 2m
  - text: Add the tomatoes, water, oregano and salt. Cover and simmer over a low heat for 30 minutes, until the potatoes are tender.
    uses: [canned tomato, water, oregano, salt]
    timer: 30m
  - text: Uncover and bubble for 5 to 10 minutes, until the sauce is thick and shiny. Serve warm rather than piping hot.
    timer: 5m
