title: Greek lentil soup
description: Earthy brown lentils simmered with carrot and bay, sharpened with a splash of vinegar.
aliases: [fakes]
course: main
servings: 4
readyMinutes: 55
mainIngredient: lentil
tags: [soup, hearty, mild, one_pot]
ingredients:
  - { food: lentil, amount: 300 g, note: dried brown or green and rinsed }
  - { food: carrot, amount: 2, note: diced }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: sliced }
  - { food: tomato puree, amount: 2 tbsp }
  - { food: bay leaf, amount: 2 }
  - { food: oregano, amount: 1 tsp }
  - { food: vinegar, amount: 2 tbsp }
  - { food: olive oil, amount: 5 tbsp }
  - { food: water, amount: 1500 ml }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Soften the onion, carrots and garlic in half the oil in a large pan over a medium heat for 6 minutes.
    uses: [onion, carrot, garlic, olive oil]
    timer: 6m
  - text: Stir in the tomato purée, then add the lentils, bay leaves, oregano and water and bring to the boil.
    uses: [tomato puree, lentil, bay leaf, oregano, water]
  - text: Half cover and simmer for 30 to 35 minutes, until the lentils crush easily.
    timer: 30m
  - text: Add the salt and the remaining oil and boil briskly for 3 minutes to thicken. Remove the bay leaves and stir in the vinegar.
    uses: [salt, olive oil, vinegar]
    timer: 3m
