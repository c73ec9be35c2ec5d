import type { SubjectPractice, Topic } from './topic';

/** For a topic in no subject that the library knows. */
export const ANY_TOPIC: Omit<Topic, 'cue'> = {
  id: 'any',
  subjects: [],
  reach: 'general',
  name: 'the topic',
  goal: 'explain or show its main points, with an example',
  snag: 'New words and new ideas arrive together, and one way of explaining will not reach everyone.',
  choice: 'Collect pupils’ own questions about {topic}, and let each choose one to follow.',
  show: 'Put the three main points about {topic} on cards, each with a photo or object and one plain sentence.',
  express: 'Let pupils show what they know by a labelled drawing, speech, writing or a demonstration.',
  opener: 'Show one photo or real object from today’s topic. Pupils note what they know and wonder.',
  model: 'Go through the main points one card at a time, linking each to something that pupils already know.',
  practice:
    'Pupils match new pictures or facts to the main points, then put each point in their own words or drawings.',
  stretch: 'Pupils judge which point matters most, and create a question on it for a partner.',
  check: 'Cover the cards. Pupils say or show two things that they now know about {topic}, with an example of one.',
  job: 'collects the group’s best example of each idea',
  ways: [
    'Ask which three questions the student would put to an expert on {interest}. They ask three like those about {topic}, and hunt for the answers in the lesson.',
    'Give a blank four-panel comic. The student shows {character} finding out about {topic}, with one true point from the lesson in each panel.',
  ],
};

/** For something to be done, in no subject that the library knows. */
export const ANY_SKILL: Omit<Topic, 'cue'> = {
  ...ANY_TOPIC,
  goal: 'carry out the steps of this skill, and say how they know that it is done well',
  snag: 'Someone who has the skill does it too fast for a learner to see the steps or the decisions.',
  choice: 'Let pupils choose whether to watch again, try with a partner or try alone first.',
  show: 'Put the steps for {topic} on a numbered photo card, with a picture of what a good result looks like.',
  express: 'Let pupils show the skill by doing it, or by directing a partner through it.',
  opener: 'Show where this skill is used in real life, and what a good result looks like.',
  model: 'Demonstrate {topic} once at normal speed, then slowly, saying each decision and any safety rule.',
  practice: 'In pairs, one pupil tries it while the other follows the steps on the card, and then they swap.',
  stretch: 'Show two attempts. Pupils judge which is better, and say what they would change in the other.',
  check: 'Watch each pupil do it once more without prompts, and ask how they know that it is right.',
  job: 'follows the steps on the card, and says which comes next',
  ways: [
    'Ask for the steps of something that the student does well in {interest}. They break {topic} into steps in the same way, and try the first.',
    'Set up the practice as a job for {character}. The student carries it out with the same steps as the class.',
  ],
};

export const ANY_SUBJECT: Required<Omit<SubjectPractice, 'cue'>> = {
  engage: {
    udl: '8.2',
    text: 'Offer the main task with a started example, with prompts only or open-ended, and let pupils choose.',
  },
  scaffold: {
    udl: '6.3',
    text: 'Give a one-page organiser for {topic}, with the first part filled in, for pupils to add to as they go.',
  },
  way: 'Have the student sum up their work on {name} in the style of {format}, using {keyWords} correctly.',
};

/** For war, persecution and the like: the student's ways of thinking carry over, and the interest's props do not. */
export const GRAVE_WAYS: readonly string[] = [
  'Ask how the student decides whether a claim about {interest} can be trusted. They put the same tests to one source on {topic}, and say what it shows.',
  'Ask which small details they notice in {interest} that others miss. Give one of today’s photographs or accounts to study as closely, marking three details and what each shows.',
  'Ask how they would set out facts about {interest} for a beginner: as a timeline, a map or a fact file. They use that layout for {topic}, with evidence for each point.',
];

/** The same, where pupils are to write about it. */
export const GRAVE_WRITING_WAYS: readonly string[] = [
  'Ask for three sentences about {interest}, and mark the exact details that make them clear. The student looks for details as exact in the lesson’s sources, for {topic}.',
  'Bring a short piece of today’s kind of writing about {interest}. The student labels how it is built, and uses only that structure for the class piece.',
  'Ask what makes the student trust something written about {interest}. They check their own draft by those tests, finding the source for each fact.',
];

/** Takes the place of a third way that would repeat the second. */
export const QUIZ_WAY =
  'Have the student make a quiz on {name}, themed on {interest}, with five questions and answers that use {keyWords}. A partner tries it.';

/** Stand in for a way that needs particulars of an interest that only the student knows. */
export const OPEN_WAYS: readonly string[] = [
  'Ask what the student would count, score or compare in {interest}. Retell today’s first example of {name} with those things, for them to work through and then make up the next.',
  'Bring three pictures to do with {interest}. The student picks one, writes a question on {name} about it, and works out the answer for a partner to check.',
  'The student teaches {name} to a partner, with an example of their own from {interest}.',
];
