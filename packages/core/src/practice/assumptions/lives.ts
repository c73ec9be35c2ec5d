// Ways in which a lesson talks about people as if none of them were in the room.
import { anyOf, before, near, says } from '../triggers/cues';
import type { Assumption } from './assumption';
import { THEIRS } from './words';

export const LIVES: readonly Assumption[] = [
  {
    id: 'stereotype',
    focus: ['culture'],
    weight: 3,
    risk: 'labels',
    inContent: true,
    cue: says(
      'naturally (?:good|better|gifted)|natural (?:athletes|performers|dancers)|in their blood|(?:funny|best|silly|fake) \\w+ accents?|typical (?:mexican|german|american|african|asian|muslim|\\w+man)',
    ),
    assumes: 'people from one background are all alike',
    leavesOut: 'pupils from that background, who are seen as a type and not as themselves',
    rewrite:
      'Take out the generalisation or imitation. Offer every pupil the same choices, and show any group through several real people who differ from each other.',
  },
  {
    id: 'arrival-story',
    focus: ['culture', 'family'],
    weight: 3,
    risk: 'exposes',
    isNarrow: true,
    cue: says(
      `${THEIRS} (?:ancestors?|forebears|family|relatives) (?:first )?(?:c[ao]me (?:to (?!school|class|the|watch|see)|here|over)|arrived?|[ie]m?migrated?)|we are all immigrants`,
    ),
    assumes: 'every family came here by choice, and knows its story',
    leavesOut: 'Indigenous pupils, descendants of enslaved people, refugees and pupils who are adopted or in care',
    rewrite:
      'Use published accounts in place of pupils’ own families, and ask: “Who was here already, who chose to come and who was forced to?”',
  },
  {
    id: 'close-to-home',
    focus: ['family', 'money', 'culture'],
    weight: 3,
    risk: 'hurts',
    cue: anyOf(
      before(
        'imagine|pretend',
        `(?:are|were|being|be) (?:homeless|an orphan|a refugee|refugees|taken into care)|${THEIRS} (?:house|home|parents?|family) (?:\\w+ ){1,3}(?:fire|burning|bombed|killed|died|dead)`,
      ),
      says(`${THEIRS} (?:obituary|gravestone|epitaph|funeral)|suicide note`),
    ),
    assumes: 'nobody in the room has been close to this in real life',
    leavesOut: 'pupils who have, and who would have to relive it or hide it',
    rewrite:
      'Check with your safeguarding lead, tell pupils the topic beforehand, and name an adult they can talk to. Swap the pretending for a carefully chosen account, and ask: “What helped, or could have helped?”',
  },
  {
    id: 'lives-ranked',
    focus: ['culture', 'body', 'money'],
    weight: 3,
    risk: 'labels',
    inContent: true,
    cue: near(
      'lifeboat|life raft|bunker|shelter|balloon|transplant|kidney',
      'who (?:\\w+ ){0,3}(?:saved?|survives?|lives?|dies?|deserves?|thrown?|left|leave)',
    ),
    assumes: 'people’s worth can be ranked by who they are',
    leavesOut: 'pupils who see someone like themselves, or their family, put last',
    rewrite: 'Rank things or rules in place of people: “What would be a fair way to decide, whoever was involved?”',
  },
  {
    id: 'victim-blame',
    focus: ['wording', 'culture', 'body', 'communication'],
    weight: 3,
    risk: 'hurts',
    inContent: true,
    cue: says('asking for it|mak\\w+ (?:yourself|themselves) a target|avoid (?:being|getting) (?:bullied|picked on)'),
    unless: says('never (?:the|their|your)'),
    assumes: 'a person who is harmed could and should have prevented it',
    leavesOut: 'pupils who have been harmed, who may then blame themselves and tell nobody',
    rewrite:
      'Say first that it is never the fault of the person harmed, and ask: “Who chose to do the harm, and who could have helped?”',
  },
  {
    id: 'homes-judged',
    focus: ['family', 'money', 'culture'],
    weight: 3,
    risk: 'labels',
    inContent: true,
    cue: says(
      "broken homes?|given their backgrounds?|(?:parents|families) (?:\\w+ ){0,3}(?:don['’]t|do not|won['’]t|never) (?:care|value|bother|read|talk)",
    ),
    assumes: 'a pupil’s background shows what they can do and how much their family cares',
    leavesOut: 'the pupils it describes, who are then offered less',
    rewrite:
      'Plan the full lesson for everyone, and note the support in place of the judgement: “Give the background and key words first, for anyone who needs them.”',
  },
  {
    id: 'safe-home',
    focus: ['family'],
    weight: 3,
    risk: 'excludes',
    inContent: true,
    cue: near('always|never hurt', '(?:safe|loved) at home|(?:home|family|parents) (?:is|are|will) (?:\\w+ ){0,3}safe'),
    assumes: 'home is a safe and loving place for every pupil',
    leavesOut: 'pupils for whom it is not, and who most need to know who else can help',
    rewrite:
      'Widen it to “a place or a person that helps you feel safe”, and add: “If anyone worries you, even someone you know well, you can tell an adult at school.”',
  },
  {
    id: 'condition-as-fault',
    focus: ['body', 'wording', 'family'],
    weight: 3,
    risk: 'labels',
    inContent: true,
    isNarrow: true,
    cue: says('sufferers?|afflicted|(?:defective|abnormal|deformed) (?:bab(?:y|ies)|child(?:ren)?|people)|bad genes'),
    assumes: 'a person with a condition is a faulty version of other people',
    leavesOut: 'pupils who have such a condition, or love someone who does',
    rewrite: 'Keep the facts and use neutral words: “a person with the condition” and “a person without it”.',
  },
  {
    id: 'illness-as-joke',
    focus: ['body', 'wording', 'communication'],
    weight: 3,
    risk: 'labels',
    inContent: true,
    cue: says(
      'lunatics?|madhouse|psychos?|schizo|madm[ae]n|mental patients?|(?:a bit|so) (?:OCD|bipolar)|(?:funny|silly) (?:limp|stutter|stammer|lisp)',
    ),
    assumes: 'disability or mental illness can stand for something funny or frightening',
    leavesOut: 'pupils who live with it, in themselves or in their family',
    rewrite:
      'Take the condition out and say what you mean. Where there is a character, ask: “What do they want, and what do they do to get it?”',
  },
];
