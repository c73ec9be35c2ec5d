/** Something that adds to a pattern, and what staff can do about it. */
export interface Strain {
  label: string;
  cause: string;
  change: string;
  /** Patterns whose own advice already makes the change. */
  within: readonly string[];
}

/** What was going on around a hard moment. */
export interface Circumstance {
  id: string;
  /** For an adult looking back at one moment. */
  question: string;
  /** Left out when it says nothing about a repeating pattern. */
  strain?: Strain & {
    /** Some word of this kind has to be there for the sorter to be believed. */
    needs: RegExp;
  };
}

export const CIRCUMSTANCES: readonly Circumstance[] = [
  {
    id: 'noise',
    question: 'How loud was it for the student, and what chance did they have to get away from it or recover?',
    strain: {
      label: 'Noise',
      needs:
        /\b(?:nois|loud|sing|hymn|music|band\b|choir|bell|dryer|drill|echo|volume|shout|scream|radio|disco|rall|talking|drum|alarm|buzz)/i,
      cause: 'Noise builds up in the body, and may be painful well before adults notice it.',
      change: 'Offer ear defenders or somewhere quieter before the noise starts.',
      within: ['ears', 'toilets', 'small-sounds', 'alarm', 'gatherings', 'dining-room', 'journey', 'changing'],
    },
  },
  {
    id: 'crowd',
    question: 'What might having so many people around have taken out of the student, and out of you?',
    strain: {
      label: 'Crowding',
      needs:
        /\b(?:crowd|assembl|busy|packed|rammed|at once|queue|whole school|all classes|everyone|everybody|scrum|crush|mass\b|cafeteria|canteen)/i,
      cause: 'Many people in one place bring noise, unexpected touch and an audience.',
      change: 'Let the student go before or after the crowd, or stay at its edge.',
      within: ['crowds', 'in-line', 'gatherings', 'dining-room', 'parting', 'walking-in', 'changing'],
    },
  },
  {
    id: 'heat',
    question: 'How might the temperature have changed what each of you could manage?',
    strain: {
      label: 'Temperature',
      needs: /\b(?:hot\b|heat|warm|stuffy|boiling|cold|freezing|sun\b|degrees|humid)/i,
      cause: 'Being too hot or cold leaves less for coping, and the student may not notice it in time.',
      change: 'Keep water within reach, and offer the most comfortable place in the room.',
      within: ['thirst'],
    },
  },
  {
    id: 'hunger',
    question: 'When had the student last eaten, and how might that have played a part?',
    strain: {
      label: 'Eating',
      needs: /\b(?:hungr|breakfast|eat|lunch ?box|before lunch|late lunch|food|snack|sandwich|untouched)/i,
      cause: 'Hunger can show up as distress, especially when body signals are faint.',
      change: 'Check allergies, then offer a snack about half an hour before the usual time.',
      within: ['hungry', 'eating', 'dining-room'],
    },
  },
  {
    id: 'short-sleep',
    question: 'How much might the student have had left that day, and who could ask them about it?',
    strain: {
      label: 'Tiredness',
      needs: /\b(?:sleep|slept|tired|awake|night|bed|up (?:at|till|until|early|late)|yawn|exhaust)/i,
      cause: 'The student may be short of sleep, or have used a lot of energy before school begins.',
      change: 'Agree a lighter plan for tired days, and a quick way for the student to tell you that it is one.',
      within: ['tired'],
    },
  },
  {
    id: 'no-movement',
    question: 'What chance had the student had to move or rest, and where could one have been fitted in?',
    strain: {
      label: 'Little movement',
      needs: /\b(?:wet|indoor|sit|seated|long|min|double|block|no (?:break|recess|play)|rain)/i,
      cause: 'That may be a long time without a real chance to move or rest.',
      change: 'Break up the longest stretch with a few minutes of movement.',
      within: ['moving', 'floor-sitting'],
    },
  },
  {
    id: 'change',
    question: 'What had the student been expecting, and how much time did they have to adjust?',
    strain: {
      label: 'Changes',
      needs: /\b(?:chang|swap|cancel|different|new\b|unexpected|visitor|moved|routine|timetable|schedule)/i,
      cause: 'A change from the usual can make the rest of the day feel unreliable too.',
      change: 'Tell the student about each change early, along with what stays the same.',
      within: ['change', 'other-adult', 'journey', 'reassurance'],
    },
  },
  {
    id: 'other-adult',
    question: 'What does a familiar adult usually do for the student, and who was doing it that day?',
    strain: {
      label: 'A different adult',
      needs: /\b(?:supply|subs?\b|substitute|reliev|relief|cover|casual|away|off\b|out\b|different|new\b|job.?share)/i,
      cause: 'A different adult brings a different voice and rules, and may not know what usually helps.',
      change: 'Tell the student about staff changes early, and hand every new adult a short profile written with them.',
      within: ['other-adult'],
    },
  },
  {
    id: 'audience',
    question: 'What did having an audience change for each of you?',
    strain: {
      label: 'An audience',
      needs: /\b(?:front of|watch|look|audience|laugh|mates|friends|everyone|class\b|public)/i,
      cause: 'Having classmates watch raises the stakes, and makes it harder to accept help or step back.',
      change: 'Say what you need to quietly, while the others are busy.',
      within: ['walking-in', 'looking-different', 'reprimand', 'on-the-spot', 'reasons', 'reading-aloud'],
    },
  },
  {
    id: 'observed',
    question: 'How did being watched change what you felt able to do?',
  },
  {
    id: 'hurry',
    question: 'How did the pressure of time change what was asked, and how it was asked?',
  },
  {
    id: 'adult-drained',
    question: 'What did that leave you with when this moment came, and what would have taken some of the load?',
  },
  {
    id: 'adult-stretched',
    question: 'How much were you handling at once, and what help could you ask for?',
  },
  {
    id: 'not-told',
    question: 'What would you have needed to know about this student, and who could make sure of that next time?',
  },
  {
    id: 'peers',
    question: 'What might the student have been carrying from that, and who has heard their side?',
    strain: {
      label: 'Other students',
      needs: /\b(?:other|kids|boys|girls|lads|peers|classmates|someone|friend|teas|older)/i,
      cause: 'Other students may be adding to it, in ways that adults see only the end of.',
      change: 'Find out what other students are doing, and give this student a private way to report it.',
      within: [
        'targeted',
        'shut-out',
        'left-out',
        'friction',
        'game-rules',
        'one-friend',
        'carry-over',
        'telling',
        'in-line',
      ],
    },
  },
  {
    id: 'home',
    question: 'What else might the student be carrying at the moment, and who is helping with it?',
    strain: {
      label: 'Outside school',
      needs:
        /\b(?:home\b|housing|hospital|separat|divorc|split|died|baby|foster|care\b|ill\b|prison|family|hotel|shelter)/i,
      cause: 'Something big outside school can leave very little in reserve for ordinary demands.',
      change: 'Offer a daily check-in with an adult the student picks, and tell the pastoral lead.',
      within: ['family-worry', 'life-change', 'two-homes'],
    },
  },
  {
    id: 'tests',
    question: 'How might the pressure of a test have changed what each of you could manage?',
    strain: {
      label: 'Tests',
      needs: /\b(?:test|quiz|exam|mock|assess|sats|naplan)/i,
      cause: 'Tests add time pressure and judgement, so stress may be highest then.',
      change: 'Show the format of each test beforehand, and keep the student’s usual supports during it.',
      within: ['test-fear', 'grade-worry', 'tics'],
    },
  },
  {
    id: 'invested',
    question: 'How much did the student have riding on it?',
  },
  {
    id: 'repeated',
    question: 'How did what had already happened shape what you expected this time?',
  },
  {
    id: 'setback',
    question: 'How might the student have been feeling after that, before this moment began?',
  },
  {
    id: 'late-day',
    question: 'How much energy did each of you have left by then?',
    strain: {
      label: 'Later on',
      needs: /\b(?:afternoon|last|late|end of|pm\b|[23](?:pm|[.:]\d\d)|period [5-8])/i,
      cause: 'By then, the effort of coping may have used up the student’s reserves.',
      change: 'Put a real rest before the hardest part of the afternoon.',
      within: ['fading', 'masking', 'going-home', 'family-worry', 'reassurance'],
    },
  },
  {
    id: 'after-break',
    question: 'What might the student have brought back from break, and what time was there to settle?',
    strain: {
      label: 'After a break',
      needs: /\b(?:after|back from|in from|come in|following)/i,
      cause:
        'Breaks can be the loudest, most socially demanding part of the day, so the student may come back with little left.',
      change: 'Give five quiet minutes after the break, before any work begins.',
      within: ['coming-in', 'carry-over', 'reassurance'],
    },
  },
  {
    id: 'after-time-away',
    question: 'What might coming back have taken out of the student?',
    strain: {
      label: 'After time away',
      needs: /\b(?:monday|holiday|weekend|break|term|absen|off\b|vacation|away)/i,
      cause: 'Moving between home and school routines takes effort.',
      change: 'Send the first day’s plan ahead, and begin that day with a check-in and a light task.',
      within: ['two-homes', 'parting', 'attendance'],
    },
  },
  {
    id: 'new-here',
    question:
      'What might the student not yet know about how things are done here, and what do you not yet know about them?',
    strain: {
      label: 'Being new',
      needs: /\b(?:new|joined|moved|arrived|started|transfer)/i,
      cause: 'A student who is new has routines, rules and people to learn all at once.',
      change: 'Go through the unwritten rules together, and name one adult to go to.',
      within: ['new-language'],
    },
  },
  {
    id: 'policy',
    question: 'How did that expectation shape what you did, and who could you talk to about it?',
  },
  {
    id: 'had-said',
    question: 'What had the student already tried to tell you, and how could that reach you and count next time?',
  },
  {
    id: 'inconsistent',
    question: 'What had the student learned to expect, and how could they know which answer applied?',
    strain: {
      label: 'Different answers',
      needs: /\b(?:some|varie|depend|other|different|inconsistent)/i,
      cause: 'When the answer varies, the student cannot know what to expect.',
      change: 'Agree one calm way to handle it, which every adult keeps to.',
      within: ['reassurance'],
    },
  },
  {
    id: 'safety',
    question: 'How did having to keep everyone safe change what you noticed, and how you sounded?',
  },
  {
    id: 'on-show',
    question: 'What might it have been like to have everyone know how they had done?',
    strain: {
      label: 'Results on show',
      needs: /\b(?:score|result|mark|chart|leader|rank|level|wall|board)/i,
      cause: 'When results are public, every attempt risks being shown up.',
      change: 'Take results off display, and share them with each student in private.',
      within: [],
    },
  },
];
