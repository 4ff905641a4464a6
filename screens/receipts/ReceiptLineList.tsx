import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getGroupPosition,
  type GroupPosition,
} from '../../components/GroupedRow';
import { useToday } from '../../hooks/useToday';
import type { ReceiptLine } from '../../services/api';
import { SCREEN_GUTTER } from '../../theme/layout';
import {
  DoubtfulLineRow,
  FoodLineRow,
  type LineActions,
  ReadOnlyLineRow,
  SkippedLineRow,
} from './ReceiptLineRow';

interface LineEntry extends GroupPosition {
  kind: 'doubtful' | 'food' | 'skipped';
  line: ReceiptLine;
}

function buildEntries(
  kind: LineEntry['kind'],
  lines: ReceiptLine[],
): LineEntry[] {
  return lines.map((line, index) => ({
    kind,
    line,
    ...getGroupPosition(index, lines.length),
  }));
}

interface ReceiptLineListProps {
  lines: ReceiptLine[];
  /** Without actions, the list is read-only and holds only the food. */
  actions?: LineActions;
  header: ReactNode;
  footer?: ReactNode;
}

/** Lists doubtful lines first and skipped lines last, each group in printed order. */
export function ReceiptLineList({
  lines,
  actions,
  header,
  footer,
}: ReceiptLineListProps) {
  const today = useToday();
  const foodLines = lines.filter(line => line.isFood);
  const entries = actions
    ? [
        ...buildEntries(
          'doubtful',
          foodLines.filter(line => line.needsReview),
        ),
        ...buildEntries(
          'food',
          foodLines.filter(line => !line.needsReview),
        ),
        ...buildEntries(
          'skipped',
          lines.filter(line => !line.isFood),
        ),
      ]
    : buildEntries('food', foodLines);

  function renderEntry({
    item: { kind, line, ...position },
  }: {
    item: LineEntry;
  }) {
    if (!actions) {
      return <ReadOnlyLineRow line={line} today={today} {...position} />;
    }
    switch (kind) {
      case 'doubtful':
        return <DoubtfulLineRow line={line} today={today} actions={actions} />;
      case 'food':
        return (
          <FoodLineRow
            line={line}
            today={today}
            actions={actions}
            {...position}
          />
        );
      case 'skipped':
        return <SkippedLineRow line={line} actions={actions} />;
    }
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.line.id}
      getItemType={entry => entry.kind}
      renderItem={renderEntry}
      ListHeaderComponent={
        <View className="gap-2.5 pb-2.5 pt-1">{header}</View>
      }
      ListFooterComponent={<View className="gap-1 pt-2.5">{footer}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: 12 },
});
