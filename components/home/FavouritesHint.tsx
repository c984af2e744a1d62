import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useIsLargeText } from '@/hooks/useFontScale';

export function FavouritesHint(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <ListRow
        leading={!isLargeText && <IconCircle name="star" tone="accent" size={44} />}
        title={t('home.hintTitle')}
        subtitle={t('home.hintMessage')}
      />
    </Card>
  );
}
