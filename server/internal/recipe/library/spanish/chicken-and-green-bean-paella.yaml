title: Chicken and green bean paella
description: A home version of Valencia's country paella, with well-browned chicken and beans.
aliases: [paella valenciana, arroz con pollo, chicken paella]
course: main
servings: 4
readyMinutes: 55
mainIngredient: chicken thigh
tags: [mild, hearty, one_pot]
ingredients:
  - { food: chicken thigh, amount: 600 g, note: boneless and cut into chunks }
  - { food: rice, amount: 300 g, note: paella or other short-grain }
  - { food: green bean, amount: 200 g, note: halved }
  - { food: tomato, amount: 2, note: grated }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: paprika, amount: 2 tsp }
  - { food: saffron, amount: 0.2 g, display: 1 pinch }
  - { food: water, amount: 1100 ml }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Heat the oil in your widest frying pan over a medium-high heat. Sprinkle the chicken with the salt and fry for 8 minutes, until deeply browned.
    uses: [olive oil, chicken thigh, salt]
    timer: 8m
  - text: Add the green beans, garlic, tomatoes and paprika and stir for 4 minutes, until the tomato darkens.
    uses: [green bean, garlic, tomato, paprika]
    timer: 4m
  - text: Add the water and saffron, scrape up the browned bits and simmer for 10 minutes.
    uses: [water, saffron]
    timer: 10m
  - text: Scatter in the rice and level it. Cook over a medium heat, without stirring, for 18 minutes, until the liquid has gone, the rice is tender and the chicken is cooked through.
    uses: [rice]
    timer: 18m
  - text: Take off the heat, cover with a clean cloth and rest for 5 minutes.
    timer: 5m
