title: Carne asada
description: Lime and garlic steak, charred hard and sliced thin, with griddled onion.
aliases: [mexican grilled steak]
course: main
servings: 3
readyMinutes: 45
mainIngredient: steak
tags: [hearty, mild]
ingredients:
  - { food: steak, amount: 550 g, note: skirt or rump about 2 cm thick }
  - { food: lime, amount: 2, note: juiced }
  - { food: onion, amount: 1, note: cut into thick rings }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: grated }
  - { food: cumin, amount: 1 tsp }
  - { food: oregano, amount: 1 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Mix the lime juice, garlic, cumin, oregano, salt and half the oil. Turn the steak in it and chill for 20 minutes.
    uses: [lime, garlic, cumin, oregano, salt, vegetable oil, steak]
    timer: 20m
  - text: Heat a griddle pan over a high heat. Brush the onion with the remaining oil and cook for 6 minutes, turning once, until charred. Set aside.
    uses: [onion, vegetable oil]
    timer: 6m
  - text: Pat the steak dry and discard the marinade. Griddle for 6 to 8 minutes, turning once, until well charred and 63°C inside for medium.
    uses: [steak]
    timer: 6m
  - text: Rest for 5 minutes, then slice thinly across the grain and serve with the onion.
    uses: [onion]
    timer: 5m
