title: Lemon roast chicken and potatoes
description: A Sunday bird roasted over potato wedges that drink up its lemony juices.
aliases: [kotopoulo lemonato, greek roast chicken]
course: main
servings: 4
readyMinutes: 95
mainIngredient: whole chicken
tags: [hearty, mild, one_pot, kid_friendly]
ingredients:
  - { food: whole chicken, amount: 1500 g }
  - { food: potato, amount: 1000 g, note: peeled and cut into wedges }
  - { food: lemon, amount: 2 }
  - { food: garlic, amount: 25 g, display: 5 cloves, note: sliced }
  - { food: oregano, amount: 1 tbsp }
  - { food: olive oil, amount: 4 tbsp }
  - { food: water, amount: 250 ml }
  - { food: salt, amount: 2 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Heat the oven to 200°C (180°C fan). Whisk the juice of the lemons with the oil, garlic, oregano, salt and black pepper.
    uses: [lemon, olive oil, garlic, oregano, salt, black pepper]
  - text: Toss the potatoes with half the dressing in a large roasting tin and pour in the water.
    uses: [potato, water]
  - text: Cut out the backbone of the chicken with strong scissors and press the bird flat. Lay it skin up on the potatoes, rub with the remaining dressing and wash your hands.
    uses: [whole chicken]
  - text: Roast for 60 to 70 minutes, basting and turning the potatoes halfway, until the juices from the thickest part of the leg run clear (75°C).
    timer: 60m
  - text: Rest the chicken on a board for 10 minutes while the potatoes go back in the oven to brown. Carve and spoon the juices over.
    timer: 10m
