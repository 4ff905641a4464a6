title: Frikadellen
description: Plump pork patties with soft onion and mustard, as good cold as they are hot.
aliases: [buletten, fleischpflanzerl, german meat patties]
course: main
servings: 4
readyMinutes: 35
mainIngredient: pork mince
tags: [mild, hearty, kid_friendly]
ingredients:
  - { food: pork mince, amount: 500 g }
  - { food: bread, amount: 70 g, display: 2 slices, note: stale }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: egg, amount: 1 }
  - { food: mustard, amount: 1 tbsp }
  - { food: paprika, amount: 1 tsp }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Soften the onion in a little of the oil in a large frying pan over a medium heat for 5 minutes. Tip into a bowl to cool.
    uses: [onion, vegetable oil]
    timer: 5m
  - text: Soak the bread in cold water, squeeze it dry and crumble it in.
    uses: [bread]
  - text: Add the pork mince, egg, mustard, paprika, salt and black pepper. Knead well and shape with wet hands into patties about 2 cm thick.
    uses: [pork mince, egg, mustard, paprika, salt, black pepper]
  - text: Fry in the remaining oil over a medium heat for 6 minutes a side, until dark brown with no pink in the centre.
    uses: [vegetable oil]
    timer: 6m
