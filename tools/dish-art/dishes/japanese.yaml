chicken-karaage:
  template: plate
  food: [friedChicken 10 cluster large amber]
  garnish: [lemon 2 edge]
  props: [lemonSlice, soup dark]

chicken-katsu-curry:
  template: plate
  food: [sauce caramel, carrot 5, katsu 6]
  sides: [shortRice]
  props: [paprika turmeric, wholeCarrot]

cucumber-and-avocado-sushi:
  template: platter
  food: [maki 12]
  filling: [avocado, greenDice darkGreen, greenDice]
  props: [soup dark, cucumber 3]

gyudon:
  template: bowl
  food: [shortRice, onion 22 inner golden, beefStrip 26 inner, onion 6 inner]
  garnish: [ginger 4 red centre, springOnion inner]
  props: [soup dark, wholeOnion]

kabocha-no-nimono:
  template: curry
  food: [broth gravy, squashWedge 15]
  garnish: [ginger 5, springOnion few]
  props: [shortRice, ginger bowl]

mushroom-yaki-udon:
  template: plate
  food: [udon tan, cabbage 7 small, mushroom 12, onion 4]
  garnish: [springOnion]
  props: [soup dark, mushroom 3]

nasu-dengaku:
  template: platter
  food: [stuffedAubergine 3]
  filling: [sauce caramel]
  garnish: [sesame many, springOnion]
  props: [puree amber, sesame]

nikujaga:
  template: curry
  food:
    [broth caramel, potatoChunk large + beefStrip + chunk orange + onion few]
  garnish: [springOnion few]
  props: [soup dark, newPotato 2]

okonomiyaki:
  template: plate
  food: [griddleCake, shreds many, glaze mahogany inner]
  garnish: [drizzle white, herbs inner]
  props: [cabbage, sauce mahogany]

omurice:
  template: plate
  food: [shortRice orange, hamDice 14, omelette yellow]
  garnish: [drizzle red centre, parsley 2 edge]
  props: [sauce red, wholeOnion]
  utensil: spoon

oyakodon:
  template: bowl
  food: [shortRice, scrambledEgg pile inner, onion 6 inner, chicken 9 inner]
  garnish: [springOnion centre many]
  props: [soup dark, wholeOnion]

pork-shogayaki:
  template: plate
  food: [glaze brown, porkStrip 16 large, onion 6]
  sides: [shreds + cabbage few]
  garnish: [ginger 5, springOnion few]
  props: [ginger bowl, soup dark]

shoyu-chicken-ramen:
  template: soup
  food:
    [
      broth caramel,
      noodles,
      chickenSlice 4 left small,
      boiledEgg 2 row right small,
      springOnion 26 centre,
    ]
  garnish: [springOnion few]
  props: [soup dark, springOnion bowl]
  utensil: chopsticks

soboro-don:
  template: curry
  food:
    [
      shortRice,
      mince pile left small,
      scrambledEgg pile right tiny,
      pea pile centre small,
    ]
  props: [pea bowl, soup dark]

spicy-tuna-cucumber-salad:
  template: bowl
  food: [cucumber many + avocado, tuna pile centre peach]
  garnish: [drizzle tikka]
  props: [sauce red, cucumber 3]

spinach-gomaae:
  template: dessertBowl
  food: [glaze tan, spinach pile]
  garnish: [sesame pile, sesame pile centre]
  props: [sesame, soup dark]
  utensil: chopsticks

tamagoyaki:
  template: platter
  food: [rolledOmelette 6]
  garnish: [chives few]
  props: [soup dark]

teriyaki-salmon:
  template: bowl
  food: [shortRice, glaze mahogany inner, salmon tikka]
  garnish: [drizzle mahogany inner, ginger 3, springOnion]
  props: [soup dark, ginger bowl]

tofu-miso-soup:
  template: soup
  food: [soup tan, spinach 9, mushroom 7, softTofu 13 small]
  garnish: [springOnion many]
  props: [puree amber, springOnion bowl]

tofu-steak-with-mushrooms:
  template: plate
  food: [glaze brown, tofuSlab 3, mushroom 10 inner]
  garnish: [springOnion]
  props: [mushroom 3, soup dark]
