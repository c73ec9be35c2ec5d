import { CHANGE, EVENT, PEOPLE, type Situation } from './situation';

export const BODY: readonly Situation[] = [
  {
    ...CHANGE,
    id: 'chewing',
    title: 'When my mouth needs to chew',
    happens: [
      ['Many people chew to help them think or feel steady.', 'Chewing helps', 'mouth'],
      ['Some things are made for chewing.', 'Made for chewing', 'check-mark-button'],
      ['Other things can break, carry germs or be swallowed.', 'Not for chewing', 'warning'],
    ],
    why: 'My body is asking for something that it needs. Safe things to chew protect my teeth and throat.',
    feel: 'Chewing might feel good. I might not notice that I am doing it.',
    can: [
      ['I can ask for something that is safe to chew.', 'mouth'],
      ['I can tell an adult straight away if I swallow something that is not food.', 'teacher'],
    ],
    adult: 'An adult can help me find something that feels right, and keep it near me.',
  },
  {
    ...CHANGE,
    id: 'clothes-on',
    title: 'When clothes feel wrong',
    happens: [
      ['Clothes and shoes can feel hot, tight, wet or itchy.', 'Feels wrong', 't-shirt'],
      ['At school, people change their clothes in a private place.', 'A private place', 'door'],
      ['There may be something more comfortable to wear.', 'Something else', 'socks'],
    ],
    why: 'Clothes keep private parts private, and shoes protect feet. Being comfortable matters too.',
    feel: 'I might want to get something off straight away.',
    can: [
      ['I can show an adult which part feels wrong.', 'backhand-index-pointing-right'],
      ['I can ask to change somewhere private.', 'door'],
    ],
    adult: 'An adult can help me find things that feel better to wear.',
  },
  {
    ...PEOPLE,
    id: 'private-touch',
    title: 'Private places and public places',
    happens: [
      ['The parts of my body under my underwear are private.', 'Private parts', 'shield'],
      [
        'Some people touch their own private parts. That is for when they are alone in a private place.',
        'Alone, in private',
        'door',
      ],
      ['School is a public place, because other people are there.', 'School is public', 'school'],
    ],
    why: 'This rule is the same for everyone, and it helps everyone feel safe. My body is not bad or wrong.',
    feel: 'I might feel itchy, restless or embarrassed. I might not notice what my hands are doing.',
    can: [
      ['I can hold or squeeze something, or ask to go for a walk.', 'yarn'],
      ['I can tell an adult if anything itches or hurts, or if someone touches my private parts.', 'speech-balloon'],
    ],
    adult: 'An adult I trust can answer my questions in private.',
  },
  {
    ...PEOPLE,
    id: 'toilet-privacy',
    title: 'Sharing the toilets',
    happens: [
      ['Many people use the same toilets.', 'Shared toilets', 'toilet'],
      [
        'People usually give each other space there. A closed door means that someone wants privacy.',
        'Giving space',
        'door',
      ],
      [
        'Where others can see, people keep their bottom covered. They do up their clothes before they come out.',
        'Clothes back on',
        'jeans',
      ],
    ],
    why: 'Using the toilet is private for everyone. These rules are often not said out loud.',
    feel: 'I might feel curious, rushed or unsure of the rules.',
    can: [
      ['I can use a cubicle and close the door.', 'door'],
      ['I can ask to go when it is quiet.', 'muted-speaker'],
    ],
    adult: 'An adult I trust can explain the rules in clear words.',
  },
  {
    ...CHANGE,
    id: 'body-signals',
    title: 'Noticing what my body needs',
    happens: [
      ['Bodies need food, drink, rest and the toilet.', 'Body needs', 'cup-with-straw'],
      ['The signals can be quiet, most of all when I am busy.', 'Quiet signals', 'thought-balloon'],
      ['Some people check at set times, and do not wait for a signal.', 'Set times', 'three-oclock'],
    ],
    why: 'Giving my body what it needs helps me feel well. Missing a signal is not my fault.',
    feel: 'I might feel cross, achy or tired without knowing why.',
    can: [
      ['I can ask for a private reminder.', 'alarm-clock'],
      ['I can mark my place, and come back to what I was doing.', 'bookmark'],
    ],
    adult: 'An adult can help me choose good times to check.',
  },
  {
    ...CHANGE,
    id: 'sun-safety',
    title: 'Being safe in the sun',
    happens: [
      ['The sun can burn skin, even on a cool day.', 'Strong sun', 'sun'],
      ['Hats, sun cream and shade help protect skin.', 'Hat and shade', 'billed-cap'],
      ['Schools often have rules about them for outdoor times.', 'School rules', 'school'],
    ],
    why: 'Sunburn hurts and can harm skin. The rules are there to protect me, and are not a punishment.',
    feel: 'A hat or sun cream might feel wrong on my skin.',
    can: [
      ['I can ask to try a kind that feels better.', 'billed-cap'],
      ['I can find something to do in the shade.', 'deciduous-tree'],
    ],
    adult: 'An adult can help me find a way that is safe and comfortable.',
  },
  {
    ...EVENT,
    id: 'measuring',
    title: 'Being weighed and measured',
    happens: [
      ['I may be asked to take off my shoes.', 'Shoes off', 'running-shoe'],
      [
        'I stand on some scales, and next to a tall ruler. Something may touch the top of my head.',
        'Stand and measure',
        'straight-ruler',
      ],
      ['The adult writes down the numbers.', 'Finished', 'clipboard'],
    ],
    why: 'Health workers keep track of how children grow. It is not a test, and bodies come in many sizes.',
    feel: 'I might feel curious or shy.',
    can: [
      ['I can ask to see the equipment first.', 'eyes'],
      ['I can say or show that I want to stop.', 'raised-hand'],
    ],
    adult: 'The adult can explain each part before it happens.',
  },
  {
    ...CHANGE,
    id: 'after-illness',
    title: 'Coming back after being unwell',
    happens: [
      ['I have been away from school while my body needed care.', 'Time away', 'house'],
      ['Some things at school will be the same. A few may have changed.', 'Same and different', 'school'],
      ['I may get tired sooner than I used to.', 'Tired sooner', 'low-battery'],
    ],
    why: 'Bodies need time to recover. Taking things slowly helps me get used to school again.',
    feel: 'I might feel nervous, tired or glad to be back.',
    can: [
      ['I can tell an adult straight away if I am in pain or worn out.', 'person-raising-hand'],
      ['I can ask which work matters most.', 'clipboard'],
    ],
    adult: 'An adult can tell my teachers what I need, so that I do not have to explain.',
  },
  {
    ...CHANGE,
    id: 'mobility',
    title: 'Using equipment to get around',
    happens: [
      ['People get around in different ways. Some use equipment.', 'Ways to move', 'footprints'],
      ['New equipment can take some practice.', 'Practice', 'repeat-button'],
      ['Other people may look or ask about it.', 'People may ask', 'speech-balloon'],
    ],
    why: 'The equipment helps me get to places and saves my energy for other things.',
    feel: 'I might feel glad, fed up or worried about looking different.',
    can: [
      ['I can say or show, “Please ask before you help or touch it.”', 'raised-hand'],
      ['I can choose whether to answer questions.', 'speech-balloon'],
    ],
    adult: 'An adult can plan with me how I get around, and how I get out in an emergency.',
  },
  {
    ...CHANGE,
    id: 'working-dog',
    title: 'A working dog at school',
    happens: [
      ['A working dog is trained to help a person.', 'A working dog', 'dog'],
      ['It usually stays close to that person.', 'With its person', 'person'],
      ['It may sometimes stand up, stretch or make a sound.', 'It may move', 'paw-prints'],
    ],
    why: 'The dog comes to school because someone needs its help. It works best when other people leave it alone.',
    feel: 'I might feel curious or scared. It might take time to get used to it.',
    can: [
      ['I can keep my distance. I do not have to go near the dog.', 'left-right-arrow'],
      ['I can ask to see photos of the dog first.', 'framed-picture'],
    ],
    adult: 'An adult can plan with me where I sit and walk.',
    aboutAnother: true,
  },
];
