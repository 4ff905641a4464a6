import clsx from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface QuantityStepperProps {
  /** Completes the buttons' names: "Decrease servings", "Increase servings". */
  label: string;
  /** The formatted value, or an input that edits it. */
  children: ReactNode;
  onDecrease(): void;
  onIncrease(): void;
  canDecrease?: boolean;
  canIncrease?: boolean;
  /** Use `surface` on a tinted card. */
  background?: 'muted' | 'surface';
}

export function QuantityStepper({
  label,
  children,
  onDecrease,
  onIncrease,
  canDecrease = true,
  canIncrease = true,
  background = 'muted',
}: QuantityStepperProps) {
  const isText = typeof children === 'string' || typeof children === 'number';
  return (
    <View
      className={clsx(
        'flex-row items-center justify-between rounded-full',
        background === 'muted' ? 'bg-surface-muted' : 'bg-surface',
      )}
    >
      <IconButton
        variant="plain"
        color="textPrimary"
        icon={Minus}
        label={`Decrease ${label}`}
        isDisabled={!canDecrease}
        onPress={onDecrease}
      />
      {isText ? (
        <Typography
          variant="label"
          aria-live="polite"
          className="min-w-5 text-center"
        >
          {children}
        </Typography>
      ) : (
        children
      )}
      <IconButton
        variant="plain"
        color="textPrimary"
        icon={Plus}
        label={`Increase ${label}`}
        isDisabled={!canIncrease}
        onPress={onIncrease}
      />
    </View>
  );
}
