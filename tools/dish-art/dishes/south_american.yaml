aji-de-gallina:
  template: plate
  food: [creamSauce yellow, pulledMeat many straw]
  sides: [rice]
  garnish: [chilli 5, parmesan few, parsley 3]
  props: [wholeChilli 2 saffron, paprika turmeric]

arepas-reina-pepiada:
  template: board
  food: [arepa 3]
  filling: [chunkySauce avocado, pulledMeat many ivory, greenDice large]
  garnish: [lime 1 small]
  props: [avocadoHalf, limeSlice]

arroz-chaufa:
  template: wok
  food: [rice tan, chicken 10 small, eggRibbons 8, tomatoDice 24 red]
  garnish: [springOnion many]
  props: [soup dark, springOnion bowl]

beef-empanadas:
  template: plate
  food: [turnover 6 large]
  garnish: [parsley 2]
  props: [greenOlive bowl, paprika]

brazilian-beans-and-greens:
  template: plate
  food: [sauce dark, blackBean pile]
  sides: [rice, shreds darkGreen]
  garnish: [garlic 3 small]
  props: [garlicBulb, blackBean bowl]

brigadeiros:
  template: plate
  food: [truffle 12]
  props: [chocolateShavings, cinnamon brown]
  utensil: spoon

chimichurri-steak:
  template: board
  food: [steakSlice 8]
  garnish: [drizzle darkGreen inner, herbs pile inner, chilliFlakes]
  props: [chunkySauce darkGreen + chilliFlakes, garlicBulb]

choripan:
  template: board
  food: [baguette straw]
  filling: [sausage rust large, tomatoDice few, greenDice few, herbs many]
  props: [tomatoDice bowl + greenDice + onionDice, wholeOnion]

feijoada:
  template: curry
  food: [sauce dark, blackBean many, sausageSlice 9, lardon 10]
  sides: [rice]
  garnish: [orangeSlice 2 edge small, parsley 3]
  props: [orangeSlice, blackBean bowl]

huevos-pericos:
  template: plate
  food: [scrambledEgg large, tomatoDice 40, springOnion 44]
  props: [tomato 3, springOnion bowl]

locro-de-papa:
  template: soup
  food: [creamSauce saffron, potatoChunk 9, avocado 4 fan centre]
  garnish: [crumbledCheese, herbs few]
  props: [avocadoHalf, newPotato 2]

lomo-saltado:
  template: plate
  food: [glaze, beefStrip + chips + tomatoWedge few + redOnion few]
  garnish: [chilli 5 yellow, coriander 5]
  props: [soup dark, tomato 2]

milanesa-napolitana:
  template: plate
  food:
    [
      schnitzel,
      chunkySauce centre,
      ham 2 centre small,
      meltedCheese 4 centre,
      tomatoSlice 2 centre small,
    ]
  garnish: [driedHerbs]
  props: [tomato 3, driedHerbs]

moqueca:
  template: casserole
  food:
    [
      sauce saffron,
      fishChunk 9,
      tomatoSlice 4 small,
      pepperRing 3 red,
      pepperRing 3,
      onion 4 white,
    ]
  garnish: [coriander 6]
  props: [limeSlice 2, coconut]

palta-rellena:
  template: plate
  food: [lettuce, avocadoHalf 2]
  filling: [tuna cream, onionDice purple few, blackPepper]
  garnish: [lemon edge]
  props: [lemonSlice, wholeOnion purple]

pascualina:
  template: pie
  food: [pieLid]
  props: [spinach 3, boiledEgg]
  utensil: fork

pollo-a-la-brasa:
  template: plate
  food: [wholeChicken amber]
  garnish: [lime 2 edge, driedHerbs]
  props: [limeSlice 2, soup dark]

porotos-granados:
  template: curry
  food: [chunkySauce saffron, whiteBean + squashChunk + sweetcorn few]
  garnish: [basil 6, paprika few]
  props: [cornCob, sprig]

prawn-ceviche:
  template: bowl
  food: [broth peach, tomatoDice 36, redOnion 9, prawn 13]
  garnish: [coriander 10, chilli 5, lime edge]
  props: [limeSlice, orangeSlice]

quinoa-solterito:
  template: bowl
  food:
    [
      fineGrain beige,
      sweetcorn 70,
      tomatoDice 30,
      greenDice 20 large avocado,
      redOnion 5,
    ]
  garnish: [chilli 5, lime edge]
  props: [avocadoHalf, limeSlice]
