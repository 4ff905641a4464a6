import { useEffect, useState } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { LabelButton } from '../../components/LabelButton';
import { ModalSheet } from '../../components/ModalSheet';
import { PressableScale } from '../../components/PressableScale';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { type PhotoSource, useReceiptPhoto } from '../../hooks/useReceipts';
import type { ReceiptSummary } from '../../services/api';

const DEFAULT_ASPECT_RATIO = 3 / 4;

interface ReceiptProps {
  receipt: ReceiptSummary;
}

/** Covers its parent with a photo, once it has loaded. */
export function PhotoThumbnail({ source }: { source: PhotoSource }) {
  const { data: uri } = useReceiptPhoto(source);
  return uri ? <Image aria-hidden source={{ uri }} className="flex-1" /> : null;
}

/** A thumbnail that opens the receipt's photos. */
export function PhotoButton({ receipt }: ReceiptProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (receipt.imageCount === 0) {
    return null;
  }
  return (
    <>
      <PressableScale
        role="button"
        aria-label="View the photo"
        onPress={() => setIsOpen(true)}
        className="h-11 w-11 overflow-hidden rounded-medium bg-surface-muted"
      >
        <PhotoThumbnail source={{ receiptId: receipt.id, index: 0 }} />
      </PressableScale>
      <ModalSheet
        isVisible={isOpen}
        title="Your photo"
        onClose={() => setIsOpen(false)}
        footer={
          <LabelButton
            variant="outlined"
            label="Close"
            onPress={() => setIsOpen(false)}
          />
        }
      >
        <PhotoColumn receipt={receipt} />
      </ModalSheet>
    </>
  );
}

/** The photos in a short scrolling window, to copy from during manual entry. */
export function PhotoWindow({ receipt }: ReceiptProps) {
  if (receipt.imageCount === 0) {
    return null;
  }
  return (
    <View className="h-48 overflow-hidden rounded-large bg-surface-muted">
      <ScrollView nestedScrollEnabled tabIndex={0}>
        <PhotoColumn receipt={receipt} />
      </ScrollView>
    </View>
  );
}

function PhotoColumn({ receipt }: ReceiptProps) {
  return (
    <View className="gap-2 overflow-hidden rounded-medium">
      {Array.from({ length: receipt.imageCount }, (_value, index) => (
        <FullPhoto key={index} receiptId={receipt.id} index={index} />
      ))}
    </View>
  );
}

function FullPhoto(source: { receiptId: string; index: number }) {
  const { data: uri, isError, refetch } = useReceiptPhoto(source);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  useEffect(() => {
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => setAspectRatio(width / height),
        () => setAspectRatio(DEFAULT_ASPECT_RATIO),
      );
    }
  }, [uri]);

  if (uri) {
    return (
      <Image
        accessible
        role="img"
        aria-label={`Receipt photo ${source.index + 1}`}
        source={{ uri }}
        style={{ aspectRatio }}
      />
    );
  }
  return isError ? (
    <LabelButton
      variant="text"
      label="The photo didn’t load. Try again"
      className="h-48"
      onPress={refetch}
    />
  ) : (
    <SkeletonBlock className="h-48" />
  );
}
