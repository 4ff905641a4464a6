import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { describeError } from '../../services/api';

interface RequestConfirmSheetProps {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  request(): Promise<void>;
  onClose(): void;
}

/** Asks, sends `request`, and closes when it succeeds. A failure is shown in the sheet. */
export function RequestConfirmSheet({
  request,
  onClose,
  ...sheetProps
}: RequestConfirmSheetProps) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => request(),
    onSuccess: () => onClose(),
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      isBusy={isPending}
      error={error ? describeError(error) : undefined}
      onConfirm={mutate}
      onCancel={onClose}
    />
  );
}
