import { register } from 'tsx/esm/api';

// A terminal or a service manager signals all our processes at once. The server decides when a worker stops.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
// The channel closes however the server ends. SIGKILL, because exiting would wait for a running model.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));

register({ tsconfig: false });
await import('./main.ts');
