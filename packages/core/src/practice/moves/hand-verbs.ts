import { wordSet } from '../../text/words';

/** What is done with the hands, in any subject. */
export const HAND_VERBS = wordSet(`
  assemble attach bend blot brush chop clamp connect crease crumple cut dab dampen dig dip drain dunk flatten fold
  glue grate hammer knead knit knot loop mash mix mould peel pin pinch plant pour rub sand saw scoop screw
  seal sew shake sieve slice snip soak sprinkle squeeze stack staple stir stuff swirl tape tear thread
  tie tighten trim twirl twist unscrew weave whisk wind wrap
`);
