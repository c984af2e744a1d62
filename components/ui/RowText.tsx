import type { ReactElement } from 'react';

import type { ColourName } from '@/constants/theme';

import { AppText } from './AppText';

export interface RowTextProps {
  title: string;
  subtitle?: string | null;
}

export function RowText({
  title,
  subtitle,
  titleColour,
}: RowTextProps & { titleColour?: ColourName }): ReactElement {
  return (
    <>
      <AppText variant="row" colour={titleColour}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" colour="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
}
