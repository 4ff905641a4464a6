category: Stock and gravy
defaults:
  aisle: Sauces & oils
  icon: 🍲
  location: cupboard
  days: { fridge: 365, freezer: 60, cupboard: 365, opened: 4 }
  pack: 1 l
  density: 1
  carb: 0.7
foods:
  - { name: stock, contains: [celery, poultry, beef], piece: 500,
      synonyms: [broth, bouillon, stock cubes, stock pots, bouillon cubes, stock powder, soup cubes, consomme, stock concentrate,
      stock melts, liquid stock, bouillon powder] }
  - { name: chicken stock, parent: stock, freeFrom: [beef],
      synonyms: [chicken broth, chicken bouillon, chicken stock cubes, chicken soup cubes, chicken cubes, chicken stock pots,
      chicken powder, chicken base, caldo de pollo, chicken bone broth] }
  - { name: bone broth, parent: chicken stock }
  - { name: beef stock, parent: stock, freeFrom: [poultry],
      synonyms: [beef broth, beef bouillon, beef stock cubes, beef cubes, beef stock pots] }
  - { name: vegetable stock, parent: stock, freeFrom: [poultry, beef, meat],
      synonyms: [vegetable broth, vegetable bouillon, vegetable stock cubes, veg stock, vegetable cubes, vegetable stock pots] }
  - { name: lamb stock, parent: stock, contains: [lamb], freeFrom: [poultry, beef] }
  - { name: ham stock, parent: stock, contains: [pork], freeFrom: [poultry, beef], synonyms: [pork stock] }
  - { name: fish stock, parent: stock, distinct: true, contains: [fish, shellfish], freeFrom: [poultry, beef, meat],
      synonyms: [seafood stock, fish broth] }
  - { name: dashi, contains: [fish], synonyms: [dashi stock] }
  - { name: clam juice, contains: [shellfish], pack: 240 ml }
  - { name: gravy, contains: [wheat, soy, celery, beef], days: { opened: 0 }, pack: 190 g, density: 0.55, carb: 60,
      synonyms: [gravy granules, gravy mix, gravy powder, onion gravy, beef gravy, chicken gravy, turkey gravy, brown gravy, au jus,
      poutine sauce, chicken gravy granules, beef gravy granules] }
  - { name: stuffing, contains: [wheat, celery], days: { cupboard: 270, opened: 0 }, pack: 170 g, density: 0.4, carb: 68,
      synonyms: [stuffing mix, sage and onion stuffing] }
  - { name: turkey stock, parent: chicken stock, synonyms: [turkey broth] }
  - { name: mushroom stock, parent: vegetable stock, contains: [soy], synonyms: [mushroom broth, mushroom bouillon] }
  - { name: pho broth, parent: beef stock, distinct: true, contains: [fish, soy, wheat, sesame, pork, poultry], synonyms: [ramen broth] }
