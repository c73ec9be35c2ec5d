import { anyOf, does, says } from '../triggers/cues';
import { HAS_THINKING_TIME } from './grounds';
import { anxiety, attention, communication, executive, literacy, sensory, social, type Family } from './kind';

export const TALK: Family = {
  id: 'talk',
  moves: [
    communication(
      2,
      'Put the talking point in writing and give a quiet half-minute before anyone speaks. Take ideas that are jotted or pointed to as well as spoken, as some pupils cannot find words at speed.',
      { done: HAS_THINKING_TIME },
    ),
    anxiety(
      1,
      'Say before this talk that half-formed ideas are welcome and that anyone may pass. A pupil who is not dreading their turn can listen to the others.',
    ),
    social(
      1,
      'Say how turns will work in this talk, and give a sign for “I have something to add”. Nobody then has to judge the right moment to break in.',
    ),
    attention(
      1,
      'Keep this talk to a few minutes at a stretch, and let pupils stand or hold a fidget for it. Looking away or moving does not mean that they have stopped listening.',
    ),
    executive(
      1,
      'Keep the question on show during this talk, and have each main point jotted beneath it. Pupils then need not hold the thread in mind while they think what to say.',
    ),
    sensory(
      1,
      'Agree a voice level before this talk, with one speaker at a time, and offer a place at the edge of the room. Overlapping voices are exhausting for some pupils.',
    ),
    literacy(
      1,
      'Read out the prompt for this talk, and put up two or three words that it needs, saying each as you write it. Joining in then does not depend on reading speed.',
    ),
  ],
  kinds: [
    {
      id: 'class-discussion',
      names: says(
        '(?:class|whole[- ]group) discussion|discuss(?: \\w+){0,4} (?:as a class|in class|with the (?:class|learners|students))|socratic|fishbowl|debrief|(?:lead|have|hold|facilitate) an? (?:\\w+ )?(?:discussion|conversation)|talk and discussion|P4C|^(?:then |now )?discuss(?!.{0,80}\\b(?:pairs?|partners?|groups?|friend|classmate|tables?)\\b)',
      ),
      hints: says('discuss\\w*|talk\\w*|conversation|seminar|chat'),
      unless: says('(?:after|during|from|before|once) (?:the |your )?(?:class )?discussion'),
      size: 1,
      byAdult: true,
      moves: [
        communication(
          3,
          'Show the question before the discussion, and give a quiet minute to jot one point. Pupils can say theirs, hold it up or have you read it, so quick talkers are not the only ones heard.',
        ),
        social(
          2,
          'Make turns visible in this discussion, with a card to raise and a list of who is next. Offer “I agree because…” and “I see it differently…”, so joining in is not guesswork.',
        ),
        anxiety(
          2,
          'Let pupils try their point on a neighbour before the discussion opens, and say that listening counts as taking part. Ask privately before you bring in a pupil who dreads it.',
        ),
        attention(
          2,
          'Pause this discussion every few minutes for everyone to stand and show whether they agree with the last point. Let pupils doodle or fidget while others speak.',
        ),
      ],
    },
    {
      id: 'partner-talk',
      names: says(
        'turn (?:and|&|n) talk|think\\W{1,3}pair|TPS|talk partners?|(?:partner|pairs?|paired) (?:talk|discussion|share)|(?:discuss|talk|tell|share|explain)(?: \\S+){0,4} (?:in pairs|(?:with|to) (?:an? |your |their )?(?:\\w+ )?(?:partner|neighbou?r|buddy))|pairs,? (?:\\w+ )?(?:discuss|talk)',
      ),
      hints: says('(?:discuss|talk|tell|shar|explain|chat|speak|compar|describ|convers)\\w*'),
      size: 1,
      overrules: ['pair-work'],
      strength: 'Pupils can try an idea out with one person, which is far less exposing than the whole class.',
      moves: [
        social(
          3,
          'Name partners A and B, say who speaks first and signal the swap. Side by side is fine: pupils can listen well without looking at each other.',
        ),
        communication(
          2,
          'Leave the prompt where partners can see it, and say: “You can tell your partner, write it or show it.” A pupil whose words come slowly can still take their turn.',
        ),
        sensory(
          2,
          'Spread the pairs out for this talk and let one or two use the quietest corner. With everyone speaking at once, some pupils cannot pick out their partner’s voice.',
        ),
        anxiety(
          1,
          'Keep partners familiar for this talk, and say beforehand whether anyone will be asked to repeat it to the class. Pupils speak more freely when they know.',
        ),
        attention(
          2,
          'Let partners stand or walk a few steps together for this talk, and show how long it lasts. It gives a movement break without stopping the learning.',
        ),
      ],
    },
    {
      id: 'group-talk',
      names: says(
        '(?:discuss|talk)(?: \\S+){0,5} (?:in|as) (?:an? |your |their |small )?groups?|groups?(?: of \\w+)?,? (?:\\w+ )?(?:discuss\\w*|talk)|table talk|lit(?:erature)? circles?',
      ),
      hints: says('discuss\\w*|talk|agree|decide|consensus|verdict|negotiate'),
      size: 1,
      overrules: ['group-work'],
      strength: 'Pupils can try out ideas with a few classmates, which is less exposing than the whole class.',
      moves: [
        social(
          3,
          'Have each group go round once, with passing allowed, before open discussion starts. Everyone then gets a turn without having to break in.',
        ),
        communication(
          3,
          'Have everyone jot one idea on a slip and put it in the middle before the group talks. A pupil who cannot keep up with quick talk still has their point considered.',
          { only: says('groups?|teams?|tables?|circles?|threes|fours|fives|trios') },
        ),
        sensory(
          2,
          'Space the groups well apart for this discussion, and give one the quietest corner. Several conversations at once can drown out the one that a pupil is trying to follow.',
        ),
        executive(
          2,
          'Give each group the question on a card, with what they should have by the end. Warn them two minutes before, so that they have time to settle on it.',
        ),
        attention(
          2,
          'Let groups stand round a large sheet for this discussion, with a pen each to jot as they go. Busy hands help pupils to stay with it while others speak.',
        ),
      ],
    },
    {
      id: 'brainstorm',
      names: says('brainstorm\\w*|mind[- ]?map\\w*|thought shower|spider diagram'),
      hints: says('as many|ideas|come (?:in)?to (?:your )?mind'),
      size: 1,
      byAdult: true,
      strength: 'Many answers are welcome here, so every pupil has something to offer.',
      moves: [
        communication(
          3,
          'Start with a silent minute in which everyone jots or sketches ideas, and pool those first. Pupils who need longer to find words are then not beaten to every idea.',
        ),
        anxiety(
          2,
          'Offer one rough idea of your own first, and say that none will be judged while they are being gathered. Pupils who fear a wrong answer then have room to try.',
        ),
        executive(
          2,
          'Give one example and two or three headings to gather these ideas under. A wide-open request can leave a pupil with nowhere to start.',
        ),
        social(
          2,
          'Gather these ideas one from each person in turn, with passing allowed and no comments yet. The loudest voices then do not decide what gets written.',
        ),
        attention(
          2,
          'Have pupils put each idea on a sticky note and walk it to a shared sheet. The trips give movement a purpose while the ideas keep coming.',
        ),
        literacy(
          1,
          'Accept single words and sketches for these ideas, in any spelling, or have one person write for the rest. Ideas then do not wait on handwriting.',
        ),
      ],
    },
    {
      id: 'debate',
      names: says('(?<!walking )debate|rebuttals?|mock trial'),
      hints: says('argu\\w+|motion|side|case|defend'),
      unless: says('silent|walking|written'),
      size: 2,
      moves: [
        communication(
          3,
          'Let pupils bring their points to the debate on a card, and pause before each reply so that they can prepare it. A point can be read out or passed to someone else to voice.',
        ),
        social(
          3,
          'Before the debate, say that it is ideas that get challenged, never people, and put up “I disagree because…”. Mark clearly when it is over, as some pupils take argument to heart.',
        ),
        anxiety(
          2,
          'Offer parts in the debate that need no quick reply, such as preparing points or giving a written opening. Show the speaking order in advance.',
        ),
        executive(
          2,
          'Give a three-box planner for the debate: my point, my evidence, what the other side may say. Pupils then need not build an argument in their heads.',
        ),
        attention(
          2,
          'Give listeners a job in the debate, such as noting each side’s best point, and a moment to stand between rounds. Waiting to speak is when attention goes.',
        ),
      ],
    },
    {
      id: 'interview',
      names: anyOf(does('interview'), says('(?:conduct|hold|mock|peer) (?:an )?interviews?')),
      hints: says('interview\\w*'),
      size: 2,
      overrules: ['pair-work'],
      moves: [
        communication(
          3,
          'Have the questions written down before the interview, and let pupils read them out or hand them over. Written answers count too, so nobody has to think and talk at once.',
        ),
        social(
          3,
          'Show how to open and close the interview, and how to say “I’d rather skip that one.” Pupils then have a script for the parts that are usually left to guesswork.',
        ),
        anxiety(
          2,
          'Let pupils rehearse the interview questions with someone they know first, and say that any question may be skipped. They then know what is coming.',
        ),
        executive(
          2,
          'Give the interview a sheet with one question to a box, and have pupils stop to note each answer before the next. Asking, listening and writing at once loses answers.',
          { unless: says('mock|job|employers?|feedback') },
        ),
        literacy(
          2,
          'Let pupils note interview answers as key words or, with permission, record them. Slow handwriting then does not cost them what was said.',
          { unless: says('mock|job|employers?|feedback') },
        ),
      ],
    },
    {
      id: 'round-the-circle',
      names: says(
        '(?:go(?:ing)? )?a?round the circle|talking (?:stick|piece|object)|circle time|sharing circle|whip[- ]?a?round|each (?:child|pupil|student|person) (?:says|shares)',
      ),
      hints: says('circle|in turn|round|one by one|everyone'),
      size: 1,
      moves: [
        anxiety(
          3,
          'Say what each turn involves and which way turns will go, and let anyone pass or be come back to. A pupil who is dreading their turn hears nobody else’s.',
        ),
        communication(
          3,
          'Give time to prepare before the turns begin, and accept a gesture, a card or a neighbour’s voice as a turn. Some pupils cannot produce words while everyone waits.',
        ),
        social(
          2,
          'Take the first turn yourself to show what is expected, and go in a fixed order with the same response for everyone. Nobody then waits to be chosen or wonders how theirs went down.',
        ),
        attention(
          2,
          'Run these turns in two or three smaller circles, and let pupils hold a fidget while they wait. A whole class of turns is a long time to do nothing.',
        ),
      ],
    },
  ],
};
