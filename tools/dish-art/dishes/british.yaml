apple-crumble:
  template: pie
  food: [chunkySauce amber, apple many, crumble]
  garnish: [apple 3 fan centre, cinnamon few]
  props: [apple 3, cinnamonStick 2]

bangers-and-mash:
  template: plate
  food: [mash, glaze gravy inner, sausage 3 small, onion 5 caramel inner]
  garnish: [parsley 3, blackPepper]
  props: [sauce gravy, wholeOnion]

broccoli-and-cheddar-soup:
  template: soup
  food: [soup avocado, creamSwirl, broccoli 4 centre]
  garnish: [gratedCheese inner, blackPepper]
  props: [broccoli 2, gratedCheese]

bubble-and-squeak:
  template: skillet
  food:
    [
      griddleCake straw,
      shreds 16 green,
      shreds 10 avocado,
      potatoChunk 8 small golden,
    ]
  garnish: [friedOnions, blackPepper]
  props: [cabbage, newPotato 2]

carrot-and-coriander-soup:
  template: soup
  food: [soup orange, swirl straw]
  garnish: [coriander 7 centre, herbs, blackPepper]
  props: [wholeCarrot 2, coriander 3]

cauliflower-cheese:
  template: bake
  food: [cheeseGratin straw, cauliflower 22 large]
  garnish: [gratedCheese, chives, blackPepper]
  props: [cauliflower 2, gratedCheese]

cottage-pie:
  template: casserole
  food:
    [
      chunkySauce brown,
      pea many,
      potatoSlice 22 cluster large,
      meltedCheese 4 straw,
    ]
  garnish: [gratedCheese few, thyme 3, blackPepper]
  props: [pea bowl, newPotato 2]

devilled-mushrooms-on-toast:
  template: plate
  food: [openSandwich 2]
  filling: [sauce rust, mushroom pile large, herbs]
  garnish: [herbs]
  props: [puree saffron, mushroom 3]

fish-and-chips:
  template: plate
  food: [friedFish]
  sides: [chips]
  garnish: [blackPepper few, parsley 2]
  props: [soup gravy, newPotato 2]

fish-pie:
  template: pie
  food:
    [
      creamSauce,
      mashTopping,
      creamSauce right,
      salmonChunk 3 right,
      fishChunk 2 right,
      pea 12 right,
    ]
  garnish: [herbs]
  props: [pea bowl, newPotato 2]

ham-egg-and-chips:
  template: plate
  food: [ham 2 row, friedEgg 2]
  sides: [chips]
  garnish: [blackPepper]
  props: [blackPepper, newPotato 2]

jacket-potatoes-with-beans:
  template: plate
  food: [jacketPotato 2]
  filling: [sauce tikka, whiteBean pile peach]
  garnish: [chives, blackPepper]
  props: [sauce tikka + whiteBean pile peach, paprika]

leek-and-potato-soup:
  template: soup
  food: [soup paleGreen, creamSwirl, leek 8 centre]
  garnish: [chives, blackPepper]
  props: [leek 4, newPotato 2]

pork-chops-with-apples:
  template: skillet
  food: [glaze gravy, onion, chop 2, apple 6]
  garnish: [thyme 3, blackPepper]
  props: [apple 3, wholeOnion]

roast-chicken:
  template: traybake
  food: [roastPotato 30 straw, wholeCarrot 10, redOnion 8, wholeChicken]
  garnish: [blackPepper]
  props: [wholeOnion, wholeCarrot]

roast-tomato-soup:
  template: soup
  food: [soup, swirl, cherryTomato 5 centre orange]
  garnish: [sprig 1, driedHerbs, blackPepper]
  props: [tomato 3, garlicBulb]

shepherds-pie:
  template: pie
  food: [chunkySauce brown, mashTopping]
  garnish: [parsley 3 centre, herbs few, blackPepper]
  props: [wholeCarrot, wholeOnion]

smoked-salmon-and-scrambled-eggs:
  template: plate
  food: [scrambledEgg large]
  sides: [smokedSalmon]
  garnish: [chives many, blackPepper]
  props: [butter bowl 1, blackPepper]

strawberry-yogurt-fool:
  template: dessertBowl
  food: [yogurt, swirl pink, swirl red inner, strawberry 5 cluster centre]
  garnish: [sprig 1 tiny]
  props: [strawberry 3, yogurt]

toad-in-the-hole:
  template: bake
  food: [batter, sausage 5 small caramel]
  garnish: [thyme 3]
  props: [blackPepper, thyme 2]
