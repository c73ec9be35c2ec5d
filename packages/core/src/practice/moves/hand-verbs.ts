import { wordSet } from '../../text/words';

/** What is done with the hands, in any subject. */
export const HAND_VERBS = wordSet(`
  assemble attach bend blot brush chop clamp connect crease crumple crush cut dab dampen dig dip drain dunk flatten
  fold glue grate hammer knead knit knot lay lean loop mash mix mould peel pin pinch plant poke pour press pull roll
  rub sand saw scoop scratch screw seal sew shake sieve slice slide snip soak spread sprinkle squeeze stack staple
  stir stuff swirl tape tear tease thread tie tighten tip trace trim twirl twist unscrew weave whisk wind wrap
`);
