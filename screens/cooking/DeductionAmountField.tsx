import { useRef } from 'react';
import { Pressable, StyleSheet, type TextInput, View } from 'react-native';
import { PlainTextInput } from '../../components/PlainTextInput';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Typography } from '../../components/Typography';
import {
  decreaseAmount,
  type DeductionLine,
  increaseAmount,
} from '../../services/cooking/deductionLines';
import { TEXT_STYLES } from '../../theme/typography';
import { formatDecimal } from '../../utils/decimal';

const MAX_TEXT_LENGTH = 9;
const PLACEHOLDER = '0';

const { fontFamily, fontSize } = TEXT_STYLES.label;

interface DeductionAmountFieldProps {
  line: DeductionLine;
  background: 'muted' | 'surface';
  onChangeText(text: string): void;
}

/** A stepper whose amount can also be typed. */
export function DeductionAmountField({
  line,
  background,
  onChangeText,
}: DeductionAmountFieldProps) {
  const input = useRef<TextInput>(null);
  const { item, unit, text, amount, availableAmount } = line;
  return (
    <QuantityStepper
      label={item.name}
      background={background}
      canDecrease={amount !== 0}
      canIncrease={amount !== availableAmount}
      onDecrease={() => onChangeText(formatDecimal(decreaseAmount(line)))}
      onIncrease={() => onChangeText(formatDecimal(increaseAmount(line)))}
    >
      <Pressable
        accessible={false}
        onPress={() => input.current?.focus()}
        className="-mx-1.5 min-h-11 min-w-12 flex-row justify-center"
      >
        <View className="justify-center px-0.5">
          {/* The hidden copy gives the input the width of its text, at any font scale. */}
          <Typography aria-hidden variant="label" className="opacity-0">
            {text || PLACEHOLDER}
          </Typography>
          <PlainTextInput
            ref={input}
            aria-label={`${item.name} used, in ${unit}`}
            keyboardType="decimal-pad"
            returnKeyType="done"
            selectTextOnFocus
            maxLength={MAX_TEXT_LENGTH}
            placeholder={PLACEHOLDER}
            value={text}
            onChangeText={onChangeText}
            style={[
              StyleSheet.absoluteFill,
              styles.input,
              { fontFamily, fontSize },
            ]}
          />
        </View>
        <Typography variant="label" className="self-center pl-0.5">
          {unit === 'pcs' && amount === 1 ? 'pc' : unit}
        </Typography>
      </Pressable>
    </QuantityStepper>
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, textAlign: 'center' },
});
