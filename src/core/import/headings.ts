import { plainText } from './cell-text';

/**
 * What a heading says its column holds. A "departure" ends a stay or starts a
 * trip. The two "other" roles mark dates and places that are not the stay's.
 */
export type Role =
  | 'otherDate'
  | 'otherPlace'
  | 'exemption'
  | 'note'
  | 'length'
  | 'country'
  | 'start'
  | 'departure'
  | 'end'
  | 'place'
  | 'purpose';

// The first role with a word in the heading wins.
const WORDS: readonly (readonly [Role, string])[] = [
  ['exemption', '^exemption$'],
  [
    'note',
    'notes? comments? remarks? description details memo notiz(en)? bemerkung(en)? commentaires? notas?',
  ],
  [
    'otherDate',
    'book(ed|ing) created updated modified added logged ^timestamp$ paid purchased? issued? issuing expir[a-z]+ valid(ity)? deadline due must latest by birth',
  ],
  [
    'otherPlace',
    'nationality citizenship passport home origin port airport airline currency ^state province',
  ],
  ['length', 'days nights duration length total tage jours dias'],
  ['country', 'country countries nation iso[23]? land pays pais paese'],
  [
    'start',
    'arriv[a-z]* arr entry enter(ed)? start(ed|s)? begin(ning|n)? from since first in checkin landed outbound von ab ankunft anreise einreise du debut entree desde llegada entrada inicio chegada dal inizio van aankomst',
  ],
  [
    'departure',
    'depart[a-z]* dep exit(ed)? left leav(e|ing) out checkout abreise ausreise abflug sortie salida saida partida partenza vertrek',
  ],
  [
    'end',
    'end(ed|s|e)? to until till through thru finish(ed)? last return(ed|ing)? back bis ruckkehr au fin retour hasta regreso fim al fine ritorno tot',
  ],
  [
    'place',
    'destinations? location place where territory jurisdiction visited code ziel reiseziel destino',
  ],
  ['purpose', 'purpose reason'],
];

const PATTERNS = WORDS.map(
  ([role, words]) =>
    [role, new RegExp(`\\b(?:${words.replace(/ /g, '|')})\\b`)] as const,
);

const MAX_HEADING_LENGTH = 120;

export function roleOf(heading: string): Role | null {
  if (heading.length > MAX_HEADING_LENGTH) {
    return null;
  }
  const words = plainText(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/_/g, ' ')
    .replace(/(\w)(date|code|name)\b/g, '$1 $2');
  // A remark in brackets counts only when the rest says nothing.
  for (const text of [words.replace(/\(.*\)/, ''), words]) {
    const found = PATTERNS.find(([, pattern]) => pattern.test(text));
    if (found) {
      return found[0];
    }
  }
  return null;
}

export function isDateRole(role: Role | null): boolean {
  return role === 'start' || role === 'departure' || role === 'end';
}
