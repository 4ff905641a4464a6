title: Fish courtbouillon
description: White fish poached gently in a peppery Creole tomato gravy.
aliases: [coubion, creole fish stew]
course: main
servings: 4
readyMinutes: 50
mainIngredient: white fish
tags: [light, spicy, one_pot]
ingredients:
  - { food: white fish, amount: 650 g, note: in large pieces }
  - { food: canned tomato, amount: 400 g, display: 1 tin }
  - { food: bell pepper, amount: 1, note: chopped }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: chopped }
  - { food: flour, amount: 25 g }
  - { food: oregano, amount: 1 tsp }
  - { food: cayenne pepper, amount: 0.5 tsp }
  - { food: water, amount: 300 ml }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 1.25 tsp }
steps:
  - text: Stir the oil and flour in a wide pan over a medium heat for 6 minutes, until golden brown.
    uses: [vegetable oil, flour]
    timer: 6m
  - text: Add the onion, bell pepper and garlic and cook for 6 minutes, until soft.
    uses: [onion, bell pepper, garlic]
    timer: 6m
  - text: Stir in the tomatoes, water, oregano, cayenne and half the salt. Simmer for 20 minutes, until thick.
    uses: [canned tomato, water, oregano, cayenne pepper, salt]
    timer: 20m
  - text: Season the fish with the remaining salt and settle it into the sauce. Cover and cook on a low heat for 7 to 8 minutes, without stirring, until opaque and flaking.
    uses: [white fish, salt]
    timer: 7m
