title: Brigadeiros
description: Brazil's soft, fudgy chocolate sweets, without which no birthday is complete.
aliases: [brigadeiro, brazilian chocolate truffles]
course: dessert
servings: 6
readyMinutes: 100
mainIngredient: condensed milk
tags: [mild, kid_friendly]
ingredients:
  - { food: condensed milk, amount: 397 g, display: 1 tin }
  - { food: cocoa powder, amount: 30 g }
  - { food: butter, amount: 30 g }
  - { food: dark chocolate, amount: 70 g, note: finely grated }
steps:
  - text: Put the condensed milk, sifted cocoa powder and most of the butter in a heavy pan.
    uses: [condensed milk, cocoa powder, butter]
  - text: Stir constantly over a medium-low heat for 10 to 12 minutes, until a spoon drawn through leaves a path that stays open.
    timer: 10m
  - text: Grease a plate with a little of the butter, scrape the mixture on to it, cool slightly and chill for 1 hour.
    uses: [butter]
    timer: 1h
  - text: Rub your hands with the remaining butter, roll spoonfuls into small balls and coat them in the chocolate.
    uses: [butter, dark chocolate]
