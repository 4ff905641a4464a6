import clsx from 'clsx';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/ThemeScope';

/** Has no padding of its own, so that rows and images can reach its edges. */
export function SurfaceCard({ className, style, ...viewProps }: ViewProps) {
  const { shadows } = useTheme();
  return (
    <View
      className={clsx('rounded-large bg-surface', className)}
      style={[{ boxShadow: shadows.low }, style]}
      {...viewProps}
    />
  );
}
