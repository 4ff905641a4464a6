title: Chicken chow mein
description: Springy noodles seared with chicken, cabbage and carrot.
aliases: [chow mein, lo mein, chicken noodles]
course: main
servings: 2
readyMinutes: 25
mainIngredient: chicken breast
tags: [mild, kid_friendly]
ingredients:
  - { food: chicken breast, amount: 300 g, note: cut into thin strips }
  - { food: egg noodle, amount: 150 g, note: dried }
  - { food: cabbage, amount: 200 g, note: finely shredded }
  - { food: carrot, amount: 1, note: cut into matchsticks }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: chopped }
  - { food: soy sauce, amount: 3 tbsp }
  - { food: vegetable oil, amount: 2 tbsp }
steps:
  - text: Toss the chicken with a third of the soy sauce and set aside.
    uses: [chicken breast, soy sauce]
  - text: Boil the noodles for 3 minutes, until barely tender. Rinse under the cold tap and drain well.
    uses: [egg noodle]
    timer: 3m
  - text: Heat half the oil in a wok over a high heat. Stir-fry the chicken for 5 minutes, until browned with no pink inside, then lift onto a clean plate.
    uses: [vegetable oil, chicken breast]
    timer: 5m
  - text: Add the remaining oil and stir-fry the cabbage, carrot and garlic for 3 minutes, until just wilted.
    uses: [vegetable oil, cabbage, carrot, garlic]
    timer: 3m
  - text: Add the noodles, chicken and remaining soy sauce. Toss for 2 minutes, letting the noodles catch a little on the hot metal.
    uses: [egg noodle, chicken breast, soy sauce]
    timer: 2m
