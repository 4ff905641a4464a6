import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSession } from '../contexts/SessionContext';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { CreateHouseholdScreen } from '../screens/onboarding/CreateHouseholdScreen';
import { JoinHouseholdScreen } from '../screens/onboarding/JoinHouseholdScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { DietaryProfileScreen } from '../screens/settings/DietaryProfileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StaplesScreen } from '../screens/settings/StaplesScreen';
import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { user, household } = useSession();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {!user && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
        </Stack.Group>
      )}
      {user && !household && (
        <Stack.Group>
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen
            name="CreateHousehold"
            component={CreateHouseholdScreen}
          />
          <Stack.Screen name="JoinHousehold" component={JoinHouseholdScreen} />
        </Stack.Group>
      )}
      {household && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="DietaryProfile"
            component={DietaryProfileScreen}
          />
          <Stack.Screen name="Staples" component={StaplesScreen} />
          <Stack.Screen
            name="ChangePassword"
            component={ChangePasswordScreen}
          />
        </Stack.Group>
      )}
      {user && (
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      )}
    </Stack.Navigator>
  );
}
