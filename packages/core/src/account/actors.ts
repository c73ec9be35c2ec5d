// Who does what in a teacher's account.
import { clausesOf } from './clauses';

// A note written in a hurry drops its "I".
const DIARY_STYLE =
  /^(?:(?:ended up|had to) \w+|lost (?:it with|my)|found out|only (?:noticed|reali[sz]ed)|cold[- ]called|(?:gave|handed) back|raised my|snapped\b(?! (?:his|her|a|the))|(?:shouted|yelled) at (?!me\b|us\b)|confiscated|swapped|changed (?:the |his |her )?(?:seat|plan|time|lesson|room)\w*|made (?:fun|a joke)|grabbed (?:his|her|him)|(?:joked|laughed) (?:about|at) (?:his|her|him)|cancell?ed|issued|called (?:the office|home|security|for|on|SLT|admin)|took (?:his|her|their) (?:\w+ ){1,2}(?:off (?:him|her|them)|away|as|because)|gave (?:a |an )?(?:detention|warning|C[1-4])|(?:told|asked|sent|gave|made|kept|moved|called|took|let) (?:off )?(?:him|her|them|his|everyone|a (?:\w+ )?(?:boy|girl|child|pupil|student|kid)|the (?:whole )?class)\b)/i;
const OPENS_WITH_I =
  /^(?:(?!(?:he|she|they|said|says|shouted|told|when|while|because)\b)[\w,]+ ){0,6}I\b(?!['’]m (?:stupid|dumb))/i;
const I_AFTER_A_LEAD = /^(?:when|while|because)\b(?:.{0,60}? | )I (?!was\b|am\b)/i;
const SOMEONE_ELSE =
  /^(?:(?:the|a|an|my|our|his|her|their) (?:\w+ )?|(?:taxi|bus|lunch|supply|some|most) )?(?:TA|aide|assistant|teacher|colleague|head|principal|driver|mum|mom|dad|parents?|staff|adults?|others|everyone|people|classmates|peers|class|other \w+|another (?:girl|boy|child|pupil|student))\b(?!['’]s)(?! (?:\w+ )?(?:says?|said|reports?|tells?|told))/i;
const WHAT_THEY_DID =
  /\b(?:for (?=\w+ing\b)|(?:saw|caught|found|heard) (?=h(?:im|er)\b)|(?:when|after|as) (?=s?he\b))(.*)/i;

/** The adult's own action or feeling, as opposed to something about the pupil. */
export const isAboutWriter = (clause: string): boolean =>
  DIARY_STYLE.test(clause) || OPENS_WITH_I.test(clause) || I_AFTER_A_LEAD.test(clause);

/** What the pupil does, as exact pieces of the account. */
export const pupilClauses = (account: string): string[] =>
  clausesOf(account).flatMap((clause) => {
    if (!isAboutWriter(clause) && !SOMEONE_ELSE.test(clause)) return clause;
    return (
      /\b(?:s?he|they|one (?:girl|boy|child|pupil|student)) \w.*/i.exec(clause)?.[0].replace(/,? I .*/, '') ??
      WHAT_THEY_DID.exec(clause)?.[1] ??
      []
    );
  });
