import type { Barrier } from './option';

export const SENSES_AND_BODIES: readonly Barrier[] = [
  {
    id: 'colour',
    label: 'Colour',
    text: 'Anything shown by colour alone can be lost to a colour-blind pupil.',
    option: { udl: '1.2', text: 'Give everything that is coloured a letter, symbol or pattern as well.' },
  },
  {
    id: 'sight',
    label: 'Seeing',
    text: 'Small print, fine detail and silent demonstrations shut out a pupil who is blind or has low vision.',
    option: {
      udl: '1.1',
      text: 'Say aloud all that you show, and offer an enlarged, high-contrast or touchable version of anything that pupils must look at. Keep equipment in fixed places.',
    },
  },
  {
    id: 'signing',
    label: 'Signing',
    text: 'A lesson that runs on speech alone shuts out a pupil who signs.',
    option: {
      udl: '5.4',
      text: 'Find out the signs for today’s key words in the pupil’s own system and use them with everyone. Allow time for signing, and count a signed answer the same as a spoken one.',
    },
  },
  {
    id: 'hearing',
    label: 'Hearing',
    text: 'Spoken information is lost when it is hard to hear.',
    option: {
      udl: '1.2',
      text: 'Gather pupils where they can see your face, use any hearing equipment, and pair each instruction with a written word, picture or signal.',
    },
  },
  {
    id: 'wheelchair',
    label: 'Access',
    text: 'A task set up only for standing and walking shuts out a pupil who moves differently.',
    option: {
      udl: '4.1',
      text: 'Keep routes clear and equipment within reach, show a seated version to everyone, and ask the pupil what works.',
    },
  },
  {
    id: 'injury',
    label: 'An injury',
    text: 'A task that needs every limb leaves an injured pupil watching.',
    option: {
      udl: '4.1',
      text: 'Follow any medical advice, and plan a version that rests the injured part, such as working seated, dictating or directing a partner.',
    },
  },
  {
    id: 'in-bed',
    label: 'Working from a bed',
    text: 'Work that is laid out on a table cannot be seen or reached by a pupil who is lying down.',
    option: {
      udl: '4.1',
      text: 'Follow the medical advice on position. Hold or clip the work where the pupil can see it, and let them point, speak or direct you in place of writing.',
    },
  },
  {
    id: 'animals',
    label: 'Handling living things',
    text: 'Having to touch an animal can shut out a pupil who could learn by watching.',
    option: {
      udl: '8.2',
      text: 'Let anyone observe from a distance, record or direct a partner, and come closer only when they choose.',
    },
  },
  {
    id: 'coordination',
    label: 'Coordination',
    text: 'Planning and controlling movements takes effort that others spend on the goal.',
    option: {
      udl: '4.2',
      text: 'Show any handling or movement slowly, one part at a time. Offer equipment that is larger or easier to control, more room and extra tries.',
    },
  },
  {
    id: 'hands',
    label: 'Fiddly handling',
    text: '[You note {mention}. ]Fine finger work can test the hands in place of the goal.',
    option: {
      udl: '4.2',
      text: 'Show the fiddly part large and slowly. Offer anyone an easier grip, a simpler version of that step, or a partner to hold things steady.',
    },
  },
  {
    id: 'left-handed',
    label: 'Left-handed pupils',
    text: 'A right-handed demonstration has to be reversed in the head.',
    option: {
      udl: '4.2',
      text: 'Show each hold or movement for both hands, offer left-handed equipment or a mirrored picture, and leave elbow room.',
    },
  },
  {
    id: 'noise',
    label: 'Noise',
    text: 'Sound can fill a pupil’s attention, or hurt, before the lesson gets a chance.',
    option: {
      udl: '7.4',
      text: 'Give notice before anything loud, and keep noisy parts short, with a silent stop signal. Keep ear defenders and a quieter place to work open to anyone.',
    },
  },
  {
    id: 'sensory',
    label: 'Too much at once',
    text: 'Sound, movement and clutter together can overload a pupil.',
    option: {
      udl: '7.4',
      text: 'Put out only what each part needs, keep a calm spot and ear defenders open to anyone, and agree a signal for a break.',
    },
  },
  {
    id: 'smell',
    label: 'Smell',
    text: 'A strong smell can make it impossible to stay and think.',
    option: {
      udl: '7.4',
      text: 'Warn of the smell beforehand, and let anyone work further away or in fresh air, and step back when they need to.',
    },
  },
  {
    id: 'mess',
    label: 'Mess and touch',
    text: 'Some textures are too uncomfortable to think through.',
    option: {
      udl: '4.2',
      text: 'Put out gloves, long-handled tools and a damp cloth, and let anyone wash at any time.',
    },
  },
  {
    id: 'lighting',
    label: 'Harsh light',
    text: 'Glare or flicker makes it tiring to look, and can hurt.',
    option: {
      udl: '1.1',
      text: 'Switch off or shade the light that causes it, let anyone change seats, and put what is on the board on paper too.',
    },
  },
  {
    id: 'flashing',
    label: 'Flashing light',
    text: 'Flickering or flashing light can be unsafe for someone in the class.',
    option: {
      udl: '7.4',
      text: 'Follow the pupil’s health plan, keep every light steady, with no flicking on and off, and check any clip for flashes beforehand.',
    },
  },
  {
    id: 'dark',
    label: 'A darkened room',
    text: 'Sudden darkness can frighten a pupil out of the lesson.',
    option: {
      udl: '7.4',
      text: 'Keep the room lights on, and shade any lamp work with a box or screen. Say beforehand if the light will change at all.',
    },
  },
  {
    id: 'contact',
    label: 'Touch',
    text: 'A task that needs touch or closeness shuts out pupils who cannot bear it.',
    option: {
      udl: '7.4',
      text: 'Show a version with no contact as well, and have pupils ask first and take no for an answer.',
    },
  },
  {
    id: 'allergy',
    label: 'Allergy',
    text: '[You note {mention}. ]Ordinary materials or ingredients may not be safe.',
    option: {
      udl: '7.4',
      text: 'Check everything that pupils will touch, breathe or taste against the allergy plan. Leave the trigger out for the whole class, as it can spread by hands, surfaces or air, and have the plan to hand.',
    },
  },
  {
    id: 'medical',
    label: 'Health',
    text: '[You note {mention}. ]The lesson must leave room for that pupil’s health plan.',
    option: {
      udl: '7.4',
      text: 'Check the health plan against today’s activities, keep what it requires within reach, and let the pupil stop or leave as it sets out, without having to ask. Never let a pupil who is unwell leave without an adult.',
    },
  },
  {
    id: 'eating',
    label: 'Food and bodies',
    text: 'Tasting, or talk of weight and diet, can be distressing.',
    option: {
      udl: '7.4',
      text: 'Make any tasting or handling of food optional, leave out weights and calorie counts, and tell those concerned privately what is coming.',
    },
  },
  {
    id: 'mouthing',
    label: 'Things in the mouth',
    text: 'Small parts and substances are unsafe for a pupil who puts things in their mouth.',
    option: {
      udl: '4.2',
      text: 'Use only large, non-toxic things, with no small magnets or button batteries. Count them out and back in, keep an adult beside the pupil, and offer something that is safe to chew.',
    },
  },
  {
    id: 'fasting',
    label: 'Fasting',
    text: 'Pupils who are fasting may have less energy, especially late in the day.',
    option: {
      udl: '7.4',
      text: 'Offer everyone a seated or gentler way to take part, and ask nobody to eat or drink.',
    },
  },
  {
    id: 'hungry',
    label: 'Hunger',
    text: 'A hungry pupil has little attention to spare.',
    option: {
      udl: '7.4',
      text: 'Quietly arrange food that is safe for any hungry pupil before the work starts. Tell your safeguarding lead if it keeps happening.',
    },
  },
  {
    id: 'tired',
    label: 'Low energy',
    text: 'Tired pupils have little to spare for a demanding start.',
    option: {
      udl: '7.4',
      text: 'Start gently, keep each part short with its end in sight, and let anyone rest or stretch between parts.',
    },
  },
  {
    id: 'weather',
    label: 'Heat, cold or weather',
    text: '[You note {mention}. ]Discomfort leaves less attention for learning.',
    option: {
      udl: '7.4',
      text: 'Plan a shorter version that works in the most comfortable space you have, and let anyone have water, change layers or rest when they need to.',
    },
  },
  {
    id: 'stimming',
    label: 'Moving to stay settled',
    text: 'A lesson with no room for rocking, humming or chewing takes away what helps some pupils to stay settled.',
    option: {
      udl: '7.4',
      text: 'Let harmless movement and sound carry on, keep safe things to hold or chew to hand, and offer a quieter seat to anyone who is distracted.',
    },
  },
  {
    id: 'tics',
    label: 'Tics',
    text: 'Holding in tics, or being noticed for them, takes attention from learning.',
    option: {
      udl: '8.4',
      text: 'Carry on through tics without comment, and ask the pupil privately what helps. Any break is theirs to choose.',
    },
  },
  {
    id: 'movement',
    label: 'Keeping still',
    text: 'Staying in one position uses up the effort of pupils who think better on the move.',
    option: {
      udl: '4.1',
      text: 'Let anyone stand, move or hold something while they listen, and build in a reason to get up every few minutes, such as fetching the next card.',
    },
  },
  {
    id: 'changing',
    label: 'Changing clothes',
    text: 'Changing, or being seen in kit, can keep a pupil out before the lesson starts.',
    option: {
      udl: '7.4',
      text: 'Offer a private place and extra time to change, and accept any clothing that is safe for the activity.',
    },
  },
  {
    id: 'sharp',
    label: 'Sharp or hot equipment',
    text: 'A tool that could hurt makes some pupils freeze and others rush.',
    option: {
      udl: '4.2',
      text: 'Show the safe way to hold and put down each tool, rehearse it before the real thing, and keep first tries beside an adult. Supervise every use.',
    },
  },
  {
    id: 'danger',
    label: 'Safety',
    text: 'A danger that is only talked about may not be noticed in the moment.',
    option: {
      udl: '4.2',
      text: 'Show and rehearse each safety rule, hand out equipment a step at a time, and keep an adult beside anything that could hurt.',
    },
  },
];
