title: Browned cabbage with mince
description: White cabbage fried until sweet and brown, then braised with beef and paprika.
aliases: [schmorkohl, kohlpfanne]
course: main
servings: 4
readyMinutes: 45
mainIngredient: cabbage
tags: [hearty, mild, one_pot]
ingredients:
  - { food: cabbage, amount: 800 g, note: in 3 cm squares }
  - { food: beef mince, amount: 450 g }
  - { food: onion, amount: 1, note: chopped }
  - { food: paprika, amount: 2 tsp }
  - { food: vinegar, amount: 1 tbsp }
  - { food: water, amount: 200 ml }
  - { food: vegetable oil, amount: 2 tbsp }
  - { food: salt, amount: 1.5 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Heat half the oil in a large, lidded pan over a high heat. Fry the beef mince and onion for 7 minutes, until well browned, and scoop out.
    uses: [vegetable oil, beef mince, onion]
    timer: 7m
  - text: Add the remaining oil and the cabbage. Fry over a medium-high heat for 10 minutes, stirring only now and then, until it has plenty of brown edges.
    uses: [vegetable oil, cabbage]
    timer: 10m
  - text: Return the meat with the paprika, water, salt and black pepper. Cover and simmer for 18 minutes, until the cabbage is soft and the beef is cooked through.
    uses: [paprika, water, salt, black pepper]
    timer: 18m
  - text: Uncover, bubble away any liquid and stir in the vinegar.
    uses: [vinegar]
