import { MAX_TEXT_LENGTH, productFields } from '@retail-merchant/core/catalog';
import { cut, passes, readYesNo, unguardText, type Remarks } from '../files/cells';
import type { FileProduct } from './file-product';
import type { Field, SourceRow } from './format';

export type Details = Pick<FileProduct, 'name' | 'description' | 'category' | 'taxRate' | 'archived'>;

export interface TextConventions {
  repairs: boolean;
  toPlainText(written: string): string;
}

/** What a product's rows say of it as a whole. Each thing is taken from the first row that gives it. */
export function readDetails(sources: SourceRow[], { repairs, toPlainText }: TextConventions): Details {
  const remarks: Remarks = { errors: [], notes: [] };

  function given(field: Field, label?: string): string {
    const first = sources.find(({ cells }) => cells[field]);
    for (const { cells, notes } of label ? sources : []) {
      if (cells[field] && cells[field] !== first?.cells[field])
        notes.push(`The ${label} of row ${first?.row} is used.`);
    }
    return unguardText(first?.cells[field]);
  }

  function fitted(field: 'name' | 'description' | 'category', written: string): string {
    const text = repairs ? cut(written, MAX_TEXT_LENGTH[field]) : written;
    if (text !== written) remarks.notes.push(`The ${field} is cut to ${MAX_TEXT_LENGTH[field]} characters.`);
    if (text !== '') passes(productFields[field], text, remarks.errors);
    return text;
  }

  const description = given('description', 'description').replace(/\r\n?/g, '\n');
  const details = {
    name: fitted('name', repairs ? given('name').replace(/\s+/g, ' ') : given('name')),
    description: fitted('description', repairs ? toPlainText(description) : description),
    category: fitted('category', given('category', 'category')),
    taxRate: given('taxRate', 'tax rate'),
    archived: readYesNo('Archived', given('archived', 'archived state'), remarks.errors),
  };
  for (const { errors, notes } of sources.filter(({ isSkipped }) => !isSkipped)) {
    errors.push(...remarks.errors);
    notes.push(...remarks.notes);
  }
  return details;
}
