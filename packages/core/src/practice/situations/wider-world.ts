import { CHANGE, EVENT, type Situation } from './situation';

export const WIDER_WORLD: readonly Situation[] = [
  {
    ...CHANGE,
    id: 'big-storm',
    title: 'When a big storm may come',
    happens: [
      ['A big storm can bring strong wind and heavy rain or snow. The power may go off.', 'A storm', 'cloud-with-rain'],
      ['Forecasts can change, so plans may change too.', 'Forecast', 'television'],
      ['Some families may stay in a shelter until adults are told it is safe.', 'Safe place', 'shield'],
    ],
    why: 'Warnings give people time to get ready. A shelter is a building chosen to help keep people safe.',
    feel: 'I might feel scared, or worry about my home and pets. Not knowing can be hard.',
    can: [
      ['I can stay with my adults, and go when they say it is time.', 'people-holding-hands'],
      ['I can ask what the plan is for people, pets and my things.', 'red-question-mark'],
    ],
    adult: 'Adults follow the official warnings. They can tell me what is known so far.',
  },
  {
    ...CHANGE,
    id: 'smoke',
    title: 'When the air is smoky',
    happens: [
      ['Smoke can travel a long way from a fire.', 'Smoke', 'fog'],
      ['The sky may change colour, and the air may smell.', 'The sky', 'sun'],
      ['We may stay inside with the windows shut.', 'Stay inside', 'school'],
    ],
    why: 'Smoke is not good to breathe. Staying inside helps protect our lungs.',
    feel: 'I might feel scared or shut in. My eyes or throat might feel scratchy.',
    can: [
      ['I can tell an adult straight away if it is hard to breathe.', 'lungs'],
      ['I can ask what the latest update says.', 'red-question-mark'],
    ],
    adult: 'Adults follow the official warnings. They tell us what to do if the plan changes.',
  },
  {
    ...CHANGE,
    id: 'heat',
    title: 'When it is very hot',
    happens: [
      ['On some days the weather is very hot.', 'Hot day', 'sun'],
      ['We may stay in the shade or indoors.', 'Shade', 'deciduous-tree'],
      ['Some activities may change.', 'Changes', 'shuffle-tracks-button'],
    ],
    why: 'Too much heat or sun can make people ill. Shade, hats and water help bodies stay cool.',
    feel: 'I might feel sticky, tired or cross. I might not notice that I am thirsty.',
    can: [
      ['I can drink water and rest somewhere cool.', 'cup-with-straw'],
      ['I can tell an adult straight away if I feel dizzy or sick.', 'hot-face'],
    ],
    adult: 'An adult can help me find a cooler place.',
  },
  {
    ...CHANGE,
    id: 'cold',
    title: 'When it is very cold',
    happens: [
      ['On some days the weather is very cold.', 'Cold day', 'snowflake'],
      ['People usually wear more layers to go out.', 'Warm clothes', 'coat'],
      ['If it is too cold or icy, we may stay inside.', 'Stay inside', 'school'],
    ],
    why: 'Very cold air can hurt skin, even on a sunny day. Adults check the weather before they decide.',
    feel: 'I might feel let down if the plan changes. Layers might feel bulky.',
    can: [
      ['I can ask for a way to move indoors.', 'person-walking'],
      ['I can show an adult if my clothes feel wrong, or my skin hurts or goes numb.', 'coat'],
    ],
    adult: 'An adult can tell me as soon as they know the plan.',
  },
  {
    ...CHANGE,
    id: 'insects',
    title: 'When there are insects',
    happens: [
      ['Insects and spiders live outside. Sometimes they come near people.', 'An insect', 'lady-beetle'],
      ['They may buzz or move quickly. Some can sting or bite.', 'It moves', 'butterfly'],
      ['They usually move on if they are left alone.', 'It goes', 'wind-face'],
    ],
    why: 'They are usually looking for food or a way out. Most are not looking for me.',
    feel: 'I might feel very scared, and want to get away fast.',
    can: [
      ['I can walk away to an adult.', 'person-walking'],
      ['I can tell an adult straight away if I am stung or bitten.', 'person-raising-hand'],
    ],
    adult: 'An adult can deal with it, or help me find another place to be.',
  },
  {
    ...EVENT,
    id: 'eclipse',
    title: 'An eclipse',
    happens: [
      ['The sky may get darker and the air cooler for a while.', 'Darker', 'crescent-moon'],
      [
        'Looking at the sun can hurt eyes. People need eclipse glasses to look. Sunglasses are not enough.',
        'Eclipse glasses',
        'warning',
      ],
      ['Then the light comes back.', 'Light again', 'sun'],
    ],
    why: 'The moon passes in front of the sun and blocks some of its light.',
    feel: 'I might feel amazed or uneasy.',
    can: [
      ['I can choose not to look at the sky at all.', 'eyes'],
      ['I can ask an adult to check my eclipse glasses.', 'teacher'],
    ],
    adult: 'An adult can show me how to keep my eyes safe.',
  },
  {
    ...CHANGE,
    id: 'bad-news',
    title: 'When the news is upsetting',
    happens: [
      ['Sometimes I hear about sad or frightening things.', 'The news', 'newspaper'],
      ['The news may show the same event many times.', 'Again and again', 'television'],
      ['Some things that people say about it may not be true.', 'Check', 'magnifying-glass-tilted-left'],
    ],
    why: 'The news mostly tells about big or unusual things. Working on those problems is the adults’ job.',
    feel: 'I might feel scared, sad or angry. I might keep thinking about it.',
    can: [
      ['I can ask an adult what is true.', 'red-question-mark'],
      ['I can stop watching, and do something I like.', 'puzzle-piece'],
    ],
    adult: 'An adult can answer honestly, and tell me what people are doing to help.',
  },
  {
    ...CHANGE,
    id: 'emergency-visit',
    title: 'A visit from emergency workers',
    happens: [
      ['The visitors usually wear a uniform. They may carry a radio and other kit.', 'Uniform', 'bust-in-silhouette'],
      ['They may talk, and show us things.', 'A talk', 'speech-balloon'],
      ['They may bring a vehicle with lights and a loud siren.', 'Siren', 'automobile'],
    ],
    why: 'They come to tell us about their work and about keeping safe. A visit like this is not an emergency.',
    feel: 'I might feel curious or scared. A uniform might remind me of something.',
    can: [
      ['I can watch from further away, beside an adult I know.', 'eyes'],
      ['I can choose not to talk to them.', 'person-gesturing-no'],
    ],
    adult: 'An adult I know can stay with me, and ask for a warning before any siren.',
    aboutAnother: true,
  },
  {
    ...CHANGE,
    id: 'inspection',
    title: 'When inspectors visit',
    happens: [
      ['Visitors may come into class, watch and write notes.', 'Visitors', 'clipboard'],
      ['They may look at work or ask a question.', 'Questions', 'speech-balloon'],
      ['School adults may seem busier than usual.', 'Busy adults', 'teacher'],
    ],
    why: 'They come to see how the school is working. They are not testing me.',
    feel: 'I might feel curious, or not like being watched.',
    can: [
      ['I can work in my usual way, with the things that help me.', 'pencil'],
      ['I can answer, point to my work, or say, “No thank you.”', 'backhand-index-pointing-right'],
    ],
    adult: 'My teacher can tell the visitors how I like to communicate.',
    aboutAnother: true,
  },
];
