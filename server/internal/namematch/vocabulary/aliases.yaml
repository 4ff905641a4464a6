# Brands and shop terms that identify one food, even beside a flavour: "Fanta orange" is a soft drink.
aliases:
  cake: [angel slices, barny, battenberg, choco pie, colin caterpillar, colin the caterpillar, cosmic brownies,
    ding dongs, drakes, french fancies, ho hos, honey buns, hostess, jos louis, little debbie, moon pie, mr kipling,
    tastykake, twinkies, vachon, zebra cakes]
  doughnut: [donettes, krispy kreme, timbits, yum yums]
  chocolate biscuit: [breakaway, cadbury fingers, choco leibniz, penguin, tim tam, viscount]
  cracker: [arnotts shapes, back to nature, blue diamond thins, breton, carrs, cheds, cheese nips, chicken in a biskit,
    club crackers, cornish wafers, crackerbread, crispers, crunchmaster, good thins, hovis crackers,
    huntley and palmers, in a biskit, jacobs, jatz, keebler club, la panzanella, lesley stowe, marys gone, meal mates,
    miltons, nut thins, peters yard, premium plus, raincoast crisps, ritz, salada, savoritz, savoy crackers, shapes bbq,
    shapes chicken, shapes pizza, sky flakes, snack crackers, snax, stoned wheat, toasteds, toppables, town house,
    triscuit, tuc, twiglets, vegetable thins, vinta, vita weat, wheat thins, wheatables, zesta]
  cocktail sausage: [lil smokies]
  sauce: [manwich, meal base, recipe base, sloppy joe sauce]
  bombay mix: [bhujia, haldirams, murukku, namkeen, sev]
  soup: [bisque, campbells, chunky soup, covent garden, cully and sully, gumbo, habitant, yorkshire provender]
  soft drink: [a and w, appletiser, aranciata, barqs, big k, bundaberg, cherryade, cidona, club lemon, club orange,
    crush orange, crush soda, dandelion and burdock, diet dew, dr pepper, fanta, faygo, fresca, fruitopia, irn bru,
    jarritos, kickapoo, kirks, l and p, lemon and paeroa, lilt, limonata, mello yello, mirinda, mountain dew, mtn dew,
    mug root beer, oasis, olipop, orangina, pasito, poppi, ramune, ribena, rio tropical, sanpellegrino limonata, sarsi,
    seven up, shasta, shloer, sierra mist, solo lemon, sprite, squirt, starry, sun drop, sunkist soda, tango, tizer,
    twist up, vimto, zevia]
  grape tomato: [cherubs]
  mycoprotein: [quorn, quorn chicken, quorn chicken nuggets, quorn chicken pieces, quorn mince, quorn nuggets,
    quorn pieces]
  vegetarian sausage: [field roast, linda mccartney sausages, quorn sausages, soy chorizo, soyrizo]
  bread: [abbotts, alpine bread, arnold, artesano, batard, bimbo, brennans, brownberry, burgen, burgen soy, cob loaf,
    cobs bread, country harvest, country loaf, danish white, daves killer, dempsters, ditaliano, dkb, enriched bread,
    ezekiel, freyas, gardenia, helgas, high fibre white, home pride bread, honey wheat, hovis, hovis granary, irwins,
    jacksons, johnston mooney, kingsmill, lawsons, levain, massimo, mighty soft, molenberg, mrs bairds,
    multigrain sandwich, multigrain toast, natures fresh, natures harvest, natures own, nine grain, old mill, oroweat,
    pain de campagne, pain rustique, pan blanco, pane di casa, pat the baker, ploughmans bakery, roberts bakery,
    sandwich white, schar, schmidt, silver hills, sliced pan, soft wholemeal, stonemill, stroehmann, sunbeam, sunblest,
    sunshine bread, super soft, tip top the one, tiptop, toast bread, toast white, twelve grain, vienna, villaggio,
    vogels, warbs, warburtons, wheat sandwich, white enriched, white sandwich, white toast, wholemeal sandwich,
    wholemeal toast, wonder, wonder bread, wonder white]
  smoked sausage: [cabanossi, kransky]
  ravioli: [agnolotti, cappelletti, girasoli]
  cereal: [all bran, apple jacks, cap n crunch, capn crunch, cheerios, chex, choco hoops, choco snaps, cinnamon toast,
    cinnamon toast crunch, cocoa krispies, cookie crisp, corn chex, corn pops, crispix, crispy oats, crispy rice,
    curiously cinnamon, froot loops, frosted flakes, frosted wheats, fruit and fibre, fruit loops, fruit n fibre,
    fruity pebbles, golden grahams, grape nuts, great grains, harvest morn, honey bunches, honey bunches of oats,
    honey comb, honey hoops, honey nut loops, honey oats, honey smacks, honeycomb cereal, just right, kashi, kix,
    koko krunch, krave, life cereal, light n tasty, lucky charms, magic spoon, malt o meal, malt wheats, malties,
    milo cereal, mini wheats, multigrain hoops, nesquik cereal, nutri grain cereal, nutrigrain, oat squares, oatibix,
    oatmeal crisp, raisin nut bran, reeses puffs, rice chex, rice snaps, shreddies, special k, sugar puffs,
    sultana bran, sustain, toasted oats, total cereal, trix, vector, weetos, wheat bisks, wheat shreds, wheaties]
  roast potato: [roasties]
  crisp: [bluebird, calbee, cape cod, chips, chipsticks, copper kettle, dirty chips, discos, doritos stax, eta,
    frazzles, golden flake, golden wonder, grain waves, heartland chips, herrs, hippeas, hula hoops, hunky dorys,
    jack n jill, keoghs, kettle brand, kettle cooked, kettle foods, kettle sea salt, lays, mccoys, miss vickies,
    mister potato, monster munch, nik naks, old dutch, pom bear, popchips, popcorners, pringles, proper crisps, quavers,
    red rock deli, ridge cut, ringos, ripple chips, ripples, roysters, ruffles, scampi fries, seabrook, sensations,
    simba, skips, smiths, snackrite, snacktastic, snaktastic, space raiders, squares crisps, sun chips, sunbites, tayto,
    terra chips, thins chips, tims cascade, tyrrells, utz, walkers, walkers prawn cocktail, wheat crunchies, wise chips,
    wotsits, zapps]
  chocolate egg: [kinder joy, kinder surprise]
  cooked chicken: [chicken roll, deli chicken breast, fridge raiders]
  chicken leg: [leg quarters]
  almond milk: [almond breeze, alpro almond, silk almond, so good almond]
  soy milk: [alpro soya, silk soy, so good soy, vitasoy]
  peanut chocolate bar: [baby ruth, m and m peanut, mr goodbar, oh henry, payday, picnic bar, reeses peanut butter,
    reeses pieces, starbar, take five, wunderbar]
  green bean: [beans round, round beans]
  cooking spray: [canola spray, frylight, pam original, pam spray]
  pasty: [cheese and onion roll, cheese and onion slice, steak slice]
  sandwich: [all day breakfast, cheese and pickle, cheese ploughmans, cheese sub, chicken and stuffing, chicken sub,
    egg and cress, ham and cheese, ham and mustard, ham sub, jimmy dean biscuit, ploughmans, prawn mayo,
    salmon and cucumber, sausage biscuit, triple sandwich, tuna and cucumber, uncrustables, wedge sandwich]
  pasta: [catelli, creamette, latina fresh, muellers, pasta n sauce, pasta sides, sidekicks, vetta]
  orange juice: [simply orange]
  chocolate: [aero, after eight, barkthins, boost bar, boost duo, bounty, bournville, brookside, cadbury,
    cadbury buttons, caramello, caramilk, cdm, cherry ripe, choceur, chocolate orange, chokito, chomp, chunky bar,
    coffee crisp, crunch bar, crunchie, curly wurly, daim, dairy box, dairyfine, dove chocolate, dove promises,
    endangered species, fin carre, flake bar, freddo, freddos, frys turkish, galaxy, ghirardelli, godiva,
    green and blacks, guylian, hershey kisses, hersheys bar, hu kitchen, kinder, lindor, lindt, lion bar, m and m,
    m and ms, m ms, maltesers, matchmakers, milk duds, milka, milkybar, mini eggs, minstrels, moser roth, munchies,
    nestle crunch, old gold, perky nana, pinky bar, raisinets, revels, ripple bar, ritter sport, rolo, rolos,
    russell stover, skor, smarties, terrys, three musketeers, timeout, toffee crisp, tonys, twirl, violet crumble,
    white buttons, whittakers, whoppers, wispa, wispa gold, york patties, yorkie, zero bar]
  mandarin: [afourer, cuties, easy peel, halos, murcott, nadorcott, ponkan, soft citrus, tango mandarins, wogan]
  whole chicken: [whole bird]
  garlic bread: [dough balls, garlic dough balls, garlic knots, texas toast]
  biscuit: [afghans, anzac, arnotts, bahlsen, belvita biscuits, bentons, biscoff, blue riband, bn biscuits, borders,
    bourbons, cameo creme, chessmen, chit chat, chocolate fingers, club biscuits, cookie time, crawfords, dads cookies,
    dare cookies, famous amos, foxs, fudge stripes, galletas, garibaldi, ginger crinkles, gold bars, griffins,
    hello panda, hob nobs, hobnobs, hup seng, iced vovo, jam creams, jam mallows, jam sandwich creams, jammie dodgers,
    joe joes, keebler sandies, khong guan, kimberley, leibniz, loacker, lorna doone, lotus biscoff, mallowpuffs,
    malted milks, maryland, mcvities, mikado, milano, milk arrowroot, mint slice, monte carlo, munchys, nice biscuits,
    nice creams, nilla, oaties, oatmeal creme, oatmeal pie, parle g, party rings, peek freans, petit beurre, pocky,
    rocky bars, rusks, scotch finger, sondey, squiggles, super wine, tates, teddy grahams, tiny teddy, toffee pops,
    tower gate, vanilla wafers, vanilla wine, viennese, voortman, wagon wheels, yan yan]
  graham cracker: [grahams, honey maid]
  iced coffee: [barista bros, caffe latte, dare iced, frappuccino, ice break]
  margarine: [becel, benecol, bertolli spread, blue bonnet, clover spread, country crock, dairygold, earth balance,
    flora, i cant believe its not butter, icbinb, imperial spread, logicol, low low spread, meadow lea, nuttelex,
    olivani, olivio, parkay, planta, proactiv, smart balance, stork, utterly butterly, vitalite]
  chilli con carne: [hormel chili]
  coffee creamer: [coffee mate, int delight, international delight, intl delight, natural bliss, nutpods]
  milk: [a milk, anchor blue, avonmore, beatrice, blue milk, blue top, calci trim, calci yum, cravendale, dairy pure,
    dutch lady, fairlife, farmhouse milk, full cream, green top, half gallon milk, lactaid, lactantia, lait, leche,
    magnolia milk, marigold hl, milk pints, natrel, natrel fine, prairie farms, purfiltre, red top, sealtest,
    shamrock farms, skimmed pints, smarter white, susu, trumoo, whole pints]
  cheese: [armstrong, babybel light, beechers, bega, belgioioso, black diamond, boursault, cabot, cambozola, castello,
    chavrie, cheer tasty, cheestix, chesdale, cornish cruncher, cracker barrel, crystal farms, dunkers, frigo, fromage,
    jarlsberg slices, kerrygold dubliner, leerdammer, mersey valley, polly o, port salut, queso, saint agur, saputo,
    sargento, sartori, tickler, tre stelle, velveeta, whitestone]
  chicken: [ayam bersih, ayam segar, chicken frames, daging ayam, pollo, poulet]
  beef: [boeuf, carne de res, daging lembu]
  pork: [cerdo, porc, puerco]
  ham: [billy bear, champagne ham, crumbed ham, ham wafer, jambon, virginia ham, wafer ham]
  egg: [blacktail, burford brown, clarence court, eb eggs, egglands, egglands best, happy egg, huevos, nellies eggs,
    oeufs, telur]
  butter: [anchor spreadable, beurre, challenge butter, connacht gold, country life, kerrygold, lewis road, lurpak,
    mantequilla, norpak, plugra, western star, westgold]
  apple: [ambrosia apples, bramleys, cosmic crisp, cripps pink, empire apples, envy apples, epal, honey crisp, jonagold,
    kanzi, macintosh, manzana, opal apples, pacific rose, pomme, spartan, sweetango]
  potato: [agria, baby reds, creamer potatoes, kentang, kerrs pink, kestrel, marabel, nadine, papas, patate,
    pomme de terre, sebago, vivaldi, yukon gold]
  strawberry: [fraise, fresa]
  onion: [bawang, bawang besar, cebolla, oignon, vidalia, walla walla]
  carrot: [carotte, lobak merah, zanahoria]
  mushroom: [baby bella, cendawan, champignon, cremini, crimini]
  lettuce: [laitue, lechuga]
  cucumber: [concombre, pepino, timun]
  avocado: [aguacate, avocat]
  lime: [calamansi, limau, limon]
  plantain: [platano]
  rice: [arroz, beras, riz]
  bean: [frijoles]
  sugar: [azucar, gula, gula pasir, sucre]
  salmon: [saumon]
  sweet potato: [camote, s potato]
  pineapple: [ananas, nanas, pina]
  semi-skimmed milk: [s skim, s skim milk, s skimmed milk, semi milk, semi skim, ss milk]
  oven chip: [chunky chips, crinkle cut chips, crinkle fries, home chips, homestyle chips, mccain chips,
    steak cut chips, straight cut chips]
  baked bean: [beans tomato sauce, beanz, heinz beans]
  mint sweet: [altoids, eclipse, extra strong mints, fishermans friend, ice breakers, mentos, mint humbugs,
    mint imperials, mints, murray mints, polo mints, polos, smint, softmints, tic tac, trebor]
  yogurt: [activia, astro, biopot, brooklea yogurt, brown cow, chobani, crunch corner, dairy farmers thick, danette,
    dannon, danonino, de winkel, easiyo, ellenos, farmers union, fresh n fruity, frubes, fruit corner, fruit on bottom,
    fruit on the bottom, gippsland, glenisk, go gurt, gogurt, icelandic provisions, iogo, jalna, lancashire farm,
    liberte, liberte greek, light and fit, little yeos, longley farm, m light, meadow fresh yoghurt, muller,
    muller corner, muller light, mullerlight, nancys, noosa, oikos, onken, petit miam, rachels, siggis, ski, stonyfield,
    suckies, symbio, tamar valley, the collective, two good, vaalia, wallaby, yobaby, yocrunch, yop, yoplait,
    yoplait whips, yopro]
  canned peach: [peaches in juice, peaches in syrup]
  canned pineapple: [pineapple in juice, pineapple in syrup]
  canned pear: [pears in juice, pears in syrup]
  hot dog bun: [hd buns]
  swiss cheese: [baby swiss, sliced swiss, swiss sliced]
  cola: [coca cola, coke, coke classic, coke zero, diet coke, pepsi, pepsi cola, pepsi max, rc cola]
  ginger ale: [canada dry]
  energy drink: [alani nu, bang energy, c four, celsius, full throttle, ghost energy, lucozade, monster energy,
    monster ultra, mother energy, nos energy, prime energy, red bull, relentless, rockstar, v blue, v energy, v green]
  sports drink: [body armor, electrolit, gatorade, lucozade sport, maximus, pocari sweat, powerade, prime hydration,
    propel]
  sparkling water: [belle vie, bubly, clearly canadian, gerolsteiner, la croix, lightly sparkling, liquid death,
    montellier, pellegrino, perrier, perrier water, polar seltzer, san pellegrino, soda stream, sparkling ice,
    sparkling spring, spindrift, topo chico, waterloo]
  water: [alkaline water, aquafina, arrowhead, ashbeck, ballygowan, buxton, cool ridge, core hydration, crystal geyser,
    dasani, deer park, distilled water, eska, essentia, evamor, evian, fiji water, harrogate, highland spring,
    ice mountain, ice river, kiwi blue, lifewtr, mount franklin, nestle pure life, niagara, ozarka, poland spring,
    pump water, pure life, purifd, riverrock, saskia, smartwater, spritzer, strathmore, volvic, voss, zephyrhills]
  tonic water: [fever tree]
  coconut water: [vita coco]
  fruit squash: [cottees, double strength, miwadi, nas squash, orange nas, quadruple strength, robinsons, squash nas]
  drink mix: [country time, crystal light, kool aid, liquid iv, tang powder]
  iced tea: [arizona, brisk, fuze, gold peak, lipton ice, nestea, oi ocha, peace tea, pure leaf, snapple,
    vita lemon tea, yerba mate]
  juice: [allens juice, apple and eve, capri sun, cawston, ceres, copella, cran apple, cran grape, daily juice,
    del monte juice, five alive, floridas natural, fresh up, fruit shoot, hawaiian punch, hi c, honest kids,
    juicy juice, jumex, just juice, keri, kerns, minute maid, mogu mogu, nudie, ocean spray cocktail, old orchard,
    peel fresh, rubicon, suja, sunny d, sunny delight, sunrype, tampico, tree top, tropicana]
  smoothie: [bolthouse, innocent, naked juice]
  coffee: [arabica, breakfast blend, cafe bustelo, cafe direct, caribou, carte noire, chock full, colombian,
    community coffee, dark roast, dunkin, eight oclock, flat white, folgers, french roast, gevalia, house blend, illy,
    kicking horse, lavazza, maxwell house, mccafe, medium roast, melitta, nabob, peets, pike place, robert harris,
    robert timms, seattles best, starbucks, tasters choice, taylors, tim hortons, van houtte, vittoria, yuban]
  instant coffee: [azera, douwe egberts, gold blend, kenco, moccona, nescafe]
  coffee pod: [dolce gusto, keurig, nespresso, tassimo]
  tea: [assam, barrys, bell tea, bigelow, boh, bushells, celestial seasonings, chanui, clipper, darjeeling, dilmah,
    harney, lipton, lyons tea, madura, nerada, pg, pg pyramid, pg tips, pukka tea, red label, red rose, stash, tazo,
    tbags, tea bag, teapigs, tetley, traditional medicinals, twining, twinings, typhoo, yogi tea, yorkshire gold,
    yorkshire tea]
  hot chocolate: [nesquik, swiss miss]
  malted milk drink: [horlicks, milo, ovaltine]
  protein shake: [core power, ensure, huel, muscle milk, premier protein, slimfast, up and go]
  beer: [amstel, anchor beer, asahi, becks, birra, blue moon, brewdog, bud light, budweiser, busch, camden hells,
    carling, carlsberg, carlton, castle lager, coopers, coors, corona, corona extra, cruzcampo, deschutes, desperados,
    doom bar, dos equis, estrella, export gold, fosters, furphy, great northern lager, grolsch, heineken, hobgoblin,
    hop house, keystone, kokanee, kronenbourg, labatt, lagunitas, lion red, london pride, madri, michelob, miller lite,
    modelo, molson, monteiths, moosehead, moretti, natural light, new belgium, old speckled hen, pabst, pacifico,
    peroni, sam adams, san miguel, sapporo, shiner, sierra nevada, sleeman, smithwicks, speights, steinlager, stella,
    stella artois, tecate, tennents, tiger beer, tooheys, tsingtao, tuborg, victoria bitter, voodoo ranger, xxxx gold,
    yuengling]
  stout: [guinness]
  cider: [angry orchard, aspall, bulmers, inchs, kopparberg, magners, old mout, orchard thieves, rekorderlig, somersby,
    strongbow, thatchers, westons]
  hard seltzer: [high noon, mikes hard, smirnoff ice, twisted tea, white claw, wkd]
  wine: [apothic, barefoot, beringer, black box, blossom hill, bogle, bota box, brancott, campo viejo, casillero,
    charles shaw, cupcake vineyards, dark horse, echo falls, franzia, gallo, hardys, isla negra, jacobs creek,
    josh cellars, kendall jackson, kim crawford, kumala, la marca, lindemans, mcguigan, meiomi, mondavi, montana wine,
    mud house, oyster bay, penfolds, stoneleigh, sutter home, trivento, villa maria, wither hills, wolf blass,
    woodbridge, yellow tail, yellowtail]
  white wine: [albarino, chablis, gavi, gewurztraminer, picpoul, sancerre, sauv blanc, sav blanc, semillon, soave,
    viognier]
  red wine: [beaujolais, bordeaux, cab sauv, cab sav, carmenere, cotes du rhone, garnacha, grenache, montepulciano,
    pinotage, primitivo, sangiovese, syrah, valpolicella]
  vodka: [absolut, grey goose, smirnoff, titos]
  gin: [bombay sapphire, gordons, hendricks, tanqueray]
  rum: [bacardi, captain morgan, malibu]
  whisky: [bells whisky, crown royal, famous grouse, fireball, glenfiddich, jack daniels, jameson, jim beam,
    johnnie walker, makers mark]
  liqueur: [aperol, campari, cointreau, grand marnier, kahlua, pimms]
  cream liqueur: [baileys]
  skimmed milk: [skim, skimmed]
  milkshake: [frijj, shake, yazoo]
  oat milk: [alpro oat, minor figures, oat barista, oatly, planet oat, silk oat]
  half and half: [h and h, half half, hlf hlf, hnh]
  cream: [elmlea]
  whipped cream: [cool whip, reddi wip]
  greek yogurt: [fage]
  yogurt drink: [actimel, benecol drink, danactive, danimals, vitagen, yakult]
  fromage frais: [munch bunch, petits filous]
  rice pudding: [muller rice]
  cheddar: [applewood cheese, balderson, cathedral city, charleville, davidstow, dubliner, kilmeaden, old cheddar,
    pilgrims choice, seriously strong, wyke farms]
  processed cheese: [kraft singles]
  string cheese: [babybel, cheese heads, cheestrings, stringers]
  cheese spread: [cheez whiz, dairylea, laughing cow, primula]
  cream cheese: [boursin, philadelphia, philly]
  vegan cheese: [daiya, violife]
  bread roll: [bread cakes, ficelle, kings hawaiian, morning rolls, pandesal, petit pain, potato rolls, slider buns,
    stottie, teleras]
  wheat biscuit: [weet bix, weetabix]
  cornflake: [frosties]
  puffed rice: [rice bubbles, rice krispies]
  chocolate cereal: [coco pops, cocoa pebbles, cocoa puffs]
  honey nut cereal: [crunchy nut, honey nut cheerios]
  muesli: [alpen, dorset cereals]
  oat: [cream of wheat, flahavans, oat so simple, oats so simple, quaker, ready brek, scotts porage]
  toaster pastry: [pop tarts]
  cereal bar: [bear paws, belvita, belvita bars, brunch bar, carmans, cheerios bars, chewy bars, chewy dipps,
    choc chip bar, fiber one, fibre one, go ahead, honey bar, kashi bar, lcms, made good, nature valley, nutri grain,
    nutrigrain bars, one square meal, rice krispies squares, rice krispies treats, special k bars, sunbelt, tracker,
    yogurt bar, zbar]
  protein bar: [atkins bar, barebells, built bar, clif, clif bar, fulfil, gomacro, grenade, luna bar, musashi, one bar,
    perfect bar, power bar, pure protein, quest bar, rxbar, think bar, trek bar]
  nut bar: [eat natural, kind bar, larabar, nakd, nice and natural]
  cream biscuit: [oreo]
  chocolate chip cookie: [chips ahoy]
  cheese cracker: [cheez it, goldfish, mini cheddars]
  crispbread: [cruskits, ryvita, wasa]
  rice cake: [snack a jacks]
  tortilla chip: [doritos, fritos, juanitas, late july, on the border, paqui, santitas, takis, tostitos,
    tostitos scoops]
  cheese puff: [burger rings, cheetos, cheez doodles, cheezels, cheezies, funyuns, pirates booty, rashuns, super ring,
    twisties]
  popcorn: [act ii, angies, boom chicka pop, butterkist, cobs popcorn, cracker jack, lesser evil, orville,
    orville redenbacher, pop secret, propercorn, skinny pop, smartfood]
  beef jerky: [jack links, peperami, slim jim]
  nut: [planters]
  milk chocolate: [dairy milk]
  peanut chocolate: [butterfinger, peanut m and ms, reeses cups, snickers]
  nut chocolate: [almond joy, almond roca, ferrero, ferrero rocher, fruit and nut bar, kinder bueno, raffaello,
    toblerone, toffifee, topic bar, turtles, walnut whip, whole nut chocolate, wholenut]
  wafer chocolate: [kit kat, tunnocks, twix]
  caramel chocolate: [double decker, mars bar, milky way]
  assorted chocolate: [celebrations, heroes, milk tray, quality street, thorntons]
  sweet: [airheads, allens, bassetts, black jacks, bonbons, candy canes, candy corn, candy shoppe, chewits, chupa chups,
    cola bottles, dolly mixtures, dots candy, drumstick lollies, dum dums, eclairs sweets, fantales, flumps,
    fruit chews, fruit gums, fruit tella, fruitella, good and plenty, hi chew, hot tamales, humbugs, jelly belly,
    jelly tots, jet planes, jolly rancher, killer python, laffy taffy, lemonheads, life savers, love hearts, maoam,
    midget gems, mike and ike, minties, natural confectionery, nerds, nerds clusters, party mix lollies, pascall, peeps,
    pez, randoms, refreshers, ring pop, rjs, sherbet lemons, skittles, snakes alive, sour worms, squashies, starburst,
    sugar babies, sweetarts, swizzels, tangy worms, tootsie, werthers, white rabbit, york fruits]
  gummy sweet: [albanese, black forest gummy, goldbears, gummy worms, haribo, maynards, percy pig, rowntrees,
    sour patch, starmix, supermix, swedish fish, tangfastics, trolli]
  liquorice: [red vines, twizzlers]
  chewing gum: [airwaves, big red gum, dentyne, doublemint, excel gum, extra gum, extra ice, extra peppermint,
    extra spearmint, extra white, five gum, hubba, hubba bubba, juicy fruit, orbit, pur gum, stride gum, trident,
    wrigleys]
  ice cream: [baskin robbins, ben and jerry, ben and jerrys, ben jerrys, blue bell, blue bunny, breyers, bulla creamy,
    carte dor, chapmans, coaticook, connoisseur, cookies and cream, cornish dairy, creamy creations, crunch cone,
    dreyers, edys, gelatelli, giannis, haagen, haagen dazs, halo top, hb hazelbrook, hokey pokey, jenis, judes, kapiti,
    kawartha, kellys cornish, mackies, mayfield, mint choc chip, moose tracks, much moore, neapolitan, peters,
    raspberry ripple, rocky road, rum and raisin, soft scoop, streets, talenti, tillamook ic, turkey hill, van leeuwen,
    viennetta, walls soft scoop]
  ice cream bar: [cornetto, cornettos, drumstick cones, feast bars, fudge bars, golden gaytime, good humor, klondike,
    magnum, maxibon, mini milk, nestle drumstick, paddle pop]
  ice lolly: [bomb pop, calippo, fab lollies, fla vor ice, freeze pops, freezies, frosty fruits, fruju, otter pops,
    outshine, rocket lollies, solero, zooper dooper]
  fruit loaf: [soreen]
  waffle: [eggo]
  pizza: [california pizza, chicago town, crosta and mollica, delissio, digiorno, dr oetker pizza, freschetta, giuseppe,
    goodfellas, home run inn, jacks pizza, mama cozzi, pizza express, red baron, rising crust, ristorante,
    screamin sicilian, stuffed crust, thin and crispy, tombstone, tonys pizza, totinos]
  pizza roll: [bagel bites, hot pockets, pizza pops, totinos rolls]
  ready meal: [bangers and mash, bistro meal, blue menu meal, burrito bowl, chicken and rice, count on us,
    hamburger helper, hot pot meal, kirstys, lunchables, mac and beef, mug shot, pasta roni, rendang, rice bowl,
    roast dinner, rustlers, sausage and mash, slimming world, stroganoff, super rice, teriyaki bowl, toad in the hole,
    youfoodz]
  macaroni cheese: [easy mac, kd original, kraft dinner, mac cheese, shells and cheese, velveeta shells]
  canned spaghetti: [chef boyardee, spaghettios]
  instant noodle: [buldak, cintan, fantastic noodles, indomie, koka, maggi mee, maggi noodles, mama noodles, maruchan,
    mi goreng, mi sedaap, mr noodles, myojo, neoguri, nissin, nongshim, pot noodle, ramyun, samyang, sapporo ichiban,
    shin ramyun, soba cup, suimin, super noodles, top ramen, yum yum noodles]
  savoury rice: [knorr sides, near east pilaf, rice a roni, rice sides]
  stock: [better than bouillon, kallo, oxo]
  gravy: [bisto, gravox]
  stuffing: [paxo, stove top]
  pasta sauce: [bertolli sauce, classico, dolmio, francesco rinaldi, prego, ragu, raguletto, raos]
  mayonnaise: [best foods, dukes, hellmanns, kewpie, ladys choice, miracle whip, vegenaise]
  brown sauce: [hp sauce]
  hot sauce: [cholula, encona, franks red hot, tapatio, valentina]
  peri peri sauce: [nandos]
  barbecue sauce: [bulls eye, diana sauce, kc masterpiece, kinders, stubbs, sweet baby rays]
  worcestershire sauce: [lea and perrins, worcestershire]
  ranch dressing: [hidden valley]
  sandwich pickle: [branston pickle]
  pickle: [baby dills, claussen, dill chips, dill spears, kosher dills, mt olive, vlasic]
  hummus: [sabra]
  peanut butter: [jif, p butter, pb, pb creamy, skippy, sun pat]
  jam: [bonne maman, hartleys, smuckers]
  yeast extract: [bovril, marmite, vegemite]
  sweetener: [canderel, splenda, truvia]
  shortening: [crisco, trex]
  pancake mix: [bisquick, kodiak cakes, krusteaz]
  puff pastry: [jus rol]
  canned tomato: [rotel]
  hot dog: [ball park, bar s franks, cheerios sausages, cheese dogs, chili dogs, hebrew national, nathans, top dogs,
    turkey dogs]
  seafood stick: [krab]
  chicken breast: [bsb, chicken supreme]
  banana: [banane, chiquita, pisang]
  mango: [alphonso, ataulfo, keitt, kensington pride, mangga, tommy atkins]
  pumpkin: [jap pumpkin, kent pumpkin]
  english muffin: [thomas muffins]
  fruit snack: [fruit by the foot, fruit roll ups, fruit strings, fruit strips, fruit winders, gushers, roll ups,
    sunrype fruit, welchs fruit snacks, yoyos]
  cherry tomato: [angel sweet, flavor bombs, perino, sugardrop, sweet pops, sweet solanato, vittoria tomatoes]
  grape: [cotton candy grapes, crimson seedless, sable grapes, thompson seedless]
  deli meat: [buddig, land o frost]
  tofu: [doufu, nasoya, tau kwa, tauhu, tofoo]
  salsa: [pace]
  salad dressing: [briannas, kens, marzetti, praise, wish bone]
  baby food: [beech nut, ellas kitchen, gerber, happy baby, heinz by nature, hipp, little bellies, organix,
    plum organics, rafferty]
  baby formula: [aptamil, cow and gate, enfamil, karicare, kendamil, similac, sma]
  jelly: [aeroplane jelly, jell o]
  pudding: [angel delight]
  dessert: [gu, rolo dessert]
  apple sauce: [gogo squeez]
  almond: [blue diamond]
  raisin: [sun maid]
  white sauce: [bechamel]
  peanut butter cup: [pb cups, reese cups]
  peanut butter cookie: [nutter butter, nutty buddy]
  fig roll: [fig newtons, newtons]
  rice cracker: [fantastic crackers, peckish, sakata, senbei, want want]
  snack mix: [bugles, chex mix, gardettos, munchies mix]
  snack: [harvest snaps, le snak, mamee]
  pretzel: [dots pretzels, rold gold, snack factory, snyders]
  granola: [bear naked, crunchola, harvest crunch, purely elizabeth]
  fruit bar: [thats it]
  frozen yogurt: [yasso]
  kefir: [lifeway]
  sour cream: [daisy sour]
  biscuit dough: [grands]
  crescent roll: [crescents]
  naan: [stonefire]
  tortilla: [carb balance, la banderita, xtreme wellness]
  bacon: [back rashers, middle rashers, peameal, smoked back, unsmoked back, wright brand]
  sausage: [aidells, banquet brown, beef snags, bob evans, brown n serve, butchers choice, eckrich, links,
    precooked sausages, sizzlers, superquinn sausages]
  cooked turkey: [oven gold, ovengold]
  salami: [calabrese salami, columbus, hungarian salami, volpi]
  dumpling: [bibigo mandu, hakao, har gow, ling ling, shumai, siu mai, xiao long bao]
  curry sauce: [chicken tonight, kan tong]
  ketchup: [heinz tomato sauce]
  flavoured water: [hint water, touch of fruit]
  kombucha: [brew dr, gts, health ade, kevita]
  shallot: [bawang merah]
  garlic: [bawang putih]
  ginger: [halia]
  chilli: [chilli padi, cili, cili padi]
  cabbage: [kobis, kubis, repollo]
  spinach: [bayam, epinard, espinaca, palak, puay leng]
  tomato: [jitomate, kumato, tomate, tov]
  bean sprout: [tauge, taugeh]
  long bean: [kacang panjang]
  aubergine: [terung]
  watermelon: [sandia, tembikai]
  blueberry: [bleuet]
  raspberry: [framboise]
  fish: [ikan]
  mackerel: [kembung, saba, tenggiri]
  dried anchovy: [ikan bilis]
  prawn: [camaron, crevette, udang, vannamei]
  squid: [sotong]
  salt: [garam halus]
  flour: [farine, harina, tepung, tepung gandum]
  oil: [aceite, huile, minyak, minyak masak]
  soy sauce: [kicap]
  chilli sauce: [sos cili]
  oyster sauce: [sos tiram]
  coconut milk: [santan]
  noodle: [kuey teow, kway teow, mee, yee mee]
  rice vermicelli: [bee hoon, bihun, mee hoon]
  seasoning: [aromat, casserole mix, chilli con carne mix, chilli mix, fajita mix, montreal steak, mrs dash, recipe mix,
    sausage casserole mix, tajin, tony chacheres]
  chilli crisp: [lao gan ma]
  salad: [butter blend, italian blend, lettuce blend, power greens, sweet leaf, tender leaf]
  salad kit: [chopped kit, sweet kale]
  veggie burger: [beyond burger, boca, impossible burger]
  spring onion: [s onions]
  meat stick: [chomps]
  battered fish: [chip shop]
  yorkshire pudding: [yorkshires]
  green olive: [castelvetrano]
  msg: [ajinomoto]
  lemongrass: [serai]
  curry powder: [serbuk kari]
  condensed milk: [krimer manis, sweetened creamer]
  meat pie: [four n twenty]
  pate: [cretons]
  curry: [chicken tikka and rice, chicken tikka pilau]
  baguette: [cheese baton]
  bagel: [bagel thins, cinnamon raisin bagels, everything thins]
  cake mix: [mug cake]
  kiwi: [zespri]
  apple juice: [simply apple]
  baking powder: [clabber girl]
  chocolate spread: [nutella]
  tuna: [skipjack]
  sea bream: [gilthead]
  frozen ready meal: [amys bowl, banquet, boston market, cafe steamers, devour, evol, healthy choice, hungry man,
    hungry man dinner, innovasian, kid cuisine, lean cuis, lean cuisine, marie callenders, mccain meal, michelinas,
    night hawk, on the menu, pf changs, power bowl, saffron road, smart ones, stouffers, tai pei, tattooed chef, voila]
  cold brew coffee: [chameleon, high brew, la colombe, stok, wandering bear]
  olive oil: [ev olive, evo, evoo, xv olive]
  rotisserie chicken: [chook, hot chicken, hot roast chicken, roti chicken]
  egg white: [all whites, egg beaters, liquid whites]
  pasta salad: [suddenly salad]
  microwave rice: [bens ready rice, micro rice, ready rice, tilda steamed]
  mixed vegetables: [broccoli and cauliflower, broccoli medley, california blend, carrot and swede, carrots and peas,
    normandy blend, onions and peppers, peas and carrots, peas and corn, peppers and onions, stir fry blend,
    winter blend]
  fruit salad: [apple and grape, fruit medley, melon and grape, melon medley, pineapple and melon, rainbow fruit]
  beef mince: [extra lean ground, lean ground]
  instant mashed potato: [deb instant, idahoan, smash]
  chicken soup: [campbells chicken, campbells chicken noodle, progresso chicken]
  flour tortilla: [guerrero flour, mission flour]
  tortellini: [spinach and ricotta tortelloni]
  margherita pizza: [stonebaked margherita, thin margherita]
  pepperoni pizza: [deep pan pepperoni, rising crust pepperoni, stonebaked pepperoni, thin pepperoni]
  orange chicken: [mandarin orange chicken]
