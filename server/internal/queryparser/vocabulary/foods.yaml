# Keyed by the name that a query holds. These take precedence over the catalogue's names.
foods:
  bell pepper: [pepper, peppers, capsicum]
  vegetable: [vegetable, vegetables, veg, veggies, greens]
  fruit: [fruit]
  meat: [meat, meaty]
  red meat: [red meat]
  poultry: [poultry]
  mince: [mince, minced meat, ground meat]
  steak: [steak]
  ribs: [ribs, spare ribs, baby back ribs]
  chicken: [chicken, chook]
  chicken wing: [wings]
  pork: [pork, pig]
  potato: [spud, tater, tatties]
  mushroom: [shroom]
  cheese: [cheesy]
  garlic: [garlicky]
  lemon: [lemony]
  chocolate: [chocolatey, chocolaty, choc]
  chilli: [chili, chile, chilli]
  corn: [corn]
  alcohol: [alcohol, booze]

# Like foods, for the names that a list before "free" may hold: "gluten, egg and dairy free".
allergens:
  dairy: [dairy, dairy product, lactose]
  gluten: [gluten]
  milk: [milk]
  egg: [egg]
  fish: [fish, fishy]
  seafood: [seafood, sea food]
  shellfish: [shellfish, shell fish, crustacean, mollusc]
  nut: [nut, nutty]
  tree nut: [tree nut]
  peanut: [peanut, groundnut]
  wheat: [wheat]
  soy: [soy, soya]
  sesame: [sesame]
  sulphite: [sulphite, sulfite]
  lupin: [lupin]

# An excluded name that stands for several foods.
foodFamilies:
  seafood: [fish, shellfish]
  dairy: [milk]
  nut: [peanut, tree nut]
  nightshade: [tomato, potato, aubergine, bell pepper, chilli, paprika, cayenne pepper]
  allium: [onion, garlic, leek, shallot, chive]
  citrus: [lemon, lime, orange, grapefruit, mandarin]
  legume: [bean, lentil, pea, peanut, soy]
  pulse: [bean, lentil, chickpea, split pea]

# Keyed by the food that the phrase excludes.
exclusions:
  gluten: [coeliac, celiac, gf, glutenfree]
  milk: [dairyfree, nondairy, df]
  egg: [eggless]
  flour: [flourless]
  meat: [pescatarian, pescetarian]

# Catalogue categories whose foods are dishes, and those that are weak evidence of a request for a recipe.
dishCategories: [Ready meals, Desserts, Cakes and pastries]
drinkCategories: [Alcohol, Soft drinks, Tea and coffee]
# Foods that often mean something else.
ambiguousFoods: [apple, orange, turkey, stock, blackberry, kiwi, mint, sage, rocket, jam, fish, duck, goat, rabbit, honey, squash, oven chip]

# Ways of cooking and other words that are part of a dish's name, before its food.
dishModifiers: [baked, barbecue, barbecued, barbeque, bbq, battered, blackened, boiled, hard boiled, soft boiled, braised, breaded, broiled,
  buffalo, buttered, candied, caramelised, caramelized, creamed, creamy, crispy, crunchy, curried, deep fried, deviled, devilled, fried, glazed,
  grilled, loaded, marinated, mashed, pan fried, pan seared, pickled, poached, pulled, refried, roasted, sauteed, scalloped, scrambled, seared,
  smoked, smoky, smothered, steamed, stewed, sticky, stir fried, stuffed, toasted, whipped]

# Keyed by the name that a query holds in place of a short form or another spelling.
dishSpellings:
  bolognese: [bolognaise, bolognase]
  chicken parmesan: [chicken parm]
  dal: [daal, dahl, dhal]
  jollof rice: [jollof]
  kebab: [kabob, kebob]
  lasagna: [lasagne]
  mac and cheese: [mac n cheese, mac cheese]
  mashed potatoes: [mashed spuds]
  omelette: [omelet, omlet, omlette]
  roasted vegetables: [roasted veg, roasted veggies, roast veg, roast veggies]
  sandwich: [sarnie, sammich, butty]
  spaghetti bolognese: [spag bol, spagbol, spag bog]
  stir fry: [stirfry]

# Dishes, besides the titles of the library. A place in one of these names sets no cuisine.
dishes: [adobo, alfredo, angel food cake, antipasto, arancini, arepa, baked alaska, baked ziti, banana split, banh mi, banoffee, beef wellington,
  beignet, bhaji, bhuna, biryani, biscotti, biscuits and gravy, bisque, black forest, blt, boston cream pie, bouillabaisse, bourguignon,
  bowl, bread pudding, brittle, brownie, bruschetta, bubble and squeak, buddha bowl, burger, burrito, butter chicken, cacciatore, cacio e pepe, cake,
  calzone, carbonara, casserole, cassoulet, ceviche, cheeseburger, cheesecake, cheesesteak, chimichanga, chop suey, chow mein, chowder,
  club sandwich, cobbler, coleslaw, cookie, cordon bleu, cornbread, crepe, croquette, crumble, cupcake, curry, dim sum, dip,
  donut, dosa, doughnut, dressing, dumpling, eggs benedict, empanada, enchilada, english muffin, etouffee, fajita, falafel, fish and chips, flan,
  fondue, french dip, french fries, french onion soup, french toast, fricassee, fried rice, fries, frittata, fritter, frosting, fry up, fudge,
  full english, galette, gazpacho, general tso, german chocolate cake, goulash, gratin, green curry, grilled cheese, guacamole, gumbo, gyoza, gyro,
  hamburger, hash, hot dog, hot pot, hotpot, jalfrezi, jambalaya, katsu, kedgeree, key lime pie, korma, laksa,
  lo mein, loaf, london broil, macaroni and cheese, madras, marinara, marsala, masala, mash, massaman,
  meat loaf, meatball, meatloaf, meringue, milkshake, minestrone, mousse, muffin, nachos, nasi goreng, nugget, oatmeal, osso buco,
  overnight oats, pad thai, paella, pancake, panini, parfait, parm, parmigiana, pasta bake, pastry, patty, pavlova, peking duck, pho, piccata, pie,
  pilaf, pizza, poke, porridge, pot pie, pot roast, poutine, primavera, prime rib, pudding, puttanesca, quesadilla, quiche, ragu, ramen,
  ratatouille, red curry, red velvet, rendang, reuben, rice and beans, rice and peas, risotto, roast, roll, roulade, salisbury steak, saltimbocca,
  samosa, sashimi, satay, scampi, schnitzel, scone, scramble, shake, shakshuka, shawarma, shortcake, skewer, slaw, slider,
  sloppy joe, sloppy joes, smoothie, smores, snickerdoodle, souffle, spring roll, stew, stroganoff, stromboli, strudel, succotash, sundae,
  sushi, sweet and sour, swiss roll, taco, tagine, tamale, tandoori, tart, tartare, tempura, teriyaki, tetrazzini, tikka, tiramisu, toast, toastie,
  tom yum, tray bake, traybake, tres leches, trifle, turkish delight, vindaloo, waffle, wellington, wrap, yakitori, yorkshire pudding, ziti]
