import { AROMATICS } from './aromatics';
import { BAKES } from './bakes';
import { BATTERS } from './batters';
import { BREADS } from './breads';
import { CONTAINERS } from './containers';
import { CURED_MEATS } from './curedMeat';
import { CUTS } from './cuts';
import { DAIRY_AND_TOFU } from './dairyAndTofu';
import { EGGS } from './eggs';
import { FRUIT } from './fruit';
import { GRAINS } from './grains';
import { LEAVES } from './leaves';
import { MEATS } from './meat';
import { PASTA } from './pasta';
import { PORTIONS } from './portions';
import { POULTRY } from './poultry';
import { SAUCES } from './sauces';
import { SEAFOOD } from './seafood';
import { SPRINKLES } from './sprinkles';
import { STUFFED_VEGETABLES } from './stuffedVegetables';
import { SWEETS } from './sweets';
import { VEGETABLES } from './vegetables';

/** Every food that a description can name. */
export const FOODS = {
  ...AROMATICS,
  ...BAKES,
  ...BATTERS,
  ...BREADS,
  ...CONTAINERS,
  ...CURED_MEATS,
  ...CUTS,
  ...DAIRY_AND_TOFU,
  ...EGGS,
  ...FRUIT,
  ...GRAINS,
  ...LEAVES,
  ...MEATS,
  ...PASTA,
  ...PORTIONS,
  ...POULTRY,
  ...SAUCES,
  ...SEAFOOD,
  ...SPRINKLES,
  ...STUFFED_VEGETABLES,
  ...SWEETS,
  ...VEGETABLES,
};
