function openOverview({ openTab }) {
  return openTab('Billing');
}

async function openInvoiceList({ t, openTab, pressControl }) {
  await openTab('Billing');
  await pressControl('tab', t('billing.tabs.invoices'));
}

async function openInvoicePdf(scene, rowTextKey) {
  const { t, page } = scene;
  await openInvoiceList(scene);
  await page.getByText(t(rowTextKey), { exact: true }).first().click();
  await page.frameLocator('iframe').locator('canvas').first().waitFor();
}

async function openInvoiceDetails(scene, rowTextKey) {
  await openInvoicePdf(scene, rowTextKey);
  await scene.pressControl('tab', scene.t('invoices.views.details'));
}

export default [
  { name: 'billing-overview', login: 'smart', run: openOverview },
  { name: 'billing-overview-new', login: 'new', run: openOverview },
  { name: 'billing-overview-overdue', login: 'overdue', run: openOverview },
  { name: 'billing-overview-ended', login: 'ended', run: openOverview },
  { name: 'billing-invoices', login: 'standard', run: openInvoiceList },
  { name: 'billing-invoices-overdue', login: 'overdue', run: openInvoiceList },
  { name: 'billing-invoices-empty', login: 'new', run: openInvoiceList },
  {
    name: 'invoice-pdf',
    login: 'standard',
    run: scene => openInvoicePdf(scene, 'invoices.kind.annual'),
  },
  {
    name: 'invoice-details',
    login: 'ended',
    run: scene => openInvoiceDetails(scene, 'invoices.kind.final'),
  },
  {
    name: 'invoice-overdue',
    login: 'overdue',
    run: scene => openInvoicePdf(scene, 'invoices.status.overdue'),
  },
];
