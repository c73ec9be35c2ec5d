const THING =
  /\b(?:the|your|an?|some|\d+|two|three|four|five|six|ten) ((?:[\p{L}’'-]+ ){0,2}?[\p{L}-]+)(?=$|[,.]| (?:and|or|in|into|on|onto|with|from|to|for|at|by|using|up|down|out|off|over|together|carefully)\b)/giu;
const OBJECT_PRONOUN = /^(\w+ (?:at )?)(it|them)\b/;

/** "Sort them" after "Cut out the shapes". Left alone unless the step before names exactly one thing that fits. */
export function withThingNamed(order: string, before = ''): string {
  const [, verb, pronoun] = OBJECT_PRONOUN.exec(order) ?? [];
  if (!verb) return order;
  const things = [...before.matchAll(THING)].filter(
    ([, name = '']) =>
      /[^s]s$/.test(name) === (pronoun === 'them') && !/^(?:partner|group|teacher|class|minutes)$/.test(name),
  );
  const [whole = '', name] = things[0] ?? [];
  if (things.length !== 1) return order;
  return `${verb}${/^your/i.test(whole) ? 'your' : 'the'} ${name}${order.slice(verb.length + pronoun!.length)}`;
}
