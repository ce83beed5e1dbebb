import { act, fireEvent, screen } from "@testing-library/react-native";
import { listFossils } from "../../src/db/fossilRepository";
import { insertMineral, listMinerals } from "../../src/db/mineralRepository";
import { findPhoto } from "../../src/db/photoRepository";
import { findStation, type StationChanges } from "../../src/db/stationRepository";
import { enqueuePhotoAnalysis } from "../../src/services/photoAnalysis";
import { storePhoto } from "../../src/services/storePhoto";
import type { FakeSpeechState } from "../fakes/fakeSpeechRecognizer";
import { getButton } from "../support/queries";
import { advanceTime, renderApp } from "../support/renderApp";
import { createTestContext } from "../support/testContext";

function createStationContext(fields?: StationChanges) {
  const context = createTestContext();
  const station = context.createStation(context.createProject().id, fields);
  return {
    context,
    station,
    readStation: () => findStation(context.notebook.database, station.id),
  };
}

async function renderPhoto(fields?: StationChanges, scaleScore: number | null = 0.1) {
  const { context, station, readStation } = createStationContext(fields);
  context.localModel.scaleScore = scaleScore;
  const photo = await storePhoto(context, station.id, { uri: "fake://rock.jpg", takenAt: null });
  const { user } = await renderApp(context, `/photo/${photo.id}`);
  act(() => enqueuePhotoAnalysis(context, photo.id));
  await advanceTime(0);
  return {
    context,
    user,
    station,
    readStation,
    readPhoto: () => findPhoto(context.notebook.database, photo.id),
  };
}

async function renderSuggestions(fields?: StationChanges) {
  const result = await renderPhoto(fields);
  await result.user.press(getButton(/^Looks like/));
  return result;
}

async function renderDictation(speech: Partial<FakeSpeechState> = {}) {
  const { context, station, readStation } = createStationContext({ notes: "Quarry face." });
  context.localModel.store.setState({ phrase: "Beds thin upward.", ...speech });
  const transcribe = jest.spyOn(context.localModel, "transcribe");
  const { user } = await renderApp(context, `/station/${station.id}`);
  await user.press(getButton("Dictate at the cursor"));
  await advanceTime(1);
  return { context, user, transcribe, readNotes: () => readStation()?.notes };
}

describe("scale check", () => {
  test("a score of 0.5 sets hasScale", async () => {
    const { readPhoto } = await renderPhoto({}, 0.5);
    expect(readPhoto()?.hasScale).toBe(true);
    expect(screen.queryByText(/No scale/)).toBeNull();
  });

  test("a lower score shows a warning that can be dismissed", async () => {
    const { user, readPhoto } = await renderPhoto({}, 0.49);
    await user.press(getButton("Dismiss"));
    expect(screen.queryByText(/No scale/)).toBeNull();
    expect(readPhoto()).toMatchObject({ hasScale: false, isScaleWarningDismissed: true });
  });

  test("a failed check shows no warning and can be run again", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    const { context, user } = await renderPhoto({}, null);
    expect(screen.queryByText(/No scale/)).toBeNull();
    context.localModel.scaleScore = 0.1;
    await user.press(getButton("Check now"));
    expect(await screen.findByText(/No scale/)).toBeOnTheScreen();
  });
});

describe("suggestions", () => {
  test("the station is unchanged until a suggestion is accepted", async () => {
    const { user, readStation } = await renderSuggestions();
    expect(readStation()?.rockType).toBeNull();
    await user.press(getButton("Accept Sandstone"));
    expect(readStation()?.rockType).toBe("sandstone");
  });

  test("replacing a recorded rock type needs a confirmation", async () => {
    const { user, readStation } = await renderSuggestions({ rockType: "marl" });
    await user.press(getButton("Accept Limestone"));
    expect(readStation()?.rockType).toBe("marl");
    await user.press(getButton("Replace"));
    expect(readStation()?.rockType).toBe("limestone");
  });

  test("an accepted rock is offered again after it is replaced", async () => {
    const { user } = await renderSuggestions();
    await user.press(getButton("Accept Limestone"));
    await user.press(getButton("Accept Granite"));
    await user.press(getButton("Replace"));
    expect(getButton("Accept Limestone")).toBeOnTheScreen();
  });

  test("a rejection is recorded on the photo only", async () => {
    const { user, readStation, readPhoto } = await renderSuggestions();
    await user.press(getButton("Reject Limestone"));
    expect(readPhoto()?.aiLabels[0]).toMatchObject({ label: "Limestone", decision: "rejected" });
    expect(readStation()?.rockType).toBeNull();
  });

  test("a mineral that the station lists is not added twice", async () => {
    const { context, user, station } = await renderSuggestions();
    act(
      () =>
        void context.notebook.write((database) =>
          insertMineral(database, station.id, { name: "quartz", abundancePct: 30 }),
        ),
    );
    await user.press(screen.getByRole("radio", { name: "Mineral" }));
    await user.press(getButton("Accept Quartz"));
    await user.press(getButton("Accept Calcite"));
    expect(
      listMinerals(context.notebook.database, station.id)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(["Calcite", "quartz"]);
  });

  test("an accepted fossil is added to the station", async () => {
    const { context, user, station } = await renderSuggestions();
    await user.press(screen.getByRole("radio", { name: "Fossil" }));
    await user.press(getButton("Accept Coral"));
    expect(listFossils(context.notebook.database, station.id)).toMatchObject([{ taxon: "Coral" }]);
  });

  test("limestone is left out when the rock does not react to HCl", async () => {
    await renderPhoto({ hclTest: "none" });
    expect(getButton("Looks like, Sandstone, Granite, Chert")).toBeOnTheScreen();
  });
});

describe("dictation", () => {
  test("words appear as they are heard", async () => {
    await renderDictation({ wordIntervalMs: 1000 });
    await advanceTime(2000);
    expect(screen.getByText("Beds thin")).toBeOnTheScreen();
  });

  test("Insert adds the text to the existing notes", async () => {
    const { user, readNotes } = await renderDictation();
    await user.press(getButton("Insert"));
    expect(readNotes()).toBe("Quarry face. Beds thin upward.");
  });

  test("Insert puts the text at the cursor", async () => {
    const { user, readNotes } = await renderDictation({ phrase: "north" });
    const notesInput = screen.getByDisplayValue("Quarry face.", { includeHiddenElements: true });
    fireEvent(notesInput, "focus");
    fireEvent(notesInput, "selectionChange", { nativeEvent: { selection: { start: 7, end: 7 } } });
    await user.press(getButton("Insert"));
    expect(readNotes()).toBe("Quarry north face.");
  });

  test("Insert releases the microphone", async () => {
    const { context, user } = await renderDictation();
    await user.press(getButton("Insert"));
    expect(context.localModel.store.getState().isRecording).toBe(false);
  });

  test("text heard before an interruption is continued", async () => {
    const { context, user } = await renderDictation({ endReason: "interrupted" });
    expect(screen.getByText(/Dictation was interrupted/)).toBeOnTheScreen();
    context.localModel.store.setState({ phrase: "Marl above.", endReason: null });
    await user.press(getButton("Resume"));
    expect(await screen.findByText("Beds thin upward. Marl above.")).toBeOnTheScreen();
  });

  test("closing asks before it discards the text", async () => {
    const { user } = await renderDictation();
    await user.press(getButton("Close"));
    await user.press(getButton("Keep"));
    expect(screen.getByText("Beds thin upward.")).toBeOnTheScreen();
  });

  test("nothing is recorded without on-device recognition", async () => {
    const { transcribe } = await renderDictation({ availability: "deviceUnsupported" });
    expect(screen.getByText(/Android 13 or later/)).toBeOnTheScreen();
    expect(transcribe).not.toHaveBeenCalled();
  });

  test("listening starts once the language is downloaded", async () => {
    const { user } = await renderDictation({ availability: "languageDownloadable" });
    await user.press(getButton("Download language"));
    expect(await screen.findByText("Listening…")).toBeOnTheScreen();
  });

  test("a blocked microphone leads to the phone's settings", async () => {
    const { context, user } = await renderDictation({ permission: "blocked" });
    await user.press(getButton("Open Settings"));
    expect(context.system.openSettings).toHaveBeenCalled();
  });
});

test("Settings shows the model's version and size, and that dictation is ready", async () => {
  await renderApp(createTestContext(), "/settings");
  expect(screen.getByText(/^Version [\d.]+ · \d+ MB$/)).toBeOnTheScreen();
  expect(screen.getByText("Ready")).toBeOnTheScreen();
});
