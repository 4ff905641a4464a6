import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { LabelButton } from '../../components/LabelButton';
import { ModalSheet } from '../../components/ModalSheet';
import { useTheme } from '../../theme/ThemeScope';
import type { DatePickerProps } from '../device';

const DATE_FORMAT = 'YYYY-MM-DD';

/** The pickers work in local time, whereas `new Date('2027-01-12')` is midnight UTC. */
function convertDates({ value, minimumDate, maximumDate }: DatePickerProps) {
  const parseDate = (date: string) => moment(date, DATE_FORMAT);
  return {
    value: parseDate(value).hour(12).toDate(),
    minimumDate: minimumDate ? parseDate(minimumDate).toDate() : undefined,
    maximumDate: maximumDate
      ? parseDate(maximumDate).endOf('day').toDate()
      : undefined,
  };
}

function formatDate(date: Date): string {
  return moment(date).format(DATE_FORMAT);
}

/** Uses the imperative API, because the component reopens its dialog on every render. */
function AndroidDatePicker(props: DatePickerProps) {
  const selectDate = useEffectEvent((date: Date) =>
    props.onSelect(formatDate(date)),
  );
  const cancel = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...convertDates(props),
      mode: 'date',
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => cancel(),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { colors, scheme } = useTheme();
  const [value, setValue] = useState(props.value);
  return (
    <ModalSheet
      title={props.title}
      onClose={props.onCancel}
      footer={
        <LabelButton label="Done" onPress={() => props.onSelect(value)} />
      }
    >
      <DateTimePicker
        {...convertDates({ ...props, value })}
        mode="date"
        display="inline"
        accentColor={colors.accent}
        themeVariant={scheme}
        onValueChange={(_event, date) => setValue(formatDate(date))}
      />
    </ModalSheet>
  );
}

export function NativeDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
