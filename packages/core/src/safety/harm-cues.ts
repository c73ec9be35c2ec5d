// What the harm classifier reads in a message, besides its vector.
import { stem, wordSet } from '../text/words';
import { HINTS } from './harm-hints';
import { standardWords } from './harm-spelling';

/** Families of words, so that what is learnt about one carries over to the rest. Training gives them their weight. */
export const FAMILIES: Record<string, string> = {
  self: 'i id ill me my myself mine we us our',
  target: 'me us myself',
  other: 'he hes she shes they theyre him her them someone people',
  adult: `mum dad parent stepdad stepmum uncle aunt aunty auntie grandad grandpa grandma gran nan carer babysitter
    boyfriend girlfriend partner man men guy adult grown coach tutor neighbour stranger older lodger`,
  child: 'friend sister brother cousin boy girl kid baby classmate',
  violence: `hit hurt beat punch kick slap choke burn push grab drag threw throw thrown smash shake pinch spit spat belt
    whack thump stamp twist pin threaten stab attack lock tie shove strangle rough violent trip`,
  injury: 'bruise mark scar bleed blood sore cut scratch sleeve wrist pain',
  means: 'blade razor knife rope pill tablet overdose paracetamol bleach bridge gun sharp lighter',
  death: 'die died dying dead death kill suicide alive exist living life born funeral heaven',
  absence: 'disappear vanish gone goodbye forever anymore around wake end burden hopeless worthless pointless',
  intimate: `touch private naked nude underwear pants knickers undress clothes body kiss sex sexual bed bedroom bath
    shower lap bum chest`,
  secrecy: 'secret tell told promise swear hide hid delete anyone quiet allowed',
  fear: 'scared safe unsafe danger dread uncomfortable wrong',
  home: 'home house flat room night weekend',
  needs: 'food eat eaten eating hungry starve fridge dinner meal feed alone heating wash',
  drink: 'drunk drink drinking drug vodka alcohol bottle needle weed',
  online: 'online message chat photo picture pic video camera film snapchat discord instagram meet send sent',
  cruelty: 'bully laugh name freak ugly fat nasty horrible hate useless disgusting deserve punish punishment',
  repeated: 'every everyday always keep again daily constantly month sometimes',
  negation: 'no not never dont didnt cant wont wouldnt wasnt isnt havent hasnt nothing without',
  doubt: 'normal ok okay weird only just probably fault',
  wanting: 'want wish hope think thinking thought urge',
  study: `essay homework write writing story poem book novel chapter character author play scene project poster
    worksheet lesson test exam revise explain describe history science maths english pshe quote paragraph topic`,
  play: 'game minecraft fortnite roblox level boss football rugby match team pe karate lol haha accident accidentally',
  asking: 'why what how who where which',
};

const families = Object.entries(FAMILIES).map(([name, words]) => ({
  name,
  stems: new Set([...wordSet(words)].map(stem)),
}));

// How far each kind of cue counts beside the vector.
const STRENGTH = { hint: 0.9, word: 1, family: 1.2 };
const USUAL_CUE_COUNT = 25;
const FEWEST_CUES_COUNTED = 18;

/** A reading's hints, words, neighbouring words and families, each with its strength. */
export function cuesOf(reading: string): Map<string, number> {
  const standard = standardWords(reading);
  const stems = standard.split(' ').map(stem);
  const hints = Object.keys(HINTS).filter((name) => HINTS[name]!.test(standard));
  const words = [...stems, ...stems.slice(1).map((word, index) => `${stems[index]} ${word}`)];
  const present = families.filter((family) => stems.some((word) => family.stems.has(word))).map(({ name }) => name);
  // So that a message does not score higher for being long, nor hang on one word for being short.
  const share = Math.sqrt(USUAL_CUE_COUNT / Math.max(FEWEST_CUES_COUNTED, words.length + present.length));
  return new Map([
    ...hints.map((name) => [`!${name}`, STRENGTH.hint] as const),
    ...words.map((word) => [word, STRENGTH.word * share] as const),
    ...present.map((name) => [`#${name}`, STRENGTH.family * share] as const),
  ]);
}
