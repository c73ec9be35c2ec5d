import type { Rubric } from '../rubric';

export const PROJECTS: readonly Rubric[] = [
  {
    id: 'sketchbook',
    field: 'art',
    criteria: [
      {
        name: 'Developing ideas',
        called: 'ao1, artist research, research, ideas, develop, artist links',
        levels: [
          'Collects a picture or artist that fits the theme',
          'Notes what interests them in several sources',
          'Develops their own ideas from artists and sources that they have studied',
          'Combines influences into a direction of their own',
        ],
      },
      {
        name: 'Experimenting',
        called: 'ao2, experimentation, materials, techniques, refine, refining',
        askedBy: 'media',
        levels: [
          'Tries one material on the theme',
          'Tries several materials or techniques',
          'Tries a range of media, and refines the ones that suit the idea',
          'Combines or adapts media in answer to what the tries showed',
        ],
      },
      {
        name: 'Recording and notes',
        called: 'ao3, annotation, recording, observation, drawing, record',
        askedBy: 'annotations',
        levels: [
          'Adds a drawing or photo of their own',
          'Records from observation, with short labels',
          'Records observations, with notes that explain each choice',
          'Uses the notes to decide what to try next',
        ],
      },
      {
        name: 'Personal response',
        isExtra: true,
        called: 'ao4, outcome, final outcome, presentation, present',
        askedBy: 'final piece',
        levels: [
          'Picks an idea to take forward',
          'Makes a piece that uses one of the tries',
          'Makes a finished piece that grows from the sketchbook',
          'Resolves the piece so that its meaning comes across unaided',
        ],
      },
    ],
    supports: [
      'Give a page-by-page checklist with an example of each kind of page.',
      'Accept typed or recorded notes, and supply a choice of media, including dry ones.',
    ],
  },
  {
    id: 'history-model',
    field: 'humanities',
    criteria: [
      {
        name: 'True to the time or place',
        called: 'accuracy, historical accuracy, features, research, knowledge, detail, content',
        levels: [
          'Includes one feature seen in a source',
          'Includes several features, with a picture alongside',
          'Shows the key features as the sources describe them',
          'Marks which parts come from evidence and which are guesses',
        ],
      },
      {
        name: 'Making',
        called: 'construction, model, craftsmanship, materials, build, design',
        levels: [
          'Joins ready-made parts',
          'Builds the main shape from a plan',
          'Builds a firm model whose parts can be recognised',
          'Keeps the parts in proportion, or makes one work',
        ],
      },
      {
        name: 'Explaining',
        called: 'explanation, labels, understanding, description, explain',
        levels: [
          'Names a part while pointing to it',
          'Labels the main parts',
          'Explains what the parts were for, and how people used them',
          'Explains what the design shows about those people’s lives',
        ],
      },
    ],
    supports: [
      'Give labelled pictures to work from, and supply materials and time in school.',
      'Accept a card, brick or digital model, with a spoken or written explanation.',
    ],
  },
  {
    id: 'business-analysis',
    field: 'humanities',
    criteria: [
      {
        name: 'Business ideas',
        called: 'knowledge, understanding, ao1, terminology, key terms, content',
        levels: [
          'Matches a key term to an example',
          'Defines the key terms',
          'Uses the right terms and ideas accurately',
          'Links ideas from different parts of the course',
        ],
      },
      {
        name: 'Applying to the case',
        called: 'application, ao2, context, use of the case study, evidence',
        levels: [
          'Picks out one fact about the business',
          'Links some points to facts about the business',
          'Ties each point to this business’s own facts or figures',
          'Shows why a usual answer would not suit this business',
        ],
      },
      {
        name: 'Analysis',
        called: 'reasoning, explanation, chains of reasoning',
        levels: [
          'Matches a point to its effect',
          'Gives an effect of each point',
          'Traces how each point leads to costs, sales or other results',
          'Shows how the points affect each other',
        ],
      },
      {
        name: 'Evaluation',
        called: 'judgement, recommendation, conclusion, ao3, evaluate, justify',
        levels: [
          'Picks the point that matters most',
          'Gives a judgement with a reason',
          'Weighs the points and reaches a supported judgement',
          'Says what the judgement depends on',
        ],
      },
    ],
    supports: [
      'Give a short case with its key facts marked, in print and as audio.',
      'Offer a chain frame: “This means … so … which leads to …”.',
    ],
  },
  {
    id: 'written-reflection',
    field: 'writing',
    criteria: [
      {
        name: 'What happened',
        called: 'description, detail, content, examples, evidence',
        levels: [
          'Names one thing that they did',
          'Describes what they did',
          'Picks out specific moments that mattered',
          'Sets what they expected beside what happened',
        ],
      },
      {
        name: 'What it taught them',
        called: 'reflection, insight, learning, depth, thinking, analysis',
        levels: [
          'Picks a word for how it went',
          'Says one thing that they learnt',
          'Explains what they learnt, and which moment taught it',
          'Shows how their thinking has changed',
        ],
      },
      {
        name: 'Next time',
        called: 'next steps, goals, action, application, improvement',
        levels: [
          'Picks something to do again or differently',
          'Names a next step',
          'Gives a specific next step that follows from what they learnt',
          'Says where else they could use it',
        ],
      },
    ],
    supports: [
      'Give photos from the activity and three prompts: what, so what, now what?',
      'Accept writing, typing or a voice note, and let pupils choose how personal to be.',
    ],
  },
  {
    id: 'signing',
    field: 'language',
    criteria: [
      {
        name: 'Message',
        called: 'communication, content, meaning, vocabulary, interaction, can be understood',
        levels: [
          'Gets one idea across with a single sign',
          'Signs practised phrases, with a prompt',
          'Signs each part of the task so that a partner understands',
          'Adds a detail, or repairs a misunderstanding in sign',
        ],
      },
      {
        name: 'Handshape',
        called: 'handshapes, fingerspelling, accuracy, sign production, orientation',
        levels: [
          'Copies a handshape, in their own range of movement',
          'Forms practised signs, with a video alongside',
          'Forms each sign and letter so that it can be told apart',
          'Keeps handshapes clear when signs follow each other quickly',
        ],
      },
      {
        name: 'Movement and place',
        called: 'movement, location, signing space, fluency',
        levels: [
          'Copies the movement of one sign',
          'Makes practised signs in the right place',
          'Gives each sign its movement and place',
          'Uses the signing space to show who or where',
        ],
      },
      {
        name: 'Face and body grammar',
        isExtra: true,
        called: 'non manual features, nmf, facial expression, facial grammar, non manual markers',
        levels: [
          'Tells a question from a statement when watching',
          'Copies the marker for a question',
          'Marks questions and statements so that a partner can tell them apart',
          'Uses markers to show degree or a negative',
        ],
      },
    ],
    supports: [
      'Give short videos that can be slowed and replayed, filmed from the signer’s side too.',
      'Let pupils sign to one partner or on video, with signs adapted to their own hands.',
    ],
  },
  {
    id: 'chatting',
    field: 'personal',
    criteria: [
      {
        name: 'Sharing something',
        called: 'starting a conversation, initiating, sharing, communication, greeting, topic',
        levels: [
          'Shows or names something that they like, to a familiar person',
          'Shares a thought or interest when invited',
          'Starts an exchange about something that matters to them, in any form',
          'Finds an interest that they and another person share',
        ],
      },
      {
        name: 'Back and forth',
        called: 'turn taking, listening, responding, asking questions, reciprocity',
        levels: [
          'Responds to a partner, in any way',
          'Replies to a comment or question, with time to think',
          'Leaves room for the other person, and responds to what they offer',
          'Checks what the other person meant when unsure',
        ],
      },
      {
        name: 'Saying what suits them',
        called: 'self advocacy, ending a conversation, boundaries',
        levels: [
          'Shows when they have had enough',
          'Uses a practised phrase or card to pause or leave',
          'Joins, pauses or ends a conversation when they choose',
          'Tells a partner what makes talking easier for them',
        ],
      },
    ],
    supports: [
      'Start from shared interests, with a partner that the pupil chooses and something to do side by side.',
      'Teach both partners that people talk and listen differently, and welcome movement and looking away.',
    ],
  },
];
