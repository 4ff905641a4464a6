apfelpfannkuchen:
  template: plate
  food: [griddleCake golden, apple 11 cluster small cream]
  garnish: [cinnamon, icingSugar]
  props: [apple 3, cinnamonStick 2]

asparagus-with-ham-and-egg:
  template: platter
  food: [asparagus 12, ham 3, boiledEgg 3]
  garnish: [blackPepper, chives]
  props: [butter bowl 1, soup golden]

bauernfruehstueck:
  template: skillet
  food: [griddleCake yellow, potatoSlice 16, scrambledEgg 9, lardon 30]
  garnish: [chives many]
  props: [wholeOnion, newPotato 2]

beef-rouladen:
  template: plate
  food: [sauce dark, carrot 14, meatRoll 3 caramel small]
  garnish: [parsley 4, pickle 3 edge]
  props: [pickle bowl, puree saffron]

bratwurst-with-sauerkraut:
  template: plate
  food: [shreds cream, apple 4 small, sausage 3]
  garnish: [cumin few, parsley 3]
  props: [puree saffron, apple 3]

broccoli-and-ham-auflauf:
  template: bake
  food: [cheeseGratin straw, broccoli 20, hamDice 36]
  garnish: [gratedCheese few]
  props: [broccoli 2, gratedCheese]

christmas-market-mushrooms:
  template: bowl
  food:
    [glaze caramel, buttonMushroom + mushroom + onion few, creamDollop 1 huge]
  garnish: [herbs, paprika few]
  props: [yogurt + herbs, mushroom 3]

currywurst:
  template: plate
  food: [glaze red, sausageSlice 18 tan large]
  garnish: [drizzle red, paprika saffron many]
  props: [bread, paprika turmeric]

frikadellen:
  template: plate
  food: [meatPatty 5 caramel large]
  garnish: [parsley 5, onion 3 white]
  props: [puree saffron, wholeOnion]

himmel-und-erde:
  template: bowl
  food: [mash, apple 5, onion 8 caramel inner, rasher 2 small]
  garnish: [chives, blackPepper]
  props: [apple 3, newPotato 2]

huehnerfrikassee:
  template: plate
  food: [creamSauce, chicken 8 cream, mushroom 6, pea 36]
  sides: [rice]
  garnish: [herbs few]
  props: [pea bowl, mushroom 3]

jaegerschnitzel:
  template: plate
  food: [chop 2, creamSauce beige centre, mushroom 12 inner]
  garnish: [herbs, blackPepper]
  props: [mushroom 3, yogurt]

kaesespaetzle:
  template: skillet
  food: [creamSauce straw, gnocchi pile tiny cream, onion 12 caramel centre]
  garnish: [gratedCheese, friedOnions inner, chives many]
  props: [gratedCheese, wholeOnion]

kartoffelpuffer:
  template: plate
  food: [patty 4 large, dollop 1 straw large]
  garnish: [friedOnions golden many, chives few]
  props: [chunkySauce straw + cinnamon, apple 3]

kartoffelsuppe:
  template: soup
  food: [chunkySauce cream, potatoChunk 10 small, carrot 10, leek 9]
  garnish: [driedHerbs, parsley 3 centre]
  props: [newPotato 3, leek 3]

linseneintopf:
  template: casserole
  food: [lentils, potatoChunk 13, carrot 12, leek 9]
  garnish: [parsley 5]
  props: [lentils, wholeCarrot]

pork-schnitzel:
  template: plate
  food: [schnitzel, lemonSlice 1]
  garnish: [parsley 3, lemon edge]
  props: [lemon 2, breadcrumbs]

schmorkohl:
  template: casserole
  food: [glaze caramel, cabbage golden + mince + cabbage few]
  garnish: [herbs, paprika few]
  props: [cabbage, paprika]

strammer-max:
  template: board
  food: [toast]
  filling: [cheeseSlice, ham 3 cluster large, friedEgg 1 upright small]
  garnish: [chives, blackPepper]
  props: [butter bowl 1, gratedCheese]

swabian-potato-salad:
  template: bowl
  food: [potatoSlice many small + cucumber]
  garnish: [onionDice, chives many, blackPepper]
  props: [puree saffron, cucumber 3]
