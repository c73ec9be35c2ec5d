import { wordSet } from '../../text/words';

/** Verbs that open a task or an instruction. */
const TASK_VERBS = wordSet(`
  add analyse analyze annotate answer apply arrange ask bake balance bring brush carve build buy calculate call change charge
  check choose circle clean clear code collect colour color compare complete compose convert cook copy correct count
  create cross cut decide decorate define describe design discuss divide do download draft draw dry eat edit email empty
  estimate evaluate expand explain factorise feed fetch fill film find finish fix fold get give glue go hand hang have
  help highlight hoover identify include interview invent join label lay learn line list listen log look make mark match measure
  memorise memorize mend message mix move multiply name open order organise organize pack paint phone pick plan play plot
  pour practice practise predict prepare print proofread put read record redo reply reread research respond return review revise
  rewrite ring round save send set sew shop shade share show sign simplify sit sketch solve sort start stick stir study submit
  subtract summarise summarize swap sweep take tell text tick tidy translate turn type underline unpack upload use vacuum
  walk wash watch water weigh wipe work wrap write
  chop dust groom iron lead mop mow peel plug rake rehearse rinse scrub shovel shower stack unload run jog stand wait stretch
  oil pump
`);
/** The same words as nouns: "research project", "water cycle". */
const AS_A_NOUN =
  /^\w+ (?:project|homework|cycle|experience|paper|guide|sheet|test|exam|graph|is|was|due|me)\b|^do (?:I|we|you)\b|^paint (?:pots|brushes)|^(?:email|text|message|note) (?:to|from)\b/i;

export function startsWithVerb(words: string): boolean {
  const [first = '', second] = words
    .toLowerCase()
    .replace(/^(?:self|peer)[ -](?=mark|check)/, '')
    .split(/[^\p{L}\d]+/u);
  if (['help', 'have', 'play', 'work', 'line', 'set'].includes(first) && second === undefined) return false;
  return TASK_VERBS.has(first) && (!AS_A_NOUN.test(words) || /^(?:do(?! (?:I|we|you)\b)|finish|start) /i.test(words));
}
