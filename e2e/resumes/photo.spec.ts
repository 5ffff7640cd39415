import { button, chooseFile, download, expect, openTab, pickFromMenu, test } from '../support/app';
import { reviewResume } from '../support/resumeImport';
import { exportedBackup } from '../support/backup';
import { readPdf } from '../support/pdf';
import { openResume } from '../support/resumes';

/** A picture whose left half is red; the right half is blue, or transparent in a PNG. */
async function picture(page, width, height, type) {
  const uri = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: size.width,
        height: size.height,
      });
      const pen = canvas.getContext('2d');
      pen.fillStyle = '#00f';
      if (size.type === 'image/jpeg') pen.fillRect(0, 0, size.width, size.height);
      pen.fillStyle = '#f00';
      pen.fillRect(0, 0, size.width / 2, size.height);
      return canvas.toDataURL(size.type);
    },
    { width, height, type },
  );
  return Buffer.from(uri.split(',')[1], 'base64');
}

/** As a phone held upright saves it: on its side, with a note to turn it, and a location. */
function turnedWithLocation(jpeg) {
  const exif = Buffer.from(
    'Exif\0\0II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0GPS 52.52N',
    'latin1',
  );
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.of(0xff, 0xe1, 0, exif.length + 2),
    exif,
    jpeg.subarray(2),
  ]);
}

async function pickFromLibrary(page, mimeType, buffer) {
  await button(page, 'Add photo').click();
  await chooseFile(page, button(page, 'Choose from library'), { name: 'me', mimeType, buffer });
}

async function acceptCrop(page) {
  await button(page, 'Use photo').click();
  await expect(button(page, 'Change photo')).toBeVisible();
}

async function storedPhoto(page) {
  await button(page, 'Back').click();
  const { photoUri } = (await exportedBackup(page)).resumes[0];
  const seen = await page.evaluate(async src => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    const pen = new OffscreenCanvas(10, 10).getContext('2d');
    pen.drawImage(image, 0, 0, 10, 10);
    const colourAt = (x, y) =>
      [...pen.getImageData(x, y, 1, 1).data.slice(0, 3)]
        .map(value => (value > 128 ? 'f' : '0'))
        .join('');
    return {
      size: [image.width, image.height],
      topRight: colourAt(8, 1),
      bottomLeft: colourAt(1, 8),
    };
  }, photoUri);
  return { ...seen, uri: photoUri };
}

test('a turned photo is stored upright, 3:4, at most 1200 px and without its location, and prints', async ({
  page,
}) => {
  await openResume(page);
  await pickFromLibrary(
    page,
    'image/jpeg',
    turnedWithLocation(await picture(page, 3000, 2000, 'image/jpeg')),
  );
  await acceptCrop(page);
  const photo = await storedPhoto(page);
  expect(photo).toMatchObject({ size: [900, 1200], topRight: 'f00', bottomLeft: '00f' });
  expect(photo.uri).toMatch(/^data:image\/jpeg/);
  expect(atob(photo.uri.split(',')[1])).not.toMatch(/GPS 52|Exif/);

  await openTab(page, 'Résumés');
  await button(page, 'Seeded').click();
  await button(page, 'Preview').click();
  expect(
    (await readPdf((await download(page, button(page, 'Save PDF'))).bytes)).pages[0].images,
  ).toBe(1);
});

test('a large photo in a backup is scaled down, and stays upright', async ({ page }) => {
  const jpeg = turnedWithLocation(await picture(page, 3000, 2000, 'image/jpeg'));
  await openResume(page, { photoUri: `data:image/jpeg;base64,${jpeg.toString('base64')}` });
  expect(await storedPhoto(page)).toMatchObject({
    size: [800, 1200],
    topRight: 'f00',
    bottomLeft: '00f',
  });
});

test('a large photo in a JSON Resume is scaled down', async ({ page }) => {
  const png = await picture(page, 1500, 2000, 'image/png');
  const basics = { name: 'Ada', image: `data:image/png;base64,${png.toString('base64')}` };
  await reviewResume(page, { basics });
  await button(page, 'Import').click();
  expect(await storedPhoto(page)).toMatchObject({ size: [900, 1200], bottomLeft: 'f00' });
});

test('transparency turns white', async ({ page }) => {
  await openResume(page);
  await pickFromLibrary(page, 'image/png', await picture(page, 400, 200, 'image/png'));
  await acceptCrop(page);
  expect(await storedPhoto(page)).toMatchObject({
    size: [150, 200],
    topRight: 'fff',
    bottomLeft: 'f00',
  });
});

test('a file that is no picture is refused', async ({ page }) => {
  await openResume(page);
  await pickFromLibrary(page, 'image/jpeg', Buffer.from('not a picture'));
  await expect(page.getByText('This picture cannot be read.')).toBeVisible();
});

test('Undo shows a removed photo again, also in an editor that was reopened', async ({ page }) => {
  const photo = await picture(page, 30, 40, 'image/jpeg');
  await openResume(page, { photoUri: `data:image/jpeg;base64,${photo.toString('base64')}` });
  await pickFromMenu(page, 'Change photo', 'Remove photo');
  await button(page, 'Back').click();
  await button(page, 'Seeded').click();
  await button(page, 'Add photo').waitFor();
  await button(page, 'Undo').click();
  await expect(button(page, 'Change photo')).toBeVisible();
});

test('a denied camera is explained; an allowed one takes a photo that can be removed', async ({
  page,
  context,
}) => {
  await openResume(page);
  await context.grantPermissions([]);
  await pickFromMenu(page, 'Add photo', 'Take a photo');
  await expect(page.getByText('No access to the camera')).toBeVisible();
  await button(page, 'Cancel').click();

  await context.grantPermissions(['camera']);
  await pickFromMenu(page, 'Add photo', 'Take a photo');
  await button(page, 'Take the picture').click();
  await acceptCrop(page);
  await pickFromMenu(page, 'Change photo', 'Remove photo');
  await expect(button(page, 'Add photo')).toBeVisible();
});
