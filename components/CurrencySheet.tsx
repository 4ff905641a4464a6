import { listCurrencyOptions } from '../utils/region';
import { OptionSheet } from './OptionSheet';

interface CurrencySheetProps {
  currency: string;
  onSelect(currency: string): void;
  onClose(): void;
}

export function CurrencySheet({ currency, ...handlers }: CurrencySheetProps) {
  return (
    <OptionSheet
      title="Currency"
      searchLabel="Search currencies"
      options={listCurrencyOptions(currency)}
      value={currency}
      {...handlers}
    />
  );
}
