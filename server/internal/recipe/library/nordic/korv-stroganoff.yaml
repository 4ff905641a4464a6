title: Swedish sausage stroganoff
description: Sweden's weeknight favourite of sausage in a creamy tomato sauce, over rice.
aliases: [korvstroganoff, korv stroganoff]
course: main
servings: 4
readyMinutes: 30
mainIngredient: sausage
tags: [mild, kid_friendly]
ingredients:
  - { food: sausage, amount: 500 g, note: smoked if possible }
  - { food: onion, amount: 1, note: sliced }
  - { food: tomato puree, amount: 3 tbsp }
  - { food: sour cream, amount: 200 g }
  - { food: rice, amount: 280 g }
  - { food: paprika, amount: 1 tsp }
  - { food: soy sauce, amount: 2 tsp }
  - { food: water, amount: 200 ml }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Fry the sausages in the oil over a medium-high heat for 6 minutes, until browned. Cut into thick strips and return to the pan.
    uses: [sausage, vegetable oil]
    timer: 6m
  - text: Add the onion and fry for 4 minutes, then stir in the tomato purée and paprika.
    uses: [onion, tomato puree, paprika]
    timer: 4m
  - text: Add the water, sour cream and soy sauce. Simmer over a low heat for 10 minutes, until thick, with no pink inside the sausage.
    uses: [water, sour cream, soy sauce]
    timer: 10m
  - text: Meanwhile, boil the rice for 10 to 12 minutes, until tender. Drain and serve with the sauce on top.
    uses: [rice]
    timer: 10m
