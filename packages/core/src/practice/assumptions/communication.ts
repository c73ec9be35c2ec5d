import { anyOf, before, near, says } from '../triggers/cues';
import type { Assumption } from './assumption';
import { EVERYONE, KIDS, NAME_STICKS, OWN, THEIRS } from './words';

export const COMMUNICATION: readonly Assumption[] = [
  {
    id: 'eye-contact',
    focus: ['communication', 'body', 'culture', 'sensory'],
    weight: 3,
    risk: 'hurts',
    cue: anyOf(
      says('good looking|look(?:s|ing)? at (?:them|each other|your partner|me) (?:while|when|as)'),
      says(
        'eye[- ]contact|(?:all )?eyes (?:on|to) (?:me|the (?:teacher|speaker|front))|magnet eyes|track(?:s|ing)? the (?:speaker|teacher)|look(?:s|ing)? (?:\\w+ ){1,3}in the eyes?|look(?:s|ing)? (?:\\w+ )?at (?:the (?:speaker|audience|teacher|person)|me (?:when|while))|SLANT|eyes (?:front|forward)',
      ),
      says('(?:looking|look up|looks) at me|eyes on the \\w+|face me|look at your partner(?!\\Ss)'),
    ),
    assumes: 'where a pupil looks shows how well they listen or speak',
    leavesOut: 'autistic pupils who think better when looking away, and pupils raised to see a direct gaze as rude',
    rewrite: 'Take gaze out of what you ask for or mark, and say: “Look wherever helps you to think.”',
  },
  {
    id: 'hands-up',
    focus: ['communication'],
    weight: 2,
    risk: 'hides',
    cue: anyOf(
      says(
        'hands? up|(?:raises?|raising|put up|puts up) (?:(?:your|their|a) )?hands?|raised hands?|first (?:hand|(?:\\w+ ){0,2}to (?:answer|raise|put|call|shout|buzz))|(?:call|shout)s? out (?:the |their )?answers?',
      ),
      says('hands? in the air|volunteers first'),
    ),
    unless: says(
      'when(?:ever)?|as the|signal|for help|target|conduct|stretch|arms?|above|no hands|hands up who|hands? (?:up )?if (?:you|they) (?:have|own|got|went)|pair up|hands? (?:up )?for|and ask|moves on',
    ),
    assumes: 'pupils who have an answer will offer it quickly and in public',
    leavesOut: 'pupils who need longer to think, or find speaking in front of the class hard',
    rewrite: 'Try: “Everyone think for ten seconds, then jot your answer down or tell a partner.”',
  },
  {
    id: 'on-the-spot',
    focus: ['communication'],
    weight: 2,
    risk: 'exposes',
    cue: anyOf(
      says(
        "(?:pull|draw)\\w* (?:sticks|names)(?! for (?:the )?order)|non[- ]?volunteers|I(?:['’]ll| will)? (?:pick|choose) who",
      ),
      says(
        `cold[- ]?call\\w*|${NAME_STICKS}|random name \\w+|name (?:picker|generator|wheel)|(?:pick|call) on (?:${KIDS}|individuals|people|anyone|those|someone)|no hands up|randomly (?:call|pick|choose|select)\\w* (?:on )?(?:an? )?(?:${KIDS})|(?:respond|answer|put)\\w* (?:\\w+ ){0,2}on the spot|pose,? pause,? pounce`,
      ),
      before('pick|call|choose|select|ask', `(?:${KIDS}|names?|someone|people) at random|random (?:${KIDS})`),
      says(
        `(?:pull|draw|pick)\\w* (?:a |their )?names?|spin the wheel|(?<!(?:cards?|numbers?|counters?|balls?|samples?|is|are) )(?:picked|chosen) at random|sticks (?:for|to (?:pick|choose)) who|numbered heads|(?<!quick |rapid )fire questions|(?:choose|pick|select) (?:people|${KIDS}|someone|individuals) to (?:answer|share|explain|read)`,
      ),
      says(
        'spinner (?:picks|chooses|decides)|when (?:picked|called on)|(?:revealed|given) on the spot|paddle pop sticks',
      ),
    ),
    unless: says('glue|tape|straws|build'),
    metBy: says('think(?:ing)? time|right to pass|may pass|can pass'),
    assumes: 'everyone can find words at once with the class watching',
    leavesOut: 'anxious pupils, pupils who stammer and pupils who need time to process a question',
    rewrite:
      'Give the question first, and say: “Prepare an answer with your partner. I may ask you, and ‘come back to me’ is fine.”',
  },
  {
    id: 'public-reading',
    focus: ['communication'],
    weight: 3,
    risk: 'exposes',
    cue: anyOf(
      says(
        'popcorn[- ]read\\w*|popcorn[- ]style|round[- ]robin read\\w*|(?:tak\\w+|in) turns? (?:to read|reading)|read\\w* (?:\\w+ ){0,3}a?round the (?:class|room|circle)',
      ),
      near(
        `(?:each|every) (?:pupil|student|child|learner|person)|everyone|in turn|one by one|(?:pick|choose|call on) (?:${KIDS}) to|(?:${KIDS}) (?:will )?(?=read)`,
        'read\\w* (?:\\S+ ){0,5}(?:aloud|out loud)|reads? (?:out )?(?:a|one) (?:paragraph|page|line|verse)',
      ),
      says(
        '(?:choose|pick|assign|select|nominate) readers|read\\w*,? (?:a|one) (?:line|stanza|verse|paragraph|page|sentence) each|reads? to the class|reads? (?:out )?the next \\w+ out|read\\w* out (?:\\w+ ){0,3}one after',
      ),
    ),
    unless: says('partner|in pairs|teacher reads|chorally|together|because'),
    assumes: 'everyone can read aloud, unprepared, in front of others',
    leavesOut: 'dyslexic pupils, pupils who stammer and pupils who are new to English',
    rewrite:
      'Hand out the parts early, and say: “Look yours over first. You can read it out, read it with a partner or follow along.”',
  },
  {
    id: 'solo',
    focus: ['communication'],
    weight: 2,
    risk: 'exposes',
    cue: anyOf(
      says(
        '(?:sing|play|perform)\\w* (?:\\w+ ){0,2}(?:solo|alone|on (?:your|their) own|one at a time|individually)|(?:a|their|your) (?:\\S+ ){0,2}solos?(?! (?:task|work|activity))',
      ),
      says('while the (?:others|rest|class) (?:listens?|watch\\w*)|(?:hear\\w*|then) individuals'),
    ),
    assumes: 'everyone can perform alone while others watch',
    leavesOut: 'anxious pupils, and pupils who cannot make their voice or hands work under that attention',
    rewrite: 'Try: “Take your turn alone, with a partner or just for me. Passing is fine.”',
  },
  {
    id: 'must-speak',
    focus: ['communication'],
    weight: 2,
    risk: 'exposes',
    cue: anyOf(
      says(
        'stands? (?:up )?and (?:names?|gives?|shares?|says)|whip[- ]?a?round|(?:each|everyone) (?:says|tells) (?:one|who|what|an?)',
      ),
      says(
        `(?:${EVERYONE}) (?:must|has to|have to|should|will|needs? to|is expected to) (?:speak|present|say|talk|perform|share|contribute)|oral (?:presentation|report)s?|show[- ]and[- ]tell|(?:go|going) a?round (?:the )?(?:circle|room|class)(?! and (?:let|check|help))`,
      ),
      before(
        'present|presents|presentations?|perform|performs|recites?|speech|speaks?|talk|shares?|explains?|tells?|reads? (?:it|them|out|theirs?|yours?)',
        'in front of (?:the|everyone)|to the (?:whole |rest of the )?class|at the front|in assembly',
      ),
      says(
        '(?:give|deliver)s? an? (?:\\S+ ){0,3}(?:speech|presentation)|stands? (?:up )?(?:and|to) (?:say|tell|share|present|answer|explain|recite|read)',
      ),
      says(
        'out to everyone|in front of everybody|comes? (?:up )?to the front and|delivers? (?:their|your) (?:pitch|talk|speech)',
      ),
      says(
        '(?:all|every|each) (?:\\w+ )?members? (?:must|has to|have to|should) (?:talk|speak|present)|speeches from the front|(?<!^)show the class',
      ),
      says('comes? to the front to|^present (?:it )?to the class'),
    ),
    unless: says(
      '^(?:explain|tell|read) (?:the|to|that|how)|^present (?:the|that|how)|teacher (?:\\w+ )?(?:explains|presents|reads|tells)|or (?:record|write|to)|volunteers?',
    ),
    assumes: 'speaking to an audience is how everyone can best show what they know',
    leavesOut: 'non-speaking pupils, pupils with selective mutism and those for whom an audience is frightening',
    rewrite:
      'Offer more than one route: “Share it live, as a recording, with one person or in writing. Each way counts the same.”',
  },
  {
    id: 'talk-graded',
    focus: ['communication'],
    weight: 3,
    risk: 'hides',
    cue: anyOf(
      says(
        'participation (?:grade|points?|marks?|score)|(?:grade|mark|points?|score)\\w* (?:\\w+ ){0,4}how (?:often|much) (?:you|they) (?:speak|talk|contribute)|(?:speak|contribute|talk)s? at least (?:once|twice|\\w+ times|\\dx)',
      ),
      says(
        'points? (?:each|every) time|participation \\d+ ?(?:pts|points|marks)|tally who (?:speaks|talks)|no credit for the discussion',
      ),
    ),
    assumes: 'how much a pupil talks shows how much they are thinking',
    leavesOut: 'quiet, non-speaking and multilingual pupils, who may be following every word',
    rewrite: 'Try: “One thoughtful contribution counts, whether you say it, write it or pass it to me.”',
  },
  {
    id: 'fluent',
    focus: ['communication'],
    weight: 2,
    risk: 'hides',
    cue: anyOf(
      says(
        'speak\\w* (?:\\w+ )?(?:clearly|fluently|confidently|properly|loudly)|(?:loud|clear|confident|big|strong),? (?:and )?(?:\\w+ )?voices?|without (?:hesitat\\w+|pausing|stumbling|stuttering)|(?:speak|respond|talk)s? in (?:full|complete) sentences|no (?:ums?|mumbling|hesitat\\w+|filler words)|confident body language|firm handshake',
      ),
      before('marks?|marked|graded?|points|assessed|judged', 'fluency|confiden\\w+|body language|posture'),
      says('project (?:your|their) voices?|sound confident|speak up(?= so| please|!)'),
    ),
    assumes: 'a good contribution sounds smooth and confident',
    leavesOut: 'pupils who stammer, use a communication aid or speak quietly',
    rewrite:
      'Judge the ideas, and say: “Get your meaning across in the way that works for you. Take the time you need.”',
  },
  {
    id: 'from-memory',
    focus: ['communication'],
    weight: 2,
    risk: 'hides',
    cue: anyOf(
      says(
        'without (?:any |using |your |their )?(?:notes|cue cards|a script)|no (?:notes|cue cards)|(?:by|off by) heart|(?:recite|perform|present|say)\\w* (?:\\w+ ){0,3}from memory|must (?:remember|memori[sz]e)|memori[sz]es? (?:the|your|their|a)',
      ),
      says(
        'no looking at|learn (?:your|their) lines|without (?:the|their|your) (?:sheet|script|book)|remember the (?:method|steps|instructions)',
      ),
      says('from memory (?:at|on|in front|to the)'),
    ),
    assumes: 'everyone can hold it all in mind with nothing to look at',
    leavesOut: 'pupils with a smaller working memory, and those whose recall goes under stress',
    rewrite: 'Try: “Keep a prompt card with key words or pictures beside you, and use it whenever you like.”',
  },
  {
    id: 'said-once',
    focus: ['communication', 'sensory', 'body'],
    weight: 2,
    risk: 'excludes',
    cue: anyOf(
      says(
        "(?:verbal|oral|spoken) (?:instructions|directions)|(?:instructions|directions|steps) (?:\\w+ ){0,3}(?:verbally|orally)|(?:won['’]?t|will not|not be|do not|don['’]t) repeat\\w*|no repeating",
      ),
      before(
        'say|said|play|played|plays|read|explain|explained|give|given|told|tell|listen|instructions|directions',
        'only once|once only|one time only|once(?=[.,;!]|$| so)',
      ),
      says(
        "(?:won['’]t|not) say it again|only (?:show|say|explain|demo)\\w* (?:it |this )?once|dictate the|read out and not",
      ),
      says('(?:steps|instructions|through it) quickly|quickly (?:go|run) through'),
    ),
    unless: says('more than once|at once|written|on the board'),
    assumes: 'everyone can take in and keep all of it, first time',
    leavesOut: 'deaf pupils, pupils new to English and pupils who process speech slowly',
    rewrite: 'Try: “We can go through it again, and the key words will stay on the board.”',
  },
  {
    id: 'speed',
    focus: ['communication', 'body'],
    weight: 2,
    risk: 'hides',
    cue: anyOf(
      says('against the timer|beat (?:your|their) (?:partner|time)'),
      says(
        'against the clock|quick[- ]?fire|rapid[- ]fire|beat the (?:clock|timer)|minute maths?|(?:facts?|fluency|multiplication|division|addition|subtraction|maths?) sprint|stand (?:up )?when (?:they are |you are )?(?:finished|done)|speed (?:test|round|drill|quiz|challenge)|timed (?:[\\w-]+ ){0,2}(?:test|quiz|drill|race|sprint|challenge|round)s?|mad minute|(?:fastest|quickest) (?:table|team|group|pair|pupil|student|child|finishers?|answer|finger|wins|gets|to \\w+(?<!slowest))|first (?:\\w+ ){0,2}to (?:finish|find|complete|solve|get|spell)(?! can| may)|as (?:fast|quickly) as|(?:tables?|maths?|spelling|facts?) race|race to (?:finish|answer|complete|solve)|around the world game|kahoot|blooket|\\d+ (?:\\w+ )?(?:questions|problems|sums|facts|words) in (?:\\d+|one|two|three|five) (?:min|sec)\\w*|\\w+ seconds (?:each|per|to answer)',
      ),
      says(
        'finish(?:es)? first|as many as (?:possible|they can|you can) in|minutes? to do as many|race each other|\\w+[- ]second challenge|speed counts',
      ),
      says('at speed|first to (?:\\w+ ){1,4}(?:moves on|wins|scores|stays)'),
    ),
    unless: says(
      'run|sprint to|laps?|untimed|timer off|touch them|sharps|if time|catch it|tidy\\w*|clean\\w*|pack\\w*|^show',
    ),
    assumes: 'being quick is the same as understanding',
    leavesOut: 'pupils who think carefully, process more slowly or freeze under time pressure',
    rewrite:
      'Keep the activity and take speed out of the score: “Take the time you need. Careful work counts, whenever you finish.”',
  },
  {
    id: 'neatness',
    focus: ['communication', 'body'],
    weight: 2,
    risk: 'hides',
    cue: anyOf(
      says(
        '(?:best|neat|neatest|joined(?:[- ]up)?|cursive|perfect) (?:\\w+ )?(?:hand)?writing|in cursive|neatest (?:work|books?|pages?|cop(?:y|ies))|(?:marks?|points?) (?:\\w+ )?for (?:neatness|presentation|handwriting)|(?:messy|untidy) (?:work|handwriting)|must be (?:hand-?written|neat)|pen licen[cs]e',
      ),
      before('copy|copies|write|writes|written', 'neatly'),
      says('scruffy|untidy|neat work|joined script|presentation counts|handwritten'),
      says('cursive'),
    ),
    unless:
      /(?<!\b(?:not|never|no) (?:be )?(?:\w+ )?)\b(?:or (?:be )?(?:typ|dictat)(?:e|ed|ing)\b|(?:typed|dictated)(?:,| or) hand-?written)/i,
    assumes: 'neat handwriting is within everyone’s reach if they try',
    leavesOut: 'dyspraxic pupils and anyone for whom handwriting is slow or painful',
    rewrite:
      'Judge what it says, and try: “Make a version that someone else can read. Write it, type it or dictate it.”',
  },
  {
    id: 'spelling-marked',
    focus: ['communication'],
    weight: 2,
    risk: 'hides',
    cue: anyOf(
      near(
        'lose|loses|deduct\\w*|off|docked',
        '(?:for|each|every|per) (?:\\w+ )?spelling|spelling (?:mistakes?|errors?)',
      ),
      says('spelling counts'),
      says('(?:points|marks) off for (?:mis)?spel\\w+|spelling (?:and \\w+ )?counts?'),
    ),
    assumes: 'spelling shows how well a pupil understands the topic',
    leavesOut: 'dyslexic pupils, who will choose smaller words and say less',
    rewrite: 'Try: “Your ideas get the marks. The key words are on the board, and we will check spelling afterwards.”',
  },
  {
    id: 'own-partner',
    focus: ['communication', 'body'],
    weight: 2,
    risk: 'exposes',
    cue: anyOf(
      says(
        '(?:choose|pick|select)s? (?:the|their) (?:teams|sides)|find a lab partner|(?:teams|groups|pairs)(?: of \\w+)?,? (?:pick|choose) (?:your|their) own(?! \\w)',
      ),
      says(
        `(?:teams|groups|partners?) of (?:${OWN}) (?:own )?cho\\w+|(?:find|choose|pick|chooses|picks|grab|form) (?:a|(?:your|their) own|own|your|their) (?:partners?|groups?|teams?)|captains? (?:\\w+ ){0,2}(?:pick|choose|select)\\w*|(?:work|sit|pair up|go) with (?:your|their|a) (?:best )?friends?|friendship groups|get (?:yourselves|themselves) into|(?:pick|choose)s? teams`,
      ),
      says(
        'whoever (?:you|they) (?:like|want)|sort (?:yourselves|themselves)|picking (?:players|teams)|(?:your|their) mates|left over joins',
      ),
    ),
    unless: says('or alone|alone or|on (?:your|their) own or|new partner'),
    assumes: 'everyone has someone who will choose them',
    leavesOut: 'pupils who are new, are often left until last or find it hard to ask to join',
    rewrite: 'Set the pairs or teams yourself beforehand, and say: “The names are on the board.”',
  },
  {
    id: 'public-scores',
    focus: ['communication', 'body'],
    weight: 3,
    risk: 'exposes',
    cue: anyOf(
      says(`(?:tell|give) me (?:(?:${OWN}) )?(?:scores?|marks)|rank the class`),
      near('stands?|sit down|hands? (?:up|down)', `(?:${OWN}) (?:scores?|marks)`),
      says(
        '(?:read|call|shout)\\w* out (?:\\w+ ){0,2}(?:scores?|marks|grades|results|times)|(?:display|post|announce|rank|publish)\\w* (?:\\w+ ){0,2}(?:scores|marks|grades|rankings?)|leader ?boards?|class league table|hands up (?:if you|who) (?:got|scored)|(?:seat|sit|rank|line)\\w* (?:\\w+ ){0,3}(?:by|in order of) (?:\\w+ )?(?:scores?|marks|results|grades?)|(?:lowest|bottom) (?:scor\\w+|three|five)',
      ),
      before(
        'scores?|marks|grades|rankings?|(?:test|quiz) results|times',
        '(?:read|called) (?:out|aloud)|(?:on|up on) the (?:board|wall|door)|displayed|posted',
      ),
      says(
        'highest to lowest|(?:hold up|show) (?:the )?best and (?:the )?worst|(?:mark|score|grade)s? out loud|who is on which level',
      ),
      says('results by name|while (?:classmates|the class|others) (?:watch|count)'),
      says('(?:times|scores|results) (?:are |will be )?(?:recorded|written|put|listed) (?:up )?on the \\w*board'),
      says(
        `(?:stand|hands?) up if (?:you|they) (?:got|scored)|(?:read|call)s? (?:${THEIRS} )?(?:scores?|marks|grades) out|(?:rank|order)\\w* (?:\\w+ ){0,2}(?:fastest to slowest|best to worst)|(?:${KIDS}) stand when (?:finished|done)|(?:hand|give)s? (?:\\w+ )?back in (?:rank |score |grade )order`,
      ),
    ),
    unless: says(
      'boats?|designs?|times tables?|question marks|speech marks|(?:\\d+|two|three|four|five|ten|few|several|many) times|soils?|liquids|cars|animals|materials|pooled|averag\\w+|without names',
    ),
    assumes: 'being compared in public spurs everyone on',
    leavesOut: 'pupils who are near the bottom each time, in front of everyone',
    rewrite: 'Keep results private: “Note your own result, and one thing that has improved since last time.”',
  },
  {
    id: 'peer-judged',
    focus: ['communication'],
    weight: 2,
    risk: 'exposes',
    cue: anyOf(
      says('swap ?(?:\\+|&) ?mark'),
      before('peers?|classmates|class|audience', '(?:marks?|scores?) out of'),
      before(
        'peers?|classmates|class|audience',
        '(?:scores?|rates?|ranks?|grades?) (?:each|them|it|the)|votes? (?:for|on) (?:the |who\\S* )?(?:best|worst|winner|favou?rite)',
      ),
      says(
        'swap\\w* (?:\\w+ ){0,4}(?:and|to) (?:mark|grade)|(?:trade|exchange) papers|vot(?:es?|ing) for the (?:best|worst)',
      ),
      says('class (?:gives|awards) (?:\\w+ ){0,2}a (?:score|mark)|worst (?:example|work|one)|whose is best'),
    ),
    assumes: 'everyone is comfortable being marked by classmates',
    leavesOut: 'pupils who are anxious, less popular or private about their mistakes',
    rewrite: 'Leave scores to you or to the pupil, and ask classmates for this only: “Name one thing that worked.”',
  },
  {
    id: 'at-the-board',
    focus: ['communication'],
    weight: 2,
    risk: 'exposes',
    cue: anyOf(
      says(
        'comes? (?:up )?to the (?:board|front) (?:and|to) (?:solve|write|show|work|answer|spell)|(?:stay|remain)s? standing until|spelling bee|(?:answers?|says?) (?:\\w+ ){1,5}(?:at the door|to (?:get in|leave))',
      ),
      says('up to (?:do it (?:on|at) )?the board'),
    ),
    unless: says('volunteers?'),
    assumes: 'everyone can think while the class watches',
    leavesOut: 'anxious pupils and pupils who need time, whose mistakes become public',
    rewrite: 'Try: “Work it out at your seat and show me. I will share some answers without names.”',
  },
  {
    id: 'idioms',
    focus: ['communication', 'culture'],
    weight: 2,
    risk: 'hides',
    inContent: true,
    cue: says(
      "piece of cake|raining cats and dogs|pull your socks up|hit the ground running|ballpark|touch base|break a leg|hold your horses|get your skates on|thinking caps?|knock it out of the park|bob['’]s your uncle|back to square one|hit the nail|ball rolling",
    ),
    unless: says('idioms?|figurative|meaning'),
    assumes: 'everyone knows these sayings, and that they are not meant literally',
    leavesOut: 'pupils who take words at face value, and pupils who are new to English',
    rewrite:
      'Give the plain meaning beside each saying, and add: “Sayings differ from place to place. Ask about any that are new.”',
  },
  {
    id: 'reading-faces',
    focus: ['communication', 'body'],
    weight: 2,
    risk: 'hides',
    cue: anyOf(
      before(
        'guess|read|identify|name|tell|work out|mirror|copy',
        'facial expressions?|(?:emotions?|feelings?) (?:from|on|by) (?:\\w+ ){0,2}faces?',
      ),
      says('(?:feels?|feeling|emotion)\\w* (?:\\w+ ){0,5}(?:their|the) faces?|face for each feeling'),
    ),
    assumes: 'everyone shows and reads feelings through the face in the same way',
    leavesOut: 'autistic pupils, blind pupils and pupils with a facial difference',
    rewrite:
      'Try: “Use words, movement or the situation as clues too. People show the same feeling in different ways.”',
  },
  {
    id: 'copying',
    focus: ['communication', 'body'],
    weight: 1,
    risk: 'hides',
    cue: says(
      'cop(?:y|ies) (?:\\w+ ){0,5}(?:from|off) the (?:\\w+ )?(?:board|whiteboard|slides?|screen)|cop(?:y|ies) (?:down )?(?:the )?(?:notes|definitions?|date)|(?:take|takes|taking) notes',
    ),
    metBy: says('printed|guided notes|handout'),
    assumes: 'everyone can write quickly while taking in something new',
    leavesOut: 'dyslexic and dyspraxic pupils, whose effort all goes on getting it down',
    rewrite: 'Print the key points, and say: “Highlight what matters and add one note of your own.”',
  },
  {
    id: 'print-only',
    focus: ['communication'],
    weight: 1,
    risk: 'hides',
    cue: says(
      'read\\w* (?:\\S+ ){0,6}(?:silently|independently|in silence|on (?:your|their) own|to (?:yourself|themselves))|silent(?:ly)? read\\w*|independently read',
    ),
    metBy: says('audio|read aloud|reads? (?:it|the \\w+) aloud|text[- ]to[- ]speech'),
    assumes: 'everyone can get the meaning from print without help',
    leavesOut: 'dyslexic pupils and pupils who are new to English',
    rewrite: 'Try: “Read it yourself, read it with a partner or listen to it with me.”',
  },
  {
    id: 'writing-only',
    focus: ['communication'],
    weight: 1,
    risk: 'hides',
    cue: says(
      '(?:answers?|writes?)\\w* (?:\\w+ ){0,3}in (?:full|complete) sentences|writes? (?:up |out )?(?:\\S+ ){0,3}(?:essay|paragraphs?|full page|pages|report)|writes? up',
    ),
    unless: says('type|dictat\\w+|or (?:draw|record|say)'),
    metBy: says(
      'dictat\\w+|scribe|or (?:type|record|draw|say)|sentence (?:starters|stems|frames)|word (?:bank|mat)|writing frame',
    ),
    assumes: 'everyone can show what they know by writing at length',
    leavesOut: 'pupils whose ideas run well ahead of their handwriting or spelling',
    rewrite:
      'Keep the task, and add: “Write, type or dictate it. There are opening words on the board if you want them.”',
  },
  {
    id: 'open-talk',
    focus: ['communication'],
    weight: 1,
    risk: 'hides',
    cue: says(
      '(?:whole[- ])?class (?:discussion|debate)|discuss\\w* as a (?:whole )?class|socratic seminar|open (?:discussion|debate)',
    ),
    metBy: says('think(?:ing)? time|partner|sentence (?:starters|stems)|in pairs'),
    assumes: 'everyone can find a gap in fast talk and speak into it',
    leavesOut: 'pupils who need time to find words, or who do not speak in a large group',
    rewrite: 'Try: “Jot down one point first. You can say it, or hand it to me to read out.”',
  },
  {
    id: 'no-aids',
    focus: ['communication', 'body'],
    weight: 2,
    risk: 'hides',
    cue: anyOf(
      says(
        `no (?:fingers|counting on fingers|jottings|number lines?|manipulatives|counters|dictionar\\w+|word banks?)|(?:solve|work|do)\\w* (?:\\w+ ){0,3}in (?:${OWN}) heads?|(?:don['’]t|do not|must not) use (?:(?:${OWN}) )?fingers|no (?:asking for )?help|(?<!/)no questions`,
      ),
      says('mental(?: methods)? only|no (?:equipment|calculators?)(?: or| allowed|!|\\.)'),
    ),
    assumes: 'needing a prompt or a tool means not understanding',
    leavesOut: 'pupils with dyscalculia, dyslexia or a smaller working memory',
    rewrite: 'Try: “Use jottings, equipment or a question whenever they help you to think.”',
  },
  {
    id: 'pronunciation',
    focus: ['communication', 'culture', 'body'],
    weight: 2,
    risk: 'hides',
    cue: near('pronunciation|accent|expression', 'grade|marks?|marked|graded|scored?|points'),
    assumes: 'everyone can make their speech sound one way',
    leavesOut: 'pupils who stammer, are deaf or have a speech difference',
    rewrite: 'Mark whether the meaning gets across, and say: “You can record it, and try as many times as you like.”',
  },
  {
    id: 'vague',
    focus: ['communication'],
    weight: 1,
    risk: 'hides',
    cue: says(
      '(?:just )?(?:be creative|use your imagination|do whatever you (?:like|want)|get on with it|you know what to do|figure it out|use (?:your )?common sense)',
    ),
    assumes: 'everyone can work out what is wanted without being told',
    leavesOut: 'pupils who need a clear picture of the task before they can start',
    rewrite:
      'Add an example and a limit: “Here is one way it could look. It is finished when it has these three things.”',
  },
  {
    id: 'corrected-in-public',
    focus: ['communication', 'body'],
    weight: 2,
    risk: 'exposes',
    cue: says(
      `(?:call|shout)s? out (?:\\w+ )?(?:corrections|mistakes|errors|faults)|correct\\w* (?:\\w+ ){0,3}(?:in front of|publicly|on the spot|out loud)|(?:point|pick|single)s? out (?:those|anyone|who|(?:${KIDS}) who)|name and shame|(?:show|use)s? (?:\\w+ ){0,3}as (?:a |an )?(?:bad|poor|non-?) ?example|show[- ]call`,
    ),
    assumes: 'everyone can learn from having their work picked out in front of others',
    leavesOut: 'anxious pupils, and pupils whose slips come most often',
    rewrite:
      'Give tips to the whole class with no names. Speak to one pupil quietly, and ask before showing anyone’s work.',
  },
  {
    id: 'non-stop',
    focus: ['communication', 'body'],
    weight: 2,
    risk: 'hides',
    cue: says(
      `(?:pencils?|pens?|hands?) (?:may|must|can|should|do)(?: not|n['’]t|not|['’]t) stop|keep (?:${THEIRS} |the )?(?:pencils?|pens?) moving|writ\\w+ (?:non-?stop|without stopping)|(?:no|don['’]t) stop(?:ping)? writing`,
    ),
    assumes: 'everyone can think and write at once without a pause',
    leavesOut: 'pupils whose hands tire or hurt, and pupils who need to think before words come',
    rewrite: 'Try: “Stay with your ideas until the time is up. Pausing, sketching and typing all count.”',
  },
  {
    id: 'test-conditions',
    focus: ['communication'],
    weight: 2,
    risk: 'hides',
    cue: says('\\d+ ?min\\w*,? timed|timed (?:essay|writ\\w+|paragraph|question|answer)|(?:exam|test) cond(?:ition)?s'),
    metBy: says('extra time|access arrangements'),
    assumes: 'everyone can show what they know in the same time and with no help',
    leavesOut: 'pupils who read, write or process more slowly, or freeze under pressure',
    rewrite:
      'Keep each pupil’s usual extra time and aids, and say: “Mark where you got to when time is up, then finish your point.”',
  },
  {
    id: 'jump-in',
    focus: ['communication'],
    weight: 2,
    risk: 'hides',
    cue: says('just jump in|no hand[- ]rais\\w+|(?:fast|rapid)[- ]paced (?:discussion|debate)|free[- ]for[- ]all'),
    assumes: 'everyone can find a gap in fast talk and speak into it',
    leavesOut: 'pupils who need time to find words, stammer or cannot tell when it is their turn',
    rewrite:
      'Give a visible way to get a turn, such as putting down a card, and say: “You can also write your point and pass it in.”',
  },
  {
    id: 'public-stand',
    focus: ['communication', 'culture'],
    weight: 2,
    risk: 'exposes',
    cue: says(
      `(?:defend|justify)s? ${THEIRS} (?:spot|position|corner|place|side|stance|vote)|(?:pick|choose|challenge)s? (?:a few|some|\\d(?: or \\d)?) to (?:defend|justify)`,
    ),
    unless: says('writ\\w+|paragraph|essay'),
    assumes: 'everyone can take a side in public and argue for it at once',
    leavesOut: 'pupils who need time to find words, and pupils whose view is private or in the minority',
    rewrite:
      'Let pupils jot a reason first, and say: “You can give your own view or one that someone might hold. I will ask only those who offer.”',
  },
  {
    id: 'contest',
    focus: ['communication', 'body'],
    weight: 1,
    risk: 'hides',
    assumes: 'competing spurs everyone on',
    leavesOut: 'pupils who seldom win, or who cannot think under that pressure',
    rewrite:
      'Keep the activity and change the scoring: “Try to beat your own last go”, or add all the results into one class total.',
  },
  {
    id: 'shaming',
    focus: ['communication', 'sensory', 'body'],
    weight: 3,
    risk: 'exposes',
    assumes: 'pressure in front of others helps a pupil to manage',
    leavesOut: 'pupils who are stuck or anxious, and are left on show the longest',
    rewrite: 'Take away the audience, and say: “Have a go in your own way, or pass. I will check in with you quietly.”',
  },
  {
    id: 'private-on-show',
    focus: ['communication', 'culture', 'family', 'body'],
    weight: 3,
    risk: 'exposes',
    assumes: 'every pupil can safely let classmates know this about them',
    leavesOut: 'pupils who keep it private, and who must then reveal it or lie',
    rewrite: 'Use made-up people or published figures, and say: “Nobody will be asked this about themselves.”',
  },
  {
    id: 'interpreter',
    focus: ['communication', 'culture', 'family'],
    weight: 2,
    risk: 'excludes',
    assumes: 'one child can be another person’s interpreter or helper',
    leavesOut: 'the pupil who loses their own learning time, and the one who must depend on them',
    rewrite:
      'Provide the translation or support yourself, and tell both: “You are here to do your own learning. Ask me when you need help.”',
  },
  {
    id: 'social-norms',
    focus: ['communication', 'body', 'culture', 'sensory'],
    weight: 3,
    risk: 'labels',
    cue: says('(?:weird|unexpected|normal|appropriate) (?:behaviou?rs?|body language|facial expressions?)|small talk'),
    assumes: 'there is one right way to look and act with other people',
    leavesOut: 'autistic pupils and pupils from other cultures, who would have to put on an act',
    rewrite:
      'Judge what is said and not the manner. Try: “People show interest and friendliness in different ways, and all of them count.”',
  },
  {
    id: 'mingling',
    focus: ['communication', 'sensory'],
    weight: 2,
    risk: 'hides',
    assumes: 'everyone can start talking to one new person after another',
    leavesOut: 'autistic and anxious pupils, and pupils who need time to find words',
    rewrite:
      'Give the questions first, and say: “Stay with one partner or move on, as you like. Written answers count too.”',
  },
];
