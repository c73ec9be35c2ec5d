import type { Stall } from '../demand';

export const OF_FEELINGS_AND_SENSES: readonly Stall[] = [
  {
    id: 'perfection',
    demand: 'managing emotion',
    at: ['long-answer', 'write', 'story', 'draw', 'neat-copy', 'sentences', 'redraft', 'paint', 'design', 'graph'],
    hidden: 'Pupils have to leave something imperfect in place and carry on, with no picture of good enough.',
    meaning: 'Each attempt may feel as if it has to be right first time, so starting again seems safer than going on.',
    support:
      'Show a good-enough example with its flaws left in. Allow a rough try on scrap first, then practise “mark it and carry on”, with time for changes at the end.',
  },
  {
    id: 'marked-wrong',
    demand: 'managing emotion',
    at: ['mark-own', 'online-practice', 'redraft', 'peer-check', 'check', 'questions', 'calculate'],
    hidden: 'Pupils have to take being told that something is wrong, and go straight on working.',
    meaning: 'Being marked wrong may feel like losing all the effort so far, or like a verdict on the pupil.',
    support:
      'Say beforehand that some will be wrong, and rehearse what happens next: pause, look at one with an adult, try again. Point first to what was right.',
  },
  {
    id: 'all-or-nothing',
    demand: 'managing emotion',
    at: ['paced', 'exam', 'questions', 'game'],
    hidden: 'After one miss, pupils have to let it go at once and attend to the next.',
    meaning: 'One miss may seem to spoil the whole thing, so that there is no point in going on.',
    support:
      'Practise putting a dash and moving on, give a second chance at the gaps at the end, and count only what was got right.',
  },
  {
    id: 'losing',
    demand: 'managing emotion',
    at: ['win-or-lose', 'game', 'team-game', 'paced'],
    hidden: 'Pupils have to cope with being behind, out or beaten, in front of others, and keep playing.',
    meaning: 'The setback is sudden and public, and may feel far bigger in the moment than the game is.',
    support:
      'Keep rounds short, with a quick way back in, and offer a version with a shared score. At a calm time, rehearse what to do on a loss, including a pause and a way to rejoin.',
  },
  {
    id: 'being-watched',
    demand: 'managing emotion',
    at: ['present', 'read-aloud', 'answer-aloud', 'peer-check', 'report-back', 'move', 'play-music'],
    hidden: 'Pupils have to do this with others looking on, so any slip is public.',
    meaning: 'The audience may be the barrier. See whether the pupil can do the same thing with one trusted person.',
    support:
      'Let the pupil choose who sees or hears it and when, starting with one person or a recording. Build up only as they agree.',
  },
  {
    id: 'dread',
    demand: 'managing emotion',
    at: ['present', 'paced', 'exam', 'read-aloud', 'mark-own', 'wait', 'dress', 'team-game', 'move'],
    hidden: 'Pupils have to carry the worry of what is coming for the whole time beforehand.',
    meaning: 'Worry may be building well before this step, and it can cause real aches and sickness.',
    support:
      'Take the feeling seriously, and ask in private which part is worst. Say exactly when and how it will happen, and agree a smaller version that the pupil can count on.',
  },
  {
    id: 'timer',
    demand: 'managing emotion',
    at: ['paced', 'exam', 'online-practice', 'questions'],
    hidden: 'Pupils have to think clearly while aware that time is running out.',
    meaning: 'The clock may feel like a threat, which blocks what the pupil does know.',
    support:
      'Practise the same thing with the clock out of sight, and bring timing in only as the pupil agrees, against their own last try.',
  },
  {
    id: 'unexpected',
    demand: 'switching',
    at: ['get-food', 'travel', 'check-board', 'rotate'],
    isGeneral: true,
    hidden: 'The steps cover only the usual case, so any change means making a new plan on the spot.',
    meaning: 'The pupil may be relying on it going the expected way, with no second plan to move to.',
    support:
      'Give notice of changes where you can. Agree one “If this happens, I can …” plan, put it on a card and rehearse it on a calm day.',
  },
  {
    id: 'goes-wrong',
    demand: 'managing emotion',
    at: ['debug', 'lead-animal', 'build', 'sew', 'experiment', 'code', 'handle', 'move', 'set-up', 'log-in'],
    hidden: 'The steps do not say what to do when it does not work.',
    meaning: 'With no next move to hand, a hitch may feel like the end of the whole attempt.',
    support:
      'Say beforehand that this often happens. On a safe practice run, show how you would put it right and let the pupil try. Leave those moves on a card, with a signal that brings help quickly.',
  },
  {
    id: 'disagreeing',
    demand: 'managing emotion',
    at: ['agree', 'group-work', 'discuss', 'design'],
    hidden: 'Pupils have to let go of their own idea and work on someone else’s, with no fair way of deciding set out.',
    meaning: 'Having an idea turned down may feel like being turned down, and switching to another plan takes time.',
    support:
      'Agree how the group will decide before ideas are shared, and write every idea down. Give the pupil one part that is theirs to decide, and a way to pause and rejoin.',
  },
  {
    id: 'left-out',
    demand: 'managing emotion',
    at: ['find-partner', 'find-seat', 'group-work', 'team-game', 'agree'],
    hidden: 'Pupils have to work out where they are welcome and make a move, with everyone able to see.',
    meaning: 'The pupil may not know where they can go, and waiting may feel safer than being turned away.',
    support:
      'Agree with the pupil beforehand exactly where they will go and who with, so that it never has to be worked out in public.',
  },
  {
    id: 'on-the-edge',
    demand: 'starting',
    at: ['group-work', 'experiment', 'discuss', 'agree', 'team-game'],
    falls: 'anywhere',
    hidden: 'Pupils have to claim a part for themselves while others move faster.',
    meaning: 'The pupil may be willing, with no clear opening or job of their own.',
    support:
      'Give the pupil one named part and the things for it before the group begins, with a partner who leaves them time.',
  },
  {
    id: 'not-speaking',
    demand: 'managing emotion',
    at: ['answer-aloud', 'discuss', 'present', 'report-back', 'read-aloud', 'interview', 'get-food'],
    hidden: 'The step accepts only speech, on cue, with someone waiting.',
    meaning: 'Speech may not be available at that moment, even when the pupil knows what they want to say.',
    support:
      'Make writing, pointing or a recording an ordinary way to take part. Give the question in advance, and put no pressure on speaking.',
  },
  {
    id: 'fairness',
    demand: 'managing emotion',
    at: ['game', 'team-game', 'win-or-lose', 'group-work', 'line-up'],
    hidden: 'Pupils have to carry on when others bend a rule, or a decision seems unfair.',
    meaning: 'The rules may be what makes the activity feel safe, so a breach is hard to leave alone.',
    support:
      'Write down the rules and who decides before you begin, and give the pupil a way to report a problem that you do follow up.',
  },
  {
    id: 'uncertain',
    demand: 'managing emotion',
    at: ['predict', 'explain', 'reflect', 'ideas', 'choose', 'questions'],
    hidden: 'Pupils have to commit to an answer that they cannot be sure is right.',
    meaning: 'A guess may feel the same as being wrong, or as saying something untrue.',
    support:
      'Say that this part is not marked right or wrong, and offer options to choose from with the starter “It might be …”.',
  },
  {
    id: 'fear',
    demand: 'managing emotion',
    at: ['heat', 'tool', 'move', 'cook', 'chop', 'lead-animal', 'experiment', 'care'],
    hidden: 'Pupils have to act carefully while close to something that can feel dangerous.',
    meaning: 'The fear is real to the pupil, and it leaves little room for following steps.',
    support:
      'Let the pupil watch from a distance that they choose, then try one small part beside an adult when ready. Offer another real job meanwhile.',
  },
  {
    id: 'noise',
    demand: 'sustained attention',
    at: ['play-music', 'assembly', 'rehearse', 'get-food', 'tool', 'eat', 'group-work', 'dress', 'travel'],
    hidden: 'The sound has to be put up with and filtered out, on top of the task.',
    meaning: 'The noise may be painful or overwhelming, leaving nothing over for the steps.',
    support:
      'Offer ear defenders where they are safe to wear, a warning before loud moments, and a quieter place or time for this step.',
  },
  {
    id: 'crowd',
    demand: 'managing emotion',
    at: ['travel', 'line-up', 'fetch', 'get-food', 'pack', 'put-away', 'locker', 'dress'],
    hidden: 'This step has to be done among many moving bodies, with bumps that cannot be predicted.',
    meaning: 'The crush may be the barrier. See whether the pupil can do it when the space is empty.',
    support: 'Let the pupil go a few minutes before or after the rest, and give them a place at the edge.',
  },
  {
    id: 'touch',
    demand: 'managing emotion',
    at: ['mix', 'shape', 'paint', 'cut-stick', 'tidy', 'care', 'self-care', 'gear'],
    hidden: 'The step involves a feel on the skin that some pupils find very hard to bear.',
    meaning: 'The feel of it may be the barrier, and that discomfort is real.',
    support:
      'Offer a tool, gloves or a different material, and let the pupil clean or free their skin whenever they need to.',
  },
  {
    id: 'smell-or-light',
    demand: 'managing emotion',
    at: ['eat', 'get-food', 'cook', 'experiment', 'self-care', 'tidy'],
    hidden: 'Strong smells or sights come with this step, and pupils are expected to work through them.',
    meaning: 'What reaches the senses here may be overwhelming, and that discomfort is real.',
    support:
      'Ask what is worst, and move the pupil’s place away from it. Agree a place in an adult’s sight where they can go for air without asking.',
  },
  {
    id: 'discomfort',
    demand: 'managing emotion',
    at: ['dress', 'gear', 'self-care'],
    hidden: 'The steps have to be done while the body feels uncomfortable.',
    meaning: 'The discomfort may be taking all the attention that the steps need.',
    support:
      'Deal with comfort first: ask what feels worst and change that, then give one step at a time with extra time.',
  },
  {
    id: 'privacy',
    demand: 'managing emotion',
    at: ['dress', 'self-care'],
    onlyThere: true,
    hidden: 'The step has to be done where others can see or hear.',
    meaning: 'Feeling exposed may be the barrier, more than the step itself.',
    support:
      'Offer a private space or a different time as a matter of course, and ask gently, one to one, whether anything has happened there. Pass any concern to your safeguarding lead the same day.',
  },
  {
    id: 'not-eating',
    demand: 'managing emotion',
    at: ['eat', 'get-food', 'find-seat', 'pay'],
    onlyThere: true,
    hidden: 'Eating comes only after several other demands, in a busy room and a set time.',
    meaning: 'By the time the food is there, the pupil may have too little calm or time left to eat.',
    support:
      'Let the pupil go early to a quieter place, with familiar food and as long as they need. Put no pressure on eating, and tell their family if meals are missed.',
  },
  {
    id: 'looking-away',
    demand: 'working memory',
    at: ['answer-aloud', 'present', 'discuss', 'listen', 'assembly', 'interview', 'serve'],
    hidden: 'Pupils have to take in words and work out their own while also dealing with someone’s face and gaze.',
    meaning: 'Looking away may be what frees the pupil to listen and think, so it is not something to train out.',
    support:
      'Let the pupil look wherever helps, offer notes to look at or a seat side by side, and tell the other person that this is how they concentrate.',
  },
];
