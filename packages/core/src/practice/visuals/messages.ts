import type { PictureId } from '../../pictures/catalogue';

type Message = readonly [named: RegExp, text: string, picture: PictureId];

/** Things that a pupil may need to tell an adult, each as its card says it. They count wherever they are named. */
export const MESSAGES: readonly Message[] = [
  [/\b(?:for help|needs? help(?! \w+ing| to)|help(?=,| or| and|$)|stuck)/i, 'Help, please', 'person-raising-hand'],
  [/\b(?:n['’]?t|not|\w+n['’]?t) understand|\bconfused/i, 'I don’t understand', 'confused-face'],
  [/\b(?:toilet|bathroom|restroom|washroom|loo|wets|wetting)\b/i, 'I need the toilet', 'toilet'],
  [/\b(?:(?:a|for|movement|sensory|or|and) break|break card|to leave)\b|, break\b/i, 'I need a break', 'pause-button'],
  [/\b(?:drink|thirsty|(?<=for |needs |, |^)water(?! (?:play|tray)))\b/i, 'I need a drink', 'cup-with-straw'],
  [/\bhungry\b/i, 'I am hungry', 'red-apple'],
  [/\b(?:too (?:loud|noisy))\b/i, 'It is too loud', 'speaker-high-volume'],
  [/\b(?:ill|unwell|sick|poorly)\b/i, 'I feel ill', 'nauseated-face'],
  [/\b(?:in pain|(?:is|['’]s) hurt|(?:it|something) hurts)\b/i, 'It hurts', 'adhesive-bandage'],
  [/\bmore time\b/i, 'More time, please', 'hourglass-not-done'],
  [/\b(?:register|roll call|the roll)\b/i, 'I am here', 'waving-hand'],
  [/\border\w* (?:\w+ )?(?:lunch|dinner)\b/i, 'This lunch, please', 'fork-and-knife-with-plate'],
];

/** These words mean a message only inside a list of things to say. */
export const MESSAGES_IN_A_LIST: readonly Message[] = [
  [/^(?:a |needs? (?:a )?)?(?:\w+ )?break$|\btime[- ]?out\b/i, 'I need a break', 'pause-button'],
  [
    /\b(?:\d+|five|two|a few) min\w*|\b(?:step|get|go) out\b|\bleave the (?:room|class|lesson)/i,
    'I need a break',
    'pause-button',
  ],
  [/\bburn(?:t|ed)?\b/i, 'I have a burn', 'adhesive-bandage'],
  [/\b(?:hurt|cut) (?:him|her|them)sel|\binjured\b|^pain$/i, 'I am hurt', 'adhesive-bandage'],
  [/\b(?:headache|migraine)/i, 'My head hurts', 'face-with-head-bandage'],
  [/\b(?:tummy|stomach)/i, 'My tummy hurts', 'nauseated-face'],
  [/\b(?:left|leav\w+ (?:\w+ )?)alone\b|\bleft alone|\bspace\b/i, 'Space, please', 'raised-hand'],
  [
    /\b(?:n['’]?t|not|\w+n['’]t)\b.{0,16}\b(?:ask me|asked|call(?:ed)? on|pick(?:ed)?(?: on)? me|picked)/i,
    'No questions today, please',
    'shushing-face',
  ],
  [/\b(?:repeat\w*|again)\b|\b(?:missed|n['’]t (?:hear|catch))\b/i, 'Say it again, please', 'repeat-button'],
  [/\bslow(?:er| down)|\btoo fast\b/i, 'Slower, please', 'turtle'],
  [/\bwhat to do next\b/i, 'What is next?', 'right-arrow'],
  [/^where .* (?:is|are|go|goes)$/i, 'Where is it?', 'magnifying-glass-tilted-left'],
  [/^where to go\b/i, 'Where do I go?', 'world-map'],
  [/n['’]t know what to do|\bwhat to do\b/i, 'What do I do?', 'person-shrugging'],
  [/n['’]t (?:get|follow) (?:it|the)\b/i, 'I don’t understand', 'confused-face'],
  [/\bnext step|\bwhat['’]?s next/i, 'What is next?', 'right-arrow'],
  [/n['’]t see\b/i, 'I can’t see it', 'eyes'],
  [/n['’]t find\b/i, 'I can’t find it', 'magnifying-glass-tilted-left'],
  [/\b(?:taken|took|taking) (?:his|her|their|my)\b/i, 'Someone took my things', 'backpack'],
  [/\bsome(?:one|body)\b.{0,12}\b(?:bother|annoy|unkind|mean|upset)/i, 'Someone is bothering me', 'worried-face'],
  [/\b(?:overwhelm|overload|too much)/i, 'It is too much', 'exploding-head'],
  [/\b(?:anxious|panic|worried)/i, 'I feel worried', 'worried-face'],
  [/\b(?:move|change|swap) (?:seats?|places?)|\bsit somewhere/i, 'Can I move seats?', 'chair'],
  [/\bwork (?:alone|on (?:his|her|their) own|by \w+self)/i, 'Can I work alone?', 'person'],
  [/\b(?:ear defenders|ear ?muffs)/i, 'Ear defenders, please', 'headphone'],
  [/\b(?:period|a pad)\b/i, 'I need a pad', 'package'],
  [/\b(?:finished|all done)\b/i, 'I have finished', 'chequered-flag'],
  [/^stop\b/i, 'Stop, please', 'stop-sign'],
  [/\b(?:join in|to play|can (?:I|s?he) play)\b/i, 'Can I play?', 'people-holding-hands'],
  [/\b(?:a|my|his|her) (?:turn|go)\b/i, 'My turn, please', 'index-pointing-up'],
  [/\b(?:r[au]n |is |['’]s )out of\b/i, 'I have run out', 'package'],
  [/\bnurse\b/i, 'I need the nurse', 'health-worker'],
  [/\bcold\b/i, 'I am cold', 'cold-face'],
  [/\b(?:too|is|['’]s) hot\b|^hot$/i, 'I am too hot', 'hot-face'],
  [/\b(?:fine|ok|okay)\b/i, 'I am fine', 'thumbs-up'],
  [/^yes$/i, 'Yes', 'thumbs-up'],
  [/^no$/i, 'No', 'person-gesturing-no'],
];
