import { createAssistant } from "../../packages/app/src/services/assistant/createAssistant";
import { createFakeSecretStore } from "../../packages/app/test/fakes/fakeSecretStore";
import {
  FAKE_ASSISTANT_CREDENTIALS as CREDENTIALS,
  rewriteAssistantUrl,
  type FakeAssistantBehavior,
} from "../fakeAssistant/fakeProvider";
import {
  FAKE_ASSISTANT_REPLY,
  startFakeAssistantServer,
  type FakeAssistantServer,
} from "../fakeAssistant/server";

const FIELDS = [
  { label: "Rock type", value: "Limestone" },
  { label: "Notes", value: 'Calcaire "à entroques"' },
];

let server: FakeAssistantServer;

beforeEach(async () => {
  server = await startFakeAssistantServer({ port: 0 });
});

afterEach(async () => {
  vi.useRealTimers();
  await server.close();
});

/** Returns the real client, whose requests can reach only the loopback server. */
function buildAssistant(behavior: FakeAssistantBehavior = "reply") {
  const fetchLoopback: typeof fetch = (url, init) => {
    const loopbackUrl = rewriteAssistantUrl(String(url), server.origin, behavior);
    return loopbackUrl.startsWith(server.origin)
      ? fetch(loopbackUrl, init)
      : Promise.reject(new TypeError("Unknown host"));
  };
  return createAssistant({ secretStore: createFakeSecretStore(), fetch: fetchLoopback });
}

async function buildConfiguredAssistant(behavior?: FakeAssistantBehavior, overrides = {}) {
  const assistant = buildAssistant(behavior);
  await assistant.saveCredentials({ ...CREDENTIALS, ...overrides });
  return assistant;
}

const getRequestBody = () => JSON.parse(server.requests[0]?.body ?? "null");

describe("requests", () => {
  test("returns the reply's text", async () => {
    const assistant = await buildConfiguredAssistant();
    expect(await assistant.run("description", FIELDS)).toBe(FAKE_ASSISTANT_REPLY);
  });

  test("sends the model, the instructions and exactly the given fields", async () => {
    await (await buildConfiguredAssistant()).run("history", FIELDS);
    expect(getRequestBody()).toEqual({
      model: "field-demo",
      messages: [
        { role: "system", content: expect.stringContaining("geological history") },
        { role: "user", content: 'Rock type: Limestone\nNotes: Calcaire "à entroques"' },
      ],
    });
  });

  test("sends a photo as a data URL", async () => {
    await (
      await buildConfiguredAssistant()
    ).run("description", FIELDS, Uint8Array.of(0xff, 0xd8, 0xff));
    expect(getRequestBody().messages[1].content[1]).toEqual({
      type: "image_url",
      image_url: { url: "data:image/jpeg;base64,/9j/" },
    });
  });

  test("reads a reply made of typed parts", async () => {
    const content = [{ type: "thinking" }, { type: "text", text: "Oolitic." }];
    const assistant = createAssistant({
      secretStore: createFakeSecretStore(),
      fetch: async () => Response.json({ choices: [{ message: { content } }] }),
    });
    await assistant.saveCredentials(CREDENTIALS);
    expect(await assistant.run("description", FIELDS)).toBe("Oolitic.");
  });

  test("sends nothing before a key is saved", async () => {
    await expect(buildAssistant().run("description", FIELDS)).rejects.toMatchObject({
      failure: "notConfigured",
    });
    expect(server.requests).toEqual([]);
  });

  test("sends nothing once cancelled", async () => {
    const assistant = await buildConfiguredAssistant();
    await expect(
      assistant.run("description", FIELDS, undefined, AbortSignal.abort()),
    ).rejects.toThrow();
    expect(server.requests).toEqual([]);
  });
});

describe("failures", () => {
  test.each<[FakeAssistantBehavior, string]>([
    ["401", "keyRefused"],
    ["403", "keyRefused"],
    ["429", "rateLimited"],
    ["500", "serverError"],
    ["unreadable", "unreadableReply"],
  ])("%s is reported as %s", async (behavior, failure) => {
    const assistant = await buildConfiguredAssistant(behavior);
    await expect(assistant.run("description", FIELDS)).rejects.toMatchObject({ failure });
  });

  test("a wrong path is reported as endpointNotFound", async () => {
    const assistant = await buildConfiguredAssistant("reply", {
      endpoint: CREDENTIALS.endpoint.replace("v1", "v9"),
    });
    await expect(assistant.testConnection()).rejects.toMatchObject({ failure: "endpointNotFound" });
  });

  test("a refused key is kept", async () => {
    const assistant = await buildConfiguredAssistant("401");
    await expect(assistant.testConnection()).rejects.toThrow();
    expect(await assistant.getProfile()).not.toBeNull();
  });

  test("the error omits a key that the provider echoes", async () => {
    const assistant = await buildConfiguredAssistant("reply", { key: "mistyped-key" });
    const error = await assistant.testConnection().catch((error: Error) => error);
    expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain("mistyped-key");
  });

  test("a redirect is not followed", async () => {
    const assistant = await buildConfiguredAssistant("redirect");
    await expect(assistant.testConnection()).rejects.toMatchObject({ failure: "unreachable" });
    expect(server.requests).toHaveLength(1);
  });

  test("a silent provider times out after 30 s", async () => {
    const assistant = await buildConfiguredAssistant("timeout");
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
    const onFailure = vi.fn();
    const request = assistant.testConnection().catch(onFailure);
    await vi.advanceTimersByTimeAsync(29_999);
    expect(onFailure).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    await request;
    expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ failure: "timeout" }));
  });
});

describe("credentials", () => {
  test.each([
    ["endpoint", "http://assistant.pendage.test/v1", "The address must start with https://"],
    ["endpoint", "https://", "This is not a web address"],
    [
      "endpoint",
      "https://me:secret@assistant.pendage.test",
      "Leave the user name and password out of the address",
    ],
    ["endpoint", " ", "Enter your provider's address"],
    ["model", "", "Enter the model name"],
    ["key", "abc\ndef", "A key has no spaces or accents. Paste it again."],
  ])("refuses the %s %j", async (field, value, message) => {
    const assistant = buildAssistant();
    expect(await assistant.saveCredentials({ ...CREDENTIALS, [field]: value })).toEqual({
      [field]: message,
    });
    expect(await assistant.getProfile()).toBeNull();
  });

  test("completes a base address", async () => {
    const assistant = await buildConfiguredAssistant("reply", {
      endpoint: " https://assistant.pendage.test/v1/ ",
    });
    expect((await assistant.getProfile())?.endpoint).toBe(CREDENTIALS.endpoint);
  });

  test.each([
    [CREDENTIALS.key, "••••••••91c2"],
    ["short", "••••••••"],
  ])("masks %s as %s", async (key, maskedKey) => {
    const assistant = await buildConfiguredAssistant("reply", { key });
    expect((await assistant.getProfile())?.maskedKey).toBe(maskedKey);
  });

  test("changing the model keeps the key", async () => {
    const assistant = await buildConfiguredAssistant();
    await assistant.saveCredentials({ ...CREDENTIALS, model: "larger", key: "" });
    await assistant.testConnection();
    expect(getRequestBody().model).toBe("larger");
  });

  test("changing the host requires a key again", async () => {
    const assistant = await buildConfiguredAssistant();
    const errors = await assistant.saveCredentials({
      ...CREDENTIALS,
      endpoint: "https://other.pendage.test/v1",
      key: "",
    });
    expect(errors).toEqual({ key: "Enter your key for this provider" });
    expect((await assistant.getProfile())?.host).toBe("assistant.pendage.test");
  });

  test("deleting removes the profile", async () => {
    const assistant = await buildConfiguredAssistant();
    await assistant.deleteCredentials();
    expect(await assistant.getProfile()).toBeNull();
  });
});
