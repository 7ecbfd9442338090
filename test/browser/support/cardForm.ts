import type { Page } from '@playwright/test';
import type { Person } from '../../support/people';
import { button } from './fixtures';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const myCards = async (person: Person) => (await person.api.cards.list({ book: 'my' })).items;

/** Takes one photo of the card that the camera shows. */
export async function shoot(page: Page) {
  await page.getByRole('tab', { name: '촬영' }).click();
  await button(page, '셔터').click();
}
