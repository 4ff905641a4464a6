import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeScope';
import { LineIcon } from './LineIcon';
import { PressableScale } from './PressableScale';
import { SlidingIndicator } from './SlidingIndicator';
import { Typography } from './Typography';

const MAX_LABEL_FONT_SCALE = 1.3;

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>) {
  const { shadows } = useTheme();
  const selectedIndex = segments.findIndex(segment => segment.value === value);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-full bg-surface-muted', className)}
    >
      <SlidingIndicator index={selectedIndex} count={segments.length}>
        <View
          className="m-1 flex-1 rounded-full bg-surface"
          style={{ boxShadow: shadows.low }}
        />
      </SlidingIndicator>
      {segments.map((segment, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <PressableScale
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            className="min-h-11 flex-1 flex-row items-center justify-center gap-1.5 py-2"
          >
            {segment.icon && (
              <LineIcon icon={segment.icon} color={color} size={15} />
            )}
            <Typography
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              className="shrink"
            >
              {segment.label}
            </Typography>
          </PressableScale>
        );
      })}
    </View>
  );
}
