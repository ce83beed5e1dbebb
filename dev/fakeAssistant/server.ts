import { once } from "node:events";
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { FAKE_ASSISTANT_CREDENTIALS } from "./fakeProvider";

export const FAKE_ASSISTANT_REPLY =
  "Grey bioclastic limestone in decimetre beds, rich in crinoid ossicles. The strong reaction to HCl points to a calcite cement.\n\n" +
  "Inference: a shallow, current-swept carbonate platform. Check the bed tops for hardgrounds, and measure the cross-bedding for a palaeocurrent direction.";

export interface FakeAssistantServer {
  origin: string;
  /** Every POST received, oldest first. */
  requests: { url: string; headers: IncomingHttpHeaders; body: string }[];
  close(): Promise<void>;
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(body));
}

function answerRequest({ url = "", headers }: IncomingMessage, response: ServerResponse): void {
  const { pathname, searchParams } = new URL(url, "http://localhost");
  const behavior = searchParams.get("behavior") ?? "reply";
  if (pathname !== new URL(FAKE_ASSISTANT_CREDENTIALS.endpoint).pathname) {
    sendJson(response, 404, { error: { message: "Unknown path" } });
  } else if (headers.authorization !== `Bearer ${FAKE_ASSISTANT_CREDENTIALS.key}`) {
    // Real providers echo the refused key like this.
    sendJson(response, 401, { error: { message: `Incorrect API key: ${headers.authorization}` } });
  } else if (behavior === "reply") {
    sendJson(response, 200, {
      choices: [{ message: { role: "assistant", content: FAKE_ASSISTANT_REPLY } }],
    });
  } else if (behavior === "unreadable") {
    response.writeHead(200, { "Content-Type": "text/html" }).end("<h1>Hotel Wi-Fi login</h1>");
  } else if (behavior === "redirect") {
    response.writeHead(307, { Location: pathname }).end();
  } else if (behavior !== "timeout") {
    sendJson(response, Number(behavior), { error: { message: `Simulated status ${behavior}` } });
  }
}

/** Serves chat completions on the loopback interface. Port 0 selects a free port. */
export async function startFakeAssistantServer({
  port,
}: {
  port: number;
}): Promise<FakeAssistantServer> {
  const requests: FakeAssistantServer["requests"] = [];
  const server = createServer((request, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*");
    response.setHeader("Access-Control-Allow-Headers", "Authorization, Content-Type");
    if (request.method !== "POST") return void response.writeHead(204).end();
    text(request).then(
      (body) => {
        requests.push({ url: request.url ?? "", headers: request.headers, body });
        answerRequest(request, response);
      },
      (error: Error) => response.destroy(error),
    );
  });
  await once(server.listen(port, "127.0.0.1"), "listening");

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
