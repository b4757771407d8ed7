import i18n from '../../i18n';
import { describePriceCaps } from './priceCapStatus';

const STARTS_AT = '2024-01-08T07:00:00+01:00';
const ENDS_AT = '2024-02-01T00:00:00+01:00';

test.each([
  ['Booked', '06:59', null],
  ['Active', '07:00', null],
  ['Ending', '06:59', ENDS_AT],
  ['Ending', '07:00', ENDS_AT],
])(
  'a cap from 07:00 is %s at %s with endsAt %s',
  (expectedLabel, time, endsAt) => {
    const now = new Date(`2024-01-08T${time}:00+01:00`);

    const { label } = describePriceCaps(
      i18n.t,
      [{ startsAt: STARTS_AT, endsAt }],
      now,
    );

    expect(label).toBe(expectedLabel);
  },
);
