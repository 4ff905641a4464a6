title: French chocolate cake
description: A low, dark cake with a papery crust and a soft centre.
aliases: [chocolate cake, gateau au chocolat]
course: dessert
servings: 8
readyMinutes: 70
mainIngredient: dark chocolate
tags: [kid_friendly]
ingredients:
  - { food: dark chocolate, amount: 200 g, note: broken up }
  - { food: butter, amount: 150 g, note: plus a little for the tin }
  - { food: sugar, amount: 140 g }
  - { food: egg, amount: 4 }
  - { food: flour, amount: 60 g }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Heat the oven to 180°C (160°C fan). Grease a 22 cm round tin and line the base with baking paper.
  - text: Melt the chocolate and butter in a bowl over barely simmering water, then take the bowl off the pan.
    uses: [dark chocolate, butter]
  - text: Whisk the eggs, sugar and salt for 3 minutes, until pale and foamy. Fold in the chocolate, then the flour.
    uses: [egg, sugar, salt, dark chocolate, flour]
    timer: 3m
  - text: Pour into the tin and bake for 22 to 25 minutes, until the top is set and the centre only just stops wobbling.
    timer: 22m
  - text: Cool in the tin for 30 minutes before turning out. It will sink a little.
    timer: 30m
