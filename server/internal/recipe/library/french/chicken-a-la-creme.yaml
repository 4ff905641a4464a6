title: Chicken with cream and mushrooms
description: Golden chicken finished in a garlicky mushroom cream.
aliases: [poulet a la creme, creamy mushroom chicken]
course: main
servings: 2
readyMinutes: 30
mainIngredient: chicken breast
tags: [hearty, mild, kid_friendly, one_pot]
ingredients:
  - { food: chicken breast, amount: 350 g, note: halved horizontally }
  - { food: mushroom, amount: 200 g, note: sliced }
  - { food: cream, amount: 150 ml }
  - { food: onion, amount: 0.5, note: finely chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: butter, amount: 25 g }
  - { food: water, amount: 60 ml }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Season the chicken with the salt and pepper. Fry in half the butter over a medium-high heat for 5 minutes, turning once, until golden. Lift out.
    uses: [chicken breast, salt, black pepper, butter]
    timer: 5m
  - text: Add the remaining butter, the mushrooms and onion and fry for 7 minutes, until browned.
    uses: [butter, mushroom, onion]
    timer: 7m
  - text: Stir in the garlic, then the water and cream, scraping up the brown bits.
    uses: [garlic, water, cream]
  - text: Return the chicken and simmer gently for 5 to 6 minutes, until the sauce thickens and the meat is white throughout and 75°C inside.
    uses: [chicken breast]
    timer: 5m
