title: Tomato rasam with rice
description: A thin, peppery South Indian soup to ladle over rice.
aliases: [rasam, South Indian tomato soup]
course: main
servings: 2
readyMinutes: 30
mainIngredient: tomato
tags: [spicy, soup, light]
ingredients:
  - { food: tomato, amount: 5, note: chopped }
  - { food: red lentil, amount: 50 g, note: rinsed }
  - { food: rice, amount: 120 g }
  - { food: garlic, amount: 20 g, display: 4 cloves, note: bruised }
  - { food: cumin, amount: 2 tsp }
  - { food: lime, amount: 0.5, note: juiced }
  - { food: black pepper, amount: 1 tsp, note: coarsely ground }
  - { food: water, amount: 750 ml }
  - { food: salt, amount: 0.75 tsp }
  - { food: vegetable oil, amount: 1.5 tbsp }
steps:
  - text: Simmer the tomatoes, lentils, salt and water over a medium heat for 18 minutes, until the lentils fall apart. Mash well.
    uses: [tomato, red lentil, salt, water]
    timer: 18m
  - text: Meanwhile, boil the rice for 10 to 12 minutes, then drain.
    uses: [rice]
    timer: 10m
  - text: Heat the oil in a small pan over a medium heat and fry the garlic, cumin and black pepper for 1 minute, until the garlic colours.
    uses: [vegetable oil, garlic, cumin, black pepper]
    timer: 1m
  - text: Tip the sizzling spices into the soup, add the lime juice and ladle over the rice.
    uses: [lime, rice]
