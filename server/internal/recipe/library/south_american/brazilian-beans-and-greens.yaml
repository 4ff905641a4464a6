title: Brazilian beans with rice and garlic kale
description: Brazil's everyday plate of garlicky black beans, white rice and finely shredded greens.
aliases: [arroz e feijao, feijao com couve, rice and beans]
course: main
servings: 3
readyMinutes: 30
mainIngredient: black bean
tags: [hearty, mild]
ingredients:
  - { food: black bean, amount: 480 g, display: 2 tins, note: drained }
  - { food: kale, amount: 200 g, note: stalks removed }
  - { food: rice, amount: 210 g, note: rinsed }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: garlic, amount: 25 g, display: 5 cloves, note: chopped }
  - { food: cumin, amount: 1 tsp }
  - { food: water, amount: 300 ml }
  - { food: olive oil, amount: 4 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Fry the onion and half the garlic in half the oil over a medium heat for 6 minutes, until golden.
    uses: [onion, garlic, olive oil]
    timer: 6m
  - text: Add the beans, cumin, water and most of the salt. Simmer for 12 minutes, mashing some of the beans, until creamy.
    uses: [black bean, cumin, water, salt]
    timer: 12m
  - text: Meanwhile, boil the rice for 10 to 12 minutes, until tender, and drain.
    uses: [rice]
    timer: 10m
  - text: Roll up the kale and slice it as finely as you can. Toss in a hot frying pan with the remaining oil, garlic and salt for 2 minutes, until bright green.
    uses: [kale, olive oil, garlic, salt]
    timer: 2m
  - text: Serve the beans, rice and kale side by side.
