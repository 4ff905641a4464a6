aloo-gobi:
  template: wok
  food: [glaze turmeric, potatoChunk pile saffron, cauliflower 14]
  garnish: [cumin many, paprika turmeric, coriander 11]
  props: [paprika turmeric, wholeOnion]

baingan-bharta:
  template: curry
  food: [chunkySauce caramel, aubergine 14 small, tomatoDice 22, onion 5]
  garnish: [greenChilli 8, coriander 7]
  props: [wholeChilli 2 green, tomato 2]

butter-chicken:
  template: curry
  food: [creamSauce orange, chicken 14, creamSwirl]
  garnish: [coriander 5, paprika few]
  props: [soup ivory, paprika]

chana-masala:
  template: skillet
  food: [chunkySauce rust, chickpea 170]
  garnish: [redOnion 4, greenChilli 8, coriander 6, lemon edge]
  props: [cumin, wholeChilli 2 green]

chicken-biryani:
  template: casserole
  food:
    [
      rice straw,
      coconut pile,
      coconut pile orange,
      drumstick 4 scatter tikka small,
      chicken 6 tikka,
    ]
  garnish: [friedOnions many, mint 10]
  props: [yogurt + herbs, sprig]

chicken-korma:
  template: curry
  food: [creamSauce straw, chicken 15]
  garnish: [almonds, coriander 5]
  props: [almonds, yogurt]

chicken-tikka-masala:
  template: curry
  food: [creamSauce tikka, creamSwirl, chicken 11]
  sides: [rice]
  garnish: [coriander 7, redOnion 2]
  props: [yogurt + herbs, paprika]

egg-bhurji:
  template: plate
  food: [scrambledEgg small, tomatoDice 26, onionDice 22]
  garnish: [greenChilli 9, cumin, coriander 6]
  props: [tomato 2, wholeChilli 2 green]

goan-fish-curry:
  template: wok
  food: [sauce orange, fishChunk 11 ivory]
  garnish: [wholeChilli 2 green, chilli 6, coriander 6]
  props: [coconut, paprika]

kachumber:
  template: bowl
  food:
    [
      greenDice large + tomatoDice large + dice purple few + dice paleGreen large,
    ]
  garnish: [coriander 9, cumin, lemon edge]
  props: [lemonSlice, cucumber 3]

keema-matar:
  template: skillet
  food: [mince pile caramel, pea 80, tomatoDice 16]
  garnish: [coriander 5]
  props: [pea bowl, wholeOnion]

lamb-rogan-josh:
  template: wok
  food: [sauce brick, redMeat 17 caramel, creamDollop 1]
  garnish: [ginger 4 inner, coriander 6]
  props: [yogurt, paprika]

mango-shrikhand:
  template: dessertBowl
  food: [yogurt yellow, mango 10 centre orange]
  garnish: [pistachios]
  props: [mango bowl, pistachios]

mushroom-jalfrezi:
  template: skillet
  food: [chunkySauce rust, mushroom many + greenPepper + redPepper + onion few]
  garnish: [greenChilli 7]
  props: [wholeChilli 2 green, tomato 2]

prawn-pepper-fry:
  template: bananaLeaf
  food: [strip caramel, prawn 12]
  garnish: [blackPepper pile, ginger 4, lime 2 edge]
  props: [blackPepper, limeSlice 2]

saag-paneer:
  template: curry
  food: [chunkySauce darkGreen, paneer 14]
  garnish: [ginger 4 centre, cumin]
  props: [spinach 3, wholeOnion]

tandoori-chicken:
  template: platter
  food: [drumstick 6 tomato large]
  garnish: [redOnion 6, lemon 3, coriander 6]
  props: [yogurt + herbs, paprika]

tarka-dal:
  template: curry
  food: [chunkySauce saffron, swirl rust, tomatoDice 12]
  garnish: [friedOnions many centre, cumin many inner, coriander 5]
  props: [lentils orange, garlicBulb]

tomato-rasam:
  template: soup
  food: [broth tomato, tomatoWedge 6]
  garnish: [cumin, blackPepper many, coriander 7]
  props: [rice, lime 2]

vegetable-pulao:
  template: plate
  food: [rice cream, greenBean 14 small, carrotDice 30, pea 44]
  garnish: [cumin, friedOnions centre]
  props: [pea bowl, wholeCarrot]
