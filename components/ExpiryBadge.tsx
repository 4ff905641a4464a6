import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { CalendarDate } from '../services/api';
import type { Tone } from '../theme/colors';
import { formatShortDate } from '../utils/calendarDate';
import { type ExpiryStatus, getExpiryStatus } from '../utils/expiry';
import { StatusBadge } from './StatusBadge';
import { Typography } from './Typography';

export const EXPIRY_TONES: Record<ExpiryStatus, Tone> = {
  expired: 'danger',
  today: 'accent',
  soon: 'warning',
  fresh: 'neutral',
};

const BADGES: Record<
  Exclude<ExpiryStatus, 'fresh'>,
  { label: string; icon: LucideIcon }
> = {
  expired: { label: 'Expired', icon: CircleAlert },
  today: { label: 'Today', icon: AlarmClock },
  soon: { label: 'Soon', icon: Clock },
};

interface ExpiryBadgeProps {
  expiryDate: CalendarDate;
  today: CalendarDate;
}

/** Shows Expired, Today or Soon, and otherwise the date. */
export function ExpiryBadge({ expiryDate, today }: ExpiryBadgeProps) {
  const status = getExpiryStatus(expiryDate, today);
  if (status === 'fresh') {
    return (
      <Typography variant="caption" color="textSecondary">
        {formatShortDate(expiryDate, today)}
      </Typography>
    );
  }
  return <StatusBadge tone={EXPIRY_TONES[status]} {...BADGES[status]} />;
}
