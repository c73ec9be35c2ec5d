/** Hard moments in which the other person is an adult. */
export interface AdultMoment {
  cue: RegExp;
  title: string;
  question: string;
  repair: string;
  next: string;
}

export const ADULT_MOMENTS: readonly AdultMoment[] = [
  {
    cue: /^(?:\S+ ){0,6}(?:parents?|mum|mom|mother|dad|father|carer)\b (?:\w+ ){0,2}(?:said|says|told|shouted|had a go|blamed|demand|question|complain|accus|email|rang|call|came|confront|cried|meeting|evening|angry|furious|upset)/i,
    title: 'A hard moment with a family',
    question: 'What might they be afraid of for their child, and what does the child need from you both?',
    repair:
      'Get in touch within a day or two, and say: “We both want this to go well for your child. I’d like to hear what you are seeing.” Bring a colleague if you felt unsafe.',
    next: 'Open the next conversation with one thing you enjoy about their child, and sum up their worry before you answer it.',
  },
  {
    cue: /^(?:\S+ ){0,5}(?:colleague|TA|teaching assistant|aide|co-teacher|head ?teacher|deputy|principal|mentor|another teacher|supervisor)\b (?:\w+ ){0,2}(?:said|told|shouted|had a go|undermin|critici|contradict|disagree|took over|snapped|correct|overrul)/i,
    title: 'A hard moment with a colleague',
    question: 'What might your colleague have been trying to do, and how did it look to the students?',
    repair:
      'Ask for ten private minutes, and say: “I’d like to compare what we each saw, and agree what we do next time.” Check in with any student who was caught in it.',
    next: 'Agree who leads when a student is struggling, and a quiet signal for “let’s talk about this later”.',
  },
];
