category: Poultry
defaults:
  aisle: Meat & fish
  icon: 🍗
  location: fridge
  days: { fridge: 2, freezer: 270, cupboard: 1, thawed: 1 }
  pack: 600 g
foods:
  - { name: chicken, contains: [poultry],
      synonyms: [chicken pieces, chicken portions, diced chicken, chicken quarters, cut up chicken, curry cut chicken, half chicken] }
  - { name: chicken breasts, parent: chicken, piece: 170,
      synonyms: [chicken breast fillets, chicken fillets, chicken breast halves, chicken mini fillets, chicken cutlets,
      chicken breast steaks, chicken breast strips, split breasts, chicken escalopes, chicken sizzle steaks, chicken crown] }
  - { name: chicken tenders, parent: chicken breasts, synonyms: [chicken tenderloins, chicken breast tenders] }
  - { name: chicken thighs, parent: chicken, piece: 110, synonyms: [chicken thigh fillets, thigh fillets, thigh cutlets, chicken chops] }
  - { name: chicken legs, parent: chicken, pack: 1 kg, piece: 250, synonyms: [chicken leg quarters, chicken marylands] }
  - { name: chicken drumsticks, parent: chicken, pack: 1 kg, piece: 110, synonyms: [drumsticks] }
  - { name: chicken wings, parent: chicken, distinct: true, pack: 1 kg, piece: 80,
      synonyms: [wings, chicken nibbles, wingettes, drumettes, party wings, wing sections, chicken niblets] }
  - { name: whole chicken, parent: chicken, distinct: true, days: { freezer: 360 }, pack: 1.5 kg, piece: 1500,
      synonyms: [roasting chicken, capon, fryer chicken, spatchcock chicken, butterflied chicken, whole fryer, stewing hen, young chicken,
      kampung chicken] }
  - { name: chicken mince, contains: [poultry], days: { freezer: 90 }, pack: 500 g,
      synonyms: [ground chicken, minced chicken, ground chicken breast, chicken breast mince] }
  - { name: chicken sausages, contains: [poultry, wheat, sulphites], icon: 🌭, days: { freezer: 60 }, pack: 8 pcs, piece: 50, carb: 4 }
  - { name: turkey sausages, parent: chicken sausages }
  - { name: turkey, contains: [poultry], icon: 🦃, pack: 500 g, synonyms: [diced turkey] }
  - { name: turkey breast, parent: turkey, piece: 125, synonyms: [turkey steaks, turkey breast steaks, turkey escalopes] }
  - { name: turkey thigh, parent: turkey, piece: 500, synonyms: [turkey drumstick] }
  - { name: turkey leg, parent: turkey thigh }
  - { name: whole turkey, parent: turkey, distinct: true, days: { freezer: 360 }, pack: 4 kg, piece: 4000, synonyms: [turkey crown] }
  - { name: turkey mince, contains: [poultry], icon: 🦃, days: { freezer: 90 }, pack: 500 g,
      synonyms: [ground turkey, minced turkey, ground turkey breast, turkey breast mince, turkey thigh mince] }
  - { name: turkey burgers, contains: [poultry, wheat], icon: 🍔, days: { freezer: 90 }, pack: 4 pcs, piece: 113, carb: 3,
      synonyms: [turkey patties] }
  - { name: duck, contains: [poultry], icon: 🦆, days: { freezer: 180 }, pack: 2 kg, piece: 2000, synonyms: [whole duck] }
  - { name: duck breasts, parent: duck, distinct: true, pack: 2 pcs, piece: 170 }
  - { name: duck legs, parent: duck, distinct: true, pack: 2 pcs, piece: 220 }
  - { name: goose, contains: [poultry], icon: 🦆, days: { freezer: 180 }, pack: 4 kg }
  - { name: quail, contains: [poultry], days: { freezer: 180 }, pack: 2 pcs, piece: 150 }
  - { name: pheasant, contains: [poultry], days: { freezer: 180 }, pack: 1 pcs, piece: 800 }
  - { name: guinea fowl, parent: pheasant }
  - { name: partridge, parent: pheasant }
  - { name: giblets, contains: [poultry], days: { freezer: 90 }, pack: 450 g }
  - { name: poussin, contains: [poultry], pack: 1 pcs, piece: 450 }
  - { name: cornish hen, parent: poussin }
  - { name: chicken feet, parent: giblets, distinct: true }
  - { name: chicken hearts, parent: giblets, distinct: true }
  - { name: chicken gizzards, parent: giblets, distinct: true }
  - { name: chicken skewers, parent: chicken, distinct: true, synonyms: [chicken kebabs] }
  - { name: chicken bones, contains: [poultry], synonyms: [chicken frames, chicken carcass, chicken backs, chicken necks] }
  - { name: turkey wings, parent: turkey, distinct: true, synonyms: [turkey necks] }
  - { name: duck wings, parent: duck, distinct: true }
  - { name: turkey meatballs, contains: [poultry, wheat, egg, milk, soy], pack: 400 g, piece: 28, carb: 6 }
  - { name: chicken meatballs, contains: [poultry, wheat, egg, milk, soy], pack: 400 g, piece: 28, carb: 6 }
