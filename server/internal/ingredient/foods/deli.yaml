category: Dips and deli
defaults:
  aisle: Chilled
  icon: 🥗
  location: fridge
  days: { fridge: 5, freezer: 30, cupboard: 1, opened: 3 }
  pack: 200 g
  density: 1
  carb: 10
foods:
  - { name: hummus, contains: [sesame], icon: 🥣, days: { fridge: 7 }, synonyms: [houmous, hommus, humous, humus, hoummos] }
  - { name: guacamole, icon: 🥑, days: { fridge: 4, freezer: 90 }, carb: 3 }
  - { name: tzatziki, contains: [milk], icon: 🥣, days: { fridge: 7 }, carb: 4 }
  - { name: raita, parent: tzatziki }
  - { name: baba ganoush, contains: [sesame], icon: 🍆, carb: 5 }
  - { name: taramasalata, contains: [fish, wheat, egg], icon: 🥣, carb: 6 }
  - { name: dip, contains: [milk, egg, mustard], icon: 🥣, days: { fridge: 14, opened: 7 }, carb: 6, synonyms: [onion dip, ranch dip,
      french onion dip, dill dip, veggie dip, chive dip, sour cream and chive dip], formerSynonyms: [cheese dip, queso dip, spinach dip,
      nacho cheese] }
  - { name: sour cream dip, parent: dip }
  - { name: coleslaw, contains: [egg, mustard, milk], days: { fridge: 4 }, pack: 300 g, carb: 8, synonyms: [slaw, cole slaw] }
  - { name: coleslaw mix, aisle: Fruit & veg, pack: 400 g, density: 0.3, carb: 4, synonyms: [slaw mix] }
  - { name: potato salad, contains: [egg, mustard], days: { fridge: 4 }, pack: 300 g, carb: 13 }
  - { name: pasta salad, contains: [wheat, egg, milk, mustard], days: { fridge: 4 }, pack: 300 g, carb: 20 }
  - { name: macaroni salad, parent: pasta salad }
  - { name: egg salad, contains: [egg, mustard], days: { fridge: 3 }, carb: 2, synonyms: [egg mayonnaise, egg mayo] }
  - { name: chicken salad, contains: [poultry, egg, mustard, celery], days: { fridge: 3 }, carb: 5, synonyms: [coronation chicken] }
  - { name: tuna salad, contains: [fish, egg, mustard, celery], days: { fridge: 3 }, carb: 4, synonyms: [tuna mayo] }
  - { name: caesar salad, contains: [milk, egg, wheat, fish, poultry, rennet, mustard], days: { fridge: 4 }, pack: 260 g, carb: 7,
      synonyms: [caesar salad kit, chicken caesar salad] }
  - { name: salad kit, contains: [milk, egg, wheat, soy, mustard, tree_nut], days: { fridge: 4 }, pack: 300 g, carb: 9,
      synonyms: [chopped salad kit, chop kit, slaw kit] }
  - { name: greek salad, contains: [milk], days: { fridge: 3 }, carb: 4 }
  - { name: tabbouleh, contains: [wheat], days: { fridge: 3 }, carb: 20, synonyms: [grain salad] }
  - { name: couscous salad, parent: tabbouleh }
  - { name: bean salad, contains: [mustard], days: { fridge: 4 }, carb: 15, synonyms: [three bean salad] }
  - { name: seaweed salad, contains: [sesame, soy, wheat], carb: 12 }
  - { name: prawn cocktail, contains: [shellfish, egg, mustard], icon: 🦐, days: { fridge: 2 }, pack: 170 g, carb: 4,
      synonyms: [shrimp cocktail] }
  - { name: stuffed vine leaves, carb: 17, synonyms: [dolmades, dolmas] }
  - { name: sandwich, contains: [wheat, milk, egg, soy, mustard, pork, poultry], icon: 🥪, days: { fridge: 2, opened: 1 }, pack: 1 pcs,
      piece: 190, density: 0, carb: 25, synonyms: [sub, panini, toastie, club sandwich, hoagie, breakfast sandwich, banh mi, sarnie, butty,
      pinwheels, croque monsieur] }
  - { name: cheese sandwich, parent: sandwich, freeFrom: [pork, poultry, meat], synonyms: [ploughmans sandwich] }
  - { name: egg sandwich, parent: sandwich, freeFrom: [pork, poultry, meat], synonyms: [egg and cress sandwich] }
  - { name: ham sandwich, parent: sandwich, synonyms: [blt, blt sandwich, ham and cheese sandwich, bacon sandwich] }
  - { name: chicken sandwich, parent: sandwich, synonyms: [chicken salad sandwich, chicken caesar wrap] }
  - { name: chicken wrap, parent: chicken sandwich }
  - { name: turkey sandwich, parent: chicken sandwich }
  - { name: tuna sandwich, parent: sandwich, contains: [fish], freeFrom: [pork, poultry, meat], synonyms: [tuna wrap] }
  - { name: salmon sandwich, parent: tuna sandwich }
  - { name: prawn sandwich, parent: sandwich, contains: [shellfish], freeFrom: [pork, poultry, meat] }
  - { name: sushi, contains: [fish, shellfish, soy, wheat, sesame, egg, mustard], icon: 🍣, days: { fridge: 1, opened: 1 }, density: 0,
      carb: 28, synonyms: [california roll, sushi rolls, nigiri, maki, inari, sushi platter, tuna roll, salmon roll, avocado roll,
      dragon roll] }
  - { name: poke bowl, parent: sushi, synonyms: [poke, ahi poke] }
  - { name: scotch eggs, contains: [egg, pork, wheat, mustard], icon: 🥚, pack: 2 pcs, piece: 113, carb: 16 }
  - { name: bruschetta, contains: [wheat], icon: 🍅, carb: 8, synonyms: [bruschetta topping] }
  - { name: cheese dip, parent: dip, distinct: true, synonyms: [queso dip, nacho cheese, con queso, salsa con queso] }
  - { name: spinach dip, parent: dip, distinct: true, synonyms: [spinach artichoke dip, spinach and artichoke dip] }
  - { name: bean dip, parent: dip, distinct: true, synonyms: [layer dip] }
  - { name: cashew dip, parent: dip, distinct: true, contains: [tree_nut] }
  - { name: beetroot dip, parent: dip, distinct: true }
  - { name: garlic dip, parent: dip, distinct: true, synonyms: [toum] }
  - { name: ceviche, contains: [fish, shellfish], icon: 🐟, days: { fridge: 1, opened: 1 }, carb: 5 }
  - { name: sashimi, contains: [fish], icon: 🍣, days: { fridge: 1, opened: 1 }, carb: 0, synonyms: [salmon sashimi, tuna sashimi] }
  - { name: kimbap, parent: sushi, distinct: true, contains: [pork], synonyms: [gimbap] }
  - { name: seafood salad, contains: [fish, shellfish, egg, mustard, wheat, soy, celery], days: { fridge: 3 }, synonyms: [crab salad] }
  - { name: cobb salad, contains: [egg, milk, poultry, pork, mustard], days: { fridge: 3 }, pack: 300 g, carb: 4, synonyms: [chef salad] }
  - { name: quinoa salad, contains: [mustard, milk], days: { fridge: 3 }, carb: 20 }
  - { name: noodle salad, contains: [wheat, soy, sesame, peanut, egg], days: { fridge: 3 }, carb: 22 }
  - { name: broccoli salad, contains: [egg, mustard, pork, milk, tree_nut], days: { fridge: 3 } }
  - { name: beetroot salad, contains: [mustard], synonyms: [beet salad] }
  - { name: deviled eggs, contains: [egg, mustard], icon: 🥚, days: { fridge: 3 }, carb: 1, synonyms: [devilled eggs] }
  - { name: pickled eggs, contains: [egg, sulphites], icon: 🥚, location: cupboard, days: { fridge: 365, freezer: 30, cupboard: 365,
      opened: 30 }, pack: 465 g, carb: 1 }
  - { name: summer rolls, contains: [shellfish, fish, peanut, soy, wheat, pork], days: { fridge: 1 }, carb: 20,
      synonyms: [rice paper rolls] }
  - { name: peanut butter sandwich, parent: sandwich, distinct: true, contains: [peanut], freeFrom: [pork, poultry, meat, egg, mustard] }
  - { name: beef sandwich, parent: sandwich, distinct: true, contains: [beef], synonyms: [roast beef sandwich] }
  - { name: falafel wrap, parent: sandwich, distinct: true, contains: [sesame], freeFrom: [pork, poultry, meat] }
