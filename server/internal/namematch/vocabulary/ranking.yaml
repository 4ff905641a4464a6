# When a line names several foods, the food of the highest rank is the product and the rest are flavours:
# "lemon yogurt", "soup chicken". Each entry is a category or a food, which covers its varieties.
ranks:
  1: [Fresh herbs, Spices and seasonings, chilli, garlic, lemon, lime, orange]
  2: [Fruit, Leafy greens, Nuts and dried fruit, Vegetables, coconut milk, dulce de leche, golden syrup, honey,
    maple syrup, sugar, sweetcorn, vanilla extract]
  3: [Baking, Cheese, Chocolate and sweets, Dairy, Eggs, Grains and pulses, Jams and spreads, Oils and vinegars,
    Sauces and condiments, Tins and jars, water]
  4: [Alcohol, Cooked and cured meat, Fish and seafood, Meat, Pasta and noodles, Plant-based, Poultry, breaded chicken,
    chewing gum, chocolate, cocoa powder, coffee, cottage cheese, cream cheese, flour, fruit punch, jam, matcha,
    mint sweet, oat, rice, salad, sweet]
  5: [Bread, Dips and deli, Frozen food, Soft drinks, Stock and gravy, Tea and coffee, curry paste, curry sauce,
    instant noodle, marinade, noodle, pasta sauce, ravioli, salad dressing, sauce, sausage, seasoning, tortellini]
  6: [Biscuits and crackers, Breakfast cereal, Cakes and pastries, Desserts, Ready meals, Snacks, cake mix,
    coffee creamer, energy drink, flavoured water, fruit squash, fruit yogurt, iced tea, icing, kefir, milkshake,
    protein powder, protein shake, sandwich, soup, sparkling water, sports drink, tea, yogurt, yogurt drink]
  7: [baby food, cereal bar, crisp, ice cream, protein bar]

# A savoury food is never the flavour of a brand of sweet foods or drinks, so it outranks that brand.
sweetCategories: [Alcohol, Breakfast cereal, Cakes and pastries, Chocolate and sweets, Dairy, Desserts, Soft drinks,
  Tea and coffee]
savouryCategories: [Cheese, Cooked and cured meat, Fish and seafood, Meat, Pasta and noodles, Poultry]

# Beside a brand that does not sell them, these foods are the flavour of its main product: "Bisto beef" is gravy.
flavours: [barbecue sauce, beef, buttermilk, caramel, cheddar, chicken, chocolate, chocolate chip, dark chocolate, fudge,
  ketchup, milk chocolate, olive oil, peanut butter, roast chicken, sour cream, toffee, vinegar]

# Foods in most baskets. They win when an abbreviation fits several foods. A listed synonym is as common as the name.
commonFoods: [almond, almond milk, apple, apple juice, arugula, asparagus, avocado, bacon, bagel, baguette, baked bean,
  banana, basil, bean, beef, beef mince, beef steak, beer, bell pepper, biscuit, black bean, blackberry, blueberry,
  bread, bread roll, broccoli, butter, cabbage, cake, candy, canned tomato, cantaloupe, capsicum, carrot, cashew,
  cauliflower, celery, cereal, cheddar, cheese, cherry, cherry tomato, chicken, chicken breast, chicken broth,
  chicken drumstick, chicken thigh, chicken wing, chickpea, chocolate, cilantro, coconut milk, coffee, coffee creamer,
  cola, cookie, coriander, cottage cheese, courgette, cracker, cream, cream cheese, crisp, croissant, cucumber, donut,
  egg, eggplant, energy drink, english muffin, feta, flour, french fry, garlic, ginger, granola, granola bar, grape,
  grapefruit, greek yogurt, green bean, green bell pepper, green onion, ground beef, half and half, ham, heavy cream,
  honey, hot dog, hummus, ice cream, iceberg lettuce, jalapeno, jam, juice, kale, ketchup, kidney bean, kiwi, lasagna,
  leek, lemon, lemonade, lettuce, lime, macaroni cheese, mandarin, mango, margarine, mayonnaise, milk, mozzarella,
  muffin, mushroom, mustard, nectarine, noodle, oat, oat milk, oatmeal, olive, olive oil, onion, orange, orange juice,
  parmesan, parsley, pasta, pasta sauce, pea, peach, peanut, peanut butter, pear, pepperoni, pickle, pineapple, pizza,
  plum, popcorn, pork, pork chop, potato, potato chip, prawn, pretzel, raisin, raspberry, red bell pepper, red onion,
  rice, romaine lettuce, salad, salad dressing, salami, salmon, salsa, salt, sandwich, sauce, sausage,
  semi-skimmed milk, shrimp, soda, soft drink, soup, sour cream, soy sauce, spaghetti, sparkling water, spinach,
  spring onion, strawberry, sugar, sweet, sweet potato, sweetcorn, tea, tofu, tomato, tomato sauce, tortilla,
  tortilla chip, tuna, turkey, vinegar, waffle, walnut, water, watermelon, whole milk, wine, yoghurt, yogurt, zucchini]

# Best-selling brands, of food or not. They win when an abbreviation fits several brands.
commonBrands: [activia, advil, aero, alpen, alpro, ambrosia, amys, anchor, andrex, annies, aquafina, aquafresh, ariel,
  arizona, arnotts, aunt bessies, aveeno, babybel, ball park, banquet, barilla, batchelors, becel, bega, belvita,
  ben and jerrys, bens original, bertolli, best foods, betty crocker, birds eye, bisto, black diamond, blue bell,
  blue diamond, bluebird, boars head, bobs red mill, bounty, branston, breyers, bud light, budweiser, bushs, butterball,
  cabot, cadbury, califia, campbells, capri sun, cascade, cathedral city, charmin, cheerios, cheetos, cheez it,
  chef boyardee, chex, chips ahoy, chobani, christie, classico, clif, clorox, coca cola, coffee mate, coke, colgate,
  colmans, coors, cottonelle, cravendale, crest, dairyland, dairylea, daisy, dannon, danone, dasani, dawn, del monte,
  dempsters, dettol, devondale, digiorno, dole, dolmio, domestos, doritos, dove, downy, dr pepper, duncan hines, dunkin,
  duracell, edgell, egglands best, eggo, energizer, fabuloso, fage, fairlife, fairy, fancy feast, fanta, febreze, felix,
  flora, folgers, foster farms, fresh express, friskies, frito lay, fritos, gain, garnier, gatorade, gerber,
  ghirardelli, gillette, glad, glade, goldfish, goya, green giant, griffins, haagen dazs, haribo, head and shoulders,
  healthy choice, hefty, heinz, helgas, hellers, hellmanns, hersheys, hidden valley, hillshire farm, hormel, hostess,
  hovis, huggies, hunts, innocent, international delight, jacobs, jell o, jennie o, jif, jimmy dean, john west,
  johnsonville, keebler, kelloggs, kenco, kerrygold, kettle, kikkoman, kingsmill, kit kat, kleenex, knorr, kodiak,
  kotex, kraft, la croix, lactaid, land o lakes, lays, lean cuisine, leggos, lenor, lindt, lipton, listerine,
  little debbie, loyd grossman, lucozade, lunchables, lurpak, lynx, lysol, maggi, mainland, maple leaf,
  marie callenders, maruchan, masterfoods, maxwell house, mccain, mccormick, mcvities, meadow fresh, minute maid,
  mission, motts, mountain dew, mr kipling, muller, nabisco, natrel, nature valley, natures own, neilson, nescafe,
  nesquik, nestle, neutrogena, newmans own, nivea, nutella, ocean spray, oikos, old el paso, old spice, oral b, ore ida,
  oreo, organic valley, oroweat, orville redenbacher, oscar mayer, oxo, palmolive, pampers, pantene, pedigree,
  pepperidge farm, pepsi, perdue, persil, pg tips, philadelphia, pillsbury, planters, pop tarts, powerade, prego,
  pringles, progresso, purina, quaker, quorn, radox, ragu, raos, red baron, red bull, reynolds, ribena, richmond, ritz,
  robinsons, ruffles, sabra, san remo, sanitarium, sara lee, sargento, schneiders, schwartz, sensodyne, silk, skippy,
  skittles, smithfield, smiths, smuckers, snapple, snickers, snyders, sprite, starbucks, starkist, stonyfield,
  stouffers, stove top, suave, swanson, swiffer, tampax, tegel, tetley, thomas, tide, tillamook, tim tam, tostitos,
  totinos, tresemme, triscuit, tropicana, twinings, twix, tylenol, tyson, uncle tobys, velveeta, vlasic, vogels,
  walkers, warburtons, watties, weet bix, weetabix, welchs, wheat thins, whiskas, whittakers, windex, yeo valley,
  yoplait, youngs, ziploc]

# Non-food headings whose entries are each rare in a grocery basket. They lose when an abbreviation also fits a food.
rareHeadings: [clothing, healthBrands, home, homeBrands, tobacco]

# Catalogue names that often mean something else, and so count only when the line names no other food.
ambiguousNames: [baton, bay, bento, berries, bitter, bourbon, bran, bruschetta, caramel, casserole, chipotle, chowder,
  clams, cocktail, cos, danish, dessert, devon, dilute, dough, elbows, entree, fajitas, fish, flan, flavouring,
  fritters, fruit, gim, greens, herbs, hing, ice, infusion, kabobs, kebabs, koftas, laksa, latte, leftovers, madeira,
  maki, margherita, marrow, masa, mash, mince, mocha, nachos, nectar, nuggets, pho, poke, pop, port, pudding, ranch,
  relish, roe, rose, satay, scotch, seafood, seeds, sesame, shawarma, snack, spices, spread, sprouts, steak, stir fry,
  sub, syrup, tacos, tamarind, toast, toastie, vanilla, veg, vegetables, veggies, wedges, whey]

# Plurals that mean something other than their singular: "sweets" is a food and "sweet" is not.
distinctPlurals: [bakers, birds, blues, braces, carnations, chomps, cobs, combos, cones, creams, crisps, daves, drs,
  frenchs, frosties, grands, greens, hoops, mccoys, mints, options, pics, planters, polos, sensations, shreds, singles,
  smiles, spirals, stackers, streets, sweets, thins, toasteds, tones, viennas, walls, whites, yorkshires, youngs]
