title: Hummus with sizzling spiced beef
description: Cool hummus heaped with crisp, chilli-hot mince, to scoop up with pitta.
aliases: [hummus bil lahme, hummus kawarma]
course: main
servings: 3
readyMinutes: 15
mainIngredient: hummus
tags: [spicy, hearty]
ingredients:
  - { food: hummus, amount: 300 g }
  - { food: beef mince, amount: 300 g }
  - { food: onion, amount: 1, note: finely chopped }
  - { food: cumin, amount: 2 tsp }
  - { food: chilli flake, amount: 1 tsp }
  - { food: pitta, amount: 3 }
  - { food: olive oil, amount: 1 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Heat the oil in a large frying pan over a high heat. Fry the beef mince and onion for 7 minutes, breaking up the meat, until crisp in places with no pink left.
    uses: [olive oil, beef mince, onion]
    timer: 7m
  - text: Add the cumin, chilli flakes and salt and stir for 1 minute.
    uses: [cumin, chilli flake, salt]
    timer: 1m
  - text: Spread the hummus over a plate, making a wide hollow, and warm the pitta in a toaster.
    uses: [hummus, pitta]
  - text: Spoon the meat and its juices into the hollow and serve with the pitta, cut into wedges.
