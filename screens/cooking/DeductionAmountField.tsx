import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
const MIN_CHARACTER_COUNT = 3;
const CHARACTER_WIDTH = 9;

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
  const { fontScale } = useWindowDimensions();
  const { item, unit, text, amount, availableAmount } = line;
  const characterCount = Math.max(text.length, MIN_CHARACTER_COUNT);
  return (
    <QuantityStepper
      label={item.name}
      background={background}
      canDecrease={amount !== 0}
      canIncrease={amount !== availableAmount}
      onDecrease={() => onChangeText(formatDecimal(decreaseAmount(line)))}
      onIncrease={() => onChangeText(formatDecimal(increaseAmount(line)))}
    >
      <View className="-mx-1.5 flex-row items-center gap-1">
        <PlainTextInput
          aria-label={`${item.name} used, in ${unit}`}
          keyboardType="decimal-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxLength={MAX_TEXT_LENGTH}
          placeholder="0"
          value={text}
          onChangeText={onChangeText}
          hitSlop={{ right: 16 }}
          style={[
            styles.input,
            { width: characterCount * CHARACTER_WIDTH * fontScale },
          ]}
        />
        <View pointerEvents="none">
          <Typography variant="label">{unit}</Typography>
        </View>
      </View>
    </QuantityStepper>
  );
}

const { fontFamily, fontSize } = TEXT_STYLES.label;

const styles = StyleSheet.create({
  input: {
    fontFamily,
    fontSize,
    minHeight: 44,
    padding: 0,
    textAlign: 'right',
  },
});
