import type { Line } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { useTheme } from '@/hooks/useTheme';
import { playHaptic } from '@/services/haptics';
import { toggleFavourite, useFavouritesStore } from '@/stores/favouritesStore';

interface FavouriteButtonProps extends Pick<IconButtonProps, 'iconColour' | 'style'> {
  line: Line;
}

export function FavouriteButton({ line, iconColour, style }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const isFavourite = useFavouritesStore(({ favourites }) =>
    favourites.some(({ lineId }) => lineId === line.id),
  );
  const name = line.shortName;

  const toggleLine = (): void => {
    playHaptic('selection');
    toggleFavourite(line.id);
    AccessibilityInfo.announceForAccessibility(
      t(isFavourite ? 'lines.favourite.removed' : 'lines.favourite.added', { name }),
    );
  };

  return (
    <IconButton
      variant="plain"
      icon={isFavourite ? 'star' : 'star-outline'}
      iconColour={iconColour ?? (isFavourite ? colours.accent : undefined)}
      label={t(isFavourite ? 'lines.favourite.remove' : 'lines.favourite.add', { name })}
      onPress={toggleLine}
      style={style}
    />
  );
}
