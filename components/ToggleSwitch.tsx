import clsx from 'clsx';
import { View } from 'react-native';
import { PressableScale } from './PressableScale';
import { SlidingIndicator } from './SlidingIndicator';
import { Typography } from './Typography';

interface ToggleSwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  className?: string;
}

/** A switch whose visible label is part of its touch target. */
export function ToggleSwitch({
  label,
  isOn,
  onChange,
  className,
}: ToggleSwitchProps) {
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={clsx(
        'min-h-11 flex-row items-center justify-between gap-2',
        className,
      )}
    >
      <Typography variant="label" className="shrink">
        {label}
      </Typography>
      <View
        className={clsx(
          'rounded-full p-[3px]',
          isOn ? 'bg-accent' : 'bg-border-strong',
        )}
      >
        <View className="h-5 w-10">
          <SlidingIndicator index={isOn ? 1 : 0} count={2}>
            <View className="flex-1 rounded-full bg-surface" />
          </SlidingIndicator>
        </View>
      </View>
    </PressableScale>
  );
}
