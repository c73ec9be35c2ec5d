import type { Feeling, RegulationOption } from './option';

// Hunger has its own option, whatever the goal.
const ALL_BUT_HUNGER: readonly Feeling[] = [
  'worried',
  'angry',
  'overwhelmed',
  'sad',
  'too loud',
  'embarrassed',
  'tired',
  'restless',
  'excited',
  'frozen',
  'hot',
  "don't know",
];

export const PEOPLE_OPTIONS: readonly RegulationOption[] = [
  {
    text: 'Say or show an adult: “I need time on my own. Please check on me soon.”',
    picture: 'tent',
    feelings: ALL_BUT_HUNGER,
    goals: ['alone'],
  },
  {
    text: 'Say or show an adult you trust: “{feeling} Please help me.”',
    picture: 'person-raising-hand',
    feelings: ALL_BUT_HUNGER,
    goals: ['help'],
  },
  {
    text: 'Say or show someone near you: “{feeling} I do not need to change it.”',
    picture: 'open-hands',
    feelings: ALL_BUT_HUNGER.filter((feeling) => feeling !== 'hot'),
    goals: ['stay as I am'],
  },
  {
    text: 'Say or show an adult: “{feeling} Please show me one small thing to start with.”',
    picture: 'teacher',
    feelings: ['worried', 'angry', 'overwhelmed', 'sad', 'embarrassed', 'tired', 'excited', "don't know"],
    goals: ['ready'],
  },
  {
    text: 'Ask someone you trust to stay near you. You do not have to talk.',
    picture: 'people-holding-hands',
    feelings: ['worried', 'sad', 'embarrassed', "don't know"],
    goals: ['calmer'],
  },
  {
    text: 'Say or show an adult: “I need a break. Please talk to me later.”',
    picture: 'pause-button',
    feelings: ['angry', 'overwhelmed'],
    goals: ['calmer'],
  },
  {
    text: 'Say or show an adult: “{feeling} Can I be somewhere else?”',
    picture: 'muted-speaker',
    feelings: ['too loud'],
    goals: ['calmer', 'ready', 'more awake'],
  },
  {
    text: 'Show an adult this: “I can’t talk right now. Please give me time.”',
    picture: 'face-without-mouth',
    feelings: ['frozen'],
    goals: ['calmer', 'ready', 'more awake'],
  },
  {
    text: 'Say or show an adult: “I need to move. Where and when can I do that?”',
    picture: 'person-running',
    feelings: ['restless'],
    goals: ['calmer', 'ready', 'more awake'],
  },
  {
    text: 'Tell or show someone what you are excited about.',
    picture: 'star-struck',
    feelings: ['excited'],
    goals: ['calmer', 'more awake'],
  },
  {
    text: 'Say or show an adult: “I am tired. Can I have a rest?”',
    picture: 'couch-and-lamp',
    feelings: ['tired'],
    goals: ['calmer'],
  },
  {
    text: 'Say or show an adult: “Can I have some fresh air?”',
    picture: 'wind-face',
    feelings: ['tired', 'sad', "don't know", 'worried', 'embarrassed', 'angry', 'overwhelmed'],
    goals: ['more awake'],
  },
  {
    text: 'Say or show an adult: “I am hungry or thirsty. What can I have now?”',
    picture: 'red-apple',
    feelings: ['hungry'],
    goals: ['calmer', 'ready', 'more awake', 'alone', 'help', 'stay as I am'],
  },
  {
    text: 'Say or show an adult: “I am too hot. Can you help me cool down?”',
    picture: 'thermometer',
    feelings: ['hot'],
    goals: ['calmer', 'ready', 'more awake', 'stay as I am'],
  },
];
