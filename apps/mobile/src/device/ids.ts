import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

// Not `randomUUID`, which a browser withholds from a server that is reached by plain HTTP on the shop's network.
export const newId = () => v7({ random: getRandomValues(new Uint8Array(16)) });
