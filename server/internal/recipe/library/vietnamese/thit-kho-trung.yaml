title: Caramelised pork and eggs
description: Pork and whole eggs braised until amber, as served at Lunar New Year.
aliases: [thit kho, thit kho trung]
course: main
servings: 4
readyMinutes: 100
mainIngredient: pork
tags: [mild, hearty, kid_friendly]
ingredients:
  - { food: pork, amount: 700 g, note: belly or shoulder in 4 cm chunks }
  - { food: egg, amount: 4 }
  - { food: sugar, amount: 3 tbsp }
  - { food: fish sauce, amount: 4 tbsp }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: rice, amount: 300 g }
  - { food: water, amount: 700 ml }
  - { food: black pepper, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Melt the sugar in the oil in a deep pan over a medium heat for 3 minutes, until dark amber.
    uses: [sugar, vegetable oil]
    timer: 3m
  - text: Carefully add the pork and garlic and turn until coated. Add the fish sauce, black pepper and water, bring to the boil and skim.
    uses: [pork, garlic, fish sauce, black pepper, water]
  - text: Half cover and simmer over a low heat for 45 minutes.
    timer: 45m
  - text: Meanwhile, boil the eggs for 8 minutes, then cool and peel them.
    uses: [egg]
    timer: 8m
  - text: Add the eggs to the pork and simmer uncovered for 30 minutes, turning them now and then, until the meat is very tender.
    uses: [egg]
    timer: 30m
  - text: Towards the end, boil the rice for 10 to 12 minutes. Drain and serve with the pork, eggs and plenty of broth.
    uses: [rice, pork]
    timer: 10m
