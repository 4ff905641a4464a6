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

# Foods in most baskets. They win when an abbreviation fits several foods.
commonFoods: [almond, almond milk, apple, apple juice, asparagus, avocado, bacon, bagel, baked bean, banana, bean,
  beef, beef mince, beef steak, beer, bell pepper, biscuit, black bean, blueberry, bread, bread roll, broccoli, butter,
  cabbage, cake, canned tomato, carrot, cauliflower, celery, cereal, cheddar, cheese, cherry tomato, chicken,
  chicken breast, chicken thigh, chocolate, coffee, cola, coriander, courgette, cracker, cream, cream cheese, crisp,
  croissant, cucumber, egg, flour, garlic, ginger, grape, greek yogurt, green bean, green bell pepper, ham, honey,
  hummus, ice cream, jam, juice, ketchup, lemon, lettuce, lime, mandarin, mango, mayonnaise, milk, mozzarella, muffin,
  mushroom, noodle, oat, olive oil, onion, orange, orange juice, parmesan, parsley, pasta, pasta sauce, pea, peach,
  peanut, peanut butter, pear, pineapple, pizza, pork, potato, prawn, raspberry, red bell pepper, red onion, rice,
  salad, salad dressing, salmon, salsa, sandwich, sauce, sausage, semi-skimmed milk, soft drink, soup, sour cream,
  spaghetti, spinach, spring onion, strawberry, sugar, sweet, sweet potato, sweetcorn, tea, tomato, tortilla,
  tortilla chip, tuna, turkey, water, watermelon, whole milk, wine, yogurt]

# Non-food headings whose entries are each rare in a grocery basket. They lose when an abbreviation also fits a food.
rareHeadings: [clothing, healthBrands, home, homeBrands, tobacco]

# Catalogue names that often mean something else, and so count only when the line names no other food.
ambiguousNames: [baton, bay, bento, berries, bitter, bourbon, bran, bruschetta, caramel, casserole, chipotle, chowder,
  cocktail, cos, danish, dessert, devon, dilute, dough, elbows, entree, fajitas, fish, flan, flavouring, fritters,
  fruit, gim, greens, herbs, hing, ice, infusion, kabobs, kebabs, koftas, laksa, latte, leftovers, madeira, maki,
  margherita, marrow, masa, mash, mince, mocha, nachos, nectar, nuggets, pho, poke, pop, port, pudding, ranch, relish,
  roe, rose, satay, scotch, seafood, seeds, sesame, shawarma, snack, spices, spread, sprouts, steak, stir fry, sub,
  syrup, tacos, tamarind, toast, toastie, vanilla, veg, vegetables, veggies, wedges, whey]

# Plurals that mean something other than their singular: "sweets" is a food and "sweet" is not.
distinctPlurals: [bakers, blues, braces, cobs, combos, cones, creams, crisps, daves, drs, frenchs, frosties, grands,
  greens, hoops, mccoys, mints, pics, planters, polos, sensations, shreds, singles, spirals, stackers, streets, sweets,
  thins, toasteds, tones, viennas, walls, whites, yorkshires, youngs]
