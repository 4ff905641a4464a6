# Keyed by a role of token.go, which defines each.
roles:
  negator: [no, not, non, never, nothing, none, neither, without, minus, sans, except, excluding, exclude, omit, skip, avoid, avoiding, avoids,
    dont, doesnt, didnt, cant, cannot, wont, isnt, arent, havent, shouldnt, mustnt, wouldnt, hate, hates, dislike, detest, loathe, despise, refuse,
    sick of, tired of, bored of, bored with, fed up with, fed up of, had enough, enough of, gone off, out of, leave, leaving out, miss out, hold, cut the, nix, scrap, forget the, lay off, pass on, not a fan, not keen, not into, not feeling,
   
    take out the, drop the, lose the, ditch, remove, cut out, ran out of, run out of, wo, cutting out, given up, giving up, gave up, away from, steer clear,
    anything but, everything but, something other than, other than, apart from, aside from, besides, instead of, rather than, free from, free of,
    doesnt have to be, doesnt need to be, no longer, no more, zero, im off]
  allergyNegator: [allergic to, allergy to, allergies to, allergic, intolerant to, intolerant of, intolerance to, sensitive to, reacts to,
    reaction to, anaphylactic to]
  trailingNegator: [free, off the menu, off the table, off limits, no go, not allowed, banned, is off, are off, is finished, all gone,
    doesnt agree with me, dont agree with me, upsets my stomach, upset my stomach, no thanks,
    is out, are out, is a no, are a no, is a no go, are a no go, is gross, are gross, is disgusting, are disgusting,
    makes me sick, make me sick, hater, ran out, has run out, have run out]
  backNegator: [so none of those, so none of that, so not that, so not those, so not again, so no more of that, so anything else, so something else,
    not again, hate it, hate them, cant stand it, cant stand them, dont want it, dont want that again, leave it out, leave them out, sick of it]
  trailingAllergyNegator: [allergy, allergies, intolerant, intolerance, sensitivity, sensitive]
  boundary: [but, however, though, although, so, because, cause, since, then, maybe, perhaps]
  conjunction: [and, n]
  disjunction: [or, nor]
  indifference: [dont mind, do not mind, wouldnt mind if, dont care if, dont care about, doesnt matter if, not bothered about, not fussed about,
    ok with, okay with, fine with]
  affirmer: [with, w, heavy on, using, use, including, include, containing, featuring, plus, add, extra, lots of, loads of, plenty of, have, got, ive, just, only,
    love, like, prefer, give, show, find, need, keep, we, i, im]
  upperBound: [under, within, less than, below, max, maximum, at most, up to, no more than, not more than, no longer than]
  lowerBound: [more than, longer than, over, at least]

  recipeCue: [recipe, receipe, recipie, recepie, cookbook]
  dishCue: [recipe for, recipes for, recipe of, recipe on, recipes on, cook, cooking, bake, baking, grill, fry, boil, saute, whip up, rustle up,
    goes into, goes in, ingredients for, ingredients in, ingredients of]
  makingCue: [make, making, made, prepare, preparing, prep, create, fix]
  mealCue: [what to have, what should i have, what shall we have, what should we have, meal,
    dinner, supper, lunch, dish, food, cuisine, eat, eating, eats, hungry, peckish, snack, entree, appetizer,
    appetiser, starter, main course, side dish, for tea, feed, grub, nosh, lunchbox, picnic, potluck, tasty, delicious, yummy, savoury, savory, cooked,
    ingredient, homemade, from scratch, slow cooker, crockpot, crock pot, air fryer, instant pot, wok, fakeaway, delicacy, culinary, weeknight,
    takeaway style, restaurant style, restaurant quality, better than takeout, high protein, kosher, paleo]
  openRequestCue: [something, anything, somethin, smth, sth, fancy, crave, craving, in the mood, feel like, feeling like, hankering]
  requestCue: [thoughts, suggest, suggestion, recommend, recommendation, idea, option, inspiration, inspire me, surprise me, you choose, you pick, you decide,
    speciality, specialty]
  expiryCue: [go off, going soft, going brown, going limp, going stale, going mouldy, getting old, turning, dying, finish off, get rid of,
    going off, goes off, go bad, going bad, goes bad, about to turn, on the turn, expire, expiring, expires, expiry, expiration,
    spoil, spoiling, use by, best before, out of date, last legs, past its best, needs using, need using, needs eating, needs to be used,
    need to be used, use up, using up, used up, use it up, use them up, use first, waste, wasting, go to waste, wilting, clear out, clean out the fridge, fridge raid, empty the fridge, throw away,
    throw out, due soon]
  pantryCue: [what i have, what ive got, what i got, what i already have, what we have, what weve got, what we already have, whatever i have,
    whatever ive got, whats in the fridge, whats in my fridge, whats in the cupboard, whats in my pantry, whats in the pantry, from my pantry,
    from the pantry, from my fridge, without shopping, no shopping, without going shopping, without going to the shop, without going to the store,
    without buying anything, dont want to shop, dont want to go shopping, make right now, make now, cook now, cook right now]
  refinementCue: [make it, make them, make that, also, as well, same, but with, but without, of those, of these, of them, version, again, actually]
  replacementCue: [instead, what about, how about, swap, switch to, change to, change it to]
  alternativeCue: [something else, anything else, what else, something different, another, another one, others, other ones, other options,
    other ideas, other suggestions, any other, different, different one, more, more options, more ideas, show me more, next, not those, not these,
    not that one, none of those, none of these, dont like those, dont like these, dont like that, dont like any of those, try again, alternative,
    nah, nope]
  restartCue: [start over, start again, never mind, nevermind, forget that, forget it, scratch that, new search]
  thanks: [thanks, thank you, thx, cheers, ta]

  # Requests that may mention a food, a meal or a country, and that no recipe answers.
  otherTask: [restaurant, reservation, reserve, book a, book me, booking, a table, table for, place to eat, places to eat, place for, places for,
    where can i, where should i, where to, where is, wheres, where do, eat out, dine out, near me, nearby, nearest, closest, around here, in town,
    downtown, review, rating, rated, yelp, wait time, the wait, how busy, cafe, buffet, waiter, tip for the, to tip, open until, still open,
    order, ordered, ordering, deliver, delivery, delivered, uber, grubhub, doordash, deliveroo, just eat, dominos, pizza hut, mcdonalds, starbucks,
    olive garden, red lobster, burger king, taco bell, cheesecake factory, do takeaway, does takeaway, have takeaway, offer takeaway, do takeout,
    shopping list, grocery list, to do list, todo list, my list, the list, a list called, remind, reminder, alarm, timer, calendar, schedule,
    appointment, meeting, event, email, text, tweet, message, call, phone, contact, post, facebook, twitter, instagram,
    how many calories, calories in, calories are, calorie count, calorie content, calories does, how many carbs, how much fat, how much sugar,
    how much protein, how much sodium, nutrition, nutritional, how healthy, substitute, substitution, sub, replacement for, in place of,
    still good, still safe, still ok, still okay, safe to eat, shelf life, last in the, keep in the, stay good, good for in, how long does,
    how long can, how long will, how long is, how long are, how long before, how long until, convert, conversion, how many cups, how many ounces,
    how many teaspoons, how many tablespoons, how many grams, how many pounds, tablespoons in, teaspoons in, cups in, ounces in,
    translate, translation, how do you say, how do i say, how to say, how would you say, how would i say, word for, speak, language, spell, spelling,
    spelled, define, definition, meaning of, pronounce, capital of, population, president, currency, exchange rate, visa, vaccine, vaccination,
    flight, fly, hotel, travel, traveling, travelling, trip to, tourist, luggage, plug, time zone, timezone, time is it, time in, things to do,
    the weather in, weather like, forecast, temperature in, traffic, directions to the, people say, they say, taxi, train ticket, play, playlist, song, music, podcast, radio,
    audiobook, volume, joke, riddle, poem, trivia, fun fact, fact about, facts about, news, is it going to, will it be, is it gonna, put on some, content of, can i swap, can i replace, can i use instead, what can replace, truck, wifi,
    lights, lamp, living room, bedroom, bathroom, hallway, turn the, turn up, turn down, dice roll, a dice, the dice, a die, sided, coin,
    places around, places in, places near, place near, place in, place on, joint in, spot in, spots in, wake me,
    dim, brighten, turn on, turn off,
    switch on, switch off, thermostat, vacuum, coffee machine, coffee maker, make coffee, make me coffee, make me a coffee, make some coffee,
    cup of coffee, brew, preheat, bank, account, credit, debit, payment, transfer, deposit, withdrawal, transaction, bill, tax, insurance, loan,
    mortgage, salary, income, paycheck, money, stocks, stock price, share price, stock market, invest, price of, how much is, how much does,
    did i spend, have i spent, i spent, spending, car, engine, tire, tyre, oil change, change my oil, change the oil, gas, mpg, password, pin,
    claim, complaint, your favorite, your favourite, do you like, do you eat, are you, your name, who made, who created, who is, who was, who are,
    who won, make friends, make a friend, homework, essay, resume, website, spreadsheet, computer, laptop, printer, iphone, stain, dog food,
    cat food, my dog, my cat, vacation, pto, interview, exam]
