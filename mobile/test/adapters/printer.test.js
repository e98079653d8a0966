import * as Print from "expo-print";
import { printer } from "../../adapters/printer";
import { createNativeError } from "./support/nativeErrors";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const HTML = "<p>Receipt</p>";

test("prints on A4", async () => {
  await printer.printHtml(HTML);

  expect(Print.printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: HTML, width: 595, height: 842 }),
  );
});

test("resolves if the user closes the print dialog", async () => {
  Print.printAsync.mockRejectedValueOnce(createNativeError("ERR_PRINT_INCOMPLETE"));

  await expect(printer.printHtml(HTML)).resolves.toBeUndefined();
});

test("rejects if the print job fails", async () => {
  Print.printAsync.mockRejectedValueOnce(createNativeError("ERR_PRINTING_JOB_FAILED"));

  await expect(printer.printHtml(HTML)).rejects.toMatchObject({ code: "ERR_PRINTING_JOB_FAILED" });
});

test("resolves to the URI of a rendered PDF", async () => {
  Print.printToFileAsync.mockResolvedValueOnce({ uri: "file:///cache/1.pdf", numberOfPages: 1 });

  expect(await printer.renderPdf(HTML)).toBe("file:///cache/1.pdf");
});
