title: Red beans and rice
description: "Monday's supper in New Orleans: smoky beans cooked down until creamy."
aliases: [louisiana red beans]
course: main
servings: 4
readyMinutes: 45
mainIngredient: kidney bean
tags: [hearty, mild]
ingredients:
  - { food: kidney bean, amount: 720 g, display: 3 tins, note: drained }
  - { food: rice, amount: 280 g }
  - { food: onion, amount: 1, note: chopped }
  - { food: bell pepper, amount: 1, note: chopped }
  - { food: celery, amount: 80 g, display: 2 sticks, note: chopped }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: chopped }
  - { food: paprika, amount: 1 tbsp, note: smoked if you have it }
  - { food: oregano, amount: 2 tsp }
  - { food: water, amount: 550 ml }
  - { food: vegetable oil, amount: 3 tbsp }
  - { food: salt, amount: 1.25 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Heat the oil in a heavy pan over a medium heat. Cook the onion, bell pepper and celery for 8 minutes, until soft and golden.
    uses: [vegetable oil, onion, bell pepper, celery]
    timer: 8m
  - text: Stir in the garlic, paprika, oregano and black pepper for 1 minute.
    uses: [garlic, paprika, oregano, black pepper]
    timer: 1m
  - text: Add the beans, water and salt. Simmer, partly covered, for 25 minutes, stirring now and then.
    uses: [kidney bean, water, salt]
    timer: 25m
  - text: Meanwhile, boil the rice for 10 to 12 minutes, until tender, and drain.
    uses: [rice]
    timer: 10m
  - text: Crush about a third of the beans against the pan and stir until creamy. Ladle around a mound of rice.
    uses: [rice]
