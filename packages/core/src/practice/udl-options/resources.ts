import { says } from '../triggers/cues';
import type { ResourceUse } from './option';

/** `{resource}` is the teacher's own name for it. */
export const RESOURCE_USES: readonly ResourceUse[] = [
  {
    cue: says('(?<!interactive )white ?boards|mini[- ]?white ?board|MWBs?|mini[- ]?wbs?|show[- ]me boards'),
    option: { udl: '4.1', text: 'Use the {resource} for rough first tries, which can be wiped and changed.' },
  },
  {
    cue: says('tablets?|ipads?|laptops?|chromebooks?|computers?|PCs'),
    option: {
      udl: '5.2',
      text: 'Let anyone use the {resource} to hear text read out, enlarge it or dictate an answer.',
    },
  },
  {
    cue: says(
      'interactive whiteboard|IWB|promethean|clevertouch|activ ?panel|TV|smart ?board|projector|visuali[sz]er|doc(?:ument)? cam\\w*|(?<!prepared |microscope |glass )slides|powerpoint|screen',
    ),
    option: {
      udl: '1.1',
      text: 'Use the {resource} to enlarge one example at a time, and leave the finished one on show.',
    },
  },
  {
    cue: says('sound (?:clips?|effects)|music'),
    option: {
      udl: '7.4',
      text: 'Warn before you play the {resource}, start it quietly, and show a picture of what is heard.',
    },
  },
  {
    cue: says('videos?|(?<!croc\\w{0,5} |paper |alligator |bulldog )clips?|(?<!cling )films?|animations?'),
    option: {
      udl: '1.2',
      text: 'Play the {resource} with captions, in short parts, giving one thing to look for in each.',
    },
  },
  {
    cue: says('audio\\w*|recordings?'),
    option: { udl: '2.2', text: 'Offer the {resource} to everyone, to follow alongside the print and replay.' },
  },
  {
    cue: says(
      'fraction \\w+|(?<!sugar |ice |stock )cubes|counters|tens frames|pattern blocks|base[- ](?:ten|10)|dienes|numicon|cuisenaire|ten frames|number lines?|tiles|(?<!replica )coins|clocks|place value \\w+|manipulatives|magnetic letters|play money|molymod\\w*',
    ),
    option: {
      udl: '3.3',
      text: 'Keep the {resource} within everyone’s reach, and use the same in your own model, as a thinking tool for all.',
    },
  },
  {
    cue: says('sticky notes|post-?its?'),
    option: {
      udl: '6.3',
      text: 'Use the {resource} for one idea each, so that pupils can reorder their thinking without rewriting.',
    },
  },
  {
    cue: says(
      'text ?books?|antholog\\w+|worksheets?|workbooks?|articles?|texts?|extracts?|letters|handouts?|story ?books?|novels?|copies of|sources?|books|news|scripts?|poems?|passages?|brochures?',
    ),
    option: {
      udl: '2.2',
      text: 'Before pupils use the {resource}, mark the part that matters most today and read it aloud.',
    },
  },
  {
    cue: says('TAs?|assistants?|LSA|PSA|SNA|SLSO|EA|technician|helpers?|aide|para\\w*|co-?teacher'),
    option: {
      udl: '8.2',
      text: 'Have the {resource} run a drop-in spot that anyone can visit for a second demonstration.',
    },
  },
  {
    cue: says(
      'photos?|photographs|pictures?(?! cards| books?)|images?|artefacts?|packets|packaging|artifacts?|maps?|timetables?|periodic tables?|atlas\\w*|globes?|models?|samples|specimens|diagrams?|cartoons?|replica \\w+',
    ),
    option: { udl: '3.3', text: 'Let pupils look closely at the {resource} before you explain, and again afterwards.' },
  },
  {
    cue: says('(?:poster|sugar|chart|big|butcher\\S*) paper|flip ?chart'),
    option: { udl: '5.1', text: 'Offer the {resource} for showing ideas as a large, labelled diagram.' },
  },
  {
    cue: /\b(?:Mrs?|Ms|Miss|Dr|Whaea|Matua|Aunty|Uncle|Elder|Señora?|Madame) \p{Lu}/u,
    option: {
      udl: '8.3',
      text: 'Agree a part in the lesson with {resource} beforehand, such as giving the model or hearing first tries from anyone who wishes.',
    },
  },
  {
    cue: says('elders?|kaum[aā]tua|guest|visitors?|visiting'),
    option: {
      udl: '1.3',
      text: 'Tell pupils beforehand who is visiting, and let them prepare questions to ask or hand in.',
    },
  },
  {
    cue: says('templates?|writing frames?|sentence (?:starters|stems)|organi[sz]ers?'),
    option: { udl: '5.3', text: 'Offer the {resource} to everyone, to set aside when no longer needed.' },
  },
  {
    cue: says('highlighters'),
    option: {
      udl: '6.3',
      text: 'Have pupils use the {resource} to mark one kind of thing at a time, in place of copying it out.',
    },
  },
  {
    cue: says('card sorts?|(?:picture|word|index|sorting) cards'),
    option: {
      udl: '6.3',
      text: 'Let pupils use the {resource} to show their thinking before anything is written.',
    },
  },
  {
    cue: says('dictionar\\w+|thesaur\\w+|word (?:banks?|mats?)|glossar\\w+'),
    option: {
      udl: '2.1',
      text: 'Keep the {resource} on every table for anyone, and take a word from there in your own model.',
    },
  },
  {
    cue: says('geogebra|desmos|phet|simulations?'),
    option: {
      udl: '3.3',
      text: 'Use {resource} to change one thing at a time, with pupils predicting before each change.',
    },
  },
  {
    cue: says('puppets|props|figures'),
    option: { udl: '5.1', text: 'Let pupils show their ideas with the {resource}, with or without speaking.' },
  },
  {
    cue: says('calculators?'),
    option: {
      udl: '4.2',
      text: 'Keep the {resource} out for everyone, so that arithmetic does not hide the reasoning.',
    },
  },
  {
    cue: says('headphones|ear defenders'),
    option: { udl: '7.4', text: 'Offer the {resource} to anyone who wants less noise or more privacy.' },
  },
  {
    cue: says('microscopes?|magnif\\w+|hand lenses'),
    option: {
      udl: '4.2',
      text: 'Show how to use the {resource}, and put a large picture of what to look for nearby.',
    },
  },
];
