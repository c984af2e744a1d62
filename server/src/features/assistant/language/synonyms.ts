/** Common nouns of stop and line names, for timetables that are written in one language. */
const SYNONYM_GROUPS = `airport aeroport, stadium stade, station gare, beach plage, pool piscine,
  hospital hopital, market marche, church eglise, mosque mosquee, school ecole, library bibliotheque,
  university universite uni, museum musee, park parc, harbour harbor port, gate porte, bridge pont,
  lake lac, tower tour, square place, garden gardens jardin, entrance entree, centre center, arena arene,
  north nord, south sud, west ouest, saint st, sainte ste, avenue ave av, boulevard blvd bd,
  red rouge, blue bleu bleue, green vert verte, yellow jaune, purple violet violette, loop boucle,
  big grand grande, small petit petite`;

/** Index n holds the words for the number n. */
const NUMBER_WORDS = `zero, one un une, two deux, three trois, four quatre, five cinq, six, seven sept,
  eight huit, nine neuf, ten dix, eleven onze, twelve douze`;

/** The first word of each pair adds nothing to the second. */
const REDUNDANT_PAIRS = ['train station', 'railway station', 'swimming pool'];

function parseGroups(text: string): string[][] {
  return text.split(',').map((group) => group.trim().split(' '));
}

const synonymGroups = parseGroups(SYNONYM_GROUPS);
const numberGroups = parseGroups(NUMBER_WORDS);

export function getSynonyms(word: string): string[] {
  return synonymGroups.find((group) => group.includes(word)) ?? [];
}

/** Returns the digits of a number from 0 to 12 that is spelled out, and any other word unchanged. */
export function convertNumberWord(word: string): string {
  const value = numberGroups.findIndex((group) => group.includes(word));
  return value === -1 ? word : String(value);
}

export function isRedundantBefore(word: string, nextWord: string | undefined): boolean {
  return REDUNDANT_PAIRS.includes(`${word} ${nextWord}`);
}
