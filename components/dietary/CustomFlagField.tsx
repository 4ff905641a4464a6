import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useCustomFlagMatches } from '../../hooks/useCustomFlagMatches';
import {
  addCustomFlags,
  describeFlagMatches,
  validateCustomFlags,
} from '../../utils/customFlags';
import { capitalize } from '../../utils/foodName';
import { toggleValue } from '../../utils/toggleValue';
import { FilterChip } from '../FilterChip';
import { FormField } from '../FormField';
import { IconButton } from '../IconButton';
import { LabelButton } from '../LabelButton';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { StatusBadge } from '../StatusBadge';
import { Typography } from '../Typography';
import type { DietaryFieldProps } from './dietaryForm';

const SUGGESTED_FLAGS = ['celery', 'mustard', 'gluten', 'lupin', 'sulphites'];

export function CustomFlagField({ form, isReadOnly }: DietaryFieldProps) {
  const { customFlags, flagInput } = form.values;

  /** Returns whether `input` was accepted. */
  function addFlags(input: string): boolean {
    const flags = addCustomFlags(customFlags, input);
    const error = input.trim()
      ? validateCustomFlags(flags)
      : 'Type a food to avoid first.';
    if (error) {
      form.setFieldError('flagInput', error);
      return false;
    }
    form.setFieldValue('customFlags', flags);
    return true;
  }

  function addTypedFlags() {
    if (addFlags(flagInput)) {
      form.setFieldValue('flagInput', '');
    }
  }

  function removeFlag(flag: string) {
    form.setFieldValue('customFlags', toggleValue(customFlags, flag));
  }

  return (
    <View className="gap-2.5">
      {!isReadOnly && (
        <FormField
          label="Anything else to avoid?"
          placeholder="e.g. kiwi"
          value={flagInput}
          error={form.errors.flagInput}
          autoCapitalize="none"
          returnKeyType="done"
          onChangeText={text => form.setFieldValue('flagInput', text)}
          onSubmitEditing={addTypedFlags}
          trailing={
            <LabelButton
              variant="text"
              isCompact
              label="Add"
              className="mr-1"
              onPress={addTypedFlags}
            />
          }
        />
      )}
      {isReadOnly && customFlags.length === 0 && (
        <Typography color="textSecondary">
          Nothing has been added yet.
        </Typography>
      )}
      {customFlags.length > 0 && (
        <RowGroup>
          {customFlags.map(flag => (
            <FlagRow
              key={flag}
              flag={flag}
              onRemove={isReadOnly ? undefined : () => removeFlag(flag)}
            />
          ))}
        </RowGroup>
      )}
      {!isReadOnly && (
        <View className="flex-row flex-wrap gap-x-2">
          {SUGGESTED_FLAGS.filter(flag => !customFlags.includes(flag)).map(
            flag => (
              <FilterChip
                key={flag}
                icon={Plus}
                label={capitalize(flag)}
                aria-label={`Avoid ${flag}`}
                onPress={() => addFlags(flag)}
              />
            ),
          )}
        </View>
      )}
    </View>
  );
}

function FlagRow({ flag, onRemove }: { flag: string; onRemove?(): void }) {
  const { data: matches, isError } = useCustomFlagMatches(flag);
  const pendingText = isError
    ? 'Connect to see which foods this matches.'
    : 'Checking what this matches…';
  return (
    <ListRow
      title={capitalize(flag)}
      subtitle={matches ? describeFlagMatches(flag, matches) : pendingText}
      trailing={
        <>
          {matches?.canonicalNames.length === 0 && (
            <StatusBadge tone="warning" label="No match" />
          )}
          {onRemove && (
            <IconButton
              variant="plain"
              icon={X}
              label={`Remove ${flag}`}
              className="-mr-2.5"
              onPress={onRemove}
            />
          )}
        </>
      }
    />
  );
}
