import type { SharedCriteria } from '../rubric';

export const ANY_SUBJECT: readonly SharedCriteria[] = [
  {
    criteria: [
      {
        name: 'Spelling',
        called: 'spellings, spelling accuracy',
        levels: [
          'Spells some words with a word bank',
          'Spells common words correctly, and has a go at others',
          'Spells common and topic words correctly, using any usual aids',
          'Finds and corrects slips in ambitious words',
        ],
      },
      {
        name: 'Capital letters',
        called: 'capitals, capitalisation',
        levels: [
          'Points to where a capital goes',
          'Adds the missing capitals, with a checklist',
          'Starts every sentence with a capital',
          'Uses capitals for names, places and “I” as well',
        ],
      },
      {
        name: 'End marks',
        called: 'full stops, periods, end punctuation',
        levels: [
          'Puts a full stop at the end of the writing',
          'Adds missing marks after hearing the work read back',
          'Ends every sentence with a mark in the right place',
          'Chooses between a full stop, question mark and exclamation mark',
        ],
      },
      {
        name: 'Spaces between words',
        called: 'finger spaces, spacing, spaces',
        levels: [
          'Leaves one gap, using a spacer',
          'Separates the words on some lines',
          'Leaves a clear space after every word',
          'Checks the gaps when reading back, and mends any',
        ],
      },
      {
        name: 'Sharing the work',
        called: 'confidence, self confidence, having a go',
        levels: [
          'Shares one part with a chosen person',
          'Tries the whole task with a partner or a recorder',
          'Does the whole task for an audience that they choose',
          'Tries a part that they had not rehearsed',
        ],
      },
      {
        name: 'Punctuation',
        called: 'commas, cl and fs, capital letters and full stops',
        levels: [
          'Marks the start or end of a sentence',
          'Uses capitals and end marks in most sentences',
          'Uses the punctuation taught so far correctly',
          'Chooses punctuation to change pace or stress',
        ],
      },
      {
        name: 'Grammar',
        called: 'sentence structure, complete sentences, full sentences, sentences, usage',
        levels: [
          'Builds a sentence that makes sense',
          'Writes simple sentences correctly',
          'Keeps sentences whole, with tense and agreement steady',
          'Keeps longer, layered sentences clear',
        ],
      },
      {
        name: 'Spelling, punctuation and grammar',
        called:
          'conventions, mechanics, spag, ao4, ao6, technical accuracy, gps, editing, proofreading, language conventions, surface features, spelling and punctuation, spelling and grammar, grammar and punctuation, grammar and mechanics, accuracy',
        levels: [
          'Writes or dictates a sentence that a reader can follow',
          'Uses capitals, end marks and common spellings in most sentences',
          'Uses the spelling, punctuation and grammar taught so far, with any usual aids',
          'Keeps them accurate in ambitious words and longer sentences',
        ],
      },
      {
        name: 'Easy to read',
        called: 'handwriting, neatness, legibility, neat, neat handwriting, tidy, neat work',
        levels: [
          'Makes one part that someone else can read',
          'Spaces the work so that most can be read',
          'Makes the whole piece easy to read, by hand or typed',
          'Uses spacing or headings to help the reader find things',
        ],
      },
      {
        name: 'Presentation',
        called: 'layout, design, format, formatting, visual appeal, appearance',
        levels: [
          'Gives the work a title',
          'Sets out the main parts so that they can be found',
          'Sets out the whole piece so that it is easy to follow',
          'Uses the layout to draw attention to what matters most',
        ],
      },
      {
        name: 'Title',
        called: 'heading, headings, subheadings',
        levels: [
          'Picks a title from a few',
          'Writes a title that names the subject',
          'Uses a title or headings that say what is coming',
          'Words them to catch interest as well',
        ],
      },
      {
        name: 'Organisation',
        called: 'structure, order, sequence, sequencing, coherence, logical order',
        levels: [
          'Puts two parts in an order that makes sense',
          'Groups related parts together',
          'Orders all the parts so that they are easy to follow',
          'Links each part to the next',
        ],
      },
      {
        name: 'Content',
        called:
          'information, facts, knowledge, understanding, subject knowledge, factual accuracy, knowledge and understanding, key facts',
        levels: [
          'Gives one true point',
          'Gives several true points, using notes',
          'Covers the main points accurately',
          'Shows how the points connect, and which matters most',
        ],
      },
      {
        name: 'Persuasive language',
        called: 'persuasive techniques, persuasive devices, persuasion, rhetorical devices',
        levels: [
          'Picks the more convincing of two sentences',
          'Uses a persuasive phrase from a word bank',
          'Uses several persuasive techniques that suit the audience',
          'Chooses where each technique will have most effect, and says why',
        ],
      },
      {
        name: 'Keeping it brief',
        called: 'concise, not too much text, amount of text, brevity, bullet points, key words only',
        levels: [
          'Picks the key words from one sentence',
          'Cuts one long part down to short points',
          'Keeps every part to the few words that it needs',
          'Replaces some wording with a picture or example that says it better',
        ],
      },
      {
        name: 'Links to the text',
        called: 'refers to the text, knowledge of the text, true to the text, text references',
        levels: [
          'Points to a part of the text that fits',
          'Brings in one event or line from the text',
          'Backs each main idea with an event or line from the text',
          'Draws on something that the text only hints at',
        ],
      },
      {
        name: 'Stages in order',
        called: 'phases in order, steps in order, events in order, correct order',
        levels: [
          'Puts two stages in order, using cards',
          'Orders most stages, with a diagram to check against',
          'Shows every stage in the right order',
          'Shows how each stage leads to the next',
        ],
      },
      {
        name: 'Narration',
        called: 'voiceover, voice over, commentary',
        levels: [
          'Adds one spoken or written line that fits',
          'Names what is shown in each part',
          'Explains each part as it is shown, by voice or caption',
          'Adds a point that the pictures alone cannot show',
        ],
      },
      {
        name: 'Map',
        called: 'maps, location map',
        levels: [
          'Points to the place on a given map',
          'Marks the place on an outline map',
          'Gives an accurate map, with a title and labels or a key',
          'Uses the map to show a pattern or make a point',
        ],
      },
      {
        name: 'Rules of the game',
        called: 'clear rules, game rules, playability, playable',
        levels: [
          'Shows how one turn works',
          'Gives rules that work with the maker there to help',
          'Gives rules that let others play from start to finish',
          'Changes a rule after watching others play, and says why',
        ],
      },
      {
        name: 'Summary',
        called: 'summarising, plot summary, synopsis, overview, recap',
        levels: [
          'Says or shows what it is about',
          'Gives some of the main points',
          'Gives the main points briefly and in order, keeping to any limit that was set',
          'Picks the one or two details that best show what it is like',
        ],
      },
      {
        name: 'Detail',
        called: 'details, description, elaboration, depth, development, supporting details',
        levels: [
          'Gives one detail',
          'Adds details to some points',
          'Develops each main point with exact details',
          'Keeps the most telling details, and cuts the rest',
        ],
      },
      {
        name: 'Subject words',
        called:
          'vocabulary, key words, key terms, terminology, key vocabulary, technical vocabulary, language, word choice, academic language',
        levels: [
          'Matches key words to pictures or meanings',
          'Uses key words from a word bank',
          'Uses the subject’s words correctly in their own sentences',
          'Picks the more exact of two close terms',
        ],
      },
      {
        name: 'Evidence',
        called: 'examples, support, use of evidence, supporting evidence',
        levels: [
          'Gives one fact or example',
          'Adds evidence to some points',
          'Backs each main point with relevant evidence',
          'Says which evidence is strongest, and why',
        ],
      },
      {
        name: 'Explanation',
        called: 'reasoning, analysis, reasons, justification, explaining, thinking, critical thinking',
        levels: [
          'Gives a reason, using a starter',
          'Gives a reason for some points',
          'Explains how or why for each main point',
          'Weighs another explanation, and says why theirs fits better',
        ],
      },
      {
        name: 'Own view',
        called: 'opinion, personal response, personal opinion, own opinion, response, judgement',
        levels: [
          'Shows which view they take',
          'Gives a view with a reason',
          'Backs their view with reasons and examples',
          'Says what might change their mind',
        ],
      },
      {
        name: 'Making connections',
        called: 'connections, links, real world connections, real life, application, personal connection',
        levels: [
          'Picks an example that goes with it',
          'Gives an example of their own',
          'Explains a link to another topic or to life outside school',
          'Says where the link holds and where it stops',
        ],
      },
      {
        name: 'Comparing',
        called: 'comparison, similarities and differences, compare and contrast',
        levels: [
          'Sorts given facts into same and different',
          'Gives both a likeness and a difference',
          'Compares point by point, with details from each',
          'Says which difference matters most, and why',
        ],
      },
      {
        name: 'Clarity',
        called: 'clear, communication, makes sense, easy to understand, clarity of message',
        levels: [
          'Gets one point across',
          'Gets the main points across, with some explaining afterwards',
          'Makes the whole thing clear to someone new to it',
          'Uses an example or picture to make the hardest part clear',
        ],
      },
      {
        name: 'Creativity',
        called: 'originality, imagination, ideas, own ideas, innovation, creative',
        levels: [
          'Chooses between ideas that are offered',
          'Changes part of an example to make it their own',
          'Develops an idea of their own that fits the task',
          'Combines ideas in a way that the examples did not show',
        ],
      },
      {
        name: 'Pictures and visual aids',
        called: 'visuals, pictures, images, illustrations, slides, props, illustration, graphics',
        askedBy: 'visual aid',
        levels: [
          'Chooses a picture or object that fits',
          'Uses several that match the points',
          'Uses clear visuals that help to explain the points',
          'Makes a visual that shows what words alone could not',
        ],
      },
      {
        name: 'Research',
        called: 'sources, use of sources, research skills, note taking, notes',
        levels: [
          'Finds one fact in a given source',
          'Takes notes from a given source',
          'Selects relevant facts from more than one source',
          'Compares the sources, and says which is more trustworthy',
        ],
      },
      {
        name: 'Naming sources',
        called: 'referencing, references, citing sources',
        askedBy: 'bibliography, citations, works cited, mla, apa, cite sources',
        levels: [
          'Shows where one fact came from',
          'Lists the sources used',
          'Credits each source in the form asked for',
          'Ties each borrowed fact or quotation to its source',
        ],
      },
      {
        name: 'Explaining choices',
        called: 'talks about choices, design choices, rationale, explains choices, talks about their work',
        askedBy: 'artist statement',
        levels: [
          'Points to a choice that they made',
          'Says what they chose, using a starter',
          'Gives a reason for each main choice, in speech, sign or writing',
          'Says what else they tried, and why this worked better',
        ],
      },
      {
        name: 'Using data',
        called: 'analysing data, data analysis, interpreting data, use of data, statistics',
        levels: [
          'Reads one value from the data',
          'Describes a pattern in the data',
          'Uses figures from the data to support each point',
          'Says what the data cannot show',
        ],
      },
      {
        name: 'Proposing a solution',
        called: 'solutions, solution, proposing action, action, recommendations, proposal',
        levels: [
          'Picks a solution from a few',
          'Suggests a solution of their own',
          'Sets out a workable solution, and why it would help',
          'Weighs its benefits against its drawbacks',
        ],
      },
      {
        name: 'Asking questions',
        called: 'questions, questioning, inquiry question, curiosity',
        levels: [
          'Picks a question from a list',
          'Asks a question on the subject',
          'Asks open questions that move the work on',
          'Asks a follow-up that comes from what they found',
        ],
      },
      {
        name: 'Planning',
        called: 'plan, preparation, drafting, process, brainstorming',
        levels: [
          'Picks what to do first',
          'Fills in a planning frame',
          'Makes a plan, and uses it while working',
          'Changes the plan when needed, and says why',
        ],
      },
      {
        name: 'Evaluation',
        called: 'reflection, self assessment, self evaluation, evaluating, review, self reflection',
        levels: [
          'Points to a part that went well',
          'Gives one strength and one thing to change',
          'Judges the work against its goal, with examples and a next step',
          'Makes a change as a result, and shows the difference',
        ],
      },
      {
        name: 'Acting on advice',
        called:
          'feedback, using feedback, improving, revision, revising, improvement, responding to feedback, redrafting, progress',
        levels: [
          'Picks one suggestion to try',
          'Makes a change that was suggested',
          'Uses feedback to improve the work, and shows where',
          'Asks for feedback on a particular point, and acts on it',
        ],
      },
      {
        name: 'Advising a partner',
        called: 'giving feedback, peer feedback, peer assessment, peer review, coaching',
        levels: [
          'Points to something that works in a partner’s piece',
          'Gives a comment, using a starter',
          'Gives a specific strength and a usable suggestion',
          'Ties the suggestion to what the partner is aiming for',
        ],
      },
      {
        name: 'Working with others',
        called:
          'teamwork, collaboration, cooperation, group work, partner work, working together, team work, works well with others, sharing, turn taking',
        levels: [
          'Does one agreed job alongside others',
          'Does their job, and passes on what others need',
          'Does their share, and uses others’ ideas as well as their own',
          'Helps the group to share out jobs or settle a difference',
        ],
      },
      {
        name: 'Taking part',
        called: 'participation, engagement, contribution, involvement, joins in',
        levels: [
          'Takes part in one step, or watches and then tries',
          'Takes part in some steps, in a way that they choose',
          'Contributes to each stage, by doing, saying, signing or writing',
          'Adds an idea or question that moves the work on',
        ],
      },
      {
        name: 'Listening',
        called: 'active listening, listens to others, listening to others, respect, being a good audience, respectful',
        levels: [
          'Picks out one thing that someone said',
          'Says back another person’s point',
          'Responds to what others have said, in any form',
          'Uses another person’s point to develop their own',
        ],
      },
      {
        name: 'Keeping going',
        called:
          'effort, perseverance, persistence, resilience, focus, on task, stays on task, work ethic, tries hard, growth mindset, concentration',
        levels: [
          'Makes a start on one part',
          'Comes back to the work after a pause',
          'Tries another way or asks for help when stuck',
          'Says which strategy got them past a hard part',
        ],
      },
      {
        name: 'Using supports',
        called: 'independence, works independently, independent, self management, initiative, asking for help',
        levels: [
          'Uses a support that is handed to them',
          'Picks a support from two',
          'Gets the tools or help that they need, and moves to the next step',
          'Plans beforehand which supports they will want',
        ],
      },
      {
        name: 'Managing the time',
        called: 'time management, on time, deadline, use of time, handed in on time, meets deadline, timeliness',
        levels: [
          'Does one part in an agreed slot',
          'Follows a given schedule, with check-ins',
          'Finishes by the agreed time, or asks ahead for more',
          'Sets their own checkpoints, and adjusts them',
        ],
      },
      {
        name: 'Covering the task',
        called:
          'completion, completeness, complete, requirements, all parts, length, finished, follows instructions, following directions, task completion, word count',
        levels: [
          'Completes one part',
          'Completes several parts, using a checklist',
          'Completes each part that the task asks for',
          'Links the parts so that they work as a whole',
        ],
      },
      {
        name: 'Working safely',
        called: 'safety, safe, health and safety, safe use of tools, safe use of equipment',
        levels: [
          'Copies a safe action straight after seeing it',
          'Follows the safety steps, with a checklist',
          'Follows the safety steps from start to finish',
          'Names each risk beforehand, and how to control it',
        ],
      },
      {
        name: 'Looking after materials',
        called: 'clean up, washing up, clearing up, tidying up, care of materials, cleaning, care of equipment',
        levels: [
          'Puts one thing back in its place',
          'Clears up with a picture list',
          'Uses materials with care, and leaves them ready for others',
          'Plans their use so that little is wasted',
        ],
      },
    ],
  },
];
