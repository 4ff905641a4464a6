import clsx from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import pluralize from 'pluralize';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { LineIcon } from '../../components/LineIcon';
import { PressableScale } from '../../components/PressableScale';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Typography } from '../../components/Typography';
import { useHousehold } from '../../hooks/useHousehold';
import { useToday } from '../../hooks/useToday';
import type { CalendarDate, Receipt } from '../../services/api';
import { useDevice } from '../../services/device';
import { formatDate } from '../../utils/calendarDate';
import { formatMoney, roundMoney } from '../../utils/money';
import { computeTotalDifference } from './receiptDraft';
import { PhotoButton } from './ReceiptPhotos';

interface ReceiptSummaryCardProps {
  /** With the user's edits. */
  receipt: Receipt;
  /** Makes the date editable and adds the total check. */
  onChangeDate?(date: CalendarDate): void;
}

export function ReceiptSummaryCard({
  receipt,
  onChangeDate,
}: ReceiptSummaryCardProps) {
  const { currency } = useHousehold();
  const dateText = formatDate(receipt.purchasedAt, 'ddd D MMM');
  const caption = (
    <Typography variant="caption" color="textSecondary" className="shrink">
      {dateText} · {pluralize('line', receipt.lines.length, true)}
    </Typography>
  );
  const difference = computeTotalDifference(receipt, receipt.lines);
  return (
    <SurfaceCard className="overflow-hidden">
      <View className="flex-row items-center gap-3 px-3.5 py-3">
        <PhotoButton receipt={receipt} />
        <View className="flex-1">
          <View className="flex-row gap-2">
            <Typography variant="heading" numberOfLines={2} className="flex-1">
              {receipt.storeName ?? 'Receipt'}
            </Typography>
            {receipt.total !== null && (
              <Typography variant="heading">
                {formatMoney(receipt.total, currency)}
              </Typography>
            )}
          </View>
          {onChangeDate ? (
            <PurchaseDateButton
              date={receipt.purchasedAt}
              dateText={dateText}
              onChange={onChangeDate}
            >
              {caption}
            </PurchaseDateButton>
          ) : (
            caption
          )}
        </View>
      </View>
      {onChangeDate && difference !== null && (
        <TotalCheck difference={roundMoney(difference, currency)} />
      )}
    </SurfaceCard>
  );
}

interface PurchaseDateButtonProps {
  date: CalendarDate;
  dateText: string;
  onChange(date: CalendarDate): void;
  children: ReactNode;
}

function PurchaseDateButton({
  date,
  dateText,
  onChange,
  children,
}: PurchaseDateButtonProps) {
  const { DatePicker } = useDevice();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <PressableScale
        role="button"
        aria-label={`Change the purchase date, ${dateText}`}
        onPress={() => setIsPicking(true)}
        className="-my-3 min-h-11 flex-row items-center gap-1.5"
      >
        {children}
        <LineIcon icon={Pencil} color="accent" size={14} />
      </PressableScale>
      {isPicking && (
        <DatePicker
          title="Bought on"
          value={date}
          maximumDate={today}
          onSelect={newDate => {
            setIsPicking(false);
            onChange(newDate);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function TotalCheck({ difference }: { difference: number }) {
  const { currency } = useHousehold();
  const isBalanced = difference === 0;
  const color = isBalanced ? 'success' : 'warning';
  const amount = formatMoney(Math.abs(difference), currency);
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 px-4 py-2',
        isBalanced ? 'bg-success-subtle' : 'bg-warning-subtle',
      )}
    >
      <LineIcon
        icon={isBalanced ? CircleCheck : CircleAlert}
        color={color}
        size={16}
      />
      <Typography variant="label" color={color} className="flex-1">
        {isBalanced
          ? 'Lines add up to the total'
          : `Lines are ${amount} ${difference > 0 ? 'under' : 'over'} the total`}
      </Typography>
    </View>
  );
}
