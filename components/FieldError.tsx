import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { LineIcon } from './LineIcon';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <View className="pt-px">
        <LineIcon icon={CircleAlert} color="danger" size={16} />
      </View>
      <Typography variant="label" color="danger" className="flex-1">
        {message}
      </Typography>
    </View>
  );
}
