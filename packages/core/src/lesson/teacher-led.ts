// What pupils do while the teacher leads. These are true steps, but they matter less than the pupils' own work.
import type { Directive } from './directive';

const AUDIENCE =
  / (?<!of )(?:(?:to|with|for|a?round) )?(?:the |your )?(?:whole )?(?:students|pupils|learners|participants|children|class)\b| as a (?:whole )?(?:class|group)| (?:aloud|out loud|together|yourself)\b/gi;

const PUPILS_PART: readonly [RegExp, string, number][] = [
  [/^(?:show|play|watch) (.*\b(?:video|clip|film|animation)\b.*)/i, 'watch $1', 0.7],
  [/^play (?!along)(.*\b(?:song|music|recording|audio|track)\b.*)/i, 'listen to $1', 0.6],
  [
    /^(?:discuss|(?:lead|have|hold|facilitate) an? (?:\w+ ){0,2}discussion (?:about|on|of)) (.+)/i,
    'talk about $1',
    0.55,
  ],
  [/^(?:tell|retell) (?:the )?(story .+)/i, 'listen to the $1', 0.49],
  [/^shared (write|read)(?:ing)? (?:of )?(.+)/i, 'help the class $1 $2', 0.55],
  [
    /^read (?!.* (?:a?round|in turns?|silently|in pairs)\b)(?!through|over|the following|(?:to|it|them|with|your|their|back|and|own|best)\b)(.+)/i,
    'listen to the teacher read $1',
    0.49,
  ],
  [/^(?:model|demo|demonstrate|show) (?:\w+ly )?(how to .+)/i, 'watch $1', 0.45],
  [/^(?:model|demo|demonstrate) (?!first|again|with|on|\d+\W*$)(.+)/i, 'watch the teacher model $1', 0.45],
  [/^(?:show|display|project) (?!(?:all )?work|that|how|them|me\b|us\b|it\b)(.+)/i, 'look at $1', 0.42],
  [/^(?:hand out|give out|pass out|distribute) (.+?)(?: to (?:each|every|all) .*)?$/i, 'get $1', 0.42],
  [/^give (?:each|every) \w+ ((?:an?|one|two|three|some|\d+) (?!chance|turn|minute).+)/i, 'get $1', 0.45],
  [/^(explain|introduce) (?!that|\w+ partner)(.+)/i, 'listen to the teacher $1 $2', 0.35],
];

export function whileTeacherLeads(sentence: string): Directive | undefined {
  const text = sentence
    .replace(/^(?:(?:the )?teacher|I) (?:will |then |to )?(\w+?)s?\b/i, '$1')
    .replace(/^(show|play) them\b/i, '$1')
    .replace(/^live (?=model)/i, '')
    .replace(/^(introduce) (?:the )?(?:students|pupils|learners|children|class) to\b/i, '$1')
    .replace(AUDIENCE, '')
    .split(
      /,? (?:and|then) (?=(?:ask|tell|explain|give|show|have|hand|model|point|remind|discuss|distribute)s?\b)/,
    )[0]!;
  const [pattern, order = '', certainty = 0] = PUPILS_PART.find(([each]) => each.test(text)) ?? [];
  if (!pattern || /\byou\b/.test(text)) return undefined;
  const words = text.replace(/^\w/, (letter) => letter.toLowerCase()).replace(pattern, order);
  return { form: 'order', words, certainty, reported: true };
}
