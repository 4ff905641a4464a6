import { useNavigation, useRoute } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { IconButton } from '../components/IconButton';
import { ScreenContainer } from '../components/ScreenContainer';
import { TitleBar } from '../components/TitleBar';

export function PendingScreen() {
  const navigation = useNavigation();
  return (
    <ScreenContainer
      header={
        <TitleBar title={useRoute().name}>
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </TitleBar>
      }
    >
      {null}
    </ScreenContainer>
  );
}
