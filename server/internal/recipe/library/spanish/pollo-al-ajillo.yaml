title: Spanish garlic chicken
description: Golden chicken thighs in a sharp, sticky sauce with a whole head of sweet garlic.
aliases: [pollo al ajillo]
course: main
servings: 4
readyMinutes: 45
mainIngredient: chicken thigh
tags: [mild, one_pot]
ingredients:
  - { food: chicken thigh, amount: 900 g, note: on the bone }
  - { food: garlic, amount: 50 g, display: 10 cloves, note: peeled and bruised }
  - { food: flour, amount: 1 tbsp }
  - { food: vinegar, amount: 2 tbsp }
  - { food: oregano, amount: 1 tsp }
  - { food: water, amount: 200 ml }
  - { food: olive oil, amount: 3 tbsp }
  - { food: salt, amount: 1 tsp }
  - { food: black pepper, amount: 0.5 tsp }
steps:
  - text: Pat the chicken dry and dust it with the flour, salt and black pepper.
    uses: [chicken thigh, flour, salt, black pepper]
  - text: Warm the oil in a wide pan over a medium-low heat and fry the garlic for 3 minutes, until golden. Lift it out.
    uses: [olive oil, garlic]
    timer: 3m
  - text: Turn the heat to medium-high and fry the chicken, skin down first, for 10 minutes, until well browned on both sides.
    timer: 10m
  - text: Return the garlic with the vinegar, water and oregano. Half cover and simmer for 20 minutes, until the juices run clear at the bone (75°C).
    uses: [vinegar, water, oregano]
    timer: 20m
  - text: Crush a few pieces of the garlic into the sauce and spoon it over the chicken.
