import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';

interface BackBarProps {
  onBack(): void;
  /** Fills the rest of the bar. */
  children?: ReactNode;
}

/** The header of a pushed screen that has no title in its bar. */
export function BackBar({ onBack, children }: BackBarProps) {
  return (
    <View className="min-h-[68px] flex-row items-center gap-4 px-5 py-2">
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      {children}
    </View>
  );
}
