asparagus-with-poached-eggs:
  template: plate
  food: [asparagus 11, poachedEgg 2 row tiny]
  garnish: [blackPepper many]
  props: [butter bowl 1, blackPepper]

beef-bourguignon:
  template: casserole
  food: [sauce wine, redMeat many caramel + carrot + mushroom + lardon few]
  garnish: [parsley 6]
  props: [soup wine, mushroom 3]

cheese-omelette:
  template: plate
  food: [omelette]
  filling: [meltedCheese straw large]
  garnish: [chives many, blackPepper]
  props: [gratedCheese, butter bowl 1]

chicken-a-la-creme:
  template: skillet
  food: [creamSauce, chickenBreast 2 golden, mushroom 13]
  garnish: [herbs, blackPepper]
  props: [mushroom 3, garlicBulb]

coq-au-vin:
  template: casserole
  food: [sauce mahogany, thigh 5 small, mushroom 10, lardon 16]
  garnish: [thyme 4]
  props: [soup wine, thyme 2]

croque-monsieur:
  template: plate
  food: [toast]
  filling: [ham 4 cluster huge, cheeseGratin]
  garnish: [chives few, blackPepper few]
  props: [puree saffron, gratedCheese]

fish-meuniere:
  template: plate
  food: [glaze golden, whiteFish 2 cream, lemonSlice 3 small]
  garnish: [herbs many]
  props: [lemon 2, parsley 3]

french-chocolate-cake:
  template: plate
  food: [cake dark]
  filling: [icingSugar]
  props: [chocolateShavings, butter bowl 1]

french-onion-soup:
  template: soup
  food: [broth gravy, onion many caramel, openSandwich 2 small]
  filling: [cheeseGratin]
  garnish: [thyme 2, blackPepper]
  props: [wholeOnion, gratedCheese]

french-toast:
  template: plate
  food: [toast 2 large golden, banana 6 inner]
  garnish: [drizzle caramel, cinnamon few, icingSugar]
  props: [cinnamonStick 2, banana 3]

leeks-vinaigrette:
  template: platter
  food: [wholeLeek 7]
  garnish: [drizzle saffron, blackPepper, herbs few]
  props: [bread 2, puree saffron]

piperade:
  template: skillet
  food: [chunkySauce tikka, redPepper + greenPepper + scrambledEgg]
  garnish: [chilliFlakes]
  props: [tomato 2, chilliFlakes]

quiche-lorraine:
  template: pie
  food: [griddleCake, lardon 44, pastryEdge]
  garnish: [chives, blackPepper]
  props: [gratedCheese, lardon bowl]
  utensil: fork

ratatouille:
  template: casserole
  food:
    [
      chunkySauce,
      aubergine + courgette + pepperChunk yellow few + tomatoChunk few,
    ]
  garnish: [driedHerbs, sprig 1]
  props: [tomato 3, courgette 3]

salade-nicoise:
  template: bowl
  food:
    [
      lettuce,
      greenBean 14 darkGreen,
      tomatoWedge 7,
      tuna 9 centre,
      boiledEgg 4,
      blackOlive 9,
    ]
  garnish: [blackPepper]
  props: [blackOlive bowl, soup olive]

salmon-en-papillote:
  template: traybake
  food: [asparagus 12, salmon small, lemonSlice 3 inner]
  garnish: [blackPepper, dill 3]
  props: [lemon 2, butter bowl 1]

soupe-au-pistou:
  template: soup
  food:
    [
      broth,
      courgette small + whiteBean + greenBean small + tomatoDice few,
      dollop 1 darkGreen large,
    ]
  garnish: [basil 4]
  props: [sprig, chunkySauce darkGreen]

tartiflette:
  template: pie
  food: [creamSauce, potatoSlice pile, meltedCheese 8 large, lardon 28]
  garnish: [chives, blackPepper]
  props: [newPotato 3, wholeOnion]

turkey-escalopes-with-mustard:
  template: plate
  food: [creamSauce straw, chickenBreast 2]
  garnish: [herbs, cumin few]
  props: [puree saffron, parsley 3]

warm-lentil-salad:
  template: bowl
  food: [lentils, seeds pile, carrot 16, redOnion 6]
  garnish: [parsley 12]
  props: [puree saffron, wholeCarrot]
