category: Fruit
defaults:
  aisle: Fruit & veg
  icon: 🍎
  location: fridge
  days: { fridge: 7, freezer: 240, cupboard: 3, thawed: 1 }
  pack: 500 g
  density: 0.6
foods:
  - { name: apples, days: { fridge: 28, cupboard: 21 }, pack: 6 pcs, piece: 160, carb: 11.5,
      synonyms: [gala apples, royal gala apples, royal gala, braeburn apples, braeburn, fuji apples, pink lady apples, pink lady,
      granny smith apples, granny smith, honeycrisp apples, honeycrisp, golden delicious, red delicious, cox apples, jazz apples,
      mcintosh apples, red apples, green apples, eating apples, snacking apples, lunchbox apples, apple slices] }
  - { name: cooking apples, parent: apples, icon: 🍏, pack: 4 pcs, piece: 250, carb: 9, synonyms: [bramley apples, bramley] }
  - { name: pears, icon: 🍐, days: { fridge: 5, freezer: 60 }, pack: 4 pcs, piece: 170, carb: 12,
      synonyms: [conference pears, bartlett pears, bosc pears, anjou pears, packham pears, comice pears] }
  - { name: asian pear, parent: pears, days: { fridge: 21 }, pack: 1 pcs, piece: 250, carb: 7, synonyms: [nashi pear, korean pear] }
  - { name: quince, icon: 🍐, days: { fridge: 21, cupboard: 7 }, pack: 1 pcs, piece: 250, carb: 13 }
  - { name: bananas, icon: 🍌, location: cupboard, days: { fridge: 5, freezer: 60, cupboard: 5 }, pack: 5 pcs, piece: 120, carb: 20,
      synonyms: [cavendish bananas] }
  - { name: plantains, icon: 🍌, location: cupboard, days: { fridge: 5, cupboard: 5 }, pack: 2 pcs, piece: 220, carb: 30,
      synonyms: [green plantains, ripe plantains, cooking bananas, green cooking bananas] }
  - { name: oranges, icon: 🍊, days: { fridge: 21, cupboard: 10 }, pack: 4 pcs, piece: 180, carb: 9.5,
      synonyms: [navel oranges, valencia oranges, orange zest, cara cara oranges, orange peel, orange rind] }
  - { name: blood oranges, parent: oranges, piece: 140 }
  - { name: mandarins, icon: 🍊, days: { fridge: 14, cupboard: 10 }, pack: 600 g, piece: 75, carb: 11.5,
      synonyms: [mandarin oranges, easy peelers, sumo citrus] }
  - { name: clementines, parent: mandarins }
  - { name: satsumas, parent: mandarins }
  - { name: tangerines, parent: mandarins }
  - { name: tangelos, parent: mandarins, synonyms: [minneola] }
  - { name: lemons, icon: 🍋, days: { fridge: 21, cupboard: 10 }, pack: 1 pcs, piece: 100, density: 1, carb: 6.5,
      synonyms: [lemon zest, lemon wedges, lemon peel, lemon rind, meyer lemons] }
  - { name: limes, icon: 🍋, days: { fridge: 21, cupboard: 10 }, pack: 1 pcs, piece: 65, density: 1, carb: 8,
      synonyms: [lime zest, lime wedges, key limes, lime rind, lime peel] }
  - { name: grapefruit, icon: 🍊, days: { fridge: 21, cupboard: 10 }, pack: 1 pcs, piece: 300, carb: 9,
      synonyms: [pink grapefruit, red grapefruit, ruby grapefruit] }
  - { name: pomelo, icon: 🍊, days: { fridge: 14, cupboard: 7 }, pack: 1 pcs, piece: 900, carb: 9, synonyms: [pummelo] }
  - { name: kumquats, icon: 🍊, days: { fridge: 21 }, pack: 200 g, piece: 15, carb: 9 }
  - { name: yuzu, icon: 🍋, days: { fridge: 5 }, pack: 1 pcs, piece: 100, carb: 7 }
  - { name: grapes, icon: 🍇, days: { freezer: 30, cupboard: 1 }, piece: 5, carb: 17,
      synonyms: [red grapes, green grapes, white grapes, black grapes, table grapes] }
  - { name: berries, icon: 🫐, days: { fridge: 3, cupboard: 1 }, pack: 300 g, carb: 8,
      synonyms: [mixed berries, berry mix, berry medley, summer fruits, forest fruits, berry blend, triple berry, three berry blend,
      berry trio, field berries] }
  - { name: strawberries, parent: berries, distinct: true, icon: 🍓, pack: 400 g, piece: 15, carb: 6 }
  - { name: raspberries, parent: berries, distinct: true, icon: 🍓, pack: 150 g, piece: 4, carb: 5.5 }
  - { name: blueberries, parent: berries, distinct: true, days: { fridge: 7 }, pack: 200 g, carb: 12,
      synonyms: [bilberries, blue berries] }
  - { name: blackberries, parent: berries, distinct: true, pack: 150 g, piece: 6, carb: 4.5, synonyms: [black berries] }
  - { name: cranberries, parent: berries, distinct: true, days: { fridge: 60 } }
  - { name: lingonberries, parent: berries, distinct: true, days: { fridge: 14 }, pack: 250 g }
  - { name: gooseberries, parent: berries, distinct: true, days: { fridge: 7 }, carb: 6 }
  - { name: blackcurrants, parent: berries, distinct: true, days: { fridge: 5 }, pack: 150 g, carb: 7, synonyms: [black currants] }
  - { name: redcurrants, parent: berries, distinct: true, days: { fridge: 5 }, pack: 150 g, carb: 9 }
  - { name: cherries, icon: 🍒, days: { fridge: 4, cupboard: 1 }, pack: 300 g, piece: 8, carb: 14 }
  - { name: peaches, icon: 🍑, days: { fridge: 5, freezer: 60 }, pack: 4 pcs, piece: 150, carb: 8,
      synonyms: [flat peaches, donut peaches] }
  - { name: nectarines, icon: 🍑, days: { fridge: 5, freezer: 60 }, pack: 4 pcs, piece: 140, carb: 9 }
  - { name: plums, icon: 🍑, days: { fridge: 5, freezer: 60 }, pack: 400 g, piece: 65, carb: 10 }
  - { name: pluots, parent: plums }
  - { name: damsons, parent: plums }
  - { name: greengages, parent: plums }
  - { name: apricots, icon: 🍑, days: { fridge: 3 }, pack: 320 g, piece: 40, carb: 9 }
  - { name: figs, icon: 🍇, days: { fridge: 3 }, pack: 4 pcs, piece: 50, carb: 16 }
  - { name: mango, icon: 🥭, days: { freezer: 180 }, pack: 1 pcs, piece: 300, carb: 13.5, synonyms: [honey mango, mango chunks] }
  - { name: green mango, parent: mango, distinct: true }
  - { name: papaya, icon: 🥭, days: { freezer: 180 }, pack: 1 pcs, piece: 500, carb: 9, synonyms: [pawpaw] }
  - { name: green papaya, parent: papaya, distinct: true, carb: 5 }
  - { name: pineapple, icon: 🍍, days: { fridge: 5, cupboard: 2, opened: 4 }, pack: 1 pcs, piece: 900, carb: 12 }
  - { name: melon, icon: 🍈, days: { fridge: 10, freezer: 30, opened: 3 }, pack: 1 pcs, piece: 1200, carb: 8,
      synonyms: [galia melon, canary melon, crenshaw melon, santa claus melon, piel de sapo, muskmelon, charentais melon, sugar melon] }
  - { name: cantaloupe, parent: melon, days: { fridge: 7 }, synonyms: [cantaloupe melon, rockmelon] }
  - { name: honeydew melon, parent: melon, days: { fridge: 4 }, synonyms: [honeydew] }
  - { name: watermelon, icon: 🍉, days: { fridge: 4, cupboard: 2, opened: 3 }, pack: 1 pcs, piece: 3000, carb: 7,
      synonyms: [water melon, seedless melon] }
  - { name: kiwi, icon: 🥝, days: { fridge: 6 }, pack: 6 pcs, piece: 75, carb: 12, synonyms: [kiwi fruit] }
  - { name: avocado, icon: 🥑, days: { fridge: 4, freezer: 120 }, pack: 1 pcs, piece: 170, carb: 2, synonyms: [hass avocado, avo] }
  - { name: pomegranate, days: { fridge: 30, cupboard: 5 }, pack: 1 pcs, piece: 280, carb: 15 }
  - { name: pomegranate seeds, parent: pomegranate, days: { fridge: 5, cupboard: 1 }, pack: 100 g, piece: 0, density: 0.7,
      synonyms: [pomegranate arils] }
  - { name: passion fruit, icon: 🥭, pack: 3 pcs, piece: 35, carb: 13, synonyms: [granadilla, maracuya] }
  - { name: persimmon, icon: 🍊, pack: 3 pcs, piece: 160, carb: 15, synonyms: [sharon fruit, kaki] }
  - { name: lychees, icon: 🍒, pack: 250 g, piece: 15, carb: 15 }
  - { name: longans, icon: 🍒, pack: 250 g, piece: 10, carb: 14 }
  - { name: rambutans, parent: longans }
  - { name: guava, icon: 🍐, days: { fridge: 4 }, piece: 90, carb: 9 }
  - { name: feijoas, icon: 🥝, days: { fridge: 5 }, piece: 50, carb: 9 }
  - { name: dragon fruit, icon: 🥭, days: { fridge: 14 }, pack: 1 pcs, piece: 350, carb: 11, synonyms: [pitaya] }
  - { name: star fruit, icon: ⭐, pack: 1 pcs, piece: 90, carb: 4, synonyms: [carambola] }
  - { name: physalis, icon: 🍊, pack: 100 g, carb: 9, synonyms: [cape gooseberries] }
  - { name: prickly pear, icon: 🌵, piece: 100, carb: 6 }
  - { name: cherimoya, icon: 🍈, days: { fridge: 4 }, pack: 1 pcs, piece: 350, carb: 15, synonyms: [custard apple] }
  - { name: soursop, parent: cherimoya, synonyms: [guanabana] }
  - { name: durian, icon: 🍈, days: { fridge: 4 }, carb: 23 }
  - { name: breadfruit, icon: 🍈, days: { fridge: 4 }, pack: 1 pcs, piece: 1200, carb: 22 }
  - { name: coconut, icon: 🥥, location: cupboard, days: { fridge: 14, cupboard: 7 }, pack: 1 pcs, piece: 400, density: 0.35, carb: 6 }
  - { name: rhubarb, icon: 🌱, days: { fridge: 5 }, pack: 400 g, piece: 80, carb: 3 }
  - { name: fruit salad, icon: 🍓, days: { fridge: 4, cupboard: 1 }, pack: 300 g, carb: 11,
      synonyms: [fruit, mixed fruit, fruit medley, fruit bowl, fruit platter, fruit pot, fruit salad bowl, fruit tray, fruit blend,
      tropical fruit, fruit mix] }
  - { name: loquats, icon: 🍑, days: { fridge: 5 }, piece: 20, carb: 10 }
  - { name: jujubes, days: { fridge: 14 }, piece: 15, carb: 20 }
  - { name: mangosteens, piece: 80, carb: 16 }
  - { name: sapote, icon: 🥭, days: { fridge: 4 }, pack: 1 pcs, piece: 500, carb: 25, synonyms: [mamey], formerSynonyms: [sapodilla] }
  - { name: tamarillos, icon: 🍅, days: { fridge: 10 }, piece: 60, carb: 4 }
  - { name: boysenberries, parent: berries, distinct: true }
  - { name: mulberries, parent: berries, distinct: true }
  - { name: elderberries, parent: berries, distinct: true }
  - { name: sugar cane, days: { fridge: 14, cupboard: 7 }, carb: 13 }
  - { name: wax apples, carb: 6, synonyms: [rose apples, jambu air] }
  - { name: salak, carb: 20, synonyms: [snake fruit] }
  - { name: amla, carb: 6, synonyms: [indian gooseberries] }
  - { name: calamansi, parent: limes, piece: 10, pack: 250 g, synonyms: [limau kasturi] }
  - { name: kiwi berries, parent: kiwi, distinct: true, piece: 10, pack: 125 g }
  - { name: horned melon, carb: 7, pack: 1 pcs, piece: 200, synonyms: [kiwano] }
  - { name: korean melon, parent: melon, piece: 400, synonyms: [chamoe] }
  - { name: hami melon, parent: melon }
  - { name: young coconut, parent: coconut, distinct: true, location: fridge, days: { fridge: 10, freezer: 90, cupboard: 2 } }
  - { name: apriums, parent: apricots }
  - { name: sapodilla, parent: sapote, pack: 500 g, piece: 170, carb: 15, synonyms: [chikoo, ciku] }
