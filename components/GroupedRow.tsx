import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowSeparator } from './RowSeparator';

export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getGroupPosition(index: number, count: number): GroupPosition {
  return { isFirst: index === 0, isLast: index === count - 1 };
}

/** One row of what looks like a RowGroup, for a FlashList, whose rows have no common parent. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
}: GroupPosition & { children: ReactNode }) {
  return (
    <View
      className={clsx(
        'overflow-hidden bg-surface',
        isFirst && 'rounded-t-large',
        isLast && 'rounded-b-large',
      )}
    >
      {!isFirst && <RowSeparator />}
      {children}
    </View>
  );
}
