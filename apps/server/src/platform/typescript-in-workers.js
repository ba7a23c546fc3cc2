// Preloaded by threads that run from source. On Node 20, `--import tsx` hooks only the main thread's imports.
import { register } from 'tsx/esm/api';

register();
