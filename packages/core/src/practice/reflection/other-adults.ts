/** Moments that are not a clash with a pupil. */
export interface OtherMoment {
  cue: RegExp;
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
    cue: /^(?:\S+ ){0,8}(?:went (?:really |surprisingly )?well|a (?:good|positive) (?:moment|one|day)|a success)|\bwhy it worked/i,
    title: 'Looking back at what worked',
    who: 'The student',
    reading:
      'It is easy to put a good moment down to luck or mood. Something that you did, or held back from doing, may have made it possible.',
    question: 'What did the student get at that moment that they do not always get?',
    setting: 'What about the place and the timing made it possible?',
    own: 'What did you notice that told you what to do?',
    repairs: [
      'Nothing needs mending. Tell the student quietly: “That seemed to work. Which part helped, and shall we do it that way again?”',
    ],
    next: 'Write down the first sign that you saw and exactly what you did, and share those two lines with every adult who works with the student.',
  },
  {
    cue: /^(?!s?he )(?:\S+ ){0,8}(?:parents?|mum|mom|mother|dad|father|carer)\b(?!['’]s day) (?:\w+ ){0,5}(?:said|says|told|shouted|yelled|had a go|blamed|demand|question|complain|accus|email|rang|confront|cried|meeting|evening|conference|angry|furious|upset)|^(?:\S+ ){0,6}(?:meeting|call|conference|email|conversation)s? (?:with|from|to) (?:\w+['’]?s? ){0,3}(?:parents?|mum|mom|mother|dad|father|carer)|^(?:\S+ ){0,4}(?:IEP meeting|parents['’]? evening|annual review)|^(?:\S+ ){0,4}I (?:told|rang|phoned|called|emailed) (?:\w+['’]?s? ){1,3}(?:parents?|mum|mom|mother|dad|father)/i,
    title: 'A hard moment with a family',
    who: 'The family',
    reading:
      'It may have seemed that you and the family were on opposite sides. How they responded could also have come from worry for their child, or from feeling judged.',
    question: 'What might they be afraid of for their child, and what does the child need from you both?',
    setting: 'How did the place, the timing and who could hear shape the conversation?',
    own: 'What did you most want them to understand, and what might they have taken from that?',
    repairs: [
      'Get in touch within a day or two, and say: “I’ve been thinking about our conversation, and there are things I wish I had said differently. We both want this to go well for your child, and I’d like to hear what you are seeing.” Bring a colleague if you felt unsafe.',
      'If the student heard any of it, tell them: “That was not fair for you to hear. It’s not your fault, and I’m glad you’re in my class.”',
    ],
    next: 'Open the next conversation by summing up their worry in their words, then agree one small thing that each of you will do.',
  },
  {
    cue: /^(?:\S+ ){0,6}(?:colleague|TA|teaching assistant|aide|para\w*|co-teacher|head ?teacher|head of \w+|deputy|principal|mentor|another teacher|supervisor|senco|line manager|observer)\b(?:\.? \w+){0,3} (?:(?:said|told me|says) (?:that )?(?:I|my|me)\b|told me|had a go|I (?:disagree|argu|f[ae]ll out|had (?:a row|words))|undermin|critici|contradict|disagree|overrul|corrected me|snapped at me)|^(?:\S+ ){0,4}I (?:snapped at|argued with|disagreed with|corrected|contradicted|undermined|told off|overruled) (?:my|a|the|our) (?:\w+ )?(?:colleague|TA|teaching assistant|aide|para\w*|co-teacher|senco)|^(?:my|the|our|a) (?:colleague|TA|teaching assistant|aide|co-teacher)\b[^]{0,200}\bI (?:overruled|contradicted|undermined|disagreed)/i,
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
