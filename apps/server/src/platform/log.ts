import { destination, pino, stdTimeFunctions, type DestinationStream } from 'pino';
import type { Settings } from './settings';

const MAX_UNWRITTEN_BYTES = 1024 * 1024;

/** A log that cannot be written, as on a full disk, must neither stop the server nor fill its memory. */
const standardOutput = () => destination({ sync: true, maxLength: MAX_UNWRITTEN_BYTES }).on('error', () => undefined);

/** One JSON object a line. */
export const createLog = ({ LOG_LEVEL }: Settings, to: DestinationStream = standardOutput()) =>
  pino({ level: LOG_LEVEL, timestamp: stdTimeFunctions.isoTime, formatters: { level: (level) => ({ level }) } }, to);
