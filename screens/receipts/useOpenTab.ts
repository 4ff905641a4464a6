import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { StackScreenProps } from '../../navigation/types';

/** Closes the pushed screens and shows a tab. */
export function useOpenTab() {
  const navigation =
    useNavigation<StackScreenProps<'ReceiptReview'>['navigation']>();
  return useMemo(
    () => ({
      openPantry: () =>
        navigation.popTo('Tabs', {
          screen: 'Pantry',
          params: { filter: 'all' },
        }),
      openScan: () => navigation.popTo('Tabs', { screen: 'Scan' }),
    }),
    [navigation],
  );
}
