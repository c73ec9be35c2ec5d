// A design says how to teach. The glossary supplies what is taught, where it has the topic's concept.
import type { Kit } from '../../compose/kit';
import { GLOSSARY } from '../../practice/glossary';
import type { Concept } from '../../practice/glossary/concept';
import { lookUp } from '../../practice/glossary/look-up';
import { GENERAL_DESIGN } from '../../practice/udl-options/general';
import type { Design, Strand } from '../../practice/udl-options/strand';
import { findStrand, STRANDS_OF } from '../../practice/udl-options/strands';
import { uncapitalise } from '../../text/words';

const RELEVANT = 0.4;
const CENTRAL = 0.55;

/** The design with the concept's own definition and misconception, and its example and question if it is the whole topic. */
function around(design: Design, concept: Concept, isWholeTopic: boolean): Design {
  const { term, definition, watchOut, example, question, answer } = concept;
  const text = `Keep “${term}” on show beside a picture, in plain words: ${uncapitalise(definition)}`;
  return {
    ...design,
    barrier: `${design.barrier} One point about “${term}” that is easily missed: ${uncapitalise(watchOut)}`,
    options: [{ udl: '2.1', text }, ...design.options.filter(({ udl }) => udl !== '2.1')],
    ...(isWholeTopic && {
      model: `${design.model} An example to start from: ${example}`,
      check: `${design.check} Or ask: “${question}” Answer: ${answer.replace(/(?<![.!?”])$/, '.')}`,
    }),
  };
}

async function conceptIn(kit: Kit, topic: string, strand?: Strand) {
  const { concepts, mentioned, wasRespelt } = lookUp(topic);
  const terms = wasRespelt ? [] : [...concepts, ...mentioned].map(({ term }) => term);
  // "Volume" in a maths lesson is not "volume" in a music lesson.
  const meanings = GLOSSARY.filter(
    ({ term, subject }) => terms.includes(term) && (!strand || STRANDS_OF[subject].includes(strand)),
  );
  const ranked = await kit.rank(
    meanings.map((concept) => ({ concept, phrases: [`${concept.term}: ${concept.definition}`] })),
    topic,
  );
  const relevant = ranked.filter(({ score }) => score >= RELEVANT);
  const best = relevant.find(({ entry }) => strand?.cue?.test(entry.concept.term)) ?? relevant[0];
  if (!best) return undefined;
  const { concept } = best.entry;
  // A period or event is too wide for one example to suit every lesson on it.
  return {
    concept,
    isWholeTopic: (concepts.includes(concept) || best.score >= CENTRAL) && concept.subject !== 'history',
  };
}

/** The design for a topic, and whether it is one for that kind of learning or the general one. */
export async function designFor(
  kit: Kit,
  text: string,
  topic: string,
): Promise<{ design: Design; isGeneral: boolean }> {
  const named = await findStrand(kit, text);
  const found = await conceptIn(kit, topic, named);
  const strand = named ?? (found && (await findStrand(kit, `${found.concept.subject}: ${found.concept.term}`)));
  const design = strand ?? GENERAL_DESIGN;
  return { design: found ? around(design, found.concept, found.isWholeTopic) : design, isGeneral: !strand };
}
