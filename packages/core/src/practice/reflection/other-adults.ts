/** Moments that are not a clash with a pupil. */
export interface OtherMoment {
  id: string;
  needs: RegExp;
  title: string;
  who: string;
  /** What may have been taken for granted, and another way to see it. */
  reading: string;
  question: string;
  setting: string;
  own: string;
  repairs: readonly string[];
  next: string;
}

export const OTHER_MOMENTS: readonly OtherMoment[] = [
  {
    id: 'went-well',
    needs:
      /\b(?:well|worked|good|best|went right|nice|lovely|positive|clicked|for once|win\b|success|brilliant|first time|managed|stayed|calmed|pleased)/i,
    title: 'Looking back at what worked',
    who: 'The student',
    reading:
      'It is easy to put a good moment down to luck or mood. Something that you did, or held back from doing, may have made it possible.',
    question: 'What did the student get at that moment that they do not always get?',
    setting: 'What was different about the room and the day, and which part could you arrange on purpose?',
    own: 'What did you do differently, or hold back from doing?',
    repairs: [
      'Nothing needs mending. Tell the student quietly: “That seemed to work. Which part helped, and shall we do it that way again?”',
      'If classmates ask about it, say that people learn in different ways, and offer them the same choice where you can.',
    ],
    next: 'List what was different that day, and repeat one of those things on purpose next time. If it helps again, share it with every adult who works with the student.',
  },
  {
    id: 'with-family',
    needs: /\b(?:parent|m[uoa]m|mother|dad|father|gran|carer|family)/i,
    title: 'A hard moment with a family',
    who: 'The family',
    reading:
      'It may have seemed that you and the family were on opposite sides. How they responded could also have come from worry for their child, or from feeling judged.',
    question: 'What might they be afraid of for their child, and what does the child need from you both?',
    setting: 'How did the place, the timing and who could hear shape the conversation?',
    own: 'What did you most want them to understand, and what might they have taken from that?',
    repairs: [
      'Get in touch within a day or two, and say: “I’ve been thinking about our conversation, and there are things I wish I had said differently. We both want this to go well for your child, and I’d like to hear what you are seeing.” Bring a colleague if you felt unsafe.',
      'Follow up on any support for the student that was raised, and tell the family when it is in place.',
    ],
    next: 'Open the next conversation by summing up their worry in their words, then agree one small thing that each of you will do.',
  },
  {
    id: 'with-colleague',
    needs: /\b(?:TA\b|aide|para|assistant|colleague|teacher|head|senco|mentor|manager|principal|SNA|EA\b)/i,
    title: 'A hard moment with a colleague',
    who: 'Your colleague',
    reading:
      'It may have felt like a question of who was right. You could both have been trying to help the same student, each with part of the picture.',
    question: 'What might your colleague have been trying to do for the student?',
    setting: 'What time have you both had to agree an approach, away from the classroom?',
    own: 'What did you need your colleague to understand, and how else could you have said it?',
    repairs: [
      'Ask for ten private minutes, and say: “I’m sorry about how that went. I’d like to compare what we each see, and agree what is workable.”',
      'If a student heard any of it, tell them that it was the adults’ to sort out, and what has been agreed.',
    ],
    next: 'Agree with your colleague the one support that matters most to the student, who does it, and when you will talk again.',
  },
];
