// Models of expo-audio and expo-file-system, written from their Swift and Kotlin sources.
const DOCUMENT_URI = "file:///documents";
const CACHE_URI = "file:///cache";

/** The URI of every file on the modelled disk. */
export const fileUris = new Set<string>();
export const recorders: MockRecorder[] = [];
export const players: MockPlayer[] = [];

class MockEntry {
  uri: string;

  constructor(...parts: (string | MockEntry)[]) {
    this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
  }

  get name() {
    return this.uri.split("/").at(-1);
  }
}

class MockFile extends MockEntry {
  get exists() {
    return fileUris.has(this.uri);
  }

  async copy(destination: MockFile, { overwrite = false } = {}) {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    await Promise.resolve();
    fileUris.add(destination.uri);
  }

  delete() {
    if (!fileUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

class MockDirectory extends MockEntry {
  get exists() {
    return [...fileUris].some((uri) => uri.startsWith(`${this.uri}/`));
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const childUris = [...fileUris].filter((uri) => uri.startsWith(`${this.uri}/`));
    return childUris.map((uri) => new MockFile(uri));
  }
}

class MockSharedObject {
  release = jest.fn();
  private listener?: (status: object) => void;

  addListener(_eventName: string, listener: (status: object) => void) {
    this.listener = listener;
  }

  emit(status: object) {
    this.listener?.(status);
  }
}

class MockRecorder extends MockSharedObject {
  uri = `${CACHE_URI}/ExpoAudio/recording-${recorders.length + 1}.m4a`;
  state: "idle" | "recording" | "paused" | "stopped" = "idle";
  metering: number | undefined = -20;
  options: object;
  prepareToRecordAsync = jest.fn(async (_options: object) => void fileUris.add(this.uri));
  private startedAt = 0;

  constructor(options: object) {
    super();
    this.options = options;
    recorders.push(this);
  }

  record({ forDuration }: { forDuration: number }) {
    this.state = "recording";
    this.startedAt = Date.now();
    setTimeout(() => {
      this.state = "stopped";
      this.emit({ isFinished: true, hasError: false, url: this.uri });
    }, forDuration * 1000);
  }

  getStatus() {
    const canRecord = this.state === "recording" || this.state === "paused";
    return {
      canRecord,
      isRecording: this.state === "recording",
      durationMillis: canRecord ? Date.now() - this.startedAt : 0,
      metering: this.metering,
    };
  }

  async stop() {
    this.state = "stopped";
  }
}

class MockPlayer extends MockSharedObject {
  play = jest.fn();
  pause = jest.fn();
  remove = jest.fn();

  constructor() {
    super();
    players.push(this);
  }
}

export const fileSystemMock = {
  File: MockFile,
  Directory: MockDirectory,
  Paths: { document: new MockDirectory(DOCUMENT_URI), cache: new MockDirectory(CACHE_URI) },
};

export const audioMock = {
  AudioModule: { AudioRecorder: MockRecorder },
  PermissionStatus: { UNDETERMINED: "undetermined" },
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: ".m4a",
      ios: { outputFormat: "aac " },
      android: { outputFormat: "mpeg4" },
    },
  },
  createAudioPlayer: jest.fn(() => new MockPlayer()),
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(async (_mode: object) => {}),
};

export function resetAudioMock() {
  fileUris.clear();
  recorders.length = 0;
  players.length = 0;
}
