import ExpoCheckbox from 'expo-checkbox';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { PALETTES } from '../theme/colors';
import { RADII } from '../theme/layout';
import { useTheme } from '../theme/ThemeScope';

interface CheckboxProps extends Pick<
  ViewProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  accessibilityActions,
  onAccessibilityAction,
}: CheckboxProps) {
  const { colors } = useTheme();
  return (
    <View className="h-11 w-11 items-center justify-center">
      <ExpoCheckbox
        aria-label={label}
        value={isChecked}
        onValueChange={onChange}
        // The library's check mark is always white, which needs the darker green in both schemes.
        color={isChecked ? PALETTES.light.success : colors.borderStrong}
        hitSlop={10}
        style={styles.box}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={onAccessibilityAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: 24, height: 24, borderRadius: RADII.small },
});
