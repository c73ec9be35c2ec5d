import { anyOf, does, says } from '../triggers/cues';
import { anxiety, communication, executive, literacy, social, type Kind } from './kind';

/** Thinking that may or may not be written down. */
export const THINKING: readonly Kind[] = [
  {
    id: 'predicting',
    names: anyOf(does('predict'), says('(?:make|write|record)s? (?:\\w+ )?(?:predictions?|hypothesis)')),
    hints: says('predict\\w*|hypothes\\w+|guess|estimate|will happen'),
    size: 1,
    inQuestions: true,
    moves: [
      anxiety(
        2,
        'Say that a prediction is not marked right or wrong, and share one of yours that missed. Some pupils will not guess while a guess can count against them.',
      ),
      communication(
        2,
        'Offer two or three possible outcomes to point to, and the frame “I think… because…”. Pupils can then commit to a prediction before they have the words for it.',
      ),
      executive(
        1,
        'Have pupils jot the prediction where they will see it when the answer comes. Otherwise it is forgotten before it can be checked.',
      ),
      social(
        1,
        'Have everyone note a prediction privately before any are shared. Pupils then give their own, and not that of the most confident person near them.',
      ),
    ],
  },
  {
    id: 'comparing',
    names: anyOf(
      does('compare', 'and|with(?! (?:a|your|their) (?:partner|friend|neighbo))|two'),
      says('venn|similarities|differs? from'),
    ),
    hints: says('compar\\w+|contrast|differen\\w+|alike|same'),
    unless: says(
      'compare (?:\\w+ ){0,2}with (?:the |an? |your |their )?(?:exemplar|model|mark scheme|partner|friend|neighbou?r)',
    ),
    size: 1,
    inQuestions: true,
    moves: [
      executive(
        2,
        'Put the things being compared side by side, and name one feature to look at each time. Pupils then need not hold one in mind while they study another.',
      ),
      communication(
        2,
        'Let pupils point out a likeness or a difference first, then offer “They both…” and “This one… but that one…”. Comparing takes more complex sentences than noticing does.',
      ),
      literacy(
        1,
        'Let pupils set out the comparison as key words under “Same” and “Different”. It shows their thinking without long sentences.',
        { unless: says('venn|table|chart|paragraph|essay') },
      ),
    ],
  },
  {
    id: 'self-assessing',
    names: says(
      'self[- ]?(?:assess|evaluat|reflect)\\w*|RAG|red\\W+amber\\W+green|(?:written|write a) reflection|reflect on (?:how|what|their|your)',
    ),
    hints: says('reflect\\w*|rate|evaluate|assess|confiden\\w+|traffic light|thumbs|themselves'),
    size: 0,
    overrules: ['short-writing', 'table', 'worksheet'],
    moves: [
      anxiety(
        2,
        'Keep this self-review between each pupil and you, and have them start with one thing that went well. Some judge themselves harshly, or hide doubt when others can see.',
      ),
      executive(
        2,
        'Have pupils look back at one particular part of their work for this self-review, and choose one next step. “How did it go?” is too broad to answer from memory.',
      ),
      communication(
        2,
        'Offer a few statements to tick or finish for this self-review, including “I’m not sure yet”. Putting your own learning into words is hard to do on demand.',
      ),
      literacy(
        1,
        'Read out the prompts for this self-review, and accept ticks, a few words or a quick chat. It then reflects the learning, and not the writing.',
      ),
    ],
  },
  {
    id: 'choosing-a-topic',
    names: says('choice board|(?:choose|pick|select) (?:an?|one|\\d) (?:\\S+ ){0,3}topics?'),
    hints: says('^(?:\\w+ ){0,3}(?:choose|pick|select|decide)'),
    size: 0,
    strength: 'Pupils have a real choice here, so they can start from what suits them.',
    moves: [
      executive(
        2,
        'Narrow this choice to two for anyone who stalls, and say when it needs to be made. Deciding can otherwise use up the time meant for the work.',
      ),
      anxiety(
        1,
        'Say that no option here is the wrong one, and that pupils may switch early on. Fear of choosing badly keeps some from choosing at all.',
      ),
    ],
  },
];
