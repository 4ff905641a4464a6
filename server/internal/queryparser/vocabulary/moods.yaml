# Keyed by a recipe tag.
tags:
  spicy: [spicy, spicey, spice, spiciness, fiery, kick, heat, hot, like it hot, want it hot, love it hot, to hurt, make me cry, eyes water, scorching, volcanic, blow my head off, blow my socks off, fire, hot stuff, zing, zingy, sweat,
    burn my mouth, mouth on fire, make me sweat, sinuses]
  mild: [mild, mildly spiced, easy on spice, light on the spice, light on spice, low heat, tiny bit of heat, hint of spice, hint of heat, sensitive to spice, spice wimp, barely any spice, barely any heat,
    gentle, bland, plain, easy on the spice, easy on the heat, easy on the chilli, low spice]
  light: [light, lite, healthy, healthful, healthily, nutritious, wholesome, lean, low fat, low in fat, low cal, low calorie, low in calories,
    calorie, kcal, on a diet, dieting, diet friendly, lose weight, losing weight, weight loss, slimming, watching my weight, refreshing, guilt free,
    good for me, good for you, clean eating, eat clean, virtuous, not very hungry, not that hungry, not too hungry, not really hungry, fat free,
    trying to be good, being good, cutting back, counting calories, watching calories, detox, waistline, less fat, summery]
  hearty: [hearty, starving, starved, famished, ravenous, really hungry, proper hungry, properly hungry, dead hungry, well hungry,
    so hungry, very hungry, super hungry, big appetite, hangry,
    big portions, something warm, cold night, cold day, cold evening, rainy day, rainy night, freezing outside, cold outside, wintry, wintery,
    greasy, hug in a bowl, filling, fill me up, fill us up, fills me up, fills you up, comfort, comforting, comfort food, cosy, cozy, warming, warm me up,
    warm us up, warmer, substantial, stodgy, stodge, heavy, stick to your ribs, rib sticking, indulgent, rich, satisfying]
  quick: [quick, quickly, fast, speedy, rapid, swift, asap, hurry, rush, rushed, rushing, in a flash, in a jiffy, in no time, no time,
    not much time, not a lot of time, little time, short on time, short of time, pressed for time, pushed for time, tight on time, running late,
    dont have time, dont have much time, dont have a lot of time, dont have long, havent got time, havent got much time, havent got long,
    not got long, wont take long, doesnt take long, wont take ages, doesnt take ages, doesnt take forever, wont take forever, not take long,
    wont take too long, doesnt take too long, few minutes, last minute, easy, simple, effortless, low effort, little effort, least effort, much effort, zero effort,
    minimal effort, no effort, no fuss,
    fuss free, hassle free, lazy, cant be bothered, cant be faffed, cant be arsed, cba, no faff, pronto, in a pinch, on the clock,
    throw together, quickest, fastest, easiest, simplest]
  soup: [soup, soupy, brothy]
  salad: [salad]
  kid_friendly: [kid, kids, kiddo, kiddie, child, children, childrens, toddler, little ones, little one, kid friendly, child friendly,
    family friendly, whole family, picky, fussy, picky eater, fussy eater, year old, yr old, teens, teenager, little boy, little girl, youngster,
    2 yo, 3 yo, 4 yo, 5 yo, 6 yo, 7 yo, 8 yo, 9 yo, 10 yo, grandkids, grandchildren, preschooler]
  one_pot: [one pot, one pan, onepan, less washing, 1 pot, 1 pan, onepot, one dish, one tray, one skillet, single pot, single pan, sheet pan, washing up, wash up,
    cleanup, clean up, few dishes, minimal dishes, fewer dishes, doing dishes, doing the dishes, washing dishes]
  breakfast: [breakfast, brekkie, brekky, brunch, morning meal]
  dessert: [dessert, desert, sweet, sweets, sweet tooth, sweet treat, pud, for pudding, a pudding, some pudding, pudding for, pudding idea,
    afters]
  vegan: [vegan, plant based, plants only, plantbased, veganuary, no animal products, without animal products]
  vegetarian: [vegetarian, veggie, vego, veggo, meat free monday, meatless, meatfree]
  halal: [halal, muslim]
  low_carb: [low carb, lowcarb, lo carb, locarb, lchf, carbless, ditching carbs, no more carbs, low in carbs, lower carb, low carbohydrate, keto, ketogenic, atkins, no carb, without carbs, carb free, zero carb,
    fewer carbs, less carbs, cutting carbs, cut carbs, cutting down on carbs, cutting back on carbs, carb, carbohydrate, watching carbs, watching my carbs,
    avoiding carbs, avoid carbs, off carbs, light on carbs, light on the carbs, easy on the carbs, many carbs]

# Like tags, for the words that refer to the previous answer.
comparativeTags:
  spicy: [spicier, hotter, more spice, more spicy, more heat, spice it up]
  mild: [milder, less spicy, less spice, less heat, less hot, thats too spicy, those are too spicy, tone it down]
  light: [lighter, healthier, less heavy, thats too heavy]
  hearty: [heartier, more filling, more substantial]
  quick: [quicker, faster, shorter, less time, sooner, speedier, easier, simpler, too long, too slow]

# The tag that the negation of a tag asks for. A tag without an entry is dropped when it is negated.
negatedTags: { spicy: mild, hearty: light, one_pot: one_pot }
# Tags whose words are common outside the kitchen.
ambiguousTags: [spicy, mild, light, hearty, quick, kid_friendly]

# Keyed by minutes.
durations:
  15: [quarter of an hour, quarter hr, quarter hour, quarter of a hour]
  30: [half an hour, half hour, half a hour, halfhour, half an hr, half hr]
  45: [three quarters of an hour, three quarters hour]
  60: [an hour, a hour, an hr, within the hour]
  90: [an hour and a half, hour and a half, one and a half hours, 1 and a half hours, one hour and a half]
  120: [couple of hours, couple hours]
numbers: { one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10, eleven: 11, twelve: 12, fifteen: 15,
  eighteen: 18, twenty: 20, thirty: 30, forty: 40, fourty: 40, fifty: 50, sixty: 60, ninety: 90 }
# The minutes in each unit.
timeUnits: { m: 1, min: 1, mins: 1, minute: 1, minutes: 1, minuts: 1, mintues: 1, minuets: 1, mn: 1, h: 60, hr: 60, hrs: 60, hour: 60, hours: 60 }
