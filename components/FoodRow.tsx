import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import type { Conflict } from '../services/api';
import { describeConflicts } from '../utils/conflicts';
import { ConflictBadge } from './ConflictBadge';
import { Typography } from './Typography';

interface FoodRowProps extends Omit<PressableProps, 'children'> {
  name: string;
  details: string;
  conflicts: Conflict[];
  /** A FoodTile. */
  leading: ReactNode;
  trailing: ReactNode;
  /** What `trailing` says, for screen readers. */
  trailingLabel?: string;
  isMuted?: boolean;
}

/** A pantry item or a receipt line. With no `onPress` it is plain text. */
export function FoodRow({
  name,
  details,
  conflicts,
  leading,
  trailing,
  trailingLabel,
  isMuted = false,
  ...pressableProps
}: FoodRowProps) {
  const content = (
    <View className="min-h-[61px] flex-row items-center gap-3 px-3.5 py-2">
      {leading}
      <View className="flex-1">
        <Typography
          variant="bodyStrong"
          color={isMuted ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
        >
          {name}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {details}
        </Typography>
        <ConflictBadge conflicts={conflicts} className="mt-1 self-start" />
      </View>
      {trailing}
    </View>
  );
  if (!pressableProps.onPress) {
    return content;
  }
  return (
    <Pressable
      role="button"
      aria-label={[name, details, trailingLabel, describeConflicts(conflicts)]
        .filter(Boolean)
        .join(', ')}
      className="active:opacity-60"
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}
