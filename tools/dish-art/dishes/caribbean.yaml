arroz-a-la-cubana:
  template: plate
  food: [rice, chunkySauce inner, friedEgg 1 large]
  sides: [plantain]
  garnish: [blackPepper]
  props: [tomato 2, banana 3]

bajan-macaroni-pie:
  template: pie
  food: [macaroni pile saffron, cheeseGratin yellow, macaroni 22]
  garnish: [paprika, chives few]
  props: [macaroni 5, sauce red]

brown-stew-chicken:
  template: casserole
  food: [sauce mahogany, carrot 12, greenPepper 6, drumstick 5 amber]
  garnish: [thyme 4]
  props: [thyme 2, wholeCarrot]

callaloo-greens:
  template: bowl
  food: [spinach + kale + onion few + tomatoChunk few small]
  garnish: [chilli 7, thyme 2]
  props: [tomato 2, wholeChilli 2]

chicken-pelau:
  template: casserole
  food: [rice tan, whiteBean 36, carrotDice 20, thigh 5 scatter small caramel]
  garnish: [thyme 3, herbs few]
  props: [coconut, thyme 2]

cuban-picadillo:
  template: plate
  food: [glaze tomato, mince pile, greenOlive 10, tomatoDice 14]
  sides: [rice]
  garnish: [raisins]
  props: [greenOlive bowl, raisins]

escovitch-fish:
  template: platter
  food: [friedFish 2]
  garnish:
    [
      pepperRing 4,
      pepperRing 3 red,
      carrotShreds 6,
      onion 5 white,
      chilli 6 yellow,
    ]
  props: [wholeChilli 2, wholeOnion]

jamaican-banana-fritters:
  template: plate
  food: [patty 7 golden]
  garnish: [icingSugar, banana 4 centre]
  props: [cinnamonStick 2, banana 3]

jamaican-beef-patties:
  template: board
  food: [turnover 4 yellow large]
  garnish: [thyme 2]
  props: [wholeChilli 2, paprika turmeric]

jamaican-curry-lamb:
  template: curry
  food: [chunkySauce turmeric, redMeat + potatoChunk yellow]
  garnish: [thyme 3, chilli 4]
  props: [paprika turmeric, wholeChilli 2]

jamaican-pepper-shrimp:
  template: bowl
  food: [glaze red, prawn pile tikka]
  garnish: [chilli 12, chilli 6 yellow, chilliFlakes many]
  props: [wholeChilli 3, garlicBulb]

jamaican-pumpkin-soup:
  template: soup
  food: [soup saffron, gnocchi 6 ivory, squashChunk 7, carrot 7, sweetcorn 30]
  garnish: [thyme 3]
  props: [cornCob, thyme 2]

jamaican-steamed-cabbage:
  template: skillet
  food: [shreds many + cabbage + carrotShreds, whiteBean 22 large]
  garnish: [thyme 4, blackPepper]
  props: [wholeCarrot, thyme 2]

jerk-cauliflower-steaks:
  template: plate
  food: [cauliflowerSteak]
  garnish: [paprika mahogany, springOnion, lime 2 edge]
  props: [limeSlice 2, paprika mahogany]

jerk-chicken:
  template: bananaLeaf
  food: [thigh 4 amber]
  garnish: [paprika dark, springOnion, chilli 7, thyme 3]
  props: [wholeChilli 2, thyme 2]

jerk-salmon-with-mango:
  template: plate
  food: [salmon 2 rust]
  sides: [mango many + dice purple few + greenDice few]
  garnish: [paprika dark, lime edge]
  props: [limeSlice, mango bowl]

mojo-pork-steaks:
  template: platter
  food: [glaze saffron, chop 2, onion 12 white, orangeSlice 2 small, lime 2]
  garnish: [driedHerbs]
  props: [orangeSlice, garlicBulb]

pineapple-chow:
  template: bowl
  food: [pineapple many large + cucumber]
  garnish: [chilli 9, coriander 8, blackPepper]
  props: [limeSlice 2, wholeChilli 2]

rice-and-peas:
  template: bowl
  food: [rice beige, kidneyBean 70]
  garnish: [thyme 2, springOnion]
  props: [coconut, kidneyBean bowl]

trini-channa-and-aloo:
  template: wok
  food: [sauce turmeric, potatoChunk yellow + chickpea]
  garnish: [cumin, coriander 6]
  props: [paprika turmeric, chickpea bowl]
