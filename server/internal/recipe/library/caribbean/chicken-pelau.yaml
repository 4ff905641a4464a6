title: Chicken pelau
description: Caramel-browned chicken, rice and beans cooked together in coconut milk.
aliases: [pelau, cook-up rice]
course: main
servings: 4
readyMinutes: 60
mainIngredient: chicken thigh
tags: [hearty, mild, one_pot, kid_friendly]
ingredients:
  - { food: chicken thigh, amount: 600 g, note: boneless and cut into chunks }
  - { food: rice, amount: 300 g, note: long grain and rinsed }
  - { food: black-eyed bean, amount: 240 g, display: 1 tin, note: drained }
  - { food: coconut milk, amount: 200 ml }
  - { food: carrot, amount: 2, note: diced }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: grated }
  - { food: thyme, amount: 2 tsp, note: dried }
  - { food: sugar, amount: 2 tbsp }
  - { food: water, amount: 450 ml }
  - { food: salt, amount: 1.5 tsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Toss the chicken with the garlic, thyme and salt.
    uses: [chicken thigh, garlic, thyme, salt]
  - text: Heat the oil and sugar in a casserole over a medium heat for 3 minutes, until bubbling and the colour of dark wood.
    uses: [vegetable oil, sugar]
    timer: 3m
  - text: Add the chicken, standing back, and stir for 6 minutes, until brown all over.
    uses: [chicken thigh]
    timer: 6m
  - text: Stir in the onion, carrots, beans and rice, then the coconut milk and water. Bring to the boil.
    uses: [onion, carrot, black-eyed bean, rice, coconut milk, water]
  - text: Cover and cook over a low heat for 22 minutes, until the rice is tender and the chicken has no pink inside.
    timer: 22m
  - text: Rest, covered, for 5 minutes before forking through.
    timer: 5m
