import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomPadding } from './useBottomPadding';

interface ActionFooterProps {
  hasSeparator?: boolean;
  children: ReactNode;
}

/** Pass as ScreenContainer's `footer`; it stays above the keyboard, the tab bar and the home indicator. */
export function ActionFooter({
  hasSeparator = true,
  children,
}: ActionFooterProps) {
  return (
    <View
      className={clsx(
        'gap-2 bg-background px-5 pt-3',
        hasSeparator && 'border-t border-border',
      )}
      style={{ paddingBottom: useBottomPadding() }}
    >
      {children}
    </View>
  );
}
