import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { FoodIcon } from '../../components/FoodIcon';
import { LabelButton } from '../../components/LabelButton';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Typography } from '../../components/Typography';
import { useHousehold } from '../../hooks/useHousehold';
import { useOfferDismissal } from './useOfferDismissal';

/** Renders nothing once the household has staples or the offer is dismissed. */
export function StaplesOffer() {
  const navigation = useNavigation();
  const { staples } = useHousehold();
  const { isDismissed, dismiss } = useOfferDismissal();
  if (staples.length > 0 || isDismissed) {
    return null;
  }
  return (
    <SurfaceCard className="mt-2 gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Typography role="heading" variant="cardTitle">
            Always in your cupboard?
          </Typography>
          <Typography variant="caption" color="textSecondary">
            Tell us what you never run out of, like garlic or rice, to get more
            dinners you can cook.
          </Typography>
        </View>
        <FoodIcon emoji="🧄" size={48} />
      </View>
      <View className="flex-row flex-wrap gap-x-4">
        <LabelButton
          variant="inverse"
          isCompact
          label="Choose staples"
          onPress={() => navigation.navigate('Staples')}
        />
        <LabelButton
          variant="text"
          isCompact
          label="No thanks"
          onPress={dismiss}
        />
      </View>
    </SurfaceCard>
  );
}
