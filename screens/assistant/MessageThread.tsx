import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { useToday } from '../../hooks/useToday';
import { SCREEN_GUTTER } from '../../theme/layout';
import { formatLongDate } from '../../utils/calendarDate';
import { Answer } from './Answer';
import type { Exchange } from './conversation';
import { UserBubble } from './MessageBubbles';
import { TypingIndicator } from './TypingIndicator';

interface MessageThreadProps {
  exchanges: Exchange[];
  /** The message that is being sent or that failed. */
  unansweredText: string | null;
  /** Shown below the unanswered message in place of the typing indicator. */
  failure: ReactNode;
}

export function MessageThread({
  exchanges,
  unansweredText,
  failure,
}: MessageThreadProps) {
  const today = useToday();
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const rows: Exchange[] =
    unansweredText === null
      ? exchanges
      : [
          ...exchanges,
          {
            id: failure ? 'failed' : 'sending',
            date: today,
            question: unansweredText,
          },
        ];
  const lastIndex = rows.length - 1;
  const lastId = rows[lastIndex]?.id;

  // The newest question goes to the top, so that its answer reads downwards when it is taller than the screen.
  useEffect(() => {
    listRef.current?.scrollToIndex({ index: lastIndex, animated: true });
  }, [lastId, lastIndex]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <View className="gap-3 pb-3 pt-1">
          {item.date !== (rows[index - 1]?.date ?? today) && (
            <Typography
              variant="label"
              color="textSecondary"
              className="text-center"
            >
              {item.date === today ? 'Today' : formatLongDate(item.date, today)}
            </Typography>
          )}
          <UserBubble text={item.question} />
          {item.answer ? (
            <Answer message={item.answer} />
          ) : (
            (failure ?? <TypingIndicator />)
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER },
});
