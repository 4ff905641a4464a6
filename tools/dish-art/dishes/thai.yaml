carrot-som-tam:
  template: plate
  food:
    [
      glaze amber,
      carrotShreds + carrotShreds saffron + carrotShreds large,
      cherryTomato 9,
    ]
  garnish: [peanuts many, greenChilli 6, lime edge]
  props: [peanuts, limeSlice 2]

chicken-larb:
  template: plate
  food: [lettuce, mince pile beige inner, redOnion 6 inner]
  garnish: [mint 11, chilliFlakes many inner, lime edge]
  props: [limeSlice, chilliFlakes]

chicken-satay:
  template: bananaLeaf
  food: [cucumber 5 edge, skewer 4 large]
  filling: [chicken]
  sides: [sauce caramel bowl + peanuts]
  garnish: [peanuts few, lime edge]
  props: [sauce amber + peanuts, limeSlice 2]

choo-chee-salmon:
  template: plate
  food: [sauce tikka, salmon 2 small peach]
  garnish: [drizzle white inner, zest darkGreen, lime edge]
  props: [limeSlice, chunkySauce red]

kai-jeow:
  template: plate
  food: [rice, griddleCake yellow inner]
  garnish: [onion 4 inner, springOnion inner]
  props: [soup dark, wholeOnion]
  utensil: spoon

mango-sticky-rice:
  template: bananaLeaf
  food: [peach 6 fan saffron]
  sides: [shortRice]
  garnish: [drizzle white inner]
  props: [mango bowl, soup white]

pad-kra-pao:
  template: plate
  food: [glaze brown, mince pile caramel large, basil 16, friedEgg 1 large]
  garnish: [chilli 12]
  props: [sprig, wholeChilli 2]
  utensil: spoon

pad-see-ew:
  template: plate
  food: [riceNoodles caramel, broccoli 9, scrambledEgg 9]
  garnish: [blackPepper]
  props: [soup dark, broccoli 2]

pineapple-fried-rice:
  template: bowl
  food: [rice golden, pineapple 15, tomatoDice 20 red, greenDice 14 green]
  garnish: [almonds, coriander 4]
  props: [pineapple bowl, choppedNuts]
  utensil: spoon

prawn-pad-thai:
  template: plate
  food: [riceNoodles orange, scrambledEgg 6 small, beanSprouts 7, prawn 6]
  garnish: [peanuts, lime edge, chives]
  props: [peanuts, limeSlice 2]

sweet-potato-massaman:
  template: curry
  food: [sauce amber, swirl white, squashChunk 15, onion 5]
  garnish: [peanuts, cinnamonStick 1, coriander 3]
  props: [peanuts, lime 2]

thai-basil-aubergine:
  template: wok
  food: [glaze, aubergine many + basil]
  garnish: [chilli 12]
  props: [sprig, wholeChilli 2]

thai-beef-salad:
  template: plate
  food: [cucumber + tomatoWedge, steakSlice 6 small]
  garnish: [coriander 9, chilli 7]
  props: [limeSlice 2, wholeChilli 2]

thai-fish-cakes:
  template: bananaLeaf
  food: [fritter 6 amber]
  sides: [broth straw bowl + greenDice many]
  props: [cucumber 3, chunkySauce red]

thai-garlic-pepper-pork:
  template: plate
  food: [glaze brown, porkStrip 24 large]
  sides: [cucumber]
  garnish: [friedOnions straw many inner, blackPepper many, coriander 4]
  props: [garlicBulb, blackPepper]

thai-green-chicken-curry:
  template: curry
  food: [sauce paleGreen, chicken 13 straw, greenBean 14]
  garnish: [sprig 1, basil 5, swirl white centre]
  props: [rice, chunkySauce darkGreen]

thai-red-beef-curry:
  template: curry
  food: [sauce tikka, swirl white, beefStrip 13, yellowPepper 6, greenPepper 6]
  garnish: [basil 4]
  props: [chunkySauce red, soup white]

thai-stir-fried-kale:
  template: plate
  food: [glaze, kale pile, tofu 11]
  garnish: [chilli 9, garlic 5 small]
  props: [wholeChilli 2, garlicBulb]

tom-kha-mushroom-soup:
  template: soup
  food: [broth ivory, mushroom 16, baton 3 paleGreen]
  garnish: [chilli 9, coriander 5, lime edge]
  props: [limeSlice 2, wholeChilli 2]

tom-yum-goong:
  template: soup
  food: [broth tikka, mushroom 7, cherryTomato 5, baton 3 paleGreen, prawn 6]
  garnish: [chilli 6, coriander 5]
  props: [limeSlice 2, wholeChilli 2]
