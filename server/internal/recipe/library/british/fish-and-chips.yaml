title: Fish and chips
description: Flaky white fish in a shattering batter, with thick oven chips.
aliases: [battered cod, fish n chips]
course: main
servings: 2
readyMinutes: 60
mainIngredient: white fish
tags: [hearty, mild, kid_friendly]
ingredients:
  - { food: white fish, amount: 320 g, note: skinless fillets }
  - { food: potato, amount: 600 g, note: cut into thick fingers }
  - { food: flour, amount: 120 g }
  - { food: baking powder, amount: 1 tsp }
  - { food: water, amount: 160 ml, note: very cold }
  - { food: vegetable oil, amount: 500 ml, note: for frying }
  - { food: vinegar, amount: 1 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Heat the oven to 220°C (200°C fan). Boil the potatoes for 4 minutes, then drain and let them steam dry.
    uses: [potato]
    timer: 4m
  - text: Toss them on a tray with a good splash of the oil and half the salt. Bake for 35 minutes, turning once, until crisp.
    uses: [vegetable oil, salt]
    timer: 35m
  - text: While they bake, pat the fish dry and dust it with a spoonful of the flour. Whisk the rest with the baking powder, remaining salt and water to a smooth batter.
    uses: [white fish, flour, baking powder, salt, water]
  - text: "When the chips are nearly done, heat the remaining oil in a deep pan, no more than one third full, to 180°C: a drip of batter should rise and sizzle at once. Never leave the pan unattended."
    uses: [vegetable oil]
  - text: Dip the fish in the batter and lower it in, away from you. Fry for 6 to 7 minutes, turning once, until deep golden outside and opaque inside.
    uses: [white fish]
    timer: 6m
  - text: Drain on kitchen paper and serve with the chips, sprinkled with the vinegar.
    uses: [vinegar]
