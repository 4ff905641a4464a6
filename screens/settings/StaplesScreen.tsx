import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionFooter } from '../../components/ActionFooter';
import { FilterChip } from '../../components/FilterChip';
import { ScreenContainer } from '../../components/ScreenContainer';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { SubmitButton } from '../../components/SubmitButton';
import { TitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useHousehold } from '../../hooks/useHousehold';
import { useHouseholdSettings } from '../../hooks/useHouseholdSettings';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { StackScreenProps } from '../../navigation/types';
import { capitalize } from '../../utils/foodName';
import { toggleValue } from '../../utils/toggleValue';

/** The server's limit. */
const MAX_STAPLE_COUNT = 100;
const MAX_SEARCH_RESULT_COUNT = 12;
const COMMON_STAPLES = [
  'garlic',
  'onion',
  'butter',
  'plain flour',
  'sugar',
  'rice',
  'pasta',
  'soy sauce',
  'vegetable stock',
  'tomato puree',
  'vinegar',
  'honey',
  'mustard',
  'cumin',
  'paprika',
  'chilli flakes',
  'dried oregano',
  'cinnamon',
];

export function StaplesScreen({ navigation }: StackScreenProps<'Staples'>) {
  const catalogue = useCatalogue();
  const { updateStaples } = useHouseholdSettings();
  const [query, setQuery] = useState('');
  const form = useRequestForm({
    initialValues: { staples: useHousehold().staples },
    onSubmit: values => updateStaples(values.staples).then(navigation.goBack),
  });
  const { staples } = form.values;
  const isFull = staples.length >= MAX_STAPLE_COUNT;
  const isSearching = query.trim() !== '';
  const offeredNames = isSearching
    ? catalogue
        .suggest(query, MAX_SEARCH_RESULT_COUNT)
        .filter(({ ingredient }) => !ingredient.isStaple)
        .map(({ ingredient }) => ingredient.canonicalName)
    : COMMON_STAPLES.map(name => catalogue.getCanonicalName(name));
  const otherNames = staples.filter(name => !offeredNames.includes(name));

  function renderChips(names: string[]) {
    return (
      <View className="flex-row flex-wrap gap-x-2">
        {names.map(name => {
          const ingredient = catalogue.get(name);
          const isSelected = staples.includes(name);
          return (
            <FilterChip
              key={name}
              role="checkbox"
              label={ingredient?.displayName ?? capitalize(name)}
              emoji={ingredient?.icon}
              trailingIcon={isSelected ? Check : Plus}
              isSelected={isSelected}
              isDisabled={isFull && !isSelected}
              onPress={() =>
                form.setFieldValue('staples', toggleValue(staples, name))
              }
            />
          );
        })}
      </View>
    );
  }

  return (
    <ScreenContainer
      header={
        <TitleBar title="Always in my cupboard" onBack={navigation.goBack} />
      }
      footer={
        <ActionFooter>
          <SubmitButton form={form} label="Save changes" />
        </ActionFooter>
      }
      contentClassName="gap-3"
    >
      <Typography color="textSecondary">
        Choose what you never run out of, and recipes won’t count it as missing.
        Salt, black pepper, cooking oil and water always count.
      </Typography>
      <SearchField label="Search foods" value={query} onChangeText={setQuery} />
      <View>
        <SectionTitle
          variant="overline"
          title={isSearching ? 'Matches' : 'Common staples'}
          detail={isFull ? `${MAX_STAPLE_COUNT} is the limit` : undefined}
        />
        {renderChips(offeredNames)}
        {offeredNames.length === 0 && (
          <Typography color="textSecondary">
            Nothing to add for “{query.trim()}”. Try another name.
          </Typography>
        )}
      </View>
      {otherNames.length > 0 && (
        <View>
          <SectionTitle variant="overline" title="Also in your cupboard" />
          {renderChips(otherNames)}
        </View>
      )}
      <UnsavedChangesGuard hasChanges={form.dirty && !form.isSubmitting} />
    </ScreenContainer>
  );
}
