title: French onion soup
description: Slowly browned onions in beef broth, under a raft of cheesy toast.
aliases: [onion soup, soupe a l'oignon]
course: main
servings: 4
readyMinutes: 80
mainIngredient: onion
tags: [soup, hearty, mild]
ingredients:
  - { food: onion, amount: 900 g, note: thinly sliced }
  - { food: beef stock, amount: 1200 ml }
  - { food: bread, amount: 160 g, display: 4 slices }
  - { food: cheese, amount: 130 g, note: grated }
  - { food: butter, amount: 50 g }
  - { food: flour, amount: 15 g }
  - { food: vinegar, amount: 2 tsp }
  - { food: salt, amount: 0.5 tsp }
  - { food: black pepper, amount: 0.25 tsp }
steps:
  - text: Melt the butter in a large, heavy pan over a medium heat. Add the onions and salt, cover and cook for 10 minutes, until collapsed.
    uses: [butter, onion, salt]
    timer: 10m
  - text: Uncover and cook on a medium-low heat for 35 to 40 minutes, stirring often, until deep brown. Add a splash of water whenever they catch.
    timer: 35m
  - text: Stir in the flour, then the stock. Simmer for 15 minutes and season with the vinegar and pepper.
    uses: [flour, beef stock, vinegar, black pepper]
    timer: 15m
  - text: Toast the bread under a hot grill. Pile on the cheese and grill for 2 minutes, until bubbling.
    uses: [bread, cheese]
    timer: 2m
  - text: Ladle the soup into bowls and float a toast on each.
