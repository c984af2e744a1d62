import { getTextColour, type Line } from '@tukki/transit';

import { LIGHT_COLOURS } from '@/constants/theme';

interface LineHeaderColours {
  text: string;
  /** Moves the line's colour away from `text`, so that the contrast on a control only grows. */
  control: string;
}

export function getLineHeaderColours({ colour }: Line): LineHeaderColours {
  const text = getTextColour(colour);
  const { onHero, darkOverlay, lightOverlay } = LIGHT_COLOURS;
  return { text, control: text === onHero ? darkOverlay : lightOverlay };
}
