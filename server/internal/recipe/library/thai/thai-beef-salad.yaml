title: Thai beef salad
description: Sliced seared steak with cucumber and tomato in a lime and chilli dressing.
aliases: [yam nua]
course: main
servings: 2
readyMinutes: 15
mainIngredient: beef steak
tags: [spicy, salad, light]
ingredients:
  - { food: beef steak, amount: 320 g, note: about 2 cm thick }
  - { food: cucumber, amount: 0.5, note: sliced }
  - { food: tomato, amount: 2, note: cut into wedges }
  - { food: chilli, amount: 2, note: finely chopped }
  - { food: lime, amount: 1.5, note: juiced }
  - { food: fish sauce, amount: 1.5 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: coriander, amount: 15 g, display: 1 handful }
  - { food: vegetable oil, amount: 2 tsp }
steps:
  - text: Rub the steak with the oil. Sear in a very hot pan for 5 minutes, turning once, until well browned outside and pink within.
    uses: [beef steak, vegetable oil]
    timer: 5m
  - text: Rest it on a board for 4 minutes while you mix the lime juice, fish sauce, sugar and chillies.
    uses: [lime, fish sauce, sugar, chilli]
    timer: 4m
  - text: Slice the steak thinly across the grain and tip its juices into the dressing.
    uses: [beef steak]
  - text: Toss with the cucumber, tomatoes and coriander.
    uses: [cucumber, tomato, coriander]
