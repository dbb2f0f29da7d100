// The part of expo-file-system that the app uses, on a temporary folder and real HTTP. It fails where the library does.
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Platform } from 'react-native';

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

async function download(url, file, { headers, signal, onProgress }) {
  const reply = await new Promise((resolve, reject) => http.get(url, { headers, signal }, resolve).on('error', reject));
  if (reply.statusCode >= 300) {
    reply.resume();
    const status = `${Platform.OS === 'ios' ? 'server returned ' : ''}HTTP ${reply.statusCode}`;
    throw new Error(`Unable to download a file: ${status}`);
  }
  await pipeline(reply.on('data', onProgress), fs.createWriteStream(file.path));
  return file;
}

export class File extends Entry {
  rename(name) {
    const renamed = path.join(path.dirname(this.path), name);
    fs.renameSync(this.path, renamed);
    this.path = renamed;
  }

  static createDownloadTask(url, file, options) {
    return { downloadAsync: () => download(url, file, options) };
  }
}

export const Paths = { cache: new Directory(cachePath) };
