import { BODY, CONNECTION, DISTRESS, LEARNING, type Pattern } from './pattern';

export const WAYS_OF_COPING: readonly Pattern[] = [
  {
    ...BODY,
    id: 'picking',
    needs: /\b(?:(?:un)?pick|thread|nail|scab|eyebrow|skin|hair)/i,
    title: 'Picking and pulling',
    framing:
      'Picking and pulling often happen without the student noticing, when they are tense or have little to do. Shame tends to add to it.',
    messages: ['My hands do this before I notice', 'It takes the edge off a feeling'],
    causes: [
      'Long, quiet or tense stretches may leave the hands with nothing else to do.',
      'The movement may soothe, even while it makes the skin sore.',
    ],
    teach:
      'Try things with a similar feel together, such as threads to pull or putty with beads in it, and keep the favourite within reach.',
    act: 'Make no comment. Put the chosen thing within reach, and see to any broken skin in private.',
    say: 'This is here for your hands, if you want it.',
    staff:
      'Nobody points it out or moves the student’s hands. Tell the family and school nurse about sore skin or hair loss, and the safeguarding lead if it seems meant to hurt.',
    script: [
      'Sometimes my hands need something to do.',
      'I can keep something nearby that feels good to pick or pull.',
      'An adult will help in private if anything is sore.',
    ],
    question: 'What was the student being asked to sit through just then?',
    ask: 'When do your hands feel busiest?',
    next: 'Before the next quiet stretch, offer two things to pick at, and let the student keep one.',
  },
  {
    ...DISTRESS,
    id: 'keeping-watch',
    needs: /\b(?:check|watch|window|eye on|monitor|need to see)/i,
    title: 'Keeping watch',
    framing:
      'The student may feel responsible for something that they cannot control. Each check brings relief that soon wears off.',
    messages: ['I can’t settle until I know it is all right', 'It feels as if it is up to me'],
    causes: [
      'The thing being watched may be in view all day, with no reliable news about it.',
      'Not knowing can take up all of the student’s attention.',
    ],
    teach:
      'Find out together who really looks after it and what ordinary changes look like. Put that on a card, with a few agreed times to check and note it down.',
    act: 'Let the student look once, read the card together and name the next time to check.',
    say: 'You need to know that it’s all right. Let’s check once together. Looking after it is an adult’s job.',
    staff:
      'Everyone keeps to the same checking times and gives the same true answer, and nobody blocks the view. If it follows a frightening event, involve the family and the school counsellor.',
    script: [
      'I might worry when I do not know if something is all right.',
      'I can read my card, and check at the times we agreed.',
      'An adult will give me true answers.',
    ],
    question: 'What might the student fear would happen if nobody checked?',
    ask: 'What do you think could happen if nobody looks?',
    next: 'Agree two times to check tomorrow, and give the student a place to note what they see.',
  },
  {
    ...LEARNING,
    id: 'work-unseen',
    needs: /\b(?:cover|look|see\b|hid|private|show|display)/i,
    title: 'Keeping work out of sight',
    framing:
      'The work is getting done, so the hard part seems to be having it seen. Losing it may feel safer than being judged on it.',
    messages: ['If nobody sees it, nobody can judge it', 'I need a say in who looks'],
    causes: [
      'Work may be shown or marked without the student knowing who will see it, or when.',
      'A comment on the work can feel like a verdict on the person.',
    ],
    teach:
      'Agree three labels for work: “just for me”, “teacher only” and “OK to share”. Start by handing in one small part that the student picks.',
    act: 'Step back from the work, and offer a private way to hand in any part of it.',
    say: 'This won’t be shown to the class. You choose which part I look at.',
    staff:
      'Work is never shown without the student’s agreement. Accept drafts privately, and ask what kind of feedback they want.',
    script: [
      'It can feel scary when people see my work.',
      'I can choose which part to show, and who sees it.',
      'An adult will ask me before sharing my work.',
    ],
    question: 'Who did the student think was about to see the work?',
    ask: 'What is the worst part about someone seeing it?',
    next: 'Tell the student before the next task exactly who will see it.',
  },
  {
    ...LEARNING,
    id: 'grade-worry',
    needs: /\b(?:grades|graded|gradebook|marks?\b|\d\d\b|an? [AB]\b|retake|universit|college)/i,
    title: 'When every mark feels huge',
    framing:
      'Caring this much about work can come with a lot of fear. The student may feel that one result decides everything.',
    messages: ['One slip will ruin everything', 'I can’t tell when it is good enough'],
    causes: [
      'Tasks may have no clear stopping point, and marks may be on view at all hours.',
      'Reassurance may ease the worry only briefly, so the student needs it again.',
    ],
    teach:
      'Agree what “finished” looks like before each task, with a time limit. Practise saving questions for one set check-in.',
    act: 'Acknowledge the worry in private, point to the agreed finish line and name the next check-in.',
    say: 'I can see how much this matters to you. Write the question down, and we’ll look at it at our check-in.',
    staff:
      'Give marks privately, after the comments. Keep one predictable check-in, and tell the family and pastoral lead how much worry there is.',
    script: [
      'A mark can feel like it decides everything.',
      'I can stop at the finish line we agreed, and save my questions.',
      'An adult will tell me clearly what is enough.',
    ],
    question: 'What does the student believe this mark decides?',
    ask: 'What do you picture happening if the mark is lower?',
    next: 'Before the next task, show the student an example that is good enough.',
  },
  {
    ...CONNECTION,
    id: 'being-used',
    needs: /\b(?:dare|gives|buys|money|tell him to|told me to|blame)/i,
    cue: /\b(?:giv\w+ (?:away )?(?:his|her|their) (?:\w+ )?(?:money|toys|snacks|things|cards)|(?:does|do) (?:anything|whatever) (?:\w+ ){1,3}(?:tell|say|ask)|dar(?:e|es|ed) (?:him|her)|put (?:him|her) up to)/i,
    title: 'Paying to belong',
    framing:
      'The student wants friends, and others may be taking advantage of that. The fault does not lie with the student.',
    messages: ['This is the only way I know to be included', 'I believe people when they say they are my friend'],
    causes: [
      'It may happen where adults cannot hear what is being asked.',
      'A trusting student may take friendly words at face value.',
    ],
    teach:
      'Sort real examples together into “friends do this” and “check with an adult”. Practise saying, “I’ll think about it.”',
    act: 'Step in calmly, get back anything that was handed over, and speak to the others separately.',
    say: 'You’re not in trouble. You never have to give or do anything to be allowed to play.',
    staff:
      'Look into it under the anti-bullying policy, and tell the safeguarding lead. Watch the places where it happens, and offer a club with kind company.',
    script: [
      'I might want very much to be included.',
      'I can check with an adult if someone asks me to give or do something.',
      'An adult will help me find people who like me as I am.',
    ],
    question: 'Who gained from what happened?',
    ask: 'What do they say will happen if you don’t?',
    next: 'Watch one break from close by, and note who asks the student for what.',
  },
  {
    ...BODY,
    id: 'vaping',
    needs: /\b(?:vap|smok|nicotine)/i,
    cue: /\b(?:vap(?:e|es|ing)\b|smok(?:es|ing)\b|nicotine)/i,
    title: 'Vaping or smoking',
    framing:
      'Vaping or smoking may be how the student gets a break or manages stress, and nicotine makes it hard to stop. It is a health matter as well as a school rule.',
    messages: ['I need a way to get through this lesson', 'I’m not sure that I can stop'],
    causes: [
      'There may be no permitted way to move or take a break.',
      'Cravings can feel like restlessness or worry, which nicotine then briefly eases.',
    ],
    teach:
      'Work out together when the urge comes, and practise asking for a short walk or a drink of water before that point.',
    act: 'Speak in private and without a lecture. Follow the school’s safety procedure, and get first aid if the student seems unwell.',
    say: 'I can’t let you do that. I do want to help with what makes you need it.',
    staff:
      'Tell the safeguarding lead, and offer the school nurse’s help with stopping. Plan a movement break before the usual time.',
    script: [
      'Sometimes I feel a strong urge to get out.',
      'I can ask for a short break before the urge gets big.',
      'An adult will listen, and help me find support.',
    ],
    question: 'What does the student get from those minutes away?',
    ask: 'What is going on for you just before you go?',
    next: 'Offer a five-minute walk just before the usual time, and ask whether it helped.',
  },
  {
    ...BODY,
    id: 'wet-clothes',
    needs: /\b(?:wet|damp|sogg|mudd|splash)/i,
    title: 'When clothes get wet or dirty',
    framing:
      'A damp patch can feel unbearable on the skin. Getting it off may be the only quick relief that the student knows.',
    messages: ['I need this off my skin now', 'I can’t think about anything else'],
    causes: [
      'Dry clothes and a private place may be too far away when it happens.',
      'Wet cloth may feel much stronger to this student than to others.',
    ],
    teach: 'Practise a short routine while dry: show a “wet” card, go to the private place, change.',
    act: 'Screen the student from view, move others on, and bring dry clothes straight away.',
    say: 'It’s wet. Dry clothes are here. Let’s go to your changing place.',
    staff:
      'Keep spare clothes and a private place close by. Offer an apron, rolled sleeves or waterproofs beforehand, and follow the school’s intimate care policy.',
    script: [
      'Wet clothes can feel horrible.',
      'I can show my card, and change in a private place.',
      'An adult will help me get dry quickly.',
    ],
    question: 'How long did the student have to wait for relief?',
    ask: 'Which feels worst: the cold, the wet or the sticking?',
    next: 'Put a set of dry clothes where the student can reach them.',
  },
  {
    ...CONNECTION,
    id: 'others-upset',
    needs: /\b(?:cr(?:y|ies|ying)|upset|hurt|meltdown)/i,
    title: 'When someone else is upset',
    framing:
      'Another person’s distress can be overwhelming. What shows on the outside may be alarm, and says little about how much the student cares.',
    messages: ['Their feelings are flooding me', 'I don’t know what I am meant to do'],
    causes: [
      'Upsets are sudden and loud, and the adults’ attention moves away.',
      'Alarm can come out as laughter, noise or a need to get away.',
    ],
    teach:
      'Agree one thing to do when someone is upset, such as fetching an adult or going to a set place, and rehearse it.',
    act: 'See to whoever is upset, and give the student a calm fact and somewhere to go.',
    say: 'An adult is helping them. You can wait over there.',
    staff:
      'Nobody asks for a show of sympathy. Tell the student afterwards how it ended, and teach the class that people react to upsets in different ways.',
    script: [
      'When someone is upset, I might get big feelings too.',
      'I can tell an adult, or go to my quiet place.',
      'An adult will look after them, and tell me how it ended.',
    ],
    question: 'What was that moment like from where the student stood?',
    ask: 'What happens inside you when someone is upset?',
    next: 'Agree a place for the student to go the next time someone is upset.',
  },
  {
    ...LEARNING,
    id: 'presenting',
    needs: /\b(?:present|speech|oral|perform|show and tell)/i,
    title: 'When there is a presentation',
    framing:
      'Avoiding a presentation, even at a cost, shows how frightening it is. The student may know the material well.',
    messages: ['Being watched is worse than failing', 'I don’t trust my voice to work'],
    causes: [
      'A live talk may be the only way offered to earn the mark.',
      'Dread can build for days, so that even a smaller version feels impossible.',
    ],
    teach:
      'List ways to present from easiest to hardest, such as slides with notes, a voice recording or one listener. Let the student start with the easiest.',
    act: 'Take the student’s turn off the list without comment, and let them wait in an agreed place.',
    say: 'You don’t have to present today. We’ll find another way to show what you know.',
    staff:
      'Every subject offers a recorded or written route from the start, and lets missed assessments be made up that way.',
    script: [
      'Presenting can feel frightening.',
      'I can choose another way to show what I know.',
      'An adult will agree the plan with me first.',
    ],
    question: 'Was the talk itself what needed assessing?',
    ask: 'Which part is worst: the waiting, being looked at or the speaking?',
    next: 'Offer a recorded version before the next talk is set.',
  },
  {
    ...LEARNING,
    id: 'off-task-screen',
    needs: /\b(?:games?\b|tabs?\b|youtube|playing)/i,
    title: 'Pulled away by the screen',
    framing:
      'A game gives quick, certain success, one click away from the work. The task may be too easy, too hard or too open to compete.',
    messages: ['This work isn’t holding me', 'I can’t pull myself away once I start'],
    causes: [
      'The work and the distraction share a screen, often for long stretches.',
      'Shifting attention away from something absorbing takes real effort.',
    ],
    teach:
      'Set up the screen together with only the task open, and practise working to one short, visible goal before a break.',
    act: 'Come alongside, give a moment to close it, and agree one small piece of work.',
    say: 'Find a place to stop. Is this work too easy, too hard or just long?',
    staff:
      'Check privately that the work is at the right level. Set it in short parts, and give notice before any screen is locked.',
    script: [
      'It can be hard to pull away from a screen.',
      'I can say if the work is too easy or too hard.',
      'An adult will give me time to stop.',
    ],
    question: 'What did the screen offer that the task did not?',
    ask: 'What is it about the work that makes you switch?',
    next: 'Offer the hardest question first next lesson, and see what the student does.',
  },
  {
    ...BODY,
    id: 'spitting',
    needs: /\b(?:spit)/i,
    title: 'Spitting',
    framing:
      'Spitting may bring a sensation, fill a wait or bring an adult back quickly. It may be the fastest message that the student has.',
    messages: ['I need something to do or feel', 'Please come back to me'],
    causes: [
      'There may be waits with nothing to do and no quick way to call someone.',
      'A sore mouth or trouble swallowing can add to it, so ask the family or school nurse.',
    ],
    teach:
      'Teach one quick way to say “come here” or “I’m waiting”, by picture, sign or button, and answer it at once.',
    act: 'Wipe it up without comment, and offer something for the hands or mouth.',
    say: 'You’re waiting. Here’s something to hold.',
    staff: 'Shorten waits, keep the student’s way of communicating within reach, and offer water play at other times.',
    script: [
      'Waiting can be hard for my body.',
      'I can show an adult that I need them.',
      'An adult will give me something to do while I wait.',
    ],
    question: 'What other way did the student have to get the same result?',
    ask: 'Do you want something to do, something to chew or someone with you?',
    next: 'Give the student something to handle before the next wait begins.',
  },
  {
    ...DISTRESS,
    id: 'dropping',
    title: 'Down on the floor',
    framing:
      'Going to the floor can be a way to stop everything when the student has nothing left. It may also feel steady and restful.',
    messages: ['I can’t do the next thing yet', 'My body needs to rest'],
    causes: [
      'The next move may come when the student is tired, with several adults talking.',
      'Tiredness or pain may be part of it, so ask the family what they see.',
    ],
    teach:
      'Practise a “not yet” card that brings a short rest somewhere comfortable, with a picture of what comes next.',
    act: 'Check that the student is awake and unhurt, and get first aid if not. Keep the space clear, and let one adult wait quietly. Nobody lifts or pulls.',
    say: 'You can rest. I’ll wait here, and we’ll go when you’re ready.',
    staff: 'Offer a rest before the usual time, and allow extra minutes so that nobody has to hurry.',
    script: [
      'Sometimes my body feels too tired to go on.',
      'I can show “not yet”, and have a rest.',
      'An adult will wait with me.',
    ],
    question: 'What had the day already taken out of the student?',
    ask: 'Is your body tired or sore, or is the next thing hard?',
    next: 'Offer a place to lie down ten minutes before the usual time.',
    reaction: 'If they go to the floor',
  },
];
