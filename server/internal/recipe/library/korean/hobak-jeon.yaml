title: Hobak jeon
description: Rounds of courgette dipped in egg and fried until sweet and tender.
aliases: [Korean courgette fritters]
course: main
servings: 2
readyMinutes: 30
mainIngredient: courgette
tags: [mild, light, kid_friendly]
ingredients:
  - { food: courgette, amount: 2, note: cut into 7 mm rounds }
  - { food: egg, amount: 3 }
  - { food: flour, amount: 3 tbsp }
  - { food: soy sauce, amount: 1.5 tbsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
steps:
  - text: Sprinkle the courgettes with the salt, leave for 10 minutes and pat dry.
    uses: [courgette, salt]
    timer: 10m
  - text: Beat the eggs in a shallow bowl. Dust the courgettes with the flour and shake off the excess.
    uses: [egg, courgette, flour]
  - text: Heat some of the oil in a wide pan over a medium heat. Dip the rounds in the egg and fry in batches for 4 minutes each, turning once, until pale gold. Add more oil as you go.
    uses: [vegetable oil, egg]
    timer: 4m
  - text: Mix the soy sauce and vinegar and serve alongside for dipping.
    uses: [soy sauce, vinegar]
