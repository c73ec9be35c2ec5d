import type { SharedCriteria } from '../rubric';

export const ENGLISH: readonly SharedCriteria[] = [
  {
    fields: ['writing', 'reading'],
    criteria: [
      {
        name: 'Word choice',
        called: 'vocabulary, language, descriptive language, ambitious vocabulary, wow words',
        levels: [
          'Uses fitting words from a word bank',
          'Adds some exact words of their own',
          'Chooses exact words that suit the purpose throughout',
          'Chooses words for what they suggest as well as what they mean',
        ],
      },
      {
        name: 'Noun phrases',
        called: 'expanded noun phrases',
        askedBy: 'noun phrases, noun groups',
        levels: [
          'Adds an adjective to a noun',
          'Writes some phrases with more than one describing word',
          'Uses expanded noun phrases that help the reader to picture things',
          'Adds detail after the noun too, chosen to set the mood',
        ],
      },
      {
        name: 'Adjectives',
        called: 'describing words',
        askedBy: 'adjectives',
        levels: [
          'Picks an adjective from a word bank',
          'Uses some adjectives of their own',
          'Chooses exact adjectives for the things that matter',
          'Chooses adjectives that together set a mood',
        ],
      },
      {
        name: 'Verbs',
        called: 'action verbs',
        askedBy: 'powerful verbs, strong verbs, vivid verbs',
        levels: [
          'Picks a verb from a word bank',
          'Swaps a plain verb for a more exact one',
          'Chooses exact verbs throughout',
          'Lets verbs show mood or character with no need for adverbs',
        ],
      },
      {
        name: 'Adverbs',
        askedBy: 'adverbs',
        levels: [
          'Adds a given adverb to a sentence',
          'Uses an adverb of their own',
          'Uses adverbs to show how, when or where',
          'Moves adverbs within sentences for emphasis',
        ],
      },
      {
        name: 'Similes',
        askedBy: 'simile',
        levels: [
          'Finishes a started simile',
          'Uses a familiar simile',
          'Writes a simile of their own that suits the subject',
          'Chooses a simile that also builds the mood',
        ],
      },
      {
        name: 'Metaphors',
        askedBy: 'metaphor',
        levels: [
          'Picks a metaphor that fits, from examples',
          'Turns a simile into a metaphor',
          'Writes a metaphor of their own that suits the subject',
          'Carries one metaphor across several lines',
        ],
      },
      {
        name: 'Personification',
        askedBy: 'personification',
        levels: [
          'Picks a human action for a thing',
          'Writes an example that follows a model',
          'Gives a thing human actions or feelings that suit it',
          'Keeps the personification going to build a mood',
        ],
      },
      {
        name: 'Cliffhanger',
        called: 'cliffhanger ending',
        askedBy: 'cliffhanger',
        levels: [
          'Picks the more exciting of two places to stop',
          'Stops at a moment of danger or surprise',
          'Builds up to an ending that leaves one clear question open',
          'Plants an earlier clue that makes the open ending stronger',
        ],
      },
      {
        name: 'Pathetic fallacy',
        levels: [
          'Matches a kind of weather to a feeling',
          'Describes weather that suits the mood',
          'Uses weather or nature to show a feeling without naming it',
          'Changes the weather or setting as the feeling changes',
        ],
      },
      {
        name: 'Flashback',
        called: 'time shift',
        levels: [
          'Says one thing that happened before the story began',
          'Adds a memory, using a given opener',
          'Moves into the past and back, with both shifts clear to the reader',
          'Uses the flashback to change how the reader sees the present',
        ],
      },
      {
        name: 'Foreshadowing',
        levels: [
          'Picks out a hint in a model text',
          'Adds one hint of what will happen',
          'Plants an early detail that points to a later event, without giving it away',
          'Builds several hints that lead to one moment',
        ],
      },
      {
        name: 'Figurative language',
        called:
          'literary devices, language techniques, language devices, language features, techniques, similes and metaphors',
        askedBy: 'figurative language, imagery',
        levels: [
          'Finishes a started comparison',
          'Uses a familiar image or comparison',
          'Creates images of their own that suit the subject',
          'Links images so that they build one mood',
        ],
      },
      {
        name: 'Sound effects',
        called: 'sound devices',
        askedBy: 'alliteration, onomatopoeia',
        levels: [
          'Picks words for their sound, from a bank',
          'Uses one sound pattern of their own',
          'Uses the sounds of words to suit the meaning',
          'Changes the sounds as the mood changes',
        ],
      },
      {
        name: 'Rhyme and rhythm',
        called: 'rhythm, rhyme scheme, metre, meter',
        askedBy: 'rhyme',
        levels: [
          'Finds two words that rhyme',
          'Keeps a rhyme or beat for two lines',
          'Keeps to the pattern, with words that make sense',
          'Bends the pattern once, on purpose, for effect',
        ],
      },
      {
        name: 'Fronted adverbials',
        called: 'adverbials',
        askedBy: 'fronted adverbials',
        levels: [
          'Adds a given opener to a sentence',
          'Uses an opener of their own',
          'Uses varied fronted adverbials, each with its comma',
          'Uses them to link paragraphs or shift the scene',
        ],
      },
      {
        name: 'Rhetorical questions',
        askedBy: 'rhetorical question',
        levels: [
          'Picks a question that fits, from examples',
          'Writes a question to the reader',
          'Places a rhetorical question where it strengthens a point',
          'Follows the question with a line that drives it home',
        ],
      },
      {
        name: 'Modal verbs',
        askedBy: 'modal verbs, modality',
        levels: [
          'Completes a sentence with “should” or “must”',
          'Uses a modal verb in their own sentence',
          'Chooses modal verbs to show how sure or urgent each point is',
          'Moves from gentle to strong modals as the piece builds',
        ],
      },
      {
        name: 'Emotive language',
        askedBy: 'emotive language',
        levels: [
          'Picks the stronger of two words',
          'Uses a strong word of their own',
          'Chooses words that stir the feeling that they intend',
          'Balances feeling with fact, so that the reader stays convinced',
        ],
      },
      {
        name: 'Dialogue',
        called: 'speech, speech punctuation',
        askedBy: 'dialogue, direct speech, speech marks, inverted commas',
        levels: [
          'Gives something that a character says',
          'Marks the spoken words, and names the speaker',
          'Uses correctly punctuated speech that moves events on',
          'Gives each speaker a voice that shows their character',
        ],
      },
      {
        name: 'Relative and subordinate clauses',
        called: 'subordinating conjunctions',
        askedBy: 'relative clauses, subordinate clauses, complex sentences',
        levels: [
          'Finishes a sentence after “because” or “who”',
          'Adds a clause by following a model',
          'Adds clauses that give useful detail, correctly punctuated',
          'Moves clauses within sentences for emphasis',
        ],
      },
      {
        name: 'Setting',
        called: 'settings, sense of place',
        levels: [
          'Says where it happens',
          'Adds a detail that can be seen or heard',
          'Builds the place with exact details',
          'Uses the place to mirror the mood or affect events',
        ],
      },
      {
        name: 'Mood',
        called: 'atmosphere',
        askedBy: 'suspense, tension',
        levels: [
          'Picks a word that fits the mood',
          'Adds details that suggest the mood',
          'Builds the mood through detail and sentence length',
          'Lets the mood rise, ease and rise again',
        ],
      },
      {
        name: 'Showing, not telling',
        called: 'show not tell',
        askedBy: "show don't tell",
        levels: [
          'Matches a feeling to an action',
          'Swaps a feeling word for an action',
          'Lets actions, speech or detail show the feelings',
          'Lets a small detail hint at what is left unsaid',
        ],
      },
      {
        name: 'Performing it',
        called: 'performance, reading aloud, sharing, recital',
        levels: [
          'Shares a line with one person or a recorder',
          'Shares the whole piece, with prompts',
          'Uses pace and emphasis to suit the piece, live or recorded',
          'Marks its turning point with a change in delivery',
        ],
      },
      {
        name: 'Punctuation for effect',
        called: 'ellipsis, range of punctuation, dashes, semicolons, varied punctuation, parenthesis',
        levels: [
          'Picks the mark that suits a given sentence',
          'Uses the mark by following a model',
          'Uses it correctly, where it helps the reader',
          'Uses it sparingly, to hold back or stress a key moment',
        ],
      },
      {
        name: 'Voice',
        called: "style, author's voice, personal voice, flair",
        levels: [
          'Includes a phrase that sounds like them',
          'Lets their own view or humour show in places',
          'Keeps a recognisable voice that suits the piece',
          'Shifts the voice on purpose for effect',
        ],
      },
      {
        name: 'Sentence variety',
        called: 'sentence fluency, sentence structure, sentences, sentence types, sentence starters, fluency, syntax',
        askedBy: 'sentence openers, varied sentences',
        levels: [
          'Writes or dictates a whole sentence',
          'Starts sentences in more than one way',
          'Varies sentence length and openings, so that it reads smoothly',
          'Shapes a sentence to match its meaning, such as a short one for shock',
        ],
      },
      {
        name: 'Tense',
        called: 'consistent tense, verb tense, tenses',
        askedBy: 'past tense, present tense',
        levels: [
          'Picks the verb that fits the time',
          'Uses the right tense in most sentences',
          'Keeps the tense steady, irregular verbs included',
          'Changes tense on purpose to move in time',
        ],
      },
      {
        name: 'Point of view',
        called: 'first person, third person, narrator',
        levels: [
          'Picks who is telling it',
          'Keeps to one teller for a paragraph',
          'Keeps to the same point of view throughout',
          'Uses what the teller cannot know to create interest',
        ],
      },
      {
        name: 'Context',
        called: 'ao3, historical context',
        levels: [
          'Gives one fact about when or why the text was written',
          'Links a fact about its time to a part of the text',
          'Uses context to explain the writer’s ideas',
          'Shows how readers then and now might respond differently',
        ],
      },
      {
        name: 'Text features',
        called: 'features',
        askedBy: 'text features, captions, glossary',
        levels: [
          'Adds a title or a picture',
          'Adds a heading, label or caption',
          'Uses the features of this kind of text where they help the reader',
          'Uses a feature to add something that the main text does not say',
        ],
      },
    ],
  },
  {
    fields: ['writing', 'reading', 'speaking', 'humanities', 'science', 'any', 'language'],
    criteria: [
      {
        name: 'Introduction',
        called: 'opening, intro, lead, beginning, orientation',
        askedBy: 'hook',
        levels: [
          'Names the subject at the start',
          'Says what the piece will be about',
          'Opens in a way that draws interest and sets up what follows',
          'Plants an idea in the opening that returns at the end',
        ],
      },
      {
        name: 'Conclusion',
        called: 'ending, closing, concluding statement, closure',
        levels: [
          'Shows that the piece has ended',
          'Ends by repeating the main idea',
          'Ends by drawing the main points together',
          'Ends with a further thought that follows from the piece',
        ],
      },
      {
        name: 'Paragraphs',
        called: 'paragraphing',
        levels: [
          'Puts sentences on one idea together',
          'Starts a new paragraph with a frame to help',
          'Starts a new paragraph for each new point, time or place',
          'Links each paragraph to the one before',
        ],
      },
      {
        name: 'Linking words',
        called:
          'cohesion, cohesive devices, transition words, flow, time words, discourse markers, time adverbials, because, joining words, sequencing words',
        askedBy: 'transitions, connectives, conjunctions, linking words, time connectives',
        levels: [
          'Joins two ideas with a given word',
          'Uses a few linking words from a bank',
          'Uses varied linking words that show how ideas connect',
          'Links ideas across paragraphs by picking up a key word or thought',
        ],
      },
      {
        name: 'Other views',
        called: 'opposing view',
        askedBy: 'counterclaim, counterargument, counter argument, rebuttal',
        levels: [
          'Picks a point that the other side would make',
          'States an opposing view',
          'States an opposing view fairly, and answers it with a reason or evidence',
          'Grants what is right in it, and shows why their own claim still holds',
        ],
      },
      {
        name: 'Thesis',
        called: 'claim, thesis statement, point, main idea, argument, position',
        levels: [
          'States a view on the topic',
          'States a point that answers the question',
          'States a clear, arguable point, and keeps to it',
          'Sharpens the point by saying where it holds and where it does not',
        ],
      },
      {
        name: 'Topic sentences',
        called: 'topic sentence',
        levels: [
          'Picks the sentence that gives a paragraph’s point',
          'Writes an opening sentence for a given paragraph',
          'Opens each paragraph with its point',
          'Words each so that it also links back to the main idea',
        ],
      },
      {
        name: 'Quotations',
        called: 'quotes, text evidence, textual evidence, embedded quotations',
        levels: [
          'Points to words that fit',
          'Copies a quotation that fits the point',
          'Works short, relevant quotations into their own sentences',
          'Picks out a single word from a quotation to comment on',
        ],
      },
      {
        name: 'Audience and purpose',
        called:
          'audience, purpose, tone, register, formal language, formality, formal tone, awareness of audience, formal style, academic style',
        levels: [
          'Says who it is for',
          'Uses some wording that suits them',
          'Keeps wording and content suited to the audience throughout',
          'Foresees what this audience will think, and responds to it',
        ],
      },
      {
        name: 'Keeping to the point',
        called: 'focus, relevance, on topic, stays on topic, answers the question',
        levels: [
          'Gives one point on the subject',
          'Keeps most points on the subject',
          'Makes every part serve the subject or question',
          'Shows how each part bears on it',
        ],
      },
      {
        name: 'Own words',
        called: 'paraphrasing, no copying, no plagiarism',
        levels: [
          'Picks key words from a source',
          'Rewords a sentence, with the source nearby',
          'Puts the information in their own words',
          'Blends several sources in their own words',
        ],
      },
    ],
  },
  {
    fields: ['speaking', 'drama', 'language', 'reading', 'any', 'humanities', 'science'],
    criteria: [
      {
        name: 'Being understood',
        called:
          'clear voice, voice, volume, clarity, speaks clearly, projection, loud voice, audible, articulation, clear speech, loud and clear, diction',
        levels: [
          'Gets one idea across to one listener, by voice, sign or device',
          'Gets the main points across to a small group',
          'Makes each point easy to catch, with a microphone, device or recording if wanted',
          'Uses a pause or emphasis to mark the key points',
        ],
      },
      {
        name: 'Pace',
        called: 'speed, pacing, fluency, pausing',
        levels: [
          'Gives one line at their own speed',
          'Pauses at marked places',
          'Leaves pauses, so that listeners can take in each point',
          'Slows down or pauses to stress the key point',
        ],
      },
      {
        name: 'Expression',
        called: 'tone, intonation, enthusiasm, vocal variety, emphasis',
        levels: [
          'Marks a word to stress',
          'Stresses a key word, by voice, sign or slide',
          'Uses emphasis, in their own style, to show what matters',
          'Changes the emphasis as the mood or point changes',
        ],
      },
      {
        name: 'Timing',
        called: 'time, length, time limit, keeps to time',
        levels: [
          'Shares one prepared part',
          'Times a practice run',
          'Fits the main points into about the time set',
          'Gives most of the time to the most important part',
        ],
      },
      {
        name: 'Answering questions',
        called: 'questions, q and a, responding to questions',
        levels: [
          'Answers a question agreed beforehand',
          'Answers a question, with time to think',
          'Gives relevant answers, spoken or written, or says what they would need to check',
          'Adds an example that was not in the talk',
        ],
      },
      {
        name: 'Cue cards',
        called: 'notes, use of notes, not reading, memorised, palm cards, prompts',
        levels: [
          'Follows a script or picture cards',
          'Uses a script with the key words marked',
          'Uses the notes that suit them to keep their place',
          'Adds a remark beyond the notes, and finds their place again',
        ],
      },
    ],
  },
  {
    fields: ['speaking', 'drama'],
    criteria: [
      {
        name: 'Preparation',
        called: 'prepared, rehearsal, practice, preparedness, lines, knows lines, learning lines',
        levels: [
          'Chooses what to say or show',
          'Runs through it once with a partner',
          'Rehearses, and has any prompts and materials ready',
          'Changes something after a rehearsal, and says why',
        ],
      },
    ],
  },
  {
    fields: ['language'],
    criteria: [
      {
        name: 'Pronunciation',
        called: 'accent, tones, phonics, intonation, foghraíocht',
        askedBy: 'pronunciation',
        levels: [
          'Echoes or selects single words after a model',
          'Gives practised phrases that a listener recognises',
          'Gives whole sentences that a listener understands, by voice or aid',
          'Applies the sound patterns to words not met before',
        ],
      },
      {
        name: 'Keeping going',
        called: 'fluency, flow, spontaneity',
        levels: [
          'Gives single words, in their own time',
          'Gives whole phrases, with prompts',
          'Links phrases into a message, pausing as needed',
          'Finds another way to say it when a word is missing',
        ],
      },
      {
        name: 'Verbs and tenses',
        called: 'verbs, briathra, conjugation, verb endings, time frames, tense',
        askedBy: 'tenses, past tense, reflexive verbs',
        levels: [
          'Picks the verb form that fits',
          'Forms verbs with a table to help',
          'Uses the right form for each person and time asked for',
          'Uses irregular verbs or a further tense correctly',
        ],
      },
      {
        name: 'Agreement',
        called: 'adjective agreement, accords, adjectives, gender',
        askedBy: 'agreement',
        levels: [
          'Matches an adjective to its noun, using cards',
          'Changes endings with a chart to help',
          'Makes adjectives and articles agree in their own sentences',
          'Handles plural and irregular forms correctly',
        ],
      },
      {
        name: 'Opinions and reasons',
        called: 'justification, reasons, justified opinions',
        askedBy: 'opinions',
        levels: [
          'Shows a like or dislike with a set phrase',
          'Gives an opinion in a sentence',
          'Gives opinions, each with a reason',
          'Contrasts their opinion with someone else’s',
        ],
      },
      {
        name: 'Spelling and accents',
        called: 'spelling, litriú, accents, characters, script, mechanics',
        levels: [
          'Copies words accurately',
          'Writes familiar words, with a list to check',
          'Writes the taught words correctly, with any accents or marks',
          'Uses sound patterns to spell new words',
        ],
      },
      {
        name: 'Cultural understanding',
        called: 'culture, cultural knowledge, politeness, tikanga',
        levels: [
          'Picks the greeting or custom that fits',
          'Uses a custom that was taught',
          'Uses words and customs that suit the person and occasion',
          'Explains the meaning behind a custom',
        ],
      },
    ],
  },
];
