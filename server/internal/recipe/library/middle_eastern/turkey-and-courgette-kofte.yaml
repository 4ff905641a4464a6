title: Turkey and courgette köfte
description: Light, juicy cumin patties with grated courgette and a garlic yogurt dip.
aliases: [turkey kofta, turkey patties]
course: main
servings: 4
readyMinutes: 35
mainIngredient: turkey mince
tags: [light, mild, kid_friendly]
ingredients:
  - { food: turkey mince, amount: 500 g }
  - { food: courgette, amount: 1 }
  - { food: egg, amount: 1 }
  - { food: onion, amount: 0.5, note: grated }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: crushed }
  - { food: cumin, amount: 2 tsp }
  - { food: yogurt, amount: 200 g }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Coarsely grate the courgette and squeeze it dry in a cloth.
    uses: [courgette]
  - text: Mix it with the turkey mince, egg, onion, cumin and most of the garlic and salt. With wet hands, shape into small patties about 2 cm thick.
    uses: [turkey mince, egg, onion, cumin, garlic, salt]
  - text: Heat the oil in a large frying pan over a medium heat. Fry the patties for 5 minutes a side, in batches if need be, until browned with no pink inside (75°C).
    uses: [olive oil]
    timer: 5m
  - text: Stir the remaining garlic and salt into the yogurt and serve alongside.
    uses: [garlic, salt, yogurt]
