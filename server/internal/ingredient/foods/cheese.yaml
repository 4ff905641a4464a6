category: Cheese
defaults:
  aisle: Dairy & eggs
  icon: 🧀
  location: fridge
  days: { fridge: 30, freezer: 180, cupboard: 1, opened: 21, thawed: 3 }
  pack: 200 g
  density: 0.45
  carb: 1.5
foods:
  - { name: cheese, contains: [milk], days: { fridge: 60 }, pack: 350 g, piece: 20,
      synonyms: [hard cheese, grated cheese, shredded cheese, cheese blend, mexican cheese, mexican cheese blend, tasty cheese,
      cheese block, cheese shreds, cheese cubes, cheese platter] }
  - { name: cheddar, parent: cheese,
      synonyms: [cheddar cheese, mature cheddar, sharp cheddar, mild cheddar, white cheddar, white cheddar cheese, red cheddar,
      vintage cheddar] }
  - { name: red leicester, parent: cheese, synonyms: [red leicester cheese] }
  - { name: double gloucester, parent: cheese }
  - { name: monterey jack, parent: cheese, pack: 225 g, synonyms: [jack cheese, monterey jack cheese] }
  - { name: pepper jack, parent: cheese, pack: 225 g, synonyms: [pepper jack cheese] }
  - { name: colby jack, parent: cheese, pack: 225 g, synonyms: [colby jack cheese] }
  - { name: cheddar jack, parent: cheese, pack: 225 g, synonyms: [cheddar jack cheese] }
  - { name: colby cheese, parent: cheese, synonyms: [colby, marble cheese] }
  - { name: gouda, parent: cheese, pack: 250 g, synonyms: [gouda cheese] }
  - { name: edam, parent: cheese, pack: 250 g, synonyms: [edam cheese] }
  - { name: emmental, parent: cheese, pack: 200 g, synonyms: [emmental cheese, maasdam] }
  - { name: jarlsberg, parent: emmental }
  - { name: swiss cheese, parent: cheese, pack: 200 g }
  - { name: havarti, parent: cheese, pack: 200 g, synonyms: [havarti cheese] }
  - { name: muenster, parent: havarti, synonyms: [muenster cheese] }
  - { name: provolone, parent: cheese, pack: 200 g, synonyms: [provolone cheese] }
  - { name: wensleydale, parent: cheese, pack: 200 g, synonyms: [caerphilly] }
  - { name: cheshire cheese, parent: wensleydale }
  - { name: lancashire cheese, parent: wensleydale }
  - { name: gruyere, parent: cheese, contains: [rennet], pack: 170 g, carb: 0.4, synonyms: [gruyere cheese] }
  - { name: comte, parent: gruyere }
  - { name: fontina, parent: cheese, contains: [rennet], pack: 200 g, synonyms: [fontina cheese] }
  - { name: raclette, parent: fontina }
  - { name: manchego, parent: cheese, contains: [rennet, egg], pack: 150 g, synonyms: [manchego cheese] }
  - { name: sliced cheese, parent: cheese, days: { fridge: 21 }, pack: 200 g, synonyms: [cheese slices] }
  - { name: processed cheese, parent: cheese, distinct: true, days: { fridge: 21 }, pack: 200 g, carb: 6, synonyms: [cheese singles] }
  - { name: american cheese, parent: processed cheese }
  - { name: mozzarella, parent: cheese, distinct: true, days: { fridge: 21, opened: 4 }, pack: 125 g, piece: 125, carb: 2,
      synonyms: [mozzarella cheese, buffalo mozzarella, pizza cheese], formerSynonyms: [oaxaca cheese] }
  - { name: burrata, parent: mozzarella, days: { fridge: 7, opened: 1 }, pack: 150 g, piece: 150 }
  - { name: bocconcini, parent: mozzarella, synonyms: [mozzarella pearls, ciliegine] }
  - { name: italian hard cheese, parent: cheese, distinct: true, contains: [rennet, egg], days: { fridge: 180, opened: 42 }, pack: 170 g, piece: 0, carb: 3,
      synonyms: [italian style hard cheese] }
  - { name: parmesan, parent: italian hard cheese, freeFrom: [egg],
      synonyms: [parmesan cheese, parmigiano reggiano, parmigiano, parmigiano reggiano cheese] }
  - { name: grana padano, parent: italian hard cheese }
  - { name: pecorino, parent: italian hard cheese, freeFrom: [egg],
      synonyms: [pecorino romano, romano cheese, pecorino romano cheese, pecorino cheese] }
  - { name: asiago, parent: italian hard cheese, freeFrom: [egg], synonyms: [asiago cheese] }
  - { name: vegetarian hard cheese, parent: italian hard cheese, freeFrom: [rennet, egg], synonyms: [vegetarian parmesan] }
  - { name: feta, parent: cheese, distinct: true, days: { opened: 5 }, pack: 200 g, piece: 200, density: 0.6,
      synonyms: [feta cheese, greek salad cheese, salad cheese, fetta] }
  - { name: halloumi, parent: cheese, distinct: true, days: { fridge: 90, opened: 3 }, pack: 225 g, piece: 225,
      synonyms: [halloumi cheese, haloumi, grilling cheese] }
  - { name: goat's cheese, parent: cheese, distinct: true, days: { fridge: 21, opened: 7 }, pack: 125 g, piece: 125, synonyms: [chevre] }
  - { name: blue cheese, parent: cheese, distinct: true, days: { fridge: 21, opened: 7 }, pack: 150 g, piece: 0, carb: 2,
      synonyms: [danish blue, bleu cheese, blue vein, shropshire blue] }
  - { name: stilton, parent: blue cheese, synonyms: [blue stilton] }
  - { name: gorgonzola, parent: blue cheese, contains: [rennet], synonyms: [dolcelatte] }
  - { name: roquefort, parent: blue cheese, contains: [rennet] }
  - { name: brie, parent: cheese, distinct: true, days: { fridge: 14, opened: 7 }, pack: 200 g, piece: 200, carb: 0.5,
      synonyms: [brie cheese] }
  - { name: camembert, parent: brie, pack: 250 g, piece: 250, synonyms: [camembert cheese] }
  - { name: taleggio, parent: cheese, distinct: true, contains: [rennet], days: { fridge: 14, opened: 7 }, pack: 200 g,
      synonyms: [reblochon] }
  - { name: queso fresco, parent: cheese, distinct: true, days: { fridge: 21, opened: 7 }, pack: 280 g, piece: 0, carb: 3,
      synonyms: [queso blanco, panela cheese] }
  - { name: cotija, parent: queso fresco, synonyms: [cotija cheese] }
  - { name: cheese curds, parent: cheese, distinct: true, days: { fridge: 14, opened: 7 }, pack: 200 g }
  - { name: string cheese, parent: cheese, distinct: true, days: { fridge: 90 }, pack: 160 g,
      synonyms: [cheese strings, cheese sticks, snack cheese, mini cheese] }
  - { name: paneer, contains: [milk], days: { opened: 3 }, pack: 225 g, carb: 3, synonyms: [paneer cheese] }
  - { name: cream cheese, contains: [milk], days: { fridge: 21, freezer: 60, opened: 10 }, density: 1, carb: 4,
      synonyms: [soft cheese, neufchatel, cream cheese spread, schmear, whipped cream cheese] }
  - { name: cheese spread, contains: [milk], days: { fridge: 60, opened: 14 }, density: 1, carb: 6, synonyms: [cheese triangles] }
  - { name: pimento cheese, parent: cheese spread }
  - { name: cottage cheese, contains: [milk], days: { fridge: 14, opened: 7 }, pack: 300 g, density: 0.95, carb: 3.5 }
  - { name: ricotta, contains: [milk], days: { fridge: 14, opened: 7 }, pack: 250 g, density: 1, carb: 3, synonyms: [ricotta cheese] }
  - { name: mascarpone, contains: [milk], days: { fridge: 21, opened: 4 }, pack: 250 g, density: 1, carb: 4,
      synonyms: [mascarpone cheese] }
  - { name: oaxaca cheese, parent: mozzarella, synonyms: [queso oaxaca, quesillo] }
  - { name: chihuahua cheese, parent: cheese, synonyms: [queso chihuahua, quesadilla cheese, asadero, queso quesadilla] }
  - { name: scamorza, parent: mozzarella, distinct: true }
