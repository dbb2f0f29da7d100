// The part of expo-file-system that the app uses, on a temporary folder and real HTTP. It fails where the library does.
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

const cachePath = path.join(os.tmpdir(), `ewms-phone-${process.pid}`);

class Entry {
  constructor(...parts) {
    this.path = path.join(...parts.map((part) => part.path ?? part.replace('file://', '')));
  }
  get uri() {
    return `file://${this.path}`;
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates }) {
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

export class File extends Entry {
  rename(name) {
    const renamed = path.join(path.dirname(this.path), name);
    fs.renameSync(this.path, renamed);
    this.path = renamed;
  }

  static async downloadFileAsync(url, file, { headers, signal, onProgress }) {
    const reply = await new Promise((resolve, reject) =>
      http.get(url, { headers, signal }, resolve).on('error', reject),
    );
    if (reply.statusCode >= 300) {
      reply.resume();
      throw new Error(`Unable to download a file: response has status: ${reply.statusCode}`);
    }
    await pipeline(reply.on('data', onProgress), fs.createWriteStream(file.path, { flags: 'wx' }));
    return file;
  }
}

export const Paths = { cache: new Directory(cachePath) };
