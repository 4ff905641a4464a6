import { FlashList } from '@shopify/flash-list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { FoodRowsSkeleton } from '../../components/FoodRowsSkeleton';
import { FoodTile } from '../../components/FoodTile';
import { getGroupPosition, GroupedRow } from '../../components/GroupedRow';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { LoadErrorPlaceholder } from '../../components/LoadErrorPlaceholder';
import { StatusBadge } from '../../components/StatusBadge';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { useBottomPadding } from '../../components/useBottomPadding';
import { useHousehold } from '../../hooks/useHousehold';
import { useReceiptHistory } from '../../hooks/useReceipts';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/types';
import type { ReceiptStatus } from '../../services/api';
import type { Tone } from '../../theme/colors';
import { SCREEN_GUTTER } from '../../theme/layout';
import { describePurchase } from './describeReceipt';
import { ReceiptLayout } from './ReceiptLayout';
import { useOpenTab } from './useOpenTab';

const TITLE = 'Receipt history';

const STATUS_BADGES: Record<ReceiptStatus, { label: string; tone: Tone }> = {
  queued: { label: 'Reading', tone: 'info' },
  parsing: { label: 'Reading', tone: 'info' },
  review: { label: 'To review', tone: 'warning' },
  confirmed: { label: 'Added', tone: 'success' },
  failed: { label: 'Not read', tone: 'danger' },
};

export function ReceiptHistoryScreen({
  navigation,
}: StackScreenProps<'ReceiptHistory'>) {
  const history = useReceiptHistory();
  const { currency } = useHousehold();
  const today = useToday();
  const paddingBottom = useBottomPadding();
  const receipts = history.data ?? [];

  if (receipts.length === 0) {
    return (
      <ReceiptLayout title={TITLE}>
        <EmptyHistory history={history} />
      </ReceiptLayout>
    );
  }
  return (
    <ReceiptLayout title={TITLE} isScrollable={false}>
      <FlashList
        data={receipts}
        keyExtractor={receipt => receipt.id}
        renderItem={({ item: receipt, index }) => {
          const title = receipt.storeName ?? 'Receipt';
          const subtitle = describePurchase(receipt, today, currency);
          const badge = STATUS_BADGES[receipt.status];
          return (
            <GroupedRow {...getGroupPosition(index, receipts.length)}>
              <ListRow
                title={title}
                subtitle={subtitle}
                aria-label={`${title}, ${subtitle}, ${badge.label}`}
                leading={<FoodTile emoji="🧾" />}
                trailing={<StatusBadge {...badge} />}
                onPress={() =>
                  navigation.navigate('ReceiptReview', {
                    receiptId: receipt.id,
                  })
                }
              />
            </GroupedRow>
          );
        }}
        onEndReached={() => {
          if (history.hasNextPage && !history.isFetching && !history.isError) {
            history.fetchNextPage();
          }
        }}
        ListFooterComponent={
          history.hasNextPage ? (
            <LabelButton
              variant="text"
              label={
                history.isError
                  ? 'That didn’t load. Try again'
                  : 'Show older receipts'
              }
              isBusy={history.isFetchingNextPage}
              onPress={history.fetchNextPage}
            />
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_GUTTER,
          paddingBottom,
        }}
      />
    </ReceiptLayout>
  );
}

function EmptyHistory({
  history,
}: {
  history: ReturnType<typeof useReceiptHistory>;
}) {
  const { openScan } = useOpenTab();
  if (history.isPending) {
    return <FoodRowsSkeleton label="Loading your receipts" />;
  }
  if (history.isError) {
    return (
      <LoadErrorPlaceholder
        title="We couldn’t load your receipts"
        error={history.error}
        onRetry={history.refetch}
      />
    );
  }
  return (
    <StatusPlaceholder
      icon={ReceiptText}
      emojis={['🥖', '🍎', '🥚']}
      title="No receipts yet"
      message="Every receipt that you scan is kept here, so you can check it or undo it."
      primaryAction={{
        label: 'Scan a receipt',
        icon: ScanLine,
        onPress: openScan,
      }}
    />
  );
}
