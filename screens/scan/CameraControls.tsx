import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator, View } from 'react-native';
import { LineIcon } from '../../components/LineIcon';
import { PressableScale } from '../../components/PressableScale';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../theme/ThemeScope';
import type { ReceiptScan } from './useReceiptScan';

const MAX_LABEL_FONT_SCALE = 1.3;

interface CameraControlsProps {
  scan: ReceiptScan;
  onCapture(): void;
  onAddByHand(): void;
}

export function CameraControls({
  scan,
  onCapture,
  onAddByHand,
}: CameraControlsProps) {
  const { colors } = useTheme();
  const hasSections = scan.sectionUris.length > 0;
  return (
    <View className="flex-row items-center px-5">
      <SideButton
        label="Library"
        icon={Images}
        isDisabled={!scan.canAddPhoto}
        onPress={scan.pickFromLibrary}
      />
      <PressableScale
        role="button"
        aria-label={hasSections ? 'Add another section' : 'Take photo'}
        aria-busy={scan.isBusy}
        disabled={!scan.canAddPhoto}
        onPress={() => onCapture()}
        className={clsx(
          'h-[76px] w-[76px] rounded-full border-[3px] border-on-highlight p-1',
          !scan.canAddPhoto && 'opacity-50',
        )}
      >
        <View
          aria-hidden
          className="flex-1 items-center justify-center rounded-full bg-on-highlight"
        >
          {scan.isBusy && <ActivityIndicator color={colors.textInverse} />}
          {!scan.isBusy && hasSections && (
            <LineIcon icon={Plus} color="textInverse" size={26} />
          )}
        </View>
      </PressableScale>
      {hasSections ? (
        <SideButton
          label="Done"
          icon={Check}
          isPrimary
          isDisabled={scan.isBusy}
          onPress={scan.finish}
        />
      ) : (
        <SideButton label="Add by hand" icon={Pencil} onPress={onAddByHand} />
      )}
    </View>
  );
}

interface SideButtonProps {
  label: string;
  icon: LucideIcon;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

function SideButton({
  label,
  icon,
  isPrimary = false,
  isDisabled = false,
  onPress,
}: SideButtonProps) {
  return (
    <PressableScale
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('flex-1 items-center gap-1', isDisabled && 'opacity-50')}
    >
      <View
        className={clsx(
          'h-11 w-11 items-center justify-center rounded-full',
          isPrimary ? 'bg-accent' : 'bg-on-highlight/15',
        )}
      >
        <LineIcon icon={icon} color={isPrimary ? 'onAccent' : 'onHighlight'} />
      </View>
      <Typography variant="micro" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Typography>
    </PressableScale>
  );
}
