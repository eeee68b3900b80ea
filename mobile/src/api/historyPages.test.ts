import { withPage } from './historyPages';

const onDays = (...days) => days.map((day) => ({ id: `${day}`, createdAt: `2026-01-0${day}T00:00:00.000Z` }));

test('the newest page brings new checks and drops deleted ones, and leaves older pages alone', () => {
  const page = { checks: onDays(7, 5, 4), nextCursor: 'more' };
  expect(withPage(onDays(6, 5, 4, 2, 1), page)).toEqual(onDays(7, 5, 4, 2, 1));
});

test('the last page drops every older check that it lacks, and leaves newer pages alone', () => {
  const known = onDays(5, 4, 3, 2, 1);
  const page = { checks: onDays(2), nextCursor: null };
  expect(withPage(known, page, Date.parse(known[1].createdAt))).toEqual(onDays(5, 4, 2));
});
