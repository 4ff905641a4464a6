title: Hot oil chilli noodles
description: Noodles and greens tossed with garlic and chilli that sizzle in the bowl.
aliases: [you po mian, chilli oil noodles]
course: main
servings: 2
readyMinutes: 15
mainIngredient: noodle
tags: [spicy]
ingredients:
  - { food: noodle, amount: 200 g, note: dried wheat noodles }
  - { food: spinach, amount: 120 g }
  - { food: garlic, amount: 15 g, display: 3 cloves, note: finely chopped }
  - { food: chilli flake, amount: 2 tsp }
  - { food: soy sauce, amount: 2 tbsp }
  - { food: vinegar, amount: 1.5 tbsp }
  - { food: vegetable oil, amount: 4 tbsp }
steps:
  - text: Boil the noodles for 4 minutes, or as the packet says, dropping in the spinach just before you drain them.
    uses: [noodle, spinach]
    timer: 4m
  - text: Divide between heatproof bowls and spoon over the soy sauce and vinegar.
    uses: [soy sauce, vinegar]
  - text: Heap the garlic and chilli flakes in a tight pile on top of each bowl.
    uses: [garlic, chilli flake]
  - text: Heat the oil in a small pan over a high heat for 1 minute, until it shimmers. Pour it carefully onto the piles, then toss well.
    uses: [vegetable oil]
    timer: 1m
