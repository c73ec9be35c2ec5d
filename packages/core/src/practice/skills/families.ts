/** What comes before and after the main work in any skill of one kind. The teacher's own words go between. */
export interface Family {
  cue?: RegExp;
  before: readonly string[];
  after: readonly string[];
  adapt: string;
}

const PHOTOGRAPH_IT = 'Photograph each stage as someone who knows the skill does it, and lay the photos out in order.';

/** The first whose cue fits is used, and the last fits anything. */
export const FAMILIES: readonly Family[] = [
  {
    cue: /\b(?:wheelchair|hoist|walker|standing frame|crutch|catheter|stoma|tube feed|peg feed|inhaler|puffer(?! (?:jacket|coat))|asthma|insulin|medic|pills?\b|epi-?pen|contact lens|eye drops|physio|prosthe|tampon)/i,
    before: ['Go to the adult who is named in your care plan', 'Check together that everything in the plan is ready'],
    after: ['Tell or show the adult whether you are comfortable', 'Tick it off on your record, with the adult'],
    adapt: 'Ask the nurse or therapist who wrote the care plan for its exact steps, and type those in.',
  },
  {
    cue: /\b(?:app|online|website|log\w* ?(?:in|on|out)|laptop|chromebook|ipad|computer|software|google|canva|minecraft|python|html|upload|download|browser|garageband|imovie|photoshop)\b/i,
    before: ['Wake the device and sign in', 'Open the program that you need'],
    after: ['Check the screen against the last screenshot', 'Close the program once your work is safe'],
    adapt: 'Take a screenshot of each screen on the learner’s own device, and circle the one thing to press.',
  },
  {
    cue: /\b(?:cook|bak(?:e|ing)\b|recipe|kitchen|food tech|home ec|hospitality|fillet|fry|curry|stew|stir-?fry|jam\b|dough|batter\b|whisk|microwave|meal|h[aā]ng[iī]\b)/i,
    before: ['Wash your hands', 'Put on an apron', 'Set out the food and equipment on a clean surface'],
    after: ['Take the used equipment to the sink', 'Wipe the work surface'],
    adapt: 'Set things out from left to right in the order of use, and offer food gloves. Check for allergies.',
  },
  {
    cue: /^(?!.*\b(?:dissect|snare|trap|skin|hunt|gutt)).*\b(?:hives?|bees?|horses?|pony|sheep|lambs?|calf|calves|cattle|cows?|goats?|alpacas?|pigs?|hens|chickens|chooks|rabbits?|dogs?|livestock|animals?|salmon|trout|eels?|fish tank|aquarium)\b/i,
    before: ['Put on the clothing that the adult says the job needs', 'Set out the equipment for the job'],
    after: ['Check with the adult that the animals are safe', 'Put the equipment away', 'Wash your hands with soap'],
    adapt: `${PHOTOGRAPH_IT} Offer gloves, and keep a wet cloth in reach.`,
  },
  {
    cue: /\b(?:weld|lathe|chisel|rivet|workshop|woodwork|wood ?shop|metalwork|auto shop|forge|router|sander|(?:band|scroll|mitre|miter|table) ?saw|laser cut|dissect|chemi|experiment|lab\b|prac\b|acid|electrolysis|distil)/i,
    before: [
      'Tie back long hair and tuck in anything loose',
      'Put on the safety kit that the adult gives you',
      'Set out the equipment and ask the adult to check it',
    ],
    after: ['Make the equipment safe, with the adult', 'Clear the bench and wash your hands'],
    adapt: `${PHOTOGRAPH_IT} Rehearse with everything switched off first.`,
  },
  {
    cue: /\b(?:garden|plants?\b|planting|prun|mulch|soil|greenhouse|polytunnel|allotment|lawn|trees?\b|seeds?\b|harvest|turf|hay\b|seaweed)/i,
    before: ['Put on your work gloves', 'Carry the tools to the place that the adult shows you'],
    after: ['Show the adult what you have done', 'Clean the tools and put them away', 'Wash your hands'],
    adapt: `${PHOTOGRAPH_IT} Mark out one small place to work.`,
  },
  {
    cue: /\b(?:mak\w+ [^.]{1,40} (?:from|out of) |weav|sew|stitch|bead|felt|clay|carv|craft|origami|paint|sculpt|glaz|print(?:ing)?\b|dye|batik|quilt|basket\b|bracelet|necklace|wreath|lantern|mask\b|model\b|art\b)/i,
    before: [
      'Put a finished example where you can see it',
      'Lay out the materials in the order that you will use them',
    ],
    after: ['Compare your work with the example', 'Put your work somewhere safe', 'Put the materials away'],
    adapt: 'Make a sample of each stage, and lay the samples out in order for the learner to handle and match.',
  },
  {
    cue: /\b(?:calculat|solv|digits?\b|equation|fraction|decimal|percent|algebra|graph|histogram|angles?\b|area|volume|probabilit|multipl|divi[ds]|subtract|inequalit|formula|maths?\b|vectors?|indices|surds)/i,
    before: [
      'Put a worked example beside the question',
      'Underline what the question asks for',
      'Circle the information that it gives',
    ],
    after: ['Check each line against the worked example'],
    adapt: 'Write a worked example with one numbered line for each move, and a matching frame to fill in.',
  },
  {
    cue: /\b(?:ball|jump|vault|hurdle|discus|cartwheel|handstand|gymnastic|danc|haka|jig|reel|yoga|swim|stroke|athletics|cricket|tennis|golf|lacrosse|archery|curling|skat|ski(?:ing)?\b|surf|in pe\b)/i,
    before: ['Go to your marked space', 'Watch the movement done slowly', 'Copy the starting position'],
    after: ['Go back to your mark, ready for another go'],
    adapt: 'Film the movement from behind, so that nothing is mirrored, and let the learner pause and replay it.',
  },
  {
    before: ['Watch it done once, slowly, from start to finish', 'Put the photos of each stage in order'],
    after: ['Show the adult that you have finished'],
    adapt: PHOTOGRAPH_IT,
  },
];
