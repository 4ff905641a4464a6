import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useIsOnline } from '../services/device';
import { StatusBadge } from './StatusBadge';

/** Renders nothing while the device is online. */
export function OfflineBadge() {
  return useIsOnline() ? null : (
    <StatusBadge tone="info" icon={CloudOff} label="Offline" />
  );
}
