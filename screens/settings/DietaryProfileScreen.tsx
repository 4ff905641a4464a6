import Lock from 'lucide-react-native/icons/lock';
import { ActionFooter } from '../../components/ActionFooter';
import { AlertCard } from '../../components/AlertCard';
import { AllergenField } from '../../components/dietary/AllergenField';
import { CustomFlagField } from '../../components/dietary/CustomFlagField';
import {
  buildDietaryProfile,
  DIETARY_SCHEMA,
} from '../../components/dietary/dietaryForm';
import { DietField } from '../../components/dietary/DietField';
import { ScreenContainer } from '../../components/ScreenContainer';
import { SubmitButton } from '../../components/SubmitButton';
import { TitleBar } from '../../components/TitleBar';
import { useShowToast } from '../../components/ToastProvider';
import { Typography } from '../../components/Typography';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useHousehold, useIsOwner } from '../../hooks/useHousehold';
import { useHouseholdSettings } from '../../hooks/useHouseholdSettings';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { StackScreenProps } from '../../navigation/types';
import { describeError, hasErrorCode } from '../../services/api';

const SECTIONS = {
  allergens: {
    title: 'Allergens',
    message:
      'We keep these out of your suggestions and flag them in search and in your pantry. Always check the label too.',
    Field: AllergenField,
  },
  customFlags: {
    title: 'Also avoid',
    message:
      'Other allergies, or foods nobody at home eats. We treat them just like allergens.',
    Field: CustomFlagField,
  },
  diets: {
    title: 'Diets',
    message: 'We only suggest recipes that fit every diet chosen here.',
    Field: DietField,
  },
};

export function DietaryProfileScreen({
  navigation,
  route,
}: StackScreenProps<'DietaryProfile'>) {
  const { title, message, Field } = SECTIONS[route.params.section];
  const { allergens, customFlags, diets, members } = useHousehold();
  const isOwner = useIsOwner();
  const owner = members.find(({ role }) => role === 'owner');
  const { updateHousehold } = useHouseholdSettings();
  const showToast = useShowToast();
  const form = useRequestForm({
    initialValues: { allergens, customFlags, diets, flagInput: '' },
    schema: DIETARY_SCHEMA,
    // A draft of an older profile must not overwrite an allergy added on another device.
    enableReinitialize: true,
    onSubmit: async values => {
      try {
        await updateHousehold(buildDietaryProfile(values));
        navigation.goBack();
      } catch (error) {
        if (!hasErrorCode(error, 'version_conflict')) {
          throw error;
        }
        // The newer profile resets the form, and with it any inline error.
        showToast({ title: 'Not saved', message: describeError(error) });
      }
    },
  });

  return (
    <ScreenContainer
      header={<TitleBar title={title} onBack={navigation.goBack} />}
      footer={
        isOwner && (
          <ActionFooter>
            <SubmitButton form={form} label="Save changes" />
          </ActionFooter>
        )
      }
      contentClassName="gap-5"
    >
      <Typography color="textSecondary">{message}</Typography>
      {!isOwner && (
        <AlertCard
          tone="info"
          icon={Lock}
          title="Only the owner can change this"
          message={`Ask ${owner?.displayName} if something is missing.`}
        />
      )}
      <Field form={form} isReadOnly={!isOwner} />
      <UnsavedChangesGuard hasChanges={form.dirty && !form.isSubmitting} />
    </ScreenContainer>
  );
}
