// Some kinds bring particulars of their own into a step, so each is used only where the typed words bear it out.
import type { JobId } from './jobs';
import type { PieceId } from './pieces';

type Signs = Partial<Record<JobId | PieceId, RegExp>>;

/** Looked for in the words that set the work. */
export const OWN_SIGNS: Signs = {
  article: /article|news|report|front page|magazine|feature|column|press|blog/i,
  comic: /comic|cartoon|story ?board|strip|graphic novel|manga|(?:picture|story|children\Ss) ?book|panel/i,
  letter: /letter|e-?mail|postcard|reply|\bwrite (?:back |home )?to\b/i,
  review: /review|report|critique|recommend/i,
  slides: /slide|power ?point|ppt|presentation|keynote|canva|prezi|deck/i,
  talk: /speech|speak|talk|oral|present|pitch|debate|tell|deliver|statement|address|seminar|mihi/i,
  video:
    /video|film|shoot|record|cast|animat|trailer|documentary|vlog|stop.motion|advert|commercial|radio|bulletin|announcement|\b(?:TV|PSA)\b/i,
  cards: /cards\b|\b(?:an?|index|cue|flash|note) ?card\b(?! [a-z]+$)/i,
  draft: /draft|rough|sloppy|version|minutes|^write it\b/i,
  facts: /table|fact|bond|doubles|halves|count(?:ing| in| by)|numbers|\ds\b/i,
  instrument:
    /practi[sc]e|play|sing|learn|perform|scale|\bbars?\b|tune|piece|minutes|long tones|recorder|whistle|keyboard|piano|violin|guitar|ukulele/i,
  photo: /photo|picture|screenshot|shots/i,
  map: /map|route|plan\b/i,
  timeline: /line|order|chronolog/i,
};

/** Looked for anywhere in the assignment, since a heading often names the subject. */
export const SUBJECT_SIGNS: Signs = {
  artist: /\bart(?:ists?|works?)?\b|sketchbook|paint|sculpt|photographer|designer|illustrator/i,
  code: /\bcod(?:e|ing)|program|comput|scratch|python|java|html|web|\bapp\b|micro:?bit|arduino|makecode|unity/i,
  lab: /\blab|\bprac|experiment|investigat|scien|hypothes|method|results|fieldwork|biology|chemistry|physics/i,
  perform:
    /compos|music|\bbars?\b|melody|song|sound|rhythm|percussion|danc|choreo|drama|scene|role.?play|skit|routine|gymnast|warm.up|perform/i,
};
