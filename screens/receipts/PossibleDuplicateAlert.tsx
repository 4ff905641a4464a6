import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { AlertCard } from '../../components/AlertCard';
import { useHousehold } from '../../hooks/useHousehold';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/types';
import type { ReceiptSummary } from '../../services/api';
import { describePurchase } from './describeReceipt';

interface PossibleDuplicateAlertProps {
  earlierReceipt: ReceiptSummary;
  onOverride(): void;
}

export function PossibleDuplicateAlert({
  earlierReceipt,
  onOverride,
}: PossibleDuplicateAlertProps) {
  const navigation =
    useNavigation<StackScreenProps<'ReceiptReview'>['navigation']>();
  const { currency } = useHousehold();
  const purchase = describePurchase(earlierReceipt, useToday(), currency);
  const { storeName } = earlierReceipt;
  const receiptName = storeName ? `receipt from ${storeName}` : 'receipt';
  return (
    <AlertCard
      tone="warning"
      icon={Copy}
      title="Have you added this one before?"
      message={`It looks like an earlier ${receiptName}:\n${purchase}`}
      actions={[
        {
          label: 'See that one',
          onPress: () =>
            navigation.push('ReceiptReview', { receiptId: earlierReceipt.id }),
        },
        { label: 'This is a different shop', onPress: onOverride },
      ]}
    />
  );
}
