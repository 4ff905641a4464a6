import { View } from 'react-native';
import { Typography } from './Typography';

interface PageHeadingProps {
  title: string;
  message: string;
}

export function PageHeading({ title, message }: PageHeadingProps) {
  return (
    <View className="gap-1.5">
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      <Typography color="textSecondary">{message}</Typography>
    </View>
  );
}
