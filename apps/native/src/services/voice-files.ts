import { Directory, File, Paths } from "expo-file-system";

const RECORDING_DIRECTORY = "voice";
// The cache directories that expo-audio records into on iOS and on Android.
const TAKE_DIRECTORIES = ["ExpoAudio", "Audio"];

export type VoiceFiles = {
  /** Copies the take to permanent storage, and returns its relative file name. */
  saveTake: (takeUri: string) => Promise<string>;
  /** Null when the file is missing. */
  findRecordingUri: (fileName: string) => Promise<string | null>;
  /** Deletes every take, and every recording other than `keptFileName`. */
  deleteFilesExcept: (keptFileName: string | null) => Promise<void>;
};

const getRelativeName = (name: string) => `${RECORDING_DIRECTORY}/${name}`;

function listFiles(parent: Directory, directoryName: string) {
  const directory = new Directory(parent, directoryName);
  return directory.exists ? directory.list() : [];
}

export const deviceVoiceFiles: VoiceFiles = {
  async saveTake(takeUri) {
    const take = new File(takeUri);
    const fileName = getRelativeName(take.name);
    new Directory(Paths.document, RECORDING_DIRECTORY).create({ idempotent: true });
    // A copy leaves the take in place, so a failed save can be retried.
    await take.copy(new File(Paths.document, fileName), { overwrite: true });
    return fileName;
  },

  async findRecordingUri(fileName) {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.uri : null;
  },

  async deleteFilesExcept(keptFileName) {
    for (const file of listFiles(Paths.document, RECORDING_DIRECTORY)) {
      if (getRelativeName(file.name) !== keptFileName) file.delete();
    }
    for (const take of TAKE_DIRECTORIES.flatMap((name) => listFiles(Paths.cache, name))) {
      take.delete();
    }
  },
};
