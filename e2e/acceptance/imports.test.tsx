import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { addMember, createCompany, unwrap, type Member } from '../support/api';
import {
  pressButton,
  pressTab,
  pressText,
  selectOption,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const SAMPLES_DIRECTORY = path.join(
  __dirname,
  '../../server/tests/imports/samples',
);

function readSample(fileName: string): Uint8Array {
  return readFileSync(path.join(SAMPLES_DIRECTORY, fileName));
}

/** Starts the app with `bytes` as the file that the user will pick. */
async function renderAppWithFile(member: Member, bytes: Uint8Array) {
  const { services } = await renderApp({ member });
  services.documentPicker.enqueueFiles({
    name: 'January.xlsx',
    mimeType: 'application/octet-stream',
    bytes,
  });
}

async function choosePriceFile(bytes: Uint8Array): Promise<Member> {
  const admin = await createCompany();
  await renderAppWithFile(admin, bytes);
  await pressTab('Me');
  await pressText('Price list');
  await pressButton('More actions');
  await pressText('Import a spreadsheet');
  await pressButton('Choose file');
  return admin;
}

test('a sales consultant imports customers and sees them in the list', async () => {
  const sales = await addMember(await createCompany(), ['sales']);
  await renderAppWithFile(sales, readSample('customers.xlsx'));
  await pressTab('Customers');
  await pressButton(/^Import/);
  await pressButton('Choose file');
  await pressButton('Preview');
  await pressButton('Import 3 rows');

  await screen.findByText('3 rows imported');
  expect(await screen.findByText('客户丙')).toBeOnTheScreen();
});

test('the preview lists each unreadable row with its number and cause', async () => {
  await choosePriceFile(readSample('prices-merged-header.xlsx'));
  await pressButton('Preview');

  expect(await screen.findByText('Row 7')).toBeOnTheScreen();
  expect(
    screen.getByText('Unit price “200-500” is not a number.'),
  ).toBeOnTheScreen();
});

test('of two price columns, the one that the admin chooses is imported', async () => {
  const admin = await choosePriceFile(
    Buffer.from('名称,单位,单价,报价\n推拉门,樘,1200,1450'),
  );
  await pressButton('Preview');
  await screen.findByText('Choose the column for this');
  await pressButton(/^Unit price/);
  await selectOption('D · 报价');
  await pressButton('Preview');
  await pressButton('Import 1 row');
  await screen.findByText('1 row imported');

  const { items } = await unwrap(
    admin.api.GET('/price-items', {
      params: { query: { searchText: '推拉门' } },
    }),
  );
  expect(items).toMatchObject([{ unitPrice: '1450.00' }]);
});

test('going back from the preview returns to the columns', async () => {
  await choosePriceFile(readSample('prices.csv'));
  await pressButton('Preview');
  await screen.findByText('Lay floor tiles');
  await pressButton('Back');

  expect(await screen.findByText(/Match columns/)).toBeOnTheScreen();
});

test('a file that changes no price can be closed from its preview', async () => {
  await choosePriceFile(
    Buffer.from(
      'category,name,unit,price,note\nInstallation,Skirting,m,27,Supplied and fitted',
    ),
  );
  await pressButton('Preview');
  await screen.findByText(/^Already up to date/);

  await pressButton('Close');

  expect(
    await screen.findByRole('heading', { name: 'Price list' }),
  ).toBeOnTheScreen();
});

test('a damaged file gets a message that says what to do', async () => {
  await choosePriceFile(readSample('customers.xlsx').subarray(0, 2000));

  expect(await screen.findByText(/save it as XLSX/)).toBeOnTheScreen();
});

test('the admin exports the company’s records and gets the workbook to share', async () => {
  await renderApp({ member: await createCompany() });
  await pressTab('Me');
  await pressText(/^Export/);
  await pressButton('Export');

  expect(
    await screen.findAllByText(/^Company records .*\.xlsx$/),
  ).not.toHaveLength(0);
});
