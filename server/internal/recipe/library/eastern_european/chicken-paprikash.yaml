title: Chicken paprikash
description: Chicken braised in sweet paprika and onion, with a sauce enriched by sour cream.
aliases: [paprikash, paprikas csirke]
course: main
servings: 4
readyMinutes: 60
mainIngredient: chicken thigh
tags: [hearty, mild, one_pot]
ingredients:
  - { food: chicken thigh, amount: 900 g, note: on the bone }
  - { food: onion, amount: 2, note: finely chopped }
  - { food: bell pepper, amount: 1, note: sliced }
  - { food: sour cream, amount: 180 g }
  - { food: paprika, amount: 2 tbsp, note: sweet }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: flour, amount: 1 tbsp }
  - { food: water, amount: 300 ml }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Sprinkle the chicken with the salt and brown it in the oil in a wide, lidded pan over a medium-high heat for 8 minutes. Lift out.
    uses: [chicken thigh, salt, vegetable oil]
    timer: 8m
  - text: Soften the onions and pepper in the same pan over a medium heat for 7 minutes. Off the heat, stir in the garlic and paprika.
    uses: [onion, bell pepper, garlic, paprika]
    timer: 7m
  - text: Add the water and chicken, cover and simmer over a low heat for 30 minutes, until the juices run clear at the bone.
    uses: [water]
    timer: 30m
  - text: Whisk the sour cream and flour with a ladle of liquid from the pan. Stir into the pan and simmer very gently for 3 minutes, until thick.
    uses: [sour cream, flour]
    timer: 3m
