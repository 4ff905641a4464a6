import { QuantityStepper } from '../QuantityStepper';

/** The server's limit. */
const MAX_SERVINGS = 24;

interface ServingsStepperProps {
  servings: number;
  onChange(servings: number): void;
}

export function ServingsStepper({ servings, onChange }: ServingsStepperProps) {
  return (
    <QuantityStepper
      label="servings"
      canDecrease={servings > 1}
      canIncrease={servings < MAX_SERVINGS}
      onDecrease={() => onChange(servings - 1)}
      onIncrease={() => onChange(servings + 1)}
    >
      {`Serves ${servings}`}
    </QuantityStepper>
  );
}
