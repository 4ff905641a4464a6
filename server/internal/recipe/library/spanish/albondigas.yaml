title: Albóndigas in tomato sauce
description: Tender pork meatballs simmered in a smoky tomato sauce.
aliases: [albondigas, spanish meatballs]
course: main
servings: 4
readyMinutes: 45
mainIngredient: pork mince
tags: [mild, hearty, kid_friendly]
ingredients:
  - { food: pork mince, amount: 500 g }
  - { food: bread, amount: 50 g, note: crusts removed }
  - { food: egg, amount: 1 }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: crushed }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: paprika, amount: 2 tsp, note: smoked if possible }
  - { food: water, amount: 150 ml }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Crumble the bread and mash it with the egg. Mix in the pork mince, half the garlic and most of the salt, then roll into balls about 3 cm across.
    uses: [bread, egg, pork mince, garlic, salt]
  - text: Heat the oil in a wide pan over a medium-high heat and brown the meatballs all over for 6 minutes. Lift out.
    uses: [olive oil]
    timer: 6m
  - text: Lower the heat to medium and soften the onion and remaining garlic in the same pan for 5 minutes.
    uses: [onion, garlic]
    timer: 5m
  - text: Stir in the paprika, then the tomatoes, water and remaining salt.
    uses: [paprika, canned tomato, water, salt]
  - text: Return the meatballs, half cover and simmer for 15 minutes, until the sauce is thick and no pink remains inside them.
    timer: 15m
