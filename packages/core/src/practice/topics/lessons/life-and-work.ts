import { says } from '../../triggers/cues';
import { lessonsIn, type Shared } from './lessons-in';

const SHARED: Shared = {
  subjects: ['society'],
  express: 'Let pupils sort cards, use a table or diagram, or explain aloud or in writing.',
};

export const LIFE_AND_WORK = lessonsIn(SHARED, [
  {
    name: 'break-even',
    cue: says('break[- ]?even'),
    covers: 'calculate chart graph point output fixed variable cost revenue margin safety analysis contribution',
    goal: 'calculate a break-even point, and read it from a chart',
    snag: 'Several similar terms feed one formula, and the chart has three lines that look alike.',
    words: ['fixed cost', 'variable cost', 'revenue', 'break-even'],
    choice: 'Let pupils choose the invented business that they work on.',
    show: 'Build the chart one line at a time beside its table, and shade and label loss and profit.',
    opener: 'Say that a stall costs 100 to hire, and ask how many sales it needs before it makes anything.',
    model:
      'With fixed costs of 100, a price of 5 and a variable cost of 3, divide 100 by the 2 left from each sale to get 50 sales. Find the same point where revenue crosses total cost.',
    practice:
      'Pupils calculate two break-even points, mark each on a ready-drawn chart, and read off the profit or loss at another output.',
    stretch: 'Pupils judge whether raising the price is the best way to break even sooner.',
    check:
      'Give fixed costs of 600, a price of 10 and a variable cost of 4, with a chart. Look for 100 units, and the crossing point.',
    job: 'checks whether each cost is fixed or variable',
    ways: [
      'Ask what the student could sell to people who love {interest}, and agree a price and costs. They calculate how many sales would break even.',
      'Give a break-even chart for an event to do with {interest}. The student reads off the tickets needed, and advises on a change of price.',
      'Have the student cost a stall about {interest}, then raise its rent and explain how far the break-even point moves.',
    ],
  },
  {
    name: 'the marketing mix',
    cue: says('marketing mix|4 ?Ps|four Ps'),
    covers: 'product price place promotion business apply',
    goal: 'apply product, price, place and promotion to a business, and show how they fit together',
    snag: 'The four headings are easy to list, and their links to each other are easy to miss.',
    words: ['product', 'price', 'place', 'promotion'],
    choice: 'Let pupils choose the product that they analyse.',
    show: 'Put one real product in the centre of a four-part grid, with a picture in each part and its customer above.',
    opener: 'Show a cheap and a costly version of one product, and ask why both sell.',
    model: 'Fill in the four parts for one of them, saying how each suits its customer.',
    practice: 'Pupils complete a grid for their own product, and draw arrows between parts that depend on each other.',
    stretch: 'Change the target customer. Pupils redesign the mix, and justify it.',
    check: 'Give a new product. Look for all four parts applied, and one link between two of them.',
    job: 'asks “Does that suit this customer?” about each part',
    ways: [
      'Ask for a product that the student knows well from {interest}. They set out its product, price, place and promotion, and say who it is aimed at.',
      'Bring adverts for two rival products to do with {interest}. The student compares their mixes, and recommends one change.',
      'Have the student invent a product for people who are keen on {interest}, and justify its price, place and promotion.',
    ],
  },
  {
    name: 'Matariki',
    cue: says('matariki'),
    covers: 'star whetu connected connect celebrate people maori new year mean meaning nine cluster represent',
    goal: 'say what some of the stars of Matariki are linked to, and why people gather when it rises',
    snag: 'Nine names arrive together, and iwi differ in what they teach.',
    words: ['Matariki', 'whetū', 'remembrance'],
    choice: 'Let pupils choose one star to learn about. Anyone may share what their whānau does, and nobody has to.',
    show: 'Show the cluster with each star’s name, said aloud, beside a picture of what it is linked to.',
    opener: 'Show the cluster, and ask what pupils notice or already know.',
    model:
      'Link the stars to their domains, such as Waitī to fresh water, Waitā to the sea and Pōhutukawa to those who have died. Explain that people remember, give thanks and look ahead, and that some iwi look to Puanga.',
    practice: 'Pairs match the stars to their pictures, then each pupil shows one star and what it is linked to.',
    stretch: 'Pupils create a way for the class to honour one star, and justify it.',
    check:
      'Ask about two stars, and why people celebrate. Look for what each is linked to, and remembering, gathering or planning for the new year.',
    job: 'keeps each star’s name beside what it is linked to',
    ways: [
      'Ask which star’s domain comes closest to {interest}. The student learns its name, and explains what it means at Matariki.',
      'Give a card for each star, from a Māori source. The student matches each to its domain, and writes a hope to do with {interest} for Hiwa-i-te-rangi.',
      'Have the student plan how to share {interest} at a Matariki gathering, linking it to remembering, celebrating the present or looking ahead.',
    ],
  },
]);
