import type { DownloadOptions, FileStore, UploadPart } from '../../src/services/fileStore';

/** Keeps files in memory. `importFile` reads its source with `fetch`, so it takes `data:` and `blob:` URIs. */
export class FakeFileStore implements FileStore {
  freeBytes = 8 * 1024 ** 3;
  readonly files = new Map<string, Blob>();

  async importFile(sourceUri: string, path: string): Promise<void> {
    await this.downloadFile(sourceUri, path);
  }

  async downloadFile(url: string, path: string, options?: DownloadOptions): Promise<number> {
    const response = await fetch(url, options);
    if (response.status !== 200) {
      throw new Error(`download of ${path} returned status ${response.status}, expected 200`);
    }
    const file = await response.blob();
    await this.writeFile(path, file);
    return file.size;
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(await this.getFile(path).arrayBuffer());
  }

  async readText(path: string): Promise<string> {
    return this.getFile(path).text();
  }

  writeText(path: string, text: string): Promise<void> {
    return this.writeFile(path, new Blob([text]));
  }

  async hasFile(path: string): Promise<boolean> {
    return this.files.has(path) || this.findPaths(path).length > 0;
  }

  async getByteCount(path: string): Promise<number> {
    return this.getFile(path).size;
  }

  async listDirectory(path: string): Promise<string[]> {
    const descendants = this.findPaths(path).filter(filePath => filePath !== path);
    return [...new Set(descendants.map(filePath => filePath.slice(path.length + 1).split('/')[0]))];
  }

  async removePath(path: string): Promise<void> {
    await Promise.all(this.findPaths(path).map(filePath => this.removeFile(filePath)));
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  getUri(path: string): string {
    return `file:///${path}`;
  }

  async createUploadPart(path: string, mimeType: string): Promise<UploadPart> {
    return new Blob([this.getFile(path)], { type: mimeType });
  }

  async writeFile(path: string, file: Blob): Promise<void> {
    this.files.set(path, file);
  }

  protected async removeFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  private getFile(path: string): Blob {
    const file = this.files.get(path);
    if (!file) {
      throw new Error(`path ${path} does not exist`);
    }
    return file;
  }

  private findPaths(path: string): string[] {
    return [...this.files.keys()].filter(filePath => filePath === path || filePath.startsWith(`${path}/`));
  }
}
