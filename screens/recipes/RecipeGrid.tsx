import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { RecipeTile } from '../../components/recipes/RecipeTile';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { useBottomPadding } from '../../components/useBottomPadding';
import type { RecipeSummary } from '../../services/api';
import { SCREEN_GUTTER } from '../../theme/layout';

/** At font scale 1. A narrower window, or larger text, gets one column. */
const MIN_TWO_COLUMN_WIDTH = 340;
/** Equals the `px-1.5` of every cell. */
const CELL_PADDING = 6;
const SKELETON_CELL_COUNT = 6;

function useIsSingleColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}

interface RecipeGridProps {
  recipes: RecipeSummary[];
  /** The list scrolls to its top when this changes. */
  scrollResetKey: string;
  header: ReactNode;
  emptyState: ReactNode;
  footer: ReactNode;
  onEndReached(): void;
}

export function RecipeGrid({
  recipes,
  scrollResetKey,
  header,
  emptyState,
  footer,
  onEndReached,
}: RecipeGridProps) {
  const navigation = useNavigation();
  const isSingleColumn = useIsSingleColumn();
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlashListRef<RecipeSummary>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  const renderRecipe = useCallback(
    ({ item }: { item: RecipeSummary }) => (
      <View className="grow px-1.5 pb-3">
        <RecipeTile
          variant={isSingleColumn ? 'horizontal' : 'grid'}
          recipe={item}
          className="grow"
          onPress={() => {
            Keyboard.dismiss();
            navigation.navigate('RecipeDetail', { recipeId: item.id });
          }}
        />
      </View>
    ),
    [isSingleColumn, navigation],
  );

  return (
    <FlashList
      ref={listRef}
      data={recipes}
      renderItem={renderRecipe}
      keyExtractor={({ id }) => id}
      numColumns={isSingleColumn ? 1 : 2}
      ListHeaderComponent={<View className="px-1.5 pt-1">{header}</View>}
      ListEmptyComponent={<View className="px-1.5">{emptyState}</View>}
      ListFooterComponent={<View className="px-1.5">{footer}</View>}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // The default follows a visible recipe to its position in the next results.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_GUTTER - CELL_PADDING,
        paddingBottom,
      }}
    />
  );
}

export function RecipeGridSkeleton() {
  const isSingleColumn = useIsSingleColumn();
  return (
    <SkeletonGroup label="Loading recipes" className="flex-row flex-wrap gap-3">
      {Array.from({ length: SKELETON_CELL_COUNT }, (_value, index) => (
        <SkeletonBlock
          key={index}
          radius="large"
          className={isSingleColumn ? 'h-24 w-full' : 'h-[216px] w-2/5 grow'}
        />
      ))}
    </SkeletonGroup>
  );
}
