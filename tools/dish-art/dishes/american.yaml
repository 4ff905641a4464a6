american-pancakes:
  template: plate
  food: [pancakes, syrup, butter 1, blueberry 18]
  garnish: [icingSugar few]
  props: [blueberry bowl, soup caramel]

banana-bread:
  template: plate
  food: [loafSlice 3, banana 5 edge]
  props: [banana 4, butter bowl 1]

blt-sandwich:
  template: board
  food: [sandwich 2]
  filling: [lettuce, tomatoSlice pile, lardon pile]
  props: [tomato 3, lettuce]

buffalo-cauliflower:
  template: bowl
  food: [glaze red, cauliflower 22 peach large]
  garnish: [paprika, chives many]
  props: [sauce red, paprika]

cheeseburgers:
  template: board
  food: [burger]
  filling: [lettuce, meatPatty, cheeseSlice, tomatoSlice 3 cluster large]
  props: [tomatoSlice 2, lettuce]

chicken-caesar-salad:
  template: bowl
  food: [lettuce, crouton 11, chickenSlice 6 small]
  garnish: [creamDrizzle, parmesan, blackPepper]
  props: [lemon 2, parmesan]

chicken-noodle-soup:
  template: soup
  food: [broth straw, fusilli + pulledMeat ivory + carrot + celery few]
  garnish: [herbs, blackPepper]
  props: [wholeCarrot, wholeOnion]

chilli-avocado-toast:
  template: plate
  food: [openSandwich 2]
  filling: [chunkySauce avocado, avocado 5 large, chilliFlakes many]
  garnish: [chilliFlakes many, lime edge]
  props: [limeSlice, chilliFlakes]

chocolate-brownies:
  template: plate
  food: [brownie 5 large]
  garnish: [icingSugar few]
  props: [chocolateShavings, cinnamon brown]

chocolate-chip-cookies:
  template: traybake
  food: [cookie 6]
  garnish: [chocolateShavings few]
  props: [chocolateShavings, soup caramel]

cobb-salad:
  template: toppedBowl
  food: [lettuce, boiledEgg 2]
  sides:
    [
      chicken small,
      cherryTomato,
      avocado small,
      lardon,
      feta small,
      lettuce small,
    ]
  garnish: [blackPepper]
  props: [soup olive, tomato 2]
  utensil: fork

garlic-butter-steak:
  template: skillet
  food: [glaze golden, steak, garlic 8, butter 1]
  garnish: [rosemary 2, blackPepper many]
  props: [garlicBulb, blackPepper]

grilled-cheese-sandwich:
  template: plate
  food: [sandwich 2 straw]
  filling: [creamSauce saffron, creamSauce yellow]
  garnish: [herbs few]
  props: [gratedCheese, butter bowl 1]

mac-and-cheese:
  template: skillet
  food: [creamSauce yellow, macaroni pile]
  garnish: [gratedCheese amber many inner, paprika few, chives]
  props: [gratedCheese, macaroni 5]

meatloaf:
  template: plate
  food: [glaze gravy, meatloaf 3]
  garnish: [parsley 6, herbs few]
  props: [sauce red, wholeOnion]

southern-fried-chicken:
  template: plate
  food: [friedChicken 6 cluster large]
  garnish: [blackPepper, parsley 3]
  props: [paprika, blackPepper]

sweet-potato-hash:
  template: skillet
  food:
    [
      squashChunk many small + pepperChunk small few + pepperChunk green small few + redOnion few,
    ]
  garnish: [herbs, paprika few]
  props: [paprika, wholeOnion]

sweetcorn-chowder:
  template: soup
  food: [creamSauce, potatoChunk 11 small ivory, sweetcorn 110]
  garnish: [chives many, blackPepper]
  props: [sweetcorn bowl, newPotato 2]

tuna-melt:
  template: plate
  food: [toast 2 large]
  filling:
    [tuna large, meltedCheese 4 huge ivory, gratedCheese many, chives many]
  garnish: [blackPepper few]
  props: [gratedCheese, wholeOnion]

turkey-sloppy-joes:
  template: plate
  food: [burger 2 large]
  filling: [mince rust large, mince pile tikka large]
  props: [sauce red, wholeOnion]
