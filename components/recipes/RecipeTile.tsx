import clsx from 'clsx';
import Leaf from 'lucide-react-native/icons/leaf';
import { View } from 'react-native';
import type { RecipeSummary } from '../../services/api';
import { CUISINE_LABELS, formatMinutes } from '../../utils/recipeLabels';
import { preventLineBreaks } from '../../utils/text';
import { PressableScale } from '../PressableScale';
import { StatusBadge } from '../StatusBadge';
import { SurfaceCard } from '../SurfaceCard';
import { Typography } from '../Typography';
import { CoverageBadge, getCoverageStatus } from './CoverageBadge';
import { DishImage } from './DishImage';

interface TileContentProps {
  recipe: RecipeSummary;
  /** Why the recipe is offered, such as "Uses spinach, due tomorrow". */
  reason?: string;
}

interface RecipeTileProps extends TileContentProps {
  variant: keyof typeof CONTENT_BY_VARIANT;
  onPress(): void;
  /** The tile's width, when it should not fill its parent. */
  className?: string;
}

const CONTENT_BY_VARIANT = {
  carousel: CarouselContent,
  grid: GridContent,
  horizontal: HorizontalContent,
  preview: PreviewContent,
};

export function RecipeTile({
  recipe,
  reason,
  variant,
  onPress,
  className,
}: RecipeTileProps) {
  const Content = CONTENT_BY_VARIANT[variant];
  const labelParts = [
    recipe.title,
    getCoverageStatus(recipe).label,
    `${recipe.readyMinutes} minutes`,
    reason,
  ];
  return (
    <PressableScale
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className={className}
    >
      <SurfaceCard
        className={clsx(
          'grow overflow-hidden',
          variant === 'horizontal' && 'flex-row',
        )}
      >
        <Content recipe={recipe} reason={reason} />
      </SurfaceCard>
    </PressableScale>
  );
}

function CarouselContent({ recipe, reason }: TileContentProps) {
  return (
    <>
      <View>
        <DishImage imageUrl={recipe.imageUrl} className="aspect-[3/2] w-full" />
        {reason && (
          <View className="absolute inset-x-2.5 bottom-2.5 items-start">
            <StatusBadge tone="surface" icon={Leaf} label={reason} />
          </View>
        )}
      </View>
      <View className="grow justify-between gap-1.5 px-3.5 pb-3.5 pt-3">
        <TileTitle title={recipe.title} />
        <View className="flex-row flex-wrap items-center justify-between gap-1.5">
          <Typography variant="caption" color="textSecondary">
            {formatMinutes(recipe.readyMinutes)} · Serves {recipe.servings}
          </Typography>
          <CoverageBadge recipe={recipe} />
        </View>
      </View>
    </>
  );
}

function GridContent({ recipe, reason }: TileContentProps) {
  return (
    <>
      <DishImage imageUrl={recipe.imageUrl} className="aspect-[4/3] w-full" />
      <TileText recipe={recipe} reason={reason} className="grow p-3 pt-2.5" />
    </>
  );
}

function HorizontalContent({ recipe, reason }: TileContentProps) {
  return (
    <>
      <DishImage imageUrl={recipe.imageUrl} className="w-[32%]" />
      <TileText recipe={recipe} reason={reason} className="flex-1 p-3" />
    </>
  );
}

function PreviewContent({ recipe }: TileContentProps) {
  return (
    <>
      <DishImage imageUrl={recipe.imageUrl} className="aspect-[3/2] w-full" />
      <Typography variant="label" numberOfLines={2} className="m-2.5">
        {recipe.title}
      </Typography>
    </>
  );
}

function TileText({
  recipe,
  reason,
  className,
}: TileContentProps & { className: string }) {
  const readyTime = preventLineBreaks(formatMinutes(recipe.readyMinutes));
  return (
    <View className={clsx('justify-between gap-1.5', className)}>
      <View>
        <TileTitle title={recipe.title} />
        <Typography variant="caption" color="textSecondary">
          {CUISINE_LABELS[recipe.cuisine]} · {readyTime}
        </Typography>
        {reason && <Typography variant="caption">{reason}</Typography>}
      </View>
      <CoverageBadge recipe={recipe} className="self-start" />
    </View>
  );
}

function TileTitle({ title }: { title: string }) {
  return (
    <Typography variant="cardTitle" numberOfLines={2}>
      {title}
    </Typography>
  );
}
