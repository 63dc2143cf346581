import { getPercentage } from '../../src/components/charts/get-percentage';
import { groupArrivalsByHour } from '../../src/components/charts/group-arrivals';

describe('getPercentage', () => {
  test('is 0 when nobody is expected', () => {
    expect(getPercentage(3, 0)).toBe(0);
  });

  test('never exceeds 100', () => {
    expect(getPercentage(12, 10)).toBe(100);
  });

  test('stays below 100 until the count is complete', () => {
    expect(getPercentage(49_999, 50_000)).toBe(99);
  });
});

describe('groupArrivalsByHour', () => {
  test("aligns the hours to the event's zone", () => {
    const buckets = [
      { startsAt: '2027-02-10T03:45:00.000Z', arrivalCount: 4 },
      { startsAt: '2027-02-10T04:15:00.000Z', arrivalCount: 9 },
    ];

    expect(groupArrivalsByHour(buckets, 'Asia/Kolkata')).toEqual([
      {
        startMs: Date.parse('2027-02-10T09:00:00+05:30'),
        arrivalCounts: [0, 4, 0, 9],
        isAfterGap: false,
      },
    ]);
  });

  test('replaces the hours without arrivals with a gap mark', () => {
    const buckets = [
      '2027-02-10T09:00:00.000Z',
      '2027-02-10T10:00:00.000Z',
      '2027-02-12T09:00:00.000Z',
    ].map(startsAt => ({
      startsAt,
      arrivalCount: 1,
    }));

    const hours = groupArrivalsByHour(buckets, 'UTC');

    expect(hours.map(hour => hour.isAfterGap)).toEqual([false, false, true]);
  });
});
