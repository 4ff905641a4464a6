title: Gamja jeon
description: Grated potato pancakes, crisp outside and chewy within, with a pickled onion dip.
aliases: [Korean potato pancakes]
course: main
servings: 2
readyMinutes: 35
mainIngredient: potato
tags: [mild, kid_friendly]
ingredients:
  - { food: potato, amount: 650 g, note: floury and peeled }
  - { food: onion, amount: 1 }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: vegetable oil, amount: 4 tbsp }
steps:
  - text: Dice half the onion and stir it into the soy sauce, vinegar and sugar.
    uses: [onion, soy sauce, vinegar, sugar]
  - text: Grate the potatoes and remaining onion on the fine side of a grater. Press in a sieve over a bowl, then let the liquid stand for 8 minutes.
    uses: [potato, onion]
    timer: 8m
  - text: Pour off the liquid, keeping the white starch at the bottom. Mix the starch with the grated potato and the salt.
    uses: [potato, salt]
  - text: Heat half the oil in a non-stick pan over a medium heat. Add half the mixture in heaped spoonfuls, flatten them and fry for 7 minutes, turning once, until golden and translucent inside.
    uses: [vegetable oil]
    timer: 7m
  - text: Repeat with the remaining oil and mixture, and serve hot with the dip.
    uses: [vegetable oil]
