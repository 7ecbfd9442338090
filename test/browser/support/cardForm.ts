import type { Page } from '@playwright/test';
import type { Person } from '../../support/people';
import { button } from './fixtures';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const myCards = async (person: Person) => (await person.api.cards.list({ book: 'my' })).items;

/** A browser says that its camera is ready before the first frame has come. */
export const untilFilming = (page: Page) =>
  page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );

/** Opens the camera and takes one photo of the card that it shows. */
export async function shoot(page: Page, opener = page.getByRole('tab', { name: '촬영' })) {
  await opener.click();
  await untilFilming(page);
  await button(page, '셔터').click();
}
