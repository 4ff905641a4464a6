title: Chimichurri steak
description: Hard-seared steak with Argentina's sharp green sauce of parsley, garlic and chilli.
aliases: [chimichurri, bife con chimichurri, argentinian steak]
course: main
servings: 2
readyMinutes: 15
mainIngredient: steak
tags: [spicy]
ingredients:
  - { food: steak, amount: 450 g, note: about 2 cm thick }
  - { food: parsley, amount: 25 g, note: finely chopped }
  - { food: garlic, amount: 10 g, display: 2 cloves, note: finely chopped }
  - { food: oregano, amount: 1 tsp }
  - { food: chilli flake, amount: 1 tsp }
  - { food: vinegar, amount: 1.5 tbsp }
  - { food: olive oil, amount: 5 tbsp }
  - { food: salt, amount: 1 tsp }
steps:
  - text: Stir together the parsley, garlic, oregano, chilli flakes and vinegar with most of the oil and a little of the salt.
    uses: [parsley, garlic, oregano, chilli flake, vinegar, olive oil, salt]
  - text: Set a heavy frying pan over a high heat. Dry the steak and rub it with the remaining oil and salt.
    uses: [steak, olive oil, salt]
  - text: Sear for 2 to 3 minutes a side, until deeply browned and still springy for medium-rare, or longer to taste. Brown the edges too.
    timer: 2m
  - text: Rest on a board for 4 minutes. Slice across the grain and spoon the sauce over.
    timer: 4m
