title: Syrniki with berries
description: Plump little curd pancakes, golden outside and soft within, with crushed raspberries.
aliases: [syrnyky, cottage cheese pancakes]
course: breakfast
servings: 2
readyMinutes: 30
mainIngredient: cottage cheese
tags: [mild, kid_friendly]
ingredients:
  - { food: cottage cheese, amount: 350 g }
  - { food: egg, amount: 1 }
  - { food: flour, amount: 80 g }
  - { food: sugar, amount: 2 tbsp }
  - { food: raspberry, amount: 125 g }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Squeeze the cottage cheese in a clean cloth until dry and crumbly, then mash it with a fork.
    uses: [cottage cheese]
  - text: Mix in the egg, half the sugar and most of the flour. Use the remaining flour to help you pat it into small rounds 1.5 cm thick.
    uses: [egg, sugar, flour]
  - text: Heat the oil in a frying pan over a medium-low heat. Cook, covered, for 4 minutes a side, until golden and springy.
    uses: [vegetable oil]
    timer: 4m
  - text: Crush the raspberries with the remaining sugar and spoon over the top.
    uses: [raspberry, sugar]
