import AsyncStorage from "@react-native-async-storage/async-storage";
import { settingsSchema } from "@pendage/shared";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import JSZip from "jszip";
import { findStation } from "../../src/db/stationRepository";
import { backUpNotebook } from "../../src/services/backup/backUpNotebook";
import { EXPORT_FORMATS, exportProject } from "../../src/services/export/exportProject";
import { storePhoto } from "../../src/services/storePhoto";
import { buildExportRequest } from "../backup/testStorage";
import { getButton } from "../support/queries";
import { advanceTime, renderApp } from "../support/renderApp";
import { createTestContext, type TestContext } from "../support/testContext";

const CREDENTIALS = {
  endpoint: "https://provider.test/v1",
  model: "field-model",
  key: "secret-0123456789-wxyz",
};
const NOTES = "Quarry face.";

function createContext(status = 200) {
  const context = createTestContext();
  const body = JSON.stringify({ choices: [{ message: { content: "A shallow platform." } }] });
  context.fetch.mockResolvedValue({ status, ok: status === 200, text: async () => body });
  const station = context.createStation(context.createProject().id, {
    rockType: "limestone",
    lat: 46.71,
    lon: 5.56,
    notes: NOTES,
  });
  return {
    context,
    station,
    readNotes: () => findStation(context.notebook.database, station.id)?.notes,
  };
}

async function renderPreview(status?: number) {
  const { context, station, readNotes } = createContext(status);
  await context.assistant.saveCredentials(CREDENTIALS);
  await storePhoto(context, station.id, { uri: "fake://rock.jpg", takenAt: null });
  const { user } = await renderApp(context, `/station/${station.id}/assistant?kind=description`);
  const readSentContent = () => JSON.parse(context.fetch.mock.calls[0][1].body).messages[1].content;
  return { context, user, readNotes, readSentContent };
}

async function saveProvider(
  user: Awaited<ReturnType<typeof renderApp>>["user"],
  endpoint = CREDENTIALS.endpoint,
) {
  await user.press(getButton("Enter a key"));
  fireEvent.changeText(screen.getByLabelText("Endpoint"), endpoint);
  fireEvent.changeText(screen.getByLabelText("Model name"), CREDENTIALS.model);
  fireEvent.changeText(screen.getByLabelText("API key"), CREDENTIALS.key);
  await user.press(getButton("Save"));
}

function readAllRows({ executor }: TestContext) {
  const tableNames = executor.execute("SELECT name FROM sqlite_master WHERE type = 'table'").flat();
  return tableNames.map((name) => executor.execute(`SELECT * FROM "${name}"`));
}

/** Returns the text of every file under `directory`, with ZIP entries decompressed. */
async function readAllFiles({ fileStore }: TestContext, directory: string) {
  const texts: string[] = [];
  for (const { name } of await fileStore.listDirectory(directory)) {
    const bytes = await fileStore.readBytes(`${directory}/${name}`);
    const entries = name.endsWith(".zip") ? (await JSZip.loadAsync(bytes)).file(/./) : [];
    texts.push(
      Buffer.from(bytes).toString(),
      ...(await Promise.all(entries.map((entry) => entry.async("string")))),
    );
  }
  return texts;
}

describe("station", () => {
  test("only Set up is offered until a key is saved", async () => {
    const { context, station } = createContext();
    await renderApp(context, `/station/${station.id}`);
    expect(getButton("Set up")).toBeOnTheScreen();
    expect(screen.queryByText("Enrich description")).toBeNull();
  });

  test("offline, the actions are disabled and need a connection", async () => {
    const { context, station } = createContext();
    await context.assistant.saveCredentials(CREDENTIALS);
    context.networkMonitor.store.setState({ isOnline: false });
    await renderApp(context, `/station/${station.id}`);
    expect(screen.getByText("Needs connection")).toBeOnTheScreen();
    expect(getButton("Geological history")).toBeDisabled();
  });
});

describe("request", () => {
  test("nothing is sent before Confirm", async () => {
    const { context } = await renderPreview();
    expect(screen.getByRole("checkbox", { name: "Rock type, Limestone" })).toBeChecked();
    expect(context.fetch).not.toHaveBeenCalled();
  });

  test("a field that is left out is not sent", async () => {
    const { user, readSentContent } = await renderPreview();
    await user.press(screen.getByRole("checkbox", { name: /^Position/ }));
    await user.press(getButton("Confirm"));
    expect(readSentContent()).toBe("Rock type: Limestone\nNotes: Quarry face.");
  });

  test("a selected photo is sent reduced", async () => {
    const { context, user, readSentContent } = await renderPreview();
    const encodeJpeg = jest.spyOn(context.imageProcessor, "encodeJpeg");
    await user.press(screen.getByRole("checkbox", { name: "Send photo 1" }));
    await user.press(getButton("Confirm"));
    expect(encodeJpeg).toHaveBeenCalledWith(expect.any(String), { maxSide: 1024 });
    expect(readSentContent()[1].image_url.url).toMatch(/^data:image\/jpeg;base64,/);
  });

  test("the edited reply is appended and marked as the assistant's", async () => {
    const { user, readNotes } = await renderPreview();
    await user.press(getButton("Confirm"));
    fireEvent.changeText(screen.getByDisplayValue("A shallow platform."), "A lagoon.");
    await user.press(getButton("Add to notes"));
    expect(readNotes()).toBe("Quarry face.\n\n[Assistant: Enrich description]\nA lagoon.");
  });

  test.each([
    [401, "Key refused"],
    [429, "Limit reached"],
    [503, "Provider unavailable"],
  ])("status %d shows %s and leaves the notes unchanged", async (status, title) => {
    const { user, readNotes } = await renderPreview(status);
    await user.press(getButton("Confirm"));
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(readNotes()).toBe(NOTES);
  });

  test("30 s without an answer offers a retry", async () => {
    const { context, user } = await renderPreview();
    context.fetch.mockImplementation(
      (_url, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
    );
    await user.press(getButton("Confirm"));
    await advanceTime(30_000);
    expect(screen.getByText("No answer in 30 seconds")).toBeOnTheScreen();
    expect(getButton("Try again")).toBeEnabled();
  });

  test("Cancel aborts the request", async () => {
    const { context, user } = await renderPreview();
    context.fetch.mockReturnValue(new Promise(() => undefined));
    await user.press(getButton("Confirm"));
    await user.press(getButton("Cancel"));
    expect(context.fetch.mock.calls[0][1].signal.aborted).toBe(true);
  });
});

describe("settings", () => {
  test("an http endpoint is refused", async () => {
    const { context } = createContext();
    const { user } = await renderApp(context, "/settings/assistant");
    await saveProvider(user, "http://provider.test/v1");
    expect(screen.getByText("The address must start with https://")).toBeOnTheScreen();
    expect(context.secretStore.secrets.size).toBe(0);
  });

  test("a saved key is masked", async () => {
    const { user } = await renderApp(createContext().context, "/settings/assistant");
    await saveProvider(user);
    expect(screen.getByText("••••••••wxyz")).toBeOnTheScreen();
  });

  test("Test key reports a working key", async () => {
    const { user } = await renderApp(createContext().context, "/settings/assistant");
    await saveProvider(user);
    await user.press(getButton("Test key"));
    expect(screen.getByText("The key works.")).toBeOnTheScreen();
  });

  test("Delete key empties the secret store", async () => {
    const { context } = createContext();
    const { user } = await renderApp(context, "/settings/assistant");
    await saveProvider(user);
    await user.press(getButton("Delete key"));
    await user.press(getButton("Delete"));
    expect(context.secretStore.secrets.size).toBe(0);
  });
});

test("after use, the key is in no database, setting, log or export", async () => {
  const logSpies = (["log", "info", "warn", "error"] as const).map((level) =>
    jest.spyOn(console, level),
  );
  const { context, station } = createContext();
  const { user } = await renderApp(context, "/settings/assistant");
  await saveProvider(user);
  act(() => router.push(`/station/${station.id}/assistant`));
  await advanceTime(0);
  await user.press(getButton("Confirm"));
  await user.press(getButton("Add to notes"));
  screen.unmount();
  jest.useRealTimers();

  await backUpNotebook(context, settingsSchema.parse({}));
  for (const format of EXPORT_FORMATS) {
    await exportProject(context, buildExportRequest({ projectId: station.projectId, format }));
  }
  const contents = {
    database: readAllRows(context),
    exports: await readAllFiles(context, "exports"),
    pdf: context.printer.printedDocuments,
    settings: await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    logs: logSpies.flatMap((spy) => spy.mock.calls.flat().map(String)),
  };

  // The reply is found where it belongs, which shows that this search reads real content.
  for (const content of [contents.database, contents.exports, contents.pdf])
    expect(String(content)).toContain("A shallow platform.");
  expect(JSON.stringify(contents)).not.toContain(CREDENTIALS.key);
  expect([...context.secretStore.secrets.values()].join()).toContain(CREDENTIALS.key);
});
