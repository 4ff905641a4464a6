import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { LabelButton, type LabelButtonProps } from './LabelButton';
import { LineIcon } from './LineIcon';
import { Typography } from './Typography';

interface SectionTitleProps {
  title: string;
  variant?: 'heading' | 'cardTitle' | 'overline';
  icon?: LucideIcon;
  /** Secondary text at the end, such as a count. */
  detail?: string;
  action?: Pick<LabelButtonProps, 'label' | 'onPress' | 'aria-label'>;
  className?: string;
}

export function SectionTitle({
  title,
  variant = 'heading',
  icon,
  detail,
  action,
  className,
}: SectionTitleProps) {
  const isOverline = variant === 'overline';
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2',
        isOverline ? 'min-h-8' : 'min-h-11',
        className,
      )}
    >
      {icon && <LineIcon icon={icon} color="textSecondary" size={18} />}
      <Typography
        role="heading"
        variant={variant}
        color={isOverline ? 'textSecondary' : 'textPrimary'}
        className="flex-1"
      >
        {title}
      </Typography>
      {detail && (
        <Typography variant="caption" color="textSecondary">
          {detail}
        </Typography>
      )}
      {action && <LabelButton variant="text" isCompact {...action} />}
    </View>
  );
}
