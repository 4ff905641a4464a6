title: Arepas with chicken and avocado
description: Venezuelan griddled corn cakes, split and stuffed with cool chicken and avocado.
aliases: [arepas, reina pepiada]
course: main
servings: 4
readyMinutes: 45
mainIngredient: chicken breast
tags: [mild, kid_friendly]
ingredients:
  - { food: chicken breast, amount: 350 g }
  - { food: avocado, amount: 2 }
  - { food: arepa flour, amount: 260 g }
  - { food: mayonnaise, amount: 2 tbsp }
  - { food: lime, amount: 1 }
  - { food: onion, amount: 0.25, note: finely chopped }
  - { food: water, amount: 400 ml, note: warm }
  - { food: vegetable oil, amount: 1 tbsp }
  - { food: salt, amount: 1.5 tsp }
steps:
  - text: Cover the chicken with water and simmer gently for 15 minutes, until no longer pink inside. Shred and cool.
    uses: [chicken breast]
    timer: 15m
  - text: Meanwhile, stir the arepa flour into the water with most of the salt and rest for 5 minutes. Knead smooth and pat into rounds 10 cm wide and 1.5 cm thick.
    uses: [arepa flour, water, salt]
    timer: 5m
  - text: Heat the oil in a large frying pan over a medium heat. Cook the rounds for 7 minutes a side, until crusty, spotted and hollow-sounding.
    uses: [vegetable oil]
    timer: 7m
  - text: Mash the avocados with the mayonnaise, the remaining salt and the juice of the lime. Fold in the chicken and onion.
    uses: [avocado, mayonnaise, salt, lime, onion]
  - text: Slit each arepa to make a pocket and fill generously.
