import { buildConfig } from "@doodhbahi/mobile/adapters/buildConfig";
import { locale } from "@doodhbahi/mobile/adapters/locale";
import { location } from "@doodhbahi/mobile/adapters/location";
import { speech } from "@doodhbahi/mobile/adapters/speech";
import { storage } from "@doodhbahi/mobile/adapters/storage";
import { createFakeAdapters } from "./fakeAdapters";
import { createFakeHardwareBox } from "./fakeHardwareBox";

function downloadBlob(fileName, blob) {
  Object.assign(document.createElement("a"), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

function createHtmlUrl(html) {
  return URL.createObjectURL(new Blob([html], { type: "text/html" }));
}

function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", async () => {
      const [file] = input.files;
      resolve({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) });
    });
    input.click();
  });
}

function subscribeToNetwork(listener) {
  const controller = new AbortController();
  const reportState = () => listener(navigator.onLine);
  for (const type of ["online", "offline"])
    window.addEventListener(type, reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}

/** Without `apiPort`, the API is at the page's own origin, as it is in the browser tests. */
export function createDevAdapters({ apiPort = window.location.port }) {
  return {
    ...createFakeAdapters(`http://${window.location.hostname}:${apiPort}`),
    appVersion: buildConfig.version,
    bluetooth: createFakeHardwareBox({ playsDeliveries: true }),
    crashReporter: { captureError: (error) => console.error(error) },
    dialogs: { confirm: async ({ title, message = "" }) => window.confirm(`${title}\n${message}`) },
    files: {
      pickFile,
      shareCsv: async (fileName, text) => downloadBlob(fileName, new Blob([text])),
      sharePdf: async (_fileName, url) => window.open(url),
      shareDownloadedCsv: async (fileName, { url, headers }) =>
        downloadBlob(fileName, await (await fetch(url, { headers })).blob()),
    },
    locale,
    location,
    network: { subscribe: subscribeToNetwork },
    printer: {
      printHtml: async (html) => window.open(createHtmlUrl(html)),
      renderPdf: async (html) => createHtmlUrl(html),
    },
    secureStorage: { ...storage, removeItem: (key) => storage.removeItems([key]) },
    speech,
    storage,
  };
}
