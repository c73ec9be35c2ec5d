import { anyOf, before, near, says } from '../triggers/cues';
import type { Assumption } from './assumption';
import { KIDS } from './words';

export const WORDING: readonly Assumption[] = [
  {
    id: 'withheld-break',
    focus: ['wording', 'body', 'sensory'],
    weight: 3,
    risk: 'hurts',
    cue: anyOf(
      says('(?:retest|re-?sit|catch[- ]up|redo) (?:at|during|in) (?:lunch|break|recess|play)\\w*'),
      says(
        '(?:stays? in|stay behind|kept in|(?:finish|complete|redo|do)\\w* (?:it |this |them |work )?) ?(?:at|during|over(?= lunch| recess)|for|through) (?:break|lunch|recess|play)\\w*|(?:miss|lose|loses|misses|losing|no|owes?) (?:\\w+ ){0,3}(?:break ?time|break(?!s)|playtime|recess|golden time)',
      ),
      says('stays? behind until'),
    ),
    assumes: 'pupils who fall short did not try, and can do without a break',
    leavesOut: 'pupils who find the lesson hardest, and who most need the break to recover',
    rewrite: 'Try: “Everyone gets their break. We will go over the tricky parts together in lesson time.”',
  },
  {
    id: 'penalty',
    focus: ['wording', 'communication', 'body'],
    weight: 3,
    risk: 'hurts',
    cue: anyOf(
      says('writes? lines|gets? an? (?:C[1-4]|consequence|negative)'),
      says(
        'detentions?|names? (?:go(?:es)? |will go |written )?on the board(?<!are on the board)|(?:move|moves|moved) (?:\\w+ ){0,2}(?:peg|clip|name)s? down|clips? down|(?:on|onto|under|to) the (?:sad|red) (?:face|cloud|side|zone)|behaviou?r (?:chart|points?)|(?:gets?|given|receives?) an? (?:zero|demerit|warning|sanction|strike)|(?:lose|loses) (?:a |\\d+ )?(?:house|dojo|team|table|behaviou?r) points?|sent out|stand (?:at the back|in the corner)',
      ),
      says('(?:down|up) the (?:\\w+ )?chart|(?:thinking|naughty) (?:chair|step|spot)'),
      says('only those (?:with good behaviou?r|who (?:behave|have been good))'),
      says(
        '(?:takes?|=|means|is) an? (?:automatic )?zero|(?:sits?|stands?|waits?|work) (?:out )?in the (?:hall(?:way)?(?= and| if)|corridor)|(?:sent|send them|go) to the (?:office|principal|head)|(?:phone|call|note|text) home if|on the rain ?cloud|take (?:your|their) \\w+ away|owes? me',
      ),
    ),
    unless: says('unsafe|danger\\w*|knife|knives|blades?|tools?|sticks?|gradient|digit|place value'),
    assumes: 'a pupil who does not manage this is choosing not to',
    leavesOut: 'pupils who are stuck, anxious or overloaded, and are then shamed for it',
    rewrite:
      'Drop the penalty, and say: “If this is hard today, give me a signal and we will find another way to do it.”',
  },
  {
    id: 'ability-label',
    focus: ['wording', 'communication', 'body'],
    weight: 3,
    risk: 'labels',
    cue: anyOf(
      says("(?:they['’]re|they are|class is|group is) (?:\\w+ )?(?:weak|low|slow|thick|hopeless)(?! on| at)"),
      says(
        `(?:slow(?:er|est)?|weak(?:er|est)?|low(?:er|est)?(?:[- ](?:ability|attaining|achieving|level))?|less[- ]able|bottom[- ]set|struggling|poor(?= readers|spellers)) (?:${KIDS}|readers?|writers?|spellers|groups?|table|ones)|low(?:er)?[- ](?:ability|attainers|achievers)|less[- ]able|bottom (?:group|table|set)|(?:the|my) (?:lows|strugglers)`,
      ),
      says("(?:weak|low) set|don['’]t expect much"),
      says('low(?:er)? prior attain\\w+'),
    ),
    unless: says('laps? (?:with|to)|la table'),
    assumes: 'what a pupil can do is fixed, and known before they start',
    leavesOut: 'pupils who hear the label as a verdict, and miss the lesson’s real thinking',
    rewrite:
      'Name the support and not the child: “Everyone works on the same idea. A worked start and adult help are there for anyone.”',
  },
  {
    id: 'set-apart',
    focus: ['wording', 'communication', 'body'],
    weight: 3,
    risk: 'labels',
    cue: anyOf(
      before(
        `(?:SEND?|EAL|ELL|ESL|IEP|sped|autistic|dyslexic|disabled|special[- ]needs) (?:${KIDS})|(?:${KIDS}) with (?:SEND?|IEPs?|disabilities|autism)|wheelchair(?: users?)?|non[- ]?swimmers|(?:who|that) (?:can['’]t|cannot)`,
        'colou?r(?:ing)?(?![- ]cod)(?: in)?|sits? (?:out|on the (?:side|bench))|can watch|(?:just|only) (?:watch|listen|copy|draw|need|do|have)|keeps? (?:the )?score|be (?:the )?(?:scorer|referee|timekeeper)|go(?:es)? (?:out|to the library)|at the back|skip this|(?:is|are) excused',
      ),
      says(
        `(?:EAL|ELL|SEND?|autistic|dyslexic) (?:${KIDS}|boy|girl) (?:can |will )?(?:copy the|do an? \\w+ instead)|can['’]t join in so`,
      ),
    ),
    assumes: 'some pupils cannot take part in the real task',
    leavesOut: 'the pupils it names, who are given something to fill the time',
    rewrite:
      'Adapt the task and keep them in it. Ask each privately: “What would help you to do this with everyone else?”',
  },
  {
    id: 'clever-label',
    focus: ['wording', 'communication'],
    weight: 2,
    risk: 'labels',
    cue: anyOf(
      says(
        `(?:bright(?:er|est)?|clever(?:er|est)?|smart(?:er|est)?|(?:more|most)[- ]able|high(?:er)?[- ]ability|gifted|(?<!(?:at|on) (?:the )?)top) (?:${KIDS}|ones|table|group)|high[- ]fl[iy]ers`,
      ),
      says('top set|my (?:brightest|cleverest|smartest)'),
    ),
    assumes: 'only some pupils, picked in advance, are ready for more',
    leavesOut: 'pupils who are ready but have not been picked out, often because writing or speed hides it',
    rewrite: 'Open it to everyone: “Try the challenge when you feel ready.”',
  },
  {
    id: 'normal',
    focus: ['wording', 'communication', 'body', 'culture'],
    weight: 3,
    risk: 'labels',
    inContent: true,
    cue: says(`(?:normal|regular) (?:${KIDS}|people)|special[- ]needs (?:${KIDS})|(?:high|low)[- ]functioning`),
    assumes: 'there are ordinary pupils, and then the others',
    leavesOut: 'disabled and neurodivergent pupils, who are placed outside the class by the wording',
    rewrite:
      'Call nobody normal or special. Name the difference or the support only where it matters, and otherwise say “everyone”.',
  },
  {
    id: 'pity',
    focus: ['wording', 'body'],
    weight: 3,
    risk: 'labels',
    inContent: true,
    cue: anyOf(
      near("(?:down['’]?s? syndrome|autism|disabilit\\w+)", 'tragic|tragedy|mistakes?|defects?|burden'),
      says(
        'suffer(?:s|ing|ed)? from (?:autism|ADHD|dyslexia|dyspraxia|deafness|blindness|a disability)|wheelchair[- ]bound|confined to a wheelchair|(?:the )?handicapped|deaf and dumb|crippled?|(?:despite|overcame) (?:his|her|their) disabilit\\w+',
      ),
      says(
        'victims? of (?:autism|dyslexia)|poor (?:blind|deaf|disabled)|(?:thankful|lucky|grateful) (?:\\w+ ){0,3}not (?:disabled|blind|deaf)',
      ),
      says('how (?:sad|awful|terrible|hard) it (?:would|must) be to (?:lose|be (?:blind|deaf))'),
    ),
    assumes: 'being disabled is a misfortune',
    leavesOut: 'disabled pupils and relatives, who hear their lives described with pity',
    rewrite:
      'Use plain description, such as “is autistic” or “uses a wheelchair”, and let disabled people tell their own story.',
  },
  {
    id: 'motive',
    focus: ['wording', 'communication'],
    weight: 3,
    risk: 'labels',
    cue: anyOf(
      says(
        `(?:lazy|naughty|disruptive|difficult|unmotivated|problem|silly|badly[- ]behaved) (?:${KIDS}|ones|boys|girls|table)|troublemakers?|attention[- ]seek\\w+|usual suspects|can['’]?t be bothered`,
      ),
      says('usual culprits|(?:does|do|doing) it for attention'),
    ),
    assumes: 'pupils who find the lesson hard are doing it on purpose',
    leavesOut: 'pupils whose difficulty with starting, noise or waiting is read as a choice',
    rewrite: 'Describe the need: “Check in early with pupils who find it hard to start or settle.”',
  },
  {
    id: 'prize',
    focus: ['wording', 'communication'],
    weight: 2,
    risk: 'labels',
    cue: anyOf(
      says('winners? (?:gets?|receives?|earns?|wins?) \\w+'),
      before(
        'best|top (?:\\d|three|five)|winn(?:ers?|ing \\w+)|quietest|most \\w+|full marks',
        '(?:wins?|gets?|earns?|receives?) (?:an? |some |extra )?(?:\\w+ )?(?:prize|candy|sweets?|chocolate|treat|stickers?|points|certificate|reward)|go(?:es)? on (?:the )?(?:display|wall)',
      ),
      says(
        '(?:sticker|reward|star) charts?|(?:early|fast) finishers (?:can |may )?(?:get|have|earn) (?:free|golden|choice) time',
      ),
      says(
        '(?:stickers?|treats?|sweets|candy|prizes?) for (?:those|the|whoever|perfect)|gets? extra (?:play|recess|break)',
      ),
      says('(?:display|show|put up|choose) (?:only )?the best|best (?:three|five|ones|work) (?:will )?(?:go|be)'),
      says('(?:who|that) (?:\\w+ ){1,4}gets? an? (?:sticker|sweet|prize|treat|point)'),
      says('top (?:\\d|three|five) gets?|wins an? (?:\\w+ )?(?:card|voucher|prize|lolly|treat)|stickers? = \\w+'),
    ),
    assumes: 'every pupil has a fair chance at the reward',
    leavesOut: 'pupils who work hard and never come out on top',
    rewrite: 'Drop the reward, and tell each pupil one thing that worked: “Here is what I noticed in yours.”',
  },
  {
    id: 'left-out-of-treat',
    focus: ['wording', 'family', 'money', 'communication'],
    weight: 3,
    risk: 'exposes',
    isNarrow: true,
    cue: before(
      'party|treat|film|movie|disco|ice cream|reward\\w*|celebration',
      '(?:the (?:rest|others)|everyone else) (?:\\w+ )?(?:do|stay|sit|work|go|have|catch)\\w*',
    ),
    assumes: 'every pupil has the same chance to earn the treat',
    leavesOut: 'pupils who have less help or find the work harder, and who are then seen to miss out',
    rewrite:
      'Make it a celebration for the whole class, with nothing to earn: “We have all worked at this, so we are all going.”',
  },
  {
    id: 'left-over',
    focus: ['body', 'communication', 'culture'],
    weight: 3,
    risk: 'exposes',
    isNarrow: true,
    cue: before(
      `(?:left[- ]?over|spare|extra|remaining) (?:${KIDS}|boys|girls|players)|without a partner|not (?:picked|chosen)`,
      'sits?|watch(?:es)?|waits?|stands?',
    ),
    assumes: 'it does no harm to be the one left over',
    leavesOut: 'pupils who are not chosen, often the same ones each time and in front of everyone',
    rewrite:
      'Plan the numbers beforehand, with a three or a quick rotation, and say: “Everyone has a place, and everyone gets a turn.”',
  },
  {
    id: 'easy',
    focus: ['wording', 'communication'],
    weight: 2,
    risk: 'labels',
    cue: anyOf(
      says(
        "(?:this|it|that|these)(?: one)?(?: is| are|['’]s| should be| will be) (?:really |very |so |super )?(?:easy|obvious|simple)(?! to| machine| past| present)|(?:everyone|you all|they all|we all|you should(?: all)?) (?:should )?(?:already )?knows? (?:this|that|how|these|by now|what)|by now (?:you|everyone)|even a (?:baby|child|\\w+[- ]year[- ]old)|easy[- ]peasy",
      ),
      says('baby (?:stuff|work)|should have learn\\w+|anyone can do this|(?:just|only) common sense'),
    ),
    unless: says('even though|although'),
    assumes: 'everyone already knows this, or will find it easy',
    leavesOut: 'pupils who missed it or find it hard, and will now not ask',
    rewrite: 'Try: “This may be new or tricky. Here is a reminder for all of us.”',
  },
  {
    id: 'fixed-groups',
    focus: ['wording', 'communication'],
    weight: 1,
    risk: 'labels',
    cue: says('LAP?s?(?= ?(?::|-|w/|with|chn|group|to ))'),
    unless: says('laps? (?:with|to)'),
    assumes: 'who needs this help is known before the lesson starts',
    leavesOut: 'pupils who are always put in that group, and others who would use the same help',
    rewrite:
      'Keep the help and open it to all: “This is here for anyone who wants it. Start wherever suits you today.”',
  },
  {
    id: 'marked-out',
    focus: ['wording', 'communication', 'body'],
    weight: 2,
    risk: 'exposes',
    cue: before(
      `(?:IEP|504|SEND?|EAL|ELLs?|ESOL|dyslexic|PP)(?: (?:${KIDS}|table))?`,
      '(?:short|shorter|easy|easier|modified|simple) (?:version|sheet|one)|(?:blue|yellow|pink|green) (?:paper|sheets?)|in the (?:corridor|hall(?:way)?)',
    ),
    assumes: 'pupils do not mind classmates seeing who gets different work',
    leavesOut: 'the pupils it names, and others who would use the same help',
    rewrite:
      'Keep the support, and put it where anyone can choose it: “There are a few versions here. Take the one that helps you most.”',
  },
];
