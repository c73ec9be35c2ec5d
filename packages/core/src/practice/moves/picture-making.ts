import { anyOf, does, says } from '../triggers/cues';
import { AN_ARTWORK } from './grounds';
import { anxiety, attention, communication, executive, literacy, sensory, social, type Family } from './kind';

export const PICTURE_MAKING: Family = {
  id: 'picture-making',
  moves: [
    sensory(
      1,
      'Offer a choice of things to draw or colour with, such as soft pencils and unscented pens. The squeak, smell or smear of one tool can be enough to stop a pupil.',
      { only: AN_ARTWORK },
    ),
    attention(
      1,
      'Let pupils work on this standing or on a clipboard. Give notice before the end to anyone who is absorbed.',
    ),
    anxiety(
      1,
      'Say what matters in this piece and what does not, and keep spare paper where anyone can take it. Fear of spoiling it can stop a pupil from making a mark.',
    ),
    executive(
      1,
      'Put up the two or three things that this piece must have, and suggest where to begin. Pupils can then tell when it is finished.',
    ),
    communication(
      1,
      'As pupils work on this, ask “Show me the part where…” and let them point. Their picture can then speak for them, with no need to explain it aloud.',
    ),
    social(
      1,
      'Agree that pupils ask before they look at or comment on someone’s picture, and give the words “I like how you…”. Working quietly side by side counts as company.',
      { only: AN_ARTWORK },
    ),
    literacy(
      1,
      'Read out what this picture is to show, and put up any words that pupils may want on it. The task then does not hang on reading or spelling.',
    ),
  ],
  kinds: [
    {
      id: 'drawing',
      names: anyOf(
        does(
          '(?:draw|sketch|illustrate)(?! up| out| on| an? (?:conclusion|line|card|name|role|slip|number|ring|circle)| conclusions| lots| from| attention| your (?:knees|arms|shoulders|legs|feet)| one subject| a classmate)',
        ),
        says('make an? (?:\\w+ )?(?:sketch|drawing)|(?:field|observational) (?:sketch|drawing)|comic[- ]strip'),
      ),
      hints: says('draw\\w*|sketch\\w*|portrait|cartoon|shading'),
      unless: says(
        'draws? (?:\\w+ ){0,2}(?:card|role|ticket|topic|name|slip|straw|graph|table|grid|number line)s?|at random|(?:likes?|loves?|used) to draw|from (?:the|a) (?:hat|bag|jar|bucket|box|pile)|on the board|the points|graph\\w*|(?:the|these|following) sketches',
      ),
      size: 2,
      strength: 'Pupils can show their thinking in a drawing, a route that does not depend on long writing or speech.',
      moves: [
        anxiety(
          2,
          'Show a quick, imperfect drawing of your own first, and keep spare paper where anyone can take it. Pupils who believe that they cannot draw are then able to start.',
          { only: AN_ARTWORK },
        ),
        executive(
          2,
          'Put up the two or three things that matter in this drawing, and suggest where to begin. Say when half the time has gone, so that one detail does not take it all.',
        ),
        sensory(
          2,
          'Let pupils try a few drawing tools and papers, and use what feels best. The scratch, smell or smear of one can be enough to stop a pupil.',
          { only: AN_ARTWORK },
        ),
      ],
    },
    {
      id: 'colouring',
      names: does('colou?r(?![- ]cod| wheel| mix| chang)', 'the|in|each|all|your|it'),
      hints: says('^(?:\\w+ ){0,3}(?:colou?r|shade)|colou?ring|crayons|pastels'),
      size: 1,
      moves: [
        sensory(
          2,
          'Offer chunky pencils, crayons or unscented pens for the colouring, and accept light shading. Filling in an area makes some hands ache.',
        ),
        executive(
          2,
          'Have pupils put a dot of the right colour in each part before they fill any in. The deciding is then done first, and is easy to check.',
        ),
        literacy(
          1,
          'Read out what is to be coloured, and put a patch of each colour beside its name. Pupils then need not decode the words to get it right.',
        ),
      ],
    },
    {
      id: 'poster',
      names: anyOf(
        does(
          'make|create|design|produce|draw',
          'posters?|leaflets?|brochures?|pamphlets?|infographics?|advert\\w*|fact ?files?|booklets?|flyers?',
        ),
        says('one[- ]pager|mini-poster'),
      ),
      hints: says('posters?|leaflet|brochure|card|cover|sign|chart|display|menu'),
      size: 2,
      strength: 'Pupils can use pictures and layout as well as words to show what they know.',
      moves: [
        executive(
          3,
          'List the three or four things that this piece must include, and have pupils rough out where each goes first. Set a time for content before any decorating.',
        ),
        literacy(
          2,
          'Let pictures and short captions carry this piece, and put up the key words to copy. Pupils may type or dictate the wording, so that spelling is not what goes on show.',
        ),
        anxiety(
          2,
          'Show two quite different examples, one of them plain, and say that the ideas count more than the artwork. Let pupils make parts separately, so one slip cannot spoil it.',
        ),
      ],
    },
  ],
};
