import type { ToldStall } from './demand';
import { PLAIN_SIGNS } from './plain-signs';

const WORDS = String.raw`[\w'-]+(?: (?!(?:and|but|so|then|instead|because)\b)[\w'-]+)`;
const told = (pattern: string) => new RegExp(pattern, 'i');
const ENDS = String.raw`(?=$|[.,;]| (?:and|but|so|then|instead|because)\b)`;

/** The first that fits is used, so the broadest come last. */
export const TOLD_STALLS: readonly ToldStall[] = [
  {
    cue: told(
      String.raw`\b(?:sees|looks at|opens) (?:any )?(${WORDS}{1,5}) and (?:just )?(?:shuts|closes|cries|panics|gives up|freezes|stops|refuses|puts|walks)\b`,
    ),
    isAtTheStart: true,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'The sight of “{it}” may feel like too much, before any work has begun.',
    support:
      'Look at “{it}” first yourself, and pass on just one small part that can be done today. Bring the next when that is done.',
  },
  {
    cue: told(
      String.raw`\bspends (?:all )?(?:the |his |her |their )?(?:whole |entire )?(?:ages|forever|hour|lesson|time|period|session|\d+ min\w*) (?:on |at )?(${WORDS}{0,5})${ENDS}`,
    ),
    demand: 'switching',
    udl: '6.4',
    hidden: 'Nothing shows when enough time has gone on “{it}”, or prompts the move to the next part.',
    support:
      'Agree a limit for “{it}” that can be seen, such as three tries or five minutes on a timer. Start the next part together, and keep time to go back at the end.',
  },
  {
    cue: told(
      String.raw`\b(?:(?:go(?:es)?|skips?|jumps?) straight to|does(?= (?:\S+ ){1,3}first and)) (${WORDS}{0,3}?)(?: first)?${ENDS}`,
    ),
    demand: 'holding back a response',
    udl: '6.4',
    hidden: 'Every part is on offer at once, and “{it}” may be the clearest or most inviting.',
    support: 'Give out one step at a time, start the first together, and show on a card when “{it}” is coming.',
  },
  {
    cue: told(String.raw`\b((?:puts|does|adds) ${WORDS}{0,2} before (?:the|his|her|their) ${WORDS}{0,1})${ENDS}`),
    demand: 'planning',
    udl: '6.3',
    hidden: 'The order matters, but nothing shows it until it has gone wrong.',
    support: 'For “{it}”, lay the things out in the order they are used, under a photo strip of that order.',
  },
  {
    cue: told(
      String.raw`^(?:straight |right |just )?after ((?:the |my |I )?(?:demo\w*|input|instructions|model\w*|carpet|explanation))`,
    ),
    demand: 'working memory',
    udl: '6.3',
    hidden: 'Everything is shown or said once, then has to be carried away in mind and turned into a first move.',
    support: 'Leave a numbered picture or example of each stage where pupils work, and do the first move together.',
  },
  {
    cue: told(String.raw`\b(?:as far as|stuck at) (${WORDS}{1,3}) and (?:just )?(?:stays|stops)\b`),
    demand: 'switching',
    udl: '6.3',
    hidden: 'Nothing at “{it}” shows that this step is over, or what comes next.',
    support: 'Put a picture of the next step at “{it}”, or move this step to the end where the order allows.',
  },
  {
    cue: told(
      String.raw`\b((?:forgets (?:to|the|his|her|their) (?!next|steps?|order|instructions?|rest|method|sequence)|(?:never|doesn't) (?=(?:save|wash|clean|put|close|lock|shut|turn|log|sign|tick|label|return|bring|pack))|leaves the (?=\w+ (?:off|on|open|running|unlocked)${ENDS}))${WORDS}{0,4})${ENDS}`,
    ),
    demand: 'working memory',
    udl: '6.3',
    hidden: 'Attention has moved on by then, and nothing on the spot prompts that part.',
    support:
      'For “{it}”, put a bright reminder where the pupil is looking at that moment, and give that part its own tick box.',
  },
  {
    cue: told(
      String.raw`\b(?:terrified|scared|afraid|frightened|petrified|nervous|anxious|worried) (?:of|about|by|that) (${WORDS}{0,4})`,
    ),
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'Watching out for “{it}” may take the attention that the step needs.',
    support:
      'Ask in private about “{it}”, and say what will happen and who will help. Where it is safe, let the pupil watch first and choose when to join in.',
  },
  {
    cue: told(
      String.raw`\b(?:doesn't know|no idea|can't (?:tell|work out|decide)|not sure|never knows) (which ${WORDS}{0,4})`,
    ),
    demand: 'planning',
    udl: '6.2',
    hidden: 'There is a decision to make about “{it}”, and the task gives no rule for making it.',
    support: 'Think that decision aloud on two examples, and write the question that settles it on a card.',
  },
  {
    cue: told(
      String.raw`\b(?:won't|refuses to|hates|can't bear|will not) (?:to )?(?:wear|wearing|put on) (${WORDS}{0,2})`,
    ),
    at: ['gear', 'dress'],
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'The feel or smell of “{it}” may be too uncomfortable to work through.',
    support:
      'Ask what is wrong with “{it}”, and let the pupil try others and keep one as their own. If it is for safety, offer another job until one suits.',
  },
  ...PLAIN_SIGNS,
  {
    cue: told(
      String.raw`\b(?:(?<!(?:even|asks?|asking|know|checks?|sure|only|as) )if|when(?= there | someone )|when(?= (?:\S+ ){1,3}(?:jams|breaks|crashes|freezes|spills|runs out|goes wrong|doesn't work|won't))|(?:fine|ok|okay) (?:until|till|unless)) (?!(?:he|she|they|I|we|you|it comes)\b)(?=(?:\S+ ){1,6}(?:is|are|isn't|aren't|has|doesn't|won't|asks?|goes|gets|changes|runs|takes|breaks|moves|jams|crashes|freezes|spills)\b)(${WORDS}{1,9}?)(?:${ENDS}|(?<!what|that|where)(?= (?:he|she|they) ))`,
    ),
    isAnEvent: true,
    demand: 'switching',
    udl: '6.2',
    hidden: 'The steps do not say what to do if “{it}”, so a new plan has to be made on the spot.',
    support:
      'At a calm time, agree one thing to do if “{it}”. Put it on a card to carry or show, name who can help, and rehearse it once.',
  },
  {
    cue: told(
      String.raw`\b((?:skips?|misses(?: out)?|leaves out|omits|ignores|(?:doesn't|never) (?=(?:write|use|check|read|fill|show|record|add|label|do the))\w+) ${WORDS}{0,3})|^(${WORDS}{0,2} (?:is |are |gets? )?(?:not|never) (?:gets )?(?:done|filled in|finished|happens))`,
    ),
    isLoose: true,
    demand: 'working memory',
    udl: '6.3',
    hidden: 'Nothing prompts this part at the moment it is needed, or shows that it has been missed.',
    support: 'Give this part its own tick box, start it together, and look at it before the pupil goes on.',
  },
  {
    cue: told(String.raw`\b(wrong ${WORDS}{0,1})`),
    isLoose: true,
    demand: 'self-checking',
    udl: '6.4',
    hidden: 'There is a choice inside this step, and nothing shows at the time when it has gone wrong.',
    support:
      'For “{it}”, mark the right one with a colour or a picture, and have the pupil point to it before going on.',
  },
  {
    cue: told(String.raw`\b((?:hates?|refuses? to|won't|will not|avoids|can't stand) ${WORDS}{0,4})`),
    isLoose: true,
    demand: 'managing emotion',
    udl: '7.4',
    hidden: 'This part may cost the pupil far more than it seems to, with no easy way to say why.',
    support:
      'Ask in private about “{it}”, with choices to point to: too hard, too uncomfortable or too public. Offer another way to do that part.',
  },
];
