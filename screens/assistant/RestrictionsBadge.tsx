import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useWindowDimensions } from 'react-native';
import { PressableScale } from '../../components/PressableScale';
import { StatusBadge } from '../../components/StatusBadge';
import { useHousehold } from '../../hooks/useHousehold';
import type { Household } from '../../services/api';
import { getMaxFontScale } from '../../theme/typography';
import { ALLERGEN_OPTIONS, DIET_OPTIONS } from '../../utils/dietaryOptions';
import { capitalize } from '../../utils/foodName';

const MAX_WIDTH_FRACTION = 0.4;
/** The number of characters that fit on one line of the badge, for each point of the window's width. */
const CHARACTERS_PER_POINT = 0.048;

/** Returns "vegan", "no peanut", "shellfish": diets first, and "no" only before the first food. */
function listRestrictionNames({ allergens, customFlags, diets }: Household) {
  const foods = [
    ...allergens.map(allergen => ALLERGEN_OPTIONS[allergen].label),
    ...customFlags,
  ];
  return [
    ...diets.map(diet => DIET_OPTIONS[diet].label),
    ...foods.map((food, index) => (index === 0 ? `no ${food}` : food)),
  ].map(name => name.toLowerCase());
}

function summarizeNames(names: string[], maxLength: number): string {
  const shownCount = names.slice(0, 2).join(', ').length > maxLength ? 1 : 2;
  const summary = capitalize(names.slice(0, shownCount).join(', '));
  const hiddenCount = names.length - shownCount;
  return hiddenCount > 0 ? `${summary} +${hiddenCount}` : summary;
}

/** Shows the household's restrictions, which every answer respects. Renders nothing when there are none. */
export function RestrictionsBadge() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const names = listRestrictionNames(useHousehold());
  if (names.length === 0) {
    return null;
  }
  const maxLength = Math.ceil((width * CHARACTERS_PER_POINT) / fontScale);
  // The badge leaves room for the title, which grows with the font scale.
  const titleScale = Math.min(fontScale, getMaxFontScale('title'));
  return (
    <PressableScale
      role="button"
      aria-label={`Household restrictions: ${names.join(', ')}`}
      onPress={() => navigation.navigate('Settings')}
      className="min-h-11 justify-center"
      style={{ maxWidth: (width * MAX_WIDTH_FRACTION) / titleScale }}
    >
      <StatusBadge
        tone="success"
        icon={ShieldCheck}
        label={summarizeNames(names, maxLength)}
      />
    </PressableScale>
  );
}
