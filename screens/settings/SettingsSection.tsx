import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';

interface SettingsSectionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

export function SettingsSection({
  children,
  ...titleProps
}: SettingsSectionProps) {
  return (
    <View>
      <SectionTitle variant="overline" {...titleProps} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
