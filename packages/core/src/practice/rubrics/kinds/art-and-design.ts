import type { Rubric } from '../rubric';

export const ART_AND_DESIGN: readonly Rubric[] = [
  {
    id: 'art',
    field: 'art',
    criteria: [
      {
        name: 'Ideas',
        called:
          'creativity, originality, idea, concept, planning, imagination, design, meaning, exploring, experimentation',
        levels: [
          'Chooses a subject, colour or material',
          'Tries out more than one idea',
          'Develops an idea of their own from first tries to the finished piece',
          'Combines or changes ideas to get across a mood or meaning',
        ],
      },
      {
        name: 'Using the materials',
        called: 'technique, skill, craftsmanship, use of materials, control, media, execution, use of media, skills',
        levels: [
          'Makes marks or shapes with the materials',
          'Uses the technique shown in part of the piece',
          'Controls the technique to get the effect that they want',
          'Adapts or combines techniques for a new effect',
        ],
      },
      {
        name: 'Composition',
        called: 'layout, use of space, arrangement, elements of art, balance, final piece',
        levels: [
          'Places one main shape or subject',
          'Arranges several parts in the space',
          'Arranges shape, colour and space so that the piece works as a whole',
          'Uses contrast or placing to lead the eye',
        ],
      },
    ],
    supports: [
      'Show the technique in stages, and leave an example of each stage in view, with scrap for first tries.',
      'Offer a choice of tools, including easy-grip ones, with gloves or a dry material for anyone.',
    ],
  },
  {
    id: 'drawing',
    field: 'art',
    criteria: [
      {
        name: 'Shape and proportion',
        called: 'proportion, accuracy, observation, shape, proportions, likeness, scale',
        levels: [
          'Draws the outline of one main shape',
          'Draws the main shapes, using guide lines or a grid',
          'Keeps the parts in proportion and in place, as observed',
          'Catches the small irregular shapes that make this subject itself',
        ],
      },
      {
        name: 'Tone',
        called: 'shading, value, range of tone, light and shadow, form, tonal range, contrast',
        levels: [
          'Makes a light and a dark area',
          'Uses light, middle and dark tones',
          'Blends a range of tones to show form and where the light falls',
          'Shows highlights, cast shadows and reflected light',
        ],
      },
      {
        name: 'Line and texture',
        called: 'mark making, line, texture, detail, technique, line quality, pencil control',
        levels: [
          'Tries two kinds of mark',
          'Adds marks for some details',
          'Chooses lines and marks that suit each surface and edge',
          'Varies weight and detail to draw the eye to one area',
        ],
      },
    ],
    supports: [
      'Offer a grid, a viewfinder or a black-and-white photo to work from, and a choice of subject.',
      'Show the drawing in three stages, and give a tone strip and scrap paper for first tries.',
    ],
  },
  {
    id: 'perspective',
    field: 'art',
    criteria: [
      {
        name: 'Perspective lines',
        called: 'perspective, accuracy, vanishing point, technique, use of perspective',
        levels: [
          'Marks a horizon and a vanishing point',
          'Joins a shape’s corners to the vanishing point',
          'Takes every receding edge to its vanishing point, with uprights kept upright',
          'Draws openings, curves or stacked forms in perspective',
        ],
      },
      {
        name: 'Depth',
        called: 'space, scale, proportion, size, shading',
        levels: [
          'Puts one thing in front of another',
          'Makes far things smaller',
          'Uses size, overlap and spacing to show distance',
          'Fades tone or detail into the distance',
        ],
      },
      {
        name: 'Detail and ideas',
        called: 'detail, creativity, composition, originality, design',
        levels: [
          'Adds one detail of their own',
          'Adds details to the main forms',
          'Builds a full scene whose details follow the perspective',
          'Chooses a viewpoint that adds drama or tells a story',
        ],
      },
    ],
    supports: [
      'Offer a sheet with the horizon and guide lines started, and a non-slip ruler.',
      'Trace the lines on a photo first, and leave a step card in view.',
    ],
  },
  {
    id: 'painting',
    field: 'art',
    criteria: [
      {
        name: 'Colour',
        called: 'colour mixing, use of colour, mixing, colour choice, colour theory, colours',
        levels: [
          'Mixes two colours to make a new one',
          'Mixes lighter, darker or in-between colours, with a chart',
          'Mixes and chooses the colours that the piece needs',
          'Uses warm, cool or contrasting colours for mood or depth',
        ],
      },
      {
        name: 'Handling paint',
        called: 'technique, brushwork, brush control, control, skill, craftsmanship, application, painting technique',
        levels: [
          'Makes marks with a brush or another tool',
          'Covers areas and follows edges',
          'Controls the brush and the amount of paint or water for each area',
          'Layers or varies strokes to show texture',
        ],
      },
      {
        name: 'Composition',
        called: 'layout, use of space, design, arrangement, final piece',
        levels: [
          'Places one main shape',
          'Plans where the main parts go',
          'Arranges the parts to use the whole space',
          'Uses placing and contrast to lead the eye',
        ],
      },
    ],
    supports: [
      'Offer thick and thin brushes, sponges and gloves, with scrap paper for testing.',
      'Keep a colour-mixing chart and an example of each stage in view.',
    ],
  },
  {
    id: 'artist-style',
    field: 'art',
    criteria: [
      {
        name: 'Features of the style',
        called:
          "style, artist's style, influence, link to artist, artist link, understanding, knowledge of the artist, use of colour",
        levels: [
          'Picks out one feature of the artist’s work',
          'Tries one of its features in their own piece',
          'Uses several features of the style, such as its colour, line or shape',
          'Chooses which features to keep and which to change, and says why',
        ],
      },
      {
        name: 'Own idea',
        called: 'creativity, originality, ideas, personal response, composition, imagination',
        levels: [
          'Chooses a subject',
          'Changes part of the example to make it their own',
          'Applies the style to a subject or arrangement of their own',
          'Uses the style to get across a mood or message',
        ],
      },
      {
        name: 'Technique',
        called: 'skill, craftsmanship, use of materials, control, media, brushwork',
        levels: [
          'Makes marks or shapes with the materials',
          'Uses the technique shown in part of the piece',
          'Controls the technique across the whole piece',
          'Refines the technique after trying it in different ways',
        ],
      },
    ],
    supports: [
      'Keep prints of the artist’s work on each table, with the key features labelled.',
      'Offer a choice of tools and scrap for first tries, with gloves or a dry material for anyone.',
    ],
  },
  {
    id: 'clay',
    field: 'art',
    criteria: [
      {
        name: 'Forming',
        called: 'construction, form, shape, technique, building, structure, craftsmanship, even walls',
        levels: [
          'Presses, rolls or pinches the clay into a shape',
          'Builds the basic form, following a demonstration',
          'Builds a form of even thickness that holds its shape',
          'Refines or alters the form to suit their design',
        ],
      },
      {
        name: 'Joining and finishing',
        called: 'joining, joins, score and slip, finish, smoothing, finishing',
        levels: [
          'Presses two pieces together, or smooths one area',
          'Joins or smooths with a step card alongside',
          'Makes any joins firm, and finishes edges and surfaces',
          'Adds a part that stands out from the form and stays secure',
        ],
      },
      {
        name: 'Surface design',
        called: 'decoration, texture, design, surface, creativity, detail, glaze, pattern',
        levels: [
          'Presses a mark into the clay',
          'Adds a pattern or texture',
          'Decorates in a way that suits the form and their idea',
          'Combines carved and raised details',
        ],
      },
    ],
    supports: [
      'Offer gloves, tools or a drier modelling material, and somewhere to wash at any time.',
      'Leave an example of each stage on the table.',
    ],
  },
  {
    id: 'sculpture',
    field: 'art',
    criteria: [
      {
        name: 'Form',
        called: 'shape, three dimensional form, design, proportion, composition',
        levels: [
          'Makes a shape that stands or hangs',
          'Builds the main parts of the form',
          'Makes a form that shows their idea from more than one side',
          'Uses gaps, balance or pose to suggest movement or mood',
        ],
      },
      {
        name: 'Construction',
        called: 'joining, technique, craftsmanship, stability, structure, use of materials',
        levels: [
          'Joins two pieces',
          'Uses a joining method that was shown',
          'Shapes and joins the materials so that the piece holds firm',
          'Solves a problem of weight or balance in their own way',
        ],
      },
      {
        name: 'Surface and detail',
        called: 'finish, detail, texture, decoration, creativity',
        levels: [
          'Chooses a colour or texture',
          'Adds details to part of the piece',
          'Finishes the surface in a way that suits the idea',
          'Uses the material’s own qualities as part of the meaning',
        ],
      },
    ],
    supports: [
      'Offer a ready-made base or frame, and several ways to join things.',
      'Give gloves or dry materials to anyone, and a tray for unfinished work.',
    ],
  },
  {
    id: 'printmaking',
    field: 'art',
    criteria: [
      {
        name: 'Design',
        called: 'idea, composition, creativity, pattern, planning',
        levels: [
          'Chooses a shape or line to print',
          'Draws a simple design for the block',
          'Makes a design whose shapes read clearly when printed',
          'Plans for reversal, repeats or a second colour',
        ],
      },
      {
        name: 'Making the block',
        called: 'cutting, carving, block, technique, tool use, craftsmanship',
        levels: [
          'Makes a mark in or on the block, safely',
          'Transfers the main lines, using the tools safely',
          'Makes clean raised and lowered areas, using the tools safely',
          'Varies the marks to give texture or tone',
        ],
      },
      {
        name: 'Printing',
        called: 'print quality, inking, prints, registration, final print',
        levels: [
          'Takes a print from an inked block',
          'Inks and prints, following a step card',
          'Takes even, well-placed prints',
          'Adjusts ink or pressure after a test, and lines up layers or repeats',
        ],
      },
    ],
    supports: [
      'Offer foam in place of lino, with a non-slip mat or bench hook, and gloves.',
      'Set out the printing table in order, with a photo at each step.',
    ],
  },
  {
    id: 'collage',
    field: 'art',
    criteria: [
      {
        name: 'Choosing materials',
        called: 'materials, colour, texture, selection, creativity, ideas',
        levels: [
          'Picks pieces that they like',
          'Sorts and picks pieces by colour or texture',
          'Chooses colours, textures or images that suit their idea',
          'Puts unlike pieces together to make a new meaning or effect',
        ],
      },
      {
        name: 'Arranging',
        called: 'composition, layout, design, use of space, arrangement',
        levels: [
          'Places pieces on the background',
          'Tries more than one arrangement',
          'Arranges the pieces so that the subject or pattern is clear',
          'Uses layers, size or spacing to lead the eye',
        ],
      },
      {
        name: 'Cutting and fixing',
        called: 'technique, craftsmanship, cutting, gluing, skill',
        levels: [
          'Fixes ready-cut pieces',
          'Tears or cuts pieces to a rough shape',
          'Shapes pieces to fit, and fixes them firmly',
          'Uses torn and cut edges for different effects',
        ],
      },
    ],
    supports: [
      'Offer ready-cut pieces, loop scissors and glue sticks or spreaders.',
      'Let pupils photograph an arrangement before fixing it.',
    ],
  },
  {
    id: 'photography',
    field: 'art',
    criteria: [
      {
        name: 'Framing',
        called: 'composition, rule of thirds, viewpoint, angles',
        levels: [
          'Takes a picture with the subject in it',
          'Tries more than one distance or angle',
          'Frames each picture so that the subject stands out',
          'Uses lines, space or an unusual viewpoint for effect',
        ],
      },
      {
        name: 'Light and focus',
        called: 'technique, technical, lighting, focus, exposure, camera skills, editing',
        levels: [
          'Picks the clearer of two pictures',
          'Keeps the subject sharp',
          'Controls light and focus to suit the subject',
          'Uses shadow, blur or editing on purpose to set a mood',
        ],
      },
      {
        name: 'Idea and selection',
        called: 'theme, concept, creativity, story, idea, selection',
        levels: [
          'Picks a favourite picture',
          'Picks pictures that fit the theme',
          'Selects pictures that together get an idea across',
          'Orders the set so that each picture adds something new',
        ],
      },
    ],
    supports: [
      'Supply school cameras, with a stand or a rest.',
      'Give a shot list with an example of each, and let subjects be things and not people.',
    ],
  },
  {
    id: 'graphic-design',
    field: 'art',
    criteria: [
      {
        name: 'Fit to the brief',
        called: 'purpose, audience, message, brief, communication, concept, content',
        levels: [
          'Says who or what the design is for',
          'Includes the words and images needed',
          'Makes a design that gets its message to its audience',
          'Makes the design work at another size or in another use',
        ],
      },
      {
        name: 'Visual choices',
        called: 'colour, typography, layout, composition, design, visual impact, lettering, font',
        levels: [
          'Chooses a colour, image or lettering',
          'Keeps to a few colours and letter styles',
          'Uses size, colour and space so that the main thing stands out',
          'Takes out whatever does not help the message',
        ],
      },
      {
        name: 'Developing ideas',
        called: 'ideas, creativity, sketches, process, originality, development, planning',
        levels: [
          'Picks an idea from examples',
          'Sketches two ideas',
          'Tries several ideas, and refines one',
          'Changes the design after testing it on someone',
        ],
      },
    ],
    supports: [
      'Give real examples to sort by what works, and cut-out shapes and letters to move around.',
      'Offer stencils, tracing or a design app, so that drawing is not what is judged.',
    ],
  },
  {
    id: 'responding-to-art',
    field: 'art',
    criteria: [
      {
        name: 'Describing',
        called: 'description, observation, vocabulary, formal elements, art vocabulary, elements, describe',
        levels: [
          'Points to something in the work',
          'Describes what is in the work',
          'Describes colour, line, shape and materials in art words',
          'Picks out the choices that are typical of this artist',
        ],
      },
      {
        name: 'Interpreting',
        called: 'analysis, interpretation, meaning, context, understanding, research, mood',
        levels: [
          'Picks a word for its mood',
          'Says what it might be about',
          'Explains how the artist’s choices create a mood or meaning',
          'Links those choices to the artist’s time, place or purpose',
        ],
      },
      {
        name: 'Own response',
        called: 'opinion, evaluation, judgement, personal response, reflection',
        levels: [
          'Shows which part interests them',
          'Gives an opinion with a reason',
          'Backs a judgement with details from the work',
          'Says what they would take from it for their own work',
        ],
      },
    ],
    supports: [
      'Give each table a large print to annotate, with a spoken description or a version to touch.',
      'Offer a picture bank of art words, and accept spoken or written responses.',
    ],
  },
];
