category: Vegetables
defaults:
  aisle: Fruit & veg
  icon: 🥬
  location: fridge
  days: { fridge: 7, freezer: 240, cupboard: 2, thawed: 1 }
  pack: 250 g
  density: 0.6
foods:
  - { name: onions, icon: 🧅, location: cupboard, days: { fridge: 60, cupboard: 30 }, pack: 3 pcs, piece: 150, carb: 8,
      synonyms: [brown onions, yellow onions, white onions, sweet onions, spanish onions, vidalia onions, cooking onions, pyaz] }
  - { name: red onions, parent: onions, piece: 130, synonyms: [purple onions] }
  - { name: shallots, parent: onions, pack: 300 g, piece: 35, carb: 14, synonyms: [echalion shallots, banana shallots, eschalots] }
  - { name: pearl onions, parent: onions, distinct: true, pack: 250 g, piece: 12,
      synonyms: [baby onions, button onions, pickling onions] }
  - { name: spring onions, icon: 🧅, pack: 100 g, piece: 15, density: 0.4, carb: 5,
      synonyms: [scallions, green onions, salad onions, bunching onions] }
  - { name: leeks, days: { fridge: 10 }, pack: 500 g, piece: 200, carb: 12 }
  - { name: garlic, icon: 🧄, location: cupboard, days: { fridge: 14, freezer: 30, cupboard: 30 }, pack: 1 pcs, piece: 50, carb: 31,
      synonyms: [garlic cloves, garlic bulb, cloves of garlic] }
  - { name: garlic paste, parent: garlic, distinct: true, aisle: Herbs & spices, days: { fridge: 240, cupboard: 240, opened: 42 }, pack: 90 g, piece: 0, density: 1.1, carb: 20,
      synonyms: [garlic puree, lazy garlic] }
  - { name: ginger, icon: 🌱, days: { fridge: 21, freezer: 180, cupboard: 5 }, pack: 100 g, piece: 80, carb: 16,
      synonyms: [root ginger, ginger root] }
  - { name: ginger paste, parent: ginger, distinct: true, aisle: Herbs & spices, location: cupboard, days: { fridge: 240, cupboard: 240, opened: 42 }, pack: 90 g, piece: 0, density: 1.1,
      synonyms: [ginger puree] }
  - { name: galangal, icon: 🌱, days: { fridge: 14 }, pack: 75 g, piece: 60, carb: 13 }
  - { name: fresh turmeric, icon: 🌱, days: { fridge: 14 }, pack: 50 g, piece: 10, carb: 10, synonyms: [turmeric root] }
  - { name: horseradish root, icon: 🌱, days: { fridge: 21 }, pack: 150 g, carb: 8 }
  - { name: potatoes, icon: 🥔, location: cupboard, days: { fridge: 14, cupboard: 30 }, pack: 2 kg, piece: 200, carb: 15,
      synonyms: [white potatoes, russet potatoes, russets, baking potatoes, jacket potatoes, floury potatoes, maris piper potatoes,
      maris piper, king edward potatoes, yukon gold potatoes, gold potatoes, yellow potatoes, idaho potatoes, rooster potatoes, spuds,
      boiling potatoes, washed potatoes, brushed potatoes, roasting potatoes, mashing potatoes, batata] }
  - { name: red potatoes, parent: potatoes, synonyms: [desiree potatoes] }
  - { name: new potatoes, parent: potatoes, days: { cupboard: 14 }, pack: 750 g, piece: 40,
      synonyms: [salad potatoes, waxy potatoes, charlotte potatoes, jersey royals, chat potatoes, miniature potatoes] }
  - { name: baby potatoes, parent: new potatoes, synonyms: [little potatoes, petite potatoes, mini potatoes, cocktail potatoes] }
  - { name: fingerling potatoes, parent: new potatoes }
  - { name: sweet potatoes, icon: 🍠, location: cupboard, days: { fridge: 14, cupboard: 21 }, pack: 1 kg, piece: 250, carb: 17,
      synonyms: [kumara, garnet yams, jewel yams, red yams, boniato, ubi keledek, satsumaimo, goguma] }
  - { name: yam, icon: 🍠, location: cupboard, days: { cupboard: 14 }, pack: 1 kg, piece: 900, carb: 24,
      synonyms: [suran, elephant yam, yellow yam, name root] }
  - { name: cassava, icon: 🍠, location: cupboard, days: { fridge: 3, freezer: 30, cupboard: 7 }, pack: 1 kg, piece: 500, carb: 36,
      synonyms: [yuca, manioc, yucca] }
  - { name: taro, icon: 🍠, location: cupboard, days: { fridge: 3, cupboard: 7 }, pack: 500 g, piece: 200, carb: 22,
      synonyms: [eddoes, cocoyam, dasheen, arbi, keladi, gabi] }
  - { name: carrots, icon: 🥕, days: { fridge: 21, cupboard: 4 }, pack: 1 kg, piece: 80, carb: 7,
      synonyms: [chantenay carrots, carrot batons] }
  - { name: baby carrots, parent: carrots, days: { fridge: 28 }, pack: 450 g, piece: 10 }
  - { name: parsnips, icon: 🥕, days: { fridge: 21, cupboard: 4 }, pack: 500 g, piece: 130, carb: 13 }
  - { name: swede, icon: 🥔, days: { fridge: 14, cupboard: 7 }, pack: 1 pcs, piece: 700, carb: 6, synonyms: [rutabaga] }
  - { name: turnips, icon: 🥔, days: { fridge: 14, cupboard: 5 }, pack: 500 g, piece: 150, carb: 5 }
  - { name: celeriac, icon: 🥔, days: { fridge: 14, cupboard: 5 }, pack: 1 pcs, piece: 700, carb: 7, synonyms: [celery root] }
  - { name: beetroot, icon: 🍠, days: { fridge: 14 }, pack: 500 g, piece: 120, carb: 7, synonyms: [beets, red beets, golden beets] }
  - { name: cooked beetroot, parent: beetroot, days: { fridge: 21, opened: 3 }, pack: 250 g, piece: 65 }
  - { name: radishes, icon: 🥕, days: { fridge: 10 }, pack: 200 g, piece: 12, carb: 2, synonyms: [red radishes] }
  - { name: daikon, icon: 🥕, days: { fridge: 14 }, pack: 1 pcs, piece: 500, carb: 2.5,
      synonyms: [mooli, white radish, daikon radish, korean radish, lo bok, lobak putih, chinese radish] }
  - { name: kohlrabi, pack: 1 pcs, piece: 300, carb: 3 }
  - { name: jicama, icon: 🥔, days: { fridge: 14 }, pack: 1 pcs, piece: 600, carb: 4 }
  - { name: jerusalem artichokes, icon: 🥔, days: { fridge: 10 }, pack: 500 g, piece: 60, carb: 16, synonyms: [sunchokes] }
  - { name: lotus root, icon: 🥔, pack: 300 g, carb: 12 }
  - { name: celery, contains: [celery], days: { fridge: 14 }, pack: 450 g, piece: 45, carb: 1.5,
      synonyms: [celery sticks, celery ribs, celery stalks, celery hearts] }
  - { name: fennel, pack: 1 pcs, piece: 250, carb: 4, synonyms: [fennel bulb] }
  - { name: tomatoes, icon: 🍅, days: { freezer: 60, cupboard: 5 }, pack: 6 pcs, piece: 100, carb: 2.7,
      synonyms: [vine tomatoes, salad tomatoes, roma tomatoes, plum tomatoes, beef tomatoes, beefsteak tomatoes, truss tomatoes,
      heirloom tomatoes, tomatoes on the vine, round tomatoes, slicing tomatoes, cluster tomatoes, hothouse tomatoes, tamatar,
      gourmet tomatoes] }
  - { name: cherry tomatoes, parent: tomatoes, pack: 300 g, piece: 15, synonyms: [baby tomatoes, piccolo tomatoes, cocktail tomatoes] }
  - { name: grape tomatoes, parent: cherry tomatoes }
  - { name: baby plum tomatoes, parent: cherry tomatoes }
  - { name: green tomatoes, parent: tomatoes, distinct: true }
  - { name: tomatillos, icon: 🍅, days: { fridge: 14 }, pack: 450 g, piece: 40, carb: 4 }
  - { name: bell peppers, icon: 🫑, days: { freezer: 180 }, pack: 3 pcs, piece: 160, carb: 4,
      synonyms: [peppers, sweet peppers, capsicums, mixed peppers, romano peppers, pointed peppers, mini peppers, stoplight peppers,
      ramiro peppers, sweet mini peppers, shimla mirch, rainbow peppers, tri color peppers, traffic light peppers] }
  - { name: red bell pepper, parent: bell peppers, pack: 1 pcs, synonyms: [red pepper, red capsicum] }
  - { name: green bell pepper, parent: bell peppers, pack: 1 pcs, carb: 3, synonyms: [green pepper, green capsicum] }
  - { name: yellow bell pepper, parent: bell peppers, pack: 1 pcs, synonyms: [yellow pepper, yellow capsicum] }
  - { name: orange bell pepper, parent: bell peppers, pack: 1 pcs, synonyms: [orange pepper] }
  - { name: padron peppers, icon: 🫑, pack: 135 g, piece: 8, carb: 3 }
  - { name: chillies, icon: 🌶️, days: { fridge: 10, freezer: 270 }, pack: 60 g, piece: 15, carb: 7,
      synonyms: [chili, chile, chilli peppers, chili peppers, chile peppers, hot peppers, korean peppers, long hot peppers,
      cayenne chillies] }
  - { name: red chillies, parent: chillies, synonyms: [red chili, red chile, red chili peppers, red chilli peppers, fresno chili] }
  - { name: green chillies, parent: chillies, formerSynonyms: [anaheim peppers],
      synonyms: [green chili, green chile, green chili peppers, finger chillies, bullet chillies, rocket chillies] }
  - { name: jalapenos, parent: chillies, piece: 20, carb: 4,
      synonyms: [jalapeno peppers, jalapeno chillies, jalapeno chili, jalapeno chile] }
  - { name: serrano chillies, parent: chillies, piece: 8, synonyms: [serrano peppers, serrano chile, serrano chili] }
  - { name: bird's eye chillies, parent: chillies, pack: 25 g, piece: 2, synonyms: [thai chillies, thai chile, thai chili, bird chile] }
  - { name: scotch bonnet, parent: chillies, pack: 40 g, piece: 10, synonyms: [scotch bonnet chillies, scotch bonnet peppers] }
  - { name: habanero chillies, parent: scotch bonnet, synonyms: [habanero, habanero peppers, habanero chile] }
  - { name: poblano peppers, parent: chillies, distinct: true, pack: 2 pcs, piece: 110, carb: 4,
      synonyms: [poblano, poblano chile, pasilla peppers] }
  - { name: cucumber, icon: 🥒, days: { fridge: 6, freezer: 30 }, pack: 1 pcs, piece: 350, carb: 3,
      synonyms: [english cucumber, continental cucumber, telegraph cucumber, pickling cucumbers, kirby cucumbers, seedless cucumber,
      kheera] }
  - { name: baby cucumbers, parent: cucumber, pack: 250 g, piece: 70,
      synonyms: [mini cucumbers, persian cucumbers, lebanese cucumbers, qukes] }
  - { name: courgettes, icon: 🥒, pack: 3 pcs, piece: 200, carb: 2,
      synonyms: [zucchini, baby marrow, green squash, italian squash, zucchini squash, kousa] }
  - { name: yellow squash, parent: courgettes, synonyms: [summer squash, yellow courgette] }
  - { name: marrow, icon: 🥒, pack: 1 pcs, piece: 1200, carb: 2 }
  - { name: aubergine, icon: 🍆, days: { fridge: 6, freezer: 180 }, pack: 1 pcs, piece: 300, carb: 3,
      synonyms: [eggplant, brinjal, garden egg, baingan, berenjena, chinese eggplant, talong] }
  - { name: squash, icon: 🎃, location: cupboard, days: { fridge: 45, cupboard: 30 }, pack: 1 pcs, piece: 1000, carb: 9,
      synonyms: [winter squash] }
  - { name: butternut squash, parent: squash, synonyms: [butternut, butternut pumpkin] }
  - { name: pumpkin, parent: squash, piece: 1500, carb: 6, synonyms: [calabaza] }
  - { name: acorn squash, parent: squash, piece: 700 }
  - { name: kabocha squash, parent: squash, synonyms: [kabocha, japanese pumpkin] }
  - { name: spaghetti squash, parent: squash, distinct: true, carb: 5.5 }
  - { name: chayote, icon: 🍐, days: { fridge: 14 }, pack: 1 pcs, piece: 220, carb: 3, synonyms: [choko, christophene] }
  - { name: bitter melon, icon: 🥒, days: { fridge: 5 }, piece: 150, carb: 1, synonyms: [karela, bitter gourd, ampalaya, peria] }
  - { name: bottle gourd, icon: 🥒, pack: 1 pcs, piece: 600, carb: 3, synonyms: [dudhi, lauki, opo squash] }
  - { name: broccoli, icon: 🥦, days: { fridge: 5 }, pack: 350 g, piece: 350, carb: 4,
      synonyms: [broccoli florets, broccoli crowns, calabrese] }
  - { name: tenderstem broccoli, parent: broccoli, pack: 200 g, piece: 20,
      synonyms: [broccolini, tenderstem, sprouting broccoli, purple sprouting broccoli, psb, baby broccoli, broccolette] }
  - { name: chinese broccoli, parent: broccoli, pack: 250 g, piece: 40, synonyms: [gai lan, kai lan, kailan, gailan] }
  - { name: broccoli rabe, icon: 🥦, days: { fridge: 5 }, carb: 1, synonyms: [rapini] }
  - { name: cauliflower, icon: 🥦, days: { fridge: 5 }, pack: 1 pcs, piece: 650, carb: 3,
      synonyms: [cauliflower florets, coliflor, chou fleur, phool gobi] }
  - { name: romanesco, parent: cauliflower }
  - { name: cauliflower rice, icon: 🥦, days: { fridge: 4 }, pack: 300 g, carb: 3, synonyms: [riced cauliflower] }
  - { name: cabbage, days: { fridge: 14 }, pack: 1 pcs, piece: 900, density: 0.35, carb: 3.5,
      synonyms: [green cabbage, white cabbage, sweetheart cabbage, pointed cabbage, hispi cabbage, drumhead cabbage, taiwan cabbage,
      flat cabbage, york cabbage, patta gobi] }
  - { name: savoy cabbage, parent: cabbage, days: { fridge: 7 }, piece: 700 }
  - { name: red cabbage, parent: cabbage, distinct: true, carb: 5, synonyms: [purple cabbage] }
  - { name: chinese cabbage, parent: cabbage, distinct: true, days: { fridge: 7 }, piece: 800, carb: 2,
      synonyms: [napa cabbage, chinese leaf, wombok, napa, wong bok, wongbok] }
  - { name: brussels sprouts, days: { fridge: 5 }, pack: 500 g, piece: 18, carb: 5, synonyms: [sprouts] }
  - { name: asparagus, icon: 🌱, days: { fridge: 4, freezer: 150 }, piece: 18, carb: 2, synonyms: [asparagus spears, asparagus tips] }
  - { name: artichokes, icon: 🌱, pack: 1 pcs, piece: 300, carb: 5, synonyms: [globe artichokes] }
  - { name: green beans, icon: 🌱, days: { fridge: 5 }, pack: 220 g, piece: 6, carb: 4,
      synonyms: [french beans, fine beans, string beans, dwarf beans, haricots verts, blue lake beans] }
  - { name: runner beans, parent: green beans, piece: 20, synonyms: [flat beans, stringless beans] }
  - { name: long beans, parent: green beans, piece: 15, synonyms: [yardlong beans, snake beans] }
  - { name: mangetout, icon: 🌱, days: { fridge: 4 }, pack: 200 g, piece: 4, carb: 5, synonyms: [snow peas] }
  - { name: sugar snap peas, parent: mangetout, synonyms: [snap peas, sugar snaps, sugar peas] }
  - { name: okra, icon: 🌱, days: { fridge: 3 }, pack: 175 g, piece: 12, carb: 4, synonyms: [bhindi, bendi, kacang bendi] }
  - { name: corn on the cob, icon: 🌽, days: { fridge: 2 }, pack: 2 pcs, piece: 200, carb: 12,
      synonyms: [corn cobs, corn cobettes, ears of corn, sweetcorn cobs, bicolor corn, corn ears, jagung] }
  - { name: baby corn, icon: 🌽, days: { fridge: 5 }, pack: 175 g, piece: 10, carb: 3, synonyms: [baby sweetcorn] }
  - { name: bean sprouts, icon: 🌱, days: { fridge: 3 }, pack: 300 g, density: 0.4, carb: 4, synonyms: [mung bean sprouts] }
  - { name: soybean sprouts, contains: [soy], icon: 🌱, days: { fridge: 3 }, pack: 300 g, carb: 5 }
  - { name: alfalfa sprouts, icon: 🌱, days: { fridge: 4 }, pack: 100 g, carb: 0.2 }
  - { name: mushrooms, days: { fridge: 5 }, pack: 300 g, piece: 20, density: 0.35, carb: 2.3,
      synonyms: [button mushrooms, white mushrooms, closed cup mushrooms, cup mushrooms] }
  - { name: chestnut mushrooms, parent: mushrooms, pack: 250 g,
      synonyms: [cremini mushrooms, crimini mushrooms, baby bella mushrooms, brown mushrooms, swiss brown mushrooms] }
  - { name: portobello mushrooms, parent: mushrooms, pack: 250 g, piece: 80,
      synonyms: [portabella mushrooms, flat mushrooms, portobello, field mushrooms, portobello caps, portabella caps, mushroom caps] }
  - { name: shiitake mushrooms, parent: mushrooms, pack: 125 g, carb: 4, synonyms: [shiitake] }
  - { name: oyster mushrooms, parent: mushrooms, pack: 150 g, carb: 4 }
  - { name: king oyster mushrooms, parent: oyster mushrooms, synonyms: [king trumpet mushrooms] }
  - { name: wild mushrooms, parent: mushrooms, pack: 150 g, synonyms: [exotic mushrooms], formerSynonyms: [maitake] }
  - { name: chanterelles, parent: wild mushrooms }
  - { name: enoki mushrooms, parent: mushrooms, distinct: true, pack: 100 g, piece: 0, carb: 5, synonyms: [enoki] }
  - { name: shimeji mushrooms, parent: enoki mushrooms, synonyms: [beech mushrooms, seafood mushrooms, bunapi] }
  - { name: dried mushrooms, parent: mushrooms, distinct: true, aisle: Herbs & spices, location: cupboard, days: { fridge: 365, cupboard: 365, opened: 90 }, pack: 30 g, piece: 3, density: 0.2, carb: 55 }
  - { name: dried porcini, parent: dried mushrooms, synonyms: [porcini, porcini mushrooms, ceps] }
  - { name: dried shiitake, parent: dried mushrooms, synonyms: [dried shiitake mushrooms] }
  - { name: wood ear mushrooms, parent: dried mushrooms, distinct: true, carb: 10, synonyms: [black fungus, cloud ear] }
  - { name: truffle, pack: 20 g, carb: 5, synonyms: [black truffle] }
  - { name: mixed vegetables, icon: 🥕, days: { fridge: 5 }, pack: 500 g, carb: 8,
      synonyms: [vegetables, veg, veggies, mixed veg, vegetable medley, vegetable mix, veg mix, peas and carrots, california blend,
      normandy vegetables, country vegetables, winter vegetables, carrot and swede, vegetable blend, stew vegetables, farmhouse vegetables,
      macedoine, veggie blend, veggie mix] }
  - { name: stir-fry vegetables, icon: 🥕, days: { fridge: 3 }, pack: 320 g, carb: 4,
      synonyms: [stir fry, stir fry mix, vegetable stir fry, stir fry veg, mushroom stir fry, beansprout stir fry] }
  - { name: soup vegetables, contains: [celery], icon: 🥕, days: { fridge: 4 }, pack: 500 g, carb: 7,
      synonyms: [casserole vegetables, stew pack, mirepoix, soffritto] }
  - { name: samphire, icon: 🌱, days: { fridge: 4 }, pack: 90 g, carb: 1 }
  - { name: nopales, icon: 🌵, carb: 1, synonyms: [cactus paddles] }
  - { name: peas, aisle: Frozen, icon: 🌱, location: freezer, days: { fridge: 3, cupboard: 1 }, pack: 900 g, density: 0.65, carb: 9,
      synonyms: [garden peas, green peas, petits pois, baby peas, sweet peas] }
  - { name: edamame, contains: [soy], aisle: Frozen, icon: 🌱, location: freezer, days: { fridge: 3, cupboard: 1 }, pack: 500 g, carb: 4,
      synonyms: [edamame beans, soya beans, soybeans] }
  - { name: broad beans, aisle: Frozen, icon: 🌱, location: freezer, days: { fridge: 3, cupboard: 1 }, pack: 500 g, carb: 8,
      synonyms: [fava beans, foul medames, foul medammas] }
  - { name: winter melon, icon: 🍈, days: { fridge: 14 }, pack: 1 kg, carb: 1, synonyms: [ash gourd] }
  - { name: luffa, icon: 🥒, days: { fridge: 5 }, pack: 1 pcs, piece: 300, carb: 3,
      synonyms: [ridge gourd, sponge gourd, sinqua, turai, petola, chinese okra] }
  - { name: burdock root, icon: 🥕, days: { fridge: 14 }, carb: 14, synonyms: [gobo] }
  - { name: fiddleheads, icon: 🌱, days: { fridge: 3 }, carb: 3 }
  - { name: ivy gourd, icon: 🥒, days: { fridge: 5 }, piece: 15, carb: 2, synonyms: [tindora] }
  - { name: cluster beans, icon: 🌱, days: { fridge: 4 }, carb: 5, synonyms: [guar beans] }
  - { name: moringa pods, icon: 🌱, piece: 40, carb: 5, synonyms: [moringa, drumstick vegetable] }
  - { name: chinese yam, icon: 🍠, days: { fridge: 14 }, pack: 500 g, carb: 13, synonyms: [nagaimo] }
  - { name: malanga, icon: 🍠, location: cupboard, days: { fridge: 5, cupboard: 7 }, pack: 500 g, piece: 250, carb: 22,
      synonyms: [yautia] }
  - { name: vegetable platter, contains: [milk], icon: 🥕, days: { fridge: 4 }, pack: 500 g, carb: 5,
      synonyms: [veggie tray, vegetable tray, crudites] }
  - { name: delicata squash, parent: squash, distinct: true }
  - { name: shishito peppers, parent: padron peppers }
  - { name: garlic shoots, parent: spring onions, distinct: true, synonyms: [garlic scapes, garlic stems] }
  - { name: lemongrass paste, parent: ginger paste, distinct: true }
  - { name: broccoli sprouts, parent: alfalfa sprouts, synonyms: [radish sprouts] }
  - { name: broccoli slaw, days: { fridge: 5 }, pack: 340 g, carb: 3 }
  - { name: chinese celery, parent: celery, synonyms: [kan choy] }
  - { name: snake gourd, carb: 3 }
  - { name: pointed gourd, carb: 2, synonyms: [parwal] }
  - { name: tinda, carb: 3, synonyms: [apple gourd] }
  - { name: fuzzy melon, parent: winter melon, synonyms: [hairy gourd, mo qua] }
  - { name: banana blossom, carb: 4, synonyms: [banana flower] }
  - { name: squash blossoms, days: { fridge: 2 }, pack: 50 g, carb: 2, synonyms: [courgette flowers, zucchini flowers] }
  - { name: winged beans, carb: 4, synonyms: [kacang botol] }
  - { name: hyacinth beans, carb: 6, synonyms: [valor papdi, papdi] }
  - { name: petai, carb: 13, synonyms: [stink beans] }
  - { name: salsify, days: { fridge: 14 }, carb: 15 }
  - { name: aloe vera leaf, days: { fridge: 14 }, carb: 1, synonyms: [sabila] }
  - { name: pattypan squash, parent: yellow squash }
  - { name: mexican squash, parent: courgettes, synonyms: [calabacita, grey squash, gray squash] }
  - { name: gem squash, parent: squash }
  - { name: purple sweet potatoes, parent: sweet potatoes, synonyms: [ube, purple yam, japanese sweet potatoes, japanese yam, korean yam] }
  - { name: cubanelle peppers, parent: bell peppers, synonyms: [cubanelle] }
  - { name: hatch chillies, parent: green chillies, synonyms: [hatch chile] }
  - { name: morel mushrooms, parent: wild mushrooms, synonyms: [morels] }
  - { name: lion's mane mushrooms, parent: wild mushrooms, synonyms: [lions mane] }
  - { name: snow fungus, icon: 🍄, location: cupboard, days: { fridge: 365, freezer: 365, cupboard: 365 }, pack: 100 g, carb: 10,
      synonyms: [white fungus] }
  - { name: courgette noodles, days: { fridge: 3 }, carb: 2, synonyms: [zucchini noodles, zucchini spirals, courgetti] }
  - { name: roasting vegetables, parent: mixed vegetables, synonyms: [mediterranean vegetables, root vegetables, grilled vegetables] }
  - { name: anaheim peppers, parent: green chillies, synonyms: [anaheim chile] }
  - { name: maitake mushrooms, parent: wild mushrooms, synonyms: [maitake, hen of the woods] }
