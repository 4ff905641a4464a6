import { useState } from 'react';
import { View } from 'react-native';
import { MAX_FOOD_NAME_LENGTH } from '../utils/foodName';
import { FoodSuggestions } from './FoodSuggestions';
import { FormField, type FormFieldProps } from './FormField';

interface FoodNameFieldProps extends FormFieldProps {
  value: string;
  /** Also called with the name of a chosen suggestion. */
  onChangeText(name: string): void;
}

/** Suggests catalogue foods from the first keystroke until one is chosen. */
export function FoodNameField({
  onChangeText,
  ...fieldProps
}: FoodNameFieldProps) {
  const [isSuggesting, setIsSuggesting] = useState(false);
  return (
    <View className="gap-1">
      <FormField
        autoCapitalize="sentences"
        autoCorrect={false}
        maxLength={MAX_FOOD_NAME_LENGTH}
        onChangeText={name => {
          setIsSuggesting(true);
          onChangeText(name);
        }}
        {...fieldProps}
      />
      {isSuggesting && (
        <FoodSuggestions
          query={fieldProps.value}
          onSelect={({ name }) => {
            setIsSuggesting(false);
            onChangeText(name);
          }}
        />
      )}
    </View>
  );
}
