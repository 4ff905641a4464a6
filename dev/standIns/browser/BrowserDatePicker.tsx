import { useState } from 'react';
import { LabelButton } from '../../../components/LabelButton';
import { ModalSheet } from '../../../components/ModalSheet';
import type { DatePickerProps } from '../../../services/device';

export function BrowserDatePicker(props: DatePickerProps) {
  const [date, setDate] = useState(props.value);
  const [isValid, setIsValid] = useState(true);
  return (
    <ModalSheet title={props.title} onClose={props.onCancel}>
      <input
        required
        type="date"
        aria-label="Date picker"
        className="date-input"
        min={props.minimumDate}
        max={props.maximumDate}
        value={date}
        onChange={({ target }) => {
          setDate(target.value);
          setIsValid(target.validity.valid);
        }}
      />
      <LabelButton
        label="Done"
        isDisabled={!isValid}
        onPress={() => props.onSelect(date)}
      />
    </ModalSheet>
  );
}
