import type { Rubric } from '../rubric';

export const LIFE_AND_LEARNING: readonly Rubric[] = [
  {
    id: 'any-topic',
    field: 'any',
    criteria: [
      {
        name: 'Knowledge',
        called: 'understanding, content, accuracy, facts, information',
        levels: [
          'Picks out one true fact',
          'Describes the main facts, with notes or pictures',
          'Gives accurate main ideas and examples[ about {topic}]',
          'Applies the ideas to a case not met in class',
        ],
      },
      {
        name: 'Explaining',
        called: 'explanation, reasoning, thinking, analysis, explain',
        levels: [
          'Matches two ideas that go together',
          'Links two ideas with “because” or “so”',
          'Explains how the main ideas connect, with reasons',
          'Weighs which idea matters most, and says why',
        ],
      },
      {
        name: 'Getting it across',
        called: 'communication, presentation, organisation, clarity',
        levels: [
          'Shares one point, in words, signs or pictures',
          'Shares several points in an order',
          'Sets it out so that someone new to it can follow',
          'Picks an example or picture that makes the hardest part clear',
        ],
      },
    ],
    supports: [
      'Give fact and picture cards to sort and link before explaining.',
      'Keep the key words in view, and accept a spoken, drawn or written answer.',
    ],
  },
  {
    id: 'poster',
    field: 'any',
    criteria: [
      {
        name: 'Information',
        called: 'content, accuracy, facts, knowledge, understanding, detail, message, scientific accuracy',
        levels: [
          'Gives one true fact or message[ about {topic}]',
          'Gives several true points on the subject',
          'Covers the main points accurately, in their own words',
          'Links the points to one clear message for the reader',
        ],
      },
      {
        name: 'Layout',
        called:
          'organisation, design, presentation, headings, structure, visual appeal, neatness, clarity, readability',
        levels: [
          'Gives it a title',
          'Groups the information under headings',
          'Uses headings, size and space so that it is easy to follow',
          'Leads the eye to the most important point first',
        ],
      },
      {
        name: 'Pictures',
        called: 'visuals, images, diagrams, illustrations, graphics',
        levels: [
          'Adds a picture that fits',
          'Adds pictures with labels',
          'Uses labelled pictures or diagrams that help to explain',
          'Makes a diagram or chart that shows what words alone could not',
        ],
      },
    ],
    supports: [
      'Offer a layout frame, and let pieces be moved about before they are fixed.',
      'Accept printed pictures, typed text or a digital version, with materials supplied in school.',
    ],
  },
  {
    id: 'personal',
    field: 'personal',
    criteria: [
      {
        name: 'Doing the steps',
        called:
          'steps, sequence, completing the task, accuracy, following steps, skill, task completion, routine, following the routine',
        levels: [
          'Does one step, alongside someone',
          'Does several steps, with a prompt for each',
          'Does every step in order, with any aids that they choose',
          'Does it in a new place, or when something is different',
        ],
      },
      {
        name: 'Using supports',
        called: 'independence, prompts, organisation, using a checklist, level of prompting, preparation',
        levels: [
          'Looks at or touches the picture for the step',
          'Checks a list or picture strip when reminded',
          'Uses a list or strip by themselves to start and to see what is next',
          'Changes the list or set-up so that it suits them better',
        ],
      },
      {
        name: 'Getting help',
        called: 'asking for help, communication, self advocacy, problem solving, help',
        levels: [
          'Accepts or turns down help when it is offered',
          'Shows that they are stuck, when asked',
          'Asks for help or a pause when needed, by word, sign or card',
          'Says which part is hard, and what would help',
        ],
      },
    ],
    supports: [
      'Give a photo strip of the steps, and keep things in the same places each time.',
      'Wait before prompting, and agree a way to say “help” and “stop”.',
    ],
  },
  {
    id: 'out-and-about',
    field: 'personal',
    criteria: [
      {
        name: 'Knowing the steps',
        called: 'planning, steps, sequence, independence, preparation, task completion',
        levels: [
          'Picks what comes next, from photos',
          'Does some steps, with an adult prompting',
          'Does each step in order, with a list and an adult in reach',
          'Does it in a new place, or when the plan changes',
        ],
      },
      {
        name: 'Keeping safe',
        called: 'safety, road safety, awareness, safety awareness',
        levels: [
          'Stops and waits with an adult',
          'Points out where to take care',
          'Follows each safety step at the right moment',
          'Says what they would do if something went wrong',
        ],
      },
      {
        name: 'Communicating',
        called: 'communication, asking for help, social interaction, interaction, self advocacy',
        levels: [
          'Shows a card or picture to a familiar adult',
          'Uses a practised phrase, sign or card',
          'Gets across what they need, by voice, sign, card or device',
          'Picks a safe person to ask when something is unexpected',
        ],
      },
    ],
    supports: [
      'Rehearse in school with photos of the real place, then go at a quiet time.',
      'Give a pocket card with the steps and a help message, and keep an adult in reach.',
    ],
  },
  {
    id: 'teamwork',
    field: 'personal',
    criteria: [
      {
        name: 'Own part',
        called: 'contribution, responsibility, participation, role, roles, effort',
        levels: [
          'Does one job that they have chosen',
          'Does their job, with a role card',
          'Completes their part, so that the group can use it',
          'Notices what else is needed, and offers to do it',
        ],
      },
      {
        name: 'Sharing ideas',
        called: 'communication, listening, ideas, collaboration, cooperation, respect',
        levels: [
          'Offers or picks an idea, by voice, sign or note',
          'Offers an idea, and responds to someone else’s',
          'Uses other people’s ideas as well as their own',
          'Makes room for someone whose idea has not been heard',
        ],
      },
      {
        name: 'Deciding together',
        called: 'problem solving, compromise, conflict resolution, decision making',
        levels: [
          'Shows which option they prefer',
          'Uses a fair way to choose, when it is suggested',
          'Helps to reach a decision that all can accept, or asks for help',
          'Suggests a plan that joins different ideas',
        ],
      },
    ],
    supports: [
      'Set small groups yourself, with a card for each role.',
      'Let ideas be written, drawn or spoken, and allow time out of the group to work alone.',
    ],
  },
  {
    id: 'taking-turns',
    field: 'personal',
    criteria: [
      {
        name: 'Knowing whose turn it is',
        called: 'turn taking, taking turns, rules, understanding',
        levels: [
          'Takes a turn when it is handed to them',
          'Follows a turn marker, with a prompt',
          'Takes and passes on turns, using a marker if wanted',
          'Suggests a fair order for the group',
        ],
      },
      {
        name: 'Managing the wait',
        called: 'waiting, patience, self regulation',
        levels: [
          'Waits through one short turn, with an adult and something to do',
          'Picks something to do or hold while waiting',
          'Waits in their own way, moving or fiddling as needed',
          'Plans what will help with a longer wait',
        ],
      },
      {
        name: 'Saying what they want',
        called: 'communication, asking, sharing, interaction, joining in',
        levels: [
          'Shows that they want a turn, in any way',
          'Uses a practised word, sign or card',
          'Asks for a turn, passes or leaves, by word, sign or card',
          'Agrees a swap or a change with another player',
        ],
      },
    ],
    supports: [
      'Start with two players, short turns and something that the pupil enjoys.',
      'Use an object that shows whose turn it is, and make passing or leaving allowed.',
    ],
  },
  {
    id: 'feelings',
    field: 'personal',
    criteria: [
      {
        name: 'Noticing',
        called: 'identifying feelings, self awareness, naming feelings, recognising emotions, awareness, body signals',
        levels: [
          'Picks a picture for a feeling or body signal, or “not sure”',
          'Names a feeling or signal when asked at a calm time',
          'Notices a feeling or body signal, and shows it in their own way',
          'Notices early signs, and what tends to bring them on',
        ],
      },
      {
        name: 'Choosing what helps',
        called: 'strategies, coping strategies, regulation, self regulation, using strategies, tools',
        levels: [
          'Tries something that an adult offers',
          'Picks between two things that have helped',
          'Chooses something that helps, such as moving, quiet or company',
          'Plans what will help before a hard moment',
        ],
      },
      {
        name: 'Letting someone know',
        called: 'communication, asking for help, self advocacy, asking for a break, expressing',
        levels: [
          'Accepts or turns down an offer of help',
          'Uses a card or word when reminded',
          'Asks for a break or help, by word, sign or card',
          'Tells others what helps and what does not',
        ],
      },
    ],
    supports: [
      'Practise at calm times, with pictures of feelings and body signals that include “not sure”.',
      'Keep breaks and comforts available at every level. Look at the skill, and never grade the feeling.',
    ],
  },
  {
    id: 'disagreements',
    field: 'personal',
    criteria: [
      {
        name: 'Saying what happened',
        called: 'communication, expressing, i statements, describing the problem, identifying the problem',
        levels: [
          'Shows that something is wrong',
          'Says or draws what happened',
          'Says what happened and what they need',
          'Separates what they saw from what they guessed',
        ],
      },
      {
        name: 'The other view',
        called: 'empathy, perspective, listening, perspective taking, respect',
        levels: [
          'Hears or reads the other person’s account',
          'Repeats one thing that the other person said',
          'Says what the other person wanted',
          'Explains how both could see it differently',
        ],
      },
      {
        name: 'Finding a way forward',
        called: 'solutions, problem solving, resolution, compromise, strategies, getting help',
        levels: [
          'Picks a next step from two',
          'Suggests a next step',
          'Suggests a fair step, and gets an adult if anyone is unsafe',
          'Checks later whether it worked for both',
        ],
      },
    ],
    supports: [
      'Practise with made-up situations, drawn as comic strips.',
      'Allow time to settle first, and make getting an adult a good choice at every level.',
    ],
  },
  {
    id: 'ready-to-learn',
    field: 'personal',
    criteria: [
      {
        name: 'Getting into the activity',
        called: 'engagement, on task, focus, participation, staying on task, attention, effort',
        levels: [
          'Joins the activity for a short while, with an adult alongside',
          'Gets started after a reminder or a first step',
          'Takes part in their own way, and comes back to it after a break',
          'Sets a small goal for the session, and says how it went',
        ],
      },
      {
        name: 'Knowing what helps',
        called: 'self regulation, self management, strategies, self control',
        levels: [
          'Tries a seat, tool or movement that is offered',
          'Picks between two things that help',
          'Chooses the place, tool or movement that helps them, leaving others room to work',
          'Changes what they use when it stops helping',
        ],
      },
      {
        name: 'Asking for what is needed',
        called: 'asking for help, communication, self advocacy',
        levels: [
          'Accepts or turns down help when it is offered',
          'Uses a help or break card when reminded',
          'Asks for help, a change or a break, by word, sign or card',
          'Tells an adult beforehand what will help',
        ],
      },
    ],
    supports: [
      'Offer everyone a choice of seat, something to hold and a way to take a break.',
      'Go through the rubric privately with the pupil, with nothing to win or lose by it.',
    ],
  },
  {
    id: 'early-communication',
    field: 'personal',
    criteria: [
      {
        name: 'Responding',
        called: 'response, engagement, attention, awareness, anticipation, reaction',
        levels: [
          'Reacts to something that happens, in their own way',
          'Reacts differently to different things',
          'Shows that they expect a familiar thing when it is cued',
          'Shows that they expect it with a new person or in a new activity',
        ],
      },
      {
        name: 'Asking and choosing',
        called:
          'requesting, more, choice, making choices, choosing, communication, initiating, intentional communication',
        levels: [
          'Shows enjoyment or interest, which an adult answers',
          'Gives a signal when a liked thing pauses or is offered',
          'Uses their own clear signal to ask for more or to choose, by any means',
          'Starts the request before anything is offered',
        ],
      },
      {
        name: 'Saying no or stop',
        called: 'stop, refusing, rejecting, protest, finished',
        levels: [
          'Shows discomfort or turns away, and the adult stops',
          'Gives a signal when a disliked thing is offered',
          'Uses their own clear signal for “stop” or “no”, by any means',
          'Uses that signal with other people or in other activities',
        ],
      },
    ],
    supports: [
      'Keep each pupil’s switch, symbols or aid in reach, and wait quietly for as long as a response takes.',
      'List each pupil’s signals for all the adults, and act on every “more” or “stop” at once.',
    ],
  },
  {
    id: 'health',
    field: 'personal',
    criteria: [
      {
        name: 'Knowledge',
        called: 'facts, understanding, content, accuracy, information',
        levels: [
          'Picks out one true fact',
          'Gives several facts, using notes or pictures',
          'Explains the key facts accurately',
          'Corrects a common myth, with evidence',
        ],
      },
      {
        name: 'Making a choice',
        called: 'decision making, strategies, application, choices, refusal skills, scenarios, reasoning',
        levels: [
          'Picks the safer or more helpful of two choices',
          'Suggests what someone could do',
          'Explains what someone could do in a made-up situation, and why',
          'Shows what could make that choice hard, and what would help',
        ],
      },
      {
        name: 'Finding help',
        called: 'help seeking, support, getting help, resources, who to tell',
        levels: [
          'Picks someone who could help',
          'Names people or services that help',
          'Says when and how to get help',
          'Judges which source of help or advice suits the situation',
        ],
      },
    ],
    supports: [
      'Use made-up characters, so that nobody has to talk about their own life.',
      'Say the topic beforehand, and give a private way to ask questions or step out.',
    ],
  },
  {
    id: 'first-aid',
    field: 'personal',
    criteria: [
      {
        name: 'Checking for danger',
        called: 'safety, danger, assessment, scene safety',
        levels: [
          'Points to a danger in a picture',
          'Checks for danger when prompted',
          'Checks for danger and for a response before helping',
          'Explains when it is not safe to go near',
        ],
      },
      {
        name: 'Getting help',
        called: 'calling for help, emergency call, communication',
        levels: [
          'Shows how to fetch an adult',
          'Gives the emergency number',
          'Practises calling for help, saying where they are and what has happened',
          'Sends someone else for help while carrying on',
        ],
      },
      {
        name: 'The first aid steps',
        called: 'technique, steps, sequence, accuracy, procedure',
        levels: [
          'Does one step after seeing it',
          'Does the steps with a picture card',
          'Does the taught steps correctly and in order',
          'Explains what each step is for',
        ],
      },
    ],
    supports: [
      'Practise compressions, breaths, back blows and thrusts only on a manikin or a toy. Make other contact optional.',
      'Give a picture card of the steps, and say beforehand what will be shown.',
    ],
  },
  {
    id: 'goal-setting',
    field: 'personal',
    criteria: [
      {
        name: 'Looking back',
        called: 'reflection, self assessment, self awareness, evidence, strengths, honesty',
        levels: [
          'Picks a piece of work or a moment that went well',
          'Says what went well and what was hard',
          'Uses examples to show a strength and a next step',
          'Explains what helped them to improve',
        ],
      },
      {
        name: 'The goal',
        called: 'goal, goals, smart goal, target, goal setting',
        levels: [
          'Picks a goal from a few',
          'States a goal of their own',
          'Sets a goal that matters to them, with a way to tell when it is met',
          'Links it to a longer-term hope',
        ],
      },
      {
        name: 'Steps to take',
        called: 'plan, action plan, planning, steps, strategies, time management',
        levels: [
          'Picks a first step',
          'Lists some steps',
          'Plans steps, with when to do them and what will help',
          'Checks progress, and changes the plan if needed',
        ],
      },
    ],
    supports: [
      'Offer example goals and starters, and talk it through one to one.',
      'Let it be written, drawn or recorded, and let the pupil choose who sees it.',
    ],
  },
];
