import type { Rubric } from '../rubric';

export const FACTUAL_WRITING: readonly Rubric[] = [
  {
    id: 'persuasion',
    field: 'writing',
    criteria: [
      {
        name: 'Point of view',
        called: 'opinion, claim, position, viewpoint, argument, thesis, stance, ideas, purpose, focus, contention',
        levels: [
          'Says what they want or think',
          'States the view at the start and keeps to it',
          'Makes the view clear from the opening to a closing call to agree or act',
          'Answers an objection in a way that strengthens the view',
        ],
      },
      {
        name: 'Reasons',
        called:
          'evidence, support, arguments, supporting details, examples, content, facts, reasons and evidence, elaboration, reasoning',
        askedBy: 'reasons',
        levels: [
          'Gives one reason',
          'Gives several different reasons',
          'Backs each reason with a fact or example',
          'Picks and orders the reasons by what matters most to this reader',
        ],
      },
      {
        name: 'Persuasive language',
        called:
          'persuasive devices, persuasive techniques, techniques, language, devices, rhetoric, word choice, rhetorical devices, aforest, daforest, vocabulary, language features, persuasion, persuasiveness',
        levels: [
          'Uses a starter such as “I think” or “You should”',
          'Uses one persuasive device, such as a question or a strong word',
          'Uses several persuasive devices that suit the reader',
          'Shifts tone or device from point to point to win the reader over',
        ],
      },
      {
        name: 'Letter form',
        isExtra: true,
        called: 'layout, format, letter format, letter layout',
        askedBy: 'letter',
        levels: [
          'Says who the letter is to and who it is from',
          'Has a greeting, a message and a sign-off',
          'Sets it out as a letter, in paragraphs, with a greeting and close that suit the reader',
          'Keeps a tone that suits this reader from greeting to sign-off, even when disagreeing',
        ],
      },
    ],
    supports: [
      'Give reason cards to rank from strongest to weakest before writing.',
      'Let pupils try their argument on a partner or a recorder, then write from what they said.',
    ],
  },
  {
    id: 'advert',
    field: 'writing',
    criteria: [
      {
        name: 'Message',
        called: 'content, ideas, purpose, information, selling points, product, main message',
        levels: [
          'Names what is being promoted',
          'Gives one reason to choose it or act',
          'Makes the benefits clear, and says what the audience should do next',
          'Builds everything round the one benefit that this audience cares about most',
        ],
      },
      {
        name: 'Persuasive techniques',
        called: 'persuasive language, techniques, language, persuasion, devices, word choice, persuasive devices',
        askedBy: 'slogan',
        levels: [
          'Picks a strong word or slogan from examples',
          'Writes a slogan or catchy line of their own',
          'Uses several techniques, such as a slogan, a question or a claim, that suit the audience',
          'Makes words and images or sound work together for one effect',
        ],
      },
      {
        name: 'Audience appeal',
        called: 'audience, target audience, design, layout, visuals, presentation, impact, creativity, visual appeal',
        levels: [
          'Says who it is for',
          'Adds a picture, colour or sound chosen for them',
          'Makes the main message the first thing that this audience notices',
          'Keeps one style, aimed at this audience, in every part',
        ],
      },
    ],
    supports: [
      'Sort a few real adverts by who they are for and how they work.',
      'Offer a slogan bank and a layout frame, on paper or on screen.',
    ],
  },
  {
    id: 'balanced-argument',
    field: 'writing',
    criteria: [
      {
        name: 'Both sides',
        called: 'balance, arguments, for and against, viewpoints, content, ideas, counterargument, perspectives',
        levels: [
          'Sorts given points into for and against',
          'Gives a point of their own for each side',
          'Sets out several points for each side fairly',
          'Pairs each point with the reply that the other side would make',
        ],
      },
      {
        name: 'Evidence',
        called: 'support, examples, reasons, facts',
        levels: [
          'Gives a reason for one point',
          'Adds an example to some points',
          'Backs the points on both sides with facts or examples',
          'Says which evidence is stronger, and why',
        ],
      },
      {
        name: 'Conclusion',
        called: 'judgement, ending, opinion, own view',
        levels: [
          'Says which side they take',
          'Gives a reason for the side taken',
          'Reaches a conclusion that follows from weighing both sides',
          'Says what the answer depends on, and what would change it',
        ],
      },
    ],
    supports: [
      'Give point cards to place on a for-and-against scale before writing.',
      'Offer a paragraph frame with “however” and “overall”, and accept typing or dictation.',
    ],
  },
  {
    id: 'essay',
    field: 'writing',
    criteria: [
      {
        name: 'Thesis',
        called: 'claim, argument, thesis statement, focus, position, ideas, line of argument, contention, central idea',
        levels: [
          'States a view on the topic',
          'States a claim that answers the question',
          'Keeps to one arguable claim from introduction to conclusion',
          'Sharpens the claim by saying where it holds and where it does not',
        ],
      },
      {
        name: 'Evidence and reasoning',
        called: 'evidence, reasoning, support, analysis, elaboration, development, explanation, content, commentary',
        levels: [
          'Gives one fact or example',
          'Gives evidence for each main point',
          'Explains how each piece of evidence supports the claim',
          'Weighs the evidence, and shows why some counts for more',
        ],
      },
      {
        name: 'Organisation',
        called: 'structure, paragraphs, paragraphing, coherence, cohesion, essay structure',
        levels: [
          'Groups sentences on one point together',
          'Has an introduction, body paragraphs and a conclusion',
          'Opens each paragraph with its point and links it to the claim',
          'Orders the paragraphs so that each builds on the last',
        ],
      },
      {
        name: 'Evidence',
        isExtra: true,
        called: 'textual evidence, use of evidence, sources, support',
        levels: [
          'Gives one fact or example',
          'Gives evidence for some points',
          'Backs every main point with relevant evidence, and says where it is from',
          'Brings together evidence from different places to support one point',
        ],
      },
      {
        name: 'Reasoning',
        isExtra: true,
        called: 'analysis, explanation, commentary, elaboration',
        levels: [
          'Links a piece of evidence to the claim with “because”',
          'Says what each piece of evidence shows',
          'Explains how each piece of evidence supports the claim',
          'Shows why the evidence fits this claim better than another',
        ],
      },
    ],
    supports: [
      'Give a planning grid with a row for each paragraph: point, evidence, so what?',
      'Keep the question on a card on the desk, and share an annotated paragraph on a different question.',
    ],
  },
  {
    id: 'letter',
    field: 'writing',
    criteria: [
      {
        name: 'Purpose',
        called: 'content, message, ideas, detail, information, clarity',
        levels: [
          'Gives one thing that they want to say',
          'Says why they are writing, and adds a detail',
          'Makes the purpose clear, with all that the reader needs to know',
          'Foresees what the reader will ask, and answers it',
        ],
      },
      {
        name: 'Layout',
        called:
          'format, structure, parts of a letter, features, letter format, organisation, greeting and closing, conventions',
        levels: [
          'Says who it is to and who it is from',
          'Has a greeting, a message and a sign-off',
          'Sets out every part in its place, with a paragraph for each point',
          'Orders the paragraphs so that the main point and the next step stand out',
        ],
      },
      {
        name: 'Tone',
        called: 'formality, formal language, audience, register, language, voice, politeness, formal tone',
        levels: [
          'Picks a greeting that suits the reader',
          'Uses some phrases that suit the reader',
          'Keeps as formal or as friendly as the reader needs throughout',
          'Words a request, thanks or complaint with this reader’s view in mind',
        ],
      },
    ],
    supports: [
      'Give a real example cut into its parts, to put in order and keep as a frame.',
      'Offer a bank of openings and closings, and accept typing or dictation.',
    ],
  },
  {
    id: 'report',
    field: 'writing',
    criteria: [
      {
        name: 'Information',
        called: 'facts, content, accuracy, knowledge, ideas, detail, understanding, factual accuracy',
        levels: [
          'Gives one true fact[ about {topic}]',
          'Gives several true facts, using notes',
          'Covers the main aspects[ of {topic}] with accurate facts in their own words',
          'Explains or compares facts, so that the reader sees why they matter',
        ],
      },
      {
        name: 'Organisation',
        called: 'structure, headings, paragraphs, layout, sections',
        askedBy: 'subheadings',
        levels: [
          'Sorts facts under given headings',
          'Groups facts into sections',
          'Has an introduction, then sections that each keep to one aspect',
          'Orders and links the sections so that each prepares for the next',
        ],
      },
      {
        name: 'Subject words',
        called:
          'vocabulary, technical vocabulary, language, technical language, key words, word choice, language features',
        levels: [
          'Uses topic words from a word bank',
          'Uses several topic words in their own sentences',
          'Uses technical words correctly, in a factual style',
          'Explains technical words for a reader who is new to them',
        ],
      },
    ],
    supports: [
      'Give fact cards to sort under headings, from a source that can be read or listened to.',
      'Offer a page frame with a box for each section, and a picture word bank.',
    ],
  },
  {
    id: 'biography',
    field: 'writing',
    criteria: [
      {
        name: 'Life events',
        called: 'facts, content, accuracy, information, knowledge, key events, detail',
        levels: [
          'Gives one true fact about the person',
          'Gives several facts from different parts of the life',
          'Selects the key events, with accurate dates and places',
          'Shows how one event in the life led to another',
        ],
      },
      {
        name: 'Order',
        called: 'structure, chronological order, organisation, sequence, paragraphs, chronology',
        levels: [
          'Puts two events in order',
          'Tells the life in order, with time words',
          'Groups the life into stages, with an introduction and a close',
          'Opens with a telling moment, then fills in the life around it',
        ],
      },
      {
        name: 'Why the person matters',
        called: 'significance, impact, importance, legacy, achievements, conclusion',
        levels: [
          'Says what the person is known for',
          'Describes one thing that they achieved',
          'Explains the difference that the person made, with an example',
          'Weighs how the person was seen then and is seen now',
        ],
      },
    ],
    supports: [
      'Give a timeline strip to fill in before writing, from a source that can be read or listened to.',
      'Offer a heading for each stage of the life, with a bank of time phrases.',
    ],
  },
  {
    id: 'news',
    field: 'writing',
    criteria: [
      {
        name: 'Key facts',
        called:
          '5 ws, content, lead, facts, information, who what where when why, accuracy, orientation, introduction, lead paragraph',
        levels: [
          'Says what happened',
          'Says who, what, where and when',
          'Gives the key facts in the opening, then adds detail in order of importance',
          'Adds background that shows why the story matters',
        ],
      },
      {
        name: 'Quotes',
        called: 'quotations, direct speech, witnesses, speech, eyewitness, reported speech, sources',
        levels: [
          'Gives something that a person said',
          'Adds a quote and names the speaker',
          'Uses correctly punctuated quotes that add a view or a detail',
          'Sets quotes from different sides against each other',
        ],
      },
      {
        name: 'News style',
        called: 'style, tone, language, features, layout, formal language, structure, format',
        askedBy: 'headline',
        levels: [
          'Chooses a headline that fits',
          'Writes a headline and reports in the third person',
          'Has a headline, and keeps a factual tone in short paragraphs',
          'Keeps fact apart from opinion, and says where each claim comes from',
        ],
      },
    ],
    supports: [
      'Give a who, what, where, when and why grid, and a real report with its parts labelled.',
      'Let pupils gather quotes by interviewing a partner in role, or from quote cards.',
    ],
  },
  {
    id: 'instructions',
    field: 'writing',
    criteria: [
      {
        name: 'Steps',
        called: 'sequence, order, content, clarity, sequencing, detail, steps in order, method, accuracy, clear steps',
        levels: [
          'Gives one step, in words or pictures',
          'Gives the main steps in order',
          'Gives every step in order, so that someone new can follow',
          'Adds a tip or warning just where a reader could go wrong',
        ],
      },
      {
        name: 'Command words',
        called: 'verbs, language, commands, language features, imperative verbs, vocabulary, word choice',
        askedBy: 'imperative, bossy verbs',
        levels: [
          'Picks a command verb for a step',
          'Starts most steps with a command verb',
          'Uses an exact command verb in each step',
          'Adds words that say how, how much or how long',
        ],
      },
      {
        name: 'Layout',
        called: 'structure, format, features, organisation, numbered steps, presentation, text features',
        levels: [
          'Gives a title',
          'Fills in a frame with a section for equipment and one for steps',
          'Has a goal, a list of what is needed and numbered steps',
          'Adds a diagram or subheading where words alone would be unclear',
        ],
      },
    ],
    supports: [
      'Do the task first and photograph each step, for pupils to put in order.',
      'Have a partner follow the draft exactly, to show what is missing.',
    ],
  },
  {
    id: 'explanation-text',
    field: 'writing',
    criteria: [
      {
        name: 'How or why it happens',
        called: 'content, accuracy, explanation, information, knowledge, ideas, sequence, understanding, facts',
        levels: [
          'Says one thing that happens',
          'Gives the main stages in order',
          'Explains accurately how each stage leads to the next',
          'Explains what would change if one stage were different',
        ],
      },
      {
        name: 'Linking words',
        called:
          'causal conjunctions, connectives, cause and effect, conjunctions, language features, cohesion, causal language',
        levels: [
          'Joins two ideas with “and” or “then”',
          'Uses “because” or “so”',
          'Uses a range of cause and time phrases to link the stages',
          'Links whole paragraphs, so that the chain of causes is easy to follow',
        ],
      },
      {
        name: 'Subject words',
        called: 'vocabulary, technical vocabulary, technical language, key words, language',
        levels: [
          'Labels a picture with topic words',
          'Uses topic words from a word bank in sentences',
          'Uses technical words correctly throughout',
          'Explains technical words for a reader who is new to them',
        ],
      },
    ],
    supports: [
      'Give stage cards and arrows to arrange and talk through before writing.',
      'Keep a labelled diagram and a strip of cause words on each table.',
    ],
  },
  {
    id: 'review',
    field: 'writing',
    criteria: [
      {
        name: 'Summary',
        called: 'content, description, overview, plot summary, information, understanding, retell',
        levels: [
          'Names what is being reviewed, with one fact',
          'Says what it is about',
          'Gives just enough about it for a newcomer, without spoiling it',
          'Places it beside others of its kind',
        ],
      },
      {
        name: 'Opinion with reasons',
        called: 'opinion, reasons, evaluation, evidence, personal response, judgement, ideas',
        levels: [
          'Says whether they liked it',
          'Gives an opinion with a reason',
          'Backs opinions on strengths and weaknesses with examples',
          'Judges how well it does what its maker set out to do',
        ],
      },
      {
        name: 'Recommendation',
        called: 'rating, audience, conclusion, verdict',
        levels: [
          'Gives a rating',
          'Says whether others should try it',
          'Says who would enjoy it, and why',
          'Says who it would and would not suit, with a reason for each',
        ],
      },
    ],
    supports: [
      'Let pupils choose what to review where you can, and give a frame with a box for each part.',
      'Offer opinion starters, and accept a written, typed or recorded review.',
    ],
  },
  {
    id: 'paragraph',
    field: 'writing',
    criteria: [
      {
        name: 'Main point',
        called: 'topic sentence, main idea, focus, ideas, point',
        levels: [
          'Names the topic',
          'Writes a sentence that gives the main point',
          'Opens with a topic sentence that the whole paragraph keeps to',
          'Words the topic sentence so that it sets up the details in order',
        ],
      },
      {
        name: 'Supporting details',
        called: 'details, support, evidence, examples, content, elaboration',
        levels: [
          'Gives one detail',
          'Gives several details on the topic',
          'Gives details that each support the main point',
          'Explains why the strongest detail matters',
        ],
      },
      {
        name: 'Linking and closing',
        called: 'closing sentence, conclusion, concluding sentence, transitions, organisation, structure, linking',
        levels: [
          'Puts two sentences in order',
          'Joins ideas with words such as “also” or “because”',
          'Links the sentences, and ends by returning to the main point',
          'Ends with a thought that follows from the details and adds to them',
        ],
      },
    ],
    supports: [
      'Give a model paragraph cut into strips, with a colour and a label for each kind of sentence.',
      'Let anyone say the paragraph to a partner or recorder first.',
    ],
  },
  {
    id: 'job-application',
    field: 'writing',
    criteria: [
      {
        name: 'Skills and experience',
        called: 'content, skills, experience, evidence, relevance, information, detail',
        levels: [
          'Names one thing that they are good at',
          'Lists skills and experience from school, home or hobbies',
          'Backs each skill with a real example',
          'Picks and orders the examples to match what the role asks for',
        ],
      },
      {
        name: 'Layout',
        called: 'format, structure, organisation, presentation, sections, formatting',
        levels: [
          'Fills in a template with their details',
          'Groups information under headings or in paragraphs',
          'Sets it out so that each key fact can be found at a glance',
          'Puts the strongest point first, and keeps it to one page',
        ],
      },
      {
        name: 'Formal wording',
        called: 'tone, language, professional language, formality, professionalism',
        levels: [
          'Picks formal phrases from a bank',
          'Uses formal wording in most lines',
          'Keeps wording formal, exact and checked for slips',
          'Uses the role’s own key words and strong action verbs',
        ],
      },
    ],
    supports: [
      'Give skill cards to sort into “like me” and “not yet”, counting hobbies and help at home.',
      'Offer a template and a finished example, and allow made-up contact details.',
    ],
  },
];
