import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { LabelButton } from '../../../components/LabelButton';
import { Typography } from '../../../components/Typography';
import type { CalendarDate } from '../../../services/api';
import { addDays, getWeekStart } from '../../../utils/calendarDate';
import { DAYS_PER_WEEK, formatWeek } from '../../../utils/mealPlan';

interface WeekNavigatorProps {
  /** Any date of the week that is shown. */
  date: CalendarDate;
  today: CalendarDate;
  onChange(date: CalendarDate): void;
}

export function WeekNavigator({ date, today, onChange }: WeekNavigatorProps) {
  return (
    <View className="flex-row items-center">
      <IconButton
        variant="plain"
        color="textPrimary"
        icon={ChevronLeft}
        label="Previous week"
        onPress={() => onChange(addDays(date, -DAYS_PER_WEEK))}
      />
      <View className="flex-1 flex-row items-center justify-center gap-3">
        <Typography
          role="heading"
          aria-live="polite"
          variant="cardTitle"
          className="shrink text-center"
        >
          {formatWeek(date)}
        </Typography>
        {getWeekStart(date) !== getWeekStart(today) && (
          <LabelButton
            variant="text"
            isCompact
            label="Today"
            onPress={() => onChange(today)}
          />
        )}
      </View>
      <IconButton
        variant="plain"
        color="textPrimary"
        icon={ChevronRight}
        label="Next week"
        onPress={() => onChange(addDays(date, DAYS_PER_WEEK))}
      />
    </View>
  );
}
