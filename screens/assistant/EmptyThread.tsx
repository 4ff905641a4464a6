import type { UseQueryResult } from '@tanstack/react-query';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { useIsOnline } from '../../services/device';
import { ConnectionPlaceholder } from './ConnectionNotices';
import { ConversationStarters } from './ConversationStarters';

interface EmptyThreadProps {
  history: UseQueryResult<unknown>;
  onSend(text: string): void;
}

/** What the screen shows while it has no messages. */
export function EmptyThread({ history, onSend }: EmptyThreadProps) {
  if (!useIsOnline()) {
    return <ConnectionPlaceholder />;
  }
  if (history.data) {
    return <ConversationStarters onSend={onSend} />;
  }
  if (history.isError) {
    return <ConnectionPlaceholder onRetry={history.refetch} />;
  }
  return (
    <SkeletonGroup label="Loading messages" className="gap-3 pt-1">
      <SkeletonBlock radius="large" className="h-11 w-3/5 self-end" />
      <SkeletonBlock radius="large" className="h-16 w-4/5" />
      <SkeletonBlock radius="large" className="h-28" />
      <SkeletonBlock radius="large" className="h-28" />
    </SkeletonGroup>
  );
}
