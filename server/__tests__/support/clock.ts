// A test file's time, which moves only when a test says so.
import { DAY_MS } from '@core/days';
import { later, MINUTE_MS } from '../../clock';

const START = '2027-03-10T15:00:00.000Z';
let current = START;

export const now = () => current;
export const clock = () => new Date(current);

export const fromNow = ({ days = 0, minutes = 0 }) =>
  later(current, days * DAY_MS + minutes * MINUTE_MS);

export function advance(by) {
  current = fromNow(by);
}

export function rewind() {
  current = START;
}
