import { expect, test } from 'vitest';
import { isWhole } from '../compose/wording';
import { PATTERNS } from '../practice/patterns';
import { AFTERMATHS } from '../practice/patterns/aftermaths';
import { CIRCUMSTANCES } from '../practice/patterns/circumstances';
import { BROAD_PATTERNS } from '../practice/patterns/families';
import { REQUESTS } from '../practice/patterns/requests';
import { SIDE_SIGNS } from '../practice/patterns/side-signs';
import { TO_BUILD_ON, TO_LET_GO } from '../practice/patterns/tried';
import { OTHER_MOMENTS } from '../practice/reflection/other-adults';
import { RESPONSES } from '../practice/reflection/responses';
import { isAffirming } from '../safety/affirming';
import { isEasyToRead, readingGrade } from '../safety/reading';
import remark from '../sorters/account-remark.json';
import response from '../sorters/adult-response.json';
import circumstance from '../sorters/circumstance.json';
import pattern from '../sorters/pupil-pattern.json';
import attempt from '../sorters/staff-attempt.json';

const patterns = [...PATTERNS, ...BROAD_PATTERNS];
const strains = [...CIRCUMSTANCES.flatMap(({ strain }) => strain ?? []), ...SIDE_SIGNS];
const idsOf = (...lists) => lists.flat().map((each) => each.id ?? each);

test.each([
  ['pupil-pattern', pattern, idsOf(PATTERNS)],
  ['adult-response', response, idsOf(RESPONSES, OTHER_MOMENTS)],
  ['staff-attempt', attempt, idsOf(TO_LET_GO, TO_BUILD_ON)],
  ['circumstance', circumstance, idsOf(CIRCUMSTANCES, AFTERMATHS, ['lead-up', 'goes-well', 'began', 'afterwards'])],
  ['account-remark', remark, idsOf(REQUESTS, ['musing', 'judgement'])],
])('the labels of %s are the library’s ids', (_, { labels }, ids) => {
  expect(labels.map(({ label }) => label).sort()).toEqual(ids.sort());
});

test('every pattern that another entry names exists', () => {
  const ids = idsOf(PATTERNS);
  const named = [...patterns, ...strains, ...RESPONSES].flatMap(
    ({ within, members, goesWith }) => within ?? members ?? goesWith ?? [],
  );
  expect(named.filter((id) => !ids.includes(id))).toEqual([]);
});

test('no wording would be dropped by the checks', () => {
  const entries = [...patterns, ...strains, ...RESPONSES, ...REQUESTS, ...TO_LET_GO, ...TO_BUILD_ON];
  const texts = entries.flatMap(({ id, within, members, goesWith, did, ...rest }) => [
    ...Object.values(rest).flat(),
    did && `I’m sorry that I ${did}.`,
  ]);
  expect(texts.filter((text) => typeof text === 'string' && !(isAffirming(text) && isWhole(text)))).toEqual([]);
});

test('scripts are short, give no orders and promise no "always"', () => {
  const lines = patterns.flatMap(({ script }) => script);
  expect(lines.filter((line) => !isEasyToRead(line) || /\b(?:must|should|(?<!not )always)\b/.test(line))).toEqual([]);
  expect(readingGrade(lines.join('\n'))).toBeLessThan(5);
});
