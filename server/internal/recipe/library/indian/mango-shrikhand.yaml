title: Mango shrikhand
description: Thick, cool yogurt whipped with ripe mango and cardamom.
aliases: [amrakhand, mango yogurt]
course: dessert
servings: 4
readyMinutes: 45
mainIngredient: mango
tags: [mild, kid_friendly]
ingredients:
  - { food: mango, amount: 2, note: ripe }
  - { food: greek yogurt, amount: 500 g }
  - { food: sugar, amount: 3 tbsp }
  - { food: cardamom, amount: 0.5 tsp, note: ground }
  - { food: pistachio, amount: 20 g, note: chopped }
steps:
  - text: Peel the mangoes and cut the flesh from the stones. Dice a quarter of it and blend the rest until smooth.
    uses: [mango]
  - text: Pour any liquid off the yogurt, then whisk it with the sugar and cardamom until glossy.
    uses: [greek yogurt, sugar, cardamom]
  - text: Fold in the blended mango, spoon into glasses and chill for 30 minutes.
    uses: [mango]
    timer: 30m
  - text: Top with the diced mango and the pistachios.
    uses: [mango, pistachio]
