// In a script "I" is the pupil, so a teacher's own "I" has to become "my teacher".
import { capitalise } from '../../text/words';

/** Stands for the writer while the notes are reworded, because the rules already leave a named adult alone. */
const WRITER = 'Mx Writer';
const SPEAKS_AS_STAFF =
  /\bI(?:['’]m| am| will be|['’]ll be) (?:\w+ )?(?:going on \w+ leave|not allowed to (?:help|explain|read)|having (?:a baby|an operation|surgery)|moving to (?:a new|another)|out|off|away|absent|leaving|retiring|pregnant|married|changing|on (?:a course|leave|maternity|jury))\b|\bmy (?:pupil|student)|\bone of my\b/i;
const NAMES_THE_PUPIL = /\b(?:s?he|him|his|her)\b/i;
const IN_THE_PUPILS_VOICE =
  /\b[Mm]y\b|\bI(?:['’](?:m|ll)| (?:am|can(?!['’])|will|might|may|feel|need|get|go|sit|have|stay|wear|walk|eat|do|don['’]t|like|bring|wait))\b/;
const MIXES_I_AND_THE_PUPIL =
  /\bI\b[^.A-Z]{0,60}\b(?:him|her|s?he)\b|\b(?:[Ss]he|[Hh]e) (?:can|will|is|sits)\b[^.]{0,60}\b(?:with|to|by|near|ask|tell) me\b/;
const STAFF_THINGS =
  /\b(?:on|by|near|to) my desk\b|\bnot me\b|\bI(?:['’]m|['’]ll be| am| will be) (?:back|away|off|out)\b(?! (?:at|by|for|in time|home))|(?:^|, )me(?:,| and)|\b(?:with|tell|show|ask) me\b(?<!\b(?:be|comes?|stays?|sits?) with me)/;
const DOES_NOT_KNOW = /\bI(?: \w+ly| just| still)?(?: (?:don['’]t|do not) know| have no idea|(?:['’]m| am) not sure)/g;
const NOT_YET_HIRED =
  /\bWe have(?:n['’]t| not) (?:hired|appointed|recruited) (?:any(?:one|body)|(?:an?|the|his|her) \w+)(?: yet)?(?=[.,]| and |$)/g;
const AN_ADULT = /\b(?:Mrs?|Ms|Miss|Dr|teacher|nurse|dentist|doctor|driver|m[uo]m|dad|sister|brother|friend)\b/i;
const AGREEING: Record<string, string> = {
  am: 'is',
  m: 'is',
  ll: 'will',
  ve: 'has',
  d: 'would',
  have: 'has',
  do: 'does',
  go: 'goes',
  teach: 'teaches',
  "don't": 'does not',
};
const UNCHANGED = /^(?:will|won't|can|can't|cannot|could|may|might|would|was|had|did|\w+[^e]ed)$/;

function asNamedAdult(text: string): string {
  const agreeing = (verb: string) =>
    Object.hasOwn(AGREEING, verb) ? AGREEING[verb] : UNCHANGED.test(verb) ? verb : `${verb}s`;
  return text
    .replace(/(?<=\bI\b[^.]{0,60})\bmy\b(?! (?:class|pupil|student))/g, 'their')
    .replace(/\b(?:like|as) I (?:normally|usually) (?:do|would)\b/g, 'in the usual way')
    .replace(
      /\bI((?: (?:\w+ly|also|always|still|often|sometimes|never|just))?)[ '’]([a-z'’]+)/gi,
      (_, adverb: string, verb: string) => `${WRITER}${adverb} ${agreeing(verb.replace('’', "'"))}`,
    )
    .replace(/\bme\b/g, WRITER)
    .replace(/\bmy\b(?! (?:class|pupil|student))/gi, `${WRITER}’s`);
}

/** A "he" or "she" with no adult named before it is the pupil, so "I" in the same notes is someone else. */
const tellsOfThePupil = (facts: string) => {
  const at = facts.search(NAMES_THE_PUPIL);
  return at >= 0 && !AN_ADULT.test(facts.slice(0, at));
};

/** Facts that are already in the pupil's voice stay as they are. */
export function withWriterNamed<T extends { situation: string; facts: string; helps: string }>(inputs: T): T {
  const { helps } = inputs;
  const asAdults = (text: string) =>
    tellsOfThePupil(inputs.situation)
      ? text
          .replace(DOES_NOT_KNOW, 'the adults do not know')
          .replace(NOT_YET_HIRED, 'Nobody knows yet who the new adult will be')
          .replace(/(?<=^|[.?!] )the adults/g, capitalise)
      : text;
  const [situation, facts] = [asAdults(inputs.situation), asAdults(inputs.facts)];
  const isStaff = SPEAKS_AS_STAFF.test(situation);
  const isOfAThirdPerson =
    NAMES_THE_PUPIL.test(situation) && (tellsOfThePupil(situation) || !IN_THE_PUPILS_VOICE.test(situation));
  const named = (text: string, isWriter: boolean) => (isWriter && !/["“]/.test(text) ? asNamedAdult(text) : text);
  return {
    ...inputs,
    situation: named(situation, isStaff || (isOfAThirdPerson && !/\b(?:I|my)\b/i.test(situation))),
    facts: named(
      facts,
      isStaff ||
        MIXES_I_AND_THE_PUPIL.test(facts) ||
        (!IN_THE_PUPILS_VOICE.test(situation) && (tellsOfThePupil(facts) || STAFF_THINGS.test(facts))) ||
        (isOfAThirdPerson && /\bI\b/.test(facts) && !/\bmy\b/i.test(facts)) ||
        (/\bI\b/.test(facts) && !IN_THE_PUPILS_VOICE.test(`${situation} ${facts}`)),
    ),
    helps: named(
      helps,
      isStaff ||
        NAMES_THE_PUPIL.test(`${situation} ${helps}`) ||
        !IN_THE_PUPILS_VOICE.test(`${situation} ${facts} ${helps}`),
    ),
  };
}

export const withMyTeacher = (line: string): string => line.replaceAll(WRITER, 'my teacher');

/** The "we" that does something for the pupil is the staff. */
const withStaffNamed = (line: string) =>
  /^We(?:['’]re|['’]ll| are| will| can) (?:\w+ ){1,2}me\b/.test(line)
    ? line
        .replace(/^We['’]re/, 'We are')
        .replace(/^We['’]ll/, 'We will')
        .replace(/^We/, 'Adults at school')
    : line.replace(/(?<=\b(?:home|in|live|stay) with )them\b/, 'us');

/** An instruction that has become "I press" cannot go on with "when you hear". */
const withOneVoice = (line: string) =>
  /^I [^"“']*$/.test(line)
    ? line.replace(/\b(when|if|until) you( are)?\b/, (_, joint, are) => `${joint} I${are ? ' am' : ''}`)
    : line;

export const asScriptLine = (line: string): string => capitalise(withMyTeacher(withStaffNamed(withOneVoice(line))));
