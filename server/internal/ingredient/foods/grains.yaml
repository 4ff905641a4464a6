category: Grains and pulses
defaults:
  aisle: 'Pasta, rice & grains'
  icon: 🌾
  location: cupboard
  days: { fridge: 180, freezer: 365, cupboard: 180 }
  pack: 500 g
  density: 0.8
foods:
  - { name: rice, icon: 🍚, pack: 1 kg, density: 0.85, carb: 78,
      synonyms: [white rice, sona masoori, ponni rice, matta rice, broken rice, koshihikari] }
  - { name: long grain rice, parent: rice, synonyms: [long grain white rice, easy cook rice, parboiled rice] }
  - { name: basmati rice, parent: rice, synonyms: [basmati] }
  - { name: jasmine rice, parent: rice, synonyms: [thai rice, fragrant rice, hom mali] }
  - { name: brown rice, parent: rice, carb: 73, synonyms: [wholegrain rice, brown basmati rice] }
  - { name: short grain rice, parent: rice, distinct: true, pack: 500 g, synonyms: [medium grain rice, calrose rice] }
  - { name: sushi rice, parent: short grain rice, synonyms: [japanese rice] }
  - { name: pudding rice, parent: short grain rice }
  - { name: risotto rice, parent: rice, distinct: true, pack: 500 g, synonyms: [arborio rice, carnaroli rice, arborio] }
  - { name: paella rice, parent: rice, distinct: true, pack: 500 g, synonyms: [bomba rice] }
  - { name: sticky rice, parent: rice, distinct: true, synonyms: [glutinous rice, sweet rice] }
  - { name: wild rice, parent: rice, distinct: true, pack: 250 g, carb: 69 }
  - { name: black rice, parent: wild rice }
  - { name: red rice, parent: wild rice }
  - { name: microwave rice, icon: 🍚, days: { opened: 2 }, pack: 250 g, density: 0.7, carb: 30,
      synonyms: [cooked rice, ready rice, steamed rice, rice pouch] }
  - { name: pilau rice, parent: microwave rice }
  - { name: couscous, contains: [wheat], density: 0.73, carb: 72 }
  - { name: giant couscous, parent: couscous, distinct: true, pack: 300 g, synonyms: [pearl couscous, israeli couscous] }
  - { name: bulgur wheat, contains: [wheat], carb: 63, synonyms: [bulgur, bulghar wheat, cracked wheat, burghul] }
  - { name: freekeh, contains: [wheat], pack: 250 g, carb: 58 }
  - { name: farro, contains: [wheat], carb: 60, synonyms: [wheat berries] }
  - { name: spelt, parent: farro }
  - { name: pearl barley, contains: [gluten], carb: 62, synonyms: [barley] }
  - { name: quinoa, pack: 300 g, density: 0.75, carb: 57 }
  - { name: buckwheat, carb: 62, synonyms: [buckwheat groats, kasha] }
  - { name: millet, carb: 64 }
  - { name: fonio, carb: 75 }
  - { name: amaranth, carb: 58 }
  - { name: sorghum, carb: 66 }
  - { name: teff, parent: sorghum }
  - { name: polenta, icon: 🌽, density: 0.65, carb: 74 }
  - { name: grits, parent: polenta, synonyms: [corn grits, hominy grits] }
  - { name: semolina, contains: [wheat], density: 0.7, carb: 69, synonyms: [farina, rava, sooji, semolina flour] }
  - { name: garri, density: 0.6, carb: 82, synonyms: [gari, cassava meal] }
  - { name: poha, density: 0.35, carb: 76, synonyms: [flattened rice] }
  - { name: tapioca, density: 0.65, carb: 88, synonyms: [tapioca pearls, sabudana, boba pearls] }
  - { name: sago, parent: tapioca }
  - { name: oats, contains: [gluten], aisle: Breakfast, icon: 🥣, pack: 1 kg, density: 0.38, carb: 58,
      synonyms: [porridge oats, rolled oats, oatmeal, porridge, jumbo oats, quick oats, steel cut oats, old fashioned oats, instant oats,
      oat meal, oat sachets, instant porridge, oat flakes, porage oats, oat groats] }
  - { name: gluten-free oats, parent: oats, freeFrom: [gluten], pack: 450 g }
  - { name: oat bran, contains: [gluten], aisle: Breakfast, density: 0.45, carb: 50 }
  - { name: wheat bran, contains: [wheat], aisle: Breakfast, density: 0.3, carb: 25, synonyms: [bran] }
  - { name: wheat germ, parent: wheat bran }
  - { name: lentils, icon: 🫘, carb: 50, synonyms: [dried lentils, dal, dhal] }
  - { name: red lentils, parent: lentils, distinct: true, synonyms: [split red lentils, masoor dal] }
  - { name: green lentils, parent: lentils }
  - { name: brown lentils, parent: lentils }
  - { name: puy lentils, parent: lentils, synonyms: [french lentils, beluga lentils, black lentils] }
  - { name: urad dal, parent: lentils, distinct: true, carb: 41, synonyms: [black gram, urid dal] }
  - { name: toor dal, parent: lentils, distinct: true, carb: 48, synonyms: [tuvar dal, arhar dal, tur dal] }
  - { name: moong dal, parent: lentils, distinct: true, carb: 47, synonyms: [mung dal] }
  - { name: split peas, icon: 🫘, carb: 40, synonyms: [yellow split peas, green split peas, dried peas] }
  - { name: chana dal, parent: split peas, carb: 47, synonyms: [bengal gram, split chickpeas] }
  - { name: mung beans, icon: 🫘, carb: 46, synonyms: [green gram] }
  - { name: dried chickpeas, icon: 🫘, carb: 50 }
  - { name: dried beans, contains: [gluten], icon: 🫘, carb: 45, synonyms: [dry beans] }
  - { name: soup mix, parent: dried beans }
  - { name: dried black-eyed peas, icon: 🫘, carb: 49, synonyms: [dried black-eyed beans] }
  - { name: dried broad beans, icon: 🫘, carb: 33, synonyms: [dried fava beans, split fava beans] }
  - { name: idli rice, parent: rice, distinct: true }
  - { name: cream of wheat, contains: [wheat], aisle: Breakfast, carb: 70, synonyms: [hot cereal, wheat porridge] }
  - { name: horse gram, carb: 52 }
  - { name: moth beans, carb: 55, synonyms: [matki] }
  - { name: dried soybeans, contains: [soy], carb: 20 }
  - { name: lotus seeds, pack: 200 g, carb: 60, synonyms: [makhana, fox nuts] }
  - { name: samp, carb: 75, synonyms: [dried hominy, maiz pozolero] }
