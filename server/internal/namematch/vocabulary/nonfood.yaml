# Products and brands that make a line non-food, whatever food it also names: "lemon bleach".
nonFoods:
  cleaning: [air freshener, antibacterial, bathroom, bleach, broom, cleaner, cleanser, cloths, degreaser, descaler,
    detergent, dish liquid, dish soap, dish sponge, dishcloth, dishwash, dishwasher, dishwashing, disinfectant,
    drain cleaner, dryer sheets, duster, dustpan, fabric conditioner, fabric softener, fly spray, fragrance, freshener,
    furniture polish, gloves, insect, kitchen spray, laundry, limescale, microfibre, mop, mouse trap, multi surface,
    multipurpose spray, non bio, remover, repellent, rinse aid, rubber gloves, scented, scourer, scouring, scrub,
    scrubber, shoe polish, soda crystals, softener, sponge scourer, stain remover, surface spray, toilet, unscented,
    wash up, washing liquid, washing pods, washing powder, washing up, washing up liquid, wipes]
  cleaningBrands: [air wick, ajax, ariel, astonish, brillo, calgon, cascade, chux, cif, cillit bang, clorox, daz,
    dettol, domestos, downy, drano, ecover, fabuloso, fairy liquid, febreze, glade, harpic, lenor, lysol,
    morning fresh, mr clean, mr muscle, mrs meyers, napisan, omo, oxiclean, palmolive, persil, pine sol, pledge, purex,
    scotch brite, seventh generation, snuggle, spontex, swiffer, tide, vanish, vileda, windex, zoflora]
  paper: [aluminium, aluminum, baking cups, baking paper, bamboo skewers, bath tissue, bin bags, bin liners,
    cake cases, cling film, cling wrap, cocktail sticks, coffee filters, cutlery, disposable, drinking straws, foil,
    food bags, food wrap, freezer bags, garbage, greaseproof, kitchen roll, kitchen towel, liners, loo roll,
    muffin cases, napkins, paper cups, paper plates, paper towel, parchment, plastic cups, plastic wrap, ply,
    refuse sacks, rubbish, sandwich bags, serviettes, snack bags, storage bags, tidy bags, tissue, toilet paper,
    toilet roll, toilet tissue, toothpicks, towel, trash, water filter, wax paper, zipper bags]
  paperBrands: [andrex, angel soft, bacofoil, bounty paper, brawny, brita, charmin, chinet, cottonelle, cushelle,
    dixie, glad, hefty, kleenex, purex tissue, pyrex, quilted northern, quilton, regina, reynolds, rubbermaid, saran,
    scott, sistema, sorbent, tupperware, ziploc]
  toiletries: [aftershave, antiperspirant, baby oil, baby wipes, balm, bath, beauty, blades, body butter, body cream,
    body spray, body wash, bubble bath, comb, concealer, conditioner, condoms, cosmetics, cotton, cotton buds,
    cotton wool, day cream, dental, denture, deodorant, diapers, epsom, essential oil, eye cream, eyeliner, face cream,
    face mask, face wash, facial, floss, foundation, hair, hairbrush, hairspray, hand cream, hand wash, handwash, lip,
    lip balm, lipstick, lotion, makeup, mascara, micellar, moisturiser, moisturising, moisturizer, mouthwash, nail,
    nappies, nappy, night cream, pacifier, pads, pantyliners, perfume, petroleum jelly, pull ups, razor, roll on,
    sanitary, sanitiser, sanitizer, serum, shampoo, shave, shaving, shea butter, shower, shower gel, skincare, soap,
    soother, spf, sun cream, sunblock, sunscreen, swabs, talc, tampons, toiletries, toothbrush, toothpaste, whitening]
  toiletryBrands: [alberto balsam, aquafresh, aveeno, batiste, bodyform, carefree, carex, carmex, cerave, cetaphil,
    chapstick, colgate, corsodyl, covergirl, crest, dove, durex, elvive, equate, garnier, gillette, head and shoulders,
    herbal essences, huggies, imperial leather, irish spring, johnsons, kotex, libra, listerine, loreal, luvs, lynx,
    macleans, maybelline, mitchum, neutrogena, nivea, olay, old spice, oral b, original source, pampers, pantene,
    q tips, radox, revlon, rexona, right guard, rimmel, sanex, schick, sensodyne, softsoap, suave, sudocrem, sunsilk,
    tampax, tena, tresemme, trojan, up and up, vaseline, wilkinson sword]
  health: [acetaminophen, advil, aleve, allergy, antacid, antihistamine, antiseptic, aspirin, band aid, bandages,
    benadryl, berocca, calpol, caplets, centrum, claritin, cod liver oil, cold and flu, cough, elastoplast, eye drops,
    first aid, fish oil, gaviscon, halls, hayfever, ibuprofen, imodium, lemsip, lozenges, magnesium, medicine,
    melatonin, mucinex, multivitamin, nasal, nurofen, nyquil, ointment, pain relief, panadol, paracetamol, pepto,
    peroxide, pharmacy, plasters, prescription, relief, rennie, rubbing alcohol, rx, softgels, strepsils, supplement,
    thermometer, tums, tylenol, vicks, vitamins, zyrtec]
  pets: [beneful, bird food, bird seed, blue buffalo, cat, cat food, cat litter, catsan, cesar, dentastix, dog,
    dog food, dog treats, dreamies, fancy feast, felix, fish food, friskies, go cat, iams, kibble, kitten, litter,
    meow mix, milk bone, pedigree, pet, pet food, puppy, purina, rawhide, schmackos, sheba, temptations, tidy cats,
    whiskas, wild bird, winalot]
  home: [antifreeze, baking tray, balloons, batteries, battery, binder, birthday card, blanket, book, bouquet, cable,
    calendar, candle, card, carnations, charcoal, charger, chopping board, chrysanthemum, compost, crayons, curtain,
    cushion, daffodils, daily mail, decor, diesel, doll, duracell, duvet, dvd, electronics, energizer, envelopes,
    fertiliser, fertilizer, firelighters, firewood, floral, flowers, folder, frame, frying pan, fuel, game,
    general merchandise, gift bag, gift wrap, glue, greeting card, guardian, hallmark, hangers, hardware, headphones,
    homeware, household, houseplant, housewares, ink, kindling, knife, lamp, led, lego, light bulb, lightbulb, lighter,
    lilies, magazine, marker, matches, motor oil, mug, mulch, newspaper, non food, notebook, notepad, opener, orchid,
    ornament, paint, peeler, pegs, pen, pencil, petrol, pillow, potting, printer, propane, puzzle, ribbon, roses, rug,
    saucepan, scissors, screenwash, screws, sellotape, sharpie, skillet, spatula, stationery, stickers, tape,
    tealights, telegraph, tongs, toy, tulips, tumbler, umbrella, unleaded, usb, utensil, vase, wrapping paper]
  clothing: [apparel, boots, boxers, bra, briefs, clothing, hanes, hoodie, jeans, jumper, ladies, leggings, mens,
    pajamas, pants, pyjamas, sandals, scarf, shirt, shoes, shorts, slippers, socks, sweater, t shirt, tights, trousers,
    underwear, womens]
  tobacco: [cigar, cigarettes, marlboro, nicotine, rizla, tobacco, vape]
  fees: [bag charge, bag credit, bag fee, bag for life, bag refund, bag tax, bottle deposit, carrier, carrier bag,
    cashback, charity, checkout bag, coupon, crv, delivery, deposit, donation, ecology, enviro, environmental, fee,
    gift card, giftcard, levy, lottery, lotto, membership, paper bag, parking, pfand, plastic bag, postage, recycle,
    recycling, redemption, reusable, reusable bag, round up, scratchcard, service charge, shopping bag, stamps,
    surcharge, top up, tote, voucher]

# Words that make a line non-food only when it names no food: "bag", but not "salad bag".
nonFoodHints: [aloe, always, axe, bag, bags, basket, bic, body, bold, bounce, bowl, brush, bucket, bulb, capsules,
  care, case, charge, clean, cleaning, clip, comfort, container, cups, dawn, degree, dep, dress, face, fairy, film,
  filter, finish, flash, foam, forks, gain, gel, gift, glass, hand, hat, health, hook, jacket, lavender, liquid, mask,
  mat, method, mirror, news, pan, paper, photo, plant, plastic, plates, plenty, polish, raid, refill, rinse, roll on,
  secret, sensitive, set, sheets, skin, sponge, sponges, spoons, spray, storage, straws, sure, surf, tablets, tax, tee,
  times, tool, top, venus, vest, wash, wax]
