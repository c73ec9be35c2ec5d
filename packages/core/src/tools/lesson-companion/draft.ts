import type { Draft, Drafter } from '../../compose/plan';
import { readLesson } from '../../lesson/read';
import { isSafeIn } from '../../practice/moves/safety';
import type { Lens } from '../../practice/tags';
import { ignoringMachineLines } from '../../task/machine-lines';
import { chooseMoves, leastPerLens } from './choose';
import type { lessonCompanion } from './form';
import { harmsLeft, withoutHarms } from './harms';
import { listedWords } from './key-words';
import { HEADINGS, oneThingText } from './one-thing';
import { optionsFrom, type Option } from './options';
import { sentencesIn, unreadSentencesIn } from './sentences';
import { sightingsIn } from './sightings';
import { tailoredOptions } from './tailor';
import { wholeLessonMoves } from './whole-lesson';
import { alreadyWorking } from './working';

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

const asDraft = ({ lens, text, quote }: Option): Draft => ({ label: lens, text, quote });

const urgency = ({ merit, need, mendsHarm = false, removesBarrier = false }: Option) =>
  merit + need + Number(mendsHarm) + Number(removesBarrier);

const oneThing = (move: Draft): Draft => ({
  label: move.label,
  quote: move.quote,
  text: oneThingText(move, WHY_FIRST[move.label as Lens]),
});

const guide: Drafter<typeof lessonCompanion> = async ({ lesson: source, lenses }, kit) => {
  const lesson = readLesson(source);
  const read = await sightingsIn(kit, sentencesIn(lesson.moments, source), source);
  const sightings = read.length > 0 ? read : await sightingsIn(kit, unreadSentencesIn(source), source);
  const harms = sightings.filter(({ kind }) => kind.harmful);
  const sound = withoutHarms(sightings, harms);
  const activities = [...new Set(sound.map(({ sentence }) => sentence))].filter(
    (each) => !harms.some(({ sentence }) => sentence === each),
  );
  const options = [...optionsFrom([...harms, ...sound]), ...tailoredOptions(lesson, activities, listedWords(source))];
  const slots = chooseMoves(options.filter(isSafeIn(source)), lenses);
  const chosen = slots.map(([option]) => option!);

  const unserved = lenses.flatMap((lens) => {
    const missing = leastPerLens(lenses) - chosen.filter((option) => option.lens === lens).length;
    return Array.from({ length: Math.max(0, missing) }, () => lens);
  });
  const general = unserved.length > 0 ? unserved.map(wholeLessonMoves(source, lesson)) : [];
  const specific = slots.map((slot) => slot.map(asDraft));
  const byUrgency = [...chosen].sort((a, b) => urgency(b) - urgency(a)).map(asDraft);

  return {
    title: lesson.name || 'Lesson guide',
    page: 'single',
    notes: [...(chosen.length === 0 ? [NO_MOMENTS] : []), ...harmsLeft(harms, chosen)],
    sections: [
      { heading: HEADINGS.working, shape: 'moves', slots: [alreadyWorking(lesson, sightings)] },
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
