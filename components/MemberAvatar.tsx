import { View } from 'react-native';
import { type Tone, TONES } from '../theme/colors';
import { useTheme } from '../theme/ThemeScope';
import { Typography } from './Typography';

const AVATAR_TONES: Tone[] = ['accent', 'info', 'success', 'warning'];

interface MemberAvatarProps {
  name: string;
  /** The member's position in the household's list, which selects the colour. */
  index: number;
}

export function MemberAvatar({ name, index }: MemberAvatarProps) {
  const { colors } = useTheme();
  const tone = TONES[AVATAR_TONES[index % AVATAR_TONES.length] ?? 'accent'];
  const [initial = ''] = name.trim();
  return (
    <View
      role="img"
      aria-label={name}
      className="h-9 w-9 items-center justify-center rounded-full"
      style={{ backgroundColor: colors[tone.background] }}
    >
      <Typography
        variant="label"
        color={tone.foreground}
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </Typography>
    </View>
  );
}
