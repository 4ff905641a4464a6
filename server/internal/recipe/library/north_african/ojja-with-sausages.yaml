title: Tunisian ojja with sausages
description: Browned sausages in a hot harissa and tomato sauce, rippled with egg.
aliases: [ojja]
course: main
servings: 3
readyMinutes: 30
mainIngredient: sausage
tags: [spicy, hearty, one_pot]
ingredients:
  - { food: sausage, amount: 350 g, note: merguez if possible }
  - { food: egg, amount: 3 }
  - { food: tomato, amount: 4, note: chopped }
  - { food: harissa, amount: 1 tbsp }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: crushed }
  - { food: cumin, amount: 1 tsp }
  - { food: water, amount: 100 ml }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Brown the sausages in the oil in a frying pan over a medium-high heat for 6 minutes. Cut them into short lengths.
    uses: [sausage, olive oil]
    timer: 6m
  - text: Lower the heat to medium and stir in the garlic, harissa and cumin, then the tomatoes, water and salt.
    uses: [garlic, harissa, cumin, tomato, water, salt]
  - text: Simmer for 12 minutes, until the sauce is thick and the sausages are no longer pink inside.
    timer: 12m
  - text: Crack in the eggs and draw a fork through them to make streaks. Cover and cook for 3 minutes, until set.
    uses: [egg]
    timer: 3m
