category: Fish and seafood
defaults:
  aisle: Meat & fish
  icon: 🐟
  location: fridge
  days: { fridge: 2, freezer: 180, cupboard: 1, thawed: 1 }
  pack: 280 g
foods:
  - { name: fish, contains: [fish], piece: 140, synonyms: [fish fillets] }
  - { name: white fish, parent: fish, synonyms: [white fish fillets] }
  - { name: cod, parent: white fish, synonyms: [cod fillets, cod loin] }
  - { name: haddock, parent: white fish, synonyms: [haddock fillets] }
  - { name: pollock, parent: white fish, synonyms: [pollack, saithe] }
  - { name: coley, parent: pollock }
  - { name: hake, parent: white fish }
  - { name: hoki, parent: hake }
  - { name: tilapia, parent: white fish, piece: 120 }
  - { name: basa, parent: white fish, piece: 120, synonyms: [pangasius, river cobbler] }
  - { name: swai, parent: basa }
  - { name: sea bass, parent: white fish, pack: 180 g, piece: 90, synonyms: [branzino] }
  - { name: barramundi, parent: sea bass }
  - { name: sea bream, parent: white fish, pack: 180 g, piece: 90, synonyms: [bream, dorade] }
  - { name: snapper, parent: white fish, synonyms: [red snapper] }
  - { name: grouper, parent: snapper }
  - { name: halibut, parent: white fish, piece: 170 }
  - { name: turbot, parent: halibut }
  - { name: sole, parent: white fish, piece: 120, synonyms: [lemon sole, dover sole, petrale sole] }
  - { name: plaice, parent: sole }
  - { name: flounder, parent: sole }
  - { name: catfish, parent: white fish, days: { freezer: 90 }, synonyms: [catfish nuggets] }
  - { name: monkfish, parent: white fish }
  - { name: perch, parent: white fish, synonyms: [nile perch], formerSynonyms: [walleye, zander] }
  - { name: pike, parent: white fish }
  - { name: croaker, parent: white fish }
  - { name: pomfret, parent: white fish }
  - { name: gurnard, parent: white fish, formerSynonyms: [tarakihi, john dory] }
  - { name: whiting, parent: white fish, piece: 100 }
  - { name: flathead, parent: whiting }
  - { name: salmon, parent: fish, distinct: true, days: { freezer: 90 }, pack: 240 g, piece: 120,
      synonyms: [salmon fillets, atlantic salmon, sockeye salmon, salmon portions, salmon steaks, coho salmon, king salmon, keta salmon] }
  - { name: trout, parent: fish, distinct: true, days: { freezer: 90 }, pack: 240 g, piece: 120, synonyms: [rainbow trout, sea trout] }
  - { name: steelhead, parent: trout }
  - { name: arctic char, parent: trout }
  - { name: mackerel, parent: fish, distinct: true, days: { freezer: 90 }, piece: 100 }
  - { name: tuna steak, parent: fish, distinct: true, days: { freezer: 90 }, pack: 240 g, piece: 120,
      synonyms: [fresh tuna, ahi tuna, yellowfin tuna] }
  - { name: swordfish, parent: fish, distinct: true, days: { freezer: 90 }, piece: 170 }
  - { name: mahi mahi, parent: swordfish }
  - { name: herring, parent: fish, distinct: true, days: { freezer: 90 }, piece: 120 }
  - { name: fresh sardines, parent: fish, distinct: true, days: { freezer: 90 }, piece: 60 }
  - { name: sprats, parent: fresh sardines }
  - { name: whitebait, parent: fresh sardines }
  - { name: eel, parent: fish, distinct: true, days: { freezer: 90 } }
  - { name: carp, parent: fish, distinct: true, piece: 200 }
  - { name: mullet, parent: fish, distinct: true, piece: 150, synonyms: [red mullet] }
  - { name: milkfish, parent: fish, distinct: true, piece: 400, synonyms: [bangus] }
  - { name: smelt, parent: fish, distinct: true, piece: 20, synonyms: [capelin] }
  - { name: kingfish, parent: fish, distinct: true, piece: 170, synonyms: [yellowtail, hamachi] }
  - { name: fish pie mix, contains: [fish], pack: 340 g }
  - { name: smoked salmon, contains: [fish], days: { fridge: 14, opened: 3 }, pack: 100 g, piece: 25,
      synonyms: [lox, gravlax, nova salmon, salmon trimmings, hot smoked salmon] }
  - { name: smoked trout, contains: [fish], days: { fridge: 14, opened: 3 }, pack: 125 g, piece: 60 }
  - { name: smoked mackerel, contains: [fish], days: { fridge: 14, opened: 3 }, pack: 250 g, piece: 80 }
  - { name: smoked haddock, contains: [fish], days: { fridge: 3 }, piece: 140, synonyms: [smoked fish] }
  - { name: smoked cod, parent: smoked haddock }
  - { name: kippers, contains: [fish], days: { fridge: 7 }, pack: 200 g, piece: 100, synonyms: [smoked herring] }
  - { name: salt cod, contains: [fish], days: { fridge: 90, cupboard: 30 }, pack: 250 g, synonyms: [saltfish, bacalao, stockfish] }
  - { name: pickled herring, contains: [fish, mustard], days: { fridge: 120, opened: 7 }, pack: 260 g, piece: 40, carb: 12,
      synonyms: [rollmops] }
  - { name: fish roe, contains: [fish], days: { fridge: 14, opened: 2 }, pack: 50 g, density: 1, carb: 2,
      synonyms: [roe, tobiko, masago, ikura, cod roe, mentaiko] }
  - { name: caviar, parent: fish roe }
  - { name: prawns, contains: [shellfish], icon: 🦐, pack: 200 g, piece: 15,
      synonyms: [shrimp, king prawns, tiger prawns, jumbo shrimp, raw prawns, banana prawns, white shrimp, black tiger shrimp,
      prawn cutlets, argentine shrimp] }
  - { name: cooked prawns, parent: prawns, days: { fridge: 3 }, piece: 5, synonyms: [cooked shrimp, cold water prawns] }
  - { name: crayfish, contains: [shellfish], icon: 🦞, pack: 150 g, synonyms: [crawfish] }
  - { name: langoustines, parent: crayfish }
  - { name: lobster, contains: [shellfish], icon: 🦞, pack: 1 pcs, piece: 500 }
  - { name: lobster tails, parent: lobster }
  - { name: crab, contains: [shellfish], icon: 🦀, days: { freezer: 90 }, pack: 100 g,
      synonyms: [crab meat, crab legs, dressed crab, lump crab meat, snow crab, king crab, dungeness crab, blue crab, crab claws,
      mud crab] }
  - { name: crab sticks, contains: [fish, shellfish, egg, wheat, soy], icon: 🦀, days: { fridge: 14, opened: 3 }, pack: 250 g, piece: 16, carb: 14,
      synonyms: [seafood sticks, surimi, imitation crab] }
  - { name: mussels, contains: [shellfish], icon: 🦪, days: { freezer: 90 }, pack: 1 kg, piece: 20, carb: 3 }
  - { name: clams, contains: [shellfish], icon: 🦪, days: { freezer: 90 }, pack: 500 g, piece: 15, carb: 3,
      synonyms: [littlenecks, manila clams, pipis] }
  - { name: cockles, parent: clams }
  - { name: oysters, contains: [shellfish], icon: 🦪, days: { fridge: 5, freezer: 90 }, pack: 6 pcs, piece: 80, carb: 4 }
  - { name: scallops, contains: [shellfish], icon: 🦪, pack: 200 g, piece: 25, carb: 3, synonyms: [sea scallops, bay scallops] }
  - { name: squid, contains: [shellfish], icon: 🦑, pack: 300 g, piece: 100, carb: 3, synonyms: [squid rings] }
  - { name: calamari, parent: squid }
  - { name: cuttlefish, parent: squid }
  - { name: octopus, contains: [shellfish], icon: 🐙, pack: 500 g, carb: 2 }
  - { name: shellfish, contains: [shellfish], icon: 🦐, pack: 500 g, carb: 2 }
  - { name: seafood mix, contains: [shellfish, fish], icon: 🦐, pack: 350 g, carb: 2, synonyms: [mixed seafood, seafood, marinara mix] }
  - { name: dried shrimp, contains: [shellfish], aisle: Herbs & spices, icon: 🦐, location: cupboard, days: { fridge: 180, freezer: 365, cupboard: 180 }, pack: 100 g, density: 0.45,
      synonyms: [dried prawns, ground crayfish, dried crayfish] }
  - { name: dried anchovies, contains: [fish], aisle: Herbs & spices, location: cupboard, days: { fridge: 180, freezer: 365, cupboard: 180 }, pack: 100 g, piece: 2, density: 0.3 }
  - { name: bonito flakes, contains: [fish], aisle: Herbs & spices, location: cupboard, days: { fridge: 180, freezer: 365, cupboard: 180 }, pack: 40 g, density: 0.08,
      synonyms: [katsuobushi] }
  - { name: tuna, contains: [fish], aisle: Tins & jars, location: cupboard, days: { fridge: 1095, freezer: 60, cupboard: 1095, opened: 3 },
      pack: 145 g, piece: 110, synonyms: [canned tuna, tuna chunks, tuna flakes, albacore tuna, chunk light tuna, albacore,
      solid white tuna, light tuna, flaked tuna, tuna pouch, atun, tuna steaks in brine, tuna in brine, tuna in oil] }
  - { name: sardines, contains: [fish], aisle: Tins & jars, location: cupboard, days: { fridge: 730, freezer: 60, cupboard: 730, opened: 3 }, pack: 120 g, piece: 25,
      synonyms: [canned sardines] }
  - { name: pilchards, parent: sardines }
  - { name: anchovies, contains: [fish], aisle: Tins & jars, location: cupboard, days: { fridge: 365, freezer: 60, cupboard: 365, opened: 3 }, pack: 50 g, piece: 4, density: 1,
      synonyms: [anchovy fillets, anchovy paste] }
  - { name: canned salmon, contains: [fish], aisle: Tins & jars, location: cupboard, days: { fridge: 730, freezer: 60, cupboard: 730, opened: 3 }, pack: 213 g,
      synonyms: [pink salmon, red salmon] }
  - { name: canned mackerel, contains: [fish], aisle: Tins & jars, location: cupboard, days: { fridge: 730, freezer: 60, cupboard: 730, opened: 3 }, pack: 125 g }
  - { name: pompano, parent: fish, distinct: true, synonyms: [golden pompano] }
  - { name: rockfish, parent: white fish, synonyms: [rock cod, ocean perch] }
  - { name: ling, parent: white fish, synonyms: [lingcod] }
  - { name: sablefish, parent: fish, distinct: true, synonyms: [black cod] }
  - { name: orange roughy, parent: white fish }
  - { name: warehou, parent: white fish, synonyms: [moki] }
  - { name: skate, parent: fish, distinct: true, synonyms: [skate wings, stingray] }
  - { name: shark, parent: fish, distinct: true, synonyms: [dogfish, rock salmon] }
  - { name: marlin, parent: swordfish }
  - { name: trevally, parent: fish, distinct: true }
  - { name: scad, parent: mackerel, synonyms: [galunggong] }
  - { name: saury, parent: mackerel, synonyms: [sanma] }
  - { name: beltfish, parent: fish, distinct: true, synonyms: [hairtail, ribbonfish] }
  - { name: threadfin, parent: white fish, synonyms: [ikan kurau] }
  - { name: snakehead, parent: white fish, synonyms: [ikan haruan] }
  - { name: rohu, parent: carp, synonyms: [katla] }
  - { name: hilsa, parent: fish, distinct: true }
  - { name: snoek, parent: fish, distinct: true }
  - { name: fish heads, contains: [fish], synonyms: [salmon heads, fish bones, fish frames] }
  - { name: whelks, contains: [shellfish], icon: 🐚, carb: 7, synonyms: [conch, winkles] }
  - { name: abalone, contains: [shellfish], icon: 🐚, carb: 6, synonyms: [paua] }
  - { name: sea urchin, contains: [shellfish], pack: 100 g, carb: 3 }
  - { name: sea cucumber, contains: [shellfish] }
  - { name: jellyfish, contains: [shellfish], days: { fridge: 90, opened: 3 }, pack: 150 g }
  - { name: dried squid, contains: [shellfish], icon: 🦑, location: cupboard, days: { fridge: 180, freezer: 365, cupboard: 120,
      opened: 30 }, pack: 100 g, carb: 15, synonyms: [shredded squid, dried cuttlefish] }
  - { name: dried scallops, contains: [shellfish], location: cupboard, days: { fridge: 365, freezer: 365, cupboard: 180, opened: 90 },
      pack: 100 g, carb: 5 }
  - { name: dried fish, contains: [fish], location: cupboard, days: { fridge: 180, freezer: 365, cupboard: 120, opened: 30 }, pack: 150 g,
      synonyms: [ikan masin, salted fish] }
  - { name: smoked oysters, contains: [shellfish], aisle: Tins & jars, icon: 🦪, location: cupboard, days: { fridge: 1095, freezer: 60,
      cupboard: 1095, opened: 3 }, pack: 85 g, carb: 8, synonyms: [smoked mussels] }
  - { name: tarakihi, parent: white fish, synonyms: [terakihi] }
  - { name: john dory, parent: white fish }
  - { name: walleye, parent: white fish, synonyms: [pickerel, zander] }
