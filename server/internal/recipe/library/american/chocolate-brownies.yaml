title: Chocolate brownies
description: Dense and fudgy squares with a thin, crackled top.
aliases: [brownies, fudge brownies]
course: dessert
servings: 12
readyMinutes: 80
mainIngredient: dark chocolate
tags: [kid_friendly]
ingredients:
  - { food: dark chocolate, amount: 200 g, note: broken up }
  - { food: butter, amount: 170 g }
  - { food: sugar, amount: 240 g }
  - { food: egg, amount: 3 }
  - { food: flour, amount: 90 g }
  - { food: cocoa powder, amount: 30 g }
  - { food: salt, amount: 0.25 tsp }
steps:
  - text: Heat the oven to 180°C (160°C fan) and line a 20 cm square tin with baking paper.
  - text: Melt the chocolate and butter in a bowl over a pan of barely simmering water. Take it off the pan to cool a little.
    uses: [dark chocolate, butter]
  - text: Whisk the eggs and sugar with an electric whisk for 4 minutes, until pale and doubled in volume.
    uses: [egg, sugar]
    timer: 4m
  - text: Fold in the melted chocolate, then sift in the flour, cocoa and salt and fold again. Pour into the tin.
    uses: [dark chocolate, flour, cocoa powder, salt]
  - text: Bake for 25 to 30 minutes, until the top is cracked and a skewer brings out damp crumbs.
    timer: 25m
  - text: Cool in the tin for at least 30 minutes before cutting into squares.
    timer: 30m
