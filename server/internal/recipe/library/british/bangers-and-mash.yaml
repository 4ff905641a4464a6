title: Bangers and mash
description: Sausages on buttery mash, with plenty of onion gravy.
aliases: [sausage and mash, sausages with onion gravy]
course: main
servings: 4
readyMinutes: 45
mainIngredient: sausage
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: sausage, amount: 450 g, display: 8 sausages }
  - { food: potato, amount: 1000 g, note: peeled and cut into chunks }
  - { food: onion, amount: 2, note: thinly sliced }
  - { food: butter, amount: 50 g }
  - { food: milk, amount: 100 ml }
  - { food: flour, amount: 20 g }
  - { food: beef stock, amount: 400 ml }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Fry the sausages in the oil over a medium heat for 15 minutes, turning often, until brown all over with no pink inside. Lift onto a plate.
    uses: [sausage, vegetable oil]
    timer: 15m
  - text: Add the onions to the same pan and fry for 12 minutes, stirring, until soft and golden.
    uses: [onion]
    timer: 12m
  - text: Meanwhile, boil the potatoes for 15 minutes, until tender. Drain and mash with the butter, milk and salt.
    uses: [potato, butter, milk, salt]
    timer: 15m
  - text: Stir the flour into the onions, then gradually add the stock. Return the sausages and simmer for 5 minutes, until the gravy is thick and glossy.
    uses: [flour, beef stock, sausage]
    timer: 5m
  - text: Heap the mash onto plates and top with the sausages and gravy.
