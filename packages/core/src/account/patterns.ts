import type { Kit } from '../compose/kit';
import { PATTERNS } from '../practice/patterns';
import type { Pattern, Setting } from '../practice/patterns/pattern';
import { followUpsFor } from '../practice/patterns/pupil-words';
import { SETTINGS } from '../practice/patterns/settings';
import { sentencesOf } from '../text/sentences';
import { pupilClauses } from './actors';
import { likenessTo } from './likeness';
import { cueIn } from './match';
import { inLibraryTerms } from './school-terms';
import { wordsSharedWith } from './shared-words';
import { withoutNameIn } from './unnamed';

/** Fitted to model-labelled accounts. A cue counts for little, since alone it can be an accident of wording. */
const WEIGHTS = {
  told: 0.31,
  meant: 0.18,
  said: 0.16,
  words: 0.34,
  opening: 0.09,
  named: 0.05,
  around: 0.025,
  suggested: 0.08,
};
const STANDING = { reaction: -0.08, general: -0.02 };
const LEAST = { leading: 0.15, named: 0.18, unnamed: 0.255, reaction: 0.05 };
const TOO_CLOSE_TO_CALL = 0.03;
const GOES_WELL_THERE =
  /\b(?:(?:fine|ok|okay|happy|great|brilliant|settled|never happens|doesn['’]t happen|loves|enjoys|good|well) (?:(?!but|until|except)\w+ ){0,5}|(?:never|not|none|nothing|rarely|no (?:problems?|issues?|trouble|incidents?)) (?:\w+ ){0,2}(?:(?:or|and) )?)$/i;
// Where a pupil will not go next says little about what is hard.
const ONLY_HEADED_THERE = /\b(?:(?:come|return|come back) to (?:the )?|miss(?:es|ing) |(?:till|until) )$/i;
const IS_FINE = /^(?:\w+ ){1,3}(?:is|are) (?:fine|ok|okay|great|no problem)\b/i;
const SPEECH = /["“][^"”]{0,300}["”]/g;
const A_WISH =
  /^(?:(?:I|we) )?(?:want|need|would like)\b|^(?:I|we)['’]d like\b|^(?:can|could) you\b|\bplan (?:to|for)\b|^(?:how|what) (?:do|can|should)\b/i;
const AFTERWARDS =
  /^(?:after(?:wards?\b|[,:]| that| it| s?he)|then\b|later\b|eventually|gets? sent|s?he (?:gets|is) sent)/i;

export const isAfterwards = (sentence: string): boolean => AFTERWARDS.test(sentence);
export const isWish = (sentence: string): boolean => A_WISH.test(sentence);

export interface Patterns {
  /** What the account is most about. */
  main?: Pattern;
  /** The account names the main pattern outright, and reads like it as a whole. */
  isSure?: boolean;
  /** How the distress shows, when that is not the main thing. */
  reaction?: Pattern;
  /** A matter for the safeguarding lead. */
  concern?: Pattern;
}

const withoutWishes = (text: string) =>
  sentencesOf(text)
    .filter((sentence) => !isWish(sentence))
    .join('\n') || text;

/** Found by its words alone, so that no score can hide it. */
export const findConcern = (text: string): Pattern | undefined =>
  PATTERNS.find(({ passOn, cue }) => passOn && sentencesOf(text).some((sentence) => cueIn(cue, sentence)));

const sharedWords = wordsSharedWith(PATTERNS, ({ title, phrases, messages }) => [title, ...phrases, ...messages]);

/** A pattern that says why beats one that says only how it looked. */
const standing = ({ reaction, general }: Pattern) => (reaction ? STANDING.reaction : general ? STANDING.general : 0);

interface Context {
  /** What comes before and after. */
  around?: string;
  pupilWords?: string;
}

/** Every field is weighed together, and the pupil's own words are held against what each pattern may mean. */
async function weighPatterns(kit: Kit, account: string, { around = '', pupilWords = '' }: Context) {
  const unnamed = withoutNameIn(account);
  const told = inLibraryTerms(withoutWishes(unnamed(account)));
  const context = inLibraryTerms(`${unnamed(around)}\n${pupilWords}`);
  const whole = `${told}\n${context}`.trim();
  const likeMessages = await likenessTo(kit, PATTERNS, ({ messages, script }) => [...messages, script[0]!]);
  const [likeTold, likeMeant, likeSaid] = await Promise.all([
    (await likenessTo(kit, PATTERNS))(whole),
    likeMessages(whole),
    likeMessages(pupilWords),
  ]);
  const shared = sharedWords(whole);
  const suggested = followUpsFor(pupilWords).flatMap(({ suggests }) => suggests ?? []);
  const [theirs, sentences, others] = [pupilClauses(told), sentencesOf(told), sentencesOf(context)];

  return PATTERNS.map((entry) => {
    // "The driver gets cross" is nobody's overload.
    const place = (entry.reaction ? theirs : sentences).findIndex((words) => cueIn(entry.cue, words));
    const isNamed = place >= 0;
    // What happens afterwards can show a danger, but not a cause.
    const isAround =
      !entry.reaction && others.some((words) => cueIn(entry.cue, words) && (entry.urgent || !isAfterwards(words)));
    const isSuggested = suggested.includes(entry.id);
    const weight =
      WEIGHTS.told * likeTold(entry) +
      WEIGHTS.meant * likeMeant(entry) +
      WEIGHTS.said * likeSaid(entry) +
      WEIGHTS.words * shared(entry) +
      (isSuggested ? WEIGHTS.suggested : 0) +
      (place === 0 ? WEIGHTS.opening : isNamed ? WEIGHTS.named : isAround ? WEIGHTS.around : 0);
    return { entry, isOpening: place === 0, isNamed, isAround, isSuggested, likeness: likeTold(entry), weight };
  })
    .filter(
      ({ entry, isNamed, isAround }) => !entry.passOn && (isNamed || isAround || !(entry.urgent || entry.onlyIfNamed)),
    )
    .sort((a, b) => b.weight + standing(b.entry) - a.weight - standing(a.entry));
}

export async function findPatterns(kit: Kit, account: string, context: Context = {}): Promise<Patterns> {
  const weighed = await weighPatterns(kit, account, context);
  const danger = weighed.find(({ entry }) => entry.urgent && !entry.reaction)?.entry;
  const reactions = weighed
    .filter(({ entry, isNamed, likeness }) => entry.reaction && isNamed && (entry.urgent || likeness >= LEAST.reaction))
    .map(({ entry }) => entry)
    .sort((a, b) => Number(b.urgent ?? false) - Number(a.urgent ?? false));
  const likely = weighed.filter(
    ({ weight, isOpening, isNamed, isAround }, at) =>
      weight >= (isOpening && at === 0 ? LEAST.leading : isNamed || isAround ? LEAST.named : LEAST.unnamed),
  );
  const [top] = likely;
  // When the account and the pupil's own words point the same way, that beats any likeness.
  const best =
    likely.find(({ entry, isNamed, isSuggested }) => isNamed && isSuggested && !entry.general) ??
    likely.find(
      ({ entry, isOpening, weight }) =>
        !top!.isNamed && isOpening && !entry.reaction && top!.weight - weight < TOO_CLOSE_TO_CALL,
    ) ??
    top;
  const main = danger ?? (best && !best.entry.reaction ? best.entry : (reactions[0] ?? best?.entry));
  const isSure = weighed.some(
    ({ entry, isNamed, isAround, weight }) =>
      entry === main && (isNamed || isAround) && (entry.urgent || entry.reaction || weight >= LEAST.named),
  );
  const reaction = reactions.find((pattern) => pattern !== main && !pattern.within?.includes(main!.id));
  return { main, isSure, reaction, concern: findConcern([account, context.around, context.pupilWords].join('\n')) };
}

/** The times and places named, in the order written, leaving out those where things go well or that add nothing. */
export function findSettings(account: string, pattern?: Pattern): Setting[] {
  const found = sentencesOf(inLibraryTerms(withoutWishes(account)).replace(SPEECH, '')).flatMap((sentence) =>
    SETTINGS.flatMap((setting) => {
      const at = cueIn(setting.cue, sentence)?.index;
      const lead = sentence.slice(Math.max(0, (at ?? 0) - 40), at);
      return at === undefined ||
        IS_FINE.test(sentence.slice(at, at + 40)) ||
        GOES_WELL_THERE.test(lead) ||
        ONLY_HEADED_THERE.test(lead)
        ? []
        : [{ setting, at }];
    }).sort((a, b) => a.at - b.at),
  );
  return [...new Set(found.map(({ setting }) => setting))]
    .filter(({ within }) => !pattern || !within?.includes(pattern.id))
    .sort((a, b) => Number(a.broad ?? false) - Number(b.broad ?? false));
}
