title: Garlic butter steak
description: Steakhouse crust at home, basted with foaming garlic butter.
aliases: [pan-fried steak]
course: main
servings: 2
readyMinutes: 15
mainIngredient: steak
tags: [hearty, mild, one_pot]
ingredients:
  - { food: steak, amount: 450 g, note: sirloin or rib-eye about 2 cm thick }
  - { food: butter, amount: 30 g }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: bruised }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 0.75 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Set a heavy frying pan over a high heat. Pat the steaks dry, rub with the oil and season with the salt and pepper.
    uses: [steak, vegetable oil, salt, black pepper]
  - text: When the pan just smokes, sear the steaks for 4 minutes, turning once and browning the edges too.
    uses: [steak]
    timer: 4m
  - text: Lower the heat to medium, add the butter and garlic and spoon it over the meat for 2 minutes, or until the centre reaches 63°C for medium.
    uses: [butter, garlic]
    timer: 2m
  - text: Rest on a warm plate for 4 minutes. Slice across the grain and pour over the pan juices.
    timer: 4m
