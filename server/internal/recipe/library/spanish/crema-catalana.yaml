title: Crema catalana
description: A cool orange and cinnamon pudding under a sheet of crackling burnt sugar.
aliases: [catalan cream]
course: dessert
servings: 4
readyMinutes: 175
mainIngredient: milk
tags: [mild]
ingredients:
  - { food: milk, amount: 500 ml, note: whole }
  - { food: egg, amount: 4, note: yolks only }
  - { food: sugar, amount: 110 g }
  - { food: cornflour, amount: 20 g }
  - { food: orange, amount: 1, note: zest only }
  - { food: cinnamon, amount: 0.25 tsp }
steps:
  - text: Pare wide strips of zest from the orange. Heat them with the milk and cinnamon until steaming, then leave off the heat for 10 minutes.
    uses: [orange, milk, cinnamon]
    timer: 10m
  - text: Separate the eggs and whisk the yolks with the cornflour and two-thirds of the sugar. Strain in the milk, whisking.
    uses: [egg, cornflour, sugar]
  - text: Return to the pan and stir over a medium-low heat for 5 minutes, until thick enough to hold a trail.
    timer: 5m
  - text: Pour into shallow flameproof dishes, cool and chill for 2 hours.
    timer: 2h
  - text: Sprinkle with the remaining sugar and melt it with a blowtorch, or close under a very hot grill for 2 minutes, until amber. Let it harden before serving.
    uses: [sugar]
    timer: 2m
