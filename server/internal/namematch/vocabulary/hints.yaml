# Brands and words that suggest a food only when the line names no other.
hints:
  kebab: [skewers]
  beef: [angus, blade, bolar, brisket point, chuck, schnitzel beef, shin]
  pork chop: [chops]
  sausage: [cumberland, lincolnshire, pork and apple, pork and leek]
  beef burger: [patties]
  chicken tender: [tenders]
  rapeseed oil: [canola]
  seasoning: [adobo, masala, rub]
  ice cream: [cones, hokey pokey, mint choc chip, mint chocolate chip, neapolitan, ripple]
  semi-skimmed milk: [semi]
  milk: [fat free gallon, gal, gallon, half gal, homo, homogenised, lite white, meiji, pasteurized, pint, pints, toned,
    trim, two percent]
  american cheese: [american, single slices]
  sparkling water: [sparkling]
  egg: [barn laid, cage free, dozen large, free range, grade a, large brown, large dozen, large white, pasture raised]
  salad: [baby leaf, caesar, leaf mix, leaves]
  greek yogurt: [greek, greek style]
  bread: [batch, cob, daves, farmhouse, french loaf, grain, half and half loaf, honey oat, italian loaf, medium sliced,
    medium white, multigrain, pan loaf, sandwich slice, seeded, sliced white, soft white, split top, sprouted,
    thick sliced, thick white, thin sliced white, toast slice, wheat loaf, white medium, white sliced, white thick,
    whole wheat, wholemeal, wholemeal medium]
  bell pepper: [bell]
  kidney bean: [dark red kidney, kidney, light red kidney, red kidney]
  pinto bean: [pinto]
  coffee: [decaf, ethiopia, ground roast, guatemala, italian roast, kopi, light roast, sumatra, whole bean]
  grape: [concord, muscat, red globe, seedless]
  avocado: [hass]
  cheese: [deli sliced cheese, extra mature, extra sharp, fiesta blend, fontal, grated, italian blend shredded,
    italian style blend, marble, mature, medium mature, mexican blend, pizza blend, sharp, shredded, shreds, singles,
    swiss, taco blend, tasty, tomme, triple creme]
  butter: [buttersoft, dairy soft, quarters salted, sweet cream, unsalted]
  biscuit: [creams, shortcake, soft baked]
  chocolate: [buttons, kisses, mars, merci, moro, reeses]
  pasta: [fideo, shells, twists]
  bacon: [applewood smoked, center cut, hickory smoked, streaky, thick sliced hickory]
  deli meat: [deli sliced, luncheon]
  cereal: [crispies, hoops]
  ham: [black forest, honey cured, spiral, virginia]
  sugar: [granulated, pure cane]
  salt: [maldon, morton, saxa]
  olive oil: [extra virgin]
  apple: [cortland, envy, fuji, gala, gravenstein, honeygold, jazz, jonathan, pinata, rockit, winesap]
  orange: [cara cara, navel, valencia]
  tomato: [campari tomatoes, roma, truss]
  potato: [aloo, bakers, charlotte, desiree, king edward, rooster, russet, yukon]
  pear: [anjou, bartlett, bosc, comice, conference, danjou, forelle, seckel, starkrimson, williams]
  soft drink: [beverage, drink, schweppes]
  energy drink: [energy, monster]
  cereal bar: [bar]
  soy sauce: [soy, soya]
  chicken breast: [boneless skinless, breast, breast fillets, breast steaks, mini fillets]
  chicken thigh: [thighs]
  ready meal: [meal, tuna helper]
  egg white: [whites]
  tea: [brew, sleepytime, throat coat, yorkshire]
  crisp: [all dressed, cheddar and sour cream, cheese and onion, kettle, ready salted, ridged, salt and malt vinegar,
    salt and vinegar, sea salt and cider vinegar, sea salt and vinegar, sour cream and onion,
    sweet chilli and sour cream]
  romaine lettuce: [artisan romaine]
  yogurt: [curd, lf peach, yo]
  chicken: [ayam, broiler, fryer]
  cooked turkey: [oven roasted]
  soup: [cream of]
  beef steak: [bistec, eye of round, flat iron, grilling steak, marinating steak, milanesa, porterhouse, t bone,
    top round]
  pork: [butt, hock, picnic shoulder]
  juice: [naked, odwalla, prima, simply]
  wine: [blanc, cellars, chateau, cuvee, doc, dry red, dry white, grigio, marlborough, merlot blend, pinot, red moscato,
    reserva, sauvignon, shiraz cab, sweet red, vineyard, vino, winery, zin]
  beer: [ale works, brew co, brewery, brewing, draught, hazy, light lager, lite beer, longneck, miller, stubbies,
    tall boy]
  kombucha: [remedy]
  snack: [bites, crunchies, munch, nibbles, puffs, snack pack]
  drink mix: [mio, raro, tang]
  ice lolly: [lolly, twister]
  maple syrup: [maple]
  tater tot: [tater rounds, taters, tots]
  alfredo sauce: [alfredo]
  flank steak: [flank]
  beef roast: [bottom round, cross rib]
  chicken leg: [whole leg]
  canned tomato: [chopped italian, diced italian, fire roasted, petite diced, stewed, whole peeled]
  sweet: [chews, fizzy, gummy, lolly bag, lolly mix]
  cake: [gateaux, slices cake]
  salmon: [atlantic fillet, coho, norwegian fillet, sockeye, wild alaskan]
  prawn: [ez peel, peeled deveined, tail off, tail on]
  rye bread: [rye, seeded rye]
  persimmon: [fuyu, hachiya]
  cherry: [bing, rainier]
  squash: [buttercup, kuri]
  blueberry: [blues, wymans]
  cherry tomato: [sungold]
  margarine: [clover]
  potato skin: [skins]
  savoy cabbage: [savoy]
  melon: [galia, piel de sapo]
  chilli: [anaheim, fresno, serrano]
  mixed vegetables: [steamfresh]
  macaroni cheese: [kd]
  fruit squash: [high juice]
  pizza: [four cheese, meat feast, meat lovers, three meat]
  sweet pastry: [plait]
  mushroom soup: [cream mushroom]
  chicken soup: [cream chicken]
  baguette: [part baked]
  instant coffee: [freeze dried]
  hot dog: [viennas]
  pancake mix: [buttermilk complete]
  water: [agua, distilled, mineral, purified, still]
  olive: [manzanilla, stuffed manzanilla]
  tortilla: [burrito size, fajita size, soft taco]
  pork rib: [baby back, st louis]
  chicken wing: [nibblets, wing dings]
  coffee creamer: [caramel macchiato, french vanilla, italian sweet creme, sweet italian cream]
  smoothie: [strawberry banana]
  cauliflower: [gobi]
  bread roll: [kaisers, pav]
  honey: [madu, miel]
  pico de gallo: [pico]
  protein powder: [whey]
  toor dal: [toor]
  urad dal: [urad]
  mung bean: [moong]
  blue cheese: [blue wedge]
  beef mince: [extra lean ground, lean ground]
  jasmine rice: [jasmine]
  peanut: [honey roasted]
  tortilla chip: [cool ranch]
  salad kit: [sunflower crunch]
  mashed potato: [mashed]
  cottage cheese: [cottage, large curd, small curd]
  nut ice cream: [butter pecan]
  toaster pastry: [frosted blueberry, frosted brown sugar, frosted strawberry]
  apple juice: [cloudy apple]

# Words that make a line non-food only when it names no food: "bag", but not "salad bag".
nonFoodHints: [aa, aaa, abound, absorbency, adult, aerosol, air fryer, aloe, always, amazon, annual, aroma, arrangement,
  auto, bag, bags, ball, band, bands, barbie, barrier, basket, beach, beads, beauty, beige, belt, bench, bib, bin,
  blade, blades, blanket, blender, blush, board, body, bold, bolt, bona, book, boots, bottle brush, bottle opener,
  boulder, bounce, bow, bowl, boys, brite, brunette, brush, bubbles, bucket, bulb, burner, caddy, candle jar, canister,
  cap, capsules, card, care, cargo, cart, cartoon, case, chain, charcoal, charge, charm, chewable, chrome, chum, clean,
  cleanse, cling, clinical, clip, clr, coal, coat, cocomelon, coleman, collagen, collar, color, coloring, colour,
  colouring, comb, comet, comfort, contact, container, cooler, cooling, copenhagen, cord, cotton, cover, craft, crafts,
  crate, crew, crf, cuff, cups, cutter, cycle, daytime, deck, decoration, delivery, dep, derma, digital, dinosaur,
  discount, dish, dishes, disney, dispenser, door, double roll, drain, dress, drs, drying, durable, dust, dye, ear,
  electric, enamel, eos, eucalyptus, expo, eye, face, fan, fashion, felt, figure, file, film, filter, fishing, fitted,
  floor, floral, flowers, flu, fluffy, foam, fold, foot, football, forks, foundation, frame, free and clear, fresheners,
  fuel, fur, game, garage, garland, gel, gelcaps, george, gift, girls, glass, glitter, gm, grip, grizzly, guard, gun,
  gym, hammer, hamper, hand, handle, handling, hardwood, hat, health, heavy duty, herald, holder, hook, hydration,
  hygienic, ibu, igloo, immunity, inch, indoor, infant, ink, iu, jacket, jkt, jug, jumper, key, khaki, kid, killer,
  kite, knife, knit, kong, labels, lace, ladies, lantern, lash, lavender, lawn, leather, leave in, led, lens, lid, lids,
  lighter, lip, liquid, load, loads, lock, logs, lunch box, lux, machine, mag, magic tape, magnesium, marvel, mask, mat,
  mayfair, mcg, mega roll, men, merchandise, mesh, metal, mirror, mist, moist, moisture, monthly, moth, motor, mouse,
  mouth, movie, mug, mums, munchkin, music, nail, navy, newborn, newport, news, nighttime, ninja, no show, nourishing,
  novelty, nursery, ocean breeze, odorless, office, olly, onn, optimum, orchid, otc, outdoor, outlet, pail, pain, pan,
  pant, paper, paper roll, papers, party cups, patch, patio, pattern, paw patrol, peg, pen, pens, peppa pig, pest, pet,
  phone, photo, picture, pin, pins, pitcher, plaid, plant, planter, plastic, plated, plates, player, plenty, plug,
  pocket, points, polish, pool, pore, portable, posy, potassium, potted, print, printed, protect, protection, protector,
  pump, pup, purse, rack, rain, rash, rattan, reader, refill, refills, relief, remote, renew, rental, repair, restore,
  revitalizing, ribbon, rinse, rod, roll on, roller, rope, roses, royale, rubber, sandal, satin, saucer, savings, saxon,
  scale, scent, scented, school, scope, scott, screen, scrubbing, scrunch, seasonal, seat, secret, sensitive, set,
  sheets, shelf, shield, shine, shoe, shorts, sign, sink, skillet, skirt, sleep, slider, slime, slipper, slow cooker,
  smoothing, snack bags, soak, soil, solution, soothing, sovereign, sparkle, spiral bound, sponge, sponges, spoon,
  spoons, sport, spray, spring meadow, stain, stand, stanley, staples, starter kit, steam pan, steel, sterile, stocking,
  stool, storage, strap, straws, strengthening, stretch, stripe, striped, succulent, suit, sundown, sunflowers,
  supplies, sure, swab, tablets, tank, tax, tea tree, teal, tech, tee, teen, tena, tent, therapeutic, therapy, thread,
  throw, ticket, tie, ties, tile, timer, times, tin opener, tire, toaster, toddler, tool, tools, top, tote, toxic, tpd,
  trainer, trap, travel, treatment, tubing, tumble, tv, twill, ultra soft, ultra strong, ultra thin, unisex, venus,
  vest, visa, vitamin b, vitamin c, vitamin e, vitamins, volume, volumizing, wall, wash, washer, washes, watch, wax,
  wear, weed, weekly, wick, wicker, window, wire, wok, woman, women, wood, wooden, wool, wrench, wrist, xxl, youth, zep,
  zinc, zip, zipper]
