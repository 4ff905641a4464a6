import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useWindowDimensions } from 'react-native';
import { useIsOnline } from '../services/device';
import { StatusBadge } from './StatusBadge';

/** In a narrower window, the icon would truncate the title beside the badge. */
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

/** Renders nothing while the device is online. */
export function OfflineBadge() {
  const hasIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON;
  return useIsOnline() ? null : (
    <StatusBadge
      tone="info"
      icon={hasIcon ? CloudOff : undefined}
      label="Offline"
    />
  );
}
