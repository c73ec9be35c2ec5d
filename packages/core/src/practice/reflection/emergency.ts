// Advice to go slowly and quietly is unsafe where a pupil was about to be hurt.
import type { Response } from './response';

const HAZARDS = [
  /\b(?:(?:hot|boiling|molten) (?:steel|metal|iron|oil|water|pan|tray|glue|wax|plate|glass|sugar)|red[- ]hot|flames?|bunsen|blowtorch|(?:camp|bon)fire|fire pit|kiln|hob|stove|oven|fryer|soldering|welding)\b/i,
  /\b(?:(?:band|table|circular|chain|scroll|drop|the) ?saw|lathe|(?:pillar|power) drill|drill press|grinder|sander|blade|knife|scalpel|chisel|axe|mower|tractor|forklift|javelin|broken glass)\b/i,
  /\b(?:acid|bleach|socket|live wire|deep end|deep water|chok(?:ed|ing) on|about to (?:fall|swallow)|allergic to)\b/i,
  /\b(?:into|onto|towards?|across|in front of|edge of) (?:the |an? )?(?:\w+ )?(?:road|street|traffic|car|van|bus|truck|lorry|parking lot|river|canal|pond|lake|cliff|platform|tracks)\b|\boff the [kc][eu]rb/i,
  /\b(?:climb|lean|hang|hung|balanc)\w* (?:\w+ ){0,4}(?:roof|railings?|balcony|banister|window|ledge|scaffold\w*)\b/i,
  /\b(?:could|would) have (?:been (?:killed|(?:badly |seriously )?(?:hurt|injured|burn\w+))|died|drowned)|\b(?:in|real|immediate) danger\b/i,
];

export const namesAHazard = (text: string): boolean => HAZARDS.some((hazard) => hazard.test(text));

/** What an adult does to stop an accident. Their usual advice is to wait, stand back or hand the thing back. */
export const WAYS_TO_STOP = [
  'shouted',
  'blocked',
  'touched',
  'pursued',
  'startled',
  'took-item',
  'took-over',
  'ended-abruptly',
  'told-off-in-public',
  'insisted',
  'overruled-senses',
  'headphones',
  'support',
  'spoke-first',
];

export const STOPPED_DANGER: Response = {
  id: 'stopped-danger',
  needs:
    /(?:^|\b(?:I|we) (?:[^.]{0,60}(?:and|,) )?(?:\w+ )?)(?:shout|yell|scream|roar|bellow|bark|shriek|raised my voice|grab|snatch|pull|yank|haul|drag|knock|block|lunged|caught|lifted|took (?:it|the))/i,
  did: 'had to act so suddenly',
  adding: 'I thought someone could get hurt. It may have frightened you, and I’d like to explain what the danger was.',
  assumes: 'that the student could see the danger as you did',
  reading:
    'Stopping a danger comes first, even loudly. The student may not have seen the risk, or discomfort or alarm may have crowded it out. A sudden stop can be needed and still be frightening.',
  theirSide: 'What might the student have been feeling, or trying to reach or get away from, just before?',
  question: 'What did safety need in that instant, and what did the student need once it had passed?',
  undo: 'Check that nobody is hurt, and record the incident or near miss today under your school’s policy, so that the family is told.',
  next: 'In immediate danger, still act at once, as loudly as it takes. Before next time, find out with the student what made it hard to stay safe, change that, and practise a stop word and a safe way to ask for a pause.',
  decisive: true,
};
