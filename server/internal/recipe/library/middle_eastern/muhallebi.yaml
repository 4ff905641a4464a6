title: Milk pudding with berries
description: A cool, gently set milk pudding topped with syrupy strawberries and pistachios.
aliases: [muhallebi, malabi, mahalabia]
course: dessert
servings: 4
readyMinutes: 145
mainIngredient: milk
tags: [mild, light, kid_friendly]
ingredients:
  - { food: milk, amount: 600 ml, note: whole }
  - { food: cornflour, amount: 45 g }
  - { food: sugar, amount: 70 g }
  - { food: strawberry, amount: 200 g }
  - { food: pistachio, amount: 25 g, note: chopped }
steps:
  - text: Stir the cornflour with a cupful of the cold milk until smooth.
    uses: [cornflour, milk]
  - text: Heat the remaining milk with most of the sugar over a medium heat until steaming. Whisk in the paste and simmer, whisking, for 3 minutes, until thick.
    uses: [milk, sugar]
    timer: 3m
  - text: Pour into glasses, let them cool a little and chill for 2 hours, until set.
    timer: 2h
  - text: Meanwhile, dice the strawberries, toss with the remaining sugar and leave in the fridge to turn juicy.
    uses: [strawberry, sugar]
  - text: Spoon the strawberries over the puddings and scatter with the pistachios.
    uses: [pistachio]
