title: Himmel und Erde
description: The Rhineland's mash of potatoes and apples, topped with crisp bacon and onions.
aliases: [heaven and earth, potato and apple mash]
course: main
servings: 4
readyMinutes: 40
mainIngredient: potato
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: potato, amount: 900 g, note: peeled and quartered }
  - { food: apple, amount: 3, note: peeled and cut into chunks }
  - { food: bacon, amount: 250 g, note: cut into strips }
  - { food: onion, amount: 2, note: in rings }
  - { food: butter, amount: 40 g }
  - { food: salt, amount: 0.75 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Boil the potatoes for 12 minutes, until starting to soften.
    uses: [potato]
    timer: 12m
  - text: Add the apples to the same pan and simmer for 8 minutes, until both are tender.
    uses: [apple]
    timer: 8m
  - text: Meanwhile, fry the bacon and onions in a little of the butter over a medium heat for 12 minutes, until the bacon is crisp and the onions are brown.
    uses: [bacon, onion, butter]
    timer: 12m
  - text: Drain the potatoes and apples well and mash roughly with the remaining butter, salt and black pepper.
    uses: [butter, salt, black pepper]
  - text: Heap on to plates and spoon over the bacon, onions and their fat.
