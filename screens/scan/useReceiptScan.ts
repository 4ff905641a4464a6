import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useShowToast } from '../../components/ToastProvider';
import { useUploadQueue } from '../../hooks/useReceiptUploads';
import { useToday } from '../../hooks/useToday';
import {
  type CameraHandle,
  type CaptureRegion,
  useDevice,
} from '../../services/device';
import { MAX_PHOTOS_PER_RECEIPT } from '../../services/sync';

export type ReceiptScan = ReturnType<typeof useReceiptScan>;

/** Turns photos into a queued receipt. One photo is sent at once; the sections of a long receipt wait for `finish`. */
export function useReceiptScan() {
  const navigation = useNavigation();
  const { connectivity, haptics, imageProcessor, photoLibrary } = useDevice();
  const uploadQueue = useUploadQueue();
  const showToast = useShowToast();
  const today = useToday();
  const [isLongReceipt, setIsLongReceipt] = useState(false);
  const [sectionUris, setSectionUris] = useState<string[]>([]);
  const [isBusy, setIsBusy] = useState(false);

  async function pickPhotos(maxCount: number) {
    const preparedUris: string[] = [];
    // One at a time, because each decodes a full-size photo.
    for (const uri of await photoLibrary.pickPhotos(maxCount)) {
      preparedUris.push(await imageProcessor.preparePhoto(uri));
    }
    return preparedUris;
  }

  async function submit(photoUris: string[]) {
    if (photoUris.length === 0) {
      return;
    }
    const receiptId = await uploadQueue.enqueue(photoUris, today);
    setSectionUris([]);
    setIsLongReceipt(false);
    if (connectivity.isOnline()) {
      navigation.navigate('ReceiptReview', { receiptId });
    }
  }

  async function addPhotos(photoUris: string[]) {
    if (isLongReceipt) {
      setSectionUris(current => [...current, ...photoUris]);
    } else {
      await submit(photoUris);
    }
  }

  async function runStep(step: () => Promise<void>) {
    setIsBusy(true);
    try {
      await step();
    } catch {
      showToast({
        icon: TriangleAlert,
        title: 'We couldn’t use that photo',
        message: 'Check that your phone has free space, then try again.',
      });
    } finally {
      setIsBusy(false);
    }
  }

  const remainingCount = MAX_PHOTOS_PER_RECEIPT - sectionUris.length;

  return {
    isBusy,
    isLongReceipt,
    sectionUris,
    canAddPhoto: remainingCount > 0 && !isBusy,
    setIsLongReceipt,

    capture: (camera: CameraHandle, region?: CaptureRegion) =>
      runStep(async () => {
        haptics.play('impact');
        const photoUri = await camera.capturePhoto();
        await addPhotos([await imageProcessor.preparePhoto(photoUri, region)]);
      }),

    pickFromLibrary: () =>
      runStep(async () =>
        addPhotos(await pickPhotos(isLongReceipt ? remainingCount : 1)),
      ),

    /** For when there is no camera view: all sections are picked together. */
    submitFromLibrary: () =>
      runStep(async () => submit(await pickPhotos(MAX_PHOTOS_PER_RECEIPT))),

    removeSection: (removedIndex: number) =>
      setSectionUris(
        sectionUris.filter((_uri, index) => index !== removedIndex),
      ),

    finish: () => runStep(() => submit(sectionUris)),
  };
}
