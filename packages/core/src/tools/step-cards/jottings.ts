// A teacher's note often leaves out the verb ("aprons on") or all but the verb ("swap"). A card needs both.
import { uncapitalise } from '../../text/words';
import { verbOfParticiple } from './passives';

const WORN =
  '(?:art |lab |safety )?(?:smock|apron|shirt|coat|hat|bib|helmet|jacket|vest|hairnet|blindfold|gloves|goggles|headphones|shoes|socks|(?:gum)?boots|overalls|wellies|trainers|pinnies|jewellery)';
const POWERED = '(?:extractor|fan|light|lamp|torch|power|power pack|gas|timer|camera|mic|screen|monitor)(?:e?s)?';
const THING =
  '(?!(?:pupils|students|kids|children|groups|pairs|class|all|every\\w+|they|no|not|go|come|look|sit|stand|step|lean|walk|run|jog|count|report|feed|plug|sub|get|put|then|and|over|under|half|out|back|pack|tidy|clear)\\b)(?:the )?((?:[\\p{L}-]+ (?:and )?){0,2}?[\\p{L}-]+)';
const KEPT_IN =
  '(?:box|tray|rack|bin|tub|bucket|sink|shelf|stand|holder|cart|trolley|folder|basket|bag|\\w*sill|hook|peg|fridge|oven|(?<=in (?:the )?)recycling)';

const rule = (source: string, order: string) => [new RegExp(`^(?:${source})$`, 'iu'), order] as const;

const SURE = [
  rule(`(${WORN})s?(?:( and ${WORN})s?)? on(?: first)?`, 'put on your $1$2'),
  rule(`(${WORN})s?(?:( and ${WORN})s?)? off(?: first)?`, 'take off your $1$2'),
  rule(`(?:[\\w ]{3,20} and )?(${POWERED}) (on|off)`, 'switch $2 the $1'),
  rule('(?:long )?hair (?:tied )?(?:back|up)', 'tie back long hair'),
  rule('sleeves (?:rolled )?up', 'roll up your sleeves'),
  rule('(?:a )?((?:water|drinks?|brain|movement|snack) break|shower)', 'have a $1'),
  rule('(?:a )?pencil line (.+)', 'draw a pencil line $1'),
  rule('square root', 'find the square root'),
  rule('(\\d+ (?:goes|turns|tries)(?: each)?)', 'have $1'),
  rule('((?:one|two|three|\\d) (?:sentences?|facts?) (?!is|are|will).+)', 'write $1'),
  rule(
    '(key ?words|notes|definitions?|message|captions?|headings?) ((?:in|under|underneath|inside)\\b(?! the (?:slide|folder|drive)).*)',
    'write the $1 $2',
  ),
  rule('names? on( in \\w+)?', 'write your name on it$1'),
  rule('(?!lights|earrings|pass|cross|press)(\\w+s) out', 'get the $1 out'),
  rule('lids? on( tight)?', 'put the lid on$1'),
  rule('(?:the )?same (?:again|thing)?( ?(?:with|for|on) .+)?(?<!same )', 'do the same $1'),
  rule('((?:resting )?(?:pulse|heart rate))( again)?', 'take your $1$2'),
  rule('(temperature|mass|length|height|volume) again', 'measure the $1 again'),
  rule('(warm|cool)[- ]?(up|down),? ((?:jog|run|walk|skip|stretch)\\b.*)', '$3 to $1 $2'),
  rule('(?:(name)s?|(initials)) ((?:on|at) (?:the )?(?:back|top|bottom|front)\\b.*|underneath)', 'write your $1$2 $3'),
  rule('((?:date|title) and (?:date|title))( in .+)?', 'write the $1$2'),
  rule('(?:a )?photo( (?:for|of it) .+)', 'take a photo$1'),
  rule(
    '(?:the )?((?:answer |finished |completed |recording )?(?:\\w*(?:book|sheet)|paper|work))s? go(?:es)? (in|into|on) (?:the )?(?!their|your|my)(.+?)(?: at the end)?',
    'put your $1 $2 the $3',
  ),
  rule(`${THING} back to me`, 'give the $1 back to me'),
  rule(`${THING} (?:go(?:es)? )?(back (?:in|into|on|to|the) .+|away)`, 'put the $1 $2'),
  rule(
    `${THING} (?:go(?:es)? )?((?:in|into|on|onto) (?:\\w+ ){0,2}${KEPT_IN}(?: (?:to dry|for .+))?)`,
    'put the $1 $2',
  ),
  rule('((?:\\w+ ){0,2}(?:leg|lead|wire|clip)) (to .+)', 'connect the $1 $2'),
];
// Anywhere but among a pupil's steps, these could say where the teacher has left something.
const AMONG_STEPS = [
  rule('photo', 'take a photo'),
  rule('(border|key|thought bubble|speech bubble|subject line)((?: with .+)?)', 'add a $1$2'),
  rule('(?:best|neat|good|final) copy', 'write a neat copy'),
  rule('new (project|file|page|document|slide|tab)', 'start a new $1'),
  rule('back of the (line|queue)', 'go to the back of the $1'),
  rule('((?:two|three|\\d) steps)', 'take $1'),
  rule('(\\d+ (?:widths|lengths).*)', 'swim $1'),
  rule('((?:\\d+|one|two|a) ?\\w+ of (?:\\w+ ){1,3}(?:in|into|on) .+)', 'put $1'),
  rule('((?:red|blue|yellow|green|orange|purple|black|white) (?:at|in|on) the .+)', 'use $1'),
  rule('((?!earrings)\\w+s|ruler|planner|kit) out((?: in .+)?)', 'get the $1 out$2'),
  rule(`${THING} (in|down|up)`, 'put the $1 $2'),
  rule(
    '((?:(?:\\d+|one|two|three|a|a few) (?:drops?|spoons?|spoonfuls?|scoops?)|(?:a )?(?:pinch|squirt) of) .+)',
    'add $1',
  ),
  rule(
    '(results|answers?|totals?|scores?|numbers?|units|remainder|digits?) ((?:in|on|under|at|underneath)\\b.*)',
    'write the $1 $2',
  ),
  rule('(thumbs?|fingers?|hands?|feet|foot) ((?:in|on|under|behind) .+)', 'put your $1 $2'),
  rule(
    `${THING} (?:go(?:es)? )?((?:in|into|on|onto|under|over|through) (?:the (?!board|screen|carpet|mat\\b).+|top.*|(?!pairs|groups|books|silence|order|half|\\w*board)[a-z]+))`,
    'put the $1 $2',
  ),
  rule('((?:on|in|into|onto) (?:the|a) (?:\\w+ )?' + KEPT_IN + '\\b.*)', 'put it $1'),
];
const NO_PLAIN_THING =
  /^put the (?:(?!(?:back|in|into|on|onto|under|over|through) )\w+ ){0,3}(?:it|them|an?|the|your?|their|is|are|as|some|one|each|please|check|put|walk|cool|warm|name|mass|story|block|(?!reading book|seedling)\w{4,}ing) /;

/** "hands washed" or "brushes rinsed out". */
function alreadyDone(note: string): string | undefined {
  const [, things, done, particle = ''] =
    /^(\p{L}+s|work|kit) (\p{Ll}+)( (?:up|out|down|off|in|away))?(?: after\w*| first| at the end)?$/iu.exec(note) ?? [];
  const verb =
    done?.endsWith('ed') && !/^(?:pupils|students|kids|groups|pairs)$/i.test(things!) && verbOfParticiple(done);
  return verb && !/^(?:print|supply|prepare|mix|mark|list|attach|model|include)$/.test(verb)
    ? `${verb}${particle} ${/^(?:hands|knees|arms|shoes|work)$/i.test(things!) ? 'your' : 'the'} ${things!.toLowerCase()}`
    : undefined;
}

/** The order in a note that has no verb. */
export function withItsVerb(note: string, isAmongSteps: boolean): string | undefined {
  const found = [...SURE, ...(isAmongSteps ? AMONG_STEPS : [])].find(([pattern]) => pattern.test(note));
  const order = found && uncapitalise(note).replace(...found);
  return order && !NO_PLAIN_THING.test(order) ? order : alreadyDone(note);
}

const LONE_VERBS = [
  rule('(?:swap|switch)(?: over| round| roles| jobs)?', 'swap roles with your partner'),
  rule('rotate', 'move on to the next one'),
  rule('repeat', 'do it again'),
  rule('stretch(?:es)?', 'stretch your muscles'),
  rule('discuss|talk about it', 'talk about it together'),
  rule(
    '(check|edit|share|present|submit|save|upload|proofread|redraft|publish|print|revise|evaluate)(?: out)?',
    '$1 your work',
  ),
  rule('(rehearse|perform)', '$1 your piece'),
  rule('(simplify|justify)', '$1 your answer'),
  rule('estimate', 'make an estimate'),
  rule('predict', 'predict what will happen'),
  rule('observe', 'watch what happens'),
  rule('(record|graph|tally|plot|compare)', '$1 your results'),
  rule('vote', 'give your vote'),
  rule('rest', 'have a rest'),
  rule('(add|subtract|multiply|divide)', '$1 the numbers'),
  rule('bring down', 'bring down the next digit'),
  rule('(listen|look|watch)', '$1 carefully'),
  rule('jump', 'jump up'),
  rule('shoot', 'take a shot'),
  rule('wait', 'wait until it is ready'),
  rule('draft', 'write a draft'),
  rule('tidy', 'tidy up'),
  rule('show (?:all )?(?:your |their )?work(?:ings?)?(?: out)?', 'write down each step of your working'),
  rule(
    '(colou?r|shade|stick|glue|cut|peel|fill|roll|write|copy|take|tie|switch|play|read|firm|put) (in|out|off|down|back|away)',
    '$1 it $2',
  ),
  rule('(cross|draw)[- ]file(?: (?:the )?edges)?', '$1-file the edges'),
  rule('wet (?:and|n) dry(?: \\d+)?', 'smooth it with wet-and-dry paper'),
  rule('sub in', 'substitute the values'),
  rule(
    '(colou?r|label|decorate|stir|mix|shake|rinse|fold|unfold|flip|knead|solder|sand|solve|rearrange|weigh|reweigh|measure|debug|retest|annotate|illustrate|seal|trim|drain|serve|bake|expand|factorise|underline)',
    '$1 it',
  ),
];

/** The order in a verb that stands alone. */
export function withItsObject(verb: string): string | undefined {
  const found = LONE_VERBS.find(([pattern]) => pattern.test(verb));
  return found && verb.toLowerCase().replace(...found);
}
