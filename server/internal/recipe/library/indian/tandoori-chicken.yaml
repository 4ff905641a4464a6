title: Tandoori chicken
description: Drumsticks marinated in spiced yogurt and roasted until charred.
aliases: [tandoori drumsticks]
course: main
servings: 4
readyMinutes: 90
mainIngredient: chicken drumstick
tags: [spicy]
ingredients:
  - { food: chicken drumstick, amount: 1000 g, display: 8 drumsticks, note: skin pulled off }
  - { food: yogurt, amount: 200 g }
  - { food: lemon, amount: 1 }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: grated }
  - { food: paprika, amount: 1 tbsp }
  - { food: cumin, amount: 2 tsp }
  - { food: garam masala, amount: 2 tsp }
  - { food: chilli powder, amount: 1 tsp }
  - { food: salt, amount: 1.25 tsp }
  - { food: vegetable oil, amount: 1 tbsp }
steps:
  - text: Slash each drumstick to the bone in three places. Rub with the salt and the juice of half the lemon.
    uses: [chicken drumstick, salt, lemon]
  - text: Mix the yogurt, garlic, paprika, cumin, garam masala, chilli powder and oil. Work it into the chicken and chill for 30 minutes, or overnight.
    uses: [yogurt, garlic, paprika, cumin, garam masala, chilli powder, vegetable oil, chicken drumstick]
    timer: 30m
  - text: Heat the oven to 230°C (210°C fan). Set the drumsticks on a rack over a foil-lined tray.
    uses: [chicken drumstick]
  - text: Roast for 30 to 35 minutes, turning once, until charred in spots with no pink at the bone. Serve with the remaining lemon in wedges.
    uses: [lemon]
    timer: 30m
