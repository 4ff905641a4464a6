bananas-foster:
  template: dessertBowl
  food: [sauce caramel, banana 24 cream, iceCream 1 large]
  garnish: [drizzle caramel centre, cinnamon few]
  props: [cinnamonStick 2, banana 3]

blackened-chicken-salad:
  template: plate
  food: [lettuce, chickenBreast 2 caramel small]
  garnish: [paprika dark inner many]
  props: [yogurt + driedHerbs, paprika]

blackened-salmon:
  template: skillet
  food: [glaze golden, salmon 2 tikka]
  garnish: [paprika mahogany many inner, driedHerbs, butter 1 small]
  props: [paprika, driedHerbs]

blackened-tofu:
  template: plate
  food: [spinach, tofuSlab 4 amber]
  garnish: [paprika mahogany inner, garlic 4 small]
  props: [paprika, garlicBulb]

cajun-chicken-pasta:
  template: bowl
  food:
    [
      creamSauce peach,
      penne pile orange,
      redPepper 7,
      greenPepper 5,
      chickenStrip 9 caramel,
    ]
  garnish: [herbs, paprika few]
  props: [paprika, penne 3]

chicken-and-sausage-gumbo:
  template: curry
  food:
    [
      chunkySauce brown,
      sausageSlice + chicken small + greenDice few,
      rice centre,
    ]
  garnish: [springOnion inner]
  props: [paprika, wholeOnion]

creole-green-beans:
  template: casserole
  food: [chunkySauce, greenBean many large + cherryTomato few + onion few]
  garnish: [chilliFlakes]
  props: [tomato 3, garlicBulb]

creole-stuffed-peppers:
  template: skillet
  food: [sauce, stuffedPepper 5]
  filling: [rice peach, mince many, herbs]
  garnish: [herbs]
  props: [paprika, tomato 2]

dirty-rice:
  template: bowl
  food: [rice tan, mince 44, greenDice 24 green, tomatoDice 14]
  garnish: [springOnion, driedHerbs]
  props: [paprika, wholeOnion]

fish-courtbouillon:
  template: casserole
  food: [chunkySauce, greenPepper 11, whiteFish 3 small]
  garnish: [driedHerbs, paprika few, parsley 5]
  props: [wholeOnion, driedHerbs]

gumbo-z-herbes:
  template: soup
  food: [chunkySauce olive, spinach + cabbage small, rice centre]
  garnish: [paprika few centre]
  props: [spinach 3, paprika]

jambalaya:
  template: casserole
  food: [rice orange, sausageSlice 12 brick, chicken 8, greenDice 22 green]
  garnish: [springOnion]
  props: [paprika, wholeOnion]

maque-choux:
  template: skillet
  food:
    [fineGrain yellow, sweetcorn pile large, tomatoDice 26, greenDice 24 green]
  garnish: [herbs]
  props: [cornCob, tomato 2]

new-orleans-barbecue-prawns:
  template: skillet
  food: [broth gravy, prawn 13, lemonSlice 3]
  garnish: [blackPepper many, herbs]
  props: [bread 2, lemon 2]

prawn-etouffee:
  template: curry
  food: [chunkySauce amber, prawn 8, greenDice 14]
  sides: [rice]
  garnish: [springOnion]
  props: [wholeOnion, paprika]

prawn-po-boy:
  template: board
  food: [baguette]
  filling: [lettuce, tomatoSlice, prawn 8 golden large]
  props: [sauce peach, tomato 2]

red-beans-and-rice:
  template: curry
  food: [chunkySauce rust, kidneyBean 120, greenDice 10]
  sides: [rice]
  garnish: [springOnion]
  props: [paprika, wholeOnion]

smothered-cabbage-with-sausage:
  template: casserole
  food: [glaze amber, cabbage straw many + sausageSlice rust + cabbage few]
  garnish: [paprika few, blackPepper]
  props: [paprika, wholeOnion]

smothered-pork-chops:
  template: skillet
  food: [sauce gravy, chop 2, onion 16]
  garnish: [parsley 5, blackPepper]
  props: [wholeOnion, paprika]

smothered-potatoes:
  template: skillet
  food: [glaze caramel, potatoSlice many + onion caramel]
  garnish: [paprika, herbs]
  props: [newPotato 3, wholeOnion]
