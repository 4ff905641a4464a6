title: Jambalaya
description: Chicken, smoked sausage and rice cooked together in one spicy pot.
aliases: [chicken and sausage jambalaya, cajun rice]
course: main
servings: 4
readyMinutes: 55
mainIngredient: chicken thigh
tags: [hearty, spicy, one_pot]
ingredients:
  - { food: chicken thigh, amount: 450 g, note: boneless and diced }
  - { food: smoked sausage, amount: 200 g, note: sliced }
  - { food: rice, amount: 280 g, note: long grain }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: bell pepper, amount: 1, note: diced }
  - { food: onion, amount: 1, note: diced }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: paprika, amount: 1 tbsp }
  - { food: oregano, amount: 2 tsp }
  - { food: cayenne pepper, amount: 0.5 tsp }
  - { food: water, amount: 450 ml }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 1.25 tsp }
steps:
  - text: Heat the oil in a heavy pan over a medium-high heat. Fry the chicken and sausage for 8 minutes, until well browned.
    uses: [vegetable oil, chicken thigh, smoked sausage]
    timer: 8m
  - text: Add the onion and bell pepper and cook for 5 minutes, scraping up the brown bits.
    uses: [onion, bell pepper]
    timer: 5m
  - text: Stir in the garlic, paprika, oregano, cayenne, salt and rice, then the tomatoes and water. Bring to the boil.
    uses: [garlic, paprika, oregano, cayenne pepper, salt, rice, canned tomato, water]
  - text: Cover tightly and cook on a low heat for 22 to 25 minutes, until the rice is tender and the chicken has no pink inside.
    timer: 22m
  - text: Rest off the heat, still covered, for 5 minutes, then fluff with a fork.
    timer: 5m
