import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { LabelButton } from '../../components/LabelButton';
import { LineIcon } from '../../components/LineIcon';
import { Typography } from '../../components/Typography';

interface ExpiredItemsCardProps {
  count: number;
  onClear(): void;
}

export function ExpiredItemsCard({ count, onClear }: ExpiredItemsCardProps) {
  if (count === 0) {
    return null;
  }
  return (
    <View className="mt-2 flex-row items-center gap-2 rounded-medium bg-danger-subtle px-3.5">
      <LineIcon icon={CircleAlert} color="danger" size={16} />
      <Typography variant="label" className="flex-1 py-2">
        {count === 1 ? '1 item has' : `${count} items have`} expired
      </Typography>
      <LabelButton
        variant="dangerText"
        isCompact
        label="Clear"
        aria-label="Clear expired items"
        onPress={onClear}
      />
    </View>
  );
}
