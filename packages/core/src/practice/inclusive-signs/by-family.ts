const BY_HAND = 'Pupils learn this by doing it with their hands, so success does not rest on reading or writing.';

/** What lets pupils in to any activity of a family, by its id, most telling first. */
export const SIGNS_BY_FAMILY: Readonly<Record<string, string>> = {
  arranging: 'Pupils show their thinking by where they put things, which asks for little writing or speech.',
  constructing: 'Pupils can show an idea by building it, so success does not rest on reading or writing.',
  kitchen: BY_HAND,
  craft: BY_HAND,
  practical: 'Pupils find out at first hand, so the learning does not rest on talk and print alone.',
  handwork: BY_HAND,
  measuring: 'Pupils take real measurements, so the numbers stand for something that they have seen for themselves.',
  sport: 'The learning is physical, so pupils can show real skill without reading or writing.',
  music: 'Pupils learn this by making the sounds themselves, which gives a way in to those who find print hard.',
  drama: 'Pupils can show ideas through movement and voice, which gives a way in besides writing.',
  designing: 'Pupils can show their thinking in a drawing, a route that does not depend on long writing or speech.',
  computing: 'A program can be tried, changed and tried again, so a slip is cheap and easy to see.',
  marking:
    'Pupils can answer here by marking the page, so they need not write at length or speak to show what they notice.',
  ruling: 'Pupils set the information out where they can see it, so less has to be held in mind.',
  'on-screen': 'Work on screen can be undone and tried again, and does not depend on handwriting.',
  recording: 'Pupils note results as they go, which asks for little writing and leaves less to remember.',
};
