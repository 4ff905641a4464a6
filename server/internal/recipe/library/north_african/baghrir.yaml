title: Baghrir with honey butter
description: Spongy semolina pancakes, cooked on one side, whose holes soak up honey and butter.
aliases: [thousand hole pancakes, moroccan pancakes]
course: breakfast
servings: 4
readyMinutes: 60
mainIngredient: semolina
tags: [mild, kid_friendly]
ingredients:
  - { food: semolina, amount: 200 g, note: fine }
  - { food: flour, amount: 50 g }
  - { food: yeast, amount: 1.5 tsp, note: fast-action }
  - { food: baking powder, amount: 2 tsp }
  - { food: water, amount: 450 ml, note: lukewarm }
  - { food: honey, amount: 4 tbsp }
  - { food: butter, amount: 40 g }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Blend the semolina, flour, yeast, baking powder, salt and water for 1 minute, until smooth and thin.
    uses: [semolina, flour, yeast, baking powder, salt, water]
    timer: 1m
  - text: Cover and leave somewhere warm for 25 minutes, until frothy. Stir gently.
    timer: 25m
  - text: Set a dry non-stick frying pan over a medium heat. Pour in a small ladleful and cook for 2 minutes, without turning, until covered in holes and dry on top.
    timer: 2m
  - text: Lay it on a cloth and cook the rest, without stacking them while hot.
  - text: Melt the butter with the honey and spoon it over.
    uses: [butter, honey]
