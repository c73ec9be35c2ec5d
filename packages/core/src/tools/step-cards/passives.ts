import nlp from 'compromise';
import { baseVerb, isDoingVerb } from '../../lesson/verbs';
import { uncapitalise } from '../../text/words';
import { endsFrom, stretch, type Phrase } from './phrases';
import type { Word } from './tagged';

const AUXILIARY = /^(?:is|are|be|gets?|will|should|must|to|can|needs?|then|now|next|first|also|all|\w+ly)$/;
const SETS_A_STEP = /\b(?:be|then|now|next|first)\b/;
const LONGEST_SUBJECT = 7;
const NO_PLAIN_THING =
  /\b(?:how|why|because|until|nobody|cannot|may|might|[cw]ould|\w+ly|students?|pupils?|learners?|child(?:ren)?|class|they|you|it|this|that|which|who|what|there|groups?|pairs?)\b/i;

export function verbOfParticiple(bare: string): string | undefined {
  const word = nlp(bare);
  word.tag('PastTense');
  const [forms] = word.verbs().conjugate() as { Infinitive?: string }[];
  const verb = forms?.Infinitive?.replace(/^labell$/, 'label');
  return verb &&
    !/^(?:go|call|name|find|form|use|base|locate|produce|design)$/.test(verb) &&
    isDoingVerb(verb) &&
    (verb !== bare || /^(?:put|cut|set|spread|read|split)$/.test(bare))
    ? verb
    : undefined;
}

// "Found by subtracting" says how, where "eaten by foxes" says who.
const BY_A_METHOD = /^by \w+(?:ing|tion|sion)\b/;

function doneTo({ bare }: Word, auxiliary: Word, rest: string): string | undefined {
  if (auxiliary.bare.startsWith('need')) return bare.endsWith('ing') ? baseVerb(bare) : undefined;
  if (rest.startsWith('by ') && !BY_A_METHOD.test(rest)) return undefined;
  return bare === 'found' && BY_A_METHOD.test(rest) ? 'find' : verbOfParticiple(bare);
}

/** "The apples are then sliced into the dish" is "slice the apples into the dish", but "The feet are covered" is a fact. */
export function passivePhrases(words: readonly Word[], followsAStep: boolean): (Phrase & { subject: string })[] {
  return words.flatMap((word, place) => {
    if (!/^(?:is|are|be|gets?|needs?)$/.test(word.bare) || word.isEnclosed) return [];
    let [subjectEnd, participle] = [place, place];
    while (subjectEnd >= 0 && AUXILIARY.test(words[subjectEnd]!.bare)) subjectEnd--;
    while (words[participle] && AUXILIARY.test(words[participle]!.bare)) participle++;
    if (!followsAStep && !SETS_A_STEP.test(stretch(words, subjectEnd + 1, participle - 1))) return [];
    let first = subjectEnd;
    while (first > 0 && !/[,;:]$|^(?:and|then|while|before|once|after|when)$/i.test(words[first - 1]!.typed)) first--;
    if (first < 0 || subjectEnd - first >= LONGEST_SUBJECT || !words[participle]) return [];
    const verb = doneTo(words[participle]!, word, stretch(words, participle + 1, participle + 2));
    const subject = uncapitalise(stretch(words, first, subjectEnd)).replace(/^(?!this|it$)\w+$/, 'the $&');
    if (verb === 'repeat' && subject === 'this')
      return [
        {
          first,
          last: words.length - 1,
          subject: 'this',
          words: `repeat this ${stretch(words, participle + 1, words.length)}`,
        },
      ];
    if (!verb || NO_PLAIN_THING.test(subject) || /\b(?:no|not|never)\b/i.test(subject)) return [];
    const standsAlone = /[,.;]$/.test(words[participle]!.typed) || (words[participle + 1]?.bare ?? 'and') === 'and';
    const ends = endsFrom(words, participle).filter(
      (last) => !/\band (?:the|an?) (?:\w+ ){1,2}(?:is|are) /.test(stretch(words, participle, last)),
    );
    return (standsAlone ? [participle] : ends).map((last) => ({
      first,
      last,
      subject,
      words: `${verb} ${subject} ${stretch(words, participle + 1, last)}`,
    }));
  });
}
