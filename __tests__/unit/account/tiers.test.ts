import { getFeatureAccess } from '@/lib/domain/account/tiers';

const expiredPro = {
  tier: 'free',
  subscription: { product: 'pro', status: 'expired', expiresAt: '2027-01-05T00:00:00Z' },
};

describe('getFeatureAccess', () => {
  it.each([
    ['free', 'trends', 'locked'],
    ['pro', 'trends', 'allowed'],
    ['pro', 'spoken_day', 'locked'],
    ['undisputed', 'trends', 'allowed'],
    ['undisputed', 'spoken_day', 'allowed'],
  ])('gives the %s tier %s as %s', (tier, feature, expected) => {
    expect(getFeatureAccess({ tier, subscription: null }, feature)).toBe(expected);
  });

  it.each([
    ['templates', undefined, 'read_only'],
    ['session_analysis', '2027-01-04T18:00:00.000Z', 'read_only'],
    ['session_analysis', '2027-01-06T18:00:00.000Z', 'locked'],
    ['spoken_day', undefined, 'locked'],
  ])('gives an expired Pro %s from %s as %s', (feature, createdAt, expected) => {
    expect(getFeatureAccess(expiredPro, feature, createdAt)).toBe(expected);
  });
});
