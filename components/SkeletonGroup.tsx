import type { ReactNode } from 'react';
import { View } from 'react-native';

interface SkeletonGroupProps {
  /** What screen readers announce, such as "Loading recipes". */
  label: string;
  className?: string;
  children: ReactNode;
}

export function SkeletonGroup({ label, ...viewProps }: SkeletonGroupProps) {
  return (
    <View accessible role="progressbar" aria-label={label} {...viewProps} />
  );
}
