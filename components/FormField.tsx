import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { FieldLayout, type FieldLayoutProps } from './FieldLayout';
import { LineIcon } from './LineIcon';
import { PlainTextInput, type PlainTextInputProps } from './PlainTextInput';
import { Typography } from './Typography';

export interface FormFieldProps
  extends Omit<FieldLayoutProps, 'children'>, PlainTextInputProps {
  icon?: LucideIcon;
  /** Text before the value, such as a currency symbol. */
  prefix?: string;
  /** A control at the end of the field, such as an IconButton. */
  trailing?: ReactNode;
}

export function FormField({
  label,
  hint,
  error,
  className,
  icon,
  prefix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: FormFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldLayout label={label} hint={hint} error={error} className={className}>
      <View
        className={clsx(
          'flex-row items-center gap-2.5 rounded-medium bg-surface pl-4',
          trailing ? 'pr-1' : 'pr-4',
        )}
      >
        {/* The outline is an overlay, so that its width does not move the text. */}
        <View
          pointerEvents="none"
          className={clsx(
            'absolute inset-0 rounded-medium',
            getOutlineClassName(isFocused, Boolean(error)),
          )}
        />
        {icon && <LineIcon icon={icon} color="textSecondary" size={18} />}
        {prefix && <Typography color="textSecondary">{prefix}</Typography>}
        <PlainTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          className="min-h-[52px] min-w-0 flex-1 px-0 py-3"
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldLayout>
  );
}

function getOutlineClassName(isFocused: boolean, hasError: boolean): string {
  if (hasError) {
    return 'border-2 border-danger';
  }
  return isFocused ? 'border-2 border-accent' : 'border border-border-strong';
}
