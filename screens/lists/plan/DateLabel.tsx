import clsx from 'clsx';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import type { CalendarDate } from '../../../services/api';
import { formatDate } from '../../../utils/calendarDate';

const APPEARANCES = {
  plain: { className: '', weekday: 'textSecondary', day: 'textPrimary' },
  accent: { className: 'bg-accent', weekday: 'onAccent', day: 'onAccent' },
  accentText: { className: '', weekday: 'accent', day: 'accent' },
  inverse: {
    className: 'bg-surface-inverse',
    weekday: 'textInverse',
    day: 'textInverse',
  },
} as const;

interface DateLabelProps {
  date: CalendarDate;
  appearance?: keyof typeof APPEARANCES;
  /** The full date, for screen readers. */
  label: string;
}

/** The weekday above the day of the month. Seven must fit across a phone, so the text does not scale. */
export function DateLabel({
  date,
  appearance = 'plain',
  label,
}: DateLabelProps) {
  const { className, weekday, day } = APPEARANCES[appearance];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={clsx(
        'h-[52px] w-11 items-center justify-center rounded-medium',
        className,
      )}
    >
      <Typography variant="micro" color={weekday} allowFontScaling={false}>
        {formatDate(date, 'ddd').toUpperCase()}
      </Typography>
      <Typography variant="cardTitle" color={day} allowFontScaling={false}>
        {formatDate(date, 'D')}
      </Typography>
    </View>
  );
}
