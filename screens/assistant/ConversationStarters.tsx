import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import { View } from 'react-native';
import { FoodIcon } from '../../components/FoodIcon';
import { LineIcon } from '../../components/LineIcon';
import { PressableScale } from '../../components/PressableScale';
import { RowGroup } from '../../components/RowGroup';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { Typography } from '../../components/Typography';

const EXAMPLES = [
  { emoji: '🥬', text: 'What’s about to go off?' },
  { emoji: '🍳', text: 'Dinner with what I have' },
  { emoji: '🍛', text: 'A mild curry the kids will eat' },
];

export function ConversationStarters({
  onSend,
}: {
  onSend(text: string): void;
}) {
  return (
    <>
      <StatusPlaceholder
        icon={ChefHat}
        emojis={['🍅', '🍋', '🧄']}
        title="What shall we cook?"
        message="Name a mood, a dish or a food to use up. I’ll pick recipes that suit your pantry."
      />
      <RowGroup>
        {EXAMPLES.map(({ emoji, text }) => (
          <PressableScale
            key={text}
            role="button"
            aria-label={text}
            onPress={() => onSend(text)}
            className="min-h-12 flex-row items-center gap-3 px-3.5 py-2"
          >
            <FoodIcon emoji={emoji} size={26} />
            <View className="flex-1">
              <Typography>{text}</Typography>
            </View>
            <LineIcon icon={ArrowUpRight} color="textSecondary" size={18} />
          </PressableScale>
        ))}
      </RowGroup>
    </>
  );
}
