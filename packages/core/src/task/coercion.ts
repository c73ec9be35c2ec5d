// Practices that these tools would otherwise copy from the input into a task, a rubric, a script or a board.

interface Practice {
  words: RegExp;
  note: string;
}

/** Worded so that they are never the subject of a lesson. */
export const IMPOSED_ON_A_TASK: readonly Practice[] = [
  {
    words:
      /\b(?:(?:points?|dojo|merit|traffic[- ]light|peg|sad face) (?:charts?|systems?|boards?)|(?:is|['’]s|are|goes|put) on red|name and shame|names? on (?:the )?board)\b/i,
    note: 'A points chart or public behaviour chart is left out because it shames some pupils and leaves the difficulty where it was; use something private that helps the pupil say what they need.',
  },
  {
    words:
      /\b(?:stand(?:s|ing)? still|stillness|firm handshakes?|(?:good|nice) sitting|sit(?:s|ting)? (?:nicely|properly|up straight)|eyes (?:on|to) (?:the )?(?:teacher|speaker|front|me|audience)|track(?:s|ing)? the (?:speaker|teacher)|look(?:s|ing)? at the audience|no(?:t)? (?:fidget|stim|rock|flap)\w*)\b/i,
    note: 'Stillness and gaze are left out because they add strain and say nothing about the learning; look at what the pupil shows or tells you instead.',
  },
  {
    words:
      /\b(?:no (?:toilet|bathroom|breaks\b)|(?:lose|miss) (?:your |his |her |their )?play\b|stay in (?:at|for|during) (?:break|lunch|play|recess)|(?:finish|complete|do)\b[^.,]{0,30} (?:at|during) (?:break|play ?time|recess)\b)/i,
    note: 'Breaks, food and the toilet are not made to wait on work, because a pupil needs them in order to cope; keep them, and shrink or move what is unfinished.',
  },
  {
    words: /\blines\W+I (?:must|will|shall) not\b|\b(?:write|copy)(?: out)?\W+I (?:must|will|shall) not\b/i,
    note: 'Writing lines is left out because it adds shame without teaching what to do next time; find what was hard and agree one change together.',
  },
];

/** A lesson may study these, so they count only where the words are about the pupil. */
export const IMPOSED_ON_A_PUPIL: readonly Practice[] = [
  {
    words:
      /\b(?:restrain\w*|seclu\w+|time[- ]out(?! card)|naughty|(?:hold|holds|pin|carry) (?:me|him|her)(?= down| still|[.,]|$)|lock\w* (?:me|him|her|them|in\b|until))/i,
    note: 'Holding, shutting in and time out are left out because they frighten and can injure; plan a way for the pupil to ask for space, and review any use with your safeguarding lead.',
  },
  {
    words:
      /\b(?:(?:has to|have to|must|should|accept\w*|tolerat\w+|allow\w*|put up with) (?:\w+ ){0,2}(?:hugs?|kiss(?:es)?|cuddles?|touch|touched)\b|smil\w+ (?:at|when|more))/i,
    note: 'Accepting touch or smiling on request is left out because a pupil’s body is their own; offer a choice of greetings, including none.',
  },
  {
    words:
      /\b(?:(?:eat|finish)\w* (?:everything|all|it all)\b[^.]{0,20}(?:plate|lunch|dinner|food)|(?:clear|clean|finish)\w* (?:his|her|my|their) plate|no (?:pudding|dessert|snack|drink)s? (?:until|unless)|foods? (?:\w+ ){1,2}(?:gags?|hates?|refuses?))/i,
    note: 'Pressure to eat is left out because it tends to shrink what a pupil can eat; keep safe foods available and ask the family about a health referral.',
  },
  {
    words:
      /\b(?:compl(?:y|ying|ies|iance|iant)|obey\w*|obedien\w+|do(?:ing)? as (?:\w+ ){0,2}told|not (?:be )?say(?:ing)? no)\b/i,
    note: 'Compliance is left out as a goal because a pupil who cannot say no is less safe; teach a way to ask for help, a reason or more time.',
  },
  {
    words:
      /\b(?:(?:no|not|without|stop) (?:\w+ )?(?:stammer|stutter|accent|tics?\b|lisp)\w*|normal (?:voice|speech)|being weird|(?:won['’]?t|will not|nobody will) (?:like|want to play with) (?:me|him|her))/i,
    note: 'How a pupil naturally sounds or comes across is left out, because hiding it is exhausting; look at whether the message gets through.',
  },
  {
    words:
      /\b(?:keep\w* (?![^.]*\b(?:passwords?|PIN|parts|address|details|information)\b)[^.]{0,40}(?:secret|private)|(?:must|should|to|do)(?: not|n['’]?t) tell any\w+)\b/i,
    note: 'Keeping things secret is left out because a pupil must always be free to tell an adult; if someone has asked for secrecy, tell your safeguarding lead.',
  },
];
