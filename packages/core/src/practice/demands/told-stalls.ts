import type { Load } from './demand';

/** A stall known by how it is told, whatever it is about. The cue's first group is the `{it}` of its wording. */
export interface ToldStall extends Load {
  cue: RegExp;
  /** It is set off by something outside the steps, so it need not belong to one. */
  isAnEvent?: boolean;
  /** It comes at the first step, unless its words name another. */
  isAtTheStart?: boolean;
}

const WORDS = String.raw`[\w'-]+(?: (?!(?:and|but|so|then|instead|because)\b)[\w'-]+)`;
const told = (pattern: string) => new RegExp(pattern, 'i');
const ENDS = String.raw`(?=$|[.,;]| (?:and|but|so|then|instead|because)\b)`;

export const TOLD_STALLS: readonly ToldStall[] = [
  {
    cue: told(
      String.raw`\b(?:(?<!(?:even|asks?|asking|know|checks?|sure|only|as) )if|when(?= (?:\S+ ){1,3}(?:jams|breaks|crashes|freezes|spills|runs out|goes wrong|doesn't work|won't))|(?:fine|ok|okay) (?:until|till|unless)) (?!(?:he|she|they|I|we|you|it comes)\b)(?=(?:\S+ ){1,6}(?:is|are|isn't|aren't|has|doesn't|won't|asks?|goes|gets|changes|runs|takes|breaks|moves|jams|crashes|freezes|spills)\b)(${WORDS}{1,9}?)(?:${ENDS}|(?<!what|that|where)(?= (?:he|she|they) ))`,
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
      String.raw`\bspends (?:the |all )?(?:whole |entire )?(?:ages|forever|hour|lesson|time|period|session|\d+ min\w*) (?:on |at )?(${WORDS}{0,5})${ENDS}`,
    ),
    demand: 'switching',
    udl: '6.4',
    hidden: 'Nothing shows when enough time has gone on “{it}”, or prompts the move to the next part.',
    support:
      'Agree a limit for “{it}” that can be seen, such as three tries or five minutes on a timer. Start the next part together, and keep time to go back at the end.',
  },
  {
    cue: told(
      String.raw`\b(?:(?:goes|skips|jumps) straight to|does(?= (?:\S+ ){1,3}first and)) (${WORDS}{0,3}?)(?: first)?${ENDS}`,
    ),
    demand: 'holding back a response',
    udl: '6.4',
    hidden: 'Every part is on offer at once, and “{it}” may be the clearest or most inviting.',
    support: 'Hand out one part at a time, start the harder part together, and show on a card when “{it}” is coming.',
  },
  {
    cue: told(String.raw`\b((?:puts|does|adds) ${WORDS}{0,2} before (?:the|his|her|their) ${WORDS}{0,1})${ENDS}`),
    demand: 'planning',
    udl: '6.3',
    hidden: 'The order matters, but nothing shows it until it has gone wrong.',
    support: 'For “{it}”, lay the things out in the order they are used, under a photo strip of that order.',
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
      'For “{it}”, fix a picture reminder at the very spot, and practise that part as the thing that comes just before moving on.',
  },
];
