import type { PupilTask } from './task';

/** The steps of these tasks name things of their own, so a likeness of meaning is not enough to choose one. */
export const SIGNS: Readonly<Record<string, RegExp>> = {
  acrostic: /acrostic|each letter/,
  angles: /angle|degrees/,
  apology: /sorry|apolog/,
  appointment: /hospital|clinic|nurse|jab|blood|braces|check ?up|filling|barber|hairdresser|therap|eye test/,
  'artist-study': /\bart|paint|sketch/,
  balancing: /balanc/,
  bed: /\bbed\b|duvet/,
  bins: /\bbins?\b|trash|rubbish|garbage|recycl|compost/,
  'board-game': /game/,
  card: /card/,
  charge: /charg|battery|dead|flat/,
  clay: /\bpot\b|dough|plasticine/,
  clocks: /clock|time|past|quarter/,
  comic: /cartoon|graphic|panel|strip/,
  costume: /dress|wear|going as|book (?:day|week)|halloween|cosplay/,
  dishwasher: /dish/,
  'dog-walk': /dog|pupp|walk/,
  email: /mail|message/,
  flashcards: /card|quizlet|anki/,
  haiku: /syllable/,
  instructions: /how to|procedur|recipe/,
  instrument:
    /play|horn|tuba|bass|euphonium|pipes|harp|cornet|certina|accordion|band|orchestra|music|chord|scale|piece|\bbars?\b/,
  interview: /interview/,
  invitations: /invit/,
  leaflet: /fold|flyer|booklet/,
  letter: /letter|write to|pen ?pal|dear/,
  'mind-map': /map|web|spider|brainstorm/,
  newspaper: /news|article|headline|front page/,
  'number-bonds': /bond|make|pairs|facts/,
  'packed-lunch': /lunch|sandwich/,
  'paper-mache': /mache|strips|paste/,
  'pie-chart': /\bpie\b|circle|sector/,
  portrait: /face|self|\bme\b/,
  'record-book': /\brecords?\b|log|diary|journal/,
  sewing: /fabric|needle|thread|embroider|button|cushion|felt|hem\b/,
  swimming: /pool|togs|goggles|bathers/,
  teeth: /teeth|tooth|floss/,
  'thank-you': /writ|letter|note|card|thank yous/,
  timeline: /line|order|dates/,
  tribute: /died|passed|dead|rememb/,
};

/** `words` are respelt. */
export const isBorneOutBy = ({ id, cue }: PupilTask, words: string): boolean =>
  (SIGNS[id.replace('task-', '')]?.test(words) ?? true) || !!cue?.test(words);
