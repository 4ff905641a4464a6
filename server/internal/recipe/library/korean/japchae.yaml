title: Japchae
description: Slippery glass noodles tossed with vegetables in sweet soy and sesame.
aliases: [Korean glass noodles]
course: main
servings: 3
readyMinutes: 30
mainIngredient: glass noodle
tags: [mild]
ingredients:
  - { food: glass noodle, amount: 200 g, note: sweet potato noodles if you can }
  - { food: mushroom, amount: 200 g, note: sliced }
  - { food: spinach, amount: 150 g }
  - { food: carrot, amount: 1, note: cut into matchsticks }
  - { food: onion, amount: 1, note: sliced }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: grated }
  - { food: soy sauce, amount: 4 tbsp }
  - { food: sugar, amount: 1.5 tbsp }
  - { food: sesame oil, amount: 1.5 tbsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Mix the soy sauce, sugar, sesame oil and garlic in a large bowl.
    uses: [soy sauce, sugar, sesame oil, garlic]
  - text: Boil the noodles for 6 minutes, or as the packet says, until clear and chewy. Drain, snip a few times and toss in the bowl.
    uses: [glass noodle]
    timer: 6m
  - text: Heat half the oil in a wok over a high heat. Stir-fry the onion and carrot for 3 minutes and add to the bowl.
    uses: [vegetable oil, onion, carrot]
    timer: 3m
  - text: Fry the mushrooms in the remaining oil for 4 minutes, then stir in the spinach until it wilts.
    uses: [mushroom, vegetable oil, spinach]
    timer: 4m
  - text: Return everything to the wok and toss for 1 minute, until the sauce is absorbed.
    timer: 1m
