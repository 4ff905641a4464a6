beef-mafe:
  template: curry
  food: [sauce amber, redMeat 12, carrot 11 large]
  garnish: [chilli 4, peanuts few]
  props: [puree tan, wholeChilli 2]

beef-suya:
  template: board
  food: [skewer 5]
  filling: [redMeat rust]
  garnish: [redOnion 5, tomatoSlice 2 edge small, peanuts few]
  props: [paprika, peanuts]

chicken-yassa:
  template: plate
  food: [glaze saffron, onion pile, thigh 3, lemonSlice 2 small]
  sides: [rice]
  garnish: [herbs few]
  props: [lemon 2, puree saffron]

efo-riro:
  template: casserole
  food: [chunkySauce tomato, spinach many + mushroom + tomatoDice few]
  garnish: [chilli 5]
  props: [wholeChilli 2, spinach 3]

fish-pepper-soup:
  template: soup
  food: [broth caramel, fishChunk 9 large, onion 4]
  garnish: [basil 7, chilli 8, blackPepper many]
  props: [wholeChilli 2, sprig]

garden-egg-stew:
  template: curry
  food: [chunkySauce tikka, aubergine + tuna golden large + onion few]
  garnish: [greenChilli 5]
  props: [tomato 2, wholeChilli 2]

ivorian-avocado-tuna-salad:
  template: plate
  food: [avocadoHalf 2]
  filling: [tuna large, tomatoDice, herbs]
  garnish: [lime 2 edge]
  props: [limeSlice, tomato 2]

jollof-rice:
  template: bowl
  food: [rice tikka, tomatoDice 14 red, onion 5 inner]
  garnish: [thyme 2, herbs few]
  props: [tomato 3, wholeChilli 2]

jollof-spaghetti:
  template: plate
  food: [spaghetti tomato, greenPepper 8, redPepper 5, yellowPepper 5]
  garnish: [chilliFlakes, herbs few]
  props: [chilliFlakes, wholeOnion]

kedjenou:
  template: casserole
  food: [chunkySauce rust, aubergine 10, tomatoWedge 5, thigh 4 small]
  garnish: [wholeChilli 2 green, ginger 3]
  props: [tomato 2, wholeOnion]

kelewele:
  template: bananaLeaf
  food: [plantain small]
  garnish: [ginger 4, chilliFlakes many]
  props: [paprika, ginger bowl]

nigerian-cabbage-sauce:
  template: plate
  food: [glaze orange, shreds many + carrotShreds + tomatoDice few]
  sides: [rice]
  garnish: [herbs few]
  props: [cabbage, paprika turmeric]

nigerian-chicken-stew:
  template: casserole
  food: [chunkySauce red, drumstick 6]
  garnish: [herbs few, onion 3 white]
  props: [wholeChilli 2, tomato 2]

nigerian-egg-stew:
  template: skillet
  food: [chunkySauce red, scrambledEgg many large + greenDice few + onion few]
  garnish: [chilli 5]
  props: [tomato 3, wholeChilli 2]

nigerian-fried-rice:
  template: plate
  food: [rice yellow, carrotDice 36, greenDice 36 green, sweetcorn 36]
  garnish: [springOnion few]
  props: [sweetcorn bowl, paprika turmeric]

nigerian-meat-pies:
  template: traybake
  food: [turnover 6 straw large]
  props: [wholeCarrot, newPotato 2]

peppered-prawns:
  template: plate
  food: [chunkySauce red, prawn 12, greenDice 16 green, onion 4 white]
  garnish: [chilli 6 yellow]
  props: [wholeChilli 3, wholeOnion]

puff-puff:
  template: bowl
  food: [doughBall 22 scatter small golden]
  garnish: [icingSugar few]
  props: [cinnamon, icingSugar]

red-red:
  template: plate
  food: [chunkySauce rust, whiteBean 80 beige]
  sides: [plantain]
  garnish: [chilli 4]
  props: [wholeChilli 2, paprika]

sweet-potato-asaro:
  template: curry
  food: [mash tikka, squashChunk 14 saffron, kale 12]
  garnish: [chilli 5]
  props: [kale 2, wholeChilli 2]
