# Brands of a few kinds of food. "sells" lists categories and foods, which cover their varieties. The line's other words
# are read as one of those where they can be: "Twinings peppermint" is peppermint tea. "main" is the guess for a line
# that names none of them: "Kodiak" is pancake mix.
ranges:
  - brands: [baxters, progresso]
    main: soup
    sells: [Stock and gravy, breadcrumbs, beans, chickpeas, pickled beetroot, chutney]
  - brands: [campbells]
    main: soup
    sells: [Stock and gravy, pasta sauce, tomato juice, baked beans, canned spaghetti]
  - brands: [heinz]
    main: baked beans
    sells: [soup, canned spaghetti, Sauces and condiments, vinegar, gravy, pickles, baby food, macaroni cheese]
  - brands: [watties]
    sells: [Tins and jars, Sauces and condiments, mixed vegetables, peas, Frozen food, Ready meals, jam]
  - brands: [kraft]
    main: cheese
    sells: [Cheese, macaroni cheese, salad dressing, mayonnaise, barbecue sauce, peanut butter, marshmallows, jam]
  - brands: [bega, cabot, mainland, tillamook]
    main: cheese
    sells: [Cheese, butter, ice cream, yogurt, sour cream]
  - brands: [agropur, armstrong, bandon, barbers, beemster, belgioioso, belton, black diamond, bothwell, cashel,
      castello, coastal, coleraine, collier, cowgirl, creamfields, crystal farms, emmi, emporium, galloway, great lakes,
      happy farms, hillview, hoffmans, ile de france, ivanhoe, jasper hill, jindi, joseph farms, kaukauna, king island,
      lemnos, long clawson, mccadam, mclelland, mil lel, mitchelstown, mitica, murrays, nimbin, ornelle,
      perfect italiano, point reyes, puhoi, rembrandt, rogue creamery, rolling meadow, rumiano, saputo, sargento,
      sartori, snowdonia, south cape, tasmanian heritage, tre stelle, uniekaas, valley spire, westacre, wexford,
      wookey hole]
    main: cheese
    sells: [Cheese]
  - brands: [galbani, polly o]
    main: mozzarella
    sells: [Cheese]
  - brands: [apetina, athenos, dodoni, krinos]
    main: feta
    sells: [Cheese, hummus]
  - brands: [cypress grove, laura chenel, meredith dairy, montchevre, vermont creamery]
    main: goat's cheese
    sells: [Cheese]
  - brands: [president]
    main: brie
    sells: [Cheese, butter]
  - brands: [cacique, el mexicano]
    main: queso fresco
    sells: [Cheese, sour cream, chorizo]
  - brands: [aavin, alta dena, amul, anderson erickson, arla, avonmore, bear brand, beatrice, borden, brownes,
      byrne dairy, clonbawn, clover sonoma, cowbelle, crowley, dairy dale, dairy farmers, dairy maid, dairy manor,
      dairyland, dale farm, darigold, deans, devondale, fairlife, farmdale, fernleaf, friendly farms, garelick, goodday,
      harvey fresh, hiland, hood, horizon, island farms, kalona, kemps, lactaid, lactantia, lactofree, maple hill,
      mayfield, mcarthur, meadow fresh, milky mist, mother dairy, nandini, natrel, neilson, norco, nutrilait, oakhurst,
      organic valley, parmalat, pauls, pet dairy, prairie farms, pura, purity, quebon, robert wiseman, scotsburn,
      sealtest, shamrock farms, straus, tararua, umpqua, vinamilk]
    main: milk
    sells: [Dairy, cottage cheese, cream cheese, ice cream, Cheese, eggs]
  - brands: [breakstones, daisy, daisy brand, knudsen]
    main: sour cream
    sells: [cottage cheese, butter, cream cheese, dip]
  - brands: [friendship, good culture, nordica]
    main: cottage cheese
    sells: [sour cream]
  - brands: [barambah, bellwether, brooklea, carbmaster, dannon, danone, desi natural, epigamia, glenilen, gopi,
      greek gods, irish yogurts, karoun, khaas, killowen, light n fit, milbona, mountain high, olympic, rowan glen,
      seven stars, tims dairy, too good, white mountain, yeo valley, zoi]
    main: yogurt
    sells: [Dairy, ice cream, soup]
  - brands: [australias own, califia, califia farms, earths own, elmhurst, malk, milklab, mooala, plenish, rude health,
      silk, so good, three trees]
    main: almond milk
    sells: [oat milk, soy milk, cashew milk, coconut milk drink, oat creamer, almond creamer, soy yogurt, almond yogurt,
      cold brew coffee]
  - brands: [alpro, bonsoy, edensoy, homesoy, nutrisoy, soyfresh, vitasoy, westsoy]
    main: soy milk
    sells: [oat milk, almond milk, cashew milk, hazelnut milk, coconut milk drink, soy yogurt, vegan cream, rice milk]
  - brands: [forager, kite hill]
    main: almond yogurt
    sells: [vegan cheese, almond milk]
  - brands: [cocobella, cocojune, coyo, raglan, so delicious]
    main: coconut yogurt
    sells: [vegan ice cream, coconut milk drink, vegan cheese]
  - brands: [miyokos, naturli]
    main: vegan butter
    sells: [vegan cheese]
  - brands: [follow your heart, sheese, tofutti, treeline]
    main: vegan cheese
    sells: [vegan mayonnaise, vegan butter]
  - brands: [beyond, beyond meat, dr praegers, impossible, morningstar, morningstar farms, msf, strong roots,
      vegie delights]
    main: veggie burgers
    sells: [Plant-based]
  - brands: [field roast, linda mc, linda mccartney, tofurky, yves]
    main: vegetarian sausages
    sells: [Plant-based]
  - brands: [daring, earth grown, fry family, gardein, meatless farm, moving mountains, omv, plant chef, plant kitchen,
      plant menu, plant pioneers, plantlife, sunfed, this isnt, vemondo, vivera, wicked kitchen]
    main: vegan chicken
    sells: [Plant-based]
  - brands: [cauldron, hodo, house foods, morinaga, nasoya, pulmuone, soyco, sunrise, unicurd, wildwood]
    main: tofu
    sells: [Plant-based, noodles]
  - brands: [lightlife]
    main: tempeh
    sells: [Plant-based]
  - brands: [barbaras, cascadian farm, catalina crunch, crownfield, general mills, goldenvale, harvest morn, kashi,
      kelloggs, malt o meal, millville, natures path, post, sanitarium, three wishes]
    main: cereal
    sells: [Breakfast cereal, cereal bars, oats, waffles, fruit snacks]
  - brands: [jordans, lizis]
    main: granola
    sells: [Breakfast cereal, cereal bars, oats]
  - brands: [flahavans, harraways, lowan, mccanns, mornflake, quaker, uncle tobys]
    main: oats
    sells: [Breakfast cereal, cereal bars, rice cakes, grits, cornmeal]
  - brands: [nairns]
    main: oatcakes
    sells: [Biscuits and crackers, oats]
  - brands: [kind]
    main: nut bar
    sells: [cereal bars, protein bars, granola]
  - brands: [aunt jemima, birch benders, hungry jack, kodiak, kodiak cakes, krusteaz, pearl milling]
    main: pancake mix
    sells: [waffles, pancakes, oats, cake mix, cereal bars, golden syrup]
  - brands: [betty crocker, dh, duncan hines, martha white, white wings]
    main: cake mix
    sells: [Baking, fruit snacks, instant mashed potato]
  - brands: [jiffy]
    main: cornbread mix
    sells: [cake mix, pancake mix]
  - brands: [pillsbury]
    main: biscuit dough
    sells: [Baking, cinnamon rolls, toaster pastries, pizza rolls, bread rolls]
  - brands: [allinson, be ro, doves farm, edmonds, five roses, gold medal, king arthur, marriages, mcdougalls, odlums,
      robin hood, white lily]
    main: flour
    sells: [Baking, oats, bread]
  - brands: [aashirvaad, golden temple, sujata]
    main: wholemeal flour
    sells: [Baking, Spices and seasonings, Grains and pulses]
  - brands: [arrowhead mills, bakers corner, bobs red mill, brm, mckenzies, whitworths]
    sells: [Baking, Grains and pulses, Nuts and dried fruit, Breakfast cereal]
  - brands: [dr oetker]
    sells: [Baking, pizza, Desserts]
  - brands: [billingtons, c and h, chelsea, csr, dixie crystals, domino, florida crystals, lantic, redpath, rogers,
      silver spoon, siucra, tate and lyle, zulka]
    main: sugar
    sells: [Baking]
  - brands: [hersheys, nestle]
    main: chocolate
    sells: [Chocolate and sweets, chocolate sauce, cocoa powder, hot chocolate, chocolate milk, milk powder,
      condensed milk, cream, coffee creamer, cookie dough, water, cereal, ice cream, yogurt]
  - brands: [bournville, cadbury, ghirardelli]
    main: chocolate
    sells: [Chocolate and sweets, cocoa powder, hot chocolate, Biscuits and crackers, cake, brownie mix]
  - brands: [chipits, guittard, toll house]
    main: chocolate chips
    sells: [cookie dough]
  - brands: [arnotts, belmont, bentons, bolands, britannia, christie, dare, foxs, gamesa, griffins, gullon, julies,
      keebler, leclerc, mcvities, nabisco, parle, pepperidge, pepperidge farm, sondey, sunfeast, tower gate]
    main: biscuits
    sells: [Biscuits and crackers, Bread, Cakes and pastries]
  - brands: [damora, jacobs, lance, savoritz]
    main: crackers
    sells: [Biscuits and crackers, cake mix]
  - brands: [abbotts, ace bakery, acme bread, albany, alvarado, arnold, aunt millies, bakerly, bakers life, bertinet,
      bimbo, boudin, braces, brennans, brioche pasquier, brownberry, canyon bakehouse, country harvest, country hearth,
      couplands, daves killer, deli kitchen, dempsters, ditaliano, fitzgeralds, flatout, francisco, franz, freihofers,
      freyas, gadoua, gails, gardenia, genius, grace baking, h w nevills, heiners, helgas, holsum, hovis, irish pride,
      jacksons, jasons, johnston mooney, josephs, kingsmill, kontos, la boulangere, la brea, lewis bakeries,
      loven fresh, maiers, massimo, mccambridge, mighty white, molenberg, natures harvest, natures own, nevills,
      old mill, oroweat, pan o gold, papa pita, rowan hill, rudis, san luis, sara lee, sasko, schar, semifreddis,
      st pierre, stafford, stonemill, sunblest, toufayan, udis, village bakery, village hearth, villaggio, vogels,
      warburtons, wheat montana, wonder]
    main: bread
    sells: [Bread, Cakes and pastries]
  - brands: [balconi, entenmanns, holly lane, marinela, mrs freshleys]
    main: cake
    sells: [Cakes and pastries, Biscuits and crackers]
  - brands: [thomas]
    main: english muffins
    sells: [Bread]
  - brands: [lenders, new york bakery]
    main: bagels
    sells: [Bread]
  - brands: [calidad, el milagro, farrahs, guerrero, la tortilla factory, mission, siete, tia rosa]
    main: tortillas
    sells: [Bread, tortilla chips]
  - brands: [casa mamita, oep, old el paso, ortega]
    main: taco kit
    sells: [Bread, Sauces and condiments, taco seasoning, refried beans, pickled jalapenos, tortilla chips]
  - brands: [chi chis, herdez, mateos, mrs renfros]
    main: salsa
    sells: [Sauces and condiments, guacamole, pickled jalapenos]
  - brands: [american beauty, balducci, bambino, baresa, barilla, bionaturae, buontempo, catelli, combino, creamette,
      cucina, de cecco, delallo, divella, dreamfields, garofalo, golden grain, guzzis, italpasta, jovial, la moderna,
      la molisana, lancia, light n fluffy, marshalls, muellers, no yolks, panzani, priano, reggano, remano, ronzoni,
      rummo, rustichella, san giorgio, san remo, skinner, zafarelli]
    main: pasta
    sells: [Pasta and noodles, pasta sauce, pesto]
  - brands: [buitoni, latina, latina fresh, olivieri, rana]
    main: ravioli
    sells: [Pasta and noodles, pasta sauce, pesto, white sauce, lasagne]
  - brands: [bertolli sauce, botticelli, carbone, classico, dolmio, emerils, five brothers, homepride, la san marzano,
      leggos, lidias, loyd grossman, michaels of brooklyn, paesana, prego, ragu, raguletto, raos, silver palate]
    main: pasta sauce
    sells: [Sauces and condiments, Pasta and noodles, tomato puree, passata, soup]
  - brands: [sacla]
    main: pesto
    sells: [Sauces and condiments]
  - brands: [bertolli, borges, california olive ranch, carapelli, carbonell, carlini, cobram, colavita, filippo berio,
      graza, lupi, pompeian, terra delyssa]
    main: olive oil
    sells: [oil, vinegar, pasta sauce, pesto, white sauce, margarine, olives]
  - brands: [bimoli, buruh, crisp n dry, dhara, fortune, mazola, saffola, saji, seri murni, solesta, vesawit, wesson]
    main: vegetable oil
    sells: [oil]
  - brands: [annalisa, ardmona, aylmer, bianco dinapoli, cento, cirio, contadina, dei fratelli, furmanos, hunts,
      muir glen, mutti, napolina, pastene, pomi, red gold, redpack, ro tel, sclafani, tuttorosso, unico, val verde]
    main: canned tomatoes
    sells: [Tins and jars, anchovies, tuna, Sauces and condiments, Pasta and noodles, oil]
  - brands: [del monte, golden circle, goulburn valley, libbys, spc, sweet harvest]
    main: canned fruit
    sells: [Tins and jars, Fruit, juice, green beans, peas, carrots, spinach, ketchup, pasta sauce]
  - brands: [bushs, van camps]
    main: baked beans
    sells: [beans, chickpeas, chilli beans, refried beans]
  - brands: [branston]
    main: baked beans
    sells: [sandwich pickle, chutney, mayonnaise]
  - brands: [bonduelle, dakotas pride, edgell, happy harvest, kuners, le sueur, s and w]
    sells: [Tins and jars, beetroot, asparagus, green beans, peas]
  - brands: [arctic gardens, birds eye, green giant, green isle, hanover, pictsweet, seasons choice, talleys]
    main: mixed vegetables
    sells: [Vegetables, Leafy greens, sweetcorn, Frozen food, Ready meals, beef burgers]
  - brands: [alexia, cavendish farms, grown in idaho, lamb weston, mccain, ore ida]
    main: oven chips
    sells: [Frozen food, pizza, mixed vegetables, peas, ready meal, mashed potato]
  - brands: [aunt bessies]
    main: yorkshire puddings
    sells: [Frozen food, mashed potato, Desserts, Vegetables, stuffing]
  - brands: [donegal catch, gortons, high liner, i and j, mrs pauls, seapak, van de kamps, youngs]
    main: breaded fish
    sells: [Fish and seafood, Frozen food, fishcakes, fish pie]
  - brands: [bumble bee, chicken of the sea, clover leaf, dongwon, genova, greenseas, john west, nixe, ocean rise,
      rio mare, safcol, safe catch, sealord, sirena, starkist, wild planet]
    main: tuna
    sells: [Fish and seafood, Frozen food]
  - brands: [beach cliff, brunswick, king oscar, ligo]
    main: sardines
    sells: [Fish and seafood]
  - brands: [ducktrap, huon, mowi, tassal]
    main: salmon
    sells: [Fish and seafood]
  - brands: [amick, ayamas, bell and evans, big als, bostocks, brinks, draper valley, exceldor, flamingo, foster farms,
      gold n plump, hazeldenes, heritage farm, inghams, janes, just bare, katies best, kirkwood, lilydale, maple lodge,
      miller amish, mountaire, moy park, mt barker, perdue, rangitikei, rosie, sadia, sanderson, sanderson farms, seara,
      springer mountain, steggles, tegel, tyson, waitoa, willow farm]
    main: chicken
    sells: [Poultry, Frozen food, cooked chicken, breaded chicken, chicken burgers, chicken kiev]
  - brands: [bernard matthews, butterball, honeysuckle white, jennie, jennie o, plainville, shady brook]
    main: turkey
    sells: [Poultry, cooked turkey, turkey bacon]
  - brands: [applegate, bar s, bh, boars head, brady family, brandt, busseto, carrolls, castle wood, castlemaine,
      citterio, creminelli, daniele, di lusso, dietz and watson, dulano, eckrich, espuna, fiorucci, fratelli beretta,
      freybe, fud, gallo salame, grimms, harvest meats, herta, hillshire, hillshire farm, houghton, huttons, krakus,
      kretschmar, lunch mate, mastro, mattessons, olli, om, oscar mayer, pillers, primo taglio, sahlen, sokolow,
      tarczynski, thumanns, verkerks, veroni, ziggys]
    main: deli meat
    sells: [Cooked and cured meat, sausages, Cheese, Poultry, Meat, hummus, chicken nuggets]
  - brands: [beehive, bertocchi, cumberland gap, don smallgoods, dorsogna, hellers, kentucky legend, primo]
    main: ham
    sells: [Cooked and cured meat, sausages, Meat, chicken sausages]
  - brands: [appleton farms, danepak, farmer john, farmland, finnebrogue, galtee, hatfield, hemplers, smithfield,
      sugardale]
    main: bacon
    sells: [Cooked and cured meat, sausages, Meat]
  - brands: [armour, greenfield, hormel, maple leaf, olymel, schneiders]
    sells: [Cooked and cured meat, sausages, Meat, Poultry, chilli con carne, luncheon meat, corned beef, stew,
      vienna sausages]
  - brands: [bob evans, clonakilty, conecuh, cookstown, debbie and andrews, denny, edwards of conwy, evergood, heck,
      isernios, jd, jimmy dean, johnsonville, jolly hog, kearns, kiolbassa, klements, mallons, marcangelo, neeses,
      odoms, olhausens, opas, parkview, porky whites, premio, purnells, richmond, saags, swaggertys, tennessee pride,
      usingers, zummos]
    main: sausages
    sells: [Cooked and cured meat, black pudding, chicken sausages, sandwich, vegetarian sausages, mashed potato]
  - brands: [aidells, al fresco, amylu]
    main: chicken sausages
    sells: [chicken meatballs, sausages]
  - brands: [balfours, big ben, dads pies, fray bentos, herbert adams, higgidy, irvines, mrs macs, national pies,
      pieminister, ponsonby pies, pork farms, pukka, vilis]
    main: meat pie
    sells: [pasty, sausage rolls, chicken pie, pork pie, vegetable pie, quiche]
  - brands: [ginsters]
    main: pasty
    sells: [sausage rolls, meat pie, sandwich, chicken bake]
  - brands: [amys, ashoka, bighams, charlie bighams, chef select, deep indian, inspired cuisine, kevins,
      kitchens of india, kungfood, mayflower, my muscle chef, tasty bite]
    main: ready meal
    sells: [Ready meals, soup, Frozen food]
  - brands: [annies, goodles]
    main: macaroni cheese
    sells: [Biscuits and crackers, fruit snacks, salad dressing, cereal, soup, cereal bars]
  - brands: [bibigo, itsu, mr chens, synear, wei chuan]
    main: dumplings
    sells: [Frozen food, Ready meals, Sauces and condiments, seaweed snacks, microwave rice, kimchi, noodles]
  - brands: [delimex, el monterey, jose ole]
    main: burritos
    sells: [Ready meals]
  - brands: [chefs cupboard, college inn, herb ox, kettle and fire, kitchen basics, knorr, massel, quixo, swanson,
      wylers]
    main: stock
    sells: [Stock and gravy, soup, savoury rice, pasta side, Sauces and condiments, seasoning]
  - brands: [pacific foods]
    main: soup
    sells: [Stock and gravy, oat milk, almond milk, hemp milk]
  - brands: [bisto, gravox, st hubert]
    main: gravy
    sells: [Stock and gravy, sauce, white sauce, ready meal]
  - brands: [maggi]
    main: instant noodles
    sells: [soup, Stock and gravy, Sauces and condiments, seasoning, gravy, instant mashed potato]
  - brands: [batchelors]
    main: instant noodles
    sells: [soup, savoury rice, pasta side, mushy peas, baked beans]
  - brands: [badia, club house, el guapo, frontier, hoyts, kania, lawrys, masterfoods, mccormick, morton and bassett,
      mrs rogers, schwartz, simply organic, slap ya mama, spice islands, stonemill essentials, tones]
    main: seasoning
    sells: [Spices and seasonings, Stock and gravy, vanilla extract, Sauces and condiments, food colouring]
  - brands: [aachi, adabi, babas, badshah, everest, mama sitas, mdh, rajah, sakthi, shan]
    main: seasoning
    sells: [Spices and seasonings, curry paste, ginger garlic paste]
  - brands: [east end, heera, ktc, laxmi, natco, sadaf, swad, tata sampann, trs, ziyad]
    sells: [Spices and seasonings, Grains and pulses, Baking, Nuts and dried fruit, Tins and jars,
      Sauces and condiments, Oils and vinegars]
  - brands: [colmans, frenchs, grey poupon, guldens, keens, maille, plochmans]
    main: mustard
    sells: [Sauces and condiments, crispy onions, seasoning]
  - brands: [mcdonnells, passage to india, pataks, sharwoods, spice tailor]
    main: curry sauce
    sells: [Sauces and condiments, Bread, noodles, prawn crackers]
  - brands: [amoy, blue dragon, kan tong, la choy, panda express, thai kitchen, valcom, vh]
    main: stir-fry sauce
    sells: [Sauces and condiments, Pasta and noodles, coconut milk, sesame oil, bamboo shoots, water chestnuts]
  - brands: [bachans, datu puti, golden mountain, haday, healthy boy, kikkoman, kimlan, pearl river, pearl river bridge,
      san j, sempio, silver swan, wan ja shan, yamasa]
    main: soy sauce
    sells: [Sauces and condiments, panko breadcrumbs, vinegar, sesame oil]
  - brands: [beksul, chung jung one, haechandle, koon chun, lee kum kee, lkk]
    sells: [Sauces and condiments, Oils and vinegars, Stock and gravy]
  - brands: [mae ploy, maesri]
    main: thai curry paste
    sells: [Sauces and condiments, coconut milk]
  - brands: [aroy d, chaokoh, kara]
    main: coconut milk
    sells: [coconut water, thai curry paste, Tins and jars]
  - brands: [marukan, mizkan, nakano]
    main: rice vinegar
    sells: [vinegar, Sauces and condiments]
  - brands: [bragg]
    main: cider vinegar
    sells: [vinegar, liquid aminos, coconut aminos, nutritional yeast]
  - brands: [briannas, girards, kens, kens steak house, litehouse, marzetti, olive garden, renees, tuscan garden,
      wish bone]
    main: salad dressing
    sells: [Sauces and condiments, dip, croutons]
  - brands: [best foods, blue plate, hellmanns, praise, primal kitchen, sir kensingtons]
    main: mayonnaise
    sells: [Sauces and condiments, avocado oil]
  - brands: [newmans own]
    sells: [Sauces and condiments, pizza, Biscuits and crackers, lemonade, coffee, popcorn]
  - brands: [all gold, kissan, rosella]
    main: ketchup
    sells: [Sauces and condiments, jam, fruit squash]
  - brands: [always fresh, delmaine, fragata, haywards, mezzetta, opies, sandhurst]
    sells: [Tins and jars, Sauces and condiments]
  - brands: [anathoth, beerenberg, bonne maman, crofters, e d smith, fruitfield, grandessa, hartleys, ixl, polaner,
      robertsons, smuckers, st dalfour, tiptree]
    main: jam
    sells: [Jams and spreads, dulce de leche]
  - brands: [welchs]
    main: grape juice
    sells: [juice, jam, fruit snacks]
  - brands: [motts, musselmans]
    main: apple sauce
    sells: [juice, fruit snacks, clamato]
  - brands: [ocean spray]
    main: cranberry juice
    sells: [juice, dried cranberries, cranberry sauce, cranberries]
  - brands: [adams, crazy richards, fix and fogg, justins, laura scudders, manilife, maranatha, mayvers, meridian,
      peter pan, pics, pip and nut, teddie, whole earth]
    main: peanut butter
    sells: [Jams and spreads]
  - brands: [alesto, fisher, graze, hamptons, kars, mauna loa, mother earth, natures garden, nobbys, orchard valley,
      planters, sahale, second nature, southern grove, tong garden, wonderful]
    main: nuts
    sells: [Nuts and dried fruit]
  - brands: [mariani, sunsweet]
    main: prunes
    sells: [Nuts and dried fruit, prune juice]
  - brands: [bens, bens original, botan, daawat, earthly grains, golden sun, india gate, kohinoor, kokuho, kokuho rose,
      laila, lundberg, mahatma, nishiki, riceland, royal umbrella, seeds of change, sunrice, tamanishiki, tastic,
      three ladies, tilda, uncle bens, veetee]
    main: rice
    sells: [Grains and pulses, savoury rice, fried rice]
  - brands: [near east, vigo, zatarains]
    main: savoury rice
    sells: [Grains and pulses, seasoning, jambalaya, smoked sausage]
  - brands: [ahmad, barrys, benner, bigelow, brooke bond, celestial, celestial seasonings, clipper tea, dilmah,
      diplomat, good earth, harney, heath and heather, higher living, knightsbridge, luzianne, lyons, numi, pukka herbs,
      red rose, sabah tea, society tea, stash, tapal, tazo, teapigs, ten ren, tetley, twinings, wagh bakri, yogi]
    main: tea
    sells: [Tea and coffee, iced tea]
  - brands: [ah huat, alcafe, barissimo, bellarom, bewleys, black rifle, cafe ole, campos, costa, death wish,
      don francisco, donut shop, dunkin, folgers, green mountain, indocafe, intelligentsia, lavazza, lazzio,
      maxwell house, mccafe, old town, peets, sbux, starbucks, stumptown, tim hortons, trung nguyen]
    main: coffee
    sells: [Tea and coffee, iced coffee, coffee creamer]
  - brands: [douwe egberts, international roast, kenco, moccona, nescafe]
    main: instant coffee
    sells: [Tea and coffee, iced coffee]
  - brands: [arano, berri, boing, cappy, charlies, citrus tree, del valle, don simon, evolution fresh, frooti, fruice,
      homegrown, indian river, lakewood, langers, liqui fruit, maaza, malee, martinellis, mccoy, mildura, natalies,
      natures nectar, naturis, pom wonderful, pressed juicery, rougemont, simply squeezed, sqeez, squeez, tipco,
      tymbark, uncle matts]
    main: juice
    sells: [lemonade, smoothie]
  - brands: [balaji, barcel, calbee, clancys, frito lay, herrs, oishi, old dutch, sabritas, snackrite, snaktastic,
      sprinters, utz]
    main: crisps
    sells: [Snacks, Nuts and dried fruit]
  - brands: [bulla]
    main: ice cream
    sells: [Desserts, cream, sour cream, cottage cheese]
  - brands: [alden, arun, blue marble, braums, brighams, coolhaus, deep south, duck island, enlightened, friendlys,
      gelatelli, giannis, giffords, golden north, graeters, havmor, humphry slocombe, kellys, kwality, lochmead,
      mcconnells, mitchells, monarc, nestle parlour, parlour, peters, rush munro, salt and straw, selecta, streets,
      sundae shoppe, walls]
    main: ice cream
    sells: [Desserts]
  - brands: [ambrosia]
    main: custard
    sells: [rice pudding, Desserts, custard powder]
  - brands: [burnbrae, farmer brown, goldhen, gray ridge, handsome brook, pace farm, pete and gerrys, sauders, st ewe,
      sunny queen, vital farms, wilcox]
    main: eggs
    sells: [egg whites, butter]
  - brands: [bright farms, earthbound, earthbound farm, florette, fresh express, gotham greens, leaderbrand,
      little leaf, little salad bar, organicgirl, taylor farms]
    main: salad
    sells: [Leafy greens, salad kit, caesar salad, Vegetables, coleslaw mix]
  - brands: [driscolls, keelings, naturipe, well pict]
    main: berries
    sells: [Fruit]
  - brands: [dole]
    sells: [Fruit, Vegetables, Leafy greens, juice, canned fruit, canned pineapple, canned peaches, fruit cocktail,
      salad kit]
  - brands: [mucci, naturesweet, sunset, village farms]
    main: tomatoes
    sells: [Vegetables]
  - brands: [wholly, yucatan]
    main: guacamole
    sells: [avocado, salsa]
  - brands: [black swan, cedars, fontaine sante, ithaca, lisas, obela, park street, yumis]
    main: hummus
    sells: [Dips and deli, salsa]
  - brands: [chongga, cleveland kitchen, jongga, wildbrine]
    main: kimchi
    sells: [sauerkraut, pickles]
  - brands: [atkins, elevation, glucerna, myprotein, optimum nutrition, orgain, owyn, pediasure, premier, quest, rokeby,
      sustagen, ufit]
    main: protein shake
    sells: [protein bars, protein powder]
  - brands: [dunns river, el pato, embasa, goya, grace, iberia, la costena, la fe, la morena, la preferida]
    sells: [Tins and jars, Sauces and condiments, Spices and seasonings, Grains and pulses, juice,
      Biscuits and crackers, oil, fried plantains]
  - brands: [oasis]
    main: soft drink
    sells: [juice]
  - brands: [kadoya]
    main: sesame oil
    sells: [chilli oil]
  - brands: [yeos]
    main: soy milk
    sells: [Soft drinks, Tins and jars, Sauces and condiments]
  - brands: [barkers]
    main: fruit squash
    sells: [jam, chutney, Sauces and condiments]
  - brands: [greggs]
    sells: [Spices and seasonings, Tea and coffee, pudding, jelly, pasty, sausage rolls, chicken bake]
  - brands: [glory foods, koo, margaret holmes]
    sells: [Tins and jars, spring greens, okra]
  - brands: [ramly]
    main: chicken burgers
    sells: [beef burgers, chicken nuggets, hot dogs]
  - brands: [freedom oil, gold winner, sunpure]
    main: sunflower oil
    sells: [oil]
  - brands: [rosarita]
    main: refried beans
    sells: [salsa, enchilada sauce]
  - brands: [las palmas]
    main: enchilada sauce
    sells: [Sauces and condiments, Tins and jars]
  - brands: [crespo, early california, lindsay]
    main: olives
    sells: [Tins and jars]
  - brands: [alpen, carmans, dorset]
    main: muesli
    sells: [Breakfast cereal, oats, cereal bars]
  - brands: [sunbeam]
    main: sultanas
    sells: [Nuts and dried fruit, Bread]
  - brands: [lipton]
    main: tea
    sells: [Tea and coffee, iced tea, soup, pasta side]
  - brands: [erin]
    main: soup
    sells: [Stock and gravy, sauce, savoury rice]
  - brands: [truly]
    main: hard seltzer
    sells: [vodka]
  - brands: [david seeds, spitz]
    main: sunflower seeds
    sells: [pumpkin seeds]
  - brands: [nesquik]
    main: chocolate milk
    sells: [hot chocolate, milkshake, cereal]
  - brands: [bull dog]
    main: tonkatsu sauce
    sells: [Sauces and condiments]
  - brands: [al wadi, belazu, cooks and co, cortas, hengstenberg, kuhne, mackays, marco polo, mr organic, odysea,
      pudliszki, stokes, sultan, tamek, tracklements, winiary, zergut]
    sells: [Sauces and condiments, Tins and jars]
  - brands: [cinderella, lucky, shamrock, sun valley, tasti]
    sells: [Nuts and dried fruit, Baking]
  - brands: [bassetts, maynards, pascall]
    main: sweets
    sells: [Chocolate and sweets]
  - brands: [crisco]
    main: shortening
    sells: [oil]
  - brands: [fountain]
    main: sauce
    sells: [Sauces and condiments]
  - brands: [bickfords]
    main: fruit squash
    sells: [juice, soft drink]
  - brands: [ribena, vimto]
    main: soft drink
    sells: [fruit squash, juice]
  - brands: [kp]
    main: peanuts
    sells: [Nuts and dried fruit]
  - brands: [birds]
    main: custard powder
    sells: [custard, trifle]
  - brands: [options]
    main: hot chocolate
  - brands: [blue diamond]
    main: almonds
    sells: [Nuts and dried fruit, almond milk, crackers]
  - brands: [anchor, challenge, countryside creamery, finlandia, gay lea, kellers, kerrygold, land o lakes, lewis road,
      lol, nordpak, westgold]
    main: butter
    sells: [Cheese, Dairy, eggs]
  - brands: [trident]
    main: chewing gum
    sells: [Sauces and condiments, Pasta and noodles, coconut milk, soup]
  - brands: [allens]
    main: sweets
    sells: [Chocolate and sweets, juice, vinegar]
  - brands: [marigold]
    main: milk
    sells: [Dairy, juice, jelly, stock]
  - brands: [hup seng]
    main: crackers
    sells: [Biscuits and crackers]
  - brands: [biscoff, lotus biscoff]
    main: biscuits
    sells: [Biscuits and crackers, biscuit spread, ice cream]
  - brands: [simple mills]
    main: almond flour crackers
    sells: [Biscuits and crackers, cake mix]
  - brands: [cottees]
    main: fruit squash
    sells: [jam, chocolate sauce, strawberry syrup, pudding, jelly]
  - brands: [buddig, carl buddig]
    main: deli meat
    sells: [Cooked and cured meat, sausages]
