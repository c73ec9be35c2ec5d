export const SEEDS = `Year 3 science: What do seeds need?
LO: to set up a comparative test.
Starter: pupils draw a plant and label its parts.
Show the class three pots and explain the test.
In pairs, pupils fill each pot with compost.
Pupils plant two seeds in each pot.
Pupils water two of the pots.
Pupils write a label for each pot.
In groups, pupils discuss which seed will grow first.
Pupils record a prediction in their books.
Plenary: pupils read their prediction aloud to the class.
Pupils wash their hands and tidy the table.`;

export const PATTERN =
  'Most days after lunch a pupil stops at the classroom door, covers his ears and stays in the corridor.';
