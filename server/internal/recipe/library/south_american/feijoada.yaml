title: Weeknight feijoada
description: Brazil's smoky black bean and pork stew, with rice and slices of orange.
aliases: [feijoada, brazilian black bean stew]
course: main
servings: 4
readyMinutes: 55
mainIngredient: black bean
tags: [hearty, mild]
ingredients:
  - { food: black bean, amount: 480 g, display: 2 tins, note: drained }
  - { food: sausage, amount: 350 g, note: smoked if possible }
  - { food: bacon, amount: 150 g, note: diced }
  - { food: onion, amount: 1, note: chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: rice, amount: 280 g }
  - { food: orange, amount: 1 }
  - { food: cumin, amount: 1 tsp }
  - { food: water, amount: 500 ml }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Fry the bacon and sausages in a heavy pan over a medium heat for 8 minutes, until browned. Slice the sausages thickly and return them.
    uses: [bacon, sausage]
    timer: 8m
  - text: Add the onion, garlic and cumin and cook for 5 minutes, until soft.
    uses: [onion, garlic, cumin]
    timer: 5m
  - text: Add the beans, water and black pepper. Half cover and simmer for 30 minutes, until the meat is cooked through and the liquid is dark.
    uses: [black bean, water, black pepper]
    timer: 30m
  - text: Meanwhile, boil the rice for 10 to 12 minutes, until tender, and drain. Peel and slice the orange.
    uses: [rice, orange]
    timer: 10m
  - text: Mash a ladleful of the beans into the stew to thicken it. Serve with the rice and orange.
