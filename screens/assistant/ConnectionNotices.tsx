import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { AlertCard } from '../../components/AlertCard';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { describeError, hasErrorCode } from '../../services/api';

const CONNECTION_TITLE = 'The assistant needs a connection';

export function OfflineNotice() {
  return <AlertCard tone="info" icon={WifiOff} title={CONNECTION_TITLE} />;
}

/** Without `onRetry` it is the offline state, which ends by itself. */
export function ConnectionPlaceholder({ onRetry }: { onRetry?(): void }) {
  return (
    <StatusPlaceholder
      icon={WifiOff}
      tone="info"
      title={CONNECTION_TITLE}
      message="Your pantry, plan and shopping list still work. Changes sync when you’re back."
      secondaryAction={
        onRetry && {
          label: 'Try again',
          icon: RotateCw,
          className: 'self-center',
          onPress: onRetry,
        }
      }
    />
  );
}

interface SendFailureProps {
  error: Error;
  onRetry(): void;
  onEdit(): void;
}

export function SendFailure({ error, onRetry, onEdit }: SendFailureProps) {
  const wasRefused = hasErrorCode(error, 'rate_limited', 'invalid_request');
  return (
    <AlertCard
      tone={wasRefused ? 'warning' : 'info'}
      icon={wasRefused ? undefined : WifiOff}
      title={wasRefused ? 'Your message wasn’t sent' : CONNECTION_TITLE}
      message={
        wasRefused
          ? describeError(error)
          : 'We couldn’t get an answer. Your message is still here.'
      }
      actions={[
        { label: 'Try again', icon: RotateCw, onPress: onRetry },
        { label: 'Edit', 'aria-label': 'Edit message', onPress: onEdit },
      ]}
    />
  );
}
