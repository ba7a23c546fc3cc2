import type { Input, Output, QueryName } from '@retail-merchant/core';
import type { Request } from '@retail-merchant/client';
import { offerFile } from '@/device/files';
import { callServer } from './calls';

type CsvFile = { fileName: string; csv: string };
export type CsvCall = { [Name in QueryName]: Output<Name> extends CsvFile ? Name : never }[QueryName];

/** Asks the server for a spreadsheet, and offers it to save or share. */
export async function offerCsv<Name extends CsvCall>(name: Name, input: Input<Name>) {
  const { fileName, csv }: CsvFile = await callServer(name, input as Request<Name>);
  await offerFile(fileName, 'text/csv', csv);
}
