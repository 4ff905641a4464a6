import Plus from 'lucide-react-native/icons/plus';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineIcon } from '../../../components/LineIcon';
import { PressableScale } from '../../../components/PressableScale';
import { Typography } from '../../../components/Typography';
import type { CalendarDate } from '../../../services/api';
import { formatDate } from '../../../utils/calendarDate';
import { formatPlanDate } from '../../../utils/mealPlan';
import { DateLabel } from './DateLabel';

interface PlanDayRowProps {
  date: CalendarDate;
  isToday: boolean;
  isDragSource: boolean;
  isDropTarget: boolean;
  onHeightChange(height: number): void;
  onAddMeal(): void;
  /** The day's meals. */
  children: ReactNode;
}

export function PlanDayRow({
  date,
  isToday,
  isDragSource,
  isDropTarget,
  onHeightChange,
  onAddMeal,
  children,
}: PlanDayRowProps) {
  const dateText = formatPlanDate(date);
  return (
    <View
      // As in DraggableMeal, the zIndex must not change the native hierarchy during a drag.
      collapsable={false}
      role="group"
      aria-label={dateText}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      className="flex-row gap-2.5 py-1"
      style={isDragSource && styles.raised}
    >
      <View className="pt-1.5">
        <DateLabel
          date={date}
          label={isToday ? `Today, ${dateText}` : dateText}
          appearance={isToday ? 'accent' : 'plain'}
        />
      </View>
      <View className="flex-1 gap-1.5">
        {children}
        {Children.count(children) === 0 && (
          <PressableScale
            role="button"
            aria-label={`Add a meal on ${dateText}`}
            onPress={onAddMeal}
            className="min-h-[65px] flex-row items-center justify-center gap-1.5 rounded-large border border-dashed border-border-strong"
          >
            <LineIcon icon={Plus} color="textSecondary" size={16} />
            <Typography variant="label" color="textSecondary">
              Add a meal
            </Typography>
          </PressableScale>
        )}
        {isDropTarget && (
          <View className="absolute inset-0 items-center justify-end rounded-large border-2 border-dashed border-accent bg-accent-subtle pb-2">
            <Typography variant="label" color="accent">
              Move to {formatDate(date, 'dddd')}
            </Typography>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ raised: { zIndex: 1 } });
