import { toInstant, toLocalDate } from '@/lib/domain/common/dates';

import { createTestCamp, createTestReadiness } from '../camp';
import { createTestWeighIn } from '../records';
import { createTestUser } from '../testUser';
import { API_URL, launchApp } from './app';

/** Opens the app as a new user with a weigh-in of `kg`. `camps` and `readiness` hold record fields. */
export async function launchWithRecords(
  page,
  { kg = 70, camps = [], readiness = [], ...options } = {},
) {
  const user = await createTestUser(API_URL, options);
  const today = toLocalDate(Date.now());
  await user.pushRecords('weigh_in', [
    createTestWeighIn({ kg, localDate: today, measuredAt: toInstant(Date.now()) }),
  ]);
  for (const fields of camps)
    await user.pushRecords('camp', [createTestCamp({ today, ...fields })]);
  for (const fields of readiness)
    await user.pushRecords('readiness', [createTestReadiness({ today, ...fields })]);
  await launchApp(page, user);
  return { ...user, today };
}

export function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Finds a Metric by its label, value and unit. */
export function getMetric(page, name) {
  return page.getByRole('group', { name, exact: true });
}
