alexandrian-prawns:
  template: skillet
  food: [glaze turmeric, greenPepper 26, prawn 15]
  garnish: [chilli 9, cumin, lime 2 edge]
  props: [limeSlice 2, wholeChilli 2]

baghrir:
  template: plate
  food: [pancakes straw, cumin tan pile inner, syrup, butter 1]
  props: [soup golden, fineGrain]

chermoula-baked-fish:
  template: bake
  food: [potatoSlice many + redPepper, whiteFish 3 small]
  garnish: [herbs pile inner, coriander 6, lemonSlice 2]
  props: [coriander 3, paprika]

chicken-tagine-with-lemon-and-olives:
  template: casserole
  food: [chunkySauce yellow, thigh 5 amber, greenOlive 16, lemon 4 small]
  garnish: [coriander 6]
  props: [greenOlive bowl, lemonSlice]

ful-medames:
  template: curry
  food: [chunkySauce gravy, broadBean 110 tan, tomatoDice 30 centre]
  garnish: [greenChilli 7, swirl, lemon edge]
  props: [flatbread, cumin]

harira:
  template: soup
  food: [chunkySauce rust, chickpea 44, celery 12 small]
  garnish: [seeds tan many, coriander 8]
  props: [lentils, coriander 3]

harissa-chicken-traybake:
  template: traybake
  food: [wholeCarrot 22, redOnion 10, thigh 6 amber small]
  garnish: [cumin, creamDollop 2 small, herbs]
  props: [yogurt, chunkySauce brick]

hawawshi:
  template: board
  food: [quesadilla 5 straw large]
  filling: [mince, greenDice]
  garnish: [greenChilli 5]
  props: [wholeChilli 2 green, wholeOnion]

kefta-mkaouara:
  template: wok
  food: [chunkySauce, bakedEgg 3 small, meatball 16 small]
  garnish: [herbs, cumin]
  props: [tomato 3, cumin]

koshari:
  template: bowl
  food: [rice beige, macaroni 24 small, seeds gravy pile, chunkySauce centre]
  garnish: [friedOnions many inner]
  props: [chunkySauce, lentils]

lablabi:
  template: soup
  food: [broth amber, crouton 9 large, chickpea 80, dollop 1]
  garnish: [cumin, lemon edge, parsley 4]
  props: [bread 2, chunkySauce brick]

lamb-and-apricot-tagine:
  template: casserole
  food: [sauce mahogany, redMeat 15 caramel, peach 11 small orange]
  garnish: [almonds, coriander 6]
  props: [almonds, cinnamonStick 2]

loubia:
  template: curry
  food: [sauce tomato, whiteBean 150]
  garnish: [parsley 6, swirl]
  props: [paprika, tomato 2]

moroccan-carrot-and-orange-salad:
  template: plate
  food: [orangeSlice 12 cluster large, carrotShreds pile inner]
  garnish: [cinnamon few, mint 5]
  props: [cinnamonStick 2, orangeSlice]

ojja-with-sausages:
  template: skillet
  food: [chunkySauce red, scrambledEgg 12, sausage 7 scatter small]
  garnish: [parsley 8, cumin]
  props: [chunkySauce brick, tomato 2]

shakshuka:
  template: skillet
  food: [chunkySauce, redPepper 10 orange, bakedEgg 5]
  garnish: [coriander 9, chilliFlakes, blackPepper, herbs few]
  props: [chilliFlakes, wholeOnion]

sweet-potato-and-chickpea-tagine:
  template: casserole
  food: [sauce rust, squashChunk + chickpea + kale]
  garnish: [cumin]
  props: [cinnamonStick 2, chickpea bowl]

tuna-and-egg-brik:
  template: plate
  food: [samosa 3 large]
  garnish: [caper 12, lemon 2, parsley 4]
  props: [chunkySauce brick, caper bowl]

vegetable-couscous:
  template: plate
  food:
    [fineGrain, baton 6 cluster inner, squashChunk 7, courgette 7, chickpea 34]
  garnish: [herbs few]
  props: [broth rust, chickpea bowl]

zaalouk:
  template: curry
  food: [chunkySauce rust, aubergine 18 small, tomatoDice 12]
  garnish: [swirl, parsley 5 centre]
  props: [bread 2, garlicBulb]
