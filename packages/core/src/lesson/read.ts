import { capitalise, oneLine, shorten, withoutFullStop } from '../text/words';
import type { Lesson } from './lesson';
import { unshouted } from './lines';
import { momentsOf } from './moments';
import { nameOf } from './name';
import { outline } from './outline';
import { voiceOf } from './voice';
import { withItemsUnwrapped } from './wrapped-items';

const ACTIVITY_TITLE_LIMIT = 60;
const GOAL_OPENING =
  /^(?:(?:the |all )?(?:students?|pupils?|learners?|children|chn|we|i) (?:will be able to|are learning to|will|can)|swbat|to be able to|to) /i;

const tidyTitle = (title: string) => withoutFullStop(oneLine(title.replace(/\[[^[\]]*\]|\([^()]*\)|["“”]/g, '')));

/** Reads a published plan, a worksheet, a table or a teacher's shorthand. Rules only, so it runs on the device too. */
export function readLesson(text: string): Lesson {
  const { title, goals, materials, parts } = outline(withItemsUnwrapped(text));
  const lessonVoice =
    voiceOf(
      parts.flatMap((part) => part.passages),
      text,
    ) ?? 'pupil';
  const activities = parts
    .map((part) => {
      // A worksheet may carry a section for the teacher, but a plan's own voice holds throughout.
      const own = voiceOf(part.passages, text);
      const voice = lessonVoice === 'notes' || own === undefined || own === 'notes' ? lessonVoice : own;
      return {
        title: shorten(unshouted(tidyTitle(part.title)), ACTIVITY_TITLE_LIMIT),
        moments: momentsOf(part.passages, voice),
      };
    })
    .filter((activity) => activity.moments.length > 0);
  const stated = goals.find((each) => !/(?::|\.\.|…)$/.test(each) && /\p{L}{2} /u.test(`${each} `));
  const goal = stated && capitalise(withoutFullStop(stated.replace(GOAL_OPENING, '')));
  return {
    title: tidyTitle(title),
    name: nameOf(tidyTitle(title), goal && tidyTitle(goal)),
    ...(goal && { goal }),
    materials: materials
      .flatMap((line) => line.replace(/\([^()]*\)/g, '').split(/[,;] /))
      .map((each) => withoutFullStop(each.trim()))
      .filter(Boolean),
    moments: activities.flatMap((activity) => activity.moments),
    activities,
  };
}
