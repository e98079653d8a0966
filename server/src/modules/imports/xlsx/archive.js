import { StringDecoder } from "node:string_decoder";
import { MAX_UNZIPPED_BYTES } from "@doodhbahi/domain/imports/limits";
import { Parser } from "saxen";
import { Parse } from "unzipper-esm";
import { createFileError } from "../errors.js";

function assertUnzippedSize(byteCount) {
  if (byteCount > MAX_UNZIPPED_BYTES) throw createFileError("workbook_too_large");
}

/** Returns a function that takes the next chunk of the XML file at `path`. */
function createXmlWriter(path, visitTag) {
  const decoder = new StringDecoder("utf8");
  const parser = new Parser();
  parser.on("openTag", (qualifiedName, getAttributes, decodeEntities) => {
    visitTag({
      path,
      name: qualifiedName.slice(qualifiedName.indexOf(":") + 1),
      getAttribute: (attributeName) => decodeEntities(getAttributes()[attributeName] ?? ""),
    });
  });
  return (chunk) => parser.write(decoder.write(chunk));
}

/**
 * Streams the archive, and calls `visitTag({ path, name, getAttribute })` for each opening tag of the
 * files that match `pathPattern`. It counts the bytes of all files as they inflate, because declared
 * sizes can be false. The libraries are those of read-excel-file, so both see the same content.
 */
export async function scanArchive(bytes, pathPattern, visitTag) {
  let declaredByteCount = 0;
  let inflatedByteCount = 0;
  for await (const entry of new Parse({ forceStream: true }).end(bytes)) {
    declaredByteCount += entry.vars.uncompressedSize;
    assertUnzippedSize(declaredByteCount);
    const writeXml = pathPattern.test(entry.path) ? createXmlWriter(entry.path, visitTag) : null;
    for await (const chunk of entry) {
      inflatedByteCount += chunk.length;
      assertUnzippedSize(inflatedByteCount);
      writeXml?.(chunk);
    }
  }
}
