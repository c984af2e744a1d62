import type { Line } from '@tukki/transit';
import type { ReactElement } from 'react';

import { NavigationBar } from '@/components/ui/NavigationBar';

import { FavouriteButton } from './FavouriteButton';
import { getLineHeaderColours } from './lineHeaderColours';

export function LineNavigationBar({ line }: { line: Line }): ReactElement {
  const { text, control } = getLineHeaderColours(line);
  const buttonProps = { iconColour: text, style: { backgroundColor: control } };
  return (
    <NavigationBar
      backButton={{ variant: 'plain', ...buttonProps }}
      trailing={<FavouriteButton line={line} {...buttonProps} />}
    />
  );
}
