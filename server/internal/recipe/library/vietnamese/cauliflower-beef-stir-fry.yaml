title: Cauliflower stir-fried with beef
description: Crunchy cauliflower and garlicky beef in a light, peppery glaze.
aliases: [bong cai xao thit bo]
course: main
servings: 2
readyMinutes: 15
mainIngredient: cauliflower
tags: [mild, light, one_pot]
ingredients:
  - { food: cauliflower, amount: 350 g, note: thinly sliced }
  - { food: beef steak, amount: 220 g, note: thinly sliced }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: water, amount: 5 tbsp }
  - { food: black pepper, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Toss the beef with the black pepper, half the garlic and half the soy sauce.
    uses: [beef steak, black pepper, garlic, soy sauce]
  - text: Heat half the oil in a wok over a high heat and sear the beef for 2 minutes, until browned all over. Lift out.
    uses: [vegetable oil, beef steak]
    timer: 2m
  - text: Fry the cauliflower in the remaining oil for 2 minutes, until spotted brown.
    uses: [cauliflower, vegetable oil]
    timer: 2m
  - text: Add the water and remaining garlic and soy sauce. Cover and steam for 3 minutes, until barely tender.
    uses: [water, garlic, soy sauce]
    timer: 3m
  - text: Return the beef with its juices and toss until hot.
    uses: [beef steak]
