title: Chicken piccata
description: Thin, golden fillets in a sharp lemon and caper butter.
aliases: [lemon chicken, scaloppine al limone]
course: main
servings: 2
readyMinutes: 20
mainIngredient: chicken breast
tags: [light, mild, one_pot]
ingredients:
  - { food: chicken breast, amount: 350 g }
  - { food: lemon, amount: 1, note: juiced }
  - { food: caper, amount: 15 g, note: drained }
  - { food: flour, amount: 20 g }
  - { food: butter, amount: 35 g }
  - { food: water, amount: 100 ml }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Slice the chicken horizontally and flatten it to 1 cm between sheets of baking paper. Season with the salt and pepper and dust with the flour.
    uses: [chicken breast, salt, black pepper, flour]
  - text: Heat the oil and a third of the butter over a medium-high heat. Fry the chicken for 6 to 7 minutes, turning once, until golden, white throughout and 75°C inside. Lift out.
    uses: [olive oil, butter, chicken breast]
    timer: 6m
  - text: Add the water, lemon juice and capers and boil for 2 minutes, scraping the pan, until reduced by half.
    uses: [water, lemon, caper]
    timer: 2m
  - text: Off the heat, swirl in the remaining butter. Return the chicken and turn it in the sauce.
    uses: [butter, chicken breast]
