import { ScreenContainer } from '../../components/ScreenContainer';
import { TitleBar } from '../../components/TitleBar';
import { useSyncPolling } from '../../hooks/useSync';
import type { StackScreenProps } from '../../navigation/types';
import { AccountSection } from './AccountSection';
import { DietarySection } from './DietarySection';
import { HouseholdCard } from './HouseholdCard';
import { KitchenSection } from './KitchenSection';
import { PreferencesSection } from './PreferencesSection';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  // Shows a member as soon as they join.
  useSyncPolling();
  return (
    <ScreenContainer
      header={<TitleBar title="Settings" onBack={navigation.goBack} />}
      contentClassName="gap-2.5"
    >
      <HouseholdCard />
      <DietarySection />
      <PreferencesSection />
      <KitchenSection />
      <AccountSection />
    </ScreenContainer>
  );
}
