// What is changing and what is not, read clause by clause in the teacher's words.
import { hasFiniteVerb } from '../../account/grammar';
import { sentencesOf } from '../../text/sentences';
import { capitalise, uncapitalise, withoutFullStop, wordCount } from '../../text/words';
import { MOST_WORDS, nameLabel } from './labels';

/** `off` does not happen, and `usual` gives way to something `new`. */
export type Role = 'usual' | 'off' | 'away' | 'new' | 'same';

export interface Fact {
  role: Role;
  text: string;
}

type Found = readonly (readonly [Role, string | undefined | false])[];

const SENTENCES_READ = 10;
const CLAUSES_READ = 12;
const LONGEST_CLAUSE = 140;
const DAY = String.raw`(?:today|tomorrow|(?:mon|tues|wednes|thurs|fri)days?|mon|tues?|weds?|thur?s?|fri)`;
const WHEN = new RegExp(
  String.raw`\b(?:(?:from |next )?${DAY}(?: (?:and|to) ${DAY})?|(?:this|next|all) (?:week|term))\b`,
  'i',
);
const MOVES_DAY = new RegExp(
  String.raw`\b(?:from ${DAY} to|${DAY}(?: this week)?,? (?:instead of|not)|(?:moved|postponed) to(?: next)?) ${DAY}\b`,
  'i',
);
const ANY_WHEN = new RegExp(
  String.raw`\b(?:(?:on|this|next|from|until|till|as of) )*(?:${DAY}(?:['’]s| morning| afternoon)?|(?<=(?:this|next) )(?:week|term|semester|morning|afternoon))\b|\b(?:all (?:day|week|term|next week)|for (?:the rest of|the|an?|\d+|two|three|four|six) (?:\w+ )?(?:days?|weeks?|months?|term|year|fortnight|while)|(?:at|after|until|till|in|from) (?:half[- ]term|the (?:holidays|break)|easter|christmas|january|february|march|april|june|july|september)|with no (?:notice|warning)|at short notice|last minute|now|sometimes|also|suddenly|just)\b`,
  'gi',
);
const BETWEEN_CLAUSES =
  /[,;:] (?!not )| [-–] |,? (?:but|so|because(?! of)|while|as(?= the | I| we| it)|and(?= (?:\S+ ){1,4}(?:is|are|will|has|have|instead)\b| (?:s?he|we|they|I|it|no|same|different|an?|new)\b)) /i;
const A_REASON =
  /(?<!swapped|changed|switched|covering| is| be|['’][ms]) (?:because of|due to|for (?:the|an?)|(?<=(?:off|out|away|closed|shut) )(?:for|with|after|having)|on (?:an? )?(?:course|training))\b.*/i;
const A_REACTION = /^(?:s?he|they|one \w+)(?: \w+s\b(?<! is| has)| (?:can['’]?t|won['’]?t|doesn['’]?t)|['’]s had)/i;
const UP_TO_THE_THING =
  /^.*\b(?:when|if|that|(?:s?he|we|they|it|there|I)(?:['’](?:re|s|ll|m)| are| is| will| can)?(?: be)?(?: (?:doing|having|have|has|do|getting|go(?:es|ing)? to|going on))?|is|are|be|doing|having|going to) /i;
const BE = String.raw`(?:['’]s| is| are| was| will be| has been| have been| has| is being| keeps getting| gets| got)`;
const A_COVER = /\b(?:sub(?:stitute)?|supply|relie(?:f|ver)|cover|casual|guest)(?: teacher)?\b(?<!cover|casual|guest)/i;
const A_CHILD = /\b(?:friend|partner|buddy|mate|brother|sister)\b/i;
const AN_ADULT =
  /\b(?:M(?:rs?|s|iss|x)|Dr|Mme|Whaea|Matua)\b|\b(?:teacher|TA|SNA|EA|LSA|aide|para|driver|escort|mum|mom|dad)$/i;

const rule = (source: string) => new RegExp(source, 'i');
const thing = (words = '') =>
  nameLabel(
    words
      .trim()
      .replace(UP_TO_THE_THING, '')
      .replace(/^me$/, 'his teacher')
      .replace(/^(?:his|her|our|the) (?:\w+ ){1,2}(?=M(?:rs?|s|iss|x)\b)/i, '')
      .replace(/^going out(?:side)?$/, 'outside')
      .replace(/^(?:y|year |grade )\d+ (?=\w)/i, '')
      .replace(/^(?:(?:the|his|her|our) )?(?:usual|regular|normal) (?=\S+ \S|teacher)/i, ''),
  );
const inside = (label: string, typed: string) => (typed.includes(label) ? label : uncapitalise(label));

/** Both together where they fit on one card, and otherwise the part that changes. */
function joined(subject: string | undefined, joint: string, words = ''): string | undefined {
  const label = nameLabel(words);
  const subjects = subject && label ? [subject, capitalise(subject.split(' ').at(-1)!)] : [];
  const both = subjects.map((each) => `${each}${joint} ${inside(label!, words)}`);
  return both.find((each) => wordCount(each) <= MOST_WORDS) ?? label;
}

const swapped = (subject: string, joint = '', now = '', usually = ''): Found => {
  const link = (words: string) => (joint && !/^(?:out|in)(?:side|doors)/.test(words) ? ` ${joint}` : ':');
  return [
    ['usual', joined(thing(subject), link(usually), usually)],
    ['new', joined(thing(subject), link(now), now)],
  ];
};

function collector(words?: string): string | false | undefined {
  const who = thing(words);
  if (who && /^(?:school )?(?:bus|taxi|van|minibus)$/i.test(who)) return `${who} home`;
  return who && wordCount(who) <= 2 && `${who} collects me`;
}

/** The first that fits a clause reads it. */
const RULES: readonly (readonly [RegExp, (...groups: string[]) => Found])[] = [
  [/^same (.+)/i, (same) => same.split(/,? (?:and )?same | and /i).map((each) => ['same', thing(each)])],
  [
    rule(
      String.raw`^(.+?)${BE}? (?:staying$|(?:stays?|staying) the same|the same|unchanged|still on|as (?:normal|usual)|at (?:the )?(?:usual|normal|regular|same) time)`,
    ),
    (same) => [['same', /^(?:everything else|the rest|all else)/i.test(same) ? 'Everything else' : thing(same)]],
  ],
  [
    rule(String.raw`^(.+?)${BE}? (?:collect(?:ing|s)|pick(?:ing|s) (?:\w+ )?up)(?:.{0,20}? (?:not|instead of) (.+))?`),
    (who, usual) => [
      ['usual', collector(usual)],
      [
        /^(?:usually|normally) | (?:usually|normally)$/i.test(who) ? 'usual' : 'new',
        collector(who.replace(/\b(?:usually|normally)\b/i, '')),
      ],
    ],
  ],
  [
    rule(String.raw`^(.*?)${BE}? ?\b(?:mov|chang|swap|switch)\w* (?:\w+ ){0,2}from (.+?) to (.+)`),
    (subject, from, to) => swapped(subject, /day$/i.test(from) ? 'on' : '', to, from),
  ],
  [
    rule(
      String.raw`^(.+?)${BE}(?: held| moved)?(?: in the \w+(?= on| at))? (in|at|on|with) (.+?),? (?:instead of|rather than|not) (?:(?:in|at|on|with) )?(.+)`,
    ),
    swapped,
  ],
  [/^(the \w+) is (\w+),? (?:instead of|not) (\w+)$/i, (subject, now, usual) => swapped(subject, 'is', now, usual)],
  [
    /^instead of (.+?) ((?:we|s?he|they|it|there)\b.+)/i,
    (usual, now) => [
      ['usual', thing(usual)],
      ['new', thing(now)],
    ],
  ],
  [
    /^(.+?),? (?:instead of|in place of|rather than|(?:is )?covering for|(?:is )?replacing|not(?= the | M(?:rs?|s|iss)\b)) (.+)/i,
    (now, usual) => [
      ['usual', thing(usual.replace(/\bone$/, now.split(' ').pop()!))],
      ['new', thing(now)],
    ],
  ],
  [
    rule(
      String.raw`^(?:.*\b(?:swapping(?!.* with )|replacing) (.+?)|(.+?)${BE}? (?:swapped|changed|changing|switched|replaced)) (?:for|to|with|by) (.+)`,
    ),
    (active, passive, now) => [
      ['usual', thing(active ?? passive)],
      ['new', thing(now)],
    ],
  ],
  [
    rule(String.raw`^(.+?)${BE}? (?:moved|moving|moves|will move|relocated) (?:to|into) (.+)`),
    (subject, places) => places.split(' or ').map((place) => ['new', joined(thing(subject), ':', place)]),
  ],
  [
    /^(?:I|we)(?:['’](?:m|ll be)| am| will be) (?:away|out|off|absent|at an?|on (?:an? |leave|\w+ leave))/i,
    () => [['away', 'My teacher']],
  ],
  [
    rule(
      String.raw`^(.+?)${BE} (?:away|absent|(?:off |out )?sick|leaving|left|retir(?:ing|ed)|(?:going )?on (?:\w+ )?(?:leave|holiday|vacation|jury|course)|in hospital)\b`,
    ),
    (who) => [['away', !A_CHILD.test(who) && thing(who)]],
  ],
  [
    rule(
      String.raw`^(.+?)(?:(?:${BE}|(?= closed)) (?:off|out|not on|not happening|closed|shut|broken|out of (?:action|order|bounds))$|(?:${BE}|(?<!\bthe \w+(?: \w+)?)) (?:cancell?ed|postponed|called off))|(?:^|\bmeans |\bbe |\bis |['’]s )no (?!notice|warning|idea|one|english|speech)(.+)`,
    ),
    (named, denied) => [
      [AN_ADULT.test(thing(named) ?? '') ? 'away' : 'off', thing(named ?? denied.split(/ (?:if|when) /)[0])],
    ],
  ],
  [
    rule(
      String.raw`^(.+?)${BE}? (?:covering|relieving|subbing|teaching|taking (?:us|them|over|the class|(?:his|her|my) \w+)|filling in|stepping in|(?<=will be )with (?:him|her|us|them)|starting$|coming in$)`,
    ),
    (who) => [['new', A_COVER.test(who) && !/\p{Lu}\w+$/u.test(who.slice(1)) ? 'Different teacher' : thing(who)]],
  ],
  [
    /\b(?:meant|supposed|due|going) to (?:be )?(?:go(?:ing)? (?:to|on)|go|have|do|be) (.+)(?<=\b(?:was|were) .+)/i,
    (planned) => [['off', thing(planned)]],
  ],
  [
    /^(?:it['’]s |it is |we have |there['’]s )?((?:an? )?(?:normal|ordinary|regular) (?:school )?(?:day|lessons|classes)|(?<=[se] )(?:\S+ ){1,2}day)$/i,
    (day) => [['new', thing(day)]],
  ],
  [
    /^(?:the |our |his |her )?(new \w+) (?:is|will be) (?:called )?(\p{Lu}.*)/iu,
    (role, name) => [['new', joined(thing(role), ':', name)]],
  ],
  [
    /\b(?:swap|switch)\w* (\w+(?: \w+)?) (?:and|with) (\w+)(?: around| round| over)?$/i,
    (one, other) => [['new', `${capitalise(one)} and ${other} swap`]],
  ],
  [
    /\bby (\w+),? not (?:by )?(\w+)$/i,
    (now, usual) => [
      ['usual', capitalise(usual)],
      ['new', `By ${now}`],
    ],
  ],
  [/^(.+) instead$/i, (now) => [['new', thing(now)]]],
  [
    /\b(?:normally|usually) (?:(?:we|they|s?he) )?(?:have|has|do|does|be|go(?:es)? to|it['’]s) (.+)/i,
    (usual) => [['usual', thing(usual)]],
  ],
  [
    rule(String.raw`^(.+?)(?:${BE}|['’](?:re|ll be))(?: held)? (in|at) (.+)`),
    (subject, joint, place) => [
      [
        'new',
        /^(?:we|they|s?he|the class)$/i.test(subject)
          ? nameLabel(`${joint} ${place}`)
          : thing(subject) && joined(thing(subject), ` ${joint}`, place),
      ],
    ],
  ],
  [
    /^(.+? (?:begins|starts|ends|finishes|closes|early|late|earlier|later))(?: at)? (\d[\d.:]*(?: ?[ap]m)?)$/i,
    (event, time) => [['new', joined(thing(event.replace(/ is /, ' ')), ':', time)]],
  ],
  [
    /^(.+?) (?:is|will be|starts|finishes) ((?:\d+ (?:min|h(?:ou)?r)\w* )?(?:late|early|later|earlier))$/i,
    (event, how) => [['new', thing(event) && joined(thing(event), '', how)]],
  ],
  [
    /^(?:s?he|we|they)(?:['’](?:s|re|ll be)| is| are| will be) (?:going to|with) (.+)/i,
    (where) => [['new', /^(?:the |\p{Lu})/u.test(where) && thing(where)]],
  ],
  [
    /\bwe ((?:eat|play|stay|work|meet) (?:in|at|inside|outside)\b.*?)(?: then .*)?$/i,
    (plan) => [['new', nameLabel(plan)]],
  ],
  [
    /\b(?:called|named) (\p{Lu}\p{L}+(?: \p{Lu}\p{L}+)?)$|^it(?:['’]s| is| will be) ((?:M\w+\.? )?\p{Lu}\p{Ll}+)$/u,
    (called, name) => [['new', called ?? name]],
  ],
  [
    /^(?:s?he|we|they)(?:['’]ll(?: be)?|['’]re| are| will(?: be)?)(?: (?:us(?:e|ing)|hav(?:e|ing)|do(?:ing)?|go(?:ing)? to)) (?!to )(.+)/i,
    (now) => [['new', A_COVER.test(now) ? 'Different teacher' : thing(now)]],
  ],
  [
    /^(?:we|school) (finish|start|leave|close)\w* at (\d[\d.:]*(?: ?[ap]m)?|noon)/i,
    (verb, time) => [['new', `${capitalise(verb)} at ${time}`]],
  ],
  [/\b(?:an?) ((?:half|short|minimum) day)$/i, (day) => [['new', capitalise(day)]]],
  [/^we(?:['’]re| are) (?:closed|shut)$/i, () => [['off', 'School']]],
  [A_COVER, () => [['new', 'Different teacher']]],
  [
    /(?:^|\b(?:an?|with|have|has|getting) )((?:different|new) (?!one\b|every|each|to\b).+)/i,
    (now) => [['new', thing(now)]],
  ],
];

function factsOf(clause: string): Fact[] {
  const undated = MOVES_DAY.test(clause)
    ? clause.slice(0, clause.search(MOVES_DAY)) + MOVES_DAY.exec(clause)![0].replace(' this week', '')
    : clause.replace(/ is now (?!in |at |with )/, ' is moved to ').replace(ANY_WHEN, '');
  const words = undated.replace(/ {2,}/g, ' ').trim().replace(A_REASON, '');
  for (const [pattern, read] of A_REACTION.test(words) && !/\b(?:when|if|instead)\b/.test(words) ? [] : RULES) {
    const groups = pattern.exec(words)?.slice(1);
    const facts = groups && read(...groups).flatMap(([role, text]) => (text ? { role, text } : []));
    if (facts?.length) return facts;
  }
  return [];
}

function factsInSentence(sentence: string): Fact[] {
  // "A new one, Aoife, is starting" is about Aoife.
  const words = withoutFullStop(sentence)
    .replace(/\ban? new \w+, ([^,]{2,20}), /, '$1 ')
    .replace(/,? which (?:is|was|s?he) [^,]*|,(?= from [^,]{1,30} to )/g, '');
  const facts: Fact[] = [];
  for (const clause of words.split(BETWEEN_CLAUSES, CLAUSES_READ).filter(({ length }) => length <= LONGEST_CLAUSE)) {
    // In "no swimming as the pool is closed", the pool is only the reason.
    const isAReason = facts.length > 0 && / (?:as|because) $/.test(words.slice(0, words.indexOf(clause)));
    const stated = isAReason ? [] : factsOf(clause);
    // In "no phonics, no PE, concert in the hall", a bare name is what happens in their place.
    const isInARun =
      facts.some(({ role }) => role === 'off') &&
      words.includes(`, ${clause}`) &&
      !hasFiniteVerb(clause) &&
      !WHEN.test(clause);
    const inItsPlace =
      facts.some(({ role }) => role === 'usual') &&
      / it(?:['’]s| is| will be) (?!too |an? \w+$|\w+$)(.+)/.exec(` ${clause}`)?.[1];
    const named = stated.length === 0 && nameLabel(isInARun ? clause : inItsPlace || '');
    facts.push(...(named ? [{ role: 'new' as const, text: named }] : stated));
  }
  return facts;
}

export function changesIn(text: string): Fact[] {
  const facts = sentencesOf(text).slice(0, SENTENCES_READ).flatMap(factsInSentence);
  const isNamed = facts.some(({ role, text: who }) => role === 'new' && /^M(?:rs?|s|iss)\b/.test(who));
  return facts.filter(
    (fact, at) =>
      facts.findIndex((other) => other.text === fact.text) === at && !(isNamed && fact.text === 'Different teacher'),
  );
}

/** When the change happens, unless the day is the very thing that changes. */
export function dayOfChange(text: string): string | undefined {
  const day = MOVES_DAY.test(text) ? undefined : WHEN.exec(text)?.[0];
  return day && capitalise(day);
}
