import { clear, createStore, del, entries, set } from 'idb-keyval';
import { FakeFileStore } from '../../fakes/FakeFileStore';

const store = createStore('vestige-files', 'files');

/** Persists files in IndexedDB and keeps their handles in memory, because `getUri` is synchronous. */
export class BrowserFileStore extends FakeFileStore {
  private readonly objectUrls = new WeakMap<Blob, string>();

  async loadFiles(): Promise<void> {
    for (const [path, file] of await entries<string, Blob>(store)) {
      this.files.set(path, file);
    }
  }

  removeAllFiles(): Promise<void> {
    return clear(store);
  }

  /** For a missing file, returns a URI that fails to load. */
  override getUri(path: string): string {
    const file = this.files.get(path);
    if (!file) {
      return 'data:,';
    }
    const url = this.objectUrls.get(file) ?? URL.createObjectURL(file);
    this.objectUrls.set(file, url);
    return url;
  }

  override async writeFile(path: string, file: Blob): Promise<void> {
    await set(path, file, store);
    await super.writeFile(path, file);
  }

  protected override async removeFile(path: string): Promise<void> {
    await del(path, store);
    await super.removeFile(path);
  }
}
