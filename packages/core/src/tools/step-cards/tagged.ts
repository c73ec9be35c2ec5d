import nlp from 'compromise';

export interface Word {
  /** Lower case, without the punctuation around it. */
  bare: string;
  /** With its punctuation. */
  typed: string;
  from: number;
  to: number;
  /** Its part of speech, or `Mark` for punctuation that stands alone. */
  tag: string;
  /** It is inside quotation marks or brackets that an earlier word opened. */
  isEnclosed: boolean;
}

const TAGS =
  'Modal Copula Gerund PastTense Infinitive Verb Possessive Pronoun Determiner Preposition Conjunction QuestionWord Adverb Value Adjective ProperNoun Plural Noun'.split(
    ' ',
  );
const ENCLOSED = /["“][^"“”]*["”]|\([^()]*\)|(?<!\w)['‘](?:[^'’]|['’](?=\w))*['’](?!\w)/g;

function tagsByPlace(text: string): { to: number; tag: string }[] {
  let at = 0;
  return nlp(text)
    .docs.flat()
    .map(({ pre, text: word, post, tags }) => {
      const to = at + pre.length + word.length;
      at = to + post.length;
      return { to, tag: TAGS.find((tag) => tags?.has(tag)) ?? 'Other' };
    });
}

/** The words of one sentence, as white space divides them. */
export function taggedWords(text: string): Word[] {
  const tags = tagsByPlace(text);
  const enclosures = [...text.matchAll(ENCLOSED)];
  return [...text.matchAll(/\S+/g)].map(({ 0: typed, index: from }) => {
    const bare = /[\p{L}\p{N}{](?:.*[\p{L}\p{N}}])?/u.exec(typed)?.[0].toLowerCase() ?? '';
    return {
      bare,
      typed,
      from,
      to: from + typed.length,
      tag: bare ? (tags.find(({ to }) => to > from)?.tag ?? 'Other') : 'Mark',
      isEnclosed: enclosures.some(({ 0: whole, index }) => from > index && from < index + whole.length),
    };
  });
}
