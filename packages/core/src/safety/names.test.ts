import { describe, expect, it } from 'vitest';
import { buildRequest } from '../generation/request';
import { stepCards } from '../tools/step-cards/form';
import { removeName, restoreName } from './names';

describe('a child’s name', () => {
  it.each([
    ['Ari', 'ARI and ari do Arithmetic in Ari’s book', '{pupil} and {pupil} do Arithmetic in {pupil}’s book'],
    ['Zoë', 'Zoe, ZOË and Zoe\u0308 met Zoey', '{pupil}, {pupil} and {pupil} met Zoey'],
    ['علي', 'Sit علي by the door', 'Sit {pupil} by the door'],
    ['小明', '请小明 read', '请{pupil} read'],
    ['Mary-Jo O’Neil', "Mary-Jo O'Neil and Mary", '{pupil} and {pupil}'],
    ['Ari B', 'Ari B draws part B', '{pupil} draws part B'],
    [
      'Will',
      'Pupils will draw. Will needs a ruler. Will it float? Sit with will.',
      'Pupils will draw. {pupil} needs a ruler. Will it float? Sit with {pupil}.',
    ],
    ['May', 'They may swap. Help May first.', 'They may swap. Help {pupil} first.'],
    [
      'Mark',
      'Mark your work. Ask pupils to mark answers, then give Mark the key.',
      'Mark your work. Ask pupils to mark answers, then give {pupil} the key.',
    ],
    ['An', 'Draw an owl with An.', 'Draw an owl with {pupil}.'],
    ['Ari', 'Sheet for {Ari}', 'Sheet for {{pupil}}'],
    ['', 'Nothing changes', 'Nothing changes'],
  ])('takes %s out', (name, text, sent) => {
    expect(removeName(text, name)).toBe(sent);
  });

  it('is in no part of the request', () => {
    const request = buildRequest(stepCards, { lesson: 'Priya sorts the cards.', stepCount: 3, childName: 'Priya' });
    expect(JSON.stringify(request)).not.toMatch(/priya|childName/i);
  });

  it('goes back in as text', () => {
    expect(restoreName({ title: 'For {pupil}', notes: [], sections: [] }, '$& $$').title).toBe('For $& $$');
  });
});
