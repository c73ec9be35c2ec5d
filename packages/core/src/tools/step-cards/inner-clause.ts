// Only a sentence's main clause gives an order. "People who climb mountains" and "ways they could save water" give none.
import { stretch } from './phrases';
import type { Word } from './tagged';

const REACH = 40;
const THEY = '(?:they|you|we|(?:the |all )?(?:students|pupils|learners|children|kids|groups)|everyone|each \\w+)';
const NEW_CLAUSE = /[,;:.?](?: |$)|(?:^| )(?:[-–>→]|->|then)(?: |$)|—/;
const SETS_IT_ANYWAY = new RegExp(
  `^.*\\b(?:see (?:also )?(?:if|whether)|(?:explain|ensure|make sure|requires?|(?:tell|inform|remind|explain to) (?:the )?\\w+)(?: that)?) (?=${THEY}\\b)|^(?:so|where) (?=${THEY}\\b)`,
  'i',
);
const OPENER =
  /\b(?:wh(?:o|om|ose|ich|at|y|ere|en|ile|ether)|how|if|because|until|unless|although|since|than|(?<=\w )that(?! \w+ and$)|(?:once|after|before|as|so)(?= (?:they|you|we|(?:the )?(?:students|pupils|learners|\w+ ha(?:s|ve)))\b))\b/i;
const MAIN_CLAUSE_FOLLOWS = new RegExp(
  `^(?:and |so |but )?(?:when|once|after|before|while|as|if) \\S+ .*\\b${THEY}(?: (?:will|should|must|can|then|all|each|(?:need|have|are)(?: \\w+ \\w+)? to))*$`,
  'i',
);
const TIME =
  /^(?:minutes|seconds|time|end|lesson|today|week|pairs|groups|partner|board|book|sheet|paper|table|station)s?$/;

/** "The cards they made": a noun, and then a subject with no word to join them. */
const opensUnmarked = (words: readonly Word[]) =>
  words.some(
    ({ bare }, place) =>
      place > 3 &&
      /^(?:they|you|we)$/.test(bare) &&
      /Noun|Plural/.test(words[place - 1]!.tag) &&
      !TIME.test(words[place - 1]!.bare) &&
      !words.slice(0, 2).some(({ bare }) => /^(?:in|on|at|with|after|for)$/.test(bare)),
  );

export function isInAnInnerClause(words: readonly Word[], first: number): boolean {
  const before = words.slice(Math.max(0, first - REACH), first).filter(({ isEnclosed }) => !isEnclosed);
  const clause = stretch(before, 0, REACH).split(NEW_CLAUSE).pop()!.replace(SETS_IT_ANYWAY, '');
  // After "and", the verb may belong to the main clause again.
  if (!clause || /\band(?: \w+ly)?$/.test(clause) || MAIN_CLAUSE_FOLLOWS.test(clause)) return false;
  const hasSubject =
    /Pronoun|Modal|Plural|Adverb/.test(words[first - 1]!.tag) || /\b(?:to|who|which|that)$/.test(clause);
  return hasSubject && (OPENER.test(clause) || opensUnmarked(before.slice(-clause.split(' ').length)));
}
