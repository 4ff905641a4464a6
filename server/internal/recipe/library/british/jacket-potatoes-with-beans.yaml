title: Jacket potatoes with smoky beans
description: Salty, crackling skins and fluffy middles under a ladle of paprika-spiked beans.
aliases: [baked potato, jacket potato]
course: main
servings: 2
readyMinutes: 75
mainIngredient: potato
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: potato, amount: 600 g, note: large baking ones }
  - { food: baked bean, amount: 400 g, display: 1 tin }
  - { food: onion, amount: 0.5, note: finely chopped }
  - { food: paprika, amount: 1 tsp }
  - { food: olive oil, amount: 2 tbsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Heat the oven to 220°C (200°C fan). Scrub and dry the potatoes, prick them all over and rub with the salt and half the oil.
    uses: [potato, salt, olive oil]
  - text: Bake directly on the oven shelf for 60 to 70 minutes, until the skins are crisp and a knife slides to the centre.
    timer: 60m
  - text: While they finish, fry the onion in the remaining oil over a medium heat for 5 minutes, until soft. Stir in the paprika and beans and heat until bubbling.
    uses: [onion, olive oil, paprika, baked bean]
    timer: 5m
  - text: Cut a cross in each potato, squeeze it open and fluff with a fork. Spoon on the beans and finish with the pepper.
    uses: [black pepper]
