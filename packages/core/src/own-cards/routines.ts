// Everyday routines to start from. Model-written, except that the fire drill is the practice library's fixed wording.
import type { PictureId } from '../pictures/catalogue';
import { SAFETY_SITUATIONS } from '../practice/situations/safety';

export interface Routine {
  title: string;
  picture: PictureId;
  steps: readonly (readonly [text: string, picture: PictureId])[];
}

const evacuation = SAFETY_SITUATIONS.find(({ id }) => id === 'evacuation')!;

export const ROUTINES: readonly Routine[] = [
  {
    title: 'Arriving',
    picture: 'school',
    steps: [
      ['Hang up your coat.', 'coat'],
      ['Put your bag in its place.', 'backpack'],
      ['Look at today’s timetable.', 'spiral-calendar'],
      ['Go to your seat.', 'chair'],
    ],
  },
  {
    title: 'Starting work',
    picture: 'pencil',
    steps: [
      ['Get your book and pencil.', 'pencil'],
      ['Read or listen to the first question.', 'open-book'],
      ['Do the first one.', 'writing-hand'],
      ['Ask for help if you want it.', 'person-raising-hand'],
    ],
  },
  {
    title: 'When I am stuck',
    picture: 'thinking-face',
    steps: [
      ['Read the question again.', 'open-book'],
      ['Look at the example.', 'magnifying-glass-tilted-left'],
      ['Point to the part that is hard.', 'backhand-index-pointing-right'],
      ['Ask an adult, or show this card.', 'teacher'],
    ],
  },
  {
    title: 'Taking a break',
    picture: 'pause-button',
    steps: [
      ['Say “break”, or show this card.', 'pause-button'],
      ['Go to your break place.', 'couch-and-lamp'],
      ['Move, rest or have a drink.', 'cup-with-straw'],
      ['Come back when you are ready.', 'chair'],
    ],
  },
  {
    title: 'Tidying up',
    picture: 'broom',
    steps: [
      ['Put your work in the tray.', 'inbox-tray'],
      ['Put your pencils away.', 'pencil'],
      ['Put rubbish in the bin.', 'wastebasket'],
      ['Push in your chair.', 'chair'],
    ],
  },
  {
    title: 'Washing hands',
    picture: 'wash-hands',
    steps: [
      ['Wet your hands.', 'droplet'],
      ['Put on soap.', 'soap'],
      ['Rub the fronts and backs.', 'wash-hands'],
      ['Rinse off the bubbles.', 'droplet'],
      ['Dry your hands.', 'open-hands'],
    ],
  },
  {
    title: 'Lunchtime',
    picture: 'sandwich',
    steps: [
      ['Wash your hands.', 'wash-hands'],
      ['Get your lunch.', 'sandwich'],
      ['Choose a seat.', 'chair'],
      ['Eat what you want to eat.', 'fork-and-knife-with-plate'],
      ['Clear your place.', 'wastebasket'],
    ],
  },
  {
    title: 'Changing for PE',
    picture: 'running-shoe',
    steps: [
      ['Get your PE bag.', 'backpack'],
      ['Go to the changing place.', 'door'],
      ['Change into your PE clothes.', 't-shirt'],
      ['Put on your PE shoes.', 'running-shoe'],
      ['Put your other clothes in the bag.', 'backpack'],
    ],
  },
  {
    title: 'Going to assembly',
    picture: 'busts-in-silhouette',
    steps: [
      ['Take your ear defenders or fidget if you want them.', 'headphone'],
      ['Walk to the hall with your class.', 'person-walking'],
      ['Sit in your place.', 'chair'],
      ['Show an adult this card if you need to leave.', 'door'],
    ],
  },
  {
    title: 'A change of plan',
    picture: 'shuffle-tracks-button',
    steps: [
      ['Find out what is changing.', 'shuffle-tracks-button'],
      ['Find out what stays the same.', 'spiral-calendar'],
      ['Ask a question or take a break if you want to.', 'speech-balloon'],
      ['Start the new plan.', 'right-arrow'],
    ],
  },
  {
    title: 'Fire drill',
    picture: 'emergency-exit',
    steps: evacuation.happens.map(([text, , picture]) => [text, picture]),
  },
  {
    title: 'Going home',
    picture: 'house',
    steps: [
      ['Pack your bag.', 'backpack'],
      ['Get your water bottle.', 'cup-with-straw'],
      ['Get your coat.', 'coat'],
      ['Wait in your going-home place.', 'house'],
    ],
  },
];
