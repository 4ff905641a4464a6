import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from './FieldError';
import { Typography } from './Typography';

export interface FieldLayoutProps {
  label: string;
  /** Shown under the control until there is an error. */
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function FieldLayout({
  label,
  hint,
  error,
  className,
  children,
}: FieldLayoutProps) {
  return (
    <View className={clsx('gap-1.5', className)}>
      <Typography variant="label">{label}</Typography>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Typography variant="caption" color="textSecondary">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}
