biff-a-la-lindstrom:
  template: plate
  food: [glaze golden, meatPatty 4]
  garnish: [beetroot 14 tiny, caper 18, parsley 4]
  props: [beetroot bowl, caper bowl]

danish-kale-and-apple-salad:
  template: bowl
  food: [kale, apple 11]
  garnish: [choppedNuts many]
  props: [apple 3, choppedNuts]

farikal:
  template: casserole
  food: [broth tan, cabbage large + redMeat tan large]
  garnish: [caper 30 black small, parsley 4]
  props: [blackPepper, cabbage]

finnish-blueberry-oven-pancake:
  template: bake
  food: [batter, blueberry 50]
  garnish: [icingSugar]
  props: [blueberry bowl, butter bowl 1]

finnish-salmon-soup:
  template: soup
  food: [creamSauce ivory, salmonChunk 8, potatoChunk 7, carrot 7, leek 7]
  garnish: [dill 8, blackPepper]
  props: [dill 3, leek 3]

finnish-summer-soup:
  template: soup
  food: [soup ivory, cauliflower 6 cream, newPotato 5, carrot 11, pea 50]
  garnish: [herbs few]
  props: [pea bowl, wholeCarrot]

fiskefrikadeller:
  template: plate
  food: [patty 5]
  garnish: [lemon 2, dill 4]
  props: [lemonSlice, butter bowl 1]

flying-jacob:
  template: bake
  food: [creamSauce peach, chicken 15, banana 14, lardon 34]
  garnish: [peanuts many]
  props: [peanuts, banana 3]

hakkebof:
  template: plate
  food: [glaze brown, meatPatty 3 caramel, onion 16 golden inner]
  garnish: [parsley 4, blackPepper]
  props: [wholeOnion, blackPepper]

hasselback-potatoes-with-kale:
  template: traybake
  food: [kale many + whiteBean few, hasselback 6]
  garnish: [blackPepper]
  props: [kale 2, newPotato 2]

janssons-temptation:
  template: bake
  food: [creamSauce, chips pile small cream, onion 8]
  garnish: [breadcrumbs many, herbs few]
  props: [wholeOnion, newPotato 2]

korv-stroganoff:
  template: plate
  food: [creamSauce orange, sausageSlice 15]
  sides: [rice]
  garnish: [herbs]
  props: [yogurt, paprika]

plokkfiskur:
  template: pie
  food: [cheeseGratin, fishChunk 7 cream, potatoChunk 7]
  garnish: [gratedCheese, chives many, blackPepper]
  props: [newPotato 3, gratedCheese]

pyttipanna:
  template: plate
  food:
    [
      dice many golden large + hamDice large + dice straw large,
      friedEgg 1 large,
    ]
  sides: [beetroot]
  garnish: [herbs]
  props: [wholeOnion, newPotato 2]

root-vegetable-pytt:
  template: traybake
  food: [beetroot + squashChunk small + potatoChunk small + mushroom]
  garnish: [herbs, drizzle saffron]
  props: [puree saffron, wholeCarrot]

salmon-with-mustard-dill-sauce:
  template: plate
  food: [salmon]
  sides: [greenBean]
  garnish: [drizzle yellow inner, dill 4]
  props: [sauce saffron + herbs, dill 3]

smoked-salmon-smorrebrod:
  template: board
  food: [openSandwich 3 caramel]
  filling: [cucumber, smokedSalmon 5, creamDollop 1 small, blackPepper]
  garnish: [dill 3]
  props: [cucumber 3, yogurt]

swedish-meatballs:
  template: plate
  food: [creamSauce tan, meatball 10 cluster]
  sides: [mash]
  garnish: [herbs]
  props: [blackPepper, wholeOnion]

swedish-yellow-pea-soup:
  template: soup
  food: [chunkySauce straw, carrotDice 24, dollop 1 amber]
  garnish: [thyme 4, blackPepper]
  props: [puree amber, lentils yellow]

toast-skagen:
  template: plate
  food: [openSandwich 2]
  filling: [puree ivory, prawn pile small, herbs]
  garnish: [lemon edge, dill 4]
  props: [lemonSlice, dill 3]
