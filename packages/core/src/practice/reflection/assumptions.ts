export const A_READING =
  'This is how it looked from where you stood. It is a reading, which only the other person can confirm.';

/** Wording that reads a mind or sums up a person, with another reading to hold beside it. */
export const ASSUMPTIONS: readonly { cue: RegExp; otherwise: string; isOneWord?: boolean }[] = [
  {
    cue: /\bsmirk\w*/i,
    isOneWord: true,
    otherwise: 'This word reads a meaning into a face. Nerves and embarrassment can look just the same.',
  },
  {
    cue: /\b(?:needs? (?:to be )?(?:medicat\w+|meds|ritalin|diagnos\w+)|(?:clearly|I (?:just )?(?:knew|could tell|took it (?:as|to)|read it as|felt (?:like |that |sure )?(?=s?he|they))|(?:it )?felt like|obviously|definitely|probably|must (?:be|have)) (?:\w+ )?(?:adhd|autis\w+|odd|pda|on the spectrum))/i,
    otherwise:
      'Diagnosis and medicine are for the family and a clinician. What you can add is a plain record of what you see and what helps.',
  },
  {
    cue: /\bI (?:was )?(?:only|just) (?:trying|wanted|meant) to (?:help|be kind|be nice|encourage)/i,
    otherwise: 'That was what you meant, and it matters. The student could see only what you did.',
  },
  {
    cue: /\b(?:deserv\w+ it|had it coming|asked for it|brought it on)/i,
    otherwise: 'This says that the student earned what happened. No action earns being hurt or frightened.',
  },
  {
    cue: /\b(?:(?:just |only )?(?:for|wants?|wanted|seeking|after|to get) (?:\w+ )?attention|looking for notice|(?:loves?|likes?|want(?:s|ed)) an audience|attention[- ]seek\w+|cent(?:re|er) of attention|show(?:ing|ed)? off|playing to the|class clown|enjoy\w* (?:having|the attention|it))/i,
    otherwise: 'This names a motive. It could also have been a bid for help or for a place in the group.',
  },
  {
    cue: /\b(?:(?:to |trying to )?(?:wind|winding|annoy|provoke|undermine|embarrass|spite|test|testing) (?:me|us|my \w+|(?:the )?boundaries)(?: up)?|push\w* my buttons|show\w* me up|make me look|(?:get|for) a (?:rise|reaction)\b(?<!^I (?:kept|carried|went|pushed)(?:(?!\b(?:s?he|they|was)\b).){0,100})|payback|get(?:ting)? (?:back )?at me|power (?:struggle|trip|play)|challeng\w+ my authority|personal(?:ly)?\b(?! space)|(?:hates|doesn['’]?t like|has it in for) me)/i,
    otherwise: 'It landed on you, but it may not have been aimed at you at all.',
  },
  {
    cue: /\b(?:manipulat\w+|(?:to )?get(?:ting)? (?:out of (?!the (?:door|room|way|class|car)|(?:his|her) (?:seat|chair))|(?:his|her|their) own way)|fak(?:e|ed|ing)|putting it on|crocodile tears|(?:making|an?|just) excuses?|pretend\w*|trying it on|(?:was|is) lying(?! (?:on|down|under))|lied\b|stalling|(?:was|is) (?:just )?avoiding|making it up)/i,
    otherwise: 'This assumes a plan. The difficulty may have been real, even if it came at a convenient time.',
  },
  {
    cue: /\b(?:let(?:ting)? (?:\w+ ){1,3}down|(?:ruin|spoil|wreck)\w* it for|(?:his|her|their|your) (?:own )?fault)\b/i,
    otherwise: 'This places blame. The student may have been doing all that they could at that moment.',
  },
  {
    cue: /\b(?:on purpose|deliberate(?:ly)?|intentional(?:ly)?|purposely|cho(?:se|oses|osing) (?:not )?to|knew (?:exactly|full well|what)|knows? (?:exactly|better|the rules|full well))/i,
    otherwise: 'Intent cannot be seen. Knowing what to do and being able to do it under stress are different things.',
  },
  {
    cue: /\b(?:lazy|laziness|unmotivated|(?:can|could)(?:n?['’]?t| not) be bothered|(?<!\bI )(?:does|did)(?:n['’]?t| not) (?:even )?(?:care|try)|(?:not|\w+n['’]?t) (?:even )?trying|no effort|wasting (?:my|our|everyone['’]?s) time|not interested|couldn['’]?t care)/i,
    otherwise: 'Effort and caring are hidden. Being stuck, tired or frightened can look just the same.',
  },
  {
    cue: /\b(?:rude(?:ly|ness)?|disrespect\w*|cheeky|insolent|attitude|no respect|thought it was funny|sarcastic(?:ally)?|mocking)/i,
    otherwise:
      'This is a reading of how the student came across. Distress, nerves and plain speaking can all look this way.',
  },
  {
    cue: /\bignor(?:ed|ing|es) (?:me|us|my|the)/i,
    otherwise:
      'What could be seen was no response. The words may not have got through yet, or may have needed more time.',
  },
  {
    cue: /\b(?:(?:was|is)(?:n['’]?t| not) (?:listening|paying attention)|not listening|listens to a word|never listens)/i,
    otherwise:
      'Listening cannot be seen. A student who looks busy elsewhere may be taking it all in, or may have lost the thread.',
  },
  {
    cue: /\b(?:fine|no (?:problems?|issues?)) (?:here|(?:at|in) school)\b/i,
    otherwise:
      'Looking fine in school does not show what the day costs. Some students hold everything in until they are home.',
  },
  {
    cue: /\b(?:defian\w+|stubborn|naughty|arrogant|know[- ]it[- ]all|smart[- ]?(?:alec|arse)k?|oppositional|non-?compliant|(?:being|so|just) (?:difficult|awkward|silly|disruptive)|spoil[te]d?\b|selfish|ungrateful|sore loser|drama queen|brat\b|bossy|unkind|nasty|spiteful|cruel|vile|a bully|aggressive(?:ly)?|immature|badly behaved|playing up)/i,
    otherwise:
      'This is a label for the student, where a camera would show only actions. “Could not, just then” may fit the same facts.',
  },
  {
    cue: /\b(?:for no (?:\w+ )?reason|out of (?:nowhere|the blue)|over nothing|no trigger|unprovoked)/i,
    otherwise: 'No reason was visible from where you stood. There may have been a build-up that only the student felt.',
  },
  {
    cue: /\b(?:over-?react\w*|hysterical|dramatic|(?:such a|all the|so much) drama\b|tantrum|a fuss|too sensitive|(?:tiny|trivial|such a (?:small|little)) thing|no big deal|^it(?:['’]?s| is| was) only (?!when|after|then|later|\d))/i,
    otherwise:
      'This measures the event by how it felt to you. It may have been much bigger for the student, or the last of many.',
  },
  {
    cue: /\b(?:(?:perfectly |more than )?capable|can do it when|(?:he|she|they) (?:could|can) (?:easily|do it)|should (?:know|be able)|old enough|(?:was|were|is) fine (?:yesterday|earlier))/i,
    otherwise: 'Managing something on one day does not show that it was within reach on this one.',
  },
  {
    cue: /\b(?:no boundaries|parenting|(?:parents?|mum|mom|dad) (?:\w+ )?(?:lets?|spoils?|blames?|do(?:es)?n['’]?t)|gets away with)/i,
    otherwise:
      'This is a guess about things outside your view. The family may be seeing a different part of the same difficulty.',
  },
  {
    cue: /\b(?:(?:bad|terrible|rubbish|useless|awful) teacher|I(?:['’]ve| have)? (?:failed|ruined)|all my fault|(?:everyone|they all|the class|colleagues?|the head|she|he) (?:must )?thinks? I|lost (?:the class|their respect)|not cut out)/i,
    otherwise:
      'This is a verdict on you, drawn from one moment. What would you say to a colleague who told you the same story?',
  },
  {
    cue: /\b(?:I (?:\w+ )?(?:thought|assumed|expected) (?:\w+(?:['’]d)? ){1,3}(?:(?<=(?:would|['’]d) )be (?:pleased|proud|happy|fine|ok|thrilled|delighted|chuffed|stoked|excited)|like|love|enjoy|cope|manage))/i,
    otherwise: 'This was a prediction, and a well-meant one. The same thing can feel quite different to someone else.',
  },
  {
    cue: /\b(?:(?:usually|always) (?:in trouble|the one|starts it)|reputation|known for|it was (?:him|her) again)/i,
    otherwise: 'This is the student’s history, and it can fill in a gap where nobody saw what happened.',
  },
  {
    cue: /\b(?:gets on with it|no trouble|(?:seem|look)(?:ed|s) (?:fine|busy))/i,
    otherwise: 'Quiet can look like coping. It can also be a student who is stuck and has no way to say so.',
  },
  {
    cue: /^(?:s?he|(?:this|that|the) (?:kid|child|boy|girl))(?:(?: has|['’]s got| show(?:s|ed)) (?:\w+ly )?(?:zero\b|no (?:idea|sense|filter|manners|remorse|regard|shame|self|social|control|interest|motivation|consideration|work ethic|\w+(?:ence|pathy|ness)\b))| lacks\b|(?:['’]?s| is) (?:just an?|such an?|a (?:bit of|right|real|total|complete)|nothing but|(?:so|too) \w+$))/i,
    otherwise:
      'This sums up the whole student, which no single moment can show. What they felt may have been quite different from how they looked.',
  },
  {
    cue: /\b(?:(?<!\b(?:I|we|like) )always|takes? (?:so|too) long|never (?:listens|does|tries|stops)|every single|as usual|typical(?:ly)?|yet again|constantly)\b/i,
    otherwise: 'This joins one moment to many others. The times when it did not happen may hold the best clue.',
  },
  {
    cue: /\b(?:(?<!what )I (?:just |honestly |really |don['’]t )?(?:assumed|thought|think|figured|presumed|reckon|suspect|was sure|bet)\b(?! (?:I|about|of)\b)|obviously|blatantly|clearly (?:did|was|just|want|had|th[io])\w*|(?:is|was|were) (?:clearly|just trying|only trying)|(?<!\bI )(?:does|did) (?:it|this|that) (?:to (?:get|make|see|show|be|avoid)|for (?:fun|a laugh|effect))\b|^s?he (?:\w+ )?(?:thinks|reckons|believes)\b|seem(?:ed|s)|must have(?! been (?:about )?(?:\d|\w+ (?:times|minutes|seconds)))|probably(?! (?:about |only )?\d)|assumed|(?<!(?:if|whether) )(?:he|she|they) (?:just |only )?want(?:ed|s) to|(?:was|were) trying to (?:get|make|avoid))/i,
    otherwise: A_READING,
  },
];
