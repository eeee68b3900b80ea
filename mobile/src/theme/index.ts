export { usePalette, type ColorRole } from './palette';
export { Themed } from './Themed';
export { default as tokens } from './tokens.json';
export { tones, type Tone } from './tones';
