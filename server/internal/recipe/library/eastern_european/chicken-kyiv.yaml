title: Chicken Kyiv
description: Crisp-crumbed chicken that spills garlic and parsley butter when cut.
aliases: [chicken kiev, kiev]
course: main
servings: 2
readyMinutes: 65
mainIngredient: chicken breast
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: chicken breast, amount: 360 g, display: 2 fillets }
  - { food: butter, amount: 50 g, note: soft }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: crushed }
  - { food: parsley, amount: 8 g, note: finely chopped }
  - { food: breadcrumb, amount: 80 g }
  - { food: egg, amount: 2, note: beaten }
  - { food: flour, amount: 30 g }
  - { food: vegetable oil, amount: 5 tbsp }
  - { food: salt, amount: 0.5 tsp }
steps:
  - text: Mash the butter with the garlic, parsley and half the salt. Shape into a short log for each piece of chicken and freeze for 15 minutes.
    uses: [butter, garlic, parsley, salt]
    timer: 15m
  - text: Heat the oven to 200°C (180°C fan). Cut a deep, narrow pocket into the thick end of each chicken breast, push in a log and press shut. Sprinkle with the remaining salt.
    uses: [chicken breast, salt]
  - text: Coat in the flour, eggs and breadcrumbs, then dip in the eggs and crumbs once more to seal.
    uses: [flour, egg, breadcrumb]
  - text: Fry in the oil over a medium-high heat for 2 minutes a side, until golden.
    uses: [vegetable oil]
    timer: 2m
  - text: Move to a tray and bake for 18 to 20 minutes, until the thickest part is no longer pink (75°C). Cut carefully, as the butter is very hot.
    timer: 18m
