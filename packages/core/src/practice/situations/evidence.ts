const A_DEATH =
  /\b(?:die[ds]?|dying|death|dead|passed|lost (?:his|her|their|my)|killed|bereave|griev|funeral|tangi|wake|memorial|cremat|burial|buried|coffin|casket|shiva|janazah|laid out|repos|viewing|put (?:down|to sleep)|euthan|suicide|stillb|miscarr|run over|celebration of life|heaven|s body)/i;

/** An entry that tells of a particular thing is used only when the request has that thing too. */
export const SITUATION_EVIDENCE: Readonly<Record<string, RegExp>> = {
  boat: /boat|ferry|sail|kayak|canoe|cruise|ship\b|waka|raft|rowing|barge/i,
  braces: /brace|orthodont|retainer|expander|aligner|train tracks/i,
  clocks: /clock|daylight|time change/i,
  communion: /communion|eucharist|wafer|the host/i,
  confession: /confession|reconciliation|penance|priest/i,
  confirmation: /confirm|anoint/i,
  cycling: /bik(?:e|ing)|cycl|scoot/i,
  death: A_DEATH,
  dementia: /dementia|alzheimer|forg[eo]t|remember|memory|recogni[sz]e|confused|know who/i,
  dentist: /dent|teeth|tooth|filling|hygienist|fluoride|orthodont/i,
  dogs: /dog|pupp/i,
  driving: /driv|\bcar\b|learner|permit/i,
  earthquake: /quake|shak|tremor|\bdrop\b|and cover/i,
  eclipse: /eclipse/i,
  'eye-test': /\beye|vision|sight|optic|optom|glasses|letter chart/i,
  flight: /\bfl(?:y|ight|ies)|plane|airport/i,
  funeral: A_DEATH,
  haircut: /hair|barber|clipper|trim/i,
  'hearing-test': /hear|\bears?\b|audiolog/i,
  lice: /\blice|\bnits?\b|kutu|hair|head/i,
  locker: /lock/i,
  'loose-tooth': /tooth|teeth/i,
  marae: /marae|p[oō]w?hiri|whakatau|hongi|m[aā]ori/i,
  'nose-spray': /\bflu|spray|nasal|nose/i,
  'parental-leave': /baby|pregnan|[mp]aternity|mat leave|parental|expecting|birth|\bdue\b/i,
  'pet-died': A_DEATH,
  prison: /prison|jail|gaol|custody|incarcerat|sentence|remand|arrest|correction|locked up|inside/i,
  santa: /santa|christmas|costume|mascot|bunny|dress|character|\belf/i,
  seizure: /seizure|epilep|\bfits?\b|convuls/i,
  'snow-sport': /\bski|skat|snow|\bice\b|\brink|sled|tobog/i,
  tangihanga: /\btangi(?:hanga)?\b|marae|m[aā]ori|wharenui|kaum[aā]tua/i,
  tornado: /tornado|twister|weather|storm|cyclone/i,
  tsunami: /tsunami|wave|get gone|high(?:er)? ground/i,
  wake: A_DEATH,
  'working-dog': /dog|pupp|canine/i,
};

/** These share a place or a crowd with a funeral, and would give it a happy reason. */
const IN_MOURNING: Readonly<Record<string, string>> = { marae: 'tangihanga', wedding: 'funeral', service: 'funeral' };
const A_FUNERAL = /\b(?:funeral|tangi(?:hanga)?|coffin|casket|requiem)\b/i;

export const idForOccasion = (id: string, text: string): string => (A_FUNERAL.test(text) && IN_MOURNING[id]) || id;
