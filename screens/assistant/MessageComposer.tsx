import clsx from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Keyboard, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { PlainTextInput } from '../../components/PlainTextInput';
import { Typography } from '../../components/Typography';

const MAX_MESSAGE_LENGTH = 500;

interface MessageComposerProps {
  text: string;
  isOffline: boolean;
  /** The user can go on typing, but cannot send. */
  isBusy: boolean;
  onChangeText(text: string): void;
  onSend(): void;
}

/** A text over the limit is kept and refused, so that pasting never loses its end. */
export function MessageComposer({
  text,
  isOffline,
  isBusy,
  onChangeText,
  onSend,
}: MessageComposerProps) {
  // The server counts code points.
  const length = [...text.trim()].length;
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = length > 0 && !isTooLong && !isOffline && !isBusy;

  function submit() {
    if (canSend) {
      Keyboard.dismiss();
      onSend();
    }
  }

  return (
    <>
      {isTooLong && (
        <FieldError message={`Keep it to ${MAX_MESSAGE_LENGTH} characters.`} />
      )}
      <View
        className={clsx(
          'flex-row items-end gap-2 rounded-extra-large border p-1 pl-4',
          isTooLong ? 'border-danger' : 'border-border',
          isOffline ? 'bg-surface-muted' : 'bg-surface',
        )}
      >
        <PlainTextInput
          multiline
          aria-label="Message"
          placeholder={
            isOffline ? 'Waiting for a connection…' : 'What do you fancy?'
          }
          value={text}
          editable={!isOffline}
          enterKeyHint="send"
          blurOnSubmit
          onChangeText={onChangeText}
          onSubmitEditing={submit}
          className="max-h-28 min-w-0 flex-1 self-center px-0 py-2.5"
        />
        {length > 0 && (
          <View className="min-h-11 justify-center">
            <Typography
              variant="micro"
              color={isTooLong ? 'danger' : 'textSecondary'}
            >
              {length}/{MAX_MESSAGE_LENGTH}
            </Typography>
          </View>
        )}
        <IconButton
          variant={isOffline ? 'surface' : 'accent'}
          icon={ArrowUp}
          label="Send"
          isDisabled={!canSend}
          onPress={submit}
        />
      </View>
    </>
  );
}
