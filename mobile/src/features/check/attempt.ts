import { getRandomBytes } from 'expo-crypto';
import type { Attempt, Check, CheckInput } from '@/api';

// Not randomUUID, which browsers withhold from pages served over plain http.
const newKey = () => Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');

export const newAttempt = (input: CheckInput, addTo?: Check): Attempt => ({ key: newKey(), input, addTo });
