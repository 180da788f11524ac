import { consumeScans } from '../nutrition';
import { createTestUser } from '../testUser';
import { API_URL, launchApp, openTab } from './app';

/** Opens Nutrition as a new user who has `recipes` and has used `scanCount` scans today. */
export async function launchNutrition(page, { tier, recipes = [], scanCount = 0 } = {}) {
  const user = await createTestUser(API_URL, { tier });
  const timeZone = await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
  if (recipes.length > 0) await user.pushRecords('batch_recipe', recipes);
  await consumeScans(user.api, scanCount, timeZone);
  await launchApp(page, user);
  await openTab(page, 'Nutrition');
  return { ...user, timeZone };
}

export async function fillFields(page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel))
    await page.getByRole('textbox', { name, exact: true }).fill(value);
}
