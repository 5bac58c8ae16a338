// Steps through the vault's screens, and looks at what they leave on the phone.
import fs from 'fs';
import * as documentPicker from '@react-native-documents/picker';
import { screen } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import RNFS from 'react-native-fs';
import * as imagePicker from 'react-native-image-picker';
import { openTab, tap, type } from './actions';
import { launch, settle } from './app';

export const PASSPORT = {
  Title: 'Blue passport',
  'Document number': 'PA4471908',
  'Expiry date': '2031-05-14',
  Notes: 'Spare copy with Zoë',
};
export const PHOTO = 'pixels of the photo page';

export async function openVault(options?) {
  const app = await launch(options);
  await openTab('Vault');
  return app;
}

export async function enterDocument(fields = PASSPORT) {
  await tap('Add a document');
  for (const [label, text] of Object.entries(fields)) {
    await type(label, text);
  }
}

export async function addDocument(fields = PASSPORT) {
  await enterDocument(fields);
  await tap('Save');
}

/** The attachments are read only once the document has been. */
export async function openDocument(title = PASSPORT.Title) {
  await tap(new RegExp(title));
  await settle();
}

export async function attachPhoto(photo = {}) {
  imagePicker.__willPick({ bytes: PHOTO, name: 'page.jpg', ...photo });
  await tap('Choose a photo');
}

export async function attachPdf(bytes, name = 'scan.pdf') {
  documentPicker.__willPick({ name, bytes });
  await tap('Choose a PDF');
}

export async function pdfOf(pageCount, { encrypted = false } = {}) {
  const pdf = await PDFDocument.create();
  for (let page = 0; page < pageCount; page++) {
    pdf.addPage();
  }
  if (encrypted) {
    pdf.context.trailerInfo.Encrypt = pdf.context.obj({ Filter: 'Standard' });
  }
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

export function attachmentNames() {
  return screen
    .queryAllByRole('button', { name: /^View / })
    .map(row => /^View ([^,]+)/.exec(row.props.accessibilityLabel)[1]);
}

/** Every file on the phone, the database included, that holds the text. */
export function filesHolding(text) {
  const forms = [text, Buffer.from(text).toString('base64').slice(0, -4)];
  return RNFS.__allFiles().filter(file =>
    forms.some(form => fs.readFileSync(file).includes(form)),
  );
}

export function sealedFiles() {
  return RNFS.__allFiles().filter(file => file.includes('/data/vault/'));
}

/** The text and props of every mounted view, hidden ones too. */
export function everythingMounted() {
  return screen.UNSAFE_root.findAll(node => typeof node.type === 'string')
    .flatMap(node => Object.values(node.props).flat())
    .filter(value => typeof value === 'string')
    .join('\n');
}
