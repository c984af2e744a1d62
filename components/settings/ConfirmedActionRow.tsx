import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

interface ConfirmedActionRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  question: string;
  consequence: string;
  /** Without it there is nothing to do, and the row cannot be pressed. */
  onConfirm: (() => void) | undefined;
}

/** A row whose destructive action runs only after the rider has confirmed it. */
export function ConfirmedActionRow({
  icon,
  title,
  subtitle,
  question,
  consequence,
  onConfirm,
}: ConfirmedActionRowProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <>
      <ListRow
        leading={<IconCircle name={icon} tone={onConfirm ? 'danger' : 'primary'} />}
        title={title}
        titleColour={onConfirm ? 'text' : 'textSecondary'}
        subtitle={subtitle}
        hasChevron={onConfirm !== undefined}
        onPress={onConfirm && (() => setIsConfirming(true))}
      />
      <Sheet isVisible={isConfirming} title={question} onClose={closeSheet}>
        <AppText colour="textSecondary">{consequence}</AppText>
        <Button
          variant="danger"
          label={title}
          onPress={() => {
            closeSheet();
            onConfirm?.();
          }}
        />
        <Button variant="tinted" label={t('common.cancel')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
