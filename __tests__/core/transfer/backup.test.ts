import fc from 'fast-check';
import { readBackup, writeBackup } from '../../../src/core/backup';
import { BUILT_IN_RULES } from '../../../src/core/rules';
import {
  DEFAULT_SETTINGS,
  preferencesSchema,
} from '../../../src/core/settings';
import { compareStays } from '../../../src/core/stays';
import { histories } from './histories';
import { TODAY } from './reading';

const STAMP = '2026-01-01T00:00:00.000Z';
const stay = (id, arrival, departure) => ({
  id,
  countryCode: 'FR',
  arrival,
  departure,
  exemption: null,
  note: '',
  createdAt: STAMP,
  updatedAt: STAMP,
});

const BACKUP = {
  madeOn: TODAY,
  stays: [stay('a', TODAY - 30, TODAY - 20), stay('b', TODAY - 10, TODAY - 5)],
  rules: [
    { ...BUILT_IN_RULES.uk_srt, limitDays: 91, enabled: false },
    {
      ...BUILT_IN_RULES.us_spt,
      id: 'visa',
      kind: 'custom',
      windowType: 'fixed',
      fixedStart: TODAY,
      fixedEnd: TODAY + 200,
    },
  ],
  preferences: preferencesSchema.parse(DEFAULT_SETTINGS),
  ukAnswers: { 2025: true, 2026: false },
};

test('backup then restore returns the same history', () => {
  fc.assert(
    fc.property(histories, stays => {
      const backup = { ...BACKUP, stays: stays.sort(compareStays) };
      expect(readBackup(writeBackup(backup))).toEqual(backup);
    }),
    { seed: 7 },
  );
});

test.each([
  ['an open stay that has run into a plan', { departure: null }],
  ['stays that overlap', { departure: TODAY - 7 }],
  ['an exemption that the editor does not offer', { exemption: 'uk_transit' }],
])('a stored log opens whatever the date: %s', (_, change) => {
  const stays = [{ ...BACKUP.stays[0], ...change }, BACKUP.stays[1]];
  for (const madeOn of [0, TODAY - 30, TODAY - 11, TODAY]) {
    expect(readBackup(writeBackup({ ...BACKUP, madeOn, stays })).stays).toEqual(
      stays,
    );
  }
});

test('the upgrade is neither written nor read', () => {
  const preferences = { ...DEFAULT_SETTINGS, isPro: true, proLicenseKey: 'k' };
  const json = writeBackup({ ...BACKUP, preferences });
  expect(json).not.toMatch(/isPro|proLicenseKey|disclaimer/);
  const forged = JSON.stringify({ ...JSON.parse(json), preferences });
  expect(readBackup(forged).preferences).toEqual(BACKUP.preferences);
});

test.each([
  ['stays.0.departure', '2026-02-30'],
  ['stays.0.departure', '2020-01-01'],
  ['stays.0.departure', undefined],
  ['stays.0.arrival', 20000],
  ['stays.0.countryCode', 'ZZ'],
  ['stays.0.exemption', 'holiday'],
  ['stays.0.note', 'x'.repeat(501)],
  ['stays.0.id', 'b'],
  ['stays.0.createdAt', 'yesterday'],
  ['stays', null],
  ['rules.0.limitDays', 100],
  ['rules.1.fixedEnd', null],
  ['rules.1.id', 'schengen'],
  ['preferences.weekStart', 7],
  ['ukAnswers.soon', true],
  ['madeOn', null],
])('a bad %s is refused', (path, value) => {
  const json = JSON.parse(writeBackup(BACKUP));
  const keys = path.split('.');
  const last = keys.pop();
  keys.reduce((part, key) => part[key], json)[last] = value;
  expect(() => readBackup(JSON.stringify(json))).toThrow('damaged');
});
