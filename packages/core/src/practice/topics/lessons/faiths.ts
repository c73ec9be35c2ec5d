import { says } from '../../triggers/cues';
import { lessonsIn, type Shared } from './lessons-in';

const SHARED: Shared = {
  subjects: ['belief'],
  express: 'Let pupils match pictures to meanings, draw and label, or explain aloud or in writing.',
};

export const FAITHS = lessonsIn(SHARED, [
  {
    name: 'the Five Pillars of Islam',
    cue: says('(?:five|5) pillars'),
    covers: 'islam muslim mean today britain life live daily important practice',
    goal: 'name the Five Pillars, and explain how they shape a Muslim’s life',
    snag: 'Five new Arabic words arrive together, and can be learnt as a list with no meaning.',
    words: ['Shahadah', 'Salah', 'Zakah', 'Sawm', 'Hajj'],
    choice: 'Let pupils choose one pillar to explore, with no need to share their own beliefs.',
    show: 'Draw five pillars under one roof, each with its name, a photo from life today and a Muslim’s own words.',
    opener: 'Ask what pillars do for a building, and what might hold up a way of life.',
    model:
      'Introduce declaring faith, prayer, giving, fasting in Ramadan and pilgrimage to Makkah. Show how one fits into a Muslim’s ordinary week, and why it matters to them.',
    practice: 'Pupils match each pillar to what is done and why, then show how one affects daily life today.',
    stretch: 'Pupils judge which pillar might do most to build community, and give a reason.',
    check: 'Show five pictures. Look for each matched to its pillar, and what one means to Muslims.',
    job: 'keeps each pillar’s name beside its action and its meaning',
    ways: [
      'Ask what people who are devoted to {interest} do daily, yearly or once in a lifetime. The student sorts the pillars by how often they come, and says how a faith differs from a hobby.',
      'Give photos of the five pillars being lived today. The student makes a respectful card for each, laid out like a guide to {interest}, with what is done and why.',
    ],
  },
  {
    name: 'Diwali',
    cue: says('di[wv]ali|deepavali|rama and sita'),
    covers: 'story hindu celebrate festival light important diva diya lamp symbol mean good evil',
    goal: 'retell the story of Rama and Sita, and explain what light stands for at Diwali',
    snag: 'The story has many new names, and the lamps are easier to remember than their meaning.',
    words: ['Diwali', 'diya', 'symbol'],
    choice: 'Let pupils choose a scene or custom to explore, with no need to share their own beliefs.',
    show: 'Show the story in five pictures, ending beside a real diya and a photo of a family celebrating today.',
    opener: 'Show an unlit lamp and a battery light, and ask what light makes pupils think of.',
    model:
      'Tell how Ravana took Sita, how Rama and Hanuman rescued her, and how lamps lit their way home. Explain that, for many Hindus, light stands for good overcoming evil.',
    practice:
      'Pairs order and retell the story, then each pupil makes or draws a diya, labelled with what its light means.',
    stretch: 'Pupils judge why light is a good symbol for goodness, and think of another.',
    check: 'Ask why many Hindus light lamps at Diwali. Look for Rama and Sita’s return, and good overcoming evil.',
    job: 'keeps the scenes in order, and asks what each one means',
    ways: [
      'Ask how someone would be welcomed home after a great success in {interest}. The student compares that with the lamps for Rama and Sita, and says what the light means to Hindus.',
      'Give five pictures of the story. The student orders and retells them in a way borrowed from {interest}, ending with why lamps are lit today.',
    ],
  },
  {
    name: 'the Good Samaritan',
    cue: says('good samaritan'),
    covers: 'parable story jesus christian teach neighbour mean message',
    goal: 'retell the parable, and say what it teaches Christians about being a neighbour',
    snag: 'The surprise is lost unless pupils know that Jews and Samaritans then mistrusted each other.',
    words: ['parable', 'neighbour', 'Samaritan'],
    choice: 'Let pupils choose one person in the story to follow, with no need to share their own beliefs.',
    show: 'Draw the road with each traveller on it, and a thought bubble for each.',
    opener: 'Ask who counts as a neighbour.',
    model:
      'Tell how a priest and a Levite passed the injured man, and a Samaritan stopped. Explain why that surprised the first listeners.',
    practice: 'Pupils order the scenes, fill in each traveller’s thoughts, and state the message.',
    stretch: 'Pupils create a present-day version that keeps the surprise.',
    check: 'Ask what Jesus was teaching. Look for showing care to anyone in need, including people unlike yourself.',
    job: 'keeps the scenes in order, and asks what each one means',
    ways: [
      'Ask who the least expected helper would be among people who love {interest}. The student explains why the Samaritan was just as unexpected, and what that teaches Christians.',
      'Give a blank four-panel strip. The student retells the parable among people who love {interest}, keeping its message.',
    ],
  },
]);
