import { defineTool } from '../tool';
import { followMoves, HEADINGS } from './one-thing';

export const lessonCompanion = defineTool({
  id: 'lesson-companion',
  mode: 'teacher',
  order: 2,
  name: 'Lesson Companion',
  purpose: 'Get one page of practical moves for moments in your lesson',
  picture: 'compass',
  tips: [
    'A full plan, a worksheet or a few lines of your own shorthand all work.',
    'Each move sits under the words of your lesson that it is for.',
    'Tick fewer lenses to get more moves for each.',
  ],
  fields: [
    {
      key: 'lesson',
      label: 'Lesson',
      kind: 'longtext',
      required: true,
      lesson: 'whole',
      placeholder: 'Paste or type the lesson',
    },
    {
      key: 'lenses',
      label: 'Lenses',
      kind: 'multi',
      required: true,
      hint: 'Tick the ones that matter for this class.',
      options: [
        { value: 'sensory', picture: 'headphone' },
        { value: 'executive function', picture: 'clipboard' },
        { value: 'communication', picture: 'speech-balloon' },
        { value: 'social', picture: 'busts-in-silhouette' },
        { value: 'attention and movement', picture: 'person-running' },
        { value: 'literacy', picture: 'open-book' },
        { value: 'anxiety', picture: 'worried-face' },
      ],
    },
  ],
  promptTemplate:
    'Write a one-page guide to this lesson through these inclusion lenses and no others: {lenses}. ' +
    'Use the headings "Already working", "Moves" and "If you do one thing". Give at most nine moves, in lesson order. ' +
    'Each quotes a moment of the lesson exactly, names its lens and says what to do or say.\n\nLesson:\n{lesson}',
  outputSections: () => Object.values(HEADINGS),
  followEdit: followMoves,
  example: {
    lesson: [
      'Year 5 science: Separating mixtures',
      'LO: to choose a way to separate a mixture.',
      'Do Now: quick-fire quiz on solids, liquids and gases.',
      'Model how to fold the filter paper. Key words: dissolve, filter, evaporate.',
      'In groups of four, chn mix sand, salt and water, then separate them again.',
      'They record what they see in a table.',
      'Tidy up. Each group presents its method to the class.',
      'Exit ticket: write two sentences that explain why the salt came back.',
    ].join('\n'),
    lenses: ['sensory', 'executive function', 'anxiety'],
  },
});
