title: Miso soup with tofu and spinach
description: A gentle, savoury bowl filled out with tofu, mushrooms and greens.
aliases: [miso soup, miso shiru]
course: main
servings: 2
readyMinutes: 15
mainIngredient: tofu
tags: [soup, light, mild, one_pot]
ingredients:
  - { food: tofu, amount: 300 g, note: cut into small cubes }
  - { food: miso, amount: 3 tbsp }
  - { food: mushroom, amount: 100 g, note: thinly sliced }
  - { food: spinach, amount: 80 g }
  - { food: spring onion, amount: 2, note: finely sliced }
  - { food: water, amount: 750 ml }
steps:
  - text: Bring the water to the boil with the mushrooms and simmer over a medium heat for 4 minutes.
    uses: [water, mushroom]
    timer: 4m
  - text: Add the tofu and spinach and simmer for 2 minutes, until the leaves wilt.
    uses: [tofu, spinach]
    timer: 2m
  - text: Take the pan off the heat. Loosen the miso with a ladleful of the broth, then stir it in. Do not boil again, or it loses its fragrance.
    uses: [miso]
  - text: Ladle into bowls and scatter with the spring onions.
    uses: [spring onion]
