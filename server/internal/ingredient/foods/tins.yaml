category: Tins and jars
defaults:
  aisle: Tins & jars
  icon: 🥫
  location: cupboard
  days: { fridge: 730, freezer: 60, cupboard: 730, opened: 3 }
  pack: 400 g
  density: 1
foods:
  - { name: canned tomatoes, days: { fridge: 540, cupboard: 540, opened: 5 }, piece: 400, carb: 3.5,
      synonyms: [chopped tomatoes, tinned tomatoes, diced tomatoes, crushed tomatoes, peeled tomatoes, whole peeled tomatoes,
      stewed tomatoes, peeled plum tomatoes, canned plum tomatoes, san marzano tomatoes, polpa, tin tomatoes, can tomatoes,
      petite diced tomatoes, italian tomatoes, fire roasted tomatoes] }
  - { name: passata, icon: 🍅, days: { fridge: 540, cupboard: 540, opened: 5 }, pack: 500 g, density: 1.03, carb: 4.5,
      synonyms: [tomato passata, sieved tomatoes, strained tomatoes] }
  - { name: tomato sauce, icon: 🍅, days: { fridge: 540, cupboard: 540, opened: 5 }, pack: 425 g, density: 1.03, carb: 5,
      synonyms: [canned tomato sauce] }
  - { name: tomato puree, icon: 🍅, days: { opened: 21 }, pack: 200 g, density: 1.1, carb: 15,
      synonyms: [tomato paste, tomato concentrate] }
  - { name: beans, icon: 🫘, piece: 240, density: 0.7, carb: 14,
      synonyms: [canned beans, mixed beans, four bean mix, bean medley, five bean mix] }
  - { name: kidney beans, parent: beans, synonyms: [red kidney beans, red beans] }
  - { name: black beans, parent: beans, synonyms: [turtle beans] }
  - { name: pinto beans, parent: beans }
  - { name: borlotti beans, parent: beans, synonyms: [cranberry beans] }
  - { name: white beans, parent: beans }
  - { name: cannellini beans, parent: white beans, synonyms: [cannellini, white kidney beans] }
  - { name: haricot beans, parent: white beans }
  - { name: navy beans, parent: haricot beans }
  - { name: butter beans, parent: white beans, carb: 12, synonyms: [gigantes] }
  - { name: lima beans, parent: butter beans }
  - { name: great northern beans, parent: white beans }
  - { name: black-eyed peas, parent: beans, distinct: true, synonyms: [black-eyed beans, black eye peas, black eye beans, cowpeas] }
  - { name: adzuki beans, parent: beans, distinct: true, carb: 18, synonyms: [aduki beans] }
  - { name: chickpeas, icon: 🫘, piece: 240, density: 0.7, carb: 16,
      synonyms: [garbanzo beans, garbanzos, chana, ceci beans, kabuli chana, kala chana] }
  - { name: pigeon peas, icon: 🫘, piece: 240, density: 0.7, carb: 16, synonyms: [gungo peas, gandules] }
  - { name: canned lentils, icon: 🫘, piece: 240, density: 0.7, carb: 12, synonyms: [cooked lentils] }
  - { name: canned fava beans, icon: 🫘, piece: 240, density: 0.7, carb: 10, synonyms: [ful medames, canned broad beans] }
  - { name: baked beans, icon: 🫘, density: 1.05, carb: 13, synonyms: [beans in tomato sauce, pork and beans, grillin beans] }
  - { name: refried beans, icon: 🫘, carb: 10, synonyms: [frijoles refritos, refried black beans] }
  - { name: chilli beans, icon: 🫘, density: 0.7, carb: 13, synonyms: [chili beans] }
  - { name: lupini beans, contains: [lupin], icon: 🫘, density: 0.7, carb: 7, synonyms: [lupin beans] }
  - { name: sweetcorn, icon: 🌽, pack: 325 g, density: 0.7, carb: 15,
      synonyms: [corn, corn kernels, canned corn, whole kernel corn, sweet corn, niblets, peaches and cream corn, golden corn, cut corn] }
  - { name: creamed corn, icon: 🌽, carb: 17, synonyms: [cream style corn] }
  - { name: hominy, icon: 🌽, density: 0.7, carb: 12 }
  - { name: mushy peas, pack: 300 g, carb: 12, synonyms: [marrowfat peas, processed peas] }
  - { name: canned potatoes, pack: 540 g, carb: 12 }
  - { name: pumpkin puree, icon: 🎃, pack: 425 g, carb: 5, synonyms: [canned pumpkin, solid pack pumpkin, pure pumpkin] }
  - { name: artichoke hearts, pack: 280 g, piece: 30, density: 0.7, carb: 3, synonyms: [marinated artichokes] }
  - { name: hearts of palm, piece: 35, carb: 2 }
  - { name: bamboo shoots, days: { opened: 5 }, pack: 225 g, density: 0.6, carb: 2 }
  - { name: water chestnuts, pack: 225 g, piece: 8, density: 0.6, carb: 10 }
  - { name: jackfruit, carb: 3, synonyms: [young jackfruit] }
  - { name: ackee, pack: 540 g, carb: 1 }
  - { name: coconut milk, icon: 🥥, days: { opened: 4 }, pack: 400 ml, piece: 400, carb: 3, synonyms: [canned coconut milk] }
  - { name: coconut cream, icon: 🥥, days: { opened: 4 }, pack: 250 ml, carb: 4 }
  - { name: creamed coconut, icon: 🥥, days: { opened: 30 }, pack: 200 g, carb: 8 }
  - { name: canned peaches, icon: 🍑, days: { fridge: 540, cupboard: 540, opened: 5 }, carb: 12, synonyms: [peach slices, peach halves] }
  - { name: canned pineapple, icon: 🍍, days: { fridge: 540, cupboard: 540, opened: 5 }, piece: 35, carb: 14,
      synonyms: [pineapple chunks, pineapple rings, pineapple slices, crushed pineapple, pineapple tidbits] }
  - { name: canned pears, icon: 🍐, days: { fridge: 540, cupboard: 540, opened: 5 }, carb: 12, synonyms: [pear halves] }
  - { name: fruit cocktail, icon: 🍑, days: { fridge: 540, cupboard: 540, opened: 5 }, carb: 13, synonyms: [two fruits],
      formerSynonyms: [fruit cups] }
  - { name: apple sauce, icon: 🍎, days: { fridge: 360, cupboard: 360, opened: 7 }, pack: 270 g, carb: 18,
      synonyms: [apple puree, applesauce cups, applesauce pouches] }
  - { name: pie filling, icon: 🍒, days: { fridge: 540, cupboard: 540, opened: 5 }, carb: 27,
      synonyms: [cherry pie filling, fruit compote, compote] }
  - { name: corned beef, contains: [beef], pack: 340 g, carb: 1, formerSynonyms: [corned silverside] }
  - { name: luncheon meat, contains: [pork], pack: 340 g, carb: 3, synonyms: [spam, canned ham] }
  - { name: canned chicken, contains: [poultry], pack: 350 g }
  - { name: canned spaghetti, contains: [wheat, milk], carb: 11, synonyms: [spaghetti hoops, spaghetti in tomato sauce] }
  - { name: soup, contains: [celery, milk, wheat, poultry], icon: 🍲, carb: 7, synonyms: [condensed soup] }
  - { name: tomato soup, parent: soup, distinct: true, freeFrom: [poultry, meat],
      synonyms: [cream of tomato soup, tomato and basil soup] }
  - { name: chicken soup, parent: soup, distinct: true, contains: [egg], synonyms: [chicken noodle soup, cream of chicken soup] }
  - { name: vegetable soup, parent: soup, distinct: true, freeFrom: [poultry, meat], synonyms: [carrot and coriander soup] }
  - { name: minestrone soup, parent: vegetable soup, synonyms: [minestrone] }
  - { name: leek and potato soup, parent: vegetable soup }
  - { name: pumpkin soup, parent: vegetable soup }
  - { name: mushroom soup, parent: soup, distinct: true, freeFrom: [poultry, meat], synonyms: [cream of mushroom soup] }
  - { name: lentil soup, parent: soup, distinct: true, contains: [pork] }
  - { name: pea and ham soup, parent: lentil soup }
  - { name: beef soup, parent: soup, distinct: true, contains: [beef, lamb], synonyms: [oxtail soup, scotch broth] }
  - { name: french onion soup, parent: beef soup }
  - { name: clam chowder, parent: soup, distinct: true, contains: [shellfish, fish, pork], synonyms: [chowder] }
  - { name: instant soup, parent: soup, distinct: true, contains: [soy], days: { cupboard: 365 }, pack: 100 g, carb: 55,
      synonyms: [cup soup, cup a soup, packet soup, onion soup mix] }
  - { name: miso soup, contains: [soy, fish], icon: 🍲, days: { cupboard: 365 }, pack: 60 g, carb: 25 }
  - { name: olives, icon: 🫒, days: { fridge: 365, cupboard: 365, opened: 14 }, pack: 300 g, piece: 4, density: 0.65, carb: 1,
      synonyms: [mixed olives, stuffed olives] }
  - { name: black olives, parent: olives, carb: 3, synonyms: [ripe olives] }
  - { name: kalamata olives, parent: black olives, synonyms: [kalamata] }
  - { name: green olives, parent: olives, synonyms: [manzanilla olives, queen olives, castelvetrano olives] }
  - { name: capers, icon: 🫒, days: { fridge: 365, cupboard: 365, opened: 30 }, pack: 100 g, density: 0.65, carb: 2,
      synonyms: [caper berries] }
  - { name: pickles, contains: [mustard], icon: 🥒, days: { fridge: 365, cupboard: 365, opened: 30 }, pack: 680 g, piece: 35, density: 0.65,
      carb: 4, synonyms: [dill pickles, pickled cucumbers, pickle spears, bread and butter pickles, pickle chips, sour pickles,
      pickle slices, sweet gherkins, sandwich stackers] }
  - { name: gherkins, parent: pickles, synonyms: [pickled gherkins] }
  - { name: cornichons, parent: gherkins }
  - { name: pickled onions, contains: [gluten, sulphites], icon: 🧅, days: { fridge: 365, cupboard: 365, opened: 30 }, pack: 440 g, piece: 12, density: 0.65, carb: 6,
      synonyms: [silverskin onions] }
  - { name: pickled beetroot, contains: [gluten], days: { fridge: 365, cupboard: 365, opened: 30 }, pack: 340 g, density: 0.65, carb: 9,
      synonyms: [pickled beets] }
  - { name: pickled jalapenos, icon: 🌶️, days: { fridge: 365, cupboard: 365, opened: 30 }, pack: 200 g, density: 0.65, carb: 3,
      synonyms: [pickled chillies] }
  - { name: pepperoncini, parent: pickled jalapenos }
  - { name: banana peppers, parent: pickled jalapenos }
  - { name: pickled ginger, days: { fridge: 365, cupboard: 365, opened: 30 }, pack: 190 g, density: 0.65, carb: 8,
      synonyms: [sushi ginger, gari shoga, beni shoga] }
  - { name: pickled radish, days: { fridge: 365, cupboard: 365, opened: 30 }, pack: 350 g, density: 0.65, carb: 7,
      synonyms: [takuan, danmuji] }
  - { name: pickled vegetables, contains: [celery], days: { fridge: 365, cupboard: 365, opened: 30 }, pack: 350 g, density: 0.65, carb: 5,
      synonyms: [giardiniera, pickled turnips] }
  - { name: pickled cabbage, parent: pickled vegetables }
  - { name: roasted red peppers, icon: 🫑, days: { fridge: 365, cupboard: 365, opened: 7 }, pack: 450 g, piece: 80, density: 0.65, carb: 4,
      synonyms: [roasted peppers, piquillo peppers] }
  - { name: pimentos, parent: roasted red peppers }
  - { name: sun-dried tomatoes, contains: [sulphites], icon: 🍅, days: { fridge: 365, cupboard: 365, opened: 30 }, pack: 280 g, piece: 6, density: 0.65, carb: 17,
      synonyms: [semi-dried tomatoes, sunblush tomatoes] }
  - { name: preserved lemons, icon: 🍋, days: { fridge: 365, cupboard: 365, opened: 90 }, pack: 220 g, piece: 35, density: 0.65, carb: 3 }
  - { name: vine leaves, icon: 🌿, days: { fridge: 365, cupboard: 365, opened: 7 }, piece: 4, density: 0.65, carb: 2,
      synonyms: [grape leaves] }
  - { name: sauerkraut, icon: 🥬, days: { fridge: 365, cupboard: 365, opened: 30 }, pack: 500 g, density: 0.65, carb: 1.5 }
  - { name: kimchi, contains: [fish, shellfish, soy], aisle: Chilled, icon: 🥬, location: fridge, days: { fridge: 180, cupboard: 2, opened: 60 }, pack: 300 g, density: 0.65, carb: 2.5 }
  - { name: vegan kimchi, parent: kimchi, freeFrom: [fish, shellfish] }
  - { name: chipotle in adobo, icon: 🌶️, days: { fridge: 365, cupboard: 365, opened: 14 }, pack: 200 g, piece: 15, density: 1.05, carb: 6,
      synonyms: [chipotle chile, chipotle peppers, chipotle, chipotle chillies] }
  - { name: chestnuts, contains: [tree_nut], icon: 🌰, days: { fridge: 365, cupboard: 365, opened: 5 }, pack: 180 g, piece: 8, density: 0.65, carb: 30,
      synonyms: [cooked chestnuts, chestnut puree] }
  - { name: preserved vegetables, contains: [mustard], days: { fridge: 365, cupboard: 365, opened: 30 }, pack: 150 g, carb: 5,
      synonyms: [preserved mustard greens, pickled mustard greens, preserved mustard stem, zha cai, ya cai] }
  - { name: canned vegetables, carb: 7, synonyms: [canned mixed vegetables] }
  - { name: canned fruit, parent: fruit cocktail, synonyms: [tinned fruit] }
  - { name: potato soup, parent: soup, distinct: true, contains: [pork] }
  - { name: broccoli soup, parent: soup, distinct: true, synonyms: [broccoli cheddar soup, broccoli and stilton soup] }
  - { name: celery soup, parent: soup, distinct: true, contains: [soy], synonyms: [cream of celery soup] }
  - { name: tortilla soup, parent: chicken soup, distinct: true }
  - { name: bean soup, parent: soup, distinct: true, contains: [pork] }
  - { name: pea soup, parent: soup, distinct: true, contains: [pork], synonyms: [split pea soup] }
  - { name: corn soup, parent: soup, distinct: true, contains: [pork], synonyms: [corn chowder] }
  - { name: wonton soup, parent: soup, distinct: true, contains: [pork, shellfish, egg, soy, sesame] }
  - { name: lobster bisque, parent: soup, distinct: true, contains: [shellfish, fish, alcohol] }
  - { name: gazpacho, contains: [wheat], icon: 🍲, location: fridge, days: { fridge: 14, freezer: 60, cupboard: 1, opened: 3 }, pack: 1 l,
      carb: 4 }
  - { name: menudo, contains: [beef, pork], icon: 🍲, carb: 6 }
  - { name: pozole, contains: [pork, poultry], icon: 🍲, carb: 8 }
  - { name: vienna sausages, contains: [pork, poultry, beef, mustard], pack: 130 g, carb: 2 }
  - { name: corned beef hash, contains: [beef], carb: 9 }
  - { name: canned ravioli, parent: canned spaghetti, distinct: true, contains: [beef, egg] }
  - { name: mayocoba beans, parent: beans, synonyms: [peruano beans, frijol peruano, canary beans] }
  - { name: flageolet beans, parent: white beans }
  - { name: pink beans, parent: pinto beans }
  - { name: pease pudding, pack: 220 g, carb: 15 }
  - { name: canned mandarins, parent: canned fruit, distinct: true, synonyms: [mandarin segments] }
  - { name: canned lychees, parent: canned fruit, distinct: true }
  - { name: canned apricots, parent: canned fruit, distinct: true, synonyms: [apricot halves] }
  - { name: straw mushrooms, icon: 🍄, carb: 2 }
  - { name: pickled garlic, days: { opened: 60 }, pack: 200 g, carb: 8 }
  - { name: pickled plums, days: { opened: 180 }, pack: 200 g, carb: 8, synonyms: [umeboshi] }
  - { name: fruit cups, parent: fruit cocktail, pack: 450 g }
