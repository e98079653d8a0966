import { MAX_IMPORT_BYTES } from "@doodhbahi/domain/imports/limits";
import * as DocumentPicker from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { v4 as generateUuid } from "uuid";
import { AppError } from "../utils/AppError";

// On Android, the receiving app can still be reading the file after the share sheet has closed.
const SHARED_FILE_LIFETIME_MS = 5 * 60 * 1000;

const CSV_TYPE = { mimeType: "text/csv", UTI: "public.comma-separated-values-text" };
const PDF_TYPE = { mimeType: "application/pdf", UTI: "com.adobe.pdf" };

// Reserved by a file system, or refused in a path by Android's URI parser.
const UNSAFE_CHARACTER_PATTERN = /[\\/:*?"<>|#%^[\]\s]/g;
// A file name holds 255 bytes on Android, and a Devanagari or Gujarati character takes 3.
const MAX_BASE_NAME_LENGTH = 80;

function sanitiseFileName(fileName) {
  const extensionIndex = fileName.lastIndexOf(".");
  const baseName = fileName.slice(0, Math.min(extensionIndex, MAX_BASE_NAME_LENGTH));
  return baseName.replace(UNSAFE_CHARACTER_PATTERN, "-") + fileName.slice(extensionIndex);
}

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

export function createFilesAdapter() {
  // Exports hold personal data and bank account numbers, so none outlives its use.
  const exportsDirectory = new Directory(Paths.cache, "exports");
  deleteIfPresent(exportsDirectory);

  async function shareFile(fileName, type, writeFile) {
    if (!(await Sharing.isAvailableAsync())) throw new AppError("sharing_unavailable");
    const directory = new Directory(exportsDirectory, generateUuid());
    directory.create({ intermediates: true });
    try {
      const file = new File(directory, sanitiseFileName(fileName));
      await writeFile(file);
      await Sharing.shareAsync(file.uri, type);
    } finally {
      setTimeout(() => deleteIfPresent(directory), SHARED_FILE_LIFETIME_MS);
    }
  }

  return {
    shareCsv: (fileName, text) => shareFile(fileName, CSV_TYPE, (file) => file.write(text)),
    sharePdf: (fileName, pdfUri) =>
      shareFile(fileName, PDF_TYPE, (file) => new File(pdfUri).move(file)),

    /** Streams the response to disk, so the size of an export is not limited by memory. */
    shareDownloadedCsv: (fileName, { url, headers }) =>
      shareFile(fileName, CSV_TYPE, (file) =>
        File.downloadFileAsync(url, file, { headers }).catch(({ message }) => {
          throw new AppError("download_failed", { message });
        }),
      ),

    /** Resolves to `{ name, bytes }`, or to null if the user cancels. */
    async pickFile() {
      // Any type, because file managers and chat apps label CSV files inconsistently.
      const { canceled, assets } = await DocumentPicker.getDocumentAsync({
        type: "*/*",
        copyToCacheDirectory: true,
      });
      if (canceled) return null;
      const copy = new File(assets[0].uri);
      try {
        if (copy.size > MAX_IMPORT_BYTES) throw new AppError("too_large");
        return { name: assets[0].name, bytes: await copy.bytes() };
      } finally {
        deleteIfPresent(copy);
      }
    },
  };
}
