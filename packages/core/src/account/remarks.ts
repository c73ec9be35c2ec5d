// Tells the sentences that report something from those that judge, wonder or ask.
import type { Kit } from '../compose/kit';
import { REQUESTS, type Request } from '../practice/patterns/requests';
import weights from '../sorters/account-remark.json';
import { sorterFrom } from '../sorters/sorter';
import { sentencesOf } from '../text/sentences';
import { bothEnds, likeliest } from './sorters';

const sortRemark = sorterFrom(weights);
const MOST_READ = 20;
const LEAST = { asked: 0.2, unasked: 0.8, musing: 0.75, judgement: 0.7 };
const ASKS =
  /^(?:(?:I|we) )?(?:(?:just|really|don['’]?t) )?(?:want|need|would like)\b|\b(?:I|we)(?: (?:just |really )?(?:want|need)|['’]d (?:like|rather))\b(?<!\b(?:said|says|told|shouts)\b.{0,200})|^(?:also,? )?(?:can|could) you\b|^(?:please|give me|tell me|help me|write)\b|\bplan (?:to|for)\b|^(?:I(?:['’]m| am| was) )?(?:thinking|tempted|planning)\b|^(?:but |so |and )?(?:how|what|which|should|is|was|am|can|could|do|does|did|don['’]t)\b.*\?$|^(?:how|what) (?:do|can|should) (?:I|we)\b/i;

const MAY_ASK = /\b(?:want|need|should|like|goal|rather|give|make)\b|\?/i;

export interface Remarks {
  /** The sentences that say what happened or what the writer made of it. */
  told: string[];
  /** Those of `told` that read as a verdict on the pupil. */
  judgements: string[];
  requests: Request[];
}

export async function readRemarks(kit: Kit, account: string): Promise<Remarks> {
  const sentences = sentencesOf(account);
  const read = new Set(bothEnds(sentences, MOST_READ));
  const remarks: Remarks = { told: [], judgements: [], requests: [] };
  for (const sentence of sentences) {
    const sorted = read.has(sentence) ? await sortRemark(kit, sentence) : undefined;
    const is = (id: 'musing' | 'judgement') => sorted && likeliest(sorted, [{ id }], LEAST[id]);
    const asks = ASKS.test(sentence);
    const request =
      sorted && (asks || MAY_ASK.test(sentence)) && likeliest(sorted, REQUESTS, asks ? LEAST.asked : LEAST.unasked);
    if (request && !remarks.requests.includes(request)) remarks.requests.push(request);
    if (asks || request || is('musing')) continue;
    remarks.told.push(sentence);
    if (is('judgement')) remarks.judgements.push(sentence);
  }
  return remarks;
}
