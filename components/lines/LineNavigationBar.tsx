import type { Line } from '@tukki/transit';
import type { ReactElement } from 'react';

import { NavigationBar } from '@/components/ui/NavigationBar';

import { FavouriteButton } from './FavouriteButton';
import { getLineHeaderColours } from './lineHeaderColours';

interface LineNavigationBarProps {
  line: Line;
  title?: string;
}

export function LineNavigationBar({ line, title }: LineNavigationBarProps): ReactElement {
  const { text, control } = getLineHeaderColours(line);
  const buttonProps = { iconColour: text, style: { backgroundColor: control } };
  return (
    <NavigationBar
      title={title}
      titleColour={text}
      backButton={{ variant: 'plain', ...buttonProps }}
      trailing={<FavouriteButton line={line} {...buttonProps} />}
    />
  );
}
