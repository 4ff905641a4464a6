category: Meat
defaults:
  aisle: Meat & fish
  icon: 🥩
  location: fridge
  days: { fridge: 2, freezer: 120, cupboard: 1, thawed: 1 }
  pack: 500 g
foods:
  - { name: beef, contains: [beef] }
  - { name: stewing beef, parent: beef,
      synonyms: [braising steak, stewing steak, beef chuck, stew meat, beef stew meat, casserole steak, gravy beef, braising beef,
      beef for stew, stew beef, simmering steak, skirt beef] }
  - { name: diced beef, parent: stewing beef }
  - { name: chuck roast, parent: stewing beef, synonyms: [beef chuck roast] }
  - { name: beef shin, parent: stewing beef, synonyms: [beef shank] }
  - { name: beef steak, parent: beef, distinct: true, pack: 400 g, piece: 225,
      synonyms: [steak, minute steak, frying steak, sizzle steak, round steak, beef strips, london broil, cube steak, carne asada,
      blade steak, sandwich steak, tenderised steak, oyster blade, chuck eye steak, petite sirloin, sirloin tip steak, tip steak,
      ranch steak, denver steak, beef medallions] }
  - { name: beef sirloin steak, parent: beef steak,
      synonyms: [sirloin steak, sirloin, new york strip, ny strip, porterhouse steak, striploin, top sirloin, beef sirloin,
        top sirloin steak] }
  - { name: strip steak, parent: beef sirloin steak }
  - { name: beef ribeye steak, parent: beef steak,
      synonyms: [ribeye steak, ribeye, scotch fillet, rib steak, delmonico steak, tomahawk steak, beef scotch fillet] }
  - { name: beef rump steak, parent: beef steak, synonyms: [rump steak, picanha] }
  - { name: beef fillet steak, parent: beef steak, piece: 180,
      synonyms: [fillet steak, beef fillet, beef tenderloin, filet mignon, eye fillet] }
  - { name: flank steak, parent: beef steak, piece: 500, synonyms: [bavette, hanger steak, beef flank] }
  - { name: skirt steak, parent: flank steak, synonyms: [arrachera, beef skirt, flap meat] }
  - { name: flat iron steak, parent: flank steak }
  - { name: t-bone steak, parent: beef steak, piece: 400 }
  - { name: beef joint, parent: beef, distinct: true, pack: 1.2 kg, synonyms: [beef roasting joint, topside, silverside, pot roast,
      tri tip], formerSynonyms: [rib of beef, prime rib] }
  - { name: beef roast, parent: beef joint,
      synonyms: [round roast, rump roast, blade roast, sirloin roast, eye of round roast, shoulder roast, rib roast, cross rib roast,
      tri tip roast, outside round roast, inside round roast] }
  - { name: beef brisket, parent: beef, pack: 1 kg, synonyms: [brisket] }
  - { name: beef short ribs, parent: beef, distinct: true, pack: 800 g, piece: 200, synonyms: [short ribs, la galbi, flanken ribs] }
  - { name: beef ribs, parent: beef short ribs }
  - { name: oxtail, parent: beef, distinct: true, pack: 800 g }
  - { name: beef bones, parent: beef, distinct: true, pack: 1 kg, synonyms: [marrow bones] }
  - { name: beef mince, contains: [beef], days: { freezer: 90 },
      synonyms: [ground beef, minced beef, mince, steak mince, ground chuck, hamburger meat, ground sirloin, ground round, beef steak mince,
      carne molida, boeuf hache, lean mince, star mince, daging kisar, ground angus, angus mince, minced steak, ground beef chuck] }
  - { name: beef burgers, contains: [beef, wheat, sulphites], icon: 🍔, days: { freezer: 90 }, pack: 4 pcs, piece: 113, carb: 4,
      synonyms: [burgers, hamburgers, beef patties, hamburger patties, quarter pounders, burger patties, steak burgers, grillsteaks,
      smash burgers, burger daging, ground chuck patties, ground beef patties, chuck patties, sirloin patties] }
  - { name: meatballs, contains: [beef, pork, wheat, egg, milk, sulphites], days: { freezer: 90 }, pack: 350 g, piece: 28, carb: 6,
      synonyms: [swedish meatballs, meat balls] }
  - { name: beef meatballs, parent: meatballs }
  - { name: pork meatballs, parent: meatballs }
  - { name: veal, contains: [beef], piece: 130, synonyms: [veal escalopes, veal cutlets, veal shin, veal scallopini, veal scaloppine] }
  - { name: pork, contains: [pork], synonyms: [diced pork, pork stew meat, pork strips] }
  - { name: pork shoulder, parent: pork, pack: 1 kg,
      synonyms: [pork butt, boston butt, pork shoulder steaks, pork collar, pork neck, pork picnic, picnic roast, pork shoulder roast,
      pork blade, pork butt roast, pork scotch fillet, pork cushion] }
  - { name: pork loin, parent: pork, piece: 140,
      synonyms: [pork escalopes, pork medallions, pork loin roast, pork sirloin, pork loin joint] }
  - { name: pork loin steaks, parent: pork loin }
  - { name: pork steaks, parent: pork loin }
  - { name: pork cutlets, parent: pork loin }
  - { name: pork chops, parent: pork, piece: 180, synonyms: [pork loin chops, center cut chops, pork rib chops] }
  - { name: pork tenderloin, parent: pork, pack: 450 g, piece: 450, synonyms: [pork fillet] }
  - { name: pork belly, parent: pork, distinct: true, piece: 100,
      synonyms: [pork belly slices, belly pork, samgyeopsal, liempo, pork rashers, side pork] }
  - { name: pork ribs, parent: pork, distinct: true, pack: 700 g, piece: 80,
      synonyms: [spare ribs, baby back ribs, ribs, back ribs, pork spareribs, side ribs, st louis ribs, country style ribs, riblets] }
  - { name: pork joint, parent: pork, distinct: true, pack: 1.5 kg, synonyms: [pork roasting joint, crackling joint, pork crackling joint] }
  - { name: pork leg, parent: pork joint }
  - { name: pork roast, parent: pork joint }
  - { name: pork knuckle, parent: pork, distinct: true, pack: 900 g, piece: 900, synonyms: [pork hock] }
  - { name: pig trotters, parent: pork knuckle, synonyms: [pork feet, pigs feet, pork trotters] }
  - { name: pork mince, contains: [pork], days: { freezer: 90 },
      synonyms: [ground pork, minced pork, porc hache, ground pork butt, ground pork shoulder] }
  - { name: beef and pork mince, contains: [beef, pork], days: { freezer: 90 }, synonyms: [pork and beef mince, meatloaf mix] }
  - { name: lamb, contains: [lamb], synonyms: [diced lamb, stewing lamb, lamb backstrap, lamb fillet] }
  - { name: lamb shoulder, parent: lamb, pack: 1 kg, synonyms: [shoulder of lamb] }
  - { name: lamb leg, parent: lamb, pack: 1 kg, piece: 150, synonyms: [leg of lamb, lamb joint] }
  - { name: lamb leg steaks, parent: lamb leg }
  - { name: lamb steaks, parent: lamb leg }
  - { name: lamb neck, parent: lamb, pack: 350 g, synonyms: [lamb neck fillet, lamb rump] }
  - { name: lamb chops, parent: lamb, distinct: true, pack: 400 g, piece: 90,
      synonyms: [lamb cutlets, lamb loin chops, forequarter chops, chump chops, lamb shoulder chops] }
  - { name: rack of lamb, parent: lamb chops, synonyms: [lamb rack] }
  - { name: lamb shanks, parent: lamb, distinct: true, pack: 2 pcs, piece: 400, synonyms: [lamb knuckles] }
  - { name: mutton, parent: lamb }
  - { name: lamb mince, contains: [lamb], days: { freezer: 90 }, synonyms: [ground lamb, minced lamb] }
  - { name: lamb burgers, contains: [lamb, wheat, sulphites], icon: 🍔, days: { freezer: 90 }, pack: 4 pcs, piece: 100, carb: 5,
      synonyms: [lamb kebabs] }
  - { name: lamb koftas, parent: lamb burgers }
  - { name: goat, contains: [meat], synonyms: [goat meat] }
  - { name: venison, contains: [meat], pack: 300 g, piece: 150, synonyms: [venison steak] }
  - { name: bison, contains: [meat], days: { freezer: 90 }, pack: 450 g, synonyms: [ground bison] }
  - { name: rabbit, contains: [meat], days: { freezer: 270 }, pack: 1 pcs, piece: 1200 }
  - { name: kangaroo, contains: [meat] }
  - { name: liver, contains: [beef, pork, lamb, poultry], days: { freezer: 90 }, pack: 400 g, carb: 3, synonyms: [offal] }
  - { name: chicken livers, parent: liver, distinct: true, freeFrom: [beef, pork, lamb] }
  - { name: lamb's liver, parent: liver, distinct: true, freeFrom: [beef, pork, poultry] }
  - { name: beef liver, parent: liver, distinct: true, freeFrom: [pork, lamb, poultry], synonyms: [calves liver, ox liver] }
  - { name: lamb's kidneys, contains: [lamb, beef], days: { freezer: 90 }, pack: 300 g, piece: 60, synonyms: [ox kidney] }
  - { name: tripe, contains: [beef], days: { freezer: 90 } }
  - { name: sausages, contains: [pork, wheat, sulphites], icon: 🌭, days: { freezer: 60 }, pack: 8 pcs, piece: 57, carb: 7,
      synonyms: [pork sausages, bangers, cumberland sausages, lincolnshire sausages, breakfast sausages, sausage links, snags,
      breakfast links, pork links, pork and apple sausages, sausage pack, salchichas, saucisses, sosej, braai wors],
      formerSynonyms: [sausage patties] }
  - { name: chipolatas, parent: sausages, pack: 12 pcs, piece: 30 }
  - { name: cocktail sausages, parent: chipolatas }
  - { name: italian sausages, parent: sausages, pack: 5 pcs, piece: 90, carb: 3, synonyms: [toulouse sausages] }
  - { name: sausage meat, parent: sausages, pack: 400 g, piece: 0, synonyms: [ground sausage] }
  - { name: bratwurst, parent: sausages, distinct: true, contains: [milk, mustard, celery], pack: 5 pcs, piece: 90, carb: 2,
      synonyms: [brats, bockwurst, weisswurst] }
  - { name: beef sausages, contains: [beef, wheat, sulphites], icon: 🌭, days: { freezer: 60 }, pack: 8 pcs, piece: 65, carb: 6 }
  - { name: boerewors, parent: beef sausages }
  - { name: merguez, contains: [lamb, beef], icon: 🌭, days: { freezer: 60 }, pack: 6 pcs, piece: 55, carb: 2,
      synonyms: [merguez sausages] }
  - { name: lamb sausages, parent: merguez }
  - { name: pigs in blankets, contains: [pork, wheat, sulphites], icon: 🌭, days: { freezer: 60 }, pack: 12 pcs, piece: 22, carb: 6 }
  - { name: haggis, contains: [lamb, beef, gluten], days: { fridge: 14 }, pack: 450 g, carb: 18 }
  - { name: black pudding, contains: [pork, wheat, gluten], days: { fridge: 14 }, pack: 230 g, piece: 55, carb: 18,
      synonyms: [blood sausage, morcilla] }
  - { name: white pudding, parent: black pudding }
  - { name: kebabs, contains: [lamb, beef, poultry, pork, wheat, milk], icon: 🍢, days: { freezer: 90 }, pack: 400 g, piece: 80, carb: 5,
      synonyms: [kabobs, souvlaki, shawarma, koftas], formerSynonyms: [doner kebab, gyro] }
  - { name: rissoles, contains: [beef, pork, wheat, sulphites], days: { freezer: 90 }, pack: 400 g, piece: 100, carb: 8,
      synonyms: [faggots] }
  - { name: chuck steak, parent: stewing beef }
  - { name: pork bones, parent: pork, distinct: true, synonyms: [pork neck bones, pork soup bones, neck bones] }
  - { name: beef tongue, parent: beef, distinct: true, synonyms: [ox tongue, lengua] }
  - { name: beef cheeks, parent: stewing beef, synonyms: [ox cheeks] }
  - { name: beef tendon, parent: beef, distinct: true }
  - { name: beef heart, contains: [beef], synonyms: [ox heart] }
  - { name: shaved beef, parent: beef steak, distinct: true, synonyms: [shaved steak, hot pot beef, shabu beef, beef shabu shabu] }
  - { name: marinated beef, contains: [beef, soy, wheat, sesame, alcohol], carb: 8, synonyms: [beef bulgogi, bulgogi] }
  - { name: pork jowl, parent: pork, distinct: true, synonyms: [pork cheeks] }
  - { name: pork skin, contains: [pork], synonyms: [cueritos] }
  - { name: pork intestines, contains: [pork], synonyms: [chitterlings, pork stomach, pork maw] }
  - { name: pork liver, parent: liver, freeFrom: [beef, lamb, poultry] }
  - { name: pork burgers, contains: [pork, wheat, sulphites], icon: 🍔, piece: 113, carb: 4, synonyms: [pork patties] }
  - { name: pork schnitzel, contains: [pork, wheat, egg, milk], piece: 120, carb: 14, synonyms: [crumbed pork] }
  - { name: beef schnitzel, contains: [beef, wheat, egg, milk, soy], piece: 120, carb: 14, synonyms: [country fried steak, crumbed beef] }
  - { name: lamb ribs, parent: lamb, distinct: true, synonyms: [lamb breast, lamb flaps] }
  - { name: lorne sausage, parent: beef sausages, contains: [pork], synonyms: [square sausage] }
  - { name: frog legs, contains: [meat] }
  - { name: corned silverside, contains: [beef], days: { fridge: 7 }, pack: 1 kg, synonyms: [corned beef brisket] }
  - { name: prime rib roast, parent: beef joint, synonyms: [prime rib, rib of beef, standing rib roast] }
  - { name: sausage patties, parent: sausages, distinct: true }
  - { name: gyro meat, parent: kebabs, contains: [soy], synonyms: [gyro, doner kebab] }
