# Names that hold digits, with the words that the other files know them by. Each space is optional.
numerals:
  1st class: first class
  2nd class: second class
  3 bean: three bean
  3 crabs: three crabs
  3 meat: three meat
  3 musketeers: three musketeers
  4 bean: four bean
  4 cheese: four cheese
  5 alive: five alive
  5 gum: five gum
  5 spice: five spice
  50/50: best of both
  7 up: seven up
  9 lives: nine lives
  100 plus: hundred plus
  1000 island: thousand island
  19 crimes: nineteen crimes
  a1: a one
  j2o: j two o
  v8: v eight
  vo5: vo five
  wd 40: wd forty
