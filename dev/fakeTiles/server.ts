import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { setTimeout as delay } from "node:timers/promises";
import { FAULT_PARAMETER, isTileFault, type TileFault } from "./faults";
import { createTileContent } from "./tileContent";
import { parseTileRequest, type TileRequest, WMS_PATH } from "./tileRequest";

export interface FakeTileServerOptions {
  /** 0 picks a free port. */
  port: number;
  /** Holds real world geology as `{z}/{x}/{y}.mvt`. A tile that it lacks is answered empty. */
  realTileDirectory?: string;
  latencyMs?: number;
  /** The Retry-After header of the "rateLimited" fault. */
  retryAfterSeconds?: number;
  /** Draws one tile per layer and repeats it, for tests and benchmarks that fetch thousands. */
  repeatsFirstTile?: boolean;
  /** Called for each valid request. Returns the fault to answer with, if any. */
  selectFault?: (request: TileRequest, message: IncomingMessage) => TileFault | null;
}

export interface FakeTileServer {
  origin: string;
  close(): Promise<void>;
}

const CONTENT_TYPES = { png: "image/png", jpeg: "image/jpeg", mvt: "application/x-protobuf" };
const LOGIN_PAGE = "<!doctype html><title>Hotel Wi-Fi</title><p>Sign in to use the internet.";

function formatServiceException(message: string): string {
  const text = message.replace(/[<&]/g, " ");
  return `<?xml version="1.0"?><ServiceExceptionReport><ServiceException>${text}</ServiceException></ServiceExceptionReport>`;
}

function sendBody(
  response: ServerResponse,
  status: number,
  contentType: string,
  body: string | Uint8Array,
): void {
  response.writeHead(status, { "Content-Type": contentType }).end(body);
}

export async function startFakeTileServer(options: FakeTileServerOptions): Promise<FakeTileServer> {
  const { realTileDirectory, latencyMs = 0, retryAfterSeconds = 600 } = options;
  const firstTiles = new Map<string, Promise<Uint8Array | null>>();

  function getContent(request: TileRequest): Promise<Uint8Array | null> {
    if (!options.repeatsFirstTile) return createTileContent(request, realTileDirectory);
    const key = `${request.layer.theme}.${request.layer.format}`;
    const content = firstTiles.get(key) ?? createTileContent(request, realTileDirectory);
    firstTiles.set(key, content);
    return content;
  }

  async function sendTile(
    response: ServerResponse,
    request: TileRequest,
    fault: TileFault | null,
  ): Promise<void> {
    switch (fault) {
      case "noResponse":
        return;
      case "connectionReset":
        return void response.destroy();
      case "loginPage":
        return sendBody(response, 200, "text/html", LOGIN_PAGE);
      case "serviceException":
        return sendBody(response, 200, "text/xml", formatServiceException("WMS server error"));
      case "forbidden":
        return sendBody(response, 403, "text/html", "<title>Request rejected</title>");
      case "serverError":
        return sendBody(response, 503, "text/plain", "Service unavailable");
      case "rateLimited":
        response.setHeader("Retry-After", retryAfterSeconds);
        return sendBody(response, 429, "text/plain", "Too many requests");
    }
    const content = fault === "notFound" ? null : await getContent(request);
    if (!content)
      return sendBody(response, 404, "text/xml", formatServiceException("No data found"));
    const body = fault === "truncatedBody" ? content.subarray(0, content.length / 2) : content;
    sendBody(response, 200, CONTENT_TYPES[request.layer.format], body);
  }

  async function handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    response.setHeader("Access-Control-Allow-Origin", "*");
    response.setHeader("Access-Control-Allow-Headers", "*");
    response.setHeader("Access-Control-Expose-Headers", "Retry-After");
    response.setHeader("Cache-Control", "no-store");
    if (message.method === "OPTIONS") return void response.writeHead(204).end();

    const url = new URL(message.url ?? "/", "http://127.0.0.1");
    const request = parseTileRequest(url);
    if (!request.success) {
      // Like the real one, the WMS reports its errors with status 200.
      const status = url.pathname === WMS_PATH ? 200 : 400;
      return sendBody(response, status, "text/xml", formatServiceException(request.error));
    }
    const queryFault = url.searchParams.get(FAULT_PARAMETER);
    const fault = isTileFault(queryFault)
      ? queryFault
      : options.selectFault?.(request.data, message);
    if (latencyMs > 0) await delay(latencyMs);
    await sendTile(response, request.data, fault ?? null);
  }

  const server = createServer((message, response) => {
    handleRequest(message, response).catch((error: unknown) => {
      console.error(`Fake tile request ${message.url} failed:`, error);
      sendBody(response, 500, "text/plain", "Tile generation failed");
    });
  });
  await once(server.listen(options.port, "127.0.0.1"), "listening");
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), "close");
      server.closeAllConnections();
      await closed;
    },
  };
}
