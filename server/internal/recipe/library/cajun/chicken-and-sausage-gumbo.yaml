title: Chicken and sausage gumbo
description: A deep, dark Louisiana stew built on a patiently stirred roux.
aliases: [gumbo]
course: main
servings: 6
readyMinutes: 105
mainIngredient: chicken thigh
tags: [hearty, spicy, soup]
ingredients:
  - { food: chicken thigh, amount: 700 g, note: boneless and skinless }
  - { food: smoked sausage, amount: 300 g, note: sliced }
  - { food: onion, amount: 2, note: chopped }
  - { food: bell pepper, amount: 1, note: chopped }
  - { food: celery, amount: 120 g, display: 3 sticks, note: chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: flour, amount: 100 g }
  - { food: cajun seasoning, amount: 1.5 tbsp }
  - { food: chicken stock, amount: 1500 ml }
  - { food: rice, amount: 360 g }
  - { food: vegetable oil, amount: 110 ml }
steps:
  - text: Have the vegetables ready by the hob. Stir the oil and flour in a heavy pan over a medium-low heat for 25 to 30 minutes, without stopping, until a rich, dark brown. It is very hot, so avoid splashes.
    uses: [vegetable oil, flour]
    timer: 25m
  - text: Add the onions, bell pepper and celery and stir for 6 minutes, until soft.
    uses: [onion, bell pepper, celery]
    timer: 6m
  - text: Add the garlic and cajun seasoning, then stir in the stock a ladle at a time.
    uses: [garlic, cajun seasoning, chicken stock]
  - text: Add the chicken and sausage. Simmer, partly covered, for 50 minutes, until the chicken is cooked through and falls apart.
    uses: [chicken thigh, smoked sausage]
    timer: 50m
  - text: While the gumbo finishes, boil the rice for 10 to 12 minutes, until tender, and drain.
    uses: [rice]
    timer: 10m
  - text: Skim the fat from the gumbo, shred the chicken in the pan and ladle over the rice.
    uses: [chicken thigh, rice]
