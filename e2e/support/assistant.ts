import { expect, type Page } from '@playwright/test';
import type { AssistantReply } from '../../services/api';
import { fillField, pressButton } from './controls';

export async function sendMessage(page: Page, text: string) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}

/** Sends `text` and returns the server's reply once it is on screen. */
export async function askAssistant(page: Page, text: string) {
  const pendingResponse = page.waitForResponse('**/api/assistant');
  await sendMessage(page, text);
  const reply: AssistantReply = await (await pendingResponse).json();
  await expect(page.getByText(reply.reply).last()).toBeInViewport();
  return reply;
}
