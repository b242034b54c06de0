/** The part of expo-file-system that the app calls, over a map from address to bytes. Jest maps the package here. */
export const disk = new Map();
export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get contents() {
    return [...disk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents.length > 0;
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.contents) disk.delete(uri);
  }
}

export class Directory extends Entry {
  create() {}
  list() {
    return this.contents.map((uri) => new File(uri));
  }
}

export class File extends Entry {
  async write(content, { encoding }) {
    disk.set(this.uri, Buffer.from(content, encoding));
  }
}
