import { isAboutWriter } from '../../account/actors';
import { quotedAtLength } from '../../account/clauses';
import { bothEnds, likeliest, sortCircumstance } from '../../account/sorters';
import type { Kit } from '../../compose/kit';
import type { Slot } from '../../compose/plan';
import { CIRCUMSTANCES } from '../../practice/patterns/circumstances';
import { FEELINGS } from '../../practice/reflection/feelings';
import { sentencesOf } from '../../text/sentences';
import type { Moment } from './moment';

const SETTING = 'The setting';
const MOST_READ = 6;
const MOST_LEAD_UPS = 2;
const CHANCE = { sure: 0.4, unrivalled: 0.25, rival: 0.08 };
const ANY_LEAD_UP = 'How might that have shaped the moment, for the student and for you?';
const ANY_SETTING = 'What about the place, the timing or who was watching might have made this harder?';
const ANY_PUPIL = 'What might they have needed just then, and how would they tell it?';
const NOTHING = /^\W*(?:nothing|none|no idea|not sure|n\/a)\b(?: \w+){0,4}\W*$/i;

/** A question about the teacher's own words, or the bare question if there are none or they fail a check. */
const about = (label: string, words: string | undefined, question: string): Slot => [
  ...(words ? [{ label, text: `You wrote ${quotedAtLength(words)}. ${question}` }] : []),
  { label, text: question },
];

/** Each question quotes only the sentence that it is about, and whatever is left gets an open one. */
async function aboutTheSetting(kit: Kit, before: string): Promise<Slot[]> {
  if (!before || NOTHING.test(before)) return [about(SETTING, undefined, ANY_SETTING)];
  const asked = new Map<string, string>();
  const rest: string[] = [];
  for (const words of bothEnds(sentencesOf(before), MOST_READ)) {
    const sorted = await sortCircumstance(kit, words);
    const least = sorted[1]!.chance < CHANCE.rival ? CHANCE.unrivalled : CHANCE.sure;
    const { question, strain } = likeliest(sorted, CIRCUMSTANCES, least) ?? {};
    if (question && (!strain || strain.needs.test(words))) asked.set(question, asked.get(question) ?? words);
    else rest.push(words);
  }
  if (rest[0]) asked.set(ANY_LEAD_UP, asked.size > 0 ? rest[0] : before);
  return [...asked].slice(0, MOST_LEAD_UPS).map(([question, words]) => about(SETTING, words, question));
}

function aboutThePupil({ concern, cause, responses: [response], isClass, theirs }: Moment): Slot {
  const question = concern?.question ?? (response?.decisive ? undefined : cause?.question) ?? response?.theirSide;
  return about(isClass ? 'The class' : 'The student', concern || isClass ? undefined : theirs, question ?? ANY_PUPIL);
}

export async function questions(kit: Kit, moment: Moment, felt: string, before: string): Promise<Slot[]> {
  const {
    other,
    responses: [response],
    account,
  } = moment;
  const own = account.seen.filter(isAboutWriter).pop();
  const feeling = felt || account.felt[0];
  const last = feeling
    ? about(
        'Your feelings',
        feeling,
        FEELINGS.find(({ cue }) => cue.test(feeling))?.question ??
          'What does that tell you about what mattered to you?',
      )
    : about('Another day', undefined, 'When has a moment like this gone differently, and why?');
  if (other)
    return [
      about(
        other.who,
        account.seen.find((words) => words !== own),
        other.question,
      ),
      about(SETTING, before, other.setting),
      about('You', own, other.own),
      last,
    ];
  return [
    aboutThePupil(moment),
    ...(await aboutTheSetting(kit, before)),
    about(
      'You',
      // What came before has been quoted already.
      response && !before.includes(response.words) ? response.words : own,
      response?.question ?? 'What were you hoping for at that point, and how might it have seemed to the student?',
    ),
    last,
  ];
}
