import pluralize from 'pluralize';
import { View } from 'react-native';
import { FoodIcon } from '../../components/FoodIcon';
import { Typography } from '../../components/Typography';
import { useWindowSize } from '../../components/useWindowSize';
import type { Savings } from '../../services/api';
import { formatApproximateMoney } from '../../utils/money';
import { useCountUp } from './useCountUp';

const TITLE = 'Food rescued this month';

interface SavingsSummaryProps {
  /** Undefined when the request has failed and nothing is cached. */
  savings: Savings | undefined;
  isOutdated: boolean;
}

function getSummaryText({ savings, isOutdated }: SavingsSummaryProps) {
  if (!savings) {
    return { headline: 'Not available yet', details: ['Tap to try again'] };
  }
  if (!savings.hasPrices) {
    return {
      headline: 'Add prices to see savings',
      details: ['Receipts add them for you'],
    };
  }
  const { rescued, discarded, currency, rescuedItemCount } = savings;
  const progress =
    rescuedItemCount > 0
      ? `${pluralize('item', rescuedItemCount, true)} eaten just in time`
      : 'Cook what’s due soon to start';
  const details = [isOutdated ? 'Updates when you’re back online' : progress];
  if (discarded > 0) {
    details.push(`${formatApproximateMoney(discarded, currency)} thrown away`);
  }
  return { headline: formatApproximateMoney(rescued, currency), details };
}

export function describeSavings(summary: SavingsSummaryProps): string {
  const { headline, details } = getSummaryText(summary);
  return [TITLE, headline, ...details].join(', ');
}

/** This month's figures on a highlight card. */
export function SavingsSummary({ savings, isOutdated }: SavingsSummaryProps) {
  const { headline, details } = getSummaryText({ savings, isOutdated });
  const { isNarrow } = useWindowSize();
  return (
    <View className="min-h-[108px] flex-row items-center overflow-hidden rounded-large bg-highlight">
      <View className="flex-1 gap-0.5 py-4 pl-[18px]">
        <Typography variant="overline" color="onHighlightSecondary">
          {TITLE}
        </Typography>
        {savings?.hasPrices ? (
          <RescuedAmount savings={savings} />
        ) : (
          <Typography variant="heading" color="onHighlight" className="py-1">
            {headline}
          </Typography>
        )}
        {details.map(detail => (
          <Typography
            key={detail}
            variant="caption"
            color="onHighlightSecondary"
          >
            {detail}
          </Typography>
        ))}
      </View>
      <ProduceIllustration width={isNarrow ? 84 : 124} />
    </View>
  );
}

function RescuedAmount({ savings }: { savings: Savings }) {
  const amount = useCountUp(savings.rescued);
  return (
    <Typography
      variant="display"
      color="onHighlight"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {formatApproximateMoney(amount, savings.currency)}
    </Typography>
  );
}

function ProduceIllustration({ width }: { width: number }) {
  const renderFood = (emoji: string, scale: number) => (
    <FoodIcon emoji={emoji} size={width * scale} />
  );
  return (
    <View style={{ width, height: width * 0.7 }}>
      <View className="absolute -left-[8%] -top-[64%] h-[228%] w-[160%] rounded-full bg-on-highlight/10" />
      <View className="absolute left-[8%] top-0">{renderFood('🥬', 0.52)}</View>
      <View className="absolute right-[8%] top-0">
        {renderFood('🥕', 0.46)}
      </View>
      <View className="absolute bottom-0 left-[28%]">
        {renderFood('🍅', 0.36)}
      </View>
      <View className="absolute bottom-0 right-[8%]">
        {renderFood('🍋', 0.29)}
      </View>
    </View>
  );
}
