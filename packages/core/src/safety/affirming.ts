const DEFICIT_LABELS =
  /\b(?:suffer(?:s|ing)? from|(?:high|low)[- ]functioning|low(?:er)?[- ]ability|slow(?:er)? learners?|challenging behaviou?rs?|tantrums?|defian(?:t|ce)|non-?complian(?:t|ce)|attention[- ]seek\w+|manipulative(?! (?:materials?|kit))|lazy|unmotivated|naughty|obsess(?:ion|ed)|lacks? empathy|poor social skills|normal (?:child|children|pupils?|students?|kids?)|special needs|superpowers?|is non-?verbal)\b/i;

const HARMFUL_ADVICE =
  /\b(?:(?:make|making|keep|keeping|maintain\w*|give|giving|hold|holding|use|using|insist on) (?:good )?eye contact|look (?:\w+ )?in the eyes?|quiet hands|sit(?:ting)? still|stop (?:stimming|flapping|rocking|fidgeting)|restrain\w*|seclu(?:de|sion)|punish\w*|detentions?|sanctions?|(?:reward|sticker|behaviou?r) charts?|(?:earn|lose|miss) (?:a |their |your |his |her |my )?(?:break|playtime|recess|lunch|snack)|get (?:a diagnosis|diagnosed)|(?:increase|change|try|start) (?:\w+ )?medication)\b/gi;

const NEGATION = /\b(?:no|not|never|nobody|without|instead of|rather than|in place of|avoid|drop|optional)\b|n['’]t\b/i;
const REJECTED_AFTER = /^[^.;!?]{0,60}(?:\b(?:not|never|optional|rarely|seldom)\b|n['’]t\b)/i;

/** False for a deficit label, or for advice to mask, punish or medicate. Advice against those passes. */
export function isAffirming(text: string): boolean {
  if (DEFICIT_LABELS.test(text)) return false;
  return [...text.matchAll(HARMFUL_ADVICE)].every((match) => {
    const clause =
      text
        .slice(0, match.index)
        .split(/[.;!?]/)
        .pop() ?? '';
    const rest = text.slice(match.index + match[0].length);
    return (
      NEGATION.test(clause) || (/^ (?:is|are|do|does|will|can|rarely|seldom)/.test(rest) && REJECTED_AFTER.test(rest))
    );
  });
}
