import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { FieldLayout, type FieldLayoutProps } from './FieldLayout';
import { LineIcon } from './LineIcon';
import { PressableScale } from './PressableScale';
import { Typography } from './Typography';

interface PickerFieldProps extends Omit<FieldLayoutProps, 'children'> {
  valueText: string;
  onPress(): void;
  icon?: LucideIcon;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** Looks like a FormField and opens a picker, such as the DatePicker or an OptionSheet. */
export function PickerField({
  valueText,
  onPress,
  icon,
  trailing,
  ...layoutProps
}: PickerFieldProps) {
  return (
    <FieldLayout {...layoutProps}>
      <PressableScale
        role="button"
        aria-label={`${layoutProps.label}, ${valueText}`}
        onPress={() => onPress()}
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-medium border border-border-strong bg-surface px-4 py-2"
      >
        {icon && <LineIcon icon={icon} color="textSecondary" size={18} />}
        <Typography className="flex-1">{valueText}</Typography>
        {trailing ?? (
          <LineIcon icon={ChevronDown} color="textSecondary" size={18} />
        )}
      </PressableScale>
    </FieldLayout>
  );
}
