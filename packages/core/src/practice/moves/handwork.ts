import { anyOf, does, says } from '../triggers/cues';
import { HAS_ROLES } from './grounds';
import { HAND_VERBS } from './hand-verbs';
import { anxiety, attention, communication, executive, literacy, sensory, social, type Family } from './kind';
import { KITCHEN, SCIENCE } from './settings';

export const BY_HAND =
  'Pupils learn this by doing it with their hands, so success does not rest on reading or writing.';

export const HANDWORK: Family = {
  id: 'handwork',
  moves: [
    executive(
      2,
      'Show the stages of this hands-on work as numbered pictures that stay in view, and set out only what each needs. Pupils can then find their place without asking.',
    ),
    sensory(
      2,
      'Let pupils look over the materials before this hands-on work, and give them elbow room and a place at the quieter end. Offer another way to handle anything that they dislike touching.',
    ),
    anxiety(
      1,
      'Say what often goes wrong in this hands-on work, and show how to put it right. A slip that was expected feels much less like failing.',
    ),
    attention(
      1,
      'Let pupils stand for this hands-on work, and have them put things down before you give the next instruction. Busy hands and listening compete.',
    ),
    communication(
      1,
      'Show each action of this hands-on work as you name it, and let pupils ask for help by pointing to where they are stuck. It is easier to show than to describe.',
    ),
    social(
      1,
      'Say which materials are shared for this, and give the words “Can I have that after you?” Getting a turn then does not depend on grabbing or going without.',
    ),
    literacy(
      1,
      'Read out any written instructions for this hands-on work, holding up each thing as you name it. Pupils can then get on without having to decode them.',
    ),
  ],
  kinds: [
    { id: 'handling', hints: does([...HAND_VERBS].join('|')), size: 2, strength: BY_HAND, moves: [] },
    {
      id: 'messy',
      names: says(
        'papier[- ]m[aâ]ch[eé]|slime|oobleck|(?:salt|play) ?dough|(?:with|from|the|wet|of) clay|compost|with (?:their |your |bare )?hands|modroc',
      ),
      hints: says('clay|soil|mud|plasticine|plaster|dough|foam|dig|pulp|plant'),
      size: 2,
      strength: BY_HAND,
      moves: [
        sensory(
          3,
          'Put out gloves, a tool and a damp cloth for this messy work, and let pupils clean their hands whenever they need to. Nobody should be coaxed to touch: for some the feel is unbearable.',
        ),
        anxiety(
          2,
          'Tell pupils beforehand what they will be handling and how they can get clean. Let anyone watch first, or work with a tool.',
        ),
      ],
    },
    {
      id: 'cutting',
      names: anyOf(
        does('cut', 'out|along|up|paper|card|strips?'),
        says('(?<=^|then |and |, |now |they )(?:glue|paste|stick)(?! to| with)|collage|cut (?:and|&) (?:stick|paste)'),
      ),
      hints: says('cut\\w*|glu\\w+|past\\w+|stick\\w*|tear|torn|fold\\w*|scissors|trim|origami'),
      unless: says('stick (?:figures?|people|man|men)|post-its?|cut (?:costs|down|back)'),
      size: 1,
      strength: BY_HAND,
      moves: [
        sensory(
          2,
          'Offer a glue stick or tape in place of wet glue, with a damp cloth to hand. Sticky fingers can take up all of a pupil’s attention.',
          { only: says('glu(?:e|es|ed|ing)|past(?:e|es|ed|ing)|stick(?:ing)?|collage') },
        ),
        sensory(
          2,
          'Put out spring-loaded and left-handed scissors, and some pieces ready cut, for anyone to take. Cutting tires or hurts some hands.',
          { only: says('cut\\w*|trim|snip|scissors') },
        ),
        executive(
          2,
          'Show a finished one, and give each pupil a tray for their pieces. Have them lay everything out and check it before they fix anything in place.',
          { only: says('cut\\w*|glu\\w+|past\\w+|stick\\w*|collage') },
        ),
        anxiety(
          2,
          'Have spares on show, and say that edges need not be perfect. A step that cannot be undone stops some pupils from starting.',
        ),
      ],
    },
    {
      id: 'building',
      names: anyOf(
        does(
          'build|construct|assemble|make',
          'models?|bridges?|towers?|prototypes?|structures?|puppets?|boats?|rockets?|shelters?|box\\w*|kites?|dioramas?|masks?|vehicles?|cars?|straws|cardboard|paper plate|string|lego|bottles?',
        ),
        says('junk model\\w*'),
      ),
      hints: says('build\\w*|construct\\w*|assembl\\w+|mak(?:e|es|ing)|attach|tape|tie|join|fix|affix|stack|lego'),
      unless: anyOf(
        says('sequence|argument|sentences?|graph|on (?:prior|what)'),
        /\b(?:attach|tape|affix) (?:[“"]|(?:the |a )?labels?)/i,
      ),
      size: 2,
      strength: 'Pupils can show an idea by making it, so success does not rest on reading or writing.',
      moves: [
        executive(
          3,
          'Break the making into three or four stages, with a picture of each, and have pupils gather what they need first. Warn them well before it is time to stop.',
        ),
        anxiety(
          2,
          'Say that first tries at making this often go wrong, and keep spare materials in view. Let pupils see you fix one of your own, so a setback is not the end.',
          { only: says('build\\w*|construct\\w*|assembl\\w+|mak(?:e|es|ing)|model\\w*') },
        ),
        social(
          2,
          'Where pupils make this together, name who holds and who joins, and say when to swap. Otherwise one pair of hands tends to take over.',
        ),
        attention(
          2,
          'Let pupils stand or use the floor for the making, and fetch materials a stage at a time. Give notice before you stop them, as it is hard to leave half done.',
        ),
        communication(
          2,
          'Let pupils show an idea or a problem with the pieces themselves as they make this. Put up the names of the parts, so they can point to what they need.',
        ),
      ],
    },
    {
      id: 'tools',
      names: says(
        '(?:tenon|coping|hack) ?saws?|pillar drill|solder\\w*|sewing machines?|glue guns?|chisel\\w*|craft kni\\w+|lino cut\\w*|thread up',
      ),
      hints: says('saw\\w*|drill\\w*|sand|file|hammer\\w*|machines?|carve|whittl\\w+|iron|screw|punch'),
      size: 2,
      strength: BY_HAND,
      overrules: ['threadwork', 'cutting'],
      moves: [
        executive(
          3,
          'Keep a numbered photo card of the steps, safety checks included, beside the tools. Have pupils show you each stage before the next, so that a missed one is caught early.',
        ),
        sensory(
          3,
          'Let pupils try each tool on scrap with you first, and offer a work place away from the busiest ones. If it is noisy, offer ear defenders and agree a stop signal that they can see.',
        ),
        anxiety(
          2,
          'Give a practice go with the tool on scrap, with you alongside, and show how a slip is put right. Fear of getting hurt or spoiling the piece can stop a pupil starting.',
        ),
        attention(
          2,
          'Have pupils put tools down safely and stretch between stages, and give anyone waiting a job to do. Careful handwork is hard to keep up without a pause.',
        ),
      ],
    },
    {
      id: 'threadwork',
      names: anyOf(
        does('sew|weave|stitch|knit|plait|embroider'),
        says('(?:running|cross|blanket|back) ?stitch|weaving'),
      ),
      hints: says('sew\\w*|knots?|needle|thread|lash|bracelets?'),
      size: 2,
      strength: BY_HAND,
      moves: [
        executive(
          3,
          'Keep a large sample of each stage of this threadwork where pupils can handle it, in order. They can then check their own against it, and need not remember a demonstration.',
        ),
        sensory(
          2,
          'Let pupils feel the materials first, and offer a thicker, smoother thread or cord that is easier to grip. Scratchy fibres and fiddly ends are a real strain for some hands.',
        ),
        anxiety(
          2,
          'Say that tangles happen to everyone, and show how to undo one. Have a few ready started, so that a fiddly first step does not defeat anyone.',
        ),
      ],
    },
    {
      id: 'cooking',
      names: anyOf(does('chop|peel|knead|bake|fry|simmer|whisk|grate|cook|dice'), says('follow(?:ing)? the recipe')),
      hints: says('recipe|cook\\w*|flour|dough|pan|oven|salad|sandwich|ingredients|pastry|slice|grill|make'),
      setting: KITCHEN,
      notIn: says('microscopes?|forceps|test tubes?'),
      size: 2,
      overrules: ['experiment', 'cutting'],
      strength: BY_HAND,
      moves: [
        sensory(
          3,
          'Check allergies, say which smells, textures and noises this food work brings, and offer gloves or a utensil and a place near fresh air. Keep tasting optional.',
        ),
        executive(
          3,
          'Give the recipe as numbered pictures to tick off, and have pupils set everything out in order first. Use a timer for any wait, so that nothing rests on remembering.',
        ),
        anxiety(
          2,
          'Show any hot or sharp step of the food work first, and let pupils do it with an adult beside them. Say that it need not turn out like yours.',
        ),
        social(
          2,
          'Share out the food jobs by name, clearing up included, and teach “Behind you” for passing. Nobody then has to negotiate in a tight space.',
        ),
        literacy(
          2,
          'Put a photo beside each step of the recipe, and write quantities in full. Pupils can then check it at a glance with their hands busy.',
        ),
      ],
    },
    {
      id: 'experiment',
      names: says(
        '(?:carry out|conduct|do|perform|run|set up)s? (?:\\w+ ){1,2}(?:experiments?|investigation|practical|apparatus)|prac|(?:required )?practical(?=:| on| in| \\W)|titrat\\w+|bunsen\\w*|burners?|test tubes?|fair test|(?:build|make)s? (?:\\w+ ){1,2}circuits?',
      ),
      hints: says(
        'experiment\\w*|investigat\\w+|test\\w*|pipette|swirl|flask|beakers?|quadrats?|practical|pour|heat|add|mix|stir|drop|dip\\w*|place|put|shine|magnets?|swing|fill|launch',
      ),
      setting: SCIENCE,
      unless: says('program\\w*|code|designs?|^(?:write|label|list|copy|read|watch)|intro(?:duction)? to'),
      size: 2,
      strength: 'Pupils find out at first hand, so the learning does not rest on talk and print alone.',
      moves: [
        executive(
          3,
          'Give the method for this practical as a short picture checklist, with the equipment set out in the same order. Pupils tick each step, so they can see where they have got to.',
        ),
        sensory(
          2,
          'Say what pupils will see, hear, smell or touch in this practical before it starts. Keep a place at the calmer end, and let anyone observe and record until they are ready to handle things.',
        ),
        anxiety(
          2,
          'Show the practical once, with what to do if something goes wrong, and say that an unexpected result is still a result. Pupils then need not fear spoiling it.',
        ),
        social(
          2,
          'Where pupils share this practical, name who handles, who watches and who records, and swap each time. The equipment then does not stay with the most confident.',
          { done: HAS_ROLES },
        ),
        communication(
          2,
          'Let pupils report what happens in the practical by pointing, sketching or choosing from a few describing words. Noticing and wording it at once is a lot to ask.',
        ),
        attention(
          2,
          'Start the practical straight after the safety points, with pupils standing and something for each to watch or time. Have equipment put down before you speak to the class.',
        ),
      ],
    },
  ],
};
