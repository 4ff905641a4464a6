title: Chicken enchiladas
description: Rolled tortillas of shredded chicken, baked in red chilli sauce and cheese.
aliases: [enchiladas, enchiladas rojas]
course: main
servings: 4
readyMinutes: 55
mainIngredient: chicken breast
tags: [hearty, spicy]
ingredients:
  - { food: chicken breast, amount: 500 g }
  - { food: tortilla, amount: 8, note: small }
  - { food: canned tomato, amount: 800 g, display: 2 tins }
  - { food: cheese, amount: 150 g, note: grated }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: chilli powder, amount: 2 tsp, note: mild or half as much if hot }
  - { food: cumin, amount: 2 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Fry the onion in the oil over a medium heat for 5 minutes, until soft. Stir in the garlic, chilli powder and cumin.
    uses: [onion, vegetable oil, garlic, chilli powder, cumin]
    timer: 5m
  - text: Add the tomatoes, salt and the chicken breasts, uncut. Cover and simmer for 18 minutes, turning once, until the meat is white throughout and 75°C inside. Heat the oven to 200°C (180°C fan).
    uses: [canned tomato, salt, chicken breast]
    timer: 18m
  - text: Shred the chicken and mix it with a third of the sauce and a third of the cheese.
    uses: [chicken breast, cheese]
  - text: Roll the filling in the tortillas and pack them, seam side down, into a baking dish. Cover with the remaining sauce and cheese.
    uses: [tortilla, cheese]
  - text: Bake for 15 to 18 minutes, until bubbling and golden.
    timer: 15m
