/** How a stall ends, which can follow from any cause. Gravest first. Each id is a label of the task-stall sorter. */
export const REACTIONS: readonly { id: string; support: string }[] = [
  {
    id: 'hurts-self',
    support:
      'Stop the task at once, stay close and say little. Get first aid for any injury, record what happened, and tell your safeguarding lead the same day.',
  },
  {
    id: 'leaves',
    support:
      'Agree a safe place to go that an adult can see, and a signal for going there. Let the pupil come back to one small step, without comment.',
  },
  {
    id: 'angry',
    support:
      'Pause the task, give space and use few words. Once the pupil is calm, agree a signal for taking a break before it gets that far.',
  },
  {
    id: 'upset',
    support:
      'Pause the task, say quietly that this part is hard, and offer a break. Leave questions until the pupil is calm, then return to one small step together.',
  },
  {
    id: 'shuts-down',
    support:
      'Take the pressure off and allow a few quiet minutes. Then offer two small ways back in, which the pupil can choose by pointing.',
  },
];
