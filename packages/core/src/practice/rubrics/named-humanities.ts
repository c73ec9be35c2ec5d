import type { NamedCriterion } from './rubric';

export const HUMANITIES_CRITERIA: readonly NamedCriterion[] = [
  {
    name: 'Provenance',
    fields: ['humanities', 'reading', 'writing', 'computing'],
    called: /^(?:provenance|nop|origin(?: and purpose)?|sourcing|bias|reliability|credibility)$/i,
    levels: [
      'Finds who made the source and when',
      'Says why the source may have been made',
      'Explains how the source’s maker, date and purpose affect what it tells us',
      'Shows what even a one-sided source is useful for',
    ],
  },
  {
    name: 'Perspectives',
    fields: ['humanities', 'reading', 'writing', 'personal', 'speaking'],
    called:
      /^(?:(?:historical |different |multiple )?(?:perspectives?|viewpoints|points of view)|stakeholders|empathy)$/i,
    inTask: /\b(?:(?:stakeholders|(?:different|two|both) (?:perspectives|viewpoints|points of view)))/i,
    levels: [
      'Matches a view to the person who might hold it',
      'Describes how one person or group saw it',
      'Explains how different people saw it, and why',
      'Says whose view is missing from the evidence, and why that matters',
    ],
  },
  {
    name: 'Cause and effect',
    called: /^(?:causes?(?: (?:and|&) (?:effects?|consequences?))?|causation)$/i,
    levels: [
      'Matches a cause to its effect',
      'Gives one cause, using “because”',
      'Explains several causes and what each led to',
      'Shows how the causes link, and argues which mattered most',
    ],
  },
  {
    name: 'Impacts',
    fields: ['humanities', 'science', 'writing'],
    called: /^(?:impacts?|effects|consequences|social.*environmental)$/i,
    inTask: /\b(?:(?:its|their) impacts?\b)/i,
    levels: [
      'Picks one effect from a set of pictures',
      'Describes an effect on people or a place',
      'Explains several effects, and who or what each one touched',
      'Ranks the effects, and defends the order',
    ],
  },
  {
    name: 'Short and long term',
    called: /^(?:short[- ](?:term )?(?:and|&|vs\.?) long[- ]term.*)$/i,
    inTask: /\b(?:short[- ](?:term )?and long[- ]term)/i,
    levels: [
      'Sorts cards into “straight away” and “later”',
      'Gives one short-term and one long-term example',
      'Explains both immediate and later examples, and how they differ',
      'Shows how something early on shaped what came later',
    ],
  },
  {
    name: 'Significance',
    called: /^(?:(?:historical )?significance|importance|legacy)$/i,
    inTask: /\b(?:(?:the|its|their) significance)/i,
    levels: [
      'Picks a reason why it matters from two',
      'Gives one reason why it matters',
      'Explains why it matters, and to whom, with an example',
      'Shows how its meaning differs between people or over time',
    ],
  },
  {
    name: 'Change over time',
    called: /^(?:(?:change (?:and|&) continuity|continuity (?:and|&) change|change over time|then and now))$/i,
    levels: [
      'Sorts pictures into then and now',
      'Names one change and one thing that stayed',
      'Explains what changed and what stayed the same, with evidence',
      'Judges which change was greatest, and for whom',
    ],
  },
  {
    name: 'Case study',
    called: /^(?:case study(?: \w+)?|place[- ]specific \w+|named examples?)$/i,
    levels: [
      'Names the place or event',
      'Gives a fact about it from a fact file',
      'Backs each point with names, dates or figures from the case',
      'Says how far the case is typical of others',
    ],
  },
  {
    name: 'Weighing up',
    fields: ['humanities', 'reading'],
    called: /^(?:evaluat\w+|critical thinking)$/i,
    levels: [
      'Sorts points into strengths and weaknesses',
      'Gives one strength and one weakness',
      'Weighs strengths against weaknesses, and reaches a judgement',
      'Says what the judgement depends on, and what would change it',
    ],
  },
  {
    name: 'Cultural understanding',
    called: /^(?:cultural (?:understanding|awareness|respect|knowledge|significance|connections?)|culture)$/i,
    levels: [
      'Names the people that the tradition belongs to',
      'Shares one thing learned from a source in that community',
      'Explains what the tradition means to its people, and credits the source',
      'Explains how it is carried on today, and how to take part respectfully',
    ],
  },
  {
    name: 'Following tikanga',
    called: /^(?:(?:follow\w* )?tikanga)$/i,
    inTask: /\b(?:tikanga)/i,
    levels: [
      'Joins in with one part of the tikanga, alongside an adult',
      'Follows the tikanga with picture reminders',
      'Follows the tikanga that was taught, at each stage',
      'Explains the reason for each practice to someone else',
    ],
  },
  {
    name: 'Map features',
    fields: ['humanities'],
    called:
      /^(?:boltss?|todals|map (?:features|conventions|elements)|key|legend|compass rose|(?:key|legend) and \w+)$/i,
    levels: [
      'Matches a symbol to its meaning',
      'Adds a title and a key to a base map',
      'Gives the map each feature taught, with a key that matches it',
      'Improves the map after someone else has tried to use it',
    ],
  },
  {
    name: 'Using maps',
    called: /^(?:maps?|map(?:ping| work| reading)|location)$/i,
    inTask: /\b(?:us(?:e|ing) (?:\S+ ){0,3}(?<!story |mind |concept )maps?\b)/i,
    levels: [
      'Points to one place on the map',
      'Finds places, using the key',
      'Uses the map to say where things are in relation to each other',
      'Uses the map to explain a pattern or justify a choice',
    ],
  },
  {
    name: 'Navigating',
    called: /^(?:compass(?: work)?|navigat\w+|route(?: choice)?)$/i,
    levels: [
      'Follows a partner to one marker',
      'Turns the map to match the ground',
      'Keeps the map set, and finds each marker in turn',
      'Compares two routes, and recovers after a wrong turn',
    ],
  },
  {
    name: 'Connections',
    called: /^(?:(?:mak\w+ )?(?:personal |real[- ]\w+ )?(?:connections?|links?)(?: to .{3,30})?)$/i,
    inTask: /\b(?:(?:connection|link it|relate it|connect it) to)/i,
    levels: [
      'Picks two things that go together',
      'Names one link, using a starter',
      'Explains a link, with a detail from each side',
      'Says where the link holds and where it breaks down',
    ],
  },
  {
    name: 'Agreeing rules',
    called: /^(?:agreements?|rights and responsibilities)$/i,
    levels: [
      'Picks a rule that matters to them',
      'Suggests a rule, with a reason',
      'Words rules that are clear and fair to everyone they affect',
      'Reworks a rule to meet two different needs',
    ],
  },
  {
    name: 'Advertising',
    called: /^(?:advertis\w+|marketing|promotion|branding)$/i,
    levels: [
      'Picks a name or picture for the product',
      'Makes an advert that says what is on offer',
      'Tells the intended customers what it is, the price and why to choose it',
      'Tries the advert on a customer, and improves it',
    ],
  },
  {
    name: 'Playing a role',
    called: /^(?:(?:stay\w* )?in (?:role|character)|role)$/i,
    levels: [
      'Gives one line or action for the role',
      'Takes the role in one part, with a cue card',
      'Says and does what fits the role throughout',
      'Responds in role to something unplanned',
    ],
  },
  {
    name: 'Making a case',
    called: /^(?:(?:mak\w+ a )?case|arguments)$/i,
    levels: [
      'Picks a point that helps their side',
      'Makes a point, with a reason',
      'Makes several points, each backed by evidence',
      'Answers the strongest point on the other side',
    ],
  },
  {
    name: 'A workable plan',
    called: /^(?:itinerary|(?:realistic|workable) plan|feasib\w+)$/i,
    inTask: /\b(?:^plan (?:and \w+ )?an? (?:\w+ ){0,2}(?:trip|holiday|vacation|party|event|stall|day|fundraiser))/i,
    levels: [
      'Chooses between two options for the plan',
      'Fills in a planning frame with what and when',
      'Sets out what happens, when and what is needed, with nothing clashing',
      'Adds a back-up for the part most likely to go wrong',
    ],
  },
  {
    name: 'Dates and names',
    called: /^(?:(?:key )?dates(?: and \w+)?|names and dates)$/i,
    levels: [
      'Matches one date to its event',
      'Includes dates from a timeline',
      'Gives correct dates for the events mentioned',
      'Uses dates to show how long things took or what overlapped',
    ],
  },
  {
    name: 'Using documents',
    called: /^(?:documents|docs|(?:primary|historical) sources)$/i,
    levels: [
      'Picks a source that fits a point',
      'Says what one source shows',
      'Uses details from several sources to support the argument',
      'Sets two sources against each other, and explains why they differ',
    ],
  },
  {
    name: 'Outside evidence',
    called: /^(?:outside (?:evidence|information|knowledge))$/i,
    levels: [
      'Picks a fact card that fits the question',
      'Adds one fact that is not in the sources',
      'Uses an exact fact from beyond the sources to support a point',
      'Uses such a fact to confirm or challenge a source',
    ],
  },
  {
    name: 'Ranking',
    called: /^(?:rank\w*|prioriti[sz]\w+)$/i,
    inTask: /\b(?:(?:rank (?:them|the)|most important))/i,
    levels: [
      'Picks the more important of two',
      'Puts them in order, with a reason for the top one',
      'Explains the order by comparing one with another',
      'Shows how the order would change by a different measure',
    ],
  },
  {
    name: 'Religious teachings',
    called: /^(?:(?:religious )?teachings?|scripture|sources? of (?:wisdom|authority))$/i,
    levels: [
      'Matches a teaching to a picture or story',
      'Retells a teaching in own words',
      'Uses a named teaching to explain what believers think or do',
      'Shows how believers read the same teaching differently',
    ],
  },
  {
    name: 'Sustainability',
    called: /^(?:sustainab\w+|environment\w*(?: impact)?)$/i,
    levels: [
      'Picks the choice that wastes less',
      'Names one effect on the environment',
      'Explains how each main choice affects the environment',
      'Weighs an environmental gain against its cost',
    ],
  },
  {
    name: 'Respectful wording',
    called: /^(?:respect\w*(?: (?:language|disagreement|for others))?)$/i,
    levels: [
      'Picks the kinder of two ways to say something',
      'Uses a given starter to disagree',
      'Describes other views fairly, and questions ideas and not people',
      'Puts another view so well that its holder would agree',
    ],
  },
];
