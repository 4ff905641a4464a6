title: Pork carnitas
description: Pork simmered with orange until soft, then crisped in its own fat.
aliases: [pulled pork, carnitas tacos]
course: main
servings: 6
readyMinutes: 155
mainIngredient: pork shoulder
tags: [hearty, mild]
ingredients:
  - { food: pork shoulder, amount: 1300 g, note: cut into 5 cm chunks }
  - { food: orange, amount: 1, note: juiced }
  - { food: onion, amount: 1 }
  - { food: garlic, amount: 25 g, display: 5 cloves, note: bruised }
  - { food: cumin, amount: 2 tsp }
  - { food: oregano, amount: 2 tsp }
  - { food: tortilla, amount: 12, note: small }
  - { food: water, amount: 500 ml }
  - { food: salt, amount: 2 tsp }
steps:
  - text: Pack the pork into a wide, heavy pan with half the onion, the garlic, cumin, oregano, salt, orange juice and water.
    uses: [pork shoulder, onion, garlic, cumin, oregano, salt, orange, water]
  - text: Bring to the boil, then cover and simmer on a low heat for 1 hour 45 minutes, until the meat yields to a fork.
    timer: 1h45m
  - text: Uncover, discard the cooked onion and boil over a medium-high heat for 20 minutes, until the liquid has gone and only fat remains.
    timer: 20m
  - text: Lower the heat to medium and fry for 10 minutes, turning gently, until brown and crisp at the edges. Shred roughly.
    timer: 10m
  - text: Finely chop the remaining onion. Warm the tortillas in a dry pan and fill with the pork and onion.
    uses: [onion, tortilla]
