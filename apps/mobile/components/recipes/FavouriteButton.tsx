import { BadgeButton } from '@/components/ui/BadgeButton';
import { IconButton } from '@/components/ui/IconButton';
import { useFavouriteIds, useSetFavourite } from '@/hooks/recipes/useFavourites';
import { t } from '@/i18n';
import type { Recipe } from '@/services/api/types';
import { playSelectionHaptic } from '@/utils/haptics';

export function FavouriteButton({ recipe, isSmall = false }: { recipe: Recipe; isSmall?: boolean }) {
  const isFavourite = useFavouriteIds().has(recipe.id);
  const setFavourite = useSetFavourite();
  const HeartButton = isSmall ? BadgeButton : IconButton;
  return (
    <HeartButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'danger' : 'text'}
      label={t(isFavourite ? 'recipes.removeFavourite' : 'recipes.addFavourite', { title: recipe.title })}
      onPress={() => {
        setFavourite(recipe, !isFavourite);
        playSelectionHaptic();
      }}
    />
  );
}
