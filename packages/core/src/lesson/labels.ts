// What a heading, a lead-in ("Plenary: …") or a column head says about the text under it.

export type LabelKind =
  | 'title'
  | 'goal'
  | 'materials'
  /** Standards and marking. It has sub-headings of its own, so only the lesson resuming ends it. */
  | 'assessment'
  /** Beside the lesson: notes, options, homework, groupings by attainment. */
  | 'aside'
  | 'preparation'
  | 'activity'
  /** A stage of one lesson. */
  | 'phase'
  | 'teacher'
  | 'pupils';

const label = (pattern: string) => new RegExp(`^(?:${pattern.replace(/\s*\n\s*/g, '')})$`, 'i');

const KINDS: readonly [LabelKind, RegExp][] = [
  ['title', label('(?:lesson |caps )?(?:title|topic|name)|lesson(?: \\d+)?')],
  [
    'goal',
    label(`l\\.?[oi]\\.?|[bl]q|obj|walt|swbat|ilo|i can|can-do|big question|(?:lesson |learning |content |language )?(?:objectives?|intentions?|aims?|goals?|targets?)
      |(?:learning |lesson )?outcomes?|purpose|kq|eq|enquiry|big idea|teaching point|syllabus focus|(?:today['’]s|main) (?:goal|aim)
      |what (?:\\w+ )will learn|(?:by the end of .{4,30}|all |most |some )?(?:pupils|students|children|learners) (?:will be|are) able to`),
  ],
  [
    'materials',
    label(`(?:required |lesson )?(?:materials?|res(?:ources?)?|equipment|supplies|tools|apparatus|ltsm|kit(?: list.*)?|ingredients)
      (?: needed| required| list| for .{1,20})?|(?:what |stuff |things )?you(?: will|['’]ll)? need`),
  ],
  [
    'assessment',
    label(`(?:\\w+ )?assess(?:ment|ing)(?: \\w+){0,2}|(?:\\w+ ){0,2}standards?(?: \\w+)?|evaluation|rubric|answers?(?: key)?
      |(?:possible|sample|expected) (?:responses|answers)|checking|mark scheme|afl|ngss|ccss|learning outcomes?\\W.*|.{0,20}curriculum.{0,20}|goals and .*
      |evidence of learning|memorandum|expected learning outcomes|what to look for`),
  ],
  [
    'preparation',
    label(
      '(?:\\w+ |materials(?: and | ?/ ?))?prep(?:aration|are)?|\\w+ beforehand|set(?:ting)?[- ]?up|get(?:ting)? ready|room layout|before (?:the |you )?(?:lesson|class|session|activity|teach|start|begin)',
    ),
  ],
  [
    'aside',
    label(`home ?work|h/?wk?|home learning|h/l|take it home|(?:\\w+ )?at home|(?:family|home) (?:activit(?:y|ies)|connections?|links?)|audience|(?:\\w+ ){1,2}(?:competenc(?:y|ies)|suggestions)|21st century skills|listen for|look for|allergies|expanded opportunities|learners will know|adjustments|inclusi(?:on|vity)|supports|safety|h ?& ?s|caution|grading|registration|note to self|teaching points|watch for|non[- ]?(?:doers|participants)|(?:enabling|extending) prompts?|teacher reflection|(?:possible |optional )?(?:extensions?|variations?|adaptations?|modifications?|accommodations?)(?: \\w+)?
      |ext|challenge|stretch|support|scaffold(?:s|ing)?|differentiation|follow[- ]?up|next steps|going further|further \\w+
      |[lmh]a|haps?|send?|eal|ell|gds?|wts|ta|(?:early|fast) finishers|finished(?: early)?|aiming for .*|optional
      |success criteria|sc|wilf|(?:key )?(?:vocab(?:ulary)?|words|terms)|glossary|(?:\\w+ )?prerequisites?|prior \\w+
      |(?:teach(?:er|ing)(?:['’]s)? |safety )?(?:notes?|tips?|observations?|expertise|background)|(?:other )?hints?|nb
      |grouping|who|are you ready for more\\??|(?:\\w+ )?misconceptions?|(?:\\w+ )?(?:overview|summary)|references?|sources?|credits?|contact|licen[cs]e|acknowledge?ments?
      |grades?(?: level.*)?|year(?: group)?|ages?|subjects?|course|(?:overall |specific )?expectations|unit|where|class|date|name|duration|time(?: \\w+)?|planned by|authors?|links?(?: to .*)?
      |a|background(?: \\w+)?|context|rationale|speaker notes?|adaptive teaching|teaching cues|cues|next (?:time|lesson)|more ideas|extend|safety \\w+
      |common (?:errors|bugs?|mistakes)|misconceptions .*|notes? (?:for|on) .*|a note on .*|activity scaling|behaviou?r|reflection notes|super challenge
      |working towards|expected|exceeding|greater depth|if (?:you have|there is|time).{0,30}|interaction|adult
      |pacing(?: guide)?|remind(?:ers?)?|integration(?: of .*)?|risk assessment|look[- ]fors|sdi|iep(?: goals?)?|pp|laps?|mods|chilli challenge
      |other .{1,30} available|key points.*|essential questions?|key questions`),
  ],
  [
    'activity',
    label(
      '(?:activity|assignment|game|station|experiment|exercise|project|investigation|session|day) ?(?:\\d{1,2}|[a-f]|one|two|three|four|five)',
    ),
  ],
  [
    'phase',
    label(`(?:lesson |student |learning |learner |main |in[- ]class |class |group |paired? |whole[- ]class |independent |guided |partner |final |closing |opening |during the )?
      (?:starter(?: quiz)?|mental starter|br|dna|bell|w/up|lead[- ]in|attention grabber|main event|wrapping up|getting started|setting the scene|exploring|doing|reviewing
      |game|skill ?\\d|work time(?: [a-c])?|(?:lear?ner|student|pupil) section|consolidate|activate|acquire|fluency|number talk|opener|minds on|action ?\\d?|anticipatory set|collaborative|modell?ed|connection|active engagement|share|sharing|debrief|exit (?:quiz|prompt|q(?:uestion)?)|your turn|finding out|sorting out|reflecting|with the students|wind down|synthesis|task statement|totd|revisit|(?:guiding|discussion|hinge) questions?|writing prompts?|do now|bell task|ml|mini[- ]lesson|tuning in|step by step|dn|exit|consol(?:idation)?|class ?work|indep|mini plen|plen|baseline|sequence|presentation|evaluate|explain|apply|process|close|concept development|explicit teaching|bell ?(?:work|ringer)|warm[- ]?up|hook|intro(?:duction)?|opening|launch|input|main|activit(?:y|ies)|tasks?|work
      |practice|practical|procedures?|method|instructions|directions|steps|what to do|discussion|assignment|questions|reflections?
      |plenary|mini[- ]plenary|recap|review|retrieval|closure|closing|conclusion|wrap[- ]?up|cool[- ]?down|exit (?:ticket|slip|card)
      |development|independent|guided|engage|explore|elaborate|we do|you do|finish|end|clean[- ]?up|tidy[- ]?up|(?:task|part|step|round) ?(?:\\d{1,2}|[a-f]|[ivx]{1,3}|one|two|three|four|five|six))`),
  ],
  [
    'teacher',
    label(
      "(?:what )?i do|teach|model(?:l?ing)?|demo(?:nstration)?|direct instruction|t|ct|(?:what )?(?:the )?(?:teach(?:er|ing)|educator)(?:[’']s)?(?: (?:activit(?:y|ies)|actions?|moves|does|will|input|role|script|says))?",
    ),
  ],
  [
    'pupils',
    label(
      'chn|ss|lab|what you do|(?:what )?(?:the )?(?:pupil|student|learner|children|learning)s?(?: (?:activit(?:y|ies)|actions?|do|will|tasks?))?',
    ),
  ],
];

export const isSetAside = (kind?: LabelKind): boolean =>
  kind === 'goal' || kind === 'materials' || kind === 'assessment' || kind === 'aside';

const TIMING =
  /\(?\b\d{1,3}(?:\s?[-–]\s?\d{1,3})?\s?(?:min(?:ute)?s?\b\.?|m\b|['’])\)?|\b\d{1,2}[:.]\d\d(?:\s?[-–]\s?\d{1,2}[:.]\d\d)?/g;

const bare = (text: string) =>
  text
    .replace(/\([^()]*\)|\[[^[\]]*\]/g, '')
    .replace(TIMING, '')
    .replace(/^[\s\d.:–—-]+|[\s:–—-]+$/g, '');

/** A heading with its minutes beside it is a stage of one lesson. */
export const isTimed = (text: string): boolean => text.search(TIMING) >= 0;

export const isTiming = (text: string): boolean => /\d/.test(text) && bare(text) === '';

export function labelKind(text: string): LabelKind | undefined {
  const words = text.length <= 80 && !/\w+ \w+ \w+[.?!]$/.test(text) ? bare(text) : '';
  const kindOf = (name: string) => KINDS.find(([, pattern]) => pattern.test(name))?.[0];
  // "Accommodations/Differentiation" is two labels for one section.
  const halves = words.split(/ ?\/ ?| & | and /);
  const isTwoAsides = halves.length === 2 && halves.every((half) => isSetAside(kindOf(half)));
  return words ? (kindOf(words) ?? (isTwoAsides ? kindOf(halves[0]!) : undefined)) : undefined;
}

const LEAD_IN =
  /^(?:(.{1,50}?)(?:\s?:(?!\d\d)[*\s]*|(?<=^(?:Finished|Aiming).*)\?\s+|\s?[-–—]\s+|(?<=^\W*(?:Part|Task|Step) \w{1,4})[.)][*\s]+)|((?:WALT|WILF|SWBAT|L\.?[OI]\.?|H\/?[Ww]|[Hh]wk|NB|DN|Do [Nn]ow|Exit ticket|Classwork|[Pp]lenary(?= [a-z]))\s+))/;

/** Any short name is a stage when its minutes follow it: "Summarize (9)". */
const TIMED_STAGE = /^\p{Lu}[\p{L}-]+(?: [\p{L}-]+){0,2} \(\d{1,2}(?: ?m\w*)?\)$/u;

export interface LeadIn {
  label: string;
  kind?: LabelKind;
  rest: string;
}

/** Splits "Plenary (5 min): share ideas" into its label and the exact rest, when the label is one we know. */
export function splitLeadIn(raw: string): LeadIn | undefined {
  const match = LEAD_IN.exec(raw);
  if (!match) return undefined;
  const text = (match[1] ?? match[2] ?? '').replace(/\*/g, '').trim();
  const kind = labelKind(text);
  return kind || isTiming(text) || TIMED_STAGE.test(text)
    ? { label: text, kind, rest: raw.slice(match[0].length) }
    : undefined;
}
