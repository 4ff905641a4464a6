import moment from 'moment-timezone';
import { buildPantryItem, TODAY } from '../../dev/memoryServer';
import { addDays } from '../../utils/calendarDate';
import { buildReminders } from './reminders';

const IOS_PENDING_LIMIT = 64;

function buildItem(name: string, daysUntilExpiry: number) {
  return buildPantryItem({ name, expiryDate: addDays(TODAY, daysUntilExpiry) });
}

/** Returns the UTC times of the reminders that a device in `timeZone` builds on `today`. */
function listTimes(timeZone: string, today: string, hour: number) {
  moment.tz.setDefault(timeZone);
  const items = [buildPantryItem({ expiryDate: addDays(today, 1) })];
  return buildReminders(items, today, hour).map(({ timestamp }) =>
    moment.utc(timestamp).format('YYYY-MM-DD HH:mm'),
  );
}

afterEach(() => moment.tz.setDefault());

it('has no reminder when nothing is expiring', () => {
  expect(
    buildReminders([buildItem('Ham', -1), buildItem('Rice', 180)], TODAY, 17),
  ).toEqual([]);
});

it('reminds of an item on its last day and the 3 days before', () => {
  const reminders = buildReminders([buildItem('Milk', 6)], TODAY, 17);
  expect(
    reminders.map(({ timestamp }) => moment(timestamp).format('D HH:mm')),
  ).toEqual(['15 17:00', '16 17:00', '17 17:00', '18 17:00']);
});

it('groups the items into today, tomorrow and soon', () => {
  const items = [
    buildItem('Feta', 2),
    buildItem('Milk', 1),
    buildItem('Spinach', 0),
  ];
  expect(buildReminders(items, TODAY, 17)[0]).toMatchObject({
    title: '3 items to use up',
    body: 'Today: Spinach. Tomorrow: Milk. Soon: Feta.',
  });
});

it('shortens a long list', () => {
  const items = [...'ABCDEF'].map(name => buildItem(name, 0));
  expect(buildReminders(items, TODAY, 17)[0]?.body).toBe(
    'Today: A, B, C, D and 2 more.',
  );
});

it('leaves half of the iOS limit to the timers', () => {
  const items = Array.from({ length: 200 }, (_, index) =>
    buildItem('Milk', index),
  );
  expect(buildReminders(items, TODAY, 17).length).toBeLessThanOrEqual(
    IOS_PENDING_LIMIT / 2,
  );
});

it.each([
  ['America/Los_Angeles', '2027-02-02 01:00'],
  ['Australia/Adelaide', '2027-02-01 06:30'],
  ['Pacific/Kiritimati', '2027-02-01 03:00'],
])('fires at the local hour in %s', (timeZone, expected) => {
  expect(listTimes(timeZone, '2027-02-01', 17)[0]).toBe(expected);
});

it.each([
  ['2027-03-27', ['2027-03-27 17:00', '2027-03-28 16:00']],
  ['2027-10-30', ['2027-10-30 16:00', '2027-10-31 17:00']],
])('keeps the local hour over the clock change after %s', (today, expected) => {
  expect(listTimes('Europe/London', today, 17)).toEqual(expected);
});

it('fires at the next hour when the clock change skips the chosen one', () => {
  expect(listTimes('Europe/London', '2027-03-28', 1)).toEqual([
    '2027-03-28 01:00',
    '2027-03-29 00:00',
  ]);
});
