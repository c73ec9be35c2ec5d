import type { Load } from './demand';

/** Things that advice may name, each with the words that show a task to have them. */
const PARTICULARS: readonly (readonly [named: RegExp, shownBy: RegExp])[] = [
  [
    /^Changing is|half dressed/,
    /\b(?:changed\b|chang(?:e|ing) (?:for|into|out of|back|room)|dress|undress|cloth|uniform|kit\b|PE\b|gym|swim|shoe|sock|boot|coat|jacket|jumper|shirt|togs|costume|snow|winter)/i,
  ],
  [
    /^Writing it all again/,
    /\b(?:neat|best|good|final|fair|(?:re|hand)?writ|publish|(?:re)?draft|copy (?:\w+ )?(?:out|up))/i,
  ],
  [/\bany plotting\b/, /graph|chart|plot|\bax[ei]s|histogram|pictogram/i],
  [/\balphabet/, /\b(?:dictionar|thesaur|glossar|index|alphabet|ABC|word)/i],
  [/\b[Tt]he lock\b/, /lock|\bcomb/i],
  [/\bthe bag\b/, /bag|pack|\bhome|\bbring/i],
  [/\bchoose a book\b/, /book|\bread|\bnovel|\blibrary|\bDEAR\b/i],
  [/\btangle/, /\b(?:sew|stitch|thread|yarn|wool|knit|crochet|weav|embroider|string|cord|braid|plait|loom|macram)/i],
  [/\bblade\b/, /\b(?:kni[fv]e|blade|chop|slic|dic[ei]|cut|peel|grat|scalpel|saw|fillet|carv|trim)/i],
  [/\ba few colours\b/, /colou?r|paint|\b(?:pastel|crayon|glaz|ink|dye|shad)/i],
  [/\bqueue\b/, /\b(?:queu|line|canteen|cafeteria|lunch|dinner|tuck|counter|hatch|shop|caf[eé])/i],
  [/\bthe beat\b/, /\b(?:music|play|sing|song|band|choir|orchestra|rhythm|beat|drum|chord|notes?\b|tune|clap)/i],
  [/\blogin\b/, /\b(?:log|sign|password|username|code|pin\b)/i],
  [
    /^Food has to be checked/,
    /\b(?:cook|bak|oven|hob|stove|fry|boil|simmer|grill|toast|microwav|food|recipe|kitchen|pan\b|roast)/i,
  ],
  [
    /\b(?:on|a) screen\b|\bclicks?\b/,
    /\b(?:screen|click|online|web|comput|laptop|chromebook|ipad|tablet|device|phone|apps?\b|log|upload|download|file|sav|doc|slide|google|teams|canvas|seesaw|classroom|portal|email|link|attach|submit|type|ICT|drive|LMS)/i,
  ],
  [/^The clock has to be watched/, /^(?![^]*\b(?:bell|chime|whistle|buzzer|signal|I (?:call|say|ring))\b)/i],
];

/** Whether every particular thing that the advice names is in the teacher's words. */
export function isBackedBy(said: string, { hidden, support }: Load): boolean {
  const advice = `${hidden} ${support}`;
  return PARTICULARS.every(([named, shownBy]) => !named.test(advice) || shownBy.test(said));
}
