// Short tasks with pen and paper, which turn up in every subject.
import { does, opens, says } from '../triggers/cues';
import type { Family } from './family';

export const PAGE_FAMILIES: readonly Family[] = [
  {
    id: 'ruling',
    minor: ['social', 'attention and movement'],
    situations: ['graph'],
    instruction: opens(
      'rule|plot|(?:draw|construct|sketch|create|make|set up)(?: [^\\s,]+){0,3} (?:number lines?|tables?|graphs?|charts?|plots?|axes|grids?|triangles?|rectangles?|angles?|arrays?|bar models?|timelines?|points|nets?)',
    ),
    unless: says(
      'on the board|anchor|wall chart|maps?|counters|tiles|human|rule out|routes?|make sure|lead line|pre-drawn',
    ),
    cue: does('draw|construct|rule', 'number lines?|box plots?|axes|bar models?|timelines?|T[- ]charts?'),
    phrases: ['Draw a number line', 'Rule up a T chart', 'Construct the axes'],
    moves: {
      sensory:
        'Offer a ruler with a grip and a large sheet with pale lines for this drawing. Holding a ruler steady on a small, crowded page is tiring for some hands and eyes.',
      'executive function':
        'Draw one of these yourself, numbering each stage, and leave it up. Offer a ready-started version, as setting out the page is a separate job from the thinking.',
      communication:
        'Draw one slowly where everyone can see it, naming each part as you add it. When you come round, let pupils point to theirs instead of explaining it.',
      social:
        'Have pupils check the start of this drawing with one named neighbour. Give the words: “Mine looks different. Shall we look again?”',
      'attention and movement':
        'Stop once the first part is drawn, for everyone to stand and hold theirs up. It is a stretch and a check in one, before a slip runs through the rest.',
      literacy:
        'Put a labelled example beside pupils that shows what each part of this drawing is called. Read its labels and any symbols aloud before they start.',
      anxiety:
        'Have pupils draw this lightly in pencil, and check the start quietly with you. Say how exact it has to be, and keep spare paper in reach.',
    },
  },
  {
    id: 'marking',
    minor: ['social'],
    situations: ['annotate'],
    instruction: opens('underline|highlight|circle|annotate|tick|cross out|put a (?:star|tick|ring|cross)'),
    unless: says(
      'on the board|together|date|title|circle (?:time|a?round)|arms|hips|shoulders|highlight (?:that|the (?:fact|importance))|circle Q|photo,|smiley|faces?|^annotate w|be ready',
    ),
    cue: says('(?:underline|highlight|circle)s? (?:\\S+ ){1,6}in (?:red|green|blue|yellow|pink|pencil|\\w+ colou?rs)'),
    phrases: [
      'Explode the quotation',
      'Underline it in green',
      'Highlight the reasons in yellow',
      'Circle them in pencil',
    ],
    moves: {
      sensory:
        'Offer a larger, well-spaced copy to mark, and a plain card to cover the parts not in use. Hunting across a busy page is tiring for some eyes.',
      'executive function':
        'Mark the first one together on a large copy that stays up, and write beside it what to look for. Pupils can then search without holding the target in mind.',
      communication:
        'Show on your own copy what to mark, as you say it. When you come round, let pupils point to what they chose instead of explaining it.',
      social:
        'Say whether pupils may compare what they have marked, and name who with. Offer the words: “I marked this one. Which did you pick?”',
      'attention and movement':
        'Have pupils stand and hold up their page once they have marked the first one, then carry on. An early finish line and a stretch make a search easier to stay with.',
      literacy:
        'Read the words aloud once before any marking starts, and give a copy with wide line spacing. Pupils can then hunt for meaning rather than decode and judge at once.',
      anxiety:
        'Let pupils mark lightly in pencil first, and check one choice quietly with you. Say: “Changing your mind is part of this.”',
    },
  },
  {
    id: 'jotting',
    minor: ['sensory', 'social', 'communication'],
    situations: ['short-writing'],
    instruction: opens('write|list|jot|note (?:down|what|how|\\d)|make a list'),
    unless: says(
      'on the (?:\\w*board|screen)|chart paper|flip ?chart|title|date|names?|scores?|totals?|numbers?|equations?|formula|function|notation|slope|symbols?|programs?|code|sums?|(?:it|this) down|shared writ\\w+|spell\\w*|neat\\w*|handwriting|from memory|anchor chart|final copy|what you get|we list|those without|write \\d \\d',
    ),
    cue: says('quick[- ]?write|stop and jot|brain dump'),
    phrases: ['Quickwrite', 'Stop and jot', 'A brain dump'],
    moves: {
      sensory:
        'Keep the room quiet while pupils write this, and hold back your own talk until they have finished. Offer a choice of pen, pencil or grip.',
      'executive function':
        'Show a started example of what to write here, and say how much is enough. Go first to anyone whose page is still blank after a minute.',
      communication:
        'Put the prompt for this writing on show in a few plain words, with one example. Let a pupil who is unsure say it or point to it first, and note a key word for them.',
      social:
        'Say whether pupils write this alone or may compare, and name who with. Offer the words “Can I see how you started?” and make “Not yet” a fine reply.',
      'attention and movement':
        'Offer a clipboard or a standing place for writing this, and have pupils signal when it is down. A near finish line and room to shift both help attention.',
      literacy:
        'Put the words pupils are likely to need for this where they can see them, and let anyone type or dictate it. Say that spelling does not count here.',
      anxiety:
        'Say who will see what pupils write here, and that crossing out is fine. Offer scrap paper to test it on, for those who dread a mistake in ink.',
    },
  },
];
