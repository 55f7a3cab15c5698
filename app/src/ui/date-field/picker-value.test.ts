import { afterEach, describe, expect, test, vi } from 'vitest';
import { fromPickerDate, toPickerDate } from './picker-value.ts';

afterEach(() => vi.unstubAllEnvs());

describe.each(['Australia/Sydney', 'Pacific/Honolulu', 'America/Santiago'])('in %s', (timeZone) => {
  test('a date survives the round trip through the picker', () => {
    vi.stubEnv('TZ', timeZone);
    expect(fromPickerDate('date', toPickerDate('date', '2027-09-05'))).toBe('2027-09-05');
  });

  test('a time survives the round trip through the picker', () => {
    vi.stubEnv('TZ', timeZone);
    expect(fromPickerDate('time', toPickerDate('time', '02:05'))).toBe('02:05');
  });
});
