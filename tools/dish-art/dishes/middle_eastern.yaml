chicken-shawarma:
  template: plate
  food: [flatbread 1]
  filling:
    [
      chickenStrip amber small,
      cherryTomato small,
      redOnion small few,
      creamDrizzle,
    ]
  garnish: [herbs]
  props: [yogurt + paprika, lemon 2]

cilbir:
  template: bowl
  food: [yogurt ivory, glaze tikka inner, poachedEgg 2 row small]
  garnish: [chilliFlakes many, dill 4]
  props: [chilliFlakes, garlicBulb]
  utensil: spoon

falafel:
  template: plate
  food: [crumbedPatty 9 caramel]
  garnish: [drizzle ivory, herbs, parsley 7]
  props: [puree + sesame, lemon 2]

fattoush:
  template: bowl
  food: [lettuce + cucumber + tomatoWedge, pittaWedge 9 small]
  garnish: [paprika wine few]
  props: [paprika wine, lemonSlice 2]

hummus-with-spiced-beef:
  template: bowl
  food: [puree, mince pile inner small]
  garnish: [chilliFlakes, parsley 6]
  props: [flatbread, chilliFlakes]
  utensil: spoon

hummus:
  template: curry
  food: [puree, swirl, chickpea 24 centre]
  garnish: [paprika inner, parsley 3 centre]
  props: [flatbread, lemonSlice, soup olive]

imam-bayildi:
  template: bake
  food: [glaze amber, stuffedAubergine 4]
  filling: [chunkySauce tikka, onion many, cherryTomato many]
  garnish: [driedHerbs, parsley 6]
  props: [tomato 3, garlicBulb]

kuku-sabzi:
  template: plate
  food: [cake darkGreen]
  filling: [herbs pile green, coriander few avocado, springOnion few]
  props: [coriander 4, springOnion bowl]

lamb-kofta:
  template: plate
  food: [yogurt, kofta 4]
  garnish: [parsley 7, cumin]
  props: [wholeOnion, cumin]

malfouf-cabbage-and-rice:
  template: casserole
  food: [rice beige, cabbage 14, mince 34]
  garnish: [lemon 3, cumin]
  props: [lemonSlice, garlicBulb]

maqluba:
  template: plate
  food: [rice saffron, tomatoSlice 6, cauliflower 8 golden, thigh 3 inner small]
  garnish: [parsley 5]
  props: [cinnamonStick 2, tomato 2]

menemen:
  template: wok
  food: [chunkySauce, scrambledEgg 22, greenPepper 18 small]
  garnish: [chilliFlakes, driedHerbs]
  props: [tomato 3, chilliFlakes]

muhallebi:
  template: dessertBowl
  food: [yogurt, syrup red, strawberry 7 inner]
  garnish: [pistachios]
  props: [strawberry 3, pistachios]

mujaddara:
  template: bowl
  food:
    [rice beige, seeds gravy pile, seeds brown pile, onion 16 caramel centre]
  garnish: [friedOnions many inner, parsley 7]
  props: [wholeOnion, lentils]

samke-harra:
  template: platter
  food: [glaze cream, salmon 2]
  garnish: [drizzle ivory, chilli 12, coriander 9, herbs]
  props: [lemonSlice 2, wholeChilli 2]

shawarma-roast-cauliflower:
  template: plate
  food: [puree, glaze tikka inner, cauliflower 13 inner straw, redOnion 5 inner]
  garnish: [paprika inner, parsley 7, lemon edge]
  props: [lemonSlice, paprika]

shish-taouk:
  template: platter
  food: [skewer 4]
  filling: [chicken, pepperChunk, chicken, pepperChunk green]
  garnish: [driedHerbs, lemon 2 edge]
  props: [yogurt + paprika, garlicBulb]

shorbat-adas:
  template: soup
  food: [soup saffron, swirl olive]
  garnish: [cumin, parsley 3 centre, lemonSlice edge]
  props: [lentils orange, lemon 2]

tabbouleh:
  template: bowl
  food: [fineGrain beige, parsley 210, tomatoDice 44]
  garnish: [springOnion, sprig 1, lemon edge]
  props: [lemonSlice, tomato 3]

turkey-and-courgette-kofte:
  template: plate
  food: [fritter 7 tan]
  sides: [yogurt bowl + herbs]
  garnish: [herbs few]
  props: [courgette 3, garlicBulb]
