import { CHANGE, EVENT, PEOPLE, type Situation } from './situation';

export const GROWING_UP: readonly Situation[] = [
  {
    ...EVENT,
    id: 'exam-hall',
    title: 'Sitting an exam',
    happens: [
      ['Desks are usually in rows, and people work without talking.', 'Find my desk', 'chair'],
      ['Staff may walk around. They watch the whole room.', 'Staff watch', 'teacher'],
      ['Some questions may be ones I cannot answer.', 'Do the paper', 'pencil'],
    ],
    why: 'Exam rules are there to make it fair for everyone. An exam shows only part of what I know, on one day.',
    feel: 'I might feel tense, or go blank for a while. Small sounds might seem louder.',
    can: [
      ['I can raise my hand if I need anything.', 'person-raising-hand'],
      ['I can skip a question and come back to it.', 'right-arrow'],
    ],
    adult: 'My teacher can confirm my arrangements beforehand. In the room, staff come to a raised hand.',
  },
  {
    ...EVENT,
    id: 'oral-exam',
    title: 'A speaking exam',
    happens: [
      ['The examiner usually asks questions, one at a time.', 'Questions', 'speech-balloon'],
      ['They may make notes or record it.', 'Recording', 'microphone'],
      ['They may not say if an answer is right.', 'My answers', 'speaking-head'],
    ],
    why: 'It shows what I can say in the language. Pausing and correcting myself are part of speaking.',
    feel: 'I might feel nervous. Words I know might go missing for a moment.',
    can: [
      ['I can learn a phrase for “Please say that again.”', 'repeat-button'],
      ['I can look wherever helps me think.', 'eyes'],
    ],
    adult: 'My teacher can practise with me and confirm my arrangements.',
  },
  {
    ...EVENT,
    id: 'customers',
    title: 'Working where there are customers',
    happens: [
      ['Someone usually shows me each task first.', 'Learn the task', 'teacher'],
      ['There may be music, beeps and people moving about.', 'Do the task', 'shopping-cart'],
      [
        'A customer may think I know everything there. New workers are not expected to.',
        'Customers',
        'busts-in-silhouette',
      ],
    ],
    why: 'It lets me find out what a job is like, and what suits me. Customers ask anyone who looks like staff.',
    feel: 'I might feel interested, nervous or put on the spot.',
    can: [
      ['I can say or show, “I’m new. Let me find someone who knows.”', 'speech-balloon'],
      ['I can ask to be shown a task again.', 'repeat-button'],
    ],
    adult: 'The person in charge of my work can take over if I am unsure.',
  },
  {
    ...EVENT,
    id: 'interview',
    title: 'An interview',
    happens: [
      ['There may be a short wait first.', 'Wait', 'hourglass-not-done'],
      ['Someone usually asks about me and what I am interested in.', 'Questions', 'speech-balloon'],
      ['They may write notes, and ask if I have questions.', 'My questions', 'memo'],
    ],
    why: 'An interview helps both sides find out if the place suits me.',
    feel: 'I might feel nervous, or need longer to find my words.',
    can: [
      ['I can say, “I need a moment,” or “Could you put that another way?”', 'speech-balloon'],
      ['I can bring notes, and look wherever helps me think.', 'memo'],
    ],
    adult: 'An adult can practise with me, and ask for the questions in advance.',
  },
  {
    ...EVENT,
    id: 'driving',
    title: 'A driving lesson',
    happens: [
      ['The instructor usually explains the controls before the car moves.', 'The controls', 'automobile'],
      ['They usually give directions as I drive.', 'Drive', 'right-arrow'],
      ['They may speak sharply or brake if something is urgent.', 'Stop', 'stop-sign'],
    ],
    why: 'Driving is many skills at once, so people learn it a part at a time. Learners make mistakes.',
    feel: 'I might feel keen, tense or tired afterwards.',
    can: [
      ['I can say, “I need to pull over.” I take any break once the car is parked.', 'stop-sign'],
      ['I can ask for directions early, in few words.', 'speech-balloon'],
    ],
    adult: 'The instructor can agree with me beforehand how to give directions.',
  },
  {
    ...EVENT,
    id: 'public-transport',
    title: 'Taking the bus or train',
    happens: [
      ['I wait at the stop, and check the number or sign.', 'Check the number', 'bus'],
      ['It may be early, late or busy.', 'Get on', 'hourglass-not-done'],
      ['I get off at my stop.', 'Get off', 'person-walking'],
    ],
    why: 'Travelling by myself lets me get to more places. Traffic can change the times.',
    feel: 'I might feel proud or on edge. I might worry about missing my stop.',
    can: [
      ['If I miss my stop, I can tell the driver or contact my adult.', 'mobile-phone'],
      ['I can keep my route and a help card with me.', 'card-index'],
    ],
    adult: 'The driver or staff in uniform can help if something changes.',
  },
  {
    ...CHANGE,
    id: 'leaving-school',
    title: 'Choosing what comes next',
    happens: [
      ['At some points in school, there are choices about what comes next.', 'Choices', 'shuffle-tracks-button'],
      ['My timetable and the people around me may change.', 'Changes', 'spiral-calendar'],
      ['Many people are unsure at first.', 'Thinking', 'thinking-face'],
    ],
    why: 'Choices let me spend more time on what suits me. One choice does not decide my whole life.',
    feel: 'I might feel excited, stuck or sad about what is ending.',
    can: [
      ['I can look at two choices at a time.', 'balance-scale'],
      ['I can ask to visit, or to see some of the work.', 'eyes'],
    ],
    adult: 'An adult can list the choices and dates with me.',
  },
  {
    ...PEOPLE,
    id: 'crush',
    title: 'Liking someone',
    happens: [
      ['Sometimes one person likes another in a special way.', 'Liking someone', 'red-heart'],
      ['The other person may feel the same, or may not.', 'Their answer', 'speech-balloon'],
      ['“No” or “stop” means no more asking or messaging. No reply is not a yes.', 'No means stop', 'stop-sign'],
    ],
    why: 'Each person chooses who they spend time with. That includes me. A no does not change my worth.',
    feel: 'I might feel hurt, embarrassed or confused. I might keep thinking about them.',
    can: [
      ['I can give them space, and write my thoughts somewhere private.', 'notebook'],
      ['I can spend time on people and things I enjoy.', 'puzzle-piece'],
    ],
    adult: 'An adult I trust can tell me in clear words what is OK.',
  },
  {
    ...PEOPLE,
    id: 'messaging',
    title: 'Sending messages',
    happens: [
      ['People reply to messages at different times.', 'Messages', 'mobile-phone'],
      ['Some reply much later. Some do not reply.', 'Waiting', 'hourglass-not-done'],
      ['Many messages in a row can feel like too much to the reader.', 'One is enough', 'envelope'],
    ],
    why: 'People may be busy, asleep or away from their phone. I cannot tell which from my screen.',
    feel: 'Waiting for a reply might make me feel worried or ignored.',
    can: [
      ['I can send one message, then do something I enjoy.', 'puzzle-piece'],
      ['I can save other thoughts in a note.', 'memo'],
    ],
    adult: 'An adult can help me work out what a message means.',
  },
  {
    ...CHANGE,
    id: 'locker',
    title: 'Using my locker',
    happens: [
      ['A lock may take a few tries to open.', 'Open the lock', 'locked'],
      ['There may be noise and people close by.', 'Busy', 'busts-in-silhouette'],
      ['Sometimes a locker sticks, even when I do it right.', 'It may stick', 'key'],
    ],
    why: 'A locker keeps my things safe, so I have less to carry. Locks take practice for most people.',
    feel: 'I might feel rushed, or worry about being late.',
    can: [
      ['I can ask to practise when it is quiet.', 'repeat-button'],
      ['If it does not open, I can go to class and tell the teacher.', 'teacher'],
    ],
    adult: 'An adult can help open it, or ask about a different lock.',
  },
];
