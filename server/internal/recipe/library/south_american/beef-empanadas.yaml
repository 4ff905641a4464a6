title: Beef empanadas
description: Golden Argentine turnovers with a juicy filling of beef, onion, cumin and olives.
aliases: [empanadas, empanadas de carne]
course: main
servings: 4
readyMinutes: 90
mainIngredient: beef mince
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: beef mince, amount: 400 g }
  - { food: onion, amount: 2, note: finely chopped }
  - { food: olive, amount: 50 g, note: green and chopped }
  - { food: egg, amount: 1, note: beaten }
  - { food: flour, amount: 350 g }
  - { food: butter, amount: 100 g, note: cold and diced }
  - { food: cumin, amount: 2 tsp }
  - { food: paprika, amount: 1 tbsp }
  - { food: water, amount: 130 ml, note: cold }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Soften the onions in the oil over a medium heat for 6 minutes.
    uses: [onion, vegetable oil]
    timer: 6m
  - text: Add the beef mince, cumin, paprika and most of the salt and fry for 6 minutes, until no pink remains. Stir in the olives and spread on a plate to cool.
    uses: [beef mince, cumin, paprika, salt, olive]
    timer: 6m
  - text: Rub the butter into the flour and remaining salt. Add the water, knead briefly until smooth and chill for 20 minutes. Heat the oven to 210°C (190°C fan).
    uses: [butter, flour, salt, water]
    timer: 20m
  - text: Roll the dough 3 mm thick and cut out 12 cm rounds. Put a heaped spoonful of filling on each, wet the edge, fold over and crimp with a fork.
  - text: Set on a lined tray, brush with the egg and bake for 22 to 25 minutes, until deep gold.
    uses: [egg]
    timer: 22m
