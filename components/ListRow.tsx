import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, Pressable, View } from 'react-native';
import { LineIcon } from './LineIcon';
import { Typography } from './Typography';

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** A FoodTile or an avatar, in the icon's position. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** A badge, or, on a row with no `onPress`, a control. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?(): void;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  hasChevron = false,
  isDestructive = false,
  onPress,
  className,
  ...accessibilityProps
}: ListRowProps) {
  const rowClassName = clsx(
    'min-h-12 flex-row items-center gap-3 px-3.5 py-2',
    className,
  );
  const content = (
    <>
      {icon && (
        <LineIcon
          icon={icon}
          color={isDestructive ? 'danger' : 'textSecondary'}
        />
      )}
      {leading}
      <View className="shrink grow">
        <Typography
          variant="bodyStrong"
          color={isDestructive ? 'danger' : 'textPrimary'}
        >
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="textSecondary">
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {value ? (
        <Typography
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          className="max-w-[40%] shrink-0 text-right"
        >
          {value}
        </Typography>
      ) : null}
      {trailing}
      {hasChevron && (
        <LineIcon icon={ChevronRight} color="textSecondary" size={18} />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View className={rowClassName} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className={clsx(rowClassName, 'active:bg-surface-muted')}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}
