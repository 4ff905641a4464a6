beef-and-broccoli:
  template: bowl
  food: [glaze, beefStrip + broccoli]
  garnish: [garlic 4 small]
  props: [garlicBulb, soup dark]

chicken-and-sweetcorn-soup:
  template: soup
  food: [broth straw, eggRibbons white few, sweetcorn, pulledMeat 10]
  garnish: [blackPepper, springOnion centre many]
  props: [sweetcorn bowl, soup dark]

chicken-chow-mein:
  template: plate
  food: [noodles amber, shreds 9, carrotShreds 6, chickenStrip 11]
  garnish: [springOnion]
  props: [soup dark, garlicBulb]

cumin-lamb:
  template: wok
  food: [glaze rust, beefStrip many caramel + onion + redOnion few]
  garnish: [cumin many, chilliFlakes many, coriander 11]
  props: [chilliFlakes, coriander 3]

di-san-xian:
  template: bowl
  food:
    [glaze, aubergine many + roastPotato, pepperChunk 8 green, pepperChunk 6]
  garnish: [herbs few]
  props: [garlicBulb, soup dark]

egg-fried-rice:
  template: bowl
  food: [rice beige, scrambledEgg 15, pea 60]
  garnish: [springOnion many]
  props: [soup dark, pea bowl]

garlic-pak-choi-and-mushrooms:
  template: plate
  food: [glaze caramel, pakChoi pile, mushroom 10, tofu 7]
  garnish: [blackPepper few]
  props: [garlicBulb, soup dark]

ginger-mushroom-congee:
  template: soup
  food: [shortRice ivory, swirl caramel, mushroom 11 centre]
  garnish: [ginger 4 centre, springOnion inner]
  props: [soup dark, springOnion bowl]

hand-torn-cabbage:
  template: bowl
  food: [glaze, cabbage + cabbage straw + cabbage green few]
  sides: [rice]
  garnish: [chilliFlakes pile, garlic 4 small]
  props: [chilliFlakes, garlicBulb]

hot-oil-chilli-noodles:
  template: bowl
  food: [tagliatelle tikka, spinach 12]
  garnish: [chilliFlakes pile centre, chilliFlakes many, garlic 5 tiny centre]
  props: [soup red + chilliFlakes, garlicBulb]

kung-pao-chicken:
  template: wok
  food:
    [glaze brick, chicken many small + pepperChunk few + pepperChunk green few]
  garnish: [peanuts many, chilliFlakes]
  props: [peanuts, chilliFlakes]

mapo-tofu:
  template: curry
  food: [chunkySauce rust, softTofu 26 ivory, mince 24]
  garnish: [blackPepper, chilliFlakes, springOnion inner]
  props: [blackPepper, chunkySauce brick]

pork-and-cabbage-dumplings:
  template: plate
  food: [dumpling 9]
  garnish: [ginger 3, chives few]
  props: [soup dark + ginger 2, cabbage]

prawn-and-celery-stir-fry:
  template: plate
  food: [glaze straw, celery pile large, prawn 11]
  garnish: [ginger 5]
  props: [ginger bowl, garlicBulb]

sichuan-dry-fried-green-beans:
  template: platter
  food: [greenBean large, mince 26 inner]
  garnish: [chilliFlakes many]
  props: [chilliFlakes, garlicBulb]

smashed-cucumber-salad:
  template: bowl
  food: [glaze rust, cucumber + chunk avocado + chunk green few]
  garnish: [chilliFlakes pile]
  props: [soup red + chilliFlakes, garlicBulb]

soy-sauce-chicken-drumsticks:
  template: plate
  food: [glaze dark, drumstick 3 amber row]
  sides: [rice]
  garnish: [ginger 4, springOnion]
  props: [soup dark, garlicBulb]

steamed-fish-with-ginger:
  template: platter
  food: [glaze gravy, whiteFish 2]
  garnish: [ginger 7 inner, shreds 7 green inner, springOnion]
  props: [soup dark, springOnion bowl]

sweet-and-sour-pork:
  template: bowl
  food: [glaze red, pork pile tikka, pineapple 7, pepperChunk 7 green, onion 3]
  sides: [rice]
  props: [pineapple bowl, wholeOnion]

tomato-and-egg-stir-fry:
  template: bowl
  food: [glaze tikka, scrambledEgg large + tomatoWedge]
  garnish: [springOnion]
  props: [tomato 3]
