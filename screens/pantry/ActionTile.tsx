import type { LucideIcon } from 'lucide-react-native';
import { LineIcon } from '../../components/LineIcon';
import { PressableScale } from '../../components/PressableScale';
import { Typography } from '../../components/Typography';
import { type Tone, TONES } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeScope';

interface ActionTileProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress(): void;
}

export function ActionTile({ label, icon, tone, onPress }: ActionTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <PressableScale
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-[72px] flex-1 items-center justify-center gap-1 rounded-medium p-2"
      style={{ backgroundColor: colors[background] }}
    >
      <LineIcon icon={icon} color={foreground} size={22} />
      <Typography variant="label" className="text-center">
        {label}
      </Typography>
    </PressableScale>
  );
}
