import type { Rubric } from '../rubric';

export const SPEAKING: readonly Rubric[] = [
  {
    id: 'speaking',
    field: 'speaking',
    criteria: [
      {
        name: 'Content',
        called:
          'information, facts, knowledge, ideas, subject knowledge, detail, accuracy, understanding, topic knowledge, interesting facts',
        levels: [
          'Shares one fact or idea[ about {topic}]',
          'Shares several points that keep to the subject',
          'Explains each main point with a detail or example',
          'Picks details for these listeners, and says why the subject matters',
        ],
      },
      {
        name: 'Structure',
        called: 'organisation, order, sequence, introduction and conclusion, beginning middle end',
        levels: [
          'Names the subject at the start',
          'Gives points in a planned order, using cards or pictures',
          'Has an opening, points in a clear order and an ending',
          'Opens with a hook, and comes back to it at the end',
        ],
      },
      {
        name: 'Reaching the audience',
        called:
          'delivery, communication, presentation, engagement, audience, presentation skills, sharing, presenting, audience engagement, speaking, confidence, body language, gesture',
        levels: [
          'Shares it with one person, by voice, sign, device or recording',
          'Gets the main points across, with a script or prompts',
          'Makes each point easy to follow, using pauses, an object or pictures',
          'Involves the audience with a question, an example or a demonstration',
        ],
      },
    ],
    supports: [
      'Offer a choice of audience: the class, a small group, one adult or a recording.',
      'Allow cue cards, a script or a communication aid. Credit the message, never gaze, posture or fluency.',
    ],
  },
  {
    id: 'persuasive-speech',
    field: 'speaking',
    criteria: [
      {
        name: 'Case',
        called: 'argument, content, ideas, reasons, evidence, position, claim, message',
        levels: [
          'Says what they want the audience to think or do',
          'Gives reasons for it',
          'Backs each reason with a fact or example, and ends with a call to act',
          'Answers the doubt that this audience is likeliest to have',
        ],
      },
      {
        name: 'Persuasive techniques',
        called:
          'rhetorical devices, language, techniques, persuasive language, rhetoric, devices, persuasion, persuasive devices',
        levels: [
          'Uses a strong word or phrase from a bank',
          'Uses one device, such as a question or a list of three',
          'Uses several devices that suit the audience',
          'Builds to a key line, and brings it back at the end',
        ],
      },
      {
        name: 'Reaching the audience',
        called: 'delivery, presentation, engagement, communication, audience, confidence, body language',
        levels: [
          'Shares it with one person, by voice, sign, device or recording',
          'Gets the main points across, with a script or prompts',
          'Uses pauses, stress or visuals so that each point lands',
          'Speaks to this audience’s own concerns, or answers their questions',
        ],
      },
    ],
    supports: [
      'Offer a choice of audience: the class, a small group, one adult or a recording.',
      'Give a speech frame and a marked-up model. Credit the message, never gaze, posture or fluency.',
    ],
  },
  {
    id: 'debate',
    field: 'speaking',
    criteria: [
      {
        name: 'Making a case',
        called: 'argument, arguments, matter, content, evidence, reasoning, reasons, claim, use of evidence',
        levels: [
          'States their side, by voice, sign, device or card',
          'Gives a reason for their side',
          'Makes points that are each backed by evidence or an example',
          'Shows why their strongest point outweighs the other side’s',
        ],
      },
      {
        name: 'Responding',
        called: 'rebuttal, counterargument, listening, response, refutation, cross examination, questioning',
        levels: [
          'Notes one thing that the other side said',
          'Says which point they disagree with',
          'Answers the other side’s point with a reason or evidence',
          'Finds the weak step in an argument, and turns it to their own case',
        ],
      },
      {
        name: 'Order of the case',
        called: 'structure, method, organisation',
        levels: [
          'Gives a prepared point when their turn comes',
          'Gives points in a planned order',
          'Opens with their position, signposts each point and sums up',
          'Links their points to what teammates have said and will say',
        ],
      },
    ],
    supports: [
      'Give the question and the sides ahead of time, with evidence cards and thinking time before replies.',
      'Let points be spoken, typed or read out by a teammate, and count each the same.',
    ],
  },
  {
    id: 'discussion',
    field: 'speaking',
    criteria: [
      {
        name: 'Contributing',
        called: 'contribution, participation, ideas, speaking, sharing ideas, taking part, talk, communication',
        askedBy: 'contribute',
        levels: [
          'Shares one idea, by voice, sign, device or note',
          'Shares an idea and a reason, in any of those ways',
          'Offers ideas with reasons or evidence, by voice, sign, device or note',
          'Raises a question or idea that takes the group somewhere new',
        ],
      },
      {
        name: 'Building on others',
        called: 'listening, responding, active listening, collaboration, respect, interaction, building on ideas',
        askedBy: 'build on',
        levels: [
          'Shows agreement or disagreement, with a card or a word',
          'Replies to what someone else has offered',
          'Adds to, questions or challenges another person’s idea',
          'Draws several people’s ideas together, or says how their own has changed',
        ],
      },
      {
        name: 'Preparing',
        called: 'preparation, notes, evidence, text evidence, use of text',
        askedBy: 'prepared',
        levels: [
          'Marks one part or question to bring',
          'Brings a note or question on the material',
          'Brings notes or questions, and uses them in the discussion',
          'Brings evidence for more than one view',
        ],
      },
    ],
    supports: [
      'Give the questions ahead of time, so that ideas can be noted or put on a device, and leave pauses for replies.',
      'Count spoken, signed, typed and written contributions the same, and judge what is offered, not how often.',
    ],
  },
  {
    id: 'recitation',
    field: 'speaking',
    criteria: [
      {
        name: 'Knowing the piece',
        called: 'memory, memorisation, accuracy, recall, knows the words, preparation',
        levels: [
          'Joins in with a line or a repeated part',
          'Gives most of the piece, with prompts',
          'Gives the whole piece in order, with the words nearby if wanted',
          'Picks up again from any point after a pause',
        ],
      },
      {
        name: 'Bringing out the meaning',
        called: 'expression, delivery, performance, intonation, voice, tone, pace, actions',
        levels: [
          'Picks a word to stress or sign large',
          'Uses a pause, stress or action in one part',
          'Uses pace, stress or action to fit the meaning throughout',
          'Marks a turn in the piece with a clear change in delivery',
        ],
      },
      {
        name: 'Understanding',
        called: 'meaning, interpretation, comprehension',
        levels: [
          'Says or shows what the piece is about',
          'Explains a line in their own words',
          'Explains what the piece means and how it feels',
          'Gives a reason from the words for a choice in their performance',
        ],
      },
    ],
    supports: [
      'Give a recording and a copy with pictures, to learn a few lines at a time.',
      'Let pupils perform in a group, to one adult or on a recording.',
    ],
  },
  {
    id: 'interviewing',
    field: 'speaking',
    criteria: [
      {
        name: 'Questions',
        called: 'questioning, preparation, open questions, planning, quality of questions',
        levels: [
          'Picks a question from a list',
          'Prepares several questions on the subject',
          'Prepares open questions in a sensible order',
          'Adds a follow-up that comes from an answer',
        ],
      },
      {
        name: 'Recording answers',
        called: 'notes, listening, note taking, recording, accuracy',
        levels: [
          'Keeps one answer, as a note, picture or recording',
          'Notes the main answers',
          'Records the answers accurately, with the person’s permission',
          'Picks out exact words worth quoting',
        ],
      },
      {
        name: 'Sharing what was learnt',
        called: 'summary, findings, presentation, reflection, write up, content',
        levels: [
          'Gives one thing that they found out',
          'Gives several things that the person said',
          'Sums up what the interview showed',
          'Compares it with another source or view',
        ],
      },
    ],
    supports: [
      'Offer question starters, and a person in school to interview for anyone who wants one.',
      'Let questions be asked aloud, in writing or by device.',
    ],
  },
  {
    id: 'being-interviewed',
    field: 'speaking',
    criteria: [
      {
        name: 'Answers',
        called: 'content, responses, examples, communication, answering questions, relevance',
        levels: [
          'Gives a prepared answer to one question',
          'Answers each question with a point about themselves',
          'Backs each answer with a real example',
          'Fits the examples to what the role needs',
        ],
      },
      {
        name: 'Preparing',
        called: 'preparation, research, knowledge of the role',
        levels: [
          'Says what the role is',
          'Notes a few facts about the role',
          'Brings notes that match their strengths to the role',
          'Prepares for a hard question, and uses that answer',
        ],
      },
      {
        name: 'Asking',
        called: 'questions, asking questions, self advocacy',
        levels: [
          'Picks a question to ask from a list',
          'Asks a prepared question',
          'Asks about the role, and asks for time or a repeat when needed',
          'Asks a follow-up that comes from what was said',
        ],
      },
    ],
    supports: [
      'Give the questions ahead of time, and allow notes.',
      'Offer a quiet room and spoken or typed answers. Credit what is said, never gaze, handshake or dress.',
    ],
  },
  {
    id: 'recording',
    field: 'speaking',
    criteria: [
      {
        name: 'Content',
        called: 'information, accuracy, ideas, facts, knowledge, message, understanding',
        levels: [
          'Shares one fact or idea[ about {topic}]',
          'Covers several points that keep to the subject',
          'Gets the main message across with accurate details or examples',
          'Picks and angles the material for its audience',
        ],
      },
      {
        name: 'Structure',
        called: 'script, planning, organisation, storyboard, sequence',
        levels: [
          'Plans one part, in words or pictures',
          'Follows a simple script or storyboard',
          'Has an opening, linked parts and an ending',
          'Opens with a hook, and cuts whatever slows it down',
        ],
      },
      {
        name: 'Production',
        called:
          'editing, technical, sound, audio quality, technical quality, camera work, delivery, presentation, sound quality',
        levels: [
          'Records one clip',
          'Records clips that can be heard or seen clearly',
          'Joins the parts smoothly, with clear sound throughout',
          'Uses sound, shots or captions to stress the key points',
        ],
      },
    ],
    supports: [
      'Give a script or storyboard frame, a quiet place to record and as many takes as needed.',
      'Offer jobs on and off the microphone or camera, using school devices.',
    ],
  },
];
