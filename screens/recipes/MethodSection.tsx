import pluralize from 'pluralize';
import { View } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import type { RecipeStep } from '../../services/api';

export function MethodSection({ steps }: { steps: RecipeStep[] }) {
  return (
    <View>
      <SectionTitle
        title="Method"
        detail={pluralize('step', steps.length, true)}
      />
      <RowGroup>
        {steps.map(step => (
          <View key={step.n} accessible className="flex-row gap-3 p-3.5">
            <Typography
              variant="cardTitle"
              color="accent"
              className="min-w-7 text-center"
            >
              {step.n}
            </Typography>
            <Typography className="flex-1">{step.text}</Typography>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
