import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineIcon } from '../../components/LineIcon';
import { Typography } from '../../components/Typography';

export function UserBubble({ text }: { text: string }) {
  return (
    <View className="max-w-[85%] self-end rounded-large rounded-br-small bg-accent px-4 py-2.5">
      <Typography selectable color="onAccent">
        {text}
      </Typography>
    </View>
  );
}

export function AssistantBubble({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row gap-2 pr-4">
      <View className="h-8 w-8 items-center justify-center rounded-full bg-surface-inverse">
        <LineIcon icon={ChefHat} color="textInverse" size={16} />
      </View>
      <View className="shrink rounded-large rounded-tl-small bg-surface-muted px-3.5 py-2.5">
        {children}
      </View>
    </View>
  );
}
