import type { PicturedLine } from './situation';

/** Something that can be hard about any situation. Every line has to hold wherever it comes up. */
export interface Worry {
  cue: RegExp;
  why: string;
  feel: string;
  can: PicturedLine;
  adult: string;
}

export const WORRIES: readonly Worry[] = [
  {
    cue: /\b(?:nois[ey]|loud|bangs\b(?! (?:the|his|her|on))|starter gun|balloons?|cheering|clapping|microphone|whistle|sirens?|echo)/i,
    why: 'Some sounds are big or sudden. My ears may notice more than other people’s do.',
    feel: 'The noise might hurt or make me jump.',
    can: ['I can cover my ears, or ask to move further from the noise.', 'ear'],
    adult: 'An adult can warn me about loud parts and show me a quieter place.',
  },
  {
    cue: /\b(?:crowd|busy|packed (?!lunch)|lots of people|so many people|squash)/i,
    why: 'Many people need to be in one place at the same time. That gives my brain a lot to take in.',
    feel: 'Being in a crowd might feel like too much.',
    can: ['I can ask for a place at the edge, near the way out.', 'door'],
    adult: 'An adult can help me find a place with more room.',
  },
  {
    cue: /\b(?:(?:being|be|getting|is) touched|touch(?:es|ing)? (?:him|her|his)|handshake|shak\w+ (?:\w+ )?hands?|hongi|being hugged)/i,
    why: 'Touch feels different to different people. Others may not know how it feels to me.',
    feel: 'I might not like being touched.',
    can: ['I can ask people to check with me before they touch me.', 'raised-hand'],
    adult: 'An adult can tell other people what kind of touch is OK for me.',
  },
  {
    cue: /\b(?:smell|stink|fumes)/i,
    why: 'Smells spread through the air. My nose may notice more than other people’s do.',
    feel: 'A smell might feel too strong, or make me feel sick.',
    can: ['I can ask to move away from a smell, or to get some fresh air.', 'nose'],
    adult: 'An adult can help me find a place with fresher air.',
  },
  {
    cue: /\b(?:(?:the|goes|gets|is|be) dark|darkness)/i,
    why: 'Places can look different in the dark. The same things are still there.',
    feel: 'The dark might make me feel uneasy.',
    can: ['I can stay near an adult when it is dark.', 'flashlight'],
    adult: 'An adult can tell me what they know about when it will be light again.',
  },
  {
    cue: /\b(?:itch|scratchy|textures?|sticky|mud|messy|getting (?:wet|dirty)|wet (?:concrete|grass|clothes|floor))/i,
    why: 'My skin may notice more than other people’s does. What I feel is real.',
    feel: 'Some things might feel wrong on my skin or in my mouth.',
    can: ['I can tell or show an adult when something feels wrong to touch.', 'open-hands'],
    adult: 'An adult can help me find a way that feels better.',
  },
  {
    cue: /\b(?:(?:being|be) (?:looked at|watched|stared at)|(?:people|everyone) (?:looking|watching|staring)|cent(?:re|er) of attention)/i,
    why: 'People often look at whoever is moving or talking. They usually look away again soon.',
    feel: 'I might not like being watched.',
    can: ['I can look wherever is comfortable, and ask for a place at the side.', 'eyes'],
    adult: 'An adult can help me plan a way that has fewer people watching.',
  },
  {
    cue: /\b(?:(?:the|long|hates?|of) wait|queu)/i,
    why: 'Some things can only be done one at a time. That is why there is a wait.',
    feel: 'The waiting might be the hardest part.',
    can: ['I can ask how long the wait may be, and hold something while I wait.', 'hourglass-not-done'],
    adult: 'An adult can tell me what we are waiting for.',
  },
  {
    cue: /\b(?:(?:limited|restricted) (?:diet|eat)|safe foods?|fussy|picky|arfid|about (?:the )?food|only eats)/i,
    why: 'Food can look and taste different in different places.',
    feel: 'I might worry about the food.',
    can: ['I can ask what the food will be, and eat only what feels OK.', 'fork-and-knife-with-plate'],
    adult: 'An adult can help me plan food that I can eat.',
  },
  {
    cue: /\b(?:about (?:the |using the )?(?:toilet|bathroom|washroom)|hand ?dr[iy]er)/i,
    why: 'Toilets are in different places in different buildings. Everyone needs to find them.',
    feel: 'I might worry about the toilets.',
    can: ['I can ask where the toilets are, and go when I need to.', 'toilet'],
    adult: 'An adult can show me the toilets before I need them.',
  },
  {
    cue: /\b(?:(?:get\w*|being|be) lost)/i,
    why: 'Everyone takes time to learn their way round a new place.',
    feel: 'I might worry about getting lost.',
    can: ['I can ask beforehand what to do if I cannot find my way.', 'world-map'],
    adult: 'An adult can show me the way, and who to ask.',
  },
  {
    cue: /\b(?:homesick|miss\w* (?:his |her )?(?:m[uoa]m|dad|home)|away from (?:m[uoa]m|dad|home)|never slept away)/i,
    why: 'People who care about me still think of me when we are apart.',
    feel: 'I might feel homesick, or miss someone.',
    can: ['I can keep something with me that reminds me of my family.', 'teddy-bear'],
    adult: 'An adult can tell me what they know about when I will see my family.',
  },
  {
    cue: /\b(?:(?:com\w+|be|being) last|losing(?! (?:him|her|his))|not winning)/i,
    why: 'In a contest, people finish in different places. One result does not measure everything I can do.',
    feel: 'I might feel let down if I do not win.',
    can: ['I can go at my own pace, and take some time alone afterwards.', 'turtle'],
    adult: 'An adult can listen if the result feels hard.',
  },
  {
    cue: /\b(?:(?:get\w*|doing) (?:\w+ ){1,2}wrong|fail\w*|mistakes?|mess\w* (?:it )?up)/i,
    why: 'Everyone gets some things wrong, most of all when they are new.',
    feel: 'I might worry about getting something wrong.',
    can: ['I can ask what really happens if I get something wrong.', 'red-question-mark'],
    adult: 'An adult can practise with me first.',
  },
  {
    cue: /\b(?:(?:his|her|their) fault|because of (?:him|her)|blames? (?:him|her)self|in trouble)/i,
    why: 'Many things happen that a child has no say in.',
    feel: 'I might wonder if it is because of me.',
    can: ['I can ask an adult why it is happening, as often as I need.', 'speech-balloon'],
    adult: 'An adult can explain the real reason.',
  },
  {
    cue: /\b(?:what to say|someone (?:asks|talks)|(?:talk|speak)\w* to (?:new |unfamiliar )?(?:people|adults)|mutism)/i,
    why: 'Words can be harder to find with new people or in new places.',
    feel: 'My words might get stuck.',
    can: ['I can point, nod or show a note in place of talking.', 'memo'],
    adult: 'An adult can help me get some words ready on a card.',
  },
  {
    cue: /\b(?:(?:will|it['’]ll|might|going to) hurt|pain\b|blood)/i,
    why: 'Pain is a signal from my body. Adults need to know about it so that they can help.',
    feel: 'I might worry that it will hurt.',
    can: ['I can ask what it will feel like, and show an adult if it hurts.', 'adhesive-bandage'],
    adult: 'An adult can tell me honestly what it may feel like.',
  },
  {
    cue: /\b(?:heights|high up|falling(?! out))/i,
    why: 'Bodies often send a warning feeling when they are high up or wobbly.',
    feel: 'I might feel scared of falling.',
    can: ['I can choose how far I go, and ask to stop.', 'stop-sign'],
    adult: 'An adult can show me what is there to keep me safe.',
  },
  {
    cue: /\b(?:not knowing|unknown|uncertain|what if|happen again)/i,
    why: 'Nobody knows everything that will happen. Adults make plans for different things that might.',
    feel: 'Not knowing for sure might be the hardest part.',
    can: ['I can ask what is known so far, and what the plan is.', 'red-question-mark'],
    adult: 'An adult can tell me what they know, and tell me when that changes.',
  },
];
