import { preventTimeWrapping } from '../../src/entities/timeWrapping';

describe('preventTimeWrapping', () => {
  it('joins both times of a 12-hour range with no-break spaces', () => {
    expect(preventTimeWrapping('Wed 11:00 AM–1:30 PM')).toBe('Wed 11:00\u00A0AM–1:30\u00A0PM');
  });

  it('leaves a 24-hour range unchanged', () => {
    expect(preventTimeWrapping('Wed 11:00–13:30')).toBe('Wed 11:00–13:30');
  });
});
