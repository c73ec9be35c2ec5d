import nlp from 'compromise';

// The verb or a preposition, then the words up to the next one.
const NOUN_SLOT =
  /(?<=^\w+ (?:up |out |down |a?round )?|\b(?:at|of|using|with|on|in|from|into|onto) )(?!(?:up|out|down|a?round|at|of|with|on|in|from|into|to|for) )[\p{L}-]+(?: [\p{L}-]+){0,2}?(?=$|[,.:]| (?:[-–]|at|of|using|with|on|in|from|into|onto|to|for|and|about|as|together)\b)/gu;
const NEEDS_NO_ARTICLE =
  /\b(?:the|an?|your|each|every|own|some|this|that|one|two|three|four|five|another|it|them|what|how|why|at|of|with|on|in|to|for|and|using|back|aloud|me|everything|something|water|best|pen|pencil|alone|again|first|next|part|turns|direction|order|silence|front|place|time|half)\b/i;

/** Shorthand drops "the" and "a", which a child reading a card needs: "Look at picture" to "Look at the picture". */
export function withArticles(order: string): string {
  return order.replace(NOUN_SLOT, (words, at: number) => {
    const isOneThing =
      !/s$|^\p{Lu}\p{Ll}/u.test(words) &&
      nlp(`the ${words}`).has('^the (#Adjective|#Noun|#Gerund)* #Noun$') &&
      !/ly$/.test(words);
    if (
      !isOneThing ||
      NEEDS_NO_ARTICLE.test(words) ||
      nlp(words).has('#Adjective$') ||
      (/(?:^play| in) $/i.test(order.slice(0, at)) &&
        !/ /.test(words) &&
        !/circle|book|table|grid|atlas|box/.test(words)) ||
      /[:?]/.test(order.slice(0, at))
    )
      return words;
    const isNew = /^(?:write|draw|make|create|design|build|plan|(?:roll|shape|fold|turn|make) .* into) $/i.test(
      order.slice(0, at),
    );
    return `${isNew ? (/^[aeiou]/i.test(words) ? 'an' : 'a') : 'the'} ${words}`;
  });
}
