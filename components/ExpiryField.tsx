import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '../hooks/useToday';
import type { CalendarDate } from '../services/api';
import { useDevice } from '../services/device';
import { TONES } from '../theme/colors';
import {
  addDays,
  addMonths,
  formatLongDate,
  formatRelativeDate,
} from '../utils/calendarDate';
import { getExpiryStatus } from '../utils/expiry';
import { EXPIRY_TONES } from './ExpiryBadge';
import { FilterChip } from './FilterChip';
import { PickerField } from './PickerField';
import { Typography } from './Typography';

const EXTENSIONS: [label: string, extend: (date: CalendarDate) => string][] = [
  ['+1 day', date => addDays(date, 1)],
  ['+3 days', date => addDays(date, 3)],
  ['+1 week', date => addDays(date, 7)],
  ['+1 month', date => addMonths(date, 1)],
];

interface ExpiryFieldProps {
  value: CalendarDate;
  isEstimated: boolean;
  onChange(date: CalendarDate): void;
}

export function ExpiryField({
  value,
  isEstimated,
  onChange,
}: ExpiryFieldProps) {
  const { DatePicker } = useDevice();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const tone = EXPIRY_TONES[getExpiryStatus(value, today)];
  return (
    <View className="gap-1">
      <PickerField
        label={isEstimated ? 'Use by (our estimate)' : 'Use by'}
        icon={Calendar}
        valueText={formatLongDate(value, today)}
        trailing={
          <Typography variant="label" color={TONES[tone].foreground}>
            {formatRelativeDate(value, today)}
          </Typography>
        }
        onPress={() => setIsPicking(true)}
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        {EXTENSIONS.map(([label, extend]) => (
          <FilterChip
            key={label}
            label={label}
            onPress={() => onChange(extend(value))}
          />
        ))}
      </View>
      {isPicking && (
        <DatePicker
          title="Use by"
          value={value}
          onSelect={date => {
            setIsPicking(false);
            onChange(date);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
