import { describe, expect, it } from 'vitest';
import { createKit } from '../compose/kit';
import { standInModels } from '../generation/stand-in';
import { pictureSvg } from './art';
import { PICTURE_IDS } from './catalogue';
import { choosePicture } from './choose';
import { CLASSWORK } from './meanings/classwork';
import { ROUTINES } from './meanings/routines';
import { SUBJECTS } from './meanings/subjects';

const choose = (text) => choosePicture(createKit(standInModels), text);

describe('choosePicture', () => {
  it.each([
    ['follows the action and not the topic', 'Write three facts about magnets.', 'writing-hand'],
    ['looks past the scene-setting', 'Then, in pairs, carefully cut along the line.', 'scissors'],
    ['reads the first person', 'I can ask for a break.', 'person-raising-hand'],
    ['prefers the longer opening', 'Draw a conclusion from the table.', 'light-bulb'],
    ['lets the object sharpen the action', 'Measure the temperature.', 'thermometer'],
    ['ignores a thing that is only the topic', 'Draw a picture of a graph.', 'pencil'],
    ['knows a bin for handing in', 'Hand it in at the red bin.', 'inbox-tray'],
    ['falls back on the thing named', 'Put your goggles on.', 'goggles'],
  ])('%s', async (_, text, picture) => {
    expect(await choose(text)).toBe(picture);
  });

  it.each(['Do not use the scissors.', 'Walk me through it.', 'Conjugate être.', '', '؟'])(
    'abstains on "%s"',
    async (text) => {
      expect(await choose(text)).toBeUndefined();
    },
  );

  it('gives each picture and each opening one meaning', () => {
    const meanings = [...CLASSWORK, ...SUBJECTS, ...ROUTINES];
    const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);
    expect(repeated(meanings.map((meaning) => meaning.picture))).toEqual([]);
    expect(repeated(meanings.flatMap((meaning) => meaning.does?.split(', ') ?? []))).toEqual([]);
  });
});

describe('pictureSvg', () => {
  it('has art for the whole catalogue', () => {
    expect(PICTURE_IDS.filter((id) => !pictureSvg(id)?.startsWith('<svg '))).toEqual([]);
  });

  it.each(['from-a-later-release', 'constructor'])('has none for "%s"', (id) => {
    expect(pictureSvg(id)).toBeUndefined();
  });
});
