import type { Draft, Drafter } from '../../compose/plan';
import type { Moment } from '../../lesson/lesson';
import { readLesson } from '../../lesson/read';
import { plainestSign, signsIn } from '../../practice/inclusive-signs/find';
import { SITUATIONS } from '../../practice/moves';
import { FAMILIES } from '../../practice/moves/families';
import type { Lens } from '../../practice/tags';
import { findHits, settingTest } from '../../practice/triggers/trigger';
import { ignoringMachineLines } from '../../task/machine-lines';
import { activitiesIn } from './activities';
import { barrierHits, beyondTheLenses, momentsToChange, withSideNotes } from './barriers';
import { chooseMoves, familyOptions, leastPerLens, optionsFor, ranked, shortlist, type Option } from './choose';
import { clarity, UNCLEAR } from './clarity';
import { isAlreadyDone, isUnfounded } from './fit';
import type { lessonCompanion } from './form';
import { listedWords, quotedList } from './key-words';
import { HEADINGS, oneThingText } from './one-thing';
import { mayBeRepeated, stepOptions } from './steps';
import { inMainFields, inSubject, whatIsTaught } from './subject';
import { tailoredOptions } from './tailor';
import { wholeLessonMoves } from './whole-lesson';

const WHY_FIRST: Record<Lens, string> = {
  sensory: 'a pupil who is overloaded cannot use any other support',
  'executive function': 'pupils who understand the idea can still get lost in the doing',
  communication: 'you will hear from pupils whose thinking you would otherwise miss',
  social: 'a pupil who is sure of their place among classmates has more effort left for the learning',
  'attention and movement': 'it works with a pupil’s need to move and focus, not against it',
  literacy: 'reading and writing can hide how much a pupil understands',
  anxiety: 'a pupil who feels safe has attention left for the learning',
};
const NO_MOMENTS =
  'No particular activity was recognised, so these moves are for the lesson as a whole. Add a line or two on what pupils will do to get closer ones.';

const plainness = (moment: Moment) => clarity(moment, moment.quote);

const asDraft = ({ lens, text, hit }: Option): Draft => ({ label: lens, text, quote: hit.quote });

const urgency = ({ merit, weight = 1 }: Option) => merit + weight;

const oneThing = (move: Draft): Draft => ({
  label: move.label,
  quote: move.quote,
  text: oneThingText(move, WHY_FIRST[move.label as Lens]),
});

const guide: Drafter<typeof lessonCompanion> = async ({ lesson: source, lenses }, kit) => {
  const read = readLesson(source);
  const lesson = { ...read, moments: activitiesIn(withSideNotes(read.moments, source), source) };
  const count = lesson.moments.length;
  const taught = await whatIsTaught(kit, source, lesson);
  const families = inMainFields(FAMILIES, lesson.moments, taught).filter(settingTest(lesson.moments));
  const barriers = barrierHits(lesson.moments);
  const toChange = momentsToChange(lesson.moments, barriers);
  const stands = ({ index }: { index: number }) => !toChange.has(index);
  const hits = (await findHits(kit, inSubject(SITUATIONS, taught), lesson.moments, plainness)).filter(stands);
  const looseHits = (await findHits(kit, families, lesson.moments, plainness)).filter(stands);
  const listed = listedWords(source);
  const fitting = [
    ...optionsFor(hits, lenses, quotedList(listed)),
    ...familyOptions([...hits, ...looseHits], families, lenses),
    ...[...tailoredOptions(lesson, lenses, listed), ...stepOptions(lesson.moments, lenses)].filter(({ hit }) =>
      stands(hit),
    ),
  ].filter(({ text, hit }) => !isUnfounded(text, lesson.moments, hit.index));
  const needed = [...optionsFor(barriers, lenses), ...fitting].filter(
    ({ text, hit }) => !isAlreadyDone(text, lesson.moments, hit.index),
  );
  const options = shortlist(needed, lenses);
  const chosen = chooseMoves(options, lenses, count);

  const unserved = lenses.flatMap((lens) => {
    const missing = leastPerLens(lenses) - chosen.filter((option) => option.lens === lens).length;
    return Array.from({ length: Math.max(0, missing) }, () => lens);
  });
  const general = unserved.length > 0 ? unserved.map(wholeLessonMoves(source, lesson, hits, taught)) : [];
  const specific = chosen.map((option) => {
    const rivals = options.filter((other) => other.lens === option.lens && other.text !== option.text);
    const spares = ranked(
      rivals,
      chosen.filter((other) => other !== option),
      count,
    );
    const distinct = spares.filter((spare, at) => spares.findIndex(({ text }) => text === spare.text) === at);
    return [option, ...distinct].map(asDraft);
  });
  const sound = lesson.moments.filter(
    (moment, index) => !barriers.some((hit) => hit.index === index) && mayBeRepeated(moment),
  );
  const [working = plainestSign(sound)] = await signsIn(
    kit,
    sound.filter((moment) => plainness(moment) > UNCLEAR),
    1,
  );
  const byUrgency = [...chosen].sort((a, b) => urgency(b) - urgency(a)).map(asDraft);

  return {
    title: lesson.name || 'Lesson guide',
    page: 'single',
    notes: [...(chosen.length === 0 ? [NO_MOMENTS] : []), ...beyondTheLenses(barriers, lenses)],
    sections: [
      { heading: HEADINGS.working, shape: 'moves', slots: [working] },
      { heading: HEADINGS.moves, shape: 'moves', slots: [...general, ...specific] },
      {
        heading: HEADINGS.oneThing,
        shape: 'moves',
        slots: [(chosen.length > 0 ? byUrgency : general[0]!).map(oneThing)],
      },
    ],
  };
};

export const draft = ignoringMachineLines('lesson', guide);
