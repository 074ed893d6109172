import { describe, expect, it } from 'vitest';
import { formatShortCode, parseLoyaltyCode } from './loyalty-code';

describe('parseLoyaltyCode', () => {
  it('accepts a token', () => {
    const token = `stamp_${'aB3-_'.repeat(6)}`;
    expect(parseLoyaltyCode(token)).toEqual({ kind: 'token', value: token });
  });

  it.each([formatShortCode('AB10CD23'), 'ab10 cd23', 'ABlO-CD23', 'ＡＢ１０ＣＤ２３'])(
    'normalises the typed code %s',
    (text) => {
      expect(parseLoyaltyCode(text)).toEqual({ kind: 'shortCode', value: 'AB10CD23' });
    },
  );

  it.each(['', 'SOLE', 'stamp_short', 'https://example.test/m/SOLE', 'AB10CD234'])('rejects "%s"', (text) => {
    expect(parseLoyaltyCode(text)).toBeUndefined();
  });
});
