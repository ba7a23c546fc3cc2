/** A keyboard-type scanner sends its keys closer together than this, and a person does not. */
export const SCANNER_GAP_MS = 100;
export const MIN_CODE_LENGTH = 3;
