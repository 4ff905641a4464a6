category: Baking
defaults:
  aisle: Baking
  icon: 🌾
  location: cupboard
  days: { fridge: 180, freezer: 365, cupboard: 180 }
  pack: 500 g
  density: 0.55
foods:
  - { name: flour, contains: [wheat], pack: 1.5 kg, carb: 73,
      synonyms: [plain flour, all-purpose flour, white flour, wheat flour, maida, ap flour, high grade flour, standard flour, cream flour,
      unbleached flour] }
  - { name: bread flour, parent: flour, carb: 70, synonyms: [strong flour, strong white flour, strong white bread flour] }
  - { name: 00 flour, parent: flour, pack: 1 kg, synonyms: [pasta flour, pizza flour] }
  - { name: cake flour, parent: flour, pack: 1 kg, synonyms: [pastry flour] }
  - { name: self-raising flour, parent: flour, distinct: true, synonyms: [self-rising flour, sr flour] }
  - { name: wholemeal flour, parent: flour, distinct: true, carb: 61, synonyms: [whole wheat flour, atta, chapati flour] }
  - { name: spelt flour, parent: flour, distinct: true, pack: 1 kg, carb: 62 }
  - { name: gluten-free flour, pack: 1 kg, carb: 78 }
  - { name: rye flour, contains: [gluten], pack: 1 kg, carb: 62 }
  - { name: buckwheat flour, carb: 62 }
  - { name: rice flour, density: 0.65, carb: 78, synonyms: [ground rice] }
  - { name: glutinous rice flour, carb: 80, synonyms: [sweet rice flour, mochiko] }
  - { name: gram flour, pack: 1 kg, density: 0.45, carb: 47, synonyms: [chickpea flour, besan] }
  - { name: coconut flour, icon: 🥥, carb: 20 }
  - { name: soy flour, contains: [soy], carb: 20, synonyms: [soya flour] }
  - { name: lupin flour, contains: [lupin], carb: 10 }
  - { name: cassava flour, carb: 80, synonyms: [fufu flour, manioc flour, pounded yam flour, yam flour] }
  - { name: cornflour, icon: 🌽, carb: 90, synonyms: [cornstarch, corn starch] }
  - { name: potato starch, density: 0.65, carb: 80, synonyms: [potato flour, sweet potato starch] }
  - { name: tapioca starch, carb: 88, synonyms: [tapioca flour] }
  - { name: arrowroot, parent: tapioca starch }
  - { name: cornmeal, icon: 🌽, density: 0.65, carb: 73,
      synonyms: [yellow cornmeal, maize meal, maize flour, corn meal, mealie meal, super maize meal] }
  - { name: masa harina, icon: 🌽, pack: 1 kg, density: 0.5, carb: 69, synonyms: [masa] }
  - { name: arepa flour, icon: 🌽, pack: 1 kg, density: 0.65, carb: 75, synonyms: [masarepa, precooked cornmeal] }
  - { name: matzo meal, contains: [wheat], carb: 80 }
  - { name: breadcrumbs, contains: [wheat], icon: 🍞, pack: 175 g, density: 0.45, carb: 68,
      synonyms: [dried breadcrumbs, dry breadcrumbs, bread crumbs] }
  - { name: panko breadcrumbs, parent: breadcrumbs, pack: 150 g, density: 0.25, synonyms: [panko] }
  - { name: sugar, icon: 🍬, pack: 1 kg, density: 0.85, carb: 100, synonyms: [white sugar, granulated sugar, cane sugar, gran sugar] }
  - { name: caster sugar, parent: sugar, synonyms: [superfine sugar, castor sugar, golden caster sugar] }
  - { name: brown sugar, parent: sugar, pack: 500 g, carb: 97,
      synonyms: [light brown sugar, soft brown sugar, dark brown sugar, golden yellow sugar, dark brown soft sugar,
      light brown soft sugar] }
  - { name: muscovado sugar, parent: brown sugar }
  - { name: demerara sugar, parent: sugar, pack: 500 g, synonyms: [raw sugar, turbinado sugar] }
  - { name: palm sugar, parent: sugar, pack: 250 g, carb: 93, synonyms: [panela, piloncillo], formerSynonyms: [rock sugar] }
  - { name: jaggery, parent: palm sugar }
  - { name: coconut sugar, parent: palm sugar }
  - { name: icing sugar, icon: 🍬, density: 0.52, carb: 100, synonyms: [powdered sugar, confectioners sugar] }
  - { name: sweetener, icon: 🍬, days: { cupboard: 730 }, pack: 100 g, density: 0.85,
      synonyms: [sugar substitute, erythritol, monk fruit sweetener, sucralose, xylitol, allulose] }
  - { name: stevia, parent: sweetener }
  - { name: golden syrup, icon: 🍯, days: { fridge: 365, cupboard: 365, opened: 180 }, pack: 450 g, density: 1.4, carb: 79,
      synonyms: [syrup] }
  - { name: pancake syrup, parent: golden syrup }
  - { name: corn syrup, icon: 🍯, days: { fridge: 365, cupboard: 365, opened: 180 }, pack: 450 g, density: 1.4, carb: 77,
      synonyms: [light corn syrup, glucose syrup, rice syrup] }
  - { name: maple syrup, icon: 🍁, days: { fridge: 365, cupboard: 730, opened: 180 }, pack: 250 ml, density: 1.32, carb: 67,
      synonyms: [sirop derable, sirop erable] }
  - { name: agave syrup, icon: 🍯, days: { fridge: 365, cupboard: 365, opened: 180 }, pack: 250 ml, density: 1.4, carb: 76,
      synonyms: [agave, agave nectar] }
  - { name: date syrup, icon: 🍯, days: { fridge: 365, cupboard: 365, opened: 180 }, pack: 450 g, density: 1.4, carb: 70 }
  - { name: treacle, icon: 🍯, days: { fridge: 365, cupboard: 365, opened: 180 }, pack: 450 g, density: 1.4, carb: 70,
      synonyms: [black treacle] }
  - { name: molasses, parent: treacle }
  - { name: chocolate sauce, contains: [milk, soy], icon: 🍫, days: { fridge: 365, cupboard: 365, opened: 180 }, pack: 300 g, density: 1.3, carb: 62,
      synonyms: [dessert sauce] }
  - { name: chocolate syrup, parent: chocolate sauce }
  - { name: baking powder, icon: 🧁, days: { fridge: 365, cupboard: 365 }, pack: 170 g, density: 0.9, carb: 28 }
  - { name: bicarbonate of soda, icon: 🧁, days: { fridge: 365, cupboard: 730 }, pack: 200 g, density: 1.1,
      synonyms: [baking soda, bicarb, bicarb soda] }
  - { name: cream of tartar, icon: 🧁, days: { fridge: 365, cupboard: 365 }, pack: 100 g, density: 0.65, carb: 61 }
  - { name: yeast, icon: 🧁, days: { fridge: 365, cupboard: 730, opened: 120 }, pack: 56 g, piece: 7, density: 0.62, carb: 14,
      synonyms: [dried yeast, dry yeast, active dry yeast, instant yeast, fast-action yeast] }
  - { name: xanthan gum, icon: 🧁, days: { fridge: 365, cupboard: 365 }, pack: 100 g, density: 0.6 }
  - { name: gelatine, contains: [gelatin], icon: 🧁, days: { fridge: 365, cupboard: 1095 }, pack: 25 g, piece: 1.7, density: 0.62,
      synonyms: [gelatin, leaf gelatine, gelatine leaves] }
  - { name: agar agar, icon: 🧁, days: { fridge: 365, cupboard: 365 }, pack: 30 g, density: 0.5, synonyms: [agar] }
  - { name: pectin, icon: 🧁, days: { fridge: 365, cupboard: 365 }, pack: 100 g, density: 0.9 }
  - { name: vanilla extract, icon: 🧁, days: { fridge: 365, cupboard: 730 }, pack: 60 ml, density: 0.9, carb: 13, synonyms: [vanilla,
      vanilla essence, vanilla paste, vanilla flavouring, vanilla flavoring, imitation vanilla] }
  - { name: vanilla pod, parent: vanilla extract, distinct: true, pack: 2 pcs, piece: 3, synonyms: [vanilla bean] }
  - { name: vanilla bean paste, parent: vanilla extract }
  - { name: almond extract, contains: [tree_nut], icon: 🧁, days: { fridge: 365, cupboard: 730 }, pack: 60 ml, density: 0.9,
      synonyms: [almond essence] }
  - { name: peppermint extract, icon: 🧁, days: { fridge: 365, cupboard: 730 }, pack: 60 ml, density: 0.9, synonyms: [flavouring] }
  - { name: lemon extract, parent: peppermint extract }
  - { name: rose water, icon: 🌹, days: { fridge: 365, cupboard: 365 }, pack: 100 ml, density: 1 }
  - { name: orange blossom water, icon: 🧁, days: { fridge: 365, cupboard: 365 }, pack: 100 ml, density: 1,
      synonyms: [orange flower water] }
  - { name: food colouring, icon: 🧁, days: { fridge: 365, cupboard: 365 }, pack: 38 ml, density: 1, synonyms: [food coloring] }
  - { name: sprinkles, contains: [soy], icon: 🧁, days: { fridge: 365, cupboard: 365 }, pack: 80 g, density: 0.9, carb: 90,
      synonyms: [cake decorations, hundreds and thousands] }
  - { name: icing, contains: [milk, soy], icon: 🧁, days: { fridge: 365, cupboard: 300, opened: 14 }, pack: 400 g, density: 0.9, carb: 70,
      synonyms: [buttercream, royal icing, icing mixture], formerSynonyms: [fondant icing] }
  - { name: frosting, parent: icing }
  - { name: marzipan, contains: [tree_nut], icon: 🧁, days: { fridge: 365, cupboard: 365 }, density: 0.9, carb: 65 }
  - { name: almond paste, parent: marzipan }
  - { name: cocoa powder, icon: 🍫, days: { fridge: 365, cupboard: 365 }, pack: 250 g, density: 0.42, carb: 20,
      synonyms: [cocoa, cacao powder, unsweetened cocoa] }
  - { name: custard powder, icon: 🧁, days: { fridge: 365, cupboard: 365 }, pack: 300 g, carb: 88 }
  - { name: cake mix, contains: [wheat, milk, soy, egg], icon: 🧁, days: { fridge: 365, cupboard: 365 }, pack: 425 g, density: 0.9,
      carb: 78, synonyms: [sponge mix, yellow cake mix, white cake mix, devils food cake mix, chocolate cake mix] }
  - { name: brownie mix, parent: cake mix }
  - { name: muffin mix, parent: cake mix }
  - { name: cookie mix, parent: cake mix }
  - { name: cornbread mix, parent: cake mix, synonyms: [corn muffin mix] }
  - { name: pancake mix, contains: [wheat, milk, egg], icon: 🥞, days: { fridge: 365, cupboard: 270 }, density: 0.9, carb: 72,
      synonyms: [batter mix, baking mix, pancake and waffle mix, buttermilk pancake mix, complete pancake mix] }
  - { name: waffle mix, parent: pancake mix }
  - { name: bread mix, contains: [wheat, soy], icon: 🧁, days: { fridge: 365, cupboard: 365 }, density: 0.9, carb: 68,
      synonyms: [pizza base mix] }
  - { name: pudding mix, contains: [milk], icon: 🧁, days: { fridge: 365, cupboard: 365 }, pack: 100 g, density: 0.9, carb: 85,
      synonyms: [dessert mix] }
  - { name: glace cherries, contains: [sulphites], icon: 🍒, days: { fridge: 365, cupboard: 365 }, pack: 200 g, piece: 5, density: 0.9, carb: 70,
      synonyms: [cocktail cherries] }
  - { name: maraschino cherries, parent: glace cherries }
  - { name: mixed peel, contains: [sulphites], icon: 🍊, days: { fridge: 365, cupboard: 365 }, pack: 200 g, density: 0.65, carb: 70,
      synonyms: [candied peel] }
  - { name: stem ginger, icon: 🧁, days: { fridge: 365, cupboard: 365 }, pack: 350 g, piece: 18, density: 0.9, carb: 75,
      synonyms: [candied ginger] }
  - { name: crystallised ginger, parent: stem ginger }
  - { name: mincemeat, contains: [sulphites, tree_nut], icon: 🧁, days: { fridge: 365, cupboard: 365 }, pack: 410 g, density: 1.2, carb: 62 }
  - { name: red bean paste, icon: 🧁, days: { fridge: 365, cupboard: 365, opened: 5 }, pack: 400 g, density: 1.2, carb: 50,
      synonyms: [anko, sweet red bean paste] }
  - { name: sponge fingers, contains: [wheat, egg], icon: 🍪, days: { fridge: 365 }, pack: 175 g, piece: 8, density: 0.9, carb: 78,
      synonyms: [ladyfingers, savoiardi] }
  - { name: meringues, contains: [egg], icon: 🧁, days: { fridge: 365, cupboard: 120 }, pack: 8 pcs, piece: 13, density: 0.9, carb: 94,
      synonyms: [meringue nests] }
  - { name: pavlova, parent: meringues }
  - { name: puff pastry, contains: [wheat, milk], aisle: Chilled, icon: 🥧, location: fridge, days: { fridge: 14, freezer: 360, cupboard: 1,
      opened: 2, thawed: 2 }, pack: 320 g, piece: 320, density: 0, carb: 35, synonyms: [flaky pastry, vol au vents] }
  - { name: shortcrust pastry, contains: [wheat, milk], aisle: Chilled, icon: 🥧, location: fridge, days: { fridge: 14, freezer: 60, cupboard: 1, opened: 2, thawed: 2 }, pack: 320 g, piece: 320, density: 0, carb: 42,
      synonyms: [pastry, pie dough, pastry case, pie shell] }
  - { name: pie crust, parent: shortcrust pastry, synonyms: [graham crust, graham cracker crust, tart shells] }
  - { name: filo pastry, contains: [wheat], aisle: Chilled, icon: 🥧, location: fridge, days: { fridge: 14, freezer: 90, cupboard: 1, opened: 2, thawed: 2 }, pack: 270 g, piece: 38, density: 0, carb: 55,
      synonyms: [phyllo, filo, phyllo dough, filo sheets, phyllo pastry] }
  - { name: pizza dough, contains: [wheat], aisle: Chilled, icon: 🍕, location: fridge, days: { fridge: 7, freezer: 90, cupboard: 1, opened: 2, thawed: 2 }, pack: 400 g, piece: 400, density: 0, carb: 46,
      synonyms: [pizza crust] }
  - { name: pizza base, parent: pizza dough }
  - { name: cookie dough, contains: [wheat, milk, egg, soy], aisle: Chilled, icon: 🍪, location: fridge, days: { fridge: 14, freezer: 60, cupboard: 1, opened: 2, thawed: 2 }, pack: 450 g, density: 0, carb: 60 }
  - { name: crescent dough, contains: [wheat, milk, soy], aisle: Chilled, icon: 🥐, location: fridge, days: { fridge: 60, freezer: 90, cupboard: 1, opened: 2, thawed: 2 }, pack: 225 g, density: 0, carb: 42,
      synonyms: [croissant dough] }
  - { name: biscuit dough, parent: crescent dough }
  - { name: crescent rolls, parent: crescent dough }
  - { name: sorghum flour, carb: 70, synonyms: [jowar flour, jowar atta] }
  - { name: millet flour, carb: 70, synonyms: [ragi flour, bajra flour, bajra atta] }
  - { name: oat flour, contains: [gluten], carb: 60 }
  - { name: tempura flour, contains: [wheat, egg], carb: 75, synonyms: [tempura batter mix, frying mix, tepung goreng] }
  - { name: coating mix, contains: [wheat, milk, celery, soy], pack: 150 g, carb: 70, synonyms: [breading mix, fish fry mix,
      seasoned coating] }
  - { name: citric acid, days: { fridge: 730, freezer: 730, cupboard: 730 }, pack: 100 g }
  - { name: psyllium husk, pack: 200 g, carb: 2, synonyms: [psyllium, isabgol] }
  - { name: cacao nibs, icon: 🍫, pack: 200 g, carb: 10 }
  - { name: marshmallow creme, contains: [egg], pack: 210 g, carb: 80, synonyms: [marshmallow fluff] }
  - { name: candy melts, contains: [milk, soy], icon: 🍫, pack: 340 g, carb: 65, synonyms: [almond bark, melting wafers] }
  - { name: butterscotch chips, contains: [milk, soy], pack: 300 g, carb: 65 }
  - { name: coffee syrup, icon: ☕, days: { fridge: 365, cupboard: 365 }, pack: 750 ml, density: 1.3, carb: 65,
      synonyms: [vanilla syrup, caramel syrup, flavoured syrup] }
  - { name: grenadine, days: { fridge: 365, cupboard: 365 }, pack: 350 ml, density: 1.3, carb: 65 }
  - { name: rose syrup, days: { fridge: 365, cupboard: 365 }, pack: 750 ml, density: 1.3, carb: 65 }
  - { name: strawberry syrup, icon: 🍓, days: { fridge: 365, cupboard: 365 }, pack: 600 g, density: 1.3, carb: 65,
      synonyms: [strawberry sauce, strawberry topping] }
  - { name: corn husks, icon: 🌽, days: { fridge: 730, freezer: 730, cupboard: 730 }, pack: 170 g,
      synonyms: [hojas de tamal, hojas de maiz] }
  - { name: scone mix, parent: cake mix, distinct: true, synonyms: [biscuit mix] }
  - { name: cupcake mix, parent: cake mix }
  - { name: rock sugar, parent: sugar }
  - { name: fondant icing, parent: icing, distinct: true, synonyms: [fondant, ready to roll icing, sugar paste] }
