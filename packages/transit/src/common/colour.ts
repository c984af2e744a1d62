const MIN_TEXT_CONTRAST_RATIO = 4.5;
const PREFERRED_TEXT_COLOURS = ['#FFFFFF', '#04403A'];
const FALLBACK_TEXT_COLOUR = '#000000';

function getRelativeLuminance(colour: string): number {
  const getChannel = (offset: number): number => {
    const value = parseInt(colour.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colours. */
export function getContrastRatio(firstColour: string, secondColour: string): number {
  const luminances = [firstColour, secondColour].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns a text colour with a contrast ratio of at least 4.5 on `backgroundColour`. */
export function getTextColour(backgroundColour: string): string {
  return (
    PREFERRED_TEXT_COLOURS.find(
      (colour) => getContrastRatio(colour, backgroundColour) >= MIN_TEXT_CONTRAST_RATIO,
    ) ?? FALLBACK_TEXT_COLOUR
  );
}
