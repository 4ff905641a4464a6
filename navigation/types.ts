import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// Parameters are ids and small options, never records: a screen reads its record from the cache.

export type TabParamList = {
  Home: undefined;
  Pantry: { filter?: 'all' | 'expiring' } | undefined;
  Scan: undefined;
  Assistant: undefined;
  Lists: { section?: 'plan' | 'shopping'; date?: string } | undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  NewPassword: { email: string };
  Onboarding: undefined;
  CreateHousehold: undefined;
  JoinHousehold: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ReceiptReview: { receiptId: string };
  ReceiptHistory: undefined;
  ItemEditor: { itemId?: string } | undefined;
  RecipeSearch:
    | {
        /** Lists the recipes that use the food with this canonical name. */
        ingredient?: string;
      }
    | undefined;
  RecipeDetail: {
    recipeId: string;

    mealPlanEntryId?: string;
  };
  AddMeal: { date: string };
  CookingMode: { cookSessionId: string };
  DeductReview: { cookSessionId: string };
  Savings: undefined;
  Settings: undefined;
  DietaryProfile: { section: 'allergens' | 'customFlags' | 'diets' };
  Staples: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;

declare global {
  namespace ReactNavigation {
    // Types useNavigation() in every component.
    interface RootParamList extends RootStackParamList {}
  }
}
