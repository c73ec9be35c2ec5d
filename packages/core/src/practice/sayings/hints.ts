import type { Saying } from './saying';

/** Remarks and questions that are really requests. */
export const HINTS: readonly Saying[] = [
  {
    saying: 'in your own time',
    cue: /\b(?:in (?:your|my) own time|when(?:ever)? youre (?:quite )?ready|any (?:day|time) now)\b/,
    meaning:
      'When someone is waiting for you, it is often sarcasm for “please be quick”. About homework, it means outside the lesson.',
    action: 'Check if they are waiting. If so, tell them how long you need.',
    ask: 'Did you want me to go faster? Please tell me in plain words.',
  },
  {
    saying: 'excuse me?',
    cue: /\b(?:(?<=(?:said|says|went|shouted) )excuse me|i beg your pardon|what did you just say)\b/,
    meaning: 'In a sharp voice, it means they did not like what was said. They may not want it said again.',
    action: 'Pause. Then tell them what you meant.',
    ask: 'Did you not hear me, or did it sound rude?',
  },
  {
    saying: 'can you not?',
    cue: /\b(?:(?:can|could) you not|do you mind(?! if| \w+ing)|do you have to do that|must you)\b/,
    meaning: 'They want something to stop. It may be a sound or a movement that bothers them.',
    action: 'Ask what is bothering them. If it is something you need to do, one of you could move.',
    ask: 'Which thing do you mean? Can we find a way that suits us both?',
  },
  {
    saying: 'the floor is not a bin',
    cue: /\b(?:floor (?:is not|isnt) (?:a|the) (?:bin|trash\w*|wardrobe)|(?:pick|tidy|clean|put) (?:itself|themselves)|does that (?:live|belong) there)\b/,
    meaning: 'Please pick something up, and put it where it goes.',
    action: 'Look near you for something that is out of place.',
    ask: 'Which thing do you want me to pick up?',
  },
  {
    saying: 'it won’t write itself',
    cue: /\b(?:(?:write|do|finish|read) (?:itself|themselves))\b/,
    meaning: 'They want you to start the work now.',
    action: 'Try the first small part, or show them where you are stuck.',
    ask: 'Can you help me with the first step?',
  },
  {
    saying: 'it’s getting noisy in here',
    cue: /\b(?:(?:getting|bit|very) (?:noisy|loud) in here|(?:can|shouldnt) (?:still )?hear (?:\w+ )?(?:talking|voices)|hear myself think)\b/,
    meaning: 'They want the class to be quieter. It may not be about you.',
    action: 'If you are talking, use a quiet voice or pause.',
    ask: 'Do you want quiet voices, or no talking?',
  },
  {
    saying: 'what do you think you’re doing?',
    cue: /\b(?:what do you think youre doing|what (?:should you|are you (?:meant|supposed) to) be doing|is that a good (?:choice|idea))\b/,
    meaning: 'It is often not a real question. They want you to stop, and go back to the task.',
    action: 'Pause what you are doing, and look for the task.',
    ask: 'What do you want me to do now?',
  },
  {
    saying: 'do I look like…?',
    cue: /\b(?:do i look (?:like|bothered|stupid)|do you think im (?:made of|stupid)|who do you think you are)\b/,
    meaning: 'It is not a real question. They are annoyed, and often it means “no”.',
    action: 'You do not need to answer it. Give them a moment.',
    ask: 'Does that mean no?',
  },
  {
    saying: 'are you sure about that?',
    cue: /\b(?:are you sure about|is that your final answer|does that look right)\b/,
    meaning: 'It is often a hint that there is a slip. Sometimes they want to hear your reason.',
    action: 'Check that part once more.',
    ask: 'Is there a slip, or do you want my reason?',
  },
  {
    saying: 'let’s hear from someone else',
    cue: /\b(?:hear from someone else|(?:give|let) (?:someone else|others|other people) (?:have )?a (?:turn|chance|go))\b/,
    meaning: 'They want other people to have a turn. It does not mean your answer was bad.',
    action: 'Write your idea down, so it is not lost.',
    ask: 'Can I tell you my idea later?',
  },
  {
    saying: 'now is not the time',
    cue: /\b(?:(?:nows|now is|this is|its) not the time|save it for later|(?:park|put a pin in) (?:that|it)|hold that thought|time and a place)\b/,
    meaning: 'They do not want to talk about it right now. Later may be fine.',
    action: 'Write it down to keep for later.',
    ask: 'When would be a good time?',
  },
  {
    saying: 'worry about yourself',
    cue: /\b(?:worry about (?:yourself|myself)|whos the teacher|are you the teacher|eyes on (?:your|my) own)\b/,
    meaning: 'They want to be the one who deals with other people. They want you to do your own work.',
    action: 'Go back to your task. Still tell an adult if someone could get hurt.',
    ask: 'Which things do you want me to tell you about?',
  },
  {
    saying: 'I don’t know, can you?',
    cue: /\bi dont know can (?:you|i)\b/,
    meaning: 'It is an old joke about the word “can”. They want you to ask with “may I”.',
    action: 'Ask again, starting with “May I”. Say if it cannot wait.',
    ask: 'Is that a yes?',
  },
];
