# Brands and shop terms that identify one food, even beside a flavour: "Fanta orange" is a soft drink.
aliases:
  cake: [angel cake, angel slices, barny, battenberg, black forest cake, butterscotch krimpets, caterpillar cake,
    chantilly, cherry madeira, choco pie, chocopie, christmas tree cakes, cloud cakes, colin caterpillar,
    colin the caterpillar, cosmic brownies, country slices, devil dogs, ding dongs, dolly madison, drakes, ernest adams,
    fondant fancies, french fancies, fudge rounds, gansito, golden syrup cake, ho hos, hostess, jam roll,
    jamaica ginger, jos louis, kek, kek lapis, krimpets, ld cakes, little bites, little debbie, lotte choco pie,
    madeira loaf, mamon, manor house cake, may west, mcvities ginger, moon pie, mr kipling, oatmeal cream pie,
    oatmeal creme pies, otis spunkmeyer, oxford lunch, parkin, pastel, pepperidge cake, pinguinos, porter cake,
    ring dings, rollettes, sara lee pound, sno balls, sponge roll, star crunch, suzy q, suzy qs, swiss cake rolls,
    tastykake, tuxedo cake, twinkies, unicorn cakes, vachon, viennese whirls, yodels, yule log, zebra cakes, zingers]
  doughnut: [donettes, krispy kreme, timbits, yum yums]
  chocolate biscuit: [breakaway, cadbury fingers, choco leibniz, penguin, viscount]
  cracker: [arnotts shapes, arnotts shapes pizza, back to nature, bath olivers, blue diamond thins, breton,
    captains wafers, carrs, cheds, cheese nips, chicken in a biskit, club crackers, cornish wafers, crackerbread,
    crinklys, crispers, crunchmaster, firehook, flip sides, good thins, hovis crackers, huntley and palmers,
    in a biskit, jatz, keebler club, krackawheat, la panzanella, le snak, lesley stowe, marys gone, meal mates, miltons,
    nut thins, peters yard, ping pong crackers, premium plus, premium saltines, raincoast crisps, ritz, salada, sao,
    savoy crackers, shapes barbecue, shapes bbq, shapes cheese and bacon, shapes chicken, shapes chicken crimpy,
    shapes pizza, shapes savoury, sky flakes, skyflakes, snack crackers, snax, sociables, stoned wheat, toasteds,
    toppables, town house, triscuit, tuc, twiglets, vegetable thins, vinta, vita weat, vita wheat, wheat thins,
    wheatables, wheatsworth, woven wheats, zesta]
  sauce: [meal base, recipe base]
  bombay mix: [bhujia, haldirams, murukku, namkeen, sev]
  soup: [bear creek, bisque, campbells chunky, chunky soup, covent garden, cream of potato, cream of tomato,
    cully and sully, gumbo, habitant, hart and soul, heinz big soup, italian wedding, la zuppa, slow kettle, sopa,
    soup sensations, soupe, well yes, yorkshire provender]
  soft drink: [a and w, appletiser, appy fizz, aranciata, baja blast, barqs, barr, ben shaws, big k, big red, blue sky,
    boylan, bundaberg, cactus cooler, calpico, calpis, cawston press, cheerwine, cherryade, chilsung, chinotto, cidona,
    club lemon, club orange, club zero, cock n bull, code red, cola champagne, colombiana, crush grape, crush orange,
    crush pineapple, crush soda, crush strawberry, culture pop, dads root, dandelion and burdock, diet dew, diet dr,
    diet rite, dr pep, dr pepper, dr thunder, drpp, f and n orange, fanta, fanta pineapple, faygo, fentimans,
    foxton fizz, fresca, goslings, green river, guarana, henry weinhard, ice cream soda, inca kola, irn bru, izze,
    jarritos, jupina, kickapoo, kirks, l and p, lemon and paeroa, levi roots, lilt, limca, limonata, malta goya,
    manzanita, materva, mello yello, milkis, mirinda, mist twst, mountain dew, mountain holler, mountain lightning,
    moxie, mr pibb, mtn dew, mug cream, mug root beer, nehi, nexba, oasis citrus punch, oasis summer fruits,
    old jamaica, olipop, orangina, pasito, passiona, pepsi blue, pibb, poppi, postobon, q mixers, r whites, ramune,
    redpop, rio tropical, rock shandy, sanbitter, sangria senorial, sanpellegrino limonata, sarsi, saxbys, seven up,
    seven up free, shasta, shloer, sidral, sierra mist, solo lemon, solo original, sparletta, sprecher, sprite, squirt,
    starry, summit cola, sun drop, sundrop, sunkist grape, sunkist soda, sunkist zero, surge soda, tab soda, tango,
    thomas kemper, thums up, tizer, twist up, zevia]
  grape tomato: [cherubs]
  mycoprotein: [quorn, quorn chicken, quorn chicken nuggets, quorn chicken pieces, quorn mince, quorn nuggets,
    quorn pieces]
  vegetarian sausage: [linda mccartney sausages, quorn sausages]
  bread: [alpine bread, artesano, batard, batch loaf, best of both, bloomer loaf, both in one, burgen, burgen soy,
    butterbread, chicago italian, chleb, cobs bread, cottage loaf, country french, country loaf, cracked wheat loaf,
    danish white, deli rye, dkb, enriched bread, ezekiel, fifty fifty, filone, grand mange, hi fibre white,
    high fibre white, home pride bread, honey wheat, hovis granary, irwins, jewish rye, lawsons, levain, marble rye,
    miche, mighty soft, mrs bairds, multigrain sandwich, multigrain toast, natures fresh, nine grain, pain blanc,
    pain de ble, pain de campagne, pain de mie, pain rustique, pain tranche, pan blanco, pan de caja, pane di casa,
    pat the baker, plain loaf, ploughmans bakery, pugliese, pullman, roberts bakery, roti putih, roti tawar,
    sandwich white, schmidt, silver hills, sliced pan, soft wholemeal, split tin, stroehmann, sunshine bread,
    super soft, tiger paw, tip top the one, tiptop, toast white, tuscan pane, twelve grain, vienna loaf, warbs,
    wheat sandwich, white enriched, white sandwich, white toast, wholemeal sandwich, wholemeal toast, wonder bread,
    wonder white]
  smoked sausage: [cabanossi, kransky, podwawelska, slaska]
  ravioli: [agnolotti, cappelletti, girasoli]
  cereal: [all bran, apple jacks, bite size wheat, bixies, cap crunch, cap n crunch, capn crunch, captain crunch,
    cereales, cheerios, chex, choco balls, choco hoops, choco shells, choco snaps, chocos, cinn toast, cinnamon crunch,
    cinnamon toast, cinnamon toast crunch, cluster crisp, cocoa krispies, cocoa pebbles, cocoa rice, cookie crisp,
    corn bran, corn chex, corn pops, corn squares, count chocula, crispix, crispy hexagons, crispy oats, crispy rice,
    crunch squares, ctc, curiously cinnamon, french toast crunch, froot loops, frosted flakes, frosted mini,
    frosted mini wheats, frosted wheats, fruit and fibre, fruit loops, fruit n fibre, fruit rings, fruit rounds,
    fruity bites, fruity dyno bites, fruity pebbles, golden crisp, golden grahams, golden puffs, grape nuts,
    great grains, hbo, heritage flakes, honey bunch, honey bunches of oats, honey comb, honey crunch n oats,
    honey hoops, honey nut loops, honey ohs, honey puffs, honey smacks, honey stars, honeycomb cereal, just right, kix,
    koko krunch, krave, life cereal, light n tasty, lucky charms, magic spoon, malt wheats, malted wheaties, malties,
    marshmallow mateys, marshmallow stars, milo cereal, mini wheats, multigrain hoops, multigrain shapes,
    nesquik cereal, nutri grain cereal, nutrigrain, oat squares, oatibix, oatmeal crisp, oreo os, puffins,
    raisin nut bran, rice chex, rice snaps, rice squares, ricicles, shreddies, skippy cornflakes, smart start, spec k,
    special flakes, special k, special k red berries, sugar puffs, sultana bran, sultana buds, sustain, toasted oats,
    tootie fruities, total cereal, trix, vector, vita brits, weeties, weetos, wheat bisks, wheat pillows, wheat shreds,
    wheat squares, wheaties]
  roast potato: [roasties]
  crisp: [andy capps, bacon fries, banshee bones, better made, big uns, bluebird, boulder canyon, cape cod, cheeselets,
    chickadees, chips, chipster, chipsticks, chipstix, chitato, copper kettle, corkers, covered bridge, croustilles,
    crunchips, deep river, delisio, dirty chips, discos, doritos stax, estrella chips, eta, fairfields, frazzles,
    french fries original, frisps, gibbles, golden flake, golden wonder, grain waves, grippos, guys chips, hardbite,
    hawaiian kettle, heartland chips, hickory sticks, hickory stix, honey butter chips, hot fries, hula hoops,
    humpty dumpty, hunky dorys, jack n jill, jackson chips, johnnys onion rings, jonnys, jumpys, kent crisps, keoghs,
    kerepek, keripik, kettle brand, kettle chunky, kettle cooked, kettle foods, kettle sea salt, kitchen cooked,
    kurkure, lays, light and tangy, lorenz, mackies crisps, max strong, mccoys, middleswarth, mighty munch,
    miss vickies, mister bee, mister potato, monster munch, munchos, natural chip, nik naks, nova chips, odonnells,
    papitas, piattos, pom bear, popchips, popcorners, poppa jacks, popped chips, popworks, potato heads, pringles,
    proper chips, proper crisps, quavers, rap snacks, red rock deli, red sky, ridge cut, ringos, ripple chips, ripples,
    roller coaster, roysters, ruffles, salt n shake, samboy, scampi fries, seabrook, sensations, simba, skips, smiths,
    snacka changi, snacktastic, solay, space raiders, spicy bikers, squares crisps, stackers, sun chips, sunbites,
    tangy toms, tayto, terra chips, thins chips, thins light and tangy, tims cascade, transform a snack, turtle chips,
    twistos, two farmers, tyrrells, uglies, uncle chipps, v cut, vitners, wachusett, walkers, walkers baked,
    walkers prawn cocktail, walkers sensations, wheat crunchies, wise chips, wotsits, yorkshire crisps, yum yum chips,
    zapps, zapps voodoo]
  chocolate egg: [kinder joy, kinder surprise]
  cooked chicken: [chicken roll, deli chicken breast, fridge raiders]
  chicken leg: [cuisse de poulet, leg quarters, paha ayam, pierna de pollo, pierna y muslo]
  almond milk: [almond breeze, alpro almond, silk almond, so good almond]
  soy milk: [alpro soya, silk soy, so good soy]
  peanut chocolate bar: [baby ruth, crispy crunch, m and m peanut, mr big, mr goodbar, oh henry, payday, peanut slab,
    picnic bar, reeses peanut butter, reeses pieces, silverqueen, starbar, take five, wunderbar]
  green bean: [beans round, blue lake, bobby beans, buncis, ejote, half runner, helda beans, kacang buncis, pole beans,
    round beans, wax beans]
  cooking spray: [canola spray, frylight, pam original, pam spray]
  pasty: [cheese and onion roll, cheese and onion slice, chicken and mushroom slice, peppered steak slice, steak slice]
  sandwich: [all day breakfast, bacon and egg, bacon egg and cheese, cheese and onion sandwich, cheese and pickle,
    cheese and tomato sandwich, cheese ploughmans, cheese sub, chicken and bacon, chicken and stuffing,
    chicken and sweetcorn, chicken club, chicken mayo, chicken melts, chicken sub, croissant sandwich, egg and bacon,
    egg and cress, ham and cheese, ham and egg, ham and mustard, ham and swiss, ham salad, ham sub, italian hero,
    italian sub, jd biscuit, jd croissant, jimmy dean biscuit, jimmy dean croissant, ploughmans, sausage biscuit,
    sausage egg and cheese, triple sandwich, turkey and cheddar, turkey and swiss, turkey club, uncrustables,
    wedge sandwich]
  pasta: [spirals, vetta]
  orange juice: [jugo de naranja, jus dorange, simply orange]
  chocolate: [aero, aero bubbles, after eight, alter eco, andes, barkthins, bendicks, beryls, big turk, bitsa wispa,
    boost bar, boost duo, bounty bar, bounty dark, bounty milk, bounty trio, brookside, buncha crunch, cadbury buttons,
    caramac, caramel nibbles, caramello, caramello koala, caramilk, cdm, cherry ripe, choceur, chocolate orange,
    chocolonely, chocolove, chokito, chomp, chuao, chunky bar, clinkers, coffee crisp, coklat, cote dor, crunch bar,
    crunchie, curly wurly, daim, dairy box, dairyfine, darrell lea, dinky decker, dove chocolate, dove dark, dove milk,
    dove promises, droste, elizabeth shaw, endangered species, fin carre, flake bar, freddo, freddos, frys turkish,
    furry friends, g and b, galaxy, giant buttons, glosette, godiva, green and blacks, green blacks, guylian, haighs,
    hershey kisses, hersheys bar, hotel chocolat, hu kitchen, jersey milk, junior mints, kinder, krackel, lily obriens,
    lindor, lindt, lion bar, m and m, m and ms, m ms, magic buttons, magic stars, maltesers, marvellous creations,
    matchmakers, milk buttons, milk duds, milka, milky bar, milkybar, mini eggs, minstrels, mirage, mister choc,
    montezumas, moro gold, moser roth, mounds, munchies, nestle crunch, old gold, perky nana, pinky bar, raisinets,
    revels, riesen, ripple bar, ritter, ritter sport, rolo, rolos, russell stover, schogetten, sixlets, skor, smarties,
    tcho, terrys, three musketeers, timeout, toffee crisp, tonys, twirl, unreal, violet crumble, white buttons,
    whittakers, whoppers, wispa, wispa gold, york patties, york peppermint, yorkie, zero bar]
  mandarin: [afourer, cuties, dekopon, easy peel, hallabong, halos, honey murcott, kinnow, kishu, limau mandarin,
    mandarina, murcott, nadorcott, nova mandarin, page mandarin, peelz, ponkan, shiranui, soft citrus, tango mandarin,
    wogan]
  whole chicken: [whole bird]
  garlic bread: [dough balls, furlani, garlic dough balls, garlic knots, la famiglia, texas toast]
  biscuit: [abernethy, afghans, animal biscuits, annas, anzac, archway, bahlsen, barnums, belvita biscuits,
    belvita breakfast, biscoff sandwich, biscolata, biskut, blue riband, bn biscuits, bordeaux cookies, border biscuits,
    borders, bourbons, brussels cookies, burtons, butternut snap, cameo creme, canelitas, chessmen, chips deluxe,
    chit chat, choc ripple, choco rounds, chocolate fingers, chocolate kimberley, chocolate ripple, chocolate rounds,
    chocolate wheaten, circus animal, classic bars, club biscuits, coconut creams, cookie bear, cookie time, crawfords,
    dads cookies, dads oatmeal, dare cookies, dark fantasy, deans shortbread, decadent, delta cream, dunkaroos,
    duplex cremes, el fudge, elite tea cakes, emperador, extremely chocolatey, famous amos, farmbake, fibisco,
    fruit shortcake, fudge shoppe, fudge sticks, fudge stripes, fudgee o, full o fruit, gaiety, galletas, garibaldi,
    ginger creams, ginger crinkles, ginger thins, girl scout, gold bars, golden crunch creams, good day, happy faces,
    hello panda, hide and seek, highkey, highland shorties, hill biscuits, hob nobs, hobnobs, hokey pokey squiggles,
    honey jumbles, iced animal, iced gems, iced vovo, jam creams, jam mallows, jam rings, jam sandwich creams, jammie,
    jammie dodgers, jim jam, joe joes, keebler fudge, keebler sandies, khong guan, kimberley, koala march, krackjack,
    lattice biscuits, leibniz, lemon creams, lemon puffs, lexus, lincoln biscuits, little hearts, loacker, lofthouse,
    lorna doone, lyons biscuits, macaroon biscuits, mallowpuffs, malted milks, maple creams, marias, marie gold,
    marietta, maryland, maxines, mikado, milano, milk arrowroot, milk bikis, mini gems, mint slice, monte carlo,
    morning coffee, munchys, nice biscuits, nice creams, nilla, nutri choice, oaties, oatmeal creme, oatmeal pie,
    orange creams, parle g, partake, party rings, patersons, peek freans, pepero, petit beurre, pirouettes, pizzelle,
    pocky, polo biscuits, principe, rebisco, rich shorties, rocky bars, roma kelapa, romany creams, samoas,
    sandwich cremes, scotch finger, shorties, shrewsburys, snickerdoodles, social tea, soft batch, spicy fruit roll,
    sports biscuits, squiggles, stella doro, sultana pasty, super wine, tates, teddy bear biscuits, teddy grahams,
    tee vee snacks, teevee, tennis biscuits, thin mints, tic toc, tiger biskuat, tim tams, tiny teddy, toffee pops,
    toffypops, trio bars, unibic, vanilla wafers, vanilla wine, venetians, vienna fingers, viennese, voortman,
    wagon wheels, walkers shortbread, whippet, yan yan, yoyo biscuits]
  graham cracker: [grahams, honey maid]
  iced coffee: [barista bros, boss coffee, caffe latte, dare iced, doubleshot, frappuccino, ice break, mr brown,
    tripleshot]
  margarine: [becel, benecol, bertolli spread, blue bonnet, brummel and brown, c crock, clover spread, country crock,
    crock spread, dairygold, earth balance, flora, golden cow, i cant believe its not butter, icbinb, imperial quarters,
    imperial spread, imperial sticks, logicol, low low spread, marg, margarina, marjerin, meadow lea, nuttelex, olivani,
    olive grove, olivio, parkay, planta, proactiv, smart balance, stork, utterly butterly, vitalite]
  chilli con carne: [chili no beans, dennisons, hormel chili, nalley, stagg, wolf brand, wolf chili]
  coffee creamer: [coffee mate, coffee rich, coffeemate, cremora, id creamer, int delight, international delight,
    intl del, intl delight, natural bliss, nutpods]
  milk: [a milk, anchor blue, blue milk, blue top, bob skimmed, calci trim, calci yum, cravendale, dairy pure,
    dutch lady, farmhouse milk, full cream, green top, half gallon milk, hi lo, hilo milk, lait, leche, magnolia milk,
    milk pints, mleko, mootopia, natrel fine, physical low fat, purfiltre, red top, skimmed pints, smarter white, susu,
    whole pints, zymil]
  cheese: [alpine lace, appenzeller, babybel light, beechers, bellavitano, boursault, butterkase, cambozola, chaumes,
    chavrie, cheer tasty, cheestix, chesdale, cornish cruncher, cornish yarg, cotswold, cracker barrel, drunken goat,
    dunkers, easi singles, epoisses, frigo, fromage, humboldt fog, jarlsberg slices, kashkaval, kasseri, keju,
    kerrygold dubliner, leerdammer, limburger, mersey valley, mimolette, morbier, old amsterdam, port salut, queso,
    saint agur, saint andre, tickler, tilsit, velveeta, whitestone]
  chicken: [ayam bersih, ayam segar, boneless skinless chicken, chicken stir fry, daging ayam, manok, murgh, pollo,
    poulet]
  beef: [beef stir fry, bifteck, boeuf, carne de res, cecina, chamorro de res, daging, daging lembu, daging sapi,
    de res, diezmillo, espaldilla, stir fry beef, suadero, thit bo]
  pork: [adobada, al pastor, babi, baboy, carne de puerco, cerdo, pierna de puerco, porc, pork stir fry, puerco,
    thit heo]
  ham: [billy bear, champagne ham, crumbed ham, ham wafer, jambon, szynka, virginia ham, wafer ham]
  egg: [blacktail, burford brown, clarence court, eb eggs, egglands, egglands best, happy egg, huevos, itlog,
    nellies eggs, oeufs, telur, telur ayam]
  butter: [anchor spreadable, beurre, challenge butter, connacht gold, country life, lurpak, mantequilla, maslo,
    mentega, norpak, plugra, western star]
  apple: [ambrosia apples, apel, arkansas black, aurora apples, autumn glory, bramleys, cosmic crisp, crimson crisp,
    cripps pink, crispin, discovery apples, egremont russet, elstar, empire apples, envy apples, epal, evercrisp,
    ginger gold, honey crisp, idared, jonagold, junami, kanzi, lady alice, lemonade apples, lucy glo, macintosh, macoun,
    manzana, mutsu, northern spy, opal apples, pacific rose, paula red, pomme, rome apples, smitten, spartan,
    spartan apples, stayman, sugarbee, sundowner, sweetango, wild twist, worcester pearmain]
  potato: [agria, albert bartlett, apache potatoes, baby reds, butterball potatoes, carisma, coliban, creamer potatoes,
    cyprus potatoes, dutch cream, estima, german butterball, honey gold, ilam hardy, kennebec, kentang, kerrs pink,
    kestrel, kestrel potatoes, kipfler, marabel, maris peer, melody potatoes, moonlight potatoes, nadine, papas, patate,
    perlas, pomme de terre, pontiac, purple majesty, red creamer, red rascal, ruby sensation, saxon potatoes, sebago,
    spud lite, ubi kentang, vivaldi, wilja, yellow creamer, yukon creamer, yukon gold]
  strawberry: [fraise, fresa]
  onion: [bawang, bawang besar, bawang bombay, bawang holland, boiler onions, cebolla, cipollini, kanda, mayan sweet,
    oignon, peru sweet, roscoff, sibuyas, texas sweet, vidalia, walla walla]
  carrot: [carotte, gajar, lobak, lobak merah, wortel, zanahoria]
  mushroom: [baby bella, cendawan, champignon, champinon, cremini, crimini, hongos, jamur]
  lettuce: [batavia, coral lettuce, frillice, laitue, lechuga, living lettuce, lollo biondi, lollo rosso, oakleaf,
    salanova]
  cucumber: [concombre, pepino, timun]
  avocado: [aguacate, avocat, bacon avocado, fuerte, gem avocado, pinkerton, reed avocado, shepard, slimcado]
  lime: [limau, limon]
  plantain: [platano, platano macho, platano verde, saba banana]
  rice: [arroz, beras, riz]
  bean: [frijol, frijoles, hursts, rancho gordo]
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
  yogurt: [activia, anchor uno, astro, biopot, brooklea yogurt, brown cow, chobani, crunch corner, dairy farmers thick,
    danette, danio, danonino, de winkel, easiyo, ellenos, farmers union, fresh n fruity, frubes, fruche, fruit corner,
    fruit on bottom, fruit on the bottom, gippsland, glenisk, go gurt, gogurt, gopala, icelandic provisions, iogo,
    jalna, krema, lancashire farm, liberte, liberte greek, light and fit, light and free, little yeos, longley farm,
    m light, meadow fresh yoghurt, minigo, muller, muller corner, muller light, mullerlight, nancys, noosa, oikos,
    onken, oui, petit miam, rachels, siggis, silhouette, ski, skotidakis, stonyfield, suckies, symbio, tamar valley,
    the collective, two good, vaalia, wallaby, yaourt, yobaby, yocrunch, yop, yoplait, yoplait whips, yopro]
  canned peach: [peaches in juice, peaches in syrup]
  canned pineapple: [pineapple in juice, pineapple in syrup]
  canned pear: [pears in juice, pears in syrup]
  hot dog bun: [hd buns]
  swiss cheese: [baby swiss, sliced swiss, swiss sliced]
  cola: [cherry coke, coca, coca cola, coke, coke classic, coke zero, diet coke, diet pepsi, pepsi, pepsi cola,
    pepsi max, pepsi zero, rc cola]
  ginger ale: [can dry, canada dry, vernors]
  energy drink: [alani, alani nu, bang energy, bloom energy, c four, celsius, full throttle, ghost energy, gorilla mind,
    java monster, kickstart, live plus, lucozade, mango loco, monster assault, monster energy, monster juice,
    monster mango, monster original, monster rehab, monster ultra, monster zero, mother energy, nos energy,
    pacific punch, pipeline punch, prime energy, red bull, red thunder, reign, reign storm, relentless, rip it,
    rockstar, ultra paradise, ultra sunrise, v blue, v energy, v green, zoa]
  sports drink: [arctic blitz, biosteel, body armor, bodyarmor, cool blue, electrolit, energade, fierce grape, gatorade,
    gatorlyte, glacier cherry, glacier freeze, hundred plus, iso sport, isotonic, lucozade sport, mizone,
    mountain berry blast, pedialyte, pocari sweat, powerade, prime hydration, propel, riptide rush]
  sparkling water: [antipodes, badoit, belle vie, bubly, canada dry seltzer, cascade ice, clear american,
    clearly canadian, gerolsteiner, la croix, lacroix, lightly sparkling, liquid death, mineragua, montellier, nixie,
    pellegrino, perrier, perrier water, polar, polar seltzer, ramlosa, san pellegrino, sanpellegrino, saratoga,
    schweppes seltzer, soda stream, sparkling frost, sparkling ice, sparkling spring, spindrift, topo chico,
    vintage seltzer, waterloo]
  water: [absopure, acqua panna, air minuman, al ain water, aqua gallon, aquafina, aquarel, arrowhead, ashbeck,
    ballygowan, bisleri, boxed water, brecon carreg, buxton, carrick glen, chase spring, comeragh, contrex, cool ridge,
    core hydration, crystal geyser, crystal springs, dasani, deep riverrock, deer park, eau de source, eska, essentia,
    evamor, evian, fiji, fiji water, flow water, frantelle, glaceau, harrogate, highland spring, hinckley, ice mountain,
    ice mountain spring, ice river, icelandic glacial, ishka, just water, kentwood, kinley, kiwi blue, le minerale,
    life wtr, lifewtr, mai dubai, masafi, mount franklin, mt franklin, natures spring, naya, nestle pure,
    nestle pure life, niagara, nu pure, nursery water, ozarka, path water, poland spring, primo water, pump water,
    puraqua, pure life, pureau, purifd, real canadian water, riverrock, samdasoo, saskia, smart water, smartwater,
    sparkletts, splash refresher, spritzer, strathmore, vittel, volvic, voss, waiakea, wilkins, zephyrhills]
  tonic water: [fever tree]
  coconut water: [harmless harvest, vita coco, zico]
  fruit squash: [double strength, fruit and barley, lemon barley, miwadi, nas squash, orange barley, orange nas,
    quadruple strength, robinsons, squash nas]
  drink mix: [country time, crystal light, kool aid, liquid iv, tang powder]
  iced tea: [arizona, arizona green tea, arnold palmer, fuze, gold peak, heaven and earth, ito en, lipton ice,
    milos sweet, milos sweet tea, milos tea, nestea, oi ocha, peace tea, pure leaf, red diamond, snapple, teh botol,
    tejava, vita lemon tea]
  juice: [allens juice, apple and eve, apple and mango, apple and raspberry, capri sun, cawston, ceres, copella,
    cran apple, cran cherry, cran grape, cran mango, cran pomegranate, cran raspberry, cranberry cocktail, daily juice,
    del monte juice, five alive, floridas natural, fresh up, fruit shoot, fruitopia, green devotion, hawaiian punch,
    hi c, hi c orange, high pulp, honest kids, j two o, juicy bits, juicy juice, jumex, just juice, keri, kerns,
    kool aid jammers, lots of pulp, minute maid, mogu mogu, mucho mango, nudie, ocean spray cocktail, old orchard,
    orange and mango, peel fresh, pulp free, roarin waters, rubicon, some pulp, suja, sunny d, sunny delight, sunnyd,
    sunrype, super green, tampico, tree top, tropical burst, tropicana, white cran]
  smoothie: [blue machine, bolthouse, green machine, innocent, mighty mango, naked juice]
  coffee: [aik cheong, allpress, arabica, balzacs, black silk, blue bottle, breakfast blend, cafe bustelo, cafe caribe,
    cafe direct, cafe du monde, cafe la llave, cafe molido, cafe moulu, cafedirect, caffe aurora, caffe verona, caribou,
    carte noire, cfon, chek hup, chock full, classic roast, colombian, community coffee, counter culture, crema e gusto,
    dark roast, di bella, eight o clock, eight oclock, equal exchange, ethical bean, flat white, french roast, gevalia,
    gourmet supreme, harris coffee, havana coffee, hills bros, hot lava java, house blend, illy, kapal api,
    kicking horse, kimbo coffee, krispy kreme coffee, laffare, lazy sunday, major dickason, master blend, max house,
    maxwell, mayorga, medaglia, medium roast, melitta, merlo, mjb, morning blend, muskoka roastery, nabob,
    original roast, percol, philz, pike place, qualita oro, qualita rossa, red ribbon roast, rich italian,
    robert harris, robert timms, salt spring, san francisco bay, seattles best, second cup, segafredo, sumatra dark,
    tasters choice, taylors, torabika, union coffee, van houtte, veranda, verona blend, vittoria, wakey wakey, yuban]
  instant coffee: [azera, gold blend]
  coffee pod: [coffee singles, dolce gusto, donut shop cups, keurig, nespresso, single cups, single serve cups, tassimo]
  tea: [assam, barrys gold, barrys gold blend, bell tea, boh, bushells, chanui, darjeeling, madura, nerada, pg,
    pg pyramid, pg tips, pukka tea, red label, tbags, tea bag, teh, traditional medicinals, typhoo, yogi tea,
    yorkshire decaf, yorkshire gold, yorkshire tea]
  hot chocolate: [abuelita, cadbury highlights, ibarra, swiss miss]
  malted milk drink: [akta vite, bournvita, complan, horlicks, milo, nestomalt, ovaltine, vico]
  protein shake: [core power, ensure, fairlife nutrition, huel, muscle milk, premier caramel, premier chocolate,
    premier protein, premier vanilla, slimfast]
  beer: [abita, adnams, alaskan amber, alexander keiths, all day ipa, allagash, amstel, amstel light, anchor beer,
    asahi, badger ale, ballast point, balter, banquet beer, beavertown, becks, belhaven, better beer, big rock, bintang,
    birra, black sheep, blue moon, boags, boddingtons, bombardier, boundary road, brewdog, brixton, bud ice, bud light,
    bud platinum, bud select, budvar, budweiser, busch, busch lager, butcombe, byron bay, camden hells, carling,
    carlsberg, carlton, carta blanca, cascade lager, castle lager, castle lite, cigar city, cobra, coopers, coors,
    coors banquet, coors light, corona, corona extra, creemore, cruzcampo, deschutes, desperados, dogfish head,
    doom bar, dos equis, dutch gold, duvel, elysian, emersons, emu export, erdinger, estrella, estrella jalisco,
    export gold, export ultra, fat tire, firestone, fosters, four pines, franciscan well, furphy, fursty ferret,
    gage roads, galahad, garage project, genesee, ghost ship, golden road, goose island, granville island,
    great lakes brewing, great northern lager, great northern super, greene king, grolsch, haagen lager, hahn, harpoon,
    hazy jane, hazy little thing, heineken, high life, hobgoblin, hoegaarden, holsten, hop house, icehouse,
    imperial beer, innis and gunn, iron jack, jai alai, james squire, john smiths, karbach, kestrel lager, keystone,
    keystone light, king cobra, kingfisher, kirin ichiban, kokanee, kronenbourg, labatt, labatt blue, lagunitas,
    landshark, leffe, leinenkugel, lion brown, lion red, little creatures, little sumpin, london pride, lone star,
    madri, marstons, mcewans, meantime, medalla, mgd, mich ultra, michelob, mickeys, mill street, miller genuine,
    miller lite, milwaukees best, modelo, modelo especial, molson, molson canadian, monteiths, montucky, moosehead,
    moretti, mountain goat, muskoka, narragansett, natty light, natural ice, natural light, neck oil, new belgium,
    newcastle brown, ninkasi, northern monk, oberon, oharas, okocim, old milwaukee, old speckled hen, olde english,
    olympia beer, oskar blues, pabst, pacifico, panhead, parrotdog, paulaner, pbr, perlenbacher, peroni, prazsky,
    presidente, proper job, pure blonde, ranfurly, red stripe, resch, rheinbacher, rockshore, rolling rock, sam adams,
    san miguel, sapporo, schlitz, shiner, shock top, sierra nevada, singha, sleeman, smithwicks, space dust,
    special brew, speights, spitfire, spotted cow, st austell, staropramen, steam whistle, steel reserve, steinlager,
    stella, stella artois, stone and wood, summit epa, swan draught, sweetwater, tatra, tecate, tennents, terrapin,
    thornbridge, tiger beer, timothy taylor, tiny rebel, toohey, troegs, tsingtao, tuatara, tuborg, two hearted, tyskie,
    urquell, victoria bitter, vocation, voodoo ranger, warka, warsteiner, west end draught, widmer, windhoek, xxxx gold,
    young henrys, yuengling, zubr, zywiec]
  stout: [beamish, guinness]
  cider: [angry orchard, aspall, bulmers, frosty jacks, hunters dry, inchs, kopparberg, magners, old mout,
    orchard thieves, rekorderlig, savanna, scrumpy jack, somersby, stowford press, strongbow, thatchers, westons,
    woodchuck, woodgate]
  hard seltzer: [bacardi breezer, brutal fruit, buzzballz, cutwater, four loko, hard rated, high noon, long white,
    mikes hard, nutrl, palm bay, seagrams escapes, smirnoff ice, twisted tea, vizzy, vodka cruiser, white claw, wkd]
  wine: [alamos, andrew peace, animus, annies lane, antinori, apothic, banrock, barefoot, baron de ley, bay bridge,
    beefsteak club, beringer, berri estates, black box, black tower, blossom hill, blue nun, bogle, bonterra, bota box,
    brancott, brown brothers, buckfast, calvet, campo viejo, carlo rossi, casillero, catena, cavit, caymus, chalk hill,
    charles shaw, charles smith, chateauneuf, church road, clos du bois, cloudy bay, columbia crest, concha y toro,
    cono sur, coppola, corbans, crane lake, cupcake red, cupcake vineyards, cupcake wine, daou, dark horse, de bortoli,
    decoy, duckhorn, ecco domani, echo falls, edna valley, erath, errazuriz, fat bird, faustino, ferrari carano, fetzer,
    flipflop, francis coppola, franzia, frescobaldi, gallo, gato negro, giesen, gnarly head, gossips, grant burge,
    hardys, inniskillin, isla negra, j lohr, jackson triggs, jacobs creek, jam shed, joel gott, josh cellars, jp chenet,
    justin cab, kendall jackson, kim crawford, kumala, kung fu girl, la crema, la marca, la vieille ferme, lambrini,
    liberty creek, lindemans, louis jadot, mark west, marlborough sun, marques de caceres, marques de riscal, matua,
    mcguigan, mcwilliams, meiomi, menage a trois, mezzacorona, mission estate, mondavi, montana wine, most wanted,
    mouton cadet, mucho mas, mud house, nederburg, nineteen crimes, nobilo, noble vines, oak leaf, oyster bay, peller,
    penfolds, peter lehmann, peter vella, porcupine ridge, porta six, quail oak, ravenswood, redwood creek, rex goliath,
    riunite, rodney strong, rombauer, rosemount, ruffino, saint clair, santa margherita, santa rita, selaks,
    shingle peak, sonoma cutrer, squealing pig, st hallett, starborough, ste michelle, stella rosa, sterling vintners,
    stoneleigh, sutter, sutter home, the prisoner, toro loco, trivento, turning leaf, two oceans, vendange, villa maria,
    vina albali, vina sol, wairau, wente, whispering angel, whitehaven, winking owl, wither hills, wolf blass,
    woodbridge, wynns, yalumba, yealands, yellow tail, yellowtail, zonin]
  white wine: [albarino, chablis, gavi, gewurztraminer, picpoul, sancerre, sauv blanc, sav blanc, semillon, soave,
    viognier]
  red wine: [beaujolais, bordeaux, cab sauv, cab sav, carmenere, cotes du rhone, garnacha, grenache, montepulciano,
    pinotage, primitivo, sangiovese, syrah, valpolicella]
  vodka: [absolut, belvedere, burnetts, ciroc, deep eddy, grey goose, ketel one, new amsterdam, russian standard, skyy,
    smirnoff, stolichnaya, svedka, titos]
  gin: [beefeater, bombay sapphire, four pillars, gordons, greenalls, hendricks, tanqueray, whitley neill]
  rum: [appleton estate, bacardi, captain morgan, havana club, kraken, malibu, mount gay, old monk, sailor jerry,
    tanduay]
  whisky: [bells whisky, black velvet, buffalo trace, bulleit, bushmills, canadian club, chivas, crown royal, dewars,
    evan williams, famous grouse, fireball, four roses, glenfiddich, glenlivet, glenmorangie, jack daniels, jameson,
    jim beam, johnnie walker, knob creek, laphroaig, macallan, makers mark, monkey shoulder, suntory, tullamore,
    whyte and mackay, wild turkey, woodford]
  liqueur: [aperol, campari, chambord, cointreau, drambuie, grand marnier, jagermeister, kahlua, midori, ouzo, pimms,
    sambuca, southern comfort, st germain, tia maria]
  cream liqueur: [baileys]
  skimmed milk: [skim, skimmed]
  milkshake: [big m, breaka, frijj, mooju, nippys, shake, shaken udder, yazoo]
  oat milk: [alpro oat, minor figures, oat barista, oatly, planet oat, silk oat]
  half and half: [h and h, half half, hlf hlf, hnh]
  cream: [creme a cuisson, creme a fouetter, elmlea]
  whipped cream: [reddi wip, whipped cream aerosol, whipping cream aerosol]
  greek yogurt: [fage]
  yogurt drink: [actimel, benecol drink, betagen, bio k, danactive, danimals, vitagen, yakult]
  fromage frais: [munch bunch, petits filous]
  rice pudding: [ambrosia rice, muller rice]
  cheddar: [applewood cheese, balderson, cathedral city, charleville, davidstow, dubliner, kilmeaden, old cheddar,
    pilgrims choice, seriously strong, wyke farms]
  processed cheese: [kraft singles]
  string cheese: [babybel, cheese heads, cheestrings, stringers]
  cheese spread: [alouette, calvita, cheez whiz, dairylea, easy cheese, kiri, la vache qui rit, laughing cow, primula,
    rondele, seriously spreadable]
  cream cheese: [boursin, philadelphia, philly]
  vegan cheese: [daiya, violife]
  bread roll: [bread cakes, ficelle, morning rolls, pandesal, petit pain, potato rolls, rhodes, sister schuberts,
    slider buns, stottie, teleras]
  wheat biscuit: [weet bix, weetabix]
  cornflake: [frosties]
  puffed rice: [rice bubbles, rice krispies]
  chocolate cereal: [coco pops, cocoa puffs]
  honey nut cereal: [crunchy nut, honey nut cheerios]
  muesli: [dorset cereals]
  oat: [avena, avoine, gruau, oat so simple, oats so simple, overnight oats, ready brek, scotts porage]
  toaster pastry: [pop tarts, toaster strudel, toaster tarts]
  cereal bar: [alpen light, bear bites, bear paws, belvita bars, bobos, brunch bar, carmans bar, cheerios bars,
    chewy bars, chewy dipps, chewy granola, choc chip bar, cookie time bumper, crispy treats, deliciously ella, dipps,
    elevenses, fiber bar, fiber one, fibre bar, fibre one, flemings, frusli, go ahead, honey bar, junkless, k time,
    kashi bar, krispie squares, lcms, made good, madegood, marshmallow squares, marshmallow treats, nature valley,
    nature valley sweet, natures bakery, nutri grain, nutrigrain bars, oats n honey, oaty slices, one square meal,
    quaker chewy, rice krispie treats, rice krispies squares, rice krispies treats, skinny crunch, skinny whip,
    special k bar, stoats, sunbelt, tasti bars, tracker, yogurt bar, zbar]
  protein bar: [aloha bar, atkins bar, barebells, builders bar, built bar, carb killa, clif, clif bar, clif builders,
    fitcrunch, fulfil, gomacro, grenade, iq bar, luna bar, met rx, musashi, one bar, perfect bar, power bar,
    power crunch, pure protein, quest bar, rxbar, simply protein, think bar, trek bar, zone perfect]
  nut bar: [eat natural, kind bar, larabar, nakd, nice and natural]
  cream biscuit: [double stuf, oreo]
  chocolate chip cookie: [chips ahoy]
  cheese cracker: [better cheddars, cheddar bunnies, cheez it, cheezit, goldfish, mini cheddars]
  crispbread: [cruskits, ryvita, wasa]
  rice cake: [snack a jacks]
  tortilla chip: [cantina thins, ccs, chilli heatwave, doritos, fritos, garden of eatin, hint of lime, juanitas,
    late july, manomasa, on the border, paqui, que pasa, restaurant tortilla, santitas, takis, tostitos,
    tostitos scoops, xochitl]
  cheese puff: [burger rings, cheese balls, cheetos, cheez balls, cheez doodles, cheezels, cheezies, funyuns,
    pirates booty, rashuns, super ring, twisties]
  popcorn: [act ii, angies, boom chicka pop, butterkist, cobs, cobs popcorn, cracker jack, crunch n munch, jiffy pop,
    jolly time, lesser evil, metcalfes, orville, orville red, orville redenbacher, pipcorn, pop secret, propercorn,
    skinny pop, smartfood]
  beef jerky: [country archer, jack links, oberto, old trapper]
  milk chocolate: [dairy milk]
  peanut chocolate: [butterfinger, peanut m and ms, reeses cups, snickers]
  nut chocolate: [almond joy, almond roca, baci, demets turtles, ferrero, ferrero rocher, fruit and nut bar,
    happy hippo, heath bar, kinder bueno, racer bars, raffaello, toblerone, toffifee, topic bar, turtles original,
    walnut whip, whole nut chocolate, wholenut]
  wafer chocolate: [kit kat, tunnocks, twix]
  caramel chocolate: [double decker, mars bar, milky way, titan bars]
  assorted chocolate: [black magic, celebrations, fannie may, ferrero collection, heroes, laura secord, milk tray,
    pot of gold, purdys, quality street, thorntons, whitmans]
  sweet: [airheads, black jacks, blow pops, bon bons, bonbons, brachs, candy canes, candy corn, candy kittens,
    candy shoppe, chewits, chupa chups, circus peanuts, cola bottles, dolly mixtures, dots candy, drumstick lollies,
    dum dums, eclairs sweets, fantales, fizzy cola, flumps, fruit chews, fruit gums, fruit tella, fruitella, fun dip,
    fuzzy peach, gobstopper, good and plenty, gula gula, hi chew, hot tamales, humbugs, jawbreakers, jelly belly,
    jelly snakes, jelly tots, jet planes, jolly rancher, juicy drop, killer python, kopiko, laffy taffy, lemonheads,
    life savers, love hearts, mamba, maoam, midget gems, mike and ike, minties, natural conf, natural confectionery,
    nerds, nerds clusters, now and later, parma violets, party mix lollies, pear drops, peeps, pelon, permen, pez,
    pineapple lumps, pixy stix, pulparindo, push pop, randoms, refreshers, rhubarb and custard, ring pop, rjs, runts,
    sherbet lemons, sherbies, skittles, smart sweets, snakes alive, sour belts, sour keys, sour punch, sour straws,
    sour worms, squashies, starburst, strawberry laces, sugar babies, swedish berries, sweetarts, swizzels, tangy worms,
    tootsie, toxic waste, warheads, werthers, white rabbit, wizz fizz, york fruits, yumearth, zappos]
  gummy sweet: [albanese, black forest gummy, goldbears, gummy worms, haribo, percy pig, rowntrees, sour patch, starmix,
    supermix, swedish fish, tangfastics, trolli]
  liquorice: [red vines, twizzlers]
  chewing gum: [airwaves, bazooka, big league chew, big red gum, bubblicious, chiclets, dentyne, doublemint,
    dubble bubble, excel gum, extra gum, extra ice, extra mint, extra peppermint, extra polar, extra spearmint,
    extra white, five gum, freedent, hubba, hubba bubba, juicy fruit, orbit, pur gum, stride gum, trident gum,
    trident layers, trident vibes, trident white, wrigleys]
  ice cream: [americone dream, baskin robbins, ben and jerry, ben and jerrys, ben jerrys, blue bell, blue bunny,
    blue ribbon, boysenberry ripple, breyers, bulla creamy, caramel swirl, carte dor, chapmans, cherry garcia,
    coaticook, connoisseur, cookies and cream, cornish dairy, creamy creations, crunch cone, double churned, dreyers,
    edys, fudge ripple, fudge swirl, goody gumdrops, haagen, haagen dazs, half baked, halo top, hb hazelbrook,
    homemade vanilla, hudsonville, jenis, judes, kapiti, kawartha, kellys cornish, mackies, mint chip, much moore,
    phish food, purple cow, raspberry ripple, rocky road, rum and raisin, slow churned, soft scoop, strawberry swirl,
    talenti, three twins, tiger tail, tillamook ic, turkey hill, van leeuwen, vanilla bean ice cream, viennetta,
    walls soft scoop]
  ice cream bar: [cornetto, cornettos, creamsicle, dove bars, drumstick cones, drumstick vanilla, feast bars,
    fudge bars, fudgsicle, golden gaytime, good humor, hold the cone, iceberger, klondike, magnum, maxibon, melona,
    memphis meltdown, mini milk, nestle drumstick, nobbly bobbly, paddle pop, peters drumstick, samanco, splice,
    weis bars]
  ice lolly: [bomb pop, calippo, fab lollies, fla vor ice, freeze pops, freezies, frosty fruits, fruit pastille lollies,
    fruju, fruttare, goodpop, jonny pops, la michoacana, mr freeze, otter pops, outshine, quelch, rocket lollies,
    solero, zooper dooper]
  fruit loaf: [soreen]
  waffle: [eggo]
  pizza: [american flatbread, american hot, bellatoria, brew pub, calabrese pizza, california pizza, cappellos,
    capricciosa, casa di mama, cauliflower crust, caulipower, chicago town, connies, crosta and mollica, delissio,
    diavola, digiorno, dr oetker pizza, franco manca, freschetta, ginos east, giuseppe, goodfellas, home run inn,
    jacks original, jacks pizza, jacks thin, la reine, little caesars, lotzza motzza, lou malnatis, mama cozzi,
    motor city, mystic pizza, palermos, papa giuseppis, papa murphys, pizza express, pizza hut, pizzaexpress,
    pollo ad astra, quattro formaggi, quest pizza, red baron, reggios, rising crust, ristorante, roma pizza,
    screamin sicilian, sloppy giuseppe, stonebaked thin, stuffed crust, thin and crispy, tombstone, tonys pizza,
    totinos, trattoria alfredo, wild mikes, zizzi]
  pizza roll: [bagel bites, pizza snacks, totinos rolls]
  ready meal: [bangers and mash, bistro meal, blue menu meal, burrito bowl, chicken and rice, chicken helper, compleats,
    count on us, devour, dinty moore, hamburger helper, hot bar, hot deli, hot food, hot pot meal, hungry man, kershaws,
    kirstys, mac and beef, michelinas, mug shot, on the menu, prepared food, prepared meal, rendang, rice bowl,
    roast dinner, sausage and mash, skillet meal, slimming world, smart ones, stroganoff, super rice, teriyaki bowl,
    velveeta skillet, youfoodz]
  macaroni cheese: [easy mac, kd original, kraft dinner, mac cheese, shells and cheese, velveeta shells]
  canned spaghetti: [chef boyardee, spaghettios]
  instant noodle: [acecook, bowl noodles, buldak, chapagetti, cintan, demae, fantastic noodles, hao hao, indomie,
    instant lunch, jin ramen, kabuto, koka, lucky me, maggi mee, maggi noodles, maggi two minute, mama noodles,
    maruchan, master kong, mi goreng, mi instan, mi sedaap, mi segera, mie instan, migoreng, min noodles, mr noodles,
    myojo, neoguri, nissin, nongshim, noodle bowl, paldo, pot noodle, ramyun, samyang, sapporo ichiban, shin black,
    shin ramen, shin ramyun, soba cup, suimin, super noodles, top ramen, two minute noodles, vifon, wai wai, yippee,
    yum yum noodles]
  savoury rice: [knorr sides, near east pilaf, rice a roni, rice sides]
  stock: [better than bouillon, dashida, kallo, knorr cubes, marigold bouillon, oxo, telma, vegeta]
  stuffing: [paxo, stove top]
  pasta sauce: [arrabbiata, francesco rinaldi, garden combo, old world style, tomato basil sauce, traditional sauce]
  mayonnaise: [dukes, kewpie, ladys choice, majonez, miracle whip, vegenaise]
  brown sauce: [daddies, hp, hp sauce]
  hot sauce: [cholula, el yucateco, encona, franks red hot, franks redhot, huichol, kaitaia fire, linghams,
    marie sharps, melindas, redhot, tamazula, tapatio, texas pete, valentina, yellowbird]
  peri peri sauce: [nandos]
  barbecue sauce: [bulls eye, diana sauce, g hughes, head country, kc masterpiece, kinders, open pit, sbr, stubbs,
    sweet baby rays]
  worcestershire sauce: [l and p worcestershire, lea and perrins, worcestershire]
  ranch dressing: [hidden valley]
  sandwich pickle: [branston original, branston pickle, branston small chunk]
  pickle: [baby dills, bicks, bubbies, claussen, dill chips, dill spears, grillos, kosher dills, mt olive, vlasic,
    wickles]
  hummus: [sabra]
  peanut butter: [beurre darachide, crema de cacahuate, jif, p butter, pb, pb creamy, skippy, sun pat]
  yeast extract: [bovril, marmite, mightymite, promite, vegemite]
  sweetener: [canderel, hermesetas, lakanto, natvia, pure via, splenda, sugar twin, sweet n low, swerve, truvia]
  shortening: [trex]
  pancake mix: [bisquick]
  puff pastry: [jus rol, pampas, tenderflake, wewalka]
  canned tomato: [rotel]
  hot dog: [ball park, bar s franks, bryan, cheerios sausages, cheese dogs, chili dogs, gwaltney, hebrew national,
    koegel, nathans, parowki, red hots wieners, sabrett, top dogs, turkey dogs, vienna beef, zweigles]
  seafood stick: [krab]
  chicken breast: [bs breast, bsb, bscb, chicken supreme, dada ayam, isi ayam, pechuga, pechuga de pollo,
    poitrine de poulet]
  banana: [banane, berangan, chiquita, guineo, kela, lakatan, pisang, saging]
  mango: [alphonso, ataulfo, harumanis, keitt, kensington pride, mangga, mangue, tommy atkins]
  pumpkin: [citrouille, jap pumpkin, kaddu, kalabasa, kent pumpkin, labu]
  english muffin: [thomas muffins]
  fruit snack: [bear yoyo, fruit by foot, fruit by the foot, fruit roll ups, fruit strings, fruit strips, fruit to go,
    fruit winders, gushers, roll ups, scooby snacks, sunrype fruit, welchs fruit snacks, yoyos]
  cherry tomato: [angel sweet, flavor bombs, perino, sugardrop, sweet pops, sweet solanato, vittoria tomatoes]
  grape: [anggur, angoor, autumn crisp, autumn royal, champagne grapes, cotton candy grapes, crimson seedless,
    flame seedless, gum drop grapes, kyoho, menindee, moon drops, muscadine, raisin rouge, raisin vert, red flame,
    sable grapes, scarlet royal, scuppernong, shine muscat, sugraone, sweet globe, sweet sapphire, thompson seedless,
    uva]
  deli meat: [land o frost]
  tofu: [doufu, tau kwa, tauhu, tofoo]
  salsa: [pace]
  baby food: [baby gourmet, beech nut, cerebelly, cerelac, earths best, ellas kitchen, farex, farleys, gerber,
    happy baby, happy tot, heinz by nature, hipp, kiddylicious, little bellies, little freddie, mum mum, nestum,
    once upon a farm, organix, plum organics, rafferty, serenity kids]
  baby formula: [aptamil, bellamys, cow and gate, dumex, enfagrow, enfamil, friso, good start, karicare, kendamil,
    lactogen, nan optipro, nutramigen, similac, sma]
  jelly: [aeroplane jelly, hartleys jelly, jell o]
  pudding: [angel delight, hunts snack pack, kozy shack, pots of joy, yogo]
  dessert: [cadbury pots, gu, gu puds, milkybar dessert, pots and co, rolo dessert, zillionaire]
  apple sauce: [gogo squeez]
  raisin: [kismis, pasas, sun maid]
  white sauce: [bechamel]
  peanut butter cup: [pb cups, reese cups]
  peanut butter cookie: [nutter butter, nutty buddy]
  fig roll: [fig newtons, newtons]
  rice cracker: [fantastic crackers, peckish, sakata, senbei, want want]
  snack mix: [bugles, chex mix, gardettos, munchies mix]
  snack: [mamee]
  pretzel: [combos, dots pretzels, flipz, penn state, rold gold, snack factory, snyders]
  granola: [bear naked, crunchola, harvest crunch, purely elizabeth]
  fruit bar: [thats it]
  frozen yogurt: [yasso]
  kefir: [lifeway]
  sour cream: [crema salvadorena, creme sure, daisy sour]
  biscuit dough: [grands]
  crescent roll: [crescents]
  naan: [stonefire]
  tortilla: [carb balance, casa mendosa, don pancho, el comal, la banderita, la favorita, mi rancho, xtreme wellness]
  bacon: [back rashers, middle rashers, peameal, short cut rindless, shortcut rindless, smoked back, unsmoked back,
    wright brand]
  sausage: [banquet brown, beef snags, brown n serve, butchers choice, hot roll sausage, lil smokies, links,
    little smokies, precooked sausages, sizzlers, superquinn sausages]
  cooked turkey: [oven gold, ovengold]
  salami: [calabrese salami, columbus, hungarian salami, volpi]
  dumpling: [bibigo mandu, hakao, har gow, ling ling, shumai, siu mai]
  curry sauce: [chicken tonight]
  ketchup: [heinz tomato sauce]
  flavoured water: [bai, hint water, lemon perfect, perfectly clear, splash blast, touch of fruit]
  kombucha: [better booch, brew dr, gingerade, gts, health ade, humm, kevita, lo bros, synergy]
  shallot: [bawang merah]
  garlic: [ail, ajo, bawang putih, lahsun]
  ginger: [adrak, gingembre, halia, jahe, jengibre, luya]
  chilli: [cabai, chile guero, chile manzano, chilli padi, cili, cili hijau, cili merah, cili padi, hari mirch, mirchi,
    piment]
  cabbage: [bandh gobi, chou, col verde, kobis, kubis, repollo]
  spinach: [bayam, epinard, espinaca, palak, puay leng]
  tomato: [brandywine, cherokee purple, constellation tomatoes, early girl, jitomate, kumato, marmande, marzanino,
    pomodorino, romanita, santini, sunstream, tasti lee, tomate, tomberry, tov, ugly ripe]
  bean sprout: [tauge, taugeh]
  long bean: [kacang panjang]
  aubergine: [terung]
  watermelon: [melon deau, pakwan, sandia, semangka, tarbooj, tembikai]
  blueberry: [arandano, bleuet]
  raspberry: [framboise]
  fish: [ikan, pescado, poisson]
  mackerel: [batang, kembung, saba, tenggiri]
  dried anchovy: [ikan bilis]
  prawn: [camaron, crevette, udang, vannamei]
  squid: [sotong]
  salt: [garam, garam halus, namak]
  flour: [farine, harina, tepung, tepung gandum]
  oil: [aceite, huile, minyak, minyak masak]
  soy sauce: [cap kipas udang, habhal, kicap, kicap cair, kicap lemak]
  chilli sauce: [sos cili]
  oyster sauce: [sos tiram]
  coconut milk: [santan]
  noodle: [hakka noodles, kuey teow, kway teow, mee, naengmyeon, stir fry noodles, yee mee]
  rice vermicelli: [bee hoon, bihun, mee hoon]
  seasoning: [aromat, bak kut teh, casserole mix, chilli con carne mix, chilli mix, fajita mix, montreal steak,
    mrs dash, recipe mix, sausage casserole mix, tajin, tony chacheres]
  chilli crisp: [lao gan ma]
  salad: [butter blend, cruciferous crunch, italian blend, lettuce blend, power greens, rocket salad, salad bar,
    spinach salad, sweet leaf, tender leaf]
  salad kit: [avocado ranch kit, caesar kit, caesar supreme, chopped kit, dill pickle kit, mediterranean crunch,
    salad bowl, southwest kit, sweet kale, ultimate caesar]
  veggie burger: [beyond burger, boca, grillers, impossible burger]
  spring onion: [cebolla cambray, cebolla verde, cebollita, daun bawang, negi, oignon vert, s onions]
  meat stick: [chomps, old wisconsin, peperami, slim jim, snack sticks, twiggy sticks]
  battered fish: [chip shop]
  yorkshire pudding: [yorkshires]
  green olive: [castelvetrano]
  msg: [ajinomoto]
  lemongrass: [serai]
  curry powder: [serbuk kari]
  condensed milk: [eagle brand, krimer manis, la lechera, leche condensada, milkmaid, susu pekat,
    sweetened beverage creamer, sweetened creamer]
  meat pie: [four n twenty, hollands pies]
  pate: [cretons]
  curry: [chicken tikka and rice, chicken tikka pilau]
  baguette: [cheese baton]
  bagel: [bagel thins, cinnamon raisin bagels, everything thins, nyb]
  cake mix: [moist deluxe, mug cake, super moist, supermoist]
  kiwi: [zespri]
  apple juice: [jugo de manzana, jus de pomme, simply apple]
  baking powder: [calumet, clabber girl, rumford]
  chocolate spread: [nutella, nutino, nutoka]
  tuna: [skipjack, thon]
  sea bream: [gilthead]
  frozen ready meal: [amys bowl, atkins meal, banquet, banquet mega, bertolli skillet, birds eye voila, boston market,
    breakfast bowl, cafe steamers, crazy cuizine, daily harvest, evol, healthy choice, hungry man dinner, hungryman,
    innovasian, just crack an egg, kid cuisine, lean cuis, lean cuisine, lite n easy, lncs, marie callenders,
    mccain healthy, mccain meal, mega bowls, michael angelos, night hawk, oakhouse, pf changs, power bowl, realgood,
    saffron road, schwans, scott and jons, simply steamers, smartones, stouffers, super nature, sweet earth, tai pei,
    tattooed chef, trader mings, voila, wiltshire farm, yelloh]
  cold brew coffee: [chameleon, high brew, la colombe, stok, wandering bear]
  olive oil: [ev olive, evo, evoo, xv olive]
  rotisserie chicken: [chook, hot chicken, hot roast chicken, roti chicken, rotisserie]
  egg white: [all whites, egg beaters, liquid whites]
  pasta salad: [suddenly salad]
  microwave rice: [bens ready rice, hatban, hetbahn, micro rice, ready rice, tilda steamed]
  mixed vegetables: [broccoli and cauliflower, broccoli medley, california blend, carrot and swede, carrots and peas,
    normandy blend, onions and peppers, peas and carrots, peas and corn, peppers and onions, stir fry blend,
    winter blend]
  fruit salad: [apple and grape, fruit medley, melon and grape, melon medley, pineapple and melon, rainbow fruit]
  beef mince: [extra lean ground beef, keema, lean ground beef]
  instant mashed potato: [deb instant, idahoan, smash]
  chicken soup: [campbells chicken, campbells chicken noodle]
  flour tortilla: [guerrero flour, mission flour]
  tortellini: [spinach and ricotta tortelloni]
  margherita pizza: [stonebaked margherita, thin margherita]
  pepperoni pizza: [deep pan pepperoni, rising crust pepperoni, stonebaked pepperoni, thin pepperoni]
  orange chicken: [mandarin orange chicken]
  lunch kit: [lunchables, lunchly, lunchmakers]
  pasta side: [pasta n sauce, pasta roni, sidekicks]
  breakfast drink: [breakfast essentials, carnation breakfast, up and go, up n go, weetabix on the go]
  sloppy joe sauce: [manwich, sloppy joe]
  masa harina: [maseca]
  arepa flour: [harina pan]
  gluten-free pasta: [banza, chickapea, tinkyada]
  yerba mate: [guayaki, yerba, yerba madre]
  soju: [chamisul, chum churum, jinro, soonhari]
  chocolate milk: [chocomel, trumoo, yoo hoo]
  wafer: [nabati, pink panther, pirouline, quadratini]
  nut cookie: [nantucket cookies, pecan sandies]
  peanut butter cracker: [toastchee]
  peanut butter cereal: [reeses puffs]
  peanut puff: [bamba]
  chickpea puff: [hippeas]
  pea snack: [harvest snaps]
  pitta chip: [stacys]
  cheese crisp: [moon cheese, parm crisps, whisps]
  mochi: [little moons]
  nut ice cream: [butter brickle, chunky monkey, coffee toffee, moose tracks, netflix and chilld, spumoni, tin roof,
    tonight dough]
  sriracha: [flying goose, huy fong]
  chipotle mayonnaise: [perinaise]
  relish: [ballymaloe]
  dip: [helluva good, heluva good]
  golden syrup: [lyles]
  pancake syrup: [buttery syrup, log cabin, mrs butterworths, original syrup, table syrup, waffle syrup]
  corn syrup: [karo]
  honey: [arataki, billy bee, boyne valley, capilano, local hive, nature nates, rowse, sue bee]
  yeast: [fleischmanns, saf instant, tandaco]
  cornflour: [argo, maizena, tepung jagung]
  marshmallow: [dandies, jet puffed]
  coating mix: [breader, house autry, shake and bake, shake n bake]
  gelatine: [knox]
  peanut butter powder: [pbfit]
  milk powder: [anlene, klim, leche en polvo, nido, susu tepung]
  whipped topping: [cool whip, dream whip, nutriwhip, truwhip]
  vegan egg: [just egg]
  pierogi: [cheemo, mrs ts]
  alcohol-free beer: [athletic brewing, becks blue, heaps normal, heineken zero, lucky saint, odouls]
  sparkling wine: [chandon, cremant, freixenet, korbel, lindauer, mionetto, moet, spumante, veuve clicquot, yellowglen]
  tequila: [casamigos, cuervo, don julio, el jimador, espolon, hornitos, jose cuervo, patron, sauza]
  brandy: [courvoisier, hennessy, martell, remy martin]
  amaretto: [disaronno, frangelico]
  chicken thigh: [haut de cuisse, muslo, muslo de pollo]
  chicken wing: [ailes de poulet, alas de pollo, alitas, anytizers, buffalo wings, hot wings, kepak ayam, sayap ayam]
  chicken drumstick: [pilon de poulet]
  pork rib: [costilla de cerdo, costilla de puerco, cotes levees]
  pork chop: [chuleta, cotelette de porc]
  lamb: [agneau, borrego, cordero, kambing]
  turkey: [dinde, dindon, pavo]
  tilapia: [mojarra]
  octopus: [pulpo]
  crab: [jaiba, ketam]
  cockle: [kerang]
  pomfret: [bawal]
  catfish: [bagre, ikan keli, ikan patin]
  sea bass: [siakap]
  cod: [morue]
  trout: [trucha, truite]
  quail: [codorniz, puyuh]
  duck: [canard, itik]
  orange: [heirloom navel, jeruk, juice oranges, juicing oranges, midknight, moro oranges, mosambi, naranja, oren,
    santra, tarocco]
  lemon: [citron, limon amarillo, nimbu]
  peach: [durazno, peche]
  pear: [beurre bosc, century pear, concorde, corella, fragrant pear, packham, pera, poire, rocha, taylors gold,
    winter nelis, ya pear]
  plum: [black amber, ciruela, dinosaur egg, omega plums, plumcot, queen garnet, victoria plums]
  cherry: [cereza, cerise]
  blackberry: [zarzamora]
  guava: [amrood, guayaba, jambu batu]
  papaya: [betik, lechosa, maradol]
  pomegranate: [anar, delima, granada]
  dragon fruit: [buah naga, pitahaya]
  jackfruit: [kathal, nangka, yaca]
  coconut: [coco seco, kelapa, nariyal]
  galangal: [lengkuas]
  fresh turmeric: [kunyit hidup]
  red onion: [cebolla morada, cebolla roja, oignon rouge]
  celery: [apio, daun sup]
  broccoli: [brokoli]
  cauliflower: [bunga kobis, kobis bunga]
  courgette: [calabaza italiana]
  pea: [chicharo, matar, pois verts]
  sweetcorn: [green giant original, mais, maiz dulce]
  bell pepper: [chile bell, chile morron, lada benggala, pimiento morron, poivron]
  beetroot: [betabel, betterave]
  radish: [rabano]
  parsley: [perejil]
  leek: [poireau, puerro]
  asparagus: [asperge, esparrago]
  vinegar: [cuka, sarsons, vinagre, vinaigre]
  lentil: [lenteja, lentille]
  black bean: [frijol negro, frijoles negros]
  pinto bean: [frijol pinto]
  jaggery: [gur]
  palm sugar: [gula jawa, gula melaka]
  tamarind paste: [asam jawa, imli]
  black pepper: [kali mirch, lada hitam, pimienta, poivre]
  cinnamon: [canela, dalchini, kayu manis]
  cumin: [comino, jintan]
  sauerkraut: [kraut]
  japanese curry roux: [golden curry, java curry, kokumaro, vermont curry]
  chutney: [mrs balls, mrs balls chutney]
  rusk: [ouma]
  cornmeal: [ace maize, iwisa, white star]
  pilchard: [glenryck, lucky star]
  chicken stock: [caldo pollo]
  dashi: [hondashi]
  ponzu: [ajipon]
  coffee mix: [maxim coffee, mocha gold]
  rose syrup: [rooh afza]
  luncheon meat: [klik, maling, treet]
  cheeseburger: [rustlers, white castle]
  stewing beef: [osso buco]
  kidney bean: [rajma]
  skirt steak: [beef fajita, fajita beef]
  beef short rib: [galbi, kalbi]
  corn on the cob: [elote]
  eel: [unagi]
  rose wine: [mateus]
  cheese dip: [tostitos queso]
  fruit cocktail: [fruit in gel, mandarins in gel]
  potato waffle: [smiles]
  peanut: [dry roasted]
  taco shell: [stand n stuff]
  breakfast biscuit: [belvita]
  granola bar: [soft and chewy]
  tres leches cake: [tres leche]
  almond: [almendra, amande, marcona]
  steak sauce: [a one, a one steak]
  vegetable juice: [v eight]
  fish sauce: [three crabs]
  chocolate chip: [semisweet chips]
  pork mince: [lean ground pork]
  chicken mince: [lean ground chicken]
  turkey mince: [lean ground turkey]
  lamb mince: [lean ground lamb]
  marshmallow creme: [fluff]
  radicchio: [castelfranco, treviso]
  king oyster mushroom: [trumpet royale]
  squash: [calabacin, carnival squash, crookneck, crown prince, honeynut, hubbard squash, red kuri, sunshine squash,
    sweet dumpling, turban squash]
  melon: [athena melon, casaba, golden dewlicious, lemon drop melon, sprite melon, sugar kiss, tuscan melon]
  kale: [kalettes, redbor, russian kale]
  biscuit spread: [biscoff crunchy, biscoff smooth]
  rice flour: [tepung beras]
  glutinous rice flour: [tepung pulut]
  tapioca starch: [tepung ubi]
  pizza pocket: [htpk, lean pockets, pizza pops]
  hawaiian roll: [kings hawaiian]
  tuna sandwich: [tuna and cucumber, tuna and sweetcorn]
  salmon sandwich: [salmon and cucumber]
  prawn sandwich: [prawn mayo]
  biscotti: [nonnis]
  fruit cake: [dundee cake, genoa cake, simnel]
  seeded bread: [good seed, powerseed, seeduction]
  lard: [manteca]
  pork scratching: [chicharron]
  chorizo: [chorizo mexicano]
  wheat bran: [salvado]
  walnut: [nuez]
  sardine: [sardin, sardina]
  evaporated milk: [leche evaporada, susu cair, susu sejat]
  pecorino: [locatelli]
  date: [ajwa, khalas, mabroom, sukkari]
  fish ball: [f ball]
  burrito: [bean and cheese burrito, beef and bean burrito, tinas]
  canned ravioli: [beefaroni, chef boy]
  ice cream sandwich: [ic sandwich]
  great northern bean: [great northern]
  brownie mix: [fudge brownie mix]
  gravy: [bisto best, bisto granules, gravox traditional]
