import { says } from '../triggers/cues';
import type { Subject, SubjectPractice } from './topic';

export const SUBJECTS: Record<Subject, SubjectPractice> = {
  maths: {
    cue: says('maths?|mathematics|numeracy|algebra|geometry|statistics'),
    engage: {
      udl: '8.2',
      text: 'Offer each practice question half-worked, with a hint or with no help, and let pupils move between them.',
    },
    scaffold: {
      udl: '5.3',
      text: 'Leave the worked example on show with its steps numbered, and let pupils cover it when they are ready.',
    },
  },
  science: {
    cue: says('(?<!social |computer )sciences?|biology|bio|chemistry|chem|physics'),
    engage: { udl: '7.4', text: 'Collect first ideas without names, and treat a changed mind as good science.' },
    scaffold: {
      udl: '5.3',
      text: 'Give the frame “I think … because …” and a part-labelled diagram, to drop when pupils no longer need them.',
    },
  },
  writing: {
    cue: says('english(?! (?:civil|channel))|literacy|ELA|language arts|SPaG'),
    engage: {
      udl: '8.5',
      text: 'Give each pupil one comment as they work: a place where it is working, and one thing to try next.',
    },
    scaffold: {
      udl: '5.3',
      text: 'Put your worked model on every table, for anyone to borrow from and then set aside.',
    },
  },
  reading: {
    cue: says(
      'english(?! (?:civil|channel))|literacy|ELA|language arts|phonics|guided reading|reading(?= ?$| workshop)',
    ),
    engage: {
      udl: '8.3',
      text: 'Let pupils try each idea on one partner before anything is shared, or think it through alone.',
    },
    scaffold: {
      udl: '5.3',
      text: 'Offer the frame “I think … because the text says …”, with the useful lines marked, until pupils no longer need it.',
    },
  },
  languages: {
    cue: says(
      'french(?! revolution)|spanish(?! (?:armada|civil|flu|conquest))|german(?! (?:unification|history))|gaeilge|latin(?! america| roots?)|indonesian|mandarin|italian(?! renaissance)|welsh|japanese(?! american)|te reo|MFL',
    ),
    engage: {
      udl: '7.4',
      text: 'Rehearse every phrase all together and then in pairs, so that nobody’s first try is in front of the class.',
    },
    scaffold: {
      udl: '5.3',
      text: 'Let pupils go from the full phrases to first letters to pictures alone, at their own pace.',
    },
  },
  history: {
    cue: says('hist(?:ory)?|social (?:studies|sciences?)|HASS|HSIE'),
    engage: {
      udl: '8.3',
      text: 'Give each pair one piece of evidence to bring to the class picture, so that every part is needed.',
    },
    scaffold: {
      udl: '5.3',
      text: 'Offer the frame “I think … because the evidence shows …”, to drop when pupils no longer need it.',
    },
  },
  geography: {
    cue: says('geography|geog|social (?:studies|sciences?)|HASS|HSIE'),
    engage: {
      udl: '7.2',
      text: 'Link the lesson to a place that pupils know, and invite anyone to add a place of their own.',
    },
    scaffold: {
      udl: '6.3',
      text: 'Give an organiser with three boxes, “where”, “what” and “why”, and the first one filled in.',
    },
  },
  society: {
    cue: says('business|economics|civics|citizenship|social (?:studies|sciences?)|HASS|government'),
    engage: {
      udl: '7.2',
      text: 'Show where this touches life in your own school or area, and collect pupils’ questions about it.',
    },
    scaffold: {
      udl: '6.3',
      text: 'Give a part-filled organiser with three columns: the term, what it means and an example.',
    },
  },
  belief: {
    cue: says("(?<!['’])RE|RS|religious (?:education|studies)"),
    engage: {
      udl: '8.4',
      text: 'Say that people who share a belief still differ, and that nobody will be asked to speak for one.',
    },
    scaffold: { udl: '6.3', text: 'Give a two-column organiser: what people do or teach, and why it matters to them.' },
  },
  wellbeing: {
    cue: says('PSHE|PSE|SPHE|SEL|RSE|health(?! (?:and|&) social)'),
    engage: { udl: '7.4', text: 'Say beforehand what the lesson covers, and agree a quiet way to step out or pass.' },
    scaffold: { udl: '5.3', text: 'Offer openings such as “They could …” and “One thing that helps is …”.' },
  },
  art: {
    cue: says('art|visual arts'),
    engage: {
      udl: '9.1',
      text: 'Show a rough first try of your own, and say that first tries are part of the work.',
    },
    scaffold: { udl: '6.2', text: 'Give a picture checklist of the stages, with clearing up as the last one.' },
  },
  making: {
    cue: says('DT|D&T|design (?:and )?tech\\w*|food tech\\w*|textiles|cookery|industrial tech\\w*'),
    engage: {
      udl: '8.2',
      text: 'Offer a second demonstration, and a first try beside you, to anyone who wants one.',
    },
    scaffold: {
      udl: '6.2',
      text: 'Give a picture checklist of the stages, with the tricky step marked and what to do if it goes wrong.',
    },
  },
  music: {
    cue: says('music'),
    engage: {
      udl: '7.4',
      text: 'Agree a silent stop signal, keep one quieter space, and let pupils choose who hears them.',
    },
    scaffold: {
      udl: '5.3',
      text: 'Offer a short part to copy from you first, and let pupils go on without it when they are ready.',
    },
  },
  drama: {
    cue: says('drama'),
    engage: {
      udl: '7.4',
      text: 'Have all groups try things at the same time, and make showing to the class a choice.',
    },
    scaffold: {
      udl: '6.2',
      text: 'Give a planning card: who is in it, where they are and what the audience should notice.',
    },
  },
  sport: {
    cue: says('PE|P\\.E\\.?|physical education|phys ed|HPE'),
    engage: {
      udl: '7.4',
      text: 'Set the pairs yourself, keep everyone taking part, and mark a calm spot for a breather.',
    },
    scaffold: {
      udl: '6.4',
      text: 'Let each pupil pick one cue to work on, and privately compare their first try with their last.',
    },
  },
  computing: {
    cue: says('computing|computer science|ICT'),
    engage: {
      udl: '9.1',
      text: 'Show one of your own errors and how you found it, so that getting stuck is seen as part of the work.',
    },
    scaffold: {
      udl: '6.2',
      text: 'Give a card for when it goes wrong: read it line by line, compare with the example, then ask.',
    },
  },
};

export const IN_ANY_SUBJECT: Omit<SubjectPractice, 'cue'> = {
  engage: {
    udl: '8.2',
    text: 'Offer the main task with a started example, with prompts only or with no help, and let pupils choose.',
  },
  scaffold: {
    udl: '6.3',
    text: 'Give a one-page organiser with the first part filled in, for pupils to add to as they go.',
  },
};
