import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { chromium } from "@playwright/test";
import { findChromium } from "../server/findChromium";

export interface FakePrinterServer {
  origin: string;
  close(): Promise<void>;
}

/** Prints as Android's WebView does: Chromium, with the page size and margins of the @page rule. */
async function printHtml(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

/** Answers a POST of HTML with its PDF, on the loopback interface. Port 0 selects a free port. */
export async function startFakePrinterServer({
  port,
}: {
  port: number;
}): Promise<FakePrinterServer> {
  const server = createServer((request, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*");
    if (request.method !== "POST") return void response.writeHead(405).end();
    text(request)
      .then(printHtml)
      .then(
        (pdf) => response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf),
        (error: Error) => response.writeHead(500).end(error.message),
      );
  });
  await once(server.listen(port, "127.0.0.1"), "listening");

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
