# Keyed by a cuisine of the library: its adjectives, countries, regions and cities.
cuisines:
  american: [american, america, usa, u s a, the us, united states, the states, north american, north america, southern, the south, deep south,
    soul food, diner, texas, texan, california, californian, new york, chicago, boston, philadelphia, philly, new england, midwest, midwestern,
    florida, alabama, alaska, arizona, arkansas, carolina, north carolina, south carolina, colorado, connecticut, delaware, hawaii, hawaiian,
    idaho, illinois, indiana, iowa, kansas, kentucky, maine, maryland, massachusetts, michigan, minnesota, mississippi, missouri, montana,
    nebraska, nevada, new hampshire, new jersey, new mexico, dakota, ohio, oklahoma, oregon, pennsylvania, rhode island, tennessee, utah,
    vermont, virginia, washington, wisconsin, wyoming, nashville, memphis, seattle, san francisco, los angeles, southwestern]
  british: [british, britain, great britain, uk, united kingdom, english, england, scottish, scotland, welsh, wales, irish, ireland, london,
    cornish, cornwall, yorkshire, pub grub, pub food, pub classic]
  cajun: [cajun, creole, louisiana, new orleans, nola, bayou, mardi gras]
  caribbean: [caribbean, west indian, west indies, jamaica, jamaican, cuba, cuban, havana, trinidad, trinidadian, trini, tobago, barbados, bajan,
    haiti, haitian, dominican, dominican republic, puerto rico, puerto rican, bahamas, bahamian, grenada, st lucia, antigua, aruba, guyana, guyanese]
  chinese: [chinese, china, cantonese, sichuan, szechuan, szechwan, sichuanese, hunan, shanghai, beijing, hong kong, taiwan, taiwanese]
  eastern_european: [eastern european, eastern europe, east european, east europe, slavic, balkan, baltic, poland, polish, russia, russian, moscow,
    ukraine, ukrainian, hungary, hungarian, budapest, czech, czechia, czech republic, prague, slovakia, slovak, romania, romanian, bulgaria,
    bulgarian, serbia, serbian, croatia, croatian, bosnia, bosnian, slovenia, slovenian, belarus, belarusian, lithuania, lithuanian, latvia,
    latvian, estonia, estonian, moldova, moldovan, albania, albanian, macedonia, macedonian]
  french: [french, france, paris, parisian, provence, provencal, normandy, brittany, lyon, bistro]
  german: [german, germany, bavaria, bavarian, berlin, munich, oktoberfest, austria, austrian, vienna, viennese]
  greek: [greek, greece, athens, crete, cretan, cyprus, cypriot, santorini]
  indian: [indian, india, south indian, north indian, punjab, punjabi, goa, goan, kerala, keralan, bengali, gujarati, mumbai, delhi, desi,
    south asian, pakistan, pakistani, bangladesh, bangladeshi]
  italian: [italian, italy, sicily, sicilian, tuscany, tuscan, rome, roman, naples, neapolitan, venice, venetian, milan, florence, sardinian]
  japanese: [japanese, japan, tokyo, osaka, kyoto, okinawa, izakaya]
  korean: [korean, korea, south korea, south korean, north korea, seoul]
  mexican: [mexican, mexico, tex mex, texmex, oaxaca, oaxacan, yucatan, baja]
  middle_eastern: [middle eastern, middle east, mideast, levantine, arab, arabic, arabian, lebanon, lebanese, turkish, from turkey, istanbul,
    israel, israeli, palestine, palestinian, syria, syrian, jordan, jordanian, iran, iranian, persia, persian, iraq, iraqi, saudi, saudi arabia,
    yemen, yemeni, dubai, emirati, kuwait, qatar, oman, kurdish]
  nordic: [nordic, scandinavia, scandinavian, scandi, sweden, swedish, norway, norwegian, denmark, danish, finland, finnish, iceland, icelandic,
    stockholm, copenhagen, oslo, greenland]
  north_african: [north african, north africa, northern africa, maghreb, morocco, moroccan, marrakech, tunisia, tunisian, algeria, algerian,
    egypt, egyptian, cairo, libya, libyan]
  south_american: [south american, south america, latin american, latin america, latin, andean, brazil, brazilian, argentina, argentinian,
    argentine, argentinean, peru, peruvian, from chile, chilean, colombia, colombian, columbia, columbian, venezuela, venezuelan, ecuador,
    ecuadorian, bolivia, bolivian, uruguay, uruguayan, paraguay, paraguayan]
  spanish: [spanish, spain, catalan, catalonia, basque, andalusia, andalusian, madrid, barcelona, valencia, seville, tapas]
  thai: [thai, thailand, bangkok]
  vietnamese: [vietnamese, vietnam, viet nam, viet, hanoi, saigon]
  west_african: [west african, west africa, western africa, nigeria, nigerian, lagos, ghana, ghanaian, senegal, senegalese, gambia, gambian,
    ivory coast, ivorian, mali, malian, liberia, liberian, sierra leone, cameroon, cameroonian, togo, benin]

# Names that cover several cuisines. An isApproximate region has no recipes of its own, and lists the nearest cuisines.
regions:
  - { cuisines: [chinese, japanese, korean, thai, vietnamese], names: [asian, asia, oriental, far east, east asian, east asia] }
  - { cuisines: [thai, vietnamese], names: [southeast asian, southeast asia, south east asian, south east asia] }
  - { cuisines: [greek, italian, spanish, middle_eastern, north_african], names: [mediterranean] }
  - { cuisines: [north_african, west_african], names: [african, africa] }
  - { cuisines: [british, eastern_european, french, german, greek, italian, nordic, spanish], names: [european, europe] }
  - isApproximate: true
    cuisines: [thai, vietnamese, chinese]
    names: [burma, burmese, myanmar, cambodia, cambodian, laos, laotian, malaysia, malaysian, singapore, singaporean, indonesia, indonesian,
      bali, balinese, philippines, filipino, philippine, mongolia, mongolian, tibet, tibetan]
  - isApproximate: true
    cuisines: [indian]
    names: [sri lanka, sri lankan, nepal, nepalese, nepali, bhutan, maldives, mauritius, mauritian]
  - isApproximate: true
    cuisines: [middle_eastern]
    names: [afghanistan, afghan, armenia, armenian, georgia, georgian, azerbaijan, uzbekistan, uzbek, kazakhstan, jewish]
  - isApproximate: true
    cuisines: [north_african, west_african]
    names: [ethiopia, ethiopian, eritrea, eritrean, kenya, kenyan, somalia, somali, tanzania, tanzanian, uganda, ugandan, sudan, sudanese,
      congo, congolese, zimbabwe, madagascar, south africa, south african, east africa, east african]
  - { isApproximate: true, cuisines: [spanish], names: [portugal, portuguese, lisbon, malta, maltese] }
  - isApproximate: true
    cuisines: [french, german]
    names: [belgium, belgian, netherlands, holland, dutch, switzerland, swiss, luxembourg]
  - isApproximate: true
    cuisines: [american, british]
    names: [canada, canadian, australia, australian, aussie, new zealand, fiji, samoa, samoan, polynesian]
  - isApproximate: true
    cuisines: [mexican, south_american]
    names: [central america, central american, guatemala, guatemalan, honduras, honduran, el salvador, salvadoran, nicaragua, costa rica,
      costa rican, panama, belize]
