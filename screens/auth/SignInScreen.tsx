import LogIn from 'lucide-react-native/icons/log-in';
import { useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { object } from 'yup';
import { AlertCard } from '../../components/AlertCard';
import { bindField } from '../../components/bindField';
import { EmailField } from '../../components/EmailField';
import { LabelButton } from '../../components/LabelButton';
import { PasswordField } from '../../components/PasswordField';
import { ScreenContainer } from '../../components/ScreenContainer';
import { SubmitButton } from '../../components/SubmitButton';
import { Typography } from '../../components/Typography';
import { useSession } from '../../contexts/SessionContext';
import { useAuth } from '../../hooks/useAuth';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { StackScreenProps } from '../../navigation/types';
import { CURRENT_PASSWORD_RULE, EMAIL_RULE } from '../../utils/formRules';
import { AlternativePrompt } from './AlternativePrompt';
import { DishHero } from './DishHero';

const SCHEMA = object({ email: EMAIL_RULE, password: CURRENT_PASSWORD_RULE });

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const { expiredUser } = useSession();
  const { signIn } = useAuth();
  const passwordInput = useRef<TextInput>(null);
  const form = useRequestForm({
    initialValues: { email: expiredUser?.email ?? '', password: '' },
    schema: SCHEMA,
    fieldsByErrorCode: {
      invalid_email: 'email',
      invalid_credentials: 'password',
    },
    onSubmit: signIn,
  });

  return (
    <ScreenContainer isFullBleed>
      <DishHero />
      <View className="grow gap-4 px-5 pt-6">
        <View className="items-center pb-1">
          <Typography role="heading" variant="display">
            Larderly
          </Typography>
          <Typography color="textSecondary" className="text-center">
            Cook what you have. Waste less.
          </Typography>
        </View>
        {expiredUser && (
          <AlertCard
            tone="info"
            icon={LogIn}
            title="Please sign in again"
            message="Your changes are safe on this phone and will sync once you do."
          />
        )}
        <EmailField
          {...bindField(form, 'email')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <PasswordField
          {...bindField(form, 'password')}
          ref={passwordInput}
          label="Password"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        <View className="gap-1">
          <SubmitButton form={form} label="Sign in" />
          <LabelButton
            variant="text"
            isCompact
            label="Forgot your password?"
            onPress={() =>
              navigation.navigate('ResetPassword', { email: form.values.email })
            }
          />
        </View>
        <AlternativePrompt
          question="New to Larderly?"
          actionLabel="Create an account"
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </ScreenContainer>
  );
}
