import { REPORT_PAGE } from "@pendage/shared";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import type { Printer } from "../services/Printer";

export function createDevicePrinter(): Printer {
  const { widthPt, heightPt, marginPt } = REPORT_PAGE;
  return {
    async renderPdf(html) {
      const { uri } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        // iOS reads `margins`; Android ignores them and reads the document's @page rule.
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        // Android's WebView would otherwise scale the text by the system font size.
        textZoom: 100,
      });
      const cacheFile = new File(uri);
      try {
        return await cacheFile.bytes();
      } finally {
        cacheFile.delete();
      }
    },
  };
}
