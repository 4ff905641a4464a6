import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_GUTTER } from '../../theme/layout';

/** A scroll view clips its content, so the cards' shadows need this padding. */
const SHADOW_PADDING = 12;

/** A row of cards that scrolls from edge to edge of the screen. */
export function Carousel({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    marginHorizontal: -SCREEN_GUTTER,
    marginBottom: -SHADOW_PADDING,
  },
  content: {
    gap: 10,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SHADOW_PADDING,
  },
});
