// A noun can belong to any subject ("camera angles"), but what pupils are to do with it shows whose it is.
import { wordSet } from '../../text/words';
import type { Field } from './rubric';

/** Things done in every subject. */
export const STUDY_VERBS = wordSet(`
  add analyse analyze annotate answer apply ask assess check choose classify collect comment compare complete consider
  construct create decide define demonstrate describe design develop discuss do draw estimate evaluate explain explore find follow give
  identify improve include interpret investigate justify know label learn list look make match name order plan practice practise
  predict prepare present produce put reach read recall recognise recognize record reflect research say select share show sort state
  suggest talk tell understand use watch work write
`);

/** Fields that are left out are about ideas, so that any verb may set work in them. */
export const FIELD_VERBS: Partial<Record<Field, ReadonlySet<string>>> = {
  maths: wordSet(`
    add budget calculate continue convert copy count divide double enlarge expand express extend factor factorise graph halve
    measure model multiply partition pay plot prove represent rotate round shade simplify solve subtract tally translate
  `),
  pe: wordSet(`
    attack balance bat bowl catch choreograph climb control dance defend dive dribble field float hit hold jump keep kick land link
    move pass perform play rally receive roll run send serve shoot skip sprint strike swim tackle take throw travel volley
  `),
  cooking: wordSet(
    'adapt bake boil chop cook cut decorate fry grate knead measure mix peel serve slice spread taste wash weigh',
  ),
  art: wordSet(`
    blend build carve collage colour color cut decorate experiment glaze join mix model paint photograph print sculpt shade shape sketch take
  `),
  music: wordSet('clap compose copy improvise keep listen notate perform play rehearse sing strum'),
};
