import { test } from 'vitest';
import { newAddress } from '../server/src/testing/mailbox.ts';
import { SCREENSHOT } from '../server/src/testing/shop.ts';
import { expectAccessible } from './testing/accessibility.ts';
import { useApp } from './testing/app.ts';
import { ANY_VERDICT } from './testing/phone.ts';
import { plainPicture } from './testing/pictures.ts';
import { longListing } from './testing/screens.ts';

const app = useApp();

test.each([
  { width: 390, height: 844, colorScheme: 'light', reducedMotion: 'no-preference' },
  { width: 320, height: 568, colorScheme: 'dark', reducedMotion: 'reduce' },
])(
  'every screen is accessible at $width wide in $colorScheme',
  async ({ width, height, ...options }) => {
    const phone = await app.openPhone({ viewport: { width, height }, ...options });
    const { page } = phone;
    const inspect = (name, landmark) => expectAccessible(`${width}-${options.colorScheme}-${name}`, landmark);

    await inspect('home', phone.text('1 free check left this week'));
    await phone.checkLink('notaurl');
    await inspect('home-error', phone.text('Enter a valid link'));
    await phone.openTab('History');
    await inspect('history-empty', phone.text('No checks yet'));
    await phone.openTab('Check');
    await phone.checkLink(app.shop.link('/blocked', 'www.amazon.de'));
    await inspect('check-failed', phone.button('Retry'));
    await phone.tap('Back');

    await (await phone.shopper()).subscribe();
    const held = app.shop.holdPage();
    await phone.checkLink(held.url);
    await inspect('checking', phone.button('Cancel'));
    await phone.tap('Cancel');
    held.release('/fine');

    const results = {
      fine: () => phone.checkLink(app.shop.link('/fine', 'www.amazon.de')),
      'dont-buy': () => phone.checkLink(app.shop.link('/dont-buy')),
      blank: async () => phone.checkPicture(await plainPicture(390, 844).png().toBuffer()),
    };
    for (const [name, check] of Object.entries(results)) {
      await check();
      await inspect(`result-${name}`, phone.heading(ANY_VERDICT));
      await phone.tap('New check');
    }

    await phone.choosePicture(await app.capture(longListing(7)));
    await inspect('home-long', phone.button('Crop'));
    await phone.tap('Crop');
    await inspect('crop', phone.button('Use this part'));
    await phone.tap('Back');
    await phone.tap('Remove picture');
    await phone.choosePicture(await app.capture(longListing(5)));
    await inspect('home-parts', phone.text(/We'll read it all/));
    await phone.tap('Remove picture');
    await phone.checkPicture(SCREENSHOT);
    await inspect('result-screenshot', page.locator('canvas'));
    await phone.tap('See the whole screenshot');
    await inspect('screenshot', page.getByRole('img', { name: /highlighted/ }).locator('canvas'));
    await phone.tap('Close');
    await phone.tap('New check');

    await phone.openTab('History');
    await inspect('history', phone.historyRows());
    await phone.swipeLeft(phone.historyRows().first(), 120);
    await inspect('history-swiped', phone.button('Delete'));
    await phone.context.setOffline(true);
    await phone.openTab('Check');
    await inspect('offline', phone.text("You're offline"));
    await phone.context.setOffline(false);

    await phone.openTab('Settings');
    await inspect('settings', phone.text('Not signed in'));
    await page.getByRole('button', { name: 'Language' }).click();
    await inspect('language', page.getByRole('radio', { name: 'Deutsch' }));
    await page.getByRole('radio', { name: 'English' }).click();
    await phone.tap('Delete account');
    await inspect('delete-account', page.getByRole('dialog'));
    await phone.confirm('Cancel');
    await phone.tap('What we store');
    await inspect('stored-data', phone.text('Identifiers'));
    await phone.tap('Back');
    await page.getByRole('button', { name: 'Create account / Sign in' }).click();
    await inspect('sign-in', phone.field('E-mail address'));
    await phone.sendAddress(newAddress());
    await inspect('sign-in-code', phone.field('8-digit code'));
  },
  400_000,
);
