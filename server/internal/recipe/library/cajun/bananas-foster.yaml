title: Bananas Foster
description: Bananas turned in hot rum butterscotch and spooned over ice cream.
aliases: [caramelised bananas]
course: dessert
servings: 4
readyMinutes: 10
mainIngredient: banana
tags: [mild, one_pot]
ingredients:
  - { food: banana, amount: 4, note: halved lengthways and across }
  - { food: butter, amount: 55 g }
  - { food: brown sugar, amount: 80 g }
  - { food: cinnamon, amount: 0.5 tsp }
  - { food: rum, amount: 3 tbsp }
  - { food: ice cream, amount: 240 g, display: 4 scoops }
steps:
  - text: Melt the butter, sugar and cinnamon in a large frying pan over a medium heat, stirring for 2 minutes, until bubbling.
    uses: [butter, brown sugar, cinnamon]
    timer: 2m
  - text: Add the bananas and cook for 2 minutes, turning once, until glazed but still firm.
    uses: [banana]
    timer: 2m
  - text: Take the pan off the hob and add the rum from a cup, never the bottle. Return to a low heat and simmer for 1 minute, standing back in case it flames.
    uses: [rum]
    timer: 1m
  - text: Spoon over the ice cream and serve at once.
    uses: [ice cream]
