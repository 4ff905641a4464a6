import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { describeError } from '../services/api';
import { StatusPlaceholder } from './StatusPlaceholder';

interface LoadErrorPlaceholderProps {
  title: string;
  error: unknown;
  onRetry(): void;
}

/** The state of a screen whose first request failed. */
export function LoadErrorPlaceholder({
  title,
  error,
  onRetry,
}: LoadErrorPlaceholderProps) {
  return (
    <StatusPlaceholder
      icon={CloudOff}
      tone="info"
      title={title}
      message={describeError(error)}
      primaryAction={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}
