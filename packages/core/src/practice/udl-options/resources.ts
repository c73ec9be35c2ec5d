import type { ResourceUse } from './strand';

/** `{resource}` is the teacher's own word for it. */
export const RESOURCE_USES: readonly ResourceUse[] = [
  {
    cue: /\b(?:mini[- ]?)?whiteboards\b|\bmini[- ]?whiteboard\b/i,
    option: { udl: '4.1', text: 'Use the {resource} for first tries, shown only to you and then wiped.' },
  },
  {
    cue: /\b(?:tablets?|ipads?|laptops?|chromebooks?|computers?)\b/i,
    option: {
      udl: '5.2',
      text: 'Put the {resource} where anyone can use them to hear text read out, dictate or photograph their work.',
    },
  },
  {
    cue: /\b(?:interactive whiteboard|IWB|smart ?board|projector|visuali[sz]er|document camera)\b/i,
    option: {
      udl: '1.1',
      text: 'Use the {resource} to enlarge one example at a time, and leave the finished one on show.',
    },
  },
  {
    cue: /\b(?:videos?|clips?|films?|animations?)\b/i,
    option: {
      udl: '1.2',
      text: 'Play the {resource} with captions, in short parts, giving one thing to look for in each.',
    },
  },
  {
    cue: /\b(?:fraction (?:walls?|strips|tiles|circles)|cubes|counters|base[- ](?:ten|10)(?: blocks)?|dienes|numicon|cuisenaire(?: rods)?|ten frames|number lines|algebra tiles|lego|coins|clocks|dice)\b/i,
    option: {
      udl: '3.3',
      text: 'Keep the {resource} on every table all lesson, and use the same equipment yourself so that it is seen as a thinking tool.',
    },
  },
  {
    cue: /\b(?:sticky notes|post-?its?)\b/i,
    option: {
      udl: '6.3',
      text: 'Use the {resource} for one idea each, so that pupils can reorder their thinking without rewriting.',
    },
  },
  {
    cue: /\b(?:text ?books?|worksheets?|workbooks?)\b/i,
    option: {
      udl: '2.2',
      text: 'Mark the one part of the {resource} that matters today, and give a blank sheet to cover the rest.',
    },
  },
  {
    cue: /\b(?:TA|teaching assistant|LSA|aide|paraprofessional)\b/i,
    option: {
      udl: '8.2',
      text: 'Ask the {resource} to run a drop-in table that anyone can visit for a second explanation.',
    },
  },
  {
    cue: /\b(?:playground|field|garden|outdoor (?:space|area)|hall)\b/i,
    option: { udl: '4.1', text: 'Use the {resource} for a large version of the task that pupils can walk through.' },
  },
  {
    cue: /\b(?:photos?|photographs|pictures|images|artefacts|maps|atlases|globes?|models?|samples|specimens)\b/i,
    option: {
      udl: '3.3',
      text: 'Let pupils look closely at the {resource} at their own table before you explain, and again afterwards.',
    },
  },
  {
    cue: /\b(?:poster paper|sugar paper|chart paper|big paper|flip ?chart|felt tips|markers|colou?red pen(?:cil)?s|highlighters)\b/i,
    option: { udl: '5.1', text: 'Offer the {resource} for showing ideas as a diagram, with one colour for each idea.' },
  },
  {
    cue: /\b(?:microscopes?|magnifying glass(?:es)?|hand lenses)\b/i,
    option: { udl: '4.2', text: 'Set up the {resource} in advance, with a large photo of the view beside them.' },
  },
];
