# Brands and shop terms that identify one food, even beside a flavour: "Fanta orange" is a soft drink.
aliases:
  cake: [angel slices, battenberg, french fancies, hostess, little debbie, mr kipling, twinkies]
  doughnut: [yum yums]
  chocolate biscuit: [breakaway, cadbury fingers, choco leibniz, penguin, tim tam, viscount]
  cracker: [arnotts shapes, breton, carrs, cheds, club crackers, crunchmaster, huntley and palmers, jacobs, jatz,
    premium plus, ritz, salada, savoy crackers, snax, town house, triscuit, tuc, twiglets, vita weat, wheat thins,
    wheatables]
  cocktail sausage: [lil smokies]
  sauce: [manwich, meal base, recipe base, sloppy joe sauce]
  bombay mix: [bhujia, haldirams, murukku, namkeen, sev]
  soup: [bisque, campbells, covent garden, gumbo]
  soft drink: [a and w, appletiser, barqs, bundaberg, club orange, crush soda, dandelion and burdock, dr pepper, fanta,
    faygo, fresca, fruitopia, irn bru, jarritos, kirks, l and p, lilt, mello yello, mirinda, mountain dew, mtn dew,
    mug root beer, oasis, olipop, orangina, poppi, ramune, ribena, sanpellegrino limonata, shasta, sierra mist, sprite,
    squirt, starry, sunkist soda, tango, tizer, vimto, zevia]
  grape tomato: [cherubs]
  mycoprotein: [quorn, quorn chicken, quorn chicken nuggets, quorn chicken pieces, quorn mince, quorn nuggets,
    quorn pieces]
  vegetarian sausage: [quorn sausages, soy chorizo, soyrizo]
  bread: [abbotts, arnold, batard, brennans, brownberry, burgen, cob loaf, country harvest, daves killer, dempsters,
    dkb, enriched bread, ezekiel, helgas, honey wheat, hovis, irwins, jacksons, kingsmill, levain, molenberg,
    natures harvest, natures own, nine grain, oroweat, pain de campagne, pain rustique, pan blanco, pane di casa,
    pat the baker, roberts bakery, sandwich white, schar, sunblest, tip top, tiptop, toast white, twelve grain, vienna,
    vogels, warburtons, white enriched, white toast, wonder, wonder bread]
  smoked sausage: [cabanossi, kransky]
  ravioli: [agnolotti, cappelletti, girasoli]
  cereal: [all bran, apple jacks, capn crunch, cheerios, chex, choco hoops, choco snaps, cinnamon toast,
    cinnamon toast crunch, cookie crisp, corn pops, curiously cinnamon, froot loops, fruit and fibre, fruity pebbles,
    golden grahams, grape nuts, honey bunches, honey bunches of oats, honey hoops, honey smacks, honeycomb cereal,
    just right, kashi, kix, krave, life cereal, lucky charms, malt wheats, malties, mini wheats, multigrain hoops,
    nesquik cereal, nutri grain cereal, nutrigrain, oatibix, raisin nut bran, rice snaps, shreddies, special k,
    sultana bran, toasted oats, total cereal, trix, weetos, wheaties]
  roast potato: [roasties]
  crisp: [bluebird, cape cod, cheese and onion, chips, chipsticks, discos, eta, frazzles, golden wonder, grain waves,
    herrs, hula hoops, hunky dorys, keoghs, kettle brand, kettle sea salt, lays, mccoys, miss vickies, monster munch,
    nik naks, old dutch, pom bear, popchips, pringles, quavers, ready salted, red rock deli, ripple chips, ripples,
    ruffles, salt and vinegar, salt vinegar, seabrook, sensations, simba, skips, smiths, sour cream and onion,
    squares crisps, sun chips, sunbites, tayto, terra chips, thins chips, tyrrells, utz, walkers,
    walkers prawn cocktail, wise chips, wotsits, zapps]
  chocolate egg: [kinder joy, kinder surprise]
  cooked chicken: [fridge raiders]
  chicken leg: [leg quarters]
  almond milk: [almond breeze, alpro almond, silk almond, so good almond]
  soy milk: [alpro soya, silk soy, so good soy, vitasoy]
  peanut chocolate bar: [m and m peanut, pb cups, reeses peanut butter]
  green bean: [beans round, round beans]
  cooking spray: [canola spray, frylight, pam spray]
  pasty: [cheese and onion roll, cheese and onion slice, steak slice]
  sandwich: [cheese sub, chicken sub, ham sub, triple sandwich, wedge sandwich]
  pasta: [pasta n sauce]
  orange juice: [simply orange]
  chocolate: [aero, after eight, boost bar, bounty, bournville, brookside, cadbury, caramilk, cherry ripe,
    chocolate orange, chomp, coffee crisp, crunchie, curly wurly, daim, dove chocolate, flake bar, freddo, freddos,
    galaxy, ghirardelli, godiva, green and blacks, guylian, hershey kisses, hersheys bar, kinder, lindor, lindt,
    lion bar, m and m, m and ms, m ms, maltesers, matchmakers, milk duds, milka, milkybar, mini eggs, minstrels,
    munchies, oh henry, old gold, picnic bar, revels, ripple, ritter sport, rolo, russell stover, smarties, terrys,
    three musketeers, toffee crisp, toffifee, tonys, twirl, violet crumble, whittakers, wispa, york patties, yorkie]
  mandarin: [cuties, easy peel, halos, soft citrus]
  whole chicken: [whole bird]
  garlic bread: [dough balls, garlic dough balls, garlic knots, texas toast]
  biscuit: [arnotts, bahlsen, belvita biscuits, biscoff, bn biscuits, borders, club biscuits, cookie time, crawfords,
    dare cookies, famous amos, foxs, galletas, garibaldi, griffins, hello panda, hobnobs, jammie dodgers, leibniz,
    lorna doone, lotus biscoff, maryland, mcvities, milano, monte carlo, nice biscuits, nilla, nutter butter,
    oatmeal creme, parle g, party rings, pocky, rusks, scotch finger, tates, teddy grahams, tiny teddy, viennese,
    voortman, wagon wheels]
  graham cracker: [grahams]
  iced coffee: [frappuccino, stok]
  margarine: [becel, benecol, blue bonnet, clover, country crock, dairygold, flora, i cant believe its not butter,
    icbinb, meadow lea, nuttelex, olivani, smart balance, stork, utterly butterly, vitalite]
  chilli con carne: [hormel chili]
  coffee creamer: [coffee mate, int delight, international delight]
  milk: [avonmore, blue milk, blue top, cravendale, dairy pure, fairlife, full cream, half gallon milk, lactaid, lait,
    leche, milk pints, natrel, prairie farms, shamrock farms, skimmed pints, whole pints]
  cheese: [armstrong, bega, black diamond, cabot, castello, cheer tasty, cheestix, cracker barrel, fromage, leerdammer,
    port salut, queso, saint agur, sargento, velveeta]
  chicken: [pollo, poulet]
  beef: [boeuf, carne de res]
  pork: [cerdo, porc, puerco]
  ham: [jambon]
  egg: [egglands, egglands best, happy egg, huevos, oeufs]
  butter: [anchor spreadable, beurre, challenge butter, country life, kerrygold, lurpak, mantequilla, western star]
  apple: [ambrosia apples, cosmic crisp, cripps pink, envy apples, kanzi, manzana, pomme]
  potato: [agria, kestrel, marabel, nadine, papas, patate, pomme de terre, sebago, vivaldi]
  strawberry: [fraise, fresa]
  onion: [cebolla, oignon]
  carrot: [carotte, zanahoria]
  mushroom: [champignon]
  lettuce: [laitue, lechuga]
  cucumber: [concombre, pepino]
  avocado: [aguacate, avocat]
  lime: [limon]
  plantain: [platano]
  rice: [arroz, riz]
  bean: [frijoles]
  sugar: [azucar, sucre]
  salmon: [saumon]
  sweet potato: [camote]
  pineapple: [pina]
  semi-skimmed milk: [s skim, s skim milk, s skimmed milk, semi milk, semi skim, ss milk]
  oven chip: [chunky chips, crinkle cut chips, crinkle fries, home chips, homestyle chips, mccain chips,
    steak cut chips, straight cut chips]
  baked bean: [beanz, heinz beans]
  mint sweet: [altoids, eclipse, extra strong mints, ice breakers, mentos, mint imperials, mints, polo mints, smint,
    softmints, tic tac, trebor]
  yogurt: [activia, astro, brown cow, chobani, crunch corner, dannon, danonino, fresh n fruity, frubes, fruit corner,
    gippsland, glenisk, gogurt, iogo, jalna, liberte, liberte greek, light and fit, m light, meadow fresh yoghurt,
    muller, muller corner, muller light, mullerlight, noosa, oikos, onken, rachels, siggis, ski, stonyfield,
    the collective, two good, vaalia, wallaby, yocrunch, yop, yoplait, yopro]
  canned peach: [peaches in juice, peaches in syrup]
  canned pineapple: [pineapple in juice, pineapple in syrup]
  canned pear: [pears in juice, pears in syrup]
  hot dog bun: [hd buns]
  swiss cheese: [baby swiss, sliced swiss, swiss sliced]
  cola: [coca cola, coke, coke zero, diet coke, pepsi, pepsi max]
  ginger ale: [canada dry]
  energy drink: [alani nu, bang energy, celsius, lucozade, monster energy, mother energy, prime energy, red bull,
    relentless, rockstar, v energy]
  sports drink: [body armor, gatorade, powerade]
  sparkling water: [bubly, la croix, lightly sparkling, pellegrino, perrier, perrier water, polar seltzer,
    san pellegrino, soda stream, sparkling ice, sparkling spring, spindrift, topo chico, waterloo]
  water: [alkaline water, aquafina, arrowhead, ashbeck, ballygowan, buxton, crystal geyser, dasani, deer park,
    distilled water, essentia, evian, fiji water, harrogate, highland spring, ice mountain, mount franklin,
    nestle pure life, ozarka, poland spring, pump water, pure life, smartwater, volvic, zephyrhills]
  tonic water: [fever tree]
  coconut water: [vita coco]
  fruit squash: [cottees, double strength, miwadi, quadruple strength, robinsons, sqsh, squash nas]
  drink mix: [crystal light, kool aid]
  iced tea: [arizona, gold peak, nestea, pure leaf, snapple]
  juice: [apple and eve, capri sun, cawston, ceres, copella, cran apple, cran grape, daily juice, floridas natural,
    fruit shoot, hawaiian punch, hi c, honest kids, juicy juice, jumex, just juice, keri, kerns, minute maid, nudie,
    rubicon, sunny d, tropicana]
  smoothie: [bolthouse, innocent, naked juice]
  coffee: [arabica, breakfast blend, cafe bustelo, carte noire, colombian, dark roast, dunkin, flat white, folgers,
    french roast, gevalia, house blend, illy, kicking horse, lavazza, maxwell house, medium roast, nabob, peets,
    seattles best, starbucks, taylors, tim hortons, vittoria, yuban]
  instant coffee: [azera, douwe egberts, gold blend, kenco, moccona, nescafe]
  coffee pod: [dolce gusto, keurig, nespresso, tassimo]
  tea: [assam, barrys, bell tea, bigelow, bushells, celestial seasonings, clipper, darjeeling, dilmah, lipton,
    lyons tea, pg tips, pukka tea, red rose, tazo, tbags, tea bag, teapigs, tetley, twinings, typhoo, yogi tea,
    yorkshire tea]
  hot chocolate: [nesquik, swiss miss]
  malted milk drink: [horlicks, milo, ovaltine]
  protein shake: [core power, ensure, huel, muscle milk, premier protein, slimfast, up and go]
  beer: [amstel, asahi, becks, blue moon, brewdog, bud light, budweiser, busch, carling, carlsberg, castle lager,
    coopers, coors, corona, desperados, doom bar, dos equis, fosters, great northern lager, grolsch, heineken,
    hobgoblin, keystone, kronenbourg, labatt, lagunitas, madri, michelob, miller lite, modelo, molson, moretti,
    natural light, old speckled hen, pabst, pacifico, peroni, sam adams, san miguel, sierra nevada, speights,
    steinlager, stella, stella artois, tecate, tennents, tiger beer, tooheys, tsingtao, tuborg, victoria bitter,
    yuengling]
  stout: [guinness]
  cider: [angry orchard, bulmers, kopparberg, magners, rekorderlig, somersby, strongbow, thatchers]
  hard seltzer: [white claw]
  wine: [apothic, barefoot, beringer, blossom hill, bota box, brancott, campo viejo, casillero, echo falls, franzia,
    gallo, hardys, jacobs creek, josh cellars, kendall jackson, la marca, lindemans, mcguigan, oyster bay, sutter home,
    villa maria, wolf blass, woodbridge, yellow tail]
  white wine: [sauv blanc, sav blanc]
  red wine: [bordeaux, cab sauv, cab sav, cotes du rhone]
  vodka: [absolut, grey goose, smirnoff, titos]
  gin: [bombay sapphire, gordons, hendricks, tanqueray]
  rum: [bacardi, captain morgan, malibu]
  whisky: [famous grouse, jack daniels, jameson, jim beam, johnnie walker]
  liqueur: [aperol, campari, cointreau, grand marnier, kahlua, pimms]
  cream liqueur: [baileys]
  skimmed milk: [skim, skimmed]
  milkshake: [frijj, shake, yazoo]
  oat milk: [alpro oat, minor figures, oat barista, oatly, planet oat, silk oat]
  half and half: [half half, hlf hlf]
  cream: [elmlea]
  whipped cream: [cool whip, reddi wip]
  greek yogurt: [fage]
  yogurt drink: [actimel, danimals, yakult]
  fromage frais: [munch bunch, petits filous]
  rice pudding: [muller rice]
  cheddar: [cathedral city, davidstow, dubliner, pilgrims choice, seriously strong]
  processed cheese: [kraft singles]
  string cheese: [babybel, cheestrings]
  cheese spread: [cheez whiz, dairylea, laughing cow, primula]
  cream cheese: [boursin, philadelphia, philly]
  vegan cheese: [daiya, violife]
  bread roll: [kings hawaiian, petit pain, slider buns]
  wheat biscuit: [weet bix, weetabix]
  cornflake: [frosties]
  puffed rice: [rice bubbles, rice krispies]
  chocolate cereal: [coco pops, cocoa pebbles, cocoa puffs]
  honey nut cereal: [crunchy nut, honey nut cheerios]
  muesli: [alpen, dorset cereals]
  oat: [flahavans, oat so simple, ready brek]
  toaster pastry: [pop tarts]
  cereal bar: [belvita, brunch bar, carmans, chewy bars, fiber one, fibre one, go ahead, kashi bar, lcms,
    nature valley, nutri grain, rice krispies squares, rice krispies treats, tracker]
  protein bar: [clif, clif bar, grenade, quest bar, rxbar]
  nut bar: [kind bar, larabar, nakd]
  cream biscuit: [oreo]
  chocolate chip cookie: [chips ahoy]
  cheese cracker: [cheez it, goldfish, mini cheddars]
  crispbread: [cruskits, ryvita, wasa]
  rice cake: [snack a jacks]
  tortilla chip: [doritos, fritos, santitas, takis, tostitos]
  cheese puff: [cheetos, cheezels, funyuns, pirates booty, twisties]
  popcorn: [butterkist, orville, pop secret, propercorn, skinny pop, smartfood]
  beef jerky: [jack links, peperami, slim jim]
  nut: [planters]
  milk chocolate: [dairy milk]
  peanut chocolate: [butterfinger, peanut m and ms, reeses cups, snickers]
  nut chocolate: [almond joy, ferrero, ferrero rocher, kinder bueno, toblerone]
  wafer chocolate: [kit kat, tunnocks, twix]
  caramel chocolate: [double decker, mars bar, milky way]
  assorted chocolate: [celebrations, heroes, milk tray, quality street, thorntons]
  sweet: [airheads, allens, bassetts, bonbons, candy canes, candy corn, chupa chups, dots candy, drumstick lollies,
    fruitella, hi chew, hot tamales, humbugs, jolly rancher, laffy taffy, life savers, love hearts, maoam,
    mike and ike, minties, natural confectionery, nerds, pascall, pez, randoms, refreshers, ring pop, sherbet lemons,
    skittles, squashies, starburst, sweetarts, swizzels, tootsie, werthers]
  gummy sweet: [haribo, maynards, percy pig, rowntrees, sour patch, starmix, swedish fish, tangfastics, trolli]
  liquorice: [red vines, twizzlers]
  chewing gum: [airwaves, dentyne, excel gum, extra gum, extra peppermint, extra spearmint, hubba bubba, juicy fruit,
    orbit, trident, wrigleys]
  ice cream: [ben and jerry, ben and jerrys, ben jerrys, blue bell, blue bunny, breyers, carte dor, chapmans,
    connoisseur, cookies and cream, dreyers, edys, haagen, haagen dazs, halo top, hokey pokey, kellys, mackies,
    mint choc chip, neapolitan, peters, rocky road, streets, talenti, turkey hill, viennetta]
  ice cream bar: [cornetto, klondike, magnum]
  ice lolly: [calippo, outshine, solero, zooper dooper]
  fruit loaf: [soreen]
  waffle: [eggo]
  pizza: [chicago town, digiorno, freschetta, goodfellas, pizza express, red baron, ristorante, tombstone, totinos]
  pizza roll: [bagel bites, hot pockets]
  ready meal: [amys bowl, bangers and mash, banquet, hamburger helper, healthy choice, hot pot meal, hungry man,
    lean cuisine, lunchables, marie callenders, michelinas, on the menu, rendang, roast dinner, rustlers,
    sausage and mash, smart ones, stouffers, stroganoff, toad in the hole]
  macaroni cheese: [kraft dinner, mac cheese]
  canned spaghetti: [chef boyardee, spaghettios]
  instant noodle: [indomie, koka, maruchan, mi goreng, nissin, nongshim, pot noodle, shin ramyun, super noodles]
  savoury rice: [rice a roni]
  stock: [better than bouillon, kallo, oxo]
  gravy: [bisto, gravox]
  stuffing: [paxo, stove top]
  pasta sauce: [classico, dolmio, prego, ragu, raos]
  mayonnaise: [best foods, dukes, hellmanns, kewpie, miracle whip]
  brown sauce: [hp sauce]
  hot sauce: [cholula, encona, franks red hot, tapatio, valentina]
  peri peri sauce: [nandos]
  barbecue sauce: [sweet baby rays]
  worcestershire sauce: [lea and perrins, worcestershire]
  ranch dressing: [hidden valley]
  sandwich pickle: [branston pickle]
  pickle: [claussen, mt olive, vlasic]
  hummus: [sabra]
  chocolate spread: [nutella]
  peanut butter: [jif, pb, pb creamy, skippy, sun pat]
  jam: [bonne maman, hartleys, smuckers]
  yeast extract: [bovril, marmite, vegemite]
  sweetener: [canderel, splenda, truvia]
  shortening: [crisco, trex]
  pancake mix: [bisquick, krusteaz]
  puff pastry: [jus rol]
  canned tomato: [rotel]
  hot dog: [ball park, hebrew national, nathans]
  seafood stick: [krab]
  chicken breast: [bsb, chicken supreme]
  banana: [chiquita]
  mango: [alphonso, ataulfo, kensington pride]
  pumpkin: [jap pumpkin, kent pumpkin]
  english muffin: [thomas muffins]
  fruit snack: [fruit by the foot, fruit roll ups, fruit strings, fruit winders, gushers, welchs fruit snacks, yoyos]
  cherry tomato: [perino, sugardrop, sungold, sweet solanato]
  grape: [cotton candy grapes, crimson seedless, sable grapes, thompson seedless]
  deli meat: [buddig, land o frost]
  tofu: [nasoya, tofoo]
  salsa: [pace]
  salad dressing: [briannas, kens, marzetti, praise, wish bone]
  baby food: [beech nut, ellas kitchen, gerber, organix, rafferty]
  baby formula: [aptamil, cow and gate, enfamil, karicare, similac]
  jelly: [aeroplane jelly, jell o]
  pudding: [angel delight]
  dessert: [gu, rolo dessert]
  apple sauce: [gogo squeez]
  almond: [blue diamond]
  raisin: [sun maid]
  white sauce: [bechamel]

# Brands and words that suggest a food only when the line names no other.
hints:
  kebab: [skewers]
  beef: [angus, bulgogi, chuck, kalbi]
  pork chop: [chops]
  sausage: [heck, jimmy dean, johnsonville, links, richmond]
  beef burger: [patties]
  chicken tender: [tenders]
  rapeseed oil: [canola]
  seasoning: [adobo, masala, rub]
  ice cream: [bulla]
  semi-skimmed milk: [semi]
  milk: [dairyland, gal, gallon, homogenised, neilson, pasteurized, pints, pura]
  american cheese: [american]
  sparkling water: [sparkling]
  egg: [cage free, free range]
  salad: [baby leaf, caesar, florette, fresh express, leaf mix, leaves]
  greek yogurt: [greek, greek style]
  bread: [batch, best of both, farmhouse, grain, half and half loaf, medium white, multigrain, seeded, sliced white,
    sliders, soft white, sprouted, thick white, white medium, white sliced, white thick, whole wheat, wholemeal,
    wholemeal medium]
  bell pepper: [bell]
  kidney bean: [kidney]
  pinto bean: [pinto]
  coffee: [decaf]
  grape: [seedless]
  avocado: [hass]
  cheese: [grated, kraft, mainland, mature, sharp, shredded, swiss, tasty]
  butter: [anchor, unsalted]
  biscuit: [creams, shortcake]
  chocolate: [hersheys, mars, nestle, reeses]
  pasta: [barilla, de cecco, garofalo, ronzoni, rummo, san remo, shells, twists]
  bacon: [streaky]
  deli meat: [deli sliced]
  baked bean: [branston, heinz]
  soy milk: [alpro]
  almond milk: [califia, silk]
  cereal: [kelloggs]
  oat: [quaker, uncle tobys]
  rice: [bens original, mahatma, sunrice, tilda, uncle bens]
  tortilla: [guerrero, mission]
  tuna: [bumble bee, chicken of the sea, clover leaf, john west, sirena, starkist]
  ham: [oscar mayer, primo]
  turkey: [butterball, jennie o]
  custard: [ambrosia]
  sugar: [domino, silver spoon, tate and lyle]
  flour: [allinson, gold medal, king arthur, mcdougalls, robin hood]
  salt: [maldon, morton, saxa]
  olive oil: [bertolli, filippo berio]
  apple: [fuji, gala, jazz]
  orange: [navel, valencia]
  tomato: [campari tomatoes, roma, truss]
  potato: [russet, yukon]
  pear: [anjou, bartlett, bosc, conference]
  soft drink: [beverage, drink, schweppes]
  energy drink: [energy, monster]
  cereal bar: [bar]
  soy sauce: [soy, soya]
  chicken breast: [breast, breast fillets, breast steaks]
  chicken thigh: [thighs]
  ready meal: [meal]
  egg white: [whites]
  tea: [brew]
