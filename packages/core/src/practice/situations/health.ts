import { CHANGE, EVENT, type Situation } from './situation';

export const HEALTH: readonly Situation[] = [
  {
    ...EVENT,
    id: 'scan',
    title: 'Having a scan',
    happens: [
      ['A health worker usually explains the machine first.', 'Listen', 'health-worker'],
      ['I may need to stay in one position while it works. Some machines are loud.', 'The scan', 'person-in-bed'],
      ['They tell me when it is finished.', 'Finished', 'chequered-flag'],
    ],
    why: 'A scan shows doctors what is happening inside my body. Moving can blur the result.',
    feel: 'I might feel nervous or curious. It might feel long.',
    can: [
      ['I can agree a signal that means I need to stop.', 'raised-hand'],
      ['I can ask to see and hear the machine first.', 'eyes'],
    ],
    adult: 'The health worker can tell me how long each part takes.',
  },
  {
    ...EVENT,
    id: 'lice',
    title: 'Having my hair checked',
    happens: [
      ['An adult usually looks closely at my hair.', 'Look', 'magnifying-glass-tilted-left'],
      ['They may use a fine comb. It may pull a little.', 'Comb', 'person'],
      ['They tell me when it is finished.', 'Finished', 'chequered-flag'],
    ],
    why: 'The check is for head lice, which are tiny insects. Anyone can get them, and they can be treated.',
    feel: 'I might not like my head being touched. I might feel itchy just thinking about it.',
    can: [
      ['I can ask them to tell me before they touch my hair.', 'speech-balloon'],
      ['I can raise my hand to ask for a pause.', 'raised-hand'],
    ],
    adult: 'The adult can show me the comb first.',
  },
  {
    ...CHANGE,
    id: 'loose-tooth',
    title: 'A wobbly tooth',
    happens: [
      ['Baby teeth get wobbly and then come out.', 'Wobbly tooth', 'tooth'],
      ['There may be a little blood. It usually stops soon.', 'It comes out', 'droplet'],
      ['A new tooth usually grows in the gap.', 'New tooth', 'tooth'],
    ],
    why: 'Baby teeth come out to make room for adult teeth.',
    feel: 'It might feel odd or sore. I might worry about when it will happen.',
    can: [
      ['If it comes out, I can show an adult and bite gently on a clean tissue.', 'teacher'],
      ['I can leave the tooth alone, and choose soft food.', 'bowl-with-spoon'],
    ],
    adult: 'An adult can help me rinse my mouth and keep the tooth safe.',
  },
  {
    ...CHANGE,
    id: 'injury',
    title: 'While my body heals',
    happens: [
      ['Part of my body is hurt and is healing.', 'Healing', 'adhesive-bandage'],
      ['For a while, I may do some things in a different way.', 'A different way', 'shuffle-tracks-button'],
      ['Some things may take longer.', 'More time', 'turtle'],
    ],
    why: 'Bodies need time and rest to heal. Doing things differently protects the part that is hurt.',
    feel: 'I might feel sore, itchy or fed up. I might miss things I usually do.',
    can: [
      ['I can tell or show an adult if it hurts.', 'adhesive-bandage'],
      ['I can say what help I want, and what I can do myself.', 'speech-balloon'],
    ],
    adult: 'An adult can plan with me how I get around, and how I get out in an emergency.',
  },
  {
    ...CHANGE,
    id: 'first-aid',
    title: 'When I am hurt or feel ill',
    happens: [
      ['Sometimes a body gets hurt or feels ill.', 'Hurt or ill', 'face-with-head-bandage'],
      ['An adult usually looks, and asks what happened.', 'An adult looks', 'health-worker'],
      ['They may use water, a cold pack or a plaster. They may ring home.', 'First aid', 'adhesive-bandage'],
    ],
    why: 'Adults cannot feel what my body feels. When they know, they can help.',
    feel: 'I might feel shaky or scared. It might be hard to tell where it hurts.',
    can: [
      ['I can point to the place, or to a picture of a body.', 'backhand-index-pointing-right'],
      ['I can ask them to tell me before they touch me.', 'raised-hand'],
    ],
    adult: 'Any adult at school can get first aid for me, even in the middle of a lesson.',
  },
  {
    ...CHANGE,
    id: 'germs',
    title: 'Germs and being ill',
    happens: [
      ['Sometimes people get ill. They may cough or be sick.', 'Someone is ill', 'nauseated-face'],
      ['Adults look after them and clean up.', 'Adults help', 'health-worker'],
      ['Most everyday bugs pass in a few days.', 'Getting better', 'relieved-face'],
    ],
    why: 'Bodies have ways to fight germs. Washing hands before food and after the toilet helps.',
    feel: 'I might feel worried or disgusted. Worry can make my tummy feel odd too.',
    can: [
      ['I can move away if someone is ill.', 'person-walking'],
      ['I can tell, write or draw my worry.', 'memo'],
    ],
    adult: 'An adult can give me true facts, and help if I feel ill.',
  },
  {
    ...CHANGE,
    id: 'allergy',
    title: 'Food that is safe for me',
    happens: [
      ['Some foods are not safe for my body.', 'Not for me', 'stop-sign'],
      ['Other people may eat things that I do not.', 'Different food', 'sandwich'],
      ['An adult who knows my plan can check my food first.', 'Check first', 'teacher'],
    ],
    why: 'Bodies react to foods in different ways. Looking at a food does not show what is in it.',
    feel: 'I might feel left out or worried. It might seem unfair.',
    can: [
      [
        'I can tell or show an adult straight away if I feel ill, itchy, swollen or short of breath.',
        'person-raising-hand',
      ],
      ['I can say “no thanks” to food that has not been checked.', 'person-gesturing-no'],
    ],
    adult: 'An adult who knows my plan can help me, and find food that is safe for me.',
  },
  {
    ...CHANGE,
    id: 'seizure',
    title: 'When someone has a seizure',
    happens: [
      ['In a seizure, a person may fall, shake or stare.', 'A seizure', 'person'],
      ['Adults look after them. The rest of us give them room.', 'Adults help', 'health-worker'],
      ['Afterwards, the person may need to rest.', 'Rest', 'person-in-bed'],
    ],
    why: 'A seizure is a burst of mixed-up signals in the brain. Nobody can catch it from someone else.',
    feel: 'I might feel scared, or worried for them. I might keep thinking about it.',
    can: [
      ['I can tell an adult straight away if I see one start.', 'person-raising-hand'],
      ['I can ask my questions afterwards.', 'red-question-mark'],
    ],
    adult: 'Looking after the person is the adults’ job. An adult can talk with me too.',
    aboutAnother: true,
  },
  {
    ...CHANGE,
    id: 'accident',
    title: 'If my clothes get wet or dirty',
    happens: [
      ['Sometimes wee or poo comes before a person gets to the toilet.', 'It happens', 'droplet'],
      ['Then they get clean in a private place.', 'Get clean', 'toilet'],
      ['They put on dry clothes.', 'Dry clothes', 'jeans'],
    ],
    why: 'Body signals can be quiet or come late. It happens to lots of people, and I am not in trouble.',
    feel: 'I might feel embarrassed or uncomfortable. I might not notice at first.',
    can: [
      ['I can use a private signal to tell an adult.', 'raised-hand'],
      ['I can go to the toilet whenever I think I might need to.', 'toilet'],
    ],
    adult: 'An adult can get me dry clothes. They ask before they help.',
  },
  {
    ...CHANGE,
    id: 'puberty',
    title: 'My body is changing',
    happens: [
      ['Bodies change as children grow into adults. This is called puberty.', 'Growing', 'seedling'],
      ['Skin, hair, shape and voice may change.', 'Changes', 'mirror'],
      ['The changes are slow. They start at different ages.', 'Bit by bit', 'turtle'],
    ],
    why: 'Puberty is how a body grows up. I am still the same person.',
    feel: 'I might feel curious, or wish it would stop. My feelings might be stronger than before.',
    can: [
      ['I can write my questions down, or ask them in private.', 'memo'],
      ['I can choose clothes and products that feel OK.', 't-shirt'],
    ],
    adult: 'An adult I trust can tell me which changes may come next.',
  },
];
