# Brands and shop terms that identify one food, even beside a flavour: "Fanta orange" is a soft drink.
aliases:
  cake: [angel cake, angel slices, barny, battenberg, black forest cake, caterpillar cake, chantilly, choco pie,
    chocopie, colin caterpillar, colin the caterpillar, cosmic brownies, country slices, ding dongs, drakes,
    fondant fancies, french fancies, gansito, ho hos, hostess, jos louis, kek, krimpets, little debbie, lotte choco pie,
    may west, moon pie, mr kipling, oatmeal creme pies, pastel, pinguinos, sno balls, star crunch, suzy qs,
    swiss cake rolls, tastykake, tuxedo cake, twinkies, vachon, viennese whirls, zebra cakes, zingers]
  doughnut: [donettes, krispy kreme, timbits, yum yums]
  chocolate biscuit: [breakaway, cadbury fingers, choco leibniz, penguin, tim tam, viscount]
  cracker: [arnotts shapes, back to nature, blue diamond thins, breton, captains wafers, carrs, cheds, cheese nips,
    chicken in a biskit, club crackers, cornish wafers, crackerbread, crispers, crunchmaster, firehook, flip sides,
    good thins, hovis crackers, huntley and palmers, in a biskit, jatz, keebler club, krackawheat, la panzanella,
    lesley stowe, marys gone, meal mates, miltons, nut thins, peters yard, premium plus, raincoast crisps, ritz, salada,
    sao, savoy crackers, shapes barbecue, shapes bbq, shapes cheese and bacon, shapes chicken, shapes pizza,
    shapes savoury, sky flakes, skyflakes, snack crackers, snax, sociables, stoned wheat, toasteds, toppables,
    town house, triscuit, tuc, twiglets, vegetable thins, vinta, vita weat, vita wheat, wheat thins, wheatables,
    wheatsworth, woven wheats, zesta]
  cocktail sausage: [lil smokies]
  sauce: [meal base, recipe base]
  bombay mix: [bhujia, haldirams, murukku, namkeen, sev]
  soup: [bear creek, bisque, chunky soup, covent garden, cream of potato, cully and sully, gumbo, habitant,
    hart and soul, italian wedding, la zuppa, slow kettle, sopa, soup sensations, soupe, well yes, yorkshire provender]
  soft drink: [a and w, appletiser, appy fizz, aranciata, baja blast, barqs, barr, big k, big red, boylan, bundaberg,
    calpico, calpis, cheerwine, cherryade, chilsung, cidona, club lemon, club orange, club zero, code red, crush grape,
    crush orange, crush soda, culture pop, dandelion and burdock, diet dew, diet dr, diet rite, dr pep, dr pepper,
    dr thunder, drpp, fanta, faygo, fentimans, fresca, fruitopia, inca kola, irn bru, izze, jarritos, kickapoo, kirks,
    l and p, lemon and paeroa, lilt, limca, limonata, manzanita, mello yello, milkis, mirinda, mist twst, mountain dew,
    mountain lightning, mr pibb, mtn dew, mug root beer, oasis citrus punch, oasis summer fruits, old jamaica, olipop,
    orangina, pasito, passiona, pepsi blue, pibb, poppi, r whites, ramune, redpop, ribena, rio tropical, rock shandy,
    sangria senorial, sanpellegrino limonata, sarsi, seven up, seven up free, shasta, shloer, sidral, sierra mist,
    solo lemon, solo original, sparletta, sprite, squirt, starry, sun drop, sundrop, sunkist soda, sunkist zero, tango,
    thums up, tizer, twist up, vernors, vimto, zevia]
  grape tomato: [cherubs]
  mycoprotein: [quorn, quorn chicken, quorn chicken nuggets, quorn chicken pieces, quorn mince, quorn nuggets,
    quorn pieces]
  vegetarian sausage: [linda mccartney sausages, quorn sausages]
  bread: [alpine bread, artesano, batard, batch loaf, bloomer loaf, burgen, burgen soy, chleb, cobs bread, cottage loaf,
    country loaf, danish white, dkb, enriched bread, ezekiel, filone, grand mange, hi fibre white, high fibre white,
    home pride bread, honey wheat, hovis granary, irwins, lawsons, levain, miche, mighty soft, mrs bairds,
    multigrain sandwich, multigrain toast, natures fresh, nine grain, pain blanc, pain de ble, pain de campagne,
    pain de mie, pain rustique, pain tranche, pan blanco, pan de caja, pane di casa, pat the baker, plain loaf,
    ploughmans bakery, pugliese, pullman, roberts bakery, roti putih, roti tawar, sandwich white, schmidt, seeduction,
    silver hills, sliced pan, soft wholemeal, split tin, stroehmann, sunshine bread, super soft, tip top the one,
    tiptop, toast white, twelve grain, vienna loaf, warbs, wheat sandwich, white enriched, white sandwich, white toast,
    wholemeal sandwich, wholemeal toast, wonder bread, wonder white]
  smoked sausage: [cabanossi, kransky, podwawelska, slaska]
  ravioli: [agnolotti, cappelletti, girasoli]
  cereal: [all bran, apple jacks, bite size wheat, bixies, cap n crunch, capn crunch, cereales, cheerios, chex,
    choco balls, choco hoops, choco pillows, choco shells, choco snaps, chocos, cinnamon crunch, cinnamon toast,
    cinnamon toast crunch, cluster crisp, cocoa krispies, cocoa rice, cookie crisp, corn bran, corn chex, corn pops,
    corn squares, count chocula, crispix, crispy hexagons, crispy oats, crispy rice, crunch squares, ctc,
    curiously cinnamon, french toast crunch, froot loops, frosted flakes, frosted mini wheats, frosted wheats,
    fruit and fibre, fruit loops, fruit n fibre, fruit rings, fruit rounds, fruity bites, fruity dyno bites,
    fruity pebbles, golden crisp, golden grahams, golden puffs, grape nuts, great grains, heritage flakes,
    honey bunches, honey bunches of oats, honey comb, honey crunch n oats, honey hoops, honey nut loops, honey ohs,
    honey puffs, honey smacks, honey stars, honeycomb cereal, just right, kix, koko krunch, krave, life cereal,
    light n tasty, lucky charms, magic spoon, malt wheats, malted wheaties, malties, marshmallow mateys,
    marshmallow stars, milo cereal, mini wheats, multigrain hoops, multigrain shapes, nesquik cereal,
    nutri grain cereal, nutrigrain, oat squares, oatibix, oatmeal crisp, oreo os, puffins, raisin nut bran, rice chex,
    rice snaps, rice squares, ricicles, shreddies, skippy cornflakes, smart start, special flakes, special k,
    sugar puffs, sultana bran, sultana buds, sustain, toasted oats, tootie fruities, total cereal, trix, vector,
    vita brits, weeties, weetos, wheat bisks, wheat pillows, wheat shreds, wheat squares, wheaties]
  roast potato: [roasties]
  crisp: [andy capps, bacon fries, better made, bluebird, boulder canyon, cape cod, cheeselets, chips, chipster,
    chipsticks, chipstix, copper kettle, covered bridge, croustilles, deep river, delisio, dirty chips, discos,
    doritos stax, eta, frazzles, frisps, golden flake, golden wonder, grain waves, hardbite, heartland chips,
    hickory sticks, honey butter chips, hot fries, hula hoops, humpty dumpty, hunky dorys, jack n jill,
    johnnys onion rings, jumpys, keoghs, kettle brand, kettle cooked, kettle foods, kettle sea salt, kurkure, lays,
    max strong, mccoys, mighty munch, miss vickies, mister potato, monster munch, munchos, nik naks, odonnells, piattos,
    pom bear, popchips, popcorners, popped chips, potato heads, pringles, proper crisps, quavers, red rock deli,
    ridge cut, ringos, ripple chips, ripples, roysters, ruffles, salt n shake, samboy, scampi fries, seabrook,
    sensations, simba, skips, smiths, snacka changi, snacktastic, space raiders, spicy bikers, squares crisps, stackers,
    sun chips, sunbites, tangy toms, tayto, terra chips, thins chips, tims cascade, transform a snack, turtle chips,
    tyrrells, uncle chipps, walkers, walkers baked, walkers prawn cocktail, wheat crunchies, wise chips, wotsits, zapps]
  chocolate egg: [kinder joy, kinder surprise]
  cooked chicken: [chicken roll, deli chicken breast, fridge raiders]
  chicken leg: [cuisse de poulet, leg quarters, paha ayam, pierna de pollo, pierna y muslo]
  almond milk: [almond breeze, alpro almond, silk almond, so good almond]
  soy milk: [alpro soya, silk soy, so good soy]
  peanut chocolate bar: [baby ruth, crispy crunch, m and m peanut, mr big, mr goodbar, oh henry, payday, peanut slab,
    picnic bar, reeses peanut butter, reeses pieces, silverqueen, starbar, take five, wunderbar]
  green bean: [beans round, buncis, ejote, kacang buncis, round beans]
  cooking spray: [canola spray, frylight, pam original, pam spray]
  pasty: [cheese and onion roll, cheese and onion slice, steak slice]
  sandwich: [all day breakfast, bacon and egg, bacon egg and cheese, cheese and onion sandwich, cheese and pickle,
    cheese and tomato sandwich, cheese ploughmans, cheese sub, chicken and bacon, chicken and stuffing,
    chicken and sweetcorn, chicken club, chicken mayo, chicken sub, croissant sandwich, egg and bacon, egg and cress,
    ham and cheese, ham and egg, ham and mustard, ham and swiss, ham salad, ham sub, italian hero, italian sub,
    jimmy dean biscuit, ploughmans, prawn mayo, salmon and cucumber, sausage biscuit, sausage egg and cheese,
    triple sandwich, tuna and cucumber, tuna and sweetcorn, turkey and cheddar, turkey and swiss, turkey club,
    uncrustables, wedge sandwich]
  pasta: [spirals, vetta]
  orange juice: [jugo de naranja, jus dorange, simply orange]
  chocolate: [aero, aero bubbles, after eight, alter eco, andes, barkthins, bendicks, beryls, big turk, bitsa wispa,
    black magic, boost bar, boost duo, bounty, brookside, buncha crunch, cadbury buttons, caramac, caramel nibbles,
    caramello, caramello koala, caramilk, cdm, cherry ripe, choceur, chocolate orange, chocolonely, chocolove, chokito,
    chomp, chuao, chunky bar, clinkers, coffee crisp, cote dor, crunch bar, crunchie, curly wurly, daim, dairy box,
    dairyfine, darrell lea, dinky decker, dove chocolate, dove dark, dove milk, dove promises, droste, elizabeth shaw,
    endangered species, fannie may, fin carre, flake bar, freddo, freddos, frys turkish, furry friends, g and b, galaxy,
    giant buttons, glosette, godiva, green and blacks, green blacks, guylian, haighs, hershey kisses, hersheys bar,
    hotel chocolat, hu kitchen, jersey milk, junior mints, kinder, krackel, laura secord, lily obriens, lindor, lindt,
    lion bar, m and m, m and ms, m ms, magic buttons, magic stars, maltesers, marvellous creations, matchmakers,
    milk buttons, milk duds, milka, milky bar, milkybar, mini eggs, minstrels, mirage, mister choc, montezumas,
    moro gold, moser roth, mounds, munchies, nestle crunch, old gold, perky nana, pinky bar, pot of gold, purdys,
    raisinets, revels, riesen, ripple bar, ritter, ritter sport, rolo, rolos, russell stover, schogetten, sixlets, skor,
    smarties, tcho, terrys, three musketeers, timeout, toffee crisp, tonys, twirl, unreal, violet crumble,
    white buttons, whitmans, whittakers, whoppers, wispa, wispa gold, york patties, york peppermint, yorkie, zero bar]
  mandarin: [afourer, cuties, dekopon, easy peel, hallabong, halos, kinnow, limau mandarin, mandarina, murcott,
    nadorcott, peelz, ponkan, shiranui, soft citrus, tango mandarins, wogan]
  whole chicken: [whole bird]
  garlic bread: [dough balls, furlani, garlic dough balls, garlic knots, la famiglia, texas toast]
  biscuit: [abernethy, afghans, animal biscuits, anzac, archway, bahlsen, belvita biscuits, belvita breakfast, biscoff,
    biscolata, biskut, blue riband, bn biscuits, borders, bourbons, butternut snap, cameo creme, canelitas, chessmen,
    chit chat, choc ripple, choco rounds, chocolate fingers, chocolate kimberley, chocolate ripple, chocolate rounds,
    classic bars, club biscuits, coconut creams, cookie bear, cookie time, crawfords, dads cookies, dads oatmeal,
    dare cookies, dark fantasy, decadent, delta cream, el fudge, elite tea cakes, emperador, extremely chocolatey,
    famous amos, farmbake, fruit shortcake, fudge stripes, fudgee o, gaiety, galletas, garibaldi, ginger creams,
    ginger crinkles, ginger thins, gold bars, golden crunch creams, good day, happy faces, hello panda, hide and seek,
    highland shorties, hob nobs, hobnobs, honey jumbles, hup seng, iced gems, iced vovo, jam creams, jam mallows,
    jam rings, jam sandwich creams, jammie dodgers, joe joes, keebler sandies, khong guan, kimberley, koala march,
    krackjack, leibniz, lemon creams, lemon puffs, lincoln biscuits, loacker, lofthouse, lorna doone, lotus biscoff,
    macaroon biscuits, mallowpuffs, malted milks, maple creams, marias, marie gold, marietta, maryland, mikado, milano,
    milk arrowroot, milk bikis, mini gems, mint slice, monte carlo, morning coffee, munchys, nice biscuits, nice creams,
    nilla, oaties, oatmeal creme, oatmeal pie, orange creams, parle g, party rings, peek freans, pepero, petit beurre,
    pizzelle, pocky, polo biscuits, principe, rocky bars, romany creams, scotch finger, shorties, shrewsbury,
    snickerdoodles, social tea, sports biscuits, squiggles, sultana pasties, super wine, tates, teddy bear biscuits,
    teddy grahams, tee vee snacks, tennis biscuits, tic toc, tiny teddy, toffee pops, trio bars, vanilla wafers,
    vanilla wine, vienna fingers, viennese, voortman, wagon wheels, whippet, yan yan, yoyo biscuits]
  graham cracker: [grahams, honey maid]
  iced coffee: [barista bros, boss coffee, caffe latte, dare iced, doubleshot, frappuccino, ice break, mr brown,
    tripleshot]
  margarine: [becel, benecol, bertolli spread, blue bonnet, brummel and brown, clover spread, country crock, dairygold,
    earth balance, flora, golden cow, i cant believe its not butter, icbinb, imperial spread, logicol, low low spread,
    marg, meadow lea, nuttelex, olivani, olive grove, olivio, parkay, planta, proactiv, smart balance, stork,
    utterly butterly, vitalite]
  chilli con carne: [chili no beans, dennisons, hormel chili, nalley, stagg, wolf brand, wolf chili]
  coffee creamer: [coffee mate, coffee rich, coffeemate, cremora, id creamer, int delight, international delight,
    intl del, intl delight, natural bliss, nutpods]
  milk: [a milk, anchor blue, blue milk, blue top, calci trim, calci yum, cravendale, dairy pure, dutch lady,
    farmhouse milk, full cream, green top, half gallon milk, lait, leche, magnolia milk, marigold hl, milk pints, mleko,
    natrel fine, purfiltre, red top, skimmed pints, smarter white, susu, whole pints]
  cheese: [alpine lace, appenzeller, babybel light, beechers, bellavitano, boursault, butterkase, cambozola, chaumes,
    chavrie, cheer tasty, cheestix, chesdale, cornish cruncher, cornish yarg, cotswold, cracker barrel, drunken goat,
    dunkers, easi singles, epoisses, frigo, fromage, humboldt fog, jarlsberg slices, kashkaval, kasseri, keju,
    kerrygold dubliner, leerdammer, limburger, mersey valley, mimolette, morbier, old amsterdam, port salut, queso,
    saint agur, saint andre, tickler, tilsit, velveeta, whitestone]
  chicken: [ayam bersih, ayam segar, chicken stir fry, daging ayam, manok, murgh, pollo, poulet]
  beef: [beef stir fry, bifteck, boeuf, carne de res, cecina, chamorro de res, daging, daging lembu, daging sapi,
    de res, diezmillo, espaldilla, stir fry beef, suadero, thit bo]
  pork: [adobada, al pastor, babi, baboy, carne de puerco, cerdo, pierna de puerco, porc, pork stir fry, puerco,
    thit heo]
  ham: [billy bear, champagne ham, crumbed ham, ham wafer, jambon, szynka, virginia ham, wafer ham]
  egg: [blacktail, burford brown, clarence court, eb eggs, egglands, egglands best, happy egg, huevos, itlog,
    nellies eggs, oeufs, telur, telur ayam]
  butter: [anchor spreadable, beurre, challenge butter, connacht gold, country life, lurpak, mantequilla, maslo, norpak,
    plugra, western star]
  apple: [ambrosia apples, apel, autumn glory, bramleys, cosmic crisp, crimson crisp, cripps pink, egremont russet,
    empire apples, envy apples, epal, evercrisp, ginger gold, honey crisp, jonagold, kanzi, lady alice, macintosh,
    manzana, opal apples, pacific rose, paula red, pomme, smitten, spartan, sugarbee, sundowner, sweetango]
  potato: [agria, albert bartlett, baby reds, carisma, creamer potatoes, dutch cream, ilam hardy, kennebec, kentang,
    kerrs pink, kestrel, kipfler, marabel, maris peer, nadine, papas, patate, perlas, pomme de terre, red rascal,
    sebago, ubi kentang, vivaldi, yukon gold]
  strawberry: [fraise, fresa]
  onion: [bawang, bawang besar, bawang bombay, bawang holland, cebolla, kanda, oignon, sibuyas, vidalia, walla walla]
  carrot: [carotte, gajar, lobak, lobak merah, wortel, zanahoria]
  mushroom: [baby bella, cendawan, champignon, champinon, cremini, crimini, hongos, jamur]
  lettuce: [laitue, lechuga]
  cucumber: [concombre, pepino, timun]
  avocado: [aguacate, avocat]
  lime: [limau, limon]
  plantain: [platano, platano macho, platano verde, saba banana]
  rice: [arroz, beras, riz]
  bean: [frijol, frijoles]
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
  ginger ale: [canada dry]
  energy drink: [alani, alani nu, bang energy, c four, celsius, full throttle, ghost energy, java monster, kickstart,
    live plus, lucozade, mango loco, monster assault, monster energy, monster juice, monster mango, monster original,
    monster rehab, monster ultra, monster zero, mother energy, nos energy, pacific punch, pipeline punch, prime energy,
    red bull, red thunder, reign, relentless, rip it, rockstar, ultra paradise, ultra sunrise, v blue, v energy,
    v green, zoa]
  sports drink: [arctic blitz, biosteel, body armor, bodyarmor, cool blue, electrolit, energade, fierce grape, gatorade,
    gatorlyte, glacier cherry, glacier freeze, iso sport, isotonic, lucozade sport, mizone, mountain berry blast,
    pedialyte, pocari sweat, powerade, prime hydration, propel, riptide rush]
  sparkling water: [antipodes, badoit, belle vie, bubly, cascade ice, clear american, clearly canadian, gerolsteiner,
    la croix, lacroix, lightly sparkling, liquid death, mineragua, montellier, nixie, pellegrino, perrier,
    perrier water, polar seltzer, ramlosa, san pellegrino, sanpellegrino, saratoga, soda stream, sparkling frost,
    sparkling ice, sparkling spring, spindrift, topo chico, waterloo]
  water: [acqua panna, air minuman, aquafina, arrowhead, ashbeck, ballygowan, bisleri, brecon carreg, buxton,
    cool ridge, core hydration, crystal geyser, crystal springs, dasani, deep riverrock, deer park, eau de source, eska,
    essentia, evamor, evian, fiji water, frantelle, glaceau, harrogate, highland spring, ice mountain, ice river,
    icelandic glacial, ishka, kinley, kiwi blue, lifewtr, mount franklin, mt franklin, naya, nestle pure life, niagara,
    ozarka, poland spring, pump water, puraqua, pure life, pureau, purifd, riverrock, samdasoo, saskia, smartwater,
    sparkletts, spritzer, strathmore, volvic, voss, zephyrhills]
  tonic water: [fever tree]
  coconut water: [harmless harvest, vita coco, zico]
  fruit squash: [cottees, double strength, miwadi, nas squash, orange nas, quadruple strength, robinsons, squash nas]
  drink mix: [country time, crystal light, kool aid, liquid iv, tang powder]
  iced tea: [arizona, arnold palmer, brisk, fuze, gold peak, heaven and earth, ito en, lipton ice, nestea, oi ocha,
    peace tea, pure leaf, red diamond, snapple, teh botol, tejava, vita lemon tea]
  juice: [allens juice, apple and eve, apple and mango, apple and raspberry, blue machine, capri sun, cawston, ceres,
    copella, cran apple, cran cherry, cran grape, cran mango, cran pomegranate, cran raspberry, cranberry cocktail,
    daily juice, del monte juice, five alive, floridas natural, fresh up, fruit shoot, green devotion, green machine,
    hawaiian punch, hi c, hi c orange, high pulp, honest kids, juicy bits, juicy juice, jumex, just juice, keri, kerns,
    kool aid jammers, lots of pulp, mighty mango, minute maid, mogu mogu, mucho mango, nudie, ocean spray cocktail,
    old orchard, orange and mango, peel fresh, pulp free, roarin waters, rubicon, some pulp, suja, sunny d,
    sunny delight, sunrype, super green, tampico, tree top, tropical burst, tropicana, white cran]
  smoothie: [bolthouse, innocent, naked juice]
  coffee: [arabica, breakfast blend, cafe bustelo, cafe direct, cafe du monde, cafe molido, cafe moulu, caribou,
    carte noire, chock full, classic roast, colombian, community coffee, dark roast, eight oclock, flat white,
    french roast, gevalia, house blend, illy, kicking horse, major dickason, medium roast, melitta, nabob,
    original roast, pike place, red ribbon roast, robert harris, robert timms, seattles best, tasters choice, taylors,
    van houtte, vittoria, yuban]
  instant coffee: [azera, gold blend]
  coffee pod: [coffee singles, dolce gusto, donut shop cups, keurig, nespresso, single cups, single serve cups, tassimo]
  tea: [assam, bell tea, boh, bushells, chanui, darjeeling, madura, nerada, pg, pg pyramid, pg tips, pukka tea,
    red label, tbags, tea bag, teh, traditional medicinals, typhoo, yogi tea, yorkshire gold, yorkshire tea]
  hot chocolate: [abuelita, cadbury highlights, ibarra, swiss miss]
  malted milk drink: [akta vite, bournvita, complan, horlicks, milo, nestomalt, ovaltine, vico]
  protein shake: [core power, ensure, fairlife nutrition, huel, muscle milk, premier caramel, premier chocolate,
    premier protein, premier vanilla, slimfast]
  beer: [alexander keiths, amstel, anchor beer, asahi, ballast point, balter, beavertown, becks, bintang, birra,
    blue moon, boags, boddingtons, brewdog, bud light, budvar, budweiser, busch, camden hells, carling, carlsberg,
    carlton, castle lager, castle lite, cobra, coopers, coors, coors light, corona, corona extra, creemore, cruzcampo,
    deschutes, desperados, dogfish head, doom bar, dos equis, duvel, elysian, emu export, erdinger, estrella,
    export gold, fat tire, firestone, fosters, furphy, galahad, garage project, goose island, great northern lager,
    great northern super, grolsch, hahn, hazy jane, heineken, high life, hobgoblin, hoegaarden, hop house, icehouse,
    innis and gunn, james squire, john smiths, keystone, kingfisher, kirin ichiban, kokanee, kronenbourg, labatt,
    lagunitas, leffe, leinenkugel, lion red, little creatures, london pride, lone star, madri, mich ultra, michelob,
    miller lite, milwaukees best, modelo, molson, monteiths, moosehead, moretti, natty light, natural ice,
    natural light, neck oil, new belgium, newcastle brown, old milwaukee, old speckled hen, pabst, pacifico, panhead,
    paulaner, pbr, perlenbacher, peroni, presidente, proper job, pure blonde, red stripe, rheinbacher, rockshore,
    rolling rock, sam adams, san miguel, sapporo, shiner, shock top, sierra nevada, singha, sleeman, smithwicks,
    speights, spitfire, staropramen, steam whistle, steel reserve, steinlager, stella, stella artois, stone and wood,
    tecate, tennents, tiger beer, tooheys, tsingtao, tuborg, tyskie, urquell, victoria bitter, voodoo ranger,
    warsteiner, windhoek, xxxx gold, yuengling, zywiec]
  stout: [beamish, guinness]
  cider: [angry orchard, aspall, bulmers, frosty jacks, hunters dry, inchs, kopparberg, magners, old mout,
    orchard thieves, rekorderlig, savanna, scrumpy jack, somersby, stowford press, strongbow, thatchers, westons,
    woodchuck, woodgate]
  hard seltzer: [bacardi breezer, brutal fruit, buzzballz, cutwater, four loko, hard rated, high noon, long white,
    mikes hard, nutrl, palm bay, seagrams escapes, smirnoff ice, twisted tea, vizzy, vodka cruiser, white claw, wkd]
  wine: [alamos, apothic, banrock, barefoot, beringer, black box, blossom hill, bogle, bota box, brancott,
    brown brothers, campo viejo, carlo rossi, casillero, catena, cavit, charles shaw, clos du bois, cloudy bay,
    columbia crest, concha y toro, cono sur, coppola, cupcake vineyards, dark horse, de bortoli, decoy, ecco domani,
    echo falls, faustino, franzia, gallo, giesen, hardys, inniskillin, isla negra, j lohr, jackson triggs, jacobs creek,
    jam shed, josh cellars, kendall jackson, kim crawford, kumala, la crema, la marca, la vieille ferme, liberty creek,
    lindemans, louis jadot, matua, mcguigan, meiomi, menage a trois, mondavi, montana wine, mucho mas, mud house,
    nederburg, oak leaf, oyster bay, peller, penfolds, peter vella, porcupine ridge, riunite, rodney strong, ruffino,
    santa margherita, santa rita, squealing pig, ste michelle, stella rosa, stoneleigh, sutter home, trivento,
    two oceans, vendange, villa maria, whispering angel, whitehaven, winking owl, wither hills, wolf blass, woodbridge,
    wynns, yalumba, yellow tail, yellowtail]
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
  whipped cream: [reddi wip]
  greek yogurt: [fage]
  yogurt drink: [actimel, benecol drink, betagen, bio k, danactive, danimals, vitagen, yakult]
  fromage frais: [munch bunch, petits filous]
  rice pudding: [muller rice]
  cheddar: [applewood cheese, balderson, cathedral city, charleville, davidstow, dubliner, kilmeaden, old cheddar,
    pilgrims choice, seriously strong, wyke farms]
  processed cheese: [kraft singles]
  string cheese: [babybel, cheese heads, cheestrings, stringers]
  cheese spread: [alouette, calvita, cheez whiz, dairylea, easy cheese, kiri, la vache qui rit, laughing cow, primula,
    rondele, seriously spreadable]
  cream cheese: [boursin, philadelphia, philly]
  vegan cheese: [daiya, violife]
  bread roll: [bread cakes, ficelle, kings hawaiian, morning rolls, pandesal, petit pain, potato rolls, rhodes,
    sister schuberts, slider buns, stottie, teleras]
  wheat biscuit: [weet bix, weetabix]
  cornflake: [frosties]
  puffed rice: [rice bubbles, rice krispies]
  chocolate cereal: [coco pops, cocoa pebbles, cocoa puffs]
  honey nut cereal: [crunchy nut, honey nut cheerios]
  muesli: [dorset cereals]
  oat: [avena, avoine, gruau, oat so simple, oats so simple, overnight oats, ready brek, scotts porage]
  toaster pastry: [pop tarts, toaster strudel, toaster tarts]
  cereal bar: [alpen light, bear paws, belvita, belvita bars, bobos, brunch bar, cheerios bars, chewy bars, chewy dipps,
    chewy granola, choc chip bar, dipps, fiber one, fibre one, frusli, go ahead, honey bar, k time, kashi bar, lcms,
    made good, nature valley, natures bakery, nutri grain, nutrigrain bars, oaty slices, one square meal, quaker chewy,
    rice krispie treats, rice krispies squares, rice krispies treats, special k bars, sunbelt, tracker, yogurt bar,
    zbar]
  protein bar: [aloha bar, atkins bar, barebells, builders bar, built bar, carb killa, clif, clif bar, clif builders,
    fitcrunch, fulfil, gomacro, grenade, iq bar, luna bar, met rx, musashi, one bar, perfect bar, power bar,
    power crunch, pure protein, quest bar, rxbar, simply protein, think bar, trek bar, zone perfect]
  nut bar: [eat natural, kind bar, larabar, nakd, nice and natural]
  cream biscuit: [double stuf, oreo]
  chocolate chip cookie: [chips ahoy]
  cheese cracker: [better cheddars, cheddar bunnies, cheez it, cheezit, goldfish, mini cheddars]
  crispbread: [cruskits, ryvita, wasa]
  rice cake: [snack a jacks]
  tortilla chip: [cantina thins, ccs, chilli heatwave, cool ranch, doritos, fritos, garden of eatin, hint of lime,
    juanitas, late july, manomasa, on the border, paqui, que pasa, restaurant tortilla, santitas, takis, tostitos,
    tostitos scoops, xochitl]
  cheese puff: [burger rings, cheese balls, cheetos, cheez balls, cheez doodles, cheezels, cheezies, funyuns,
    pirates booty, rashuns, super ring, twisties]
  popcorn: [act ii, angies, boom chicka pop, butterkist, cobs, cobs popcorn, cracker jack, jiffy pop, jolly time,
    lesser evil, metcalfes, orville, orville redenbacher, pipcorn, pop secret, propercorn, skinny pop, smartfood]
  beef jerky: [country archer, jack links, oberto, old trapper]
  milk chocolate: [dairy milk]
  peanut chocolate: [butterfinger, peanut m and ms, reeses cups, snickers]
  nut chocolate: [almond joy, almond roca, baci, demets turtles, ferrero, ferrero collection, ferrero rocher,
    fruit and nut bar, happy hippo, heath bar, kinder bueno, raffaello, toblerone, toffifee, topic bar,
    turtles original, walnut whip, whole nut chocolate, wholenut]
  wafer chocolate: [kit kat, tunnocks, twix]
  caramel chocolate: [double decker, mars bar, milky way]
  assorted chocolate: [celebrations, heroes, milk tray, quality street, thorntons]
  sweet: [airheads, allens, bassetts, black jacks, blow pops, bon bons, bonbons, brachs, candy canes, candy corn,
    candy kittens, candy shoppe, chewits, chupa chups, circus peanuts, cola bottles, dolly mixtures, dots candy,
    drumstick lollies, dum dums, eclairs sweets, fantales, fizzy cola, flumps, fruit chews, fruit gums, fruit tella,
    fruitella, fun dip, fuzzy peach, gobstopper, good and plenty, hi chew, hot tamales, humbugs, jawbreakers,
    jelly belly, jelly snakes, jelly tots, jet planes, jolly rancher, juicy drop, killer python, kopiko, laffy taffy,
    lemonheads, life savers, love hearts, mamba, maoam, midget gems, mike and ike, minties, natural confectionery,
    nerds, nerds clusters, now and later, parma violets, party mix lollies, pascall, pear drops, peeps, pelon, pez,
    pineapple lumps, pixy stix, pulparindo, push pop, randoms, refreshers, rhubarb and custard, ring pop, rjs, runts,
    sherbet lemons, sherbies, skittles, smart sweets, snakes alive, sour belts, sour keys, sour punch, sour straws,
    sour worms, squashies, starburst, strawberry laces, sugar babies, swedish berries, sweetarts, swizzels, tangy worms,
    tootsie, toxic waste, warheads, werthers, white rabbit, wizz fizz, york fruits, yumearth, zappos]
  gummy sweet: [albanese, black forest gummy, goldbears, gummy worms, haribo, maynards, percy pig, rowntrees,
    sour patch, starmix, supermix, swedish fish, tangfastics, trolli]
  liquorice: [red vines, twizzlers]
  chewing gum: [airwaves, bazooka, big league chew, big red gum, bubblicious, chiclets, dentyne, doublemint,
    dubble bubble, excel gum, extra gum, extra ice, extra mint, extra peppermint, extra polar, extra spearmint,
    extra white, five gum, freedent, hubba, hubba bubba, juicy fruit, orbit, pur gum, stride gum, trident, wrigleys]
  ice cream: [americone dream, baskin robbins, ben and jerry, ben and jerrys, ben jerrys, blue bell, blue bunny,
    blue ribbon, boysenberry ripple, breyers, bulla creamy, butter brickle, caramel swirl, carte dor, chapmans,
    cherry garcia, coaticook, coffee toffee, connoisseur, cookies and cream, cornish dairy, creamy creations,
    crunch cone, double churned, dreyers, edys, fudge ripple, fudge swirl, goody gumdrops, haagen, haagen dazs,
    half baked, halo top, hb hazelbrook, hokey pokey, homemade vanilla, hudsonville, jenis, judes, kapiti, kawartha,
    kellys cornish, mackies, mint chip, mint choc chip, moose tracks, much moore, neapolitan, netflix and chilld,
    phish food, purple cow, raspberry ripple, rocky road, rum and raisin, slow churned, soft scoop, strawberry swirl,
    talenti, three twins, tiger tail, tillamook ic, tonight dough, turkey hill, van leeuwen, vanilla bean ice cream,
    viennetta, walls soft scoop]
  ice cream bar: [cornetto, cornettos, creamsicle, dove bars, drumstick cones, drumstick vanilla, feast bars,
    fudge bars, fudgsicle, golden gaytime, good humor, hold the cone, iceberger, klondike, magnum, maxibon, melona,
    memphis meltdown, mini milk, nestle drumstick, nobbly bobbly, paddle pop, peters drumstick, samanco, splice,
    weis bars]
  ice lolly: [bomb pop, calippo, fab lollies, fla vor ice, freeze pops, freezies, frosty fruits, fruit pastille lollies,
    fruju, fruttare, goodpop, jonny pops, la michoacana, mr freeze, otter pops, outshine, quelch, rocket lollies,
    solero, zooper dooper]
  fruit loaf: [soreen]
  waffle: [eggo]
  pizza: [brew pub, california pizza, casa di mama, cauliflower crust, caulipower, chicago town, crosta and mollica,
    delissio, digiorno, dr oetker pizza, freschetta, giuseppe, goodfellas, home run inn, jacks original, jacks pizza,
    jacks thin, lotzza motzza, mama cozzi, motor city, palermos, papa giuseppis, pizza express, red baron, rising crust,
    ristorante, screamin sicilian, stonebaked thin, stuffed crust, thin and crispy, tombstone, tonys pizza, totinos,
    trattoria alfredo, wild mikes]
  pizza roll: [bagel bites, hot pockets, htpk, lean pockets, pizza pops, totinos rolls]
  ready meal: [bangers and mash, bistro meal, blue menu meal, burrito bowl, chicken and rice, chicken helper, compleats,
    count on us, dinty moore, hamburger helper, hot bar, hot deli, hot food, hot pot meal, kershaws, kirstys,
    mac and beef, mug shot, prepared food, prepared meal, rendang, rice bowl, roast dinner, sausage and mash,
    skillet meal, slimming world, stroganoff, super rice, teriyaki bowl, tuna helper, velveeta skillet, youfoodz]
  macaroni cheese: [easy mac, kd original, kraft dinner, mac cheese, shells and cheese, velveeta shells]
  canned spaghetti: [chef boyardee, spaghettios]
  instant noodle: [acecook, bowl noodles, buldak, chapagetti, cintan, demae, fantastic noodles, hao hao, indomie,
    instant lunch, jin ramen, kabuto, koka, lucky me, maggi mee, maggi noodles, mama noodles, maruchan, master kong,
    mi goreng, mi sedaap, migoreng, min noodles, mr noodles, myojo, neoguri, nissin, nongshim, noodle bowl, paldo,
    pot noodle, ramyun, samyang, sapporo ichiban, shin black, shin ramen, shin ramyun, soba cup, suimin, super noodles,
    top ramen, vifon, wai wai, yippee, yum yum noodles]
  savoury rice: [knorr sides, near east pilaf, rice a roni, rice sides]
  stock: [better than bouillon, dashida, kallo, knorr cubes, marigold bouillon, oxo, telma, vegeta]
  stuffing: [paxo, stove top]
  pasta sauce: [arrabbiata, francesco rinaldi, garden combo, old world style, tomato basil sauce, traditional sauce]
  mayonnaise: [dukes, kewpie, ladys choice, majonez, miracle whip, vegenaise]
  brown sauce: [hp sauce]
  hot sauce: [cholula, el yucateco, encona, franks red hot, huichol, kaitaia fire, linghams, marie sharps, melindas,
    redhot, tamazula, tapatio, texas pete, valentina, yellowbird]
  peri peri sauce: [nandos]
  barbecue sauce: [bulls eye, diana sauce, g hughes, head country, kc masterpiece, kinders, open pit, sbr, stubbs,
    sweet baby rays]
  worcestershire sauce: [lea and perrins, worcestershire]
  ranch dressing: [hidden valley]
  sandwich pickle: [branston original, branston pickle, branston small chunk]
  pickle: [baby dills, bicks, bubbies, claussen, dill chips, dill spears, grillos, kosher dills, mt olive, vlasic,
    wickles]
  hummus: [sabra]
  peanut butter: [jif, p butter, pb, pb creamy, skippy, sun pat]
  yeast extract: [bovril, marmite, mightymite, promite, vegemite]
  sweetener: [canderel, hermesetas, lakanto, natvia, pure via, splenda, sugar twin, sweet n low, swerve, truvia]
  shortening: [crisco, trex]
  pancake mix: [bisquick]
  puff pastry: [jus rol, pampas, tenderflake, wewalka]
  canned tomato: [rotel]
  hot dog: [ball park, bar s franks, bryan, cheerios sausages, cheese dogs, chili dogs, gwaltney, hebrew national,
    koegel, nathans, parowki, sabrett, top dogs, turkey dogs, vienna beef, zweigles]
  seafood stick: [krab]
  chicken breast: [bs breast, bsb, chicken supreme, dada ayam, isi ayam, pechuga, pechuga de pollo, poitrine de poulet]
  banana: [banane, berangan, chiquita, guineo, kela, lakatan, pisang, saging]
  mango: [alphonso, ataulfo, harumanis, keitt, kensington pride, mangga, mangue, tommy atkins]
  pumpkin: [citrouille, jap pumpkin, kaddu, kalabasa, kent pumpkin, labu]
  english muffin: [thomas muffins]
  fruit snack: [bear yoyo, fruit by the foot, fruit roll ups, fruit strings, fruit strips, fruit to go, fruit winders,
    gushers, roll ups, scooby snacks, sunrype fruit, welchs fruit snacks, yoyos]
  cherry tomato: [angel sweet, flavor bombs, perino, sugardrop, sweet pops, sweet solanato, vittoria tomatoes]
  grape: [anggur, angoor, autumn crisp, cotton candy grapes, crimson seedless, kyoho, moon drops, raisin rouge,
    raisin vert, sable grapes, shine muscat, sweet sapphire, thompson seedless, uva]
  deli meat: [buddig, land o frost]
  tofu: [doufu, tau kwa, tauhu, tofoo]
  salsa: [pace]
  baby food: [baby gourmet, beech nut, cerebelly, cerelac, earths best, ellas kitchen, farex, farleys, gerber,
    happy baby, happy tot, heinz by nature, hipp, kiddylicious, little bellies, little freddie, mum mum, nestum,
    once upon a farm, organix, plum organics, rafferty, serenity kids]
  baby formula: [aptamil, bellamys, cow and gate, dumex, enfagrow, enfamil, friso, good start, karicare, kendamil,
    lactogen, nan optipro, nutramigen, similac, sma]
  jelly: [aeroplane jelly, jell o]
  pudding: [angel delight, kozy shack, pots of joy, yogo]
  dessert: [cadbury pots, gu, gu puds, milkybar dessert, pots and co, rolo dessert, zillionaire]
  apple sauce: [gogo squeez]
  raisin: [sun maid]
  white sauce: [bechamel]
  peanut butter cup: [pb cups, reese cups]
  peanut butter cookie: [nutter butter, nutty buddy]
  fig roll: [fig newtons, newtons]
  rice cracker: [fantastic crackers, peckish, sakata, senbei, want want]
  snack mix: [bugles, chex mix, gardettos, munchies mix]
  snack: [le snak, mamee]
  pretzel: [combos, dots pretzels, flipz, penn state, rold gold, snack factory, snyders]
  granola: [bear naked, crunchola, harvest crunch, purely elizabeth]
  fruit bar: [thats it]
  frozen yogurt: [yasso]
  kefir: [lifeway]
  sour cream: [crema mexicana, crema salvadorena, creme sure, daisy sour]
  biscuit dough: [grands]
  crescent roll: [crescents]
  naan: [stonefire]
  tortilla: [carb balance, la banderita, xtreme wellness]
  bacon: [back rashers, middle rashers, peameal, smoked back, unsmoked back, wright brand]
  sausage: [banquet brown, beef snags, brown n serve, butchers choice, links, precooked sausages, sizzlers,
    superquinn sausages]
  cooked turkey: [oven gold, ovengold]
  salami: [calabrese salami, columbus, hungarian salami, volpi]
  dumpling: [bibigo mandu, hakao, har gow, ling ling, shumai, siu mai]
  curry sauce: [chicken tonight]
  ketchup: [heinz tomato sauce]
  flavoured water: [hint water, lemon perfect, perfectly clear, splash blast, touch of fruit]
  kombucha: [better booch, brew dr, gingerade, gts, health ade, humm, kevita, lo bros, synergy]
  shallot: [bawang merah]
  garlic: [ail, ajo, bawang putih, lahsun]
  ginger: [adrak, gingembre, halia, jahe, jengibre, luya]
  chilli: [cabai, chile guero, chile manzano, chilli padi, cili, cili hijau, cili merah, cili padi, hari mirch, mirchi,
    piment]
  cabbage: [bandh gobi, chou, col verde, kobis, kubis, repollo]
  spinach: [bayam, epinard, espinaca, palak, puay leng]
  tomato: [jitomate, kumato, tomate, tov]
  bean sprout: [tauge, taugeh]
  long bean: [kacang panjang]
  aubergine: [terung]
  watermelon: [melon deau, pakwan, sandia, semangka, tarbooj, tembikai]
  blueberry: [arandano, bleuet]
  raspberry: [framboise]
  fish: [ikan, pescado, poisson]
  mackerel: [kembung, saba, tenggiri]
  dried anchovy: [ikan bilis]
  prawn: [camaron, crevette, udang, vannamei]
  squid: [sotong]
  salt: [garam, garam halus, namak]
  flour: [farine, harina, tepung, tepung gandum]
  oil: [aceite, huile, minyak, minyak masak]
  soy sauce: [kicap]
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
  salad kit: [asian sesame kit, avocado ranch kit, caesar kit, caesar supreme, chopped kit, dill pickle kit,
    mediterranean crunch, salad bowl, southwest kit, sunflower crunch, sweet kale, ultimate caesar]
  veggie burger: [beyond burger, boca, impossible burger]
  spring onion: [cebolla cambray, cebolla verde, cebollita, daun bawang, negi, oignon vert, s onions]
  meat stick: [chomps, old wisconsin, peperami, slim jim, twiggy sticks]
  battered fish: [chip shop]
  yorkshire pudding: [yorkshires]
  green olive: [castelvetrano]
  msg: [ajinomoto]
  lemongrass: [serai]
  curry powder: [serbuk kari]
  condensed milk: [eagle brand, krimer manis, la lechera, milkmaid, sweetened beverage creamer, sweetened creamer]
  meat pie: [four n twenty, hollands pies]
  pate: [cretons]
  curry: [chicken tikka and rice, chicken tikka pilau]
  baguette: [cheese baton]
  bagel: [bagel thins, cinnamon raisin bagels, everything thins]
  cake mix: [mug cake]
  kiwi: [zespri]
  apple juice: [jugo de manzana, jus de pomme, simply apple]
  baking powder: [calumet, clabber girl, rumford]
  chocolate spread: [nutella, nutino, nutoka]
  tuna: [skipjack]
  sea bream: [gilthead]
  frozen ready meal: [amys bowl, banquet, boston market, cafe steamers, devour, evol, healthy choice, hungry man,
    hungry man dinner, innovasian, just crack an egg, kid cuisine, lean cuis, lean cuisine, lncs, marie callenders,
    mccain meal, michael angelos, michelinas, night hawk, on the menu, pf changs, power bowl, saffron road,
    scott and jons, smart ones, stouffers, tai pei, tattooed chef, voila]
  cold brew coffee: [chameleon, high brew, la colombe, stok, wandering bear]
  olive oil: [ev olive, evo, evoo, xv olive]
  rotisserie chicken: [chook, hot chicken, hot roast chicken, roti chicken]
  egg white: [all whites, egg beaters, liquid whites]
  pasta salad: [suddenly salad]
  microwave rice: [bens ready rice, hatban, hetbahn, micro rice, ready rice, tilda steamed]
  mixed vegetables: [broccoli and cauliflower, broccoli medley, california blend, carrot and swede, carrots and peas,
    normandy blend, onions and peppers, peas and carrots, peas and corn, peppers and onions, stir fry blend,
    winter blend]
  fruit salad: [apple and grape, fruit medley, melon and grape, melon medley, pineapple and melon, rainbow fruit]
  beef mince: [extra lean ground, keema, lean ground]
  instant mashed potato: [deb instant, idahoan, smash]
  chicken soup: [campbells chicken, campbells chicken noodle, progresso chicken]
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
  wafer: [nabati, pink panther, pirouette, pirouline, quadratini]
  nut cookie: [pecan sandies]
  peanut butter cracker: [toastchee]
  peanut butter cereal: [reeses puffs]
  peanut puff: [bamba]
  chickpea puff: [hippeas]
  pea snack: [harvest snaps]
  pitta chip: [stacys]
  cheese crisp: [moon cheese, parm crisps, whisps]
  mochi: [little moons]
  nut ice cream: [butter pecan, chunky monkey, spumoni, tin roof]
  sriracha: [flying goose, huy fong]
  chipotle mayonnaise: [perinaise]
  relish: [ballymaloe]
  dip: [heluva good]
  golden syrup: [lyles]
  pancake syrup: [buttery syrup, log cabin, mrs butterworths, original syrup, table syrup, waffle syrup]
  corn syrup: [karo]
  honey: [arataki, billy bee, boyne valley, capilano, local hive, nature nates, rowse, sue bee]
  yeast: [fleischmanns, saf instant, tandaco]
  cornflour: [argo, maizena]
  marshmallow: [dandies, jet puffed]
  coating mix: [breader, house autry, shake and bake, shake n bake]
  gelatine: [knox]
  peanut butter powder: [pbfit]
  milk powder: [anlene, klim, nido]
  whipped topping: [cool whip, dream whip, nutriwhip, truwhip]
  vegan egg: [just egg]
  pierogi: [cheemo, mrs ts]
  alcohol-free beer: [athletic brewing, becks blue, heaps normal, heineken zero, lucky saint, odouls]
  sparkling wine: [chandon, cremant, freixenet, korbel, lindauer, mionetto, moet, spumante, veuve clicquot, yellowglen]
  tequila: [casamigos, cuervo, don julio, el jimador, espolon, hornitos, jose cuervo, patron, sauza]
  brandy: [courvoisier, hennessy, martell, remy martin]
  amaretto: [disaronno, frangelico]
  chicken thigh: [haut de cuisse, muslo, muslo de pollo]
  chicken wing: [ailes de poulet, alas de pollo, alitas, buffalo wings, hot wings, kepak ayam, sayap ayam]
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
  orange: [jeruk, mosambi, naranja, oren, santra]
  lemon: [citron, limon amarillo, nimbu]
  peach: [durazno, peche]
  pear: [pera, poire]
  plum: [ciruela]
  cherry: [cereza, cerise]
  blackberry: [zarzamora]
  guava: [amrood, guayaba, jambu batu]
  papaya: [betik, lechosa, maradol, papita]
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
  sweetcorn: [mais, maiz dulce]
  bell pepper: [chile bell, chile morron, lada benggala, pimiento morron, poivron]
  beetroot: [betabel, betterave]
  radish: [rabano]
  parsley: [perejil]
  leek: [poireau, puerro]
  asparagus: [asperge, esparrago]
  vinegar: [cuka, vinagre, vinaigre]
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
  chutney: [mrs balls]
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
