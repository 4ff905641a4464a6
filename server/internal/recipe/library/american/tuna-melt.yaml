title: Tuna melt
description: "The diner favourite: creamy tuna on toast under bubbling cheese."
aliases: [tuna toastie]
course: main
servings: 2
readyMinutes: 12
mainIngredient: canned tuna
tags: [mild, kid_friendly]
ingredients:
  - { food: canned tuna, amount: 200 g, note: drained }
  - { food: bread, amount: 160 g, display: 4 slices }
  - { food: cheese, amount: 80 g, note: grated }
  - { food: mayonnaise, amount: 3 tbsp }
  - { food: onion, amount: 0.25, note: finely chopped }
  - { food: vinegar, amount: 1 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Heat the grill to high. Toss the onion with the vinegar to soften its bite.
    uses: [onion, vinegar]
  - text: Flake in the tuna and mix with the mayonnaise and pepper.
    uses: [canned tuna, mayonnaise, black pepper]
  - text: Grill the bread on a tray for 2 minutes, turning once, until lightly toasted.
    uses: [bread]
    timer: 2m
  - text: Spread the tuna mixture to the edges and cover with the cheese. Grill for 3 minutes, until bubbling and spotted with brown.
    uses: [canned tuna, cheese]
    timer: 3m
