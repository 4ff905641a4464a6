import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useCallback, useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { ScreenContainer } from '../../components/ScreenContainer';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { TitleBar } from '../../components/TitleBar';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useDevice } from '../../services/device';
import { ThemeScope } from '../../theme/ThemeScope';
import { CameraView } from './CameraView';
import { QueuedScanNotice } from './QueuedScanNotice';
import { type ReceiptScan, useReceiptScan } from './useReceiptScan';

export function ScanScreen() {
  const { systemSettings } = useDevice();
  const { status, request } = useCameraPermission();
  const isFocused = useIsFocused();
  const scan = useReceiptScan();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  useEffect(() => {
    if (isFocused && status === 'undetermined') {
      request();
    }
  }, [isFocused, status, request]);

  useFocusEffect(useCallback(() => setHasCameraFailed(false), []));

  if (status === 'denied') {
    return (
      <CameraUnavailable
        scan={scan}
        title="Camera access is off"
        message="Turn it on in your phone’s settings, or pick a receipt photo you’ve already taken."
        remedy={{ label: 'Open settings', onPress: systemSettings.open }}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      // The tab bar is dark whenever the camera is permitted.
      <ThemeScope scheme="dark">
        {isFocused && <StatusBar barStyle="light-content" />}
        <CameraUnavailable
          scan={scan}
          title="The camera didn’t start"
          message="Another app may be using it. Try again, or pick a receipt photo you’ve already taken."
          remedy={{
            label: 'Try again',
            onPress: () => setHasCameraFailed(false),
          }}
        />
      </ThemeScope>
    );
  }
  return (
    <CameraView
      scan={scan}
      hasPermission={status === 'granted'}
      onError={() => setHasCameraFailed(true)}
    />
  );
}

interface CameraUnavailableProps {
  scan: ReceiptScan;
  title: string;
  message: string;
  remedy: { label: string; onPress(): void };
}

function CameraUnavailable({ scan, remedy, ...text }: CameraUnavailableProps) {
  return (
    <ScreenContainer header={<TitleBar title="Scan a receipt" />}>
      <QueuedScanNotice />
      <StatusPlaceholder
        icon={CameraOff}
        emojis={['🥖', '🍎', '🥚']}
        {...text}
        primaryAction={{
          label: 'Choose from library',
          icon: Images,
          isBusy: scan.isBusy,
          onPress: scan.submitFromLibrary,
        }}
        secondaryAction={remedy}
      />
    </ScreenContainer>
  );
}
