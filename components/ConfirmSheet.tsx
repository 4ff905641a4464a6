import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TONES } from '../theme/colors';
import { useTheme } from '../theme/ThemeScope';
import { FieldError } from './FieldError';
import { FoodIcon } from './FoodIcon';
import { LabelButton } from './LabelButton';
import { LineIcon } from './LineIcon';
import { ModalSheet } from './ModalSheet';
import { Typography } from './Typography';

interface ConfirmSheetProps {
  isVisible?: boolean;
  title: string;
  message: string;
  icon?: LucideIcon;
  emoji?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Makes cancelling the primary action and shows the confirm action in `danger`. */
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  icon,
  emoji,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  error,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  const { colors } = useTheme();
  const tone = TONES[isDestructive ? 'danger' : 'accent'];
  return (
    <ModalSheet
      isVisible={isVisible}
      title={title}
      isTitleHidden
      onClose={onCancel}
    >
      <View className="items-center gap-2 pt-2">
        {(icon || emoji) && (
          <View
            className="mb-1 h-[76px] w-[76px] items-center justify-center rounded-full"
            style={{ backgroundColor: colors[tone.background] }}
          >
            {emoji && <FoodIcon emoji={emoji} size={48} />}
            {icon && <LineIcon icon={icon} color={tone.foreground} size={32} />}
          </View>
        )}
        <Typography role="heading" variant="heading" className="text-center">
          {title}
        </Typography>
        <Typography color="textSecondary" className="text-center">
          {message}
        </Typography>
      </View>
      {error && <FieldError message={error} />}
      <View className={isDestructive ? 'flex-col-reverse gap-2' : 'gap-2'}>
        <LabelButton
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <LabelButton
          variant={isDestructive ? 'primary' : 'outlined'}
          label={cancelLabel}
          onPress={onCancel}
        />
      </View>
    </ModalSheet>
  );
}
