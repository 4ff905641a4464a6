import { View } from 'react-native';

export function RowSeparator() {
  return <View className="mx-3.5 h-px bg-border" />;
}
