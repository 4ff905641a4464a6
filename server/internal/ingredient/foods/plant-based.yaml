category: Plant-based
defaults:
  aisle: Chilled
  icon: 🌱
  location: fridge
  days: { fridge: 10, freezer: 150, cupboard: 1, opened: 3, thawed: 2 }
  pack: 300 g
foods:
  - { name: tofu, contains: [soy], pack: 400 g, piece: 400, carb: 1.5,
      synonyms: [firm tofu, extra firm tofu, bean curd, pressed tofu, dried tofu, baked tofu, medium firm tofu, tahu] }
  - { name: smoked tofu, parent: tofu, pack: 225 g, piece: 225 }
  - { name: silken tofu, parent: tofu, distinct: true, pack: 350 g, piece: 350, carb: 2, synonyms: [soft tofu] }
  - { name: tofu puffs, parent: tofu, distinct: true, pack: 150 g, piece: 12, carb: 5,
      synonyms: [fried tofu, aburaage, tau pok, bean curd puffs] }
  - { name: tempeh, contains: [soy], days: { freezer: 180 }, pack: 200 g, carb: 5 }
  - { name: seitan, contains: [wheat, soy], carb: 5, synonyms: [wheat gluten] }
  - { name: vegan mince, contains: [soy, wheat, gluten], carb: 5,
      synonyms: [soya mince, plant-based mince, meat-free mince, veggie mince, textured vegetable protein] }
  - { name: mycoprotein, contains: [egg, wheat, gluten], aisle: Frozen, location: freezer, days: { fridge: 3, freezer: 240, opened: 0 }, carb: 3,
      synonyms: [vegetarian mince, vegetarian pieces] }
  - { name: veggie burgers, contains: [soy, wheat], icon: 🍔, pack: 2 pcs, piece: 113, carb: 14,
      synonyms: [vegetarian burgers, bean burgers, vegetable burgers, plant-based burgers, vegan burgers, meatless burgers,
      black bean burgers, garden burgers, plant burgers, veggie patties] }
  - { name: vegetarian sausages, contains: [soy, wheat, sulphites], icon: 🌭, pack: 6 pcs, piece: 45, carb: 8,
      synonyms: [veggie sausages, vegan sausages, meat-free sausages, plant-based sausages] }
  - { name: vegan chicken, contains: [soy, wheat], carb: 8,
      synonyms: [plant-based chicken, meat-free chicken, vegan nuggets, plant-based nuggets, no chicken, chickn] }
  - { name: falafel, contains: [wheat, sesame], icon: 🧆, pack: 200 g, piece: 22, carb: 22 }
  - { name: oat milk, contains: [gluten], aisle: Dairy & eggs, icon: 🥛, days: { fridge: 30, opened: 7 }, pack: 1 l, density: 1.03, carb: 6.5,
      synonyms: [oat drink, oat beverage] }
  - { name: almond milk, contains: [tree_nut], aisle: Dairy & eggs, icon: 🥛, days: { fridge: 30, opened: 7 }, pack: 1 l, density: 1.03, carb: 0.5,
      synonyms: [almond drink, almond beverage] }
  - { name: soy milk, contains: [soy], aisle: Dairy & eggs, icon: 🥛, days: { fridge: 30, opened: 7 }, pack: 1 l, density: 1.03, carb: 1.5,
      synonyms: [soya milk, soya drink, soy drink, soy beverage] }
  - { name: rice milk, aisle: Dairy & eggs, icon: 🥛, days: { fridge: 30, opened: 7 }, pack: 1 l, density: 1.03, carb: 10,
      synonyms: [rice drink] }
  - { name: cashew milk, contains: [tree_nut], aisle: Dairy & eggs, icon: 🥛, days: { fridge: 30, opened: 7 }, pack: 1 l, density: 1.03, carb: 1 }
  - { name: hazelnut milk, contains: [tree_nut], aisle: Dairy & eggs, icon: 🥛, days: { fridge: 30, opened: 7 }, pack: 1 l, density: 1.03, carb: 3 }
  - { name: coconut milk drink, aisle: Dairy & eggs, icon: 🥛, days: { fridge: 30, opened: 7 }, pack: 1 l, density: 1.03, carb: 2.5,
      synonyms: [coconut drink, coconut beverage] }
  - { name: vegan cream, contains: [gluten, soy], aisle: Dairy & eggs, icon: 🥛, days: { fridge: 30, opened: 7 }, pack: 250 ml, density: 1.03, carb: 5,
      synonyms: [plant cream] }
  - { name: oat cream, parent: vegan cream, freeFrom: [soy], carb: 6 }
  - { name: soy cream, parent: vegan cream, freeFrom: [gluten], carb: 2, synonyms: [soya cream] }
  - { name: soy yogurt, contains: [soy], aisle: Dairy & eggs, icon: 🥛, days: { fridge: 21, opened: 5 }, pack: 500 g, density: 1.03, carb: 2,
      synonyms: [soya yogurt, vegan yogurt, dairy-free yogurt, plant-based yogurt, soya yoghurt, soy yoghurt] }
  - { name: coconut yogurt, aisle: Dairy & eggs, icon: 🥛, days: { fridge: 21, opened: 5 }, pack: 350 g, density: 1.03, carb: 6 }
  - { name: vegan cheese, contains: [tree_nut], aisle: Dairy & eggs, icon: 🧀, days: { fridge: 120, opened: 7 }, pack: 200 g, density: 0.45, carb: 20,
      synonyms: [dairy-free cheese, plant-based cheese, vegan cheddar] }
  - { name: vegan butter, contains: [soy], aisle: Dairy & eggs, icon: 🧈, days: { fridge: 90, opened: 30 }, pack: 250 g, density: 0.95,
      synonyms: [dairy-free spread, plant butter, vegan spread, vegan margarine] }
  - { name: natto, contains: [soy, wheat, mustard], pack: 135 g, carb: 7 }
  - { name: tofu skin, contains: [soy], aisle: 'Pasta, rice & grains', location: cupboard, days: { fridge: 180, cupboard: 180 },
      pack: 200 g, carb: 12, synonyms: [yuba, bean curd sticks, bean curd sheets, bean curd skin, fucuk, dried bean curd] }
  - { name: almond yogurt, contains: [tree_nut], aisle: Dairy & eggs, icon: 🥛, days: { fridge: 21, opened: 5 }, pack: 450 g, density: 1.03,
      carb: 5, synonyms: [almond milk yogurt, cashew yogurt, cashew milk yogurt] }
  - { name: oat yogurt, contains: [gluten], aisle: Dairy & eggs, icon: 🥛, days: { fridge: 21, opened: 5 }, pack: 400 g, density: 1.03,
      carb: 10, synonyms: [oat milk yogurt, oatgurt] }
  - { name: pea milk, aisle: Dairy & eggs, icon: 🥛, days: { fridge: 30, opened: 7 }, pack: 1 l, density: 1.03, carb: 2 }
  - { name: hemp milk, aisle: Dairy & eggs, icon: 🥛, days: { fridge: 30, opened: 7 }, pack: 1 l, density: 1.03, carb: 1 }
  - { name: macadamia milk, parent: almond milk, distinct: true }
  - { name: oat creamer, contains: [gluten], aisle: Dairy & eggs, icon: 🥛, days: { fridge: 30, opened: 10 }, pack: 950 ml, density: 1.03,
      carb: 20, synonyms: [oat milk creamer] }
  - { name: almond creamer, contains: [tree_nut], aisle: Dairy & eggs, icon: 🥛, days: { fridge: 30, opened: 10 }, pack: 950 ml,
      density: 1.03, carb: 20, synonyms: [almond milk creamer] }
  - { name: vegan cream cheese, parent: vegan cheese, distinct: true, contains: [soy] }
  - { name: vegan eggs, contains: [soy], days: { fridge: 30, opened: 4 }, pack: 340 g, carb: 2, synonyms: [plant-based eggs] }
  - { name: vegan bacon, contains: [soy, wheat], pack: 120 g, carb: 8, synonyms: [veggie bacon, vegetarian bacon] }
  - { name: vegan meatballs, contains: [soy, wheat], carb: 9, synonyms: [veggie meatballs, vegetarian meatballs, plant-based meatballs] }
  - { name: vegan deli slices, contains: [soy, wheat], pack: 150 g, carb: 8, synonyms: [vegan ham, veggie ham] }
  - { name: soy chorizo, parent: vegetarian sausages, distinct: true, synonyms: [soyrizo] }
  - { name: soya chunks, contains: [soy], location: cupboard, days: { fridge: 365, freezer: 365, cupboard: 365, opened: 180 }, pack: 200 g,
      carb: 20, synonyms: [soy curls] }
  - { name: egg tofu, contains: [soy, egg], pack: 150 g, carb: 2 }
  - { name: nut roast, contains: [tree_nut, peanut, wheat, celery, soy, milk, egg], carb: 20 }
