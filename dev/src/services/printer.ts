import type { Printer } from "@pendage/app/src/services/Printer";

/** A page cannot write a PDF, so the fake printer server at `serverOrigin` does. */
export function createDevPrinter(serverOrigin: string): Printer {
  return {
    async renderPdf(html) {
      const response = await fetch(serverOrigin, { method: "POST", body: html });
      if (!response.ok) throw new Error(`The fake printer failed: ${await response.text()}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
