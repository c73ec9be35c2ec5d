import type { SubjectPractice, Topic } from './topic';

/** For a topic in no subject that the library knows. */
export const ANY_TOPIC: Omit<Topic, 'cue'> = {
  id: 'any',
  subjects: [],
  reach: 'general',
  name: 'the topic',
  goal: 'explain or show one main idea in {topic}, with an example',
  snag: 'New words and new ideas arrive together, and one way of explaining will not reach everyone.',
  choice: 'Collect pupils’ own questions about {topic}, and let each choose one to follow.',
  show: 'Put the three main points about {topic} on cards, each with a photo or object and one plain sentence.',
  express: 'Let pupils show what they know by a labelled drawing, speech, writing or a demonstration.',
  opener: 'Show a picture or object linked to {topic}. Pupils note what they know and wonder.',
  model: 'Go through the main points one card at a time, linking each to something that pupils already know.',
  practice:
    'Pupils match new pictures or facts to the main points, then put each point in their own words or drawings.',
  stretch: 'Pupils judge which point matters most, and create a question on it for a partner.',
  check: 'Cover the cards. Pupils say or show two things that they now know about {topic}, with an example of one.',
  job: 'collects the group’s best example of each idea',
  ways: [
    'After your first example of {topic}, ask what in {interest} is most like it, and where the likeness stops.',
    'Put the main ideas of {topic} on cards. The student finds an example or comparison from {interest} for each, and says which fits least well.',
  ],
};

/** For something to be done, in no subject that the library knows. */
export const ANY_SKILL: Omit<Topic, 'cue'> = {
  ...ANY_TOPIC,
  goal: 'carry out the steps of this skill, and say how they know that it is done well',
  snag: 'Someone who has the skill does it too fast for a learner to see the steps or the decisions.',
  choice: 'Let pupils choose whether to watch again, try with a partner or try alone first.',
  show: 'Put the steps of {topic} on a numbered photo card, with a picture of what a good result looks like.',
  express: 'Let pupils show the skill by doing it, or by directing a partner through it.',
  opener: 'Show where this skill is used in real life, and what a good result looks like.',
  model: 'Demonstrate it once at normal speed, then slowly, saying each decision and any safety rule.',
  practice: 'In pairs, one pupil tries it while the other follows the steps on the card, and then they swap.',
  stretch: 'Show two attempts. Pupils judge which is better, and say what they would change in the other.',
  check: 'Watch each pupil do it once more without prompts, and ask how they know that it is right.',
  job: 'follows the steps on the card, and says which comes next',
  ways: [
    'Ask how someone gets good at {process}. The student breaks {topic} into steps in the same way, and tries the first.',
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
  way: 'Have the student explain {topic} in the style of {format}, using {keyWords} correctly.',
};

/** For war, persecution and the like: the student's ways of thinking carry over, and the interest's props do not. */
export const GRAVE_WAYS: readonly string[] = [
  'Ask how the student decides whether a claim about {interest} can be trusted. They put the same tests to one source on {topic}, and say what it shows.',
  'Ask which small details they notice in {interest} that others miss. Give one source on {topic} to study as closely, marking three details and what each shows.',
  'Ask what someone would miss about {interest} if they heard only one person’s account. The student then lists what one source on {topic} tells us, and what it leaves out.',
];

/** For an interest whose particulars only the student knows. */
export const OPEN_WAYS: readonly string[] = [
  'Show your first example of {name}, then ask the student to rework it so that it is about {interest}. They supply the details, and you check that the idea still holds.',
  'Bring three pictures linked to {interest}. The student picks one and builds an example or question on {name} round it, using {keyWords}.',
  'Put each main idea of {name} on a card. The student matches each to a real example or comparison from {interest}, and explains one match to a partner.',
];
