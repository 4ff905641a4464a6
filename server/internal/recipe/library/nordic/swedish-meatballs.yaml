title: Swedish meatballs
description: Small, tender meatballs in a silky brown sauce, with buttery mashed potato.
aliases: [kottbullar, meatballs and mash]
course: main
servings: 4
readyMinutes: 50
mainIngredient: beef mince
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: beef mince, amount: 500 g }
  - { food: potato, amount: 900 g, note: peeled and quartered }
  - { food: bread, amount: 50 g, note: crumbled }
  - { food: milk, amount: 200 ml }
  - { food: onion, amount: 1, note: finely grated }
  - { food: double cream, amount: 120 ml }
  - { food: butter, amount: 60 g }
  - { food: flour, amount: 2 tbsp }
  - { food: soy sauce, amount: 1 tbsp }
  - { food: allspice, amount: 0.5 tsp, note: ground }
  - { food: water, amount: 300 ml }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Soak the bread in half the milk for 5 minutes. Mix in the beef mince, onion, allspice and most of the salt, and roll into 3 cm balls with wet hands.
    uses: [bread, milk, beef mince, onion, allspice, salt]
    timer: 5m
  - text: Fry in half the butter in a large pan over a medium heat for 10 minutes, shaking often, until browned all over. Lift out.
    uses: [butter]
    timer: 10m
  - text: Meanwhile, boil the potatoes for 18 minutes, until tender. Drain and mash with the remaining milk, butter and salt.
    uses: [potato, milk, butter, salt]
    timer: 18m
  - text: Stir the flour into the fat in the frying pan, then whisk in the water, cream and soy sauce.
    uses: [flour, water, double cream, soy sauce]
  - text: Return the meatballs and simmer for 5 minutes, until the sauce is thick and no pink remains inside them. Serve with the potato.
    timer: 5m
