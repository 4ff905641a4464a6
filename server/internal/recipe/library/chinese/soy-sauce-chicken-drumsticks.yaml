title: Red-braised chicken drumsticks
description: Drumsticks simmered in caramel, soy sauce and ginger until mahogany and sticky.
aliases: [hong shao ji, soy sauce chicken]
course: main
servings: 4
readyMinutes: 55
mainIngredient: chicken drumstick
tags: [mild, kid_friendly, hearty]
ingredients:
  - { food: chicken drumstick, amount: 1000 g, display: 8 drumsticks }
  - { food: rice, amount: 300 g }
  - { food: soy sauce, amount: 5 tbsp }
  - { food: sugar, amount: 2 tbsp }
  - { food: ginger, amount: 25 g, note: sliced }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: bruised }
  - { food: water, amount: 350 ml }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Pat the drumsticks dry. Heat the oil in a deep pan over a medium-high heat and brown them for 6 minutes, turning.
    uses: [chicken drumstick, vegetable oil]
    timer: 6m
  - text: Lower the heat to medium, add the sugar, ginger and garlic and stir for 1 minute, until the sugar turns amber.
    uses: [sugar, ginger, garlic]
    timer: 1m
  - text: Add the water and soy sauce, which will spit. Cover and simmer gently for 25 minutes, turning once, until the meat shows no pink at the bone.
    uses: [water, soy sauce]
    timer: 25m
  - text: Meanwhile, boil the rice for 10 to 12 minutes, then drain.
    uses: [rice]
    timer: 10m
  - text: Uncover the chicken and boil for 6 minutes, basting, until the sauce is syrupy. Serve with the rice.
    uses: [chicken drumstick, rice]
    timer: 6m
