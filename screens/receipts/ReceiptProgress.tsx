import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { FoodRowsSkeleton } from '../../components/FoodRowsSkeleton';
import { LabelButton } from '../../components/LabelButton';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Typography } from '../../components/Typography';
import type { PhotoSource } from '../../hooks/useReceipts';
import { useIsUploadBlocked } from '../../hooks/useReceiptUploads';
import { DURATIONS_MS } from '../../theme/motion';
import { PhotoThumbnail } from './ReceiptPhotos';
import { ReceiptLayout } from './ReceiptLayout';

interface ReceiptProgressProps {
  photo: PhotoSource;
  /** Shown in the title bar while the upload is blocked. */
  blockedAction?: ReactNode;
}

/** Shown while a receipt is uploaded and parsed. */
export function ReceiptProgress({
  photo,
  blockedAction,
}: ReceiptProgressProps) {
  const isBlocked = useIsUploadBlocked();
  // With Reduce Motion, Reanimated does not repeat, and the indicators stay still.
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withRepeat(
      withTiming(1, { duration: DURATIONS_MS.skeletonPulse }),
      -1,
      true,
    );
  }, [progress]);
  const scanLineStyle = useAnimatedStyle(() => ({
    top: `${5 + progress.value * 88}%`,
  }));
  const barStyle = useAnimatedStyle(() => ({
    left: `${progress.value * 60}%`,
  }));

  return (
    <ReceiptLayout
      titleAction={isBlocked && blockedAction}
      footer={<LabelButton label="Confirm" isDisabled onPress={() => {}} />}
    >
      <SurfaceCard className="mb-3 mt-1 flex-row items-center gap-4 p-3.5">
        <View className="h-[104px] w-[84px] overflow-hidden rounded-medium bg-surface-muted">
          <PhotoThumbnail source={photo} />
          {!isBlocked && (
            <Animated.View style={[styles.scanLine, scanLineStyle]}>
              <View className="h-[3px] bg-accent" />
            </Animated.View>
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <Typography role="heading" variant="heading">
            {isBlocked ? 'Photo saved' : 'Reading your receipt'}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {isBlocked
              ? 'We’ll read it as soon as we can connect. You can leave this screen.'
              : 'This usually takes a few seconds.'}
          </Typography>
          {!isBlocked && (
            <View className="mt-2 h-1.5 rounded-full bg-surface-muted">
              <Animated.View style={[styles.bar, barStyle]}>
                <View className="h-1.5 rounded-full bg-accent" />
              </Animated.View>
            </View>
          )}
        </View>
      </SurfaceCard>
      {!isBlocked && <FoodRowsSkeleton label="Reading the lines" />}
    </ReceiptLayout>
  );
}

const styles = StyleSheet.create({
  scanLine: { position: 'absolute', left: 0, right: 0 },
  bar: { position: 'absolute', width: '40%' },
});
