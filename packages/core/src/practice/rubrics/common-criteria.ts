import type { Findable } from '../../compose/kit';
import type { Criterion } from './rubric';

/** Criteria that teachers name for many kinds of task. */
export const COMMON_CRITERIA: readonly (Criterion & Findable)[] = [
  {
    name: 'Spelling',
    cue: /\bspell\w*/i,
    phrases: ['spelling', 'spelling of key words', 'correct spellings'],
    levels: [
      'Writes or picks the main sounds in a word',
      'Spells common words correctly with a word mat',
      'Spells common and subject words correctly, using any checking tool',
      'Finds and corrects own slips in ambitious words',
    ],
  },
  {
    name: 'Punctuation',
    cue: /\bpunctuat\w*|\bcapital letters|\bfull stops/i,
    phrases: ['punctuation', 'capital letters and full stops', 'commas and speech marks'],
    levels: [
      'Marks where one sentence ends',
      'Marks the start and end of each sentence',
      'Uses the taught marks inside sentences correctly',
      'Chooses punctuation to change pace or meaning',
    ],
  },
  {
    name: 'Sentences',
    cue: /\bgrammar|\bSPaG\b|\bsentence\w*|\bconventions|\bmechanics/i,
    phrases: ['grammar', 'sentence structure', 'varied sentences'],
    levels: [
      'Gives an idea as a phrase or sentence',
      'Writes complete sentences and joins some with “and” or “because”',
      'Writes accurate sentences of different types in a steady tense',
      'Varies sentence shape for an effect they can name',
    ],
  },
  {
    name: 'Vocabulary',
    cue: /\bvocab\w*|\bword choice|\bkey ?(?:words|terms)|\bterminology|\blanguage$/i,
    phrases: ['vocabulary', 'use of key terms', 'word choice'],
    levels: [
      'Picks a fitting word from a word bank',
      'Uses several taught words correctly',
      'Chooses exact words throughout, without the word bank',
      'Explains why one word works better than a similar one',
    ],
  },
  {
    name: 'Structure',
    cue: /\bstructur\w*|\borgani[sz]\w*|\bparagraph\w*|\bsequenc\w*/i,
    phrases: ['structure', 'organisation of ideas', 'use of paragraphs'],
    levels: [
      'Gives one idea that fits the task',
      'Groups related ideas together',
      'Orders ideas with an opening, linked sections and an ending',
      'Chooses an order for its effect and explains the choice',
    ],
  },
  {
    name: 'Evidence',
    cue: /\bevidence|\bquot\w+|\bexamples|\bsupport/i,
    phrases: ['use of evidence', 'supporting examples', 'quotations'],
    levels: [
      'Points to one relevant fact or example',
      'Gives a fact or example for each point',
      'Explains how each piece of evidence supports its point',
      'Compares pieces of evidence and says which is strongest',
    ],
  },
  {
    name: 'Sources',
    cue: /\bsources?\b|\breferenc\w*|\bbibliograph\w*|\bcit(?:e|ations?)\b|\bresearch/i,
    phrases: ['use of sources', 'referencing', 'research'],
    levels: [
      'Uses one given source',
      'Uses more than one source and names them',
      'Shows which source each fact came from',
      'Says how far each source can be trusted, and why',
    ],
  },
  {
    name: 'Accuracy',
    cue: /\baccura\w*|\bcorrect\w*|\bprecis\w*/i,
    phrases: ['accuracy', 'correct answers', 'precision'],
    levels: [
      'Gets one part right with a model alongside',
      'Gets the familiar parts right',
      'Gets all the main parts right, correcting slips after a check',
      'Gets unfamiliar parts right and shows how they were checked',
    ],
  },
  {
    name: 'Knowledge',
    cue: /\bknowledge|\bunderstanding|\bcontent|\bfacts|\binformation/i,
    phrases: ['subject knowledge', 'understanding of the topic', 'factual content'],
    levels: [
      'Gives one true fact about {topic}',
      'Describes the main ideas',
      'Explains how the main ideas connect',
      'Applies the ideas to a new example',
    ],
  },
  {
    name: 'Reasoning',
    cue: /\breason\w*|\bexpla\w+|\bjustif\w*|\banaly\w+|\bcritical/i,
    phrases: ['reasoning', 'explaining thinking', 'analysis'],
    levels: [
      'Chooses a reason from two',
      'Gives a reason using “because”',
      'Links reasons and evidence to reach a conclusion',
      'Tests the conclusion against another explanation',
    ],
  },
  {
    name: 'Creativity',
    cue: /\bcreativ\w*|\boriginal\w*|\bimaginat\w*|\bideas$/i,
    phrases: ['creativity', 'originality', 'imaginative ideas'],
    levels: [
      'Chooses an idea from examples',
      'Changes an example to make it their own',
      'Develops an idea of their own that fits the task',
      'Combines ideas in a new way and explains the choice',
    ],
  },
  {
    name: 'Working with others',
    cue: /\bteam\w*|\bcollaborat\w*|\bgroup ?work|\bco-?operat\w*|\bworking together|\bin (?:pairs|groups)/i,
    phrases: ['teamwork', 'collaboration', 'working with others'],
    levels: [
      'Takes one agreed job, with or beside the group',
      'Does the job and shares the result in any form',
      'Uses someone else’s idea and offers one of their own',
      'Helps the group to settle a choice or change its plan',
    ],
  },
  {
    name: 'Sticking with it',
    cue: /\beffort|\bpersever\w*|\bresilien\w*|\bpersist\w*|\battitude|\bengagement|\bparticipat\w*|\bfocus|\bbehaviou?r/i,
    phrases: ['effort', 'perseverance', 'participation'],
    levels: [
      'Makes a start, with any support',
      'Tries again after help or a break',
      'Picks a strategy when stuck, such as an example, a break or a question',
      'Says which strategy helped and plans to use it next time',
    ],
  },
  {
    name: 'Presentation',
    cue: /\bneat\w*|\bhandwriting|\blayout|\bpresentation|\blegib\w*|\bvisual/i,
    phrases: ['neatness', 'presentation of work', 'layout'],
    levels: [
      'Records the work in a form they can explain',
      'Sets out the work so that a reader can find each part',
      'Makes every part readable, by hand or typed, with headings or spacing',
      'Uses layout to draw attention to what matters most',
    ],
  },
  {
    name: 'Communication',
    cue: /\bdelivery|\bspeaking|\bvoice|\bconfiden\w*|\bcommunicat\w*|\bclarity|\boracy/i,
    phrases: ['delivery', 'clear communication', 'speaking skills'],
    levels: [
      'Gets one idea across, in any form',
      'Gets several ideas across with notes or pictures',
      'Makes each idea clear to the audience, live or recorded',
      'Rephrases or adds an example when the audience needs it',
    ],
  },
  {
    name: 'Reflecting',
    cue: /\breflect\w*|\bevaluat\w*|\bself[- ]assess\w*|\bedit\w*|\bimprov\w*/i,
    phrases: ['reflection', 'evaluating own work', 'editing and improving'],
    levels: [
      'Points to a part that went well',
      'Names a strength and something to change',
      'Makes a change after checking against the goal',
      'Explains how the change improved the work',
    ],
  },
  {
    name: 'Audience',
    cue: /\baudience|\bpurpose|\btone|\bformal\w*|\bregister/i,
    phrases: ['audience and purpose', 'tone', 'formal style'],
    levels: [
      'Says who the work is for',
      'Includes something chosen for that audience',
      'Keeps content and tone suited to the audience throughout',
      'Explains what would change for a different audience',
    ],
  },
  {
    name: 'Imagery',
    cue: /\bsimiles?|\bmetaphors?|\bfigurative|\bimagery|\bpersonification|\bdescripti\w+/i,
    phrases: ['figurative language', 'similes and metaphors', 'description'],
    levels: [
      'Adds a describing word',
      'Completes a comparison from a starter',
      'Creates own images that fit the subject',
      'Links images to build one mood',
    ],
  },
  {
    name: 'Dialogue',
    cue: /\bdialogue|\bdirect speech/i,
    phrases: ['dialogue', 'direct speech', 'what characters say'],
    levels: [
      'Gives words that a character says',
      'Marks spoken words and says who is speaking',
      'Uses punctuated speech that moves the action on',
      'Gives each speaker a distinct way of talking',
    ],
  },
  {
    name: 'Planning',
    cue: /\bplanning|\btime management|\bdeadlines?|\bpreparation/i,
    phrases: ['planning', 'time management', 'being prepared'],
    levels: [
      'Picks a first step from a list',
      'Follows a given plan and ticks off steps',
      'Makes a plan and uses it to track progress',
      'Changes the plan when needed and says why',
    ],
  },
  {
    name: 'Using support',
    cue: /\bindependen\w*/i,
    phrases: ['independence', 'working independently', 'self-reliance'],
    levels: [
      'Works through one part alongside someone',
      'Uses a support when it is offered',
      'Chooses the supports they need and asks for help when needed',
      'Explains which supports help with which kind of task',
    ],
  },
  {
    name: 'Safety',
    cue: /\bsafe\w*|\bhygien\w*/i,
    phrases: ['safety', 'working safely', 'safe use of equipment'],
    levels: [
      'Follows one safety rule after seeing it shown',
      'Follows the safety rules with a checklist',
      'Follows the rules throughout and says why each matters',
      'Spots a new risk and says how to reduce it',
    ],
  },
  {
    name: 'Method',
    cue: /\b(?:show\w*) (?:\w+ )?working|^working(?: out)?$|\bmethod/i,
    phrases: ['showing working', 'method', 'clear steps'],
    levels: [
      'Shows one step with objects, a drawing or words',
      'Records the main steps',
      'Records every step so that someone else can follow',
      'Explains why the method suits the task',
    ],
  },
  {
    name: 'Conclusion',
    cue: /\bconclu\w+/i,
    phrases: ['conclusion', 'drawing conclusions', 'final judgement'],
    levels: [
      'States one finding or view',
      'Gives a conclusion that answers the question',
      'Backs the conclusion with the main evidence',
      'Says how sure they are, and what would change their mind',
    ],
  },
];
