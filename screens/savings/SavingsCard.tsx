import { useNavigation } from '@react-navigation/native';
import { PressableScale } from '../../components/PressableScale';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { useAreSavingsOutdated, useSavings } from '../../hooks/useSavings';
import { describeSavings, SavingsSummary } from './SavingsSummary';

/** Home's entry to the Savings screen. */
export function SavingsCard() {
  const navigation = useNavigation();
  const { data: savings, isPending } = useSavings();
  const isOutdated = useAreSavingsOutdated();
  if (isPending) {
    return (
      <SkeletonGroup label="Loading savings">
        <SkeletonBlock className="h-[108px]" radius="large" />
      </SkeletonGroup>
    );
  }
  return (
    <PressableScale
      role="button"
      aria-label={describeSavings({ savings, isOutdated })}
      onPress={() => navigation.navigate('Savings')}
    >
      <SavingsSummary savings={savings} isOutdated={isOutdated} />
    </PressableScale>
  );
}
