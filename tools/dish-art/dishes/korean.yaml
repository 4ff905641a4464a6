beef-bulgogi:
  template: plate
  food: [lettuce, beefStrip pile inner, onion 8 inner]
  garnish: [springOnion many]
  props: [pear 3, soup dark]

bibimbap:
  template: toppedBowl
  food: [shortRice, friedEgg 1, dollop edge small]
  sides:
    [carrotShreds, spinach small, mince, carrotShreds, spinach small, mince]
  garnish: [blackPepper few]
  props: [sauce red, soup dark]

dakdoritang:
  template: casserole
  food: [sauce red, potatoChunk 9, carrot 8 large, drumstick 4 amber small]
  garnish: [springOnion]
  props: [sauce brick, newPotato 2]

dakgalbi:
  template: wok
  food: [glaze red, chicken tikka many + cabbage peach + baton]
  garnish: [springOnion many]
  props: [sauce brick, cabbage]

dubu-jorim:
  template: plate
  food: [glaze red, tofuSlab 4]
  garnish: [chilliFlakes pile, springOnion many]
  props: [chilliFlakes, soup dark]

gaji-bokkeum:
  template: bowl
  food: [glaze, aubergine pile large]
  garnish: [springOnion many, chilliFlakes many]
  props: [chilliFlakes, garlicBulb]

gamja-jeon:
  template: plate
  food: [patty 3 straw large]
  garnish: [chives few]
  props: [soup dark + onionDice 8, newPotato 2]

gilgeori-toast:
  template: board
  food: [sandwich 2]
  filling: [shreds, scrambledEgg pile, carrotShreds pile]
  props: [sauce red, cabbage]

gyeran-jjim:
  template: casserole
  food: [mash yellow, carrotDice 24 small inner]
  garnish: [springOnion many inner, blackPepper few]
  props: [springOnion bowl, wholeCarrot]

hobak-jeon:
  template: plate
  food: [courgette 13 cluster yellow large]
  garnish: [chives few]
  props: [soup dark, courgette 3]

japchae:
  template: plate
  food:
    [vermicelli caramel, spinach 11 small, carrotShreds 8, mushroom 9, onion 4]
  garnish: [sesame]
  props: [soup dark, mushroom 3]

jeyuk-bokkeum:
  template: plate
  food: [glaze red, porkStrip many tomato + onion few]
  garnish: [springOnion many]
  props: [sauce brick, springOnion bowl]

kimchi-fried-rice:
  template: skillet
  food: [shortRice tikka, cabbage 12 tomato tiny, friedEgg 1 large]
  garnish: [springOnion, blackPepper few]
  props: [cabbage bowl tomato small, soup dark]

kimchi-jjigae:
  template: casserole
  food:
    [broth red, cabbage 14 orange small, porkStrip 8, softTofu 8 large inner]
  garnish: [springOnion]
  props: [cabbage bowl tomato small, sauce brick]

korean-fried-chicken:
  template: plate
  food: [wing 9 rust large]
  garnish: [chilliFlakes, springOnion]
  props: [sauce brick, soup golden]

oi-muchim:
  template: bowl
  food: [glaze red, cucumber many + onion few]
  garnish: [chilliFlakes pile large, paprika many, drizzle red, sesame many]
  props: [chilliFlakes, sesame]

pajeon:
  template: board
  food: [griddleCake, springOnionStalk 13 small]
  garnish: [friedOnions golden many, springOnion]
  props: [soup dark + springOnion 4, springOnion bowl]

saengseon-jeon:
  template: plate
  food: [fishChunk 9 cluster yellow]
  garnish: [chilli 11, lemon edge]
  props: [lemonSlice, wholeChilli 2]

tteokbokki:
  template: wok
  food: [sauce red, cabbage 7 peach small, riceCake 40 white]
  garnish: [drizzle red, springOnion many]
  props: [sauce brick, springOnion bowl]

tteokgalbi:
  template: platter
  food: [meatPatty 6 gravy]
  garnish: [drizzle dark, springOnion]
  props: [soup dark, garlicBulb]
