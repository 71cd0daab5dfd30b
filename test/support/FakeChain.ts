import { ReadError } from '../../src/utils/ReadError';
import { findReply } from './sceneReplies';

/** The stand-in `ChainClient`: it answers from a recorded scene, with no network. */
export class FakeChain {
  scene;
  calls = [];
  urls = [];
  blockNumberCount = 0;
  latencyMs = 0;
  blockAgeSeconds = 0;
  /** When set, such as to 'timeout', every method rejects with this kind. */
  failureKind = null;
  /** May return a hex result, or null for a revert, in place of the recorded reply. */
  overrideCall = (_call) => undefined;

  constructor(scene) {
    this.scene = scene;
  }

  createClient = ({ url, signal, onAttemptFailed }) => {
    const { scene } = this;
    this.urls.push(url);

    const sendReply = async (getValue) => {
      if (this.failureKind) onAttemptFailed?.();
      if (this.failureKind || this.latencyMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
      }
      if (signal.aborted) throw new ReadError('cancelled', 'signal aborted');
      if (this.failureKind) throw new ReadError(this.failureKind, 'set by the test');
      return getValue();
    };

    return {
      chainId: () => sendReply(() => scene.chainId),
      blockNumber: () => {
        this.blockNumberCount += 1;
        return sendReply(() => scene.blockNumber);
      },
      blockTimestamp: () => sendReply(() => Math.floor(Date.now() / 1000) - this.blockAgeSeconds),
      call: (to, data, block) => {
        this.calls.push({ to, data, block });
        return sendReply(() => {
          const override = this.overrideCall({ to, data });
          if (override !== undefined) return override;
          const reply = findReply(scene, to, data);
          if (reply === undefined) throw new ReadError('refused', `no recording of ${to} ${data}`);
          return typeof reply === 'string' ? reply : null;
        });
      },
    };
  };
}
