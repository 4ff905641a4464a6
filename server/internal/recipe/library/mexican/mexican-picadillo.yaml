title: Mexican picadillo
description: Beef, potato and carrot in a gentle tomato gravy.
aliases: [beef and potato hash, picadillo con papas]
course: main
servings: 4
readyMinutes: 40
mainIngredient: beef mince
tags: [hearty, mild, kid_friendly, one_pot]
ingredients:
  - { food: beef mince, amount: 500 g }
  - { food: potato, amount: 450 g, note: cut into 1 cm dice }
  - { food: carrot, amount: 2, note: diced }
  - { food: tomato, amount: 4, note: quartered }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves }
  - { food: cumin, amount: 1.5 tsp }
  - { food: water, amount: 250 ml }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 1.25 tsp }
steps:
  - text: Heat the oil in a wide pan over a medium-high heat. Fry the mince and onion for 8 minutes, breaking up the meat, until browned.
    uses: [vegetable oil, beef mince, onion]
    timer: 8m
  - text: Meanwhile, blend the tomatoes, garlic, cumin, salt and water until smooth.
    uses: [tomato, garlic, cumin, salt, water]
  - text: Add the potatoes, carrots and blended sauce to the pan. Cover and simmer on a medium-low heat for 18 minutes, until the vegetables are tender.
    uses: [potato, carrot]
    timer: 18m
  - text: Uncover and bubble for 3 minutes, until the gravy thickens.
    timer: 3m
