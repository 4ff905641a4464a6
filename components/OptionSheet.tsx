import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { LineIcon } from './LineIcon';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';
import { SearchField } from './SearchField';
import { Typography } from './Typography';

/** A searchable sheet lists at most this many options; the search reaches the rest. */
const MAX_SEARCH_RESULT_COUNT = 50;

export interface SheetOption<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  value?: Value;
  /** Adds a search field with this label. */
  searchLabel?: string;
  onSelect(value: Value): void;
  /** Also called after `onSelect`. */
  onClose(): void;
}

/** A single choice. Mount it while it is open. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  searchLabel,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const [query, setQuery] = useState('');
  const visibleOptions = searchLabel ? searchOptions(options, query) : options;
  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      header={
        searchLabel && (
          <SearchField
            label={searchLabel}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
    >
      <View role="radiogroup" aria-label={title} className="-mx-3.5">
        {visibleOptions.map(option => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.detail}
            className="rounded-medium"
            trailing={
              option.value === value && <LineIcon icon={Check} color="accent" />
            }
            onPress={() => {
              onSelect(option.value);
              onClose();
            }}
          />
        ))}
      </View>
      {visibleOptions.length === 0 && (
        <Typography color="textSecondary" className="pb-6 text-center">
          Nothing matches “{query.trim()}”. Try another spelling.
        </Typography>
      )}
    </ModalSheet>
  );
}

function searchOptions<Value>(
  options: readonly SheetOption<Value>[],
  query: string,
) {
  const searchText = query.trim().toLowerCase();
  return options
    .filter(({ label, detail = '' }) =>
      `${label} ${detail}`.toLowerCase().includes(searchText),
    )
    .slice(0, MAX_SEARCH_RESULT_COUNT);
}
