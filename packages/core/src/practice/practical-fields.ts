// A sorter puts an unfamiliar subject beside whatever it most resembles. Advice for these fields names instruments,
// tools or kit, so it is a different lesson unless the teacher's own words show the field.
import { says } from './triggers/cues';

const MOVING =
  'danc\\w+|choreograph\\w+|routines?|motifs?|movements?|ballet|hip[- ]hop|haka|c[eé]il[ií]\\w*|unison|steps';
const SPORT = says(
  `P\\.?E|HPE|phys ed|physical|sports?|games?|\\w*balls?|rugby|hockey|tennis|badminton|cricket|soccer|rounders|hurling|golf|frisbee|gym\\w*|athletics?|fitness|exercis\\w+|workouts?|warm[- ]ups?|circuits?|yoga|swim\\w*|\\w*stroke|crawl|run|running|sprint\\w*|relays?|hurdl\\w+|jump\\w*|skip\\w*|throw\\w*|catch\\w*|kick\\w*|dribbl\\w+|pass(?:es|ing)?|serv(?:e|ing)|rall(?:y|ies)|bat|batting|bowling|balanc\\w+|rolls?|javelin|shot put|orienteer\\w*|${MOVING}`,
);

const SHOWN_BY: Readonly<Record<string, RegExp>> = {
  music: says(
    'music\\w*|songs?|sing\\w*|choir|waiata|melod\\w+|tunes?|rhythms?|beats?|pulse|tempo|pitch|dynamics|timbre|harmon\\w+|chords?|bars?|notation|staves?|clef|ostinat\\w+|riffs?|pentatonic|sound(?:scape|track)s?|instruments?|band|orchestra\\w*|ensemble|percussion|drum\\w*|clap\\w*|keyboards?|piano|guitars?|ukuleles?|recorders?|glock\\w+|xylophones?|whistle|blues|jazz|samba|jingle|play(?:ing)?',
  ),
  making: says(
    'DT|D&T|STEM|tech|technology|technical|engineer\\w*|mak(?:e|es|ing)|made|buil[dt]\\w*|construct\\w*|creat(?:e|ing)|\\w*design\\w*|prototyp\\w+|assembl(?:e|ing)|models?|structures?|mechanisms?|levers?|linkages?|cams?|gears?|pulleys?|tools?|\\w*wood\\w*|timber|metalwork|acrylic|joints?|saw\\w*|drill\\w*|solder\\w*|weld\\w*|cut\\w*|sew\\w*|\\w*stitch\\w*|embroider\\w*|textiles?|fabrics?|isometric|orthographic|CAD',
  ),
  drama: says(
    'drama\\w*|theat\\w+|act|acting|actors?|perform\\w*|scenes?|scripts?|plays?|role\\w*|improvis\\w+|improv|mim(?:e|ing)|freeze[- ]frames?|tableaux?|still images?|hot[- ]seat\\w*|\\w+logues?|devis\\w+|stag(?:e|ing)|characters?|puppet\\w*',
  ),
  computing: says(
    'comput\\w+|ICT|digital|cod(?:ing|e (?:an?|the|their))|program\\w*|debug\\w*|algorithms?|flow ?charts?|scratch\\w*|python|java\\w*|HTML|CSS|SQL|micro:?bits?|\\w*bots?|robotics|sprites?|loops?|variables?|selection|binary|hexadecimal|logic gates?|CPU|hardware|software|networks?|internet|web\\w*|online|e-?safety|passwords?|phishing|search\\w*|sources?|news|data\\w*|spreadsheets?|excel|sheets|slides?|powerpoint|animat\\w+|videos?|apps?|games?|typing|keyboard',
  ),
  dance: says(MOVING),
  pe: SPORT,
  sport: SPORT,
};

/** True of any field that is not a practical one. */
export const showsField = (field: string, words: string): boolean => SHOWN_BY[field]?.test(words) ?? true;
