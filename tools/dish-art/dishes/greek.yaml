avgolemono:
  template: soup
  food: [soup straw, coconut many, pulledMeat 12 inner, lemonSlice 2 edge]
  garnish: [blackPepper, dill 5]
  props: [lemonSlice 2, lemon]

bouyiourdi:
  template: casserole
  food: [chunkySauce, tomatoSlice 7, pepperRing 5, feta 5 huge, meltedCheese 2]
  garnish: [driedHerbs, chilliFlakes]
  props: [bread 2, tomato 3]

briam:
  template: bake
  food:
    [chunkySauce tikka, potatoSlice 18, courgette 24, tomatoSlice 9, redOnion 6]
  garnish: [driedHerbs]
  props: [tomato 3, garlicBulb]

chicken-souvlaki:
  template: plate
  food: [skewer 4]
  filling: [chicken]
  sides: [yogurt bowl + herbs, cucumber + lemon few]
  garnish: [driedHerbs, herbs few]
  props: [lemonSlice 2, cucumber 3]

courgette-and-feta-fritters:
  template: plate
  food: [fritter 7]
  garnish: [crumbledCheese, mint 7]
  props: [feta bowl, sprig 1]

fakes-lentil-soup:
  template: soup
  food: [soup rust, lentils caramel, carrot 15]
  garnish: [swirl, bayLeaf 2, driedHerbs]
  props: [lentils, soup olive]

fasolakia:
  template: casserole
  food: [sauce tomato, greenBean pile large, potatoChunk 10]
  garnish: [driedHerbs]
  props: [tomato 3, soup olive]

gemista:
  template: bake
  food: [glaze amber, stuffedPepper 6]
  filling: [rice peach, tomatoDice few, herbs]
  garnish: [mint 6, driedHerbs]
  props: [tomato 2, sprig]

greek-lemon-chicken-and-potatoes:
  template: bake
  food: [glaze straw, potatoWedge 44, lemon 7, wholeChicken]
  garnish: [driedHerbs]
  props: [lemonSlice 2, garlicBulb]

greek-salad:
  template: bowl
  food:
    [
      tomatoWedge + cucumber + redOnion few,
      blackOlive 11,
      feta 1 cluster centre large,
    ]
  garnish: [driedHerbs many]
  props: [blackOlive bowl, soup olive]

keftedes:
  template: plate
  food: [meatball 13 cluster large]
  garnish: [mint 8, driedHerbs]
  props: [sprig, wholeOnion]

moussaka:
  template: plate
  food: [layeredPortion]
  filling:
    [
      aubergine wine,
      mince,
      aubergine tan,
      mince rust,
      aubergine wine,
      creamSauce,
    ]
  garnish: [herbs few, parsley 2 centre]
  props: [aubergineSlice 2, cinnamonStick 2]

pastitsio:
  template: bake
  food: [chunkySauce rust, penne pile, cheeseGratin inner]
  garnish: [parmesan, parsley 3]
  props: [penne 4, cinnamonStick 2]

pork-gyros:
  template: board
  food: [wrap 2]
  filling: [porkStrip, tomatoChunk many, redOnion, creamDollop 1 small]
  garnish: [driedHerbs few]
  props: [yogurt, tomato 3]

prawn-saganaki:
  template: skillet
  food: [chunkySauce, prawn 10, feta 11]
  garnish: [driedHerbs, chilliFlakes, parsley 6]
  props: [feta bowl, garlicBulb]

psari-plaki:
  template: bake
  food: [chunkySauce tikka, onion many, tomatoSlice 10, whiteFish 3 small]
  garnish: [lemonSlice 3, driedHerbs]
  props: [tomato 2, lemon 1]

spanakopita:
  template: bake
  food: [chunkySauce darkGreen, pastrySquares]
  garnish: [dill 4, crumbledCheese few]
  props: [feta bowl, spinach 3]

spanakorizo:
  template: bowl
  food: [shortRice paleGreen, spinach 30 small, kale 26 tiny]
  garnish: [herbs, lemon 2 edge, blackPepper]
  props: [lemonSlice, spinach 3]

strapatsada:
  template: skillet
  food: [scrambledEgg pile saffron large, tomatoChunk 16 small]
  garnish: [crumbledCheese many, driedHerbs many]
  props: [tomato 3, feta bowl]

yogurt-with-honey-and-walnuts:
  template: dessertBowl
  food: [yogurt, swirl golden, grape 11 left, choppedNuts pile right]
  garnish: [cinnamon few]
  props: [grape 5, soup golden]
