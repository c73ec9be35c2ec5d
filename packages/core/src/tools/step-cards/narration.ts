// Stories, scenarios and facts are full of verbs, and none of them is the pupil's to do.
import { PUPILS } from '../../lesson/actors';
import type { Moment } from '../../lesson/lesson';
import { isImperative } from '../../lesson/verbs';
import type { Word } from './tagged';

const SCENE =
  /^(?:role.?play )?(?:scenario|situation|dilemma|case study|script|dialogue|taunt|myth)s?(?: cards?)?(?: \w{1,2})?(?:$|:)/i;
const SPEAKER = /^(?!Then|Next|Now|Plenary|Starter|Main|Discuss|Finally|Activity)\p{Lu}\p{L}+: /u;
// A sentence to punctuate has no speech marks yet.
const SOMEONE_SAID_IT =
  /^(?!.*\b(?:wh\w+|how|you|they|use|word|for|of|being)\b.* (?:said|asked))[^"“:]*\w (?:said|shouted|cried|whispered|yelled) (?:the |\p{Lu}|[md][uoa][md]\b)/u;
const SUPPOSES = /^(?:imagine|suppose|picture this)\b/i;
const URGES =
  /\b(?:(?:ask|tell|dare|want|beg|urge|pressure|persuade|invite)(?:s|e?d|ing)?|told) (?:you|him|her) to\b|\b(?:says|said|shouts|whispers|sneers)[,:] ["“‘']/i;
const ACTS_ON_SOMEONE =
  /^(?:an?|the|some|two|three) (?!teacher).{1,100}\b(?:(?:ask|dare|invite|persuade|pressure)(?:s|e?d)? (?:\S+ ){1,5}|agreed |decided )to\b/i;
const A_CHARACTER =
  /^(?:[\w ]{1,15}: )?(?:an?|some|two|three) (?:\w+ ){0,2}(?:friend|stranger|bully|bullies|teenager|gang|cousin)s? /i;
const OF_THE_CLASS = new RegExp(
  `(?<!\\w|of |older )(?:${PUPILS.replace(/\n */g, '')}|(?:teacher|section|question|\\w*sheet)s?|each|we|I|job|task|challenge|goal|thing)\\b(?! of \\w+s\\b)`,
  'i',
);
const PLANS_WORK = /\b(?:minutes|seconds)\b|:/;
const IN_A_SUBJECT = /Determiner|Possessive|Value|Adjective|Noun|Plural|Adverb|Gerund/;
const CARRIES_ON = /^(?:(?:then|later|next|but|and|so),? )?(?:they|he|she)\b|^["“]|^[^"“]*["”]$/i;
const LONGEST_SPEECH = 120;
const SHORTEST_PROSE = 6;

/** A whole sentence in which people or things from outside the classroom act, as in "Floods also wash away roads." */
function hasOutsideSubject({ text }: Moment, words: readonly Word[]): boolean {
  const isProse = words.length >= SHORTEST_PROSE && /^\p{Lu}.*[.!]\W?$/u.test(text);
  if (!isProse || isImperative(text) || PLANS_WORK.test(text)) return false;
  const verb = words.findIndex(({ tag }) => !IN_A_SUBJECT.test(tag));
  if (verb < 1 || !/Infinitive|PastTense/.test(words[verb]!.tag)) return false;
  const subject = text.slice(0, words[verb]!.from);
  // "Writers count their words" is about pupils under another name, and "Bags go on the rack" about their things.
  const isPupilsOwn =
    /^(?:their|your)$/.test(words[verb + 1]?.bare ?? '') || /^go (?:on|in)\b/.test(text.slice(words[verb]!.from));
  const isPlural = words.slice(0, verb).some(({ tag, bare }) => /Plural|ProperNoun/.test(tag) && bare.endsWith('s'));
  return isPlural && !isPupilsOwn && !/[,;]/.test(subject) && !OF_THE_CLASS.test(subject);
}

function isInAScene({ text, heading = '', role }: Moment): boolean {
  if (SOMEONE_SAID_IT.test(text.slice(0, LONGEST_SPEECH))) return true;
  if (role === 'content' && ACTS_ON_SOMEONE.test(text)) return true;
  if (SUPPOSES.test(text)) return role !== 'pupil' || URGES.test(text);
  const urging = URGES.exec(text);
  if (urging && !isImperative(text) && !OF_THE_CLASS.test(text.slice(0, urging.index))) return true;
  if (A_CHARACTER.test(text)) return true;
  const isTold = role === 'content' || (SPEAKER.test(text) && !SCENE.test(text));
  return (SCENE.test(heading) || SCENE.test(text)) && isTold && !OF_THE_CLASS.test(text);
}

/** Whether a sentence tells of other people or things. After one that does, "they" and any speech are theirs too. */
export const isNarration = (moment: Moment, words: readonly Word[], followsNarration: boolean): boolean =>
  moment.label !== 'pupils' &&
  (isInAScene(moment) ||
    hasOutsideSubject(moment, words) ||
    (followsNarration && !moment.opensPassage && CARRIES_ON.test(moment.text) && !OF_THE_CLASS.test(moment.text)));
