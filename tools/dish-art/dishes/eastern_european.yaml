beef-goulash:
  template: casserole
  food: [sauce rust, redMeat + potatoChunk + redPepper few]
  garnish: [parsley 6]
  props: [paprika, wholeOnion]

beef-stroganoff:
  template: plate
  food:
    [tagliatelle, creamSauce beige inner, beefStrip 10 inner, mushroom 8 inner]
  garnish: [herbs, blackPepper]
  props: [yogurt, mushroom 3]

bigos:
  template: casserole
  food:
    [
      glaze rust,
      shreds many golden + sausageSlice rust + mushroom few + lardon few,
    ]
  garnish: [bayLeaf 2, blackPepper]
  props: [mushroom 3, wholeOnion]

borscht:
  template: soup
  food:
    [
      broth magenta,
      shreds 18 wine,
      shreds 7 pink,
      potatoChunk 6 small peach,
      carrotShreds 4,
    ]
  garnish: [dill 6]
  props: [beetroot bowl, garlicBulb]

buckwheat-with-mushrooms:
  template: bowl
  food: [fineGrain caramel, mushroom 17, carrotDice 22]
  garnish: [herbs, friedOnions few]
  props: [mushroom 3, wholeCarrot]

cevapi:
  template: plate
  food: [flatbread, sausage 5 small caramel, redOnion 5 small]
  garnish: [paprika few, herbs few]
  props: [yogurt + paprika, wholeOnion purple]

chicken-kyiv:
  template: plate
  food: [glaze yellow, herbs many, crumbedBreast 2]
  garnish: [parsley 4]
  props: [garlicBulb, parsley 3]

chicken-paprikash:
  template: skillet
  food: [creamSauce tikka, redPepper 8 yellow, thigh 5 small, creamDollop 1]
  garnish: [parsley 6, paprika few]
  props: [paprika, yogurt]

chicken-rosol:
  template: soup
  food: [broth saffron, spaghetti inner cream, carrot 11, pulledMeat 8 ivory]
  garnish: [parsley 6, blackPepper]
  props: [wholeCarrot, leek 3]

golabki:
  template: bake
  food: [sauce, roll 5 paleGreen]
  garnish: [drizzle tomato, herbs]
  props: [cabbage, wholeOnion]

haluski:
  template: skillet
  food: [fusilli + shreds golden + cabbage straw small few + onion caramel few]
  garnish: [blackPepper pile, herbs]
  props: [cabbage, butter bowl 1]

lecso:
  template: casserole
  food: [chunkySauce, yellowPepper + redPepper + onion few + greenPepper few]
  garnish: [parsley 4]
  props: [paprika, tomato 3]

mamaliga-with-feta:
  template: bowl
  food:
    [puree yellow, crumbledCheese pile left, friedEgg 1 large, creamDollop edge]
  garnish: [blackPepper, chives few]
  props: [feta bowl, yogurt]

muckalica:
  template: wok
  food:
    [
      chunkySauce rust,
      porkStrip many + yellowPepper + greenPepper + tomatoWedge few,
    ]
  garnish: [chilliFlakes]
  props: [chilliFlakes, tomato 2]

potato-and-cheese-pierogi:
  template: plate
  food: [glaze yellow, dumpling 8 cream]
  garnish: [friedOnions many, chives]
  props: [wholeOnion, butter bowl 1]

prebranac:
  template: pie
  food: [chunkySauce amber, whiteBean 120 large cream, onion 12 caramel]
  garnish: [paprika, bayLeaf 2]
  props: [paprika, wholeOnion]

shopska-salad:
  template: bowl
  food: [tomatoChunk + cucumber small + pepperChunk green few]
  garnish:
    [
      crumbledCheese pile inner,
      gratedCheese white pile centre,
      parsley 2 centre,
    ]
  props: [tomato 3, feta bowl]

syrniki:
  template: plate
  food: [doughBall 5 straw]
  garnish: [icingSugar, raspberry 11]
  props: [raspberry bowl, chunkySauce magenta]

turkey-kotleti:
  template: plate
  food: [meatPatty 4 amber]
  sides: [yogurt + cucumber 9 + herbs]
  garnish: [dill 3]
  props: [yogurt, cucumber 3]

turos-csusza:
  template: bowl
  food: [tagliatelle, creamDollop 1 large, lardon 26 inner]
  garnish: [crumbledCheese many, blackPepper, chives few]
  props: [yogurt, lardon bowl]
