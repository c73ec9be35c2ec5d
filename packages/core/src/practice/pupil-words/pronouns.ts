const YOURS: Readonly<Record<string, string>> = {
  my: 'your',
  me: 'you',
  mine: 'yours',
  our: 'your',
  myself: 'yourself',
};

/** "My poem" as the tool would say it to the pupil: "your poem". */
export const asYours = (words: string): string =>
  words.replace(/\b(?:my|me|mine|our|myself)\b/gi, (word) => YOURS[word.toLowerCase()]!);
