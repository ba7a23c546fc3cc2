import { customerDetails } from '@retail-merchant/core/customers';
import { firstRemarks, hasLostDigits, passes, readYesNo, unguardCode, unguardText, type Remarks } from '../files/cells';
import { describeColumns, knowing, matchColumns, rowsByField, type Cells, type Mapping } from '../files/columns';
import { inParts, type FileReading } from '../files/file-reading';
import { readTable } from '../files/read-table';

export interface CustomerFile {
  bytes: Uint8Array;
  mapping: Mapping | undefined;
}

export interface FileCustomer extends Remarks {
  row: number;
  name: string;
  phone: string;
  email: string;
  acceptsOffers: boolean;
  textsStopped: boolean;
  /** Its consent as it was written, and any cells past the header, for the file of errors. */
  written: string[];
}

/** Those of Shopify, Square, Loyverse and WooCommerce among them. Offers go by text, so consent to email is not taken. */
const COMMON_NAMES = {
  name: [
    'name',
    'customer name',
    'full name',
    'first name',
    'given name',
    'billing first name',
    'customer',
    'contact',
    'prénom',
    'vorname',
    'nom',
    'nombre',
    'nome',
    'имя',
    'שם',
  ],
  lastName: ['last name', 'surname', 'family name', 'billing last name', 'nom', 'nachname', 'apellido', 'фамилия'],
  phone: [
    'phone',
    'phone number',
    'mobile',
    'mobile phone',
    'mobile number',
    'cell',
    'telephone',
    'tel',
    'billing phone',
    'default address phone',
    'telefon',
    'teléfono',
    'телефон',
    'טלפון',
  ],
  email: ['email', 'email address', 'billing email', 'mail', 'courriel', 'correo'],
  acceptsOffers: ['accepts offers', 'accepts sms marketing', 'accepts marketing', 'marketing consent', 'opt in'],
  textsStopped: ['texts stopped'],
};
const POINTS = ['points', 'points balance', 'loyalty points'];
type Field = keyof typeof COMMON_NAMES | 'points';

const knowsCustomerColumn = knowing(COMMON_NAMES);

function readCustomer(source: { row: number; cells: Cells<Field>; surplus: string[] }): FileCustomer {
  const { row, cells, surplus } = source;
  const { errors, notes } = firstRemarks(source);
  const [phone, email] = [unguardCode(cells.phone), unguardText(cells.email).toLowerCase()];
  const written = [cells.name, cells.lastName].map((cell) => unguardText(cell)).filter(Boolean);
  const name = written.join(' ') || email || phone;
  if (written.length === 0 && name) notes.push('No name is given, so the contact stands for it.');
  if (hasLostDigits(phone)) {
    errors.push(`A spreadsheet has turned this number into ${phone} and lost its digits. Format the column as text.`);
  }
  if (/[1-9]/.test(cells.points ?? '')) notes.push('Points are earned by orders here, so theirs are not brought in.');
  passes(customerDetails, { name, phone, email }, errors);
  return {
    row,
    name,
    phone,
    email,
    acceptsOffers: readYesNo('Accepts offers', cells.acceptsOffers, errors) ?? false,
    textsStopped: readYesNo('Texts stopped', cells.textsStopped, errors) ?? false,
    written: [cells.acceptsOffers ?? '', cells.textsStopped ?? '', cells.points ?? '', ...surplus],
    errors,
    notes,
  };
}

export async function readCustomers({ bytes, mapping }: CustomerFile): Promise<FileReading<FileCustomer[]>> {
  const table = await readTable(bytes, knowsCustomerColumn);
  const places = matchColumns<Field>(table.header, COMMON_NAMES, mapping);
  const withPoints = new Map([...places, ...matchColumns<Field>(table.header, { points: POINTS })]);
  return {
    layout: { format: null, ...describeColumns(table, places), locations: [], location: null },
    parts: inParts(
      rowsByField(table, withPoints).map(readCustomer),
      () => 1,
      (part) => part,
    ),
  };
}
