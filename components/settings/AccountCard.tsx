import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui/Card';
import { useSignOut } from '@/hooks/useSignOut';
import { clearFavourites, useFavouritesStore } from '@/stores/favouritesStore';
import { useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

import { ConfirmedActionRow } from './ConfirmedActionRow';

/** The number is the rider's only secret, so the screen shows just enough to recognise it. */
const VISIBLE_CHARACTER_COUNT = 3;

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const favouriteCount = useFavouritesStore(({ favourites }) => favourites.length);
  const ending = useSessionStore(({ session }) =>
    session?.accreditationNumber.slice(-VISIBLE_CHARACTER_COUNT),
  );

  const confirmClear = (): void => {
    clearFavourites();
    showToast({ message: t('settings.clearFavourites.done') });
  };

  return (
    <Card>
      <ConfirmedActionRow
        icon="star-outline"
        title={t('settings.clearFavourites.title')}
        subtitle={
          favouriteCount > 0
            ? t('settings.clearFavourites.subtitle', { favouriteCount })
            : t('settings.clearFavourites.none')
        }
        question={t('settings.clearFavourites.question')}
        consequence={t('settings.clearFavourites.consequence')}
        onConfirm={favouriteCount > 0 ? confirmClear : undefined}
      />
      <Divider isInset />
      <ConfirmedActionRow
        icon="log-out-outline"
        title={t('settings.signOut.title')}
        subtitle={t('settings.signOut.subtitle', { ending })}
        question={t('settings.signOut.question')}
        consequence={t('settings.signOut.consequence')}
        onConfirm={signOut}
      />
    </Card>
  );
}
