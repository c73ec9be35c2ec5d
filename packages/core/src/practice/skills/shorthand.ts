export const WORN =
  /\b(?:coat|jacket|parka|blazer|jumper|sweater|hoodie|fleece|cardigan|shirt|top|vest|underwear|undies|\w*pants|trousers|shorts|skirt|dress|leggings|joggers|tights|socks|shoes|\w*boots|trainers|runners|sneakers|wellies|hat|cap|toque|beanie|scarf|neck ?warmer|snood|gloves|mitts|mittens|apron|smock|overalls|hair ?net|goggles|helmet|hi-?vis|pads|togs|swimsuit|rashie|uniform|lanyard)$/i;
export const EQUIPMENT =
  /^(?:cup|mug|bowl|spoon|knife|fork|pan|jug|cloth|sponge|bucket|towel|bread|paper|scissors|ruler|book|toothbrush)$/i;
export const SERVED = /\b(?:milk|water|juice|drink|fruit|veg\w*|salad|sides?|roll|bread|fork|spork|straw|yogh?urt)$/i;
export const ADDED =
  /\b(?:milk|water|powder|sugar|flour|eggs?|oil|cheese|ham|tea ?bag|coffee|cereal|oats|pasta|rice|noodles|sachet|fruit|banana|berries|yogh?urt|juice|ice|lettuce)\b/i;

/** One or two words that stand for the same step in any routine. */
export const SHORTHAND: readonly (readonly [typed: RegExp, step: string])[] = [
  [/^zip(?:per)?(?: up)?$/i, 'Do up the zip'],
  [/^buttons?$/i, 'Do up the buttons'],
  [/^laces$/i, 'Tie the laces'],
  [/^(?:velcro|straps)$/i, 'Fasten the straps'],
  [/^seat ?belt(?: on)?$/i, 'Fasten your seat belt'],
  [/^(toilet|bathroom|restroom|washroom|locker|office|carpet)$/i, 'Go to the $1'],
  [/^(shower|bath|snack|breakfast)$/i, 'Have your $1'],
  [/^(?:hand ?gel|saniti[sz]er)$/i, 'Rub in some hand gel'],
  [/^hair$/i, 'Get your hair ready'],
  [/^face$/i, 'Wash your face'],
  [/^(?:bin|trash|rubbish|garbage)$/i, 'Put any rubbish in the bin'],
  [/^name$/i, 'Write your name'],
  [
    /^(capital(?: letter)?|full stop|period|subject line|greeting|units?|answer|topic sentence|conclusion)$/i,
    'Write the $1',
  ],
  [/^soap$/i, 'Put on some soap'],
  [/^(powder|detergent|sugar|salt|sauce|toppings?|filling)$/i, 'Add the $1'],
  [/^hands$/i, 'Wash your hands'],
  [/^teeth$/i, 'Brush your teeth'],
  [/^(?:tooth)?paste(?: on)?$/i, 'Put toothpaste on the brush'],
  [/^(deodorant|sun ?screen|sun ?cream|shampoo|conditioner)$/i, 'Put on the $1'],
  [/^(pin|password|username|passcode|(?:id|lunch|pin) number)$/i, 'Type your $1'],
  [/^(tray|plate|napkin|receipt|ticket|basket|trolley)$/i, 'Take a $1'],
  [/^(cutlery|utensils)$/i, 'Take your $1'],
  [/^(entr[eé]e|main|dessert|pudding)$/i, 'Choose your $1'],
  [/^((?:lunch|dinner) (?:choice|order))$/i, 'Make your $1'],
  [/^(timetable|schedule)$/i, 'Check your $1'],
  [/^(date|title)$/i, 'Write the $1'],
  [/^(?:seat|sit)$/i, 'Sit in your seat'],
  [/^(?:queue|line)$/i, 'Join the queue'],
  [/^((?:bell|morning) work|do now|starter)$/i, 'Start the $1'],
  [/^((?:right|correct) \w+)$/i, 'Find the $1'],
  [/^((?:\w+ ){1,2}(?:card|pass))$/i, 'Use your $1'],
];
