category: Cakes and pastries
defaults:
  aisle: Bakery
  icon: 🍰
  location: cupboard
  days: { fridge: 7, freezer: 120, cupboard: 4, thawed: 2 }
  pack: 400 g
  carb: 52
foods:
  - { name: cake, contains: [wheat, egg, milk, soy],
      synonyms: [sponge cake, victoria sponge, madeira cake, birthday cake, loaf cake, cake slices, angel food cake, sheet cake, layer cake,
      bundt cake, chiffon cake, celebration cake, butter cake, red velvet cake, ginger loaf, marble loaf, ginger cake, cake roll,
      creme cake, pudding cake, crumb cake, castella] }
  - { name: chocolate cake, parent: cake, synonyms: [fudge cake, mud cake, chocolate gateau, gateau] }
  - { name: carrot cake, parent: cake, contains: [tree_nut] }
  - { name: lemon cake, parent: cake, synonyms: [lemon drizzle, lemon drizzle cake, lemon loaf] }
  - { name: coffee cake, parent: cake, contains: [tree_nut], synonyms: [coffee and walnut cake] }
  - { name: fruit cake, parent: cake, contains: [tree_nut, sulphites, alcohol], days: { fridge: 180, freezer: 360, cupboard: 180 },
      synonyms: [christmas cake] }
  - { name: swiss roll, parent: cake, days: { fridge: 21, cupboard: 21 } }
  - { name: cupcakes, parent: cake, icon: 🧁, pack: 4 pcs, piece: 60, synonyms: [fairy cakes, cup cakes] }
  - { name: banana bread, parent: cake, contains: [tree_nut], synonyms: [banana loaf] }
  - { name: lamingtons, parent: cake }
  - { name: pound cake, parent: cake }
  - { name: brownies, contains: [wheat, egg, milk, soy, tree_nut], icon: 🍫, pack: 250 g }
  - { name: blondies, parent: brownies }
  - { name: flapjacks, contains: [gluten, milk], days: { fridge: 21, cupboard: 21 }, pack: 250 g }
  - { name: muffins, contains: [wheat, egg, milk, soy], icon: 🧁, pack: 4 pcs, piece: 90,
      synonyms: [blueberry muffins, chocolate muffins, chocolate chip muffins] }
  - { name: doughnuts, contains: [wheat, egg, milk, soy], icon: 🍩, days: { fridge: 3, cupboard: 2 }, pack: 5 pcs, piece: 65,
      synonyms: [donuts, jam doughnuts, ring doughnuts, donut holes, crullers, paczki, beignets] }
  - { name: croissants, contains: [wheat, egg, milk], icon: 🥐, days: { cupboard: 3 }, pack: 4 pcs, piece: 55, carb: 43,
      synonyms: [butter croissants] }
  - { name: almond croissants, parent: croissants, distinct: true, contains: [tree_nut] }
  - { name: pain au chocolat, contains: [wheat, egg, milk, soy], icon: 🥐, days: { cupboard: 3 }, pack: 4 pcs, piece: 60 }
  - { name: chocolate croissants, parent: pain au chocolat }
  - { name: danish pastries, contains: [wheat, egg, milk, tree_nut], icon: 🥐, days: { cupboard: 3 }, pack: 2 pcs, piece: 85,
      synonyms: [danish, turnovers] }
  - { name: pain aux raisins, parent: danish pastries }
  - { name: apple turnovers, parent: danish pastries }
  - { name: strudel, parent: danish pastries }
  - { name: apple strudel, parent: danish pastries }
  - { name: cinnamon rolls, contains: [wheat, egg, milk], icon: 🥐, days: { cupboard: 3 }, pack: 2 pcs, piece: 85,
      synonyms: [cinnamon buns, cinnamon swirls, belgian buns] }
  - { name: iced buns, parent: cinnamon rolls, synonyms: [iced fingers] }
  - { name: scones, contains: [wheat, egg, milk], pack: 4 pcs, piece: 65, synonyms: [fruit scones, cheese scones],
      formerSynonyms: [buttermilk biscuits] }
  - { name: hot cross buns, contains: [wheat, egg, milk, soy], days: { cupboard: 5 }, pack: 4 pcs, piece: 70 }
  - { name: teacakes, parent: hot cross buns }
  - { name: pancakes, contains: [wheat, egg, milk], icon: 🥞, pack: 6 pcs, piece: 35, synonyms: [scotch pancakes] }
  - { name: crepes, parent: pancakes }
  - { name: blinis, parent: pancakes }
  - { name: waffles, contains: [wheat, egg, milk, soy], icon: 🧇, days: { fridge: 14, cupboard: 14 }, pack: 6 pcs, piece: 40,
      synonyms: [belgian waffles] }
  - { name: fruit pie, contains: [wheat, egg, milk], icon: 🥧, days: { freezer: 240, cupboard: 2 }, pack: 500 g, carb: 35,
      synonyms: [rhubarb pie, berry pie, strawberry pie] }
  - { name: apple pie, parent: fruit pie }
  - { name: cherry pie, parent: fruit pie }
  - { name: peach pie, parent: fruit pie }
  - { name: blueberry pie, parent: fruit pie }
  - { name: pumpkin pie, contains: [wheat, egg, milk], icon: 🥧, location: fridge, days: { fridge: 3, freezer: 30, cupboard: 1 }, pack: 600 g, carb: 33 }
  - { name: pecan pie, contains: [wheat, egg, milk, tree_nut], icon: 🥧, location: fridge, days: { fridge: 3, freezer: 30, cupboard: 1 }, pack: 600 g }
  - { name: mince pies, contains: [wheat, egg, milk, sulphites, tree_nut, alcohol], icon: 🥧, days: { fridge: 30, cupboard: 30 }, pack: 6 pcs, piece: 55 }
  - { name: tart, contains: [wheat, egg, milk], icon: 🥧, pack: 300 g, synonyms: [fruit tart, treacle tart, apple tart, tarte tatin],
      formerSynonyms: [egg tarts] }
  - { name: jam tarts, parent: tart }
  - { name: custard tarts, parent: tart, synonyms: [pastel de nata, pasteis de nata, portuguese tarts, egg custards] }
  - { name: lemon tart, parent: tart }
  - { name: bakewell tart, contains: [wheat, egg, milk, tree_nut, sulphites], icon: 🥧, days: { fridge: 14, cupboard: 14 }, pack: 300 g,
      synonyms: [cherry bakewells, frangipane] }
  - { name: panettone, contains: [wheat, egg, milk, tree_nut, sulphites], days: { fridge: 90, cupboard: 90 }, pack: 750 g }
  - { name: stollen, parent: panettone }
  - { name: christmas pudding, contains: [wheat, egg, milk, tree_nut, sulphites, alcohol], days: { fridge: 365, freezer: 365, cupboard: 365 } }
  - { name: baklava, contains: [wheat, milk, tree_nut, honey], days: { fridge: 14, cupboard: 14 }, pack: 250 g }
  - { name: sweet pastries, contains: [wheat, egg, milk, tree_nut], icon: 🥐, days: { cupboard: 3 }, pack: 2 pcs, piece: 80,
      synonyms: [bear claws, palmiers, sweet bread, breakfast pastries, viennoiserie, kouign amann, kolache, ensaymada, pastry twists,
      custard danish], formerSynonyms: [pan dulce, conchas] }
  - { name: churros, contains: [wheat, egg, milk], days: { cupboard: 2 }, pack: 200 g }
  - { name: cannoli, contains: [wheat, egg, milk, tree_nut], location: fridge, days: { fridge: 2, cupboard: 1 }, pack: 200 g }
  - { name: fritters, contains: [wheat, egg, milk], icon: 🍩, days: { cupboard: 2 }, pack: 200 g, synonyms: [apple fritters] }
  - { name: madeleines, contains: [wheat, egg, milk], days: { fridge: 21, cupboard: 21 }, pack: 250 g }
  - { name: traybake, contains: [wheat, egg, milk, soy, tree_nut], days: { fridge: 14, cupboard: 14 }, pack: 200 g,
      synonyms: [millionaire's shortbread, caramel slices] }
  - { name: moon cakes, contains: [wheat, egg, tree_nut, peanut, sesame], icon: 🥮, days: { fridge: 30, cupboard: 30 }, pack: 200 g }
  - { name: indian sweets, contains: [milk, wheat, tree_nut], icon: 🍬, days: { fridge: 14, cupboard: 7 }, pack: 250 g, synonyms: [ladoo,
      barfi, jalebi, soan papdi, rasgulla, rasmalai, kaju katli, mithai, peda], formerSynonyms: [gulab jamun] }
  - { name: pie, contains: [wheat, egg, milk, beef, pork], icon: 🥧, location: fridge, days: { fridge: 4, freezer: 90, cupboard: 1 }, carb: 30 }
  - { name: cream pie, contains: [wheat, egg, milk, soy], icon: 🥧, location: fridge, days: { fridge: 3, freezer: 30, cupboard: 1 }, carb: 35, synonyms: [chocolate pie, custard pie] }
  - { name: key lime pie, parent: cream pie }
  - { name: lemon meringue pie, parent: cream pie, synonyms: [lemon pie] }
  - { name: banoffee pie, parent: cream pie }
  - { name: sweet potato pie, parent: pumpkin pie }
  - { name: butter tarts, parent: tart, contains: [tree_nut] }
  - { name: eccles cakes, parent: hot cross buns, synonyms: [welsh cakes, chelsea buns, currant buns] }
  - { name: snack cakes, parent: swiss roll, synonyms: [mini rolls, cake bars] }
  - { name: cheese pastries, parent: croissants, distinct: true, contains: [mustard], synonyms: [cheese twist, cheese scrolls] }
  - { name: honey buns, parent: cake, distinct: true, contains: [honey] }
  - { name: pandan cake, parent: cake, distinct: true }
  - { name: tres leches cake, parent: cake, distinct: true, location: fridge, days: { fridge: 4, freezer: 60, cupboard: 1 },
      synonyms: [tres leches] }
  - { name: pineapple cakes, parent: cake, distinct: true, days: { fridge: 60, cupboard: 60 }, pack: 250 g }
  - { name: barmbrack, parent: fruit cake, synonyms: [brack, tea brack, bara brith, tea loaf] }
  - { name: whoopie pies, parent: cake, distinct: true }
  - { name: red bean buns, contains: [wheat, egg, milk, soy], pack: 4 pcs, piece: 80, synonyms: [dorayaki, taiyaki, anpan, hopia] }
  - { name: custard buns, contains: [wheat, egg, milk, soy], pack: 4 pcs, piece: 80, synonyms: [cream buns, pineapple buns, coconut buns] }
  - { name: custard slices, contains: [wheat, egg, milk, gelatin], location: fridge, days: { fridge: 2, freezer: 30, cupboard: 1 },
      pack: 2 pcs, piece: 100, carb: 40, synonyms: [vanilla slices, cream slices] }
  - { name: pecan pastries, parent: danish pastries, synonyms: [maple pecan plaits, pecan plaits, pecan danish] }
  - { name: rugelach, parent: sweet pastries }
  - { name: kuih, contains: [wheat, egg, peanut, milk], days: { fridge: 3, cupboard: 1 }, pack: 200 g, carb: 40, synonyms: [kueh,
      bibingka] }
  - { name: cake pops, parent: cake, distinct: true }
  - { name: rice crispy cakes, contains: [milk, soy, gluten, gelatin], days: { cupboard: 30 }, pack: 200 g, carb: 65,
      synonyms: [cornflake cakes] }
  - { name: egg tarts, parent: custard tarts }
  - { name: buttermilk biscuits, parent: scones, distinct: true }
  - { name: conchas, parent: sweet pastries, synonyms: [pan dulce] }
  - { name: gulab jamun, parent: indian sweets, distinct: true }
  - { name: nanaimo bars, contains: [milk, egg, wheat, soy, tree_nut], carb: 55 }
