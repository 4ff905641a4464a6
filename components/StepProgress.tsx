import clsx from 'clsx';
import { View } from 'react-native';

interface StepProgressProps {
  /** From 1 to `stepCount`. */
  stepNumber: number;
  stepCount: number;
  className?: string;
}

export function StepProgress({
  stepNumber,
  stepCount,
  className,
}: StepProgressProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${stepCount}`}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepNumber}
      className={clsx('flex-row gap-1.5', className)}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-1.5 flex-1 rounded-full',
            index < stepNumber ? 'bg-accent' : 'bg-border',
          )}
        />
      ))}
    </View>
  );
}
