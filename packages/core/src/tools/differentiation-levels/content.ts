// Puts the subject's own idea into a rubric, where the glossary has exactly that idea.
import { lookUp } from '../../practice/glossary/look-up';
import type { Criterion } from '../../practice/rubrics/rubric';
import { uncapitalise, withoutFullStop } from '../../text/words';

const ABOUT_CONTENT = /^(?:Knowledge|Information|Content|Key ideas)$/;

export function withTheIdea(criteria: readonly Criterion[], topic?: string): Criterion[] {
  const { concepts, otherMeanings, wasRespelt } = lookUp(topic ?? '');
  const [concept] = concepts;
  if (
    !concept ||
    // Work on “an animal” is about the one chosen, and not about what the word means.
    /^an? /.test(topic ?? '') ||
    (/ (?:on|in|of|for) /.test(topic ?? '') && !concept.term.includes(' of ')) ||
    concepts.length > 1 ||
    otherMeanings.length > 0 ||
    wasRespelt
  )
    return [...criteria];
  const secure = `Explains {topic} in own words, covering this idea: ${uncapitalise(withoutFullStop(concept.definition))}`;
  return criteria.map((each) => {
    const [first, second, , last] = each.levels;
    return ABOUT_CONTENT.test(each.name) ? { ...each, levels: [first, second, secure, last] } : each;
  });
}
