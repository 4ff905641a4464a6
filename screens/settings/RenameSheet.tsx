import { object, type StringSchema } from 'yup';
import { bindField } from '../../components/bindField';
import { FormField } from '../../components/FormField';
import { ModalSheet } from '../../components/ModalSheet';
import { SubmitButton } from '../../components/SubmitButton';
import { useRequestForm } from '../../hooks/useRequestForm';

interface RenameSheetProps {
  title: string;
  label: string;
  name: string;
  rule: StringSchema<string>;
  onSave(name: string): Promise<void>;
  onClose(): void;
}

export function RenameSheet({
  title,
  label,
  name,
  rule,
  onSave,
  onClose,
}: RenameSheetProps) {
  const form = useRequestForm({
    initialValues: { name },
    schema: object({ name: rule }),
    onSubmit: values => onSave(values.name).then(onClose),
  });
  return (
    <ModalSheet title={title} onClose={onClose}>
      <FormField
        {...bindField(form, 'name')}
        label={label}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Save" />
    </ModalSheet>
  );
}
