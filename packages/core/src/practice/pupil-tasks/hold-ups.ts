// What gets in the way of a task. Each line is true whatever the task is, so none has slots.
import { respellTask } from '.';
import type { Chunk } from './task';

export interface HoldUp {
  /** Tested on one respelt clause. */
  cue: RegExp;
  /** Something to do before the work can go on, small enough to come first. */
  step?: Chunk;
  /** School work can often go on without it, so there its step comes last. */
  mayWait?: boolean;
  /** Something to bear in mind, which takes no time of its own. */
  tip?: string;
}

export const HOLD_UPS: readonly HoldUp[] = [
  {
    cue: /\blost my (?:place|page)\b|\b(?:dont remember|forg[eo]t|forgotten) (?:who|what happen\w+|where i (?:was|got))\b/,
    step: {
      text: 'Flick back to the last part that you remember, and skim on from there.',
      picture: 'bookmark',
      minutes: 3,
    },
  },
  {
    cue: /\bnotes (?:are|is) (?:\w+ ){0,5}(?:mess|missing|lost|gone|rubbish|at school)\b|\b(?:no|lost my|dont have (?:any|my|the)|cant (?:read|find) my|where my) notes\b/,
    tip: 'Where you have no clear notes, use the class book or slides. You can ask your teacher for a copy.',
  },
  {
    cue: /\b(?:i was (?:absent|away|off)|(?:i )?missed (?:the|that) (?:lesson|class|day)|wasnt (?:there|in|here) (?:for|when))\b/,
    tip: 'You can ask your teacher to go over what you missed. Put a star by each part to ask about.',
  },
  { cue: /\bin there somewhere\b/, tip: 'When you come across it, put it in a safe place.' },
  {
    cue: /\b(?:cant find|lost|dont know where) (?:my|the)\b(?! (?:answers?|words|time|energy|quotes?|info\w*|facts|game|match|temper|voice|tooth))|^my (?:\w+ ){1,2}(?:is|are) (?:lost|missing)\b/,
    mayWait: true,
    step: {
      text: 'Look in the last place you remember, then in one more. After that, ask someone to help.',
      picture: 'magnifying-glass-tilted-left',
      minutes: 4,
    },
  },
  {
    cue: /\b(?:left|forgot) (?:my|the|it) (?:\w+ ){0,2}(?:(?:at|in) school|in class|in my locker)\b/,
    step: { text: 'Ask an adult how to get it back, or what to use for now.', picture: 'speech-balloon', minutes: 3 },
  },
  {
    cue: /\b(?:didnt (?:get|buy)|dont have|havent got|ran out of|run out of|have no|theres no) (?:the |any )?(?:stuff|things|supplies|materials|ingredients|glue|paint|card|cardboard|tape|ink|printer|box)\b/,
    step: { text: 'List the things that you still need, and show the list to an adult.', picture: 'memo', minutes: 3 },
  },
  {
    cue: /\b(?:stuff|kit|gear|clothes|uniform|togs|towel|jersey|jumper|boots|shoes|washing|laundry) (?:is|are) (?:\w+ ){0,2}(?:wet|damp|soaking|in the wash(?:er|ing machine)?)\b/,
    step: { text: 'Once any wash has ended, put the wet things where they can dry.', picture: 't-shirt', minutes: 4 },
  },
  {
    cue: /\bneeds? washing\b|\b(?:kit|uniform|jersey) is (?:\w+ )?dirty\b/,
    step: {
      text: 'Put it by the washing machine, and tell an adult when you need it.',
      picture: 't-shirt',
      minutes: 3,
    },
  },
  {
    cue: /\btabs\b/,
    step: {
      text: 'Pick the three most useful tabs. Bookmark the rest, and close them.',
      picture: 'laptop',
      minutes: 3,
    },
  },
  {
    cue: /\b(?:too many|loads of|so many) ideas\b/,
    step: {
      text: 'Jot down all your ideas, and circle one for today. Keep the list.',
      picture: 'light-bulb',
      minutes: 3,
    },
  },
  {
    cue: /\b(?:havent|cant) (?:pick|choose|chosen|decide)\w* between\b/,
    step: {
      text: 'Write one good thing about each choice. Circle the one you lean towards.',
      picture: 'balance-scale',
      minutes: 4,
    },
  },
  {
    cue: /\b(?:keep|always) (?:get\w* (?:\w+ ){1,5}wrong|(?:forget\w*|fail\w*|mess\w* up|mix\w* up) the (?:\w+ ){0,3}(?:bit|part|end|ending|middle|verse|line|words))\b/,
    tip: 'Start with that part, and give it most of your time.',
  },
  {
    cue: /\bkeep (?:deleting|rubbing|erasing|crossing|restarting|starting (?:again|over)|rewriting)\b/,
    tip: 'Leave each line as it is for now, even a rough one. You can change it at the end.',
  },
  {
    cue: /\b(?:ripped|tore|scrunched|binned) (?:it|up|the last|my)\b|\bhate how\b|\blooks (?:\w+ )?(?:bad|rubbish|wrong|awful)\b|\b(?:is|went) wonky\b/,
    tip: 'You can leave that part and come back to it. A first go does not have to look right.',
  },
  {
    cue: /\b(?:all|them|theyre) wrong\b/,
    tip: 'Check one that you have done against an example, or show it to an adult, before you do more.',
  },
  { cue: /\btimer\b|\btimed\b/, tip: 'You can cover the timer, or ask your teacher if it can be turned off.' },
  {
    cue: /\b(?:no one (?:else )?(?:is|has|will)|(?:group|partner|others) (?:isnt|arent|wont|hasnt|havent)) (?:do|done|doing|help\w*)\b/,
    tip: 'Do only your own part. You can tell your teacher that the jobs are not being shared.',
  },
  {
    cue: /\b(?:is|are|its|being) (?:\w+ ){0,2}(?:loud|noisy)\b/,
    tip: 'You can move to a quieter spot, or put on headphones, before you start.',
  },
  {
    cue: /\bsame (?:line|sentence|page|bit) (?:over|again)\b|\bwords (?:keep )?(?:mov|jump|swim|blur)\w*/,
    tip: 'Try a ruler under the line, or listen to it being read. Tell an adult if words blur or move.',
  },
  {
    cue: /\bcant (?:focus|concentrate)\b|\bdistracted\b/,
    tip: 'Keep just one step in view. You can move about or fidget as you work.',
  },
  {
    cue: /\bkeeps (?:falling|coming) (?:off|apart|down|over)\b/,
    tip: 'Try tape to hold that part while the glue dries.',
  },
  { cue: /\bcant (?:decide|choose|pick)\b/, tip: 'You can try one choice for today. It is fine to swap later.' },
  { cue: /\bdont want to go\b/, tip: 'You can tell an adult you trust which part you do not like.' },
  {
    cue: /\bdont know (?:which|what) (?:one )?to (?:start with|do first)\b/,
    tip: 'The steps below are in order, so you do not have to choose.',
  },
];

export function findHoldUp(clause: string): HoldUp | undefined {
  const plain = respellTask(clause);
  return HOLD_UPS.find(({ cue }) => cue.test(plain));
}
