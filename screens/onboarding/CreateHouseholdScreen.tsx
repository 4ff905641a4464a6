import { usePreventRemove } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import House from 'lucide-react-native/icons/house';
import { useState } from 'react';
import { string } from 'yup';
import { ActionFooter } from '../../components/ActionFooter';
import { BackBar } from '../../components/BackBar';
import { bindField } from '../../components/bindField';
import { CurrencySheet } from '../../components/CurrencySheet';
import { AllergenField } from '../../components/dietary/AllergenField';
import { CustomFlagField } from '../../components/dietary/CustomFlagField';
import {
  buildDietaryProfile,
  DIETARY_SCHEMA,
  type DietaryValues,
} from '../../components/dietary/dietaryForm';
import { DietField } from '../../components/dietary/DietField';
import { FormField } from '../../components/FormField';
import { PageHeading } from '../../components/PageHeading';
import { PickerField } from '../../components/PickerField';
import { ScreenContainer } from '../../components/ScreenContainer';
import { StepProgress } from '../../components/StepProgress';
import { SubmitButton } from '../../components/SubmitButton';
import { Typography } from '../../components/Typography';
import { useHouseholdSetup } from '../../hooks/useHouseholdSetup';
import { type RequestForm, useRequestForm } from '../../hooks/useRequestForm';
import type { StackScreenProps } from '../../navigation/types';
import { useDevice } from '../../services/device';
import { HOUSEHOLD_NAME_RULE } from '../../utils/formRules';
import { formatCurrencyLabel, guessCurrency } from '../../utils/region';

const STEP_COUNT = 3;

const SCHEMA = DIETARY_SCHEMA.shape({
  name: HOUSEHOLD_NAME_RULE,
  currency: string().required(),
});

interface HouseholdValues extends DietaryValues {
  name: string;
  currency: string;
}

interface StepProps {
  form: RequestForm<HouseholdValues>;
}

export function CreateHouseholdScreen({
  navigation,
}: StackScreenProps<'CreateHousehold'>) {
  const timeZone = useDevice().clock.getTimeZone();
  const { createHousehold } = useHouseholdSetup();
  const [stepNumber, setStepNumber] = useState(1);
  const isLastStep = stepNumber === STEP_COUNT;
  usePreventRemove(stepNumber > 1, () => setStepNumber(stepNumber - 1));

  const form = useRequestForm<HouseholdValues>({
    initialValues: {
      name: '',
      currency: guessCurrency(timeZone),
      allergens: [],
      customFlags: [],
      flagInput: '',
      diets: [],
    },
    schema: SCHEMA,
    onSubmit: async values => {
      if (!isLastStep) {
        setStepNumber(stepNumber + 1);
        return;
      }
      await createHousehold({
        name: values.name,
        currency: values.currency,
        timeZone,
        ...buildDietaryProfile(values),
      });
    },
  });

  return (
    <ScreenContainer
      // The key resets the scroll position for each step.
      key={stepNumber}
      header={
        <BackBar onBack={navigation.goBack}>
          <StepProgress
            stepNumber={stepNumber}
            stepCount={STEP_COUNT}
            className="flex-1"
          />
          <Typography aria-hidden variant="caption" color="textSecondary">
            {stepNumber} of {STEP_COUNT}
          </Typography>
        </BackBar>
      }
      footer={
        <ActionFooter>
          <SubmitButton
            form={form}
            label={isLastStep ? 'Create household' : 'Continue'}
          />
        </ActionFooter>
      }
      contentClassName="gap-5"
    >
      {stepNumber === 1 && <NameStep form={form} />}
      {stepNumber === 2 && <AllergyStep form={form} />}
      {stepNumber === 3 && <DietStep form={form} />}
    </ScreenContainer>
  );
}

function NameStep({ form }: StepProps) {
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);
  return (
    <>
      <PageHeading
        title="Name your household"
        message="Everyone you invite will see this name, and you can change it later."
      />
      <FormField
        {...bindField(form, 'name')}
        label="Household name"
        placeholder="e.g. Maple Road"
        icon={House}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={form.submit}
      />
      <PickerField
        label="Currency"
        hint="For receipt prices and the food you rescue."
        icon={Banknote}
        valueText={formatCurrencyLabel(form.values.currency)}
        onPress={() => setIsPickingCurrency(true)}
      />
      {isPickingCurrency && (
        <CurrencySheet
          currency={form.values.currency}
          onSelect={currency => form.setFieldValue('currency', currency)}
          onClose={() => setIsPickingCurrency(false)}
        />
      )}
    </>
  );
}

function AllergyStep({ form }: StepProps) {
  return (
    <>
      <PageHeading
        title="Any allergies at home?"
        message="We’ll keep these out of your suggestions and flag them in search."
      />
      <AllergenField form={form} />
      <CustomFlagField form={form} />
    </>
  );
}

function DietStep({ form }: StepProps) {
  return (
    <>
      <PageHeading
        title="Do you follow a diet?"
        message="We’ll only suggest recipes that fit all you choose. Leave them off if you eat everything."
      />
      <DietField form={form} />
    </>
  );
}
