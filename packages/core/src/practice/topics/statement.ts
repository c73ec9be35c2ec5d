// Teachers wrap a topic in labels: "GCSE geog: …", "PE year 5 - …", "… (grade 9 bio)".
import { oneLine } from '../../text/words';

const CLASS = String.raw`(?:year|yr|y|grade|gr|ks|p) ?\d{1,2}(?:/\d)?|\d{1,2}(?:st|nd|rd|th)[ -]grade(?:rs)?|I?GCSE|A[- ]level|AP|(?:middle|high) school|reception|kindergarten|EYFS`;
const SUBJECT = String.raw`maths?|mathematics|english|lit(?:erature|eracy)?|lang(?:uage)?(?: arts)?|ELA|reading|writing|phonics|spelling|grammar|poetry|science|bio(?:logy)?|chem(?:istry)?|physics|(?:US |world )?history|geog(?:raphy)?|social studies|civics|business(?: studies)?|economics|art|music|drama|PE|RE|RS|PSHE|SEL|health|DT|D&T|food tech|computing|computer science|french|spanish|german|algebra \d|geometry|topic|lesson(?: \d+)?|class|unit`;
const LABEL = `(?:${CLASS}|${SUBJECT})`;
const SET_APART = new RegExp(`^(?:${LABEL}\\b ?){1,4}(?:[:,.–—-] ?|$)`, 'i');
const RUN_ON = new RegExp(`^(?:(?:(?:${SUBJECT}) )?(?:${CLASS})(?: (?:${SUBJECT})\\b){0,2}|PSHE|PE|RE|DT) `, 'i');
const TRAILING = new RegExp(
  `,? (?:(?:for|with|in) (?:my |a )?)?\\(?(?:${CLASS})(?: (?:${SUBJECT}|pupils|students))?\\)?(?=[.,;]|$)`,
  'gi',
);

/** One line of a topic without the class or the subject's name. Empty when that is all it holds. */
export function withoutLabels(line: string): string {
  const text = oneLine(line);
  const rest = text.replace(SET_APART, '').replace(RUN_ON, '').replace(TRAILING, '');
  return rest === text ? text : withoutLabels(rest);
}
