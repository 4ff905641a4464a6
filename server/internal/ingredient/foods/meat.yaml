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
      synonyms: [braising steak, stewing steak, beef chuck, stew meat, beef stew meat, casserole steak, gravy beef, braising beef] }
  - { name: diced beef, parent: stewing beef }
  - { name: chuck roast, parent: stewing beef, synonyms: [beef chuck roast] }
  - { name: beef shin, parent: stewing beef, synonyms: [beef shank] }
  - { name: beef steak, parent: beef, distinct: true, pack: 400 g, piece: 225,
      synonyms: [steak, minute steak, frying steak, sizzle steak, round steak, beef strips, london broil, cube steak, carne asada, blade steak, sandwich steak, tenderised steak] }
  - { name: beef sirloin steak, parent: beef steak,
      synonyms: [sirloin steak, sirloin, new york strip, ny strip, porterhouse steak, striploin, top sirloin, beef sirloin,
        top sirloin steak] }
  - { name: strip steak, parent: beef sirloin steak }
  - { name: beef ribeye steak, parent: beef steak, synonyms: [ribeye steak, ribeye, scotch fillet] }
  - { name: beef rump steak, parent: beef steak, synonyms: [rump steak, picanha] }
  - { name: beef fillet steak, parent: beef steak, piece: 180,
      synonyms: [fillet steak, beef fillet, beef tenderloin, filet mignon, eye fillet] }
  - { name: flank steak, parent: beef steak, piece: 500, synonyms: [bavette, hanger steak, beef flank] }
  - { name: skirt steak, parent: flank steak }
  - { name: flat iron steak, parent: flank steak }
  - { name: t-bone steak, parent: beef steak, piece: 400 }
  - { name: beef joint, parent: beef, distinct: true, pack: 1.2 kg,
      synonyms: [beef roasting joint, topside, silverside, pot roast, rib of beef, prime rib, tri tip] }
  - { name: beef roast, parent: beef joint, synonyms: [round roast, rump roast, blade roast, sirloin roast] }
  - { name: beef brisket, parent: beef, pack: 1 kg, synonyms: [brisket] }
  - { name: beef short ribs, parent: beef, distinct: true, pack: 800 g, piece: 200, synonyms: [short ribs] }
  - { name: beef ribs, parent: beef short ribs }
  - { name: oxtail, parent: beef, distinct: true, pack: 800 g }
  - { name: beef bones, parent: beef, distinct: true, pack: 1 kg, synonyms: [marrow bones] }
  - { name: beef mince, contains: [beef], days: { freezer: 90 },
      synonyms: [ground beef, minced beef, mince, steak mince, ground chuck, hamburger meat, ground sirloin, ground round,
        beef steak mince] }
  - { name: beef burgers, contains: [beef, wheat, sulphites], icon: 🍔, days: { freezer: 90 }, pack: 4 pcs, piece: 113, carb: 4,
      synonyms: [burgers, hamburgers, beef patties, hamburger patties, quarter pounders, burger patties, steak burgers] }
  - { name: meatballs, contains: [beef, pork, wheat, egg, milk, sulphites], days: { freezer: 90 }, pack: 350 g, piece: 28, carb: 6,
      synonyms: [swedish meatballs, meat balls] }
  - { name: beef meatballs, parent: meatballs }
  - { name: pork meatballs, parent: meatballs }
  - { name: veal, contains: [beef], piece: 130, synonyms: [veal escalopes, veal cutlets, veal shin] }
  - { name: pork, contains: [pork], synonyms: [diced pork] }
  - { name: pork shoulder, parent: pork, pack: 1 kg, synonyms: [pork butt, boston butt, pork shoulder steaks, pork collar, pork neck] }
  - { name: pork loin, parent: pork, piece: 140, synonyms: [pork escalopes, pork medallions] }
  - { name: pork loin steaks, parent: pork loin }
  - { name: pork steaks, parent: pork loin }
  - { name: pork cutlets, parent: pork loin }
  - { name: pork chops, parent: pork, piece: 180, synonyms: [pork loin chops] }
  - { name: pork tenderloin, parent: pork, pack: 450 g, piece: 450, synonyms: [pork fillet] }
  - { name: pork belly, parent: pork, distinct: true, piece: 100, synonyms: [pork belly slices, belly pork] }
  - { name: pork ribs, parent: pork, distinct: true, pack: 700 g, piece: 80,
      synonyms: [spare ribs, baby back ribs, ribs, back ribs, pork spareribs, side ribs, st louis ribs, country style ribs, riblets] }
  - { name: pork joint, parent: pork, distinct: true, pack: 1.5 kg, synonyms: [pork roasting joint] }
  - { name: pork leg, parent: pork joint }
  - { name: pork roast, parent: pork joint }
  - { name: pork knuckle, parent: pork, distinct: true, pack: 900 g, piece: 900, synonyms: [pork hock] }
  - { name: pig trotters, parent: pork knuckle }
  - { name: pork mince, contains: [pork], days: { freezer: 90 }, synonyms: [ground pork, minced pork] }
  - { name: beef and pork mince, contains: [beef, pork], days: { freezer: 90 }, synonyms: [pork and beef mince, meatloaf mix] }
  - { name: lamb, contains: [lamb], synonyms: [diced lamb, stewing lamb] }
  - { name: lamb shoulder, parent: lamb, pack: 1 kg, synonyms: [shoulder of lamb] }
  - { name: lamb leg, parent: lamb, pack: 1 kg, piece: 150, synonyms: [leg of lamb, lamb joint] }
  - { name: lamb leg steaks, parent: lamb leg }
  - { name: lamb steaks, parent: lamb leg }
  - { name: lamb neck, parent: lamb, pack: 350 g, synonyms: [lamb neck fillet, lamb rump] }
  - { name: lamb chops, parent: lamb, distinct: true, pack: 400 g, piece: 90, synonyms: [lamb cutlets, lamb loin chops] }
  - { name: rack of lamb, parent: lamb chops }
  - { name: lamb shanks, parent: lamb, distinct: true, pack: 2 pcs, piece: 400 }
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
      synonyms: [pork sausages, bangers, cumberland sausages, lincolnshire sausages, breakfast sausages, sausage links, sausage patties,
        snags] }
  - { name: chipolatas, parent: sausages, pack: 12 pcs, piece: 30 }
  - { name: cocktail sausages, parent: chipolatas }
  - { name: italian sausages, parent: sausages, pack: 5 pcs, piece: 90, carb: 3, synonyms: [toulouse sausages] }
  - { name: sausage meat, parent: sausages, pack: 400 g, piece: 0, synonyms: [ground sausage] }
  - { name: bratwurst, parent: sausages, distinct: true, contains: [milk, mustard, celery], pack: 5 pcs, piece: 90, carb: 2,
      synonyms: [brats] }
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
      synonyms: [kabobs, souvlaki, doner kebab, gyro, shawarma, koftas] }
  - { name: rissoles, contains: [beef, pork, wheat, sulphites], days: { freezer: 90 }, pack: 400 g, piece: 100, carb: 8,
      synonyms: [faggots] }
  - { name: chuck steak, parent: stewing beef }
  - { name: pork bones, parent: pork, distinct: true, synonyms: [pork neck bones, pork soup bones] }
