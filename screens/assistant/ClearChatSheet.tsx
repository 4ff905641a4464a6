import Trash2 from 'lucide-react-native/icons/trash-2';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useClearChatHistory } from '../../hooks/useAssistant';
import { describeError } from '../../services/api';

export function ClearChatSheet({ onClose }: { onClose(): void }) {
  const { mutate, isPending, error } = useClearChatHistory();
  return (
    <ConfirmSheet
      isDestructive
      icon={Trash2}
      title="Clear this chat?"
      message="Your messages will be deleted, along with any allergy you mentioned here. Your household’s allergies and diets stay."
      confirmLabel="Clear messages"
      cancelLabel="Keep them"
      isBusy={isPending}
      error={error ? describeError(error) : undefined}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
