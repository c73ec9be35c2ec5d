import type { Barrier } from './option';

export const LANGUAGE_AND_LITERACY: readonly Barrier[] = [
  {
    id: 'language',
    label: 'English',
    text: 'If meaning is carried by English alone, pupils who are learning it cannot show what they understand.',
    option: {
      udl: '2.3',
      text: 'Share {keyWords} beforehand with pictures and a home-language version, and let pupils think and rehearse in any language.',
    },
  },
  {
    id: 'reading',
    label: 'Print',
    text: 'If the ideas are only in print, decoding decides who gets to them.',
    option: {
      udl: '2.2',
      text: 'Read aloud anything that pupils need, and give it in short, well-spaced chunks that anyone can hear again.',
    },
  },
  {
    id: 'reading-aloud',
    label: 'Reading aloud',
    text: 'Waiting to be picked to read takes attention from the meaning.',
    option: {
      udl: '7.4',
      text: 'Read the text aloud yourself or play a recording. Take only volunteers, and give them their lines beforehand.',
    },
  },
  {
    id: 'writing',
    label: 'Writing',
    text: 'When every idea has to be handwritten, the page shows less than pupils know.',
    option: {
      udl: '5.2',
      text: 'Print anything that would be copied. Let anyone say each sentence first, then type it, dictate it or arrange ready-made words.',
    },
  },
  {
    id: 'spelling',
    label: 'Spelling',
    text: 'Stopping for spellings breaks the thread, and limits the words that pupils risk.',
    option: {
      udl: '5.2',
      text: 'Put the likely words on a card, and have pupils underline a doubtful spelling and carry on.',
    },
  },
  {
    id: 'long-answers',
    label: 'Long answers',
    text: 'A long answer asks pupils to find, order and write ideas all at once.',
    option: {
      udl: '6.3',
      text: 'Have pupils put one idea on each slip and order the slips, then build the answer one part at a time.',
    },
  },
  {
    id: 'typing',
    label: 'Typing',
    text: 'Slow typing uses up the time meant for thinking.',
    option: { udl: '5.2', text: 'Give a starter file, so that pupils change and arrange more than they type.' },
  },
  {
    id: 'vocabulary',
    label: 'New words',
    text: 'Too many new words at once crowd out the idea.',
    option: {
      udl: '2.1',
      text: 'Give each pupil a small picture glossary before the lesson, and accept everyday words while the new ones settle.',
    },
  },
  {
    id: 'old-language',
    label: 'Unfamiliar language',
    text: 'Unfamiliar wording hides ideas that pupils could otherwise handle.',
    option: {
      udl: '2.1',
      text: 'Put a plain-English version beside the original wording, and give the meaning before the term.',
    },
  },
  {
    id: 'spoken-language',
    label: 'Spoken language',
    text: 'Fast, long speech is gone before some pupils have made sense of it.',
    option: {
      udl: '2.5',
      text: 'Use short sentences with a gesture or picture, wait ten seconds, and accept pointing as an answer.',
    },
  },
  {
    id: 'speech-sounds',
    label: 'Saying it clearly',
    text: 'A pupil can know a sound or an answer and still find it hard to say.',
    option: {
      udl: '5.4',
      text: 'Let anyone show an answer by pointing. Give speakers time to finish, say the word back clearly without asking for a repeat, and use any cues from their speech therapist.',
    },
  },
  {
    id: 'literal',
    label: 'Hidden meanings',
    text: 'Meanings that are only implied leave literal thinkers guessing.',
    option: {
      udl: '2.1',
      text: 'Say when words are not meant literally, and show what they say beside what they mean.',
    },
  },
  {
    id: 'worded',
    label: 'Worded questions',
    text: 'The wording of a question can hide a task that pupils could do.',
    option: {
      udl: '2.1',
      text: 'Read each question aloud, and have pupils draw or retell it and ring what it asks before they start.',
    },
  },
  {
    id: 'explaining',
    label: 'Putting thinking into words',
    text: 'A pupil can understand an idea and still not have the sentences for it.',
    option: {
      udl: '5.3',
      text: 'Let pupils point to or draw their thinking first, then offer “I know … because …” to rehearse with a partner.',
    },
  },
  {
    id: 'speaking',
    label: 'Answering aloud',
    text: 'If speech is the only way to join in, some pupils’ thinking goes unseen.',
    option: {
      udl: '5.4',
      text: 'Let anyone answer by card, pointing, writing or device, or to one partner, and count each the same as speaking.',
    },
  },
  {
    id: 'aac',
    label: 'Communicating without speech',
    text: 'Quick spoken turns leave no room for a pupil who uses a communication aid.',
    option: {
      udl: '5.4',
      text: 'Have today’s key words ready in the pupil’s aid, give questions ahead, and wait for the answer. Let anyone respond by pointing or choosing.',
    },
  },
  {
    id: 'notation',
    label: 'Notation',
    text: 'Symbols that have not been taught stand between pupils and the task.',
    option: {
      udl: '2.2',
      text: 'Write the plain name beside each symbol, and let anyone work from the names or by copying you.',
    },
  },
  {
    id: 'scales',
    label: 'Reading a scale',
    text: 'A crowded scale is easy to start from the wrong end.',
    option: { udl: '2.2', text: 'Enlarge the scale, mark its zero with an arrow, and count up from there together.' },
  },
];
