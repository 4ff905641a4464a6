category: Pasta and noodles
defaults:
  aisle: 'Pasta, rice & grains'
  icon: 🍝
  location: cupboard
  days: { fridge: 180, freezer: 365, cupboard: 180 }
  pack: 500 g
  density: 0.45
  carb: 70
foods:
  - { name: pasta, contains: [wheat], synonyms: [dried pasta, pasta shapes, short pasta, mostaccioli, rotelle] }
  - { name: spaghetti, parent: pasta, synonyms: [spaghettini, bucatini] }
  - { name: angel hair pasta, parent: pasta, synonyms: [angel hair, capellini] }
  - { name: penne, parent: pasta, synonyms: [penne pasta, penne rigate], formerSynonyms: [ziti] }
  - { name: fusilli, parent: pasta, synonyms: [pasta spirals, pasta twists] }
  - { name: rotini pasta, parent: pasta, synonyms: [rotini] }
  - { name: linguine, parent: pasta, synonyms: [linguini] }
  - { name: rigatoni, parent: pasta }
  - { name: macaroni, parent: pasta, synonyms: [elbow macaroni, elbows], formerSynonyms: [ditalini, cavatappi] }
  - { name: farfalle pasta, parent: pasta, synonyms: [farfalle, bow-tie pasta, pasta bows] }
  - { name: shell pasta, parent: pasta, synonyms: [conchiglie, pasta shells] }
  - { name: orecchiette, parent: pasta }
  - { name: wholewheat pasta, parent: pasta, carb: 62, synonyms: [wholemeal pasta, whole grain pasta] }
  - { name: tagliatelle, parent: pasta, contains: [egg], synonyms: [egg tagliatelle] }
  - { name: fettuccine, parent: pasta, contains: [egg], synonyms: [fettucine, egg fettuccine] }
  - { name: pappardelle, parent: pasta, contains: [egg] }
  - { name: gluten-free pasta, parent: pasta, freeFrom: [wheat, gluten],
      synonyms: [gluten-free spaghetti, gluten-free penne, lentil pasta, chickpea pasta] }
  - { name: orzo, parent: pasta, distinct: true, density: 0.85, synonyms: [risoni, orzo pasta] }
  - { name: vermicelli, parent: pasta, distinct: true, synonyms: [soup pasta] }
  - { name: fresh pasta, parent: pasta, contains: [egg], aisle: Chilled, location: fridge, days: { fridge: 7, freezer: 60, cupboard: 1, opened: 2 }, carb: 50,
      synonyms: [egg pasta] }
  - { name: lasagne sheets, contains: [wheat, egg], piece: 20,
      synonyms: [lasagna noodles, lasagna sheets, lasagne pasta, egg lasagne sheets] }
  - { name: cannelloni, contains: [wheat], pack: 250 g, piece: 10 }
  - { name: manicotti, parent: cannelloni }
  - { name: tortellini, contains: [wheat, egg, milk, pork, rennet], aisle: Chilled, location: fridge, days: { fridge: 10, freezer: 60, cupboard: 1, opened: 2 }, pack: 300 g, carb: 42,
      synonyms: [filled pasta, cheese tortellini] }
  - { name: tortelloni, parent: tortellini }
  - { name: ravioli, contains: [wheat, egg, milk, rennet], aisle: Chilled, location: fridge, days: { fridge: 10, freezer: 60, cupboard: 1, opened: 2 }, pack: 250 g, carb: 35,
      synonyms: [cheese ravioli] }
  - { name: gnocchi, contains: [wheat], aisle: Chilled, location: fridge, days: { fridge: 30, freezer: 60, cupboard: 1, opened: 2 }, carb: 33,
      synonyms: [potato gnocchi] }
  - { name: spaetzle, contains: [wheat, egg], aisle: Chilled, location: fridge, days: { fridge: 10, freezer: 60, cupboard: 1, opened: 2 }, pack: 400 g, carb: 35,
      synonyms: [spatzle] }
  - { name: noodles, contains: [wheat], icon: 🍜, pack: 250 g, piece: 62, synonyms: [wheat noodles, dried noodles, straight to wok noodles,
      knife cut noodles, misua], formerSynonyms: [somen] }
  - { name: egg noodles, parent: noodles, contains: [egg], synonyms: [chow mein noodles, lo mein noodles] }
  - { name: ramen noodles, parent: noodles, synonyms: [ramen] }
  - { name: udon noodles, parent: noodles, distinct: true, pack: 300 g, piece: 150, carb: 28, synonyms: [udon] }
  - { name: soba noodles, parent: noodles, distinct: true, synonyms: [soba, buckwheat noodles] }
  - { name: rice noodles, icon: 🍜, pack: 250 g, piece: 50, carb: 80,
      synonyms: [flat rice noodles, rice sticks, pad thai noodles, pho noodles, ho fun, hor fun, banh pho, pho rice noodles] }
  - { name: rice vermicelli, parent: rice noodles, synonyms: [vermicelli noodles, vermicelli rice noodles] }
  - { name: glass noodles, icon: 🍜, pack: 250 g, piece: 50, carb: 85,
      synonyms: [cellophane noodles, bean thread noodles, mung bean noodles] }
  - { name: sweet potato noodles, parent: glass noodles, synonyms: [dangmyeon, sweet potato vermicelli, sweet potato starch noodles] }
  - { name: konjac noodles, icon: 🍜, pack: 200 g, carb: 0.5, synonyms: [shirataki noodles] }
  - { name: instant noodles, contains: [wheat, soy, celery, egg, milk], icon: 🍜, pack: 85 g, piece: 85, carb: 60,
      synonyms: [instant ramen, cup noodles, noodle cup, noodle pot, 2 minute noodles, ramen cup, instant mee, pancit canton, ramyeon,
      instant pho] }
  - { name: rice paper, icon: 🍜, pack: 150 g, piece: 9, carb: 82, synonyms: [rice paper wrappers, rice paper sheets] }
  - { name: korean rice cakes, aisle: Chilled, icon: 🍜, location: fridge, days: { fridge: 30, cupboard: 2, opened: 3 }, carb: 50,
      synonyms: [tteok, tteokbokki rice cakes, sliced rice cakes, rice cake sticks, nian gao, rice ovalettes] }
  - { name: dumpling wrappers, contains: [wheat], aisle: Frozen, icon: 🥟, location: freezer, days: { fridge: 3, freezer: 240, cupboard: 1 }, pack: 300 g, piece: 7, carb: 55,
      synonyms: [gyoza wrappers, gyoza skins, dumpling pastry, dumpling skins] }
  - { name: wonton wrappers, contains: [wheat, egg], aisle: Frozen, icon: 🥟, location: freezer, days: { fridge: 3, freezer: 240, cupboard: 1 }, pack: 200 g, piece: 7, carb: 56,
      synonyms: [wonton skins, egg roll wrappers, wonton pastry] }
  - { name: spring roll wrappers, contains: [wheat], aisle: Frozen, icon: 🥟, location: freezer, days: { fridge: 3, freezer: 240,
      cupboard: 1 }, pack: 250 g, piece: 12, carb: 58, synonyms: [spring roll pastry, lumpia wrappers, popiah skin] }
  - { name: gemelli pasta, parent: pasta, synonyms: [gemelli] }
  - { name: casarecce pasta, parent: pasta, synonyms: [casarecce] }
  - { name: campanelle pasta, parent: pasta, synonyms: [campanelle] }
  - { name: radiatori pasta, parent: pasta, synonyms: [radiatori] }
  - { name: paccheri pasta, parent: pasta, synonyms: [paccheri] }
  - { name: trofie pasta, parent: pasta, synonyms: [trofie] }
  - { name: pastina, parent: pasta, distinct: true, synonyms: [stelline, acini di pepe] }
  - { name: yakisoba noodles, parent: noodles, contains: [soy], location: fridge, days: { fridge: 21, freezer: 90, cupboard: 1, opened: 2 },
      carb: 35, synonyms: [yakisoba] }
  - { name: hokkien noodles, parent: egg noodles, location: fridge, days: { fridge: 21, freezer: 90, cupboard: 1, opened: 2 }, carb: 35,
      synonyms: [yellow noodles, mee kuning, yellow mee] }
  - { name: rice rolls, contains: [soy, wheat], location: fridge, days: { fridge: 4, freezer: 30, cupboard: 1, opened: 2 }, carb: 28,
      synonyms: [cheung fun, rice noodle rolls] }
  - { name: konjac, location: fridge, days: { fridge: 180, freezer: 30, cupboard: 90, opened: 3 }, pack: 250 g, carb: 0.5,
      synonyms: [konnyaku] }
  - { name: ziti pasta, parent: pasta, synonyms: [ziti] }
  - { name: cavatappi pasta, parent: pasta, synonyms: [cavatappi, cellentani] }
  - { name: ditalini pasta, parent: pasta, synonyms: [ditalini] }
  - { name: somen noodles, parent: noodles, synonyms: [somen] }
