import { useNavigation } from '@react-navigation/native';
import { SectionTitle } from '../../components/SectionTitle';

/** A section title whose action opens Recipe Search. */
export function BrowseTitle({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <SectionTitle
      title={title}
      action={{
        label: 'Browse all',
        onPress: () => navigation.navigate('RecipeSearch'),
      }}
    />
  );
}
