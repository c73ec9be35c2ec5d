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
    way: 'Have the student write two problems on {name} that use real details from {interest}, with worked answers, and swap them with a partner.',
  },
  science: {
    cue: says('(?<!social |computer )sciences?|biology|bio|chemistry|chem|physics'),
    engage: { udl: '7.4', text: 'Collect first ideas without names, and treat a changed mind as good science.' },
    scaffold: {
      udl: '5.3',
      text: 'Give the frame “I think … because …” and a part-labelled diagram, to drop when pupils no longer need them.',
    },
    way: 'Have the student sum up their work on {name} in the style of {format}, using {keyWords} correctly.',
  },
  writing: {
    cue: says('english(?! (?:civil|channel))|literacy|ELA|language arts|SPaG'),
    engage: {
      udl: '8.5',
      text: 'Give each writer one comment as they work: a place where it is working, and one thing to try next.',
    },
    scaffold: {
      udl: '5.3',
      text: 'Put your worked model on every table, for anyone to borrow from and then set aside.',
    },
    way: 'Have the student write a few lines of their own about {interest} to practise {name}, and show a partner where they used it.',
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
      text: 'Offer the frame “I think … because the text says …”, with the useful lines marked for anyone who wants them.',
    },
    way: 'Have the student pick the key moment in today’s text and explain it to {character}, with two exact quotations as evidence.',
  },
  languages: {
    cue: says(
      'french(?! revolution)|spanish(?! (?:armada|civil|flu|conquest))|german(?! (?:unification|history))|gaeilge|mandarin|italian|welsh|japanese|MFL',
    ),
    engage: {
      udl: '7.4',
      text: 'Rehearse every phrase all together and then in pairs, so that nobody’s first try is in front of the class.',
    },
    scaffold: {
      udl: '5.3',
      text: 'Let pupils go from the full phrases to first letters to pictures alone, at their own pace.',
    },
    way: 'Have the student write a short exchange between themselves and {character}, with at least four of today’s phrases.',
  },
  history: {
    cue: says('history|social (?:studies|sciences?)|HASS|HSIE'),
    engage: {
      udl: '8.3',
      text: 'Give each pair one piece of evidence to bring to the class picture, so that every part is needed.',
    },
    scaffold: {
      udl: '5.3',
      text: 'Offer the frame “I think … because the evidence shows …”, to drop when pupils no longer need it.',
    },
    way: 'Have the student report on {topic} in the style of {format}. Every fact must come from the lesson’s sources.',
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
    way: 'Have the student sum up their work on {name} in the style of {format}, using {keyWords} correctly.',
  },
  society: {
    cue: says('business|economics|civics|citizenship|social (?:studies|sciences?)|HASS|government'),
    engage: { udl: '7.2', text: 'Use a real, local example for {name}, and collect pupils’ questions about it.' },
    scaffold: {
      udl: '6.3',
      text: 'Give a part-filled organiser with three columns: the term, what it means and an example.',
    },
    way: 'Have the student sum up their work on {name} in the style of {format}, using {keyWords} correctly.',
  },
  belief: {
    cue: says("(?<!['’])RE|RS|religious (?:education|studies)"),
    engage: {
      udl: '8.4',
      text: 'Say that people of one faith differ, and that nobody will be asked to speak for a religion.',
    },
    scaffold: { udl: '6.3', text: 'Give a two-column organiser: what people do or teach, and why it matters to them.' },
  },
  wellbeing: {
    cue: says('PSHE|PSE|SPHE|SEL|RSE|health(?! (?:and|&) social)'),
    engage: { udl: '7.4', text: 'Say beforehand what the lesson covers, and agree a quiet way to step out or pass.' },
    scaffold: { udl: '5.3', text: 'Offer openings such as “They could …” and “One thing that helps is …”.' },
    way: 'Have the student write three pieces of advice on {name} for a friend who also loves {interest}, each with its reason.',
  },
  art: {
    cue: says('art|visual arts'),
    engage: {
      udl: '9.1',
      text: 'Show your own rough trials beside the finished piece, and say that trials are part of the work.',
    },
    scaffold: { udl: '6.2', text: 'Give a picture checklist of the stages, with clearing up as the last one.' },
    way: 'Set a brief: a small piece for fans of {interest} that uses today’s technique. The student explains one choice.',
  },
  making: {
    cue: says('DT|D&T|design (?:and )?tech\\w*|food tech\\w*|textiles|cookery|industrial tech\\w*'),
    engage: {
      udl: '8.2',
      text: 'Offer a simpler and a more ambitious version of the same product, and let pupils switch.',
    },
    scaffold: {
      udl: '6.2',
      text: 'Give a picture checklist of the stages, with the tricky step marked and what to do if it goes wrong.',
    },
    way: 'Have the student record how they made it as {format}, using {keyWords}.',
  },
  music: {
    cue: says('music'),
    engage: {
      udl: '7.4',
      text: 'Agree a silent stop signal, keep one quieter space, and let pupils choose who hears them.',
    },
    scaffold: { udl: '5.3', text: 'Offer a short starter pattern to copy, change and then leave behind.' },
    way: 'Have the student use today’s skill in a short theme for {character}, and teach it to one partner.',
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
    way: 'Have the student give director’s notes on today’s scene in the style of {format}, naming two choices and their effect.',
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
    way: 'Have the student invent a short drill for today’s skill, themed on {event}, and teach it to one partner.',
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
    way: 'Have the student explain {name} to a beginner in the style of {format}, with one working example.',
  },
};
