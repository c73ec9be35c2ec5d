import type { Assumption } from './assumption';

/** The order in which to change things, gravest first. Any that are not here follow, by weight. */
const GRAVEST_FIRST = `
  strobe reenactment slur body-on-show spokesperson balance-sheet people-demeaned atrocity-in-role disclosure aid-withheld
  victim-blame lives-ranked stereotype close-to-home illness-as-joke homes-judged safe-home
  private-on-show income papers own-meals set-apart culture-costume discovery inherited free-meals poverty-blame
  home-on-show weight-blame frightening debated-lives no-exit eye-contact withheld-break shaming bang one-side our-people
  arrival-story left-out-of-treat left-over condition-as-fault
  family-tree worn-for-faith puberty-split social-norms grief family-past health-data parent-day baby-photo hair
  belongings missing-kit pity normal ability-label public-scores simulation english-only appearance household straight
  allergens normal-bodies body-data stillness penalty presents pay gendered-dress worship own-room tasting holiday
  bought-credit
`
  .trim()
  .split(/\s+/);

/** Each set is one concern in different words, so a sentence gets only one finding from it. */
const ALIKE = [
  'body-on-show body-data appearance health-data private-on-show',
  'own-meals food-morals weight-blame',
  'income belongings rich-examples pay home-survey fundraising',
  'home-on-show own-room household study-space home-tech own-image',
  'home-tech own-phone accounts homework',
  'own-kit bring-in missing-kit penalty home-project',
  'family-tree inherited describe-family baby-photo family-past local-roots',
  'mum-and-dad parent-day one-family inherited family-tree parents-jobs adult-help describe-family',
  'baby-photo bring-in',
  'grandparents family-event',
  'name-story adult-help',
  'holiday outing who-has-done true-of-all learnt-at-home insider-knowledge easy',
  'festival true-of-all presents',
  'worship one-faith taking-part-in-faith',
  'reenactment atrocity-in-role culture-costume simulation crowd',
  'culture-costume costume borrowed-sacred othering',
  'discovery one-side people-demeaned othering',
  'our-people one-side family-tree family-past',
  'papers own-culture spokesperson',
  'gendered-taste gendered-help boys-girls gender-roles gendered-dress puberty-split straight',
  'gendered-dress dress-smart dress-rule costume',
  'ability-label set-apart fixed-groups marked-out clever-label normal',
  'normal normal-bodies social-norms',
  'withheld-break penalty shaming forfeit no-opt-out',
  'prize contest left-out-of-treat',
  'left-out-of-treat left-over set-apart knocked-out',
  'left-over boys-girls gendered-taste',
  'bought-credit costume bring-in prize outing fundraising',
  'arrival-story family-tree family-past papers grandparents own-culture our-people local-roots',
  'condition-as-fault normal pity normal-bodies illness-as-joke',
  'stereotype othering people-demeaned culture-costume',
  'close-to-home atrocity-in-role reenactment grief disclosure frightening',
  'lives-ranked debated-lives',
  'safe-home own-room mum-and-dad',
  'public-scores peer-judged',
  'must-speak solo on-the-spot public-reading at-the-board talk-graded no-opt-out',
  'bang sudden-sound loudness surprise',
  'strobe lighting',
  'food-rules allergens',
  'colour-only colour-result',
  'race exercise same-target',
  'standing standing-long stillness',
  'speed test-conditions',
  'captions no-captions',
].map((ids) => ids.split(' '));

export const RANKED_IDS = [...GRAVEST_FIRST, ...ALIKE.flat()];

/** Higher is graver. */
export function gravityOf({ id, weight }: Assumption): number {
  const place = GRAVEST_FIRST.indexOf(id);
  return place < 0 ? weight : 3 + GRAVEST_FIRST.length - place;
}

export const areAlike = (a: Assumption, b: Assumption): boolean =>
  a === b || ALIKE.some((ids) => ids.includes(a.id) && ids.includes(b.id));
