aubergine-parmigiana:
  template: bake
  food:
    [chunkySauce, aubergineSlice 12 cluster, dollop 6 tomato, meltedCheese 10]
  garnish: [parmesan, basil 7]
  props: [aubergineSlice 2, mozzarella bowl 2]

caprese-salad:
  template: plate
  food: [tomatoSlice 12 cluster large, mozzarella 8 cluster tiny]
  garnish: [basil 10, blackPepper many]
  props: [tomato 3, soup olive]

chicken-cacciatore:
  template: casserole
  food: [chunkySauce, yellowPepper 8, greenPepper 6, thigh 5 small]
  garnish: [driedHerbs, parsley 5]
  props: [wholeOnion, driedHerbs]

chicken-piccata:
  template: skillet
  food: [glaze yellow, chickenBreast 3, lemonSlice 4 small]
  garnish: [caper 26, herbs]
  props: [lemon 2, caper bowl]

courgette-frittata:
  template: board
  food: [frittata]
  filling: [courgette 17 huge, herbs]
  props: [courgette 3, gratedCheese]

creamy-sausage-pasta:
  template: bowl
  food: [creamSauce, fusilli pile cream, mince 24 caramel]
  garnish: [herbs, blackPepper]
  props: [wholeOnion, fusilli 3]

lasagne:
  template: plate
  food: [glaze tomato, layeredPortion]
  filling:
    [penne, sauce rust, penne, creamSauce ivory, sauce, penne, sauce rust]
  garnish: [sprig 1 small, parmesan few]
  props: [tomato 3, parmesan]

minestrone:
  template: soup
  food:
    [
      broth tomato,
      macaroni small + whiteBean + carrotDice + cabbage tiny + celery few,
    ]
  garnish: [driedHerbs, basil 3]
  props: [wholeCarrot, wholeOnion]

mushroom-risotto:
  template: plate
  food: [creamSauce beige, shortRice cream, mushroom 15 inner]
  garnish: [parmesan inner, herbs, blackPepper]
  props: [mushroom 3, parmesan]

pasta-e-zucca:
  template: curry
  food: [sauce saffron, macaroni pile saffron, squashChunk 11]
  garnish: [driedHerbs many, blackPepper]
  props: [squashWedge 2, garlicBulb]

pasta-with-broccoli:
  template: bowl
  food: [fusilli many paleGreen + broccoli]
  garnish: [herbs, garlic 4 small, blackPepper]
  props: [broccoli 2, soup olive]

penne-arrabbiata:
  template: bowl
  food: [sauce, penne pile tomato, tomatoDice 16]
  garnish: [chilliFlakes many, sprig 1]
  props: [chilliFlakes, garlicBulb]

pesto-pasta:
  template: bowl
  food: [fusilli green, asparagus 8 scatter tiny]
  garnish: [herbs many, sprig 1]
  props: [chunkySauce darkGreen, sprig]

pizza-margherita:
  template: board
  food: [pizza, meltedCheese 8 cluster inner small]
  garnish: [basil 9, driedHerbs few]
  props: [tomato 3, sprig, soup olive]

prawn-linguine:
  template: plate
  food: [spaghetti peach, cherryTomato 9, prawn 7]
  garnish: [herbs, blackPepper]
  props: [tomato 3, garlicBulb]

spaghetti-aglio-e-olio:
  template: bowl
  food: [spaghetti]
  garnish: [garlic 12 tiny ivory, chilliFlakes many, herbs]
  props: [garlicBulb, chilliFlakes, soup olive]

spaghetti-bolognese:
  template: plate
  food:
    [
      spaghetti,
      chunkySauce rust inner,
      mince 44 inner,
      carrotDice 8 inner small,
    ]
  garnish: [parmesan centre many, sprig 1 small]
  props: [parmesan, tomato 3]

spaghetti-carbonara:
  template: bowl
  food: [spaghetti straw, lardon 26 inner]
  garnish: [parmesan inner, blackPepper pile]
  props: [parmesan, blackPepper]

spinach-fettuccine:
  template: plate
  food: [creamSauce, tagliatelle cream, spinach 18 small]
  garnish: [parmesan inner, blackPepper]
  props: [spinach 3, garlicBulb]

tuna-and-bean-salad:
  template: bowl
  food: [whiteBean large, tuna 16 large, redOnion 10]
  garnish: [driedHerbs, parsley 7]
  props: [wholeOnion purple, soup olive]
