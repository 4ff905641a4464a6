title: Smoked salmon smørrebrød
description: Danish open sandwiches of buttered bread, cucumber and generous folds of smoked salmon.
aliases: [smorrebrod, danish open sandwich]
course: main
servings: 2
readyMinutes: 10
mainIngredient: smoked salmon
tags: [light, mild]
ingredients:
  - { food: smoked salmon, amount: 120 g }
  - { food: bread, amount: 140 g, display: 4 slices, note: dark rye if possible }
  - { food: cucumber, amount: 0.25 }
  - { food: sour cream, amount: 50 g }
  - { food: butter, amount: 20 g, note: soft }
  - { food: vinegar, amount: 1 tbsp }
  - { food: sugar, amount: 1 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Shave the cucumber into ribbons, toss with the vinegar and sugar and leave for 5 minutes.
    uses: [cucumber, vinegar, sugar]
    timer: 5m
  - text: Spread the bread with the butter, right to the edges.
    uses: [bread, butter]
  - text: Drape the smoked salmon on top in loose folds that hide the bread.
    uses: [smoked salmon]
  - text: Drain the cucumber and curl it on top. Finish with the sour cream and black pepper, and eat with a knife and fork.
    uses: [sour cream, black pepper]
