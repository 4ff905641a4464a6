banh-mi-op-la:
  template: board
  food: [baguette]
  filling: [cucumber, friedEgg 3, blackPepper]
  props: [soup dark, cucumber 3]

banh-xeo:
  template: plate
  food: [foldedPancake]
  filling: [beanSprouts, mushroom many]
  sides: [lettuce]
  garnish: [lime edge]
  props: [soup caramel, limeSlice]

beef-pho:
  template: soup
  food: [broth amber, riceNoodles, beefStrip 8 large left, onion 5 right]
  garnish: [coriander 11, starAnise 1, lime edge]
  props: [limeSlice 2, starAnise 2 + cinnamonStick]
  utensil: chopsticks

bun-cha:
  template: curry
  food: [broth amber, meatPatty 5]
  sides: [vermicelli, lettuce + mint]
  props: [sprig, soup caramel]

canh-chua-chay:
  template: soup
  food: [broth saffron, tomatoWedge 7, pineapple 9, tofu 7, celery 9]
  garnish: [chilli 6]
  props: [pineapple bowl, limeSlice]

caramel-salmon:
  template: plate
  food: [glaze mahogany, salmon 2 tikka]
  sides: [rice]
  garnish: [drizzle mahogany, blackPepper many, springOnion]
  props: [blackPepper, soup caramel]

cauliflower-beef-stir-fry:
  template: plate
  food: [glaze caramel, cauliflower + beefStrip]
  garnish: [blackPepper many, springOnion]
  props: [garlicBulb, soup dark]

cha-ca:
  template: skillet
  food: [dill many + shreds green, fishChunk 12 saffron]
  garnish: [dill 4]
  props: [dill 3, paprika turmeric]

che-chuoi:
  template: dessertBowl
  food: [soup white, banana 17 straw large]
  garnish: [sesame golden many]
  props: [banana 3, sesame]

crisp-lemongrass-tofu:
  template: plate
  food: [tofu 20 golden large]
  sides: [cucumber]
  garnish: [friedOnions straw many, chilli 10]
  props: [wholeChilli 2, baton 2 paleGreen]

ga-kho-gung:
  template: casserole
  food: [glaze mahogany, drumstick 6 amber]
  garnish: [ginger 10, springOnion]
  props: [ginger bowl, wholeOnion]

garlic-squash-with-rice:
  template: bowl
  food: [glaze golden, squashWedge pile small]
  sides: [rice]
  garnish: [garlic 8 small, herbs few]
  props: [garlicBulb, soup dark]

goi-ga:
  template: plate
  food: [cabbage, shreds + pulledMeat + carrotShreds few]
  garnish: [mint 14, lime edge]
  props: [limeSlice, sprig]

lemongrass-chilli-chicken:
  template: wok
  food: [glaze brown, chicken 26]
  garnish: [herbs avocado many, chilli 14]
  props: [wholeChilli 2, baton 2 paleGreen]

pork-banh-mi:
  template: board
  food: [baguette 2]
  filling: [cucumber, porkStrip many, carrotShreds, coriander, chilli few]
  props: [wholeChilli 2, coriander 3]

pork-stuffed-tomatoes:
  template: plate
  food: [glaze tikka, stuffedTomato 5]
  filling: [mince tan]
  garnish: [herbs, blackPepper]
  props: [tomato 3, soup dark]

prawn-summer-rolls:
  template: platter
  food: [summerRoll 4]
  filling: [lettuce, prawn 3 large, mint few]
  garnish: [mint 4]
  props: [soup amber, limeSlice 2]

shaking-beef:
  template: plate
  food: [lettuce, tomatoSlice 7, redMeat 14 small inner]
  garnish: [blackPepper many]
  props: [tomato 2, garlicBulb]

thit-kho-trung:
  template: curry
  food: [broth caramel, pork 8, boiledEgg 4 caramel]
  sides: [rice]
  garnish: [blackPepper, springOnion few]
  props: [soup caramel, garlicBulb]

tofu-in-tomato-sauce:
  template: bowl
  food: [chunkySauce, tomatoWedge 6, tofu 16]
  garnish: [springOnion many]
  props: [tomato 3, springOnion bowl]
