import {
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  useSyncExternalStore,
} from 'react';
import { NoticeBanner } from '../../components/NoticeBanner';
import {
  useQueuedReceipts,
  useUploadQueue,
} from '../../hooks/useReceiptUploads';
import { isInProgress } from '../../services/sync';

const AUTO_OPEN_SCREENS = ['Home', 'Scan'];

/** Returns the name of the screen in front, or undefined until the navigator is ready. */
function useFrontScreenName(): string | undefined {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) =>
      container?.addListener('state', listener) ?? (() => {}),
    [container],
  );
  return useSyncExternalStore(subscribe, () =>
    container?.isReady() ? container.getCurrentRoute()?.name : undefined,
  );
}

/** When a queued scan has its result, opens Review over Home or Scan, and offers it anywhere else. */
export function ReadyReceiptBanner() {
  const navigation = useNavigation();
  const uploadQueue = useUploadQueue();
  const screenName = useFrontScreenName();
  const upload = useQueuedReceipts().find(entry => !isInProgress(entry));
  const receiptId = upload?.receiptId;
  const announcedIds = useRef(new Set<string>());

  useEffect(() => {
    if (receiptId && screenName && !announcedIds.current.has(receiptId)) {
      announcedIds.current.add(receiptId);
      if (AUTO_OPEN_SCREENS.includes(screenName)) {
        navigation.navigate('ReceiptReview', { receiptId });
      }
    }
  }, [navigation, receiptId, screenName]);

  // Over Review, the banner waits, so that it cannot lead away from unsaved edits.
  if (!upload || screenName === 'ReceiptReview') {
    return null;
  }
  const isParsed = upload.stage === 'parsed';
  return (
    <NoticeBanner
      tone={isParsed ? 'success' : 'danger'}
      icon={ReceiptText}
      title={
        isParsed ? 'Receipt ready to review' : 'We couldn’t read your receipt'
      }
      action={{
        label: isParsed ? 'Review' : 'See why',
        onPress: () =>
          navigation.navigate('ReceiptReview', { receiptId: upload.receiptId }),
      }}
      onDismiss={() => uploadQueue.remove(upload.receiptId)}
    />
  );
}
