import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSession } from '../contexts/SessionContext';
import { useNotificationCleanup } from '../hooks/useLocalNotifications';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { CookingModeScreen } from '../screens/cooking/CookingModeScreen';
import { DeductReviewScreen } from '../screens/cooking/DeductReviewScreen';
import { AddMealScreen } from '../screens/lists/plan/AddMealScreen';
import { CreateHouseholdScreen } from '../screens/onboarding/CreateHouseholdScreen';
import { JoinHouseholdScreen } from '../screens/onboarding/JoinHouseholdScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ItemEditorScreen } from '../screens/pantry/ItemEditorScreen';
import { RecipeDetailScreen } from '../screens/recipes/RecipeDetailScreen';
import { RecipeSearchScreen } from '../screens/recipes/RecipeSearchScreen';
import { ReceiptHistoryScreen } from '../screens/receipts/ReceiptHistoryScreen';
import { ReceiptReviewScreen } from '../screens/receipts/ReceiptReviewScreen';
import { SavingsScreen } from '../screens/savings/SavingsScreen';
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
  useNotificationCleanup();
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
          <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
          <Stack.Screen name="ReceiptReview" component={ReceiptReviewScreen} />
          <Stack.Screen
            name="ReceiptHistory"
            component={ReceiptHistoryScreen}
          />
          <Stack.Screen name="CookingMode" component={CookingModeScreen} />
          <Stack.Screen name="DeductReview" component={DeductReviewScreen} />
          <Stack.Screen name="Savings" component={SavingsScreen} />
          <Stack.Screen name="RecipeSearch" component={RecipeSearchScreen} />
          <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
          <Stack.Screen name="AddMeal" component={AddMealScreen} />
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
