import axios from "axios";
import { useSelector } from "react-redux";
import { buildAuthorizationHeaders } from "../api/httpClient";
import { selectActiveAccount } from "../store/session";
import { useAdapters } from "./useAdapters";

export function useDocuments() {
  const { apiUrl, files, printer } = useAdapters();
  const { token } = useSelector(selectActiveAccount);
  return {
    printHtml: printer.printHtml,
    shareHtmlAsPdf: async (fileName, html) =>
      files.sharePdf(fileName, await printer.renderPdf(html)),
    shareServerCsv: (fileName, url, params) =>
      files.shareDownloadedCsv(fileName, {
        url: axios.getUri({ baseURL: apiUrl, url, params }),
        headers: buildAuthorizationHeaders(token),
      }),
  };
}
