import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import pluralize from 'pluralize';
import { useState } from 'react';
import { View } from 'react-native';
import { FoodIcon } from '../../../components/FoodIcon';
import { LabelButton } from '../../../components/LabelButton';
import { LineIcon } from '../../../components/LineIcon';
import { PressableScale } from '../../../components/PressableScale';
import { DishImage } from '../../../components/recipes/DishImage';
import { Typography } from '../../../components/Typography';
import { useWindowSize } from '../../../components/useWindowSize';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useShoppingNeeds } from '../../../hooks/useShoppingList';
import type { SmartPlanOffer } from '../../../hooks/useSmartPlan';
import { useToday } from '../../../hooks/useToday';
import type { CalendarDate, RecipeSummary } from '../../../services/api';
import { getWeekStart } from '../../../utils/calendarDate';
import {
  type FoodNeed,
  listSmartPlanNeeds,
} from '../../../utils/shoppingNeeds';
import { useAddMissing } from '../useAddMissing';
import { SmartPlanSheet } from './SmartPlanSheet';

const MAX_TILE_COUNT = 5;

interface SmartPlanCardProps {
  offer: SmartPlanOffer;
  onPlanned(firstDate: CalendarDate): void;
}

export function SmartPlanCard({ offer, onPlanned }: SmartPlanCardProps) {
  const today = useToday();
  const { isCovered } = useShoppingNeeds();
  const addMissing = useAddMissing();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const needs = listSmartPlanNeeds(offer.plan);
  const unlistedCount = needs.filter(need => !isCovered(need)).length;
  const isNextWeek = getWeekStart(offer.firstDate) > today;
  const dinnerText = `${offer.dinners.length} dinners ${isNextWeek ? 'next' : 'this'} week`;
  const openSheet = () => setIsSheetOpen(true);

  return (
    <View className="gap-3 rounded-large bg-highlight p-4">
      {unlistedCount > 0 ? (
        <>
          <Headline
            purchaseText={`Buy ${pluralize('item', needs.length, true)}`}
            dinnerText={dinnerText}
          />
          <DinnerStrip recipes={offer.plan.recipes} onPress={openSheet} />
          <View className="flex-row flex-wrap gap-1.5">
            {needs.map(need => (
              <PurchaseChip
                key={need.canonicalName}
                need={need}
                isListed={isCovered(need)}
              />
            ))}
          </View>
          <LabelButton
            variant="onHighlight"
            isCompact
            icon={Plus}
            label={`Add ${pluralize('item', unlistedCount, true)} to list`}
            onPress={() => addMissing(needs)}
          />
        </>
      ) : (
        <ListedSummary dinnerText={dinnerText} onPlan={openSheet} />
      )}
      {isSheetOpen && (
        <SmartPlanSheet
          offer={offer}
          onPlanned={onPlanned}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

interface ListedSummaryProps {
  dinnerText: string;
  onPlan(): void;
}

/** The compact form of the card, which leaves the screen to the list in the shop. */
function ListedSummary({ dinnerText, onPlan }: ListedSummaryProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <View className="shrink grow-[9] gap-0.5">
        <Typography variant="cardTitle" color="onHighlight">
          {dinnerText}
        </Typography>
        <Typography variant="caption" color="onHighlightSecondary">
          The shopping is on your list
        </Typography>
      </View>
      <LabelButton
        variant="onHighlight"
        isCompact
        icon={CalendarPlus}
        label="Plan"
        aria-label="Plan these dinners"
        className="grow"
        onPress={onPlan}
      />
    </View>
  );
}

interface HeadlineProps {
  purchaseText: string;
  dinnerText: string;
}

function Headline({ purchaseText, dinnerText }: HeadlineProps) {
  const variant = useWindowSize().isNarrow ? 'heading' : 'title';
  return (
    <View
      accessible
      role="heading"
      aria-label={`Smart plan: ${purchaseText} → ${dinnerText}`}
    >
      <View className="mb-1 flex-row items-center gap-1.5">
        <LineIcon icon={Sparkles} color="onHighlightSecondary" size={14} />
        <Typography variant="overline" color="onHighlightSecondary">
          Smart plan
        </Typography>
      </View>
      <View className="flex-row items-center gap-2">
        <Typography variant={variant} color="onHighlight" className="shrink">
          {purchaseText}
        </Typography>
        <LineIcon icon={ArrowRight} color="onHighlightSecondary" size={24} />
      </View>
      <Typography variant={variant} color="onHighlight">
        {dinnerText}
      </Typography>
    </View>
  );
}

interface DinnerStripProps {
  recipes: RecipeSummary[];
  onPress(): void;
}

function DinnerStrip({ recipes, onPress }: DinnerStripProps) {
  const titles = recipes.map(({ title }) => title);
  const imageCount =
    recipes.length > MAX_TILE_COUNT ? MAX_TILE_COUNT - 1 : recipes.length;
  return (
    <PressableScale
      role="button"
      aria-label={`See the dinners: ${titles.join(', ')}`}
      onPress={onPress}
      className="gap-2"
    >
      <View className="flex-row gap-1.5">
        {recipes.slice(0, imageCount).map(({ id, imageUrl }) => (
          <DishImage
            key={id}
            imageUrl={imageUrl}
            className="h-[58px] flex-1 rounded-medium"
          />
        ))}
        {imageCount < recipes.length && (
          <View className="flex-1 items-center justify-center rounded-medium bg-on-highlight/15">
            <Typography variant="cardTitle" color="onHighlight">
              +{recipes.length - imageCount}
            </Typography>
          </View>
        )}
      </View>
      <View className="flex-row items-center gap-1">
        <Typography
          variant="caption"
          color="onHighlightSecondary"
          numberOfLines={1}
          className="flex-1"
        >
          {titles.join(' · ')}
        </Typography>
        <LineIcon icon={ChevronRight} color="onHighlightSecondary" size={16} />
      </View>
    </PressableScale>
  );
}

function PurchaseChip({
  need,
  isListed,
}: {
  need: FoodNeed;
  isListed: boolean;
}) {
  const emoji = useCatalogue().get(need.canonicalName)?.icon;
  return (
    <View className="min-h-9 max-w-full flex-row items-center gap-1 rounded-full bg-on-highlight/15 py-1 pl-2 pr-2.5">
      {isListed ? (
        <LineIcon icon={Check} color="onHighlight" size={18} />
      ) : (
        <FoodIcon emoji={emoji} size={18} />
      )}
      <Typography variant="label" color="onHighlight" className="shrink">
        {need.name}
      </Typography>
    </View>
  );
}
