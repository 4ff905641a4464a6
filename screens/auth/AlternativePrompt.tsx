import { View } from 'react-native';
import { PressableScale } from '../../components/PressableScale';
import { Typography } from '../../components/Typography';

interface AlternativePromptProps {
  question: string;
  actionLabel: string;
  onPress(): void;
}

/** The line at the bottom of an auth screen that offers another way in. */
export function AlternativePrompt({
  question,
  actionLabel,
  onPress,
}: AlternativePromptProps) {
  return (
    <View className="mt-auto flex-row flex-wrap items-center justify-center gap-x-1">
      <Typography color="textSecondary">{question}</Typography>
      <PressableScale
        role="button"
        aria-label={actionLabel}
        onPress={() => onPress()}
        className="min-h-11 justify-center"
      >
        <Typography variant="bodyStrong" color="accent">
          {actionLabel}
        </Typography>
      </PressableScale>
    </View>
  );
}
