import DoorOpen from 'lucide-react-native/icons/door-open';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import { View } from 'react-native';
import { AlertCard } from '../../components/AlertCard';
import { LabelButton } from '../../components/LabelButton';
import { ScreenContainer } from '../../components/ScreenContainer';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { useSession, useSessionActions } from '../../contexts/SessionContext';
import { useCurrentUser } from '../../hooks/useHousehold';
import type { StackScreenProps } from '../../navigation/types';

export function OnboardingScreen({
  navigation,
}: StackScreenProps<'Onboarding'>) {
  const [firstName] = useCurrentUser().displayName.split(' ');
  const { wasRemovedFromHousehold } = useSession();
  const { signOut } = useSessionActions();
  return (
    <ScreenContainer contentClassName="pt-3">
      {wasRemovedFromHousehold && (
        <AlertCard
          tone="info"
          icon={DoorOpen}
          title="You’re no longer in that household"
          message="Its pantry and lists have been removed from this phone."
        />
      )}
      <StatusPlaceholder
        icon={House}
        emojis={['🥖', '🧀', '🍅']}
        title={`Welcome, ${firstName}`}
        message="A household shares one pantry, meal plan and shopping list. It can be just you."
        primaryAction={{
          label: 'Set up my household',
          onPress: () => navigation.navigate('CreateHousehold'),
        }}
        secondaryAction={{
          label: 'Join with a code',
          icon: KeyRound,
          onPress: () => navigation.navigate('JoinHousehold'),
        }}
      />
      <View className="flex-row flex-wrap justify-center gap-x-8">
        <LabelButton
          variant="text"
          isCompact
          label="Sign out"
          onPress={signOut}
        />
        <LabelButton
          variant="text"
          isCompact
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </ScreenContainer>
  );
}
