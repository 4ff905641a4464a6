title: Milanesa napolitana
description: The Buenos Aires crumbed cutlet, topped with tomato, ham and bubbling cheese.
aliases: [milanesa]
course: main
servings: 2
readyMinutes: 35
mainIngredient: chicken breast
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: chicken breast, amount: 320 g }
  - { food: bread, amount: 90 g, note: stale }
  - { food: egg, amount: 1 }
  - { food: tomato, amount: 2, note: sliced }
  - { food: ham, amount: 50 g, display: 2 slices }
  - { food: cheese, amount: 80 g, note: sliced }
  - { food: garlic, amount: 5 g, display: 1 clove, note: crushed }
  - { food: oregano, amount: 1 tsp }
  - { food: vegetable oil, amount: 6 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Beat the chicken between sheets of baking paper until 1 cm thick. Blend or grate the bread to fine crumbs.
    uses: [chicken breast, bread]
  - text: Beat the egg with the garlic and salt. Dip in the chicken, then press it firmly into the crumbs.
    uses: [egg, garlic, salt]
  - text: Fry in the oil over a medium heat for 4 minutes a side, until golden and no longer pink inside. Heat the grill to high.
    uses: [vegetable oil]
    timer: 4m
  - text: Move to a tray and top with the ham, tomatoes, cheese and oregano. Grill for 3 minutes, until bubbling.
    uses: [ham, tomato, cheese, oregano]
    timer: 3m
