title: Chocolate chip cookies
description: Crisp at the edge, chewy in the middle and full of melting chunks.
aliases: [cookies, choc chip biscuits]
course: dessert
servings: 8
readyMinutes: 55
mainIngredient: dark chocolate
tags: [kid_friendly]
ingredients:
  - { food: dark chocolate, amount: 160 g, note: chopped }
  - { food: butter, amount: 120 g, note: soft }
  - { food: brown sugar, amount: 170 g }
  - { food: egg, amount: 1 }
  - { food: flour, amount: 200 g }
  - { food: bicarbonate of soda, amount: 0.5 tsp }
  - { food: vanilla extract, amount: 1 tsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Beat the butter and sugar until creamy, then beat in the egg and vanilla.
    uses: [butter, brown sugar, egg, vanilla extract]
  - text: Stir in the flour, bicarbonate of soda and salt, then the chocolate.
    uses: [flour, bicarbonate of soda, salt, dark chocolate]
  - text: Roll into pieces the size of a golf ball and chill for 20 minutes. Heat the oven to 190°C (170°C fan) and line two trays with baking paper.
    timer: 20m
  - text: Space the balls 6 cm apart and bake for 10 to 12 minutes, until golden at the edge and still soft in the middle.
    timer: 10m
  - text: Leave on the trays for 10 minutes to firm up.
    timer: 10m
