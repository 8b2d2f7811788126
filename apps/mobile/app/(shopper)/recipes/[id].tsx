import { useLocalSearchParams } from 'expo-router';

import { RecipeScreen } from '@/components/recipes/RecipeScreen';

export default function RecipeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecipeScreen recipeId={id} />;
}
