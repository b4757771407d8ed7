import sharp from 'sharp';

async function attachPhoto({ page, t, pressButton }) {
  await pressButton(t('chat.composer.addPhoto'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(t('chat.composer.choosePhoto'));
  const buffer = await sharp('src/assets/logo.svg')
    .resize(800)
    .png()
    .toBuffer();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await page.getByText(t('chat.composer.removePhoto')).waitFor();
}

async function typeMessage({ t, openScreen, fillField }, body) {
  await openScreen('Chat');
  await fillField(t('chat.composer.label'), body);
}

export default [
  {
    name: 'chat-thread',
    login: 'standard',
    run: ({ openScreen }) => openScreen('Chat'),
  },
  {
    name: 'chat-empty',
    login: 'new',
    run: ({ openScreen }) => openScreen('Chat'),
  },
  {
    name: 'chat-queued',
    login: 'overdue',
    async run(tools) {
      await typeMessage(tools, 'Thanks, one moment.');
      await attachPhoto(tools);
      await tools.page.context().setOffline(true);
      await tools.pressButton(tools.t('chat.composer.send'));
    },
  },
  {
    name: 'chat-too-long',
    login: 'smart',
    async run(tools) {
      await typeMessage(tools, 'A very long message. '.repeat(200));
      await attachPhoto(tools);
    },
  },
  {
    name: 'chat-image-viewer',
    login: 'ended',
    async run(tools) {
      const { page, t, pressButton } = tools;
      await typeMessage(tools, 'Is this your logo?');
      await attachPhoto(tools);
      const photoDownload = page.waitForResponse('**/photos/*');
      await pressButton(t('chat.composer.send'));
      await photoDownload;
      await pressButton(t('chat.enlargePhoto'));
    },
  },
];
