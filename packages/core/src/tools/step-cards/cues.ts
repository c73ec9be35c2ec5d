// What the ranker sees of a proposed card: its own words, the words around it, and its place in the lesson.
import type { Lesson, Moment } from '../../lesson/lesson';
import { baseVerb, couldBeEithers, isDoingVerb, isTeachingVerb } from '../../lesson/verbs';
import { isRealWord } from '../../practice/pupil-words/dictionary';
import { contentStems, wordsOf } from '../../text/words';
import { hasLooseTail, holdsTwoJobs } from './jobs';
import { dangles, lacksItsObject, leansBack, pointsAway, saysNothing } from './leaning';
import { opensAClause } from './phrases';
import type { Proposal } from './proposals';
import type { Word } from './tagged';

const PUPILS =
  /^(?:students?|pupils?|learners?|child(?:ren)?|kids?|class|groups?|pairs?|partners?|teams?|every(?:one|body)|they|them)\b/;
const ADULT = /^(?:i|i['’]\w+|me|my|teachers?|ta|mr|mrs|ms|miss|aide)$/;
const INNER = /^(?:that|which|who|what|how|why|if|when|where|whether|because|so|until|unless|as|once|before|while)$/;

/** A verb with an ending of its own, before any word that could open a clause for it. */
function hasSecondSubject(words: readonly Word[]): boolean {
  const at = words.findIndex(({ bare, tag }) => /Copula|Modal/.test(tag) || (tag === 'Verb' && bare.endsWith('s')));
  return (
    at > 0 &&
    !words[at]!.isEnclosed &&
    !words.slice(0, at).some(({ bare, tag }) => INNER.test(bare) || tag === 'Pronoun')
  );
}

const OPENS_THE_WORK = /^(?:activity|method|procedure|experiment|what to do|directions|instructions|assignment)/i;
const TEACHER_TALK = /\b(?:I|[Ww]e|our|us|[Ll]et['’]s)\b/;

const band = (value: number, ...tops: number[]) => tops.filter((top) => value > top).length;

/** A word as a kind, so that what is learnt about "students" holds for "pupils". */
function kindOf(word?: Word): string {
  if (!word) return 'none';
  if (word.tag === 'Mark' || /[,;:.]$/.test(word.typed)) return `mark ${word.typed.slice(-1)}`;
  if (PUPILS.test(word.bare)) return 'pupils';
  if (ADULT.test(word.bare)) return 'adult';
  return /Modal|Preposition|Conjunction|Pronoun|Determiner|QuestionWord/.test(word.tag) ? word.bare : word.tag;
}

function wordingCues({ text, cutAt, thingFrom, isUnnamed, words, first, last }: Proposal): string[] {
  const own = wordsOf(text);
  const [verb = '', second] = own;
  const tags = words.slice(first + 1, last + 1).map(({ tag }) => tag);
  const unknown = own.filter((word) => /^[a-z]+$/.test(word) && !isRealWord(word));
  const isSupplied = baseVerb(words[first]?.bare ?? '') !== verb && words[first]?.bare !== verb;
  const marks: [string, unknown][] = [
    ['dangles', dangles(text)],
    ['no object', lacksItsObject(text)],
    ['leans back', leansBack(text)],
    ['points away', pointsAway(text)],
    ['says nothing', saysNothing(text)],
    ['two jobs', holdsTwoJobs(text)],
    ['unnamed', isUnnamed],
    ['verb supplied', isSupplied],
    [`supplied ${verb}`, isSupplied],
    ['supplied later', isSupplied && first > 0],
    ['loose tail', hasLooseTail(text)],
    ['second subject', hasSecondSubject(words.slice(first + 1, last + 1))],
    ['odd verb', !isRealWord(verb)],
    ['abbreviation', unknown.some((word) => word.length <= 4)],
    ['acronym', /\b[A-Z]{2,}/.test(text)],
    ['dash', / [-–—>] /.test(text)],
    ['colon', text.includes(':')],
    ['quotation', /["“]/.test(text)],
    ['question', text.endsWith('?')],
    ['someone’s', / \p{Lu}\p{Ll}+['’]s /u.test(text)],
    ['number', /\d/.test(text)],
    ['name', / \p{Lu}\p{Ll}/u.test(text)],
    ['no determiner', !/\b(?:the|an?|your|each|one|two|three|\d+|wh\w+|how)\b/i.test(text)],
    [
      'second action',
      own.some((word, place) => place > 2 && /^(?:and|then)$/.test(own[place - 1]!) && isDoingVerb(word)),
    ],
    ['action after comma', [...text.matchAll(/[,;] (?:and |then )?(\w+) /g)].some(([, word]) => isDoingVerb(word!))],
    ['known verb', isDoingVerb(verb)],
  ];
  return [
    `verb ${verb}`,
    `opens ${verb} ${second}`,
    `then ${tags[0]} ${tags[1]}`,
    `second ${kindOf(words[first + 1])}`,
    `ends ${own[own.length - 1]}`,
    `ends as ${tags[tags.length - 2]} ${tags[tags.length - 1]}`,
    `length ${band(own.length, 2, 3, 4, 6, 9, 13)}`,
    `commas ${band(text.split(',').length, 1, 2, 3)}`,
    `unknown ${band(unknown.length, 0, 1)}`,
    `cut ${cutAt}`,
    `thing ${thingFrom}`,
    ...marks.filter(([, applies]) => applies).map(([mark]) => mark),
    ...own.slice(1).map((word) => `has ${word}`),
    ...tags.map((tag) => `holds ${tag}`),
  ];
}

function surroundingCues({ words, first, last, moment, directive, origin }: Proposal): string[] {
  const before = words.slice(Math.max(0, first - 30), first);
  const actor = [...before]
    .reverse()
    .find(({ bare }) => PUPILS.test(bare) || ADULT.test(bare) || /^(?:we|you)\b/.test(bare));
  const inner = [...before].reverse().findIndex(({ bare }) => INNER.test(bare));
  const { bare: verb = '', tag } = words[first] ?? {};
  const form = /(?:ing|s)$/.exec(verb)?.[0] ?? 'base';
  const whose = isTeachingVerb(verb) ? 'teaching' : couldBeEithers(verb) ? 'either' : 'doing';
  const sure = band(directive.certainty, 0, 0.32, 0.5, 0.65, 0.79, 0.89);
  const [left, right] = [kindOf(words[first - 1]), kindOf(words[last + 1])];
  const stop = /[,;:]?$/.exec(words[last]?.typed ?? '')![0];
  return [
    `${origin} ${sure}`,
    `${origin} ${moment.voice}`,
    `${moment.voice} sure ${sure}`,
    `${moment.voice} ${whose} ${first === 0}`,
    `${moment.voice} actor ${kindOf(actor && { ...actor, typed: actor.bare })}`,
    `${moment.role} ${origin}`,
    `${directive.form} ${directive.role ? 'role' : ''}`,
    `after ${left} ${form}`,
    `after ${kindOf(words[first - 2])} ${left}`,
    `after word ${words[first - 1]?.bare}`,
    `tagged ${tag} ${form}`,
    `inner ${band(inner, -1, 1, 3, 7)}`,
    `before ${stop} ${right}`,
    `before ${right} ${words[last + 2]?.tag}`,
    `clause ${opensAClause(words, first)} ${whose} ${form}`,
    `clause ${opensAClause(words, first)} ${stop !== '' || /^(?:none|then|mark)/.test(right)}`,
    `${directive.form} ${moment.voice} ${moment.listed} ${moment.opensPassage}`,
    `clause ${opensAClause(words, first)} after stated ${first > 0 && moment.directives.some(({ certainty }) => certainty > 0.9)} ${form}`,
    `rest ${band(words.length - last - 1, 0, 3, 8)}`,
    `sentence ${words[0]?.bare} ${first === 0}`,
    ...before.slice(-8).map(({ bare }) => `follows ${bare}`),
  ];
}

/** For each sentence, who was last seen acting in its paragraph. A bare order is usually theirs too. */
function lastActorsIn(moments: readonly Moment[]): string[] {
  let actor = 'nobody';
  return moments.map(({ opensPassage, role, directives }) => {
    if (opensPassage) actor = 'nobody';
    const before = actor;
    if (directives.some(({ reported, certainty }) => reported && certainty > 0.8)) actor = 'named pupils';
    else if (actor === 'nobody' || (role !== 'content' && actor !== 'named pupils')) actor = role;
    return before;
  });
}

/** The cues of each proposal for one lesson. */
export function cuesFor(lesson: Lesson): (proposal: Proposal) => string[] {
  const topic = new Set(contentStems(`${lesson.title} ${lesson.goal ?? ''}`));
  const counts = new Map<string, number>();
  for (const stem of lesson.moments.flatMap(({ text }) => [...new Set(contentStems(text))]))
    counts.set(stem, (counts.get(stem) ?? 0) + 1);
  const places = new Map<Moment, number>(lesson.moments.map((moment, place) => [moment, place]));
  const lastActors = lastActorsIn(lesson.moments);
  const headings = [...new Set(lesson.moments.map(({ heading }) => heading))];
  const size = band(
    lesson.moments.reduce((sum, { text }) => sum + text.length, 0),
    900,
    1600,
  );

  return (proposal) => {
    const { moment, text } = proposal;
    const stems = contentStems(text).slice(1);
    const place = places.get(moment) ?? 0;
    const cues = [
      ...wordingCues(proposal),
      ...surroundingCues(proposal),
      `carries on from ${lastActors[place]} ${opensAClause(proposal.words, proposal.first)}`,
      `carries on from ${lastActors[place]} ${moment.role}`,
      `size ${size} ${proposal.origin}`,
      ...(proposal.isOneAction
        ? ['one action', `one action ${proposal.origin}`, `one action ${moment.role} ${moment.voice}`]
        : []),
      `size ${size} ${moment.role} ${opensAClause(proposal.words, proposal.first)} ${proposal.first === 0}`,
      `size ${size} talk ${TEACHER_TALK.test(moment.text)}`,
      `${moment.voice} board ${/\bon the board\b/.test(moment.text)}`,
      `among ${lesson.moments.slice(Math.max(0, place - 3), place + 4).filter(({ role }) => role === 'pupil').length} ${size > 0}`,
      `size ${size} ${moment.voice} ${moment.role}`,
      `before the work ${OPENS_THE_WORK.test(headings[headings.indexOf(moment.heading) + 1] ?? '')} ${moment.voice}`,
      `carries on from ${lastActors[place]} ${moment.voice}`,
      `label ${moment.label}`,
      `${moment.voice} listed ${moment.listed}`,
      `${moment.voice} length ${band(stems.length, 1, 2, 4)}`,
      `between ${lesson.moments[place - 1]?.role} ${lesson.moments[place + 1]?.role}`,
      `place ${band(place / lesson.moments.length, 0, 0.1, 0.3, 0.6, 0.9)}`,
      `lesson ${band(lesson.moments.length, 8, 16, 32)}`,
      `on topic ${band(stems.filter((stem) => topic.has(stem)).length, 0, 1)}`,
      `recurs ${band(stems.filter((stem) => counts.get(stem)! >= 2).length, 0, 1, 2)}`,
      ...wordsOf(moment.heading ?? 'none').map((word) => `under ${word}`),
    ];
    return [...new Set(cues)];
  };
}
