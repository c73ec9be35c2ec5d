import type { Rubric } from '../rubric';

export const SPORT: readonly Rubric[] = [
  {
    id: 'pe',
    field: 'pe',
    criteria: [
      {
        name: 'Technique',
        called: 'skill, skills, form, skill execution, control, execution, movement',
        levels: [
          'Tries the action after seeing it, in a way that suits their body',
          'Shows some of the key points, at a slow pace',
          'Shows the key points with control, time after time',
          'Keeps control when the speed, distance or direction changes',
        ],
      },
      {
        name: 'Using the skill',
        called: 'application, performance, consistency, decision making',
        levels: [
          'Uses the skill once in a set practice',
          'Uses it several times in a set practice',
          'Uses it at the right moment in the full activity',
          'Adapts it to a new challenge',
        ],
      },
      {
        name: 'Improving',
        called: 'reflection, evaluation, feedback, self assessment, progress, improvement',
        levels: [
          'Picks an attempt that felt good',
          'Names a key point to work on',
          'Uses feedback to change one thing, and shows the difference',
          'Designs a practice for their own next step',
        ],
      },
    ],
    supports: [
      'Offer a choice of equipment, distance and speed, with a seated or wheeled version.',
      'Show the key points on picture cards, and use a stop signal that can be seen.',
    ],
  },
  {
    id: 'invasion-games',
    field: 'pe',
    criteria: [
      {
        name: 'Skills in the game',
        called: 'skills, technique, passing, ball skills, skill execution, control, passing and receiving, catching',
        levels: [
          'Sends and receives with a partner, unopposed',
          'Passes and receives on the move, with a little pressure',
          'Uses the game’s skills with control during play',
          'Keeps control under close pressure, with a choice of passes or moves',
        ],
      },
      {
        name: 'Decisions and space',
        called:
          'decision making, tactics, strategy, positioning, game sense, use of space, movement off the ball, creating space, attacking, game play, spatial awareness',
        levels: [
          'Moves to a marked free space',
          'Moves into space or finds a free teammate, with a cue',
          'Chooses when to pass, move or hold, to make and use space',
          'Draws a defender to open space for someone else',
        ],
      },
      {
        name: 'Rules and fair play',
        called: 'fair play, rules, sportsmanship, knowledge of rules, respect, safety',
        levels: [
          'Follows one rule after seeing it shown',
          'Follows the main rules, with reminders on a card',
          'Plays safely by the rules, and includes teammates',
          'Helps to referee, or adapts a rule so that the game is fair for all',
        ],
      },
    ],
    supports: [
      'Start with small teams and no defenders, and set the teams yourself.',
      'Show the rules on a picture card, and use a hand signal in place of a whistle.',
    ],
  },
  {
    id: 'ball-skills',
    field: 'pe',
    criteria: [
      {
        name: 'Technique',
        called:
          'form, skill, skills, passing, dribbling, shooting, kicking, execution, key points, body position, cues',
        levels: [
          'Tries the action from one spot, with a ball that they choose',
          'Shows some of the key points, at a slow pace',
          'Shows the key points from preparation to finish',
          'Keeps the technique on either side, or at speed',
        ],
      },
      {
        name: 'Control and accuracy',
        called: 'accuracy, control, ball control, consistency, aim',
        levels: [
          'Sends or moves the ball towards a large, near target',
          'Reaches a near target when there is time to set up',
          'Gets the ball where they intend in most tries',
          'Adjusts force and direction as the target or distance changes',
        ],
      },
      {
        name: 'On the move',
        called: 'application, game play, in a game, movement, footwork, decision making',
        levels: [
          'Uses the skill at walking pace',
          'Uses the skill while moving, unopposed',
          'Uses the skill in a small game or against a defender',
          'Chooses the moment and the kind of move to beat a defender',
        ],
      },
    ],
    supports: [
      'Offer larger, softer or slower balls, and a choice of distance.',
      'Show the action in three photos, and give plenty of turns with no queue watching.',
    ],
  },
  {
    id: 'throwing',
    field: 'pe',
    criteria: [
      {
        name: 'Throwing action',
        called: 'technique, form, stance, throwing, follow through, arm action, stepping, opposition',
        levels: [
          'Sends a ball or beanbag forwards',
          'Lines up with the target and swings the arm through',
          'Shifts weight towards the target, releases and follows through in one movement',
          'Keeps the action smooth for harder or longer throws',
        ],
      },
      {
        name: 'Aim and force',
        called: 'accuracy, aim, distance, control, hitting the target, power',
        levels: [
          'Reaches a large, near target',
          'Reaches the target in some tries',
          'Reaches the target in most tries, from a chosen distance',
          'Adjusts force and height when the target moves or changes',
        ],
      },
      {
        name: 'Catching',
        isExtra: true,
        called: 'receiving',
        askedBy: 'catch',
        levels: [
          'Traps a rolled ball, or catches a scarf or balloon',
          'Catches a large, soft ball from close by',
          'Gets hands ready and catches most throws',
          'Moves to catch throws at different heights',
        ],
      },
      {
        name: 'Improving',
        called: 'reflection, self assessment, feedback, progress',
        levels: [
          'Picks a throw that felt good',
          'Names one key point to work on',
          'Changes one thing after a miss, and tries again',
          'Gives a partner a tip that matches what they saw',
        ],
      },
    ],
    supports: [
      'Mark where to stand, and show the action in three photos.',
      'Offer lighter or softer things to throw, and a choice of distance.',
    ],
  },
  {
    id: 'net-games',
    field: 'pe',
    criteria: [
      {
        name: 'Striking',
        called: 'technique, skills, shots, strokes, contact, serve, grip, skill execution, form',
        levels: [
          'Makes contact with a balloon or slow feed',
          'Sends a gentle feed back, using the action shown',
          'Uses the taught shots with control, most times',
          'Varies the power or angle with the same preparation',
        ],
      },
      {
        name: 'Moving and getting ready',
        called: 'footwork, positioning, ready position, movement, court movement',
        levels: [
          'Takes up a ready position',
          'Moves towards the ball or shuttle',
          'Gets into place for each shot, and recovers afterwards',
          'Reads the other player, and moves early',
        ],
      },
      {
        name: 'Placing the shot',
        called: 'accuracy, tactics, placement, rally, consistency, decision making, strategy, game play',
        levels: [
          'Sends it towards a large target',
          'Sends it into play in some tries',
          'Sends it where they intend, to keep or win a rally',
          'Plans one shot to set up the next',
        ],
      },
    ],
    supports: [
      'Offer balloons or slower balls, a lower net and a smaller court.',
      'Show each shot in three photos, and let a bounce or catch be added.',
    ],
  },
  {
    id: 'striking-and-fielding',
    field: 'pe',
    criteria: [
      {
        name: 'Batting',
        called: 'striking, hitting, technique, skills',
        levels: [
          'Strikes a ball from a tee',
          'Strikes a gentle feed',
          'Strikes a bowled ball with control',
          'Places the ball away from the fielders',
        ],
      },
      {
        name: 'Fielding',
        called: 'catching, throwing, bowling, throwing and catching, pitching',
        levels: [
          'Stops a rolling ball',
          'Stops the ball and sends it towards a teammate',
          'Gathers the ball and sends it accurately',
          'Moves early to cut off the ball or back someone up',
        ],
      },
      {
        name: 'Decisions',
        called: 'tactics, decision making, game sense, rules, running, strategy, game play',
        levels: [
          'Shows where to go after a hit',
          'Decides when to go or stay, with a call',
          'Chooses when to run and where to throw',
          'Changes position or plan to suit the batter or the score',
        ],
      },
    ],
    supports: [
      'Offer a tee, a wider bat and a softer ball, with a runner for anyone who wants one.',
      'Play in small groups in which nobody is out for long, and set the teams yourself.',
    ],
  },
  {
    id: 'gymnastics',
    field: 'pe',
    criteria: [
      {
        name: 'Actions and shapes',
        called: 'technique, skills, balances, shapes, rolls, execution, content, difficulty, variety',
        levels: [
          'Copies one shape or action safely',
          'Performs several actions, in versions that suit their body',
          'Performs each action asked for safely, with a clear shape',
          'Adds a change of level, speed or direction to the actions',
        ],
      },
      {
        name: 'Control',
        called: 'body tension, balance, extension, quality, form, landing',
        levels: [
          'Holds a shape for a moment, with support',
          'Holds shapes and finishes actions steadily in parts',
          'Moves into and out of each action with control',
          'Keeps that control in slower or harder versions',
        ],
      },
      {
        name: 'Linking',
        called: 'sequence, flow, transitions, composition, fluency, creativity, routine',
        levels: [
          'Does two actions one after the other',
          'Follows a sequence from picture cards',
          'Links the actions smoothly, with a clear start and finish',
          'Makes the end of each action the start of the next',
        ],
      },
    ],
    supports: [
      'Give picture cards of actions to choose and order, each with a lower or supported version. Use mats, and supervise.',
      'Let pupils show it to a partner or on video, and make any contact optional.',
    ],
  },
  {
    id: 'swimming',
    field: 'pe',
    criteria: [
      {
        name: 'Body position',
        called: 'floating, streamlining, body, buoyancy, water confidence',
        levels: [
          'Floats with support, with an adult close by',
          'Glides in a long shape, with a float if wanted',
          'Keeps a long, level position while swimming',
          'Holds that position while breathing and turning',
        ],
      },
      {
        name: 'Arms and legs',
        called: 'technique, stroke, kick, arm action, leg action, coordination, distance',
        levels: [
          'Kicks or pulls while supported',
          'Uses arms and legs for a short way',
          'Keeps arms and legs working together for the distance set',
          'Covers the distance in fewer, smoother strokes',
        ],
      },
      {
        name: 'Breathing',
        called: 'breath control, timing',
        levels: [
          'Blows bubbles at the surface',
          'Breathes out in the water, and pauses to breathe in',
          'Breathes in a regular rhythm with the stroke',
          'Keeps the rhythm when the pace changes',
        ],
      },
    ],
    supports: [
      'Show each skill on the poolside with picture cards, and agree a stop signal that can be seen.',
      'Offer goggles, floats and a quieter lane within the pupil’s depth, always supervised.',
    ],
  },
  {
    id: 'running',
    field: 'pe',
    criteria: [
      {
        name: 'Running action',
        called: 'technique, form, running technique, arm action, sprint technique',
        levels: [
          'Runs, walks or wheels along a marked route',
          'Uses the arm action shown for part of the way',
          'Keeps a balanced, rhythmic action for the whole way',
          'Holds that action when speeding up or tiring',
        ],
      },
      {
        name: 'Pace',
        called: 'pacing, speed, endurance, stamina, start',
        levels: [
          'Shows a fast and a slow pace',
          'Sets off at a pace that suits the distance',
          'Judges effort so as to finish strongly',
          'Plans a pace for each part, and keeps to it',
        ],
      },
      {
        name: 'Changeover',
        isExtra: true,
        called: 'handover',
        askedBy: 'relay, baton',
        levels: [
          'Passes the baton while stopped',
          'Passes it at an easy pace',
          'Passes and receives on the move, inside the zone',
          'Times the start so that the baton keeps its speed',
        ],
      },
      {
        name: 'Own progress',
        called: 'improvement, personal best, goal setting, progress, reflection',
        levels: [
          'Has one attempt recorded',
          'Compares two of their own attempts',
          'Sets a target from their own result, and works towards it',
          'Explains which change made the difference',
        ],
      },
    ],
    supports: [
      'Offer a choice of distances to run, walk or wheel, with staggered starts and a signal that can be seen.',
      'Keep times private, and let anyone stop for water, rest or an inhaler.',
    ],
  },
  {
    id: 'field-athletics',
    field: 'pe',
    criteria: [
      {
        name: 'Preparation',
        called: 'approach, run up, stance, grip, set up',
        levels: [
          'Takes up the starting position, using floor marks',
          'Uses a short approach or wind-up',
          'Uses a steady approach or wind-up that leads into the action',
          'Adjusts the approach to add speed without losing control',
        ],
      },
      {
        name: 'The jump or throw',
        called: 'technique, take off, release, landing, execution, flight, follow through, form',
        levels: [
          'Tries the action from one spot',
          'Shows some of the key points',
          'Links the phases in one movement, with a balanced finish',
          'Changes angle or timing to gain distance or height',
        ],
      },
      {
        name: 'Safety and progress',
        called: 'safety, measuring, improvement, personal best, distance, rules',
        levels: [
          'Waits for the signal before each try',
          'Follows the safety routine, and has a try measured',
          'Follows the safety routine, and uses their own results to set a target',
          'Explains which change improved their result',
        ],
      },
    ],
    supports: [
      'Mark where each foot goes, and offer lighter equipment and a standing or seated version.',
      'Use one clear signal to go and one to collect, and keep results private.',
    ],
  },
  {
    id: 'fitness',
    field: 'pe',
    criteria: [
      {
        name: 'Choosing exercises',
        called: 'plan, planning, design, exercise selection, content, programme, structure, fitt',
        levels: [
          'Picks exercises from cards',
          'Puts suitable exercises in a safe order',
          'Plans exercises, amounts and rests that fit the purpose',
          'Shows how to make each one easier or harder over time',
        ],
      },
      {
        name: 'Safe technique',
        called: 'technique, form, safety, performance, demonstration',
        levels: [
          'Copies one exercise, in a version that suits their body',
          'Shows or describes the key points of some exercises',
          'Shows or describes safe technique for each exercise',
          'Spots and corrects a slip in technique',
        ],
      },
      {
        name: 'Effects on the body',
        called: 'knowledge, understanding, explanation, components of fitness, reasoning, justification, reflection',
        levels: [
          'Notices a change, such as faster breathing',
          'Says which part of the body an exercise works',
          'Explains how each exercise serves the purpose',
          'Uses signs of effort, such as pulse, to adjust the plan',
        ],
      },
    ],
    supports: [
      'Give exercise cards with seated, gentler and harder versions.',
      'Keep goals and results private, and leave weight and body shape out of them.',
    ],
  },
  {
    id: 'leading-a-game',
    field: 'pe',
    criteria: [
      {
        name: 'The activity',
        called: 'rules, design, creativity, planning, game design, plan, content',
        levels: [
          'Chooses equipment or one rule',
          'Sets out an aim and some rules',
          'Plans an activity that works, with a clear aim and rules',
          'Changes a rule after trying it, to make it work better',
        ],
      },
      {
        name: 'Explaining it',
        called: 'communication, instructions, leadership, teaching, presentation, demonstration',
        levels: [
          'Shows one part to a partner',
          'Explains it with a card or a demonstration',
          'Gets it across, by words, pictures or showing, so that others can play',
          'Checks that players have understood, and explains another way',
        ],
      },
      {
        name: 'Safe and fair',
        called: 'safety, inclusion, fairness, inclusiveness',
        levels: [
          'Points out one thing that keeps players safe',
          'Gives a safety rule',
          'Sets it up so that everyone can take part safely',
          'Offers easier and harder ways to play',
        ],
      },
    ],
    supports: [
      'Give a planning card with boxes for aim, space, equipment and rules.',
      'Let pupils lead in pairs or with a small group, using a signal that can be seen.',
    ],
  },
  {
    id: 'orienteering',
    field: 'pe',
    criteria: [
      {
        name: 'Reading the map',
        called: 'map reading, map skills, orientating the map, symbols',
        levels: [
          'Matches a symbol to something nearby',
          'Turns the map to match the ground, with a prompt',
          'Keeps the map set, and shows where they are',
          'Works out where they are again after going wrong',
        ],
      },
      {
        name: 'Finding the way',
        called: 'navigation, route choice, controls, accuracy, route planning',
        levels: [
          'Reaches a marker that is in sight',
          'Finds markers one at a time',
          'Plans and follows a route to each marker, within the boundary',
          'Compares routes, and picks the better one',
        ],
      },
      {
        name: 'Working with a partner',
        called: 'teamwork, communication, cooperation',
        levels: [
          'Does one agreed job',
          'Swaps jobs along the way',
          'Shares decisions, and stays with their partner',
          'Settles a difference by checking the map together',
        ],
      },
    ],
    supports: [
      'Walk the boundary first, and agree a return signal that can be seen and heard.',
      'Offer photo clues and a step-free course, with no race.',
    ],
  },
];
