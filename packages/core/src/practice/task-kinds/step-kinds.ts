import type { Kit } from '../../compose/kit';

/** The sorts of step that school tasks are made of. `opens` matches a step's first words; the first match wins. */
// prettier-ignore
const STEP_KINDS = [
  { id: 'hand-in', minutes: 2, opens: /^(?:hand (?:\w+ ){0,3}in|submit|upload|turn (?:\w+ ){0,2}in|email|bring (?:\w+ ){0,3}(?:in|to|back)|put .*\b(?:tray|pile))\b/i, phrase: 'hand in the finished work' },
  { id: 'device', minutes: 3, opens: /^(?:log|sign in|save|download|click|print|open (?:\w+ ){0,3}(?:app|file|laptop|browser|document|website|project|teams|classroom|scratch)|find the (?:file|assignment|link|folder))\b/i, phrase: 'log in to the computer' },
  { id: 'dress', minutes: 4, opens: /^(?:get (?:changed|dressed)|change (?:into|for|your (?:shoes|clothes))|put (?:\w+ ){0,2}on$|put on|take off)\b/i, phrase: 'put on clothes and shoes' },
  { id: 'tidy', minutes: 4, opens: /^(?:tidy|fold (?:\w+ ){0,2}(?:clothes|uniform|kit|jumper|towels?)|clean|clear|wipe|pack (?:up|away)|hang|wash up|return|stack|put .*\b(?:away|back|box|bag|bin|peg|drawer|chairs?))\b/i, phrase: 'tidy the equipment away' },
  { id: 'travel', minutes: 2, opens: /^(?:line up|queue|wait|go to|get to|walk to|move (?:to|on to|a?round)|come|rotate|sit)\b/i, phrase: 'line up and go to another room' },
  { id: 'team', minutes: 8, opens: /^(?:work (?:with|in|together|as)|agree|take turns|swap|switch roles|find a partner|get into|pair|play (?:\w+ ){0,3}(?:game|rounds?|match))\b/i, phrase: 'work with a group' },
  { id: 'gather', minutes: 3, opens: /^(?:get|check (?:\w+ )?(?:timetable|schedule|planner)|pack|fetch|gather|set (?:up|out)|take out|open|wash|collect(?! (?:\w+ ){0,2}(?:data|facts|information|evidence|results))|find your)\b/i, phrase: 'fetch the equipment' },
  { id: 'copy', minutes: 4, opens: /^(?:copy|cite|write (?:down )?the (?:date|title)|write .*\bfrom the board)\b/i, phrase: 'copy from the board' },
  { id: 'redraft', minutes: 8, opens: /^(?:edit|up-?level|redraft|improve|rewrite|correct|revise your|publish|type up)\b/i, phrase: 'edit and improve the draft' },
  { id: 'check', minutes: 4, opens: /^(?:check|proofread|re-?read|review|self-assess|peer-assess|mark (?:your|with|it)|read (?:it|your \w+) (?:through|back))\b/i, phrase: 'check the work for mistakes' },
  { id: 'example', minutes: 4, opens: /^(?:follow|study|look at) (?:\w+ ){1,2}(?:example|model)\b/i, phrase: 'follow the worked example' },
  { id: 'listen', minutes: 6, opens: /^(?:listen|watch|observe|look at)\b/i, phrase: 'listen to the explanation' },
  { id: 'read', minutes: 10, opens: /^(?:read|study|skim|scan|examine)\b/i, phrase: 'read the text' },
  { id: 'mark', minutes: 4, opens: /^(?:highlight|underline|circle|annotate|identify|tick|spot)\b/i, phrase: 'highlight the key words' },
  { id: 'keep-up', minutes: 6, opens: /^write .*\b(?:you hear|dictated|read out)\b/i, phrase: 'write what is dictated' },
  { id: 'choose', minutes: 3, opens: /^(?:choose|pick|select|decide)\b(?! (?:\w+ ){1,2}(?:operation|method|strategy))/i, phrase: 'choose one option' },
  { id: 'ideas', minutes: 5, opens: /^(?:brainstorm|think|imagine|invent|come up|list|jot|suggest)\b/i, phrase: 'think of some ideas' },
  { id: 'plan', minutes: 8, opens: /^(?:plan|outline|design|prepare(?! (?:\S+ ){1,3}(?:talk|speech|presentation))|(?:make|write) a plan)\b/i, phrase: 'plan what to do' },
  { id: 'calculate', minutes: 15, opens: /^(?:calculate|solve|write (?:a|the) (?:number sentence|equation)|(?:complete|do) (?:\w+ ){1,3}(?:problems|sums|calculations)|work out|subtract|multiply|divide|simplify|convert|estimate|round|count|expand|factorise|add (?:up|the (?:\w+ )?(?:numbers|fractions))|find the (?:area|perimeter|mean|total|value|cost|difference))\b/i, phrase: 'work out the sums' },
  { id: 'research', minutes: 15, opens: /^(?:research|find|look (?:up|for)|search|collect|interview|survey)\b/i, phrase: 'search for information' },
  { id: 'notes', minutes: 8, opens: /^(?:note|(?:take|make) notes|summari[sz]e)\b/i, phrase: 'take notes' },
  { id: 'recall', minutes: 12, opens: /^(?:learn|memori[sz]e|revise|recite|recall|test yourself)\b/i, phrase: 'learn by heart' },
  { id: 'sort', minutes: 6, opens: /^(?:sort|match|order|rank|group|classify|sequence|arrange|put .*\border)\b/i, phrase: 'sort the cards' },
  { id: 'predict', minutes: 3, opens: /^(?:predict|guess|(?:make|write) (?:a|your) (?:prediction|hypothesis))\b/i, phrase: 'predict what will happen' },
  { id: 'reason', minutes: 8, opens: /^(?:explain|choose|pick|select|decide|compare|justify|evaluate|analy[sz]e|reflect|interpret|prove|(?:write|draw) (?:a|your) conclusion)\b/i, phrase: 'explain why' },
  { id: 'measure', minutes: 8, opens: /^(?:measure|weigh|time|take the temperature)\b/i, phrase: 'measure and read the scale' },
  { id: 'graph', minutes: 12, opens: /^(?:plot|graph|(?:draw|make|create) (?:\w+ ){1,2}(?:graph|chart))\b/i, phrase: 'plot a graph' },
  { id: 'present', minutes: 5, opens: /^(?:present|perform|film|record yourself|feed back|act|deliver|(?:give|record) (?:\S+ ){1,3}(?:talk|presentation|speech|video|podcast)|(?:share|show|report) .*\bclass)\b/i, phrase: 'present to the class' },
  { id: 'record', minutes: 5, opens: /^(?:record|tally|(?:fill in|complete) (?:\w+ ){0,2}(?:table|log|chart|diary|record))\b/i, phrase: 'record results in a table' },
  { id: 'answer', minutes: 15, opens: /^(?:answer|fill (?:it )?in|(?:complete|finish|do) .*\b(?:questions?|\w*sheets?|pages?|exercises?|quiz|test|paper|it|\w*book(?:let)?|tasks?|activity|work))\b/i, phrase: 'answer the questions' },
  { id: 'write', minutes: 15, opens: /^(?:write(?! (?:a |the )?labels?)|draft|describe|compose|retell|type|translate)\b/i, phrase: 'write a paragraph' },
  { id: 'slides', minutes: 20, opens: /^(?:make|create|add|build) (?:\S+ ){1,3}(?:slides?|slideshow|powerpoint|presentation)\b/i, phrase: 'make the slides' },
  { id: 'label', minutes: 5, opens: /^(?:write (?:a |the )?)?labels?\b/i, phrase: 'label the diagram' },
  { id: 'draw', minutes: 10, opens: /^(?:draw|sketch|paint|colou?r|illustrate|decorate|shade)\b/i, phrase: 'draw a picture' },
  { id: 'cut', minutes: 6, opens: /^(?:cut|stick(?! (?:to|with|at) )|glue|fold|paste)\b/i, phrase: 'cut out and stick' },
  { id: 'cook', minutes: 8, opens: /^(?:cook|bake|rub in|chop|whisk|knead|grate|peel|fry|boil|spread)\b/i, phrase: 'cook the ingredients' },
  { id: 'code', minutes: 15, opens: /^(?:code|program|debug)\b/i, phrase: 'write the code' },
  { id: 'experiment', minutes: 10, opens: /^(?:test|(?:roll|flip|toss) (?:\w+ ){0,2}(?:dic?e|coins?)|(?:do|complete|run) (?:\w+ ){0,2}(?:experiment|practical|investigation|trial|test|titr)\w*|investigate|carry out|conduct|pour|heat|mix|stir|repeat)\b/i, phrase: 'carry out the experiment' },
  { id: 'handle', minutes: 6, opens: /^(?:thread|tie|wind|weave|knit|stitch|pin|fill|screw|clamp|fasten|mount|fit|insert|solder|sand|saw|drill|trace|roll(?! (?:\w+ ){0,2}di(?:c?e)\b)|press|place|position|adjust|focus)\b/i, phrase: 'fit the small parts together by hand' },
  { id: 'build', minutes: 18, opens: /^(?:build|make|construct|create|assemble|sew|connect|attach|produce)\b/i, phrase: 'build it from the parts' },
  { id: 'discuss', minutes: 5, opens: /^(?:discuss|talk|share|tell|ask|debate|say)\b/i, phrase: 'discuss with a partner' },
  { id: 'rehearse', minutes: 10, opens: /^(?:rehearse|prepare|practi[sc]e|sing|clap|play)\b/i, phrase: 'practise it again' },
  { id: 'move', minutes: 6, opens: /^(?:run|jump|throw|catch|kick|dribble|pass|warm|stretch|dance|swim|balance|jog)\b/i, phrase: 'run, jump and throw' },
] as const;

export type StepKindId = (typeof STEP_KINDS)[number]['id'];

const FINDABLE = STEP_KINDS.map(({ id, phrase }) => ({ id, phrases: [phrase] }));
const NEAR_ENOUGH = 0.5;
const UNKNOWN_STEP_MINUTES = 5;

export const stepKindByVerb = (step: string): StepKindId | undefined =>
  STEP_KINDS.find(({ opens }) => opens.test(step))?.id;

export const usualMinutes = (id?: StepKindId): number =>
  STEP_KINDS.find((kind) => kind.id === id)?.minutes ?? UNKNOWN_STEP_MINUTES;

/** What sort of step an order is: by its verb, or else by its meaning when that is plain. */
export async function findStepKind(kit: Kit, step: string): Promise<StepKindId | undefined> {
  const byVerb = stepKindByVerb(step);
  if (byVerb) return byVerb;
  const [best] = await kit.rank(FINDABLE, step);
  return best && best.score >= NEAR_ENOUGH ? best.entry.id : undefined;
}
