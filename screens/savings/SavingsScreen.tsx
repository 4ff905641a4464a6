import Coins from 'lucide-react-native/icons/coins';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { View } from 'react-native';
import { LoadErrorPlaceholder } from '../../components/LoadErrorPlaceholder';
import { ScreenContainer } from '../../components/ScreenContainer';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { TitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { useAreSavingsOutdated, useSavings } from '../../hooks/useSavings';
import type { StackScreenProps } from '../../navigation/types';
import type { Savings } from '../../services/api';
import { DiscardedFoods } from './DiscardedFoods';
import { SavingsChart } from './SavingsChart';
import { describeSavings, SavingsSummary } from './SavingsSummary';

export function SavingsScreen({ navigation }: StackScreenProps<'Savings'>) {
  const { data: savings, error, refetch } = useSavings();

  function renderContent() {
    if (savings?.hasPrices) {
      return <SavingsReport savings={savings} />;
    }
    if (savings) {
      return (
        <>
          <StatusPlaceholder
            icon={Coins}
            tone="success"
            emojis={['🥬', '🍋', '🍅']}
            title="Add prices to see savings"
            message="Scan a receipt, or add a price to a pantry item, and we’ll count what you eat just in time."
            primaryAction={{
              label: 'Scan a receipt',
              icon: ScanLine,
              onPress: () => navigation.popTo('Tabs', { screen: 'Scan' }),
            }}
            secondaryAction={{
              label: 'Open the pantry',
              onPress: () => navigation.popTo('Tabs', { screen: 'Pantry' }),
            }}
          />
          {savings.mostDiscarded.length > 0 && (
            <DiscardedFoods savings={savings} />
          )}
        </>
      );
    }
    return error ? (
      <LoadErrorPlaceholder
        title="Couldn’t load your savings"
        error={error}
        onRetry={refetch}
      />
    ) : (
      <SkeletonGroup label="Loading savings" className="gap-4">
        <SkeletonBlock className="h-[108px]" radius="large" />
        <SkeletonBlock className="mt-2 h-6 w-1/2" />
        <SkeletonBlock className="h-72" radius="large" />
      </SkeletonGroup>
    );
  }

  return (
    <ScreenContainer
      header={<TitleBar title="Savings" onBack={navigation.goBack} />}
    >
      {renderContent()}
    </ScreenContainer>
  );
}

function SavingsReport({ savings }: { savings: Savings }) {
  const isOutdated = useAreSavingsOutdated();
  return (
    <View className="gap-3">
      <View
        accessible
        role="summary"
        aria-label={describeSavings({ savings, isOutdated })}
      >
        <SavingsSummary savings={savings} isOutdated={isOutdated} />
      </View>
      <View>
        <SectionTitle title="Last six months" />
        <SavingsChart savings={savings} />
      </View>
      <DiscardedFoods savings={savings} />
      <Typography variant="caption" color="textSecondary" className="px-1">
        Food counts as rescued, at the price you paid, when you cook or use it
        on its date or in the 3 days before.
      </Typography>
    </View>
  );
}
