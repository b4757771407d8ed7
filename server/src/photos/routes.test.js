import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

const cameraJpeg = await sharp({
  create: { width: 40, height: 20, channels: 3, background: 'grey' },
})
  .withMetadata({ orientation: 6 })
  .withExifMerge({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' },
  })
  .jpeg()
  .toBuffer();

function uploadFile(customer, content) {
  return customer.post('/photos', {
    base64: Buffer.from(content).toString('base64'),
  });
}

async function getStoredMetadata(content) {
  const customer = await server.logIn();
  const { body } = await uploadFile(customer, content);
  return sharp((await customer.get(body.photoPath)).body).metadata();
}

test('strips the EXIF data', async () => {
  assert.equal((await getStoredMetadata(cameraJpeg)).exif, undefined);
});

test('turns the image upright', async () => {
  assert.equal((await getStoredMetadata(cameraJpeg)).height, 40);
});

for (const [description, content] of [
  ['a text file', 'not an image'],
  [
    'an SVG file',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
]) {
  test(`rejects ${description} at the photo field`, async () => {
    const { status, body } = await uploadFile(await server.logIn(), content);

    assert.equal(status, 422);
    assert.equal(body.field, 'photo');
  });
}

test('serves a photo to its owner only', async () => {
  const { body } = await uploadFile(await server.logIn(), cameraJpeg);
  const otherCustomer = await server.logIn();

  assert.equal((await otherCustomer.get(body.photoPath)).status, 404);
});

test("refuses a reading with another customer's photo", async () => {
  const { photoPath } = (await uploadFile(await server.logIn(), cameraJpeg))
    .body;
  const otherCustomer = await server.signUp();

  const { body } = await otherCustomer.post('/readings', {
    valueKwh: 1,
    readAt: '2023-12-01',
    photoPath,
  });

  assert.equal(body.code, 'PHOTO_NOT_FOUND');
});
