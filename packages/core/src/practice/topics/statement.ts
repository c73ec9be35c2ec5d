// Teachers wrap a topic in labels: "GCSE geog: …", "PE year 5 - …", "… (grade 9 bio)".
import { oneLine } from '../../text/words';

const CLASS = String.raw`(?:year|yr|y|grade|gr|ks|p|s|stage|class|std|rang) ?\d{1,2}(?:[/-]\d{1,2}\b)?|\d{1,2}(?:st|nd|rd|th)[ -](?:grade(?:rs)?|gr|class|year|yr)|\d{1,2}th(?= (?:ELA|math|science|english|social))|(?:first|second|third|fourth|fifth|sixth) grade|rang a \d|Nat(?:ional)? [45]|NCEA(?: L(?:evel )?\d)?|Junior Cycle|[A-Z]{3}[1-4][DPOUCMW]|I?GCSE|A[- ]level|AP|(?:middle|high) school|reception|kindergarten|EYFS|(?:junior|senior) infants`;
const SUBJECT = String.raw`maths?|mathematics|english|lit(?:erature|eracy)?|lang(?:uage)?(?: arts)?|ELA|reading|writing|phonics|spelling|grammar|poetry|(?:life |social )sciences?|(?:combined |triple )?(?:sciences?|bio(?:logy)?|chem(?:istry)?|physics)|(?:US |world )?hist(?:ory)?|numeracy|geog(?:raphy)?|(?:social|religious|modern|media|legal|marine) studies|socials|ag|HASS|HSIE|SESE|oracy|agriculture|latin|italian|japanese|mandarin|indonesian|welsh|te reo|visual arts?|civics|business(?: studies)?|economics|art|music|drama|PE|RE|RS|PSHE|PSE|SPHE|SEL|health|DT|D&T|food tech|computing|computer science|(?:core )?french|spanish|german|gaeilge|revision|higher|foundation|algebra \d|geometry|topic|lesson(?: plan)?|class|unit(?! (?:rate|fraction|price|conversion|circle))|block|workshop`;
const WHEN = String.raw`(?:mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri)(?:day)?|(?:term|week|wk|periods?|session|day|set|module|chapter|activity) ?\d+(?:, \d+)*`;
// “7C” or “10X2”, but not “3D”, “2s” or “6x”.
const CLASS_CODE = String.raw`(?:[7-9]|1[01])(?:[a-z]\d|[a-c])`;
const LABEL = `(?:${CLASS}|(?:${SUBJECT})(?: \\d{1,2}| I+)?|${WHEN}|${CLASS_CODE})`;
const SET_APART = new RegExp(`^(?:${LABEL}\\b ?){1,5}(?:[:,.|•–—] ?|[/-](?!\\d) ?|$)`, 'i');
const RUN_ON = new RegExp(
  `^(?:(?:(?:${SUBJECT}) )?(?:${CLASS})(?: (?!\\w+ing (?:an?|the) )(?:${SUBJECT})\\b){0,2}|(?:(?:${SUBJECT}) )?${CLASS_CODE}(?: (?:${SUBJECT})\\b)?|ELA \\d+|algebra [12]|PSHE|SPaG|PE|RE|DT) `,
  'i',
);
// “NGSS 5-LS2-1” or “5.NF.A.1”, with any word on where it was copied from.
const STANDARD =
  /^(?:copied |taken )?from [^:]{3,40}: |(?:^|,? \(?)(?:(?:NGSS|CCSS|TEKS) )?(?=[\w.-]{0,12}\d)(?:\d{1,2}|HS|MS|[AFGKN]|R[LI])[.-][A-Z]{1,3}\d?(?:[.-][A-Z\d]{1,2}){1,3}\b[):]?|(?:^|,? \(?)(?:R[LIF]|W|S?L)\.[\d-]{1,5}\.\d+[a-z]?\b[):]?/gi;
const SET = String.raw`(?:top|middle|bottom|low(?:er)?|high(?:er)?|mixed|weak)[- ](?:set|group|ability|attain\w+)(?: (?:set|group|class))?`;
const SET_ALONE = new RegExp(`(?:^|, ?| \\()${SET}\\)?(?=[.,;:]|$| [–—-] )`, 'gi');
const WHOSE = `(?:${CLASS})(?: (?:${SUBJECT}|pupils|students|${WHEN}|${SET}))?`;
const TRAILING = new RegExp(`,? (?:(?:for|with|in) (?:my |a )?)?(?:${WHOSE}|\\(${WHOSE}\\)?)(?=[.,;]|$)`, 'gi');
const WHO_IT_IS_FOR = new RegExp(
  String.raw`, (?:age[sd]? \d{1,2}(?:-\d{1,2})?|support (?:unit|class)|small group|(?:foundation |higher )?(?:${CLASS}) (?:resit|revis|retak)\w*(?: \w+){0,3})(?=[.,;]|$)`,
  'gi',
);

/** One line of a topic without the class or the subject's name. Empty when that is all it holds. */
export function withoutLabels(line: string): string {
  const text = oneLine(line);
  const rest = text
    .replace(STANDARD, '')
    .replace(SET_APART, '')
    .replace(RUN_ON, '')
    .replace(WHO_IT_IS_FOR, '')
    .replace(TRAILING, '')
    .replace(SET_ALONE, '')
    .replace(/^\([^()]{1,30}\):/, '')
    .replace(/^[\s,:|–—-]+(?!\d)/, '');
  return rest === text ? text : withoutLabels(rest);
}
