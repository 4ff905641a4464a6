import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRecordEditor } from '../hooks/useRecords';
import { useSyncFailures } from '../hooks/useSync';
import { describeError } from '../services/api';
import type { Mutation, RecordEditor, SyncFailure } from '../services/sync';
import { NoticeBanner } from './NoticeBanner';

function describeSubject(mutation: Mutation, editor: RecordEditor): string {
  switch (mutation.type) {
    case 'pantryItems':
    case 'shoppingItems':
      return mutation.record.name;
    case 'pantryEvent':
      return (
        editor.find('pantryItems', mutation.event.pantryItemId)?.name ??
        'your pantry'
      );
    case 'mealPlanEntries':
      return 'your plan';
    default:
      return 'the meal you cooked';
  }
}

function describeFailure(failure: SyncFailure, editor: RecordEditor) {
  switch (failure.reason) {
    case 'rejected':
      return {
        title: `Your change to ${describeSubject(failure.mutation, editor)} wasn’t saved`,
        message: describeError(failure.error),
      };
    case 'stalled':
      return {
        title: `Your change to ${describeSubject(failure.mutation, editor)} won’t sync`,
        message:
          'We’ll keep trying. Discard it to let your later changes through.',
      };
    case 'not_stored':
      return {
        title: 'This phone couldn’t store a change',
        message: 'Free some space, and keep Larderly open until you’re online.',
      };
    case 'unreadable':
      return {
        title: 'An offline change was lost',
        message: 'Please check your latest changes.',
      };
  }
}

export function SyncFailureBanner() {
  const { failures, dismiss, discardEntry } = useSyncFailures();
  const editor = useRecordEditor();
  const [failure, ...otherFailures] = failures;
  if (!failure) {
    return null;
  }
  const { title, message } = describeFailure(failure, editor);
  return (
    <NoticeBanner
      tone="danger"
      icon={TriangleAlert}
      title={
        otherFailures.length > 0
          ? `${title}, and ${otherFailures.length} more`
          : title
      }
      message={message}
      action={
        failure.reason === 'stalled'
          ? { label: 'Discard', onPress: () => discardEntry(failure.entryId) }
          : undefined
      }
      onDismiss={dismiss}
    />
  );
}
