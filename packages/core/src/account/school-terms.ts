const TERMS: readonly (readonly [typed: RegExp, library: string])[] = [
  [/\b(?:relief teacher|reliever|casual teacher|CRT|guest teacher|sub)\b/gi, 'supply teacher'],
  [/\b(?:SNA|LSA|HLTA|EA|SLSO|para(?:pro\w*|educator)?|teacher aide|(?<=his |her |their )1[:-]1(?! TA))\b/gi, 'TA'],
  [/\b(?:mam(?:my)?|mummy|mommy)\b/gi, 'mum'],
  [/\b(?:yard|oval|blacktop)\b/gi, 'playground'],
  [/\b(?:(?<=on the |off the )(?:mat|rug)|(?:mat|rug)(?= time| sessions?))\b/gi, 'carpet'],
  [/\b(?:excursion|school tour)\b/gi, 'school trip'],
  [/\btime[- ]?out (?:pass|card)\b|(?<=\bask\w{0,3} for [^.]{0,20})time[- ]?out\b/gi, 'break card'],
  [/\bwashroom\b/gi, 'toilet'],
  [/\bbubblers?\b/gi, 'water fountain'],
  [/\bchange rooms?\b/gi, 'changing room'],
  [/\b(?:togs|bathers|swimmers)\b/gi, 'kit'],
  [/\bincursion\b/gi, 'visitor'],
  [/\b(?:athletics|sports) carnival\b/gi, 'sports day'],
  [/\b(?:free|casual) dress\b|\bcivvies\b/gi, 'own clothes'],
  [/\b(?:NAPLAN|STAAR|EQAO|(?:junior|leaving) cert|screening check)\b/gi, 'tests'],
  [/\btuck ?shop\b/gi, 'canteen'],
  [/\bwriter['’]?s['’]? workshop\b|\bbig write\b/gi, 'writing'],
];

/** Other countries' school words as the library has them. For matching only: results keep the words typed. */
export const inLibraryTerms = (text: string): string =>
  TERMS.reduce((words, [typed, library]) => words.replace(typed, library), text);
