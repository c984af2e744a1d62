import { getElement } from '@tukki/transit';

interface NamedPattern {
  headsign: string;
  stopNames: string[];
}

/** Lists what sets `stopNames` apart from `mainNames`, in words that French and English share. */
function listQualifiers(stopNames: string[], mainNames: string[]): string[] {
  const [firstName, lastName] = [getElement(stopNames, 0), getElement(stopNames, -1)];
  const ends = [
    ...(firstName === mainNames[0] ? [] : [`dep. ${firstName}`]),
    ...(lastName === mainNames.at(-1) ? [] : [`terminus ${lastName}`]),
  ].join(', ');
  const viaNames = stopNames.slice(1, -1).filter((name) => !mainNames.includes(name));
  const vias = viaNames.map((name) => `via ${name}`);
  if (ends) return [ends, ...vias.map((via) => `${ends}, ${via}`)];
  return vias.length === 0 && stopNames.length < mainNames.length ? ['express'] : vias;
}

/** Gives each pattern of one line its own headsign. The first with a headsign keeps it as it is. */
export function distinguishHeadsigns<T extends NamedPattern>(patterns: T[]): T[] {
  const usedHeadsigns = new Set(patterns.map(({ headsign }) => headsign));
  return patterns.map((pattern) => {
    const sameHeadsignPatterns = patterns.filter(({ headsign }) => headsign === pattern.headsign);
    const mainPattern = getElement(sameHeadsignPatterns, 0);
    if (pattern === mainPattern) return pattern;

    const qualifiers = listQualifiers(pattern.stopNames, mainPattern.stopNames);
    const numberedQualifier = [
      ...qualifiers.slice(0, 1),
      sameHeadsignPatterns.indexOf(pattern) + 1,
    ].join(', ');
    const headsign =
      qualifiers
        .map((qualifier) => `${pattern.headsign} (${qualifier})`)
        .find((candidate) => !usedHeadsigns.has(candidate)) ??
      `${pattern.headsign} (${numberedQualifier})`;
    usedHeadsigns.add(headsign);
    return { ...pattern, headsign };
  });
}
