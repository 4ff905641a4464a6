title: Soupe au pistou
description: A Provençal bean and vegetable soup with pounded basil and garlic.
aliases: [provencal vegetable soup]
course: main
servings: 4
readyMinutes: 45
mainIngredient: courgette
tags: [soup, light, mild]
ingredients:
  - { food: courgette, amount: 2, note: diced }
  - { food: cannellini bean, amount: 240 g, display: 1 tin, note: drained }
  - { food: green bean, amount: 200 g, note: cut short }
  - { food: potato, amount: 300 g, note: diced }
  - { food: tomato, amount: 2, note: chopped }
  - { food: onion, amount: 1, note: chopped }
  - { food: basil, amount: 40 g, display: 1 bunch }
  - { food: garlic, amount: 10 g, display: 2 cloves }
  - { food: water, amount: 1300 ml }
  - { food: olive oil, amount: 6 tbsp }
  - { food: salt, amount: 2 tsp }
steps:
  - text: Soften the onion in a spoonful of the oil in a large pan over a medium heat for 5 minutes.
    uses: [onion, olive oil]
    timer: 5m
  - text: Add the potatoes, tomatoes, water and most of the salt. Bring to the boil and simmer for 10 minutes.
    uses: [potato, tomato, water, salt]
    timer: 10m
  - text: Add the courgettes, green beans and cannellini beans and simmer for 15 minutes, until everything is soft.
    uses: [courgette, green bean, cannellini bean]
    timer: 15m
  - text: Meanwhile, pound or blend the basil and garlic with the remaining salt and oil to a rough paste.
    uses: [basil, garlic, salt, olive oil]
  - text: Ladle the soup into bowls and swirl a spoonful of the paste into each.
