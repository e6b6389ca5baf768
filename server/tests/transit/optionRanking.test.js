import { describe, expect, it } from 'vitest';
import { rankOptions } from '../../src/routing/optionRanking.js';

function createOption(mode, arrivalTime, durationMinutes, driveMinutes = 5) {
  const legs = [{ mode: 'car', durationSeconds: driveMinutes * 60 }];
  return { mode, arriveAt: `2027-01-12T${arrivalTime}:00.000Z`, durationSeconds: durationMinutes * 60, legs };
}

describe('rankOptions', () => {
  const car = createOption('car', '10:30', 30);
  const transit = createOption('transit', '10:20', 15);
  const longWalk = createOption('walk', '14:00', 240);

  it('orders by arrival', () => {
    expect(rankOptions([car, transit])).toEqual([transit, car]);
  });

  it('leaves out a walk of hours beside another option', () => {
    expect(rankOptions([car, longWalk])).toEqual([car]);
  });

  it('keeps a walk of hours that is the only option', () => {
    expect(rankOptions([longWalk])).toEqual([longWalk]);
  });

  it('leaves out a journey that waits through the night', () => {
    expect(rankOptions([createOption('transit', '10:15', 480), transit])).toEqual([transit]);
  });

  it.each([
    [29, ['car', 'combined']],
    [30, ['car']],
  ])(
    'offers park and ride with a drive of %i of 30 minutes only if it shortens the drive',
    (driveMinutes, expectedModes) => {
      const options = rankOptions([car, createOption('combined', '10:45', 45, driveMinutes)]);

      expect(options.map(option => option.mode)).toEqual(expectedModes);
    },
  );

  it('leaves out a combined journey that public transport alone beats', () => {
    expect(rankOptions([createOption('combined', '10:25', 25), transit])).toEqual([transit]);
  });
});
