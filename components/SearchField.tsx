import clsx from 'clsx';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { LineIcon } from './LineIcon';
import { PlainTextInput, type PlainTextInputProps } from './PlainTextInput';

interface SearchFieldProps extends PlainTextInputProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  className,
  ...inputProps
}: SearchFieldProps) {
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2.5 rounded-full border border-border bg-surface pl-4 pr-1',
        className,
      )}
    >
      <LineIcon icon={Search} color="textSecondary" size={18} />
      <PlainTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-[46px] min-w-0 flex-1 px-0 py-2"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon={CircleX}
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
