import { StackActions, useNavigation } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ComponentType } from 'react';
import { LoadErrorPlaceholder } from '../../components/LoadErrorPlaceholder';
import { ScreenContainer } from '../../components/ScreenContainer';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { StatusPlaceholder } from '../../components/StatusPlaceholder';
import { TitleBar } from '../../components/TitleBar';
import { isUnfinished } from '../../hooks/useCookSessions';
import { useRecipe } from '../../hooks/useRecipes';
import { useRecord } from '../../hooks/useRecords';
import type { CookSession, Recipe } from '../../services/api';

export const RETURN_HOME_ACTION = StackActions.popTo('Tabs', {
  screen: 'Home',
});

export interface CookProps {
  session: CookSession;
  recipe: Recipe;
}

interface CookLoaderProps {
  cookSessionId: string;
  /** The bar's title in the loading, error and ended states. */
  title: string;
  content: ComponentType<CookProps>;
}

/** Renders `content` for an unfinished cook whose recipe has loaded, and a placeholder otherwise. */
export function CookLoader({
  cookSessionId,
  title,
  content: Content,
}: CookLoaderProps) {
  const navigation = useNavigation();
  const session = useRecord('cookSessions', cookSessionId);
  const { data: recipe, error, refetch } = useRecipe(session?.recipeId);
  const isOpen: boolean = isUnfinished(session);

  function renderPlaceholder() {
    if (!isOpen) {
      return (
        <StatusPlaceholder
          icon={ChefHat}
          title="This cook has ended"
          message={
            session?.state === 'done'
              ? 'Its ingredients have already been taken from the pantry.'
              : 'Nothing was taken from the pantry.'
          }
          primaryAction={{
            label: 'Back to Home',
            onPress: () => navigation.dispatch(RETURN_HOME_ACTION),
          }}
        />
      );
    }
    return error ? (
      <LoadErrorPlaceholder
        title="Couldn’t load this recipe"
        error={error}
        onRetry={refetch}
      />
    ) : (
      <SkeletonGroup label="Loading recipe" className="gap-3">
        <SkeletonBlock className="mb-2 h-40" radius="large" />
        <SkeletonBlock className="h-6" />
        <SkeletonBlock className="h-6" />
        <SkeletonBlock className="h-6 w-2/3" />
      </SkeletonGroup>
    );
  }

  if (session && isOpen && recipe) {
    return <Content key={session.id} session={session} recipe={recipe} />;
  }
  return (
    <ScreenContainer
      header={<TitleBar title={title} onBack={navigation.goBack} />}
    >
      {renderPlaceholder()}
    </ScreenContainer>
  );
}
