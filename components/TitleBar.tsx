import clsx from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { OfflineBadge } from './OfflineBadge';
import { Typography } from './Typography';

interface TitleBarProps {
  title: string;
  /** A line above the large title. */
  caption?: string;
  onBack?(): void;
  onClose?(): void;
  /** IconButtons at the end of the bar. */
  children?: ReactNode;
}

/** Shows a large title on a tab, and a centred one when `onBack` or `onClose` is given. Includes the offline badge. */
export function TitleBar({
  title,
  caption,
  onBack,
  onClose,
  children,
}: TitleBarProps) {
  const isLarge = !onBack && !onClose;
  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-5 py-2">
      {onBack && (
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      )}
      {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
      {/* The badge wraps below a title that leaves it no room. */}
      <View
        className={clsx(
          'flex-1 flex-row flex-wrap items-center gap-x-2',
          !isLarge && 'justify-center',
        )}
      >
        <View className="max-w-full grow">
          {caption && (
            <Typography variant="caption" color="textSecondary">
              {caption}
            </Typography>
          )}
          <Typography
            role="heading"
            variant={isLarge ? 'title' : 'cardTitle'}
            numberOfLines={isLarge ? 1 : 2}
            className={isLarge ? 'text-left' : 'text-center'}
          >
            {title}
          </Typography>
        </View>
        <OfflineBadge />
      </View>
      <View className="min-w-11 flex-row items-center justify-end gap-2">
        {children}
      </View>
    </View>
  );
}
