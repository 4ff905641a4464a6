title: Yogurt with honey, walnuts and grapes
description: Thick, cold yogurt under warm honeyed walnuts and juicy grapes.
aliases: [yiaourti me meli]
course: breakfast
servings: 2
readyMinutes: 10
mainIngredient: yogurt
tags: [light, mild]
ingredients:
  - { food: yogurt, amount: 350 g, note: thick Greek-style }
  - { food: walnut, amount: 40 g }
  - { food: honey, amount: 2 tbsp }
  - { food: grape, amount: 150 g }
  - { food: cinnamon, amount: 0.25 tsp }
steps:
  - text: Break up the walnuts and toast in a dry pan over a medium heat for 3 minutes, shaking often, until fragrant.
    uses: [walnut]
    timer: 3m
  - text: Off the heat, stir in the honey and cinnamon.
    uses: [honey, cinnamon]
  - text: Spoon the yogurt into bowls. Halve the grapes lengthways and scatter them on top.
    uses: [yogurt, grape]
  - text: Trickle the warm honey and walnuts over and eat straight away.
