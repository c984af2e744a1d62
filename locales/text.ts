type TextPart = string | false | null | undefined;

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts for display: "260 m · 4 min". */
export function joinDetails(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts for a screen reader, which pauses at each comma. */
export function joinSpoken(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Replaces spaces with no-break spaces, so that a number stays beside its unit. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
