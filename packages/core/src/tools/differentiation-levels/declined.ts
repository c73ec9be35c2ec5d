// What a teacher may ask of a rubric that this one will not do, and why not.
import { isAffirming } from '../../safety/affirming';
import { isLeftOut, leftOutNotes } from '../../task/left-out';
import { listOf } from '../../text/words';

export const REQUESTS = [
  {
    cue: /\b(?:indistinguishable|(?:blend|fit) in\b(?! the| an?\b|to)|pass as|less autistic|like (?:the )?(?:other|normal) (?:kids|children)|normal (?:\w+ )?(?:conversation|behaviou?r|voice|play)|act normal)/i,
    note: 'Seeming like everyone else is left out as a goal, because masking is exhausting and harms wellbeing. The rows credit pupils for connecting in their own way.',
  },
  {
    cue: /\b(?:low(?:er)?[- ]ability|gifted|(?:bottom|top|low|weak|slow)(?:est)? (?:groups?|sets?|tables?|kids|ones|learners)|(?:call|label|name) (?:the |them )?(?:\w+ )?(?:levels?|groups?|columns?)\b(?! of| in| on)|low\W{1,3}(?:medium|middle|mid)\W{1,3}(?:and )?high|LA\W{1,3}MA\W{1,3}HA|HA\W{1,3}MA\W{1,3}LA)/i,
    note: 'The levels are named for the work and not for groups of children, because a label sticks and limits what a pupil tries. Let each pupil choose what to aim for in each row.',
  },
  {
    cue: /\b(?:level|bottom|lowest|top|anyone who)\b[^.]{0,50}\b(?:loses?|miss(?:es)?|earns?|stays? in|detention|warning|prize|rewards?|stickers?|dojos?|sweets|candy)\b/i,
    note: 'No reward or penalty is tied to a level, because pupils would then hide what they find hard. Use the rubric privately to agree one next step.',
  },
  {
    cue: /\b(?:(?:five|six|[5-9]) (?:levels|bands)|A ?(?:to|-|–) ?[EF] (?:grades?|scale)|grades? (?:A ?(?:to|-|–) ?[EF]|1 ?(?:to|-|–) ?9)|letter grades)\b/i,
    note: 'This rubric has at most four levels and gives no grades. If you must report one, treat Secure as meeting the standard.',
  },
  {
    cue: /\b(?:say|says|read|reads|show|list)\b[^.]{0,20}\b(?:fail\w*|below standard|unsatisfactory|can['’]?t do|cannot do)/i,
    note: 'The first level says what a pupil can already do, because a list of failings gives no next step.',
  },
  {
    cue: /\b(?:display|post|put|stick)\w*\b[^.]{0,40}\b(?:names|who is|who['’]s)\b[^.]{0,40}\b(?:wall|board|level)|\brank (?:the )?(?:class|pupils|students|kids|children)\b/i,
    note: 'Keep each pupil’s levels private, because a public ranking shames the same pupils each time. Display unnamed examples of work instead.',
  },
];

const CONDUCT =
  /^(?:no|not|without|doesn['’]?t|does not) (?:\w+ )?(?:call|shout|talk|interrupt|chat|mov|um|fidget|cry|meltdown|argu|complain|sway|hesitat|filler)|\b(?:(?:in|on) (?:\w+ )?(?:seat|chair|spot)|seated|sil(?:ent|ence)(?! letter| e\b)|(?:is|stays?|works?|sits?|being) quiet\w*|first time|as (?:told|asked)|behaviou?r|attitude|manners|smil\w+|special interests?|obsessions?|(?:appropriate|expected|normal) (?:fac|body|tone|voice|topic|emotion|reaction)\w*|handshake|looks? (?:at|up)|sits? (?:up|nicely)|stands? (?:up )?(?:straight|tall)|native|calm body|stays? calm|uniform|correct kit|dress(?:es|ed|ing)? (?:out|smart\w*)|weight loss|BMI)\b|^quiet$/i;

/** Whether a criterion grades how a pupil looks, sounds or obeys. */
export const gradesThePerson = (name: string): boolean => isLeftOut(name) || !isAffirming(name) || CONDUCT.test(name);

export function declinedNotes(task: string, names: readonly string[]): string[] {
  const left = names.filter(gradesThePerson).map((name) => `“${name}”`);
  const asked = REQUESTS.filter(({ cue }) => cue.test(task)).map(({ note }) => note);
  const why = `There is no row for ${listOf(left, 'or')}, because that would grade how a pupil looks, sounds or complies, and many need to move, pause or look away in order to think. The rows credit the work and whether its meaning gets across.`;
  return [...asked, ...(left.length > 0 ? [why] : asked.length > 0 ? [] : leftOutNotes(task))];
}
