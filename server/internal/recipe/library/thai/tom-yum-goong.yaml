title: Tom yum goong
description: A clear, hot and sour soup of prawns and mushrooms, scented with lemongrass.
aliases: [tom yum, tom yam, hot and sour prawn soup]
course: main
servings: 2
readyMinutes: 20
mainIngredient: prawn
tags: [spicy, soup, light, one_pot]
ingredients:
  - { food: prawn, amount: 250 g, note: raw and peeled }
  - { food: mushroom, amount: 150 g, note: halved }
  - { food: tomato, amount: 2, note: cut into wedges }
  - { food: lemongrass, amount: 2, note: bruised and halved }
  - { food: ginger, amount: 20 g, note: sliced }
  - { food: chilli, amount: 2, note: bruised }
  - { food: lime, amount: 1.5, note: juiced }
  - { food: fish sauce, amount: 2 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: water, amount: 750 ml }
steps:
  - text: Bring the water to the boil with the lemongrass, ginger and chillies. Simmer over a medium heat for 6 minutes.
    uses: [water, lemongrass, ginger, chilli]
    timer: 6m
  - text: Add the mushrooms and tomatoes and simmer for 3 minutes.
    uses: [mushroom, tomato]
    timer: 3m
  - text: Add the prawns and cook for 2 to 3 minutes, until pink and opaque.
    uses: [prawn]
    timer: 2m
  - text: Take off the heat and stir in the fish sauce, sugar and lime juice. Leave the lemongrass and ginger behind as you serve.
    uses: [fish sauce, sugar, lime]
