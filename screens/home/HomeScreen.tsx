import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { RefreshControl, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { LoadErrorPlaceholder } from '../../components/LoadErrorPlaceholder';
import { ScreenContainer } from '../../components/ScreenContainer';
import { TitleBar } from '../../components/TitleBar';
import { useCurrentUser } from '../../hooks/useHousehold';
import { usePantryItems } from '../../hooks/usePantry';
import {
  useInitialSync,
  useSynchronize,
  useSyncPolling,
} from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/types';
import { useTheme } from '../../theme/ThemeScope';
import { ResumeCookingCard } from '../cooking/ResumeCookingCard';
import { SavingsCard } from '../savings/SavingsCard';
import { ClosestMatchesSection } from './ClosestMatchesSection';
import { CookTonightSection } from './CookTonightSection';
import { EmptyPantryCard } from './EmptyPantryCard';
import { ExpiredItemsRow } from './ExpiredItemsRow';
import { ExpiringFoodDinnersSection } from './ExpiringFoodDinnersSection';
import { ExpiringSection } from './ExpiringSection';
import { HomeSkeleton } from './HomeSkeleton';
import { PlannedSection } from './PlannedSection';
import { SampleSection } from './SampleSection';
import { StaplesOffer } from './StaplesOffer';
import { useGreeting } from './useGreeting';
import { useHasPantryHistory } from './useHasPantryHistory';
import { useRefresh } from './useRefresh';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { colors } = useTheme();
  const { displayName } = useCurrentUser();
  const greeting = useGreeting();
  const { isRefreshing, refresh } = useRefresh();
  useSyncPolling();

  return (
    <ScreenContainer
      header={
        <TitleBar
          caption={greeting}
          title={displayName.split(' ')[0] ?? displayName}
        >
          <IconButton
            icon={Search}
            label="Search recipes"
            onPress={() => navigation.navigate('RecipeSearch')}
          />
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </TitleBar>
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
    >
      <HomeContent />
    </ScreenContainer>
  );
}

function HomeContent() {
  const { isLoaded, error } = useInitialSync();
  const synchronize = useSynchronize();
  const items = usePantryItems();
  const hasPantryHistory = useHasPantryHistory();
  const today = useToday();

  if (error) {
    return (
      <LoadErrorPlaceholder
        title="Couldn’t load your kitchen"
        error={error}
        onRetry={synchronize}
      />
    );
  }
  if (!isLoaded) {
    return <HomeSkeleton />;
  }
  return (
    <View className="gap-3 pt-2">
      <ResumeCookingCard />
      {hasPantryHistory && <SavingsCard />}
      {items.length === 0 ? (
        <>
          <EmptyPantryCard isFirstUse={!hasPantryHistory} />
          <PlannedSection today={today} />
          <SampleSection />
        </>
      ) : (
        <>
          <ExpiringSection items={items} today={today} />
          <ExpiredItemsRow items={items} today={today} />
          <PlannedSection today={today} />
          <CookTonightSection today={today} />
          <ExpiringFoodDinnersSection today={today} />
          {items.some(item => item.sourceLineId !== null) && <StaplesOffer />}
          <ClosestMatchesSection />
        </>
      )}
    </View>
  );
}
