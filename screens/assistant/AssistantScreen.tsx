import { useState } from 'react';
import { ActionFooter } from '../../components/ActionFooter';
import { ScreenContainer } from '../../components/ScreenContainer';
import { TitleBar } from '../../components/TitleBar';
import { useAskAssistant, useChatHistory } from '../../hooks/useAssistant';
import { useToday } from '../../hooks/useToday';
import { useIsOnline } from '../../services/device';
import { ClearChatSheet } from './ClearChatSheet';
import { OfflineNotice, SendFailure } from './ConnectionNotices';
import { getPreviousParams, listExchanges } from './conversation';
import { EmptyThread } from './EmptyThread';
import { MessageComposer } from './MessageComposer';
import { MessageThread } from './MessageThread';
import { QuickChips } from './QuickChips';
import { RestrictionsBadge } from './RestrictionsBadge';

export function AssistantScreen() {
  const isOnline = useIsOnline();
  const today = useToday();
  const history = useChatHistory();
  const request = useAskAssistant();
  const [draft, setDraft] = useState('');
  const [isClearing, setIsClearing] = useState(false);

  const exchanges = listExchanges(history.data ?? []);
  const unansweredText =
    request.isPending || request.isError ? request.variables.text : null;
  const hasThread = exchanges.length > 0 || unansweredText !== null;

  // The history holds the allergies that the user stated, so no message is sent before it loads.
  const isBusy = request.isPending || history.data === undefined;

  function sendMessage(text: string) {
    const previousParams = getPreviousParams(exchanges, today);
    request.mutate({ text, previousParams });
  }

  function sendDraft() {
    sendMessage(draft.trim());
    setDraft('');
  }

  function editMessage(text: string) {
    setDraft(`${text} ${draft}`.trim());
    request.reset();
  }

  return (
    <ScreenContainer
      isScrollable={!hasThread}
      header={
        <TitleBar title="Assistant">
          {isOnline && <RestrictionsBadge />}
        </TitleBar>
      }
      footer={
        <ActionFooter hasSeparator={false}>
          {isOnline && (
            <QuickChips
              isDisabled={isBusy}
              onSend={sendMessage}
              onClear={
                exchanges.length > 0 ? () => setIsClearing(true) : undefined
              }
            />
          )}
          {!isOnline && hasThread && !request.isError && <OfflineNotice />}
          <MessageComposer
            text={draft}
            isOffline={!isOnline}
            isBusy={isBusy}
            onChangeText={setDraft}
            onSend={sendDraft}
          />
        </ActionFooter>
      }
    >
      {hasThread ? (
        <MessageThread
          exchanges={exchanges}
          unansweredText={unansweredText}
          failure={
            request.isError ? (
              <SendFailure
                error={request.error}
                onRetry={() => request.mutate(request.variables)}
                onEdit={() => editMessage(request.variables.text)}
              />
            ) : null
          }
        />
      ) : (
        <EmptyThread history={history} onSend={sendMessage} />
      )}
      {isClearing && <ClearChatSheet onClose={() => setIsClearing(false)} />}
    </ScreenContainer>
  );
}
