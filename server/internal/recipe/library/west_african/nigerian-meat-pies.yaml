title: Nigerian meat pies
description: Buttery half-moon pies filled with curried mince, potato and carrot.
aliases: [meat pie]
course: main
servings: 4
readyMinutes: 90
mainIngredient: beef mince
tags: [mild, hearty, kid_friendly]
ingredients:
  - { food: beef mince, amount: 300 g }
  - { food: flour, amount: 350 g }
  - { food: butter, amount: 175 g, note: cold and cubed }
  - { food: potato, amount: 150 g, note: finely diced }
  - { food: carrot, amount: 1, note: finely diced }
  - { food: onion, amount: 1, note: chopped }
  - { food: curry powder, amount: 2 tsp }
  - { food: egg, amount: 1, note: beaten }
  - { food: water, amount: 280 ml, note: cold }
  - { food: salt, amount: 1.25 tsp }
steps:
  - text: Keep back a spoonful of the flour. Rub the butter into the rest with half the salt, bind with about a third of the water, wrap and chill.
    uses: [flour, butter, salt, water]
  - text: Fry the mince and onion in a dry pan over a medium-high heat for 6 minutes, until no pink remains.
    uses: [beef mince, onion]
    timer: 6m
  - text: Stir in the curry powder and reserved flour, then the potato, carrot and remaining water and salt. Cover and simmer for 12 minutes, until tender and thick.
    uses: [curry powder, flour, potato, carrot, water, salt]
    timer: 12m
  - text: Spread on a plate and cool for 15 minutes. Heat the oven to 190°C (170°C fan).
    timer: 15m
  - text: Roll the pastry 4 mm thick and cut 15 cm rounds. Fill, fold over and seal with a fork. Prick the tops and brush with the egg.
    uses: [egg]
  - text: Bake on a lined tray for 30 minutes, until golden and piping hot inside.
    timer: 30m
