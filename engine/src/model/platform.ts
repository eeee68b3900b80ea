import { SetupError } from '../settings.ts';

/** Said before any model is downloaded, in place of the runtime's missing-module error. */
export function refuseIntelMac({ platform, arch }: { platform: string; arch: string } = process): void {
  if (platform === 'darwin' && arch === 'x64') {
    throw new SetupError(
      'ONNX Runtime has no build for Intel Macs: use Linux (Docker will do), Windows, or an arm64 Node.js on Apple silicon.',
    );
  }
}
