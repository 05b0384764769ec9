import type { Network } from '../../src/services/device';
import { Emitter } from '../Emitter';

export class FakeNetwork implements Network {
  isOnline = true;
  private readonly changes = new Emitter<boolean>();

  onConnectivityChange(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.isOnline) {
      this.isOnline = isOnline;
      this.changes.emit(isOnline);
    }
  }
}
