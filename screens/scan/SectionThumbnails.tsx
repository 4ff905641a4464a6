import X from 'lucide-react-native/icons/x';
import { Image, View } from 'react-native';
import { LineIcon } from '../../components/LineIcon';
import { PressableScale } from '../../components/PressableScale';

interface SectionThumbnailsProps {
  uris: string[];
  onRemove(index: number): void;
}

export function SectionThumbnails({ uris, onRemove }: SectionThumbnailsProps) {
  return (
    <View className="flex-row gap-2.5">
      {uris.map((uri, index) => (
        <PressableScale
          key={index}
          role="button"
          aria-label={`Remove section ${index + 1}`}
          onPress={() => onRemove(index)}
        >
          <View className="h-16 w-12 overflow-hidden rounded-small border-2 border-accent bg-surface">
            <Image aria-hidden source={{ uri }} className="flex-1" />
          </View>
          <View className="absolute -right-1.5 -top-1.5 rounded-full bg-accent p-1">
            <LineIcon icon={X} color="onAccent" size={12} strokeWidth={3} />
          </View>
        </PressableScale>
      ))}
    </View>
  );
}
