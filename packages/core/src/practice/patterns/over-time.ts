import { BODY, CONNECTION, CONTEXT, type Pattern } from './pattern';

export const OVER_TIME: readonly Pattern[] = [
  {
    ...CONTEXT,
    id: 'fading',
    needs: /\b(?:afternoon|last (?:lesson|period|hour)|by (?:two|2)|end of the day|wears? off|after lunch|later in)/i,
    title: 'Running out as the day goes on',
    framing:
      'When the same student manages early and struggles later, the likeliest change is in what they have left. Coping takes energy, and it runs out.',
    messages: ['I have used up everything that I had', 'I need a rest before I can do more'],
    causes: [
      'Demanding work may fall late, with no real rest before it.',
      'Tiredness, hunger or health may play a part, so share the times with the family.',
    ],
    teach:
      'Use a battery picture to check energy at set times, and practise choosing a rest, a snack or some movement before it runs low.',
    act: 'Lower the demand, and offer a drink, an allergy-safe snack or a few quiet minutes before one short task.',
    say: 'You’ve worked hard for a long time. Rest first, then one small thing.',
    staff: 'Timetable a real rest before the usual dip, and move the hardest work earlier where you can.',
    script: [
      'My energy can run low as the day goes on.',
      'I can show how much I have left, and ask for a rest.',
      'An adult will help me rest or do less.',
    ],
    question: 'What had the day already taken out of the student?',
    ask: 'When does your energy start to run out, and what brings some back?',
    next: 'Give a ten-minute rest before the time when it happened, and keep the next task short.',
  },
  {
    ...CONTEXT,
    id: 'two-homes',
    needs: /\b(?:weekend|contact|house|custody|visit|at (?:\w+ )?(?:dad|mum|mom))/i,
    title: 'Around changes of home or family visits',
    framing:
      'Moving between homes, or seeing family and parting again, can stir up a great deal. School may be where it shows. Share the timing with your safeguarding lead, without assuming a cause.',
    messages: ['Moving between people and places is a lot to handle', 'I need one place to stay the same'],
    causes: [
      'School may ask just as much on those days as on any other.',
      'The student may be dealing with missing someone, different routines or not knowing what comes next.',
    ],
    teach:
      'Make a private calendar of the week together, and agree a “hard day” signal that brings a chosen adult and lighter work.',
    act: 'Lower the demand and stay near. Lend anything that is missing, and ask no questions about home in front of others.',
    say: 'I’m glad you’re here. We can go gently today.',
    staff:
      'Plan a check-in and a light start on those days. Keep spares in school, take no sides and pass anything worrying to the safeguarding lead that day.',
    script: [
      'Some days bring big feelings about family.',
      'I can show an adult when it is a hard day.',
      'An adult will check in with me.',
    ],
    question: 'What had the student just come from, or what were they about to go to?',
    ask: 'What would make school easier on those days?',
    next: 'Put a check-in and a light first task on the days around each change.',
  },
  {
    ...CONTEXT,
    id: 'moving-on',
    needs: /\b(?:high school|secondary|next year|leaving|end of (?:the )?(?:term|year)|transition|holiday)/i,
    title: 'When an ending is coming',
    framing:
      'A coming ending takes away people and routines before the new ones can be pictured. Worry about it can show weeks ahead.',
    messages: ['I don’t know what it will be like', 'I don’t want to lose what I have here'],
    causes: [
      'There may be a lot of talk about the change, and few definite facts.',
      'Pulling away or holding on tight can both be ways to prepare for a goodbye.',
    ],
    teach:
      'List the student’s questions together, and answer one at a time with facts, photos or a quiet visit. Include what will stay the same.',
    act: 'Name the worry, give one true fact and bring the student back to what is happening today.',
    say: 'It’s a big change, and it’s OK to feel this. Let’s write down what you want to know.',
    staff:
      'Keep routines steady to the end, show the dates on a calendar and never use the change as a warning. Pass on what helps, in the student’s own words.',
    script: [
      'A change is coming. I might have lots of feelings about it.',
      'I can say, write or draw my questions.',
      'An adult will help me find true answers.',
    ],
    question: 'What does the student know for certain about what comes next?',
    ask: 'What do you most want to know about it?',
    next: 'Collect the student’s questions about the change, and answer one this week with a photo or a visit.',
  },
  {
    ...CONNECTION,
    id: 'one-adult',
    needs: /\b(?:one (?:teacher|particular|adult)|only|supervisor|hates me|in for me|everyone except|Mrs?\b)/i,
    title: 'When it is hard with one adult',
    framing:
      'When things go wrong with one adult and not with others, something in that pairing or that lesson differs. That is useful to know, and it need not be anyone’s fault.',
    messages: ['I expect it to go badly with this person', 'Something happened that has not been put right'],
    causes: [
      'Voice, pace or the way that corrections are given may differ. Hear the student’s account, and pass any concern to the safeguarding lead.',
      'After one bad moment, the student may be on guard before anything is said.',
    ],
    teach:
      'With an adult whom the student trusts, list what helps and what makes it worse. Agree how to share that, and a way to ask for a minute.',
    act: 'Lower your voice, give space and let a trusted adult take over if it is building.',
    say: 'I’d like this to go better for both of us. Take a minute.',
    staff:
      'Compare what works in other lessons, without blame. The adult concerned offers a fresh start, with a friendly greeting each time and corrections in private.',
    script: [
      'Some adults can feel harder to be with than others.',
      'I can tell an adult I trust what is hard.',
      'An adult will listen to my side.',
    ],
    question: 'What does the student expect from this adult, and where did they learn it?',
    ask: 'What is different in the lessons that go well?',
    next: 'For a week, greet the student warmly and have one short talk that is not about work.',
  },
  {
    ...BODY,
    id: 'hygiene',
    needs: /\b(?:odou?r|wash|smells|deodorant|hygien|brush|dirty|BO\b)/i,
    title: 'Personal care, with dignity',
    framing:
      'Washing and clean clothes can be hard because of the senses, low mood or what is available at home. Tell your safeguarding lead what you have noticed, so that someone can find out kindly.',
    messages: ['Part of this is too hard, or out of my hands', 'I may not know, or I may be ashamed already'],
    causes: [
      'There may be no private way to wash or get clean clothes at school.',
      'Water, scents or fresh fabric can feel unbearable, and body signals can be faint.',
    ],
    teach:
      'One trusted adult asks in private which part is hard, and helps the student try one easier option, such as something unscented.',
    act: 'Say nothing in front of others, and stop any remarks. Offer what is needed in private.',
    say: 'You’re not in trouble. There are some things here that anyone can use, any time.',
    staff:
      'Keep supplies and spare clothes where the student can get them unseen. Ask the school nurse for advice, and let the safeguarding lead decide who speaks to the family.',
    script: [
      'Looking after my body has lots of steps. Some can feel hard.',
      'I can tell or show an adult what I need.',
      'An adult will help me in private.',
    ],
    question: 'What do you know about which part is hard for the student?',
    ask: 'Is there anything that would make getting ready easier?',
    next: 'Tell your safeguarding lead what you have noticed, and put supplies where the student can get them unseen.',
  },
  {
    ...CONNECTION,
    id: 'reputation',
    needs: /\b(?:given up|bad\b|decided|blame|anyway|care\b|written|naughty|lazy)/i,
    title: 'When a student expects to be in trouble',
    framing:
      'A student who is often in trouble may stop believing that trying changes anything. Seeming not to care can be how they protect themselves.',
    messages: ['You have already decided what I am', 'Not trying hurts less than trying and failing'],
    causes: [
      'Most of what the student hears from adults may be correction, with no way to start again.',
      'Missed learning may have put the work out of reach, which is hard to admit.',
    ],
    teach:
      'With an adult whom the student picks, find what they can do in the hardest lesson and where it stops making sense. Agree one small goal and a private way to ask for help.',
    act: 'Let the look or the shrug go. Quietly offer one step that is within reach, walk away and come back to notice any start.',
    say: 'Today is a fresh start with me. Try this one, and I’ll come back.',
    staff:
      'Every adult greets the student warmly and notices one true, good thing each lesson, in private. Clear any backlog of penalties, and protect what they enjoy at school.',
    script: [
      'It can feel as if people have already decided about me.',
      'I can start with one small step, and ask for help in private.',
      'An adult will give me a fresh start each lesson.',
    ],
    question: 'What does the student believe that adults think of them?',
    ask: 'What do you wish that teachers knew about you?',
    next: 'For a week, tell the student one true, good thing that you noticed each lesson.',
  },
  {
    ...BODY,
    id: 'medical-care',
    needs: /\b(?:diabet|insulin|glucose|inhaler|asthma|epi.?pen|meds|medic|tablets|care plan|blood sugar)/i,
    title: 'When health care makes a student stand out',
    framing:
      'Needing medical care in front of classmates can feel worse than feeling unwell. The care cannot be skipped, so the aim is to make it less visible.',
    messages: ['I want to be like everyone else for a while', 'I can’t bear everyone noticing'],
    causes: [
      'Getting care may mean being noticed, leaving the room or hearing remarks.',
      'The condition itself can change mood and judgement, so a change in the student may be a medical sign.',
    ],
    teach:
      'With the school nurse and the family, let the student design a discreet routine within their care plan: a private signal, where supplies are kept and where care happens.',
    act: 'Follow the care plan straight away, and quietly bring a trained adult to the student. Never make them walk or leave them alone when they may be unwell. Call the emergency services if they are drowsy, confused or struggling to breathe.',
    say: 'We need to do this now, and we can do it quietly. Here or just outside?',
    staff:
      'Tell the nurse and family the same day about any missed care. Every adult knows the care plan, keeps it low-key and stops remarks from classmates.',
    script: [
      'I may not like people noticing my health care.',
      'I can use a private signal when I need care or feel unwell.',
      'An adult will help me quietly, straight away.',
    ],
    question: 'What does looking after their health cost the student in front of classmates?',
    ask: 'What is the worst part of it at school, and what would make it less noticeable?',
    next: 'Ask the student and the school nurse to agree a more private way to follow the care plan.',
  },
];
