import { useIsFocused, useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { ScrollView, StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { OfflineBadge } from '../../components/OfflineBadge';
import { DishImage } from '../../components/recipes/DishImage';
import { Typography } from '../../components/Typography';
import { VerticalFade } from '../../components/VerticalFade';
import type { Recipe } from '../../services/api';
import { RADII } from '../../theme/layout';
import { FavouriteButton } from './FavouriteButton';

const BAR_HEIGHT = 60;
const IMAGE_HEIGHT_SHARE = 0.37;

interface RecipeScrollViewProps {
  recipe: Recipe;
  children: ReactNode;
}

/** Scrolls the dish image and `children` under a pinned bar, which turns opaque once the image has passed. */
export function RecipeScrollView({ recipe, children }: RecipeScrollViewProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const imageHeight = useWindowDimensions().height * IMAGE_HEIGHT_SHARE;
  const [isImageVisible, setIsImageVisible] = useState(true);
  const barBottom = insets.top + BAR_HEIGHT;
  const imageExitOffset = imageHeight - RADII.extraLarge - barBottom;

  return (
    <>
      {isFocused && isImageVisible && <StatusBar barStyle="light-content" />}
      <View
        pointerEvents="box-none"
        className={clsx(
          'absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-5',
          !isImageVisible && 'border-b border-border bg-background',
        )}
        style={{ height: barBottom, paddingTop: insets.top }}
      >
        {isImageVisible && (
          <VerticalFade color="scrim" topOpacity={0.75} bottomOpacity={0} />
        )}
        <IconButton
          icon={ChevronLeft}
          label="Back"
          onPress={navigation.goBack}
        />
        <View pointerEvents="none" className="flex-1">
          {!isImageVisible && (
            <Typography
              aria-hidden
              variant="cardTitle"
              numberOfLines={1}
              className="text-center"
            >
              {recipe.title}
            </Typography>
          )}
        </View>
        <OfflineBadge />
        <FavouriteButton recipe={recipe} />
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsImageVisible(nativeEvent.contentOffset.y < imageExitOffset)
        }
      >
        <View style={{ height: imageHeight, marginBottom: -RADII.extraLarge }}>
          <DishImage imageUrl={recipe.imageUrl} className="flex-1" />
        </View>
        <View className="gap-3 rounded-t-extra-large bg-background p-5">
          {children}
        </View>
      </ScrollView>
    </>
  );
}
