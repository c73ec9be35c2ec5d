import { anyOf, does, says } from '../triggers/cues';
import type { Assumption } from './assumption';

export const CULTURE: readonly Assumption[] = [
  {
    id: 'festival',
    focus: 'culture',
    weight: 2,
    udl: '1.3',
    cue: anyOf(
      says(
        '(?:your|their) (?:favou?rite )?(?:christmas|easter|thanksgiving|halloween)|(?:you|they) (?:got|get|did|do|want|ate|eat) (?:for|at|on) (?:christmas|easter|thanksgiving)|letters? to (?:santa|father christmas)',
      ),
      does('make|design|write|decorate', '(?:christmas|easter) (?:cards?|lists?|eggs?|decorations?)'),
    ),
    phrases: ['Write about what you got for Christmas', 'Make an Easter card', 'Write a letter to Santa'],
    leavesOut: 'pupils whose families keep other festivals, or none',
    rewrite: '“Choose a day or season that matters to you, or invent a celebration.”',
  },
  {
    id: 'birthday',
    focus: 'culture',
    weight: 1,
    udl: '1.3',
    cue: says(
      '(?:your|their) (?:last |next |best )?birthday (?:party|presents?|cake)|(?:you|they) (?:got|get) for (?:your|their) birthday',
    ),
    phrases: ['Describe your birthday party', 'What did you get for your birthday?', 'Their birthday presents'],
    leavesOut: 'pupils whose families do not celebrate birthdays or cannot pay for parties',
    rewrite: '“Describe a good day, real or imagined.”',
  },
  {
    id: 'boys-girls',
    focus: 'culture',
    weight: 3,
    udl: '8.4',
    cue: says(
      'boys (?:vs\\.?|v|versus|against) girls|girls (?:vs\\.?|v|versus|against) boys|boy[-, /]{1,2}girl (?:pairs?|order|seating)|(?:boys|girls) (?:on one side|line up|go first)|(?:into|by) boys and girls|strong boys',
    ),
    phrases: ['Boys against girls', 'Girls on one side and boys on the other', 'Split into boys and girls'],
    leavesOut: 'pupils who do not fit those groups or what is expected of them',
    rewrite: 'Group by something neutral: “Window side, then door side.”',
  },
  {
    id: 'gendered-taste',
    focus: 'culture',
    weight: 2,
    udl: '2.4',
    cue: says(
      '(?:boys|girls) (?:will|might|can|could|may) (?:\\w+ )?(?:like|prefer|enjoy|love|write about|design|make|draw)|for the (?:boys|girls)|boys (?:make|do|wear|play|get) (?:\\w+,? ){1,4}girls (?:make|do|wear|play|get)',
    ),
    phrases: [
      'The boys will enjoy the football version',
      'Girls can write about princesses',
      'A pink one for the girls',
      'Boys make one thing and girls make another',
    ],
    leavesOut: 'any pupil whose interests differ from the ones expected',
    rewrite: '“Here are the options. Choose the one that interests you.”',
  },
  {
    id: 'gendered-jobs',
    focus: 'culture',
    weight: 1,
    udl: '2.4',
    cue: says('firem[ae]n|policem[ae]n|postm[ae]n|dinner lad(?:y|ies)|air hostess(?:es)?'),
    unless: says('pat|sam'),
    phrases: ['Draw a fireman', 'Ask the policeman', 'The dinner ladies'],
    leavesOut: 'pupils who do not see themselves in the job’s name',
    rewrite: 'Name the work: “firefighter”, “police officer”, “postal worker”, “lunch staff”, “cabin crew”.',
  },
  {
    id: 'english-only',
    focus: 'culture',
    weight: 3,
    udl: '2.3',
    cue: says('english only|only (?:speak|use) english|(?:proper|correct) english|no (?:other|home) languages?'),
    phrases: ['English only in groups', 'Speak proper English', 'No home languages'],
    leavesOut: 'multilingual pupils and those with a home dialect, who lose their best tool for thinking',
    rewrite: '“Think and plan in any language. We will put the final version into formal English together.”',
  },
  {
    id: 'spokesperson',
    focus: 'culture',
    weight: 3,
    udl: '1.3',
    cue: says(
      'where (?:are you|you are|they are) (?:really|originally) from|(?:ask|invite|get|have) (?:the |any |our )?(?:muslim|jewish|hindu|sikh|black|asian|african|chinese|indian|polish|refugee|EAL) (?:pupils?|students?|children|child|chn)(?: \\w+){0,3} (?:explain|tell|share|talk|describe)',
    ),
    phrases: [
      'Ask the Muslim pupils to explain Ramadan',
      'Where are you really from?',
      'Have the Chinese students tell the class',
    ],
    leavesOut: 'pupils who are made to stand for a whole people, or marked as not from here',
    rewrite: '“We will hear from several sources. Anyone may add their own experience, and nobody has to.”',
  },
  {
    id: 'othering',
    focus: 'culture',
    weight: 2,
    udl: '2.4',
    cue: says(
      '(?:exotic|strange|weird|primitive|uncivili[sz]ed) (?:foods?|customs?|cultures?|clothes|people|tribes?|music|names?)|third[- ]world|(?:columbus|cook) discovered|dress up as (?:an? )?(?:indians?|native americans?|africans?|slaves?)',
    ),
    unless: says('why|term|source|viewed|saw|called'),
    phrases: ['Try some exotic foods', 'Primitive tribes', 'Third world countries', 'Columbus discovered America'],
    leavesOut: 'pupils whose own people are being described from the outside',
    rewrite: 'Name the people and place exactly, and add a source in their own voice.',
  },
  {
    id: 'worship',
    focus: 'culture',
    weight: 2,
    udl: '1.3',
    cue: says(
      '(?:your|their) (?:church|christian names?|christening)|when (?:you|they) go to church|we all (?:celebrate|believe|pray|go to church)|we all know (?:\\w+ ){1,3}from (?:church|sunday school|the bible)',
    ),
    phrases: ['Describe your church', 'We all celebrate this', 'Write your Christian name'],
    leavesOut: 'pupils of other faiths, or none',
    rewrite: '“Some people do this and others do not. Use an example that means something to you.”',
  },
];
