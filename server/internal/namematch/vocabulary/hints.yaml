# Brands and words that suggest a food only when the line names no other.
hints:
  kebab: [skewers]
  beef: [angus, blade, bolar, brisket point, bulgogi, chuck, kalbi, schnitzel beef, shin]
  pork chop: [chops]
  sausage: [clonakilty, denny, heck, jimmy dean, johnsonville, richmond]
  beef burger: [patties]
  chicken tender: [tenders]
  rapeseed oil: [canola]
  seasoning: [adobo, masala, rub]
  ice cream: [bulla, kellys, ripple, walls]
  semi-skimmed milk: [semi]
  milk: [dairy farmers, dairyland, fat free gallon, gal, gallon, homogenised, meadow fresh, meiji, neilson, pasteurized,
    pauls, pint, pints, pura, trim, two percent]
  american cheese: [american]
  sparkling water: [sparkling]
  egg: [barn laid, cage free, dozen large, free range, grade a, large brown, large white]
  salad: [baby leaf, caesar, florette, fresh express, leaf mix, leaves]
  greek yogurt: [greek, greek style]
  bread: [batch, best of both, farmhouse, french loaf, grain, half and half loaf, italian loaf, medium sliced,
    medium white, multigrain, pan loaf, seeded, sliced white, soft white, split top, sprouted, thick sliced,
    thick white, thin sliced white, white medium, white sliced, white thick, whole wheat, wholemeal, wholemeal medium]
  bell pepper: [bell]
  kidney bean: [kidney]
  pinto bean: [pinto]
  coffee: [costa, decaf, ground roast, kopi, whole bean]
  grape: [concord, muscat, red globe, seedless]
  avocado: [hass]
  cheese: [deli sliced cheese, fiesta blend, fontal, grated, italian blend shredded, italian style blend, kraft,
    mainland, marble, mature, mexican blend, pizza blend, sharp, shredded, swiss, taco blend, tasty, tillamook, tomme,
    triple creme]
  butter: [anchor, buttersoft, dairy soft, quarters salted, unsalted]
  biscuit: [creams, shortcake]
  chocolate: [hersheys, kisses, mars, merci, moro, nestle, reeses]
  pasta: [barilla, de cecco, garofalo, ronzoni, rummo, san remo, shells, twists]
  bacon: [streaky]
  deli meat: [deli sliced]
  baked bean: [branston, heinz]
  soy milk: [alpro]
  almond milk: [califia, silk]
  cereal: [general mills, kelloggs, millville, post]
  oat: [uncle tobys]
  rice: [bens, bens original, mahatma, sunrice, tilda, uncle bens]
  tortilla: [guerrero, mission]
  tuna: [bumble bee, chicken of the sea, clover leaf, john west, sirena, starkist]
  ham: [black forest, oscar mayer, primo]
  turkey: [butterball, honeysuckle white, jennie, jennie o, shady brook]
  custard: [ambrosia]
  sugar: [domino, granulated, pure cane, silver spoon, tate and lyle]
  flour: [allinson, gold medal, king arthur, mcdougalls, robin hood]
  salt: [maldon, morton, saxa]
  olive oil: [bertolli, extra virgin, filippo berio]
  apple: [cortland, envy, fuji, gala, gravenstein, honeygold, jazz, jonathan, pinata, rockit, winesap]
  orange: [cara cara, navel, valencia]
  tomato: [campari tomatoes, roma, truss]
  potato: [charlotte, desiree, king edward, rooster, russet, yukon]
  pear: [anjou, bartlett, bosc, comice, conference, danjou, forelle, seckel, starkrimson, williams]
  soft drink: [beverage, drink, schweppes]
  energy drink: [energy, monster]
  cereal bar: [bar]
  soy sauce: [soy, soya]
  chicken breast: [boneless skinless, breast, breast fillets, breast steaks, mini fillets]
  chicken thigh: [thighs]
  ready meal: [meal, tasty bite]
  egg white: [whites]
  tea: [brew]
  cranberry juice: [ocean spray]
  crisp: [cheese and onion, clancys, ready salted, ridged, salt and vinegar, sour cream and onion]
  romaine lettuce: [artisan romaine]
  chocolate bar: [cadburys]
  yogurt: [danone, lf peach, olympic, yeo valley, yo]
  chicken: [ayam, broiler, foster farms, fryer, inghams, perdue, steggles, tegel, tyson]
  cooked turkey: [oven roasted]
  oven chip: [mccain, ore ida]
  soup: [baxters, cream of, progresso]
  beef steak: [eye of round, flat iron, top round]
  pork: [butt, hock, picnic shoulder]
  juice: [berri, charlies, naked, odwalla, prima]
  wine: [blanc, chateau, doc, vino]
  beer: [brewing, miller]
  kombucha: [remedy]
  snack: [graze, snack pack]
  drink mix: [mio, raro, tang]
  ice lolly: [lolly, twister]
  maple syrup: [maple]
  tater tot: [tater rounds, taters]
  peanut: [dry roasted, kp]
  english muffin: [thomas]
  alfredo sauce: [alfredo]
  flank steak: [flank]
  beef roast: [bottom round, cross rib]
  chicken leg: [whole leg]
  canned tomato: [fire roasted, petite diced]
  sweet: [chews, gummy]
  cake: [gateaux, slices cake]
  salmon: [coho, sockeye]
  prawn: [ez peel, peeled deveined, tail off, tail on]
  rye bread: [rye, seeded rye]
  pasty: [ginsters]
  persimmon: [fuyu, hachiya]
  cherry: [bing, rainier]
  squash: [buttercup, kuri]
  burrito: [el monterey]
  blueberry: [wymans]
  cherry tomato: [sungold]
  margarine: [clover]
  potato skin: [skins]
  savoy cabbage: [savoy]
  melon: [galia, piel de sapo]
  chilli: [anaheim, fresno, serrano]
  mixed vegetables: [steamfresh]
  macaroni cheese: [kd]
  fruit squash: [high juice]

# Words that make a line non-food only when it names no food: "bag", but not "salad bag".
nonFoodHints: [aa, adult, aerosol, air fryer, aloe, always, amazon, auto, bag, bags, ball, band, bands, barbie, barrier,
  basket, beach, bead, beauty, belt, bench, bib, bin, blade, blades, blanket, blush, board, body, bold, bolt, bona,
  book, boots, bottle brush, bottle opener, boulder, bounce, bow, bowl, boys, brite, brunette, bubbles, bucket, bulb,
  button, caddy, candle jar, canister, cap, capsules, cards, care, cargo, cart, cartoon, case, cesar, chain, charge,
  charm, chewable, chum, clean, cleanse, cling, clip, clr, coal, coat, cocomelon, coleman, collar, color, coloring,
  colour, colouring, comb, comet, comfort, contact, container, cooler, cotton, cover, craft, crafts, crate, crew, cuff,
  cups, cutter, cycle, deck, decoration, delivery, dep, dine, dinosaur, discount, dish, dishes, disney, door,
  double roll, drain, dress, drying, dust, ear, electric, eos, eq, expo, eye, face, fan, felt, figure, file, film,
  filter, fishing, fitted, floor, floral, flu, fluffy, foam, fold, foot, forks, free and clear, fresheners, fur, game,
  garage, gel, george, gift, girls, glass, gm, grip, guard, gym, hammer, hand, handle, handling, hardwood, hat, health,
  hook, hydration, ibu, igloo, inch, indoor, infant, ink, iu, jacket, jkt, jug, jumper, key, kid, knife, knit, kong,
  label, lace, ladies, lantern, lavender, lawn, leather, led, lid, lids, lighter, lip, liquid, load, loads, lock, logs,
  lux, machine, mag, magic tape, marvel, mask, mat, mcg, mega roll, men, merchandise, mesh, metal, mist, moist,
  moisture, motor, mouse, mouth, movie, multi purpose, mums, music, nail, news, nursery, odorless, office, olly, onn,
  optimum, otc, outdoor, outlet, pad, pail, pain, pan, paper, paper roll, papers, patch, patio, pattern, paw patrol,
  peg, pen, pens, peppa pig, phone, photo, picture, pin, pins, pitcher, plaid, plant, planter, plastic, plated, plates,
  player, plenty, plug, pocket, points, polish, pool, portable, potted, print, printed, protect, protection, protector,
  pump, purse, rack, rain, rash, reader, refill, refills, relief, remote, renew, rental, repair, restore, ribbon, rinse,
  rod, roll on, roller, rope, roses, royale, rubber, sandal, saucer, savings, saxon, scale, scent, school, scope, scott,
  screen, scrunch, seasonal, seat, secret, sensitive, set, shade, sheets, shelf, shield, shine, shoe, shorts, sign,
  sink, skillet, skirt, sleep, slime, slipper, slow cooker, smoothing, soak, soil, solution, soothing, sparkle,
  spiral bound, sponge, sponges, spoon, spoons, sport, spray, stand, staples, steel, stocking, stool, storage, strap,
  straws, stretch, stripe, striped, suit, sunflowers, supplies, sure, swab, tablets, tank, tax, tech, tee, therapy,
  thermal, thread, throw, ticket, tie, ties, tile, timer, times, tin opener, tire, toaster, toddler, tool, tools, top,
  tote, toxic, tpd, trainer, trap, travel, treatment, tubing, tumble, tv, twill, venus, vim, visa, vitamin b, vitamin c,
  vitamin e, vitamins, volume, wall, wash, washer, washes, watch, wax, wear, weed, weekly, window, wire, wok, women,
  wood, wooden, wool, woven, wrench, wrist, youth, zep, zip, zipper]
