title: Chicken tikka masala
description: Charred, yogurt-marinated chicken in a rich spiced tomato sauce.
aliases: [tikka masala, chicken curry]
course: main
servings: 4
readyMinutes: 60
mainIngredient: chicken breast
tags: [hearty, kid_friendly, mild]
ingredients:
  - { food: chicken breast, amount: 600 g, note: cut into large chunks }
  - { food: yogurt, amount: 150 g }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: double cream, amount: 100 ml }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: grated }
  - { food: ginger, amount: 20 g, note: grated }
  - { food: garam masala, amount: 1 tbsp }
  - { food: cumin, amount: 2 tsp }
  - { food: paprika, amount: 1 tbsp }
  - { food: rice, amount: 300 g }
  - { food: salt, amount: 1 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Mix the chicken with the yogurt and half each of the garlic, ginger, garam masala, paprika and salt. Chill it while you make the sauce.
    uses: [chicken breast, yogurt, garlic, ginger, garam masala, paprika, salt]
  - text: Heat the oil over a medium heat and fry the onion for 8 minutes, until golden. Stir in the cumin and the remaining garlic, ginger, garam masala and paprika.
    uses: [vegetable oil, onion, cumin, garlic, ginger, garam masala, paprika]
    timer: 8m
  - text: Add the tomatoes and remaining salt and simmer, half covered, for 15 minutes, until thick. Heat the grill to high.
    uses: [canned tomato, salt]
    timer: 15m
  - text: Spread the chicken on a foil-lined tray and grill for 10 minutes, turning once, until charred in spots.
    uses: [chicken breast]
    timer: 10m
  - text: Meanwhile, boil the rice for 10 to 12 minutes, then drain.
    uses: [rice]
    timer: 10m
  - text: Stir the cream and chicken into the sauce and simmer for 4 minutes, until no pink remains in the thickest piece. Serve with the rice.
    uses: [double cream, chicken breast, rice]
    timer: 4m
