title: Chicken Caesar salad
description: Crisp leaves, golden chicken and croutons in a sharp, savoury dressing.
aliases: [caesar salad]
course: main
servings: 2
readyMinutes: 25
mainIngredient: chicken breast
tags: [salad, mild]
ingredients:
  - { food: lettuce, amount: 250 g, note: romaine or cos }
  - { food: chicken breast, amount: 300 g }
  - { food: bread, amount: 50 g, display: 1 slice, note: cubed }
  - { food: parmesan, amount: 30 g, note: grated }
  - { food: mayonnaise, amount: 3 tbsp }
  - { food: lemon, amount: 0.5, note: juiced }
  - { food: anchovy, amount: 8 g, display: 2 fillets }
  - { food: garlic, amount: 5 g, display: 1 clove, note: grated }
  - { food: olive oil, amount: 2 tbsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Fry the bread in half the oil over a medium heat for 4 minutes, tossing, until crisp. Tip onto a plate.
    uses: [bread, olive oil]
    timer: 4m
  - text: Slice the chicken horizontally into thin fillets. Fry in the remaining oil over a medium-high heat for 8 to 10 minutes, turning once, until golden, white throughout and 75°C inside.
    uses: [chicken breast, olive oil]
    timer: 8m
  - text: Meanwhile, mash the anchovies and garlic in a large bowl. Stir in the mayonnaise, lemon juice, pepper and half the parmesan.
    uses: [anchovy, garlic, mayonnaise, lemon, black pepper, parmesan]
  - text: Tear in the lettuce and toss until every leaf is coated.
    uses: [lettuce]
  - text: Slice the chicken and pile it on top with the fried bread and remaining parmesan.
    uses: [chicken breast, bread, parmesan]
