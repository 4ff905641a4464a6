import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { FoodRowsSkeleton } from '../../components/FoodRowsSkeleton';
import { IconButton } from '../../components/IconButton';
import { LoadErrorPlaceholder } from '../../components/LoadErrorPlaceholder';
import { ScreenContainer } from '../../components/ScreenContainer';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TitleBar } from '../../components/TitleBar';
import { useMealPlanEntries } from '../../hooks/useMealPlan';
import {
  useInitialSync,
  useSynchronize,
  useSyncPolling,
} from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/types';
import type { CalendarDate } from '../../services/api';
import { getWeekStart } from '../../utils/calendarDate';
import { findOpenDate } from '../../utils/mealPlan';
import { WeekPlan } from './plan/WeekPlan';
import { ShoppingHeaderActions } from './shopping/ShoppingHeaderActions';
import { ShoppingList } from './shopping/ShoppingList';

const SECTIONS = [
  { value: 'plan', label: 'Plan', icon: CalendarDays },
  { value: 'shopping', label: 'Shopping', icon: ShoppingBasket },
] as const;

export function ListsScreen({ navigation, route }: TabScreenProps<'Lists'>) {
  useSyncPolling();
  const { isLoaded, error } = useInitialSync();
  const synchronize = useSynchronize();
  const entries = useMealPlanEntries();
  const today = useToday();
  const [section, setSection] = useState(route.params?.section ?? 'plan');
  // Any date of the week that is shown. Until the user picks one, the plan follows today.
  const [chosenDate, setChosenDate] = useState<CalendarDate>();
  const weekStart = getWeekStart(chosenDate ?? today);

  const { section: requestedSection, date: requestedDate } = route.params ?? {};
  useEffect(() => {
    if (requestedSection || requestedDate) {
      setSection(requestedSection ?? 'plan');
      setChosenDate(requestedDate);
      navigation.setParams({ section: undefined, date: undefined });
    }
  }, [navigation, requestedSection, requestedDate]);

  function showWeek(date: CalendarDate) {
    setSection('plan');
    setChosenDate(date);
  }

  function addMeal(date: CalendarDate) {
    navigation.navigate('AddMeal', { date });
  }

  function addMealOnOpenDate() {
    const date = weekStart > today ? weekStart : today;
    addMeal(findOpenDate(entries, { date, slot: 'dinner' }));
  }

  const header = (
    <>
      <TitleBar title="Lists">
        {section === 'plan' ? (
          <IconButton
            icon={Plus}
            label="Plan a meal"
            isDisabled={!isLoaded}
            onPress={addMealOnOpenDate}
          />
        ) : (
          <ShoppingHeaderActions />
        )}
      </TitleBar>
      <SegmentedControl
        label="List"
        segments={SECTIONS}
        value={section}
        onChange={setSection}
        className="mx-5 mb-1"
      />
    </>
  );

  if (!isLoaded) {
    return (
      <ScreenContainer header={header}>
        {error ? (
          <LoadErrorPlaceholder
            title="Couldn’t load your lists"
            error={error}
            onRetry={synchronize}
          />
        ) : (
          <View className="pt-3">
            <FoodRowsSkeleton label="Loading your lists" />
          </View>
        )}
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer header={header} isScrollable={false}>
      {section === 'plan' ? (
        <WeekPlan
          weekStart={weekStart}
          onChangeWeek={showWeek}
          onAddMeal={addMeal}
        />
      ) : (
        <ShoppingList onDinnersPlanned={showWeek} />
      )}
    </ScreenContainer>
  );
}
