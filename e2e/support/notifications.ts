import type { Page } from '@playwright/test';
import type { Client } from 'pg';

import type { FakeNotificationState } from '../../dev/mobile/adapters/fakeNotifications';

/** Sets what the fake notification adapter starts with. Call it before `page.goto`. */
export async function setNotificationState(page: Page, state: Partial<FakeNotificationState>): Promise<void> {
  await page.addInitScript(
    (initialNotificationState) => Object.assign(window, { initialNotificationState }),
    state,
  );
}

/** Inserts an undelivered campaign notification whose body is "Collect stamps". */
export async function insertNotification(database: Client, userId: string): Promise<void> {
  await database.query(
    `INSERT INTO notifications (user_id, kind, title, body, path, created_at, due_at, expires_at)
     VALUES ($1, 'campaign_started', 'Breakfast club', 'Collect stamps', '/loyalty', now(), now(), 'tomorrow')`,
    [userId],
  );
}
