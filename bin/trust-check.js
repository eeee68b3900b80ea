#!/usr/bin/env node
import { register } from 'tsx/esm/api';

// The user's own tsconfig.json, in whatever folder they run this from, is not ours.
register({ tsconfig: false });
await import('../cli/main.ts');
