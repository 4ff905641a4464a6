import { useIsFocused, useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Layers from 'lucide-react-native/icons/layers';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { Typography } from '../../components/Typography';
import { useBottomPadding } from '../../components/useBottomPadding';
import { VerticalFade } from '../../components/VerticalFade';
import {
  type CameraHandle,
  type CaptureRegion,
  type Rect,
  useDevice,
} from '../../services/device';
import { MAX_PHOTOS_PER_RECEIPT } from '../../services/sync';
import { ThemeScope } from '../../theme/ThemeScope';
import { CameraControls } from './CameraControls';
import { CaptureFrame } from './CaptureFrame';
import { QueuedScanNotice } from './QueuedScanNotice';
import { SectionThumbnails } from './SectionThumbnails';
import type { ReceiptScan } from './useReceiptScan';

function describeNextStep({ isLongReceipt, sectionUris }: ReceiptScan) {
  if (!isLongReceipt) {
    return 'Lay it flat and include the total';
  }
  if (sectionUris.length === 0) {
    return 'Start with the top section';
  }
  return sectionUris.length < MAX_PHOTOS_PER_RECEIPT
    ? 'Add another section, or tap Done'
    : 'That’s four sections. Tap Done';
}

interface CameraViewProps {
  scan: ReceiptScan;
  hasPermission: boolean;
  onError(): void;
}

export function CameraView({ scan, hasPermission, onError }: CameraViewProps) {
  const navigation = useNavigation();
  const { camera } = useDevice();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const cameraRef = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [previewSize, setPreviewSize] =
    useState<CaptureRegion['previewSize']>();
  const [frame, setFrame] = useState<Rect>();

  function capture() {
    if (cameraRef.current) {
      scan.capture(
        cameraRef.current,
        previewSize && frame && { previewSize, frame },
      );
    }
  }

  return (
    <ThemeScope scheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <View
        className="flex-1 gap-3 bg-background"
        style={{ paddingTop: insets.top, paddingBottom }}
        onLayout={event => setPreviewSize(event.nativeEvent.layout)}
      >
        {hasPermission && (
          <camera.Preview
            ref={cameraRef}
            isActive={isFocused}
            isTorchOn={isTorchOn && isFocused}
            onError={onError}
          />
        )}
        {/* The fades keep the light controls legible over white paper. */}
        <View pointerEvents="none" className="absolute inset-x-0 top-0 h-1/4">
          <VerticalFade color="background" topOpacity={0.9} bottomOpacity={0} />
        </View>
        <View
          pointerEvents="none"
          className="absolute inset-x-0 bottom-0 h-2/5"
        >
          <VerticalFade color="background" topOpacity={0} bottomOpacity={1} />
        </View>
        <View className="min-h-[68px] flex-row items-center gap-2 px-5">
          <Typography
            role="heading"
            variant="title"
            className="flex-1"
            numberOfLines={2}
          >
            Scan a receipt
          </Typography>
          <IconButton
            variant="translucent"
            icon={History}
            label="Receipt history"
            onPress={() => navigation.navigate('ReceiptHistory')}
          />
          <IconButton
            variant="translucent"
            icon={isTorchOn ? ZapOff : Zap}
            label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <CaptureFrame onLayout={setFrame}>
          {scan.sectionUris.length > 0 ? (
            <SectionThumbnails
              uris={scan.sectionUris}
              onRemove={scan.removeSection}
            />
          ) : (
            <FilterChip
              role="checkbox"
              icon={Layers}
              label="Long receipt"
              isSelected={scan.isLongReceipt}
              onPress={() => scan.setIsLongReceipt(!scan.isLongReceipt)}
            />
          )}
        </CaptureFrame>
        <View className="min-h-14 justify-center px-5">
          <QueuedScanNotice>
            <View className="self-center rounded-full bg-scrim/80 px-4 py-2">
              <Typography
                variant="label"
                aria-live="polite"
                className="text-center"
              >
                {describeNextStep(scan)}
              </Typography>
            </View>
          </QueuedScanNotice>
        </View>
        <CameraControls
          scan={scan}
          onCapture={capture}
          onAddByHand={() => navigation.navigate('ItemEditor')}
        />
      </View>
    </ThemeScope>
  );
}
