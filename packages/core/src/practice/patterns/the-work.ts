import { BODY, LEARNING, type Pattern } from './pattern';

export const IN_THE_WORK: readonly Pattern[] = [
  {
    ...LEARNING,
    id: 'too-much-work',
    needs: /\b(?:too (?:much|many|long)|lots? of|sheet|page|packet|booklet|overwhelm)/i,
    title: 'When the task looks too big',
    framing:
      'The size of a task can be a barrier before its content is. The student may be able to do every part and still be stopped by the sight of the whole.',
    messages: ['There is too much, and I can’t see the end', 'I don’t know where to look first'],
    causes: [
      'The whole task may arrive at once, with nothing to show how much is enough.',
      'Breaking a big thing into small ones is a skill of its own.',
    ],
    teach: 'Teach the student to fold or cover the page so that one item shows, and to ask “How many do I need to do?”',
    act: 'Take the page out of view without comment, and bring back one item by itself.',
    say: 'That was a lot at once. Here’s just one.',
    staff: 'Everyone gives work in short pieces, with plenty of white space and a marked stopping point.',
    script: [
      'A lot of work at once can feel too big.',
      'I can cover the page and do one part.',
      'An adult will show me where to stop.',
    ],
    question: 'What did the task look like from the student’s seat, before they had read any of it?',
    ask: 'Would it be easier to see one part at a time?',
    next: 'Cut the next sheet into strips, and hand over one at a time with the last one marked.',
  },
  {
    ...LEARNING,
    id: 'instructions',
    needs: /\b(?:instruction|direction|steps?\b|what to do)/i,
    title: 'When instructions do not stay',
    framing:
      'Spoken instructions are gone as soon as they are said. A student who has not acted may have caught only part, or may still be working on the first.',
    messages: ['I lost the words before I could use them', 'I’m still on the first thing that you said'],
    causes: [
      'Several steps may be given at once, by voice alone, over other noise.',
      'Holding steps in mind while acting on them takes a lot of working memory.',
    ],
    teach: 'Teach the student to check a written list, and to ask “What is the first thing?” by word or card.',
    act: 'Go alongside, give one step and point to it in writing. Wait ten seconds.',
    say: 'I said a lot at once. Here’s the first thing.',
    staff: 'Everyone leaves instructions in view as a short numbered list, and says them one at a time.',
    script: [
      'It is hard to hold lots of spoken steps in my head.',
      'I can look at the list, or ask for the first step.',
      'An adult will write or draw the steps.',
    ],
    question: 'How much did the student have to hold in mind, and where could they have checked it?',
    ask: 'Would it help to have the steps written or drawn?',
    next: 'Put your next set of instructions on the board as a numbered list, and point to the first as you pass the student.',
  },
  {
    ...LEARNING,
    id: 'reasons',
    needs: /\b(?:why|point|argu|question|debat|reason)/i,
    title: 'Needing a reason',
    framing:
      'For some students, understanding why is what makes a request possible. The question can be sincere even when it sounds like a challenge.',
    messages: ['I need this to make sense before I can do it', 'I’m asking because I really want to know'],
    causes: [
      'Instructions may come without reasons, or in words that leave room for doubt.',
      'A rule with no clear purpose can be very hard to act on.',
    ],
    teach:
      'Agree a way to ask that always gets an answer, such as “What is this for?”, with longer debates written down for a set time.',
    act: 'Give one honest reason in one sentence, say exactly what you need and step away.',
    say: 'Fair question. Here’s the reason, and we can talk more at the end.',
    staff: 'Everyone gives the purpose with the instruction, says what they mean and keeps debates out of public view.',
    script: [
      'Things are easier for me when I know why.',
      'I can ask for the reason, or write my question down.',
      'An adult will try to explain.',
    ],
    question: 'If the question was sincere, what answer did the student need?',
    ask: 'What would you like to know about why we do it?',
    next: 'Open the next task with one honest sentence on what it is for.',
  },
  {
    ...BODY,
    id: 'doodling',
    needs: /\b(?:doodl|draw|sketch|fiddl|origami)/i,
    title: 'Listening with busy hands',
    framing:
      'Busy hands can be what keeps the ears working. Looking occupied does not show whether the student is listening.',
    messages: ['This helps me listen', 'I’m with you, even if I don’t look it'],
    causes: [
      'Attention may be judged by how it looks, through long stretches with nothing to do.',
      'A small, steady activity can stop the mind from drifting further.',
    ],
    teach: 'Help the student test when it helps and when it takes over, by saying back the main point afterwards.',
    act: 'Leave it be, and check understanding quietly once the talk is over.',
    say: 'Keep going if it helps. What’s your first step?',
    staff:
      'Nobody takes it away. Everyone allows drawing or a quiet fidget, and judges listening by what the student can tell or show.',
    script: [
      'Busy hands can help me listen.',
      'I can draw or fiddle, and check the steps afterwards.',
      'An adult will ask what helps me.',
    ],
    question: 'What evidence did you have about whether the student was taking it in?',
    ask: 'Does keeping your hands busy help you to listen?',
    next: 'Give the student scrap paper during your next explanation, and check afterwards by asking for the first step.',
    harmless: true,
  },
  {
    ...BODY,
    id: 'handwriting',
    needs: /\b(?:hand\b|hands\b|handwrit|legib|scrib|cursive|copying|grip|wrist)/i,
    title: 'When handwriting costs too much',
    framing:
      'Handwriting can be slow, tiring and painful while the thinking is fine. The amount on the page may say little about effort.',
    messages: ['This really is as much as my hand can do', 'I know more than I can write down'],
    causes: [
      'Handwriting may be the only way offered to show ideas, even where it is not the point of the lesson.',
      'Forming letters can use up all of the student’s attention. Ask your inclusion lead about an occupational therapist’s advice.',
    ],
    teach: 'Try a keyboard, dictation and two different pens together, and practise asking for the one that works.',
    act: 'Take the handwriting out of the task for now, and offer a keyboard, a scribe or a printed copy.',
    say: 'I want your ideas, and they don’t have to be handwritten. Tell me or type it?',
    staff:
      'Everyone offers typing or dictation from the start of longer writing, gives printed notes in place of copying and marks the ideas apart from the handwriting.',
    script: [
      'Writing by hand can be slow and tiring.',
      'I can rest my hand, or ask to type or say it.',
      'An adult will look at my ideas.',
    ],
    question: 'What was the writing costing the student, and how much of it did the learning need?',
    ask: 'How does your hand feel when you write, and what would be easier?',
    next: 'Offer typing or dictation at the start of the next piece of writing, and comment on the ideas first.',
  },
  {
    ...LEARNING,
    id: 'new-work',
    needs: /\b(?:new|hard|difficult|challeng|gives? up|can['’]?t do|unfamiliar|quit)/i,
    title: 'When the work is new or hard',
    framing: 'Not knowing yet can feel the same as failing. Stopping early protects the student from finding out.',
    messages: ['If I can’t do it straight away, I never will', 'Please don’t let me get it wrong in front of people'],
    causes: [
      'New work may be met for the first time in public, with no easy way in.',
      'Past struggles can set off alarm before the task has even been read.',
    ],
    teach:
      'Teach “find one thing that I know”: the student marks a familiar part, then watches one example before trying.',
    act: 'Agree that it is new, do the first one yourself and ask only that the student watches.',
    say: 'You’re not meant to know this yet. Just watch me do one.',
    staff:
      'Everyone previews new topics with the student for two minutes beforehand, and opens with a question that they can already do.',
    script: [
      'New or hard work can feel scary at first.',
      'I can watch an example before I try.',
      'An adult will show me the first one.',
    ],
    question: 'What might the student expect to happen when they cannot do something straight away?',
    ask: 'Would it help to see new work before everyone else does?',
    next: 'Show the student the next new topic privately a day ahead, with one worked example to keep.',
    general: true,
  },
  {
    ...LEARNING,
    id: 'looking-different',
    needs: /\b(?:help|support|TA\b|aide|different|intervention|special|group)/i,
    title: 'When help feels exposing',
    framing:
      'Support that everyone can see can cost more than it gives. The student may be protecting their standing, and still want to learn.',
    messages: ['I don’t want to be the one who is different', 'I want help that nobody notices'],
    causes: [
      'Help or easier work may be given in a way that marks one student out.',
      'How classmates see them can matter more, just now, than any task.',
    ],
    teach: 'Let the student design their own support: who, where, how it is asked for and what it looks like.',
    act: 'Step back, leave a written prompt and help someone else nearby before returning.',
    say: 'Fair enough. I’ll leave this here, and you can signal if you want me.',
    staff:
      'Adults move round the room in place of sitting beside one student, and supports look the same as everyone else’s.',
    script: [
      'I may not like help that other people can see.',
      'I can choose how and when I get help.',
      'An adult will ask me what feels OK.',
    ],
    question: 'What might the student think that classmates now believe about them?',
    ask: 'What kind of help would feel OK in front of other people?',
    next: 'Offer the same support or choice to the whole table, so that this student is not the only one with it.',
  },
  {
    ...LEARNING,
    id: 'approval',
    needs: /\b(?:cross|mad at|angry with|in trouble|apologi|sorry|like me)/i,
    title: 'Checking that all is well between you',
    framing:
      'The student may be unable to tell from a face or a tone whether things are all right, and so has to ask. If the fear seems out of proportion or new, tell your safeguarding lead.',
    messages: ['I can’t tell what you are feeling', 'I’m scared that I have done something wrong'],
    causes: [
      'Corrections may be made to the whole room, leaving it unclear who is meant.',
      'Not knowing can feel like danger, and spoken comfort fades quickly.',
    ],
    teach: 'Agree a quick signal for “we’re fine”, and a rule that you will say so plainly if there is ever a problem.',
    act: 'Answer plainly and warmly, and give the signal.',
    say: 'We’re fine. If there is ever a problem, I’ll tell you in words.',
    staff: 'After correcting anyone else, each adult gives this student the “we’re fine” signal without being asked.',
    script: [
      'It can be hard to tell how other people feel.',
      'I can ask, or look for our signal.',
      'An adult will tell me in clear words.',
    ],
    question: 'How could the student have known that things were all right between you?',
    ask: 'What makes you think that someone might be cross?',
    next: 'Straight after you next correct anyone, tell this student quietly: “That wasn’t about you.”',
  },
  {
    ...LEARNING,
    id: 'hard-to-read',
    needs: /\b(?:read|phonics|dyslex|text)/i,
    title: 'When the reading is the barrier',
    framing:
      'A student who finds print hard meets it all day, in front of people who seem to find it easy. Avoiding it can feel safer than being seen to struggle.',
    messages: ['I can’t read this, and I don’t want anyone to know', 'Reading takes everything that I have'],
    causes: [
      'The text may be beyond what the student can decode, with no other way in to the lesson.',
      'A gap in letter sounds, or a difficulty with sight or hearing, may have gone unnoticed.',
    ],
    teach:
      'Check privately what the student can already read, and teach the next small step in short daily sessions. Agree a signal for “read it to me”.',
    act: 'Read the text aloud yourself without remark, and offer a way to join in by listening or pointing.',
    say: 'I’ll read this part. You can listen, and join in if you want.',
    staff:
      'Every adult reads instructions aloud for the whole class, offers audio or pictures, and gives the student texts beforehand.',
    script: [
      'Reading can take a lot of effort.',
      'I can ask to hear the words.',
      'An adult will read with me, away from other people.',
    ],
    question: 'How much did the student have to read in order to take part?',
    ask: 'What happens when you look at the words, and what makes it easier?',
    next: 'Before the next lesson, read its text with the student in private.',
  },
];
