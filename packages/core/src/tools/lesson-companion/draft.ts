import type { Draft, Drafter } from '../../compose/plan';
import type { Moment } from '../../lesson/lesson';
import { readLesson } from '../../lesson/read';
import { NO_SIGN, openActivityIn, supportsIn } from '../../practice/inclusive-signs/find';
import { SITUATIONS } from '../../practice/moves';
import { FAMILIES } from '../../practice/moves/families';
import type { Lens } from '../../practice/tags';
import { findHits, settingTest } from '../../practice/triggers/trigger';
import { ignoringMachineLines } from '../../task/machine-lines';
import { activitiesIn } from './activities';
import { barrierOptions, barriersIn, beyondTheLenses, mayBeRepeated, momentsToChange, withSideNotes } from './barriers';
import { chooseMoves, leastPerLens } from './choose';
import { clarity, UNCLEAR } from './clarity';
import { isAlreadyDone, isUnfounded } from './fit';
import type { lessonCompanion } from './form';
import { listedWords, quotedList } from './key-words';
import { HEADINGS, oneThingText } from './one-thing';
import { familyOptions, instructionOptions, shortlist, situationOptions, type Option } from './options';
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

const asDraft = ({ lens, text, quote }: Option): Draft => ({ label: lens, text, quote });

const urgency = ({ merit, weight = 1 }: Option) => merit + weight;

const oneThing = (move: Draft): Draft => ({
  label: move.label,
  quote: move.quote,
  text: oneThingText(move, WHY_FIRST[move.label as Lens]),
});

const guide: Drafter<typeof lessonCompanion> = async ({ lesson: source, lenses }, kit) => {
  const read = readLesson(source);
  const moments = activitiesIn(withSideNotes(read.moments, source), source);
  const lesson = { ...read, moments };
  const taught = await whatIsTaught(kit, source, lesson);
  const families = inMainFields(FAMILIES, moments, taught).filter(settingTest(moments));
  const barriers = barriersIn(moments);
  const toChange = momentsToChange(moments, barriers);
  const hits = findHits(inSubject(SITUATIONS, taught), moments, plainness);
  const listed = listedWords(source);
  const helping = [
    ...situationOptions(hits, quotedList(listed)),
    ...familyOptions([...hits, ...findHits(families, moments, plainness)], families),
    ...instructionOptions(moments, families),
    ...tailoredOptions(lesson, listed),
  ].filter(({ index }) => !toChange.has(index));
  const fits = ({ text, index }: Option) => !isAlreadyDone(text, moments, index) && !isUnfounded(text, moments[index]!);
  const options = await shortlist(kit, [...barrierOptions(barriers), ...helping], lenses, fits);
  const slots = chooseMoves(options, lenses, moments.length);
  const chosen = slots.map(([option]) => option!);

  const unserved = lenses.flatMap((lens) => {
    const missing = leastPerLens(lenses) - chosen.filter((option) => option.lens === lens).length;
    return Array.from({ length: Math.max(0, missing) }, () => lens);
  });
  const general = unserved.length > 0 ? unserved.map(wholeLessonMoves(source, lesson, taught)) : [];
  const specific = slots.map((slot) => slot.map(asDraft));
  const sound = moments.filter(
    (moment, index) =>
      !barriers.some((barrier) => barrier.index === index) && plainness(moment) > UNCLEAR && mayBeRepeated(moment),
  );
  const working = supportsIn(sound)[0] ?? (await openActivityIn(kit, sound)) ?? NO_SIGN;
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
