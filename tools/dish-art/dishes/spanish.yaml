albondigas:
  template: casserole
  food: [chunkySauce, meatball 14 caramel]
  garnish: [parsley 7, herbs few]
  props: [paprika, garlicBulb]

basque-fish-in-green-sauce:
  template: wok
  food: [sauce paleGreen, pea 50, asparagus 6 scatter small, whiteFish 2 small]
  garnish: [herbs many]
  props: [parsley 3, pea bowl]

chicken-and-green-bean-paella:
  template: wok
  food: [shortRice saffron, greenBean 18, chicken 11 amber]
  garnish: [rosemary 1]
  props: [paprika, tomato 2]

coliflor-al-ajoarriero:
  template: bowl
  food: [glaze tikka, cauliflower pile large]
  garnish: [paprika, garlic 8 small golden, chilliFlakes many, parsley 7]
  props: [garlicBulb, paprika]

crema-catalana:
  template: dessertBowl
  food: [creamSauce yellow, griddleCake golden]
  garnish: [zest orange centre many, cinnamonStick 1]
  props: [orangeSlice, cinnamonStick 2]

ensalada-mixta:
  template: plate
  food:
    [
      lettuce,
      tomatoWedge 8,
      onion 6 white,
      boiledEgg 4,
      tuna 9 centre,
      greenOlive 9,
    ]
  garnish: [blackPepper]
  props: [greenOlive bowl, soup olive]

espinacas-con-garbanzos:
  template: skillet
  food: [glaze rust, chickpea + spinach]
  garnish: [crouton 6, paprika few]
  props: [bread 2, garlicBulb]

gambas-al-ajillo:
  template: casserole
  food: [broth amber, prawn 14, garlic 12 small]
  garnish: [chilliFlakes many, herbs]
  props: [bread 2, garlicBulb]

gazpacho:
  template: soup
  food:
    [
      soup tomato,
      swirl,
      greenDice 16 centre,
      dice 8 yellow centre,
      crouton 4 centre small,
    ]
  garnish: [blackPepper]
  props: [tomato 3, cucumber 3]

huevos-rotos:
  template: plate
  food: [potatoSlice, ham 5 rust small, friedEgg 3]
  garnish: [paprika few, herbs few]
  props: [paprika, newPotato 2]

marmitako:
  template: casserole
  food: [sauce tikka, potatoChunk + tuna large + greenPepper few]
  garnish: [parsley 5]
  props: [tomato 2, wholeOnion]

pan-con-tomate:
  template: board
  food: [openSandwich 3]
  filling: [chunkySauce, tomatoDice]
  garnish: [herbs few]
  props: [tomato 3, garlicBulb]

patatas-a-la-riojana:
  template: curry
  food: [sauce rust, potatoChunk many + chorizo + greenPepper few]
  garnish: [bayLeaf 1]
  props: [paprika, wholeOnion]

patatas-bravas:
  template: bowl
  food: [roastPotato, dollop 5 tomato inner, drizzle tomato]
  garnish: [chilliFlakes, herbs]
  props: [sauce, paprika]

pinchos-morunos:
  template: plate
  food: [skewer 4]
  filling: [pork tikka]
  garnish: [cumin, lemon 2 edge]
  props: [paprika, lemonSlice]

pisto-manchego:
  template: skillet
  food:
    [
      chunkySauce,
      courgette small + pepperChunk green + pepperChunk yellow few + tomatoChunk few,
    ]
  garnish: [blackPepper]
  props: [tomato 3, courgette 3]

pollo-al-ajillo:
  template: skillet
  food: [glaze golden, thigh 5 small, garlic 16]
  garnish: [driedHerbs, parsley 6]
  props: [garlicBulb, driedHerbs]

revuelto-de-setas:
  template: plate
  food: [scrambledEgg many + mushroom]
  garnish: [paprika few, herbs]
  props: [mushroom 3, garlicBulb]

seafood-paella:
  template: wok
  food: [shortRice saffron, redPepper 9, mussel 7, prawn 7, lemon 3]
  garnish: [herbs]
  props: [lemonSlice, paprika]

spanish-tortilla:
  template: plate
  food: [frittata]
  filling: [blackPepper few, herbs few]
  props: [wholeOnion, newPotato 2]
