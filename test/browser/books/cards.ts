import type { NewCard } from '@inyeon/contract';
import type { Page } from '@playwright/test';
import type { Person } from '../../support/people';
import { blankPhoto } from '../../support/sampleCards';

export const HAN = {
  name: '한서윤',
  companyName: '(주)가람솔테크',
  title: '과장',
  mobile: '010-2123-4567',
  email: 'han@example.com',
  memo: '단가 협상 중',
  tags: ['전시회'],
};
export const OH = { name: '오지훈', companyName: '(주)별하물류', mobile: '010-2628-4708' };
export const SHIN = { name: '신유나', companyName: '(주)미르내건설', mobile: '010-2945-7439' };

export const saveCard = (owner: Person, details: Partial<NewCard>) =>
  owner.api.cards.create({ source: 'manual', shareScope: 'team', ...details });

export const uploadImage = async (owner: Person) =>
  (await owner.upload<{ imageKey: string }>('/media', { file: await blankPhoto() })).imageKey;

/** A card's row on a phone, or its name in the table. */
export const row = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}(?! 공유 요청)`) });

export const namesListed = (page: Page) =>
  page.getByTestId('card-book').getByText(/^(한서윤|오지훈|신유나)$/);

export const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

export const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').last().getByRole('button', { name });

export async function downloadBy(page: Page, press: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), press()]);
  return { name: download.suggestedFilename(), path: await download.path() };
}
