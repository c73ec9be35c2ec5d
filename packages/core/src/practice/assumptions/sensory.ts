import { anyOf, before, does, near, says } from '../triggers/cues';
import type { Assumption } from './assumption';
import { EVERYONE, KIDS, OWN, SAFETY_RULE } from './words';

// A torch or a ruler may have to stay still too.
const PUPILS_OR_AN_ORDER = `^|[:,;] |\\b(?:${KIDS}|everyone|class|they|you|who|and|to|must|should|will|can|by|while|not|can['’]t) `;

export const SENSORY: readonly Assumption[] = [
  {
    id: 'stillness',
    focus: ['sensory', 'body', 'communication'],
    weight: 3,
    risk: 'hurts',
    cue: anyOf(
      says('without moving(?! (?:the|it|any|an?)\\b)'),
      says(
        `(?:(?:stand|sit)(?:s|ing|ting)?|(?<=${PUPILS_OR_AN_ORDER})(?:stay|keep|remain)(?:s|ing)?) (?:\\w+ly |very |dead |stock |body |bodies )?(?:still|motionless)|sit(?:s|ting)? (?:up straight|nicely|smartly|beautifully|properly|cross-legged)|(?:good|best|smart) sitting|legs crossed|criss[- ]cross|quiet hands|(?:hands|arms) (?:in (?:(?:${OWN}) )?laps?|still|folded)|no (?:fidget\\w*|wriggl\\w+|doodling|rocking|moving)|(?:without|not) fidget\\w*|whole[- ]body listening|still bodies`,
      ),
      says('no fiddling|feet flat on the floor and hands|fidgets? (?:toys )?(?:away|go in)'),
    ),
    unless: says(`positions?|e\\.g\\.|portrait|draws?|freeze|statue|${SAFETY_RULE}|poem|scene|until the music`),
    assumes: 'a still body is a sign of attention or of good work',
    leavesOut: 'pupils who need to move in order to listen, speak or concentrate',
    rewrite: 'Let pupils move, and say: “Find a position that helps you focus. Moving is fine.”',
  },
  {
    id: 'strobe',
    focus: ['sensory', 'body'],
    weight: 3,
    risk: 'hurts',
    cue: says('(?:flashing|strobe|disco|flickering) light\\w*|strobes?'),
    assumes: 'flashing light is safe for everyone',
    leavesOut: 'pupils with photosensitive epilepsy, migraine or sensitivity to light',
    rewrite: 'Leave out the flashing light and use a steady one. Say: “I will tell you before the lighting changes.”',
  },
  {
    id: 'lighting',
    focus: ['sensory'],
    weight: 2,
    risk: 'hurts',
    cue: anyOf(
      says(
        'lights (?:off|out)|(?:turn|switch)\\w* off the lights|in the dark(?! (?!and|for|with|to|while)\\w)|(?:stage|bright) lights|(?:under|in) (?:the|a) spotlight|flick\\w* the lights',
      ),
      says('black out the room|off (?:all )?the lights|darken\\w* (?:the )?(?:class)?room'),
    ),
    unless: says('seeds?|plants?|cupboard|animals|when the lights'),
    assumes: 'everyone is comfortable when the light changes',
    leavesOut: 'pupils who are sensitive to glare or afraid of the dark, and deaf pupils who need to see faces',
    rewrite:
      'Change the light gently, with no flicker, and say first: “The light is about to change. Move if you need to.”',
  },
  {
    id: 'sudden-sound',
    focus: ['sensory'],
    weight: 2,
    risk: 'hurts',
    cue: anyOf(
      says(
        'start(?:ing|er.s) (?:pistol|gun)|air ?horn|party poppers?|(?<!(?:use|pull a|tin|bought a) )whistles?|buzzers?|klaxon|(?:pop|burst)\\w* (?:the |a )?balloons?|rings? (?:the|a) bell|loud (?:bang|noise|timer|alarm|pop)s?|bang (?:the|a)|explosions?(?= demo)',
      ),
      says('sirens?'),
    ),
    unless: says(
      `circuits?|batter(?:y|ies)|warn\\w*|lifeguards?|${SAFETY_RULE}|nobody collects|means come back|emergency`,
    ),
    metBy: says('swimming|poolside|deep end|javelins?|discus|shot put'),
    assumes: 'a sudden sound bothers nobody and reaches everybody',
    leavesOut: 'pupils for whom it is painful, and deaf pupils who may miss it',
    rewrite:
      'Use a quieter signal that can also be seen, and say: “When I raise this card, stop.” Keep any loud signal that safety needs, and let pupils hear it once first, with a warning.',
  },
  {
    id: 'loudness',
    focus: ['sensory'],
    weight: 2,
    risk: 'hurts',
    cue: anyOf(
      says('sound (?:turned )?(?:right )?up|(?:rehears|practis|practic)\\w+ in the same room'),
      says(
        'as loud(?:ly)? as|loudest (?:team|table|group|wins)|round of applause|(?:everyone|the class) (?:cheers?|claps)|loud music|music (?:on |up |playing )?(?:loud|blasting|full)\\w*|full volume|volume up|(?:get|be|gets) (?:\\w+ )?(?:noisy|loud)|is (?:very |v )?(?:noisy|loud)(?=\\W?$)|blenders?|(?:all|everyone)(?: \\w+)? plays? (?:\\w+ ){0,3}(?:together|at once|at the same time)',
      ),
      does('shout|scream|yell|cheer'),
      says(
        '(?<=\\()(?:very )?loud|nice and loud|talks? at once|bangs? (?:the drums|(?:\\w+ ){1,3}together)|as much noise|blaring',
      ),
      says(
        '(?:belt )?sanders?|grinders|drills in use|power tools|machines (?:running|in use)|all (?:\\w+ ){1,2}play (?:\\w+ ){0,2}together',
      ),
    ),
    unless: says(
      "don['’]?t|no time|ear defenders|shouts? \\W?(?:stop|house|bingo|out|(?:the|their) answers?)|cheer on",
    ),
    assumes: 'everyone can cope with the noise',
    leavesOut: 'pupils who are sensitive to sound, and pupils who use hearing aids',
    rewrite:
      'Keep the volume as low as the activity allows, and say first: “This part is loud. Ear defenders and a quieter spot are there for anyone.”',
  },
  {
    id: 'bare-hands',
    focus: ['sensory', 'body'],
    weight: 2,
    risk: 'hurts',
    cue: anyOf(
      says('kneads?'),
      says(
        `(?:paint|dip|cover) (?:(?:${OWN}) )?(?:hands|feet)|hands in(?:to)? (?:\\w+ ){0,2}(?:slime|paint|mud|dough|sand|jelly|soil|box(?:es)?)|(?:handle|touch|hold)s? (?:\\S+ ){0,2}(?:worms?|snails?|insects?|meat|slime|minibeasts?)|bare hands|no gloves|finger[- ]?paint\\w*|hand ?prints?|hands (?:dirty|messy|sticky)|feely (?:bag|box)|papier[- ]m[aâ]ch[eé]|oobleck|shaving (?:foam|cream)|(?<=(?:dissect|apart) (?:\\w+ )?)owl pellets?`,
      ),
      near(
        'mix|knead|spread|squeeze|dig|scoop|mould|mold|squash|rub',
        `(?:with|using|use) (?:(?:${OWN}) )?(?:hands|fingers)|by hand`,
      ),
      says('reach into the (?:bag|box)'),
    ),
    metBy: says('(?<!no )gloves'),
    unless: says('used for|coins|shapes|^my'),
    assumes: 'everyone can bear the feel of it',
    leavesOut: 'pupils who find wet, sticky or unknown textures distressing',
    rewrite:
      'Check allergies, and add: “Use your hands, gloves or a tool, whichever suits you. Wash at any time, and always at the end.”',
  },
  {
    id: 'dissection',
    focus: ['sensory', 'culture'],
    weight: 2,
    risk: 'hurts',
    cue: near('dissect\\w*', 'hearts?|frogs?|eyes?|eyeballs?|lungs?|kidneys?|fish|rats?|pigs?|squid'),
    unless: says('clip|video|photos?'),
    metBy: says('virtual|model instead|opt out'),
    assumes: 'everyone can see, smell and handle animal tissue',
    leavesOut: 'pupils who feel sick or faint, and those whose faith or ethics forbid it',
    rewrite:
      'Give notice, and say: “You can dissect, watch, or work from photographs in another spot. Each counts the same.”',
  },
  {
    id: 'tasting',
    focus: ['sensory', 'culture', 'body'],
    weight: 3,
    risk: 'hurts',
    cue: anyOf(
      says('all eat'),
      does('taste(?!(?<=to taste)\\W*$)'),
      says(
        `taste[- ]test\\w*|tasting|(?:${EVERYONE}) (?:must |will |should |has to |have to )?(?:(?:try|tries) (?:a |the |some |each |every |all |at least )?(?:\\w+ )?(?:fruits?|foods?|bread|piece|bite|dish|sample)|eats?)`,
      ),
      says('mouthful|sample (?:\\w+ )?foods|guess the flavou?r'),
      says('(?:make|cook|prepare) and eat|(?:try|eat) (?:some |the )?(?:spam|bread|fruit|cheese|food)'),
    ),
    unless: says(
      'do not taste|never (?:taste|required)|serves|without tasting|except|they taste|to taste or|says|not (?:to )?be tasted',
    ),
    assumes: 'everyone can eat this',
    leavesOut: 'pupils with allergies, strong food aversions or religious food rules, and anyone fasting',
    rewrite:
      'Check allergies first, and say: “Look, describe or taste, whichever suits you. Nobody has to eat anything.”',
  },
  {
    id: 'touching',
    focus: ['sensory', 'body', 'culture', 'communication'],
    weight: 2,
    risk: 'hurts',
    cue: anyOf(
      says('led by the hand|group lift'),
      says(
        `(?:hold|holds|join|holding|link|links) (?:hands|arms)(?! (?:out|up|horizontally))|hands (?:on|around) (?:the|each other['’]s|(?:${OWN}) partner['’]s) (?:waist|shoulders|hips)|high[- ]fives?|shakes? hands|handshakes?|hugs?(?! (?:your|their|the) (?!partner))|human knot|trust falls?|piggy ?backs?|massage|(?:on|draw a?round) (?:each other|(?:${OWN}|a) partner)['’]s (?:backs?|bod(?:y|ies))|partner['’]s pulse`,
      ),
      says('by the hand|each other up|tackl\\w+ each other|shoulder to shoulder'),
    ),
    assumes: 'everyone is comfortable being touched',
    leavesOut: 'pupils who find touch painful or unwelcome, for sensory, personal or religious reasons',
    rewrite: 'Show a version with no contact as well, and say: “Choose either. Ask before you touch anyone.”',
  },
  {
    id: 'eyes-shut',
    focus: ['sensory', 'body'],
    weight: 2,
    risk: 'hurts',
    cue: says(`(?:close|shut)s? (?:(?:${OWN}) )?eyes|eyes (?:closed|shut)|blindfold\\w*`),
    assumes: 'everyone feels safe, and can follow, without seeing',
    leavesOut: 'pupils who are anxious when they cannot see, and deaf pupils who follow by watching',
    rewrite: 'Say what will happen, and add: “You can keep your eyes open, or watch first.”',
  },
  {
    id: 'background-music',
    focus: ['sensory'],
    weight: 1,
    risk: 'hides',
    cue: anyOf(
      says(`background music|music (?:playing |on )?(?:in the background|while (?:they|${KIDS}) work)`),
      says('music (?:\\w+ ){0,2}in the background|radio on'),
    ),
    assumes: 'music helps everyone to work',
    leavesOut: 'pupils who cannot filter out sound in order to think',
    rewrite: 'Try: “We will work in quiet. Use headphones if music helps you.”',
  },
  {
    id: 'smelling',
    focus: ['sensory'],
    weight: 2,
    risk: 'hurts',
    cue: anyOf(
      does('smell|sniff', 'the|each|it|them|a'),
      says('(?:to|and) smell(?=\\W*$)'),
      says('scent (?:pots|jars)|incense|scented \\w+|essential oils|air freshener|perfume|strong smell\\w*'),
      says('(?:guess|identify) the (?:scent|smell)|it (?:smells(?! like)|stinks)|smelly|fumes'),
    ),
    assumes: 'everyone can tolerate the smell',
    leavesOut: 'pupils for whom strong smells bring nausea, headaches or asthma',
    rewrite:
      'Check for asthma and allergies, open a window, and say: “You choose how close to get. Looking instead is fine.”',
  },
  {
    id: 'crowd',
    focus: ['sensory'],
    weight: 2,
    risk: 'hurts',
    cue: anyOf(
      says(
        'parades?(?! float)|crowds? a?round|squeeze (?:in|together)|(?:whole school|all (?:\\w+ )?classes|whole year) (?:\\w+ ){0,2}in the (?:hall|gym)|in the (?:hall|gym) with the whole|pep rally',
      ),
      says('squeez\\w+ a?round|packed (?:room|hall)'),
    ),
    assumes: 'everyone can cope in a crowd',
    leavesOut: 'pupils who are overwhelmed by noise and close bodies',
    rewrite: 'Try: “You can be at the edge, near the door, or watch from somewhere quieter.”',
  },
  {
    id: 'surprise',
    focus: ['sensory', 'communication'],
    weight: 3,
    risk: 'hurts',
    cue: anyOf(
      says(
        `surprise (?:\\w+ )?(?:test|quiz|starter|visitor|guest|activity)|pop quiz|without (?:any )?warning|(?:don['’]?t|do not) (?:warn (?:them|the (?:class|${KIDS}))|tell (?:them|the (?:class|${KIDS})) (?:in advance|beforehand|first|it is coming|what(?= (?:is|['’]s) (?:coming|going))))|unannounced|plans may change|as a surprise`,
      ),
      says('spring (?:a|it)|fake (?:emergency|fire)|bursts? in|without telling'),
    ),
    unless: says('rulers?|reaction'),
    assumes: 'everyone copes with not knowing what is coming',
    leavesOut: 'autistic and anxious pupils, who rely on notice to feel safe',
    rewrite: 'Tell pupils beforehand: “Here is what will happen, and what we will do if it changes.”',
  },
  {
    id: 'no-opt-out',
    focus: ['sensory', 'communication', 'body'],
    weight: 2,
    risk: 'hurts',
    cue: anyOf(
      says('(?:no[- ]one|nobody) (?:sits out|opts out|can pass|is excused)'),
      says(
        `(?:${EVERYONE}) (?:must|has to|have to|needs? to) (?:have a go|join in|take part|participate|do this|try it|touch)|no (?:fuss|opting out|opt[- ]outs?|excuses|exceptions|sitting out|passing)`,
      ),
      says('like it or not|not an option|all must take'),
    ),
    unless: says(`${SAFETY_RULE}|goggles|safety glasses|helmets?|disc|ball|before a (?:score|goal)`),
    assumes: 'everyone can take part in the same way if they are made to',
    leavesOut: 'pupils for whom this is painful or frightening, and who are given no way to say so',
    rewrite: 'Try: “You can have a go, watch first or take part in another way.”',
  },
  {
    id: 'long-stretch',
    focus: ['sensory', 'body'],
    weight: 2,
    risk: 'hides',
    cue: anyOf(
      /\b(?:[2-9]\d|twenty|thirty|forty)[- ]?min(?:ute)?s? (?:of )?(?:lecture|teacher talk|carpet|input|silent|in silence|without)/i,
      /\b(?:lectures?|on the carpet|in silence|silently|listen)\b[^.]{0,20}\b(?:[2-9]\d|twenty|thirty|forty) ?min/i,
      says('(?:total|complete|absolute) silence|min\\w* without stopping'),
      says('no talking (?:for|during|until|at all)|minutes straight|long lecture'),
      before('talks (?:about|to|on)|lecture', '[2-5]\\d ?min\\w*'),
    ),
    unless: says(SAFETY_RULE),
    assumes: 'everyone can stay quiet and focused for that long',
    leavesOut: 'pupils with ADHD, and others who need to move or talk in order to keep thinking',
    rewrite: 'Break it up: “We will pause every ten minutes to move and check in. You can ask for help at any time.”',
  },
  {
    id: 'harsh-room',
    focus: ['sensory', 'body'],
    weight: 2,
    risk: 'hurts',
    cue: says(
      '(?:fans?|extractors?) (?:is |are )?on(?! the| a\\b)|echoe?y|(?<=\\b(?:be|gets?|very|v|and) )(?:dusty|stuffy)|air ?con\\w* (?:is )?(?:still )?(?:out|broken)|(?:heating|heater) (?:is )?(?:still )?(?:off|out|broken)',
    ),
    assumes: 'everyone can tune out their surroundings',
    leavesOut: 'pupils for whom steady noise, heat, cold or poor air is exhausting or brings on illness',
    rewrite:
      'Tell pupils beforehand what it will be like, and say: “You can move to the most comfortable spot, or take a short break.”',
  },
  {
    id: 'frightening',
    focus: ['sensory', 'culture'],
    weight: 3,
    risk: 'hurts',
    cue: anyOf(
      near(
        'artillery|gun ?(?:fire|shots?)|shelling|barrage|bomb(?:s|ing)|air[- ]raid|explosions?|battle|screams?|machine guns?',
        'audio|sounds?|sound effects|SFX|soundscape|recording|sirens?|volume|noises?',
      ),
      says(
        '(?:graphic|distressing|shocking|gory) (?:\\w+ )?(?:images?|photos?|footage|clips?|videos?|scenes?|pictures)|(?:footage|video|clip) of (?:the |a )?(?:\\w+ )?(?:floods?|(?:bush|wild)fires?|crash|earthquake|cyclone|attack)|jump ?scare',
      ),
    ),
    unless: says('onomatopoeia|words?|poem'),
    assumes: 'everyone can see or hear this without being frightened or overwhelmed',
    leavesOut: 'pupils who have lived through something like it, and pupils who feel such things very strongly',
    rewrite:
      'Use a written account or a calm picture instead. If you keep it, say exactly what is coming, keep it quiet and short, and let anyone step out.',
  },
  {
    id: 'shared-space',
    focus: ['sensory'],
    weight: 2,
    risk: 'hurts',
    cue: says(
      '(?:sharing|shared|share) (?:the )?(?:gym|hall|pool|courts?|space|area)(?! of)|\\(sharing with|half (?:the )?(?:gym|hall)|divider is (?:broken|open)|(?:building|road) ?works? (?:outside|next door)|drilling (?:outside|next door)|all (?:groups )?in (?:the |one )?(?:same )?(?:class)?room',
    ),
    assumes: 'everyone can hear and think with other activity going on around them',
    leavesOut: 'pupils who are sensitive to noise, and deaf pupils who cannot pick out your voice',
    rewrite:
      'Spread groups out or take turns, use a stop signal that can be seen, and say: “There is a quieter spot, and ear defenders, for anyone.”',
  },
  {
    id: 'bang',
    focus: ['sensory', 'body'],
    weight: 3,
    risk: 'hurts',
    isNarrow: true,
    cue: says('(?:pop|burst|explode)s? (?:\\w+ ){0,3}(?:balloons?|bags?)|party poppers?|loud bang'),
    assumes: 'a sudden bang or fright is fun for everyone',
    leavesOut: 'pupils for whom it is painful or frightening, including those with hearing aids or past trauma',
    rewrite:
      'Use something quieter if you can. Otherwise say first: “There will be a bang on three. You can cover your ears, wear ear defenders or watch from the door.”',
  },
];
