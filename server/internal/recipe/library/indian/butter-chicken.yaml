title: Butter chicken
description: Tender thighs in a smooth, gently sweet tomato and butter sauce.
aliases: [murgh makhani, chicken makhani]
course: main
servings: 4
readyMinutes: 45
mainIngredient: chicken thigh
tags: [mild, hearty, kid_friendly, one_pot]
ingredients:
  - { food: chicken thigh, amount: 650 g, note: boneless and cut into chunks }
  - { food: butter, amount: 60 g }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: double cream, amount: 120 ml }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: grated }
  - { food: ginger, amount: 20 g, note: grated }
  - { food: garam masala, amount: 1 tbsp }
  - { food: paprika, amount: 2 tsp }
  - { food: sugar, amount: 1 tsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Rub the chicken with the salt, paprika and half the garam masala. Blend the tomatoes until smooth.
    uses: [chicken thigh, salt, paprika, garam masala, canned tomato]
  - text: Melt a third of the butter in a wide pan over a medium-high heat and brown the chicken for 6 minutes. Lift out.
    uses: [butter, chicken thigh]
    timer: 6m
  - text: Add another third of the butter and fry the garlic and ginger for 1 minute over a medium heat.
    uses: [butter, garlic, ginger]
    timer: 1m
  - text: Pour in the tomatoes, add the sugar and simmer for 12 minutes, until dark and thick.
    uses: [canned tomato, sugar]
    timer: 12m
  - text: Return the chicken with the cream and simmer gently for 8 minutes, until no pink remains inside.
    uses: [chicken thigh, double cream]
    timer: 8m
  - text: Take off the heat and swirl in the remaining butter and garam masala.
    uses: [butter, garam masala]
