arroz-rojo:
  template: casserole
  food: [rice orange, carrotDice 22 saffron, pea 60]
  garnish: [coriander 3 centre]
  props: [tomato 3, pea bowl]

baja-fish-tacos:
  template: plate
  food: [taco 3 large]
  filling: [redCabbage, shreds green, fishChunk 2 golden, herbs many]
  garnish: [lime edge]
  props: [yogurt, limeSlice 2]

beef-tacos:
  template: board
  food: [taco 3]
  filling: [lettuce small, mince pile, tomatoDice, gratedCheese]
  props: [gratedCheese, tomato 3]

black-bean-burritos:
  template: plate
  food: [wrap 2]
  filling: [rice, blackBean many, greenDice large, tomatoDice]
  props: [avocadoHalf, tomato 2]

calabacitas:
  template: skillet
  food: [courgette many + sweetcorn + tomatoDice few]
  garnish: [driedHerbs]
  props: [cornCob, tomato 2]

camarones-a-la-diabla:
  template: bowl
  food: [sauce brick, prawn 14]
  garnish: [onion 3 white, coriander 5]
  props: [chunkySauce mahogany, tomato 2]

carne-asada:
  template: board
  food: [steakSlice 8]
  garnish: [onion 6, lime 2 edge, blackPepper, coriander 4]
  props: [limeSlice 2, cumin]

cheese-quesadillas:
  template: plate
  food: [quesadilla 4 large]
  filling: [meltedCheese yellow]
  garnish: [herbs few]
  props: [gratedCheese, wholeOnion]

chicken-enchiladas:
  template: bake
  food: [sauce red, roll 6, glaze tomato inner, meltedCheese 6 inner]
  garnish: [gratedCheese, coriander 7]
  props: [gratedCheese, paprika]

chicken-fajitas:
  template: skillet
  food:
    [
      chickenStrip many amber + redPepper + greenPepper + yellowPepper + redOnion few,
    ]
  garnish: [lime 2]
  props: [flatbread, limeSlice 2]

chicken-tinga:
  template: curry
  food: [sauce brick, pulledMeat pile orange, onion 8]
  garnish: [driedHerbs, coriander 5]
  props: [chunkySauce mahogany, wholeOnion]

chilli-con-carne:
  template: curry
  food: [chunkySauce brick, mince many caramel + kidneyBean]
  sides: [rice]
  garnish: [coriander 4]
  props: [paprika, kidneyBean bowl]

frijoles-de-la-olla:
  template: soup
  food: [broth gravy, whiteBean 170 tan, avocado 4 fan centre]
  garnish: [onionDice, driedHerbs]
  props: [avocadoHalf, garlicBulb]

guacamole:
  template: dessertBowl
  food: [mash avocado, greenDice 22 large, tomatoDice 22, onionDice 16 purple]
  garnish: [coriander 6, greenChilli 4, lime edge]
  props: [avocadoHalf, limeSlice 2]

huevos-rancheros:
  template: plate
  food: [cornTortilla, chunkySauce inner, friedEgg 2 inner]
  garnish: [greenChilli 7, coriander 5]
  props: [chunkySauce, wholeChilli 2 green]

loaded-nachos:
  template: traybake
  food:
    [
      tortillaChip,
      meltedCheese 9 yellow,
      blackBean 46,
      tomatoDice 26,
      creamDollop 1 large,
    ]
  garnish: [greenChilli 12 large]
  props: [yogurt, tomato 2]

mexican-picadillo:
  template: skillet
  food: [chunkySauce tikka, mince many + potatoChunk small + carrotDice]
  garnish: [coriander 5]
  props: [tomato 2, wholeCarrot]

mushroom-tacos:
  template: plate
  food: [cornTortilla 3 large]
  filling: [mushroom, chilli few, onionDice few purple]
  garnish: [lime 1, coriander 6]
  props: [limeSlice, wholeChilli 2]

pork-carnitas:
  template: bowl
  food: [pulledMeat caramel + pork + pulledMeat golden]
  garnish: [onionDice, coriander 7, lemon 2 orange edge]
  props: [flatbread, orangeSlice]

sweet-potato-tacos:
  template: plate
  food: [taco 3 large]
  filling: [squashChunk large, blackBean few, redOnion magenta few, herbs many]
  garnish: [coriander 3]
  props: [redOnion bowl, blackBean bowl]
