title: Teriyaki salmon
description: Crisp-skinned salmon lacquered in a sweet soy glaze, over rice.
aliases: [teriyaki, salmon teriyaki]
course: main
servings: 2
readyMinutes: 25
mainIngredient: salmon
tags: [mild, kid_friendly]
ingredients:
  - { food: salmon, amount: 260 g, display: 2 fillets }
  - { food: rice, amount: 150 g }
  - { food: soy sauce, amount: 2.5 tbsp }
  - { food: sugar, amount: 1.5 tbsp }
  - { food: ginger, amount: 10 g, note: grated }
  - { food: water, amount: 3 tbsp }
  - { food: vegetable oil, amount: 2 tsp }
steps:
  - text: Boil the rice for 10 to 12 minutes, until tender. Drain and keep covered.
    uses: [rice]
    timer: 10m
  - text: Meanwhile, stir together the soy sauce, sugar, ginger and water. Pat the salmon dry.
    uses: [soy sauce, sugar, ginger, water, salmon]
  - text: Heat the oil in a non-stick pan over a medium-high heat. Fry the salmon skin side down for 4 minutes, until crisp, then turn it.
    uses: [vegetable oil, salmon]
    timer: 4m
  - text: Lower the heat to medium, pour in the sauce and bubble for 3 minutes, spooning it over, until syrupy and the fish flakes. Serve on the rice.
    uses: [rice]
    timer: 3m
