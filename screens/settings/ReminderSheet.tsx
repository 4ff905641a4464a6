import { View } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { ModalSheet } from '../../components/ModalSheet';
import { Typography } from '../../components/Typography';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

interface ReminderSheetProps {
  hour: number;
  onSelect(hour: number): void;
  onClose(): void;
}

export function ReminderSheet({
  hour: selectedHour,
  onSelect,
  onClose,
}: ReminderSheetProps) {
  return (
    <ModalSheet title="Expiry reminder" onClose={onClose}>
      <Typography color="textSecondary">
        Once a day we list what needs eating soon. If nothing does, we stay
        quiet.
      </Typography>
      <View
        role="radiogroup"
        aria-label="Reminder time"
        className="-mx-1 flex-row flex-wrap"
      >
        {HOURS.map(hour => (
          <View key={hour} className="w-1/3 px-1">
            <FilterChip
              role="radio"
              label={formatHour(hour)}
              isSelected={hour === selectedHour}
              onPress={() => {
                onSelect(hour);
                onClose();
              }}
            />
          </View>
        ))}
      </View>
    </ModalSheet>
  );
}
