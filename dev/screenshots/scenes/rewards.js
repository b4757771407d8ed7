/** Opens the store and clicks the element of each selector in turn. */
async function browseStore({ page, openScreen }, selectors) {
  await openScreen('Store');
  const store = page.frameLocator('iframe');
  for (const selector of selectors) {
    await store.locator(selector).first().click();
  }
  await store.locator('h1').waitFor();
}

const PRODUCT_STEPS = ['.product'];
const CART_STEPS = [...PRODUCT_STEPS, '.action-bar button'];
const ORDER_LIST_STEPS = ['a[href="/store/orders"]'];

const STORE_STEPS = {
  'store-catalog': [],
  'store-product': PRODUCT_STEPS,
  'store-cart': CART_STEPS,
  'store-checkout': [...CART_STEPS, '.action-bar a'],
  'store-orders': ORDER_LIST_STEPS,
  'store-order': [...ORDER_LIST_STEPS, 'a[href^="/store/orders/"]'],
};

const SCENE_STEPS = {
  'referrals-list': ({ openScreen }) => openScreen('Referrals'),
  'referrals-share': async ({ openScreen, pressButton, t }) => {
    await openScreen('Referrals');
    await pressButton(t('referrals.share.open'));
  },
  'referrals-reward': async ({ openScreen, pressButton, pressControl, t }) => {
    await openScreen('Referrals');
    await pressButton(t('referrals.statuses.successful'));
    await pressControl('radio', t('referrals.rewards.store.description'));
  },
  'wallet-balance': ({ openScreen }) => openScreen('Wallet'),
  'wallet-voucher': async ({ openScreen, pressButton, t }) => {
    await openScreen('Wallet');
    await pressButton(t('wallet.newVoucher'));
  },
  'perks-list': async ({ page, openScreen, t }) => {
    await openScreen('Perks');
    await page.getByText(t('perks.reveal')).first().click();
  },
  'solar-partners': ({ openScreen }) => openScreen('Solar'),
  'solar-request': async ({ page, openScreen, pressControl, t }) => {
    await openScreen('Solar');
    await page.getByText(t('solar.request')).first().click();
    await pressControl('radio', t('solar.form.byPhone'));
  },
  'impact-total': ({ openScreen }) => openScreen('Impact'),
};

export default [
  ...Object.entries(SCENE_STEPS).map(([name, run]) => ({
    name,
    login: 'standard',
    run,
  })),
  ...['Referrals', 'Wallet', 'Impact'].map(screenName => ({
    name: `${screenName.toLowerCase()}-empty`,
    login: 'new',
    run: ({ openScreen }) => openScreen(screenName),
  })),
  ...['Referrals', 'Perks', 'Impact'].map(screenName => ({
    name: `${screenName.toLowerCase()}-ended-contract`,
    login: 'ended',
    run: ({ openScreen }) => openScreen(screenName),
  })),
  ...Object.entries(STORE_STEPS).map(([name, selectors]) => ({
    name,
    login: 'standard',
    run: tools => browseStore(tools, selectors),
  })),
];
