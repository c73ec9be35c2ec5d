import type { TaskRubric } from './rubric';

export const WRITING: readonly TaskRubric[] = [
  {
    kinds: ['script'],
    field: 'writing',
    criteria: [
      {
        name: 'Script layout',
        levels: [
          'Matches a line to its speaker',
          'Starts each line with the speaker’s name',
          'Sets out scenes, speakers and lines so that others can act from it',
          'Revises the layout after hearing it read',
        ],
      },
      {
        name: 'Dialogue',
        levels: [
          'Gives a character one thing to say',
          'Writes lines that answer each other',
          'Tells the story through what the characters say',
          'Gives each character a distinct way of talking',
        ],
      },
      {
        name: 'Stage directions',
        levels: [
          'Picks a direction from a bank',
          'Adds how a line is said',
          'Uses directions to set the scene and show action',
          'Uses a direction to show what the words hide',
        ],
      },
    ],
    supports: [
      'Let pupils act or record the scene first, then write down what was said.',
      'Give a two-column page, with speakers on the left.',
    ],
  },
  {
    kinds: ['story'],
    field: 'writing',
    criteria: [
      {
        name: 'Plot',
        levels: [
          'Tells one event with a character in it',
          'Links events into a beginning, middle and end',
          'Builds up a problem and resolves it through what the characters do',
          'Controls pace, with a twist or an early hint that pays off',
        ],
      },
      {
        name: 'Characters',
        levels: [
          'Names a character and says what they do',
          'Gives details of how a character looks or feels',
          'Shows feelings through actions or speech',
          'Shows a character changing, or wanting two things at once',
        ],
      },
      {
        name: 'Setting',
        levels: [
          'Says where the story happens',
          'Adds details of what can be seen or heard there',
          'Chooses setting details that create a mood',
          'Changes the setting or mood to match turns in the plot',
        ],
      },
    ],
    supports: [
      'Offer a story map with three boxes, and objects or picture cards to choose a character and place from.',
      'Let anyone tell the story to a recorder first, or use characters from a favourite book or game.',
    ],
  },
  {
    kinds: ['description'],
    field: 'writing',
    criteria: [
      {
        name: 'Detail',
        levels: [
          'Names things that are there',
          'Adds what they look, sound or feel like',
          'Picks details that build one clear impression[ of {topic}]',
          'Uses a small, unexpected detail to suggest something left unsaid',
        ],
      },
      {
        name: 'Word choice',
        levels: [
          'Uses a describing word from a word bank',
          'Chooses own adjectives that fit',
          'Uses exact verbs and a comparison that creates a picture',
          'Carries one image through several sentences',
        ],
      },
      {
        name: 'Order',
        levels: [
          'Gives separate words or sentences',
          'Keeps details about the same thing together',
          'Moves the reader in a clear order, such as far to near',
          'Shifts focus or time to change the mood',
        ],
      },
    ],
    supports: [
      'Keep a picture on each desk, with a card frame to look at one part at a time.',
      'Give a word bank sorted by sense, and let pupils skip any sense they do not picture.',
    ],
  },
  {
    kinds: ['poem'],
    cue: /\b(?:poems?|poetry)\b/i,
    field: 'writing',
    criteria: [
      {
        name: 'Ideas',
        levels: [
          'Gives words or phrases about {topic}',
          'Keeps every line to one subject',
          'Builds one feeling or idea[ about {topic}] from start to end',
          'Ends with a turn that makes the reader see the subject afresh',
        ],
      },
      {
        name: 'Imagery',
        levels: [
          'Names something that can be seen or heard',
          'Adds describing words that make a picture',
          'Uses a comparison or image of their own',
          'Links images so that they build on each other',
        ],
      },
      {
        name: 'Form and sound',
        levels: [
          'Sets words out in lines',
          'Follows the chosen pattern for part of the poem',
          'Keeps the pattern throughout, with line breaks that help the meaning',
          'Uses sound or a line break for an effect, and says what it is',
        ],
      },
    ],
    supports: [
      'Put words on slips that can be moved about before anything is written down.',
      'Give a frame of the poem’s pattern, with one finished example to hear and see.',
    ],
  },
  {
    kinds: ['persuasion'],
    cue: /\b(?:persua\w+|advert\w*)\b/i,
    field: 'writing',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Point of view',
        levels: [
          'States an opinion[ about {topic}]',
          'States the opinion and what the reader should do',
          'Keeps one position[ on {topic}] from the opening to a closing call to act',
          'Raises an opposing view and answers it',
        ],
      },
      {
        name: 'Reasons',
        levels: [
          'Gives one reason',
          'Gives two or more different reasons',
          'Backs each reason with a fact or example',
          'Orders reasons for impact and explains why each matters to this reader',
        ],
      },
      {
        name: 'Persuasive language',
        levels: [
          'Uses a starter such as “I think”',
          'Uses a strong word or a question to the reader',
          'Uses two or more techniques that suit the reader',
          'Changes tone for effect and can explain the choice',
        ],
      },
    ],
    supports: [
      'Give reason cards to rank from strongest to weakest before writing.',
      'Let pupils try their argument on a partner or a recorder, then write from what they said.',
    ],
  },
  {
    kinds: ['essay'],
    field: 'writing',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Argument',
        levels: [
          'Gives an answer to the question',
          'Gives an answer with separate points for it',
          'Keeps one line of argument[ about {topic}] from introduction to conclusion',
          'Weighs another view and shows why the conclusion still holds',
        ],
      },
      {
        name: 'Evidence',
        levels: [
          'Includes one relevant fact[ about {topic}]',
          'Gives a fact or quotation for each point',
          'Explains how each piece of evidence supports its point',
          'Compares evidence and says which is strongest, and why',
        ],
      },
      {
        name: 'Structure',
        levels: [
          'Lists points as notes or sentences',
          'Gives each point its own paragraph',
          'Opens each paragraph with its point and links it to the question',
          'Links paragraphs so that each builds on the last',
        ],
      },
    ],
    supports: [
      'Give a planning grid with a row for each paragraph: point, evidence, so what?',
      'Keep the question on a card on the desk, and share an annotated paragraph on a different question.',
    ],
  },
  {
    kinds: ['text-analysis'],
    field: 'reading',
    criteria: [
      {
        name: 'Interpretation',
        levels: [
          'Says what happens or is described',
          'States an idea that the text suggests',
          'Develops one idea[ about {topic}] across several parts of the text',
          'Offers a second reading and weighs the two',
        ],
      },
      {
        name: 'Quotations',
        levels: [
          'Points to a relevant part of the text',
          'Copies a quotation that fits the point',
          'Works short quotations into own sentences',
          'Links quotations from different places to show a pattern or change',
        ],
      },
      {
        name: 'Writer’s methods',
        levels: [
          'Picks out a word that stands out',
          'Names a method and says what it suggests',
          'Explains how a word or method affects the reader',
          'Connects the methods to the writer’s purpose or context',
        ],
      },
    ],
    supports: [
      'Give the extract wide-spaced with line numbers, and an audio reading.',
      'Offer a short list of quotations to choose from, and the frame “The word … suggests … because …”.',
    ],
  },
  {
    kinds: ['letter', 'email'],
    field: 'writing',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Purpose',
        levels: [
          'Gives one message to the reader',
          'Says at the start why they are writing',
          'Gives the details[ about {topic}] the reader needs in order to respond',
          'Foresees the reader’s questions and answers them',
        ],
      },
      {
        name: 'Layout',
        levels: [
          'Includes who it is to and from',
          'Uses a greeting, a main part and a sign-off',
          'Gives each point its own paragraph, in a sensible order',
          'Links the opening and the close so that the next step is clear',
        ],
      },
      {
        name: 'Tone',
        levels: [
          'Uses a greeting that suits the reader',
          'Uses set phrases that suit the reader',
          'Keeps a tone that suits the reader throughout',
          'Words a delicate point with this reader’s feelings in mind',
        ],
      },
    ],
    supports: [
      'Give a letter template with each part boxed and labelled.',
      'Show a photo or short profile of the reader, with a bank of openings and sign-offs.',
    ],
  },
  {
    kinds: ['recount'],
    field: 'writing',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Events',
        levels: [
          'Tells one thing that happened',
          'Tells several events in order',
          'Selects the important events and gives them most space',
          'Moves between then and now to show why an event mattered',
        ],
      },
      {
        name: 'Viewpoint',
        levels: [
          'Says who was there',
          'Keeps to one viewpoint[, as {role},] and names a feeling or thought',
          'Gives [{role}’s ]thoughts or feelings with what caused them',
          'Creates a distinct voice, with views that change through the account',
        ],
      },
      {
        name: 'Time and place',
        levels: [
          'Says where or when it happened',
          'Uses time words such as “first” and “later”',
          'Gives exact details of time and place in a steady tense',
          'Uses details of the time or place to build a mood',
        ],
      },
    ],
    supports: [
      'Give photos or event cards to put in order before writing.',
      'Offer a bank of time words and feeling words. Thoughts can stand in for feelings.',
    ],
  },
  {
    kinds: ['paragraph', 'any-writing'],
    field: 'writing',
    criteria: [
      {
        name: 'Main point',
        levels: [
          'Gives one idea[ about {topic}]',
          'Opens with a sentence that says what it is about',
          'Keeps every sentence to one clear main point[ about {topic}]',
          'Closes by showing why the point matters',
        ],
      },
      {
        name: 'Details',
        levels: [
          'Adds one detail that fits',
          'Adds several details or examples',
          'Explains how each detail supports the point',
          'Chooses the strongest details and leaves out the rest',
        ],
      },
      {
        name: 'Linking',
        levels: [
          'Gives each idea as a phrase or sentence',
          'Joins ideas with “and”, “but” or “because”',
          'Uses linking words so that each sentence follows from the last',
          'Varies sentence shape to stress the key idea',
        ],
      },
    ],
    supports: [
      'Give a frame with one box for the main point and three for details.',
      'Let pupils say each sentence to a partner or a recorder before writing it.',
    ],
  },
  {
    kinds: ['retelling'],
    field: 'writing',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Events',
        levels: [
          'Names or points to one event from the story',
          'Puts the main events in order, with pictures',
          'Retells the beginning, middle and end with the key details',
          'Explains how one event leads to the next',
        ],
      },
      {
        name: 'Characters and setting',
        levels: [
          'Names or points to a character',
          'Says who is in the story and where it happens',
          'Says what the main characters want or feel',
          'Retells a part as one character would tell it',
        ],
      },
      {
        name: 'Story language',
        levels: [
          'Joins in with a word, action or phrase from the story',
          'Uses time words such as “first” and “then”',
          'Uses phrases from the story in own retelling',
          'Adds description or speech of their own that fits',
        ],
      },
    ],
    supports: [
      'Give story pictures to order, and puppets or props to tell it with.',
      'Let pupils hear the story again, and retell it to one person or a recorder.',
    ],
  },
  {
    kinds: ['report'],
    field: 'writing',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Information',
        levels: [
          'Gives one true fact[ about {topic}]',
          'Gives several true facts in own words',
          'Explains facts[ about {topic}] with details or examples',
          'Connects facts to say why something matters',
        ],
      },
      {
        name: 'Organisation',
        levels: [
          'Gives the work a title',
          'Groups facts under headings',
          'Opens with an introduction and keeps each section to its heading',
          'Orders the sections for the reader and links them',
        ],
      },
      {
        name: 'Subject words',
        levels: [
          'Uses one subject word from a word bank',
          'Uses several subject words correctly',
          'Explains subject words for a new reader',
          'Uses exact terms and figures in place of vague ones',
        ],
      },
    ],
    supports: [
      'Give fact strips to sort under headings before writing.',
      'Offer two short sources at different reading levels and one as audio or video.',
    ],
  },
  {
    kinds: ['news'],
    field: 'writing',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Key facts',
        levels: [
          'Says what happened',
          'Says who, what, where and when',
          'Puts the key facts[ about {topic}] first, then explains why or how',
          'Adds background that shows why the story matters',
        ],
      },
      {
        name: 'Quotes',
        levels: [
          'Names someone who was involved',
          'Reports what someone said',
          'Uses a punctuated quote that adds something new',
          'Balances quotes from people with different views',
        ],
      },
      {
        name: 'News style',
        levels: [
          'Gives a headline on the subject',
          'Writes in the third person and past tense',
          'Keeps own opinion out, under a headline that sums up the story',
          'Separates fact from claim with words such as “according to”',
        ],
      },
    ],
    supports: [
      'Give a who, what, where, when and why grid to fill in first.',
      'Offer a page template and a real article with its parts labelled.',
    ],
  },
  {
    kinds: ['instructions'],
    field: 'writing',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Steps',
        levels: [
          'Gives one step that a reader can follow',
          'Gives several steps in the right order',
          'Includes every step, with one action in each',
          'Adds a warning or tip where a reader might go wrong',
        ],
      },
      {
        name: 'Commands',
        levels: [
          'Uses an action word',
          'Starts each step with a command verb',
          'Adds how much, how long or where',
          'Rewords a step after watching someone try it',
        ],
      },
      {
        name: 'Layout',
        levels: [
          'Gives a title that says what it is for',
          'Lists what is needed and numbers the steps',
          'Uses headings or diagrams that match the steps',
          'Designs the layout for a named reader and explains why',
        ],
      },
    ],
    supports: [
      'Let pupils do the job first and photograph each step.',
      'Give a bank of command verbs and numbered strips that can be reordered.',
    ],
  },
  {
    kinds: ['explanation'],
    field: 'writing',
    criteria: [
      {
        name: 'Key ideas',
        levels: [
          'States one true fact[ about {topic}]',
          'Describes the main parts or stages',
          'Gives an accurate, well-ordered account of {topic}',
          'Applies the ideas to a new example',
        ],
      },
      {
        name: 'Cause and effect',
        levels: [
          'Says one thing that happens',
          'Links two ideas with “because” or “so”',
          'Explains a chain in which each thing leads to the next',
          'Predicts what would change if one part were different',
        ],
      },
      {
        name: 'Subject words',
        levels: [
          'Matches a key word to its picture or meaning',
          'Uses key words from a word bank in own sentences',
          'Uses key words correctly throughout and defines a new one',
          'Tells apart terms that are easily confused',
        ],
      },
    ],
    supports: [
      'Give the ideas on cards to arrange with arrows before explaining.',
      'Keep a labelled diagram and a strip of linking words on the desk: because, so, this means.',
    ],
  },
  {
    kinds: ['review', 'peer-review'],
    field: 'writing',
    criteria: [
      {
        name: 'Summary',
        levels: [
          'Names the work and one thing in it',
          'Tells the main events or content',
          'Sums it up briefly for someone who does not know it',
          'Names a theme or idea that runs through it',
        ],
      },
      {
        name: 'Opinion',
        levels: [
          'Says whether they liked it',
          'Gives a reason for the opinion',
          'Backs each opinion with an example from the work',
          'Weighs strengths against weaknesses to reach a verdict',
        ],
      },
      {
        name: 'Recommendation',
        levels: [
          'Gives a rating',
          'Says who might enjoy it',
          'Explains why it would suit that audience',
          'Compares it with another work to guide the reader’s choice',
        ],
      },
    ],
    supports: [
      'Give a frame with three boxes: what it is about, what I thought, who it is for.',
      'Let pupils mark moments with sticky notes as they go, so that nothing rests on memory.',
    ],
  },
  {
    kinds: ['summary', 'watching', 'mind-map'],
    field: 'reading',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Main points',
        levels: [
          'Says what the text is about',
          'Gives some main points among the details',
          'Gives every main point and leaves out minor details',
          'Shows how the main points connect to one big idea',
        ],
      },
      {
        name: 'Own words',
        levels: [
          'Picks out key words from the text',
          'Mixes own phrases with the text’s',
          'Uses own sentences and keeps the meaning',
          'Replaces a list of details with one accurate general term',
        ],
      },
      {
        name: 'Order',
        levels: [
          'Gives one point from the text',
          'Keeps points in the text’s order',
          'Links the points so that it makes sense without the text',
          'Reorders points by importance and says why',
        ],
      },
    ],
    supports: [
      'Mark the text into sections, with one sticky note for each.',
      'Give a mix of main points and details on cards to sort first.',
    ],
  },
  {
    kinds: ['sentences', 'editing'],
    cue: /\b(?:punctuat\w+|grammar|commas?|capital letters|full stops|tenses?|pronouns|prepositions|adverbs|modal verbs|passive|semi-?colons|prefix\w*|suffix\w*|sentences)\b/i,
    field: 'writing',
    criteria: [
      {
        name: 'Spotting the feature',
        levels: [
          'Points to the feature in a shared example',
          'Finds the feature in new sentences',
          'Tells correct uses from incorrect ones',
          'Explains the rule with an example of their own',
        ],
      },
      {
        name: 'Using the feature',
        levels: [
          'Completes a started sentence',
          'Writes a sentence that follows a model',
          'Applies what was taught about {goal} correctly in own sentences',
          'Uses it in different ways and says how the effect changes',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Reads or listens to own sentence again',
          'Fixes a slip once it is pointed out',
          'Finds and fixes own slips with a checklist',
          'Rewrites a correct sentence to make it clearer',
        ],
      },
    ],
    supports: [
      'Give word and punctuation cards to build each sentence before writing it.',
      'Keep one colour-coded correct example on every desk.',
    ],
  },
];
