// expo-file-system runs on the in-memory native module that it ships for Jest.
import * as DocumentPicker from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { createFilesAdapter } from "../../adapters/files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.useFakeTimers();

const FIVE_MINUTES_MS = 300_000;
const DOWNLOAD = {
  url: "https://api.example.com/collections",
  headers: { Authorization: "Bearer token" },
};

beforeEach(() => {
  jest.clearAllTimers();
  Sharing.isAvailableAsync.mockResolvedValue(true);
  Sharing.shareAsync.mockReset();
});

function getSharedFile() {
  return new File(Sharing.shareAsync.mock.lastCall[0]);
}

function writeCachedFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

function mockPickedFile(content) {
  const copy = writeCachedFile("copy.csv", content);
  DocumentPicker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "farmers.csv", uri: copy.uri }],
  });
  return copy;
}

describe("sharing", () => {
  test("shares a file that holds the CSV text", async () => {
    await createFilesAdapter().shareCsv("rates.csv", "फैट,42.00");

    expect(await getSharedFile().text()).toBe("फैट,42.00");
  });

  test("shares a PDF under the given name and its media type", async () => {
    await createFilesAdapter().sharePdf("R-1.pdf", writeCachedFile("print.pdf", "%PDF").uri);

    expect(Sharing.shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/R-1\.pdf$/), {
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
    });
  });

  test("leaves no second copy of a shared PDF", async () => {
    const { uri } = writeCachedFile("print.pdf", "%PDF");

    await createFilesAdapter().sharePdf("R-1.pdf", uri);

    expect(new File(uri).exists).toBe(false);
  });

  test("replaces the characters that a file name cannot hold", async () => {
    await createFilesAdapter().shareCsv("Cow 4.5%/[A^B].csv", "");

    expect(getSharedFile().name).toBe("Cow-4.5---A-B-.csv");
  });

  test("shortens a long file name and keeps its extension", async () => {
    await createFilesAdapter().shareCsv(`${"द".repeat(100)}.csv`, "");

    expect(getSharedFile().name).toBe(`${"द".repeat(80)}.csv`);
  });

  test("rejects with sharing_unavailable on a phone that cannot share", async () => {
    Sharing.isAvailableAsync.mockResolvedValue(false);

    await expect(createFilesAdapter().shareCsv("rates.csv", "")).rejects.toMatchObject({
      code: "sharing_unavailable",
    });
  });

  test("downloads into the shared file with the given headers", async () => {
    const download = jest.spyOn(File, "downloadFileAsync").mockResolvedValue();

    await createFilesAdapter().shareDownloadedCsv("collections.csv", DOWNLOAD);

    const [url, destination, options] = download.mock.lastCall;
    expect({ url, ...options }).toEqual(DOWNLOAD);
    expect(destination.uri).toBe(getSharedFile().uri);
  });

  test("rejects with download_failed instead of sharing a partial download", async () => {
    jest.spyOn(File, "downloadFileAsync").mockRejectedValue(new Error("Connection reset"));

    await expect(
      createFilesAdapter().shareDownloadedCsv("collections.csv", DOWNLOAD),
    ).rejects.toMatchObject({ code: "download_failed" });
    expect(Sharing.shareAsync).not.toHaveBeenCalled();
  });
});

describe("deleting shared files", () => {
  test("keeps a file while the receiving app may still read it", async () => {
    await createFilesAdapter().shareCsv("rates.csv", "42.00");

    jest.advanceTimersByTime(FIVE_MINUTES_MS - 1);

    expect(getSharedFile().exists).toBe(true);
  });

  test("deletes a file after five minutes", async () => {
    await createFilesAdapter().shareCsv("rates.csv", "42.00");

    jest.advanceTimersByTime(FIVE_MINUTES_MS);

    expect(getSharedFile().exists).toBe(false);
  });

  test("deletes a file whose sharing failed", async () => {
    Sharing.shareAsync.mockRejectedValue(new Error("No activity"));
    await expect(createFilesAdapter().shareCsv("rates.csv", "42.00")).rejects.toThrow(
      "No activity",
    );

    jest.advanceTimersByTime(FIVE_MINUTES_MS);

    expect(getSharedFile().exists).toBe(false);
  });

  test("deletes the files of the previous run at startup", async () => {
    await createFilesAdapter().shareCsv("rates.csv", "42.00");

    createFilesAdapter();

    expect(getSharedFile().exists).toBe(false);
  });
});

describe("picking", () => {
  test("resolves to the name and bytes of the chosen file", async () => {
    mockPickedFile("1,A");

    const { name, bytes } = await createFilesAdapter().pickFile();

    expect([name, ...bytes]).toEqual(["farmers.csv", 49, 44, 65]);
  });

  test("deletes the picker's copy of the file", async () => {
    const copy = mockPickedFile("1,A");

    await createFilesAdapter().pickFile();

    expect(copy.exists).toBe(false);
  });

  test("resolves to null if the user cancels", async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createFilesAdapter().pickFile()).toBeNull();
  });

  test("rejects a file above 5 MB with too_large", async () => {
    mockPickedFile(new Uint8Array(5 * 1024 * 1024 + 1));

    await expect(createFilesAdapter().pickFile()).rejects.toMatchObject({ code: "too_large" });
  });
});
