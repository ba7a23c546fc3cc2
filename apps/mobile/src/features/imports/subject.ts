import type { Output } from '@retail-merchant/core';
import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import type { Flow, ImportCalls, Reading } from './useImport';

/** All that differs between importing products and importing customers. */
export interface Subject<Calls extends ImportCalls> {
  calls: Calls;
  title: string;
  /** In the plural, as in "See products". */
  noun: string;
  list: Href;
  introduction: string;
  template: string;
  /** What each of the template's columns is for. */
  help: Record<string, string>;
  fields: Record<string, string>;
  /** What a matching of columns lacks, if anything. */
  lacking(mapping: Partial<Record<string, number>>): string | false;
  row(row: Output<Calls['preview']>['rows'][number], flow: Flow<Calls>): ReactElement;
  /** Stands above the rows. */
  options?(step: StepProps<Calls>): ReactNode;
  summary(parts: Output<Calls['commit']>[]): string;
}

export interface StepProps<Calls extends ImportCalls> {
  subject: Subject<Calls>;
  flow: Flow<Calls>;
  reading: Reading<Calls>;
}
